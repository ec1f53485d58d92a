// The endpoints of stock: goods received, counts, write-offs and transfers, places, batches and history.
import { batchApi } from '@pedhi/core/api/catalogue/batches';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { cleanBarcode } from '@pedhi/core/rules/names';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { implement } from '../../../http/route.ts';
import { reachOf } from '../customers/customers.ts';
import { requireProduct } from './stock.ts';
import { changeByHand } from './by-hand.ts';
import { correctBatch } from './correct-batch.ts';
import { count, countFree } from './counts.ts';
import { receive, setAside, takeOut, transfer } from './godown.ts';
import { pageOfEntries, pageOfMovements } from './history.ts';
import { getBatch, getProductStock, lastWarningDay, pageOfBatches, pageOfStock } from './levels.ts';
import { pickList } from './pick-list.ts';
import { createPlace, listPlaces, updatePlace } from './places.ts';

const productStockHandlers = implement(stockApi, {
  receiveGoods: async (scope, { placeId, lines, note }) => ({
    products: await changeByHand(
      scope,
      { sourceKind: 'goods_receipt', reason: note, lines },
      (book, source) =>
        receive(
          book,
          source,
          lines.map((line) => ({ ...line, placeId })),
        ),
    ),
  }),

  countStock: async (scope, { id, stock, reason }) =>
    found(
      await changeByHand(scope, { sourceKind: 'count', reason, lines: [{ productId: id }] }, (book, source) =>
        countFree(book, source, id, stock),
      ),
    ),

  async writeOffStock(scope, { id, reason, ...goods }) {
    const lines = [{ ...goods, productId: id }];
    return found(
      await changeByHand(scope, { sourceKind: 'write_off', reason, lines }, (book, source) =>
        takeOut(book, source, 'write_off', lines),
      ),
    );
  },

  async getReservedStock(scope, { id }) {
    await requireProduct(scope, id);
    return found(
      await scope.db
        .select({ qty: sql<number>`coalesce(sum(${orderLines.qty}), 0)` })
        .from(orders)
        .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
        .where(and(inArray(orders.status, ['confirmed', 'scheduled']), eq(orderLines.productId, id))),
    );
  },

  async listMovements(scope, query) {
    await requireProduct(scope, query.id);
    return pageOfMovements(scope.db, { ...query, salespersonId: reachOf(scope).salespersonId });
  },

  listStockEntries: ({ db }, query) => pageOfEntries(db, query),
});

const godownHandlers = implement(godownApi, {
  listPlaces: async (scope) => ({ items: await listPlaces(scope), nextCursor: null }),

  createPlace,

  updatePlace,

  listStock: ({ db }, { show, ...query }) =>
    pageOfStock(db, {
      ...query,
      barcode: query.q && cleanBarcode(query.q),
      ...(show !== 'on_hand' && { [show]: true }),
    }),

  getProductStock: (scope, { id }) => getProductStock(scope, id),

  async listGoodsToPick(scope, { id }) {
    found(await scope.db.select({ id: orders.id }).from(orders).where(eq(orders.id, id)));
    return { items: await pickList(scope, [id]), nextCursor: null };
  },

  saveCount: async (scope, { placeId, reason, lines }) => ({
    products: await changeByHand(scope, { sourceKind: 'count', reason, lines }, (book, source) =>
      count(
        book,
        source,
        lines.map((line) => ({ ...line, placeId })),
      ),
    ),
  }),

  transferStock: async (scope, { note, lines, ...route }) => ({
    products: await changeByHand(scope, { sourceKind: 'transfer', reason: note, lines }, (book, source) =>
      transfer(book, source, route, lines),
    ),
  }),

  async setAsideStock(scope, { id, to, reason, ...goods }) {
    const lines = [{ ...goods, productId: id }];
    return found(
      await changeByHand(scope, { sourceKind: 'damage', reason, lines }, (book, source) =>
        setAside(book, source, lines, to),
      ),
    );
  },
});

const batchHandlers = implement(batchApi, {
  listBatches: ({ db, today }, { expiring, ...query }) =>
    pageOfBatches(db, { ...query, until: expiring ? lastWarningDay(today) : undefined }),

  getBatch: (scope, { id }) => getBatch(scope, id),

  async updateBatch(scope, changes) {
    await correctBatch(scope, changes);
    return getBatch(scope, changes.id);
  },
});

export const stockHandlers = [...productStockHandlers, ...godownHandlers, ...batchHandlers];
