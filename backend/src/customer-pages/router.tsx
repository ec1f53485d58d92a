// The pages that a customer's private link opens. They carry no script, and show that customer's records alone.
import { refuse } from '@pedhi/core/api/refusals';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import { asRefusal, withStatusOf } from '../http/faults.ts';
import { REQUEST_ID_HEADER } from '../http/request-log.ts';
import type { Services } from '../services.ts';
import { securityHeaders } from '../storefront/router.ts';
import { notFound } from '../storefront/routes/faults.tsx';
import { RETURN_PATH } from './account/card.ts';
import { accountRoutes, leaveGateway, showAccount } from './account/routes.tsx';
import { MessagePage } from './message-page.tsx';
import { sendPage } from './frame.tsx';
import { showHome } from './home.tsx';
import { orderingRoutes } from './ordering/routes.tsx';
import { standingRoutes } from './standing/routes.tsx';
import { type CustomerVisit, enterLink, languageOf } from './visit.ts';
import { translatorFor } from './words.ts';

// Nothing is stored, so that Back never shows an order as still to be placed, nor an account after its link is withdrawn.
const keepPrivate: RequestHandler = (_request, response, next) => {
  response.set({ 'X-Robots-Tag': 'noindex', 'Cache-Control': 'private, no-store' });
  next();
};

/** A link that takes no orders opens at the account. */
const showFirstPage: RequestHandler = (request, response, next) =>
  ((response.locals.visit as CustomerVisit).offers.ordering ? showHome : showAccount)(
    request,
    response,
    next,
  );

function showFault({ log }: Services): ErrorRequestHandler {
  return (fault, request, response, _next) => {
    const known = asRefusal(fault);
    if (!known) log.error({ fault, requestId: response.get(REQUEST_ID_HEADER) }, 'customer page failed');
    const refusal = known ?? refuse.server_fault();
    const visit = response.locals.visit as CustomerVisit | undefined;
    const language = visit?.language ?? languageOf(request, response);
    const t = translatorFor(language);
    const missing = visit ? 'notFound' : 'gone';
    const words =
      refusal.code === 'not_found'
        ? { title: t(missing), hint: t(`${missing}Hint`) }
        : { title: t('failed'), hint: refusal.reason[language] };
    sendPage(
      visit,
      withStatusOf(response, refusal),
      <MessagePage icon="alert" language={language} {...words} />,
    );
  };
}

export function customerPagesRouter(services: Services): Router {
  const pages = Router().get('/', showFirstPage).use(accountRoutes(), orderingRoutes(), standingRoutes());
  return Router()
    .use(securityHeaders, keepPrivate, compression(), cookieParser())
    .get(RETURN_PATH, leaveGateway)
    .use('/:token', enterLink(services), pages)
    .use(notFound, showFault(services));
}
