// What other features do to stock that is no sale's: receive it, take it out, move it and set it aside.
import { refuseBatch } from '@pedhi/core/api/catalogue/batches';
import type { BatchDetails, MovementKind } from '@pedhi/core/api/catalogue/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { type Condition, lotKey, type LotQty } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import type { Scope } from '../../../db/scope.ts';
import { withBatchIds } from './batches.ts';
import {
  batchOf,
  isExpired,
  lockStock,
  mainGodownId,
  move,
  readLots,
  saveStock,
  type Source,
  type StockBook,
} from './book.ts';
import { exchangeExpiredHolds } from './holds.ts';
import { requireGoods, type WantedGoods } from './picking.ts';

export interface IncomingGoods {
  productId: string;
  qty: number;
  /** The main godown, unless named. */
  placeId?: string | null;
  /** A known batch, or the details of one that may be new. */
  batchId?: string | null;
  batch?: BatchDetails | null;
  condition?: Condition;
}

async function lotsFor(book: StockBook, lines: readonly IncomingGoods[]): Promise<LotQty[]> {
  const lots = (await withBatchIds(book, lines)).map(({ productId, placeId, batchId, condition, qty }) => ({
    productId,
    placeId: placeId ?? mainGodownId(book.scope),
    batchId,
    condition: condition ?? 'saleable',
    qty,
  }));
  await readLots(book, lots);
  return lots;
}

/** Goods come in. It gives the lot of each line. Those already past their expiry are set aside at once. */
export async function receive(
  book: StockBook,
  source: Source,
  lines: readonly IncomingGoods[],
  kind: Extract<MovementKind, 'received' | 'opening' | 'returned'> = 'received',
): Promise<LotQty[]> {
  const lots = await lotsFor(book, lines);
  for (const same of groupsOf(lots, lotKey))
    move(book, source, kind, same[0], { onHand: addQuantities(...same.map(({ qty }) => qty)) });
  await saveStock(book);
  await exchangeExpiredHolds(book);
  return lots;
}

/** The first stock of products that have never had any. */
export async function openStock(scope: Scope, lines: readonly IncomingGoods[]): Promise<void> {
  if (lines.length === 0) return;
  const book = await lockStock(scope, [...new Set(lines.map(({ productId }) => productId))]);
  const lots = await lotsFor(book, lines);
  for (const lot of lots)
    move(book, { sourceKind: 'opening', sourceId: lot.productId }, 'opening', lot, { onHand: lot.qty });
  await saveStock(book);
}

/** Whoever names an expired batch, and no condition, means its expired goods. */
async function pickNamed<Line extends WantedGoods>(
  book: StockBook,
  lines: readonly Line[],
): Promise<(Line & { lots: LotQty[] })[]> {
  await readLots(book, lines);
  return requireGoods(
    book,
    lines.map((line) => ({
      ...line,
      condition: line.condition ?? (isExpired(book, line) ? 'expired' : 'saleable'),
    })),
  );
}

/**
 * Free goods leave for good, other than by a sale: written off, sent back to their supplier, or never really received.
 * It gives the lots of each line, or refuses naming what is short.
 */
export async function takeOut<Line extends WantedGoods>(
  book: StockBook,
  source: Source,
  kind: Extract<MovementKind, 'write_off' | 'sent_back' | 'receipt_undone'>,
  lines: readonly Line[],
): Promise<(Line & { lots: LotQty[] })[]> {
  const picked = await pickNamed(book, lines);
  for (const lot of picked.flatMap(({ lots }) => lots)) move(book, source, kind, lot, { onHand: -lot.qty });
  await saveStock(book);
  return picked;
}

/** Free goods go from one place to another, in the same batch and condition. */
export async function transfer(
  book: StockBook,
  source: Source,
  { fromPlaceId, toPlaceId }: { fromPlaceId: string; toPlaceId: string },
  lines: readonly WantedGoods[],
): Promise<LotQty[]> {
  const picked = await pickNamed(
    book,
    lines.map((line) => ({ ...line, placeId: fromPlaceId })),
  );
  const leaving = picked.flatMap(({ lots }) => lots);
  const arriving = leaving.map((lot) => ({ ...lot, placeId: toPlaceId }));
  await readLots(book, arriving);
  for (const lot of leaving) move(book, source, 'transfer', lot, { onHand: -lot.qty });
  for (const lot of arriving) move(book, source, 'transfer', lot, { onHand: lot.qty });
  await saveStock(book);
  return arriving;
}

/** Free goods stay where they are, in another condition. */
export async function setAside(
  book: StockBook,
  source: Source,
  lines: readonly WantedGoods[],
  condition: Condition,
): Promise<void> {
  for (const lot of (await pickNamed(book, lines)).flatMap(({ lots }) => lots)) {
    if (lot.condition === condition) continue;
    if (condition === 'saleable' && isExpired(book, lot))
      throw refuseBatch.batch_expired({ number: batchOf(book, lot)?.number ?? '' });
    move(book, source, 'set_aside', lot, { onHand: -lot.qty });
    move(book, source, 'set_aside', { ...lot, condition }, { onHand: lot.qty });
  }
  await saveStock(book);
}
