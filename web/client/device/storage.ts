// Storage in IndexedDB, which all of the browser's tabs share.
import { type DBSchema, openDB } from 'idb';
import type { Storage, StoredRow } from '@/src/device/storage';
import type { TokenStore } from '@/src/device/token-store';

interface Tables extends DBSchema {
  rows: { key: [shelf: string, key: string]; value: StoredRow & { shelf: string; writtenAt: number } };
}

const database = openDB<Tables>('pedhi', 1, {
  upgrade: (created) => created.createObjectStore('rows', { keyPath: ['shelf', 'key'] }),
});

// An array sorts after every string, so this range holds every key on the shelves from `first` to `last`.
const shelves = (first: string, last: string): IDBKeyRange => IDBKeyRange.bound([first], [last, []]);

export const storage: Storage = {
  get: async (shelf, key) => (await (await database).get('rows', [shelf, key]))?.value ?? null,
  list: async (shelf) => (await database).getAll('rows', shelves(shelf, shelf)),
  async put(shelf, rows) {
    const { store, done } = (await database).transaction('rows', 'readwrite');
    await Promise.all([
      ...rows.map(({ key, value }) => store.put({ shelf, key, value, writtenAt: Date.now() })),
      done,
    ]);
  },
  async remove(shelf, keys) {
    const { store, done } = (await database).transaction('rows', 'readwrite');
    await Promise.all([...keys.map((key) => store.delete([shelf, key])), done]);
  },
  async clear(prefix, writtenBefore) {
    const { store, done } = (await database).transaction('rows', 'readwrite');
    const range = shelves(prefix, `${prefix}\uffff`);
    const old =
      writtenBefore && (await store.getAll(range)).filter(({ writtenAt }) => writtenAt < writtenBefore);
    await Promise.all([
      ...(old ? old.map(({ shelf, key }) => store.delete([shelf, key])) : [store.delete(range)]),
      done,
    ]);
  },
  // Web Locks are missing from a page served by plain http on a network address.
  exclusively: navigator.locks && ((name, work) => navigator.locks.request(name, work)),
};

/** The web app is given only half of its token. The other half is in a cookie that scripts cannot read. */
export const tokenStore: TokenStore = {
  read: () => storage.get('keychain', 'token'),
  write: (token) => storage.put('keychain', [{ key: 'token', value: token }]),
  clear: () => storage.clear('keychain'),
};
