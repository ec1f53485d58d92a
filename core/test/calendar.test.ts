import { expect, test } from 'vitest';
import { dayOf, daysOfMonth, financialYearOf, formatDay, startOfDay } from '../src/rules/calendar.ts';

test('the day turns at Indian midnight', () => {
  expect(dayOf('2027-03-31T18:29:59Z')).toBe('2027-03-31');
  expect(dayOf('2027-03-31T18:30:00Z')).toBe('2027-04-01');
  expect(startOfDay('2027-04-01')).toBe('2027-03-31T18:30:00.000Z');
});

test("the financial year is the business's own", () => {
  expect([
    financialYearOf('2027-03-31', 4),
    financialYearOf('2027-04-01', 4),
    financialYearOf('2027-03-31', 1),
  ]).toEqual(['26-27', '27-28', '2027']);
});

test('a month knows its last day', () =>
  expect(daysOfMonth('2028-02')).toEqual({ first: '2028-02-01', last: '2028-02-29' }));

test('a day is written in either language', () => {
  expect([formatDay('2027-01-01', 'long'), formatDay('2027-01-01', 'long', 'hi')]).toEqual([
    '1 January 2027',
    '1 जनवरी 2027',
  ]);
});
