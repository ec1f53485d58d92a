// What an exchange for another size or colour costs. The shopper keeps any discount that they had.
import { atInclusivePrice } from './agreed-total.ts';
import { scale, spread, sumBy } from './exact.ts';
import type { SaleLine } from './pricing.ts';
import { toThousandths } from './quantity.ts';
import { billOf } from './store.ts';

/**
 * What one unit of the other choice costs more, with tax, from today's prices of the two. A cheaper one gives back only
 * as much of the difference as was paid of the price.
 */
export function extraFor(paidEach: number, price: { had: number; wanted: number }): number {
  const { had, wanted } = price;
  if (wanted >= had) return wanted - had;
  return 0 - scale(had - wanted, Math.min(paidEach, had), had);
}

/** `extra` for a quantity, in paise of either sign. */
export function extraOn(qty: number, extra: number): number {
  return Math.sign(extra) * scale(Math.abs(extra), toThousandths(qty), 1000) || 0;
}

/** What a request costs more in all, to the rupee as an invoice is. */
export function differenceOf(lines: readonly { qty: number; swap?: { extra: number } | null }[]): number {
  return Math.round(sumBy(lines, ({ qty, swap }) => extraOn(qty, swap?.extra ?? 0)) / 100) * 100 || 0;
}

/**
 * The new sale, which comes to exactly `total`. Each line's `amount` is what it should cost with tax. A credit note
 * gives back the goods' share of shipping, so where `shipped` the rest of the total is charged as shipping again.
 */
export function exchangeSale<Line extends { qty: number; gstRate: number; amount: number }>(
  goods: readonly Line[],
  { total, taxed, shipped }: { total: number; taxed: boolean; shipped: boolean },
): { lines: (Line & SaleLine)[]; shipping: number } {
  const costing = (amounts: number[]): (Line & SaleLine)[] =>
    goods.map((line, index) => atInclusivePrice({ ...line, unitPrice: 0 }, amounts[index] ?? 0));
  const amounts = goods.map(({ amount }) => Math.max(amount, 0));
  const lines = costing(amounts);
  const bill = billOf(lines, taxed);
  if (bill.total === total) return { lines, shipping: 0 };
  if (shipped && bill.goods > 0 && total > bill.goods) {
    const shipping = scale(total - bill.goods, bill.goods - bill.taxTotal, bill.goods);
    if (billOf(lines, taxed, shipping).total === total) return { lines, shipping };
  }
  return { lines: costing(spread(total, amounts)), shipping: 0 };
}
