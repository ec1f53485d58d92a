// What a paged list adds in order to be shown as a table: other orders, a range of dates, and totals.
import * as field from '@pedhi/core/api/fields';
import type { ListTotals } from '@pedhi/core/api/paging';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import { and, gte, inArray, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from './connection.ts';
import type { ListQuery, Sort } from './paging.ts';
import { found } from './prepared.ts';
import { customers } from './schema/customers.ts';

/** A sort that can run either way. */
type Order = Omit<Sort, 'direction'>;

export interface AsTable<Filters = never> {
  id: PgColumn;
  /** The day or moment that a range of dates goes by. `sorts` must then have a `date`. */
  dated?: PgColumn;
  /** By the names that the endpoint's `sort` takes. On a long list, each needs an index. */
  sorts: Record<string, Order>;
  /** Whole paise, by the keys of the table's columns. */
  sums?: Record<string, SQLWrapper>;
  /** The rows that are counted and not added, such as cancelled ones. */
  voided?: SQL | ((filters: Filters) => SQL);
}

const isDay = (column: PgColumn): boolean => column.getSQLType() === 'date';

const TEXT = z.string().refine((value) => field.anyText(1000).safeParse(value).success);

function orderBy(key: SQLWrapper, value: z.ZodType<string | number>, tieBreak: PgColumn): Order {
  return {
    keys: [key, tieBreak],
    cursor: z.tuple([value, tieBreak.getSQLType() === 'uuid' ? field.id : z.int()]),
  };
}

export const byDate = (date: PgColumn, tieBreak: PgColumn): Order =>
  orderBy(date, isDay(date) ? field.day : field.moment, tieBreak);

export const byAmount = (paise: PgColumn, tieBreak: PgColumn): Order => orderBy(paise, z.int(), tieBreak);

export const byQuantity = (quantity: PgColumn, tieBreak: PgColumn): Order =>
  orderBy(quantity, z.number(), tieBreak);

/** For text that is stored in lower case, and indexed. */
export const bySearchText = (text: PgColumn, tieBreak: PgColumn): Order => orderBy(text, TEXT, tieBreak);

/** Whatever its case, and with empty ones first. */
export const byText = (text: PgColumn, tieBreak: PgColumn): Order =>
  orderBy(sql`lower(coalesce(${text}, ''))`, TEXT, tieBreak);

/** The customers' columns go by other names, so that a list's own SQL may name its columns bare. */
export const byCustomer = (customerId: PgColumn, tieBreak: PgColumn): Order => ({
  ...orderBy(sql`sorted_name`, TEXT, tieBreak),
  join: (query) =>
    query.innerJoin(
      sql`(select id as sorted_id, search_text as sorted_name from ${customers}) sorted_customer`,
      sql`sorted_id = ${customerId}`,
    ),
});

/** A range reads by date unless told otherwise, since PostgreSQL would look for old days from the newest row back. */
export function orderIn(
  { sorts }: AsTable,
  { sort, from, to }: Pick<ListQuery, 'sort' | 'from' | 'to'>,
  usual: Sort,
): Sort {
  if (sort)
    return { ...found([sorts[sort.replace('-', '')]]), direction: sort.startsWith('-') ? 'desc' : 'asc' };
  return (from ?? to) ? { ...found([sorts.date]), direction: usual.direction } : usual;
}

export function within({ id, dated }: AsTable, { from, to, ids }: ListQuery): SQL | undefined {
  const start = (day: string): string => (dated && isDay(dated) ? day : startOfDay(day));
  return and(
    ids && inArray(id, ids),
    dated && from ? gte(dated, start(from)) : undefined,
    dated && to ? lt(dated, start(addDays(to, 1))) : undefined,
  );
}

/** `listed` is the list's own select with some columns added. PostgreSQL works out none of its other columns. */
export async function totalsOf<Filters>(
  db: Db,
  { sums = {}, voided = sql`false` }: AsTable<Filters>,
  filters: Filters,
  listed: (columns: Record<string, SQL.Aliased>) => SQLWrapper,
): Promise<ListTotals> {
  const names = Object.keys(sums);
  const added = Object.entries({
    ...sums,
    voided: typeof voided === 'function' ? voided(filters) : voided,
  }).map(([name, value]) => [`summed_${name}`, sql`${value}`.as(`summed_${name}`)] as const);
  const figures = [
    sql`count(*) as count, count(*) filter (where summed_voided) as voided`,
    ...names.map(
      (name) =>
        sql`coalesce(sum(${sql.identifier(`summed_${name}`)}) filter (where not summed_voided), 0) as ${sql.identifier(name)}`,
    ),
  ];
  const { rows } = await db.execute<{ count: number; voided: number } & Record<string, number>>(
    sql`select ${sql.join(figures, sql`, `)} from ${listed(Object.fromEntries(added))} listed`,
  );
  const { count, voided: leftOut, ...summed } = found(rows);
  return { count, voided: leftOut, sums: summed };
}
