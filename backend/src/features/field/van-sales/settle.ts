// Ends a trip: books what the count found, unloads the van and takes the salesperson's cash.
import { refuseStock } from '@pedhi/core/api/catalogue/stock';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { refuseVan, type vanApi } from '@pedhi/core/api/field/van-sales';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { draw, type LotQty } from '@pedhi/core/rules/stock-lots';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { vanLoads, type VanCount, vanTrips } from '../../../db/schema/van-sales.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { receiveCash } from '../../billing/cash/cash.ts';
import { lockStock, move, readLots, saveStock, type StockBook } from '../../catalogue/stock/book.ts';
import { transfer } from '../../catalogue/stock/godown.ts';
import { freeLots } from '../../catalogue/stock/picking.ts';
import { productIn } from '../../catalogue/stock/stock.ts';
import { audit } from '../../team/audit/audit.ts';
import { requireKinds } from '../containers/kinds.ts';
import { productIdsIn } from './load.ts';
import { waitingReturnsOf } from './reads.ts';
import { requireGodown, type TripRow } from './trips.ts';

type Settlement = CheckedInputOf<typeof vanApi.settleVan>;
type Kind = Pick<VanCount, 'productId' | 'condition'>;

const keyOf = ({ productId, condition }: Kind): string => `${productId} ${condition}`;

function lotsOnBoard(book: StockBook, vanId: string, productId?: string): LotQty[] {
  return (productId ? [productId] : [...book.products.keys()])
    .flatMap((id) => freeLots(book, id))
    .filter(({ placeId, qty }) => placeId === vanId && qty > 0);
}

/** Refuses a count made against other figures than the van's, as when a sale arrives while it is being counted. */
function requireAsShown(book: StockBook, vanId: string, counts: VanCount[]): void {
  const gaps = new Map(counts.map((count) => [keyOf(count), { ...count, gap: count.expected }]));
  for (const lot of lotsOnBoard(book, vanId)) {
    const { gap = 0 } = gaps.get(keyOf(lot)) ?? {};
    gaps.set(keyOf(lot), { ...lot, expected: 0, counted: 0, gap: addQuantities(gap, -lot.qty) });
  }
  const names = [...gaps.values()]
    .filter(({ gap }) => gap !== 0)
    .map(({ productId }) => productIn(book.products, productId).name);
  if (names.length > 0) throw refuseStock.moved_since_counted({ names: [...new Set(names)] });
}

/** A loss falls on the earliest expiry. A surplus joins the batch that was loaded. */
async function bookCounts(book: StockBook, trip: TripRow, counts: VanCount[]): Promise<void> {
  const { id, number, vanId } = trip;
  const source = { sourceKind: 'count', sourceId: id, sourceNumber: number } as const;
  const loads = await book.scope.db.select().from(vanLoads).where(eq(vanLoads.tripId, id));
  const loaded = loads.flatMap(({ lines }) => lines);
  const differing = counts.filter(({ expected, counted }) => expected !== counted);
  for (const { productId, condition, expected, counted } of differing) {
    const lots = lotsOnBoard(book, vanId, productId).filter((lot) => lot.condition === condition);
    const surplus = addQuantities(counted, -expected);
    if (surplus < 0) {
      for (const lot of draw(lots, -surplus).drawn) move(book, source, 'count', lot, { onHand: -lot.qty });
      continue;
    }
    const { batchId = null } = lots.at(-1) ?? loaded.findLast((line) => line.productId === productId) ?? {};
    const lot = { productId, placeId: vanId, batchId, condition };
    await readLots(book, [lot]);
    move(book, source, 'count', lot, { onHand: surplus });
  }
  await saveStock(book);
  await audit(
    book.scope,
    ...differing.map(({ productId, expected, counted }) => ({
      action: 'stock_counted' as const,
      recordId: productId,
      subject: productIn(book.products, productId).name,
      before: expected,
      after: counted,
      reason: number,
    })),
  );
}

export async function settleVan(scope: MemberScope, given: Settlement): Promise<void> {
  const { db, actor, now } = scope;
  const { id, cash, empties, keepLoaded } = given;
  const trip = found(await db.select().from(vanTrips).where(eq(vanTrips.id, id)).for('no key update'));
  const { vanId, number } = trip;
  if (trip.settledAt) throw refuseVan.van_settled();
  // Their goods are in the van and not yet on its books, so a count now would have them stocked twice.
  const waiting = await waitingReturnsOf(scope, id);
  if (waiting.length > 0) throw refuseVan.van_returns_wait({ numbers: waiting.map((each) => each.number) });
  const toPlaceId = await requireGodown(scope, given.toPlaceId);
  await requireKinds(scope, empties);

  const counts = [...new Map(given.goods.map((count) => [keyOf(count), count])).values()];
  const named = counts.map(({ productId }) => productId);
  const book = await lockStock(scope, [...new Set([...named, ...(await productIdsIn(scope, vanId))])]);
  for (const productId of named) productIn(book.products, productId);
  requireAsShown(book, vanId, counts);
  await bookCounts(book, trip, counts);

  const leaving = lotsOnBoard(book, vanId).filter(({ condition }) => !keepLoaded || condition !== 'saleable');
  await transfer(
    book,
    { sourceKind: 'transfer', sourceId: id, sourceNumber: number },
    { fromPlaceId: vanId, toPlaceId },
    leaving,
  );
  const handover = cash && (await receiveCash(scope, { ...cash, id: trip.salespersonId, note: number }));
  await db
    .update(vanTrips)
    .set({
      settledAt: now,
      settledBy: actor.userId,
      counts,
      empties,
      handoverId: handover?.id,
      leftAtPlaceId: keepLoaded ? vanId : toPlaceId,
    })
    .where(eq(vanTrips.id, id));
}
