// The endpoints that keep a field phone's copy fresh.
import { createHash } from 'node:crypto';
import { mayCall } from '@pedhi/core/api/endpoint';
import { type ListChange, syncApi } from '@pedhi/core/api/field/sync';
import type { PriceListTerms } from '@pedhi/core/api/selling/customer-prices';
import { addDays } from '@pedhi/core/rules/calendar';
import { may } from '@pedhi/core/rules/roles';
import { outletsOn } from '@pedhi/core/rules/visits';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { holderOf } from '../../billing/cash/reads.ts';
import { listRevisions, readListPrices } from '../../selling/price-lists/price-lists.ts';
import { schemesNotEnded } from '../../selling/schemes/schemes.ts';
import { invoiceSettingsOf } from '../../billing/invoices/settings.ts';
import { ownDeliveries } from '../deliveries/details.ts';
import { routesOf } from '../routes/routes.ts';
import { visitsBeforeHandOver, visitsOf } from '../routes/visits.ts';
import { dutiesOf } from '../tracking/duties.ts';
import { vanOf } from '../van-sales/reads.ts';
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

/** A list may be long, so its revision is compared and its prices are read only if that has moved. */
async function changeToPriceLists(scope: Scope, held: string[]): Promise<ListChange<PriceListTerms>> {
  const change = changeTo(await listRevisions(scope), held);
  if (!change) return null;
  const lists = await readListPrices(
    scope,
    change.map(({ record }) => record?.id ?? null),
  );
  // One that was removed between the two reads is left out.
  return change.flatMap(({ digest, record }) => {
    const list = record && lists.get(record.id);
    return record && !list ? [] : { digest, record: list };
  });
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
    const van = sells ? await vanOf(scope, userId) : { vans: [], sales: [] };
    return {
      cursor: writeCursor({ history: present.history, since: present.snapshot }),
      routes: changeTo(routes, held.routes),
      visits: changeTo(visits, held.visits),
      deliveries: changeTo(may(role, 'deliveries.work') ? await ownDeliveries(scope) : [], held.deliveries),
      schemes: changeTo(sells ? await schemesNotEnded(scope) : [], held.schemes),
      priceLists: sells ? await changeToPriceLists(scope, held.priceLists) : changeTo([], held.priceLists),
      vans: changeTo(van.vans, held.vans),
      vanSales: changeTo(van.sales, held.vanSales),
      duty: (sells && (await dutiesOf(scope, [userId], today)).at(-1)) || null,
      cash: await holderOf(scope, userId),
      upiId: (await invoiceSettingsOf(scope)).upiId,
      changedOutletIds: since
        ? await changedOutlets(scope, outletsOn(routes), since, present.snapshot)
        : null,
    };
  },

  syncOutlets: async (scope, { customerIds }) => ({ items: await readOutlets(scope, customerIds) }),

  syncProducts: ({ db }, { cursor }) => syncProducts(db, cursor),
});
