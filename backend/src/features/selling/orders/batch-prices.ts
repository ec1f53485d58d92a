// Sells a batch that has its own price at that price, so that old and new MRP stock can go out on one order.
import type { WantedLine } from '@pedhi/core/api/selling/orders';
import { type OwnPrices, type Price, priceFor } from '@pedhi/core/rules/customer-prices';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { batchOf, type BatchRow, readLots, type StockBook } from '../../catalogue/stock/book.ts';
import { pickGoods } from '../../catalogue/stock/picking.ts';
import { productIn, type ProductRow } from '../../catalogue/stock/stock.ts';

type Line = WantedLine & { quotedPrice?: number };

/** A customer with a price of their own, or on a price list, pays that or the batch's, whichever is lower. */
export function usualPriceOf(
  product: ProductRow,
  batch: BatchRow | undefined,
  ownPrices: OwnPrices | undefined,
): Price {
  const usual = priceFor(product, ownPrices);
  const unitPrice = batch?.price ?? null;
  const hasOwn = ownPrices?.prices[product.id] !== undefined || !!ownPrices?.list;
  if (unitPrice === null || (hasOwn && usual.unitPrice <= unitPrice)) return usual;
  return { unitPrice, priceIncludesTax: product.priceIncludesTax };
}

/**
 * Where the earliest expiry has a price of its own, that part of a line becomes a line of that batch. A line with a
 * price, a discount or a batch that a manager gave stays whole.
 */
export async function splitByBatchPrice<Asked extends Line>(
  book: StockBook,
  lines: readonly Asked[],
  ownPrices: OwnPrices | undefined,
  placeId?: string,
): Promise<readonly Asked[]> {
  await readLots(
    book,
    lines.map((line) => ({ ...line, placeId })),
  );
  if (![...book.batches.values()].some(({ price }) => price !== null)) return lines;
  const { picked } = pickGoods(
    book,
    lines.map((line) => ({ ...line, placeId })),
  );
  return picked.flatMap((line) => {
    const { lots } = line;
    if (line.batchId || line.unitPrice !== undefined || line.discount) return line;
    const priceIn = (batch?: BatchRow): number =>
      usualPriceOf(productIn(book.products, line.productId), batch, ownPrices).unitPrice;
    const priced = lots.filter((lot) => priceIn(batchOf(book, lot)) !== priceIn());
    const parts = groupsOf(priced, ({ batchId }) => batchId ?? '').map((same) => ({
      ...line,
      batchId: same[0].batchId,
      qty: addQuantities(...same.map(({ qty }) => qty)),
      // Less than the customer was told needs no manager's word.
      ...(priceIn(batchOf(book, same[0])) < (line.quotedPrice ?? 0) && { quotedPrice: undefined }),
    }));
    const rest = addQuantities(line.qty, ...parts.map(({ qty }) => -qty));
    return rest > 0 ? [...parts, { ...line, qty: rest }] : parts;
  });
}
