// Where goods lie and which of them go first. A lot is the goods of one product, place, batch and condition.
import type { Day } from './calendar.ts';
import { addQuantities } from './quantity.ts';

export const PLACE_KINDS = ['godown', 'van'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const CONDITIONS = ['saleable', 'damaged', 'expired'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Home warns of what expires within this many days. */
export const EXPIRY_WARNING_DAYS = 30;

export interface Lot {
  productId: string;
  placeId: string;
  batchId: string | null;
  condition: Condition;
}

export interface LotQty extends Lot {
  qty: number;
}

export interface Level extends Lot {
  onHand: number;
  /** The part of `onHand` that is held for orders. */
  reserved: number;
}

export function lotKey({ productId, placeId, batchId, condition }: Lot): string {
  return `${productId} ${placeId} ${batchId} ${condition}`;
}

/** Goods may be sold through the end of their expiry day. */
export function hasExpired(expiresOn: Day | null | undefined, today: Day): boolean {
  return !!expiresOn && expiresOn < today;
}

export function freeOf({ onHand, reserved }: { onHand: number; reserved: number }): number {
  return addQuantities(onHand, -reserved);
}

interface Aged {
  expiresOn: Day | null;
  /** The order in which batches were first seen. */
  seq: number;
}

/** Sorts the earliest expiry first. Among goods that never expire, those with no batch lead, and then the oldest batch. */
export function byExpiry(a: Aged | undefined, b: Aged | undefined): number {
  const dayOf = (batch: Aged | undefined): string => batch?.expiresOn ?? '9999-12-31';
  return dayOf(a).localeCompare(dayOf(b)) || (a?.seq ?? 0) - (b?.seq ?? 0);
}

/** Takes `qty` from the front of the pool, whose quantities it lowers. `missing` is what the pool did not have. */
export function draw<Part extends { qty: number }>(
  pool: readonly Part[],
  qty: number,
): { drawn: Part[]; missing: number } {
  const drawn: Part[] = [];
  let missing = qty;
  for (const part of pool) {
    const share = Math.min(part.qty, missing);
    if (share <= 0) continue;
    drawn.push({ ...part, qty: share });
    part.qty = addQuantities(part.qty, -share);
    missing = addQuantities(missing, -share);
  }
  return { drawn, missing };
}

export interface SoldQty {
  qty: number;
  batchId?: string | null;
  /** What the buyer pays for one, with tax. */
  soldAt?: number;
}

/** Lines that fewest lots can serve choose first: those that name a batch, and then the dearest. */
export function choosiestFirst<Line extends SoldQty>(lines: readonly Line[]): Line[] {
  return [...lines].sort(
    (a, b) => Number(!a.batchId) - Number(!b.batchId) || (b.soldAt ?? 0) - (a.soldAt ?? 0),
  );
}

/** `draw` for goods that are sold already: another batch than the line's, or an MRP below its price, only goes last. */
export function drawFittest<Part extends { qty: number; batchId?: string | null }>(
  pool: readonly Part[],
  { qty, batchId, soldAt = 0 }: SoldQty,
  mrpOf: (part: Part) => number | null | undefined,
): { drawn: Part[]; missing: number } {
  const unfitness = (part: Part): number =>
    Number(!!batchId && part.batchId !== batchId) + Number(soldAt > (mrpOf(part) ?? Infinity));
  return draw(
    [...pool].sort((a, b) => unfitness(a) - unfitness(b)),
    qty,
  );
}

interface BilledLine {
  qty: number;
  unitPrice: number;
  priceIncludesTax?: boolean;
  discount?: number;
  gstRate: number;
  cgst: number;
  sgst: number;
  igst: number;
}

/** What one unit of a priced line costs its buyer, after the line's discount and with tax. An MRP limits this. */
export function unitPriceWithTax(line: BilledLine): number {
  const addsTax = !line.priceIncludesTax && line.cgst + line.sgst + line.igst > 0;
  return Math.round(
    ((line.unitPrice - (line.discount ?? 0) / line.qty) * (addsTax ? 100 + line.gstRate : 100)) / 100,
  );
}
