// Tells whether an invoice bills a cancelled one's sale again, where it does not name the invoice that it corrects.
import type { Day } from './calendar.ts';

export interface BilledSale {
  issuedOn: Day;
  orders: readonly { id: string }[];
  lines: readonly { productId: string | null; description: string }[];
}

/** The cancelled invoices that billed any of the fresh one's orders, if between them they billed most. */
export function billedBefore<Cancelled extends BilledSale>(
  fresh: BilledSale,
  cancelled: readonly Cancelled[],
): Cancelled[] {
  const wanted = new Set(fresh.orders.map(({ id }) => id));
  const sharedBy = ({ orders }: BilledSale): string[] =>
    orders.flatMap(({ id }) => (wanted.has(id) ? id : []));
  const isMost = 2 * new Set(cancelled.flatMap(sharedBy)).size > wanted.size;
  return isMost ? cancelled.filter((each) => sharedBy(each).length > 0) : [];
}

const itemsOf = ({ lines }: BilledSale): string =>
  [...new Set(lines.map(({ productId, description }) => productId ?? description.toLowerCase()))]
    .sort()
    .join('\n');

/** Where one of a customer's two invoices was typed: they have the same date and items, at any quantities and prices. */
export function looksAlike(fresh: BilledSale, cancelled: BilledSale): boolean {
  if (fresh.orders.length > 0 && cancelled.orders.length > 0) return false;
  return fresh.issuedOn === cancelled.issuedOn && itemsOf(fresh) === itemsOf(cancelled);
}
