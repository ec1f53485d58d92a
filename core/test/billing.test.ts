import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountInWords } from '../src/rules/amount-in-words.ts';
import { invoiceTitle } from '../src/rules/billing.ts';
import { leftToCredit, priceCredit, takeFromLines } from '../src/rules/credit.ts';
import { sumBy } from '../src/rules/exact.ts';
import { priceSale } from '../src/rules/pricing.ts';
import { addQuantities } from '../src/rules/quantity.ts';
import { STATES, stateTaxName } from '../src/rules/states.ts';
import { upiLink } from '../src/rules/upi.ts';

const quantity = fc.integer({ min: 1, max: 9000 }).map((thousandths) => thousandths / 1000);
const anySale = fc.record({
  taxMode: fc.constantFrom('intra', 'intra', 'inter', 'none'),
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
    fc.property(anySale, anyReturns, (sale, returns) => {
      const priced = priceSale(sale);
      const lines = priced.lines.map((line, index) => ({ ...line, id: String(index), creditedQty: 0 }));
      const invoice = { ...priced, lines, creditNotes: [] };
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
        expect(Math.abs(note.cgst - note.sgst)).toBeLessThanOrEqual(1);
        expect(Math.min(...amounts.map(left), ...amounts.map((key) => note[key]))).toBeGreaterThanOrEqual(0);
      }
      for (const key of [...amounts, 'roundOff']) expect(left(key)).toBe(0);
    }),
    { numRuns: 500 },
  );
});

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
