// What a shopper's browser keeps: their language and PIN code and, for each store, a signed cart, its coupon and the orders they placed.
import { randomUUID } from 'node:crypto';
import * as field from '@pedhi/core/api/fields';
import { type Language, LANGUAGES } from '@pedhi/core/rules/language';
import type { CookieOptions, Request, Response } from 'express';
import type { Cart, CartLine } from '../features/store/checkout/cart.ts';
import { opensPreview } from '../features/store/store/links.ts';
import { askedLanguage } from '../http/identity.ts';
import type { Shop } from './shop.ts';

const MOST_ORDERS_KEPT = 10;
const KEPT: CookieOptions = {
  httpOnly: true,
  sameSite: 'lax',
  path: '/store',
  maxAge: 90 * 24 * 60 * 60 * 1000,
};

/** Named by the business and sent to every store, because a store's address can change. */
const nameIn = ({ business }: Pick<Shop, 'business'>, kind: string): string => `${kind}-${business.id}`;

function keep(shop: Shop, response: Response, kind: string, parts: string[]): void {
  const secure = shop.url.protocol === 'https:';
  response.cookie(nameIn(shop, kind), parts.join('~'), { ...KEPT, signed: true, secure });
}

/** The first release kept these under their bare names, which browsers hold for 90 days. */
function kept(shop: Pick<Shop, 'business'>, request: Request, kind: string): string[] {
  const value: unknown = request.signedCookies[nameIn(shop, kind)] ?? request.signedCookies[kind];
  return typeof value === 'string' ? value.split('~') : [];
}

/** `?lang=` chooses, and is remembered for the pages under `path`. */
export function chosenLanguage(request: Request, response: Response, path = KEPT.path): Language {
  const known = (value: unknown): Language | undefined => LANGUAGES.find((language) => language === value);
  const chosen = known(request.query.lang);
  if (chosen) response.cookie('lang', chosen, { ...KEPT, path });
  return chosen ?? known(request.cookies.lang) ?? askedLanguage(request) ?? 'en';
}

/** `?pin=` chooses, and is remembered if it could be one. */
export function chosenPinCode(request: Request, response: Response): string | undefined {
  const [given, remembered]: unknown[] = [request.query.pin, request.cookies.pin];
  if (typeof given !== 'string') return typeof remembered === 'string' ? remembered : undefined;
  const { data: pinCode } = field.pincode.safeParse(given);
  if (pinCode) response.cookie('pin', pinCode, KEPT);
  return given;
}

export function readCart(shop: Pick<Shop, 'business'>, request: Request): Cart {
  const [key = '', ...lines] = kept(shop, request, 'cart');
  return {
    key,
    couponId: kept(shop, request, 'coupon')[0] || undefined,
    lines: lines.map((line) => {
      const [productId = '', qty, shownPrice] = line.split('_');
      return { productId, qty: Number(qty), shownPrice: Number(shownPrice) };
    }),
  };
}

/** Keeps `shop.cart` current too, for the page that follows. */
export function saveCart(shop: Shop, response: Response, lines: CartLine[]): void {
  shop.cart = { ...shop.cart, key: randomUUID(), lines };
  const parts = lines.map(({ productId, qty, shownPrice }) => [productId, qty, shownPrice].join('_'));
  keep(shop, response, 'cart', [shop.cart.key, ...parts]);
}

/** The cookie holds the coupon's id, which a shopper gets only by typing the right code. */
export function saveCoupon(shop: Shop, response: Response, couponId?: string): void {
  if (couponId !== shop.cart.couponId) keep(shop, response, 'coupon', [couponId ?? '']);
}

export function readOrderTokens(shop: Pick<Shop, 'business'>, request: Request): string[] {
  return kept(shop, request, 'orders');
}

export function rememberOrder(shop: Shop, response: Response, token: string): void {
  const tokens = [...new Set([token, ...shop.orderTokens])].slice(0, MOST_ORDERS_KEPT);
  keep(shop, response, 'orders', tokens);
}

/** `?preview=` carries the merchant's key to a paused store, which is remembered for the pages that follow. */
export function isPreviewing(shop: Shop, request: Request, response: Response): boolean {
  const given = request.query.preview;
  if (typeof given !== 'string' || !opensPreview(shop, given))
    return kept(shop, request, 'preview').some((key) => opensPreview(shop, key));
  keep(shop, response, 'preview', [given]);
  return true;
}
