// Spells of duty, and the positions taken during them.
import { boolean, date, doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { owned, ownedBy, record } from './tenancy.ts';

export const duties = pgTable(
  'duties',
  {
    ...record(),
    seq: arrival(),
    userId: uuid().notNull(),
    day: date().notNull(),
    startedAt: moment().notNull(),
    /** Midnight, unless the person ends the duty sooner. So no job has to end a forgotten duty. */
    endsAt: moment().notNull(),
    locationOn: boolean().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    index('duties_by_person').on(table.businessId, table.userId, table.day),
  ],
);

export const locationPings = pgTable(
  'location_pings',
  {
    ...owned(),
    userId: uuid().notNull(),
    at: moment().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
  },
  (table) => [...ownedBy(table, table.userId, table.at), index('location_pings_by_age').on(table.at)],
);
