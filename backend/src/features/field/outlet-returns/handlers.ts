// The endpoints of returns from outlets.
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { approveOutletReturn } from '../../../flows/approve-outlet-return.ts';
import { implement } from '../../../http/route.ts';
import { getOutletReturn, pageOfReturns, recorderOf, returnableProducts } from './reads.ts';
import { lockWaitingReturn, markDecided, recordReturn } from './returns.ts';

export const outletReturnHandlers = implement(outletReturnApi, {
  listOutletReturns: (scope, query) => pageOfReturns(scope.db, { ...query, createdBy: recorderOf(scope) }),

  getOutletReturn: (scope, { id }) => getOutletReturn(scope, id),

  listReturnableProducts: async (scope) => ({ items: await returnableProducts(scope), nextCursor: null }),

  recordOutletReturn: async (scope, input) => getOutletReturn(scope, await recordReturn(scope, input)),

  async approveOutletReturn(scope, approval) {
    await approveOutletReturn(scope, approval);
    return getOutletReturn(scope, approval.id);
  },

  async rejectOutletReturn(scope, { id, reason }) {
    await lockWaitingReturn(scope, id);
    await markDecided(scope, id, { status: 'rejected', rejectReason: reason });
    return getOutletReturn(scope, id);
  },
});
