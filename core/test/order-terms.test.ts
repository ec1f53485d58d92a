import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withQuotes } from '../src/rules/batch-prices.ts';
import { creditExcess } from '../src/rules/credit-limit.ts';
import { priceFor, priceOfLine, priceToKeep } from '../src/rules/customer-prices.ts';
import { orderedLines } from '../src/rules/free-goods.ts';
import { fromPacks, toPacks } from '../src/rules/packs.ts';

test('a quantity goes into cases and comes back unchanged', () => {
  expect(toPacks(53, 24)).toEqual({ cases: 2, loose: 5 });
  fc.assert(
    fc.property(fc.nat(1e9), fc.integer({ min: 2, max: 100_000 }), (thousandths, packSize) => {
      const packs = toPacks(thousandths / 1000, packSize);
      expect(packs.loose).toBeLessThan(packSize);
      expect(fromPacks(packs, packSize)).toBe(thousandths / 1000);
    }),
  );
});

test('an order may reach the credit limit and not pass it, and an advance makes room', () => {
  const account = { creditLimit: 1000_00, balance: 600_00, unbilled: 300_00 };
  expect(creditExcess(account, 100_00)).toBeNull();
  expect(creditExcess(account, 101_00)).toEqual({ limit: 1000_00, owed: 1001_00 });
  expect(creditExcess({ ...account, creditLimit: null }, 9999_00)).toBeNull();
  expect(creditExcess({ creditLimit: 0, balance: -500_00, unbilled: 0 }, 500_00)).toBeNull();
});

test('a price keeps its terms, and only one that is not the usual stays on a line', () => {
  const soap = { id: 'soap', price: 17_86, priceIncludesTax: false };
  const own = priceFor(soap, { prices: { soap: 18_00 }, pricesIncludeTax: { soap: true } });
  const list = priceFor(soap, undefined);
  expect([own, list]).toEqual([
    { unitPrice: 18_00, priceIncludesTax: true },
    { unitPrice: 17_86, priceIncludesTax: false },
  ]);
  expect(priceOfLine(priceToKeep(own, own), list)).toEqual(list);
  expect(priceOfLine(priceToKeep({ ...own, unitPrice: 15_00 }, own), list)).toEqual({
    ...own,
    unitPrice: 15_00,
  });
});

test('free goods leave an order with the line that they came with', () => {
  const [soap, free, dal] = [
    { productId: 'soap', qty: 10 },
    { productId: 'soap', qty: 1, unitPrice: 0 },
    { productId: 'dal', qty: 2, unitPrice: 0 },
  ];
  expect(orderedLines([soap, free, dal])).toEqual([soap, free, dal]);
  expect(orderedLines([{ ...soap, qty: 0 }, free, dal])).toEqual([dal]);
  expect(orderedLines([soap, { ...free, qty: 0 }, dal])).toEqual([soap, dal]);
});

test('each piece of a line is compared with the price that was quoted for it, whichever batches are left', () => {
  const at = (qty, rupees, batchId) => ({ qty, unitPrice: rupees * 100, priceIncludesTax: false, batchId });
  const pieces = (parts, quoted = [at(3, 90), at(2, 100)]) =>
    withQuotes(parts, quoted).map(({ batchId, qty, quote }) => [batchId, qty, quote?.unitPrice].join());
  expect(pieces([at(3, 90, 'old'), at(2, 100)])).toEqual(['old,3,9000', ',2,10000']);
  expect(pieces([at(1, 90, 'old'), at(4, 100)])).toEqual(['old,1,9000', ',2,10000', ',2,9000']);
  expect(pieces([at(3, 95, 'old'), at(2, 100)])).toEqual(['old,3,9000', ',2,10000']);
  expect(pieces([at(5, 90, 'old')])).toEqual(['old,3,9000', 'old,2,10000']);
  expect(pieces([at(3, 90, 'old'), at(2, 100)], [])).toEqual(['old,3,', ',2,']);
});
