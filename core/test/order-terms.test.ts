import fc from 'fast-check';
import { expect, test } from 'vitest';
import { creditExcess } from '../src/rules/credit-limit.ts';
import { fromPacks, toPacks } from '../src/rules/packs.ts';
import { wantedOn } from '../src/rules/standing-orders.ts';

test('a quantity goes into cases and comes back unchanged', () => {
  expect(toPacks(53, 24)).toEqual({ cases: 2, loose: 5 });
  fc.assert(
    fc.property(fc.nat(1e9), fc.integer({ min: 2, max: 100_000 }), (thousandths, packSize) => {
      const packs = toPacks(thousandths / 1000, packSize);
      expect(packs.loose).toBeLessThan(packSize);
      expect(fromPacks(packs, packSize)).toBe(thousandths / 1000);
    }),
  );
});

test('an order may reach the credit limit and not pass it, and an advance makes room', () => {
  const account = { creditLimit: 1000_00, balance: 600_00, unbilled: 300_00 };
  expect(creditExcess(account, 100_00)).toBeNull();
  expect(creditExcess(account, 101_00)).toEqual({ limit: 1000_00, owed: 1001_00 });
  expect(creditExcess({ ...account, creditLimit: null }, 9999_00)).toBeNull();
  expect(creditExcess({ creditLimit: 0, balance: -500_00, unbilled: 0 }, 500_00)).toBeNull();
});

const milk = (qty) => [{ productId: 'milk', qty }];
const plan = {
  startsOn: '2027-03-02',
  ended: false,
  lines: [
    { productId: 'milk', qty: 0.1, weekdays: [0, 1, 2, 3, 4, 5] },
    { productId: 'milk', qty: 0.2, weekdays: [0] },
  ],
};

test('a standing order follows its weekdays from its start to its end', () => {
  expect(wantedOn('2027-03-01', plan, [])).toEqual([]);
  expect(wantedOn('2027-03-02', plan, [])).toEqual(milk(0.1));
  expect(wantedOn('2027-03-06', plan, [])).toEqual([]);
  expect(wantedOn('2027-03-07', plan, [])).toEqual(milk(0.3));
  expect(wantedOn('2027-03-07', { ...plan, ended: true }, [])).toEqual([]);
});

test('the newest change that covers a day decides it', () => {
  const pause = { from: '2027-03-03', until: null, lines: [] };
  const party = { from: '2027-03-04', until: '2027-03-04', lines: milk(10) };
  expect(wantedOn('2027-03-02', plan, [party, pause])).toEqual(milk(0.1));
  expect(wantedOn('2027-03-04', plan, [party, pause])).toEqual(milk(10));
  expect(wantedOn('2027-03-05', plan, [party, pause])).toEqual([]);
  expect(wantedOn('2027-03-04', plan, [pause, party])).toEqual([]);
});
