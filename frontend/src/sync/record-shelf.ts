// Many records kept on disk a row apiece, and in memory in the order and with the text that lists search.
import { cleanBarcode } from '@pedhi/core/rules/names';
import type { Storage, StoredRow } from '@/src/device/storage';

interface Indexed<Item> {
  text: string;
  barcode?: string | null;
  record: Item;
}

export interface Records<Item> {
  count: number;
  get: (id: string) => Item | undefined;
  /** The first `limit` records, in order, that hold every word of `q` or have it as their barcode. */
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

function recordsOf<Item>(rows: Indexed<Item>[], byId: Map<string, Indexed<Item>>): Records<Item> {
  return {
    count: rows.length,
    get: (id) => byId.get(id)?.record,
    search(q, limit, where) {
      const words = (q ?? '').toLowerCase().split(/\s+/).filter(Boolean);
      const scanned = cleanBarcode(q ?? '');
      const found: Item[] = [];
      for (const { text, barcode, record } of rows) {
        if (found.length >= limit) break;
        const matches = barcode === scanned || words.every((word) => text.includes(word));
        if (matches && (!where || where(record))) found.push(record);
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
  const rows = items.map((record) => ({ text: textOf(record), record }));
  return recordsOf(rows, new Map(rows.map((row) => [row.record.id, row])));
}

const byText = <Item>(a: Indexed<Item>, b: Indexed<Item>): number =>
  a.text < b.text ? -1 : a.text > b.text ? 1 : 0;

export function createRecordShelf<Item extends { id: string }>(
  storage: Storage,
  shelf: string,
  textOf: (record: Item) => string,
  barcodeOf?: (record: Item) => string | null,
): RecordShelf<Item> {
  let byId = new Map<string, Indexed<Item>>();
  /** Sorted when first asked for, so that a catalogue that comes in many pages is sorted once. */
  let records: Records<Item> | undefined;

  function remember(changed: Item[], removedIds: string[]): void {
    for (const id of removedIds) byId.delete(id);
    for (const record of changed)
      byId.set(record.id, { text: textOf(record), barcode: barcodeOf?.(record), record });
    if (changed.length + removedIds.length > 0) records = undefined;
  }

  return {
    ids: () => [...byId.keys()],
    records: () => (records ??= recordsOf([...byId.values()].sort(byText), byId)),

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
      records = undefined;
    },
  };
}
