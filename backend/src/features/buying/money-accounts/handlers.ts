// The endpoints of the cash book and the bank books.
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { DONE } from '@pedhi/core/api/fields';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { sumBy } from '@pedhi/core/rules/exact';
import { and, eq, ne } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { payments, refunds } from '../../../db/schema/payments.ts';
import { supplierPayments } from '../../../db/schema/suppliers.ts';
import { implement } from '../../../http/route.ts';
import { pageOfHolders } from '../../billing/cash/reads.ts';
import {
  accountsOf,
  cancelTransfer,
  createBankAccount,
  createTransfer,
  updateMoneyAccount,
} from './accounts.ts';
import { balancesOf, getBookTotals, listBookEntries } from './books.ts';

const MOVABLE = { payment: payments, refund: refunds, supplier_payment: supplierPayments, expense: expenses };

export const moneyAccountHandlers = implement(moneyAccountApi, {
  listMoneyAccounts: async (scope) => ({ items: await accountsOf(scope), nextCursor: null }),

  async getMoneyBalances(scope) {
    const holders = await pageOfHolders(scope.db, { limit: MAX_PAGE_SIZE });
    return {
      accounts: await balancesOf(scope),
      withStaff: sumBy(holders.items, ({ held }) => Math.max(held, 0)),
    };
  },

  createBankAccount,

  updateMoneyAccount,

  getBookTotals,

  listBookEntries,

  async moveBookEntry({ db }, { kind, recordId, bankAccountId = null }) {
    const records = MOVABLE[kind];
    found(
      await db
        .update(records)
        .set({ bankAccountId })
        .where(and(eq(records.id, recordId), ne(records.method, 'cash')))
        .returning({ id: records.id }),
    );
    return DONE;
  },

  createTransfer,

  cancelTransfer,
});
