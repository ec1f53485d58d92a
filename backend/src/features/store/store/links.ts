// The public addresses of a store, its pictures and each shopper's private order page.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import type { Scope } from '../../../db/scope.ts';

type Seller = Pick<Scope, 'services' | 'business'>;

/** No store's address can begin with an underscore. */
export const ASSETS_PATH = '/store/_';

export const PICTURE_EXTENSIONS = { large: 'jpg', small: 'webp' } as const;
export type PictureSize = keyof typeof PICTURE_EXTENSIONS;

const ID_BYTES = 16;
const SIGNATURE_BYTES = 14;

export function storePath({ slug }: { slug: string }): string {
  return `/store/${slug}`;
}

export function picturePath(businessId: string, id: string, size: PictureSize): string {
  return `${ASSETS_PATH}/pictures/${businessId}/${id}.${PICTURE_EXTENSIONS[size]}`;
}

export function publicUrl({ services }: Pick<Scope, 'services'>, path: string): string {
  return services.settings.PUBLIC_URL + path;
}

/** A hash that only this server can make, and that differs from store to store. */
export function keyedHash({ services, business }: Seller, purpose: string, value: string): Buffer {
  return createHmac('sha256', services.settings.APP_SECRET)
    .update(`${purpose} ${business.id} ${value}`)
    .digest();
}

/** The order's id and a signature of it. Nothing is stored, so a copy of the database opens no order page. */
export function orderToken(seller: Seller, orderId: string): string {
  const signature = keyedHash(seller, 'order page', orderId).subarray(0, SIGNATURE_BYTES);
  return Buffer.concat([Buffer.from(orderId.replaceAll('-', ''), 'hex'), signature]).toString('base64url');
}

export function orderIdIn(seller: Seller, token: string): string | null {
  if (!/^[\w-]{40}$/.test(token)) return null;
  const orderId = Buffer.from(token, 'base64url')
    .toString('hex', 0, ID_BYTES)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  return timingSafeEqual(Buffer.from(token), Buffer.from(orderToken(seller, orderId))) ? orderId : null;
}

export function orderPath(seller: Seller, store: { slug: string }, orderId: string): string {
  return `${storePath(store)}/order/${orderToken(seller, orderId)}`;
}

/** Lets the merchant look round a paused store, until the end of the day after it is made. */
export function previewKey(seller: Seller, daysAgo = 0): string {
  const day = addDays(dayOf(seller.services.clock()), -daysAgo);
  return keyedHash(seller, 'preview', day).toString('base64url', 0, SIGNATURE_BYTES);
}

export function opensPreview(seller: Seller, key: string): boolean {
  return key === previewKey(seller) || key === previewKey(seller, 1);
}
