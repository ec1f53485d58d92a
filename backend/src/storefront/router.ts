// The public shop of each business. Its pages carry no script, and its policy lets none run.
import compression from 'compression';
import cookieParser from 'cookie-parser';
import { Router } from 'express';
import helmet from 'helmet';
import type { Services } from '../services.ts';
import { assetRoutes } from './routes/assets.ts';
import { cartRoutes } from './routes/cart.tsx';
import { catalogueRoutes } from './routes/catalogue.tsx';
import { notFound, showFault } from './routes/faults.tsx';
import { orderRoutes } from './routes/orders.tsx';
import { enterShop } from './shop.ts';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
      baseUri: ["'none'"],
    },
  },
});

export function storefrontRouter(services: Services): Router {
  return Router()
    .use(securityHeaders, compression(), cookieParser(services.settings.APP_SECRET))
    .use('/_', assetRoutes(services))
    .use('/:slug', enterShop(services), orderRoutes(), catalogueRoutes(), cartRoutes())
    .use(notFound, showFault(services.log));
}
