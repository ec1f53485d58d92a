import { taxInside } from '@pedhi/core/rules/expenses';
import { matchPapers, reportedKey } from '@pedhi/core/rules/gstr2b';
import { exemptShare, heldBackChange, NOTHING_CARRIED, settlePeriod } from '@pedhi/core/rules/input-credit';
import { allHeads, HEADS, setOff } from '@pedhi/core/rules/set-off';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const heads = (igst, cgst, sgst) => ({ igst, cgst, sgst });
const anyHeads = (each) => fc.record({ igst: each, cgst: each, sgst: each });

test('spare IGST credit goes to the half that is short', () => {
  expect(setOff(heads(0, 9000, 9000), heads(10_000, 1000, 7000))).toMatchObject({
    used: { igst: heads(0, 8000, 2000) },
    cashToPay: heads(0, 0, 0),
    creditLeft: heads(0, 0, 0),
  });
});

test('the halves pay their own tax and then IGST', () => {
  expect(setOff(heads(5000, 2000, 2000), heads(1000, 4000, 2500))).toEqual({
    used: { igst: heads(1000, 0, 0), cgst: heads(2000, 2000, 0), sgst: heads(500, 0, 2000) },
    cashToPay: heads(1500, 0, 0),
    creditLeft: heads(0, 0, 0),
  });
});

test('a set-off is lawful, loses no paisa, and needs no more cash than any other split of IGST credit', () => {
  fc.assert(
    fc.property(anyHeads(fc.nat(60)), anyHeads(fc.nat(60)), (due, credit) => {
      const { used, cashToPay, creditLeft } = setOff(due, credit);
      for (const head of HEADS) {
        expect(allHeads(used[head]) + creditLeft[head]).toBe(credit[head]);
        expect(used.igst[head] + used.cgst[head] + used.sgst[head] + cashToPay[head]).toBe(due[head]);
        expect(
          Math.min(cashToPay[head], creditLeft[head], ...Object.values(used[head])),
        ).toBeGreaterThanOrEqual(0);
      }
      expect([used.cgst.sgst, used.sgst.cgst]).toEqual([0, 0]);
      expect(used.igst.igst).toBe(Math.min(due.igst, credit.igst));
      expect(allHeads(used.igst)).toBe(Math.min(credit.igst, allHeads(due)));

      const spare = Math.min(credit.igst - used.igst.igst, due.cgst + due.sgst);
      for (let toCgst = Math.max(spare - due.sgst, 0); toCgst <= Math.min(spare, due.cgst); toCgst++) {
        const short = [due.cgst - toCgst - credit.cgst, due.sgst - (spare - toCgst) - credit.sgst];
        const over = short.reduce((sum, each) => sum + Math.max(-each, 0), 0);
        const cash = short.reduce(
          (sum, each) => sum + Math.max(each, 0),
          Math.max(due.igst - credit.igst - over, 0),
        );
        expect(allHeads(cashToPay)).toBeLessThanOrEqual(cash);
      }
    }),
    { numRuns: 500 },
  );
});

test('over any run of returns, cash paid is tax on sales less credit, but for what is still carried', () => {
  const signed = anyHeads(fc.integer({ min: -500, max: 1000 }));
  fc.assert(
    fc.property(fc.array(fc.tuple(signed, signed)), (periods) => {
      let [carried, cash, owed] = [NOTHING_CARRIED, 0, 0];
      for (const [onSales, netCredit] of periods) {
        const settled = settlePeriod(carried, onSales, netCredit);
        carried = settled.carried;
        cash += allHeads(settled.cashToPay);
        owed += allHeads(onSales) - allHeads(netCredit);
      }
      expect(cash).toBe(owed + allHeads(carried.credit) + allHeads(carried.overpaid));
    }),
  );
});

