// Until when goods can be sent back, and how many of them.
import { addDays, type Day, dayOf, type Moment } from './calendar.ts';
import type { OrderStatus } from './order-states.ts';
import { addQuantities } from './quantity.ts';

export const RETURN_TYPES = ['return', 'exchange'] as const;
export type RequestType = (typeof RETURN_TYPES)[number];

export const RETURN_STATUSES = ['requested', 'approved', 'rejected', 'completed'] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];

/** What a list can be narrowed to: a status, what waits for the store, or what waits for the customer's parcel. */
export const RETURN_FILTERS = ['to_decide', 'accepted', ...RETURN_STATUSES] as const;
export type ReturnFilter = (typeof RETURN_FILTERS)[number];

export type ReturnStage = ReturnStatus | 'accepted' | 'replacement_cancelled';

/** The status, told more finely where it hides whose turn it is. */
export function returnStage(request: {
  status: ReturnStatus;
  acceptedAt: Moment | null;
  replacement: { status: OrderStatus } | null;
}): ReturnStage {
  const { status, acceptedAt, replacement } = request;
  if (status === 'requested' && acceptedAt) return 'accepted';
  if (status === 'approved' && replacement?.status === 'cancelled') return 'replacement_cancelled';
  return status;
}

/** An exchange in which some goods are wanted in another size or colour. */
export function isSwap({ type, lines }: { type: RequestType; lines: readonly { swap?: object }[] }): boolean {
  return type === 'exchange' && lines.some(({ swap }) => swap);
}

export const DEFAULT_RETURN_WINDOW_DAYS = 7;

/** Requests are taken through the end of this day. A window of 0 days means that the store takes none. */
export function lastReturnDay(deliveredAt: Moment, windowDays: number): Day | null {
  return windowDays > 0 ? addDays(dayOf(deliveredAt), windowDays) : null;
}

/** What was delivered of an order's line, less what live requests already cover. */
export function returnableQty(
  line: { position: number; qty: number; refusedQty: number },
  requests: readonly { status: ReturnStatus; lines: readonly { position: number; qty: number }[] }[],
): number {
  const covered = requests
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ lines }) => lines.filter(({ position }) => position === line.position));
  return Math.max(addQuantities(line.qty, -line.refusedQty, ...covered.map(({ qty }) => -qty)), 0);
}

/** What a request's quantities start as: there is nothing to ask when only one thing can go back. */
export function likelyQty(returnable: readonly { qty: number }[]): number {
  return returnable.length === 1 && returnable[0]?.qty === 1 ? 1 : 0;
}
