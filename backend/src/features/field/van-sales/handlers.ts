// The endpoints of van sales.
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { vanSales } from '../../../db/schema/van-sales.ts';
import { sellFromVan } from '../../../flows/sell-from-van.ts';
import { implement } from '../../../http/route.ts';
import { reachOf } from '../../catalogue/customers/customers.ts';
import { loadVan } from './load.ts';
import { getVanTrip, pageOfTrips, readVanSales } from './reads.ts';
import { settleVan } from './settle.ts';

export const vanHandlers = implement(vanApi, {
  listVanTrips: (scope, { status, ...query }) =>
    pageOfTrips(scope.db, {
      ...query,
      ...(status && { [status]: true }),
      salespersonId: reachOf(scope).salespersonId,
    }),

  getVanTrip: (scope, { id }) => getVanTrip(scope, id),

  loadVan,

  sellFromVan: async (scope, sale) =>
    found(await readVanSales(scope, eq(vanSales.id, await sellFromVan(scope, sale)))),

  async settleVan(scope, settlement) {
    await settleVan(scope, settlement);
    return getVanTrip(scope, settlement.id);
  },
});
