// Brings stock to what a count has found.
import { type BatchDetails, refuseStock } from '@pedhi/core/api/catalogue/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { type Condition, draw, type Level, type Lot, lotKey } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, inArray } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import { withBatchIds } from './batches.ts';
import {
  isExpired,
  levelOf,
  mainGodownId,
  move,
  readLots,
  saveStock,
  type Source,
  type StockBook,
} from './book.ts';
import { lotsOfProduct, moveHold, ofOrder } from './holds.ts';
import { isOfKind, requireGoods } from './picking.ts';
import { productIn } from './stock.ts';

export interface CountedLot {
  productId: string;
  placeId?: string | null;
  batchId?: string | null;
  batch?: BatchDetails | null;
  condition?: Condition;
  /** All that is on the shelf, whether or not an order holds it. */
  counted: number;
  /** What the books had on hand when the counter was shown them. */
  expected?: number;
}

/** Orders that held goods which are not there are given others. With none to give, the count is refused. */
async function freeFromHolds(book: StockBook, level: Level, qty: number): Promise<void> {
  const { held } = await lotsOfProduct(book.scope, level.productId);
  const newestFirst = held.filter((hold) => lotKey(hold) === lotKey(level)).reverse();
  const { name } = productIn(book.products, level.productId);
  const refusal = refuseStock.counted_below_held({ name, held: level.reserved });
  for (const hold of draw(newestFirst, qty).drawn) {
    // The lot's free goods are hidden while the hold moves, so that the goods which one order gives up are not picked for
    // the next.
    const { onHand } = level;
    level.onHand = level.reserved;
    const { shortages } = moveHold(book, hold);
    level.onHand = onHand;
    if (shortages.length > 0) throw refusal;
  }
}

/** Sets what is on hand in each lot. Lines of one lot add up, as when it lies on two shelves. */
export async function count(book: StockBook, source: Source, lines: readonly CountedLot[]): Promise<void> {
  const batched = await withBatchIds(book, lines);
  await readLots(book, batched);
  const lots = batched.map((line) => ({
    ...line,
    placeId: line.placeId ?? mainGodownId(book.scope),
    condition: line.condition ?? (isExpired(book, line) ? 'expired' : 'saleable'),
  }));
  const findings = groupsOf(lots, lotKey).map((same) => {
    const level = levelOf(book, same[0]);
    const moved = same.some(({ expected = level.onHand }) => expected !== level.onHand);
    return { level, moved, counted: addQuantities(...same.map(({ counted }) => counted)) };
  });

  const names = findings.flatMap(({ level, moved }) =>
    moved ? productIn(book.products, level.productId).name : [],
  );
  if (names.length > 0) throw refuseStock.moved_since_counted({ names: [...new Set(names)] });

  // Surpluses and the loss of free goods come first, so that a hold moves only to goods that are really there.
  for (const { level, counted } of findings)
    move(book, source, 'count', level, {
      onHand: addQuantities(Math.max(counted, level.reserved), -level.onHand),
    });
  for (const { level, counted } of findings.filter((found) => found.counted < found.level.onHand)) {
    const missing = addQuantities(level.onHand, -counted);
    await saveStock(book);
    await freeFromHolds(book, level, missing);
    move(book, source, 'count', level, { onHand: -missing });
  }
  await saveStock(book);
}

/** A surplus at a count is first taken to be goods refused at a door that still await approval. This frees those goods. */
async function freeRefusedGoods(book: StockBook, productId: string, surplus: number): Promise<void> {
  const { held, broughtBack } = await lotsOfProduct(book.scope, productId);
  const back = held.filter(
    (hold) => broughtBack.has(hold.saleId) && isOfKind(book, hold, { productId, qty: 0 }),
  );
  if (back.length === 0) return;
  const saleIds = back.map(({ saleId }) => saleId);
  const delivered = await book.scope.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(inArray(orders.id, saleIds), inArray(orders.status, ['delivered', 'returned'])));
  const refused = back.filter((hold) => delivered.some(({ id }) => id === hold.saleId));
  for (const lot of draw(refused, surplus).drawn)
    move(book, ofOrder(lot.saleId), 'returned', lot, { reserved: -lot.qty });
}

/** Sets what is free to sell over all godowns. A loss falls on the earliest expiry, and a surplus has no batch. */
export async function countFree(
  book: StockBook,
  source: Source,
  productId: string,
  free: number,
): Promise<void> {
  const surplus = (): number => addQuantities(free, -productIn(book.products, productId).stock);
  const isAnyHeld = book.levels.get(productId)?.some(({ reserved }) => reserved > 0);
  if (surplus() > 0 && isAnyHeld) await freeRefusedGoods(book, productId, surplus());
  const unbatched: Lot = {
    productId,
    placeId: mainGodownId(book.scope),
    batchId: null,
    condition: 'saleable',
  };
  if (surplus() >= 0) move(book, source, 'count', unbatched, { onHand: surplus() });
  else
    for (const lot of requireGoods(book, [{ productId, qty: -surplus() }]).flatMap(({ lots }) => lots))
      move(book, source, 'count', lot, { onHand: -lot.qty });
  await saveStock(book);
}
