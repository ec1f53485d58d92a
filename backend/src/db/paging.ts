// Keyset paging and plain-text search: a page costs the same however deep it lies.
import { anyText, id } from '@pedhi/core/api/fields';
import { DEFAULT_PAGE_SIZE, type Page, type TableQuery } from '@pedhi/core/api/paging';
import { cleanPhone, isPhone } from '@pedhi/core/rules/phone';
import { latinDigits } from '@pedhi/core/rules/typed-number';
import { and, asc, Column, desc, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './connection.ts';
import { requirePosition, toCursor } from './cursors.ts';
import { prepared, type Slots } from './prepared.ts';
import { type AsTable, orderIn, totalsOf, within } from './table-list.ts';

/** The keys must tell every two rows apart, and `cursor` says what their values look like. */
export interface Sort {
  direction: 'asc' | 'desc';
  keys: SQLWrapper[];
  cursor: z.ZodType<(string | number)[]>;
  /** Brings in the table of the first key, if the list's select lacks it. */
  join?: (query: PgSelect) => PgSelect;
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

function isPast({ keys, direction, join }: Sort, position: (SQL | undefined)[]): SQL {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const row = (values: (SQLWrapper | undefined)[]): SQL =>
    sql`(${sql.join(values.slice(0, keys.length), sql`, `)})`;
  const past = sql`${row(keys)} ${beyond} ${row(position)}`;
  const [first, second] = keys;
  // No index spans two tables, so the first key alone must say where to start.
  return join || (is(first, Column) && is(second, Column) && first.table !== second.table)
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

/** What a page would hold with no search: which rows, in what order, and how many. */
interface Listing {
  where: SQL | undefined;
  order: SQL[];
  take: number;
  /** The condition must hold for every match, and not only for a page of them. */
  whole?: true;
}

/** A search that looks something up before the page is fetched. */
export interface Search {
  conditionFor(db: Db, q: string, listing: Listing): Promise<SQL | undefined>;
}

type SortColumns = { sort0: SQL; sort1: SQL };

interface Asked {
  pattern?: string;
  after0?: string | number;
  after1?: string | number;
  take: number;
}

/** Each value that is given becomes a parameter, so that a filter is written `status && eq(orders.status, status)`. */
function slotsOf(asked: Asked): Slots<Asked> {
  const given = Object.entries(asked).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.map(([name, value]) => [name, sql`${sql.param(value)}`])) as Slots<Asked>;
}

interface List<Filters, Row> {
  /** A `$dynamic()` select with its joins, whose columns include `...sortColumns`. */
  select(db: Db, sortColumns: SortColumns, filters: Slots<Filters>): PromiseLike<Row[]>;
  where?(filters: Slots<Filters>): SQL | undefined;
  /** Lower-case text that `q` is looked for in, a condition on the LIKE pattern, or a whole `Search`. */
  search: SQLWrapper | ((pattern: SQL, filters: Slots<Filters>) => SQL | undefined) | Search;
  sort: Sort;
  /** For a list that takes `tableQuery`. */
  table?: AsTable<Filters>;
  /** For the busiest lists alone, whose pages are then `prepared`. */
  hot?: true;
}

const orderOf = ({ keys, direction }: Sort): SQL[] => keys.map(direction === 'asc' ? asc : desc);

const columnsOf = ({ keys }: Sort): SortColumns => ({
  sort0: is(keys[0], Column) ? sql`${keys[0]}`.mapWith(keys[0]) : sql`${keys[0]}`,
  sort1: sql`${keys[1] ?? sql`null`}`,
});

/** `rows` has one more than the page when another page follows. */
function pageFrom<Row extends Record<keyof SortColumns, unknown>>(
  rows: Row[],
  limit: number,
  sort: Sort,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? toCursor([last.sort0, last.sort1].slice(0, sort.keys.length)) : null,
  };
}

/** `ids` narrows a table to the rows that were ticked. */
export type ListQuery = TableQuery & { ids?: string[] };

/** `pagedList<Filters>()({select, where, search, sort})` gives `(db, query) => page`. */
export function pagedList<Filters extends object = object>() {
  return <Row extends Record<keyof SortColumns, unknown>>(
    list: List<Filters, Row>,
  ): ((db: Db, query: ListQuery & Filters) => Promise<Page<Row>>) => {
    const { sort, search, table } = list;
    const order = orderOf(sort);
    const sortColumns = columnsOf(sort);
    const whereOf = (slots: Slots<Asked>): SQL | undefined =>
      and(
        list.where?.(slots as unknown as Slots<Filters>),
        slots.after0 && isPast(sort, [slots.after0, slots.after1]),
      );
    const rowsOf = (db: Db, columns: object, slots: Slots<Asked>): PgSelect =>
      list.select(db, columns as SortColumns, slots as unknown as Slots<Filters>) as unknown as PgSelect;
    const select = (db: Db, slots: Slots<Asked>, matching: SQL | undefined): PgSelect =>
      rowsOf(db, sortColumns, slots)
        .where(and(whereOf(slots), matching))
        .orderBy(...order);
    const like = ({ pattern, ...filters }: Slots<Asked>): SQL | undefined =>
      pattern &&
      (typeof search === 'function'
        ? search(pattern, filters as unknown as Slots<Filters>)
        : sql`${search} like ${pattern}`);
    const fetchPrepared = prepared<Asked>()((db, slots) =>
      select(db, slots, like(slots)).limit(sql.placeholder('take')),
    );

    async function fetch(db: Db, asked: Asked, q?: string): Promise<unknown[]> {
      const looksUp = q && 'conditionFor' in search;
      const values = { ...asked, pattern: q && !looksUp ? containing(q) : undefined };
      if (list.hot && !looksUp) return fetchPrepared(db, values);
      const slots = slotsOf(values);
      const matching = looksUp
        ? await search.conditionFor(db, q, { where: whereOf(slots), order, take: asked.take })
        : like(slots);
      return select(db, slots, matching).limit(asked.take);
    }

    /** One condition serves the rows and their totals, so the two agree. */
    async function readTable(db: Db, asTable: AsTable<Filters>, query: ListQuery): Promise<Page<Row>> {
      const { q, cursor, limit, sort: _sort, from, to, totals: wantsTotals, ids, ...filters } = query;
      const chosen = orderIn(asTable, query, sort);
      const position = cursor && requirePosition(cursor, chosen.cursor);
      const slots = slotsOf({ ...filters, pattern: q ? containing(q) : undefined, take: limit + 1 });
      const filtered = and(whereOf(slots), within(asTable, query));
      const sample = { where: filtered, order: orderOf(orderIn(asTable, { from, to }, sort)) };
      const where = and(
        filtered,
        q && 'conditionFor' in search
          ? await search.conditionFor(db, q, { ...sample, take: DEFAULT_PAGE_SIZE + 1, whole: true })
          : like(slots),
      );
      const unjoined = rowsOf(db, columnsOf(chosen), slots);
      const rows = await (chosen.join?.(unjoined) ?? unjoined)
        .where(
          and(
            where,
            position
              ? isPast(
                  chosen,
                  position.map((value) => sql`${value}`),
                )
              : undefined,
          ),
        )
        .orderBy(...orderOf(chosen))
        .limit(limit + 1);
      const totals = wantsTotals
        ? await totalsOf(db, asTable, filters as Filters, (columns) =>
            rowsOf(db, columns, slots).where(where),
          )
        : undefined;
      return { ...pageFrom(rows as Row[], limit, chosen), totals };
    }

    return async (db, query) => {
      if (table && (query.sort || query.from || query.to || query.totals !== undefined || query.ids))
        return readTable(db, table, query);
      const { q, cursor, limit, ...filters } = query;
      const [after0, after1] = cursor ? requirePosition(cursor, sort.cursor) : [];
      const rows = await fetch(db, { ...filters, after0, after1, take: limit + 1 }, q);
      return pageFrom(rows as Row[], limit, sort);
    };
  };
}
