// Parcels sent by a carrier. An order has at most one live shipment, so it goes by the order's id.
import { z } from 'zod';
import { ORDER_STATUSES } from '../../rules/order-states.ts';
import { UNITS } from '../../rules/quantity.ts';
import { SHIPMENT_STAGES, SHIPMENT_STATUSES } from '../../rules/shipment-states.ts';
import { WAYS_TO_PAY } from '../../rules/store.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { owed } from '../selling/owed.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { STORE_WORK } from './store.ts';

const shipment = z.object({
  orderId: z.string(),
  status: z.enum(SHIPMENT_STATUSES),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  trackingUrl: z.string().nullable(),
  packedAt: z.string(),
  shippedAt: z.string().nullable(),
  deliveredAt: z.string().nullable(),
});

/** An order as the packing table sees it. */
const parcel = z.object({
  id: z.string(),
  number: z.string(),
  orderStatus: z.enum(ORDER_STATUSES),
  createdAt: z.string(),
  customerName: z.string(),
  total: z.number(),
  ...owed.shape,
  /** `amountDue` and `withCarrier` together. */
  unpaid: z.number(),
  payBy: z.enum(WAYS_TO_PAY).nullable(),
  replacesOrderId: z.string().nullable(),
  shipment: shipment.nullable(),
});
export type Parcel = z.infer<typeof parcel>;

const parcelDetail = parcel.extend({
  customerId: z.string(),
  shipTo: z.object({
    name: z.string(),
    phone: z.string().nullable(),
    address: z.string(),
    stateCode: z.string(),
  }),
  lines: z.array(z.object({ position: z.number(), name: z.string(), qty: z.number(), unit: z.enum(UNITS) })),
  invoiceId: z.string().nullable(),
  /** The shopper's private page. */
  orderUrl: z.string().nullable(),
  cameBack: z.array(z.object({ at: z.string(), carrier: z.string().nullable(), reason: z.string() })),
  recentCarriers: z.array(z.string()),
});
export type ParcelDetail = z.infer<typeof parcelDetail>;

const webLink = field
  .text(500)
  .refine(
    (link) => /^https?:\/\//i.test(link) && z.httpUrl().safeParse(link).success,
    problem({ en: 'Enter a link that starts with https://.', hi: 'https:// से शुरू होने वाला लिंक लिखें।' }),
  );

const byOrder = z.object({ orderId: field.id });
const STEP = { ...STORE_WORK, method: 'POST', input: byOrder, output: shipment } as const;

export const shipmentApi = endpoints({
  listShipments: {
    ...STORE_WORK,
    method: 'GET',
    path: '/shipments',
    summary:
      'List shipments, or with status=to_pack the store orders that wait for one, or with status=any both',
    input: datedTableQuery('amount').safeExtend({ status: z.enum([...SHIPMENT_STAGES, 'any']).optional() }),
    output: tablePageOf(parcel),
  },
  getShipment: {
    ...STORE_WORK,
    method: 'GET',
    path: '/shipments/:orderId',
    summary: "Read an order's address, goods and shipment",
    input: byOrder,
    output: parcelDetail,
  },
  packShipment: { ...STEP, path: '/shipments', summary: 'Pack a confirmed order', creates: true },
  shipShipment: {
    ...STEP,
    path: '/shipments/:orderId/ship',
    summary: 'Hand a parcel to its carrier, or correct the tracking details of one that has left',
    input: byOrder.extend({
      carrier: field.text(60),
      trackingNo: field.optional(field.text(60)),
      trackingUrl: field.optional(webLink),
    }),
  },
  deliverShipment: { ...STEP, path: '/shipments/:orderId/deliver', summary: 'Mark a parcel delivered' },
  unpackShipment: {
    ...STEP,
    path: '/shipments/:orderId/unpack',
    summary: 'Undo packing, which returns the order to confirmed',
    output: field.done,
  },
  takeBackShipment: {
    ...STEP,
    path: '/shipments/:orderId/take-back',
    summary: 'Record that a parcel came back undelivered, which returns the order to confirmed',
    input: byOrder.extend({ reason: field.reason }),
    output: field.done,
  },
});

export const refuseShipment = refusals({
  wrong_shipment_state: () => ({
    status: 409,
    en: 'This parcel is not at that step. Refresh to see where it is now.',
    hi: 'यह पार्सल उस चरण में नहीं है। इसकी अभी की स्थिति देखने के लिए रीफ़्रेश करें।',
  }),
});
