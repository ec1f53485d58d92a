import { expect, test } from 'vitest';
import { parsePacks } from '../src/rules/packs.ts';
import { parsePastDay } from '../src/rules/typed-day.ts';

test.each([
  ['10', '2027-01-10'],
  ['28', '2026-12-28'],
  ['५/१', '2027-01-05'],
  ['31.3', '2026-03-31'],
  ['11-1-27', '2027-01-11'],
  ['2026-12-05', '2026-12-05'],
  ['30/2', null],
  ['2026', null],
  ['soap', null],
  ['', null],
])('on 10 January 2027, "%s" is %s', (typed, day) => expect(parsePastDay(typed, '2027-01-10')).toBe(day));

test('a quantity may be typed in cases', () => {
  expect(['30', '2c', '2 C 6', 'c', '2c.'].map((typed) => parsePacks(typed, 12))).toEqual([
    30,
    24,
    30,
    NaN,
    NaN,
  ]);
  expect(parsePacks('2c', null)).toBeNaN();
});
