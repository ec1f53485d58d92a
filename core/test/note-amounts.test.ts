import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withTax } from '../src/rules/billing.ts';
import { amountLeft, leftToCredit, priceCredit, valueAfter } from '../src/rules/credit.ts';
import { sumBy } from '../src/rules/exact.ts';
import { priceDebit } from '../src/rules/note-amounts.ts';
import { priceSale } from '../src/rules/pricing.ts';
import { addQuantities } from '../src/rules/quantity.ts';
import { stepsToSubtotal } from '../src/rules/sale-steps.ts';

function bill(sale) {
  const priced = priceSale(sale);
  const lines = priced.lines.map((line, id) => ({ discount: 0, ...line, id: String(id), creditedQty: 0 }));
  return { ...priced, taxMode: sale.taxMode, lines, creditNotes: [] };
}

/** Issues the note, and brings the invoice up to date as reading it would. */
function credit(invoice, quantities, amounts = {}, withoutGst = false) {
  const mapOf = (byId) => new Map(Object.entries(byId));
  const note = priceCredit(invoice, mapOf(quantities), { amounts: mapOf(amounts), withoutGst });
  invoice.creditNotes.push({ ...note, lines: note.lines.map((line) => ({ ...line, withoutGst })) });
  for (const line of invoice.lines) {
    const parts = invoice.creditNotes.flatMap(({ lines }) => lines).filter(({ id }) => id === line.id);
    const credited = {
      taxable: sumBy(parts, (part) => (part.withoutGst ? 0 : part.taxable)),
      tax: sumBy(parts, (part) => withTax(part) - part.taxable),
      withoutGst: sumBy(parts, (part) => (part.withoutGst ? part.taxable : 0)),
    };
    line.creditedQty = addQuantities(...parts.map(({ qty }) => qty));
    if (parts.some(({ qty }) => qty === 0)) line.valueLeft = valueAfter(line, credited, invoice.taxMode);
  }
  return note;
}

const hundredUnits = () => bill({ taxMode: 'intra', lines: [{ qty: 100, unitPrice: 50_00, gstRate: 18 }] });

test('₹2 off each of 100 units is ₹236, and the units are then worth ₹48 each', () => {
  const invoice = hundredUnits();
  const off = credit(invoice, {}, { 0: 200_00 });
  expect(off).toMatchObject({ cgst: 18_00, sgst: 18_00, total: 236_00, lines: [{ qty: 0 }] });
  const some = credit(invoice, { 0: 25 });
  expect(some).toMatchObject({ subtotal: 1200_00, total: 1416_00, lines: [{ discount: 50_00 }] });
  expect([off, some].flatMap(stepsToSubtotal)).toEqual([]);
  expect(credit(invoice, { 0: 75 }).total).toBe(4248_00);
});

test('after a note without GST, the units give the rest of the money at their own rate', () => {
  const invoice = hundredUnits();
  expect(credit(invoice, {}, { 0: 118_00 }, true)).toMatchObject({ taxTotal: 0, total: 118_00 });
  expect(credit(invoice, { 0: 100 })).toMatchObject({ subtotal: 4900_00, taxTotal: 882_00, total: 5782_00 });
});

test.each([
  ['intra', { cgst: 26, sgst: 25, igst: 0 }],
  ['intra_equal', { cgst: 25, sgst: 25, igst: 0 }],
  ['inter', { cgst: 0, sgst: 0, igst: 51 }],
])('a debit note is taxed as its invoice was: %s', (taxMode, taxes) => {
  const invoice = bill({ taxMode, lines: [{ qty: 1, unitPrice: 500_00, gstRate: 5 }] });
  expect(priceDebit(invoice, new Map([['0', 10_10]]))).toMatchObject({ ...taxes, total: 11_00 });
});

const quantity = fc.integer({ min: 1, max: 9000 }).map((thousandths) => thousandths / 1000);
const anySale = fc.record({
  taxMode: fc.constantFrom('intra', 'intra', 'intra_equal', 'inter', 'none'),
  billDiscount: fc.nat(500),
  shipping: fc.nat(5000),
  lines: fc.array(
    fc.record({
      qty: quantity,
      unitPrice: fc.nat(200_00),
      gstRate: fc.constantFrom(0, 0.25, 5, 18, 40),
      priceIncludesTax: fc.boolean(),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});
const forEachLine = (some) => fc.array(fc.oneof(fc.constant(0), some), { minLength: 4, maxLength: 4 });
const anyNote = fc.record({
  withoutGst: fc.boolean(),
  qty: forEachLine(quantity),
  amount: forEachLine(fc.oneof(fc.nat(9), fc.nat(300_00))),
});

test('no sequence of notes credits more than was billed, and all the goods give exactly the rest', () => {
  fc.assert(
    fc.property(anySale, fc.array(anyNote), (sale, notes) => {
      const invoice = bill(sale);
      const left = (key) => invoice[key] - sumBy(invoice.creditNotes, (note) => note[key]);
      const byLine = (most, wanted) =>
        Object.fromEntries(
          invoice.lines.map((line, index) => [line.id, Math.min(wanted[index], most(line))]),
        );
      const everything = { withoutGst: false, qty: Array(4).fill(9), amount: Array(4).fill(0) };

      for (const { withoutGst, qty, amount } of [...notes, everything]) {
        const amounts = byLine((line) => amountLeft(line, withoutGst), amount);
        const note = credit(invoice, withoutGst ? {} : byLine(leftToCredit, qty), amounts, withoutGst);
        expect(Math.abs(note.cgst - note.sgst)).toBeLessThanOrEqual(sale.taxMode === 'intra' ? 1 : 0);
        expect(
          Math.min(...['cgst', 'sgst', 'igst', 'total'].flatMap((key) => [left(key), note[key]])),
        ).toBeGreaterThanOrEqual(0);
        for (const line of note.lines)
          expect(Math.min(line.taxable, line.cgst, line.sgst, line.igst)).toBeGreaterThanOrEqual(0);
      }
      expect(left('total')).toBe(0);
      if (notes.every(({ withoutGst }) => !withoutGst))
        expect(['subtotal', 'cgst', 'sgst', 'igst'].map(left)).toEqual([0, 0, 0, 0]);
    }),
    { numRuns: 1000 },
  );
});
