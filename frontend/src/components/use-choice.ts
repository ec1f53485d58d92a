// The rows that are ticked for an action on many, in the order they were ticked.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { useState } from 'react';

export interface Choice {
  ids: string[];
  set: (ids: string[]) => void;
  /** Spread these onto the row's `ListRow`. */
  checkbox: (id: string) => { checked: boolean; onPress: () => void };
}

export function choiceOf(ids: string[], setIds: (ids: string[]) => void): Choice {
  const set = (wanted: string[]): void => setIds([...new Set(wanted)].slice(0, MAX_AT_ONCE));
  return {
    ids,
    set,
    checkbox(id) {
      const checked = ids.includes(id);
      return { checked, onPress: () => set(checked ? ids.filter((other) => other !== id) : [...ids, id]) };
    },
  };
}

export function useChoice(): Choice {
  return choiceOf(...useState<string[]>([]));
}
