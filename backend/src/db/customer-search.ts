// Searching a long list by its customers' names. Few matches are fetched by index; many are soon met by walking.
import { like, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './connection.ts';
import { containing } from './paging.ts';
import { prepared } from './prepared.ts';
import { customers } from './schema/customers.ts';

const FEW = 100;

const findCustomers = prepared<{ pattern: string }>()((db, { pattern }) =>
  db
    .select({ id: customers.id })
    .from(customers)
    .where(like(customers.searchText, pattern))
    .limit(FEW + 1),
);

/** The ids of the customers that `q` names, or undefined when there are too many to fetch one by one. */
export async function fewCustomersNamed(db: Db, q: string): Promise<string[] | undefined> {
  const named = await findCustomers(db, { pattern: containing(q) });
  return named.length <= FEW ? named.map(({ id }) => id) : undefined;
}

/** "is true" keeps this a hashed look-up on each row as the newest are walked, rather than a join. */
export function customerMatches(customerId: SQLWrapper, pattern: SQL): SQL {
  return sql`(${customerId} in (select id from ${customers} where search_text like ${pattern})) is true`;
}
