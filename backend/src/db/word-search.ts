// A search in which the words may come in any order.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** For the `search` of a `pagedList`. "%soap 100g%" is split into "%soap%" and "%100g%" once, not per row. */
export function hasEveryWord(text: SQLWrapper): (pattern: SQL) => SQL {
  return (pattern) =>
    sql`${text} like all ((select string_to_array(replace(${pattern}, ' ', '% %'), ' '))::text[])`;
}
