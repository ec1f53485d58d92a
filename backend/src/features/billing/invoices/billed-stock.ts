// The stock behind an invoice: which batches each line bills, and that no line is billed above its MRP.
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import type { BilledBatch, BlankInvoice } from '@pedhi/core/api/billing/invoices';
import { refuseStock } from '@pedhi/core/api/catalogue/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import {
  byExpiry,
  choosiestFirst,
  drawFittest,
  hasExpired,
  type LotQty,
  unitPriceWithTax,
} from '@pedhi/core/rules/stock-lots';
import { groupsByKey, groupsOf } from '@pedhi/core/rules/tax-sums';
import { inArray } from 'drizzle-orm';
import { batches } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { type BatchRow, readLots, type StockBook } from '../../catalogue/stock/book.ts';
import { lotsOfOrders } from '../../catalogue/stock/holds.ts';
import { requireGoods } from '../../catalogue/stock/picking.ts';
import { productIn, type ProductRow } from '../../catalogue/stock/stock.ts';
import type { OrderLineRow, OrderRow } from '../../selling/orders/orders.ts';
import type { Draft } from './drafts.ts';

type Batches = ReadonlyMap<string | null, BatchRow>;

function asBilled(lots: readonly LotQty[], known: Batches): BilledBatch[] {
  return groupsOf(lots, ({ batchId }) => batchId ?? '').flatMap((same) => {
    const batch = known.get(same[0].batchId);
    if (!batch) return [];
    const { id: batchId, number, mrp, expiresOn } = batch;
    return { batchId, number, mrp, expiresOn, qty: addQuantities(...same.map(({ qty }) => qty)) };
  });
}

export interface OrdersBatches {
  known: Batches;
  /** By order and product, earliest expiry first. */
  pools: Map<string, LotQty[]>;
  /** The orders whose goods have not left. */
  waiting: Set<string>;
}

/** The batches that the orders hold or, once they have left, that the customer has. */
export async function batchesOfOrders(scope: Scope, orders: readonly OrderRow[]): Promise<OrdersBatches> {
  const { held, gone } = await lotsOfOrders(
    scope,
    orders.map(({ id }) => id),
  );
  const waiting = new Set(
    orders.filter(({ status }) => ['confirmed', 'scheduled'].includes(status)).map(({ id }) => id),
  );
  const lots = [...gone, ...held.filter(({ saleId }) => waiting.has(saleId))];
  const batchIds = [...new Set(lots.flatMap(({ batchId }) => batchId ?? []))];
  if (batchIds.length === 0) return { known: new Map(), pools: new Map(), waiting };

  const rows = await scope.db.select().from(batches).where(inArray(batches.id, batchIds));
  const known: Batches = new Map(rows.map((batch) => [batch.id, batch]));
  lots.sort((a, b) => byExpiry(known.get(a.batchId), known.get(b.batchId)));
  const pools = groupsByKey(lots, ({ saleId, productId }) => saleId + productId);
  return { known, pools, waiting };
}

/** Shares the batches among their orders' lines. */
export function withOrdersBatches<Line extends OrderLineRow>(
  scope: Scope,
  { known, pools, waiting }: OrdersBatches,
  lines: readonly Line[],
): (Line & { batches: BilledBatch[] })[] {
  const billed = lines.map((line) => ({
    ...line,
    batches: [] as BilledBatch[],
    soldAt: unitPriceWithTax(line),
  }));
  if (known.size === 0) return billed;
  for (const line of choosiestFirst(billed)) {
    const pool = pools.get(line.orderId + line.productId) ?? [];
    line.batches = asBilled(drawFittest(pool, line, ({ batchId }) => known.get(batchId)?.mrp).drawn, known);
    if (waiting.has(line.orderId) && line.batches.some(({ expiresOn }) => hasExpired(expiresOn, scope.today)))
      throw refuseStock.held_goods_expired({ name: line.name });
  }
  return billed;
}

/** Chooses the goods that a typed invoice takes from stock, or refuses naming what is short. It moves nothing. */
export async function pickTypedGoods(
  book: StockBook,
  draft: Draft,
  { placeId, lines: typed }: BlankInvoice,
): Promise<{ draft: Draft; lots: LotQty[] }> {
  const wanted = draft.lines.flatMap((line, position) => {
    const { productId, qty } = line;
    if (!productId) return [];
    const { name, unit } = productIn(book.products, productId);
    if (line.unit !== unit) throw refuseInvoice.not_its_unit({ name });
    return {
      position,
      productId,
      qty,
      placeId,
      batchId: typed[position]?.batchId,
      soldAt: unitPriceWithTax(line),
    };
  });
  await readLots(book, wanted);
  const picked = requireGoods(book, wanted);
  const lotsAt = new Map(picked.map(({ position, lots }) => [position, lots]));
  const lines = draft.lines.map((line, position) => ({
    ...line,
    batches: asBilled(lotsAt.get(position) ?? [], book.batches),
  }));
  return {
    draft: { ...draft, lines, fromStock: picked.length > 0 },
    lots: picked.flatMap(({ lots }) => lots),
  };
}

/** Goods with no batch, or whose batch has no MRP, go by their product's. */
export function requireWithinMrp(
  lines: Draft['lines'],
  products: ReadonlyMap<string | null, ProductRow>,
): void {
  for (const line of lines) {
    const { description, productId, qty, batches: billed } = line;
    const own = products.get(productId)?.mrp ?? Infinity;
    const limits = billed.map(({ mrp }) => mrp ?? own);
    if (addQuantities(...billed.map((batch) => batch.qty)) < qty) limits.push(own);
    const [price, mrp] = [unitPriceWithTax(line), Math.min(...limits)];
    if (price > mrp) throw refuseInvoice.above_mrp({ description, price, mrp });
  }
}
