// Keyset paging and plain-text search: a page costs the same however deep it lies.
import { anyText, id } from '@pedhi/core/api/fields';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { cleanPhone, isPhone } from '@pedhi/core/rules/phone';
import { latinDigits } from '@pedhi/core/rules/typed-number';
import { and, asc, Column, desc, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './connection.ts';
import { requirePosition, toCursor } from './cursors.ts';
import { prepared, type Slots } from './prepared.ts';

/** The keys must tell every two rows apart, and `cursor` says what their values look like. */
export interface Sort {
  direction: 'asc' | 'desc';
  keys: SQLWrapper[];
  cursor: z.ZodType<(string | number)[]>;
}

export const newestFirst = (seq: SQLWrapper): Sort => ({
  direction: 'desc',
  keys: [seq],
  cursor: z.tuple([z.int()]),
});
export const oldestFirst = (seq: SQLWrapper): Sort => ({ ...newestFirst(seq), direction: 'asc' });
export const alphabetical = (text: SQLWrapper, recordId: SQLWrapper): Sort => ({
  direction: 'asc',
  keys: [text, recordId],
  cursor: z.tuple([z.string().refine((value) => anyText(1000).safeParse(value).success), id]),
});

function isPast({ keys, direction }: Sort, position: (SQL | undefined)[]): SQL {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const row = (values: (SQLWrapper | undefined)[]): SQL =>
    sql`(${sql.join(values.slice(0, keys.length), sql`, `)})`;
  const past = sql`${row(keys)} ${beyond} ${row(position)}`;
  const [first, second] = keys;
  // No index spans two tables, so the first key alone must say where to start.
  return is(first, Column) && is(second, Column) && first.table !== second.table
    ? sql`${first} ${beyond}= ${position[0]} and ${past}`
    : past;
}

/** The last ten digits, grouped as they were typed. */
function phoneGroups(typed: string): string[] {
  return /(\d\D*){10}$/.exec(latinDigits(typed))?.[0].match(/\d+/g) ?? [];
}

/** A LIKE pattern for lower-case text that holds `q`, in which % and _ stand for themselves. */
export function containing(q: string): string {
  // Phone numbers are kept as ten bare digits. The gaps match anything, so that a SKU such as 12345-67890 is still found.
  if (isPhone(cleanPhone(q))) return `%${phoneGroups(q).join('%')}%`;
  return `%${q
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\\%_]/g, '\\$&')}%`;
}

/** What `q` has been found to mean: rows that were looked up, and those that match a LIKE pattern. */
interface Matches {
  hits?: (number | string)[];
  pattern?: string;
}

/** Which rows a list holds under the filters given, and in what order. */
export interface Listing {
  where(filters: object): SQL | undefined;
  order: SQL[];
}

/** A search that looks something up before the page is fetched. */
export interface Search {
  lookUpIn(listing: Listing): (db: Db, q: string, filters: object) => Matches | Promise<Matches>;
  where(matches: Slots<Matches>): SQL | undefined;
}

function asSearch(search: List<object, unknown>['search']): Search {
  if ('lookUpIn' in search) return search;
  return {
    lookUpIn: () => (_db, q) => ({ pattern: containing(q) }),
    where: ({ pattern }) =>
      pattern && (typeof search === 'function' ? search(pattern) : sql`${search} like ${pattern}`),
  };
}

type SortColumns = { sort0: SQL; sort1: SQL };

interface List<Filters, Row> {
  /** A `$dynamic()` select with its joins, whose columns include `...sortColumns`. */
  select(db: Db, sortColumns: SortColumns, filters: Slots<Filters>): PromiseLike<Row[]>;
  where?(filters: Slots<Filters>): SQL | undefined;
  /** Lower-case text that `q` is looked for in, a condition on the LIKE pattern, or a whole `Search`. */
  search: SQLWrapper | ((pattern: SQL) => SQL | undefined) | Search;
  sort: Sort;
}

/** `pagedList<Filters>()({select, where, search, sort})` gives `(db, query) => page`, prepared. */
export function pagedList<Filters extends object = object>() {
  return <Row extends Record<keyof SortColumns, unknown>>(
    list: List<Filters, Row>,
  ): ((db: Db, query: PageQuery & Filters) => Promise<Page<Row>>) => {
    const { sort } = list;
    const search = asSearch(list.search);
    const listing: Listing = {
      where: (filters) => list.where?.(filters as Slots<Filters>),
      order: sort.keys.map(sort.direction === 'asc' ? asc : desc),
    };
    const lookUp = search.lookUpIn(listing);
    const sortColumns = { sort0: sql`${sort.keys[0]}`, sort1: sql`${sort.keys[1] ?? sql`null`}` };

    const fetch = prepared<Matches & { after0?: unknown; after1?: unknown; take: number }>()((db, slots) => {
      const { after0, after1 } = slots;
      const filters = slots as unknown as Slots<Filters>;
      return (list.select(db, sortColumns, filters) as unknown as PgSelect)
        .where(and(listing.where(filters), search.where(slots), after0 && isPast(sort, [after0, after1])))
        .orderBy(...listing.order)
        .limit(sql.placeholder('take'));
    });

    return async (db, { q, cursor, limit, ...filters }) => {
      const [after0, after1] = cursor ? requirePosition(cursor, sort.cursor) : [];
      const rows = (await fetch(db, {
        ...filters,
        ...(q ? await lookUp(db, q, filters) : {}),
        after0,
        after1,
        take: limit + 1,
      })) as Row[];
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        nextCursor: last ? toCursor([last.sort0, last.sort1].slice(0, sort.keys.length)) : null,
      };
    };
  };
}
