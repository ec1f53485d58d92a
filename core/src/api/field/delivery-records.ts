// A delivery as the server gives it.
import { z } from 'zod';
import { DELIVERY_STATUSES, DOOR_METHODS, LATE_DECISIONS } from '../../rules/delivery-states.ts';
import { ORDER_STATUSES } from '../../rules/order-states.ts';
import { TAX_MODES } from '../../rules/pricing.ts';
import { UNITS } from '../../rules/quantity.ts';
import { earnedBy } from '../selling/schemes.ts';
import { DOOR_WAYS } from '../../rules/payment-parts.ts';
import { DIRECT_METHODS } from '../../rules/payment-states.ts';

export const delivery = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  assignedTo: z.string(),
  assigneeName: z.string().nullable(),
  scheduledFor: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  collected: z.number(),
  /** What was collected and has since been reversed or has bounced, and so is not in `collected`. */
  reversed: z.number(),
  /** Null when nothing was collected. */
  method: z.enum(DOOR_WAYS).nullable(),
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
  /** What is unpaid of this order, after any advance that its invoice will take. */
  amountDue: z.number(),
  /** What the order's total fell by because goods were turned away. */
  refusedValue: z.number(),
  /** A late report waits for a manager's decision. */
  reportedLate: z.boolean(),
});
export type Delivery = z.infer<typeof delivery>;

const deliveryLine = z.object({
  position: z.number(),
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  packSize: z.number().nullable(),
  containerId: z.string().nullable(),
  qty: z.number(),
  refusedQty: z.number(),
  earnedBy,
  unitPrice: z.number(),
  priceIncludesTax: z.boolean(),
  discount: z.number(),
  gstRate: z.number(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

/** Fulls left with the customer, and empties taken back. */
const swap = z.object({ containerId: z.string(), fulls: z.number(), empties: z.number() });
export type Swap = z.infer<typeof swap>;

const parts = z.array(
  z.object({ amount: z.number(), method: z.enum(DIRECT_METHODS), cheque: z.boolean().optional() }),
);

const lateReport = z.object({
  id: z.string(),
  reporterName: z.string().nullable(),
  collected: z.number(),
  method: z.enum(DOOR_METHODS),
  parts: parts.optional(),
  /** The part of `collected` that had been entered for this stop already, and was not recorded again. */
  enteredBefore: z.number().default(0),
  /** Its payment has since been reversed. */
  reversed: z.boolean(),
  refused: z.array(z.object({ position: z.number(), qty: z.number() })).default([]),
  /** The driver had not seen an edit of the order. `beyond` was handed over, and is on it no longer. */
  edited: z
    .object({
      seenTotal: z.number(),
      beyond: z.array(z.object({ name: z.string(), unit: z.enum(UNITS), qty: z.number() })),
    })
    .optional(),
  swaps: z.array(swap.partial({ fulls: true })).default([]),
  proofNote: z.string().nullish(),
  at: z.string(),
  decision: z.enum(LATE_DECISIONS).nullable(),
});
export type LateReport = z.infer<typeof lateReport>;

export const deliveryDetail = delivery.extend({
  /** What the customer owes on other bills. */
  earlierDues: z.number(),
  invoiced: z.boolean(),
  /** How the money was split, or that it was a cheque. Otherwise null. */
  parts: parts.nullish(),
  orderStatus: z.enum(ORDER_STATUSES),
  orderTotal: z.number(),
  orderNote: z.string().nullable(),
  terms: z.object({ billDiscount: z.number(), shipping: z.number(), taxMode: z.enum(TAX_MODES) }),
  lines: z.array(deliveryLine),
  /** The kinds of container that these goods travel in or that the customer holds. */
  containers: z.array(z.object({ containerId: z.string(), name: z.string(), held: z.number() })),
  swaps: z.array(swap),
  lateReports: z.array(lateReport),
});
export type DeliveryDetail = z.infer<typeof deliveryDetail>;
