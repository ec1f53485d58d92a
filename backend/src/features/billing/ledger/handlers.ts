// The endpoints of the Ledger screens.
import { ledgerApi, openingBills } from '@pedhi/core/api/billing/ledger';
import { requireVersion } from '@pedhi/core/api/versions';
import { and, eq } from 'drizzle-orm';
import { implement } from '../../../http/route.ts';
import { lockAccount, lockCustomer } from '../../catalogue/balances/balances.ts';
import { applyAdvance } from '../payments/advances.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import {
  markCustomerChanged,
  reachOf,
  requireCustomer,
  withinReach,
} from '../../catalogue/customers/customers.ts';
import { chequesThatCanClear, unpaidBillColumns } from '../payments/bills.ts';
import { listLedger } from './debtors.ts';
import { ledgerSummary, standingOf } from './standing.ts';
import { statementOf } from './statement.ts';
import { ledgerByRoute } from './by-route.ts';
import { openingBillsOf, setOpeningBills } from './opening-bills.ts';

export const ledgerHandlers = implement(ledgerApi, {
  listLedger,

  getLedgerSummary: ledgerSummary,

  getLedgerByRoute: ledgerByRoute,

  getUnpaidBills: async (scope, { id }) =>
    found(
      await scope.db
        .select({ ...unpaidBillColumns, chequesPending: chequesThatCanClear(scope.today) })
        .from(customers)
        .where(and(eq(customers.id, id), withinReach(reachOf(scope)))),
    ),

  getOpeningBills: async (scope, { id }) => openingBillsOf(scope, await requireCustomer(scope, id)),

  async setOpeningBills(scope, { id, version, ...account }) {
    requireVersion(openingBills, await openingBillsOf(scope, await lockCustomer(scope, id)), version);
    await setOpeningBills(scope, [{ customerId: id, ...account }]);
    return openingBillsOf(scope, await requireCustomer(scope, id));
  },

  getStanding: (scope, { id }) => standingOf(scope, id),

  getStatement: (scope, { id, ...period }) => statementOf(scope, id, period),

  async applyAdvance(scope, { id }) {
    await applyAdvance(scope, await lockAccount(scope, id));
    // The balance is the same, but the bills on a salesperson's phone are not.
    await markCustomerChanged(scope, id);
    return standingOf(scope, id);
  },
});
