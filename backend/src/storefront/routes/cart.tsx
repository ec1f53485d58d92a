// The cart and checkout.
import { checkoutForm, refuseShopper } from '@pedhi/core/api/store/checkout';
import { check } from '@pedhi/core/api/problems';
import { refuse } from '@pedhi/core/api/refusals';
import { fitsUnit, parseQuantity } from '@pedhi/core/rules/quantity';
import { MAX_CART_LINES, shelfPrice } from '@pedhi/core/rules/store';
import { type Response, Router } from 'express';
import { mostOf, reviewCart, type ReviewedCart } from '../../features/store/checkout/cart.ts';
import { orderPath, orderToken } from '../../features/store/store/links.ts';
import { waysToPay } from '../../features/store/store/paying.ts';
import { checkOut } from '../../flows/check-out.ts';
import { networkOf } from '../../http/network.ts';
import { rememberOrder, saveCart } from '../cookies.ts';
import { countForm } from '../limits.ts';
import { CartPage } from '../pages/cart.tsx';
import { CheckoutPage } from '../pages/checkout.tsx';
import { BLANK_FORM, type FormState, refusedForm } from '../pages/form.tsx';
import { sendPage } from '../pages/frame.tsx';
import { inShop, readForm, type Shop, whileOpen } from '../shop.ts';
import { onSale } from './catalogue.tsx';

/** Saves the reviewed cart too, so that a change of price or stock is shown to the shopper only once. */
async function cartToShow(shop: Shop, response: Response): Promise<ReviewedCart> {
  const cart = await inShop(shop, (scope) => reviewCart(scope, shop.store, shop.cart));
  if (cart.changes.length > 0) saveCart(shop, response, cart.lines);
  return cart;
}

const showCart = whileOpen(async (shop, _request, response) => {
  sendPage(shop, response, <CartPage cart={await cartToShow(shop, response)} />);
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

async function sendCheckout(shop: Shop, response: Response, form: FormState): Promise<void> {
  const cart = await cartToShow(shop, response);
  if (cart.lines.length === 0)
    return sendPage(shop, response, <CartPage cart={cart} refusal={form.refusal} />);
  const ways = await inShop(shop, (scope) => waysToPay(scope, shop.store));
  sendPage(shop, response, <CheckoutPage cart={cart} ways={ways} form={form} />);
}

const showCheckout = whileOpen((shop, _request, response) => sendCheckout(shop, response, BLANK_FORM));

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
    if (cart.key === form.cartKey) saveCart(shop, response, []);
    rememberOrder(shop, response, orderToken(shop, orderId));
    response.redirect(303, orderPath(shop, store, orderId));
  } catch (fault) {
    await sendCheckout(shop, response, refusedForm(shop, response, typed, fault));
  }
});

export function cartRoutes(): Router {
  return Router()
    .get('/cart', showCart)
    .post('/cart', changeCart)
    .get('/checkout', showCheckout)
    .post('/checkout', placeOrder);
}
