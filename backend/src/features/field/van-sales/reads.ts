// Reads trips and their sales, for the office and for the salesperson's phone.
import type { OwnVan, VanSale, VanTrip } from '@pedhi/core/api/field/van-sales';
import { sumBy } from '@pedhi/core/rules/exact';
import { byExpiry, hasExpired } from '@pedhi/core/rules/stock-lots';
import { challanNeedsEWayBill } from '@pedhi/core/rules/e-way-bill';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { cashHandovers } from '../../../db/schema/cash.ts';
import { containers } from '../../../db/schema/containers.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { outletReturns } from '../../../db/schema/outlet-returns.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockLevels } from '../../../db/schema/stock.ts';
import { vanLoads, vanSales, vanTrips } from '../../../db/schema/van-sales.ts';
import type { Scope } from '../../../db/scope.ts';
import { holderOf } from '../../billing/cash/reads.ts';
import { withLines } from '../../selling/orders/orders.ts';
import { memberName } from '../../team/members/members.ts';
import { tallyOf } from './tally.ts';
import { isOut, isOwnTrip, type TripRow } from './trips.ts';

const salespersonName = memberName(vanTrips.salespersonId);
const tripColumns = {
  ...getTableColumns(vanTrips),
  status: sql<VanTrip['status']>`case when ${isOut} then 'out' else 'settled' end`,
  vanName: places.name,
  salespersonName,
  soldFor: sql<number>`(select coalesce(sum((select total from ${orders} where orders.id = van_sales.id)), 0)
    from ${vanSales} where van_sales.trip_id = van_trips.id)`,
};

export const pageOfTrips = pagedList<{ out?: true; settled?: true; salespersonId?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...tripColumns, ...sortColumns })
      .from(vanTrips)
      .innerJoin(places, eq(places.id, vanTrips.vanId))
      .$dynamic(),
  where: ({ out, settled, salespersonId }) =>
    and(
      out && isOut,
      settled && isNotNull(vanTrips.settledAt),
      salespersonId && eq(vanTrips.salespersonId, salespersonId),
    ),
  search: sql`lower(concat_ws(' ', ${vanTrips.number}, ${places.name}, ${salespersonName}))`,
  sort: newestFirst(vanTrips.seq),
});

/** In the order in which they arrived. */
export async function readVanSales(scope: Scope, which: SQL): Promise<VanSale[]> {
  const sales = await scope.db
    .select({
      ...getTableColumns(vanSales),
      customerId: orders.customerId,
      customerName: customers.name,
      at: orders.createdAt,
      total: orders.total,
      invoiceNumber: invoices.number,
    })
    .from(vanSales)
    .innerJoin(orders, eq(orders.id, vanSales.id))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(invoices, eq(invoices.id, orders.invoiceId))
    .where(which)
    .orderBy(vanSales.seq);
  return sales.length > 0 ? withLines(scope, sales) : [];
}

function containerKinds({ db }: Scope): Promise<OwnVan['containers']> {
  return db
    .select({ containerId: containers.id, name: containers.name })
    .from(containers)
    .orderBy(containers.name);
}

export function waitingReturnsOf({ db }: Scope, tripId: string): Promise<VanTrip['waitingReturns']> {
  return db
    .select({ id: outletReturns.id, number: outletReturns.number, customerName: customers.name })
    .from(outletReturns)
    .innerJoin(customers, eq(customers.id, outletReturns.customerId))
    .where(and(eq(outletReturns.tripId, tripId), eq(outletReturns.status, 'waiting')))
    .orderBy(outletReturns.seq);
}

async function cashOf(scope: Scope, trip: TripRow): Promise<VanTrip['cash']> {
  if (!trip.settledAt) return { expected: (await holderOf(scope, trip.salespersonId)).held, counted: null };
  if (!trip.handoverId) return null;
  return found(await scope.db.select().from(cashHandovers).where(eq(cashHandovers.id, trip.handoverId)));
}

async function emptiesOf(scope: Scope, trip: TripRow, sales: VanSale[]): Promise<VanTrip['empties']> {
  const swaps = sales.flatMap((sale) => sale.swaps);
  return (await containerKinds(scope)).flatMap((kind) => {
    const isThis = ({ containerId }: { containerId: string }): boolean => containerId === kind.containerId;
    const counted = trip.empties.find(isThis)?.counted ?? null;
    if (counted === null && !swaps.some(isThis)) return [];
    return { ...kind, expected: sumBy(swaps.filter(isThis), ({ empties }) => empties), counted };
  });
}

export async function getVanTrip(scope: Scope, id: string): Promise<VanTrip> {
  const { db } = scope;
  const trip = found(
    await db
      .select(tripColumns)
      .from(vanTrips)
      .innerJoin(places, eq(places.id, vanTrips.vanId))
      .where(and(eq(vanTrips.id, id), isOwnTrip(scope))),
  );
  const challans = await db.select().from(vanLoads).where(eq(vanLoads.tripId, id)).orderBy(vanLoads.seq);
  const sales = await readVanSales(scope, eq(vanSales.tripId, id));
  return {
    ...trip,
    challans: challans.map((challan) => ({ ...challan, needsEWayBill: challanNeedsEWayBill(challan.lines) })),
    sales,
    goods: await tallyOf(
      scope,
      trip,
      challans.flatMap(({ lines }) => lines),
    ),
    waitingReturns: await waitingReturnsOf(scope, id),
    cash: await cashOf(scope, trip),
    empties: await emptiesOf(scope, trip, sales),
  };
}

async function lotsForSale({ db, today }: Scope, vanId: string): Promise<OwnVan['goods']> {
  const { productId, batchId, onHand, placeId, condition } = stockLevels;
  const lots = await db
    .select({ productId, batchId, qty: onHand, batch: batches, productMrp: products.mrp })
    .from(stockLevels)
    .innerJoin(products, eq(products.id, productId))
    .leftJoin(batches, eq(batches.id, batchId))
    .where(and(eq(placeId, vanId), eq(condition, 'saleable')))
    .orderBy(productId);
  return lots
    .filter(({ batch }) => !hasExpired(batch?.expiresOn, today))
    .sort((a, b) => byExpiry(a.batch ?? undefined, b.batch ?? undefined))
    .map(({ batch, productMrp, ...lot }) => ({
      ...lot,
      price: batch?.price ?? null,
      mrp: batch?.mrp ?? productMrp,
      expiresOn: batch?.expiresOn ?? null,
    }));
}

/** The van that this person is out with, as a list of one or none, and the sales that its stock already counts. */
export async function vanOf(scope: Scope, userId: string): Promise<{ vans: OwnVan[]; sales: VanSale[] }> {
  const [trip] = await scope.db
    .select({ tripId: vanTrips.id, vanId: places.id, name: places.name, number: vanTrips.number })
    .from(vanTrips)
    .innerJoin(places, eq(places.id, vanTrips.vanId))
    .where(and(eq(vanTrips.salespersonId, userId), isOut));
  if (!trip) return { vans: [], sales: [] };
  // Read first, so that a sale which lands between the two reads leaves the phone with too little and not too much.
  const sales = await readVanSales(scope, eq(vanSales.tripId, trip.tripId));
  const goods = await lotsForSale(scope, trip.vanId);
  return { vans: [{ ...trip, goods, containers: await containerKinds(scope) }], sales };
}
