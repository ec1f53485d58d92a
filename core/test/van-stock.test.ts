import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addQuantities } from '../src/rules/quantity.ts';
import { priceOnBoard, takeFromVan } from '../src/rules/van-stock.ts';

const soap = { id: 'soap', price: 100_00, priceIncludesTax: false, gstRate: 18 };
const lot = (batchId, qty, mrp, price = null) => ({ productId: 'soap', batchId, qty, mrp, price });
const [old, unpriced, fresh] = [lot('old', 5, 110_00, 90_00), lot('low', 4, 110_00), lot('new', 9, 125_00)];
const partsOf = (lots, qty, ownPrices) => priceOnBoard(lots, soap, qty, { ownPrices, taxMode: 'intra' });
const asSold = (parts) =>
  parts.map((part) => ({ ...part, productId: 'soap', soldAt: Math.round(part.unitPrice * 1.18) }));

test.each([
  ['only old stock', [old], 3, undefined, ['3 old 9000']],
  ['old stock first', [old, fresh], 8, undefined, ['5 old 9000', '3 any 10000']],
  ['a low MRP with no price', [unpriced, old], 2, undefined, ['2 old 9000']],
  ['a lower own price', [old, fresh], 8, { prices: { soap: 80_00 } }, ['8 any 8000']],
  ['a higher own price', [old, fresh], 6, { prices: { soap: 95_00 } }, ['5 old 9000', '1 any 9500']],
  ['a copy with no batches', [{ productId: 'soap', qty: 9 }], 2, undefined, ['2 any 10000']],
])('a van prices %s', (_, lots, qty, ownPrices, expected) => {
  const parts = partsOf(lots, qty, ownPrices);
  expect(parts.map((part) => `${part.qty} ${part.batchId ?? 'any'} ${part.unitPrice}`)).toEqual(expected);
});

test('a sale is above an MRP only when the goods that may be sold run out', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([old, unpriced, fresh]), fc.integer({ min: 1, max: 18 }), (lots, qty) => {
      const total = (some) => addQuantities(...some.map((each) => each.qty));
      fc.pre(qty <= total(lots));
      const { left, aboveMrp } = takeFromVan(lots, asSold(partsOf(lots, qty)));
      expect(total(left)).toBe(total(lots) - qty);
      expect(!!aboveMrp).toBe(qty > total(lots.filter((each) => each !== unpriced)));
    }),
  );
});
