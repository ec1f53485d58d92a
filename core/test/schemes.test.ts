import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { priceFor } from '../src/rules/customer-prices.ts';
import { sumBy } from '../src/rules/exact.ts';
import { freeGoodsBack, withFreeColumn } from '../src/rules/free-goods.ts';
import { lineAmount } from '../src/rules/pricing.ts';
import { benefitsOf, changedGrants, grantsOf } from '../src/rules/scheme-grants.ts';
import { applySchemes, discountOn, nextStep, schemeBook } from '../src/rules/schemes.ts';

const DAY = '2027-01-10';
const NOTHING = {
  productId: null,
  company: null,
  groupId: null,
  buy: null,
  free: null,
  gift: null,
  slabs: [],
};
const scheme = (terms) => ({ ...NOTHING, id: 'a', name: 'A', from: DAY, to: DAY, ...terms });
const deal = (buy, free, more) => scheme({ kind: 'free_goods', productId: 'soap', buy, free, ...more });
const slabs = (...steps) =>
  scheme({
    kind: 'quantity_slabs',
    productId: 'soap',
    slabs: steps.map(([from, percent]) => ({ from, percent })),
  });
const offBill = (slab, more) => scheme({ kind: 'bill_value', slabs: [slab], ...more });
const line = (qty, more) => ({
  productId: 'soap',
  company: 'Neem',
  unit: 'pcs',
  qty,
  unitPrice: 100_00,
  ...more,
});
const given = (lines, ...schemes) => applySchemes(lines, schemeBook(schemes, DAY, 'chemists'));
const freeOn = (qty, ...schemes) => given([line(qty)], ...schemes)[0].free?.qty ?? 0;

describe('worked figures', () => {
  test('two schemes on one bill give the better one and not a paisa more', () => {
    const lines = [6, 6, 2].map((qty) => line(qty));
    const both = [offBill({ from: 1_00, amount: 10 }), offBill({ from: 1_00, amount: 11 }, { id: 'b' })];
    expect(given(lines, ...both).map(({ discount }) => discount)).toEqual([5, 5, 1]);
  });

  test('10 + 1 gives one for each whole ten, over all lines of the product', () => {
    expect([9, 10, 25].map((qty) => freeOn(qty, deal(10, 1)))).toEqual([0, 1, 2]);
    expect(
      given([line(6), line(6), line(50, { unitPrice: 0 })], deal(10, 1)).map(({ free }) => free),
    ).toEqual([{ productId: 'soap', qty: 1, forQty: 10 }, null, null]);
    expect(given([line(0.3, { unit: 'kg' })], deal(0.1, 0.01))[0].free.qty).toBe(0.03);
  });

  test('a scheme keeps to its days, group and company, and the better of two is given', () => {
    expect(freeOn(10, deal(10, 1, { to: '2027-01-09' }), deal(10, 1, { from: '2027-01-11' }))).toBe(0);
    expect(['grocers', 'chemists'].map((groupId) => freeOn(10, deal(10, 1, { groupId })))).toEqual([0, 1]);
    expect(['NEEM', 'Tulsi'].map((company) => freeOn(10, deal(10, 1, { productId: null, company })))).toEqual(
      [1, 0],
    );
    expect([40, 50].map((qty) => freeOn(qty, deal(10, 1), deal(50, 7, { id: 'b' })))).toEqual([4, 7]);
  });

  test("a slab comes off first, then the bill's discount, then the manager's", () => {
    const lines = [line(24), line(1, { productId: 'tea', unitPrice: 720_00 })];
    const [soap, tea] = given(lines, slabs([12, 2], [24, 5]), offBill({ from: 3000_00, amount: 100_00 }));
    expect([soap.discount, tea.discount]).toEqual([120_00 + 76_00, 24_00]);
    expect(discountOn({ ...lines[0], discountPercent: 10 }, soap.discount)).toBe(196_00 + 220_40);
    expect(given(lines, offBill({ from: 3000_00, percent: 1 }, { productId: 'soap' }))[0].discount).toBe(0);
  });

  test('the next step is the nearest', () => {
    const book = schemeBook([deal(10, 1), slabs([12, 2])], DAY);
    expect([8, 10, 12].map((qty) => nextStep(book, line(qty)))).toEqual([
      { more: 2, free: 1 },
      { more: 2, percent: 2 },
      { more: 8, free: 1 },
    ]);
  });

  test("an own price comes before the list's, and that before its percentage", () => {
    const terms = { prices: { a: 80_00 }, list: { percentOff: 2.5, prices: { a: 90_00, b: 91_00 } } };
    const paid = (id) => priceFor({ id, price: 100_00, priceIncludesTax: false }, terms).unitPrice;
    expect(['a', 'b', 'c'].map(paid)).toEqual([80_00, 91_00, 97_50]);
  });

  test('free goods print beside their product, or in a row with no quantity', () => {
    const free = (productId) => ({ ...line(2, { productId, unitPrice: 0 }), taxable: 0 });
    expect(withFreeColumn([{ ...line(20), taxable: 1 }, free('soap'), free('mug')])).toMatchObject([
      { qty: 20, freeQty: 2 },
      { qty: 0, freeQty: 2 },
    ]);
  });
});

