// Holds a shopper's cart against today's prices and stock, and says what has changed since they last saw it.
import { chargesGst } from '@pedhi/core/rules/pricing';
import { type Bill, billOf, shelfPrice, shippingFor } from '@pedhi/core/rules/store';
import type { Scope } from '../../../db/scope.ts';
import type { StoreRow } from '../store/settings.ts';
import { itemsOnSale, type ShelfItem } from '../store/shelves.ts';

export interface CartLine {
  productId: string;
  qty: number;
  /** The price that the shopper last saw. It is only ever compared, never charged. */
  shownPrice: number;
}

export interface Cart {
  /** Random, and new whenever the cart changes. */
  key: string;
  lines: CartLine[];
}

export type CartChange =
  | { kind: 'withdrawn' }
  | { kind: 'sold_out'; name: string }
  | { kind: 'short' | 'capped'; name: string; qty: number }
  | { kind: 'repriced'; name: string; from: number; to: number };

export interface ReviewedCart {
  /** What can be bought now. */
  lines: (CartLine & { item: ShelfItem })[];
  changes: CartChange[];
  /** Before tax, as an order takes it. */
  shipping: number;
  bill: Bill;
}

export function mostOf(store: StoreRow, item: ShelfItem): number {
  return Math.min(item.stock, store.maxQtyPerItem);
}

export async function reviewCart(scope: Scope, store: StoreRow, cart: Cart): Promise<ReviewedCart> {
  const items = await itemsOnSale(
    scope,
    cart.lines.map(({ productId }) => productId),
  );
  const changes: CartChange[] = [];
  const lines: ReviewedCart['lines'] = [];
  for (const line of cart.lines) {
    const item = items.find(({ id }) => id === line.productId);
    if (!item?.stock) {
      changes.push(item ? { kind: 'sold_out', name: item.name } : { kind: 'withdrawn' });
      continue;
    }
    const { name } = item;
    const qty = Math.min(line.qty, mostOf(store, item));
    const price = shelfPrice(scope.business, item);
    if (qty < line.qty) changes.push({ kind: qty === item.stock ? 'short' : 'capped', name, qty });
    if (price !== line.shownPrice) changes.push({ kind: 'repriced', name, from: line.shownPrice, to: price });
    lines.push({ productId: item.id, qty, shownPrice: price, item });
  }

  const sale = lines.map(({ item, qty }) => ({ ...item, qty, unitPrice: item.price }));
  const taxed = chargesGst(scope.business);
  const shipping = shippingFor(store, billOf(sale, taxed).goods);
  return { lines, changes, shipping, bill: billOf(sale, taxed, shipping) };
}
