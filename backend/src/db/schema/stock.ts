// Places, batches, how much lies in each, and every change to that. A level is the sum of its movements.
import { MOVEMENT_KINDS, SOURCE_KINDS } from '@pedhi/core/api/catalogue/stock';
import { CONDITIONS, PLACE_KINDS } from '@pedhi/core/rules/stock-lots';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, changeStamp, moment, paise, quantity } from './columns.ts';
import { products } from './products.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

/** A business's main godown has the id of the business. */
export const places = pgTable(
  'places',
  {
    ...record(),
    name: text().notNull(),
    kind: text({ enum: PLACE_KINDS }).notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('places_by_name').on(table.businessId, sql`lower(name)`),
  ],
);

export const batches = pgTable(
  'batches',
  {
    ...record(),
    seq: arrival(),
    productId: uuid().notNull(),
    /** In capitals. */
    number: text().notNull(),
    mrp: paise(),
    expiresOn: date(),
    /** Set where it differs from the product's price, and on the same terms: with tax or without. */
    price: paise(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.productId, products),
    // Home looks for expiring goods among every batch that was ever sold out, and reads only this.
    index('batches_with_expiry').on(table.businessId, table.id, table.expiresOn),
    uniqueIndex('batches_by_number').on(table.businessId, table.productId, table.number),
  ],
);

const lotColumns = () => ({
  productId: uuid().notNull(),
  placeId: uuid().notNull(),
  batchId: uuid(),
  condition: text({ enum: CONDITIONS }).notNull(),
});

/** A lot with nothing on hand has no row. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    ...owned(),
    ...lotColumns(),
    /** A key cannot hold a null, so goods with no batch go by their product's id. */
    batchKey: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(batch_id, product_id)`),
    onHand: quantity().notNull(),
    /** The part of `onHand` that is held for orders. */
    reserved: quantity().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.productId, table.placeId, table.batchKey, table.condition),
    refersTo(table, table.productId, products),
    refersTo(table, table.placeId, places),
    refersTo(table, table.batchId, batches),
    index('stock_levels_by_place').on(table.businessId, table.placeId),
    index('stock_levels_by_batch')
      .on(table.businessId, table.batchId)
      .where(sql`batch_id is not null`),
    check('stock_levels_not_negative', sql`reserved >= 0 and on_hand >= reserved`),
  ],
);

// Its place and batch are checked by the level that is written with it, which spares every sale two look-ups.
export const stockMovements = pgTable(
  'stock_movements',
  {
    ...owned(),
    seq: arrival(),
    ...lotColumns(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    onHandChange: quantity().notNull(),
    reservedChange: quantity().notNull(),
    /** The change in the product's `stock`, which is what is free to sell in godowns. */
    qty: quantity().notNull(),
    stockAfter: quantity().notNull(),
    /** The document that made it. Movements that were entered together by hand share an id. */
    sourceKind: text({ enum: SOURCE_KINDS }).notNull(),
    sourceId: uuid().notNull(),
    sourceNumber: text(),
    /** The order, or else the typed invoice, whose goods these are. */
    orderId: uuid(),
    invoiceId: uuid(),
    reason: text(),
    createdBy: uuid(),
    /** The day that the books count it on, which for a late document is before `at`. */
    day: date().notNull(),
    at: moment().notNull(),
    changedIn: changeStamp(),
  },
  (table) => [
    ...ownedBy(table, table.productId, table.seq),
    refersTo(table, table.productId, products),
    index('stock_movements_losses')
      .on(table.businessId, table.day)
      .where(sql`kind in ('write_off', 'count')`),
    index('stock_movements_entries')
      .on(table.businessId, table.kind, table.seq)
      .where(sql`kind in ('transfer', 'count', 'write_off')`),
    index('stock_movements_spoilt')
      .on(table.businessId, table.productId)
      .where(sql`condition <> 'saleable'`),
    index('stock_movements_by_change').on(table.businessId, table.changedIn),
    index('stock_movements_for_costs')
      .on(table.businessId, table.productId, table.day)
      .where(
        sql`kind in ('opening', 'received', 'receipt_undone', 'count', 'write_off', 'returned', 'released')`,
      ),
    index('stock_movements_by_order')
      .on(table.businessId, table.orderId)
      .where(sql`order_id is not null`),
    index('stock_movements_by_invoice')
      .on(table.businessId, table.invoiceId)
      .where(sql`invoice_id is not null`),
    index('stock_movements_by_source')
      .on(table.businessId, table.sourceId)
      .where(sql`source_kind <> 'order'`),
  ],
);
