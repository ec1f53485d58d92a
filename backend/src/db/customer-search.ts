// Searching a long list, such as a year's orders, by customer or by what is written on its rows.
// PostgreSQL cannot tell whether a name is common or rare, and a wrong guess reads the whole list, so a sample decides.
import { and, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { containing, type Search } from './paging.ts';
import { found } from './prepared.ts';
import { isAmong } from './rows.ts';
import { customers } from './schema/customers.ts';
import { hasEveryWord } from './word-search.ts';

/** A list is simply read in order if its next pages, this many, hold a page of matches or are all that is left. */
const PAGES_SAMPLED = 80;
/** No index finds a part of a row's own text, so it is looked for in this many of the newest rows. */
const RECENT_ROWS = 5000;
const FEW_CUSTOMERS = 1000;

const isNamed = hasEveryWord(sql`customers.search_text`);

/** All that a short list needs. */
export function customerMatches(customerId: SQLWrapper, pattern: SQL): SQL {
  return sql`${customerId} in (select id from ${customers} where ${isNamed(pattern)})`;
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
  /** An indexed condition by which a key, such as an order's number, names rows outright. */
  hasKey: (key: SQL) => SQL;
  /** Gives that key, if `q` is one. Undefined when `q` does not narrow the list at all. */
  read: (q: string) => Terms | undefined;
  /** Lower-case text of the row's own, such as an invoice's number. */
  text?: SQL;
}

export function customerSearch({ hit, customerId, hasKey, read, text }: Searched): Search {
  const { table } = hit;
  return {
    async conditionFor(db, q, { where, order, take, whole }) {
      const given = read(q);
      if (!given) return undefined;
      const terms = { pattern: containing(q), ...given };
      const pattern = terms.pattern ? sql`${terms.pattern}` : undefined;
      const byText = text && pattern && sql`${text} like ${pattern}`;
      const byKey = terms.key ? and(hasKey(sql`${terms.key}`), byText) : undefined;
      if (!pattern) return byKey;

      const byName = sql`(select ${isNamed(pattern)} from ${customers} where customers.id = ${customerId})`;
      const matches = or(byKey, byText, byName);
      const sampled = take * PAGES_SAMPLED;
      const inOrder = sql`order by ${sql.join(order, sql`, `)}`;
      const listed = sql`from ${table} where ${where ?? sql`true`} ${inOrder}`;
      const { rows } = await db.execute<{ common: boolean }>(sql`select
        exists (select from (select ${matches} as matches ${listed} limit ${sampled}) sample where matches offset ${take - 1})
        or not exists (select ${listed} offset ${sampled}) as common`);
      const recent = sql`select ${hit} as hit, ${byText} as matches from ${table} order by seq desc limit ${RECENT_ROWS}`;
      if (found(rows).common) {
        if (!whole) return matches;
        // A name is seldom in a row's own text, and looking for it there would read every row whole.
        const inText =
          byText && (await db.execute(sql`select from (${recent}) recent where matches limit 1`)).rowCount;
        // Given the customers themselves, PostgreSQL knows whether to fetch their rows or to read the list through.
        const few = await db
          .select({ id: customers.id })
          .from(customers)
          .where(isNamed(pattern))
          .limit(FEW_CUSTOMERS + 1);
        const theirs =
          few.length > FEW_CUSTOMERS
            ? customerMatches(customerId, pattern)
            : isAmong(
                customerId,
                few.map(({ id }) => id),
              );
        return or(byKey, inText ? byText : undefined, theirs);
      }

      // The matches are rare, so they are gathered by index. `offset 0` and `array(…)` make PostgreSQL
      // finish each step before the next, where it might otherwise go back to reading the list in order.
      const named = sql`${customerId} = any(array(select id from ${customers} where ${isNamed(pattern)}))`;
      const hits = [
        sql`(select ${hit} from (select * from ${table} where ${and(named, where)} offset 0) ${table} ${whole ? undefined : sql`${inOrder} limit ${take}`})`,
        byKey && sql`select ${hit} from ${table} where ${byKey}`,
        byText && sql`select hit from (${recent}) recent where matches`,
      ];
      return sql`${hit} = any(array(${sql.join(hits.filter(Boolean), sql` union all `)}))`;
    },
  };
}