test('credit is held back and reclaimed bill by bill, and shared by untaxed sales', () => {
  expect(
    heldBackChange({ a: heads(0, 90, 90), b: heads(50, 0, 0) }, { a: heads(0, 30, 30), c: heads(7, 0, 0) }),
  ).toEqual({
    unpaid: heads(7, 0, 0),
    reclaimed: heads(50, 60, 60),
  });
  expect(exemptShare(heads(0, 900, 900), { untaxed: 75, all: 100 })).toEqual(heads(0, 675, 675));
  expect(exemptShare(heads(0, 900, 900), { untaxed: 0, all: 0 })).toEqual(heads(0, 0, 0));
  expect(exemptShare(heads(0, 900, 900), { untaxed: 75, all: 50 })).toEqual(heads(0, 900, 900));
});

test("an expense's tax comes out of what was paid", () => {
  expect(taxInside({ amount: 100_00, gstRate: 18, interState: false })).toEqual({
    taxable: 84_75,
    ...heads(0, 7_63, 7_62),
  });
  expect(taxInside({ amount: 100_00, gstRate: 18, tax: 9_00, interState: true })).toEqual({
    taxable: 91_00,
    ...heads(9_00, 0, 0),
  });
});

const paper = { gstin: '29AABCR1718E1ZL', kind: 'invoice', number: 'HUL/26-27/0042', date: '2026-08-10' };
const reported = { ...paper, taxable: 1000_00, ...heads(0, 90_00, 90_00), noCredit: null };
const booked = { ...reported, id: 'bill', credit: 180_00 };
const outcome = (...given) =>
  matchPapers(...given)
    .map(({ status, atRisk }) => `${status} ${atRisk / 100}`)
    .join(', ');

test.each([
  [{ number: 'hul/26-27/0042' }, 'exact 0'],
  [{ number: 'HUL 42' }, 'suggested 0'],
  [{ number: '42', date: '2026-08-14' }, 'suggested 0'],
  [{ cgst: 90_60 }, 'suggested 0'],
  [{ taxable: 1100_00, cgst: 99_00, sgst: 99_00, credit: 198_00 }, 'mismatch 18'],
  [heads(180_00, 0, 0), 'mismatch 180'],
  [{ number: 'X-977' }, 'mismatch 180'],
  [{ gstin: '27AABCR1718E1ZP' }, 'mismatch 180'],
  [{ number: 'X-977', date: '2026-08-25' }, 'not_in_books 0, not_in_2b 180'],
  [{ date: '2026-03-10' }, 'not_in_books 0, not_in_2b 180'],
  [{ kind: 'credit_note' }, 'not_in_books 0, not_in_2b 0'],
])('a bill entered with %j is %s', (slip, expected) => {
  expect(outcome([reported], [{ ...booked, ...slip }], [])).toBe(expected);
});

test("a person's word settles a near match, until the sums part", () => {
  const said = (same) => [{ reportedKey: reportedKey(reported), recordId: 'bill', same }];
  const near = { ...booked, number: 'X-977' };
  expect(outcome([reported], [near], said(true))).toBe('exact 0');
  expect(outcome([reported], [near], said(false))).toBe('not_in_books 0, not_in_2b 180');
  expect(outcome([reported], [{ ...booked, taxable: 5 }], said(true))).toBe('mismatch 0');
});

test("credit that the portal bars, and a supplier's note that the books lack, are at risk", () => {
  expect(outcome([{ ...reported, noCredit: 'rejected' }], [booked], [])).toBe('exact 180');
  expect(outcome([{ ...reported, kind: 'credit_note' }], [], [])).toBe('not_in_books 180');
});

test('every document is in exactly one match', () => {
  const papers = fc.uniqueArray(fc.record({ n: fc.nat(12), taxable: fc.nat(300) }), {
    selector: ({ n }) => n,
  });
  fc.assert(
    fc.property(papers, papers, (theirs, ours) => {
      const matches = matchPapers(
        theirs.map(({ n, taxable }) => ({ ...reported, number: `A${n}`, taxable })),
        ours.map(({ n, taxable }) => ({ ...booked, id: `${n}`, number: `${n}`, taxable })),
        [],
      );
      expect(matches.flatMap((match) => match.reported?.number ?? []).sort()).toEqual(
        theirs.map(({ n }) => `A${n}`).sort(),
      );
      expect(matches.flatMap((match) => match.booked?.id ?? []).sort()).toEqual(
        ours.map(({ n }) => `${n}`).sort(),
      );
    }),
  );
});
