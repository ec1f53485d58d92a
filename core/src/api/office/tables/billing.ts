// The tables of invoices, credit notes, payments and the ledger.
import { reasonIn } from '../../../rules/automatic-reasons.ts';
import { dayOf, daysBetween } from '../../../rules/calendar.ts';
import { amountDue, daysOverdue } from '../../../rules/invoice-states.ts';
import { INVOICE_WORDS, METHOD_WORDS, PAYMENT_WORDS } from '../../../rules/state-names.ts';
import { creditNoteApi } from '../../billing/credit-notes.ts';
import { invoiceApi, type InvoiceSummary } from '../../billing/invoices.ts';
import { ledgerApi } from '../../billing/ledger.ts';
import { paymentApi } from '../../billing/payments.ts';
import type { ListColumn, ListTable } from '../../list-tables.ts';
import { CANCELLED_ROWS, day, figure, IN_WORKBOOK, money, PHONE, TAXES, text } from './columns.ts';

const ISSUED: ListColumn<Pick<InvoiceSummary, 'number' | 'issuedOn' | 'buyer'>>[] = [
  text('number', (document) => document.number, { width: 150 }),
  day('date', (document) => document.issuedOn),
  text('customer', (document) => document.buyer.name),
  text('gstin', (document) => document.buyer.gstin, IN_WORKBOOK),
];

const INVOICE_TONES = { issued: 'info', partly_paid: 'violet', paid: 'accent', cancelled: 'danger' } as const;

const isCreditedInFull = ({ credited, total }: InvoiceSummary): boolean => credited > 0 && credited === total;

export const INVOICES_TABLE: ListTable<typeof invoiceApi.listInvoices> = {
  title: 'Invoices',
  list: invoiceApi.listInvoices,
  spare: ['dueOn', 'status', 'date'],
  voided: CANCELLED_ROWS,
  columns: [
    ...ISSUED,
    text(
      'status',
      (invoice, today) =>
        isCreditedInFull(invoice)
          ? INVOICE_WORDS.creditedInFull
          : INVOICE_WORDS[`status.${daysOverdue(invoice, today) > 0 ? 'overdue' : invoice.status}`],
      {
        width: 120,
        tone: (invoice, today) =>
          isCreditedInFull(invoice)
            ? 'neutral'
            : daysOverdue(invoice, today) > 0
              ? 'warning'
              : INVOICE_TONES[invoice.status],
      },
    ),
    day('dueOn', (invoice) => invoice.dueOn),
    money('taxable', (invoice) => invoice.subtotal, IN_WORKBOOK),
    ...TAXES,
    money('amount', (invoice) => invoice.total),
    money(['paid', { en: 'Paid', hi: 'भुगतान हुआ' }], (invoice) => invoice.paid, IN_WORKBOOK),
    money(['credited', { en: 'Credited', hi: 'क्रेडिट हुआ' }], (invoice) => invoice.credited, IN_WORKBOOK),
    money('due', (invoice) => amountDue(invoice) || null),
  ],
};

export const CREDIT_NOTES_TABLE: ListTable<typeof creditNoteApi.listCreditNotes> = {
  title: 'Credit notes',
  list: creditNoteApi.listCreditNotes,
  spare: ['reason', 'tax'],
  columns: [
    ...ISSUED,
    text(['reason', { en: 'Reason', hi: 'कारण' }], ({ reason }) => ({
      en: reasonIn('en', reason),
      hi: reasonIn('hi', reason),
    })),
    money('taxable', (note) => note.subtotal, IN_WORKBOOK),
    ...TAXES,
    money('tax', (note) => note.taxTotal),
    money('amount', (note) => note.total),
  ],
};

const PAYMENT_TONES = { pending: 'warning', captured: 'accent', failed: 'danger' } as const;

export const PAYMENTS_TABLE: ListTable<typeof paymentApi.listPayments> = {
  title: 'Payments',
  list: paymentApi.listPayments,
  spare: ['collectedBy', 'reference', 'method'],
  voided: {
    name: { en: 'Pending or failed', hi: 'पेंडिंग या नहीं मिले' },
    holds: ({ status }, query) => status === 'failed' || (status === 'pending' && query.status !== 'pending'),
  },
  columns: [
    text('customer', (payment) => payment.customerName ?? PAYMENT_WORDS.unknownPayer),
    day('date', (payment) => dayOf(payment.at)),
    text('method', ({ method, cheque }) => METHOD_WORDS[`method.${cheque ? 'cheque' : method}`], {
      width: 96,
    }),
    text('reference', (payment) => payment.reference, { width: 130 }),
    text(['collectedBy', PAYMENT_WORDS.collectedBy], (payment) => payment.collectedByName, { width: 130 }),
    text(
      'status',
      ({ status, failure, bouncedAt, refundDue }) =>
        bouncedAt
          ? { en: 'Bounced', hi: 'बाउंस हुआ' }
          : failure
            ? PAYMENT_WORDS[`failure.${failure}`]
            : PAYMENT_WORDS[`status.${refundDue ? 'refund_due' : status}`],
      { width: 116, tone: ({ status, refundDue }) => (refundDue ? 'warning' : PAYMENT_TONES[status]) },
    ),
    money('amount', (payment) => payment.amount),
    money(['unused', { en: 'Not yet used', hi: 'बचा हुआ' }], (payment) => payment.unallocated, IN_WORKBOOK),
    text('note', (payment) => payment.note, IN_WORKBOOK),
  ],
};

export const LEDGER_TABLE: ListTable<typeof ledgerApi.listLedger> = {
  title: 'Ledger',
  list: ledgerApi.listLedger,
  spare: ['phone', 'firstDueOn', 'daysLate'],
  columns: [
    text('name', (customer) => customer.name),
    PHONE,
    day(['firstDueOn', { en: 'First due', hi: 'पहली देय तारीख' }], ({ balance, firstDueOn }) =>
      balance > 0 ? firstDueOn : null,
    ),
    figure(
      ['daysLate', { en: 'Days late', hi: 'दिन की देरी' }],
      ({ balance, firstDueOn }, today) =>
        balance > 0 && firstDueOn && firstDueOn < today ? daysBetween(firstDueOn, today) : null,
      { tone: () => 'warning' },
    ),
    money('unbilled', (customer) => customer.deliveredUnbilled || null),
    money('balance', (customer) => customer.balance),
  ],
};
