// Sorts dues by how long past their due date they are.
import { type Day, daysBetween } from './calendar.ts';

export const AGE_BANDS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90', 'undated'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];
export type Ageing = Record<AgeBand, number>;

function bandOf(daysLate: number): AgeBand {
  if (daysLate <= 0) return 'notDue';
  if (daysLate <= 30) return 'upTo30';
  if (daysLate <= 60) return 'upTo60';
  return daysLate <= 90 ? 'upTo90' : 'over90';
}

/** `undated` is owed on no invoice, as opening dues are. */
export function ageDues(
  dues: readonly { dueOn: Day; amount: number }[],
  undated: number,
  today: Day,
): Ageing {
  const ageing: Ageing = { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0, undated };
  for (const { dueOn, amount } of dues) ageing[bandOf(daysBetween(dueOn, today))] += amount;
  return ageing;
}

export function totalAged(ageing: Ageing): number {
  return AGE_BANDS.reduce((total, band) => total + ageing[band], 0);
}
