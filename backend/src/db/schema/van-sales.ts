// A van's trips, the challans on which it was loaded, and the sales made from it.
import type { Party } from '@pedhi/core/api/billing/invoices';
import type { Swap } from '@pedhi/core/api/field/delivery-records';
import type { VanSale } from '@pedhi/core/api/field/van-sales';
import type { Unit } from '@pedhi/core/rules/quantity';
import type { Condition } from '@pedhi/core/rules/stock-lots';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { cashHandovers } from './cash.ts';
import { arrival, moment, paise } from './columns.ts';
import { orders } from './orders.ts';
import { places } from './stock.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export interface VanCount {
  productId: string;
  condition: Condition;
  expected: number;
  counted: number;
}

export interface ChallanLine {
  productId: string;
  name: string;
  hsn: string;
  unit: Unit;
  batchId: string | null;
  batchNumber: string | null;
  qty: number;
  gstRate: number;
  /** At the list price, before tax. */
  value: number;
}

export const vanTrips = pgTable(
  'van_trips',
  {
    ...record(),
    seq: arrival(),
    /** That of its first challan. */
    number: text().notNull(),
    vanId: uuid().notNull(),
    salespersonId: uuid().notNull(),
    startedAt: moment().notNull(),
    settledAt: moment(),
    settledBy: uuid(),
    counts: jsonb().$type<VanCount[]>().notNull().default([]),
    empties: jsonb().$type<{ containerId: string; counted: number }[]>().notNull().default([]),
    handoverId: uuid(),
    /** Where its saleable goods were when it was settled: a godown, or still the van. */
    leftAtPlaceId: uuid(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.vanId, places),
    refersTo(table, table.leftAtPlaceId, places),
    refersTo(table, table.handoverId, cashHandovers),
    index('van_trips_newest').on(table.businessId, table.seq),
    uniqueIndex('van_trips_out_by_van')
      .on(table.businessId, table.vanId)
      .where(sql`settled_at is null`),
    uniqueIndex('van_trips_out_by_salesperson')
      .on(table.businessId, table.salespersonId)
      .where(sql`settled_at is null`),
  ],
);

/** A delivery challan, frozen as it was issued. A trip's first one also lists what was already in the van. */
export const vanLoads = pgTable(
  'van_loads',
  {
    ...record(),
    seq: arrival(),
    tripId: uuid().notNull(),
    number: text().notNull(),
    seller: jsonb().$type<Party>().notNull(),
    vehicleNumber: text(),
    lines: jsonb().$type<ChallanLine[]>().notNull(),
    value: paise().notNull(),
    createdBy: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.tripId, vanTrips),
    uniqueIndex('van_loads_by_number').on(table.businessId, table.number),
    index('van_loads_by_trip').on(table.businessId, table.tripId),
  ],
);

/** What a van's sale has beyond its order, whose id it shares. */
export const vanSales = pgTable(
  'van_sales',
  {
    ...record(),
    seq: arrival(),
    tripId: uuid().notNull(),
    noteNumber: text().notNull(),
    usualTotal: paise().notNull(),
    collected: paise().notNull(),
    parts: jsonb().$type<VanSale['parts']>().notNull().default([]),
    swaps: jsonb().$type<Swap[]>().notNull(),
    late: boolean().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.id, orders),
    refersTo(table, table.tripId, vanTrips),
    index('van_sales_by_trip').on(table.businessId, table.tripId),
  ],
);
