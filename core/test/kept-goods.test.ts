import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keptSale } from '../src/rules/kept-goods.ts';
import { priceSale } from '../src/rules/pricing.ts';

const soap = { qty: 4, unitPrice: 100_00, gstRate: 18, discount: 40_00, refusedQty: 0, returnedQty: 0 };
const price = (sale) => priceSale({ ...sale, taxMode: 'intra' });

const anyLine = fc
  .record({
    grams: fc.integer({ min: 1, max: 50_000 }),
    unitPrice: fc.nat(5000_00),
    gstRate: fc.constantFrom(0, 5, 18, 40),
    priceIncludesTax: fc.boolean(),
    percentOff: fc.nat(100),
    percentBack: fc.nat(100),
  })
  .map(({ grams, percentOff, percentBack, ...line }) => ({
    ...line,
    qty: grams / 1000,
    discount: Math.floor((line.unitPrice * grams * percentOff) / 100_000),
    refusedQty: 0,
    returnedQty: Math.floor((grams * percentBack) / 100) / 1000,
  }));
const anyOrder = fc
  .tuple(fc.array(anyLine, { minLength: 1, maxLength: 8 }), fc.nat(100), fc.nat(200_00))
  .map(([lines, percentOff, shipping]) => ({
    lines,
    shipping,
    billDiscount: Math.floor((price({ lines }).subtotal * percentOff) / 100),
  }));

test('discounts shrink with the goods, and shipping does not', () => {
  const kept = keptSale({ billDiscount: 20_00, shipping: 50_00 }, [
    { ...soap, refusedQty: 1, returnedQty: 2 },
  ]);
  expect(kept).toMatchObject({ billDiscount: 5_00, shipping: 50_00, lines: [{ qty: 1, discount: 10_00 }] });
});

test('nothing is charged once everything is back', () => {
  expect(price(keptSale({ billDiscount: 20_00, shipping: 50_00 }, [{ ...soap, returnedQty: 4 }])).total).toBe(
    0,
  );
});

test('an order that was kept whole comes to what was ordered', () => {
  fc.assert(
    fc.property(anyOrder, (order) => {
      const lines = order.lines.map((line) => ({ ...line, returnedQty: 0 }));
      expect(price(keptSale(order, lines))).toEqual(price({ ...order, lines }));
    }),
  );
});

test('what was kept is never over-discounted', () => {
  fc.assert(fc.property(anyOrder, (order) => !price(keptSale(order, order.lines)).overDiscounted));
});
