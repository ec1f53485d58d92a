// The steps of a delivery that reach beyond it: to invoices, credit notes and exchanges.
import type { DoorReport } from '@pedhi/core/api/deliveries';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { MemberScope, Scope } from '../db/scope.ts';
import { type LateReportRow, reopenFor } from '../features/deliveries/late-reports.ts';
import { markApproved, markDelivered, markStarted } from '../features/deliveries/outcomes.ts';
import type { Stop } from '../features/deliveries/stops.ts';
import { completeExchanges } from '../features/returns/exchanges.ts';
import { creditUnkeptGoods } from './credit-invoice.ts';
import { invoiceIfAutomatic } from './issue-invoice.ts';

export async function setOut(scope: Scope, stops: Stop[], at?: Moment): Promise<void> {
  await markStarted(scope, stops, at);
  await invoiceIfAutomatic(
    scope,
    stops.map(({ orderId }) => orderId),
  );
}

export async function deliverStop(scope: Scope, stop: Stop, report: DoorReport): Promise<void> {
  const leavesNow = !stop.startedAt;
  await markDelivered(scope, stop, report);
  if (stop.order.replacesOrderId) await completeExchanges(scope, [stop.orderId]);
  if (leavesNow) await invoiceIfAutomatic(scope, [stop.orderId]);
}

export async function approveStops(scope: Scope, stops: Stop[]): Promise<void> {
  for (const orderId of await markApproved(scope, stops))
    await creditUnkeptGoods(scope, orderId, 'Not accepted at delivery');
}

/** The report's money was recorded when it arrived. */
export async function acceptLateReport(scope: MemberScope, stop: Stop, late: LateReportRow): Promise<void> {
  await deliverStop(scope, await reopenFor(scope, stop, late.reportedBy), late.report);
}
