// Searching a long list by customer, or by what is written on its rows.
// Few matches are fetched by index. Many are met sooner by walking the list until a page is full.
import { or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { containing, type Search } from './paging.ts';
import { found, prepared, type Slots } from './prepared.ts';
import { customers } from './schema/customers.ts';
import { hasEveryWord } from './word-search.ts';

const FEW = 1000;
const RECENT = 5000;

const isNamed = hasEveryWord(sql`customers.search_text`);

/** All that a short list needs. "is true" keeps it a hashed look-up on each row walked, rather than a join. */
export function customerMatches(customerId: SQLWrapper, pattern: SQL): SQL {
  return sql`(${customerId} in (select id from ${customers} where ${isNamed(pattern)})) is true`;
}

export interface Terms {
  /** Left out when `q` can only be a key. */
  pattern?: string;
  key?: string;
}

interface Searched {
  /** What matching rows are fetched by. The table has an index on it, and one on `customerId` and it. */
  hit: PgColumn;
  customerId: PgColumn;
  /** An indexed condition by which a key names rows outright. */
  hasKey: (key: SQL) => SQL;
  /** Gives that key, if `q` is one. Undefined when `q` does not narrow the list at all. */
  read: (q: string) => Terms | undefined;
  /** Lower-case text of the row's own. A part of it finds only one of the newest rows. */
  text?: SQL;
}

export function customerSearch({ hit, customerId, hasKey, read, text }: Searched): Search {
  const { table } = hit;
  const list = sql.raw(`${hit.getSQLType()}[]`);

  function hitsOf({ pattern, key }: Slots<Terms>): SQL {
    const ownText = text && pattern && sql`and ${text} like ${pattern}`;
    const sources = [
      key && sql`select ${hit} as hit, true as named from ${table} where ${hasKey(key)} ${ownText}`,
      ownText &&
        sql`select hit, false as named from (
          select ${hit} as hit, ${text} as text from ${table} order by seq desc limit ${sql.raw(`${RECENT}`)}
        ) recent where text like ${pattern}`,
      // The offset keeps this a look-up for each customer, which stops at the limit.
      pattern &&
        sql`select hit, false as named from ${customers}, lateral (
          select ${hit} as hit from ${table} where ${customerId} = customers.id offset 0
        ) theirs where ${isNamed(pattern)}`,
    ];
    return sql`(${sql.join(sources.filter(Boolean), sql` union all `)} limit ${sql.raw(`${FEW + 1}`)}) hits`;
  }

  const findHits = prepared<Terms>()((db, terms) =>
    db
      .select({
        all: sql<(number | string)[]>`coalesce(json_agg(hit), '[]')`,
        named: sql<(number | string)[]>`coalesce(json_agg(hit) filter (where named), '[]')`,
      })
      .from(hitsOf(terms)),
  );

  return {
    async lookUp(db, q) {
      const given = read(q);
      if (!given) return {};
      const terms = { pattern: containing(q), ...given };
      const { all, named } = found(await findHits(db, terms));
      return all.length > FEW ? { hits: named, pattern: terms.pattern } : { hits: all };
    },
    where: ({ hits, pattern }) =>
      or(
        // The subquery hides how many there are, so that they are always fetched by index.
        hits && sql`${hit} = any((select ${hits}::${list})::${list})`,
        pattern && text && sql`${text} like ${pattern}`,
        pattern && customerMatches(customerId, pattern),
      ),
  };
}
