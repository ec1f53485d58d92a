import fc from 'fast-check';
import { expect, test } from 'vitest';
import { goodsCameBack, NO_GOODS, replayCosts } from '../src/rules/costing.ts';
import { sumBy } from '../src/rules/exact.ts';

const dayOf = (n) => `2026-06-${String(n).padStart(2, '0')}`;
const moment = (n, minute = 0) => `${dayOf(n)}T06:${String(minute).padStart(2, '0')}:00.000Z`;
const event = (n, kind, qty, more = {}) => ({
  day: dayOf(n),
  at: moment(n),
  key: `${kind}${n}`,
  kind,
  qty,
  ...more,
});
const valuesOf = (...events) => replayCosts(events).map(({ change }) => change.value);

test('each arrival makes a new average, and the last unit takes what is left', () => {
  expect(
    valuesOf(
      event(1, 'purchase', 10, { cost: 1000_00 }),
      event(2, 'sale', 5),
      event(3, 'purchase', 10, { cost: 2000_00 }),
      event(4, 'sale', 1),
      event(5, 'write_off', 14),
    ),
  ).toEqual([1000_00, -500_00, 2000_00, -166_67, -2333_33]);
});

test('a bill entered days later comes first in its day, and one entered that evening does not', () => {
  const earlier = [event(1, 'purchase', 10, { cost: 1000_00 }), event(2, 'sale', 10)];
  const bill = (at) => event(2, 'purchase', 10, { cost: 2000_00, at });
  expect(valuesOf(...earlier, bill(moment(9)))).toEqual([1000_00, 2000_00, -1500_00]);
  expect(valuesOf(...earlier, bill(moment(2, 30)))).toEqual([1000_00, -1000_00, 2000_00]);
});

test('goods come back at what they were sold at, and go back at what they were bought for', () => {
  expect(
    valuesOf(
      event(1, 'purchase', 10, { cost: 1000_00 }),
      event(2, 'sale', 4, { key: 'order' }),
      event(3, 'purchase', 10, { cost: 3000_00 }),
      event(4, 'came_back', 2, { key: 'order' }),
      event(5, 'sent_back', 5, { cost: 1500_00 }),
    ),
  ).toEqual([1000_00, -400_00, 3000_00, 200_00, -1500_00]);
});

test('goods with no cost leave the average alone, and a sale that reaches them says so', () => {
  const [, , first, second] = replayCosts([
    event(1, 'opening', 10),
    event(2, 'purchase', 10, { cost: 1000_00 }),
    event(3, 'sale', 8),
    event(4, 'sale', 5),
  ]);
  expect(first.change).toEqual({ qty: -8, value: -800_00, uncosted: 0 });
  expect(second).toMatchObject({
    change: { value: -200_00, uncosted: -3 },
    after: { value: 0, uncosted: 7 },
  });
});

test('goods billed before they came take the cost of the next arrival, on the day of the sale', () => {
  const [sale, arrival] = replayCosts([event(1, 'sale', 4), event(2, 'purchase', 10, { cost: 1000_00 })]);
  expect(sale.change).toEqual({ qty: -4, value: -400_00, uncosted: 0 });
  expect(arrival.after).toEqual({ qty: 6, value: 600_00, uncosted: 0 });
});

test('a first count is opening stock, and a later surplus is a gain at the average', () => {
  const entries = replayCosts([event(1, 'found', 10, { cost: 500_00 }), event(2, 'found', 2)]);
  expect(entries.map(({ kind, change }) => [kind, change.value])).toEqual([
    ['opening', 500_00],
    ['found', 100_00],
  ]);
});

test('a credit note takes back cost only for goods that are back, once both have happened', () => {
  const step = (n, qty) => ({ day: dayOf(n), at: moment(n), qty });
  expect(goodsCameBack(10, [step(3, 4)], [step(1, 10)])).toEqual([]);
  expect(goodsCameBack(10, [step(3, 4)], [step(1, 10), step(2, -1), step(5, -9)])).toEqual([
    step(3, 1),
    step(5, 3),
  ]);
  // Two were turned away before the invoice was made for eight.
  expect(goodsCameBack(8, [step(3, 2)], [step(1, 10), step(2, -2)])).toEqual([]);
});

const anyEvents = fc
  .array(
    fc.record({
      n: fc.integer({ min: 1, max: 9 }),
      kind: fc.constantFrom('opening', 'purchase', 'found', 'sale', 'came_back', 'write_off', 'sent_back'),
      qty: fc.oneof(
        fc.integer({ min: 1, max: 4 }),
        fc.integer({ min: 1, max: 4000 }).map((grams) => grams / 1000),
      ),
      cost: fc.option(fc.nat(999_99)),
    }),
    { maxLength: 30 },
  )
  .map((all) =>
    all.map(({ n, kind, qty, cost }, index) => {
      const sale = all.findIndex((other) => other.kind === 'sale' && other.n < n && other.qty >= qty);
      return event(n, kind, qty, {
        cost,
        at: moment(n, index),
        key: `${kind === 'came_back' ? sale : index}`,
      });
    }),
  );

test('opening value + purchases − returns − cost of goods − write-offs = closing value, and no stock has no value', () => {
  fc.assert(
    fc.property(anyEvents, fc.integer({ min: 1, max: 9 }), (events, n) => {
      const entries = replayCosts(events);
      const opening = entries.findLast(({ event }) => event.day < dayOf(n))?.after ?? NO_GOODS;
      const since = entries.filter(({ event }) => event.day >= dayOf(n));
      const bought = since.filter(({ event }) => ['opening', 'purchase'].includes(event.kind));
      const out = (...kinds) =>
        -sumBy(since, ({ event, change }) => (kinds.includes(event.kind) ? change.value : 0));
      const purchases = sumBy(bought, ({ event }) => event.cost ?? 0);
      expect(
        opening.value + purchases - out('sent_back') - out('sale', 'came_back') - out('write_off', 'found'),
      ).toBe(entries.at(-1)?.after.value ?? 0);
      for (const { after } of entries) {
        expect(Number.isInteger(after.value)).toBe(true);
        if (after.qty === 0) expect(after).toEqual(NO_GOODS);
        if (after.qty > 0)
          expect(Math.min(after.value, after.uncosted, after.qty - after.uncosted)).not.toBeLessThan(0);
      }
    }),
    { numRuns: 500 },
  );
});

test('a replay from any day gives what a replay from the start gives, in whatever order events are read', () => {
  fc.assert(
    fc.property(anyEvents, fc.integer({ min: 2, max: 9 }), (events, n) => {
      const whole = replayCosts(events);
      const earlier = whole.filter(({ event }) => event.day < dayOf(n));
      fc.pre((earlier.at(-1)?.after.qty ?? 0) >= 0);
      const soldAs = (key) => earlier.find(({ event }) => event.kind === 'sale' && event.key === key)?.change;
      const later = events
        .filter(({ day }) => day >= dayOf(n))
        .map((each) => ({ ...each, sold: soldAs(each.key) }));
      const figures = (entries) => entries.map(({ kind, change, after }) => ({ kind, change, after }));
      expect(figures(replayCosts(later.reverse(), earlier.at(-1)?.after))).toEqual(
        figures(whole.slice(earlier.length)),
      );
    }),
    { numRuns: 500 },
  );
});
