// The figures on Home. Each member is sent only those that their role may see.
import { z } from 'zod';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';

export const FIGURE_NAMES = [
  'toCollect',
  'toPay',
  'goodsAwaitingBill',
  'billedToday',
  'collectedToday',
  'orderedToday',
  'draftOrders',
  'confirmedOrders',
  'scheduledOrders',
  'ordersOnTheWay',
  'deliveriesDue',
  'unpaidInvoices',
  'lowStock',
  'expiringBatches',
  'deliveriesToApprove',
  'lateReports',
  'leftWithoutInvoice',
  'overdueInvoices',
  'cancelOrCredit',
  'pendingPayments',
  'refundsDue',
  'ordersToPack',
  'returnRequests',
  'outletReturns',
  'vansOut',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

/** How many records there are and what they come to. One with no amount stops counting at a cap, and `more` says that it did. */
const figure = z.object({ count: z.number(), amount: z.number(), more: z.boolean() });
export type Figure = z.infer<typeof figure>;

/** What a new business makes on the way to its first invoice, in order. */
export const FIRST_STEPS = ['product', 'customer', 'order', 'invoice'] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

const home = z.object({
  day: z.string(),
  figures: z.partialRecord(z.enum(FIGURE_NAMES), figure),
  /** For the Owner: whether each step that the installed apps call for has been taken. */
  firstSteps: z.partialRecord(z.enum(FIRST_STEPS), z.boolean()),
});
export type Home = z.infer<typeof home>;

export const homeApi = endpoints({
  getHome: {
    method: 'GET',
    path: '/home',
    summary: "Read today's figures for one's role",
    access: 'member',
    input: field.nothing,
    output: home,
  },
});
