// The delivery challan (Rule 55) for goods that go out in a van before any buyer is known.
import type { Download } from '@pedhi/core/api/fields';
import { dayOf } from '@pedhi/core/rules/calendar';
import { challanNeedsEWayBill } from '@pedhi/core/rules/e-way-bill';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { places } from '../../../db/schema/stock.ts';
import { vanLoads, vanTrips } from '../../../db/schema/van-sales.ts';
import type { Scope } from '../../../db/scope.ts';
import { isOwnTrip } from '../../field/van-sales/trips.ts';
import { memberName } from '../../team/members/members.ts';
import { CHALLAN_COPIES } from './order-documents.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, fixed, label, stack, words } from './parts.tsx';
import { partyBox, signature } from './party-parts.ts';
import { amountColumn, quantityOf, serialColumn, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';

export async function vanChallanDocument(scope: Scope, id: string): Promise<Download> {
  const { load, van, salesperson } = found(
    await scope.db
      .select({ load: vanLoads, van: places.name, salesperson: memberName(vanTrips.salespersonId) })
      .from(vanLoads)
      .innerJoin(vanTrips, eq(vanTrips.id, vanLoads.tripId))
      .innerJoin(places, eq(places.id, vanTrips.vanId))
      .where(and(eq(vanLoads.id, id), isOwnTrip(scope))),
  );
  const { number, seller, lines, at } = load;
  const details = stack(
    label('Details'),
    fact('Purpose', 'Line sales'),
    fact('Van', van),
    fact('Vehicle number', load.vehicleNumber),
    fact('Salesperson', salesperson),
    fact('E-way bill', challanNeedsEWayBill(lines) && '_'.repeat(18)),
  );
  const receiver = stack(
    words('Goods received', 'strong'),
    fixed(52),
    words("Salesperson's signature", 'faint'),
  );
  return printDocument({
    title: 'Delivery Challan',
    number,
    day: dayOf(at),
    seller,
    copies: CHALLAN_COPIES,
    content: [
      beside(partyBox('Consignee (self)', seller), boxed(details)),
      table(lines, [
        serialColumn,
        {
          head: 'Item',
          kind: 'wide',
          cell: ({ name }) => name,
          remark: ({ batchNumber }) => (batchNumber ? `Batch ${batchNumber}` : ''),
        },
        { head: 'HSN', cell: ({ hsn }) => hsn },
        { head: 'Quantity', kind: 'figures', cell: quantityOf },
        { head: 'GST', kind: 'figures', cell: ({ gstRate }) => `${gstRate}%` },
        amountColumn('Taxable value', ({ value }) => value),
      ]),
      totalPart('Taxable value', load.value),
      words(
        'Not a sale. The value is at list prices, and an invoice is issued for each sale from these goods.',
      ),
      beside(receiver, signature(seller)),
    ],
  });
}
