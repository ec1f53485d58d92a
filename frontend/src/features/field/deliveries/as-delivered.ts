// What the server will make of a driver's report, worked out on the phone by the same rules.
import type { DoorReport } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail, Swap } from '@pedhi/core/api/field/delivery-records';
import type { Moment } from '@pedhi/core/rules/calendar';
import { acceptedTotal, swapsAt, withRefused } from '@pedhi/core/rules/doorstep';
import { duesAfter, paidToAccount } from '@pedhi/core/rules/owed';
import { creditedAtOnce, doorParts, doorWay } from '@pedhi/core/rules/payment-parts';

/** A delivery as it shows while its outcome waits in the queue. */
export type Reported = DeliveryDetail & { paidToAccount?: number };

function afterSwaps({ containers }: DeliveryDetail, swaps: Swap[]): DeliveryDetail['containers'] {
  return containers.map((kind) => {
    const { fulls = 0, empties = 0 } =
      swaps.find(({ containerId }) => containerId === kind.containerId) ?? {};
    return { ...kind, held: kind.held + fulls - empties };
  });
}

/** The delivery, and what is due on it, less the goods that the shop turns away. */
export function lessRefused(delivery: DeliveryDetail, refused: DoorReport['refused'] = []): DeliveryDetail {
  if (refused.length === 0) return delivery;
  const lines = withRefused(delivery.lines, refused);
  const refusedValue = delivery.orderTotal - acceptedTotal(delivery.terms, lines);
  return { ...delivery, lines, refusedValue, amountDue: Math.max(delivery.amountDue - refusedValue, 0) };
}

export function asDelivered(delivery: DeliveryDetail, report: DoorReport & { at: Moment }): Reported {
  const { collected, parts, proofNote = null, at } = report;
  const accepted = lessRefused(delivery, report.refused);
  const swaps = swapsAt(accepted.lines, report.swaps);
  const credited = creditedAtOnce(doorParts(report));
  const surplus = Math.max(credited - accepted.amountDue, 0);
  return {
    ...accepted,
    status: 'delivered',
    collected,
    method: doorWay(report),
    parts,
    proofNote,
    startedAt: delivery.startedAt ?? at,
    finishedAt: at,
    amountDue: Math.max(accepted.amountDue - credited, 0),
    earlierDues: Math.max(delivery.earlierDues - surplus, 0),
    swaps,
    containers: afterSwaps(delivery, swaps),
    paidToAccount: paidToAccount(accepted, credited),
  };
}

/** A stop, after the money and containers that changed hands at another stop of the same customer. */
export function afterOtherStop(stop: DeliveryDetail, other: Reported): DeliveryDetail {
  if (other.customerId !== stop.customerId) return stop;
  return { ...stop, ...duesAfter(stop, other.paidToAccount ?? 0), containers: afterSwaps(stop, other.swaps) };
}
