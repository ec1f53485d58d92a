// Tells when two suppliers' bill numbers are one, however each was typed.
import { type Day, financialYearOf } from './calendar.ts';
import { latinDigits } from './typed-number.ts';

const APRIL = 4;

/** GST counts a number's year from April, whatever the buyer's own year. */
export function gstYearOf(date: Day): string {
  return financialYearOf(date, APRIL);
}

const plain = (number: string): string => latinDigits(number.normalize('NFKC')).toUpperCase();
const withoutZeros = (part: string): string => part.replace(/^0+(?=\d)/, '');

/** "HUL/26-27/0042", "hul 42" and "No. HUL-042" have one key. "1/23" and "12/3" do not. */
export function billNumberKey(number: string, date: Day): string {
  const [first, second] = gstYearOf(date).split('-');
  const year = new RegExp(`(?<!\\d)(20)?${first}\\D?(20)?${second}(?!\\d)`);
  const typed = plain(number).replace(/\bNO\b/g, ' ');
  const yearless = typed.replace(year, ' ');
  const parts = (/\d/.test(yearless) ? yearless : typed).match(/\d+|[\p{L}\p{M}]+/gu);
  return (
    parts
      ?.map(withoutZeros)
      .join(' ')
      .replace(/(?<!\d) | (?!\d)/g, '') ?? plain(number)
  );
}

interface Numbered {
  number: string;
  date: Day;
  total: number;
}

/** On one day, a number is also the same without its separators or, for the same total, without its letters. */
export function isSameBill(a: Numbered, b: Numbered): boolean {
  const same = (read: (bill: Numbered) => string): boolean => read(a) === read(b);
  const keyOf = ({ number, date }: Numbered): string => billNumberKey(number, date);
  if (same(({ date }) => gstYearOf(date)) && same(keyOf)) return true;
  if (a.date !== b.date) return false;
  if (same(({ number }) => plain(number).replace(/[^\p{L}\p{M}\d]/gu, ''))) return true;
  const lettersOf = (bill: Numbered): string => keyOf(bill).replace(/[\d ]/g, '');
  const oneIsBare = lettersOf(a) === '' || lettersOf(b) === '';
  return a.total === b.total && oneIsBare && same((bill) => keyOf(bill).replace(/\D/g, ''));
}
