// The phone's storage and keychain, in memory.
export function memoryStorage() {
  const shelves = new Map();
  const shelfOf = (name) => shelves.get(name) ?? shelves.set(name, new Map()).get(name);
  return {
    get: async (shelf, key) => shelfOf(shelf).get(key)?.value ?? null,
    list: async (shelf) => [...shelfOf(shelf).values()].sort((a, b) => (a.key < b.key ? -1 : 1)),
    put: async (shelf, rows) =>
      rows.forEach((row) => shelfOf(shelf).set(row.key, { ...row, writtenAt: Date.now() })),
    remove: async (shelf, keys) => keys.forEach((key) => shelfOf(shelf).delete(key)),
    async clear(prefix, writtenBefore = Infinity) {
      for (const [name, rows] of shelves) {
        if (name.startsWith(prefix))
          rows.forEach(({ key, writtenAt }) => writtenAt < writtenBefore && rows.delete(key));
      }
    },
  };
}

export function memoryTokenStore() {
  let kept = null;
  return {
    read: async () => kept,
    write: async (token) => void (kept = token),
    clear: async () => void (kept = null),
  };
}
