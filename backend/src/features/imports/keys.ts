// Looks records up by what a person typed.

/** What two names or codes must share to be the same. */
export function keyOf(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ');
}

export function groupedBy<Item>(items: Item[], groupOf: (item: Item) => string): (group: string) => Item[] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = groupOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return (group) => groups.get(group) ?? [];
}

export function byName<Item extends { name: string }>(items: Item[]): (name: string) => Item[] {
  const withKey = groupedBy(items, ({ name }) => keyOf(name));
  return (name) => withKey(keyOf(name));
}
