import { expect, test } from 'vitest';
import { isNumberMeant, readNumber } from '../src/rules/searched-number.ts';

const finds = (typed, number) => !!readNumber(typed) && isNumberMeant(readNumber(typed), number, ['invoice']);

test.each([
  '42',
  '#0042',
  'inv42',
  'inv-42',
  'INV/26-27/0042',
  '26-27/42',
  'inv 2026-27 42',
  'Invoice no. ४२',
])('%s names INV/26-27/0042', (typed) => expect(finds(typed, 'INV/26-27/0042')).toBe(true));

test.each(['4', '142', 'ord 42', '25-26/42', 'soap 42', 'v 42', '8901719100042', 'inv'])(
  '%s does not',
  (typed) => expect(finds(typed, 'INV/26-27/0042')).toBe(false),
);

test('a prefix may hold digits', () => expect(finds('a1/7', 'A1/2027/0007')).toBe(true));
