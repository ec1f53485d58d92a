// A salesperson's outlets for one day, in visiting order.
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival } from './columns.ts';
import { ownedBy, record } from './tenancy.ts';

export const routes = pgTable(
  'routes',
  {
    ...record(),
    seq: arrival(),
    name: text().notNull(),
    customerIds: uuid().array().notNull(),
    assignedTo: uuid(),
    date: date().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    index('routes_by_day').on(table.businessId, table.date, table.assignedTo),
  ],
);
