// A search in which the words may come in any order.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** For the `search` of a `pagedList`. "%soap 100g%" is split into "%soap%" and "%100g%" once, not per row. */
export function hasEveryWord(text: SQLWrapper): (pattern: SQL) => SQL {
  // Without the coalesce PostgreSQL expects next to no matches, and reads every row instead of stopping at a full page.
  return (pattern) =>
    sql`coalesce(${text} like all ((select string_to_array(replace(${pattern}, ' ', '% %'), ' '))::text[]), false)`;
}
