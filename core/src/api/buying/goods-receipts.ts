// Goods that come before their bill. A receipt carries no money, so a store manager may make and read it.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { batchDetails } from '../catalogue/stock.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf } from '../paging.ts';
import { seenVersion, versioned } from '../versions.ts';
import { batchAsPrinted, goodsLine } from './purchase-bills.ts';
import { documentsQuery, supplierDocument, withReason } from './suppliers.ts';

const receiptFields = z.object({
  /** The number on the supplier's challan. */
  reference: field.optional(field.text(40)),
  lines: z
    .array(z.object({ productId: field.id, qty: field.qty, batch: batchDetails.nullish() }))
    .min(1)
    .max(field.MAX_LINES),
  note: field.note,
});
export type ReceiptFields = z.output<typeof receiptFields>;

export const newGoodsReceipt = receiptFields.extend({ supplierId: field.id, placeId: field.id.nullish() });

const listedReceipt = supplierDocument.extend({
  number: z.string(),
  reference: z.string().nullable(),
  billId: z.string().nullable(),
});
export type ListedReceipt = z.infer<typeof listedReceipt>;

export const goodsReceipt = versioned(
  listedReceipt.extend({
    lines: z.array(goodsLine.extend({ gstRate: z.number(), batch: batchAsPrinted })),
  }),
  ({ reference, note, lines }) => [
    reference,
    note,
    lines.map(({ productId, qty, batch }) => [productId, qty, batch]),
  ],
);
export type GoodsReceipt = z.infer<typeof goodsReceipt>;

const RECEIPTS = { access: 'goods.receive', apps: GOODS_APPS, output: goodsReceipt } as const;

export const goodsReceiptApi = endpoints({
  listGoodsReceipts: {
    ...RECEIPTS,
    method: 'GET',
    path: '/goods-receipts',
    summary: 'List goods receipts, newest first',
    input: documentsQuery.extend({ unbilled: field.flag.default(false) }),
    output: pageOf(listedReceipt),
  },
  createGoodsReceipt: {
    ...RECEIPTS,
    method: 'POST',
    path: '/goods-receipts',
    summary: "Put a supplier's goods in stock before their bill comes",
    input: newGoodsReceipt,
    creates: true,
  },
  getGoodsReceipt: {
    ...RECEIPTS,
    method: 'GET',
    path: '/goods-receipts/:id',
    summary: 'Read a goods receipt',
    input: field.byId,
  },
  correctGoodsReceipt: {
    ...RECEIPTS,
    method: 'PUT',
    path: '/goods-receipts/:id',
    summary: 'Replace what a receipt says, until it has its bill. Stock moves by the difference',
    input: receiptFields.extend({ id: field.id, ...seenVersion }),
  },
  cancelGoodsReceipt: {
    ...RECEIPTS,
    method: 'POST',
    path: '/goods-receipts/:id/cancel',
    summary: 'Cancel a receipt that has no bill, and take its goods out of stock',
    input: withReason,
  },
});
