// The endpoints of expenses.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { day } from '@pedhi/core/api/fields';
import type { ExpenseCategory } from '@pedhi/core/rules/expenses';
import { and, desc, eq, getTableColumns, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pagedList } from '../../../db/paging.ts';
import { found, type Slots } from '../../../db/prepared.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { implement } from '../../../http/route.ts';
import { cancelExpense, correctExpense, createExpense } from './expenses.ts';

const paidWithin = ({ from, to }: StatementPeriod | Slots<StatementPeriod>): SQL | undefined =>
  and(from ? gte(expenses.date, from) : undefined, to ? lte(expenses.date, to) : undefined);

const pageOfExpenses = pagedList<StatementPeriod & { category?: ExpenseCategory }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(expenses), ...sortColumns })
      .from(expenses)
      .$dynamic(),
  where: (filters) => and(paidWithin(filters), filters.category && eq(expenses.category, filters.category)),
  search: sql`lower(concat_ws(' ', category, paid_to, note, bill_number, supplier_gstin))`,
  sort: { direction: 'desc', keys: [expenses.date, expenses.seq], cursor: z.tuple([day, z.int()]) },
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
