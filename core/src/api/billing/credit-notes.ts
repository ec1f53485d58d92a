// Credit notes: billed goods that came back, at the invoice's own prices, or an amount off what it charged.
import { z } from 'zod';
import { formatRupees } from '../../rules/money.ts';
import { formatQuantity } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { BILLING, documentLine, issuedDocument, MAX_INVOICE_LINES, seller } from './invoices.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

const creditNoteSummary = issuedDocument.extend({
  invoiceId: z.string(),
  reason: z.string(),
  /** A financial credit note, which is in no GST return. */
  withoutGst: z.boolean(),
});

const creditNote = creditNoteSummary.extend({
  seller,
  invoiceNumber: z.string(),
  invoiceIssuedOn: z.string(),
  /** This note's shares of the invoice's bill discount and shipping, which are inside `subtotal`. */
  billDiscount: z.number(),
  shipping: z.number(),
  lines: z.array(documentLine.extend({ id: z.string(), invoiceLineId: z.string() })),
});
export type CreditNote = z.infer<typeof creditNote>;

export const RESTOCK_CHOICES = [...CONDITIONS, 'none'] as const;
export type Restock = (typeof RESTOCK_CHOICES)[number];

const wantedCredit = z
  .object({
    invoiceLineId: field.id,
    qty: field.qty.optional(),
    /** Paise off the line, before tax. No goods come back. */
    amount: field.positivePaise.optional(),
  })
  .refine(
    ({ qty, amount }) => (qty === undefined) !== (amount === undefined),
    problem({ en: 'Give either a quantity or an amount.', hi: 'या तो मात्रा दें, या रकम।' }, 'qty'),
  );
export type WantedCredit = z.infer<typeof wantedCredit>;

export const creditNoteApi = endpoints({
  listCreditNotes: {
    ...BILLING,
    method: 'GET',
    path: '/credit-notes',
    summary: 'List credit notes, newest first',
    input: datedTableQuery('number', 'customer', 'amount'),
    output: tablePageOf(creditNoteSummary),
  },
  getCreditNote: {
    ...BILLING,
    method: 'GET',
    path: '/credit-notes/:id',
    summary: 'Read a credit note',
    input: field.byId,
    output: creditNote,
  },
  createCreditNote: {
    ...BILLING,
    method: 'POST',
    path: '/credit-notes',
    summary:
      'Credit goods or amounts, up to what is left of an invoice; goods that it took from stock go back',
    input: z.object({
      invoiceId: field.id,
      reason: field.reason,
      /** How goods that the invoice took from stock come back. Saleable, unless given. */
      restock: z.enum(RESTOCK_CHOICES).optional(),
      /** Gives back the amounts alone, and lowers no tax. */
      withoutGst: z.boolean().optional(),
      lines: z.array(wantedCredit).min(1).max(MAX_INVOICE_LINES),
    }),
    output: creditNote,
    creates: true,
  },
});

export const refuseCreditNote = refusals({
  amount_more_than_left: ({ description, left }: { description: string; left: number }) => ({
    status: 409,
    en: `Only ${formatRupees(left)} of ${description} can still be credited.`,
    hi: `${description} पर अब सिर्फ़ ${formatRupees(left)} क्रेडिट हो सकते हैं।`,
  }),
  goods_need_gst: () => ({
    status: 400,
    en: 'A credit note without GST takes only amounts. Goods that come back are credited with their GST.',
    hi: 'बिना GST के क्रेडिट नोट में सिर्फ़ रकम आती है। लौटा हुआ माल उसके GST के साथ क्रेडिट होता है।',
  }),
  more_than_left: ({ description, left }: { description: string; left: number }) => ({
    status: 409,
    en:
      left > 0
        ? `Only ${formatQuantity(left)} of ${description} can still be credited.`
        : `${description} has already been credited in full.`,
    hi:
      left > 0
        ? `${description} का अब सिर्फ़ ${formatQuantity(left)} क्रेडिट हो सकता है।`
        : `${description} पहले ही पूरा क्रेडिट हो चुका है।`,
  }),
});
