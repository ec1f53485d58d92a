import { expect, test } from 'vitest';
import { routeOfSale, routesOfOutlets } from '../src/rules/sales-routes.ts';

const plan = (name, assignedTo, days, last, customerIds = ['shop']) => ({
  name,
  assignedTo,
  days,
  last,
  customerIds,
});

test("a sale counts under its salesperson's own route, or else under the outlet's chief one", () => {
  const routes = routesOfOutlets([
    plan('Monday', 'ravi', 2, '2027-01-04'),
    plan('monday', 'ravi', 2, '2027-01-18', ['shop', 'new']),
    plan('Thursday', 'suresh', 3, '2027-01-21'),
    plan('Collections', 'ravi', 1, '2027-01-30'),
    plan('Next month', null, 0, '2027-02-03', ['new', 'later']),
  ]);
  const nameOf = (outlet, seller) => routeOfSale(routes.get(outlet), seller)?.name;
  expect(['ravi', 'suresh', 'other', null].map((seller) => nameOf('shop', seller))).toEqual([
    'monday',
    'Thursday',
    'monday',
    'monday',
  ]);
  expect(['new', 'later', 'unknown'].map((outlet) => nameOf(outlet, null))).toEqual([
    'monday',
    'Next month',
    undefined,
  ]);
});
