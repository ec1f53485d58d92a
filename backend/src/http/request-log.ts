// One log line per request, under an id that the reply carries too.
import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const started = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('finish', () => {
      // The route's pattern, never the address, which may hold a searched phone number or a private link.
      const route = (request.route as { path?: string } | undefined)?.path;
      const ms = Math.round(performance.now() - started);
      log.info({ requestId, method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
