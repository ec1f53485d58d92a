// Tells whether an invoice bills a cancelled one's sale again, where it does not name the invoice that it corrects.
import type { Day } from './calendar.ts';

export interface BilledSale {
  issuedOn: Day;
  orders: readonly { id: string }[];
  lines: readonly { productId: string | null; description: string }[];
}

const itemsOf = ({ lines }: BilledSale): string =>
  [...new Set(lines.map(({ productId, description }) => productId ?? description.toLowerCase()))]
    .sort()
    .join('\n');

/**
 * Of two invoices to one customer. Where both bill orders, most of the fresh one's were on the cancelled one.
 * Otherwise they have the same date and the same items, at any quantities and prices.
 */
export function isSameSale(fresh: BilledSale, cancelled: BilledSale): boolean {
  if (fresh.orders.length === 0 || cancelled.orders.length === 0)
    return fresh.issuedOn === cancelled.issuedOn && itemsOf(fresh) === itemsOf(cancelled);
  const billedBefore = new Set(cancelled.orders.map(({ id }) => id));
  return 2 * fresh.orders.filter(({ id }) => billedBefore.has(id)).length > fresh.orders.length;
}
