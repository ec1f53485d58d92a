// A supplier's live documents over a period, by their own dates, with a running balance.
import { MAX_STATEMENT_LINES, refuseLedger, type StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { SupplierStatement } from '@pedhi/core/api/buying/suppliers';
import { totalOf } from '@pedhi/core/rules/allocation';
import { sql } from 'drizzle-orm';
import { purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { supplierPayments } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireSupplier } from './suppliers.ts';

type Entry = Omit<SupplierStatement['lines'][number], 'balance'>;

export async function supplierStatement(
  scope: Scope,
  supplierId: string,
  { from, to = from && from > scope.today ? from : scope.today }: StatementPeriod,
): Promise<SupplierStatement> {
  const { openingDues } = await requireSupplier(scope, supplierId);
  const theirs = sql`supplier_id = ${supplierId} and cancelled_at is null and date <= ${to}`;
  const { rows } = await scope.db.execute<Entry>(sql`
    select kind, id, date::text, reference, amount from (
      select 'bill' as kind, id, date, created_at, number as reference, total as amount from ${purchaseBills}
      where ${theirs} and not opening
      union all
      select kind, id, date, created_at, coalesce(number, supplier_number), -total from ${supplierNotes} where ${theirs}
      union all
      select case when amount > 0 then 'payment' else 'refund' end, id, date, created_at, reference, -amount
      from ${supplierPayments} where ${theirs}
    ) entries order by entries.date, created_at, kind, id`);
  const entries = rows.filter(({ date }) => !from || date >= from);
  if (entries.length > MAX_STATEMENT_LINES) throw refuseLedger.statement_too_long();

  const opening = openingDues + totalOf(rows) - totalOf(entries);
  let balance = opening;
  const lines = entries.map((entry) => ({ ...entry, balance: (balance += entry.amount) }));
  return { from: from ?? lines[0]?.date ?? to, to, opening, closing: balance, lines };
}
