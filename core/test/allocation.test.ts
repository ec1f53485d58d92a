import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const amounts = fc.array(fc.nat(10_000), { maxLength: 12 });

test('money is matched in order, until credits or dues run out', () => {
  fc.assert(
    fc.property(amounts, amounts, (paid, owed) => {
      const credits = paid.map((amount, credit) => ({ credit, amount }));
      const dues = owed.map((amount, due) => ({ due, amount }));
      const pairs = matchUp(credits, dues);
      expect(pairs.every(({ amount }) => amount > 0)).toBe(true);
      for (const [side, sums] of Object.entries({ credit: credits, due: dues })) {
        let left = Math.min(totalOf(credits), totalOf(dues));
        for (const [index, { amount }] of sums.entries()) {
          const used = totalOf(pairs.filter((pair) => pair[side] === index));
          expect(used).toBe(Math.min(left, amount));
          left -= used;
        }
      }
    }),
  );
});
