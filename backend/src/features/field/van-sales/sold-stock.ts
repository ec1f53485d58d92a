// Takes a van's sale out of stock. The goods have been handed over, so this is never refused, whatever the books say.
import { type Day, dayOf } from '@pedhi/core/rules/calendar';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { choosiestFirst, drawFittest, type LotQty, unitPriceWithTax } from '@pedhi/core/rules/stock-lots';
import { eq } from 'drizzle-orm';
import { vanLoads } from '../../../db/schema/van-sales.ts';
import { isExpired, move, saveStock, type StockBook } from '../../catalogue/stock/book.ts';
import { ofOrder } from '../../catalogue/stock/holds.ts';
import { freeLots, mrpOf } from '../../catalogue/stock/picking.ts';
import type { PlacedOrder } from '../../selling/orders/place-order.ts';
import { soldOnTrip } from './tally.ts';
import type { TripRow } from './trips.ts';

/** By product, what the evening's count missed and no late sale has yet explained. */
async function unexplainedLosses(book: StockBook, trip: TripRow): Promise<Map<string, number>> {
  if (!trip.settledAt) return new Map();
  const late = (await soldOnTrip(book.scope, trip.id)).filter((sold) => sold.late);
  return quantityByProduct([
    ...trip.counts.map(({ productId, expected, counted }) => ({
      productId,
      qty: addQuantities(expected, -counted),
    })),
    ...late.map(({ productId, qty }) => ({ productId, qty: -qty })),
  ]);
}

/** Goods that were good on the day of the sale count, even if they have been set aside as expired since. */
function goodsOn(book: StockBook, day: Day, placeId: string, productId: string): LotQty[] {
  return freeLots(book, productId).filter(
    (lot) =>
      lot.placeId === placeId &&
      (lot.condition === 'saleable' ||
        (lot.condition === 'expired' && isExpired(book, lot) && !isExpired(book, lot, day))),
  );
}

/**
 * Goods come from the van. Once it is settled they first undo the loss that its count booked, and then come from where
 * it was unloaded. What the books still lack is booked as found. Call it before the sale is saved with its trip.
 */
export async function sendFromVan(book: StockBook, trip: TripRow, order: PlacedOrder): Promise<void> {
  const day = dayOf(order.createdAt);
  const losses = await unexplainedLosses(book, trip);
  const loads = await book.scope.db.select().from(vanLoads).where(eq(vanLoads.tripId, trip.id));
  const loaded = loads.flatMap(({ lines }) => lines);
  const ofCount = {
    sourceKind: 'count',
    sourceId: trip.id,
    sourceNumber: trip.number,
    day: trip.settledAt ? dayOf(trip.settledAt) : day,
  } as const;
  const send = (lot: LotQty): void =>
    move(book, { ...ofOrder(order.id), day }, 'sent', lot, { onHand: -lot.qty });

  const lines = order.lines.map((line) => ({ ...line, soldAt: unitPriceWithTax(line) }));
  for (const { productId, batchId: named, qty, soldAt } of choosiestFirst(lines)) {
    const lost = Math.min(qty, Math.max(losses.get(productId) ?? 0, 0));
    losses.set(productId, addQuantities(losses.get(productId) ?? 0, -lost));
    const { drawn, missing } = drawFittest(
      goodsOn(book, day, trip.leftAtPlaceId ?? trip.vanId, productId),
      { batchId: named, qty: addQuantities(qty, -lost), soldAt },
      (lot) => mrpOf(book, lot),
    );
    for (const lot of drawn) {
      const saleable = { ...lot, condition: 'saleable' } as const;
      if (lot.condition === 'expired') {
        const ofExpiry = { sourceKind: 'expiry', sourceId: lot.batchId ?? trip.id } as const;
        move(book, ofExpiry, 'set_aside', lot, { onHand: -lot.qty });
        move(book, ofExpiry, 'set_aside', saleable, { onHand: lot.qty });
      }
      send(saleable);
    }
    const batchId = named ?? loaded.find((line) => line.productId === productId)?.batchId ?? null;
    const unbooked = addQuantities(lost, missing);
    const found = { productId, placeId: trip.vanId, batchId, condition: 'saleable', qty: unbooked } as const;
    move(book, ofCount, 'count', found, { onHand: unbooked });
    send(found);
  }
  await saveStock(book);
}
