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
import type { Entry, Reading } from './reading.ts';

type Party = Partial<Pick<CustomerFields, 'name' | 'phone' | 'gstin' | 'address'>>;
type CustomerEntry = Entry<CustomerFields>;

const MOST_NAMESAKES = 100;

export function identityOf({ name, phone, gstin, address }: Party): string {
  return keyOf((phone ? [name, phone] : [name, gstin, address]).join('|'));
}

const DETAILS = ['phone', 'gstin', 'address'] as const;
const hasOnlyAName = (party: Party): boolean => DETAILS.every((detail) => !party[detail]);

/** For two of the same name: one has nothing but the name, or more details agree than differ. */
function looksLike(given: Party, saved: Party): boolean {
  if (hasOnlyAName(given) || hasOnlyAName(saved)) return true;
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
    const key = entry.given.id?.toLowerCase() ?? identityOf(entry.given);
    const firstRow = (entry.given.id ?? entry.given.name) && firstRows.get(key);
    if (firstRow) return reading.reject(entry, entry.given.id ? 'id' : 'name', flaws.repeated(firstRow));
    firstRows.set(key, entry.row);
    entries.push(entry);
  });
  return entries;
}

function candidatesFor(scope: Scope, entries: CustomerEntry[]): Promise<CustomerRow[]> {
  const ids = entries.flatMap(({ given: { id } }) => (id && field.id.safeParse(id).data) ?? []);
  const names = entries.map(({ given }) => given.name);
  const named = or(isAmong(customers.id, ids), spelledLike(customers.nameHash, names));
  return findCandidates(scope, {
    id: customers.id,
    where: and(named, not(customers.guest)),
    read: (which) => scope.db.select().from(customers).where(which),
  });
}

/** By Pedhi ID, then by name and phone, then by name and likeness. No customer is matched twice. */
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

  const matches = new Map<CustomerEntry, CustomerRow>();
  const taken = new Set<CustomerRow>();
  for (const candidatesOf of rounds) {
    await eachInBatches(entries, (entry) => {
      if (matches.has(entry)) return;
      const [match, another] = candidatesOf(entry.given).filter((customer) => !taken.has(customer));
      if (another) reading.reject(entry, 'name', flaws.severalCustomers);
      if (another || !match) return;
      matches.set(entry, match);
      taken.add(match);
    });
  }
  return matches;
}
