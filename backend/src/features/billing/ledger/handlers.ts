// The endpoints of the Ledger screens.
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { implement } from '../../../http/route.ts';
import { lockAccount } from '../../catalogue/balances/balances.ts';
import { applyAdvance } from '../payments/advances.ts';
import { listLedger } from './debtors.ts';
import { ledgerSummary, standingOf } from './standing.ts';
import { statementOf } from './statement.ts';

export const ledgerHandlers = implement(ledgerApi, {
  listLedger,

  getLedgerSummary: ledgerSummary,

  getStanding: (scope, { id }) => standingOf(scope, id),

  getStatement: (scope, { id, ...period }) => statementOf(scope, id, period),

  async applyAdvance(scope, { id }) {
    await applyAdvance(scope, await lockAccount(scope, id));
    return standingOf(scope, id);
  },
});
