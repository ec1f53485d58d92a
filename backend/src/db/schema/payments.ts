// Money received from customers, money handed back, and what each payment has been set against.
import {
  DIRECT_METHODS,
  PAYMENT_FAILURES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
} from '@pedhi/core/rules/payment-states';
import type { SlipLine } from '@pedhi/core/api/billing/cheques';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { invoices } from './invoices.ts';
import { moneyAccounts } from './money-accounts.ts';
import { orders } from './orders.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';
import { openingBills } from './opening-bills.ts';

/** The cheques taken to the bank together, as they were printed. */
export const depositSlips = pgTable(
  'deposit_slips',
  {
    ...record(),
    seq: arrival(),
    number: text().notNull(),
    date: date().notNull(),
    /** Null for the main bank account. */
    bankAccountId: uuid(),
    count: integer().notNull(),
    total: paise().notNull(),
    lines: jsonb().$type<SlipLine[]>().notNull(),
    madeBy: uuid(),
    cancelledAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.bankAccountId, moneyAccounts),
    index('deposit_slips_newest').on(table.businessId, table.seq),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...record(),
    seq: arrival(),
    /** Null only while nobody has said whose money it is, which keeps it from being captured. */
    customerId: uuid(),
    invoiceId: uuid(),
    orderId: uuid(),
    /** The bills that it was collected against, which it meets first. */
    billIds: uuid().array(),
    amount: paise().notNull(),
    /** The part of a captured payment that nothing has used yet. */
    unallocated: paise().notNull(),
    /** Money taken for an order waits for that order's invoice, and is no advance until then. */
    held: boolean().notNull().default(false),
    fromStore: boolean().notNull().default(false),
    /** A shopper keeps no account, so what their order did not use is to be handed back. */
    refundDue: boolean()
      .notNull()
      .generatedAlwaysAs(sql`from_store and not held and unallocated > 0`),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    /** Null for cash, and for the main bank account. */
    bankAccountId: uuid(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    cheque: boolean().notNull().default(false),
    chequeBank: text(),
    chequeDate: date(),
    depositSlipId: uuid(),
    bouncedAt: moment(),
    handedIn: boolean().notNull().default(false),
    failure: text({ enum: PAYMENT_FAILURES }),
    failReason: text(),
    decidedAt: moment(),
    /** A UPI or bank reference, or a cheque's number. */
    reference: text(),
    note: text(),
    gatewayRef: text(),
    collectedBy: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.invoiceId, invoices),
    refersTo(table, table.orderId, orders),
    refersTo(table, table.bankAccountId, moneyAccounts),
    index('payments_by_decision')
      .on(
        table.businessId,
        table.decidedAt,
        table.seq,
        table.status,
        table.method,
        table.bankAccountId,
        table.amount,
      )
      .where(sql`decided_at is not null`),
    index('payments_newest').on(table.businessId, table.seq),
    // It serves the table's sort by amount, and holds all that its totals read.
    index('payments_by_amount').on(table.businessId, table.amount, table.seq, table.status, table.at),
    index('payments_by_day').on(table.businessId, table.at),
    // These two and `payments_by_decision` hold all that the balance of a cash or bank book adds up.
    index('payments_in_cash')
      .on(table.businessId, table.id, table.at, table.amount)
      .where(sql`status = 'captured' and decided_at is null and method = 'cash'`),
    index('payments_to_bank')
      .on(table.businessId, table.at, table.seq, table.method, table.bankAccountId, table.amount)
      .where(sql`status = 'captured' and decided_at is null and method <> 'cash'`),
    index('payments_by_status').on(table.businessId, table.status, table.seq),
    index('payments_by_customer').on(table.businessId, table.customerId, table.seq, table.collectedBy),
    index('payments_by_collector').on(table.businessId, table.collectedBy, table.seq),
    index('payments_by_collectors_day').on(table.businessId, table.collectedBy, table.at),
    index('payments_by_collector_and_status').on(
      table.businessId,
      table.collectedBy,
      table.status,
      table.seq,
    ),
    index('payments_by_order')
      .on(table.businessId, table.orderId)
      .where(sql`order_id is not null`),
    index('payments_by_invoice')
      .on(table.businessId, table.invoiceId)
      .where(sql`invoice_id is not null`),
    index('payments_by_reference')
      .on(table.businessId, table.reference)
      .where(sql`reference is not null`),
    index('payments_unused')
      .on(table.businessId, table.customerId, table.seq)
      .where(sql`unallocated > 0`),
    index('payments_pending_links')
      .on(table.businessId, table.customerId)
      .where(sql`method = 'card_link' and status = 'pending'`),
    refersTo(table, table.depositSlipId, depositSlips),
    index('payments_cheques')
      .on(table.businessId, table.status, table.seq)
      .where(sql`cheque`),
    index('payments_pending_cheques')
      .on(table.businessId, table.customerId)
      .where(sql`cheque and status = 'pending'`),
    index('payments_to_refund')
      .on(table.businessId, table.seq)
      .where(sql`refund_due`),
    check('payments_amounts', sql`amount > 0 and unallocated between 0 and amount`),
    check(
      'payments_captured',
      sql`case when status = 'captured' then customer_id is not null else unallocated = 0 end`,
    ),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    amount: paise().notNull(),
    /** The part that came out of a payment since reversed, which the customer therefore owes. */
    uncovered: paise().notNull(),
    method: text({ enum: DIRECT_METHODS }).notNull(),
    bankAccountId: uuid(),
    reference: text(),
    note: text(),
    madeBy: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.bankAccountId, moneyAccounts),
    index('refunds_newest').on(table.businessId, table.seq),
    index('refunds_by_customer').on(table.businessId, table.customerId, table.seq),
    index('refunds_uncovered')
      .on(table.businessId, table.customerId)
      .where(sql`uncovered > 0`),
    check('refunds_amounts', sql`amount > 0 and uncovered between 0 and amount`),
  ],
);

/** What a customer is charged for a bounced cheque. It is no supply, so it has no invoice and no GST. */
export const bounceCharges = pgTable(
  'bounce_charges',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    paymentId: uuid().notNull(),
    amount: paise().notNull(),
    unpaid: paise().notNull(),
    date: date().notNull(),
    waivedAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.paymentId, payments),
    index('bounce_charges_by_payment').on(table.businessId, table.paymentId),
    index('bounce_charges_unpaid')
      .on(table.businessId, table.customerId)
      .where(sql`unpaid > 0`),
    check('bounce_charges_amounts', sql`amount > 0 and unpaid between 0 and amount`),
  ],
);

/** Rows are only added: a negative one takes an earlier one back, so read them summed. */
export const allocations = pgTable(
  'allocations',
  {
    ...owned(),
    seq: arrival(),
    /** Null when the money is an advance that the customer came to Pedhi with. */
    paymentId: uuid(),
    /** All three are null when the money went to opening dues. */
    invoiceId: uuid(),
    refundId: uuid(),
    chargeId: uuid(),
    /** The bill among the opening dues, where the payment chose one. */
    openingBillId: uuid(),
    amount: paise().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.seq),
    refersTo(table, table.paymentId, payments),
    refersTo(table, table.invoiceId, invoices),
    refersTo(table, table.refundId, refunds),
    refersTo(table, table.chargeId, bounceCharges),
    refersTo(table, table.openingBillId, openingBills),
    index('allocations_by_charge')
      .on(table.businessId, table.chargeId)
      .where(sql`charge_id is not null`),
    index('allocations_by_payment').on(table.businessId, table.paymentId),
    index('allocations_by_invoice').on(table.businessId, table.invoiceId),
  ],
);
