// What a sale does to stock: goods are reserved, released, sent out, brought back undelivered and taken back.
import { refuseStock } from '@pedhi/core/api/catalogue/stock';
import type { Day } from '@pedhi/core/rules/calendar';
import { type Condition, draw, type LotQty } from '@pedhi/core/rules/stock-lots';
import { and, eq, inArray } from 'drizzle-orm';
import { places } from '../../../db/schema/stock.ts';
import { isExpired, mainGodownId, move, readLots, saveStock, type Source, type StockBook } from './book.ts';
import { lotsOfInvoice, lotsOfOrders, moveHold, ofOrder, type SaleLot } from './holds.ts';
import { requireGoods, type WantedGoods } from './picking.ts';
import { productIn } from './stock.ts';

export type OrderedGoods = WantedGoods & { orderId: string };

export interface GoodsBack {
  productId: string;
  qty: number;
  /** Saleable, unless named. */
  condition?: Condition;
  /** Where they left from, unless named. */
  placeId?: string | null;
  /** Taken first, of the batches that the sale sent out. */
  batchId?: string | null;
}

/** Holds goods for orders, or refuses naming what is short. Many calls can share one `saveStock`, which must follow. */
export function reserve(book: StockBook, lines: readonly OrderedGoods[]): void {
  for (const { orderId, lots } of requireGoods(book, lines))
    for (const lot of lots) move(book, ofOrder(orderId), 'reserved', lot, { reserved: lot.qty });
}

/** Frees whatever these orders still hold, so a repeat frees nothing. `returned` is for goods turned away at the door. */
export async function release(
  book: StockBook,
  orderIds: string[],
  kind: 'released' | 'returned',
): Promise<void> {
  for (const lot of (await lotsOfOrders(book.scope, orderIds)).held)
    move(book, ofOrder(lot.saleId), kind, lot, { reserved: -lot.qty });
  await saveStock(book);
}

/** Exchanges each hold that has expired by that day for fresh goods. Those that cannot be come back as `stale`. */
export function freshen(
  book: StockBook,
  held: SaleLot[],
  lines: readonly OrderedGoods[],
  day: Day,
): { lots: SaleLot[]; stale: SaleLot[] } {
  const stale: SaleLot[] = [];
  const lots = held.flatMap((hold) => {
    if (!isExpired(book, hold, day)) return hold;
    const own = lines.filter(
      ({ orderId, productId }) => orderId === hold.saleId && productId === hold.productId,
    );
    const moved = moveHold(book, hold, Math.max(0, ...own.map(({ soldAt = 0 }) => soldAt)));
    if (moved.shortages.length > 0) stale.push(hold);
    return moved.lots;
  });
  return { lots, stale };
}

export function refuseStale(book: StockBook, [hold]: SaleLot[]): void {
  if (hold) throw refuseStock.held_goods_expired({ name: productIn(book.products, hold.productId).name });
}

/** The goods that these orders hold leave. Expired ones refuse it, unless the goods are known to have `gone` already. */
export async function sendOut(
  book: StockBook,
  lines: readonly OrderedGoods[],
  { day = book.scope.today, gone = false }: { day?: Day; gone?: boolean } = {},
): Promise<void> {
  const { held } = await lotsOfOrders(book.scope, [...new Set(lines.map(({ orderId }) => orderId))]);
  const { lots, stale } = freshen(book, held, lines, day);
  if (!gone) refuseStale(book, stale);
  for (const lot of lots)
    move(book, { ...ofOrder(lot.saleId), day }, 'sent', lot, { onHand: -lot.qty, reserved: -lot.qty });
  await saveStock(book);
}

/** Free goods leave at once, as over a counter. Pick them with `requireGoods`, before the invoice takes its number. */
export async function sell(book: StockBook, source: Source, lots: readonly LotQty[]): Promise<void> {
  for (const lot of lots) move(book, source, 'sent', lot, { onHand: -lot.qty });
  await saveStock(book);
}

/** Goods are back on hand. Where their place has been closed since, they go on to the main godown. */
async function putBack(
  book: StockBook,
  source: Source,
  kind: 'brought_back' | 'returned',
  lots: (LotQty & { toPlaceId?: string | null })[],
): Promise<void> {
  const unmet = lots.map(({ placeId }) => placeId).filter((id) => !book.placeKinds.has(id));
  const isClosed = and(inArray(places.id, unmet), eq(places.archived, true));
  const closed = unmet.length > 0 ? await book.scope.db.select().from(places).where(isClosed) : [];
  for (const { id, kind: placeKind } of closed) book.placeKinds.set(id, placeKind);
  await readLots(book, [...lots, ...lots.map((lot) => ({ ...lot, placeId: lot.toPlaceId }))]);

  for (const lot of lots) {
    const change = (qty: number): { onHand: number; reserved: number } => ({
      onHand: qty,
      reserved: kind === 'brought_back' ? qty : 0,
    });
    // Goods first return to the lot that they left, and only then are transferred, so that a sale's movements show which
    // lots are still out.
    move(book, source, kind, lot, change(lot.qty));
    const placeId =
      lot.toPlaceId ?? (closed.some(({ id }) => id === lot.placeId) ? mainGodownId(book.scope) : lot.placeId);
    if (placeId === lot.placeId) continue;
    move(book, source, 'transfer', lot, change(-lot.qty));
    move(book, source, 'transfer', { ...lot, placeId }, change(lot.qty));
  }
  await saveStock(book);
}

/** Finds returning goods among those that left, the last to be picked first. No more comes back than went. */
function lotsComingBack(
  gone: SaleLot[],
  goods: readonly GoodsBack[],
): (LotQty & { toPlaceId?: string | null })[] {
  const pool = [...gone].reverse();
  return goods.flatMap(({ productId, qty, batchId, placeId, condition = 'saleable' }) => {
    const lots = pool
      .filter((lot) => lot.productId === productId)
      .sort((a, b) => Number(b.batchId === batchId) - Number(a.batchId === batchId));
    return draw(lots, qty).drawn.map((lot) => ({ ...lot, condition, toPlaceId: placeId }));
  });
}

/**
 * Goods that were not delivered, or all of the order's, are on hand again and still held for it. So a count that
 * finds them finds no surplus, and `release` or the next trip takes them from there.
 */
export async function bringBack(
  book: StockBook,
  orderId: string,
  goods: readonly Pick<GoodsBack, 'productId' | 'qty' | 'batchId'>[] | 'all',
  day?: Day,
): Promise<void> {
  const { gone } = await lotsOfOrders(book.scope, [orderId]);
  await putBack(
    book,
    { ...ofOrder(orderId), day },
    'brought_back',
    goods === 'all' ? gone : lotsComingBack(gone, goods),
  );
}

/** Goods that a customer had, or all of them, come back in their own batches. The source names the order or typed invoice. */
export async function takeBack(
  book: StockBook,
  source: Source & ({ orderId: string } | { invoiceId: string }),
  goods: readonly GoodsBack[] | 'all',
): Promise<LotQty[]> {
  const { orderId, invoiceId = '' } = source;
  const { gone } = await (orderId
    ? lotsOfOrders(book.scope, [orderId])
    : lotsOfInvoice(book.scope, invoiceId));
  const lots = goods === 'all' ? gone : lotsComingBack(gone, goods);
  await putBack(book, source, 'returned', lots);
  return lots;
}
