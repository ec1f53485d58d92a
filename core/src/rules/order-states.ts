// The legal moves of an order. The table picks the buttons and guards the write.
export const ORDER_STATUSES = [
  'draft',
  'confirmed',
  'scheduled',
  'out_for_delivery',
  'delivered',
  'cancelled',
  'returned',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** A `link` order is one that the customer placed through their own private link. */
export const ORDER_SOURCES = ['field', 'store', 'manual', 'link'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

const MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ['confirmed', 'cancelled'],
  confirmed: ['scheduled', 'cancelled'],
  scheduled: ['out_for_delivery', 'confirmed', 'cancelled'],
  out_for_delivery: ['delivered', 'confirmed'],
  delivered: ['returned'],
  cancelled: [],
  returned: [],
};

export function canMoveOrder(from: OrderStatus, to: OrderStatus): boolean {
  return MOVES[from].includes(to);
}

/** The states that an order passes through when all goes well. */
export const ORDER_PROGRESS = ['draft', 'confirmed', 'scheduled', 'out_for_delivery', 'delivered'] as const;

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = [
  'draft',
  'confirmed',
  'scheduled',
  'out_for_delivery',
];
export const BILLABLE_ORDER_STATUSES: readonly OrderStatus[] = [
  'confirmed',
  'scheduled',
  'out_for_delivery',
  'delivered',
];
