import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isDone } from '../src/rules/delivery-states.ts';
import { mergeEdits } from '../src/rules/merge-edits.ts';
import { isSameName } from '../src/rules/names.ts';
import { totalOf } from '../src/rules/visits.ts';

test('a delivery withdrawn with its order is not done', () => {
  const stop = { status: 'scheduled', startedAt: null, withdrawnAt: null };
  const stops = [stop, { ...stop, withdrawnAt: '2027-01-07T04:30:00Z' }, { ...stop, status: 'delivered' }];
  expect(stops.map(isDone)).toEqual([false, false, true]);
});

test('a refused order is left out of the day, and money taken is not', () => {
  const visits = ['order', 'payment'].flatMap((kind) => [
    { kind, amount: 100 },
    { kind, amount: 50, refused: true },
  ]);
  expect(totalOf(visits, 'order')).toEqual({ count: 1, amount: 100 });
  expect(totalOf(visits, 'payment')).toEqual({ count: 2, amount: 150 });
});

test('a name is the same whatever its case, spacing and dots', () => {
  expect(isSameName(' s.k.  STORES', 'SK Stores')).toBe(true);
  expect(isSameName('SK Stores 2', 'SK Stores')).toBe(false);
});

test('two edits of a route keep what either added and drop what either removed', () => {
  const outlets = fc.shuffledSubarray([...'abcdef']);
  fc.assert(
    fc.property(fc.record({ before: outlets, mine: outlets, theirs: outlets }), (lists) => {
      const kept = [...'abcdef'].filter((id) => {
        const [mine, theirs] = [lists.mine.includes(id), lists.theirs.includes(id)];
        return lists.before.includes(id) ? mine && theirs : mine || theirs;
      });
      expect(mergeEdits(lists, String).sort()).toEqual(kept);
    }),
  );
});

test('where both changed a line mine stays, and their other changes come in', () => {
  const lists = {
    before: [
      ['soap', 2],
      ['tea', 1],
    ],
    mine: [
      ['soap', 3],
      ['tea', 1],
    ],
    theirs: [
      ['soap', 5],
      ['tea', 4],
      ['dal', 1],
    ],
  };
  expect(
    mergeEdits(
      lists,
      ([name]) => name,
      ([, qty]) => qty,
    ),
  ).toEqual([
    ['soap', 3],
    ['tea', 4],
    ['dal', 1],
  ]);
});
