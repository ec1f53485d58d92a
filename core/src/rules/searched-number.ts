// Reads a document's number as people type it: "42", "inv 42", "26-27/42" and "Invoice no. 0042" all name INV/26-27/0042.
import { latinDigits } from './typed-number.ts';

export interface SearchedNumber {
  /** What stands before the sequence, in capitals and digits alone. */
  head: string;
  sequence: number;
}

const bare = (text: string): string => text.toUpperCase().replace(/[^\p{L}\p{M}\d]/gu, '');

export function readNumber(typed: string): SearchedNumber | undefined {
  const [, before, digits] = /^(.*?)(?<!\d)(\d{1,9})$/.exec(latinDigits(typed).trim()) ?? [];
  if (before === undefined) return undefined;
  const head = before.replace(/\b(no|number)\b/gi, '').replace(/20(\d\d)-(?:20)?(\d\d)/, '$1$2');
  return { head: bare(head), sequence: Number(digits) };
}

/** The prefix or the year may be left out. `names` are words for the kind of document, which may stand for its prefix. */
export function isNumberMeant(typed: SearchedNumber, number: string, names: readonly string[] = []): boolean {
  const own = readNumber(number);
  if (own?.sequence !== typed.sequence) return false;
  const heads = [
    typed.head,
    ...names.map(bare).flatMap((name) => (typed.head.startsWith(name) ? typed.head.slice(name.length) : [])),
  ];
  const parts = [
    '',
    own.head,
    ...number
      .split('/')
      .slice(0, -1)
      .map((part) => readNumber(`${part}/0`)?.head),
  ];
  return heads.some((head) => parts.includes(head));
}
