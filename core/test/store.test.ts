import fc from 'fast-check';
import { expect, test } from 'vitest';
import { brandColours, contrastOf } from '../src/rules/brand-colours.ts';
import { priceSale } from '../src/rules/pricing.ts';
import { lastReturnDay } from '../src/rules/returns.ts';
import { billOf, SLUG_PATTERN, slugOf } from '../src/rules/store.ts';

const line = fc.record({
  qty: fc.integer({ min: 1, max: 20_000 }).map((thousandths) => thousandths / 1000),
  unitPrice: fc.nat(5000_00),
  gstRate: fc.constantFrom(0, 0.25, 5, 18, 40),
  priceIncludesTax: fc.boolean(),
});

test("a cart's total is its invoice's, wherever the goods go", () => {
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1 }),
      fc.nat(500_00),
      fc.constantFrom('intra', 'inter'),
      (lines, shipping, taxMode) => {
        const bill = billOf(lines, true, shipping);
        expect(bill.total).toBe(priceSale({ lines, shipping, taxMode }).total);
        expect(bill.goods + bill.shipping + bill.roundOff).toBe(bill.total);
        expect(bill.shipping).toBeGreaterThanOrEqual(shipping);
      },
    ),
  );
});

test('text is readable on any banner colour', () => {
  const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colour, (chosen) => {
      const { brand, onBrand, ornament, wash, ink } = brandColours(chosen);
      const ratios = [
        contrastOf(onBrand, brand),
        contrastOf(onBrand, ornament),
        contrastOf(ink, wash),
        contrastOf(ink, '#ffffff'),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 2000, examples: [['#ffffff'], ['#000000'], ['#777777'], ['#FFFF00']] },
  );
});

test('any business name gives a usable store address', () => {
  expect(slugOf("Asha's Café & Co.")).toBe('ashas-cafe-co');
  expect(slugOf('शर्मा किराना')).toBe('shop');
  fc.assert(
    fc.property(fc.string({ maxLength: 80, size: 'max' }), (name) => SLUG_PATTERN.test(slugOf(name))),
  );
});

test('the return window is counted in Indian days', () => {
  expect(lastReturnDay('2027-01-10T18:29:59.000Z', 7)).toBe('2027-01-17');
  expect(lastReturnDay('2027-01-10T18:30:00.000Z', 7)).toBe('2027-01-18');
});
