// The endpoints that keep a field phone's copy fresh.
import { createHash } from 'node:crypto';
import { mayCall } from '@pedhi/core/api/endpoint';
import { type ListChange, syncApi } from '@pedhi/core/api/field/sync';
import { addDays } from '@pedhi/core/rules/calendar';
import { may } from '@pedhi/core/rules/roles';
import { outletsOn } from '@pedhi/core/rules/visits';
import { implement } from '../../../http/route.ts';
import { holderOf } from '../../billing/cash/reads.ts';
import { ownDeliveries } from '../deliveries/details.ts';
import { routesOf } from '../routes/routes.ts';
import { visitsBeforeHandOver, visitsOf } from '../routes/visits.ts';
import { dutiesOf } from '../tracking/duties.ts';
import { changedOutlets, readOutlets } from './outlets.ts';
import { syncProducts } from './products.ts';
import { readCursor, readPresent, writeCursor } from './snapshots.ts';

const REACH_DAYS = 7;

/**
 * Compares a short list with the phone's by digest. It is for records made from many tables, which have no one change
 * stamp.
 */
function changeTo<Item>(records: Item[], held: string[]): ListChange<Item> {
  const onPhone = new Set(held);
  const list = records.map((record) => {
    const digest = createHash('sha256').update(JSON.stringify(record)).digest('base64url').slice(0, 8);
    return onPhone.has(digest) ? { digest } : { digest, record };
  });
  return list.map(({ digest }) => digest).join() === held.join() ? null : list;
}

export const syncHandlers = implement(syncApi, {
  async syncWork(scope, held) {
    const {
      actor: { userId, role },
      business: { apps },
      today,
    } = scope;
    const present = await readPresent(scope.db);
    const since = readCursor(held.cursor, present)?.since;
    const sells = mayCall({ role, apps }, syncApi.syncOutlets);
    const routes = sells
      ? await routesOf(scope, userId, addDays(today, -REACH_DAYS), addDays(today, REACH_DAYS))
      : [];
    const todays = routes.filter(({ date }) => date === today);
    const visits = sells
      ? [...(await visitsBeforeHandOver(scope, todays)), ...(await visitsOf(scope, userId, today))]
      : [];
    return {
      cursor: writeCursor({ history: present.history, since: present.snapshot }),
      routes: changeTo(routes, held.routes),
      visits: changeTo(visits, held.visits),
      deliveries: changeTo(may(role, 'deliveries.work') ? await ownDeliveries(scope) : [], held.deliveries),
      duty: (sells && (await dutiesOf(scope, [userId], today)).at(-1)) || null,
      cash: await holderOf(scope, userId),
      changedOutletIds: since
        ? await changedOutlets(scope, outletsOn(routes), since, present.snapshot)
        : null,
    };
  },

  syncOutlets: async (scope, { customerIds }) => ({ items: await readOutlets(scope, customerIds) }),

  syncProducts: ({ db }, { cursor }) => syncProducts(db, cursor),
});
