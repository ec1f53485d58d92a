// Reports. Each adds up the amounts that invoices and credit notes stored, and never works tax out again.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { formatMonth, type Month } from '../../rules/calendar.ts';
import { GSTR1_TABLES } from '../../rules/gst-returns.ts';
import { CREDIT_PARTS, UNTAXED_PURCHASES } from '../../rules/input-credit.ts';
import { HEADS } from '../../rules/set-off.ts';
import { quarterOf } from '../../rules/tax-periods.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { dateRange, pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

const report = { method: 'GET', access: 'reports.read', apps: ANY_APP } as const;
const ofMonth = z.object({ month: field.month });

export const quarter = field.month.refine(
  (month) => month === quarterOf(month),
  problem({
    en: 'Give a quarter by its last month: March, June, September or December.',
    hi: 'तिमाही का आखिरी महीना दें: मार्च, जून, सितंबर या दिसंबर।',
  }),
);
export const ofPeriod = z
  .object({ month: field.month.optional(), quarter: quarter.optional() })
  .refine(
    (period) => !period.month !== !period.quarter,
    problem({ en: 'Give either a month or a quarter.', hi: 'महीना या तिमाही में से एक दें।' }, 'month'),
  );

/** A month, a quarter, or the days from `from` to `to`. */
export const ofAnyDays = z.object({ ...ofPeriod.shape, ...dateRange.shape }).refine(
  ({ month, quarter, from, to }) =>
    [month, quarter, from ?? to].filter(Boolean).length === 1 && (from && to ? from <= to : from === to),
  problem(
    {
      en: 'Give a month, a quarter, or a first and a last day.',
      hi: 'महीना, तिमाही, या पहला और आखिरी दिन दें।',
    },
    'month',
  ),
);

export const taxAmounts = z.object({
  taxable: z.number(),
  cgst: z.number(),
  sgst: z.number(),
  igst: z.number(),
});
const rateRows = z.array(z.object({ gstRate: z.number(), ...taxAmounts.shape }));

/** `rows` is `invoiced` less `credited`. */
const gstReport = z.object({ rows: rateRows, invoiced: rateRows, credited: rateRows });
export type GstReport = z.infer<typeof gstReport>;

/** Something to put right before filing. `subject` is a name or a GSTIN. */
const flaw = z.object({
  kind: z.enum([
    'own_gstin',
    'buyer_gstin',
    'sold_to_self',
    'cancel_or_credit',
    'uninvoiced',
    'left_out',
    'late_credit',
    'negative_rows',
  ]),
  count: z.number(),
  subject: z.string().optional(),
  customerId: z.string().optional(),
});
export type Flaw = z.infer<typeof flaw>;

const gstr1Summary = z.object({
  flaws: z.array(flaw),
  tables: z.array(
    z.object({
      table: z.enum(GSTR1_TABLES),
      rows: z.number(),
      taxable: z.number().nullable(),
      parts: z.number(),
    }),
  ),
  /** How many files the JSON takes; a table's `parts` is the same for its CSV. */
  parts: z.number(),
  /** Set once every month of the period is marked as filed. */
  filedAt: z.string().nullable(),
});
export type Gstr1Summary = z.infer<typeof gstr1Summary>;

/** Goods by the code and description that they were billed under. */
const soldItem = z.object({ hsn: z.string(), description: z.string(), reportedAs: z.string() });
export type SoldItem = z.infer<typeof soldItem>;

const byHead = z.object({ igst: z.number(), cgst: z.number(), sgst: z.number() });
export const openingCredit = z.object({ igst: field.paise, cgst: field.paise, sgst: field.paise });

const gstr3b = z.object({
  taxed: taxAmounts,
  nilOrExempt: z.number(),
  nonGst: z.number(),
  toUnregistered: z.array(z.object({ placeOfSupply: z.string(), taxable: z.number(), igst: z.number() })),
  /** Table 4: rows A(5), B(1), B(2), C and D(1), and what they are made of. */
  credit: z.record(z.enum(['available', 'reversedForGood', 'reversedForNow', 'net', 'reclaimed']), byHead),
  creditParts: z.record(z.enum(CREDIT_PARTS), byHead),
  /** Table 5. */
  untaxedPurchases: z.record(z.enum(UNTAXED_PURCHASES), z.number()),
  /** Taxed products that were written off with no purchase bill to say what credit they gave. */
  writtenOffUnbilled: z.number(),
  broughtForward: byHead,
  /** `broughtForward` was typed in, not worked out from earlier months. */
  openingGiven: z.boolean(),
  /** Tax that earlier credit notes took below nil. */
  overpaidEarlier: byHead,
  /** Tax on sales, less `overpaidEarlier`, with any credit reversed beyond what there was. */
  due: byHead,
  /** By the head of the credit, what it paid of each tax. */
  used: z.record(z.enum(HEADS), byHead),
  cashToPay: byHead,
  creditLeft: byHead,
  filedAt: z.string().nullable(),
});
export type Gstr3bFigures = z.infer<typeof gstr3b>;

