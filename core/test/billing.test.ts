import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceAsAgreed } from '../src/rules/agreed-total.ts';
import { amountInWords } from '../src/rules/amount-in-words.ts';
import { invoiceTitle, mergeLines } from '../src/rules/billing.ts';
import { leftToCredit, priceCredit, takeFromLines } from '../src/rules/credit.ts';
import { sumBy } from '../src/rules/exact.ts';
import { levelHalves, lineAmount, priceSale, totalsOf } from '../src/rules/pricing.ts';
import { addQuantities } from '../src/rules/quantity.ts';
import { billedBefore, looksAlike } from '../src/rules/rebilling.ts';
import { chargesCredited, stepsToSubtotal } from '../src/rules/sale-steps.ts';
import { STATES, stateTaxName } from '../src/rules/states.ts';
import { upiLink } from '../src/rules/upi.ts';

const quantity = fc.integer({ min: 1, max: 9000 }).map((thousandths) => thousandths / 1000);
const anySale = fc.record({
  taxMode: fc.constantFrom('intra', 'intra', 'intra_equal', 'inter', 'none'),
  billDiscount: fc.nat(500),
  shipping: fc.nat(5000),
  lines: fc.array(
    fc.record({
      qty: quantity,
      unitPrice: fc.nat(200_00),
      discount: fc.nat(300),
      gstRate: fc.constantFrom(0, 0.25, 5, 18, 40),
      priceIncludesTax: fc.boolean(),
    }),
    { minLength: 1, maxLength: 8 },
  ),
});
const anyReturns = fc.array(fc.array(fc.oneof(fc.constant(0), quantity), { minLength: 8, maxLength: 8 }));

test('credit notes never pass their invoice, keep their halves level, and end at exactly its amounts', () => {
  fc.assert(
    fc.property(anySale, anyReturns, fc.boolean(), (sale, returns, cgstAhead) => {
      const priced = levelHalves(priceSale(sale).lines, cgstAhead);
      const lines = priced.map((line, index) => ({ ...line, id: String(index), creditedQty: 0 }));
      const invoice = { ...totalsOf(lines), lines, creditNotes: [] };
      const left = (key) => invoice[key] - sumBy(invoice.creditNotes, (note) => note[key]);
      const amounts = ['subtotal', 'cgst', 'sgst', 'igst', 'total'];

      for (const wanted of [...returns, lines.map(({ qty }) => qty)]) {
        const quantities = new Map(
          lines.map((line, index) => [line.id, Math.min(wanted[index], leftToCredit(line))]),
        );
        const note = priceCredit(invoice, quantities);
        invoice.creditNotes.push(note);
        for (const line of lines) line.creditedQty = addQuantities(line.creditedQty, quantities.get(line.id));

        expect(note.total % 100).toBe(0);
        expect(Math.abs(note.roundOff)).toBeLessThan(100);
        expect(Math.abs(note.cgst - note.sgst)).toBeLessThanOrEqual(sale.taxMode === 'intra' ? 1 : 0);
        expect(Math.min(...amounts.map(left), ...amounts.map((key) => note[key]))).toBeGreaterThanOrEqual(0);
      }
      for (const key of [...amounts, 'roundOff']) expect(left(key)).toBe(0);
    }),
    { numRuns: 500 },
  );
});

const stepsOf = (sale) => stepsToSubtotal(sale).map(({ kind, amount }) => [kind, amount]);
const shown = (sale) => ({ ...sale, ...priceSale({ taxMode: 'intra', ...sale }) });

test('lines multiply out, and named steps lead from them to the taxable value', () => {
  const soap = { qty: 2, unitPrice: 200_00, gstRate: 18, discount: 0 };
  const biscuits = { qty: 48, unitPrice: 18_00, gstRate: 12, priceIncludesTax: true };
  expect([soap, biscuits].map(lineAmount)).toEqual([400_00, 864_00]);
  expect(stepsOf(shown({ lines: [soap] }))).toEqual([]);
  expect(stepsOf(shown({ lines: [biscuits] }))).toEqual([
    ['items', 864_00],
    ['taxInPrices', -92_57],
  ]);
  expect(stepsOf(shown({ lines: [soap], shipping: 20_00 }))).toEqual([
    ['items', 400_00],
    ['shipping', 20_00],
  ]);

  const month = shown({ lines: Array(30).fill({ qty: 0.5, unitPrice: 54_25, gstRate: 0, discount: 0 }) });
  expect(stepsOf({ ...month, lines: mergeLines(month.lines) })).toEqual([
    ['items', 813_75],
    ['lineRounding', 15],
  ]);
});

test.each([
  [{ billDiscount: 50_00, shipping: 0 }, [['billDiscount', -25_00]]],
  [{ billDiscount: 0, shipping: 30_00 }, [['shipping', 15_00]]],
  [
    { billDiscount: 50_00, shipping: 30_00 },
    [
      ['billDiscount', -25_00],
      ['shipping', 15_00],
    ],
  ],
])('a credit note for half of an invoice with %j shows its share', (charges, steps) => {
  const lines = [{ id: 'a', qty: 2, creditedQty: 0, unitPrice: 250_00, gstRate: 18, discount: 0 }];
  const invoice = { ...shown({ lines, ...charges }), creditNotes: [] };
  const note = { ...priceCredit(invoice, new Map([['a', 1]])), taxMode: 'intra' };
  expect(stepsOf({ ...note, ...chargesCredited(note, invoice) })).toEqual([['items', 250_00], ...steps]);
});

