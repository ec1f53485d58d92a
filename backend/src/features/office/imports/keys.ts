// Looks records up by what a person typed.
import { eachInBatches } from '../../../batches.ts';

/** What two names or codes must share to be the same. */
export function keyOf(text: string): string {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ');
}

type LookUp<Item> = (key: string) => Item[];

export async function groupedBy<Item>(items: Item[], groupOf: (item: Item) => string): Promise<LookUp<Item>> {
  const groups = new Map<string, Item[]>();
  await eachInBatches(items, (item) => {
    const key = groupOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return (group) => groups.get(group) ?? [];
}

export async function byName<Item extends { name: string }>(items: Item[]): Promise<LookUp<Item>> {
  const withKey = await groupedBy(items, ({ name }) => keyOf(name));
  return (name) => withKey(keyOf(name));
}
