// The phone's copy of one person's work: routes with their outlets, today's visits and duty, own deliveries, van and cash,
// and the schemes and price lists that their orders are priced by.
import type { CashHolder } from '@pedhi/core/api/billing/cash';
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import type { Route, Visit } from '@pedhi/core/api/field/routes';
import { type ListChange, MAX_OUTLETS_ASKED, type Outlet, syncApi } from '@pedhi/core/api/field/sync';
import type { Duty } from '@pedhi/core/api/field/tracking';
import type { OwnVan, VanSale } from '@pedhi/core/api/field/van-sales';
import type { PriceListTerms } from '@pedhi/core/api/selling/customer-prices';
import type { SchemeTerms } from '@pedhi/core/rules/schemes';
import { outletsOn } from '@pedhi/core/rules/visits';
import { replaceEqualDeep } from '@tanstack/react-query';
import { type Copy, type CopyParts, createCopy, shelfOf } from './copy';
import { createRecordShelf, type Records } from './record-shelf';

export interface Work {
  routes: Route[];
  outlets: Records<Outlet>;
  /** These two are as of the day of the last refresh. */
  visits: Visit[];
  duty: Duty | null;
  deliveries: DeliveryDetail[];
  schemes: SchemeTerms[];
  priceLists: PriceListTerms[];
  vans: OwnVan[];
  vanSales: VanSale[];
  cash?: CashHolder;
  upiId?: string | null;
}

interface HeldList<Item> {
  digests: string[];
  records: Item[];
}

/** The phone's copy of the day's work. Each field is stored as a row of its own. */
interface Held {
  cursor?: string;
  duty: Duty | null;
  cash?: CashHolder;
  upiId?: string | null;
  routes: HeldList<Route>;
  visits: HeldList<Visit>;
  deliveries: HeldList<DeliveryDetail>;
  schemes: HeldList<SchemeTerms>;
  priceLists: HeldList<PriceListTerms>;
  vans: HeldList<OwnVan>;
  vanSales: HeldList<VanSale>;
}

const EMPTY = { digests: [], records: [] };

export function outletText({ name, phone, gstin }: Customer): string {
  return `${name}  ${phone ?? ''}  ${gstin ?? ''}`.toLowerCase();
}

function changed<Item>(list: HeldList<Item>, change: ListChange<Item>): HeldList<Item> {
  if (!change) return list;
  const known = new Map(list.digests.map((digest, index) => [digest, list.records[index]]));
  return {
    digests: change.map(({ digest }) => digest),
    records: change.map(({ digest, record }) => record ?? (known.get(digest) as Item)),
  };
}

export function createWorkCopy({ storage, api, owner }: CopyParts): Copy<Work> {
  const shelf = shelfOf(owner, 'work');
  const outlets = createRecordShelf<Outlet>(storage, shelfOf(owner, 'outlets'), outletText);
  let held: Held = {
    duty: null,
    routes: EMPTY,
    visits: EMPTY,
    deliveries: EMPTY,
    schemes: EMPTY,
    priceLists: EMPTY,
    vans: EMPTY,
    vanSales: EMPTY,
  };

  const work = (): Work => ({
    routes: held.routes.records,
    outlets: outlets.records(),
    visits: held.visits.records,
    duty: held.duty,
    cash: held.cash,
    upiId: held.upiId,
    deliveries: held.deliveries.records,
    schemes: held.schemes.records,
    priceLists: held.priceLists.records,
    vans: held.vans.records,
    vanSales: held.vanSales.records,
  });

  /** An outlet that joins a route has not itself changed, so those not held are fetched too. */
  async function fetchOutlets(routes: Route[], changedIds: string[] | null): Promise<void> {
    const wanted = new Set(outletsOn(routes));
    const stale = new Set(changedIds ?? wanted);
    const due = [...wanted].filter((id) => stale.has(id) || !outlets.records().get(id));
    for (let start = 0; start < due.length; start += MAX_OUTLETS_ASKED) {
      const { items } = await api.call(syncApi.syncOutlets, {
        customerIds: due.slice(start, start + MAX_OUTLETS_ASKED),
      });
      await outlets.apply({ changed: items });
    }
    await outlets.apply({ removedIds: outlets.ids().filter((id) => !wanted.has(id)) });
  }

  return createCopy(storage, shelf, {
    async load() {
      const [rows] = await Promise.all([storage.list(shelf), outlets.load()]);
      held = { ...held, ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])) };
      return held.cursor ? work() : undefined;
    },

    async fetch() {
      const { cursor, routes, visits, deliveries, schemes, priceLists, vans, vanSales } = held;
      const reply = await api.call(syncApi.syncWork, {
        cursor,
        routes: routes.digests,
        visits: visits.digests,
        deliveries: deliveries.digests,
        schemes: schemes.digests,
        priceLists: priceLists.digests,
        vans: vans.digests,
        vanSales: vanSales.digests,
      });
      const next: Held = {
        cursor: reply.cursor,
        duty: reply.duty,
        upiId: reply.upiId,
        cash: replaceEqualDeep(held.cash, reply.cash),
        routes: changed(routes, reply.routes),
        visits: changed(visits, reply.visits),
        deliveries: changed(deliveries, reply.deliveries),
        schemes: changed(schemes, reply.schemes),
        priceLists: changed(priceLists, reply.priceLists),
        vans: changed(vans, reply.vans),
        vanSales: changed(vanSales, reply.vanSales),
      };
      // The cursor moves last, so a refresh that is cut off is simply done again.
      await fetchOutlets(next.routes.records, reply.changedOutletIds);
      const rows = Object.entries(next).filter(([key, value]) => value !== held[key as keyof Held]);
      await storage.put(
        shelf,
        rows.map(([key, value]) => ({ key, value: JSON.stringify(value) })),
      );
      held = next;
      return work();
    },
  });
}
