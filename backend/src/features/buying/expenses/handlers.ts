// The endpoints of expenses.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import type { ExpenseCategory } from '@pedhi/core/rules/expenses';
import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { implement } from '../../../http/route.ts';
import { cancelExpense, correctExpense, createExpense } from './expenses.ts';
import { byAmount, byDate, byText } from '../../../db/table-list.ts';

const paidWithin = ({ from, to }: StatementPeriod): SQL | undefined =>
  and(from ? gte(expenses.date, from) : undefined, to ? lte(expenses.date, to) : undefined);

const byDay = byDate(expenses.date, expenses.seq);

const pageOfExpenses = pagedList<{ category?: ExpenseCategory }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(expenses), ...sortColumns })
      .from(expenses)
      .$dynamic(),
  where: ({ category }) => category && eq(expenses.category, category),
  search: sql`lower(concat_ws(' ', category, paid_to, note, bill_number, supplier_gstin))`,
  sort: { ...byDay, direction: 'desc' },
  table: {
    id: expenses.id,
    dated: expenses.date,
    sorts: {
      date: byDay,
      paidTo: byText(expenses.paidTo, expenses.seq),
      amount: byAmount(expenses.amount, expenses.seq),
    },
    sums: { amount: expenses.amount },
    voided: isNotNull(expenses.cancelledAt),
  },
});

export const expenseHandlers = implement(expenseApi, {
  listExpenses: ({ db }, query) => pageOfExpenses(db, query),

  async getExpenseTotals({ db }, period) {
    const amount = sql<number>`sum(${expenses.amount})`;
    const rows = await db
      .select({ category: expenses.category, amount })
      .from(expenses)
      .where(and(paidWithin(period), isNull(expenses.cancelledAt)))
      .groupBy(expenses.category)
      .orderBy(desc(amount));
    return { rows };
  },

  getExpense: async ({ db }, { id }) => found(await db.select().from(expenses).where(eq(expenses.id, id))),

  createExpense,

  correctExpense: (scope, { id, version, ...fields }) => correctExpense(scope, id, fields, version),

  cancelExpense: (scope, { id, reason }) => cancelExpense(scope, id, reason),
});
