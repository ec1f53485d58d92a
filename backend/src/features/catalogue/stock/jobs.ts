// Sets aside the goods that expired at midnight, so that they leave `stock` without waiting for a sale.
import { dayOf } from '@pedhi/core/rules/calendar';
import { and, eq, lt, sql } from 'drizzle-orm';
import { batches, stockLevels } from '../../../db/schema/stock.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { lockStock } from './book.ts';
import { exchangeExpiredHolds } from './holds.ts';

export const setAsideExpiredGoods: Job = {
  name: 'set-aside-expired-goods',
  schedule: '0 * * * *',
  async run(services) {
    const due = await services.db
      .select({
        businessId: stockLevels.businessId,
        productIds: sql<string[]>`array_agg(distinct ${stockLevels.productId})`,
      })
      .from(stockLevels)
      .innerJoin(
        batches,
        and(eq(batches.businessId, stockLevels.businessId), eq(batches.id, stockLevels.batchId)),
      )
      .where(and(eq(stockLevels.condition, 'saleable'), lt(batches.expiresOn, dayOf(services.clock()))))
      .groupBy(stockLevels.businessId);
    await workThrough(services, setAsideExpiredGoods, due, ({ businessId, productIds }) =>
      asBusiness(services, businessId, async (scope) =>
        exchangeExpiredHolds(await lockStock(scope, productIds)),
      ),
    );
  },
};

export const stockJobs: Job[] = [setAsideExpiredGoods];
