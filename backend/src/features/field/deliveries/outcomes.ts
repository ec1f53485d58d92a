// What each step of a delivery does to it, to its order, and to the customer's money and containers.
import { type DoorReport, refuseDelivery } from '@pedhi/core/api/field/deliveries';
import type { Moment } from '@pedhi/core/rules/calendar';
import { acceptedTotal, swapsAt, withRefused } from '@pedhi/core/rules/doorstep';
import { keptQty } from '@pedhi/core/rules/kept-goods';
import { taxModeFor } from '@pedhi/core/rules/pricing';
import { doorParts, doorWay } from '@pedhi/core/rules/payment-parts';
import { and, eq, not } from 'drizzle-orm';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { payments } from '../../../db/schema/payments.ts';
import { noLaterThanNow, type Scope } from '../../../db/scope.ts';
import { moveContainers } from '../containers/holdings.ts';
import { linesOfOrders, moveOrders, type OrderLineRow, takeBackGoods } from '../../selling/orders/orders.ts';
import { applySurplus } from '../../billing/payments/advances.ts';
import { takeOrderMoney } from '../../billing/payments/order-money.ts';
import { bringBackStock, restockRefused, sendOutStock } from '../../selling/orders/order-stock.ts';
import type { OrderedGoods } from '../../catalogue/stock/sales.ts';
import { changeStops, type Stop } from './stops.ts';

/** Pass `gone` when the server learns of the trip only from its "Delivered", so the goods have left already. */
export async function markStarted(scope: Scope, stops: Stop[], at?: Moment, gone = false): Promise<void> {
  await moveOrders(
    scope,
    stops.map(({ order }) => order),
    'out_for_delivery',
  );
  await sendOutStock(
    scope,
    stops.map(({ orderId }) => orderId),
    { at, gone },
  );
  await changeStops(scope, stops, { startedAt: noLaterThanNow(scope, at) });
}

/** What the order comes to without the goods that are turned away. */
export async function valueAccepted(
  scope: Scope,
  { order }: Stop,
  { refused = [] }: DoorReport,
): Promise<number> {
  if (!refused.some(({ qty }) => qty > 0)) return order.total;
  const terms = { ...order, taxMode: taxModeFor(scope.business, order.placeOfSupply) };
  return acceptedTotal(terms, withRefused(await linesOfOrders(scope, [order.id]), refused));
}

export async function takeMoney(
  scope: Scope,
  stop: Stop,
  report: DoorReport,
  collectedBy: string,
): Promise<void> {
  const { customerId, orderId } = stop;
  const taken = { customerId, orderId, collectedBy, at: report.at };
  await takeOrderMoney(scope, taken, doorParts(report), () => valueAccepted(scope, stop, report));
}

/** Until its credit note, an invoice also takes the money that was meant for earlier dues. This passes that money on. */
export async function passOnDoorMoney(scope: Scope, { customerId, orderId }: Stop): Promise<void> {
  const taken = await scope.db
    .select({ paymentId: payments.id, amount: payments.unallocated })
    .from(payments)
    .where(and(eq(payments.orderId, orderId), not(payments.refundDue)));
  for (const surplus of taken) await applySurplus(scope, customerId, surplus);
}

async function swapContainers(
  scope: Scope,
  stop: Stop,
  lines: OrderLineRow[],
  report: DoorReport,
): Promise<void> {
  const swaps = swapsAt(lines, report.swaps);
  if (swaps.length === 0) return;
  const at = noLaterThanNow(scope, report.at);
  for (const swap of swaps)
    await moveContainers(scope, {
      ...swap,
      customerId: stop.customerId,
      kind: 'delivery',
      note: stop.order.number,
      at,
    });
  await scope.db.update(deliveries).set({ swaps }).where(eq(deliveries.id, stop.id));
}

/** Goods turned away are off the bill from now, but are not free to sell until a manager approves. */
export async function markDelivered(scope: Scope, stop: Stop, report: DoorReport): Promise<void> {
  const { collected, parts, proofNote, refused = [] } = report;
  const { order } = stop;
  const at = noLaterThanNow(scope, report.at);
  if (!stop.startedAt) await markStarted(scope, [stop], at, true);

  if (refused.some(({ qty }) => qty > 0)) {
    const sent = withRefused(await linesOfOrders(scope, [order.id]), refused);
    const free = sent.filter(({ position }) => !refused.some((named) => named.position === position));
    const back = [...refused, ...free.map(({ position, refusedQty }) => ({ position, qty: refusedQty }))];
    await takeBackGoods(scope, order, 'refused', back);
    await bringBackStock(scope, order.id, 'refused', at);
  }
  const lines = await linesOfOrders(scope, [order.id]);
  if (lines.every((line) => keptQty(line) === 0)) throw refuseDelivery.nothing_accepted();

  await moveOrders(scope, [order], 'delivered', { at });
  await changeStops(scope, [stop], {
    status: 'delivered',
    collected,
    method: doorWay(report),
    parts,
    refusedValue: order.total - (await valueAccepted(scope, stop, report)),
    proofNote,
    finishedAt: at,
    finishedBy: scope.actor?.userId,
  });
  await swapContainers(scope, stop, lines, report);
}

/** The order's stock stays held for the next try, which is a new delivery. */
export async function markFailed(scope: Scope, stop: Stop, failReason: string, at?: Moment): Promise<void> {
  await moveOrders(scope, [stop.order], 'confirmed');
  if (stop.startedAt) await bringBackStock(scope, stop.orderId, 'all', at);
  await changeStops(scope, [stop], {
    status: 'failed',
    failReason,
    finishedAt: noLaterThanNow(scope, at),
    finishedBy: scope.actor?.userId,
  });
}

/** Frees what was turned away, and gives those goods. */
export async function markApproved(scope: Scope, stops: Stop[]): Promise<OrderedGoods[]> {
  await changeStops(scope, stops, { status: 'approved', approvedAt: scope.now });
  return restockRefused(
    scope,
    stops.map(({ orderId }) => orderId),
  );
}
