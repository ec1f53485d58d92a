// Indian phone numbers are kept as their ten national digits.
import { latinDigits } from './typed-number.ts';

/** Drops separators and a leading +91, 0091, 91 or 0. Anything else is left for `isPhone` to refuse. */
export function cleanPhone(text: string): string {
  return latinDigits(text)
    .replace(/[\s().-]/g, '')
    .replace(/^(?:\+91|0091|91)?0?(?=\d{10}$)/, '');
}

export function isPhone(digits: string): boolean {
  return /^[1-9]\d{9}$/.test(digits);
}

export function formatPhone(digits: string): string {
  return `${digits.slice(0, 5)} ${digits.slice(5)}`;
}

export function internationalPhone(digits: string): string {
  return `+91${digits}`;
}
