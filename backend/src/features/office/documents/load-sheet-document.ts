// The load sheet on paper: what to put on the van, and what to count off it.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { deliveryApi, LoadLine } from '@pedhi/core/api/field/deliveries';
import type { Download } from '@pedhi/core/api/fields';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { groupsByKey } from '@pedhi/core/rules/tax-sums';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { memberships } from '../../../db/schema/members.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { readBroughtBack } from '../../field/deliveries/brought-back.ts';
import { getLoadSheet } from '../../field/deliveries/reads.ts';
import { driverIdOf } from '../../field/deliveries/stops.ts';
import { casesOf } from './packet-parts.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, fixed, type Part, present, stack, words } from './parts.tsx';
import { quantityOf, serialColumn } from './sale-parts.ts';
import { type Column, table } from './table.tsx';

const countedColumn: Column<unknown> = { head: 'Counted', kind: 'figures', cell: () => '______' };

function goodsTable(title: string, lines: LoadLine[], remark?: (line: LoadLine) => string): Part {
  return table<LoadLine>(
    lines,
    [
      serialColumn,
      { head: 'Item', kind: 'wide', cell: (line) => line.name, remark },
      lines.some(casesOf) && { head: 'Cases', kind: 'figures', cell: casesOf },
      { head: 'Quantity', kind: 'figures', cell: quantityOf },
      countedColumn,
    ],
    title,
  );
}

export async function loadSheetDocument(
  scope: MemberScope,
  query: CheckedInputOf<typeof deliveryApi.getLoadSheet>,
): Promise<Download> {
  const { stops, lines, lots = [] } = await getLoadSheet(scope, query);
  const { notAccepted = [], undelivered = [], empties = [] } = (await readBroughtBack(scope, query)) ?? {};
  const driverId = driverIdOf(scope) ?? query.assignedTo;
  const driver =
    driverId && found(await scope.db.select().from(memberships).where(eq(memberships.userId, driverId)));
  const hasPlaces = scope.business.tradeFeatures.includes('godowns');
  const lotsOf = groupsByKey(lots, (lot) => lot.productId);
  const pulledFrom = ({ productId }: LoadLine): string =>
    (lotsOf.get(productId) ?? [])
      .filter((lot) => hasPlaces || lot.batchNumber)
      .map(({ placeName, batchNumber, qty }) =>
        present([
          hasPlaces && placeName,
          batchNumber && `batch ${batchNumber}`,
          `× ${formatQuantity(qty)}`,
        ]).join(' '),
      )
      .join('; ');
  return printDocument({
    title: 'Load Sheet',
    name: `Load Sheet ${query.date}`,
    day: query.date,
    seller: sellerOf(scope.business),
    content: [
      boxed(stack(fact('Driver', driver ? driver.name : 'Everyone'), fact('Stops', String(stops)))),
      goodsTable('To load', lines, pulledFrom),
      goodsTable('Coming back: not accepted', notAccepted),
      goodsTable('Coming back: undelivered', undelivered),
      table(
        empties,
        [
          { head: 'Container', kind: 'wide', cell: ({ name }) => name },
          { head: 'Empties', kind: 'figures', cell: ({ count }) => formatQuantity(count) },
          countedColumn,
        ],
        'Coming back: empties',
      ),
      beside(
        ...["Storekeeper's signature", "Driver's signature"].map((who) =>
          stack(fixed(52), words(who, 'faint')),
        ),
      ),
    ],
  });
}
