// The PIN codes that a store delivers to, read from a list as people paste it.
import { latinDigits } from './typed-number.ts';

export interface PinRange {
  first: number;
  last: number;
}

/** A whole code, which may be spaced as "560 001", or the start of one, such as "560*" or "560xxx". */
const CODE = String.raw`[1-9]\d\d ?\d{3}(?:\.0+)?(?![\d*x])|[1-9]\d{0,4}[*x]+(?![a-z\d])`;
const ENTRY = new RegExp(String.raw`(${CODE})(?: *(?:[-–—]|to|से|\.\.+) *(${CODE}))?|\d[\d*x-]*`, 'gi');

/** The code, or its start made up to six digits. */
function filledWith(digit: '0' | '9', code: string): number {
  return Number(code.replace(/\.0+$|\D/g, '').padEnd(6, digit));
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
    const range = from && to && { first: filledWith('0', from), last: filledWith('9', to) };
    if (!range || range.first > range.last) return { unreadable: entry };
    ranges.push(range);
  }
  return ranges.length === 0 && text.trim() ? { unreadable: text.trim() } : { ranges: merged(ranges) };
}

function wordRange({ first, last }: PinRange): string {
  if (first === last) return String(first);
  const stem = [1, 2, 3, 4, 5]
    .map((length) => String(first).slice(0, length))
    .find((digits) => filledWith('0', digits) === first && filledWith('9', digits) === last);
  return stem ? `${stem}*` : `${first}-${last}`;
}

/** The shortest list that reads back as these ranges. */
export function writePinCodes(ranges: readonly PinRange[]): string {
  return ranges.map(wordRange).join(', ');
}
