// Sales at a glance: by day, with the leading products and salespeople, and the margins on them.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { UNITS } from '../../rules/units.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { days, inOrder, SALES_CHANNELS } from './profit.ts';
import { reportLink } from './report-tables.ts';
import { ofAnyDays, salesByDay } from './reports.ts';

export const BEST_PRODUCTS = 20;

const sold = { sales: z.number(), opens: reportLink };

const salesOverview = z.object({
  days: salesByDay,
  products: z.array(z.object({ name: z.string(), unit: z.enum(UNITS), qty: z.number(), ...sold })),
  sellers: z.array(z.object({ channel: z.enum(SALES_CHANNELS), name: z.string().nullable(), ...sold })),
});
export type SalesOverview = z.infer<typeof salesOverview>;

export const MARGIN_GROUPS = ['company', 'product', 'outlet', 'salesperson'] as const;
export type MarginGroup = (typeof MARGIN_GROUPS)[number];
const ofMargins = days.extend({ by: z.enum(MARGIN_GROUPS) }).check(inOrder);

const margin = z.object({
  /** Null for products with no company, typed lines, and sales with no salesperson. */
  name: z.string().nullable(),
  channel: z.enum(SALES_CHANNELS).nullish(),
  sales: z.number(),
  cost: z.number(),
  margin: z.number(),
  /** Some of its sales have no cost, so the margin is too high. */
  lacksCost: z.boolean(),
  opens: reportLink.optional(),
});
export type Margin = z.infer<typeof margin>;

const REPORT = { method: 'GET', apps: ANY_APP, heavy: true } as const;

export const salesSummaryApi = endpoints({
  getSalesReport: {
    ...REPORT,
    path: '/reports/sales',
    summary: `Read sales by day, by salesperson and for the ${BEST_PRODUCTS} best products`,
    access: 'reports.read',
    input: ofAnyDays,
    output: salesOverview,
  },
  getSalesReportFile: {
    ...REPORT,
    path: '/reports/sales/file',
    summary: 'Get sales by day, salesperson and product as CSV',
    access: 'reports.read',
    input: ofAnyDays,
    output: field.download,
  },
  getMargins: {
    ...REPORT,
    path: '/reports/margins',
    summary: 'Read sales, cost and margin by company, product, outlet or salesperson, largest sales first',
    access: 'costs.read',
    input: ofMargins,
    output: z.object({ count: z.number(), rows: z.array(margin) }),
  },
  getMarginsFile: {
    ...REPORT,
    path: '/reports/margins/file',
    summary: 'Get every row of the margins as CSV',
    access: 'costs.read',
    input: ofMargins,
    output: field.download,
  },
});
