// The cart and checkout.
import { checkoutForm, refuseShopper } from '@pedhi/core/api/store/checkout';
import { check } from '@pedhi/core/api/problems';
import { Refusal, refuse } from '@pedhi/core/api/refusals';
import { cleanGstin } from '@pedhi/core/rules/gstin';
import { fitsUnit, parseQuantity } from '@pedhi/core/rules/quantity';
import { MAX_CART_LINES, shelfPrice } from '@pedhi/core/rules/store';
import { type Request, type Response, Router } from 'express';
import { mostOf, reviewCart } from '../../features/store/checkout/cart.ts';
import { hasRunningCoupons, requireCoupon } from '../../features/store/coupons/coupons.ts';
import { orderPath, orderToken } from '../../features/store/store/links.ts';
import { waysToPay } from '../../features/store/store/paying.ts';
import { checkOut } from '../../flows/check-out.ts';
import { networkOf } from '../../http/network.ts';
import { rememberOrder, saveCart, saveCoupon } from '../cookies.ts';
import { deliveryFor } from '../delivery.ts';
import { countForm, countGuess } from '../limits.ts';
import { CartPage, type CartView } from '../pages/cart.tsx';
import { CheckoutPage } from '../pages/checkout.tsx';
import { BLANK_FORM, type FormState, refusedForm } from '../pages/form.tsx';
import { sendPage } from '../pages/frame.tsx';
import { inShop, readForm, type Shop, whileOpen } from '../shop.ts';
import { onSale } from './catalogue.tsx';

/** Saves the reviewed cart too, so that a change of price or stock is shown to the shopper only once. */
async function cartToShow(shop: Shop, request: Request, response: Response): Promise<CartView> {
  const view = await inShop(shop, async (scope) => ({
    cart: await reviewCart(scope, shop.store, shop.cart),
    takesCoupons: await hasRunningCoupons(scope),
  }));
  if (view.cart.changes.length > 0) saveCart(shop, response, view.cart.lines);
  return { ...view, delivery: await deliveryFor(shop, request, response) };
}

const showCart = whileOpen(async (shop, request, response) => {
  sendPage(shop, response, <CartPage {...await cartToShow(shop, request, response)} />);
});

/** Sets a product's quantity outright, so that a form sent twice does no more than once. */
const changeCart = whileOpen(async (shop, request, response) => {
  const { productId, qty: typedQty = '', back = '' } = await readForm(request, response);
  const item = await inShop(shop, (scope) => onSale(scope, productId));
  if (!item) {
    // The cart's page takes out what has been withdrawn, and says so.
    if (shop.cart.lines.some((line) => line.productId === productId))
      return response.redirect(303, `${shop.home}/cart`);
    throw refuseShopper.not_on_sale();
  }
  const qty = parseQuantity(typedQty);
  if (!(qty >= 0)) throw refuseShopper.unreadable_form();
  if (!fitsUnit(qty, item.unit)) throw refuse.whole_quantity_needed(item);

  const lines = new Map(shop.cart.lines.map((line) => [line.productId, line]));
  const shownPrice = lines.get(item.id)?.shownPrice ?? shelfPrice(shop.business, item);
  if (qty > 0) lines.set(item.id, { productId: item.id, qty, shownPrice });
  else lines.delete(item.id);
  if (lines.size > MAX_CART_LINES) throw refuseShopper.cart_full();
  saveCart(shop, response, [...lines.values()]);

  // The cart's page explains a quantity that cannot be had.
  const goesBack = back.startsWith(`${shop.home}/`) && qty <= mostOf(shop.store, item);
  response.redirect(303, goesBack ? back : `${shop.home}/cart`);
});

async function sendCheckout(shop: Shop, response: Response, view: CartView, form: FormState): Promise<void> {
  if (view.cart.lines.length === 0)
    return sendPage(shop, response, <CartPage {...view} refusal={form.refusal} />);
  const ways = await inShop(shop, (scope) => waysToPay(scope, shop.store));
  sendPage(shop, response, <CheckoutPage {...view} ways={ways} form={form} />);
}

const showCheckout = whileOpen(async (shop, request, response) =>
  sendCheckout(shop, response, await cartToShow(shop, request, response), BLANK_FORM),
);

const pageOfCouponForm = ({ query }: Request): 'cart' | 'checkout' =>
  query.on === 'checkout' ? 'checkout' : 'cart';

/** A refused code leaves the browser at the form's address, from which the language may be switched. */
const leaveCouponForm = whileOpen(({ home }, request, response) =>
  response.redirect(`${home}/${pageOfCouponForm(request)}`),
);

/** With no code it takes the coupon off. */
const changeCoupon = whileOpen(async (shop, request, response) => {
  const typed = await readForm(request, response);
  const { code } = typed;
  const on = pageOfCouponForm(request);
  try {
    const coupon = code
      ? await countGuess(shop, request, () => inShop(shop, (scope) => requireCoupon(scope, code)))
      : undefined;
    saveCoupon(shop, response, coupon?.id);
    response.redirect(303, `${shop.home}/${on}`);
  } catch (fault) {
    const couponForm = refusedForm(shop, response, typed, fault);
    // The page's links and forms lead back to its own address.
    shop.url.pathname = `${shop.home}/${on}`;
    const view = { ...(await cartToShow(shop, request, response)), couponForm };
    if (on === 'cart') sendPage(shop, response, <CartPage {...view} />);
    else await sendCheckout(shop, response, view, BLANK_FORM);
  }
});

const placeOrder = whileOpen(async (shop, request, response) => {
  const typed = await readForm(request, response);
  try {
    if (shop.previewing) throw refuseShopper.store_closed();
    await countForm(shop, request);
    const form = check(checkoutForm, typed, shop.language);
    const { store, cart } = shop;
    const orderId = await inShop(shop, (scope) =>
      checkOut(scope, { store, cart, form, network: networkOf(request) }),
    );
    if (cart.key === form.cartKey) {
      saveCart(shop, response, []);
      saveCoupon(shop, response);
    }
    rememberOrder(shop, response, orderToken(shop, orderId));
    response.redirect(303, orderPath(shop, store, orderId));
  } catch (fault) {
    const doubted =
      fault instanceof Refusal && fault.code === 'doubtful_gstin' && cleanGstin(typed.gstin ?? '');
    const form = refusedForm(shop, response, { ...typed, ...(doubted && { doubtedGstin: doubted }) }, fault);
    await sendCheckout(shop, response, await cartToShow(shop, request, response), form);
  }
});

export function cartRoutes(): Router {
  return Router()
    .get('/cart', showCart)
    .post('/cart', changeCart)
    .get('/coupon', leaveCouponForm)
    .post('/coupon', changeCoupon)
    .get('/checkout', showCheckout)
    .post('/checkout', placeOrder);
}
