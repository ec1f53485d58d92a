// Decides which customer each row of a file is. Shops share names, so a name alone proves little.
import type { CustomerRow } from '../balances/balances.ts';
import { inBatches } from './batches.ts';
import type { CustomerFields } from './customer-columns.ts';
import { flaws } from './flaws.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import type { Entry, Reading } from './reading.ts';

type Party = Partial<Pick<CustomerFields, 'name' | 'phone' | 'gstin' | 'address'>>;
type CustomerEntry = Entry<CustomerFields>;

const MOST_NAMESAKES = 100;

function identityOf({ name, phone, gstin, address }: Party): string {
  return keyOf((phone ? [name, phone] : [name, gstin, address]).join('|'));
}

/** For two of the same name: nothing tells them apart, or more details agree than differ. */
function looksLike(given: Party, saved: Party): boolean {
  const comparisons = (['phone', 'gstin', 'address'] as const).flatMap((field) => {
    const [ours, theirs] = [given[field], saved[field]];
    return ours && theirs ? keyOf(ours) === keyOf(theirs) : [];
  });
  return comparisons.length === 0 || comparisons.filter(Boolean).length * 2 > comparisons.length;
}

/** By Pedhi ID, then by name and phone, then by name and likeness. No customer is matched twice. */
export async function matchCustomers(
  reading: Reading<CustomerFields>,
  saved: CustomerRow[],
): Promise<Map<CustomerEntry, CustomerRow>> {
  const firstRows = new Map<string, number>();
  const entries = reading.entries.filter((entry) => {
    const key = entry.given.id?.toLowerCase() ?? identityOf(entry.given);
    const firstRow = (entry.given.id ?? entry.given.name) && firstRows.get(key);
    if (firstRow) reading.reject(entry, entry.given.id ? 'id' : 'name', flaws.repeated(firstRow));
    else firstRows.set(key, entry.row);
    return !firstRow;
  });

  const withId = groupedBy(saved, ({ id }) => id);
  const withIdentity = groupedBy(saved, identityOf);
  const namesakesOf = byName(saved);
  const rounds: ((given: CustomerEntry['given']) => CustomerRow[])[] = [
    ({ id = '' }) => withId(id.toLowerCase()),
    (given) => withIdentity(identityOf(given)).slice(0, MOST_NAMESAKES),
    (given) =>
      namesakesOf(given.name ?? '')
        .slice(0, MOST_NAMESAKES)
        .filter((customer) => looksLike(given, customer)),
  ];

  const matches = new Map<CustomerEntry, CustomerRow>();
  const taken = new Set<CustomerRow>();
  for (const candidatesOf of rounds) {
    for await (const batch of inBatches(entries.filter((entry) => !matches.has(entry)))) {
      for (const entry of batch) {
        const [match, another] = candidatesOf(entry.given).filter((customer) => !taken.has(customer));
        if (another) reading.reject(entry, 'name', flaws.severalCustomers);
        if (another || !match) continue;
        matches.set(entry, match);
        taken.add(match);
      }
    }
  }
  return matches;
}
