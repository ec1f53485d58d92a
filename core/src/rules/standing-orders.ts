// What a standing order sends on a given day, and what changing it does to the orders that it has made.
import { addDays, clockTimeOf, type Day, dayOf, daysBetween, type Moment, weekdayOf } from './calendar.ts';
import type { OrderStatus } from './order-states.ts';
import { addQuantities, quantityByProduct } from './quantity.ts';

export const DEFAULT_CUT_OFF = '18:00';
/** How far ahead drafts may be made. */
export const DAYS_AHEAD = 7;

export interface Wanted {
  productId: string;
  qty: number;
}

/** The days on which a usual line is sent. */
export interface Rhythm {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  /** With it, only this day and every second day after it count. A pause does not shift them. */
  everyOtherDayFrom?: Day | null;
}

export interface StandingPlan {
  startsOn: Day;
  ended: boolean;
  /** A product may be on two lines, for different quantities on different days. */
  lines: readonly (Wanted & Rhythm)[];
  /** Newest first. The newest that covers a day decides it. */
  changes: readonly PlanChange[];
}

/** Takes the place of the usual lines from one day through another, or with no end. A pause has no lines. */
export interface PlanChange {
  from: Day;
  until: Day | null;
  lines: readonly Wanted[];
}

/** The order that a standing order has made for one day. */
export interface DayOrder {
  status: OrderStatus;
  lines: readonly Wanted[];
}

export function covers({ from, until }: Omit<PlanChange, 'lines'>, day: Day): boolean {
  return from <= day && (until === null || day <= until);
}

function fallsOn(day: Day, { weekdays, everyOtherDayFrom: first }: Rhythm): boolean {
  return weekdays.includes(weekdayOf(day)) && (!first || (first <= day && daysBetween(first, day) % 2 === 0));
}

/** The first day that a customer may still change: tomorrow until the cut-off, and then the day after. */
export function firstOpenDay(now: Moment, cutOff: string): Day {
  return addDays(dayOf(now), clockTimeOf(now) < cutOff ? 1 : 2);
}

const eachProductOnce = (lines: readonly Wanted[]): Wanted[] =>
  [...quantityByProduct(lines)].map(([productId, qty]) => ({ productId, qty }));

export function sameGoods(some: readonly Wanted[], others: readonly Wanted[]): boolean {
  const [first, second] = [quantityByProduct(some), quantityByProduct(others)];
  return first.size === second.size && [...first].every(([productId, qty]) => second.get(productId) === qty);
}

/** What the day gets: its order once there is one, else the newest change that covers it, else the usual lines. */
export function goodsFor(day: Day, plan: StandingPlan, order?: DayOrder): Wanted[] {
  if (order) return order.status === 'cancelled' ? [] : eachProductOnce(order.lines);
  if (plan.ended) return [];
  const usual = day < plan.startsOn ? [] : plan.lines.filter((line) => fallsOn(day, line));
  return eachProductOnce(plan.changes.find((change) => covers(change, day))?.lines ?? usual);
}

/** The first pause that stops goods on `day` or later, and the first such day that it stops. */
export function nextPause<Change extends PlanChange>(
  changes: readonly Change[],
  day: Day,
): { pause: Change; from: Day } | undefined {
  const turningDays = changes.flatMap(({ from, until }) => (until ? [from, addDays(until, 1)] : [from]));
  for (const from of [day, ...turningDays.filter((each) => each > day).sort()]) {
    const pause = changes.find((change) => covers(change, from));
    if (pause?.lines.length === 0) return { pause, from };
  }
  return undefined;
}

export interface Amendment {
  before: StandingPlan;
  after: StandingPlan;
  today: Day;
  /** The days that the manager chose, as with a pause or a one-day change. Editing the usual lines chooses none. */
  chosenDays?: Omit<PlanChange, 'lines'>;
}

/**
 * What an amendment does to one day. A chosen day always follows it. Any other keeps what someone did to its
 * order by hand, and today, whose cut-off has passed, is skipped if it was to get nothing.
 */
export function stepFor(
  day: Day,
  { before, after, today, chosenDays }: Amendment,
  order?: DayOrder,
): 'leave' | 'skip' | 'make' | 'redraft' | 'cancel' {
  const chosen = !!chosenDays && covers(chosenDays, day);
  const [planned, wanted] = [goodsFor(day, before), goodsFor(day, after)];
  if (!order) return day === today && !chosen && planned.length === 0 && wanted.length > 0 ? 'skip' : 'leave';
  if (order.status === 'cancelled') return chosen && wanted.length > 0 ? 'make' : 'leave';
  const follows = order.status === 'draft' && (chosen || sameGoods(order.lines, planned));
  if (!follows || sameGoods(order.lines, wanted)) return 'leave';
  return wanted.length > 0 ? 'redraft' : 'cancel';
}

/** A draft's lines at new quantities. A product's first line takes the difference, so 2 + 1 free becomes 3 + 1 free. */
export function withQuantities<Line extends Wanted>(
  lines: readonly Line[],
  wanted: readonly Wanted[],
): (Line | Wanted)[] {
  return wanted.flatMap(({ productId, qty }) => {
    const [first = { productId }, ...others] = lines.filter((line) => line.productId === productId);
    const rest = addQuantities(qty, ...others.map((line) => -line.qty));
    return rest > 0 ? [{ ...first, qty: rest }, ...others] : [{ ...first, qty }];
  });
}
