// Holds a shopper's cart against today's prices and stock, and says what has changed since they last saw it.
import type { Refusal } from '@pedhi/core/api/refusals';
import { applyCoupon, showingCoupon } from '@pedhi/core/rules/coupons';
import { chargesGst, type SaleLine } from '@pedhi/core/rules/pricing';
import { addQuantities, quantityByProduct, type Unit } from '@pedhi/core/rules/quantity';
import { applySchemes, schemeBook, type SchemeLine } from '@pedhi/core/rules/schemes';
import { type Bill, billOf, shelfPrice, shippingFor } from '@pedhi/core/rules/store';
import type { Scope } from '../../../db/scope.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { productIdsOf } from '../../selling/orders/price-order.ts';
import { schemesFor } from '../../selling/schemes/schemes.ts';
import { couponById, type CouponRow, objectionTo } from '../coupons/coupons.ts';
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
  /** The coupon whose code the shopper has typed. */
  couponId?: string;
}

export type CartChange =
  | { kind: 'withdrawn' }
  | { kind: 'sold_out'; name: string }
  | { kind: 'short' | 'capped'; name: string; qty: number }
  | { kind: 'repriced'; name: string; from: number; to: number };

export interface ReviewedCart {
  /** What can be bought now. `discount` is the line's part of the coupon. */
  lines: (CartLine & { item: ShelfItem; noScheme?: boolean; schemeNames?: string[]; discount?: number })[];
  /** What schemes add to the parcel. */
  freeGoods: { name: string; unit: Unit; qty: number }[];
  changes: CartChange[];
  /** Before tax, as an order takes it. */
  shipping: number;
  bill: Bill;
  /** The shopper's coupon, which the bill names only if it gave something. */
  coupon?: CouponRow & { objection?: Refusal };
}

export function mostOf(store: StoreRow, item: ShelfItem): number {
  return Math.min(item.stock, store.maxQtyPerItem);
}

/** Marks each line with its schemes. One whose free goods are short goes without, so that it can still be bought. */
async function withSchemes(
  scope: Scope,
  lines: ReviewedCart['lines'],
): Promise<{ sale: SaleLine[]; freeGoods: ReviewedCart['freeGoods'] }> {
  const { today } = scope;
  const book = schemeBook(await schemesFor(scope, productIdsOf(lines), today, { inStore: true }), today);
  const goods = (): (SchemeLine & SaleLine)[] =>
    lines.map(({ item, ...line }) => ({ ...item, ...line, unitPrice: item.price }));
  const earned = applySchemes(goods(), book).map(({ free }) => free);
  const given = earned.filter((free) => free !== null);
  const gifts = given.length > 0 ? await readProducts(scope, productIdsOf(given)) : undefined;
  const taken = quantityByProduct(lines);
  const freeGoods = lines.flatMap((line, index) => {
    const free = earned[index];
    const gift = free && gifts?.get(free.productId);
    if (!free || !gift) return [];
    const needed = addQuantities(taken.get(gift.id) ?? 0, free.qty);
    line.noScheme = needed > gift.stock;
    if (line.noScheme) return [];
    taken.set(gift.id, needed);
    return { name: gift.name, unit: gift.unit, qty: free.qty };
  });
  const benefits = applySchemes(goods(), book);
  for (const [index, line] of lines.entries()) line.schemeNames = benefits[index]?.names;
  return {
    sale: goods().map((line, index) => ({ ...line, discount: benefits[index]?.discount })),
    freeGoods,
  };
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

  const { sale, freeGoods } = await withSchemes(scope, lines);
  const taxed = chargesGst(scope.business);
  const before = billOf(sale, taxed);
  const held = cart.couponId ? await couponById(scope, cart.couponId) : undefined;
  const coupon = held && { ...held, objection: objectionTo(held, scope.today) };
  const { off = 0, discounts = [] } =
    coupon && !coupon.objection ? applyCoupon(coupon, sale, taxed, scope.today) : {};
  for (const [index, line] of lines.entries()) line.discount = discounts[index];
  const charged = sale.map((line, index) => ({
    ...line,
    discount: (line.discount ?? 0) + (discounts[index] ?? 0),
  }));
  const shipping = shippingFor(store, before.goods - off);
  const bill = billOf(charged, taxed, shipping);
  return {
    ...{ lines, freeGoods, changes, shipping, coupon },
    bill: coupon && off > 0 ? showingCoupon(bill, before, { code: coupon.code, off }) : bill,
  };
}
