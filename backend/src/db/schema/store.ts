// A business's storefront: its settings, addresses, pictures and coupons, and what checkout adds to an order.
import { LANGUAGES } from '@pedhi/core/rules/language';
import { DEFAULT_RETURN_WINDOW_DAYS } from '@pedhi/core/rules/returns';
import { WAYS_TO_PAY } from '@pedhi/core/rules/store';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, bytes, moment, paise, percent } from './columns.ts';
import { orders } from './orders.ts';
import { products } from './products.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const storeSettings = pgTable(
  'store_settings',
  {
    ...owned(),
    slug: text().notNull(),
    open: boolean().notNull().default(true),
    storeName: text().notNull(),
    tagline: text(),
    bannerColour: text().notNull().default('#0F6E56'),
    logoId: uuid(),
    shippingCharge: paise().notNull().default(0),
    freeShippingAbove: paise(),
    cashOnDelivery: boolean().notNull().default(true),
    maxQtyPerItem: integer().notNull().default(10),
    returnWindowDays: integer().notNull().default(DEFAULT_RETURN_WINDOW_DAYS),
    /** It has `store_pin_ranges`, and delivers only within them. */
    limitsDelivery: boolean().notNull().default(false),
    returnPolicy: text(),
    contactPhone: text(),
    contactEmail: text(),
  },
  (table) => ownedBy(table),
);

/** Every address a store has had, so that links already shared keep working and never lead to another seller. */
export const storeAddresses = pgTable('store_addresses', { ...owned(), slug: text().notNull() }, (table) => [
  ...ownedBy(table, table.slug),
  uniqueIndex('store_addresses_by_slug').on(table.slug),
]);

/** No two overlap. */
export const storePinRanges = pgTable(
  'store_pin_ranges',
  {
    ...owned(),
    first: integer().notNull(),
    /** A stretch of the store's list, as `writePinCodes` words it, that begins with `first`. */
    codes: text().notNull(),
  },
  (table) => ownedBy(table, table.first),
);

export const coupons = pgTable(
  'coupons',
  {
    ...record(),
    seq: arrival(),
    code: text().notNull(),
    percent: percent(),
    amount: paise(),
    minimum: paise().notNull().default(0),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    maxUses: integer(),
    oncePerPhone: boolean().notNull().default(false),
    used: integer().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('coupons_by_code').on(table.businessId, table.code),
    index('coupons_newest').on(table.businessId, table.seq),
    index('coupons_by_last_day').on(table.businessId, table.lastDay),
  ],
);

export const storePictures = pgTable(
  'store_pictures',
  {
    ...record(),
    /** Null for the logo. */
    productId: uuid(),
    position: integer().notNull().default(0),
    large: bytes().notNull(),
    small: bytes().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.productId, products),
    index('store_pictures_by_product').on(table.businessId, table.productId, table.position),
  ],
);

export const storeOrders = pgTable(
  'store_orders',
  {
    ...owned(),
    orderId: uuid().notNull(),
    /** Keyed hashes of the cart that became this order, and of the network it came from. */
    cartHash: text().notNull(),
    networkHash: text().notNull(),
    phone: text().notNull(),
    email: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    payBy: text({ enum: WAYS_TO_PAY }).notNull(),
    /** When to cancel the order if it is neither paid nor packed. Cleared once that has been looked into. */
    payUntil: moment(),
    /** The coupon may have been changed or removed since. What it took off, with tax, is in the lines' discounts. */
    couponId: uuid(),
    couponCode: text(),
    couponOff: paise().notNull().default(0),
    /** On the order of an exchange for another size: the order that the goods came back from, and what its money paid. */
    exchangedFromId: uuid(),
    carriedOver: paise().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.orderId),
    refersTo(table, table.orderId, orders),
    uniqueIndex('store_orders_by_cart').on(table.businessId, table.cartHash),
    index('store_orders_by_network').on(table.businessId, table.networkHash, table.createdAt),
    index('store_orders_by_phone').on(table.businessId, table.phone, table.createdAt),
    index('store_orders_awaiting_payment')
      .on(table.payUntil)
      .where(sql`pay_until is not null`),
  ],
);
