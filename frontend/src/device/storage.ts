// The phone's own storage: rows of text, on named shelves. Calls take effect in the order they are made,
// and a write is on disk when its promise resolves.
export interface StoredRow {
  key: string;
  value: string;
}

export interface Storage {
  get(shelf: string, key: string): Promise<string | null>;
  /** In order of key. */
  list(shelf: string): Promise<StoredRow[]>;
  /** Adds or replaces all of the rows, or none. */
  put(shelf: string, rows: StoredRow[]): Promise<void>;
  remove(shelf: string, keys: string[]): Promise<void>;
  /** Empties every shelf whose name starts with `prefix`, or drops only rows last written before a time in ms. */
  clear(prefix: string, writtenBefore?: number): Promise<void>;
  /** Given where several tabs share the storage. It runs `work` while no other tab runs work of that name. */
  exclusively?<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
}
