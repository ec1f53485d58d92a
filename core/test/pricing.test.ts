import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { spread, sumBy } from '../src/rules/exact.ts';
import { priceSale, taxModeFor } from '../src/rules/pricing.ts';

const line = (unitPrice, gstRate, more = {}) => ({ qty: 1, unitPrice, gstRate, ...more });
const intra = (lines, more = {}) => priceSale({ lines, taxMode: 'intra', ...more });
const taxOf = ({ cgst, sgst, igst }) => cgst + sgst + igst;

describe('worked figures', () => {
  test('tax splits within the state and is IGST outside it', () => {
    const lines = [line(100_00, 18, { qty: 2 })];
    expect(intra(lines)).toMatchObject({ cgst: 18_00, sgst: 18_00, igst: 0, total: 236_00 });
    expect(priceSale({ lines, taxMode: 'inter' })).toMatchObject({
      cgst: 0,
      sgst: 0,
      igst: 36_00,
      total: 236_00,
    });
  });

  test('CGST and SGST do not drift apart', () => {
    expect(intra([line(10_10, 5)])).toMatchObject({ cgst: 26, sgst: 25, roundOff: 39, total: 11_00 });
    expect(intra(Array(10).fill(line(10_10, 5)))).toMatchObject({ cgst: 2_55, sgst: 2_55 });
  });

  test('a price that includes tax gains no paisa', () => {
    expect(intra([line(100_00, 18, { priceIncludesTax: true })])).toMatchObject({
      subtotal: 84_75,
      taxTotal: 15_25,
      roundOff: 0,
    });
  });

  test('a bill discount is spread before tax', () => {
    const sale = intra([line(100_00, 5), line(100_00, 18), line(100_00, 18)], { billDiscount: 10_00 });
    expect(sale.lines.map(({ taxable }) => taxable)).toEqual([96_66, 96_67, 96_67]);
    expect(sale).toMatchObject({ taxTotal: 39_63, total: 330_00 });
  });

  test("shipping is taxed at the goods' rates", () => {
    const sale = intra([line(600_00, 5), line(400_00, 18)], { shipping: 50_00 });
    expect(sale.lines.map(({ taxable }) => taxable)).toEqual([630_00, 420_00]);
    expect(sale).toMatchObject({ cgst: 53_55, sgst: 53_55, roundOff: -10, total: 1157_00 });
  });

  test('a weighed line is exact where floats are not', () => {
    expect(intra([line(26_00, 5, { qty: 1.15 })]).taxTotal).toBe(150);
  });

  test('unregistered and composition sellers charge nothing', () => {
    const seller = { gstin: '29ABCDE1234F1Z5', stateCode: '29', composition: false };
    expect([taxModeFor(seller, '29'), taxModeFor(seller, '27')]).toEqual(['intra', 'inter']);
    expect([
      taxModeFor({ ...seller, gstin: null }, '29'),
      taxModeFor({ ...seller, composition: true }, '29'),
    ]).toEqual(['none', 'none']);
    expect(priceSale({ lines: [line(100_00, 18)], taxMode: 'none' })).toMatchObject({
      taxTotal: 0,
      total: 100_00,
      lines: [{ gstRate: 0 }],
    });
  });

  test('a discount larger than the goods is flagged', () => {
    expect(intra([line(100, 5, { discount: 101 })])).toMatchObject({ overDiscounted: true, total: 0 });
    expect(intra([line(100, 5)], { billDiscount: 101 })).toMatchObject({ overDiscounted: true, total: 0 });
    expect(intra([line(100, 5, { discount: 100 })]).overDiscounted).toBe(false);
  });
});

describe('any sale', () => {
  const plain = {
    qty: fc.integer({ min: 1, max: 5_000_000 }).map((thousandths) => thousandths / 1000),
    unitPrice: fc.nat(10_00_000_00),
    gstRate: fc.constantFrom(0, 0.25, 1.5, 3, 5, 12, 18, 28, 40),
  };
  const sales = fc.record({
    lines: fc.array(fc.record({ ...plain, discount: fc.nat(500_00), priceIncludesTax: fc.boolean() }), {
      minLength: 1,
      maxLength: 30,
    }),
    taxMode: fc.constantFrom('intra', 'inter', 'none'),
    billDiscount: fc.nat(1000_00),
    shipping: fc.nat(200_00),
  });

  test('adds up to whole rupees, with halves a paisa apart at most', () =>
    fc.assert(
      fc.property(sales, (given) => {
        const sale = priceSale(given);
        expect(sale.total % 100).toBe(0);
        expect(sumBy(sale.lines, (priced) => priced.taxable + taxOf(priced)) + sale.roundOff).toBe(
          sale.total,
        );
        expect(sale.roundOff > -50 && sale.roundOff <= 50).toBe(true);
        expect([0, 1]).toContain(sale.cgst - sale.sgst);
        expect(
          sale.lines.every((priced) => priced.taxable >= 0 && Math.abs(priced.cgst - priced.sgst) <= 1),
        ).toBe(true);
      }),
    ));

  test('bears the same tax within and outside the state', () =>
    fc.assert(
      fc.property(sales, (sale) => {
        expect(priceSale({ ...sale, taxMode: 'inter' }).igst).toBe(
          priceSale({ ...sale, taxMode: 'intra' }).taxTotal,
        );
      }),
    ));

  test('taxes a line at quantity × price × rate, rounded once', () =>
    fc.assert(
      fc.property(fc.record(plain), (given) => {
        const exact =
          BigInt(Math.round(given.qty * 1000)) * BigInt(given.unitPrice) * BigInt(given.gstRate * 100);
        expect(intra([given]).taxTotal).toBe(Number((exact + 5_000_000n) / 10_000_000n));
      }),
    ));

  test('charges exactly a price that includes tax', () =>
    fc.assert(
      fc.property(fc.record({ ...plain, qty: fc.integer({ min: 1, max: 999 }) }), (given) => {
        const { subtotal, taxTotal } = intra([{ ...given, priceIncludesTax: true }]);
        expect(subtotal + taxTotal).toBe(given.qty * given.unitPrice);
      }),
    ));

  test('spreads an amount without losing a paisa', () =>
    fc.assert(
      fc.property(fc.nat(), fc.array(fc.nat(), { minLength: 1 }), (amount, weights) => {
        expect(sumBy(spread(amount, weights), (share) => share)).toBe(amount);
      }),
    ));
});
