// The PIN codes that a store delivers to, read from a list as people paste it.
import { latinDigits } from './typed-number.ts';

export interface PinRange {
  first: number;
  last: number;
}

/** A whole code, which may be spaced as "560 001", or the start of one, such as "560*" or "560xxx". */
const CODE = String.raw`[1-9]\d\d ?\d{3}(?:\.0+)?(?![\d*x])|[1-9]\d{0,4}[*x]+(?![a-z\d])`;
const ENTRY = new RegExp(String.raw`(${CODE})(?: *(?:[-–—]|to|से|\.\.+) *(${CODE}))?|\d[\d*x-]*`, 'gi');

function rangeOf(code: string): PinRange {
  const digits = code.replace(/\.0+$|\D/g, '');
  return { first: Number(digits.padEnd(6, '0')), last: Number(digits.padEnd(6, '9')) };
}

function merged(ranges: PinRange[]): PinRange[] {
  const joined: PinRange[] = [];
  for (const range of ranges.sort((a, b) => a.first - b.first)) {
    const before = joined.at(-1);
    if (before && range.first <= before.last + 1) before.last = Math.max(before.last, range.last);
    else joined.push(range);
  }
  return joined;
}

/**
 * Words, such as a heading or a town's name, are passed over. Any other number is `unreadable`, since a code with a digit
 * missing must not be taken for the start of ten.
 */
export function readPinCodes(text: string): { ranges: PinRange[] } | { unreadable: string } {
  const ranges: PinRange[] = [];
  for (const [entry, from, to = from] of latinDigits(text.replaceAll('\u00a0', ' ')).matchAll(ENTRY)) {
    if (!from || !to || rangeOf(from).first > rangeOf(to).last) return { unreadable: entry };
    ranges.push({ first: rangeOf(from).first, last: rangeOf(to).last });
  }
  return ranges.length === 0 && text.trim() ? { unreadable: text.trim() } : { ranges: merged(ranges) };
}

function wordRange({ first, last }: PinRange): string {
  if (first === last) return String(first);
  const stem = [1, 2, 3, 4, 5]
    .map((length) => String(first).slice(0, length))
    .find((digits) => rangeOf(digits).first === first && rangeOf(digits).last === last);
  return stem ? `${stem}*` : `${first}-${last}`;
}

/** The shortest list that reads back as these ranges. */
export function writePinCodes(ranges: readonly PinRange[]): string {
  return ranges.map(wordRange).join(', ');
}
