import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCustomer } from '../src/api/catalogue/customers.ts';
import * as field from '../src/api/fields.ts';
import { inLanguage } from '../src/api/problems.ts';
import { faultInGstin, GSTIN_PATTERN, hasRightCheckCharacter } from '../src/rules/gstin.ts';
import { formatRupees, MAX_PAISE, parseRupees } from '../src/rules/money.ts';
import { formatQuantity, parseQuantity } from '../src/rules/quantity.ts';

test.each([
  ['₹1,250.00', 1250_00],
  [' Rs. 40/- ', 40_00],
  ['1,21,010', 1_21_010_00],
  ['121,010.5', 1_21_010_50],
  ['.5', 50],
  ['१२०', 120_00],
  ['12,50', NaN],
  ['1.005', NaN],
  ['1e3', NaN],
  ['', NaN],
])('the amount "%s" is %d paise', (typed, paise) => expect(parseRupees(typed)).toBe(paise));

test('rupees are grouped by lakh and crore', () => {
  expect([12_34_56_789_00, 10_10, -1_000_00].map(formatRupees)).toEqual([
    '₹12,34,56,789',
    '₹10.10',
    '−₹1,000',
  ]);
});

test('whatever is shown can be typed back', () =>
  fc.assert(
    fc.property(fc.integer({ min: -MAX_PAISE, max: MAX_PAISE }), (whole) => {
      expect(parseRupees(formatRupees(whole))).toBe(whole);
      expect(parseQuantity(formatQuantity(whole / 1000))).toBe(whole / 1000);
    }),
  ));

test.each(['+91 98765 43210', '098765-43210', '919876543210', '(98765) 43210', '0091 9876543210'])(
  '%s is one phone number',
  (typed) => {
    expect(field.phone.parse(typed)).toBe('9876543210');
  },
);

test('a ten-digit number that starts with 91 keeps its digits', () =>
  expect(field.phone.parse('9198765432')).toBe('9198765432'));

test('a GSTIN is cleaned, and must match its state even while other fields are empty', () => {
  expect(newCustomer.parse({ name: 'A', stateCode: '29', gstin: ' 29abcde 1234f1z5' }).gstin).toBe(
    '29ABCDE1234F1Z5',
  );
  const { error } = newCustomer.safeParse({ stateCode: '29', gstin: '27ABCDE1234F1Z5' }, inLanguage('en'));
  expect(error.issues.map(({ path, message }) => [path[0], message])).toEqual([
    ['name', 'This is required.'],
    ['gstin', 'The first two digits of the GSTIN must match the state.'],
  ]);
});

test.each([
  ['29ABCDE1234F1Z', 'A GSTIN has 15 characters, such as 29AABCR1718E1ZL. This has 14.'],
  ['29ABC0E1234F1Z5', 'Character 6 of a GSTIN must be a letter, not "0".'],
  ['29abcde12o4f1z5', 'Character 10 of a GSTIN must be a digit, not "O".'],
  ['29ABCDE1234F0Z5', 'Character 13 of a GSTIN must be a letter or a digit from 1 to 9, not "0".'],
  ['29ABCDE1234F125', 'Character 14 of a GSTIN must be Z, not "2".'],
])('the GSTIN %s is told what is wrong with it', (gstin, message) => {
  const { error } = newCustomer.safeParse({ name: 'A', stateCode: '29', gstin }, inLanguage('en'));
  expect(error.issues).toMatchObject([{ path: ['gstin'], message }]);
});

test('a fault is named in just those GSTINs that miss the pattern', () => {
  for (let place = 0; place < 15; place += 1)
    for (const character of ['0', '1', 'A', 'Z', '/', 'क', '', '11']) {
      const gstin = [...'29ABCDE1234F1Z5'].with(place, character).join('');
      expect(!faultInGstin(gstin), gstin).toBe(GSTIN_PATTERN.test(gstin));
    }
});

test('the check character catches a slip', () => {
  expect(['29AABCR1718E1ZL', '29ABCDE1234F1ZW', '29ABCDE1234F1Z5'].map(hasRightCheckCharacter)).toEqual([
    true,
    true,
    false,
  ]);
});
