// A day that has passed, as it is typed on a bill.
import { addMonths, type Day, monthOf } from './calendar.ts';
import { parseExpiry } from './typed-expiry.ts';
import { latinDigits } from './typed-number.ts';

/** Takes 28, 28/12, 28-12-26 and 2026-12-28. With no month or year, it is the last such day up to `today`. */
export function parsePastDay(text: string, today: Day): Day | null {
  const parts = latinDigits(text)
    .trim()
    .split(/\s*[-/.\s]\s*/);
  if (parts.length > 2) return parseExpiry(text);
  const [day = '', month] = parts;
  if (day.length > 2) return null;
  const recent = [0, month ? -12 : -1].map((back) => {
    const [year, ownMonth] = addMonths(monthOf(today), back).split('-');
    return parseExpiry(`${day}/${month ?? ownMonth}/${year}`);
  });
  return recent.find((each) => each && each <= today) ?? null;
}
