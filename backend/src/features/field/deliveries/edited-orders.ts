// A "Delivered" from a phone that showed the order as it was before a manager edited it.
import type { DoorReport } from '@pedhi/core/api/field/deliveries';
import type { LateReport } from '@pedhi/core/api/field/delivery-records';
import { againstEditedOrder } from '@pedhi/core/rules/seen-at-door';
import { lateReports } from '../../../db/schema/deliveries.ts';
import { type MemberScope, noLaterThanNow, type Scope } from '../../../db/scope.ts';
import { productIn, readProducts } from '../../catalogue/stock/stock.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import type { Stop } from './stops.ts';

type CurrentReport = DoorReport & Pick<LateReport, 'edited'>;

/** The report in terms of the order's present lines. `fits` is false when none of them was handed over. */
export async function asOrderStands(
  scope: Scope,
  { order }: Stop,
  report: DoorReport,
): Promise<{ report: CurrentReport; fits: boolean }> {
  const { seen } = report;
  if (!seen) return { report, fits: true };
  const lines = await linesOfOrders(scope, [order.id]);
  const changed = againstEditedOrder({ total: order.total, lines }, { ...report, seen });
  if (!changed) return { report, fits: true };

  const { refused } = changed;
  const products = await readProducts(
    scope,
    changed.beyond.map(({ productId }) => productId),
  );
  const beyond = changed.beyond.map(({ productId, qty }) => {
    const { name, unit } = productIn(products, productId);
    return { name, unit, qty };
  });
  return {
    report: { ...report, refused, edited: { seenTotal: seen.total, beyond } },
    fits: lines.some(({ qty }, index) => qty !== refused[index]?.qty),
  };
}

/** It waits among the late reports, so that a manager learns that the edit did not reach the door. */
export async function keepForManager(scope: MemberScope, stop: Stop, given: CurrentReport): Promise<void> {
  const report = { ...given, at: noLaterThanNow(scope, given.at) };
  await scope.db
    .insert(lateReports)
    .values({ deliveryId: stop.id, reportedBy: scope.actor.userId, report })
    .onConflictDoNothing();
}
