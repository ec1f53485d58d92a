// A driver with no signal may deliver an order that has meanwhile been cancelled, moved or closed. The report is kept.
import { type DoorReport, refuseDelivery } from '@pedhi/core/api/field/deliveries';
import { doorWay, partsWorth } from '@pedhi/core/rules/payment-parts';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../../db/schema/deliveries.ts';
import { noLaterThanNow, type MemberScope } from '../../../db/scope.ts';
import { reserveAgain } from '../../selling/orders/order-stock.ts';
import { moveOrders, reinstateOrder } from '../../selling/orders/orders.ts';
import { getDelivery } from './details.ts';
import { takeMoney, valueAccepted } from './outcomes.ts';
import { reassign, scheduleDelivery } from './schedule.ts';
import { changeStops, lockStop, type Stop } from './stops.ts';

export type LateReportRow = typeof lateReports.$inferSelect;

/** Its driver and the managers tell of the same visit. A former driver tells of another. */
function speaksFor(stop: Stop, userId: string): boolean {
  return userId === stop.assignedTo || !stop.formerAssignees.includes(userId);
}

/** The most that anyone has entered for this visit. Nothing, once its payment has been reversed. */
async function moneyEntered(scope: MemberScope, stop: Stop, earlier: LateReportRow[]): Promise<number> {
  const { collected, reversed } = await getDelivery(scope, stop.id);
  const others = reversed > 0 ? [] : earlier.filter(({ reportedBy }) => speaksFor(stop, reportedBy));
  return Math.max(collected, ...others.map(({ report }) => report.collected));
}

async function saysTheSame(scope: MemberScope, stop: Stop, report: DoorReport): Promise<boolean> {
  return (
    report.collected === stop.collected &&
    doorWay(report) === stop.method &&
    (await valueAccepted(scope, stop, report)) === stop.order.total - stop.refusedValue
  );
}

/**
 * Takes a "Delivered" that the stop no longer allows, or gives false. Where the driver and a manager both enter one
 * stop, its money counts once: a repeat changes nothing, and a report that differs adds only what was left out.
 */
export async function takeLateReport(scope: MemberScope, stop: Stop, report: DoorReport): Promise<boolean> {
  const { userId } = scope.actor;
  const earlier = await scope.db.select().from(lateReports).where(eq(lateReports.deliveryId, stop.id));
  const isHeard = stop.finishedBy === userId || earlier.some(({ reportedBy }) => reportedBy === userId);
  const isDriver = [stop.assignedTo, ...stop.formerAssignees].includes(userId);
  const ofSameStop = (stop.status === 'delivered' || stop.status === 'approved') && speaksFor(stop, userId);
  // A report with its own time has waited on a phone, where a refusal would lead to its money being handed in.
  const hasWaited = ofSameStop && !!report.at;
  const late = !isHeard && (isDriver || hasWaited);
  if (ofSameStop && (late || hasWaited) && (await saysTheSame(scope, stop, report))) return true;
  if (!late) return false;

  const enteredBefore = ofSameStop ? Math.min(await moneyEntered(scope, stop, earlier), report.collected) : 0;
  const collected = report.collected - enteredBefore;
  const leftOut = { ...report, collected, parts: report.parts && partsWorth(report.parts, collected) };
  await takeMoney(scope, stop, leftOut, ofSameStop ? stop.assignedTo : userId);
  await scope.db.insert(lateReports).values({
    deliveryId: stop.id,
    reportedBy: userId,
    report: { ...report, at: noLaterThanNow(scope, report.at), enteredBefore },
  });
  return true;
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
  if (order.status === 'cancelled') {
    await reserveAgain(scope, orderId);
    await reinstateOrder(scope, order);
  }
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
