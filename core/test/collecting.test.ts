import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalOf } from '../src/rules/allocation.ts';
import { chequeStage, isStale } from '../src/rules/cheques.ts';
import { doorWay, partsWorth } from '../src/rules/payment-parts.ts';
import { billsAfter } from '../src/rules/unpaid-bills.ts';

test('money lowers the bills by its amount, and reaches no other bill while a chosen one is unpaid', () => {
  const bills = fc.array(fc.record({ amount: fc.integer({ min: 1, max: 5000 }), chosen: fc.boolean() }));
  fc.assert(
    fc.property(bills, fc.nat(20_000), (drawn, paid) => {
      const before = drawn.map((bill, place) => ({ ...bill, id: String(place) }));
      const others = (list) => list.filter(({ chosen }) => !chosen);
      const after = billsAfter(
        before,
        paid,
        before.filter(({ chosen }) => chosen).map(({ id }) => id),
      );
      expect(totalOf(after)).toBe(Math.max(0, totalOf(before) - paid));
      if (after.some(({ chosen }) => chosen)) expect(others(after)).toEqual(others(before));
    }),
  );
});

test('a cheque is to deposit from its date, and stale three months after', () => {
  const cheque = { status: 'pending', chequeDate: '2026-11-30', depositSlipId: null, bouncedAt: null };
  expect(['2026-11-29', '2026-11-30'].map((day) => chequeStage(cheque, day))).toEqual([
    'post_dated',
    'to_deposit',
  ]);
  expect(['2027-02-28', '2027-03-01'].map((day) => isStale('2026-11-30', day))).toEqual([false, true]);
});

test('of a split that was partly entered before, the cheque is kept whole', () => {
  const parts = [
    { method: 'cash', amount: 100 },
    { method: 'bank', cheque: true, amount: 300 },
  ];
  expect(partsWorth(parts, 340)).toEqual([parts[1], { method: 'cash', amount: 40 }]);
  expect(doorWay({ collected: 400, method: 'cash', parts })).toBe('split');
  expect(doorWay({ collected: 300, method: 'cash', parts: parts.slice(1) })).toBe('cheque');
  expect(doorWay({ collected: 0, method: 'cash' })).toBeNull();
});
