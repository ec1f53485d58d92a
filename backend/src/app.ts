// The Express app: the API, the storefront, customers' own pages, the public pages and the files that phones look for.
import { API_ROOT } from '@pedhi/core/api/endpoint';
import express, { type Express } from 'express';
import { aboutRouter } from './about/router.tsx';
import { customerPagesRouter } from './customer-pages/router.tsx';
import { CUSTOMER_PATH } from './features/catalogue/customers/links.ts';
import { wellKnownRouter } from './features/team/passkeys/well-known.ts';
import { allRoutes } from './http/all-routes.ts';
import { apiRouter, dataHeaders, refuseTheRest } from './http/api-router.ts';
import { logRequests } from './http/request-log.ts';
import { webAppRouter } from './http/web-app.ts';
import type { Services } from './services.ts';
import { storefrontRouter } from './storefront/router.ts';

export function createApp(services: Services, webAppFolder: string): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', services.settings.TRUSTED_PROXIES)
    .use(logRequests(services.log))
    .use('/store', storefrontRouter(services))
    .use('/about', aboutRouter(services))
    .use(CUSTOMER_PATH, customerPagesRouter(services))
    .use(API_ROOT, dataHeaders(), apiRouter(services, allRoutes))
    .use('/.well-known', dataHeaders(), wellKnownRouter(services))
    .use(webAppRouter(webAppFolder))
    .use(dataHeaders(), refuseTheRest(services));
}