test('each half can be rounded by itself', () => {
  const halves = (line) => priceSale({ lines: [{ qty: 1, ...line }], taxMode: 'intra_equal' });
  expect(halves({ unitPrice: 10_10, gstRate: 5 })).toMatchObject({ cgst: 25, sgst: 25, total: 11_00 });
  expect(halves({ unitPrice: 100_00, gstRate: 18, priceIncludesTax: true })).toMatchObject({
    subtotal: 84_74,
    cgst: 7_63,
    sgst: 7_63,
    roundOff: 0,
  });
});

test("a shopper's total outlasts any change of rate or rounding", () =>
  fc.assert(
    fc.property(anySale, anySale, (agreed, today) => {
      const lines = agreed.lines.map((line, index) => ({
        ...line,
        gstRate: (today.lines[index] ?? line).gstRate,
      }));
      const billed = priceAsAgreed({ ...agreed, lines, taxMode: today.taxMode }, agreed);
      expect(billed.total).toBe(priceSale(agreed).total);
      for (const line of billed.lines)
        expect(Math.min(line.discount, line.taxable)).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 500 },
  ));

test("a quantity of a period's item comes off its latest days first", () => {
  const lines = [
    { id: 'monday', qty: 1.5, creditedQty: 0 },
    { id: 'tuesday', qty: 1.5, creditedQty: 0 },
    { id: 'wednesday', qty: 1.5, creditedQty: 1.4 },
  ];
  expect(Object.fromEntries(takeFromLines(lines, 0.3))).toEqual({ wednesday: 0.1, tuesday: 0.2 });
});

test.each([
  [0, 'Zero'],
  [19_01, 'Nineteen and One Paisa'],
  [20_50, 'Twenty and Fifty Paise'],
  [1_21_010_00, 'One Lakh Twenty One Thousand Ten'],
  [12_00_00_905_00, 'Twelve Crore Nine Hundred Five'],
  [1_000_00_00_000_00, 'One Thousand Crore'],
])('%i paise are "%s" in words', (paise, words) => {
  expect(amountInWords(paise)).toBe(`Rupees ${words} Only`);
});

test('a UPI link names the payee, the rupees and the invoice', () => {
  expect(upiLink({ upiId: 'shop@bank', name: 'Asha & Sons', amount: 236_00, note: 'INV/26-27/0001' })).toBe(
    'upi://pay?pa=shop@bank&pn=Asha%20%26%20Sons&am=236.00&cu=INR&tn=INV%2F26-27%2F0001',
  );
});

const GSTIN = '29AABCR1718E1ZL';

test.each([
  ['Invoice', { gstin: null }, null, [0]],
  ['Bill of Supply', { gstin: GSTIN, composition: true }, null, [0]],
  ['Bill of Supply', { gstin: GSTIN }, GSTIN, [0, 0]],
  ['Tax Invoice', { gstin: GSTIN }, null, [5]],
  ['Tax Invoice', { gstin: GSTIN }, GSTIN, [0, 5]],
  ['Invoice-cum-Bill of Supply', { gstin: GSTIN }, null, [0, 5]],
])('the title is "%s" for seller %j, buyer %s and rates %j', (title, seller, gstin, rates) => {
  expect(invoiceTitle({ seller, buyer: { gstin }, lines: rates.map((gstRate) => ({ gstRate })) })).toBe(
    title,
  );
});

test('the second half is UTGST in a union territory without a legislature, and in other territory', () => {
  expect(
    STATES.map(({ code }) => code)
      .filter((code) => stateTaxName(code) === 'UTGST')
      .sort(),
  ).toEqual(['04', '26', '31', '35', '38', '97']);
});

test('an invoice bills a cancelled sale again if most of its orders were on it, or else by its date and items', () => {
  const sale = (items, orders = '', issuedOn = '2026-12-01') => ({
    issuedOn,
    orders: [...orders].map((id) => ({ id })),
    lines: items.map((description) => ({ productId: null, description })),
  });
  const typed = sale(['Soap', 'Oil']);
  expect(looksAlike(sale(['oil', 'Soap', 'Soap']), typed)).toBe(true);
  expect(looksAlike(sale(['Soap']), typed)).toBe(false);
  expect(looksAlike(sale(['Soap', 'Oil'], '', '2026-12-02'), typed)).toBe(false);

  const month = sale(['Milk'], 'abc');
  const [a, b, z] = [...'abz'].map((order) => sale(['Milk'], order));
  expect(looksAlike(a, b)).toBe(false);
  expect(billedBefore(sale(['Milk'], 'abcd', '2026-12-05'), [month])).toEqual([month]);
  expect(billedBefore(a, [month])).toEqual([month]);
  expect(billedBefore(month, [a, a, z])).toEqual([]);
  expect(billedBefore(month, [a, z, b])).toEqual([a, b]);
});
