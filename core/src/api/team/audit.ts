// The Owner's record of who changed what.
import { z } from 'zod';
import { endpoints } from '../endpoint.ts';
import { pageOf, pageQuery } from '../paging.ts';

export const AUDIT_TOPICS = {
  team: [
    'member_invited',
    'role_changed',
    'member_removed',
    'member_renamed',
    'email_changed',
    'account_deleted',
  ],
  prices: [
    'price_changed',
    'price_includes_tax_changed',
    'gst_rate_changed',
    'customer_price_changed',
    'order_price_set',
    'cost_given',
    'scheme_saved',
    'scheme_removed',
    'coupon_saved',
    'coupon_removed',
    'list_price_changed',
    'list_percent_changed',
    'customer_list_changed',
    'order_changed',
  ],
  stock: [
    'stock_received',
    'stock_counted',
    'stock_written_off',
    'stock_set_aside',
    'stock_transferred',
    'batch_changed',
  ],
  cancellations: ['order_cancelled', 'invoice_cancelled', 'payment_reversed'],
  money: [
    'credit_limit_changed',
    'opening_dues_changed',
    'credit_note_issued',
    'debit_note_issued',
    'refund_made',
    'bounce_charge_waived',
    'customer_link_sent',
    'customer_link_withdrawn',
    'expense_corrected',
    'expense_cancelled',
    'transfer_cancelled',
    'opening_balance_changed',
    'opening_credit_changed',
    'month_filed',
    'month_reopened',
    'hsn_corrected',
  ],
  purchases: [
    'purchase_bill_corrected',
    'purchase_bill_cancelled',
    'goods_receipt_corrected',
    'goods_receipt_cancelled',
    'supplier_note_cancelled',
    'claim_closed',
    'claim_cancelled',
    'supplier_payment_reversed',
    'supplier_opening_changed',
  ],
  business: ['app_installed', 'app_uninstalled', 'settings_changed', 'records_imported', 'records_exported'],
} as const;
export type AuditTopic = keyof typeof AUDIT_TOPICS;
export type AuditAction = (typeof AUDIT_TOPICS)[AuditTopic][number];

export const AUDIT_TOPIC_NAMES = Object.keys(AUDIT_TOPICS) as AuditTopic[];

const auditEntry = z.object({
  id: z.string(),
  action: z.enum(Object.values(AUDIT_TOPICS).flat()),
  /** As it was at the time. Null when the server acted by itself. */
  actorName: z.string().nullable(),
  recordId: z.string().nullable(),
  subject: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
  reason: z.string().nullable(),
  at: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditApi = endpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/audit',
    summary: 'List who changed what, newest first',
    access: 'business.manage',
    input: pageQuery.extend({ topic: z.enum(AUDIT_TOPIC_NAMES).optional() }),
    output: pageOf(auditEntry),
  },
});
