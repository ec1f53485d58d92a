// Money received from customers.
import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@pedhi/core/rules/payment-states';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { invoices } from './invoices.ts';
import { orders } from './orders.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const payments = pgTable(
  'payments',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    invoiceId: uuid(),
    /** Money taken for an order is held for that order's invoice. */
    orderId: uuid(),
    amount: paise().notNull(),
    /** The part of a captured payment that no invoice has used yet. */
    unallocated: paise().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    gatewayRef: text(),
    collectedBy: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.invoiceId, invoices),
    refersTo(table, table.orderId, orders),
    index('payments_newest').on(table.businessId, table.seq),
    index('payments_by_customer').on(table.businessId, table.customerId, table.seq),
    index('payments_by_collector').on(table.businessId, table.collectedBy, table.seq),
    index('payments_by_order')
      .on(table.businessId, table.orderId)
      .where(sql`order_id is not null`),
    check('payments_amounts', sql`amount > 0 and unallocated between 0 and amount`),
  ],
);
