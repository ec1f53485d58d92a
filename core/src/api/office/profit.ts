// Stock value and profit, and the costs that the Owner gives to goods that came with no bill.
import { z } from 'zod';
import { ANY_APP, GOODS_APPS } from '../../rules/apps.ts';
import { EXPENSE_CATEGORIES } from '../../rules/expenses.ts';
import { UNITS } from '../../rules/units.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';

export const SALES_CHANNELS = ['field', 'store', 'office', 'link'] as const;

/** The stock's value and the margins come with their largest rows. Their files and tables have them all. */
export const MOST_ROWS = 500;

export const days = z.object({ from: field.day, to: field.day });
export const inOrder = z.refine<z.infer<typeof days>>(
  ({ from, to }) => from <= to,
  problem(
    { en: 'The last day cannot be before the first.', hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।' },
    'to',
  ),
);
export type Days = z.infer<typeof days>;

const profit = z.object({
  /** Before GST, less credit notes. */
  sales: z.number(),
  /** `costOfSales` + `lossOnReturns` − `supplierCredits` */
  costOfGoods: z.number(),
  /** `spent` + `writeOffs` − `bounceCharges` */
  expenses: z.number(),
  profit: z.number(),
  parts: z.object({
    invoiced: z.number(),
    credited: z.number(),
    costOfSales: z.number(),
    /** How much more the goods sent back were worth than their suppliers gave for them. */
    lossOnReturns: z.number(),
    supplierCredits: z.number(),
    spent: z.array(z.object({ category: z.enum(EXPENSE_CATEGORIES), amount: z.number() })),
    /** Written off or missing at a count, less what counts found over. */
    writeOffs: z.number(),
    /** Charged to customers for bounced cheques, less charges waived, each on its own day. */
    bounceCharges: z.number(),
    /** These change the stock's value and not the profit. */
    openingStock: z.number(),
    purchases: z.number(),
    returns: z.number(),
  }),
  /** Products that were sold or written off with no cost, which makes the profit too high. */
  uncostedProducts: z.number(),
  /** Sales that took nothing from stock, and so have no cost. */
  unstockedSales: z.number(),
});
export type Profit = z.infer<typeof profit>;

const valuedProduct = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  company: z.string().nullable(),
  unit: z.enum(UNITS),
  qty: z.number(),
  /** Null when none of it has a cost. */
  value: z.number().nullable(),
  /** The part of `qty` that `value` leaves out. */
  uncostedQty: z.number(),
});
export type ValuedProduct = z.infer<typeof valuedProduct>;

const stockValue = z.object({
  on: z.string(),
  total: z.number(),
  /** The part of the total that has gone out and is not yet invoiced. It is known only for today. */
  unbilled: z.number().nullable(),
  products: z.number(),
  uncostedProducts: z.number(),
  rows: z.array(valuedProduct),
});
export type StockValue = z.infer<typeof stockValue>;

const costToGive = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  unit: z.enum(UNITS),
  /** The selling price before GST. */
  price: z.number(),
  /** Send it back with the cost, so that the cost reaches only the goods that had come by then. */
  through: z.number(),
  /** How much has come with no cost. */
  qty: z.number(),
  /** Of one unit, on the latest purchase bill. */
  lastBought: z.number().nullable(),
  cost: z.number().nullable(),
  givenAt: z.string().nullable(),
});
export type CostToGive = z.infer<typeof costToGive>;

const costLine = z.object({ productId: field.id, cost: field.paise, through: z.int().min(0).optional() });
export type CostLine = z.infer<typeof costLine>;

const REPORT = { method: 'GET', access: 'costs.read', apps: ANY_APP, heavy: true } as const;
const ofStock = z.object({ on: field.day.optional() });

export const profitApi = endpoints({
  getStockValue: {
    ...REPORT,
    path: '/reports/stock-value',
    summary: 'Value the stock at the end of a day, at weighted average cost',
    apps: GOODS_APPS,
    input: ofStock,
    output: stockValue,
  },
  getStockValueFile: {
    ...REPORT,
    path: '/reports/stock-value/file',
    summary: "Get every product's stock and value on a day as CSV",
    apps: GOODS_APPS,
    input: ofStock,
    output: field.download,
  },
  getProfit: {
    ...REPORT,
    path: '/reports/profit',
    summary: 'Read the profit of a range of days',
    input: days.check(inOrder),
    output: profit,
  },
  getProfitSoFar: {
    method: 'GET',
    path: '/reports/profit/so-far',
    summary: "Read today's and this month's profit",
    access: 'costs.read',
    apps: ANY_APP,
    input: field.nothing,
    /** Both are null while the costs of many products are being worked out from their beginning. */
    output: z.object({ today: profit.nullable(), month: profit.nullable() }),
  },
  listCosts: {
    ...REPORT,
    path: '/costs',
    summary: 'List the products that have goods with no cost, or else the costs that have been given',
    apps: GOODS_APPS,
    input: pageQuery.extend({ given: field.flag.default(false) }),
    output: pageOf(costToGive),
  },
  giveCosts: {
    method: 'POST',
    path: '/costs',
    summary: 'Give or correct the cost of one unit, for goods that came with no bill',
    access: 'purchases.manage',
    apps: GOODS_APPS,
    input: z.object({ lines: z.array(costLine).min(1).max(field.MAX_LINES) }),
    output: field.done,
  },
});
