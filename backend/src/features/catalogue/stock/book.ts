// The only code that changes stock. Movements are worked on the locked levels in memory, and then saved together.
import { type MovementKind, refuseStock, type SourceKind } from '@pedhi/core/api/catalogue/stock';
import { refuse } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { addQuantities, fitsUnit, MAX_QUANTITY } from '@pedhi/core/rules/quantity';
import {
  freeOf,
  hasExpired,
  type Level,
  type Lot,
  lotKey,
  type PlaceKind,
} from '@pedhi/core/rules/stock-lots';
import { inArray } from 'drizzle-orm';
import { batches, places, type stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { dropEmptyLevels, insertMovements, selectLevels, writeLevels, writeStock } from './book-queries.ts';
import { type LockedProducts, lockProducts, productIn, readProducts } from './stock.ts';

export type BatchRow = typeof batches.$inferSelect;

/** The stock of some products, locked until the transaction ends. It stays current, so verbs can follow one another. */
export interface StockBook {
  scope: Scope;
  products: LockedProducts;
  /** By product. */
  levels: Map<string, Level[]>;
  batches: Map<string, BatchRow>;
  placeKinds: Map<string, PlaceKind>;
  unsaved: { movements: (typeof stockMovements.$inferInsert)[]; levels: Set<Level> };
}

/** The document behind some movements. */
export interface Source {
  sourceKind: SourceKind;
  sourceId: string;
  /** Shown in the stock history. An order's is looked up. */
  sourceNumber?: string | null;
  /** The order, or else the typed invoice, whose goods these are. */
  orderId?: string;
  invoiceId?: string;
  reason?: string | null;
  /** Today, unless the document is dated earlier. */
  day?: Day;
}

export function mainGodownId({ business }: Scope): string {
  return business.id;
}

export function levelsOf(book: StockBook, productId: string): Level[] {
  return book.levels.get(productId) ?? [];
}

export function batchOf(book: StockBook, { batchId }: { batchId?: string | null }): BatchRow | undefined {
  return batchId ? book.batches.get(batchId) : undefined;
}

export function isExpired(
  book: StockBook,
  lot: { batchId?: string | null },
  day = book.scope.today,
): boolean {
  return hasExpired(batchOf(book, lot)?.expiresOn, day);
}

export function levelOf(book: StockBook, lot: Lot): Level {
  const { productId, placeId, batchId, condition } = lot;
  const levels = levelsOf(book, productId);
  const known = levels.find((level) => lotKey(level) === lotKey(lot));
  if (known) return known;
  const level = { productId, placeId, batchId, condition, onHand: 0, reserved: 0 };
  book.levels.set(productId, [...levels, level]);
  return level;
}

/** One movement. A lot that had nothing on hand must have been through `readLots`. */
export function move(
  book: StockBook,
  source: Source,
  kind: MovementKind,
  lot: Lot,
  { onHand = 0, reserved = 0 }: { onHand?: number; reserved?: number },
): void {
  if (onHand === 0 && reserved === 0) return;
  const { actor, now, today } = book.scope;
  const { productId, placeId, batchId, condition } = lot;
  const product = productIn(book.products, productId);
  if (!fitsUnit(onHand, product.unit) || !fitsUnit(reserved, product.unit))
    throw refuse.whole_quantity_needed({ name: product.name });

  const level = levelOf(book, lot);
  level.onHand = addQuantities(level.onHand, onHand);
  level.reserved = addQuantities(level.reserved, reserved);
  const isForSale = condition === 'saleable' && book.placeKinds.get(placeId) === 'godown';
  const qty = isForSale ? freeOf({ onHand, reserved }) : 0;
  product.stock = addQuantities(product.stock, qty);
  if (kind === 'received' && Math.max(product.stock, level.onHand) > MAX_QUANTITY)
    throw refuseStock.stock_too_large({ name: product.name });

  book.unsaved.levels.add(level);
  book.unsaved.movements.push({
    ...source,
    kind,
    productId,
    placeId,
    batchId,
    condition,
    onHandChange: onHand,
    reservedChange: reserved,
    qty,
    stockAfter: product.stock,
    createdBy: actor?.userId,
    day: source.day ?? today,
    at: now,
  });
}

/** What an order holds stays with it, and is exchanged when the order is billed or leaves. */
function setAsideExpired(book: StockBook, levels: Level[]): void {
  for (const level of levels) {
    if (!level.batchId || level.condition !== 'saleable' || !isExpired(book, level)) continue;
    const source = { sourceKind: 'expiry', sourceId: level.batchId } as const;
    const qty = freeOf(level);
    move(book, source, 'set_aside', level, { onHand: -qty });
    move(book, source, 'set_aside', { ...level, condition: 'expired' }, { onHand: qty });
  }
}

async function openBook(
  scope: Scope,
  productIds: string[],
  read: (scope: Scope, ids: string[]) => Promise<LockedProducts>,
): Promise<StockBook> {
  const reading = read(scope, productIds);
  const readingLevels = selectLevels(scope.db, { productIds });
  // They share a round trip. If the lock times out both fail, and the lock's fault is the one to tell.
  await Promise.allSettled([reading, readingLevels]);
  const [locked, rows] = [await reading, await readingLevels];
  const book: StockBook = {
    scope,
    products: locked,
    levels: new Map(),
    batches: new Map(),
    placeKinds: new Map([[mainGodownId(scope), 'godown']]),
    unsaved: { movements: [], levels: new Set() },
  };
  for (const { level, placeKind, batch } of rows) {
    book.levels.set(level.productId, [...levelsOf(book, level.productId), level]);
    book.placeKinds.set(level.placeId, placeKind);
    if (batch?.id) book.batches.set(batch.id, batch);
  }
  setAsideExpired(book, [...book.levels.values()].flat());
  return book;
}

/** Lock all the products a transaction needs in one call: after its customer and order, before any counter. */
export function lockStock(scope: Scope, productIds: string[]): Promise<StockBook> {
  return openBook(scope, productIds, lockProducts);
}

/** A look that waits for no sale, for pricing a draft. Such a book is never saved. */
export function peekAtStock(scope: Scope, productIds: string[]): Promise<StockBook> {
  return openBook(scope, productIds, readProducts);
}

/** Learns the places and batches that the book has not met. An unknown one is a 404, and a closed place is refused. */
export async function readLots(
  book: StockBook,
  lots: readonly { productId: string; placeId?: string | null; batchId?: string | null }[],
): Promise<void> {
  const { db } = book.scope;
  const unknown = (ids: (string | null | undefined)[], known: Map<string, unknown>): string[] => [
    ...new Set(ids.flatMap((id) => (id && !known.has(id) ? id : []))),
  ];
  const placeIds = unknown(
    lots.map(({ placeId }) => placeId),
    book.placeKinds,
  );
  const batchIds = unknown(
    lots.map(({ batchId }) => batchId),
    book.batches,
  );
  // Shared, so that a place cannot be closed while goods are being put in it.
  if (placeIds.length > 0)
    for (const place of await db.select().from(places).where(inArray(places.id, placeIds)).for('share')) {
      if (place.archived) throw refuseStock.place_closed({ name: place.name });
      book.placeKinds.set(place.id, place.kind);
    }
  if (batchIds.length > 0)
    for (const batch of await db.select().from(batches).where(inArray(batches.id, batchIds)))
      book.batches.set(batch.id, batch);
  for (const lot of lots) {
    if (lot.placeId && !book.placeKinds.has(lot.placeId)) throw refuse.not_found();
    if (lot.batchId && batchOf(book, lot)?.productId !== lot.productId) throw refuse.not_found();
  }
}

/** Writes the movements made so far, in one round trip. */
export async function saveStock(book: StockBook): Promise<void> {
  const { scope, unsaved } = book;
  setAsideExpired(book, [...unsaved.levels]);
  const { movements } = unsaved;
  if (movements.length === 0) return;
  book.unsaved = { movements: [], levels: new Set() };

  const levels = [...unsaved.levels];
  const emptied = levels.filter(({ onHand }) => onHand === 0).map(({ productId }) => productId);
  const ids = [...new Set(movements.filter(({ qty }) => qty !== 0).map(({ productId }) => productId))];
  const byId = Object.fromEntries(ids.map((id) => [id, productIn(book.products, id).stock]));
  await Promise.all([
    writeLevels(scope.db, levels),
    emptied.length > 0 && dropEmptyLevels(scope.db, emptied),
    ids.length > 0 && writeStock(scope.db, { ids, byId }),
    insertMovements(scope.db, movements),
  ]);
}
