// Turns a shopper's cart into a confirmed order at exactly the total they saw, or into nothing.
import { type CheckoutForm, refuseShopper } from '@pedhi/core/api/store/checkout';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { hasRightCheckCharacter } from '@pedhi/core/rules/gstin';
import { MINUTES_TO_PAY } from '@pedhi/core/rules/store';
import { eq, sql } from 'drizzle-orm';
import { found } from '../db/prepared.ts';
import { customers } from '../db/schema/customers.ts';
import { storeOrders } from '../db/schema/store.ts';
import type { Scope } from '../db/scope.ts';
import { placeOrder } from '../features/selling/orders/place-order.ts';
import { productIdsOf } from '../features/selling/orders/price-order.ts';
import { giftsOf, schemesFor } from '../features/selling/schemes/schemes.ts';
import { lockProducts } from '../features/catalogue/stock/stock.ts';
import { type Cart, reviewCart, type ReviewedCart } from '../features/store/checkout/cart.ts';
import { countCouponUse, lockCoupon, requireUnusedBy } from '../features/store/coupons/coupons.ts';
import { keyedHash } from '../features/store/store/links.ts';
import { askForMoney, waysToPay } from '../features/store/store/paying.ts';
import { deliversTo } from '../features/store/store/pin-codes.ts';
import type { StoreRow } from '../features/store/store/settings.ts';
import { itemsOnSale } from '../features/store/store/shelves.ts';
import { tellShopper } from '../features/store/store/shopper-news.ts';
import { requireWithinCaps } from '../features/store/store/stock-caps.ts';

interface Checkout {
  store: StoreRow;
  cart: Cart;
  form: CheckoutForm;
  network: string;
}

/** The order already made from this cart, if any. A second copy of the request waits here for the first to finish. */
async function orderMadeFrom({ db }: Scope, cartHash: string): Promise<string | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${cartHash}, 0))`);
  const [made] = await db
    .select({ id: storeOrders.orderId })
    .from(storeOrders)
    .where(eq(storeOrders.cartHash, cartHash));
  return made?.id;
}

async function requireServable(scope: Scope, { store, form }: Checkout): Promise<void> {
  const { pinCode, gstin, doubtedGstin } = form;
  if (!(await deliversTo(scope, store, pinCode))) throw refuseShopper.not_delivered_there({ pinCode });
  if (gstin && gstin === scope.business.gstin) throw refuseShopper.sellers_own_gstin();
  if (gstin && gstin !== doubtedGstin && !hasRightCheckCharacter(gstin)) throw refuseShopper.doubtful_gstin();
}

/** Locks the goods and the coupon, and refuses unless they are still just as the shopper saw them. */
async function agreedSale(scope: Scope, { store, cart, form }: Checkout): Promise<ReviewedCart> {
  if (cart.key !== form.cartKey || cart.lines.length === 0) throw refuseShopper.cart_changed();
  if (!(await waysToPay(scope, store)).includes(form.payBy)) throw refuseShopper.way_to_pay_not_offered();
  const onSale = await itemsOnSale(scope, productIdsOf(cart.lines));
  const ids = onSale.map(({ id }) => id);
  const gifts = giftsOf(await schemesFor(scope, ids, scope.today, { inStore: true }));
  await lockProducts(scope, [...new Set([...ids, ...productIdsOf(gifts)])]);
  if (cart.couponId) await lockCoupon(scope, cart.couponId);
  const sale = await reviewCart(scope, store, cart);
  if (sale.changes.length > 0) throw refuseShopper.cart_changed();
  if (sale.bill.total !== form.total) throw refuseShopper.total_changed({ total: sale.bill.total });
  return sale;
}

/** Gives the order's id. */
export async function checkOut(scope: Scope, checkout: Checkout): Promise<string> {
  const { db, now, language } = scope;
  const { store, form, network } = checkout;
  const { name, phone, email, stateCode, payBy } = form;
  const cartHash = keyedHash(scope, 'cart', form.cartKey).toString('base64url');
  const earlier = await orderMadeFrom(scope, cartHash);
  if (earlier) return earlier;

  await requireServable(scope, checkout);
  const { lines, shipping, bill, coupon } = await agreedSale(scope, checkout);
  const usedCoupon = bill.coupon && coupon;
  if (usedCoupon) await requireUnusedBy(scope, usedCoupon, phone);
  const { city: town, pinCode: pincode } = form;
  const shipTo = { name, phone, stateCode, address: `${form.address}, ${town} ${pincode}`, town, pincode };
  // A typed phone number or GSTIN proves nothing, so every order gets a customer of its own. Being new, it needs no lock.
  const guest = found(
    await db
      .insert(customers)
      .values({ ...shipTo, name: form.businessName ?? name, gstin: form.gstin, guest: true })
      .returning({ id: customers.id }),
  );
  // The cart showed tax rounded once, before the shopper's state was known. The order keeps that total, even with
  // `equalHalves` on.
  const asInCart = { ...scope, business: { ...scope.business, equalHalves: false } };
  const order = await placeOrder(asInCart, {
    source: 'store',
    customerId: guest.id,
    lines,
    shipTo,
    shipping,
    confirm: 'or_refuse',
  });
  // A scheme takes no lock, so one may have changed since the cart was priced.
  if (order.total !== bill.total) throw refuseShopper.total_changed({ total: order.total });

  const paysFirst = payBy !== 'cod' && order.total > 0;
  const networkHash = keyedHash(scope, 'network', network).toString('base64url');
  const payUntil = paysFirst ? addMinutes(now, MINUTES_TO_PAY[payBy]) : null;
  await db.insert(storeOrders).values({
    orderId: order.id,
    cartHash,
    networkHash,
    phone,
    email,
    language,
    payBy,
    payUntil,
    couponId: usedCoupon?.id,
    couponCode: bill.coupon?.code,
    couponOff: bill.coupon?.off,
    createdAt: now,
  });
  await requireWithinCaps(scope, store, { phone, networkHash }, productIdsOf(lines));

  if (usedCoupon) await countCouponUse(scope, order.id, 1);
  await askForMoney(scope, store, order, payBy, order.total);
  await tellShopper(scope, order.id, 'placed');
  return order.id;
}
