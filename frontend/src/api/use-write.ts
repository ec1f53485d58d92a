// Writes that need a connection. Those that must work offline go through the queue in sync/ instead.
import { type Endpoint, toRequest } from '@pedhi/core/api/endpoint';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Api, type CallOptions, Refused } from './client';
import { ClosedFormSaved, FirstTrySaved, mayHaveLanded } from './first-try';
import { useApi } from './use-api';
import { refreshCoveredReads } from './use-read';

interface Attempt {
  replayKey: string;
  /** Set once the user has chosen to go on with an earlier try, whose reply this is. */
  accepted?: unknown;
}

/** After this long, the same thing sent from a new form is taken to be meant twice. */
const RETRY_WITHIN_MS = 10 * 60_000;

/** The newest POST that got no answer. It outlives its form, until any write succeeds. */
const lastLost = new WeakMap<Api, { address: string; replayKey: string; at: number }>();

function keyLeftBehind(api: Api, address: string): string | undefined {
  const lost = lastLost.get(api);
  if (lost?.address !== address) return undefined;
  lastLost.delete(api);
  return Date.now() - lost.at < RETRY_WITHIN_MS ? lost.replayKey : undefined;
}

/**
 * Every try at one address carries the same replay key until one is answered. So the server applies only one of them,
 * even if what is sent was changed in between, and says which.
 */
export function useWrite(): Api['call'] {
  const api = useApi();
  const queries = useQueryClient();
  const [attempts] = useState(() => new Map<string, Attempt>());

  async function send(
    endpoint: Endpoint,
    input: Record<string, unknown>,
    options?: CallOptions,
  ): Promise<unknown> {
    const { method, url } = toRequest(endpoint, input);
    const address = `${method} ${url}`;
    const earlier = attempts.get(address);
    const leftBehind = keyLeftBehind(api, address);
    const { replayKey, accepted } = earlier ?? { replayKey: leftBehind ?? randomUUID() };
    // Taken out while it is under way, so that another write meanwhile has a key of its own.
    attempts.delete(address);
    try {
      const output = accepted ?? (await api.call(endpoint, input, { replayKey, ...options }));
      lastLost.delete(api);
      return output;
    } catch (fault) {
      if (!(fault instanceof Refused && fault.code === 'replay_key_reused')) {
        const isOwn = !!earlier || (!leftBehind && mayHaveLanded(fault));
        if (isOwn) attempts.set(address, { replayKey });
        if (method === 'POST' && (isOwn || leftBehind))
          lastLost.set(api, { address, replayKey, at: Date.now() });
        throw fault;
      }
      if (!earlier) throw new ClosedFormSaved();
      const reply = fault.details.reply as { version?: number };
      if (method === 'POST')
        throw new FirstTrySaved(() => attempts.set(address, { replayKey, accepted: reply }));
      // Applying an edit twice does no harm, so the second try is sent on top of the first.
      return send(endpoint, 'version' in input ? { ...input, version: reply.version } : input, options);
    }
  }

  return async (endpoint, input, options) => {
    try {
      const output = await send(endpoint, input, options);
      void queries.invalidateQueries();
      if (endpoint.method === 'PATCH') await refreshCoveredReads(queries, input.id);
      return output as never;
    } catch (fault) {
      // A refusal often means that the screen was out of date. But a form must not shift under a record that it may
      // itself have made: a credit note's would offer what is left, as if for a second one.
      if (!(endpoint.creates && (mayHaveLanded(fault) || fault instanceof FirstTrySaved)))
        void queries.invalidateQueries();
      throw fault;
    }
  };
}
