// Reads a month's input credit from its purchase bills, suppliers' notes, expenses and written-off goods.
import { daysOfMonth, type Month } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import {
  exemptShare,
  type HeldBack,
  heldBackChange,
  type PeriodCredit,
  shareOf,
  type UntaxedPurchases,
} from '@pedhi/core/rules/input-credit';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { toThousandths } from '@pedhi/core/rules/quantity';
import { addedUp, allHeads, type ByHead, NO_TAX } from '@pedhi/core/rules/set-off';
import { taxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { products } from '../../../db/schema/products.ts';
import {
  purchaseBillLines,
  purchaseBills,
  purchaseReturnLines,
  supplierNotes,
} from '../../../db/schema/purchase-bills.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { documentsOfReturn } from './filer.ts';
import { CREDITED, INVOICED, type Source, taxLines } from './lines.ts';

type Bought = TaxAmounts & {
  what: 'goods' | 'expenses';
  inputCredit: 'eligible' | 'blocked' | 'none';
  untaxed: keyof UntaxedPurchases | null;
};

const claimedIn = (table: typeof purchaseBills | typeof supplierNotes | typeof expenses, month: Month): SQL =>
  sql`${eq(table.claimMonth, month)} and ${isNull(table.cancelledAt)}`;

/** An unregistered supplier's taxable goods are in no row of table 5. */
const untaxedRow = sql`case when suppliers.composition then 'exempt'
    when line.gst_rate > 0 or (purchase_bills.tax_mode = 'none' and products.gst_rate > 0) then null
    when line.untaxed_kind = 'non_gst' then 'nonGst' else 'exempt' end
  || case when suppliers.state_code = purchase_bills.place_of_supply then 'Intra' else 'Inter' end`;

/** Returned goods count here only for their value: their tax comes off with the suppliers' notes. */
async function boughtIn({ db }: Scope, month: Month): Promise<Bought[]> {
  const billLines = sql`${purchaseBills} join ${purchaseBillLines} line on line.bill_id = purchase_bills.id
    join ${suppliers} on suppliers.id = purchase_bills.supplier_id join ${products} on products.id = line.product_id`;
  const { rows } = await db.execute<Bought & Record<string, unknown>>(sql`
    select what, input_credit as "inputCredit", untaxed,
      sum(taxable) as taxable, sum(igst) as igst, sum(cgst) as cgst, sum(sgst) as sgst
    from (
      select 'goods' as what, line.input_credit, ${untaxedRow} as untaxed, line.taxable, line.igst, line.cgst, line.sgst
      from ${billLines} where ${claimedIn(purchaseBills, month)}
      union all select 'goods', line.input_credit, ${untaxedRow}, -returned.taxable, 0, 0, 0
      from ${billLines} join ${supplierNotes} on supplier_notes.bill_id = purchase_bills.id
        join ${purchaseReturnLines} returned on returned.note_id = supplier_notes.id and bill_position = line.position
      where ${claimedIn(supplierNotes, month)}
      union all select 'expenses', input_credit,
        case when gst_rate > 0 then null when category = 'fuel' then 'nonGstIntra'
          when category = 'electricity' then 'exemptIntra' end, taxable, igst, cgst, sgst
      from ${expenses} where ${claimedIn(expenses, month)}
    ) bought group by 1, 2, 3`);
  return rows;
}

async function givenBackIn({ db }: Scope, month: Month): Promise<ByHead> {
  const { creditIgst: igst, creditCgst: cgst, creditSgst: sgst } = supplierNotes;
  return addedUp(
    await db.select({ igst, cgst, sgst }).from(supplierNotes).where(claimedIn(supplierNotes, month)),
  );
}

/** Goods written off or found short give back the credit that the product's latest bill gave for as many. */
async function lostIn({ db }: Scope, month: Month): Promise<{ tax: ByHead; unbilled: number }> {
  const { first, last } = daysOfMonth(month);
  const { rows } = await db.execute<ByHead & { lost: number; bought: number | null; eligible: boolean }>(sql`
    select lost, latest.* from (
      select product_id, -coalesce(sum(on_hand_change) filter (where kind = 'write_off'), 0)
        - least(sum(on_hand_change) filter (where kind = 'count'), 0) as lost
      from ${stockMovements} where kind in ('write_off', 'count') and day between ${first} and ${last} group by 1
    ) losses join ${products} on products.id = losses.product_id
    left join lateral (
      select line.qty + line.free_qty as bought, line.igst, line.cgst, line.sgst, input_credit = 'eligible' as eligible
      from ${purchaseBillLines} line join ${purchaseBills} bill on bill.id = line.bill_id
      where line.product_id = losses.product_id and bill.cancelled_at is null and bill.claim_month <= ${month}
        and line.taxable > 0
      order by bill.date desc, bill.seq desc, line.position limit 1
    ) latest on true
    where lost > 0 and (bought is not null or products.gst_rate > 0)`);
  const shares = rows.map((row) =>
    row.bought && row.eligible ? shareOf(row, toThousandths(row.lost), toThousandths(row.bought)) : NO_TAX,
  );
  return { tax: addedUp(shares), unbilled: rows.filter(({ bought }) => bought === null).length };
}

async function salesIn(scope: Scope, month: Month): Promise<{ untaxed: number; all: number }> {
  const period = taxPeriod({ month });
  const valueOf = async (source: Source): Promise<{ untaxed: number; all: number }> => {
    const { lines, documents, documentId } = source;
    return found(
      await scope.db
        .select({
          untaxed: sql<number>`coalesce(sum(${lines.taxable}) filter (where ${lines.gstRate} = 0), 0)`,
          all: sql<number>`coalesce(sum(${lines.taxable}), 0)`,
        })
        .from(lines)
        .innerJoin(documents, eq(documents.id, documentId))
        .where(and(taxLines(source, period), documentsOfReturn(scope, source, period))),
    );
  };
  const [invoiced, credited] = await Promise.all([valueOf(INVOICED), valueOf(CREDITED)]);
  return { untaxed: invoiced.untaxed - credited.untaxed, all: invoiced.all - credited.all };
}

export async function creditOfMonth(
  scope: Scope,
  month: Month,
  heldBack: { before: HeldBack; after: HeldBack },
): Promise<PeriodCredit> {
  const [bought, notes, lost] = await Promise.all([
    boughtIn(scope, month),
    givenBackIn(scope, month),
    lostIn(scope, month),
  ]);
  const eligible = (wanted: Bought['what']): ByHead =>
    addedUp(bought.filter(({ what, inputCredit }) => what === wanted && inputCredit === 'eligible'));
  const untaxed = (row: keyof UntaxedPurchases): number =>
    sumBy(bought, (each) => (each.untaxed === row ? each.taxable : 0));
  const onExpenses = eligible('expenses');
  return {
    parts: {
      goods: eligible('goods'),
      expenses: onExpenses,
      notes,
      blocked: addedUp(bought.filter(({ inputCredit }) => inputCredit === 'blocked')),
      writtenOff: lost.tax,
      exemptShare: allHeads(onExpenses) > 0 ? exemptShare(onExpenses, await salesIn(scope, month)) : NO_TAX,
      ...heldBackChange(heldBack.before, heldBack.after),
    },
    untaxed: {
      exemptInter: untaxed('exemptInter'),
      exemptIntra: untaxed('exemptIntra'),
      nonGstInter: untaxed('nonGstInter'),
      nonGstIntra: untaxed('nonGstIntra'),
    },
    writtenOffUnbilled: lost.unbilled,
  };
}
