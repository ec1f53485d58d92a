// A salesperson's outlets for one day in visiting order, the weekly patterns that make such days, and fruitless visits.
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { customers } from './customers.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

const planColumns = () => ({
  name: text().notNull(),
  customerIds: uuid().array().notNull(),
  assignedTo: uuid(),
});

export const routeRepeats = pgTable(
  'route_repeats',
  {
    ...record(),
    ...planColumns(),
    /** Empty once the route has stopped repeating. */
    weekdays: integer().array().notNull(),
    /** The last day for which this pattern has made its rows in `routes`. */
    plannedThrough: date().notNull(),
    /** Days that were changed or removed by themselves, which the pattern leaves alone. */
    exceptDays: text().array().notNull(),
  },
  (table) => ownedBy(table, table.id),
);

export const routes = pgTable(
  'routes',
  {
    ...record(),
    seq: arrival(),
    ...planColumns(),
    date: date().notNull(),
    repeatId: uuid(),
    /** Those who had the route earlier on its day, whose visits still count for it. */
    formerAssignees: uuid().array().notNull().default([]),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.repeatId, routeRepeats),
    index('routes_by_day').on(table.businessId, table.date, table.seq),
    index('routes_by_person').on(table.businessId, table.assignedTo, table.date, table.seq),
    index('routes_by_repeat').on(table.businessId, table.repeatId, table.date),
  ],
);

export const noOrderVisits = pgTable(
  'no_order_visits',
  {
    ...record(),
    userId: uuid().notNull(),
    customerId: uuid().notNull(),
    reason: text().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    index('no_order_visits_by_person').on(table.businessId, table.userId, table.at),
  ],
);
