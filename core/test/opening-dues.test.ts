import { expect, test } from 'vitest';
import { openingDuesAfter } from '../src/rules/opening-dues.ts';

test.each([
  ['bills make the dues of a party that has none', [0, 0], [700, -100], 600],
  ['bills only give dates to a balance', [0, 1000], [700, 0], 1000],
  ['dues that were all bills follow a further bill', [700, 0], [900, 0], 900],
  ['and so do those with the same money on account', [700, -100], [900, -100], 800],
])('%s', (_, before, listed, dues) => {
  const dated = ([billed, undated]) => ({ billed, undated });
  expect(openingDuesAfter(dated(before), dated(listed))).toBe(dues);
});

test('the same list a second time changes nothing, whatever the party had', () => {
  const figures = [-200, 0, 200, 500];
  for (const [had, billed] of [0, 200, 500].flatMap((a) => [0, 200, 700].map((b) => [a, b])))
    for (const [undated, onAccount] of figures.flatMap((a) => figures.map((b) => [a, b]))) {
      const listed = { billed, undated: onAccount };
      const dues = openingDuesAfter({ billed: had, undated }, listed);
      if (dues !== 0 || billed !== 0)
        expect(openingDuesAfter({ billed, undated: dues - billed }, listed)).toBe(dues);
    }
});
