// Each try at taking an order to its customer.
import { DELIVERY_STATUSES, DOOR_METHODS } from '@pedhi/core/rules/delivery-states';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { orders } from './orders.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

/** Still to be delivered. Written out, so that the partial indexes serve a prepared query. */
export const isOpenDelivery = sql`deliveries.status = 'scheduled' and deliveries.withdrawn_at is null`;

export const deliveries = pgTable(
  'deliveries',
  {
    ...record(),
    seq: arrival(),
    orderId: uuid().notNull(),
    customerId: uuid().notNull(),
    assignedTo: uuid().notNull(),
    scheduledFor: date().notNull(),
    status: text({ enum: DELIVERY_STATUSES }).notNull(),
    collected: paise().notNull().default(0),
    method: text({ enum: DOOR_METHODS }),
    failReason: text(),
    proofNote: text(),
    startedAt: moment(),
    finishedAt: moment(),
    approvedAt: moment(),
    /** Set when the order was cancelled before the trip. */
    withdrawnAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.orderId, orders),
    refersTo(table, table.customerId, customers),
    index('deliveries_by_day').on(table.businessId, table.scheduledFor, table.seq),
    index('deliveries_by_status').on(table.businessId, table.status, table.scheduledFor, table.seq),
    index('deliveries_by_person').on(table.businessId, table.assignedTo, table.scheduledFor, table.seq),
    index('deliveries_by_finish').on(table.businessId, table.finishedAt),
    index('deliveries_by_order').on(table.businessId, table.orderId),
    index('deliveries_by_customer').on(table.businessId, table.customerId),
    uniqueIndex('deliveries_one_open_per_order').on(table.businessId, table.orderId).where(isOpenDelivery),
  ],
);
