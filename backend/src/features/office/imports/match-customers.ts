// Decides which customer each row of a file is. Shops share names, so a name alone proves little.
import * as field from '@pedhi/core/api/fields';
import { and, not, or } from 'drizzle-orm';
import { eachInBatches } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { findCandidates, spelledLike } from './candidates.ts';
import type { CustomerFields } from './customer-columns.ts';
import { flaws } from './flaws.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import { chosenMatches } from './matches.ts';
import type { Entry, Reading } from './reading.ts';

type Party = Partial<Pick<CustomerFields, 'name' | 'phone' | 'gstin' | 'address' | 'openingDues'>>;
type CustomerEntry = Entry<CustomerFields>;

const MOST_NAMESAKES = 100;

export function identityOf({ name, phone, gstin, address }: Party): string {
  return keyOf((phone ? [name, phone] : [name, gstin, address]).join('|'));
}

const DETAILS = ['phone', 'gstin', 'address'] as const;
const hasOnlyAName = (party: Party): boolean => DETAILS.every((detail) => !party[detail]);

/**
 * For two of the same name: one has nothing but the name, or more details agree than differ. A row that has details does
 * not replace the dues of a customer known by name alone, since nothing says that they are one shop.
 */
function looksLike(given: Party, saved: Party): boolean {
  if (hasOnlyAName(given)) return true;
  if (hasOnlyAName(saved))
    return !saved.openingDues || (given.openingDues ?? saved.openingDues) === saved.openingDues;
  const comparisons = DETAILS.flatMap((detail) => {
    const [ours, theirs] = [given[detail], saved[detail]];
    return ours && theirs ? keyOf(ours) === keyOf(theirs) : [];
  });
  return comparisons.filter(Boolean).length * 2 > comparisons.length;
}

async function withoutRepeats(reading: Reading<CustomerFields>): Promise<CustomerEntry[]> {
  const firstRows = new Map<string, number>();
  const entries: CustomerEntry[] = [];
  await eachInBatches(reading.entries, (entry) => {
    const key = entry.sameAs ?? entry.given.id?.toLowerCase() ?? identityOf(entry.given);
    const firstRow = (entry.given.id ?? entry.given.name) && firstRows.get(key);
    if (firstRow) return reading.reject(entry, entry.given.id ? 'id' : 'name', flaws.repeated(firstRow));
    firstRows.set(key, entry.row);
    entries.push(entry);
  });
  return entries;
}

function candidatesFor(scope: Scope, entries: CustomerEntry[]): Promise<CustomerRow[]> {
  const ids = entries.flatMap(
    ({ given: { id }, sameAs }) => sameAs ?? (id && field.id.safeParse(id).data) ?? [],
  );
  const names = entries.map(({ given }) => given.name);
  const named = or(isAmong(customers.id, ids), spelledLike(customers.nameHash, names));
  return findCandidates(scope, {
    id: customers.id,
    where: and(named, not(customers.guest)),
    read: (which) => scope.db.select().from(customers).where(which),
  });
}

/** By a person's word, then by Pedhi ID, then by name and phone, then by name and likeness. No customer is matched twice. */
export async function matchCustomers(
  scope: Scope,
  reading: Reading<CustomerFields>,
): Promise<Map<CustomerEntry, CustomerRow>> {
  const entries = await withoutRepeats(reading);
  const saved = await candidatesFor(scope, entries);
  const withId = await groupedBy(saved, ({ id }) => id);
  const withIdentity = await groupedBy(saved, identityOf);
  const namesakesOf = await byName(saved);
  const rounds: ((given: CustomerEntry['given']) => CustomerRow[])[] = [
    ({ id = '' }) => withId(id.toLowerCase()),
    (given) => withIdentity(identityOf(given)).slice(0, MOST_NAMESAKES),
    (given) =>
      namesakesOf(given.name ?? '')
        .slice(0, MOST_NAMESAKES)
        .filter((customer) => looksLike(given, customer)),
  ];

  const matches = chosenMatches(reading, saved);
  for (const candidatesOf of rounds) {
    await eachInBatches(entries, (entry) => {
      if (matches.all.has(entry) || entry.sameAs !== undefined) return;
      const [match, another] = matches.free(candidatesOf(entry.given));
      if (another) reading.reject(entry, 'name', flaws.severalCustomers);
      else matches.take(entry, match);
    });
  }
  await eachInBatches(entries, (entry) => {
    // A second record cannot have the id that an export gave the first.
    if (entry.sameAs === null) delete entry.given.id;
    const match = matches.all.get(entry);
    const namesakes = matches.free(namesakesOf(entry.given.name ?? '').slice(0, MOST_NAMESAKES));
    entry.like = match ? [match, ...namesakes] : namesakes;
  });
  return matches.all;
}
