// An expiry as it is printed on a pack: a day, or only a month, which lasts to its end.
import { type Day, daysOfMonth } from './calendar.ts';
import { latinDigits } from './typed-number.ts';

/** Takes 08/27, 8-2027, 15.08.27, 15/8/2027 and 2027-08-15. Anything else gives null. */
export function parseExpiry(text: string): Day | null {
  const parts = latinDigits(text)
    .trim()
    .split(/\s*[-/.\s]\s*/);
  if (parts.length < 2 || parts.length > 3 || !parts.every((part) => /^\d+$/.test(part))) return null;
  const [year = '', month = '', day] = parts[0]?.length === 4 ? parts : parts.reverse();
  const named = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}`;
  if (!/^20\d\d-(0[1-9]|1[0-2])$/.test(named)) return null;
  const { first, last } = daysOfMonth(named);
  const expiry = day === undefined ? last : `${named}-${day.padStart(2, '0')}`;
  return expiry.length === 10 && expiry >= first && expiry <= last ? expiry : null;
}
