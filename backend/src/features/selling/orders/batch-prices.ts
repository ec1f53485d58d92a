// Sells a batch that has its own price at that price, so that old and new MRP stock can go out on one order.
import type { QuotedLine, WantedLine } from '@pedhi/core/api/selling/orders';
import { partsByPrice, type PricedPart, usualPriceOf, withQuotes } from '@pedhi/core/rules/batch-prices';
import type { OwnPrices } from '@pedhi/core/rules/customer-prices';
import type { Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { batchOf, peekAtStock, readLots, type StockBook } from '../../catalogue/stock/book.ts';
import { pickGoods } from '../../catalogue/stock/picking.ts';
import { productIn } from '../../catalogue/stock/stock.ts';
import { productIdsOf, termsFor } from './price-order.ts';

/**
 * Where the earliest expiry has a price of its own, that part of a line becomes a line of that batch. A line with a
 * price, a discount or a batch that a manager gave stays whole. Each part keeps the price that was quoted for it.
 */
export async function splitByBatchPrice<Asked extends QuotedLine>(
  book: StockBook,
  lines: readonly Asked[],
  ownPrices: OwnPrices | undefined,
  placeId?: string,
): Promise<readonly Asked[]> {
  await readLots(
    book,
    lines.map((line) => ({ ...line, placeId })),
  );
  const hasOwnPrices = [...book.batches.values()].some(({ price }) => price !== null);
  if (!hasOwnPrices && !lines.some(({ quotedParts }) => quotedParts)) return lines;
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
    return withQuotes(parts, line.quotedParts ?? []).map(({ quote, ...part }) => ({
      ...line,
      ...part,
      ...(quote && { quotedPrice: quote.unitPrice, priceIncludesTax: quote.priceIncludesTax }),
    }));
  });
}

/** For each line, the parts that an order would make of it now. None where no batch has a say in its price. */
export async function quoteBatchPrices(
  scope: Scope,
  { customerId, lines }: { customerId: string; lines: WantedLine[] },
): Promise<{ lines: PricedPart[][] }> {
  const { ownPrices } = await termsFor(scope, await requireCustomer(scope, customerId), lines);
  const book = await peekAtStock(scope, productIdsOf(lines));
  const asked = lines.map((line, askedAt) => ({ ...line, askedAt }));
  const split = await splitByBatchPrice(book, asked, ownPrices);
  return {
    lines: asked.map(({ askedAt, unitPrice }) => {
      const parts = split.filter((part) => part.askedAt === askedAt);
      if (unitPrice !== undefined || !parts.some(({ batchId }) => batchId)) return [];
      return parts.map(({ productId, batchId, qty }) => ({
        ...usualPriceOf(productIn(book.products, productId), book.batches.get(batchId ?? ''), ownPrices),
        batchId: batchId ?? undefined,
        qty,
      }));
    }),
  };
}
