import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixesWorthKeeping, isStale, metresBetween, metresTravelled } from '../src/rules/tracking.ts';

const START = Date.parse('2027-01-07T04:30:00Z');
const METRES_PER_DEGREE = 111_195;
const fix = (seconds, metresNorth = 0) => ({
  lat: 12.9 + metresNorth / METRES_PER_DEGREE,
  lng: 77.6,
  accuracyM: 10,
  at: new Date(START + seconds * 1000).toISOString(),
});

test('standing for 20 minutes and then walking 250 m in 3 gives a ping every 5 minutes, then one for distance', () => {
  const standing = Array.from({ length: 41 }, (_, step) => fix(step * 30));
  const walking = Array.from({ length: 6 }, (_, step) => fix(1200 + (step + 1) * 30, ((step + 1) * 250) / 6));
  const minutes = fixesWorthKeeping(null, [...standing, ...walking]).map(
    ({ at }) => (Date.parse(at) - START) / 60_000,
  );
  expect(minutes).toEqual([0, 5, 10, 15, 20, 22.5]);
});

test('the same fixes are kept whether they come one at a time or in one jumbled batch', () => {
  const steps = fc.uniqueArray(fc.tuple(fc.nat(3600), fc.nat(600)), { selector: ([seconds]) => seconds });
  fc.assert(
    fc.property(steps, (given) => {
      const fixes = given.map((step) => fix(...step));
      const singly = fixes
        .toSorted((a, b) => a.at.localeCompare(b.at))
        .reduce((kept, next) => [...kept, ...fixesWorthKeeping(kept.at(-1) ?? null, [next])], []);
      expect(fixesWorthKeeping(null, fixes)).toEqual(singly);
    }),
  );
});

test('a fix from before the last kept one is dropped, however far away', () => {
  expect(fixesWorthKeeping(fix(600), [fix(0, 5000)])).toEqual([]);
});

test('a point is stale once it is over 15 minutes old', () => {
  expect([900, 901].map((seconds) => isStale(fix(0).at, fix(seconds).at))).toEqual([false, true]);
});

test('distance follows the globe, and the jitter of a phone at rest is not travel', () => {
  expect(metresBetween({ lat: 12.9716, lng: 77.5946 }, { lat: 13.0827, lng: 80.2707 }) / 1000).toBeCloseTo(
    290,
    0,
  );
  expect(metresTravelled([fix(0), fix(300, 15), fix(600, 0), fix(900, 15), fix(1200, 1000)])).toBe(1000);
});
