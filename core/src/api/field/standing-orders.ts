// Standing orders, their pauses and one-day changes, and the round of orders that they make for each day.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { type Day, formatDay } from '../../rules/calendar.ts';
import { ORDER_STATUSES } from '../../rules/order-states.ts';
import { UNITS } from '../../rules/quantity.ts';
import { DAYS_AHEAD } from '../../rules/standing-orders.ts';
import { bulkResult } from '../bulk.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { someLines } from '../selling/orders.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';

const MAX_STANDING_LINES = 50;

const namedGoods = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  qty: z.number(),
});
export type NamedGoods = z.infer<typeof namedGoods>;

const planChange = z.object({
  id: z.string(),
  from: z.string(),
  until: z.string().nullable(),
  lines: z.array(namedGoods),
  /** The customer made it themselves, on their link. */
  byCustomer: z.boolean(),
});
export type StandingChange = z.infer<typeof planChange>;

const standingOrder = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  customerArchived: z.boolean(),
  assignedTo: z.string().nullable(),
  assigneeName: z.string().nullable(),
  startsOn: z.string(),
  ended: z.boolean(),
  lines: z.array(
    namedGoods.extend({
      weekdays: z.array(z.number()),
      everyOtherDayFrom: z.string().nullable(),
      archived: z.boolean(),
    }),
  ),
  /** Those that are not yet over, newest first. One with no lines is a pause. */
  changes: z.array(planChange),
});
export type StandingOrder = z.infer<typeof standingOrder>;

const comingDay = z.object({
  day: z.string(),
  /** What the day gets. Once it has an order, that is what the order holds. */
  lines: z.array(namedGoods),
  /** The order holds other than the standing order now asks for. */
  differs: z.boolean(),
  order: z.object({ id: z.string(), number: z.string(), status: z.enum(ORDER_STATUSES) }).nullable(),
});
export type ComingDay = z.infer<typeof comingDay>;

const standingOrderDetail = standingOrder.extend({ days: z.array(comingDay) });
export type StandingOrderDetail = z.infer<typeof standingOrderDetail>;

export const versionedStandingOrder = versioned(
  standingOrderDetail,
  ({ lines, assignedTo, startsOn, ended }) => [
    lines.map(({ productId, qty, weekdays, everyOtherDayFrom }) => [
      productId,
      qty,
      weekdays,
      ...(everyOtherDayFrom ? [everyOtherDayFrom] : []),
    ]),
    { assignedTo, startsOn, ended },
  ],
);

/** The version that a change to one day is checked against. It covers the goods of each day to come. */
export const versionedDays = versioned(z.object({ plan: standingOrderDetail }), ({ plan }) =>
  [plan, ...plan.changes, ...plan.days].map(({ lines }) =>
    lines.map(({ productId, qty }) => [productId, qty]),
  ),
);

const round = z.object({
  day: z.string(),
  cutOff: z.string(),
  /** Standing orders that are due and have no order yet, those with a problem among them. */
  toMake: z.number(),
  drafts: z.number(),
  /** Confirmed, and never given to a driver. */
  unscheduled: z.number(),
  scheduled: z.number(),
  /** Why a standing order's draft cannot be made or confirmed. `id` is the standing order's. */
  problems: bulkResult.shape.refused,
  /** Prices that have changed since some of the day's orders were made, and how many orders have the old one. */
  priceChanges: z.array(
    z.object({
      name: z.string(),
      was: z.number(),
      now: z.number(),
      wasWithTax: z.boolean().optional(),
      drafts: z.number(),
      confirmed: z.number(),
    }),
  ),
  /** `qty` is the whole day's. `toOrder` is what unconfirmed orders need beyond the stock. */
  goods: z.array(
    namedGoods.extend({ packSize: z.number().nullable(), stock: z.number(), toOrder: z.number() }),
  ),
});
export type Round = z.infer<typeof round>;

/** What Confirm all was shown: how many orders, and their goods. */
export const versionedRound = versioned(round, ({ drafts, unscheduled, goods, priceChanges }) => [
  drafts + unscheduled,
  priceChanges.map(({ was, now }) => [was, now]),
  goods.map(({ productId, qty }) => [productId, qty]),
]);

const weekdays = z
  .array(z.int().min(0).max(6))
  .max(7)
  .overwrite((days) => [...new Set(days)])
  .refine((days) => days.length > 0, problem({ en: 'Choose at least one day.', hi: 'कम से कम एक दिन चुनें।' }));

const usualLine = z.object({
  productId: field.id,
  qty: field.qty,
  weekdays,
  /** Sends it only on this day and every second day after, where that is one of `weekdays`. */
  everyOtherDayFrom: field.day.nullish(),
});

const plan = z.object({
  lines: someLines(usualLine, MAX_STANDING_LINES),
  assignedTo: field.id.nullish(),
  /** Tomorrow unless given. */
  startsOn: field.day.optional(),
});

