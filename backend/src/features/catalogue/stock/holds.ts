// Which lots a sale holds or has sent out, read from its movements, and how a hold moves to other lots.
import type { Shortage } from '@pedhi/core/api/catalogue/stock';
import type { LotQty } from '@pedhi/core/rules/stock-lots';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { isExpired, move, saveStock, type Source, type StockBook } from './book.ts';
import { mrpOf, pickGoods } from './picking.ts';

/** Goods of an order or of a typed invoice. */
export interface SaleLot extends LotQty {
  saleId: string;
}

export interface SaleLots {
  /** On hand, and reserved for the sale. */
  held: SaleLot[];
  /** With the customer, or on the way. */
  gone: SaleLot[];
  /** Whether any of it has left and been brought back. */
  broughtBack: Set<string>;
}

export const ofOrder = (orderId: string): Source => ({ sourceKind: 'order', sourceId: orderId, orderId });

export function ofInvoice({ id, number }: { id: string; number: string }): Source & { invoiceId: string } {
  return { sourceKind: 'invoice', sourceId: id, sourceNumber: number, invoiceId: id };
}

async function readSaleLots({ db }: Scope, which: SQL | undefined): Promise<SaleLots> {
  const { productId, placeId, batchId, orderId, invoiceId, kind, onHandChange, reservedChange } =
    stockMovements;
  const rows = await db
    .select({
      saleId: sql<string>`coalesce(${orderId}, ${invoiceId})`,
      productId,
      placeId,
      batchId,
      held: sql<number>`sum(${reservedChange})`,
      gone: sql<number>`coalesce(-sum(${onHandChange}) filter (where ${kind} in ('sent', 'brought_back', 'returned')), 0)`,
      cameBack: sql<boolean>`bool_or(${kind} = 'brought_back')`,
    })
    .from(stockMovements)
    .where(which)
    .groupBy(orderId, invoiceId, productId, placeId, batchId)
    .orderBy(sql`min(${stockMovements.seq})`);
  const lotsBy = (figure: 'held' | 'gone'): SaleLot[] =>
    rows
      .filter((row) => row[figure] > 0)
      .map((row) => ({
        saleId: row.saleId,
        productId: row.productId,
        placeId: row.placeId,
        batchId: row.batchId,
        condition: 'saleable',
        qty: row[figure],
      }));
  const broughtBack = new Set(rows.filter(({ cameBack }) => cameBack).map(({ saleId }) => saleId));
  return { held: lotsBy('held'), gone: lotsBy('gone'), broughtBack };
}

/** A count can move what an order holds, so read this under the lock of its products before acting on it. */
export function lotsOfOrders(scope: Scope, orderIds: string[]): Promise<SaleLots> {
  return readSaleLots(scope, sql`${stockMovements.orderId} = any(${sql.param(orderIds)})`);
}

export function lotsOfInvoice(scope: Scope, invoiceId: string): Promise<SaleLots> {
  return readSaleLots(scope, eq(stockMovements.invoiceId, invoiceId));
}

/** It reads the product's whole history, so it is for rare cases. */
export function lotsOfProduct(scope: Scope, productId: string): Promise<SaleLots> {
  return readSaleLots(scope, and(eq(stockMovements.productId, productId), isNotNull(stockMovements.orderId)));
}

/**
 * Holds other free goods for the order in place of these, which are left free. A hold in a van stays in that van.
 * It gives the new lots, or the shortages and changes nothing.
 */
export function moveHold(
  book: StockBook,
  hold: SaleLot,
  soldAt?: number,
): { lots: SaleLot[]; shortages: Shortage[] } {
  const { saleId, productId, qty } = hold;
  const placeId = book.placeKinds.get(hold.placeId) === 'van' ? hold.placeId : null;
  // With the order's price unknown, only goods with an MRP at least as high are sure to bear it.
  const wanted = { productId, qty, placeId, soldAt: soldAt ?? mrpOf(book, hold) };
  const { picked, shortages } = pickGoods(book, [wanted]);
  if (shortages.length > 0) return { lots: [hold], shortages };
  const lots = picked.flatMap((line) => line.lots).map((lot) => ({ ...lot, saleId }));
  move(book, ofOrder(saleId), 'exchanged', hold, { reserved: -qty });
  for (const lot of lots) move(book, ofOrder(saleId), 'exchanged', lot, { reserved: lot.qty });
  return { lots, shortages };
}

/** Gives fresh goods, where there are enough, to the orders that hold expired ones. */
export async function exchangeExpiredHolds(book: StockBook): Promise<void> {
  for (const [productId, levels] of book.levels) {
    if (!levels.some((level) => level.reserved > 0 && isExpired(book, level))) continue;
    for (const hold of (await lotsOfProduct(book.scope, productId)).held)
      if (isExpired(book, hold)) moveHold(book, hold);
  }
  await saveStock(book);
}
