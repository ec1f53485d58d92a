// Each try at taking an order to its customer.
import type { DoorReport } from '@pedhi/core/api/field/deliveries';
import type { Swap } from '@pedhi/core/api/field/delivery-records';
import type { Moment } from '@pedhi/core/rules/calendar';
import { DELIVERY_STATUSES, LATE_DECISIONS } from '@pedhi/core/rules/delivery-states';
import { DOOR_WAYS } from '@pedhi/core/rules/payment-parts';
import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** Drivers who had this delivery before. Their phones may not know that it moved, so their reports are still kept. */
    formerAssignees: uuid().array().notNull().default([]),
    scheduledFor: date().notNull(),
    status: text({ enum: DELIVERY_STATUSES }).notNull(),
    collected: paise().notNull().default(0),
    method: text({ enum: DOOR_WAYS }),
    parts: jsonb().$type<DoorReport['parts']>(),
    refusedValue: paise().notNull().default(0),
    swaps: jsonb().$type<Swap[]>().notNull().default([]),
    failReason: text(),
    proofNote: text(),
    startedAt: moment(),
    finishedAt: moment(),
    finishedBy: uuid(),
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
    index('deliveries_by_person_and_status').on(
      table.businessId,
      table.assignedTo,
      table.status,
      table.scheduledFor,
      table.seq,
    ),
    index('deliveries_open').on(table.businessId, table.scheduledFor, table.seq).where(isOpenDelivery),
    index('deliveries_by_finish').on(table.businessId, table.finishedAt),
    index('deliveries_by_order').on(table.businessId, table.orderId),
    index('deliveries_by_customer').on(
      table.businessId,
      table.customerId,
      table.orderId,
      table.assignedTo,
      table.status,
    ),
    uniqueIndex('deliveries_one_open_per_order').on(table.businessId, table.orderId).where(isOpenDelivery),
  ],
);

/** A "Delivered" that arrived after the delivery had been cancelled, moved or closed by someone else. */
export const lateReports = pgTable(
  'late_reports',
  {
    ...record(),
    seq: arrival(),
    deliveryId: uuid().notNull(),
    reportedBy: uuid().notNull(),
    report: jsonb().$type<DoorReport & { at: Moment; enteredBefore?: number }>().notNull(),
    decision: text({ enum: LATE_DECISIONS }),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.deliveryId, deliveries),
    uniqueIndex('late_reports_by_delivery').on(table.businessId, table.deliveryId, table.reportedBy),
    index('late_reports_undecided')
      .on(table.businessId, table.seq)
      .where(sql`decision is null`),
  ],
);
