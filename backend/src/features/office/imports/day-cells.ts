// Reads dates and days of the week as people and other programs write them.
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { parseExpiry } from '@pedhi/core/rules/typed-expiry';
import type { Wording } from '@pedhi/core/rules/language';
import { wordOf } from './cells.ts';
import { Flaw } from './flaws.ts';
import type { Reading } from './reading.ts';
import { said } from './list-remarks.ts';

const NOT_A_DAY: Wording = {
  en: 'Write a date with the day first, as 31-12-2026 or 31 Dec 2026.',
  hi: 'तारीख में पहले दिन लिखें, जैसे 31-12-2026।',
};
const NOT_AN_EXPIRY: Wording = {
  en: 'Write the day first, as 31-12-2027, or the month alone, as 12/2027 or Dec 2027.',
  hi: 'पहले दिन लिखें, जैसे 31-12-2027, या सिर्फ़ महीना, जैसे 12/2027।',
};
const NOT_WEEKDAYS: Wording = {
  en: 'Write days of the week, such as Monday, "Mon, Thu", Mon-Sat or Daily.',
  hi: 'हफ़्ते के दिन लिखें, जैसे सोमवार, "सोम, गुरु" या रोज़।',
};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** A spreadsheet counts days from here, and shows the count in a cell that has lost its date format. */
const DAY_ZERO = '1899-12-30';

/** In the digits that the form reads: with no month's name and no time of day. */
function inDigits(text: string): string {
  const typed = text.normalize('NFKC').toLowerCase();
  if (/^[45]\d{4}(\.\d+)?$/.test(typed)) return addDays(DAY_ZERO, Math.floor(Number(typed)));
  return typed
    .replace(/^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,? /, '')
    .replace(/,?[t ]\d\d?:.*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^([a-z]+)\W*(\d\d?),? (\d{4})$/, '$2 $1 $3')
    .replace(/[-/.]?([a-z]+)[-/.,]?/, (_, name: string) => ` ${MONTHS.indexOf(name.slice(0, 3)) + 1} `);
}

/** A month alone is its last day. */
export function readExpiry(text: string): Day {
  const day = parseExpiry(inDigits(text));
  if (!day) throw new Flaw(NOT_AN_EXPIRY);
  return day;
}

export function readDay(text: string): Day {
  const typed = inDigits(text);
  const day = typed.match(/\p{Nd}+/gu)?.length === 3 && parseExpiry(typed);
  if (!day) throw new Flaw(NOT_A_DAY);
  return day;
}

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEKDAY_WORDS = [
  /^(sun(day)?|रवि(वार)?|इतवार)$/,
  /^(mon(day)?|सोम(वार)?)$/,
  /^(tue(s|sday)?|मंगल(वार)?)$/,
  /^(wed(s|nesday)?|बुध(वार)?)$/,
  /^(thu(rs?|rsday)?|(गुरु|बृहस्पति|वीर)(वार)?)$/,
  /^(fri(day)?|शुक्र(वार)?)$/,
  /^(sat(urday)?|शनि(वार)?)$/,
];

const weekdayNamed = (word: string): number => WEEKDAY_WORDS.findIndex((day) => day.test(wordOf(word)));

/** "Mon-Wed" is three days, but "Mon-Wed-Fri" is a list. */
export function readWeekdays(text: string): number[] {
  if (/^(daily|everyday|alldays?|रो(ज़|ज)(ाना)?)$/.test(wordOf(text))) return [...WEEKDAYS.keys()];
  const words = text.split(/[^\p{L}\p{M}]+/u).filter((word) => !/^(and|to|every|और|से|)$/i.test(word));
  const days = words.map(weekdayNamed);
  if (days.includes(-1) || (days.length === 0 && text.trim())) throw new Flaw(NOT_WEEKDAYS);
  const [first = 0, last = 0] = days;
  const isSpan = days.length === 2 && /[-–]|\sto\s|\sसे\s/i.test(text);
  const named = isSpan
    ? Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, n) => (first + n) % 7)
    : days;
  return [...new Set(named)].sort();
}

/** The days that a name such as "Monday market" spells out. "Sun Pharma" has none. */
export function weekdaysIn(name: string): number[] {
  const days = (name.match(/\p{L}+day\b|[\p{L}\p{M}]+वार/giu) ?? []).map(weekdayNamed);
  return [...new Set(days)].filter((day) => day >= 0).sort();
}

const IN_FIGURES = /^(\d\d?)[-/.](\d\d?)[-/.]\d{2,4}\b/;

/** 04/05/2026 is the 4th of May, unless a date such as 04/25/2026 shows that its column means otherwise. */
export function rejectMonthFirst<Fields>(reading: Reading<Fields>): void {
  for (const { column, index } of reading.placed.filter((placed) => placed.column.takesDates)) {
    const dates = reading.entries.flatMap((entry) => {
      const cell = entry.cells[index];
      const [, first, second] = (typeof cell === 'string' && IN_FIGURES.exec(cell.trim())) || [];
      const isMended = reading.upload.choices?.cells?.[entry.row]?.[column.heading] !== undefined;
      return first && !isMended ? { entry, first: Number(first), second: Number(second) } : [];
    });
    const isDayFirst = dates.some(({ first }) => first > 12);
    if (isDayFirst || !dates.some(({ second }) => second > 12)) continue;
    for (const { entry } of dates) reading.reject(entry, column.field, said.monthFirst);
  }
}
