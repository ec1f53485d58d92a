// Loads a van: a transfer from a godown, on a delivery challan.
import { randomUUID } from 'node:crypto';
import type { CheckedInputOf, OutputOf } from '@pedhi/core/api/endpoint';
import { refuseVan, type vanApi } from '@pedhi/core/api/field/van-sales';
import { refuseMember } from '@pedhi/core/api/team/members';
import { sumBy } from '@pedhi/core/rules/exact';
import { VAN_CHALLAN_PREFIX } from '@pedhi/core/rules/numbering';
import { priceSale, taxModeFor } from '@pedhi/core/rules/pricing';
import type { LotQty } from '@pedhi/core/rules/stock-lots';
import { and, eq, or, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { memberships } from '../../../db/schema/members.ts';
import { places, stockLevels } from '../../../db/schema/stock.ts';
import { type ChallanLine, vanLoads, vanTrips } from '../../../db/schema/van-sales.ts';
import type { Scope } from '../../../db/scope.ts';
import { currentYear, stamp } from '../../billing/invoices/numbers.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { batchOf, lockStock, type StockBook } from '../../catalogue/stock/book.ts';
import { transfer } from '../../catalogue/stock/godown.ts';
import { freeLots } from '../../catalogue/stock/picking.ts';
import { productIn } from '../../catalogue/stock/stock.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { memberName, requireAssignee } from '../../team/members/members.ts';
import { isOut, requireGodown, type TripRow } from './trips.ts';

type Load = CheckedInputOf<typeof vanApi.loadVan>;

/** The trip that this van and salesperson are on together, if any. Either being out with another is refused. */
async function lockTripToJoin(scope: Scope, { vanId, salespersonId }: Load): Promise<TripRow | undefined> {
  const { db } = scope;
  // With both locked, two loads at once cannot each start a trip. The van's own row is not locked here, since every
  // other write takes that after its products.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`load ${vanId}`}))`);
  const van = found(await db.select().from(places).where(eq(places.id, vanId)));
  if (van.kind !== 'van') throw refuseVan.not_a_van();
  await db.select().from(memberships).where(eq(memberships.userId, salespersonId)).for('no key update');
  // Only a salesperson's phone holds the catalogue that selling with no signal needs.
  const { role, name } = await requireAssignee(scope, salespersonId, 'duty.work');
  if (role !== 'salesperson') throw refuseMember.wrong_assignee({ name });

  const out = await db
    .select({ trip: vanTrips, van: places.name, person: memberName(vanTrips.salespersonId) })
    .from(vanTrips)
    .innerJoin(places, eq(places.id, vanTrips.vanId))
    .where(and(isOut, or(eq(vanTrips.vanId, vanId), eq(vanTrips.salespersonId, salespersonId))))
    .for('share', { of: vanTrips });
  const other = out.find(({ trip }) => trip.vanId !== vanId || trip.salespersonId !== salespersonId);
  if (other) throw refuseVan.van_is_out({ van: other.van, person: other.person ?? '' });
  return out[0]?.trip;
}

export async function productIdsIn({ db }: Scope, placeId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: stockLevels.productId })
    .from(stockLevels)
    .where(eq(stockLevels.placeId, placeId));
  return rows.map(({ id }) => id);
}

function challanLines(book: StockBook, lots: LotQty[]): ChallanLine[] {
  const { business } = book.scope;
  const goods = lots.map(({ productId, batchId, qty }) => {
    const { name, hsn, unit, gstRate, price, priceIncludesTax } = productIn(book.products, productId);
    const batchNumber = batchOf(book, { batchId })?.number ?? null;
    const line = { productId, name, hsn, unit, batchId, batchNumber, qty, gstRate };
    return { line, qty, gstRate, unitPrice: price, priceIncludesTax };
  });
  return priceSale({ lines: goods, taxMode: taxModeFor(business, business.stateCode) })
    .lines.map(({ line, taxable }) => ({ ...line, value: taxable }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function loadVan(scope: Scope, load: Load): Promise<OutputOf<typeof vanApi.loadVan>> {
  const { db, now } = scope;
  const { vanId, salespersonId, vehicleNumber, lines } = load;
  const joined = await lockTripToJoin(scope, load);
  const fromPlaceId = await requireGodown(scope, load.fromPlaceId);
  const onBoard = joined ? [] : await productIdsIn(scope, vanId);
  const book = await lockStock(scope, [...new Set([...onBoard, ...lines.map(({ productId }) => productId)])]);

  const id = randomUUID();
  const sequence = await nextNumber(scope, `van_challan/${currentYear(scope)}`);
  const { number } = stamp(scope, VAN_CHALLAN_PREFIX, sequence);
  const loaded = await transfer(
    book,
    { sourceKind: 'transfer', sourceId: id, sourceNumber: number },
    { fromPlaceId, toPlaceId: vanId },
    lines.map((line) => ({ ...line, condition: 'saleable' as const })),
  );
  const carried = joined
    ? loaded
    : [...book.products.keys()]
        .flatMap((productId) => freeLots(book, productId))
        .filter(({ placeId, condition, qty }) => placeId === vanId && condition === 'saleable' && qty > 0);
  if (carried.length === 0) throw refuseVan.nothing_to_load();

  const trip =
    joined ??
    found(await db.insert(vanTrips).values({ number, vanId, salespersonId, startedAt: now }).returning());
  const listed = challanLines(book, carried);
  await db.insert(vanLoads).values({
    id,
    tripId: trip.id,
    number,
    seller: sellerOf(scope.business),
    vehicleNumber,
    lines: listed,
    value: sumBy(listed, ({ value }) => value),
    createdBy: scope.actor?.userId,
    at: now,
  });
  return { id, number, tripId: trip.id };
}
