// A driver with no signal may deliver an order that has meanwhile been cancelled, moved or closed. The report is kept.
import { type DoorReport, refuseDelivery } from '@pedhi/core/api/deliveries';
import { and, eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../db/schema/deliveries.ts';
import { noLaterThanNow, type MemberScope } from '../../db/scope.ts';
import { moveOrders, reinstateOrder } from '../orders/orders.ts';
import { reassign, scheduleDelivery } from './schedule.ts';
import { changeStops, lockStop, type Stop } from './stops.ts';

export type LateReportRow = typeof lateReports.$inferSelect;

/** Whether a "Delivered" that the stop no longer allows is news, rather than a repeat of what is recorded. */
export async function isLate({ db, actor }: MemberScope, stop: Stop, report: DoorReport): Promise<boolean> {
  const { userId } = actor;
  if (![stop.assignedTo, ...stop.formerAssignees].includes(userId) || stop.finishedBy === userId)
    return false;
  // A manager has entered this driver's delivery for them, so only money that the manager left out is new.
  const enteredForThem =
    stop.assignedTo === userId && (stop.status === 'delivered' || stop.status === 'approved');
  if (enteredForThem && (stop.collected > 0 || report.collected === 0)) return false;
  const earlier = and(eq(lateReports.deliveryId, stop.id), eq(lateReports.reportedBy, userId));
  return (await db.$count(lateReports, earlier)) === 0;
}

export async function keepLateReport(scope: MemberScope, stop: Stop, report: DoorReport): Promise<void> {
  await scope.db.insert(lateReports).values({
    deliveryId: stop.id,
    reportedBy: scope.actor.userId,
    report: { ...report, at: noLaterThanNow(scope, report.at) },
  });
}

export async function decideLateReport(
  { db }: MemberScope,
  stop: Stop,
  reportId: string,
  decision: LateReportRow['decision'],
): Promise<LateReportRow> {
  const thisReport = and(eq(lateReports.id, reportId), eq(lateReports.deliveryId, stop.id));
  const late = found(await db.select().from(lateReports).where(thisReport));
  if (late.decision) throw refuseDelivery.late_report_decided();
  await db.update(lateReports).set({ decision }).where(thisReport);
  return late;
}

/** Gives the driver an open delivery of the stop's order again. After a failure it is another, so the reason survives. */
export async function reopenFor(scope: MemberScope, stop: Stop, driverId: string): Promise<Stop> {
  const { order, orderId, scheduledFor } = stop;
  if (order.status === 'cancelled') await reinstateOrder(scope, order);
  if (stop.withdrawnAt) {
    await moveOrders(scope, [order], 'scheduled');
    await changeStops(scope, [stop], { withdrawnAt: null });
  }
  const [open] = await scope.db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(eq(deliveries.orderId, orderId), isOpenDelivery));
  // Booked to the manager first, because the driver may since have left the team.
  const id =
    open?.id ?? (await scheduleDelivery(scope, { orderId, assignedTo: scope.actor.userId, scheduledFor }));
  const reopened = await lockStop(scope, id);
  await reassign(scope, reopened, { assignedTo: driverId, scheduledFor });
  return reopened;
}
