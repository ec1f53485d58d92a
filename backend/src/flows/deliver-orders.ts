// The steps of a delivery that reach beyond it: to invoices, credit notes, exchanges and shoppers.
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import type { DoorReport } from '@pedhi/core/api/field/deliveries';
import type { Moment } from '@pedhi/core/rules/calendar';
import { leftToCredit } from '@pedhi/core/rules/credit';
import type { MemberScope, Scope } from '../db/scope.ts';
import { asOrderStands } from '../features/field/deliveries/edited-orders.ts';
import { type LateReportRow, reopenFor } from '../features/field/deliveries/late-reports.ts';
import {
  markApproved,
  markDelivered,
  markFailed,
  markStarted,
  passOnDoorMoney,
} from '../features/field/deliveries/outcomes.ts';
import type { Stop } from '../features/field/deliveries/stops.ts';
import { getInvoice } from '../features/billing/invoices/read-invoice.ts';
import { type OrderRow, setOrderInvoice } from '../features/selling/orders/orders.ts';
import { applyCredit, holdOrderMoney } from '../features/billing/payments/advances.ts';
import { countCouponUse } from '../features/store/coupons/coupons.ts';
import { completeExchanges, requireStillOwed } from '../features/store/returns/exchanges.ts';
import { tellShopper } from '../features/store/store/shopper-news.ts';
import { creditGoodsBack } from './credit-invoice.ts';
import { invoiceIfAutomatic } from './issue-invoice.ts';

export async function setOut(scope: Scope, stops: Stop[], at?: Moment): Promise<void> {
  await markStarted(scope, stops, at);
  await invoiceIfAutomatic(
    scope,
    stops.map(({ orderId }) => orderId),
  );
  for (const { order } of stops) if (order.source === 'store') await tellShopper(scope, order.id, 'shipped');
}

export async function failStop(scope: Scope, stop: Stop, reason: string, at?: Moment): Promise<void> {
  await markFailed(scope, stop, reason, at);
  await tellShopper(scope, stop.orderId, 'came_back');
}

export async function deliverStop(scope: Scope, stop: Stop, report: DoorReport): Promise<void> {
  const leavesNow = !stop.startedAt;
  await markDelivered(scope, stop, report);
  await completeExchanges(scope, [stop.orderId]);
  if (leavesNow) await invoiceIfAutomatic(scope, [stop.orderId]);
}

export async function approveStops(scope: Scope, stops: Stop[]): Promise<void> {
  const restocked = await markApproved(scope, stops);
  for (const stop of stops) {
    const goods = restocked.filter(({ orderId }) => orderId === stop.orderId);
    if (goods.length === 0) continue;
    const creditNote = await creditGoodsBack(scope, stop.order, goods, AUTOMATIC_REASONS.refusedAtDoor.en);
    if (creditNote) await passOnDoorMoney(scope, stop);
  }
}

/** Cancelling freed the order's money, and may have had its invoice credited, after which the goods need a new one. */
async function resumeBilling(
  scope: Scope,
  { id, customerId, invoiceId, replacesOrderId }: OrderRow,
): Promise<void> {
  if (replacesOrderId) return requireStillOwed(scope, id);
  if (invoiceId) {
    const { lines } = await getInvoice(scope, invoiceId);
    if (lines.some((line) => line.orderId === id && leftToCredit(line) > 0))
      return applyCredit(scope, { id: invoiceId, customerId }, [id]);
    await setOrderInvoice(scope, [id], null);
  }
  await holdOrderMoney(scope, id);
}

/** The report's money was recorded when it arrived. */
export async function acceptLateReport(scope: MemberScope, stop: Stop, late: LateReportRow): Promise<void> {
  const wasCancelled = stop.order.status === 'cancelled';
  if (wasCancelled) await resumeBilling(scope, stop.order);
  const { report } = await asOrderStands(scope, stop, late.report);
  await deliverStop(scope, await reopenFor(scope, stop, late.reportedBy), report);
  if (wasCancelled) await countCouponUse(scope, stop.orderId, 1);
}
