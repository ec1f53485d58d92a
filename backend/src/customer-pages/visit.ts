// The entrance to a customer's own pages: whose link it is. Every query behind it must name that customer.
import { refuse } from '@pedhi/core/api/refusals';
import type { Business, TradeFeature } from '@pedhi/core/api/team/businesses';
import { ANY_APP, DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import type { Language } from '@pedhi/core/rules/language';
import type { Request, RequestHandler, Response } from 'express';
import { found } from '../db/prepared.ts';
import { type RateLimit, spendTry } from '../db/rate-limits.ts';
import type { Basket } from '../db/schema/reminders.ts';
import { inBusiness, type Scope } from '../db/scope.ts';
import type { CustomerRow } from '../features/catalogue/balances/balances.ts';
import { CUSTOMER_PATH, holderOfLink } from '../features/catalogue/customers/links.ts';
import { getBusiness } from '../features/team/businesses/businesses.ts';
import type { Services } from '../services.ts';
import { chosenLanguage } from '../storefront/cookies.ts';
import { type Translate, translatorFor } from './words.ts';

const PAGES: RateLimit = { name: 'customer-pages', tries: 300, seconds: 600 };
const REQUESTS: RateLimit = { name: 'customer-requests', tries: 30, seconds: 3600 };

/** What a link does beyond showing the account. */
type Offer = 'ordering' | 'standingOrders' | 'containers';

export interface CustomerVisit {
  services: Services;
  business: Business;
  customer: CustomerRow;
  /** As it stood when the request came. */
  basket: Basket | null;
  offers: Record<Offer, boolean>;
  language: Language;
  t: Translate;
  token: string;
  /** The path of the link. */
  home: string;
  /** The address of the page being asked for. */
  url: URL;
  inBusiness<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

export function languageOf(request: Request, response: Response): Language {
  return chosenLanguage(request, response, CUSTOMER_PATH);
}

function offersTo({ guest }: CustomerRow, { apps, tradeFeatures }: Business): CustomerVisit['offers'] {
  const has = (feature: TradeFeature): boolean =>
    hasApp(apps, DISTRIBUTION) && tradeFeatures.includes(feature);
  const ordering = has('link_orders') && !guest;
  return { ordering, standingOrders: ordering && has('standing_orders'), containers: has('containers') };
}

/** For every path that starts with `/:token`. A closed business has no apps, so its links open nothing. */
export function enterLink(services: Services): RequestHandler<{ token: string }> {
  return async (request, response, next) => {
    const { token } = request.params;
    const { customer, basket } = found([await holderOfLink(services, token)]);
    await spendTry(services.db, PAGES, token);
    const business = await getBusiness(services.db, customer.businessId);
    if (!hasApp(business.apps, ANY_APP)) throw refuse.not_found();
    const language = languageOf(request, response);
    const home = `${CUSTOMER_PATH}/${token}`;
    response.locals.visit = {
      ...{ services, business, customer, basket, language, token, home },
      offers: offersTo(customer, business),
      t: translatorFor(language),
      url: new URL(services.settings.PUBLIC_URL + home + request.url),
      inBusiness: (work) => inBusiness(services, { business, language, actor: null }, work),
    } satisfies CustomerVisit;
    next();
  };
}

type VisitHandler = (visit: CustomerVisit, request: Request, response: Response) => Promise<void>;

export function forCustomer(handle: VisitHandler): RequestHandler {
  return (request, response) => handle(response.locals.visit as CustomerVisit, request, response);
}

/** Where the business does not offer this, the link's first page is shown instead. */
export function offering(offer: Offer, handle: VisitHandler): RequestHandler {
  return forCustomer(async (visit, request, response) =>
    visit.offers[offer] ? handle(visit, request, response) : response.redirect(303, visit.home),
  );
}

/** Counts what makes work for the seller: an order, a change to a standing order, or a card link. */
export function countRequest({ services, token }: CustomerVisit): Promise<void> {
  return spendTry(services.db, REQUESTS, token);
}
