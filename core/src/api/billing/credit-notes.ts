// Credit notes: goods that were billed and then returned or refused, at the invoice's own prices.
import { z } from 'zod';
import { formatQuantity } from '../../rules/quantity.ts';
import { CONDITIONS } from '../../rules/stock-lots.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { BILLING, documentLine, issuedDocument, MAX_INVOICE_LINES, seller } from './invoices.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

const creditNoteSummary = issuedDocument.extend({ invoiceId: z.string(), reason: z.string() });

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

const wantedCredit = z.object({ invoiceLineId: field.id, qty: field.qty });
export type WantedCredit = z.infer<typeof wantedCredit>;

export const creditNoteApi = endpoints({
  listCreditNotes: {
    ...BILLING,
    method: 'GET',
    path: '/credit-notes',
    summary: 'List credit notes, newest first',
    input: pageQuery,
    output: pageOf(creditNoteSummary),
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
    summary: 'Credit some or all of what is left of an invoice; goods that it took from stock go back',
    input: z.object({
      invoiceId: field.id,
      reason: field.reason,
      /** How goods that the invoice took from stock come back. Saleable, unless given. */
      restock: z.enum(RESTOCK_CHOICES).optional(),
      lines: z.array(wantedCredit).min(1).max(MAX_INVOICE_LINES),
    }),
    output: creditNote,
    creates: true,
  },
});

export const refuseCreditNote = refusals({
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
