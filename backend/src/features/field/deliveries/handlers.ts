// The endpoints of the Deliveries screens.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { deliveryApi, versionedDelivery } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { requireVersion } from '@pedhi/core/api/versions';
import type { DeliveryAction } from '@pedhi/core/rules/delivery-states';
import type { MemberScope } from '../../../db/scope.ts';
import {
  acceptLateReport,
  approveStops,
  deliverStop,
  failStop,
  setOut,
} from '../../../flows/deliver-orders.ts';
import { implement } from '../../../http/route.ts';
import { requireKinds } from '../containers/kinds.ts';
import { readBroughtBack } from './brought-back.ts';
import { getDelivery } from './details.ts';
import { asOrderStands, keepForManager } from './edited-orders.ts';
import { decideLateReport, takeLateReport } from './late-reports.ts';
import { takeMoney } from './outcomes.ts';
import { getLoadSheet, listDeliveries } from './reads.ts';
import { moveStop, scheduleDeliveries, scheduleDelivery } from './schedule.ts';
import { driverIdOf, lockStop, lockStops, objectionTo, sortOut, type Stop } from './stops.ts';

async function actOnOne(
  scope: MemberScope,
  id: string,
  action: DeliveryAction,
  act: (stop: Stop) => Promise<void>,
): Promise<DeliveryDetail> {
  const stop = await lockStop(scope, id);
  const objection = objectionTo(scope, stop, action);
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
    objectionTo(scope, stop, action),
  );
  await act(fit);
  return { done: fit.map(({ id }) => id), refused };
}

export const deliveryHandlers = implement(deliveryApi, {
  listDeliveries,

  getLoadSheet: async (scope, query) => ({
    ...(await getLoadSheet(scope, query)),
    back: await readBroughtBack(scope, query),
  }),

  getDelivery: (scope, { id }) => getDelivery(scope, id, driverIdOf(scope)),

  createDelivery: async (scope, booking) => getDelivery(scope, await scheduleDelivery(scope, booking)),

  scheduleMany: (scope, { orderIds, ...assignment }) =>
    scheduleDeliveries(
      scope,
      orderIds.map((orderId) => ({ orderId, ...assignment })),
    ),

  moveDelivery: (scope, { id, version, ...wanted }) =>
    actOnOne(scope, id, 'move', async (stop) => {
      requireVersion(versionedDelivery, await getDelivery(scope, id), version);
      await moveStop(scope, stop, wanted);
    }),

  startDelivery: (scope, { id, at }) => actOnOne(scope, id, 'start', (stop) => setOut(scope, [stop], at)),

  startTrip: (scope, { ids, at }) => actOnMany(scope, ids, 'start', (stops) => setOut(scope, stops, at)),

  async deliver(scope, { id, ...given }) {
    const stop = await lockStop(scope, id);
    const { report, fits } = await asOrderStands(scope, stop, given);
    const objection = objectionTo(scope, stop, 'deliver');
    // A late report is kept as JSON, where no foreign key checks it.
    await requireKinds(scope, report.swaps ?? []);
    if (!objection) {
      await takeMoney(scope, stop, report, stop.assignedTo);
      if (fits) await deliverStop(scope, stop, report);
      if (report.edited) await keepForManager(scope, stop, report);
    } else if (!(await takeLateReport(scope, stop, report))) throw objection;
    return getDelivery(scope, id);
  },

  failDelivery: (scope, { id, reason, at }) =>
    actOnOne(scope, id, 'fail', (stop) => failStop(scope, stop, reason, at)),

  approveDelivery: (scope, { id }) => actOnOne(scope, id, 'approve', (stop) => approveStops(scope, [stop])),

  approveMany: (scope, { ids }) => actOnMany(scope, ids, 'approve', (stops) => approveStops(scope, stops)),

  async decideLateReport(scope, { id, reportId, decision }) {
    const stop = await lockStop(scope, id);
    const late = await decideLateReport(scope, stop, reportId, decision);
    if (decision === 'accepted') await acceptLateReport(scope, stop, late);
    return getDelivery(scope, id);
  },
});
