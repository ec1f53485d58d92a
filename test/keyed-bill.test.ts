import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTyping } from '@/src/features/catalogue/keyed-bill/typing';

const PRODUCTS = [
  { name: 'sandal soap', sku: 'ss-10', barcode: '8901719100017' },
  { name: 'neem soap', sku: '7', barcode: '4711' },
  { name: 'tea 250 g', sku: 'tea', barcode: '96385074' },
].map((product) => ({ ...product, id: product.name }));

function matchesOf(q) {
  const tests = {
    barcode: ({ barcode }) => barcode === q,
    sku: ({ sku }) => sku === q,
    words: ({ name }) => name.includes(q),
    part: ({ sku }) => sku.includes(q),
  };
  const all = Object.entries(tests).flatMap(([match, fits]) =>
    PRODUCTS.filter(fits).map((each) => ({ ...each, match })),
  );
  return all.filter(({ id }, place) => all.findIndex((each) => each.id === id) === place);
}

/** Enters every text before the first has been looked up, and gives the lines. */
async function linesAfter(texts, lookUp = async (q) => matchesOf(q)) {
  const typing = createTyping({
    heading: [],
    cells: [{ name: 'qty', isAsked: () => true }],
    findParties: async () => [{ id: '1', name: 'Lakshmi Stores' }],
    findProducts: lookUp,
  });
  await Promise.all(['lak', ...texts].map((text) => typing.enter({ text })));
  return typing.bill
    .getState()
    .lines.map(
      ({ chosen, typed, trouble, cells }) => `${chosen?.name ?? `${typed} (${trouble})`} × ${cells.qty ?? 1}`,
    );
}

test.each([
  [
    'a code, and a name that only one product has',
    ['7', '7', 'sandal', ''],
    ['neem soap × 7', 'sandal soap × 1'],
  ],
  ['the same scan again', ['96385074', '96385074', '96385074'], ['tea 250 g × 3']],
  ['a short barcode in place of a quantity', ['tea', '4711', '4712'], ['tea 250 g × 1', 'neem soap × 4712']],
  ['an unknown barcode', ['tea', '8900000000000', '5'], ['tea 250 g × 1', '8900000000000 (none) × 5']],
  ['a name that two have', ['soap', '7', 'tea', '2'], ['soap (unsure) × 7', 'tea 250 g × 2']],
  [
    'part of a code, and digits in a name',
    ['ss-1', '', '250', ''],
    ['ss-1 (unsure) × 1', '250 (unsure) × 1'],
  ],
  ['a quantity left out', ['tea', 'neem', '3'], ['tea 250 g × 1', 'neem soap × 3']],
])('%s', async (_, texts, lines) => expect(await linesAfter(texts)).toEqual(lines));

test('with no server, what was typed is kept', async () => {
  expect(await linesAfter(['tea', '2', '96385074'], () => Promise.reject(new Error()))).toEqual([
    'tea (unreached) × 2',
    '96385074 (unreached) × 1',
  ]);
});

test('however slow each look-up is, the bill is the same', () => {
  const text = fc.constantFrom('8901719100017', '4711', 'tea', 'soap', '7', '12', '');
  return fc.assert(
    fc.asyncProperty(fc.array(text), fc.scheduler(), async (texts, scheduler) => {
      const slowly = linesAfter(
        texts,
        scheduler.scheduleFunction(async (q) => matchesOf(q)),
      );
      const lines = await scheduler.waitFor(slowly);
      expect(lines).toEqual(await linesAfter(texts));
      expect(lines.join()).not.toMatch(/× (8901719100017|4711)/);
    }),
  );
});