describe('for any order and schemes', () => {
  const count = (max) => fc.integer({ min: 1, max });
  const product = fc.constantFrom('soap', 'tea', 'oil');
  const anyLines = fc.array(
    fc
      .tuple(count(60), product, fc.nat(900_00))
      .map(([qty, productId, unitPrice]) => line(qty, { productId, unitPrice })),
    { minLength: 1, maxLength: 6 },
  );
  const scope = fc.oneof(
    fc.record({ productId: product }),
    fc.constant({ productId: null, company: 'neem' }),
  );
  const terms = fc.oneof(
    fc.tuple(count(20), count(4)).map(([buy, free]) => deal(buy, free)),
    fc.tuple(count(50), count(100)).map((step) => slabs(step)),
    fc.record({ from: count(9000_00), percent: count(100) }).map((slab) => offBill(slab)),
    fc.record({ from: count(9000_00), amount: count(9000_00) }).map((slab) => offBill(slab)),
  );
  const anySchemes = fc
    .array(fc.tuple(terms, scope), { maxLength: 8 })
    .map((all) => all.map(([each, on], id) => ({ ...each, ...on, id: String(id) })));
  const holds = (check) => fc.assert(fc.property(anyLines, anySchemes, check));

  test('a discount is whole paise, and never more than its line', () =>
    holds((lines, schemes) => {
      for (const [index, { discount }] of given(lines, ...schemes).entries())
        expect(Number.isInteger(discount) && discount >= 0 && discount <= lineAmount(lines[index])).toBe(
          true,
        );
    }));

  test('the order in which schemes are read does not matter', () =>
    holds((lines, schemes) => {
      expect(given(lines, ...schemes.toReversed())).toEqual(given(lines, ...schemes));
    }));

  test('buying more never earns fewer free, and the next step keeps its word', () =>
    holds(([{ qty }], schemes) => {
      expect(freeOn(qty + 1, ...schemes)).toBeGreaterThanOrEqual(freeOn(qty, ...schemes));
      const step = nextStep(schemeBook(schemes, DAY), line(qty));
      if (step?.free) expect(freeOn(qty + step.more, ...schemes)).toBe(freeOn(qty, ...schemes) + step.free);
    }));

  test('a promise is kept when the schemes have gone', () =>
    holds((lines, schemes) => {
      const grants = grantsOf(lines, given(lines, ...schemes));
      expect(changedGrants(grants, grantsOf(lines, benefitsOf(lines, new Map(), { lines, grants })))).toEqual(
        [],
      );
    }));

  test('goods that come back in parts bring as many free goods as they would at once, and in the end all', () =>
    fc.assert(
      fc.property(count(20), count(4), fc.array(count(30), { minLength: 1 }), (buy, free, parts) => {
        const bought = line(buy + sumBy(parts, (part) => part));
        const { qty, forQty } = given([bought], deal(buy, free))[0].free;
        const gift = line(qty, { unitPrice: 0, earnedBy: { productId: 'soap', qty: forQty, free: qty } });
        const due = (paid, back) =>
          freeGoodsBack([bought, gift], (each) => (each === gift ? back : paid)).get(gift) ?? 0;
        let [paidBack, freeBack] = [0, 0];
        for (const part of [...parts, buy]) {
          paidBack += part;
          freeBack += due(paidBack, freeBack);
          expect(freeBack).toBe(due(paidBack, 0));
          expect(qty - freeBack).toBeGreaterThanOrEqual(freeOn(bought.qty - paidBack, deal(buy, free)));
        }
        expect(freeBack).toBe(qty);
      }),
    ));
});
