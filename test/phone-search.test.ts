import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRecords } from '@/src/sync/record-shelf';

const letters = (maxLength) =>
  fc.string({ unit: fc.constantFrom('a', 'b', 'क', '😀', ' ', '\n'), maxLength });

test('a search on the phone finds the first records that hold every word, and no word spans two records', () => {
  fc.assert(
    fc.property(fc.array(letters(8), { size: 'medium' }), letters(5), fc.nat(12), (texts, q, limit) => {
      const items = texts.map((text, place) => ({ id: String(place), text }));
      const where = ({ id }) => id % 3 > 0;
      const matching = items.filter(({ text }) => q.split(/\s/).every((word) => text.includes(word)));

      const found = toRecords(items, ({ text }) => text).search(q.toUpperCase(), limit, where);
      expect(found).toEqual(matching.filter(where).slice(0, limit));
    }),
    { numRuns: 2000 },
  );
});
