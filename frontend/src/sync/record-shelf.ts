// Many records kept on disk a row apiece, and in memory in the order and with the text that lists search.
import type { Storage, StoredRow } from '@/src/device/storage';
import { textSearch } from './text-search';

interface Indexed {
  text: string;
  id: string;
}

export interface Records<Item> {
  count: number;
  get: (id: string) => Item | undefined;
  /** The first `limit` records, in order, that hold every word of `q`. */
  search: (q: string | undefined, limit: number, where?: (record: Item) => boolean) => Item[];
}

export interface RecordShelf<Item> {
  /** Gives the cursor that was last saved. */
  load(): Promise<string | undefined>;
  /** Touches only the rows named. The cursor is saved with them or not at all. */
  apply(changes: { changed?: Item[]; removedIds?: string[]; cursor?: string }): Promise<void>;
  clear(): Promise<void>;
  ids(): string[];
  /** The same object for as long as nothing changes. */
  records(): Records<Item>;
}

const CURSOR_KEY = 'cursor';

/** Merging, because sorting a whole catalogue again for one changed price would stall a slow phone. */
function merge(sorted: Indexed[], added: Indexed[]): Indexed[] {
  const waiting = added.sort((a, b) => (a.text < b.text ? 1 : a.text > b.text ? -1 : 0));
  const merged: Indexed[] = [];
  let next = waiting.pop();
  for (const row of sorted) {
    for (; next && next.text < row.text; next = waiting.pop()) merged.push(next);
    merged.push(row);
  }
  for (; next; next = waiting.pop()) merged.push(next);
  return merged;
}

function recordsOf<Item>(rows: Indexed[], byId: Map<string, Item>): Records<Item> {
  const nextHolding = textSearch(rows.map(({ text }) => text));
  return {
    count: rows.length,
    get: (id) => byId.get(id),
    search(q, limit, where) {
      const words = (q ?? '').toLowerCase().split(/\s+/).filter(Boolean);
      const found: Item[] = [];
      for (let place = 0; found.length < limit; place += 1) {
        place = nextHolding(words, place);
        const record = byId.get(rows[place]?.id ?? '');
        if (!record) break;
        if (!where || where(record)) found.push(record);
      }
      return found;
    },
  };
}

/** A list that is already in order. */
export function toRecords<Item extends { id: string }>(
  items: Item[],
  textOf: (record: Item) => string,
): Records<Item> {
  const rows = items.map((record) => ({ text: textOf(record), id: record.id }));
  return recordsOf(rows, new Map(items.map((record) => [record.id, record])));
}

export function createRecordShelf<Item extends { id: string }>(
  storage: Storage,
  shelf: string,
  textOf: (record: Item) => string,
): RecordShelf<Item> {
  let byId = new Map<string, Item>();
  let rows: Indexed[] = [];
  let records = recordsOf(rows, byId);

  function remember(changed: Item[], removedIds: string[]): void {
    if (changed.length + removedIds.length === 0) return;
    for (const id of removedIds) byId.delete(id);
    const moved: Indexed[] = [];
    for (const record of changed) {
      const [text, known] = [textOf(record), byId.get(record.id)];
      if (!known || textOf(known) !== text) moved.push({ text, id: record.id });
      byId.set(record.id, record);
    }
    const gone = new Set([...removedIds, ...moved.map(({ id }) => id)]);
    // A new stock figure or balance leaves the order and the text as they are.
    if (gone.size === 0) records = { ...records };
    else {
      rows = merge(
        rows.filter(({ id }) => !gone.has(id)),
        moved,
      );
      records = recordsOf(rows, byId);
    }
  }

  return {
    ids: () => [...byId.keys()],
    records: () => records,

    async load() {
      const saved = await storage.list(shelf);
      remember(
        saved.filter(({ key }) => key !== CURSOR_KEY).map(({ value }) => JSON.parse(value) as Item),
        [],
      );
      return saved.find(({ key }) => key === CURSOR_KEY)?.value;
    },

    async apply({ changed = [], removedIds = [], cursor }) {
      const written: StoredRow[] = changed.map((record) => ({
        key: record.id,
        value: JSON.stringify(record),
      }));
      if (cursor) written.push({ key: CURSOR_KEY, value: cursor });
      if (removedIds.length > 0) await storage.remove(shelf, removedIds);
      if (written.length > 0) await storage.put(shelf, written);
      remember(changed, removedIds);
    },

    async clear() {
      await storage.clear(shelf);
      byId = new Map();
      rows = [];
      records = recordsOf(rows, byId);
    },
  };
}
