// Column types that the tables share.
import type { Moment } from '@pedhi/core/rules/calendar';
import { sql } from 'drizzle-orm';
import { bigint, customType, integer } from 'drizzle-orm/pg-core';

export const paise = customType<{ data: number }>({ dataType: () => 'bigint' });
export const quantity = customType<{ data: number }>({ dataType: () => 'numeric(15, 3)' });
export const percent = customType<{ data: number }>({ dataType: () => 'numeric(5, 2)' });
export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A time in UTC, such as "2027-01-07 09:30:00.12+00", is rearranged in a tenth of the time that parsing takes. */
function toMoment(stored: string): Moment {
  if (!stored.endsWith('+00')) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0')}Z`;
}

export const moment = customType<{ data: Moment; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toMoment,
});

/** Order of arrival, for newest-first lists. Times can tie; this cannot. */
export const arrival = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** The transaction that last wrote the row, kept by a trigger, so that phones can fetch changes alone. */
export const changeStamp = () =>
  bigint({ mode: 'number' })
    .notNull()
    .default(sql`pg_current_xact_id()::text::bigint`);

/** The same for texts that differ only in case, in spacing, or in how a letter and its marks are encoded. */
export const spellingHash = (column: string) =>
  sql.raw(`hashtext(translate(lower(normalize(${column}, NFKD)), E' \\t\\n\\r', ''))`);

/** What an import looks a record up by. It is a column, since row-level security keeps a query off an index on an expression. */
export const spellingOf = (column: string) => integer().notNull().generatedAlwaysAs(spellingHash(column));
