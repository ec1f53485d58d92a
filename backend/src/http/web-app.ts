// Serves the built web app: its files, and its one page at every address that a screen may have.
import { join } from 'node:path';
import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type RequestHandler, Router } from 'express';
import helmet from 'helmet';

/** Addresses that are no screen's, and files, which are missing if they got this far. */
const NOT_A_SCREEN = /^\/(api|\.well-known)(\/|$)|\.\w+$/i;
/** The names of these files hold a hash of their content. */
const NEVER_CHANGE = ['/_expo', '/assets'];

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      connectSrc: ["'self'"],
      // React Native Web writes its styles into the page, and a printed document brings its own styles and fonts.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:'],
      frameSrc: ["'self'"],
      frameAncestors: ["'none'"],
      formAction: ["'none'"],
      baseUri: ["'none'"],
    },
  },
});

/** Where `folder` holds no build, every request is passed on. */
export function webAppRouter(folder: string): RequestHandler {
  const router = Router()
    .use((request, _response, next) => next(['GET', 'HEAD'].includes(request.method) ? undefined : 'router'))
    .use(securityHeaders, compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } } }));
  for (const path of NEVER_CHANGE)
    router.use(path, express.static(join(folder, path), { immutable: true, maxAge: '1y', redirect: false }));
  return router.use(express.static(folder, { redirect: false }), (request, response, next) => {
    if (NOT_A_SCREEN.test(request.path) || !request.accepts('html')) return next();
    response.sendFile('index.html', { root: folder }, (fault) => fault && !response.headersSent && next());
  });
}
