import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/rules/calendar.ts';
import { routeSpans } from '../src/rules/sales-routes.ts';

const plan = (name, assignedTo, first, last, customerIds = ['shop']) => ({
  name,
  assignedTo,
  first,
  last,
  customerIds,
});
const spansOn = ({ spans }, day, seller) =>
  spans.filter(({ since, until, sellerId }) => since <= day && day < until && sellerId === seller);

function routeOn(plans, day, seller = null) {
  const found = routeSpans(plans);
  const [span] = [...spansOn(found, day, seller), ...spansOn(found, day, null)];
  return found.routes[span?.route]?.name;
}

test('an outlet that moves leaves its earlier sales on the earlier route', () => {
  const plans = [
    plan('North', 'ravi', '2027-01-04', '2027-03-29'),
    plan('South', 'ravi', '2027-04-08', '2027-06-24'),
    plan('north', 'ravi', '2027-07-05', '2027-08-30', ['shop', 'new']),
  ];
  const days = {
    '2026-12-03': undefined,
    '2026-12-04': 'north',
    '2027-04-07': 'north',
    '2027-04-08': 'South',
    '2027-06-24': 'South',
    '2027-07-05': 'north',
    '2027-09-30': 'north',
    '2027-10-01': undefined,
  };
  for (const [day, name] of Object.entries(days)) expect(routeOn(plans, day), day).toBe(name);
  expect(routeOn(plans.slice(0, 2), '2027-04-07')).toBe('North');
});

test("on two routes at once, a sale goes to its salesperson's own, or else to the newer", () => {
  const plans = [
    plan('Monday', 'ravi', '2027-01-04', '2027-03-29'),
    plan('Thursday', 'suresh', '2027-01-07', '2027-03-25'),
  ];
  expect(['ravi', 'suresh', 'other', null].map((seller) => routeOn(plans, '2027-02-01', seller))).toEqual([
    'Monday',
    'Thursday',
    'Thursday',
    'Thursday',
  ]);
});

test('whatever the routes, a sale counts under one at most, and under one while any has the outlet', () => {
  const day = fc.integer({ min: 0, max: 120 }).map((days) => addDays('2027-01-01', days));
  const sellers = ['ravi', 'suresh', null];
  const anyPlan = fc
    .tuple(fc.constantFrom('A', 'a', 'B'), fc.constantFrom(...sellers), day, day)
    .map(([name, seller, ...days]) => plan(name, seller, days.sort()[0], days[1]));
  const property = fc.property(fc.array(anyPlan, { maxLength: 6 }), day, (plans, on) => {
    const found = routeSpans(plans);
    for (const seller of sellers) expect(spansOn(found, on, seller).length).toBeLessThan(2);
    if (plans.some(({ first, last }) => first <= on && on <= last))
      expect(spansOn(found, on, null)).toHaveLength(1);
  });
  fc.assert(property, { seed: 1 });
});
