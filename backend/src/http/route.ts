// Pairs each declared endpoint with its handler. A missing handler or a wrong shape fails to compile.
import type { CheckedInputOf, Endpoint } from '@pedhi/core/api/endpoint';
import type { Download } from '@pedhi/core/api/fields';
import type { Language } from '@pedhi/core/rules/language';
import type { z } from 'zod';
import type { MemberScope, UserScope } from '../db/scope.ts';
import type { LongDownload } from '../long-download.ts';
import type { Services } from '../services.ts';

/** A public call. It has no transaction, so that what it counts stays counted when it is refused. */
export interface Visit {
  services: Services;
  language: Language;
  address: string;
}

type ContextOf<E extends Endpoint> = E['access'] extends 'public'
  ? Visit
  : E['access'] extends 'signed_in'
    ? UserScope
    : MemberScope;

/** A write's reply is kept for replays, so only a read may give a long download. */
type Reply<E extends Endpoint> =
  | z.input<E['output']>
  | ([E['method'], z.input<E['output']>] extends ['GET', Download] ? LongDownload : never);

type Handler<E extends Endpoint> = (
  context: ContextOf<E>,
  input: CheckedInputOf<E>,
) => Reply<E> | Promise<Reply<E>>;

export interface Route {
  endpoint: Endpoint;
  handle(context: Visit | UserScope | MemberScope, input: Record<string, unknown>): unknown;
}

export function implement<Group extends Record<string, Endpoint>>(
  group: Group,
  handlers: NoInfer<{ [Name in keyof Group]: Handler<Group[Name]> }>,
): Route[] {
  return Object.entries(group).map(([name, endpoint]) => ({
    endpoint,
    handle: handlers[name] as Route['handle'],
  }));
}
