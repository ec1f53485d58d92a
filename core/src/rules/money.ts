// Money is whole paise. This file turns it into rupees for people, and back.
import { parseScaled } from './typed-number.ts';

/** ₹1,000 crore: the most that one price, payment or document may come to. */
export const MAX_PAISE = 1_000_00_00_000_00;

/** Groups digits by thousand, lakh and crore. */
export function groupDigits(whole: number): string {
  return String(whole).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** "1,21,010.00": always two decimals and no symbol, for columns of figures. */
export function formatAmount(paise: number): string {
  const size = Math.abs(paise);
  return `${paise < 0 ? '−' : ''}${groupDigits(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
}

/** "₹1,21,010" or "₹10.10": paise show only when there are some. */
export function formatRupees(paise: number): string {
  return `${paise < 0 ? '−' : ''}₹${formatAmount(Math.abs(paise)).replace(/\.00$/, '')}`;
}

/** "1250.00", for files and links that programs read. */
export function plainRupees(paise: number): string {
  return (paise / 100).toFixed(2);
}

/** Paise from text such as "₹1,250.00", "Rs. 40/-" or "99.5"; NaN when it is not an amount. */
export function parseRupees(text: string): number {
  return parseScaled(text.replace(/₹|\brs\.?|\binr|\/-\s*$/gi, ''), 2);
}
