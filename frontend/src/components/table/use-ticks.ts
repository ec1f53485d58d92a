// The ticked rows of a list that loads a page at a time.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { useEffect, useState } from 'react';
import type { ListRead } from '@/src/api/use-read';
import { type Choice, choiceOf } from '../use-choice';

interface Ticks<Row> {
  choice: Choice;
  /** In the table's order. A row that has left the list is no longer ticked. */
  ticked: Row[];
  /** All were ticked, and the rest of them are still loading. */
  gathering: boolean;
}

/** Another search, filter or sort unticks everything, so that no action takes a row that is out of sight. */
export function useTicks<Row extends { id: string }>(list: ListRead<Row>): Ticks<Row> {
  const asked = JSON.stringify(list.asked);
  const [state, setState] = useState({ asked, ids: [] as string[], all: false });
  if (state.asked !== asked) setState({ asked, ids: [], all: false });

  const rows = list.data ?? [];
  const gathering = state.all && list.hasMore && rows.length < MAX_AT_ONCE;
  const ids = new Set(state.ids);
  const ticked = rows.filter(({ id }) => state.all || ids.has(id)).slice(0, MAX_AT_ONCE);
  const set = (wanted: string[], all = false): void => setState({ asked, ids: wanted, all });
  const choice = choiceOf(
    ticked.map(({ id }) => id),
    set,
  );
  // Once all are in hand they are ticked by name, so that a record made later does not join them.
  if (state.all && !gathering) set(choice.ids);

  useEffect(() => {
    if (gathering) list.loadMore();
  });

  return {
    ticked,
    gathering,
    choice: { ...choice, set: (wanted) => set(wanted, wanted.length > 0 && wanted.length === rows.length) },
  };
}
