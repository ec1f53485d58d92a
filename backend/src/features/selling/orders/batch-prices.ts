// Sells a batch that has its own price at that price, so that old and new MRP stock can go out on one order.
import type { WantedLine } from '@pedhi/core/api/selling/orders';
import { partsByPrice, usualPriceOf } from '@pedhi/core/rules/batch-prices';
import type { OwnPrices } from '@pedhi/core/rules/customer-prices';
import { batchOf, readLots, type StockBook } from '../../catalogue/stock/book.ts';
import { pickGoods } from '../../catalogue/stock/picking.ts';
import { productIn } from '../../catalogue/stock/stock.ts';

type Line = WantedLine & { quotedPrice?: number };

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
    const product = productIn(book.products, line.productId);
    const parts = partsByPrice(line.qty, lots, (lot) =>
      usualPriceOf(product, lot && batchOf(book, lot), ownPrices),
    );
    return parts.map(({ batchId, qty, unitPrice }) => ({
      ...line,
      batchId,
      qty,
      // Less than the customer was told needs no manager's word.
      ...(batchId && unitPrice < (line.quotedPrice ?? 0) && { quotedPrice: undefined }),
    }));
  });
}