const byDay = z.object({ day: field.day });
const managers = { access: 'orders.manage', apps: DISTRIBUTION } as const;

export const standingOrderApi = endpoints({
  listStandingOrders: {
    method: 'GET',
    path: '/standing-orders',
    summary: "List standing orders by their customers' names",
    ...managers,
    input: pageQuery.extend({ ended: field.flag.default(false), customerId: field.id.optional() }),
    output: pageOf(standingOrder),
  },
  getStandingOrder: {
    method: 'GET',
    path: '/standing-orders/:id',
    summary: 'Read a standing order and what it asks for in the coming week',
    ...managers,
    input: field.byId,
    output: versionedStandingOrder,
  },
  createStandingOrder: {
    method: 'POST',
    path: '/standing-orders',
    summary: 'Add a standing order',
    ...managers,
    input: plan.extend({ customerId: field.id }),
    output: versionedStandingOrder,
    creates: true,
  },
  updateStandingOrder: {
    method: 'PATCH',
    path: '/standing-orders/:id',
    summary: 'Change, end or restart a standing order. Its drafts follow, unless edited by hand',
    ...managers,
    input: plan.partial().extend({ id: field.id, ended: z.boolean().optional(), ...seenVersion }),
    output: versionedStandingOrder,
  },
  pauseStandingOrder: {
    method: 'POST',
    path: '/standing-orders/:id/pause',
    summary: 'Send nothing from one day through another, or until further notice',
    ...managers,
    input: field.byId
      .extend({ from: field.day, until: field.day.nullish() })
      .refine(
        ({ from, until }) => !until || from <= until,
        problem(
          { en: 'The last day cannot be before the first.', hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।' },
          'until',
        ),
      ),
    output: versionedStandingOrder,
  },
  changeStandingDay: {
    method: 'PUT',
    path: '/standing-orders/:id/days/:day',
    summary: 'Send other quantities on one day. With all at 0, nothing is sent',
    ...managers,
    input: byDay.extend({
      id: field.id,
      lines: z.array(z.object({ productId: field.id, qty: field.level })).max(MAX_STANDING_LINES),
      ...seenVersion,
    }),
    output: versionedStandingOrder,
  },
  removeStandingChange: {
    method: 'DELETE',
    path: '/standing-orders/:id/changes/:changeId',
    summary: 'Take back a pause or a one-day change',
    ...managers,
    input: field.byId.extend({ changeId: field.id }),
    output: versionedStandingOrder,
  },
  getRound: {
    method: 'GET',
    path: '/rounds/:day',
    summary: "Read how far a day's standing orders have got, and what to order from the supplier",
    ...managers,
    input: byDay,
    output: versionedRound,
  },
  makeRound: {
    method: 'POST',
    path: '/rounds/:day/drafts',
    summary: "Make the day's drafts that have not been made yet",
    ...managers,
    input: byDay,
    output: z.object({ made: z.number(), problems: z.number() }),
  },
  confirmRound: {
    method: 'POST',
    path: '/rounds/:day/confirm',
    summary:
      "Confirm and schedule the day's orders, at today's prices unless `keepPrices`. `assignedTo` takes those that have no driver of their own",
    ...managers,
    input: byDay.extend({
      assignedTo: field.id.nullish(),
      keepPrices: z.boolean().optional(),
      ...seenVersion,
    }),
    output: bulkResult,
  },
  setCutOff: {
    method: 'PUT',
    path: '/standing-order-settings',
    summary: "Set the Indian time at which the next day's drafts are made",
    ...managers,
    input: z.object({ cutOff: z.iso.time({ precision: -1 }) }),
    output: z.object({ cutOff: z.string() }),
  },
});

export const refuseStanding = refusals({
  day_has_passed: () => ({ status: 400, en: 'That day has passed.', hi: 'वह दिन बीत चुका है।' }),
  round_too_far_ahead: () => ({
    status: 400,
    en: `Drafts can be made at most ${DAYS_AHEAD} days ahead.`,
    hi: `ड्राफ़्ट अधिकतम ${DAYS_AHEAD} दिन पहले बन सकते हैं।`,
  }),
  day_already_confirmed: ({ number, day }: { number: string; day: Day }) => ({
    status: 409,
    en: `Order ${number} for ${formatDay(day, 'short')} is already confirmed. Cancel it first, or choose a later day.`,
    hi: `${formatDay(day, 'short', 'hi')} का ऑर्डर ${number} पक्का हो चुका है। पहले उसे रद्द करें, या बाद का दिन चुनें।`,
  }),
  no_driver: () => ({
    status: 409,
    en: 'Confirmed, but it has no driver to be scheduled with.',
    hi: 'पक्का हो गया, पर डिलीवरी तय करने के लिए कोई ड्राइवर नहीं है।',
  }),
});
