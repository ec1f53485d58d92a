// A shopper pays the total that they agreed to at checkout, whatever has happened to the tax since.
import { withTax } from './billing.ts';
import { lineAmount, type PricedSale, priceSale, type Sale, type SaleLine, totalsOf } from './pricing.ts';
import { toThousandths } from './quantity.ts';

/** The same line at a price that includes tax and comes to `amount`. A price between two paise is evened by a discount. */
export function atInclusivePrice<Line extends SaleLine>(line: Line, amount: number): Line {
  const unitPrice = Math.ceil((amount * 1000) / toThousandths(line.qty));
  const discount = lineAmount({ qty: line.qty, unitPrice }) - amount;
  return { ...line, unitPrice, discount, priceIncludesTax: true };
}

/**
 * Prices `sale` at today's rates while each line costs what it did under `agreed`, which holds the same lines at the
 * rates of the checkout. ₹1,000 plus 18%, corrected to 5%, becomes ₹1,180 including 5%.
 */
export function priceAsAgreed<Line extends SaleLine>(
  sale: Sale<Line>,
  agreed: Sale<SaleLine>,
): PricedSale<Line> & { shipping: number } {
  const { taxMode, billDiscount = 0, shipping = 0 } = sale;
  const today = priceSale(sale);
  const before = priceSale(agreed);
  const sameRate = today.lines.map((line, index) => line.gstRate === before.lines[index]?.gstRate);
  if (sameRate.every(Boolean) && today.total === before.total) return { ...today, shipping };

  const goodsAlone = priceSale({ lines: agreed.lines, taxMode: agreed.taxMode }).lines.map(withTax);
  const costs = before.lines.map(withTax);
  const restated = today.lines.map((line, index) =>
    line.priceIncludesTax || sameRate[index] ? line : atInclusivePrice(line, goodsAlone[index] ?? 0),
  );
  const taxTakenOut = priceSale({
    taxMode,
    lines: restated.map((line, index) => ({
      qty: 1,
      unitPrice: costs[index] ?? 0,
      gstRate: line.gstRate,
      priceIncludesTax: true,
    })),
  }).lines;
  const lines = restated.map((line, index) => {
    const { taxable, cgst, sgst, igst } = taxTakenOut[index] ?? line;
    return { ...line, taxable, cgst, sgst, igst };
  });
  const totals = totalsOf(lines);
  const goods = priceSale({ lines, taxMode }).subtotal;
  return {
    ...today,
    ...totals,
    lines,
    shipping: shipping && Math.max(totals.subtotal + billDiscount - goods, 0),
  };
}
