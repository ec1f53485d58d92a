import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameBill } from '../src/rules/bill-numbers.ts';
import { sumBy } from '../src/rules/exact.ts';
import { beyondReceived, qtyToOrder } from '../src/rules/purchase-goods.ts';
import { leftAfter, pricePurchase, shareOf } from '../src/rules/purchases.ts';
import { settleDues } from '../src/rules/supplier-dues.ts';

const money = fc.integer({ min: 0, max: 1_000_000 });
const few = fc.integer({ min: 1, max: 50 });

test.each([
  ['HUL/26-27/0042', 'hul 42', true],
  ['HUL/2026-27/42', 'No. HUL-2627-042', true],
  ['#१२३', '123', true],
  ['1/23', '12/3', false],
  ['A-42', 'B-42', false],
  ['2627', '26-27/1', false],
])('%s and %s, on different days, are one bill: %s', (first, second, same) => {
  const bill = (number, date) => ({ number, date, total: 100 });
  expect(isSameBill(bill(first, '2026-08-01'), bill(second, '2027-03-31'))).toBe(same);
  expect(isSameBill(bill(first, '2026-08-01'), bill(first, '2027-04-01'))).toBe(false);
});

test('on one day a number needs neither its separators nor, for the same total, its letters', () => {
  const bill = (number, total = 100) => ({ number, date: '2026-08-01', total });
  expect(isSameBill(bill('AB-12-345'), bill('AB12345', 200))).toBe(true);
  expect(isSameBill(bill('INV-77'), bill('77'))).toBe(true);
  expect(isSameBill(bill('INV-77'), bill('77', 200))).toBe(false);
});

test("a bill's lines add up to its printed taxes", () => {
  const line = fc.record({
    qty: few,
    unitPrice: money.map((paise) => paise + 100_00),
    pricedPer: fc.constantFrom(1, 12),
    gstRate: fc.constantFrom(5, 18),
  });
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1 }),
      money,
      fc.integer({ min: -10, max: 99 }),
      (lines, freight, gap) => {
        const bill = { lines, freight, taxMode: 'intra_equal' };
        const cgst = pricePurchase(bill).cgst + gap;
        const priced = pricePurchase({ ...bill, printed: { cgst } });
        expect([sumBy(priced.lines, (each) => each.cgst), priced.misprint]).toEqual([cgst, undefined]);
        expect(priced.subtotal + priced.taxTotal + priced.roundOff).toBe(priced.total);
        expect(pricePurchase({ ...bill, printed: { igst: 1 } }).misprint).toEqual({
          figure: 'igst',
          worked: 0,
        });
      },
    ),
  );
});

test('returns of every unit take back the whole line', () => {
  fc.assert(
    fc.property(fc.array(few, { minLength: 1 }), money, money, (quantities, taxable, igst) => {
      const line = { qty: sumBy(quantities, (qty) => qty), taxable, cgst: 0, sgst: 0, igst };
      const returned = [];
      for (const qty of quantities) returned.push(shareOf(leftAfter(line, returned), qty));
      expect(leftAfter(line, returned)).toEqual({ qty: 0, taxable: 0, cgst: 0, sgst: 0, igst: 0 });
    }),
  );
});

test('what is left on bills and opening dues is the balance, or nothing when in advance', () => {
  const signed = fc.integer({ min: -1_000_000, max: 1_000_000 });
  fc.assert(
    fc.property(
      fc.array(fc.record({ total: money, named: money })),
      signed,
      money,
      (bills, openingDues, onAccount) => {
        const settled = settleDues({
          bills,
          openingDues,
          credited: onAccount + sumBy(bills, ({ named }) => named),
        });
        expect(sumBy(settled.bills, ({ left }) => left) + settled.openingLeft).toBe(
          Math.max(settled.balance, 0),
        );
      },
    ),
  );
});

test('a receipt is set against its own batch first', () => {
  const goods = (number, qty) => ({ productId: 'soap', qty, batch: { number } });
  expect(beyondReceived([goods('A', 5), goods('B', 5)], [goods('B', 5)])).toEqual({
    extra: [goods('A', 5)],
    unbilled: [],
  });
});

test('an order covers the days in whole cases, and is never negative', () => {
  const outlook = { soldPerDay: 10, wanted: 0, stock: 30, lowStockAt: 5, onOrder: 12, packSize: 12 };
  expect([qtyToOrder(outlook, 7), qtyToOrder(outlook, 1)]).toEqual([36, 0]);
});
