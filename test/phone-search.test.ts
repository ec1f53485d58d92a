import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRecordShelf, toRecords } from '@/src/sync/record-shelf';
import { memoryStorage } from './support/memory-storage.ts';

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

test('after any run of changes a shelf lists the newest of each record once, in order', async () => {
  const id = fc.constantFrom('1', '2', '3', '4');
  const record = fc.record({ id, name: fc.constantFrom('atta', 'rice', 'tea'), stock: fc.nat(9) });
  const refresh = fc.record({
    changed: fc.uniqueArray(record, { selector: ({ id }) => id }),
    removedIds: fc.uniqueArray(id, { maxLength: 1 }),
  });
  const textOf = ({ name, id }) => `${name} ${id}`;

  await fc.assert(
    fc.asyncProperty(fc.array(refresh), async (refreshes) => {
      const shelf = createRecordShelf(memoryStorage(), 'products', textOf);
      const newest = new Map();
      for (const { changed, removedIds } of refreshes) {
        const before = shelf.records();
        await shelf.apply({ changed, removedIds });
        for (const gone of removedIds) newest.delete(gone);
        for (const one of changed) newest.set(one.id, one);

        const inOrder = [...newest.values()].sort((a, b) => textOf(a).localeCompare(textOf(b)));
        expect(shelf.records().search('', 9)).toEqual(inOrder);
        expect(shelf.records() === before).toBe(changed.length + removedIds.length === 0);
      }
    }),
  );
});
