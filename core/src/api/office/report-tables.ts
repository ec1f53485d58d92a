// Reports as tables. Every one has the same shape, from which its screen, its printed page and its workbook are made.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { EXPENSE_CATEGORIES } from '../../rules/expenses.ts';
import type { Wording } from '../../rules/language.ts';
import { groupDigits } from '../../rules/money.ts';
import { RETURN_PARTS } from '../../rules/return-parts.ts';
import { UNITS } from '../../rules/units.ts';
import { statementPeriod } from '../billing/ledger.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { SALES_CHANNELS } from './profit.ts';
import { quarter } from './reports.ts';

export const REPORT_TITLES = {
  sales: { en: 'Sales', hi: 'बिक्री' },
  profit: { en: 'Profit', hi: 'मुनाफ़ा' },
  'day-book': { en: 'Day book', hi: 'रोज़नामचा' },
  'sales-register': { en: 'Sales register', hi: 'बिक्री रजिस्टर' },
  'purchase-register': { en: 'Purchase register', hi: 'खरीद रजिस्टर' },
  'receipt-register': { en: 'Receipt register', hi: 'वसूली रजिस्टर' },
  'expense-register': { en: 'Expense register', hi: 'खर्च रजिस्टर' },
  'stock-register': { en: 'Stock register', hi: 'स्टॉक रजिस्टर' },
  debtors: { en: 'Debtors', hi: 'देनदार' },
  creditors: { en: 'Creditors', hi: 'लेनदार' },
  stock: { en: 'Closing stock', hi: 'बाकी स्टॉक' },
  gst: { en: 'GST report', hi: 'GST रिपोर्ट' },
  'gst-documents': { en: 'Documents in the return', hi: 'रिटर्न के दस्तावेज़' },
} satisfies Record<string, Wording>;
export type ReportName = keyof typeof REPORT_TITLES;
export const REPORT_NAMES = Object.keys(REPORT_TITLES) as [ReportName, ...ReportName[]];

/** These give a position at the end of `to`, and take no `from`. */
export const AS_ON_REPORTS: readonly ReportName[] = ['debtors', 'creditors', 'stock'];

export const SALES_GROUPS = ['day', 'month', 'company', 'product', 'outlet', 'route', 'salesperson'] as const;
export type SalesGroup = (typeof SALES_GROUPS)[number];

export const MOST_PRINTED_ROWS = 5000;

/** Stands for no company, no route or no salesperson. */
export const NONE = '-';

/** They narrow a register to the records behind a figure. A report ignores those that are not its own. */
export const reportFilters = z.object({
  only: z.enum(['invoices', 'credit_notes', 'returns', 'bounce_charges', 'losses']).optional(),
  customerId: field.id.optional(),
  shoppers: field.flag.optional(),
  productId: field.id.optional(),
  /** The description and unit of typed lines. */
  item: field.text(500).optional(),
  unit: z.enum(UNITS).optional(),
  company: field.text(200).optional(),
  /** A route is its name and its `sellerId`. */
  route: field.text(200).optional(),
  channel: z.enum(SALES_CHANNELS).optional(),
  sellerId: field.id.optional(),
  gstRate: z.coerce.number<number | string>().pipe(field.gstRate).optional(),
  category: z.enum(EXPENSE_CATEGORIES).optional(),
  /** Goes by the month of the GSTR-3B that takes each document, and not by its date. */
  claimed: field.flag.optional(),
  part: z.enum(RETURN_PARTS).optional(),
  placeOfSupply: field.stateCode.optional(),
  month: field.month.optional(),
  quarter: quarter.optional(),
});

/** `to` is today unless given, and `from` the first of its month. */
const reportQuery = statementPeriod.safeExtend({
  name: z.enum(REPORT_NAMES),
  by: z.enum(SALES_GROUPS).optional(),
  /** These three apply where the columns are `sortable`. */
  q: pageQuery.shape.q,
  sort: field.text(40).optional(),
  direction: z.enum(['asc', 'desc']).optional(),
  ...reportFilters.shape,
});
export type ReportQuery = z.output<typeof reportQuery>;

const cell = z.union([z.string(), z.number(), z.null()]);

/** A record, a party's statement, or another report by its name. */
export const reportLink = z.object({
  kind: z.enum([
    'report',
    'invoice',
    'credit_note',
    'order',
    'payment',
    'purchase_bill',
    'supplier_note',
    'supplier_payment',
    'expense',
    'product',
    'holding',
    'money_account',
    'customer_statement',
    'supplier_statement',
  ]),
  id: z.string(),
  query: z.record(z.string(), z.string()).optional(),
});
export type ReportLink = z.infer<typeof reportLink>;

const column = z.object({
  key: z.string(),
  heading: z.string(),
  kind: z.enum(['text', 'number', 'money', 'day']),
  sortable: z.boolean(),
});
export type ReportColumn = z.infer<typeof column>;

const row = z.object({
  key: z.string(),
  cells: z.record(z.string(), cell),
  opens: reportLink.optional(),
  /** It adds up the rows above it. */
  subtotal: z.boolean().optional(),
});
export type ReportRow = z.infer<typeof row>;

const summary = z.object({
  columns: z.array(column),
  /** The key of the column that holds each row's chief figure. */
  main: z.string(),
  /** What the filters narrow it to. */
  about: z.array(z.string()),
  /** What a reader must know of the figures. `lacksCost` says that giving costs would mend it. */
  notes: z.array(z.object({ text: z.string(), lacksCost: z.boolean().optional() })),
  /** These two are of all the rows, not of one page. */
  count: z.number(),
  totals: z.record(z.string(), z.number()),
});
export type ReportSummary = z.infer<typeof summary>;

const REPORT = { method: 'GET', access: 'costs.read', apps: ANY_APP, heavy: true } as const;

export const reportTableApi = endpoints({
  getReport: {
    ...REPORT,
    path: '/reports/tables/:name',
    summary: "Read a page of a report's rows. The first also has its columns and the totals of all its rows",
    input: reportQuery.safeExtend(pageQuery.shape),
    output: pageOf(row).extend({ summary: summary.optional() }),
  },
  getReportFile: {
    ...REPORT,
    path: '/reports/tables/:name/file',
    summary: 'Download a whole report as an Excel workbook',
    input: reportQuery,
    output: field.download,
  },
  printReport: {
    ...REPORT,
    path: '/reports/tables/:name/document',
    summary: 'Get a whole report as a printable page',
    input: reportQuery,
    output: field.download,
  },
});

export const refuseReportTable = refusals({
  too_long_to_print: ({ rows }: { rows: number }) => ({
    status: 413,
    en: `This report has ${groupDigits(rows)} rows, and at most ${groupDigits(MOST_PRINTED_ROWS)} can be printed. Choose fewer days, or export it to Excel.`,
    hi: `इस रिपोर्ट में ${groupDigits(rows)} पंक्तियाँ हैं, और अधिकतम ${groupDigits(MOST_PRINTED_ROWS)} प्रिंट हो सकती हैं। कम दिन चुनें, या Excel में एक्सपोर्ट करें।`,
  }),
});
