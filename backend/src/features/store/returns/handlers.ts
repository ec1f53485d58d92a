// The endpoints of the Returns screens.
import { returnApi } from '@pedhi/core/api/store/returns';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { orders } from '../../../db/schema/orders.ts';
import { acceptReturn, approveReturn, creditExchange, rejectReturn } from '../../../flows/decide-return.ts';
import { implement } from '../../../http/route.ts';
import { pageOfReturns, returnOf } from './reads.ts';
import { requestReturn, returnableOf } from './requests.ts';

export const returnHandlers = implement(returnApi, {
  listReturns: pageOfReturns,

  getReturn: (scope, { id }) => returnOf(scope, id),

  getReturnable: async (scope, { id }) =>
    returnableOf(scope, found(await scope.db.select().from(orders).where(eq(orders.id, id)))),

  requestReturn: async (scope, request) => returnOf(scope, await requestReturn(scope, request)),

  async acceptReturn(scope, { id, instructions }) {
    await acceptReturn(scope, id, instructions);
    return returnOf(scope, id);
  },

  async approveReturn(scope, { id, ...decision }) {
    await approveReturn(scope, id, decision);
    return returnOf(scope, id);
  },

  async rejectReturn(scope, { id, reason }) {
    await rejectReturn(scope, id, reason);
    return returnOf(scope, id);
  },

  async creditExchange(scope, { id }) {
    await creditExchange(scope, id);
    return returnOf(scope, id);
  },
});
