// What to order from a supplier, and the orders sent to them. Neither carries money.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf } from '../paging.ts';
import { goodsLine } from './purchase-bills.ts';
import { documentsQuery, supplierDocument, withReason } from './suppliers.ts';

/** `qty` is the suggestion. */
const toOrder = goodsLine.extend({
  stock: z.number(),
  soldPerDay: z.number(),
  wanted: z.number(),
  onOrder: z.number(),
});
export type ToOrder = z.infer<typeof toOrder>;

const purchaseOrder = supplierDocument.extend({
  number: z.string(),
  lines: z.array(goodsLine),
  arrivedAt: z.string().nullable(),
});
export type PurchaseOrder = z.infer<typeof purchaseOrder>;

const ORDERS = { access: 'goods.receive', apps: GOODS_APPS, output: purchaseOrder } as const;

export const purchaseOrderApi = endpoints({
  getWhatToOrder: {
    ...ORDERS,
    method: 'GET',
    path: '/suppliers/:id/to-order',
    summary: "How much to order of each of a supplier's products, to last some days",
    input: field.byId.extend({ days: z.coerce.number<number>().int().min(1).max(60).default(7) }),
    output: z.object({ items: z.array(toOrder) }),
  },
  listPurchaseOrders: {
    ...ORDERS,
    method: 'GET',
    path: '/purchase-orders',
    summary: 'List purchase orders, newest first',
    input: documentsQuery,
    output: pageOf(purchaseOrder),
  },
  createPurchaseOrder: {
    ...ORDERS,
    method: 'POST',
    path: '/purchase-orders',
    summary: 'Make a purchase order. Its goods count as on their way until the next delivery of any of them',
    input: z.object({
      supplierId: field.id,
      lines: z
        .array(z.object({ productId: field.id, qty: field.qty }))
        .min(1)
        .max(field.MAX_LINES),
      note: field.note,
    }),
    creates: true,
  },
  getPurchaseOrder: {
    ...ORDERS,
    method: 'GET',
    path: '/purchase-orders/:id',
    summary: 'Read a purchase order',
    input: field.byId,
  },
  cancelPurchaseOrder: {
    ...ORDERS,
    method: 'POST',
    path: '/purchase-orders/:id/cancel',
    summary: 'Cancel a purchase order',
    input: withReason,
  },
});
