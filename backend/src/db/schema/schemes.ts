// Schemes. An order's lines store what they were given, so a scheme can be changed or removed freely.
import { SCHEME_KINDS, type Slab } from '@pedhi/core/rules/schemes';
import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, quantity } from './columns.ts';
import { outletGroups } from './outlet-terms.ts';
import { products } from './products.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const schemes = pgTable(
  'schemes',
  {
    ...record(),
    seq: arrival(),
    name: text().notNull(),
    kind: text({ enum: SCHEME_KINDS }).notNull().default('free_goods'),
    productId: uuid(),
    company: text(),
    groupId: uuid(),
    inStore: boolean().notNull().default(true),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    buy: quantity(),
    free: quantity(),
    freeProductId: uuid(),
    slabs: jsonb().$type<Slab[]>().notNull().default([]),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.productId, products),
    refersTo(table, table.freeProductId, products),
    refersTo(table, table.groupId, outletGroups),
    index('schemes_newest').on(table.businessId, table.seq),
    index('schemes_by_last_day').on(table.businessId, table.lastDay),
  ],
);
