// A sale of catalogue goods with no order: priced as an order would be, invoiced, and taken from stock in one step.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { refusals } from '../refusals.ts';
import { someLines } from '../selling/orders.ts';
import { BILLING, blankInvoice, invoice, invoicePreview } from './invoices.ts';

const soldLine = z.object({
  productId: field.id,
  qty: field.qty,
  /** In place of the customer's price. */
  unitPrice: field.paise.optional(),
  /** Of what is left after schemes. */
  discountPercent: field.percent.nullish(),
});

export const counterSale = blankInvoice
  .omit({ fromStock: true, replacesInvoiceId: true })
  .extend({ lines: someLines(soldLine) });
export type CounterSale = z.output<typeof counterSale>;

const quotedLine = invoicePreview.shape.lines.element.extend({
  /** The place of the line that was sent. Batches at two prices make two lines of it, and free goods a further one. */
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
    input: counterSale.extend({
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
