// The stages of a parcel, and where each puts its order.
import type { OrderStatus } from './order-states.ts';

export const SHIPMENT_STATUSES = ['packed', 'shipped', 'delivered'] as const;
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

/** A store order waits in `to_pack` before it has a shipment. */
export const SHIPMENT_STAGES = ['to_pack', ...SHIPMENT_STATUSES] as const;
export type ShipmentStage = (typeof SHIPMENT_STAGES)[number];

export const ORDER_STATUS_WHEN: Record<ShipmentStage, OrderStatus> = {
  to_pack: 'confirmed',
  packed: 'scheduled',
  shipped: 'out_for_delivery',
  delivered: 'delivered',
};
