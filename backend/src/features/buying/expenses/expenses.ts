// Records, corrects and cancels expenses.
import { expense, type ExpenseFields, refuseExpense } from '@pedhi/core/api/buying/expenses';
import { requireVersion } from '@pedhi/core/api/versions';
import { isSameBill } from '@pedhi/core/rules/bill-numbers';
import { monthOf } from '@pedhi/core/rules/calendar';
import { isAlwaysBlocked, taxInside } from '@pedhi/core/rules/expenses';
import { stateOfGstin } from '@pedhi/core/rules/gstin';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { isTooLateForCredit } from '@pedhi/core/rules/tax-periods';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { requirePastDay } from '../money-accounts/accounts.ts';
import { filedThrough, firstOpenDay, madeNow } from '../suppliers/suppliers.ts';

type ExpenseRow = typeof expenses.$inferSelect;
type Columns = Omit<typeof expenses.$inferInsert, 'createdAt'>;

async function columnsOf(scope: Scope, fields: ExpenseFields): Promise<Columns> {
  const { business, today } = scope;
  const { date = today, category, amount, method, gstRate, tax, blocked } = fields;
  const { paidTo = null, note = null, supplierGstin = null, billNumber = null } = fields;
  requirePastDay(scope, 'date', date);
  const interState = !!supplierGstin && stateOfGstin(supplierGstin) !== business.stateCode;
  const amounts = taxInside({ amount, gstRate, tax, interState });
  const mayClaim = gstRate > 0 && chargesGst(business);
  const claimMonth = monthOf(await firstOpenDay(scope, date));
  const isBarred = blocked || isAlwaysBlocked(category) || isTooLateForCredit({ date, claimMonth });
  const inputCredit = !mayClaim ? 'none' : isBarred ? 'blocked' : 'eligible';
  return {
    ...{
      date,
      category,
      amount,
      method,
      paidTo,
      note,
      gstRate,
      supplierGstin,
      billNumber,
      inputCredit,
      ...amounts,
    },
    bankAccountId: method === 'cash' ? null : (fields.bankAccountId ?? null),
    cost: inputCredit === 'eligible' ? amounts.taxable : amount,
    claimMonth,
  };
}

/** The same GST bill entered twice would claim its credit twice. */
async function requireNewBill({ db, business }: Scope, columns: Columns, id?: string): Promise<void> {
  const { supplierGstin, billNumber: number, date, amount: total } = columns;
  if (!supplierGstin || !number) return;
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${business.id}), hashtext(${supplierGstin}))`);
  const others = await db
    .select({ id: expenses.id, number: expenses.billNumber, date: expenses.date, total: expenses.amount })
    .from(expenses)
    .where(and(eq(expenses.supplierGstin, supplierGstin), isNull(expenses.cancelledAt)));
  const isTwin = (other: (typeof others)[number]): boolean =>
    other.id !== id &&
    !!other.number &&
    isSameBill({ ...other, number: other.number }, { number, date, total });
  if (others.some(isTwin)) throw refuseExpense.expense_entered();
}

async function lockExpense(scope: Scope, id: string): Promise<ExpenseRow> {
  const row = found(await scope.db.select().from(expenses).where(eq(expenses.id, id)).for('no key update'));
  if (row.cancelledAt) throw refuseExpense.expense_cancelled();
  const filed = await filedThrough(scope, row.claimMonth);
  if (filed) throw refuseExpense.expense_filed({ month: filed });
  return row;
}

async function change({ db }: Scope, id: string, changes: Partial<ExpenseRow>): Promise<ExpenseRow> {
  return found(await db.update(expenses).set(changes).where(eq(expenses.id, id)).returning());
}

export async function createExpense(scope: Scope, fields: ExpenseFields): Promise<ExpenseRow> {
  const columns = await columnsOf(scope, fields);
  await requireNewBill(scope, columns);
  await switchOnFeature(scope, 'buying');
  return found(
    await scope.db
      .insert(expenses)
      .values({ ...columns, ...madeNow(scope) })
      .returning(),
  );
}

export async function correctExpense(
  scope: Scope,
  id: string,
  fields: ExpenseFields,
  version: number | undefined,
): Promise<ExpenseRow> {
  const before = await lockExpense(scope, id);
  requireVersion(expense, before, version);
  const columns = await columnsOf(scope, { ...fields, date: fields.date ?? before.date });
  await requireNewBill(scope, columns, id);
  const after = await change(scope, id, columns);
  await audit(scope, {
    action: 'expense_corrected',
    recordId: id,
    subject: after.category,
    before: before.amount === after.amount ? undefined : before.amount,
    after: after.amount,
  });
  return after;
}

export async function cancelExpense(scope: Scope, id: string, reason: string): Promise<ExpenseRow> {
  const { category, amount } = await lockExpense(scope, id);
  await audit(scope, {
    action: 'expense_cancelled',
    recordId: id,
    subject: category,
    before: amount,
    reason,
  });
  return change(scope, id, { cancelledAt: scope.now, cancelReason: reason });
}
