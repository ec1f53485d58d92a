// Goods ordered from suppliers, and goods that came before their bill. Neither carries money.
import type { BatchDetails } from '@pedhi/core/api/catalogue/stock';
import type { Unit } from '@pedhi/core/rules/quantity';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, quantity } from './columns.ts';
import { products } from './products.ts';
import { purchaseBills } from './purchase-bills.ts';
import { supplierDocumentColumns, suppliers } from './suppliers.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    ...supplierDocumentColumns(),
    number: text().notNull(),
    lines: jsonb()
      .$type<{ productId: string; description: string; unit: Unit; packSize: number | null; qty: number }[]>()
      .notNull(),
    /** Until then, or until it is cancelled, its goods count as on their way. */
    arrivedAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    index('purchase_orders_newest').on(table.businessId, table.seq),
    index('purchase_orders_by_supplier').on(table.businessId, table.supplierId, table.seq),
  ],
);

export const goodsReceipts = pgTable(
  'goods_receipts',
  {
    ...supplierDocumentColumns(),
    number: text().notNull(),
    /** The number on the supplier's challan. */
    reference: text(),
    placeId: uuid(),
    /** While null, its goods are in stock with no cost. Afterwards the bill's lines stand for them. */
    billId: uuid(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    refersTo(table, table.billId, purchaseBills),
    index('goods_receipts_newest').on(table.businessId, table.seq),
    index('goods_receipts_by_supplier').on(table.businessId, table.supplierId, table.seq),
    index('goods_receipts_by_bill').on(table.businessId, table.billId),
  ],
);

export const goodsReceiptLines = pgTable(
  'goods_receipt_lines',
  {
    ...owned(),
    receiptId: uuid().notNull(),
    position: integer().notNull(),
    productId: uuid().notNull(),
    qty: quantity().notNull(),
    batch: jsonb().$type<BatchDetails>(),
  },
  (table) => [
    ...ownedBy(table, table.receiptId, table.position),
    refersTo(table, table.receiptId, goodsReceipts),
    refersTo(table, table.productId, products),
  ],
);
