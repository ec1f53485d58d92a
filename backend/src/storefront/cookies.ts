// What a shopper's browser keeps: their language and, for each store, a signed cart and the orders they placed.
import { randomUUID } from 'node:crypto';
import { type Language, LANGUAGES } from '@pedhi/core/rules/language';
import type { CookieOptions, Request, Response } from 'express';
import type { Cart, CartLine } from '../features/store/cart.ts';
import { askedLanguage } from '../http/identity.ts';
import type { Shop } from './shop.ts';

const MOST_ORDERS_KEPT = 10;
const KEPT: CookieOptions = { httpOnly: true, sameSite: 'lax', maxAge: 90 * 24 * 60 * 60 * 1000 };

const forStore = ({ home, url }: Shop): CookieOptions => ({
  ...KEPT,
  signed: true,
  path: home,
  secure: url.protocol === 'https:',
});

function signedParts(request: Request, name: string): string[] {
  const value: unknown = request.signedCookies[name];
  return typeof value === 'string' ? value.split('~') : [];
}

/** `?lang=` chooses, and is remembered. */
export function chosenLanguage(request: Request, response: Response): Language {
  const known = (value: unknown): Language | undefined => LANGUAGES.find((language) => language === value);
  const chosen = known(request.query.lang);
  if (chosen) response.cookie('lang', chosen, { ...KEPT, path: '/store' });
  return chosen ?? known(request.cookies.lang) ?? askedLanguage(request) ?? 'en';
}

export function readCart(request: Request): Cart {
  const [key = '', ...lines] = signedParts(request, 'cart');
  return {
    key,
    lines: lines.map((line) => {
      const [productId = '', qty, shownPrice] = line.split('_');
      return { productId, qty: Number(qty), shownPrice: Number(shownPrice) };
    }),
  };
}

/** Keeps `shop.cart` current too, for the page that follows. */
export function saveCart(shop: Shop, response: Response, lines: CartLine[]): void {
  shop.cart = { key: randomUUID(), lines };
  const parts = lines.map(({ productId, qty, shownPrice }) => [productId, qty, shownPrice].join('_'));
  response.cookie('cart', [shop.cart.key, ...parts].join('~'), forStore(shop));
}

export function readOrderTokens(request: Request): string[] {
  return signedParts(request, 'orders');
}

export function rememberOrder(shop: Shop, response: Response, token: string): void {
  const tokens = [...new Set([token, ...shop.orderTokens])].slice(0, MOST_ORDERS_KEPT);
  response.cookie('orders', tokens.join('~'), forStore(shop));
}
