// What a standing order asks for on a given day.
import { type Day, weekdayOf } from './calendar.ts';
import { quantityByProduct } from './quantity.ts';

export const DEFAULT_CUT_OFF = '18:00';
/** How far ahead drafts may be made. */
export const DAYS_AHEAD = 7;

export interface Wanted {
  productId: string;
  qty: number;
}

export interface StandingPlan {
  startsOn: Day;
  ended: boolean;
  /** 0 is Sunday. A product may be on two lines, for different quantities on different days. */
  lines: readonly (Wanted & { weekdays: readonly number[] })[];
}

/** Takes the place of the usual lines from one day through another, or with no end. A pause has no lines. */
export interface PlanChange {
  from: Day;
  until: Day | null;
  lines: readonly Wanted[];
}

export function covers({ from, until }: PlanChange, day: Day): boolean {
  return from <= day && (until === null || day <= until);
}

/** `changes` are newest first, and the newest that covers the day wins. */
export function wantedOn(day: Day, plan: StandingPlan, changes: readonly PlanChange[]): Wanted[] {
  if (plan.ended) return [];
  const weekday = weekdayOf(day);
  const usual = day < plan.startsOn ? [] : plan.lines.filter(({ weekdays }) => weekdays.includes(weekday));
  const lines = changes.find((change) => covers(change, day))?.lines ?? usual;
  return [...quantityByProduct(lines)].map(([productId, qty]) => ({ productId, qty }));
}
