// Orders: taking them, and moving them as far as confirmed or cancelled.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { DELIVERY_STATUSES } from '../../rules/delivery-states.ts';
import { INVOICE_STATUSES } from '../../rules/invoice-states.ts';
import { ORDER_SOURCES, ORDER_STATUSES } from '../../rules/order-states.ts';
import { UNITS } from '../../rules/quantity.ts';
import { listPrices, ownPrices } from './customer-prices.ts';
import { earnedBy } from './schemes.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { owed } from './owed.ts';
import { datedTableQuery, pageOf, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { product } from '../catalogue/products.ts';
import { shortage } from '../catalogue/stock.ts';
import { seenVersion, versioned } from '../versions.ts';

export const shipTo = z.object({
  name: z.string(),
  phone: z.string(),
  /** Whole, for a label: it ends with the town and PIN code. */
  address: z.string(),
  ...field.shownLocality,
  stateCode: z.string(),
});
export type ShipTo = z.infer<typeof shipTo>;

const priceChange = z.object({
  position: z.number(),
  name: z.string(),
  quoted: z.number(),
  current: z.number(),
  /** Given only when one of the two prices includes GST and the other does not. */
  wasWithTax: z.boolean().optional(),
});

export const quotedGrant = z.object({
  productId: field.id,
  /** Paise off all of the product's lines. */
  discount: field.paise,
  /** `forQty` is as much of the product as it took to earn them. */
  free: z.object({ productId: field.id, qty: field.qty, forQty: field.qty }).nullable(),
});
export type QuotedGrant = z.infer<typeof quotedGrant>;

const namedGrant = z.object({
  productId: z.string(),
  discount: z.number(),
  free: z.object({ productId: z.string(), qty: z.number(), forQty: z.number() }).nullable(),
  /** The name of the free product, when it is another. */
  gift: z.string().nullable(),
});
const schemeChange = z.object({ name: z.string(), quoted: namedGrant, current: namedGrant });

/** Why the server left an order a draft. A confirmed order has only `price_changed`, where a batch cost less than was quoted. */
const orderNotice = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('short_stock'), lines: z.array(shortage) }),
  z.object({
    kind: z.literal('price_changed'),
    lines: z.array(priceChange),
    quotedSchemes: z.array(namedGrant.omit({ gift: true })).optional(),
  }),
  z.object({ kind: z.literal('scheme_changed'), lines: z.array(schemeChange) }),
  z.object({ kind: z.literal('credit_limit'), limit: z.number(), owed: z.number() }),
]);
export type OrderNotice = z.infer<typeof orderNotice>;

