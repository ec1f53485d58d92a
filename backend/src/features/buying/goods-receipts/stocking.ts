// Brings what a buying document has put in stock into line with what it now says.
import { refusePurchase } from '@pedhi/core/api/buying/purchase-bills';
import type { BatchDetails } from '@pedhi/core/api/catalogue/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { draw, type LotQty } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, sql } from 'drizzle-orm';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { withBatchIds } from '../../catalogue/stock/batches.ts';
import {
  lockStock,
  mainGodownId,
  move,
  saveStock,
  type Source,
  type StockBook,
} from '../../catalogue/stock/book.ts';
import { receive } from '../../catalogue/stock/godown.ts';
import { freeLots } from '../../catalogue/stock/picking.ts';
import { productIn } from '../../catalogue/stock/stock.ts';

interface Goods {
  productId: string;
  qty: number;
  batch?: BatchDetails | null;
}

type InBatch = Pick<LotQty, 'productId' | 'batchId' | 'qty'>;

function byBatch(lots: readonly InBatch[]): InBatch[] {
  return groupsOf(lots, ({ productId, batchId }) => `${productId} ${batchId}`).map((same) => ({
    productId: same[0].productId,
    batchId: same[0].batchId,
    qty: addQuantities(...same.map(({ qty }) => qty)),
  }));
}

/** The change that a document's movements have made so far, by lot. */
export function movedBy({ db }: Scope, sourceId: string): Promise<LotQty[]> {
  const { productId, placeId, batchId, condition } = stockMovements;
  return db
    .select({ productId, placeId, batchId, condition, qty: sql<number>`sum(on_hand_change)` })
    .from(stockMovements)
    .where(and(eq(stockMovements.sourceId, sourceId), sql`source_kind <> 'order'`))
    .groupBy(productId, placeId, batchId, condition);
}

/** Locks the products of every list given. */
export function lockGoods(scope: Scope, ...lists: (readonly { productId: string }[])[]): Promise<StockBook> {
  return lockStock(scope, [...new Set(lists.flat().map(({ productId }) => productId))]);
}

/** Free goods of that very batch, those in the document's own place first. Damaged ones are not taken for them. */
function takeAway(
  book: StockBook,
  source: Source,
  { productId, batchId, placeId, qty }: Omit<LotQty, 'condition'>,
): void {
  const lots = freeLots(book, productId)
    .filter((lot) => lot.batchId === batchId && lot.condition !== 'damaged')
    .sort((a, b) => Number(b.placeId === placeId) - Number(a.placeId === placeId));
  const { drawn, missing } = draw(lots, qty);
  if (missing > 0)
    throw refusePurchase.goods_already_gone({ name: productIn(book.products, productId).name, qty: missing });
  for (const lot of drawn) move(book, source, 'receipt_undone', lot, { onHand: -lot.qty });
}

/** Only the difference moves, so a price can be corrected after the goods are sold. */
export async function restock(
  book: StockBook,
  source: Source & { placeId?: string | null },
  goods: readonly Goods[],
): Promise<void> {
  const { placeId: named, ...document } = source;
  const placeId = named ?? mainGodownId(book.scope);
  const before = (await movedBy(book.scope, source.sourceId)).map((lot) => ({ ...lot, qty: -lot.qty }));
  const changes = byBatch([...(await withBatchIds(book, goods)), ...before]).map((change) => ({
    ...change,
    placeId,
  }));
  for (const change of changes) if (change.qty < 0) takeAway(book, document, { ...change, qty: -change.qty });
  await receive(
    book,
    document,
    changes.filter(({ qty }) => qty > 0),
  );
}

/** What a bill and its receipts have put in stock between them. */
export async function broughtBy(scope: Scope, documents: readonly { id: string }[]): Promise<InBatch[]> {
  const lots = await Promise.all(documents.map(({ id }) => movedBy(scope, id)));
  return byBatch(lots.flat()).filter(({ qty }) => qty > 0);
}

/** Goods that were received with no batch take the one on their bill, and so its expiry, as far as they are still free. */
export async function giveBilledBatches(
  book: StockBook,
  billId: string,
  billed: readonly Goods[],
  receipts: readonly { id: string; number: string }[],
): Promise<void> {
  const unbatched = (await broughtBy(book.scope, receipts)).filter(({ batchId }) => !batchId);
  const batched = billed.filter(
    (line) => line.batch && unbatched.some((lot) => lot.productId === line.productId),
  );
  if (batched.length === 0) return;
  const brought = await broughtBy(book.scope, [{ id: billId }, ...receipts]);
  const lacking = (await withBatchIds(book, batched)).map(({ productId, batchId, qty }) => {
    const there = brought.filter((lot) => lot.batchId === batchId);
    return { productId, batchId, qty: draw(there, qty).missing };
  });
  for (const { id, number } of receipts) {
    const source = { sourceKind: 'goods_receipt', sourceId: id, sourceNumber: number } as const;
    for (const { productId, batchId, qty } of await broughtBy(book.scope, [{ id }])) {
      if (batchId) continue;
      const free = freeLots(book, productId).filter((lot) => !lot.batchId);
      const ofProduct = lacking.filter((line) => line.productId === productId);
      for (const line of draw(ofProduct, qty).drawn)
        for (const lot of draw(free, line.qty).drawn) {
          move(book, source, 'exchanged', lot, { onHand: -lot.qty });
          move(book, source, 'exchanged', { ...lot, batchId: line.batchId }, { onHand: lot.qty });
        }
    }
  }
  await saveStock(book);
}
