// Each try at taking an order to its customer.
import { DELIVERY_STATUSES } from '@pedhi/core/rules/delivery-states';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { orders } from './orders.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const deliveries = pgTable(
  'deliveries',
  {
    ...record(),
    seq: arrival(),
    orderId: uuid().notNull(),
    assignedTo: uuid().notNull(),
    scheduledFor: date().notNull(),
    status: text({ enum: DELIVERY_STATUSES }).notNull(),
    collected: paise().notNull().default(0),
    failReason: text(),
    proofNote: text(),
    startedAt: moment(),
    finishedAt: moment(),
    /** Set when the order was cancelled before the trip. */
    withdrawnAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.orderId, orders),
    index('deliveries_by_day').on(table.businessId, table.scheduledFor, table.seq),
    index('deliveries_by_order').on(table.businessId, table.orderId),
  ],
);
