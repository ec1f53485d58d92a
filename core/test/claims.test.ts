import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimableGoods, leftToClaim } from '../src/rules/claims.ts';
import { sumBy } from '../src/rules/exact.ts';

const day = (number) => `2026-08-${String(number).padStart(2, '0')}`;
const period = (from, to) => ({ from: day(from), to: day(to) });
const on = (number, qty, kind) => ({ day: day(number), qty, ...(kind && { kind }) });

test('goods written off stay claimable, and those sent back or restored do not', () => {
  const changes = [
    ...[on(1, 10, 'spoilt'), on(2, 4, 'discarded'), on(3, 5, 'spoilt')],
    ...[on(4, 6, 'sent_back'), on(5, 3, 'spoilt'), on(5, 2, 'restored')],
  ];
  expect(claimableGoods(changes)).toEqual([on(1, 4), on(3, 5), on(5, 1)]);
});

test('what was claimed and then undone comes off the next claim, once', () => {
  const arisen = [on(1, 2), on(12, 1), on(22, 7)];
  const claimed = [{ ...period(1, 10), qty: 5 }];
  expect(leftToClaim(arisen, period(11, 20), claimed)).toBe(0);
  expect(leftToClaim(arisen, period(21, 30), [...claimed, { ...period(11, 20), qty: 0 }])).toBe(5);
});

test('however their periods overlap, claims cover each day exactly once', () => {
  const anyDay = fc.integer({ min: 1, max: 30 });
  const anyArisen = fc.array(fc.tuple(anyDay, fc.nat(50)).map(([number, qty]) => on(number, qty)));
  const anyPeriods = fc.array(
    fc.tuple(anyDay, anyDay).map(([a, b]) => period(Math.min(a, b), Math.max(a, b))),
  );
  fc.assert(
    fc.property(anyArisen, anyPeriods, (arisen, periods) => {
      const claimed = [];
      for (const each of periods) claimed.push({ ...each, qty: leftToClaim(arisen, each, claimed) });
      const covered = arisen.filter((goods) =>
        periods.some(({ from, to }) => from <= goods.day && goods.day <= to),
      );
      expect(sumBy(claimed, ({ qty }) => qty)).toBe(sumBy(covered, ({ qty }) => qty));
    }),
  );
});
