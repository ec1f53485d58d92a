// Reports. Each adds up the amounts that invoices and credit notes stored, and never works tax out again.
import { z } from 'zod';
import { ANY_APP } from '../rules/apps.ts';
import { GSTR1_TABLES } from '../rules/gst-returns.ts';
import { UNITS } from '../rules/quantity.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';
import { refusals } from './refusals.ts';

const report = { method: 'GET', access: 'reports.read', apps: ANY_APP } as const;
const ofMonth = z.object({ month: field.month });

const taxAmounts = z.object({ taxable: z.number(), cgst: z.number(), sgst: z.number(), igst: z.number() });
const rateRows = z.array(z.object({ gstRate: z.number(), ...taxAmounts.shape }));

/** `rows` is `invoiced` less `credited`. */
const gstReport = z.object({ rows: rateRows, invoiced: rateRows, credited: rateRows });
export type GstReport = z.infer<typeof gstReport>;

/** Something to put right before filing. `subject` is a name or a GSTIN. */
const flaw = z.object({
  kind: z.enum(['own_gstin', 'buyer_gstin', 'sold_to_self', 'cancel_or_credit', 'uninvoiced', 'left_out']),
  count: z.number(),
  subject: z.string().optional(),
  customerId: z.string().optional(),
});
export type Flaw = z.infer<typeof flaw>;

const gstr1Summary = z.object({
  flaws: z.array(flaw),
  tables: z.array(
    z.object({ table: z.enum(GSTR1_TABLES), rows: z.number(), taxable: z.number().nullable() }),
  ),
});
export type Gstr1Summary = z.infer<typeof gstr1Summary>;

const gstr3b = z.object({
  taxed: taxAmounts,
  nilOrExempt: z.number(),
  nonGst: z.number(),
  toUnregistered: z.array(z.object({ placeOfSupply: z.string(), taxable: z.number(), igst: z.number() })),
});

/** Sales are what was invoiced less what was credited, before GST. */
const salesByDay = z.array(z.object({ day: z.string(), sales: z.number() }));
const salesReport = z.object({
  days: salesByDay,
  products: z.array(z.object({ name: z.string(), unit: z.enum(UNITS), qty: z.number(), sales: z.number() })),
  sellers: z.array(
    z.object({
      channel: z.enum(['field', 'store', 'office']),
      name: z.string().nullable(),
      sales: z.number(),
    }),
  ),
});
export type SalesReport = z.infer<typeof salesReport>;

export const reportApi = endpoints({
  getGstReport: {
    ...report,
    path: '/reports/gst',
    summary: "Read a month's totals per GST rate",
    input: ofMonth,
    output: gstReport,
  },
  getGstReportFile: {
    ...report,
    path: '/reports/gst/file',
    summary: "Get a month's totals per GST rate as CSV",
    input: ofMonth,
    output: field.download,
  },
  getGstr1: {
    ...report,
    path: '/reports/gstr1',
    summary: "Read a month's GSTR-1 as the GST portal's JSON",
    input: ofMonth,
    output: z.looseObject({ gstin: z.string(), fp: z.string() }),
  },
  getGstr1Summary: {
    ...report,
    path: '/reports/gstr1/summary',
    summary: 'List what to mend before filing GSTR-1, and what its tables hold',
    input: ofMonth,
    output: gstr1Summary,
  },
  getGstr1File: {
    ...report,
    path: '/reports/gstr1/file',
    summary: 'Get one table of GSTR-1 as CSV, or with no table the whole as a JSON file',
    input: ofMonth.extend({ table: z.enum(GSTR1_TABLES).optional() }),
    output: field.download,
  },
  getGstr3b: {
    ...report,
    path: '/reports/gstr3b',
    summary: "Read a month's figures for GSTR-3B tables 3.1 and 3.2",
    input: ofMonth,
    output: gstr3b,
  },
  getSalesReport: {
    ...report,
    path: '/reports/sales',
    summary: "Read a month's sales by day, by salesperson and for the 20 best products",
    input: ofMonth,
    output: salesReport,
  },
  getSalesReportFile: {
    ...report,
    path: '/reports/sales/file',
    summary: "Get a month's sales by day, salesperson and product as CSV",
    input: ofMonth,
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
  files_no_returns: () => ({
    status: 409,
    en: 'GSTR-1 and GSTR-3B are filed only by a business that has a GSTIN and is not a composition dealer.',
    hi: 'GSTR-1 और GSTR-3B सिर्फ़ वही व्यापार भरता है जिसका GSTIN हो और जो कंपोज़िशन डीलर न हो।',
  }),
});
