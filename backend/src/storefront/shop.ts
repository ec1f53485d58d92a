// The entrance to a store: whose it is, and what this shopper has brought with them.
import { promisify } from 'node:util';
import type { Business } from '@pedhi/core/api/team/businesses';
import { refuseShopper } from '@pedhi/core/api/store/checkout';
import { refuse } from '@pedhi/core/api/refusals';
import { ECOMMERCE, hasApp } from '@pedhi/core/rules/apps';
import type { Language } from '@pedhi/core/rules/language';
import { SLUG_PATTERN } from '@pedhi/core/rules/store';
import { eq } from 'drizzle-orm';
import { type Request, type RequestHandler, type Response, urlencoded } from 'express';
import { found } from '../db/prepared.ts';
import { businesses } from '../db/schema/businesses.ts';
import { storeAddresses, storeSettings } from '../db/schema/store.ts';
import { inBusiness, type Scope } from '../db/scope.ts';
import { activeApps } from '../features/team/businesses/businesses.ts';
import type { Cart } from '../features/store/checkout/cart.ts';
import { storePath } from '../features/store/store/links.ts';
import type { StoreRow } from '../features/store/store/settings.ts';
import type { Services } from '../services.ts';
import { chosenLanguage, isPreviewing, readCart, readOrderTokens } from './cookies.ts';
import { type Translate, translatorFor } from './words.ts';

export interface Shop {
  services: Services;
  business: Business;
  store: StoreRow;
  /** The path of the store's first page. */
  home: string;
  /** The address of the page being asked for. */
  url: URL;
  language: Language;
  t: Translate;
  cart: Cart;
  /** The tokens of the orders placed from this browser, newest first. */
  orderTokens: string[];
  /** The merchant is looking round the store while it is paused. */
  previewing?: boolean;
}

export function enterShop(services: Services): RequestHandler<{ slug: string }> {
  return async (request, response, next) => {
    const slug = request.params.slug.toLowerCase();
    if (!SLUG_PATTERN.test(slug)) throw refuse.not_found();
    const { store, business, apps } = found(
      await services.db
        .select({ store: storeSettings, business: businesses, apps: activeApps })
        .from(storeAddresses)
        .innerJoin(storeSettings, eq(storeSettings.businessId, storeAddresses.businessId))
        .innerJoin(businesses, eq(businesses.id, storeAddresses.businessId))
        .where(eq(storeAddresses.slug, slug)),
    );
    const home = storePath(store);
    if (request.baseUrl !== home) return response.redirect(307, home + request.url);

    const language = chosenLanguage(request, response);
    const seller = { ...business, apps };
    response.locals.shop = {
      services,
      business: seller,
      store,
      home,
      url: new URL(services.settings.PUBLIC_URL + home + request.url),
      language,
      t: translatorFor(language),
      cart: readCart({ business: seller }, request),
      orderTokens: readOrderTokens({ business: seller }, request),
    } satisfies Shop;
    if (!hasApp(apps, ECOMMERCE)) throw refuseShopper.store_closed();
    next();
  };
}

type ShopHandler = (shop: Shop, request: Request, response: Response) => void | Promise<void>;

/** A handler that runs even while the merchant has paused the store. */
export function always(handle: ShopHandler): RequestHandler {
  return (request, response) => handle(response.locals.shop as Shop, request, response);
}

export function whileOpen(handle: ShopHandler): RequestHandler {
  return always((shop, request, response) => {
    shop.previewing = !shop.store.open && isPreviewing(shop, request, response);
    if (!shop.store.open && !shop.previewing) throw refuseShopper.store_closed();
    return handle(shop, request, response);
  });
}

export function inShop<Result>(
  { services, business, language }: Shop,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return inBusiness(services, { business, language, actor: null }, work);
}

export type Typed = Record<string, string | undefined>;

const parseForm = promisify(urlencoded({ limit: '32kb' }));

/** The fields of a form on one of the store's own pages. */
export async function readForm(request: Request, response: Response): Promise<Typed> {
  if (request.get('sec-fetch-site') === 'cross-site') throw refuseShopper.unreadable_form();
  await parseForm(request, response).catch(() => {
    throw refuseShopper.unreadable_form();
  });
  const fields = Object.entries((request.body ?? {}) as object);
  return Object.fromEntries(fields.filter(([, value]) => typeof value === 'string'));
}
