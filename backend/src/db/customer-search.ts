// Searching a long list by customer, or by what is written on its rows.
// Few matches are fetched by index. Many are met sooner by walking the list until a page is full.
import { and, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './connection.ts';
import { containing, type Listing, type Search } from './paging.ts';
import { isAmong } from './plans.ts';
import { found, prepared, type Slots } from './prepared.ts';
import { customers } from './schema/customers.ts';
import { hasEveryWord } from './word-search.ts';

const FEW = 1000;
const RECENT = 5000;
/** A list of up to this many rows is quick to walk to its end. */
const SHORT_LIST = 5000;
/** With fewer matches than this among its first rows, a page could take most of a list to fill. */
const SAMPLE = { rows: 300, matches: 3 };

const literal = (count: number): SQL => sql.raw(`${count}`);

const isNamed = hasEveryWord(sql`customers.search_text`);

const names = (customerId: SQLWrapper, pattern: SQL): SQL =>
  sql`(select ${isNamed(pattern)} from ${customers} where customers.id = ${customerId})`;

/** All that a short list needs. "is true" keeps it a hashed look-up on each row walked, rather than a join. */
export function customerMatches(customerId: SQLWrapper, pattern: SQL): SQL {
  // The order has the names read from their index, which is smaller than the table.
  return sql`(${customerId} in (select id from ${customers} where ${isNamed(pattern)} order by search_text)) is true`;
}

export interface Terms {
  /** Left out when `q` can only be a key. */
  pattern?: string;
  key?: string;
}

/** What a filter leaves: few rows, or many with few matches near the top. */
type Extent = 'short' | 'sparse' | null;
type Asked = Terms & { short?: true };

/** `named` are those that a key names. */
type Hits = Record<'all' | 'named', (number | string)[]>;

interface Searched {
  /**
   * What matching rows are fetched by. The table has an index on it, and one on `customerId` and it.
   * That one ends with any filtered column that goes with the customer, such as who serves them.
   */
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

  function hitsOf({ pattern, key, short }: Slots<Asked>, filter?: SQL): SQL {
    const ownText = text && pattern && sql`and ${text} like ${pattern}`;
    const sources = [
      key && sql`select ${hit} as hit, true as named from ${table} where ${hasKey(key)} ${ownText}`,
      ownText &&
        sql`select hit, false as named from (
          select ${hit} as hit, ${text} as text from ${table} order by seq desc limit ${literal(RECENT)}
        ) recent where text like ${pattern}`,
      pattern &&
        short &&
        sql`select ${hit} as hit, false as named from ${table} where ${and(filter, names(customerId, pattern))}`,
      // The offset keeps this a look-up for each customer, which stops at the limit.
      pattern &&
        !short &&
        sql`select hit, false as named from ${customers}, lateral (
          select ${hit} as hit from ${table} where ${and(sql`${customerId} = customers.id`, filter)} offset 0
        ) theirs where ${isNamed(pattern)}`,
    ];
    return sql`(${sql.join(sources.filter(Boolean), sql` union all `)} limit ${literal(FEW + 1)}) hits`;
  }

  const hitFinder = (listing?: Listing): ((db: Db, terms: Asked) => Promise<Hits[]>) =>
    prepared<Asked>()((db, slots) =>
      db
        .select({
          all: sql<Hits['all']>`coalesce(json_agg(hit), '[]')`,
          named: sql<Hits['named']>`coalesce(json_agg(hit) filter (where named), '[]')`,
        })
        .from(hitsOf(slots, listing?.where(slots))),
    );
  const findHits = hitFinder();

  function extentOf({ where, order }: Listing, slots: { pattern: SQL }): SQL<Extent> {
    const filter = where(slots);
    if (!filter) return sql`null`;
    const listed = sql`from ${table} where ${filter} order by ${sql.join(order, sql`, `)}`;
    return sql`case when not exists (select ${listed} offset ${literal(SHORT_LIST)}) then 'short' when not exists (
      select from (select ${customerId} as id ${listed} limit ${literal(SAMPLE.rows)}) sample
      where ${names(sql`sample.id`, slots.pattern)}
      offset ${literal(SAMPLE.matches - 1)}) then 'sparse' end`;
  }

  return {
    lookUpIn(listing) {
      const findListedHits = hitFinder(listing);
      const sample = prepared<{ pattern: string }>()((db, slots) =>
        db.select({ extent: extentOf(listing, slots) }).from(sql`(select) once`),
      );
      return async (db, q, filters) => {
        const given = read(q);
        if (!given) return {};
        const terms = { pattern: containing(q), ...given };
        const { pattern } = terms;
        // In a long list, counting only the matches that pass the filter costs more, unless it spares a long walk.
        const extent = pattern && found(await sample(db, { ...filters, pattern })).extent;
        const short = extent === 'short' || undefined;
        const { all, named } = found(
          await (extent ? findListedHits(db, { ...filters, ...terms, short }) : findHits(db, terms)),
        );
        return all.length > FEW ? { hits: named, pattern } : { hits: all };
      };
    },
    where: ({ hits, pattern }) =>
      or(
        hits && isAmong(hit, hits),
        pattern && text && sql`${text} like ${pattern}`,
        pattern && customerMatches(customerId, pattern),
      ),
  };
}
