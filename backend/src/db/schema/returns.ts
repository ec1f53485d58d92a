// Requests to return or exchange delivered goods.
import type { ReturnLine } from '@pedhi/core/api/store/returns';
import { RETURN_STATUSES, RETURN_TYPES } from '@pedhi/core/rules/returns';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { creditNotes } from './credit-notes.ts';
import { orders } from './orders.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

/** A new request, or an exchange whose replacement was cancelled. */
export const returnAwaitsDecision = sql`return_requests.status in ('requested', 'approved') and case return_requests.status
  when 'requested' then return_requests.accepted_at is null
  else (select sent.status = 'cancelled' from orders sent where sent.id = return_requests.replacement_order_id) end`;

export const returnRequests = pgTable(
  'return_requests',
  {
    ...record(),
    seq: arrival(),
    orderId: uuid().notNull(),
    customerId: uuid().notNull(),
    type: text({ enum: RETURN_TYPES }).notNull(),
    status: text({ enum: RETURN_STATUSES }).notNull(),
    reason: text().notNull(),
    lines: jsonb().$type<ReturnLine[]>().notNull(),
    acceptedAt: moment(),
    /** How to send the goods back. */
    instructions: text(),
    rejectReason: text(),
    creditNoteId: uuid(),
    replacementOrderId: uuid(),
    creditedInstead: boolean().notNull().default(false),
    /** Null when the shopper asked. */
    createdBy: uuid(),
    createdAt: moment().notNull(),
    decidedAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.orderId, orders),
    refersTo(table, table.replacementOrderId, orders),
    refersTo(table, table.creditNoteId, creditNotes),
    index('return_requests_newest').on(table.businessId, table.seq),
    index('return_requests_by_status').on(table.businessId, table.status, table.seq),
    index('return_requests_by_customer').on(table.businessId, table.customerId, table.orderId),
    index('return_requests_by_order').on(table.businessId, table.orderId),
    index('return_requests_by_replacement')
      .on(table.businessId, table.replacementOrderId)
      .where(sql`replacement_order_id is not null`),
  ],
);

export type RequestRow = typeof returnRequests.$inferSelect;
