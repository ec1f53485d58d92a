// A browser's token is split in two: one half is in a cookie that scripts cannot read, and the page sends the other
// as its bearer token. Neither is a session alone, so a script cannot carry one away and another site cannot use one.
import { type Endpoint, SESSION_HEADER } from '@pedhi/core/api/endpoint';
import { accountApi, type SignedIn, signedIn } from '@pedhi/core/api/team/accounts';
import type { CookieOptions, Request, Response } from 'express';
import type { Settings } from '../settings.ts';

const KEPT_FOR_MS = 60 * 24 * 60 * 60 * 1000;
const ENDS_SESSION: Endpoint[] = [accountApi.signOut, accountApi.signOutEverywhere, accountApi.deleteAccount];

const isFromBrowser = (request: Request): boolean => request.get(SESSION_HEADER) === 'cookie';

function cookieOf({ PUBLIC_URL }: Settings): { name: string; options: CookieOptions } {
  const secure = PUBLIC_URL.startsWith('https:');
  // With this prefix, no other subdomain can set the cookie.
  return {
    name: secure ? '__Host-session' : 'session',
    options: { httpOnly: true, sameSite: 'strict', secure },
  };
}

/** The whole token that a request carries, if any. */
export function tokenOf(settings: Settings, request: Request): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!bearer || !isFromBrowser(request)) return bearer;
  const hidden: unknown = request.cookies[cookieOf(settings).name];
  return typeof hidden === 'string' ? hidden + bearer : undefined;
}

/** Sets the cookie when a browser signs in, clears it when it signs out, and gives the output that the page may see. */
export function withSessionCookie(
  settings: Settings,
  endpoint: Endpoint,
  response: Response,
  output: unknown,
): unknown {
  if (!isFromBrowser(response.req)) return output;
  const { name, options } = cookieOf(settings);
  if (ENDS_SESSION.includes(endpoint)) response.clearCookie(name, options);
  if (endpoint.output !== signedIn) return output;
  const { token, user } = output as SignedIn;
  const middle = Math.ceil(token.length / 2);
  response.cookie(name, token.slice(0, middle), { ...options, maxAge: KEPT_FOR_MS });
  return { token: token.slice(middle), user };
}