const orderSummary = z.object({
  id: z.string(),
  businessId: z.string(),
  number: z.string(),
  source: z.enum(ORDER_SOURCES),
  status: z.enum(ORDER_STATUSES),
  customerId: z.string(),
  customerName: z.string(),
  subtotal: z.number(),
  taxTotal: z.number(),
  total: z.number(),
  notices: z.array(orderNotice),
  /** Why its last delivery failed, while it waits for another try. */
  failReason: z.string().nullable(),
  /** The day that a standing order made it for. */
  standingDay: z.string().nullable(),
  invoiceId: z.string().nullable(),
  invoiceStatus: z.enum(INVOICE_STATUSES).nullable(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
});
export type OrderSummary = z.infer<typeof orderSummary>;

const taxes = { cgst: z.number(), sgst: z.number(), igst: z.number() };

const orderLine = z.object({
  orderId: z.string(),
  position: z.number(),
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  packSize: z.number().nullable(),
  batchId: z.string().nullable(),
  batchNumber: z.string().nullable(),
  qty: z.number(),
  unitPrice: z.number(),
  priceIncludesTax: z.boolean(),
  /** All that comes off the line, of which schemes gave `schemeDiscount`. */
  discount: z.number(),
  schemeDiscount: z.number(),
  discountPercent: z.number().nullable(),
  noScheme: z.boolean(),
  schemeNames: z.array(z.string()),
  /** What a scheme gives free for this product. The goods themselves are in the order's `freeLines`. */
  freeQty: z.number(),
  earnedBy,
  gstRate: z.number(),
  taxable: z.number(),
  ...taxes,
  refusedQty: z.number(),
  returnedQty: z.number(),
});
export type OrderLine = z.infer<typeof orderLine>;

const deliveryTry = z.object({
  id: z.string(),
  status: z.enum(DELIVERY_STATUSES),
  scheduledFor: z.string(),
  assigneeName: z.string().nullable(),
  failReason: z.string().nullable(),
  withdrawn: z.boolean(),
});
export type DeliveryTry = z.infer<typeof deliveryTry>;

export const order = orderSummary.extend({
  customerPhone: z.string().nullable(),
  customerAddress: z.string(),
  shipTo: shipTo.nullable(),
  placeOfSupply: z.string(),
  billDiscount: z.number(),
  billDiscountPercent: z.number().nullable(),
  shipping: z.number(),
  ...taxes,
  roundOff: z.number(),
  note: z.string().nullable(),
  cancelReason: z.string().nullable(),
  replacesOrderId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  ...owed.pick({ paid: true, withCarrier: true, owedBack: true }).shape,
  createdByName: z.string().nullable(),
  deliveredAt: z.string().nullable(),
  lines: z.array(orderLine),
  freeLines: z.array(orderLine),
  deliveries: z.array(deliveryTry),
});
export type Order = z.infer<typeof order>;

/** The total counts, so that Confirm never confirms another amount than the one shown. */
export const versionedOrder = versioned(
  order,
  ({ customerId, lines, freeLines, billDiscount, note, total }) => [
    [...lines, ...freeLines].map(({ productId, batchId, qty, unitPrice, discount }) => [
      productId,
      batchId,
      qty,
      unitPrice,
      discount,
    ]),
    { customerId, billDiscount, note, total },
  ],
);

/** The most often bought first, each with the quantity last ordered. */
export const usualGoods = z.array(z.object({ productId: z.string(), qty: z.number() }));
export type UsualGoods = z.infer<typeof usualGoods>;

const orderTerms = ownPrices.extend({
  list: listPrices.optional(),
  usual: usualGoods,
  unbilled: z.number(),
  /** The last order without its free goods. */
  lastLines: z.array(z.object({ productId: z.string(), qty: z.number() })),
  /** The products of `usual` and `lastLines` that are still sold. */
  lastProducts: z.array(product),
});
export type OrderTerms = z.infer<typeof orderTerms>;

/** Only a manager gives `unitPrice` (0 makes the line free), a discount, `noScheme` or `batchId`. */
export const wantedLine = z.object({
  productId: field.id,
  qty: field.qty,
  /** The earliest expiry goes first, unless a batch is chosen. */
  batchId: field.id.nullish(),
  unitPrice: field.paise.optional(),
  /** Whether the price given or quoted includes tax. Left out, it follows the customer's usual price. */
  priceIncludesTax: z.boolean().optional(),
  discount: field.paise.optional(),
  /** For a line sent back as it was read: the part of `discount` that schemes gave, which is worked out afresh. */
  schemeDiscount: field.paise.optional(),
  /** In place of `discount`. It is of what is left after schemes. */
  discountPercent: field.percent.nullish(),
  noScheme: z.boolean().optional(),
});
export type WantedLine = z.infer<typeof wantedLine>;

export function someLines<Line extends z.ZodType>(line: Line, most = field.MAX_LINES): z.ZodArray<Line> {
  return z
    .array(line)
    .max(most)
    .refine(
      (lines) => lines.length > 0,
      problem({ en: 'Add at least one product.', hi: 'कम से कम एक प्रोडक्ट जोड़ें।' }),
    );
}

/** Different prices on one line. A line with more is quoted at the usual price. */
export const MAX_QUOTED_PARTS = 12;

const quotedLine = wantedLine.extend({
  /** The usual price, as the outlet was told it. */
  quotedPrice: field.paise.optional(),
  /** In place of `quotedPrice`, where the outlet was told a batch's own price for some of the line. */
  quotedParts: z
    .array(z.object({ qty: field.qty, unitPrice: field.paise, priceIncludesTax: z.boolean() }))
    .max(MAX_QUOTED_PARTS)
    .optional(),
});
export type QuotedLine = z.infer<typeof quotedLine>;

const pricedPart = z.object({
  batchId: z.string().optional(),
  qty: z.number(),
  unitPrice: z.number(),
  priceIncludesTax: z.boolean(),
});

const terms = {
  billDiscount: field.paise.optional(),
  /** In place of `billDiscount`. */
  billDiscountPercent: field.percent.nullish(),
  note: field.note,
};

export const orderApi = endpoints({
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'List orders, newest first; a salesperson gets their own',
    access: 'orders.read',
    apps: GOODS_APPS,
    input: datedTableQuery('number', 'customer', 'amount').safeExtend({
      status: z.enum([...ORDER_STATUSES, 'open']).optional(),
      source: z.enum(ORDER_SOURCES).optional(),
      customerId: field.id.optional(),
      uninvoiced: field.flag.optional(),
    }),
    output: tablePageOf(orderSummary),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Read an order with its lines and deliveries',
    access: 'orders.read',
    apps: GOODS_APPS,
    input: field.byId,
    output: versionedOrder,
  },
  listOrderProducts: {
    method: 'GET',
    path: '/orders/:id/products',
    summary: "List an order's products with their present price and stock",
    access: 'orders.manage',
    apps: GOODS_APPS,
    input: field.byId,
    output: pageOf(product),
  },
  getOrderTerms: {
    method: 'GET',
    path: '/customers/:id/order-terms',
    summary: "Read a customer's prices, unbilled orders, last order and usual products",
    access: 'orders.create',
    apps: GOODS_APPS,
    input: field.byId,
    output: orderTerms,
  },
  quoteBatchPrices: {
    method: 'POST',
    path: '/orders/batch-prices',
    summary: "See which parts of an order's lines would go at a batch's own price. Nothing is saved",
    access: 'orders.create',
    apps: GOODS_APPS,
    input: z.object({
      customerId: field.id,
      lines: someLines(
        wantedLine.pick({ productId: true, qty: true, batchId: true, unitPrice: true, discount: true }),
      ),
    }),
    /** The parts of each line that was sent, or none if no batch has a say in its price. */
    output: z.object({ lines: z.array(z.array(pricedPart)) }),
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: "Take an order: a manager's is a draft, and a salesperson's is confirmed if it can be",
    access: 'orders.create',
    apps: GOODS_APPS,
    input: z.object({
      id: field.id.optional(),
      customerId: field.id,
      lines: someLines(quotedLine),
      ...terms,
      /** What the outlet was told that schemes give. If that has changed, the order is held as for a changed price. */
      quotedSchemes: z.array(quotedGrant).max(field.MAX_LINES).optional(),
      /** For a caller that sends no `quotedParts`: the total that the outlet was told. If the order comes to just this, its batches' prices are no change. */
      quotedTotal: field.paise.optional(),
      /** A manager's order is confirmed in the same step, or left a draft with a notice. */
      confirm: z.boolean().optional(),
      at: field.moment.optional(),
    }),
    output: versionedOrder,
    creates: true,
  },
  updateOrder: {
    method: 'PATCH',
    path: '/orders/:id',
    summary: "Change an order's lines, discount or note until it is invoiced or has left",
    access: 'orders.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ lines: someLines(wantedLine).optional(), ...terms, ...seenVersion }),
    output: versionedOrder,
  },
  confirmOrder: {
    method: 'POST',
    path: '/orders/:id/confirm',
    summary: 'Confirm a draft and reserve its stock',
    access: 'orders.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ atQuotedPrices: z.boolean().optional(), ...seenVersion }),
    output: versionedOrder,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order that has not left, and release its stock',
    access: 'orders.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ reason: field.note }),
    output: versionedOrder,
  },
});
