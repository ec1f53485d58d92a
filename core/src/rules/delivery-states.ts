// The states of a delivery.
export const DELIVERY_STATUSES = ['scheduled', 'delivered', 'failed', 'approved'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];
