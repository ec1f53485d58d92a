// A sale of catalogue goods with no order: priced as an order would be, invoiced, and taken from stock in one step.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { wantedLine } from '../selling/orders.ts';
import { BILLING, blankInvoice, freeTextLine, invoice, invoicePreview, NO_ITEMS } from './invoices.ts';

/** A line with no `unitPrice` is at the customer's price, or its batch's. */
export const soldLine = wantedLine.omit({ schemeDiscount: true });

/** `fromStock` is true unless it is sent as false. */
export const counterSaleTerms = blankInvoice.omit({ lines: true, replacesInvoiceId: true });

export const counterSale = counterSaleTerms
  .extend({
    lines: z.array(soldLine).max(field.MAX_LINES),
    /** They follow the goods on the invoice. */
    otherLines: z.array(freeTextLine).max(field.MAX_LINES).default([]),
  })
  .refine(({ lines, otherLines }) => lines.length + otherLines.length > 0, problem(NO_ITEMS, 'lines'));
export type CounterSale = z.output<typeof counterSale>;

const quotedLine = invoicePreview.shape.lines.element.extend({
  /** The place of the line that was sent, `otherLines` coming last. Batches at two prices make two lines of it, and free goods a further one. */
  askedAt: z.number(),
  free: z.boolean(),
  schemeNames: z.array(z.string()),
});

const quote = invoicePreview.omit({ sinceOrder: true, orders: true }).extend({
  lines: z.array(quotedLine),
  /** Why it cannot be issued as it stands: its date is closed, or goods are short or priced above their MRP. */
  objection: z.string().nullable(),
});
export type SaleQuote = z.infer<typeof quote>;

const SELLING = { ...BILLING, apps: GOODS_APPS, method: 'POST' } as const;

export const counterSaleApi = endpoints({
  quoteCounterSale: {
    ...SELLING,
    path: '/counter-sales/quote',
    summary: "See what a counter sale's invoice would say. Nothing is saved",
    input: counterSale,
    output: quote,
  },
  createCounterSale: {
    ...SELLING,
    path: '/counter-sales',
    summary: "Invoice goods from stock at the customer's prices, with schemes and batches",
    input: counterSale.safeExtend({
      /** The total that the user was shown. Any other is refused. */
      quotedTotal: field.paise.optional(),
    }),
    output: invoice,
    creates: true,
  },
});

export const refuseCounterSale = refusals({
  total_changed: ({ total }: { total: number }) => ({
    status: 409,
    en: `A price or a scheme has just changed, and the bill now comes to ${formatRupees(total)}. Check it and issue it again.`,
    hi: `अभी कोई दाम या स्कीम बदली है, और अब बिल ${formatRupees(total)} का बनता है। जाँचकर फिर जारी करें।`,
  }),
});
