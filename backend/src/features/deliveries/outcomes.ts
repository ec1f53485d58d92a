// What each step of a delivery does to it and to its order.
import type { deliveryApi } from '@pedhi/core/api/deliveries';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { Scope } from '../../db/scope.ts';
import { moveOrders } from '../orders/orders.ts';
import { noLaterThanNow, recordPayment } from '../payments/payments.ts';
import { changeStops, type Stop } from './stops.ts';

export type Report = Omit<CheckedInputOf<typeof deliveryApi.deliver>, 'id'>;

export async function markStarted(scope: Scope, stops: Stop[], at?: Moment): Promise<void> {
  await moveOrders(
    scope,
    stops.map(({ order }) => order),
    'out_for_delivery',
  );
  await changeStops(scope, stops, { startedAt: noLaterThanNow(scope, at) });
}

export async function markDelivered(scope: Scope, stop: Stop, report: Report): Promise<void> {
  const { collected, method, proofNote } = report;
  const at = noLaterThanNow(scope, report.at);
  if (!stop.startedAt) await markStarted(scope, [stop], at);
  await moveOrders(scope, [stop.order], 'delivered', { at });
  await changeStops(scope, [stop], {
    status: 'delivered',
    collected,
    method: collected > 0 ? method : null,
    proofNote,
    finishedAt: at,
  });
  if (collected > 0)
    await recordPayment(scope, {
      customerId: stop.customerId,
      orderId: stop.orderId,
      amount: collected,
      method,
      at,
    });
}

/** The order's stock stays held for the next try, which is a new delivery. */
export async function markFailed(scope: Scope, stop: Stop, failReason: string, at?: Moment): Promise<void> {
  await moveOrders(scope, [stop.order], 'confirmed');
  await changeStops(scope, [stop], { status: 'failed', failReason, finishedAt: noLaterThanNow(scope, at) });
}

export async function markApproved(scope: Scope, stops: Stop[]): Promise<void> {
  await changeStops(scope, stops, { status: 'approved', approvedAt: scope.now });
}
