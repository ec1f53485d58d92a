// The endpoints of the Deliveries screens.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { deliveryApi } from '@pedhi/core/api/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import type { DeliveryAction } from '@pedhi/core/rules/delivery-states';
import type { MemberScope } from '../../db/scope.ts';
import { implement } from '../../http/route.ts';
import { markApproved, markDelivered, markFailed, markStarted } from './outcomes.ts';
import { getDelivery, listDeliveries } from './reads.ts';
import { moveStop, scheduleDelivery } from './schedule.ts';
import { lockStop, lockStops, objectionTo, sortOut, type Stop } from './stops.ts';

async function actOnOne(
  scope: MemberScope,
  id: string,
  action: DeliveryAction,
  act: (stop: Stop) => Promise<void>,
): Promise<DeliveryDetail> {
  const stop = await lockStop(scope, id);
  const objection = objectionTo(stop, action);
  if (objection) throw objection;
  await act(stop);
  return getDelivery(scope, id);
}

async function actOnMany(
  scope: MemberScope,
  ids: string[],
  action: DeliveryAction,
  act: (stops: Stop[]) => Promise<void>,
): Promise<BulkResult> {
  const { fit, refused } = await sortOut(scope, await lockStops(scope, ids), (stop) =>
    objectionTo(stop, action),
  );
  await act(fit);
  return { done: fit.map(({ id }) => id), refused };
}

export const deliveryHandlers = implement(deliveryApi, {
  listDeliveries,

  getDelivery: (scope, { id }) => getDelivery(scope, id),

  createDelivery: async (scope, booking) => getDelivery(scope, await scheduleDelivery(scope, booking)),

  moveDelivery: (scope, { id, ...wanted }) =>
    actOnOne(scope, id, 'move', (stop) => moveStop(scope, stop, wanted)),

  startDelivery: (scope, { id, at }) =>
    actOnOne(scope, id, 'start', (stop) => markStarted(scope, [stop], at)),

  startTrip: (scope, { ids, at }) => actOnMany(scope, ids, 'start', (stops) => markStarted(scope, stops, at)),

  deliver: (scope, { id, ...report }) =>
    actOnOne(scope, id, 'deliver', (stop) => markDelivered(scope, stop, report)),

  failDelivery: (scope, { id, reason, at }) =>
    actOnOne(scope, id, 'fail', (stop) => markFailed(scope, stop, reason, at)),

  approveDelivery: (scope, { id }) => actOnOne(scope, id, 'approve', (stop) => markApproved(scope, [stop])),
});
