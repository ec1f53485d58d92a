// Goods that outlets have handed back. Stock and dues change only when a manager approves.
import type { ReturnCredit } from '@pedhi/core/api/field/outlet-returns';
import { OUTLET_RETURN_STATUSES } from '@pedhi/core/rules/outlet-returns';
import { CONDITIONS } from '@pedhi/core/rules/stock-lots';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise, quantity } from './columns.ts';
import { customers } from './customers.ts';
import { products } from './products.ts';
import { places } from './stock.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';
import { vanTrips } from './van-sales.ts';

export const outletReturns = pgTable(
  'outlet_returns',
  {
    ...record(),
    seq: arrival(),
    number: text().notNull(),
    customerId: uuid().notNull(),
    status: text({ enum: OUTLET_RETURN_STATUSES }).notNull(),
    note: text(),
    /** The van's trip that its salesperson was on. */
    tripId: uuid(),
    createdBy: uuid().notNull(),
    at: moment().notNull(),
    decidedBy: uuid(),
    decidedAt: moment(),
    rejectReason: text(),
    placeId: uuid(),
    credits: jsonb().$type<ReturnCredit[]>().notNull().default([]),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.tripId, vanTrips),
    refersTo(table, table.placeId, places),
    index('outlet_returns_newest').on(table.businessId, table.seq),
    index('outlet_returns_by_status').on(table.businessId, table.status, table.seq),
    index('outlet_returns_by_trip')
      .on(table.businessId, table.tripId)
      .where(sql`trip_id is not null`),
  ],
);

export const outletReturnLines = pgTable(
  'outlet_return_lines',
  {
    ...owned(),
    returnId: uuid().notNull(),
    position: integer().notNull(),
    productId: uuid().notNull(),
    reportedQty: quantity().notNull(),
    reportedCondition: text({ enum: CONDITIONS }).notNull(),
    /** These two are as reported until the return is approved, and then as accepted. */
    qty: quantity().notNull(),
    condition: text({ enum: CONDITIONS }).notNull(),
    /** Set at approval: the part of `qty` that no sale accounts for, and what the rest was sold for before tax. */
    unmatchedQty: quantity().notNull().default(0),
    value: paise().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.returnId, table.position),
    refersTo(table, table.returnId, outletReturns),
    refersTo(table, table.productId, products),
  ],
);
