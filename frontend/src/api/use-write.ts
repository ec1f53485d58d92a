// Writes that need a connection. Those that must work offline go through the queue in sync/ instead.
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Api } from './client';
import { useApi } from './use-api';

/** Trying a failed write again reuses its replay key, so one that did land is not applied twice. */
export function useWrite(): Api['call'] {
  const api = useApi();
  const queries = useQueryClient();
  const unconfirmed = useRef<{ request: string; replayKey: string }>(null);

  return async (endpoint, input, options) => {
    const { file, ...fields }: Record<string, unknown> = input;
    const request = JSON.stringify([endpoint.name, fields]);
    if (file || unconfirmed.current?.request !== request)
      unconfirmed.current = { request, replayKey: randomUUID() };
    try {
      const output = await api.call(endpoint, input, {
        replayKey: unconfirmed.current.replayKey,
        ...options,
      });
      unconfirmed.current = null;
      return output;
    } finally {
      // After a refusal too, which often means that the screen was out of date.
      void queries.invalidateQueries();
    }
  };
}
