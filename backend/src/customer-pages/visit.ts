// The entrance to a customer's own pages: whose link it is. Every query behind it must name that customer.
import { refuse } from '@pedhi/core/api/refusals';
import type { Business } from '@pedhi/core/api/team/businesses';
import { ANY_APP, hasApp } from '@pedhi/core/rules/apps';
import { type Language, LANGUAGES } from '@pedhi/core/rules/language';
import type { Request, RequestHandler, Response } from 'express';
import { found } from '../db/prepared.ts';
import { type RateLimit, spendTry } from '../db/rate-limits.ts';
import { inBusiness, type Scope } from '../db/scope.ts';
import { CUSTOMER_PATH, holderOfLink } from '../features/catalogue/customers/links.ts';
import { getBusiness } from '../features/team/businesses/businesses.ts';
import { askedLanguage } from '../http/identity.ts';
import type { Services } from '../services.ts';

const PAGES: RateLimit = { name: 'customer-pages', tries: 120, seconds: 600 };

export interface CustomerVisit {
  business: Business;
  customerId: string;
  language: Language;
  /** The path of the link. */
  home: string;
  inBusiness<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

export function languageOf(request: Request): Language {
  return LANGUAGES.find((language) => language === request.query.lang) ?? askedLanguage(request) ?? 'en';
}

/** A handler for a path that starts with `/:token`. A closed business has no apps, so its links open nothing. */
export function forCustomer(
  services: Services,
  handle: (visit: CustomerVisit, request: Request, response: Response) => Promise<void>,
): RequestHandler<{ token: string }> {
  return async (request, response) => {
    const { token } = request.params;
    const { businessId, customerId } = found([await holderOfLink(services, token)]);
    await spendTry(services.db, PAGES, token);
    const business = await getBusiness(services.db, businessId);
    if (!hasApp(business.apps, ANY_APP)) throw refuse.not_found();
    const language = languageOf(request);
    const visit: CustomerVisit = {
      business,
      customerId,
      language,
      home: `${CUSTOMER_PATH}/${token}`,
      inBusiness: (work) => inBusiness(services, { business, language, actor: null }, work),
    };
    await handle(visit, request, response);
  };
}
