// The apps a business has installed.
import { APP_KEYS } from '@pedhi/core/rules/apps';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const installedApps = pgTable(
  'installed_apps',
  {
    ...owned(),
    appKey: text({ enum: APP_KEYS }).notNull(),
    installedAt: moment().notNull(),
    active: boolean().notNull(),
  },
  (table) => ownedBy(table, table.appKey),
);