/** Sales are what was invoiced less what was credited, before GST. */
export const salesByDay = z.array(z.object({ day: z.string(), sales: z.number() }));
export type SalesByDay = z.infer<typeof salesByDay>;

export const reportApi = endpoints({
  getGstReport: {
    ...report,
    path: '/reports/gst',
    summary: "Read a month's or quarter's totals per GST rate",
    input: ofPeriod,
    output: gstReport,
  },
  getGstReportFile: {
    ...report,
    path: '/reports/gst/file',
    summary: 'Get the totals per GST rate as CSV, with invoices and credit notes apart',
    heavy: true,
    input: ofAnyDays,
    output: field.download,
  },
  getGstr1: {
    ...report,
    path: '/reports/gstr1',
    heavy: true,
    summary: "Read a month's or quarter's GSTR-1 as the GST portal's JSON",
    input: ofPeriod,
    output: z.looseObject({ gstin: z.string(), fp: z.string() }),
  },
  getGstr1Summary: {
    ...report,
    path: '/reports/gstr1/summary',
    heavy: true,
    summary: 'List what to mend before filing GSTR-1, and what its tables hold',
    input: ofPeriod,
    output: gstr1Summary,
  },
  getGstr1File: {
    ...report,
    path: '/reports/gstr1/file',
    heavy: true,
    summary:
      'Get one table of GSTR-1 as CSV, or with no table the JSON; whole, or one part of at most 19,000 rows',
    input: ofPeriod.safeExtend({
      table: z.enum(GSTR1_TABLES).optional(),
      part: z.coerce.number<number>().int().min(1).optional(),
    }),
    output: field.download,
  },
  listSoldItems: {
    ...report,
    path: '/reports/gstr1/items',
    summary: "List a period's goods with the HSN code that each is reported under",
    input: ofPeriod.safeExtend(pageQuery.shape),
    output: pageOf(soldItem),
  },
  correctHsn: {
    method: 'PUT',
    access: 'invoices.manage',
    apps: ANY_APP,
    path: '/reports/gstr1/items',
    summary: 'Report goods under another HSN code, leaving their invoices as issued',
    input: ofPeriod.safeExtend({
      hsn: field.anyText(8),
      description: field.anyText(500),
      reportedAs: field.hsn,
    }),
    output: soldItem,
  },
  getGstr3b: {
    ...report,
    path: '/reports/gstr3b',
    summary: "Read a month's or quarter's GSTR-3B: sales, input credit, cash to pay and credit left",
    input: ofPeriod,
    output: gstr3b,
  },
  setOpeningCredit: {
    method: 'PUT',
    access: 'purchases.manage',
    apps: ANY_APP,
    path: '/opening-credit/:month',
    summary:
      "Give the input credit at a month's start, as the portal's ledger has it, or null to take the figure back",
    input: ofMonth.extend({ credit: openingCredit.nullable() }),
    output: field.done,
  },
  getGstr3bFile: {
    ...report,
    path: '/reports/gstr3b/file',
    summary: "Get GSTR-3B as the GST portal's JSON",
    input: ofPeriod,
    output: field.download,
  },
  printGstr3b: {
    ...report,
    path: '/reports/gstr3b/document',
    summary: 'Get GSTR-3B as a printable page',
    input: ofPeriod,
    output: field.download,
  },
  getRecentSales: {
    ...report,
    path: '/reports/sales/recent',
    summary: 'Read the sales of the last 14 days',
    input: field.nothing,
    output: z.object({ days: salesByDay }),
  },
});

export const refuseReport = refusals({
  period_filed: ({ month }: { month: Month }) => ({
    status: 409,
    en: `${formatMonth(month)} is marked as filed. Reopen it to correct a code.`,
    hi: `${formatMonth(month, 'hi')} का रिटर्न भरा हुआ दर्ज है। कोड सुधारने के लिए इसे फिर खोलें।`,
  }),
  credit_filed: ({ month }: { month: Month }) => ({
    status: 409,
    en: `${formatMonth(month)} is marked as filed. Give the credit for a month after it, or reopen it.`,
    hi: `${formatMonth(month, 'hi')} का रिटर्न भरा हुआ दर्ज है। उसके बाद के महीने का क्रेडिट लिखें, या उसे फिर खोलें।`,
  }),
  files_no_returns: () => ({
    status: 409,
    en: 'GSTR-1 and GSTR-3B are filed only by a business that has a GSTIN and is not a composition dealer.',
    hi: 'GSTR-1 और GSTR-3B सिर्फ़ वही व्यापार भरता है जिसका GSTIN हो और जो कंपोज़िशन डीलर न हो।',
  }),
});
