// The endpoints of goods received, counts, write-offs and the history of a product's stock.
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { eq, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { stockLevels } from '../../../db/schema/stock.ts';
import { implement } from '../../../http/route.ts';
import { reachOf } from '../customers/customers.ts';
import { requireProduct } from './stock.ts';
import { changeByHand } from './by-hand.ts';
import { countFree } from './counts.ts';
import { receive, takeOut } from './godown.ts';
import { pageOfMovements } from './history.ts';

export const stockHandlers = implement(stockApi, {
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
        .select({ qty: sql<number>`coalesce(sum(${stockLevels.reserved}), 0)` })
        .from(stockLevels)
        .where(eq(stockLevels.productId, id)),
    );
  },

  async listMovements(scope, query) {
    await requireProduct(scope, query.id);
    return pageOfMovements(scope.db, { ...query, salespersonId: reachOf(scope).salespersonId });
  },
});
