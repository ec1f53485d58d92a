import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addQuantities } from '../src/rules/quantity.ts';
import { draw, unitPriceWithTax } from '../src/rules/stock-lots.ts';
import { parseExpiry } from '../src/rules/typed-expiry.ts';

test.each([
  ['08/27', '2027-08-31'],
  [' 2 - 2028', '2028-02-29'],
  ['15.8.27', '2027-08-15'],
  ['१५/०८/२०२७', '2027-08-15'],
  ['2027-08-15', '2027-08-15'],
  ...['13/27', '30/02/27', '0/8/27', '0827', '8/7', 'soon', '011/08/27'].map((text) => [text, null]),
])('the expiry %j is %s', (text, day) => expect(parseExpiry(text)).toBe(day));

test('drawing empties a pool from the front, and loses nothing', () => {
  const qty = fc.nat(9000).map((thousandths) => thousandths / 1000);
  const total = (parts) => addQuantities(...parts.map((part) => part.qty));
  fc.assert(
    fc.property(fc.array(fc.record({ qty })), qty, (given, wanted) => {
      const pool = given.map((part) => ({ ...part }));
      const { drawn, missing } = draw(pool, wanted);
      expect(addQuantities(total(drawn), missing)).toBe(wanted);
      expect(total([...pool, ...drawn])).toBe(total(given));
      const firstLeft = pool.findIndex((part) => part.qty > 0);
      if (firstLeft >= 0)
        expect([missing, pool.slice(firstLeft + 1)]).toEqual([0, given.slice(firstLeft + 1)]);
    }),
  );
});

test("the price that an MRP limits is after the line's discount, and with the tax that was charged", () => {
  const line = {
    qty: 2,
    unitPrice: 8_47,
    discount: 0,
    gstRate: 18,
    priceIncludesTax: false,
    cgst: 0,
    sgst: 0,
    igst: 305,
  };
  const prices = [{}, { unitPrice: 8_48 }, { discount: 94 }, { priceIncludesTax: true }, { igst: 0 }];
  expect(prices.map((change) => unitPriceWithTax({ ...line, ...change }))).toEqual([
    9_99, 10_01, 9_44, 8_47, 8_47,
  ]);
});
