import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excessLinks } from '../src/rules/card-links.ts';

const bills = [null, { id: 'a', due: 400 }, { id: 'b', due: 600 }];

test('a link on account may ask only for what the links for bills leave', () => {
  const links = [
    { amount: 700, bill: null },
    { amount: 400, bill: bills[1] },
  ];
  expect(excessLinks(links, 1000)).toEqual([{ amount: 700, bill: null, limit: 600 }]);
  expect(excessLinks(links, 1100)).toEqual([]);
});

test('the links that stay are one to a bill, and together ask for no more than is due', () => {
  const link = fc.record({ amount: fc.integer({ min: 1, max: 1200 }), bill: fc.constantFrom(...bills) });
  fc.assert(
    fc.property(fc.array(link), (drawn) => {
      const links = drawn.map((link, id) => ({ ...link, id }));
      const gone = excessLinks(links, 1000).map(({ id }) => id);
      const kept = links.filter(({ id }) => !gone.includes(id));
      expect(new Set(kept.map(({ bill }) => bill?.id)).size).toBe(kept.length);
      expect(kept.reduce((sum, { amount }) => sum + amount, 0)).toBeLessThanOrEqual(1000);
      expect(excessLinks(kept, 1000)).toEqual([]);
    }),
  );
});
