import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  choiceWith,
  fillCombinations,
  guessChoice,
  inSizeOrder,
  skuStem,
  typedWords,
} from '../src/rules/choices.ts';
import { applyCoupon, cleanCouponCode, showingCoupon } from '../src/rules/coupons.ts';
import { exchangeSale, extraFor } from '../src/rules/exchanges.ts';
import { readPinCodes, writePinCodes } from '../src/rules/pin-codes.ts';
import { priceSale } from '../src/rules/pricing.ts';
import { billOf } from '../src/rules/store.ts';

test.each([
  ['Tee - Red / M', 'Tee', 'M', 'Red'],
  ['V-Neck Tee - XL / Navy Blue', 'V-Neck Tee', 'XL', 'Navy Blue'],
  ['Hoodie - Blue, Large', 'Hoodie', 'Large', 'Blue'],
  ['Jeans (32)', 'Jeans', '32', null],
  ['Kurta - Size: 2XL, Color: Rust', 'Kurta', '2XL', 'Rust'],
  ['Stole, Green', 'Stole', null, 'Green'],
  ['T-Shirt', 'T-Shirt', null, null],
])('the name %s is read as a choice', (name, stem, size, colour) => {
  expect(guessChoice(name)).toEqual({ stem, size, colour });
});

test('sizes go from small to large, unless one is of no known kind', () => {
  expect(inSizeOrder(typedWords('2XL, m; XS,L , Extra Large, M, small'))).toEqual([
    'XS',
    'small',
    'm',
    'L',
    'Extra Large',
    '2XL',
  ]);
  expect(inSizeOrder(['10', '8', '9.5'])).toEqual(['8', '9.5', '10']);
  expect(inSizeOrder(['500 g', '1 kg'])).toEqual(['500 g', '1 kg']);
});

test('products that lack a colour take the first, and only what is missing is made', () => {
  expect(fillCombinations([{ size: 'M' }, {}], ['S', 'M'], ['Red', 'Blue'])).toEqual({
    rows: [
      { size: 'M', colour: 'Red' },
      { size: 'S', colour: 'Red' },
    ],
    missing: [
      { size: 'S', colour: 'Blue' },
      { size: 'M', colour: 'Blue' },
    ],
  });
  expect(skuStem('KUR-RED-S', { size: 's', colour: 'Red' })).toBe('KUR');
});

test('another colour keeps the size if it comes in it, and else leads to one in stock', () => {
  const all = [
    ['Red', 'S', 1],
    ['Red', 'L', 1],
    ['Blue', 'S', 0],
    ['Blue', 'M', 2],
  ].map(([colour, size, stock]) => ({ colour, size, stock }));
  expect(choiceWith(all, all[0], { colour: 'Blue' })).toBe(all[2]);
  expect(choiceWith(all, all[1], { colour: 'Blue' })).toBe(all[3]);
});

test.each([
  '560001, 560002, 560003, 5701*',
  'Pincode\r\n560003\r\n560 002\r\n560001\r\n\r\n5701xx\r\n',
  'Bengaluru - 560001 to 560003; Mysuru: 570100–570199',
  '560001.0\t५६०००२ 560003 560003 5701**',
  '"560001","560002","560003","570100 - 570150","570151-570199"',
])('%j is the same list of PIN codes', (text) => {
  expect(writePinCodes(readPinCodes(text).ranges)).toBe('560001-560003, 5701*');
});

test.each([
  ['560001, 56002', '56002'],
  ['5600011', '5600011'],
  ['560', '560'],
  ['560-562', '560-562'],
  ['560001-10', '10'],
  ['560100-560001', '560100-560001'],
  ['060001', '060001'],
  ['Bengaluru', 'Bengaluru'],
])('%j is refused, naming %s', (text, unreadable) => {
  expect(readPinCodes(text)).toEqual({ unreadable });
});

test('a list of PIN codes reads back as it was written', () => {
  const code = fc.oneof(
    fc.integer({ min: 100_000, max: 999_999 }).map(String),
    fc.integer({ min: 1, max: 9999 }).map((stem) => `${stem}*`),
  );
  fc.assert(
    fc.property(fc.array(code), (codes) => {
      const read = readPinCodes(codes.join('\n'));
      expect(readPinCodes(writePinCodes(read.ranges))).toEqual(read);
    }),
  );
});

test('a coupon code is the same however it is typed', () => {
  for (const typed of ['diwali10', ' Diwali-10 ', '“DIWALI 10”.', 'DIWALI१०', '*diwali_10*\u200b'])
    expect(cleanCouponCode(typed)).toBe('DIWALI10');
});

const gstRate = fc.constantFrom(0, 5, 18, 40);
const qty = fc.integer({ min: 1, max: 10 });
const lines = fc.array(
  fc.record({
    qty,
    unitPrice: fc.integer({ min: 1, max: 5000_00 }),
    gstRate,
    priceIncludesTax: fc.boolean(),
  }),
  { minLength: 1 },
);
const DAY = '2026-10-01';

test('a coupon takes off what it says, with tax, and never more than the goods', () => {
  const terms = fc.oneof(
    fc.record({ amount: fc.integer({ min: 1, max: 9000_00 }), percent: fc.constant(null) }),
    fc.record({ amount: fc.constant(null), percent: fc.integer({ min: 1, max: 100 }) }),
  );
  fc.assert(
    fc.property(lines, terms, fc.nat(5000_00), fc.boolean(), (goods, gives, minimum, taxed) => {
      const before = billOf(goods, taxed);
      const { off, discounts } = applyCoupon(
        { id: 'a', code: 'A', from: DAY, to: DAY, minimum, ...gives },
        goods,
        taxed,
        DAY,
      );
      const promised = Math.min(
        gives.amount ?? Math.round((before.goods * gives.percent) / 100),
        before.goods,
      );
      expect(off).toBe(before.goods < minimum ? 0 : promised);
      const charged = goods.map((line, index) => ({ ...line, discount: discounts[index] }));
      expect(priceSale({ lines: charged, taxMode: 'inter' }).overDiscounted).toBe(false);
      expect(Math.abs(before.goods - off - billOf(charged, taxed).goods)).toBeLessThanOrEqual(
        2 * goods.length,
      );
      const shown = showingCoupon(billOf(charged, taxed, 60_00), before, { code: 'A', off });
      expect(shown.goods - off + shown.shipping + shown.roundOff).toBe(shown.total);
    }),
  );
});

test('a dearer size costs the whole difference, and a cheaper one gives back only what was paid of it', () => {
  expect(extraFor(500_00, { had: 1000_00, wanted: 1000_00 })).toBe(0);
  expect(extraFor(500_00, { had: 1000_00, wanted: 1200_00 })).toBe(200_00);
  expect(extraFor(500_00, { had: 1000_00, wanted: 600_00 })).toBe(-200_00);
  expect(extraFor(1500_00, { had: 1000_00, wanted: 600_00 })).toBe(-400_00);
});

test("an exchange's new sale comes to exactly the total asked for", () => {
  const goods = fc.array(fc.record({ qty, gstRate, amount: fc.nat(9000_00) }), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(goods, fc.nat(20_000), fc.boolean(), fc.boolean(), (wanted, rupees, taxed, shipped) => {
      const sale = exchangeSale(wanted, { total: rupees * 100, taxed, shipped });
      expect(billOf(sale.lines, taxed, sale.shipping).total).toBe(rupees * 100);
    }),
  );
});
