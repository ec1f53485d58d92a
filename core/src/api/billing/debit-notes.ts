// Debit notes: a further charge on an invoice that asked too little. One is read, printed, paid, credited and cancelled
// as an invoice is, and has `debitedInvoiceId`.
import { z } from 'zod';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { refusals } from '../refusals.ts';
import { BILLING, invoice, MAX_INVOICE_LINES } from './invoices.ts';

const newDebitNote = z.object({
  invoiceId: field.id,
  reason: field.reason,
  /** `amount` is paise before tax. */
  lines: z
    .array(z.object({ invoiceLineId: field.id, amount: field.positivePaise }))
    .min(1)
    .max(MAX_INVOICE_LINES),
});
export type NewDebitNote = z.output<typeof newDebitNote>;

export const debitNoteApi = endpoints({
  createDebitNote: {
    ...BILLING,
    method: 'POST',
    path: '/debit-notes',
    summary: "Charge more on an invoice's lines, at their GST rates; the note is then listed with invoices",
    input: newDebitNote,
    output: invoice,
    creates: true,
  },
});

export const refuseDebitNote = refusals({
  is_a_debit_note: ({ number }: { number: string }) => ({
    status: 409,
    en: `${number} is a debit note. Make the new one against its invoice.`,
    hi: `${number} डेबिट नोट है। नया नोट इसके इनवॉइस पर बनाएँ।`,
  }),
  invoice_has_debit_note: ({ number }: { number: string }) => ({
    status: 409,
    en: `This invoice has a debit note, ${number}. Cancel that first.`,
    hi: `इस इनवॉइस पर डेबिट नोट ${number} बना है। पहले उसे रद्द करें।`,
  }),
});
