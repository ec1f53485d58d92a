// Days, months and financial years, always in Indian time whatever the zone of the server or phone.
import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from './language.ts';

dayjs.extend(utc);

/** An instant as `toISOString` writes it, so two compare as text. */
export type Moment = string;
/** `YYYY-MM-DD`. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

// A fixed offset, because India has no summer time and dayjs's timezone plugin misreads dates on Hermes.
const INDIA_OFFSET_MINUTES = 330;
const DAY = 'YYYY-MM-DD';
const DAY_STYLES = {
  short: 'D MMM',
  medium: 'D MMM YYYY',
  long: 'D MMMM YYYY',
  weekday: 'ddd, D MMM YYYY',
  portal: 'DD-MMM-YY',
};

function inIndia(moment: Moment | Date): dayjs.Dayjs {
  return dayjs.utc(moment).add(INDIA_OFFSET_MINUTES, 'minute');
}

export function dayOf(moment: Moment | Date): Day {
  return inIndia(moment).format(DAY);
}

/** `HH:mm` on an Indian clock. */
export function clockTimeOf(moment: Moment | Date): string {
  return inIndia(moment).format('HH:mm');
}

export function startOfDay(day: Day): Moment {
  return dayjs.utc(day).subtract(INDIA_OFFSET_MINUTES, 'minute').toISOString();
}

export function endOfDay(day: Day): Moment {
  return dayjs.utc(startOfDay(day)).add(1, 'day').subtract(1, 'millisecond').toISOString();
}

export function addMinutes(moment: Moment, minutes: number): Moment {
  return dayjs.utc(moment).add(minutes, 'minute').toISOString();
}

export function addDays(day: Day, days: number): Day {
  return dayjs.utc(day).add(days, 'day').format(DAY);
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return dayjs.utc(day).day();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return dayjs.utc(`${month}-01`).add(months, 'month').format('YYYY-MM');
}

export function daysOfMonth(month: Month): { first: Day; last: Day } {
  return { first: `${month}-01`, last: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** "26-27", or "2027" for a year that starts in January. */
export function financialYearOf(day: Day, startMonth: number): string {
  const year = Number(day.slice(0, 4));
  if (startMonth === 1) return String(year);
  const first = Number(day.slice(5, 7)) >= startMonth ? year : year - 1;
  return `${String(first).slice(2)}-${String(first + 1).slice(2)}`;
}

export function formatDay(
  day: Day,
  style: keyof typeof DAY_STYLES = 'medium',
  language: Language = 'en',
): string {
  return dayjs.utc(day).locale(language).format(DAY_STYLES[style]);
}

export function formatMonth(month: Month, language: Language = 'en'): string {
  return dayjs.utc(`${month}-01`).locale(language).format('MMMM YYYY');
}

export function formatTime(moment: Moment): string {
  return inIndia(moment).format('h:mm a');
}
