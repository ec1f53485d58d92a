// The one way the app calls the server.
import {
  API_ROOT,
  type Endpoint,
  type InputOf,
  type OutputOf,
  ROLE_HEADER,
  SESSION_HEADER,
  toRequest,
} from '@pedhi/core/api/endpoint';
import { type FieldProblem, type RefusalBody, refusalBody } from '@pedhi/core/api/refusals';
import type { Progress } from '@pedhi/core/api/system';
import { type Role, ROLES } from '@pedhi/core/rules/roles';
import { create } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import type { SessionStore } from '@/src/auth/session';
import { watchProgress } from './progress';

const TIMEOUT_MS = 20_000;
/** Heavy work waits its turn, and its file may be going over a slow line. */
const HEAVY_TIMEOUT_MS = 5 * 60_000;
const SHORTEST_TRY_MS = 5000;

/** The server answered, and said no. The message is in the user's language. */
export class Refused extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: { fields?: FieldProblem[]; [name: string]: unknown };

  constructor(status: number, { code, message, details }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = { ...(details as object) };
  }

  /** Asking again would get the same answer. */
  get isFinal(): boolean {
    return this.status < 500 && this.status !== 429;
  }

  /** How long the server asks to be left alone: what it also sends as Retry-After. */
  get waitMs(): number {
    return this.status === 429 && typeof this.details.seconds === 'number' ? this.details.seconds * 1000 : 0;
  }
}

/** Nothing came back from Pedhi's server. A write may or may not have been applied. */
export class NoAnswer extends Error {
  readonly timedOut: boolean;

  constructor(timedOut: boolean) {
    super('No answer from the server');
    this.timedOut = timedOut;
  }
}

export interface CallOptions {
  replayKey?: string;
  /** Instead of the chosen business. */
  businessId?: string;
  timeoutMs?: number;
  /** From 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
  /** For a screen that shows a heavy call's progress itself, in place of `longWork`. */
  onProgress?: (progress: Progress | null) => void;
}

export interface Api {
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions): Promise<OutputOf<E>>;
  /** Whether the last call was answered. */
  connection: StoreApi<{ online: boolean }>;
  /** How far a heavy call has got, once it has taken long enough to notice. */
  longWork: StoreApi<{ progress: Progress | null }>;
}

/** Every reply passes here, so the first one after a sign-out, removal or change of role takes effect. */
async function followAccess(
  session: SessionStore,
  asked: { token: string | null; businessId?: string },
  told: { code?: string; role?: Role },
): Promise<void> {
  const { token, business, signOut, changeAccess } = session.getState();
  if (!token || token !== asked.token) return;
  if (told.code === 'not_signed_in') return signOut();
  if (!business || business.id !== asked.businessId) return;
  if (told.code === 'not_a_member') return changeAccess(null);
  if (told.role && told.role !== business.role) return changeAccess(told.role);
}

export function createApi(serverUrl: string, session: SessionStore, sessionInCookie = false): Api {
  const http = create({ baseURL: serverUrl + API_ROOT, validateStatus: null });
  const connection = createStore(() => ({ online: true }));

  const longWork = createStore<{ progress: Progress | null }>(() => ({ progress: null }));

  const callOnce: Api['call'] = async (
    endpoint,
    input,
    { replayKey, businessId, timeoutMs = TIMEOUT_MS, onUploadProgress } = {},
  ) => {
    const { token, business, language } = session.getState();
    const asked = { token, businessId: businessId ?? business?.id };
    const { method, url, body } = toRequest(endpoint, input);
    // Our own timer, because axios's counts only idle time on iOS and reads as a network error on Android.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    const response = await http
      .request<never>({
        method,
        url,
        data: body,
        signal: deadline.signal,
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
        headers: {
          'Accept-Language': language,
          'Content-Type': endpoint.uploadBytes ? 'application/octet-stream' : 'application/json',
          Authorization: token && `Bearer ${token}`,
          [SESSION_HEADER]: sessionInCookie ? 'cookie' : undefined,
          'X-Business-Id': asked.businessId,
          'Idempotency-Key': replayKey,
        },
      })
      .catch(() => null)
      .finally(() => clearTimeout(timer));

    // A Wi-Fi sign-in page or a proxy's error page is not an answer.
    const accepted = response !== null && response.status < 300 && typeof response.data === 'object';
    const refusal = accepted ? undefined : refusalBody.safeParse(response?.data).data;
    connection.setState({ online: accepted || refusal !== undefined });
    const role = ROLES.find((known) => known === response?.headers[ROLE_HEADER]);
    await followAccess(session, asked, { code: refusal?.code, role });
    if (accepted) return response.data;
    if (!response || !refusal) throw new NoAnswer(deadline.signal.aborted);
    throw new Refused(response.status, refusal);
  };

  // A busy server has done nothing, so the call is safe to repeat for as long as its time lasts.
  const call: Api['call'] = async (endpoint, input, options = {}) => {
    const { token, business } = session.getState();
    const { businessId = business?.id, onProgress = (progress) => longWork.setState({ progress }) } = options;
    let { timeoutMs = endpoint.heavy ? HEAVY_TIMEOUT_MS : TIMEOUT_MS } = options;
    const endsAt = performance.now() + timeoutMs;
    const stopWatching = endpoint.heavy && watchProgress(callOnce, onProgress);
    try {
      for (;;) {
        try {
          return await callOnce(endpoint, input, { ...options, businessId, timeoutMs });
        } catch (fault) {
          if (!(fault instanceof Refused) || fault.code !== 'busy') throw fault;
          // Spread out, so that those refused together do not come back together.
          const waitMs = fault.waitMs * (1 + Math.random() / 2);
          timeoutMs = endsAt - performance.now() - waitMs;
          if (timeoutMs < SHORTEST_TRY_MS) throw fault;
          if (endpoint.heavy) onProgress({ state: 'waiting', done: null });
          await new Promise((resolve) => setTimeout(resolve, waitMs));
          if (session.getState().token !== token) throw fault;
        }
      }
    } finally {
      stopWatching?.();
    }
  };

  return { call, connection, longWork };
}
