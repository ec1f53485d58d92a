// The order that a customer is putting together, from its first line until it is placed.
import { createHash, randomUUID } from 'node:crypto';
import { type linkOrderForm, MAX_BASKET_LINES, refuseCustomer } from '@pedhi/core/api/field/customer-pages';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { found } from '../../db/prepared.ts';
import { orders } from '../../db/schema/orders.ts';
import { type Basket, customerLinks } from '../../db/schema/reminders.ts';
import type { Scope } from '../../db/scope.ts';
import { type CustomerRow, lockCustomer } from '../../features/catalogue/balances/balances.ts';
import {
  type OrderRequest,
  placeOrder,
  previewOrder,
  type UnsavedOrder,
} from '../../features/selling/orders/place-order.ts';
import { offer, productsOn } from './goods.ts';

/** The customer's lock makes two taps take turns. */
async function lockBasket(
  scope: Scope,
  customerId: string,
): Promise<{ customer: CustomerRow; basket: Basket | null }> {
  const customer = await lockCustomer(scope, customerId);
  const link = found(
    await scope.db.select().from(customerLinks).where(eq(customerLinks.customerId, customerId)),
  );
  return { customer, basket: link.basket };
}

export async function saveBasket({ db }: Scope, customerId: string, basket: Basket | null): Promise<void> {
  await db.update(customerLinks).set({ basket }).where(eq(customerLinks.customerId, customerId));
}

/** Sets these products' quantities outright, so that a form sent twice does no more than once. 0 takes one out. */
export async function setQuantities(
  scope: Scope,
  customerId: string,
  changes: Basket['lines'],
): Promise<void> {
  const { basket } = await lockBasket(scope, customerId);
  const byProduct = new Map([...(basket?.lines ?? []), ...changes].map((line) => [line.productId, line]));
  const lines = [...byProduct.values()].filter(({ qty }) => qty > 0);
  if (lines.length > MAX_BASKET_LINES) throw refuseCustomer.basket_full();
  await saveBasket(scope, customerId, lines.length > 0 ? { id: basket?.id ?? randomUUID(), lines } : null);
}

/** The basket as an order, and the names of what is in it but can no longer be ordered. */
async function requestFrom(
  scope: Scope,
  customer: CustomerRow,
  basket: Basket,
): Promise<{ request: OrderRequest & { customerId: string }; withdrawn: string[] }> {
  const rows = await productsOn(scope, basket.lines);
  const units = new Map((await offer(scope, customer, rows)).map(({ id, unit }) => [id, unit]));
  const lines = basket.lines.flatMap(({ productId, qty }) => {
    const unit = units.get(productId);
    return unit && fitsUnit(qty, unit) ? { productId, qty } : [];
  });
  const withdrawn = rows.filter(({ id }) => lines.every(({ productId }) => productId !== id));
  return {
    request: { id: basket.id, source: 'link', customerId: customer.id, lines },
    withdrawn: withdrawn.map(({ name }) => name),
  };
}

/** Differs whenever the goods, a price or what a scheme gives does. */
export function fingerprintOf({ lines, total }: Pick<UnsavedOrder, 'lines' | 'total'>): string {
  const shown = lines.map(({ productId, qty, unitPrice, priceIncludesTax, discount }) => [
    productId,
    qty,
    unitPrice,
    priceIncludesTax,
    discount,
  ]);
  return createHash('sha256')
    .update(JSON.stringify([shown, total]))
    .digest('base64url');
}

export interface Review {
  /** Undefined when there is nothing to order. */
  order?: UnsavedOrder;
  withdrawn: string[];
}

export async function reviewBasket(
  scope: Scope,
  customer: CustomerRow,
  basket: Basket | null,
): Promise<Review> {
  if (!basket) return { withdrawn: [] };
  const { request, withdrawn } = await requestFrom(scope, customer, basket);
  return { withdrawn, order: request.lines.length > 0 ? await previewOrder(scope, request) : undefined };
}

/** Gives the order's id, also when an earlier tap placed it, or undefined if there is nothing to order. */
export async function placeBasket(
  scope: Scope,
  customerId: string,
  { orderId, seen, total, note }: z.output<typeof linkOrderForm>,
): Promise<string | undefined> {
  const { customer, basket } = await lockBasket(scope, customerId);
  if (await scope.db.$count(orders, and(eq(orders.id, orderId), eq(orders.customerId, customerId))))
    return orderId;
  const request = basket && (await requestFrom(scope, customer, basket)).request;
  if (!request?.lines.length) return undefined;
  const order = await placeOrder(scope, { ...request, note, confirm: 'if_possible' });
  // The order itself is compared, with its products locked, so no price can change between the look and the sale.
  if (order.id !== orderId || fingerprintOf(order) !== seen)
    throw refuseCustomer.changed_since_shown({ was: total, now: order.total });
  await saveBasket(scope, customerId, null);
  return order.id;
}
