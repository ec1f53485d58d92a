import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, weekdayOf } from '../src/rules/calendar.ts';
import {
  firstOpenDay,
  goodsFor,
  nextPause,
  sameGoods,
  stepFor,
  withQuantities,
} from '../src/rules/standing-orders.ts';

const milk = (qty) => (qty ? [{ productId: 'milk', qty }] : []);
const march = (date) => addDays('2027-02-28', date);
const change = (from, until, qty) => ({ from: march(from), until: until && march(until), lines: milk(qty) });
const daily = (qty, ...changes) => ({
  startsOn: march(1),
  ended: false,
  lines: [{ ...milk(qty)[0], weekdays: [0, 1, 2, 3, 4, 5, 6] }],
  changes,
});
const draft = (qty) => ({ status: 'draft', lines: milk(qty) });
const cancelled = { status: 'cancelled', lines: milk(1) };

test('a standing order follows its weekdays from its start to its end', () => {
  const lines = [
    { productId: 'milk', qty: 0.1, weekdays: [0, 1, 2] },
    { productId: 'milk', qty: 0.2, weekdays: [0] },
  ];
  const plan = { ...daily(1), startsOn: march(2), lines };
  expect([1, 2, 6, 7].map((date) => goodsFor(march(date), plan))).toEqual([[], milk(0.1), [], milk(0.3)]);
  expect(goodsFor(march(7), { ...plan, ended: true })).toEqual([]);
});

const anyDay = fc.integer({ min: -400, max: 1200 }).map(march);
const alternate = (qty, everyOtherDayFrom, weekdays = [0, 1, 2, 3, 4, 5, 6]) => ({
  ...milk(qty)[0],
  weekdays,
  everyOtherDayFrom,
});
const planOf = (lines, ...changes) => ({ startsOn: '2020-01-01', ended: false, lines, changes });
const daysFrom = (first, count) => Array.from({ length: count }, (_, ahead) => addDays(first, ahead));

test('every other day alternates from its first day, across months, years and leap days', () => {
  fc.assert(
    fc.property(anyDay, (first) => {
      const sent = daysFrom(addDays(first, -3), 73).map(
        (day) => goodsFor(day, planOf([alternate(1, first)])).length,
      );
      expect(sent.join('')).toBe(`000${'10'.repeat(35)}`);
    }),
  );
});

test('two lines a day apart take turns, and neither a pause nor a weekday left out shifts them', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.nat(20),
      fc.nat(9),
      fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      (first, wait, length, weekdays) => {
        const pause = { from: addDays(first, wait), until: addDays(first, wait + length), lines: [] };
        const plan = planOf(
          [alternate(1, first, weekdays), alternate(2, addDays(first, 1), weekdays)],
          pause,
        );
        for (const [ahead, day] of daysFrom(first, 40).entries()) {
          const off = (ahead >= wait && ahead <= wait + length) || !weekdays.includes(weekdayOf(day));
          expect(goodsFor(day, plan)).toEqual(milk(off ? 0 : 1 + (ahead % 2)));
        }
      },
    ),
  );
});

test('tomorrow is open to a customer until the cut-off, in Indian time', () => {
  const openAt = (time) => firstOpenDay(new Date(`${march(1)}T${time}:00+05:30`).toISOString(), '18:00');
  expect(['00:00', '17:59', '18:00', '23:59'].map(openAt)).toEqual([2, 2, 3, 3].map(march));
});

test("a day's order decides it, or else the newest change that covers it", () => {
  const [pause, party] = [change(3, null), change(4, 4, 10)];
  const plan = daily(1, party, pause);
  expect([2, 4, 5].map((date) => goodsFor(march(date), plan))).toEqual([milk(1), milk(10), []]);
  expect(goodsFor(march(4), daily(1, pause, party))).toEqual([]);
  expect(goodsFor(march(4), plan, draft(3))).toEqual(milk(3));
  expect(goodsFor(march(4), plan, cancelled)).toEqual([]);
});

test('the next pause is found whenever it starts', () => {
  const pause = change(3, 6);
  expect(nextPause([pause], march(2))).toEqual({ pause, from: march(3) });
  expect(nextPause([change(4, 4, 2), pause], march(4))).toEqual({ pause, from: march(5) });
  expect(nextPause([pause], march(7))).toBeUndefined();
});

test.each([
  ['an untouched draft follows the usual', 2, daily(1), daily(2), undefined, draft(1), 'redraft'],
  ['an edited draft does not', 2, daily(1), daily(2), undefined, draft(3), 'leave'],
  ['nor does a cancelled day', 2, daily(1), daily(2), undefined, cancelled, 'leave'],
  ['a cancelled day that is asked for is made', 2, daily(1), daily(1), change(2, 2), cancelled, 'make'],
  ['a pause cancels an edited draft', 2, daily(1), daily(1, change(2, 3)), change(2, 3), draft(3), 'cancel'],
  ['resuming skips today', 1, daily(1, change(1, null)), daily(1), undefined, undefined, 'skip'],
  ['so does starting again', 1, { ...daily(1), ended: true }, daily(1), undefined, undefined, 'skip'],
  ['unless today is chosen', 1, daily(1, change(1, 1)), daily(1), change(1, 1), undefined, 'leave'],
])('%s', (_name, date, before, after, chosenDays, order, step) => {
  expect(stepFor(march(date), { before, after, today: march(1), chosenDays }, order)).toBe(step);
});

test("new quantities keep a draft's prices and free goods, and always add up", () => {
  const lines = [
    { productId: 'milk', qty: 2, unitPrice: 45_00 },
    { productId: 'milk', qty: 1, unitPrice: 0 },
  ];
  expect(withQuantities(lines, milk(4))).toEqual([{ ...lines[0], qty: 3 }, lines[1]]);
  const goods = fc.record({
    productId: fc.constantFrom('milk', 'curd'),
    qty: fc.integer({ min: 1, max: 5000 }).map((thousandths) => thousandths / 1000),
  });
  const wanted = fc.uniqueArray(goods, { selector: ({ productId }) => productId });
  fc.assert(
    fc.property(fc.array(goods), wanted, (had, asked) => {
      const redrafted = withQuantities(had, asked);
      expect(sameGoods(redrafted, asked) && redrafted.every(({ qty }) => qty > 0)).toBe(true);
    }),
  );
});
