// Column types that the tables share.
import type { Moment } from '@pedhi/core/rules/calendar';
import { sql } from 'drizzle-orm';
import { bigint, customType } from 'drizzle-orm/pg-core';

export const paise = customType<{ data: number }>({ dataType: () => 'bigint' });
export const quantity = customType<{ data: number }>({ dataType: () => 'numeric(15, 3)' });
export const percent = customType<{ data: number }>({ dataType: () => 'numeric(5, 2)' });
export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const moment = customType<{ data: Moment; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

/** Order of arrival, for newest-first lists. Times can tie; this cannot. */
export const arrival = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** The transaction that last wrote the row, kept by a trigger, so that phones can fetch changes alone. */
export const changeStamp = () =>
  bigint({ mode: 'number' })
    .notNull()
    .default(sql`pg_current_xact_id()::text::bigint`);
