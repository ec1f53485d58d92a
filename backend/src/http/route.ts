// Pairs each declared endpoint with its handler. A missing handler or a wrong shape fails to compile.
import type { CheckedInputOf, Endpoint } from '@pedhi/core/api/endpoint';
import type { Language } from '@pedhi/core/rules/language';
import type { z } from 'zod';
import type { MemberScope, UserScope } from '../db/scope.ts';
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

type Handler<E extends Endpoint> = (
  context: ContextOf<E>,
  input: CheckedInputOf<E>,
) => z.input<E['output']> | Promise<z.input<E['output']>>;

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
