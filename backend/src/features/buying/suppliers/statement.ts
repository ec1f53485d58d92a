// A supplier's live documents over a period, by their own dates, with a running balance.
import { MAX_STATEMENT_LINES, refuseLedger, type StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { SupplierStatement } from '@pedhi/core/api/buying/suppliers';
import { totalOf } from '@pedhi/core/rules/allocation';
import type { Day } from '@pedhi/core/rules/calendar';
import { eq, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';

type Entry = Omit<SupplierStatement['lines'][number], 'balance'>;

/** What has changed any supplier's dues up to a day, as a table named `entries`. */
export function supplierEntries(to: Day): SQL {
  const live = sql`cancelled_at is null and date <= ${to}`;
  return sql`(
    select supplier_id, 'bill' as kind, id, date, created_at, number as reference, total as amount from ${purchaseBills}
    where ${live}
    union all
    select supplier_id, kind, id, date, created_at, coalesce(number, supplier_number), -total from ${supplierNotes} where ${live}
    union all
    select supplier_id, case when amount > 0 then 'payment' else 'refund' end, id, date, created_at, reference, -amount
    from ${supplierPayments} where ${live}
  ) entries`;
}

/** For a select from `suppliers`: the opening dues that no bill gives a date to. They count on every day. */
export const undatedOpeningDues = sql<number>`opening_dues - (select coalesce(sum(total), 0) from ${purchaseBills}
  where supplier_id = suppliers.id and opening and cancelled_at is null)`;

export async function supplierStatement(
  scope: Scope,
  supplierId: string,
  { from, to = from && from > scope.today ? from : scope.today }: StatementPeriod,
): Promise<SupplierStatement> {
  const { undated } = found(
    await scope.db
      .select({ undated: undatedOpeningDues })
      .from(suppliers)
      .where(eq(suppliers.id, supplierId)),
  );
  const { rows } = await scope.db.execute<Entry>(sql`
    select kind, id, date::text, reference, amount from ${supplierEntries(to)}
    where supplier_id = ${supplierId} order by entries.date, created_at, kind, id`);
  const entries = rows.filter(({ date }) => !from || date >= from);
  if (entries.length > MAX_STATEMENT_LINES) throw refuseLedger.statement_too_long();

  const opening = undated + totalOf(rows) - totalOf(entries);
  let balance = opening;
  const lines = entries.map((entry) => ({ ...entry, balance: (balance += entry.amount) }));
  return { from: from ?? lines[0]?.date ?? to, to, opening, closing: balance, lines };
}
