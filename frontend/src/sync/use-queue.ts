// Hooks onto the offline queue.
import type { Endpoint, InputOf } from '@pedhi/core/api/endpoint';
import { useMemo } from 'react';
import { type Entry, type EntryState, isCallTo } from './entries';
import type { QueuedWrite } from './queue';
import { useSync } from './sync-provider';
import { useMirror } from './use-mirror';

export type PendingWrite<E extends Endpoint, Shown = undefined> = Entry<InputOf<E>, Shown> & { shown: Shown };

export function useQueuedWrite(): QueuedWrite {
  return useSync().queue.add;
}

export function useEntries(): Entry[] {
  return useMirror(useSync().queue.mirror, ({ entries }) => entries);
}

/** Oldest first. One that has landed stays until the reads have it, so a list skips those it already shows. */
export function usePendingWrites<E extends Endpoint, Shown = undefined>(
  endpoint: E,
): PendingWrite<E, Shown>[] {
  const entries = useEntries();
  return useMemo(
    () => entries.filter((entry) => isCallTo(endpoint, entry)) as unknown as PendingWrite<E, Shown>[],
    [entries, endpoint],
  );
}

export function useWriteToMend<E extends Endpoint, Shown = undefined>(
  endpoint: E,
  entryId: string | undefined,
): PendingWrite<E, Shown> | undefined {
  return usePendingWrites<E, Shown>(endpoint).find(({ id }) => id === entryId);
}

export function useQueueCounts(): { waiting: number; attention: number } {
  const entries = useEntries();
  const count = (wanted: EntryState): number => entries.filter(({ state }) => state === wanted).length;
  return { waiting: count('waiting'), attention: count('attention') };
}
