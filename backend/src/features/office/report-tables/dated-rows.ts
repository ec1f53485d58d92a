// The rows of a register, which may be lakhs: a page is read from its first day on, and the totals by themselves.
import { day } from '@pedhi/core/api/fields';
import type { Days } from '@pedhi/core/api/office/profit';
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import type { Page } from '@pedhi/core/api/paging';
import { addDays, type Day, daysBetween } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Cells, Row, Rows } from './report.ts';
import { type ColumnKey, factsOf } from './words.ts';

const MOST_IN_A_DAY = 100_000;
const FIRST_DAYS_READ = 7;

/** A page begins on a day, after so many of that day's rows. */
const position = z.tuple([day, z.int().min(0).max(MOST_IN_A_DAY)]);

/** `read` gives the rows from a day on, oldest first: all that there are, or at least `take`. */
export async function pageByDay(
  { from }: Days,
  limit: number,
  cursor: string | undefined,
  read: (from: Day, take: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const [first, skip] = cursor ? requirePosition(cursor, position) : [from, 0];
  const end = skip + limit;
  const rows = await read(first > from ? first : from, end + 1);
  const next = rows[end]?.cells.date;
  return {
    items: rows.slice(skip, end),
    nextCursor: next ? toCursor([next, end - rows.findIndex(({ cells }) => cells.date === next)]) : null,
  };
}

/**
 * Selects one kind of record: its `date`, its `place` in that day, the `id` and `opens` of its link, and a column named
 * after each of the report's. A subquery among the columns costs nothing in the totals, and a join may.
 */
export type RecordsIn = (days: Days) => SQL;

type Selected = Cells & { date: Day; place: string | number; id: string; opens: ReportLink['kind'] };

/** Within a day the kinds come in the order given. */
export function datedRows({ db }: Scope, days: Days, columns: ColumnKey[], kinds: RecordsIn[]): Rows {
  const added = columns.filter((key) => factsOf(key).adds);
  const sums = added.map((key) => sql`, coalesce(sum(${sql.identifier(key)}), 0) as ${sql.identifier(key)}`);

  async function totalsOf(records: RecordsIn): Promise<Record<string, number>> {
    const { rows } = await db.execute<Record<string, number>>(
      sql`select count(*) ${sql.join(sums)} from (${records(days)}) records`,
    );
    return found(rows);
  }

  async function firstOf(records: RecordsIn, kind: number, some: Days, take: number): Promise<Row[]> {
    const { rows } = await db.execute<Selected>(
      sql`select * from (${records(some)}) records order by date, place limit ${take}`,
    );
    return rows.map((cells) => ({
      key: `${kind} ${cells.date} ${cells.place}`,
      cells,
      opens: { kind: cells.opens, id: cells.id },
    }));
  }

  /** Reads a few days, then ever more, since PostgreSQL would add up a year's lines to give the first of them. */
  async function rowsFrom(first: Day, take: number): Promise<Row[]> {
    let rows: Row[] = [];
    for (let from = first, length = FIRST_DAYS_READ; rows.length < take; length *= FIRST_DAYS_READ) {
      const to = daysBetween(from, days.to) < length ? days.to : addDays(from, length - 1);
      const left = take - rows.length;
      rows = rows.concat(
        ...(await Promise.all(kinds.map((records, kind) => firstOf(records, kind, { from, to }, left)))),
      );
      if (to === days.to) break;
      from = addDays(to, 1);
    }
    const dayOf = ({ cells }: Row): string => String(cells.date);
    return rows.sort((a, b) => (dayOf(a) < dayOf(b) ? -1 : Number(dayOf(a) > dayOf(b))));
  }

  return {
    async whole() {
      const ofKinds = await Promise.all(kinds.map(totalsOf));
      const totalOf = (key: string): number => sumBy(ofKinds, (totals) => totals[key] ?? 0);
      return { count: totalOf('count'), totals: Object.fromEntries(added.map((key) => [key, totalOf(key)])) };
    },
    page: (limit, cursor) => pageByDay(days, limit, cursor, rowsFrom),
  };
}

/** A document's amounts as columns. `sign` is 1, -1, or null for one that counts nowhere. */
export function amountColumns(sign: SQL): SQL {
  return sql`${sign} * subtotal as taxable, ${sign} * cgst as cgst, ${sign} * sgst as sgst, ${sign} * igst as igst,
    ${sign} * tax_total as tax, ${sign} * round_off as "roundOff", ${sign} * total as total`;
}
