import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchToSales } from '../src/rules/outlet-returns.ts';

const sold = (saleId, qty, more) => ({ saleId, productId: 'soap', qty, free: false, old: false, ...more });
const back = (qty, condition = 'saleable') => ({ productId: 'soap', unit: 'pcs', qty, condition });
const taken = ({ matches }) =>
  matches.map(({ saleId, qty, free }) => `${saleId} ${qty}${free ? ' free' : ''}`);
const sum = (lines) => lines.reduce((total, { qty }) => total + qty, 0);

test('goods go against the newest sale first, and what no sale has is left over', () => {
  const [first, second] = matchToSales([back(4), back(5, 'damaged')], [sold('new', 3), sold('older', 4)]);
  expect([taken(first), first.unmatched]).toEqual([['new 3', 'older 1'], 0]);
  expect([taken(second), second.unmatched]).toEqual([['older 3'], 2]);
});

test('expired goods go against the sale of an old batch, and fresh goods pass it over', () => {
  const sales = [sold('a', 5, { old: true }), sold('b', 5), sold('c', 5, { old: true })];
  expect(matchToSales([back(7, 'expired'), back(1)], sales).map(taken)).toEqual([['a 5', 'c 2'], ['b 1']]);
});

test('free goods come back in proportion', () => {
  const scheme = [sold('a', 20), sold('a', 2, { free: true })];
  expect([1, 11, 22].map((qty) => taken(matchToSales([back(qty)], scheme)[0]))).toEqual([
    ['a 1'],
    ['a 10', 'a 1 free'],
    ['a 20', 'a 2 free'],
  ]);
});

test('every whole unit is matched or left over, and no line gives more than it has', () => {
  const qty = fc.integer({ min: 1, max: 30 });
  const line = fc.record({
    saleId: fc.constantFrom('a', 'b', 'c'),
    qty,
    free: fc.boolean(),
    old: fc.boolean(),
  });
  const goods = fc.tuple(qty, fc.constantFrom('saleable', 'damaged', 'expired'));
  fc.assert(
    fc.property(fc.array(line), fc.array(goods), (lines, wanted) => {
      const sales = lines.map((each, key) => ({ ...each, key, productId: 'soap' }));
      const matched = matchToSales(
        wanted.map((each) => back(...each)),
        sales,
      );
      const all = matched.flatMap(({ matches }) => matches);
      for (const each of matched) expect(sum(each.matches) + each.unmatched).toBe(each.qty);
      for (const sale of sales)
        expect(sum(all.filter(({ key }) => key === sale.key))).toBeLessThanOrEqual(sale.qty);
      expect(all.every((each) => Number.isInteger(each.qty))).toBe(true);
      expect(sum(all)).toBe(Math.min(sum(matched), sum(sales)));
    }),
  );
});
