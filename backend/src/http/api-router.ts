// Mounts every endpoint behind the same entrance: identity, limit, role, queue, input, transaction, replay key, output.
import { ROLE_HEADER } from '@pedhi/core/api/endpoint';
import { refuse } from '@pedhi/core/api/refusals';
import type { Language } from '@pedhi/core/rules/language';
import cookieParser from 'cookie-parser';
import { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import {
  type HeavyTurn,
  HeavyTurnNeeded,
  inBusiness,
  type MemberScope,
  transact,
  type UserScope,
} from '../db/scope.ts';
import { LongDownload, sendLongDownload } from '../long-download.ts';
import type { Services } from '../services.ts';
import { withSessionCookie } from './browser-session.ts';
import { sendFault } from './faults.ts';
import { serveHeavy } from './heavy.ts';
import { admit, askedLanguage, type Caller, identify } from './identity.ts';
import { inputReader } from './input.ts';
import { networkOf } from './network.ts';
import { applyOnce } from './replay.ts';
import { requestLimiter } from './request-limit.ts';
import type { Route } from './route.ts';

type Input = Record<string, unknown>;

function entrance(
  services: Services,
  route: Route,
  countRequest: (userId: string) => Promise<void>,
): RequestHandler {
  const { endpoint } = route;
  const { access } = endpoint;
  const readInput = inputReader(endpoint);
  let compiledOutput: z.ZodType | undefined;
  async function answer(...given: Parameters<Route['handle']>): Promise<unknown> {
    const output = await route.handle(...given);
    if (output instanceof LongDownload) return output;
    return (compiledOutput ??= z.compile(endpoint.output)).parse(output);
  }

  return async (request, response) => {
    let language: Language = askedLanguage(request) ?? 'en';

    function send(output: unknown): void {
      if (output instanceof LongDownload) return sendLongDownload(response, output);
      response
        .status(endpoint.creates ? 201 : 200)
        .json(withSessionCookie(services.settings, endpoint, response, output));
    }
    const read = (): Promise<Input> => readInput(request, response, language);

    function answerOnce(scope: MemberScope | UserScope, input: Input): Promise<unknown> {
      const key = endpoint.method === 'GET' ? undefined : request.get('idempotency-key');
      return key
        ? applyOnce(scope, { key, endpointName: endpoint.name, input }, () => answer(scope, input))
        : answer(scope, input);
    }

    async function serveMember(member: NonNullable<Caller['member']>): Promise<void> {
      const serve = (input: Input, heavy?: HeavyTurn): Promise<void> =>
        inBusiness(services, { ...member, language, heavy }, (scope) => answerOnce(scope, input)).then(send);
      if (endpoint.heavy) return serveHeavy(services, { member, response, readInput: read, serve });
      const input = await read();
      await serve(input).catch((fault: unknown) => {
        if (!(fault instanceof HeavyTurnNeeded)) throw fault;
        return serveHeavy(services, { member, response, readInput: () => Promise.resolve(input), serve });
      });
    }

    async function serveCaller(): Promise<void> {
      if (access === 'public')
        return send(await answer({ services, language, address: networkOf(request) }, await read()));
      const caller = await identify(services, request);
      const { user, sessionId } = caller;
      language = askedLanguage(request) ?? user.language;
      if (caller.member) response.setHeader(ROLE_HEADER, caller.member.actor.role);
      await countRequest(user.id);
      if (access !== 'signed_in') return serveMember(admit(request, caller, access, endpoint.apps));
      const input = await read();
      send(await transact(services, { user, sessionId, language }, (scope) => answerOnce(scope, input)));
    }

    await serveCaller().catch((fault: unknown) => sendFault(services.log, response, fault, language));
  };
}

/** The headers of every reply that is not a page. */
export function dataHeaders(): RequestHandler[] {
  return [
    helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } } }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
}

export function apiRouter(services: Services, routes: Route[]): RequestHandler {
  const router = Router().use(cookieParser());
  const countRequest = requestLimiter(services);
  // Fixed paths go first, so that /orders/:id never swallows /orders/summary.
  const parameters = ({ endpoint }: Route): number => endpoint.path.split(':').length;
  for (const route of routes.toSorted((a, b) => parameters(a) - parameters(b))) {
    const { method, path } = route.endpoint;
    router[method.toLowerCase() as Lowercase<typeof method>](path, entrance(services, route, countRequest));
  }
  // A router that ends without a refusal would answer OPTIONS by itself, in plain text.
  return router.use(refuseTheRest(services));
}

/** Goes last, and answers whatever no route has, or could read, as a refusal. */
export function refuseTheRest(services: Services): [RequestHandler, ErrorRequestHandler] {
  const unmatched: RequestHandler = (_request, _response, next) => next(refuse.no_such_endpoint());
  const failed: ErrorRequestHandler = (fault, request, response, _next) =>
    sendFault(services.log, response, fault, askedLanguage(request) ?? 'en');
  return [unmatched, failed];
}
