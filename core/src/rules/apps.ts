// The apps a business can install, and the sets of them that endpoints and screens ask for.
export const APP_KEYS = ['distribution', 'ecommerce', 'gst_invoicing'] as const;
export type AppKey = (typeof APP_KEYS)[number];

export const ANY_APP: readonly AppKey[] = APP_KEYS;
export const GOODS_APPS: readonly AppKey[] = ['distribution', 'ecommerce'];
export const DISTRIBUTION: readonly AppKey[] = ['distribution'];
export const ECOMMERCE: readonly AppKey[] = ['ecommerce'];

/** True when nothing is asked for, or one of the apps asked for is installed. */
export function hasApp(installed: readonly AppKey[], oneOf?: readonly AppKey[]): boolean {
  return !oneOf || oneOf.some((app) => installed.includes(app));
}
