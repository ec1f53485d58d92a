// The endpoints of the register of cheques.
import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { requireHeavyTurn } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { bounceCheque, waiveBounceCharge } from './bounces.ts';
import { cancelDepositSlip, createDepositSlip, pageOfSlips } from './deposit-slips.ts';
import { clearCheques, correctCheque, listCheques } from './register.ts';

const MANY_CHEQUES = 100;

export const chequeHandlers = implement(chequeApi, {
  listCheques,
  correctCheque,
  clearCheques(scope, { ids }) {
    if (ids.length > MANY_CHEQUES) requireHeavyTurn(scope);
    return clearCheques(scope, ids);
  },
  bounceCheque,
  waiveBounceCharge: (scope, { id }) => waiveBounceCharge(scope, id),
  listDepositSlips: ({ db }, query) => pageOfSlips(db, query),
  createDepositSlip,
  cancelDepositSlip: (scope, { id }) => cancelDepositSlip(scope, id),
});
