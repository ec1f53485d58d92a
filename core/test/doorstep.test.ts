import { fullsOf } from '@pedhi/core/rules/containers';
import { acceptedTotal, swapsAt, usualCounts } from '@pedhi/core/rules/doorstep';
import { priceSale } from '@pedhi/core/rules/pricing';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const pouches = (qty, packSize = 24) => ({ containerId: 'crate', unit: 'pcs', packSize, qty, refusedQty: 0 });

test('accepting everything costs the order total, and turning goods away never costs more', () => {
  const line = fc.record({
    qty: fc.integer({ min: 1, max: 500 }),
    unitPrice: fc.integer({ min: 100, max: 5000_00 }),
    gstRate: fc.constantFrom(0, 5, 18, 40),
    refusedQty: fc.nat(500),
  });
  const terms = fc.record({
    billDiscount: fc.nat(50),
    shipping: fc.constant(0),
    taxMode: fc.constantFrom('intra', 'inter', 'none'),
  });
  fc.assert(
    fc.property(terms, fc.array(line, { minLength: 1, maxLength: 6 }), (given, lines) => {
      const { total } = priceSale({ ...given, lines });
      const refusing = (most) =>
        lines.map((each) => ({ ...each, refusedQty: Math.min(each.refusedQty, each.qty, most) }));
      expect(acceptedTotal(given, refusing(0))).toBe(total);
      expect(acceptedTotal(given, refusing(Infinity))).toBeLessThanOrEqual(total);
    }),
  );
});

test('goods of one pack size fill as few crates as they fit in, however they are split into lines', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 100 }),
      fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 }),
      (packSize, quantities) => {
        const all = quantities.reduce((sum, qty) => sum + qty);
        expect(fullsOf(quantities.map((qty) => pouches(qty, packSize))).get('crate')).toBe(
          Math.ceil(all / packSize),
        );
      },
    ),
  );
});

test("fulls follow the goods accepted unless the driver's count says otherwise", () => {
  const lines = [
    { ...pouches(48), refusedQty: 24 },
    { ...pouches(3), unit: 'cylinder', containerId: 'gas' },
    { ...pouches(9), containerId: null },
  ];
  expect(
    swapsAt(lines, [
      { containerId: 'gas', fulls: 2, empties: 1 },
      { containerId: 'jar', empties: 0 },
    ]),
  ).toEqual([
    { containerId: 'crate', fulls: 1, empties: 0 },
    { containerId: 'gas', fulls: 2, empties: 1 },
  ]);
});

test('an empty comes back for each full, as far as the customer holds any, unless the driver counts otherwise', () => {
  const at = (held, counted) =>
    usualCounts({ lines: [pouches(72)], containers: [{ containerId: 'crate', held }] }, [
      { containerId: 'crate', ...counted },
    ])[0];
  expect(at(5)).toMatchObject({ fulls: 3, empties: 3 });
  expect(at(1)).toMatchObject({ fulls: 3, empties: 1 });
  expect(at(-2)).toMatchObject({ fulls: 3, empties: 0 });
  expect(at(5, { empties: 0 })).toMatchObject({ fulls: 3, empties: 0 });
  expect(at(5, { fulls: 0 })).toMatchObject({ fulls: 0, empties: 0 });
});
