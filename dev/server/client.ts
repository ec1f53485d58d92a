// A typed client of the API, for demo data, tests and benchmarks.
import { type IncomingMessage, request, type RequestOptions } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { accountApi, type User } from '@pedhi/core/api/team/accounts';
import { API_ROOT, type Endpoint, type InputOf, type OutputOf, toRequest } from '@pedhi/core/api/endpoint';
import type { RefusalBody } from '@pedhi/core/api/refusals';
import type { Message } from './inbox.tsx';

type Headers = Record<string, string>;

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
}

export interface Client {
  headers: Headers;
  /** Gives the output, and throws on a refusal. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, headers?: Headers): Promise<OutputOf<E>>;
  /** Gives whatever the server answered. */
  attempt<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    headers?: Headers,
  ): Promise<Reply<OutputOf<E> & RefusalBody>>;
}

export interface Person extends Client {
  user: User;
  token: string;
  /** The same person, working in a business. */
  in(businessId: string): Person;
}

const BUSY_TRIES = 30;

/** Not `fetch`, which is slower, and which Jest's presets replace with the phone's. */
async function send<Body>(
  url: string,
  options: RequestOptions = {},
  body?: string | Uint8Array,
): Promise<Reply<Body>> {
  const length = { 'content-length': Buffer.byteLength(body ?? '') };
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, { ...options, headers: { ...length, ...options.headers } }, resolve)
      .on('error', reject)
      .end(body),
  );
  return { status: response.statusCode ?? 0, body: (await json(response)) as Body };
}

export function apiClient(serverUrl: string, headers: Headers = {}): Client {
  const attempt: Client['attempt'] = async (endpoint, input, more) => {
    const { method, url, body } = toRequest(endpoint, input);
    const type = endpoint.uploadBytes ? 'application/octet-stream' : 'application/json';
    const options = { method, headers: { 'content-type': type, ...headers, ...more } };
    return send(
      serverUrl + API_ROOT + url,
      options,
      body instanceof Uint8Array ? body : JSON.stringify(body),
    );
  };
  return {
    headers,
    attempt,
    async call(endpoint, input, more) {
      let { status, body } = await attempt(endpoint, input, more);
      // As the app does, it waits for a busy server.
      for (let tries = 0; status === 429 && body.code === 'busy' && tries < BUSY_TRIES; tries++) {
        await setTimeout(1000);
        ({ status, body } = await attempt(endpoint, input, more));
      }
      if (status >= 400) throw new Error(`${endpoint.name} answered ${status} ${body.code}: ${body.message}`);
      return body;
    },
  };
}

/** What the dev inbox holds for an email address or a +91 number, newest first. */
export async function messagesTo(serverUrl: string, to: string): Promise<Message[]> {
  return (await send<Message[]>(`${serverUrl}/dev/inbox/messages?to=${encodeURIComponent(to)}`)).body;
}

export async function newestCode(serverUrl: string, to: string): Promise<string> {
  const code = (await messagesTo(serverUrl, to))
    .map(({ kind, subject, text }) => /\b\d{6}\b/.exec(kind === 'mail' ? subject : text)?.[0])
    .find(Boolean);
  if (!code) throw new Error(`No code has been sent to ${to}.`);
  return code;
}

/** Signs in as anyone does: asks for a code, and reads it from the inbox. */
export async function signIn(
  serverUrl: string,
  email: string,
  inboxServerUrl: string = serverUrl,
): Promise<Person> {
  const visitor = apiClient(serverUrl);
  await visitor.call(accountApi.requestCode, { email });
  const { token, user } = await visitor.call(accountApi.signIn, {
    email,
    code: await newestCode(inboxServerUrl, email),
  });
  const person = (headers: Headers): Person => ({
    ...apiClient(serverUrl, { authorization: `Bearer ${token}`, ...headers }),
    user,
    token,
    in: (businessId) => person({ 'x-business-id': businessId }),
  });
  return person({});
}
