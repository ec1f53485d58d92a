// Joins two people's edits of one list, such as an order's lines or a route's outlets.

/**
 * Items with one key go together. Those that I left alone become theirs, those that I changed stay mine, and those
 * that they added come last. `contentOf` gives the part of an item that can be edited.
 */
export function mergeEdits<Item>(
  lists: Record<'before' | 'mine' | 'theirs', readonly Item[]>,
  keyOf: (item: Item) => string,
  contentOf: (item: Item) => unknown = keyOf,
): Item[] {
  const grouped = (items: readonly Item[]): Map<string, Item[]> => {
    const groups = new Map<string, Item[]>();
    for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
    return groups;
  };
  const content = (items: readonly Item[] = []): string =>
    JSON.stringify(items.map((item) => [keyOf(item), contentOf(item)]));
  if (content(lists.mine) === content(lists.before)) return [...lists.theirs];

  const [before, mine, theirs] = [grouped(lists.before), grouped(lists.mine), grouped(lists.theirs)];
  return [...new Set([...mine.keys(), ...theirs.keys()])].flatMap(
    (key) => (content(mine.get(key)) === content(before.get(key)) ? theirs : mine).get(key) ?? [],
  );
}
