// A delivery as the server gives it.
import { z } from 'zod';
import { DELIVERY_STATUSES, DOOR_METHODS } from '../rules/delivery-states.ts';
import { ORDER_STATUSES } from '../rules/order-states.ts';
import { UNITS } from '../rules/quantity.ts';

export const delivery = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  assignedTo: z.string(),
  assigneeName: z.string().nullable(),
  scheduledFor: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  collected: z.number(),
  /** Null when nothing was collected. */
  method: z.enum(DOOR_METHODS).nullable(),
  failReason: z.string().nullable(),
  proofNote: z.string().nullable(),
  startedAt: z.string().nullable(),
  finishedAt: z.string().nullable(),
  approvedAt: z.string().nullable(),
  withdrawnAt: z.string().nullable(),
  customerId: z.string(),
  /** Where the goods go: the order's own address if it has one, else the customer's. */
  place: z.object({
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    lat: z.number().nullable().default(null),
    lng: z.number().nullable().default(null),
  }),
  /** What is unpaid of this order. */
  amountDue: z.number(),
});
export type Delivery = z.infer<typeof delivery>;

const deliveryLine = z.object({
  position: z.number(),
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  qty: z.number(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

export const deliveryDetail = delivery.extend({
  orderStatus: z.enum(ORDER_STATUSES),
  orderTotal: z.number(),
  orderNote: z.string().nullable(),
  lines: z.array(deliveryLine),
});
export type DeliveryDetail = z.infer<typeof deliveryDetail>;
