// Invoices: from an order or blank, never edited once issued.
import { z } from 'zod';
import { ANY_APP, GOODS_APPS } from '../../rules/apps.ts';
import { INVOICE_STATUSES } from '../../rules/invoice-states.ts';
import { ORDER_STATUSES } from '../../rules/order-states.ts';
import { TAX_MODES, UNTAXED_KINDS } from '../../rules/pricing.ts';
import { fitsUnit, UNITS } from '../../rules/quantity.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { shipTo } from '../selling/orders.ts';
import { datedTableQuery, pageOf, pageQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';

/** A seller or buyer as they stood when a document was issued. */
export const party = z.object({
  name: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  address: z.string(),
  ...field.shownLocality,
  phone: z.string().nullable(),
  /** Only a seller that has one. */
  fssai: z.string().optional(),
});
export type Party = z.infer<typeof party>;

/** A period invoice holds the lines of many orders. */
export const MAX_INVOICE_LINES = 5000;

const taxes = { cgst: z.number(), sgst: z.number(), igst: z.number() };

/** Something sold, and its terms. */
const billedItem = z.object({
  description: z.string(),
  hsn: z.string(),
  unit: z.enum(UNITS),
  unitPrice: z.number(),
  priceIncludesTax: z.boolean(),
  gstRate: z.number(),
  untaxedKind: z.enum(UNTAXED_KINDS),
});
export type BilledItem = z.infer<typeof billedItem>;

export const documentLine = billedItem.extend({
  productId: z.string().nullable(),
  qty: z.number(),
  discount: z.number(),
  taxable: z.number(),
  ...taxes,
});
export type DocumentLine = z.infer<typeof documentLine>;

const totals = z.object({
  subtotal: z.number(),
  ...taxes,
  taxTotal: z.number(),
  roundOff: z.number(),
  total: z.number(),
});

const sale = totals.extend({
  customerId: z.string(),
  buyer: party,
  placeOfSupply: z.string(),
  taxMode: z.enum(TAX_MODES),
});

/** What an invoice and a credit note both have. */
export const issuedDocument = sale.extend({
  id: z.string(),
  businessId: z.string(),
  number: z.string(),
  issuedOn: z.string(),
  issuedAt: z.string(),
});
export const seller = party.extend({ composition: z.boolean() });

const invoiceSummary = issuedDocument.extend({
  orderId: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  dueOn: z.string(),
  paid: z.number(),
  credited: z.number(),
  /** Set on a debit note, whose `note` is its reason. */
  debitedInvoiceId: z.string().nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummary>;

const billedOrder = z.object({
  id: z.string(),
  number: z.string(),
  /** When it was delivered or, if it had not been yet, placed. */
  day: z.string(),
});
export type BilledOrder = z.infer<typeof billedOrder>;

/** The part of a line that is of one batch, as the batch stood at issue. */
const billedBatch = z.object({
  batchId: z.string(),
  number: z.string(),
  mrp: z.number().nullable(),
  expiresOn: z.string().nullable(),
  qty: z.number(),
});
export type BilledBatch = z.infer<typeof billedBatch>;

const billedLine = documentLine.extend({
  orderId: z.string().nullable(),
  mrp: z.number().nullable(),
  packSize: z.number().nullable(),
  batches: z.array(billedBatch),
});
const charges = { billDiscount: z.number(), shipping: z.number(), shipTo: shipTo.nullable() };

const bill = sale.extend({ ...charges, lines: z.array(billedLine), orders: z.array(billedOrder) });
export type Bill = z.infer<typeof bill>;

/** How the tax on an invoice differs from what its orders showed. */
const sinceOrder = z.object({
  formerPlace: z.string().nullable(),
  rates: z.array(z.object({ description: z.string(), from: z.number(), to: z.number() })),
  /** A store order's total stays as the shopper agreed it. */
  keepsTotal: z.boolean(),
});
export type SinceOrder = z.infer<typeof sinceOrder>;

/** What an invoice would say if it were issued now. */
export const invoicePreview = bill.extend({ sinceOrder });
export type InvoicePreview = z.infer<typeof invoicePreview>;

const relatedDocument = issuedDocument.pick({ id: true, number: true, issuedOn: true, total: true });

export const invoice = invoiceSummary.extend({
  ...charges,
  seller,
  note: z.string().nullable(),
  /** It has no order, and took its products from stock. */
  fromStock: z.boolean(),
  cancelledAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** The invoice that took a cancelled one's place. */
  reissuedAs: z.object({ id: z.string(), number: z.string() }).nullable(),
  lines: z.array(
    billedLine.extend({
      id: z.string(),
      creditedQty: z.number(),
      /** What the line is still worth, once an amount has been credited on it. */
      valueLeft: z.object({ taxable: z.number(), tax: z.number() }).nullable(),
    }),
  ),
  orders: z.array(billedOrder),
  /** The status of the order that `orderId` names. */
  orderStatus: z.enum(ORDER_STATUSES).nullable(),
  creditNotes: z.array(totals.extend({ id: z.string(), number: z.string(), issuedOn: z.string() })),
  /** The invoice that a debit note adds to, and an invoice's live debit notes. */
  debitedInvoice: relatedDocument.nullable(),
  debitNotes: z.array(relatedDocument),
  /** Its month has been marked as filed. */
  filed: z.boolean(),
});
export type Invoice = z.infer<typeof invoice>;

/** What the form for a cancelled invoice's replacement starts with. Only a blank invoice has `lines`. */
const correction = z.object({
  customerId: z.string(),
  fromStock: z.boolean(),
  placeOfSupply: z.string().optional(),
  dueOn: z.string().optional(),
  note: z.string().nullable(),
  billDiscount: z.number(),
  shipping: z.number(),
  lines: z.array(
    billedItem.extend({
      productId: z.string().nullable(),
      qty: z.number(),
      discount: z.number(),
      listPrice: z.object({ unitPrice: z.number(), priceIncludesTax: z.boolean() }).optional(),
    }),
  ),
});
export type Correction = z.infer<typeof correction>;

export const WHOLE_UNITS = {
  en: 'Only weights, volumes and lengths take decimals.',
  hi: 'दशमलव सिर्फ़ वज़न और नाप में चलता है।',
};

/** An item that is not a product. */
export const freeTextLine = z
  .object({
    description: field.name,
    hsn: field.optional(field.hsn),
    unit: z.enum(UNITS),
    qty: field.qty,
    unitPrice: field.paise,
    gstRate: field.gstRate,
    untaxedKind: z.enum(UNTAXED_KINDS).optional(),
    discount: field.paise.default(0),
    priceIncludesTax: z.boolean().default(false),
  })
  .refine(({ qty, unit }) => fitsUnit(qty, unit), problem(WHOLE_UNITS, 'qty'));

export const newInvoiceLine = freeTextLine.safeExtend({
  productId: field.id.nullish(),
  /** For goods from stock. The earliest expiry goes first, unless a batch is chosen. */
  batchId: field.id.nullish(),
});
type LineSchema = z.ZodType<z.output<typeof newInvoiceLine>, z.input<typeof newInvoiceLine>>;

export const NO_ITEMS = { en: 'Add at least one item.', hi: 'कम से कम एक आइटम जोड़ें।' };

export function invoiceLines(line: LineSchema): z.ZodArray<LineSchema> {
  return z
    .array(line)
    .max(field.MAX_LINES)
    .refine((lines) => lines.length > 0, problem(NO_ITEMS));
}

/** What the accountant may choose on any invoice before it is issued. */
export const invoiceTerms = z.object({
  placeOfSupply: field.stateCode.optional(),
  /** Today, unless an earlier day of this financial year is given, after the last filed month. */
  issuedOn: field.day.nullish(),
  dueOn: field.day.nullish(),
  note: field.note,
  /** A cancelled invoice that this one corrects. Each is corrected once. */
  replacesInvoiceId: field.id.optional(),
});
export type InvoiceTerms = z.output<typeof invoiceTerms>;

export const blankInvoice = invoiceTerms.extend({
  customerId: field.id,
  lines: invoiceLines(newInvoiceLine),
  /** Takes the lines that name a product from stock: from the godowns, or from the one place named. */
  fromStock: z.boolean().optional(),
  placeId: field.id.nullish(),
  billDiscount: field.paise.optional(),
  shipping: field.paise.optional(),
});
export type BlankInvoice = z.output<typeof blankInvoice>;

const newInvoice = blankInvoice
  .partial()
  .extend({ orderId: field.id.optional() })
  .refine(
    ({ orderId, customerId, lines, billDiscount, shipping }) =>
      orderId ? !(customerId || lines || billDiscount || shipping) : customerId && lines,
    problem({
      en: 'Give either an orderId, or a customerId with lines.',
      hi: 'या तो orderId दें, या lines के साथ customerId।',
    }),
  );

export const INVOICE_FILTERS = [...INVOICE_STATUSES, 'unpaid', 'overdue', 'cancel_or_credit'] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

export const BILLING = { access: 'invoices.manage', apps: ANY_APP } as const;

export const invoiceApi = endpoints({
  listInvoices: {
    ...BILLING,
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, newest first',
    input: datedTableQuery('number', 'customer', 'amount').safeExtend({
      status: z.enum(INVOICE_FILTERS).optional(),
      customerId: field.id.optional(),
    }),
    output: tablePageOf(invoiceSummary),
  },
  getInvoice: {
    ...BILLING,
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice',
    input: field.byId,
    output: invoice,
  },
  previewInvoice: {
    ...BILLING,
    apps: GOODS_APPS,
    method: 'GET',
    path: '/orders/:orderId/invoice-preview',
    summary: "See what an order's invoice would say",
    input: z.object({ orderId: field.id, placeOfSupply: field.stateCode.optional() }),
    output: invoicePreview,
  },
  createInvoice: {
    ...BILLING,
    method: 'POST',
    path: '/invoices',
    summary: 'Issue an invoice for an order, or a typed one, which moves stock only with fromStock',
    input: newInvoice,
    output: invoice,
    creates: true,
  },
  cancelInvoice: {
    ...BILLING,
    method: 'POST',
    path: '/invoices/:id/cancel',
    summary: 'Cancel an invoice; it keeps its number and its payments become an advance',
    input: field.byId.extend({ reason: field.reason }),
    output: invoice,
  },
  getCorrection: {
    ...BILLING,
    method: 'GET',
    path: '/invoices/:id/correction',
    summary: "Read a cancelled invoice's terms and typed lines, with its products as they are today",
    input: field.byId,
    output: correction,
  },
  listBilledItems: {
    ...BILLING,
    method: 'GET',
    path: '/billed-items',
    summary: 'List what was typed on earlier blank invoices, at its latest terms',
    input: pageQuery,
    output: pageOf(billedItem),
  },
});
