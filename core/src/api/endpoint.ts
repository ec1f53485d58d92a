// An endpoint is declared once. The Express route, the app's typed call, the hiding of buttons and the
// OpenAPI document all come from that declaration.
import type { z } from 'zod';
import { type AppKey, hasApp } from '../rules/apps.ts';
import { may, type Permission, type Role } from '../rules/roles.ts';

export const API_ROOT = '/api/v1';

/** Every reply to a member names their role, so that the app notices a change at once. */
export const ROLE_HEADER = 'x-role';

/** A browser sends this as `cookie`, to have half of its token kept where scripts cannot read it. */
export const SESSION_HEADER = 'x-session';

export type Access = 'public' | 'signed_in' | Permission;

interface Declaration {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** One of these must be installed. */
  apps?: readonly AppKey[];
  /** Path parameters together with the query (GET, DELETE and uploads) or the JSON body. */
  input: z.ZodObject;
  /** Fields not named here never leave the server. */
  output: z.ZodType;
  /** Answers 201 instead of 200. */
  creates?: true;
  /** The body is a file of at most this size, which is the input's `file`. */
  uploadBytes?: number;
  /** It can take seconds or much memory. The server queues it, and the app waits longer and shows its progress. */
  heavy?: true;
}

export interface Endpoint extends Declaration {
  name: string;
}

/** What a caller passes. */
export type InputOf<E extends Endpoint> = z.input<E['input']>;
/** What a handler receives, once cleaned and checked. */
export type CheckedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

type Named<Group> = { [Name in keyof Group]: Group[Name] & { name: Name } };

export function endpoints<const Group extends Record<string, Declaration>>(group: Group): Named<Group> {
  return Object.fromEntries(
    Object.entries(group).map(([name, entry]) => [name, { ...entry, name }]),
  ) as Named<Group>;
}

export function mayCall(
  member: { role: Role; apps: readonly AppKey[] },
  { access, apps }: Pick<Endpoint, 'access' | 'apps'>,
): boolean {
  return (
    access === 'public' || access === 'signed_in' || (may(member.role, access) && hasApp(member.apps, apps))
  );
}

export function takesJson(endpoint: Endpoint): boolean {
  return endpoint.method !== 'GET' && endpoint.method !== 'DELETE' && !endpoint.uploadBytes;
}

export interface HttpRequest {
  method: Endpoint['method'];
  /** Path and query, below `API_ROOT`. */
  url: string;
  /** JSON fields, or the bytes of an upload. */
  body?: unknown;
}

/** Lays an input out as path, query and body. */
export function toRequest<E extends Endpoint>(endpoint: E, input: InputOf<E>): HttpRequest {
  const { file, ...fields }: Record<string, unknown> = input;
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  if (takesJson(endpoint)) return { method: endpoint.method, url: path, body: fields };
  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method: endpoint.method, url: query ? `${path}?${query}` : path, body: file };
}
