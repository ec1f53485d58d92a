// Routes: who visits which outlets on which day, and what came of each visit.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { VISIT_KINDS } from '../../rules/visits.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const MAX_STOPS = 5000;
/** How far ahead a repeating route's days exist. */
export const PLANNED_DAYS = 28;

export const route = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  customerIds: z.array(z.string()),
  assignedTo: z.string().nullable(),
  date: z.string(),
});
export type Route = z.infer<typeof route>;

const listedRoute = route.extend({
  assigneeName: z.string().nullable(),
  /** The days it repeats on, where 0 is Sunday. */
  weekdays: z.array(z.number()),
});

const stop = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Stop = z.infer<typeof stop>;

/** Something a salesperson did at an outlet. An order or a payment has that record's id. */
export const visit = z.object({
  id: z.string(),
  kind: z.enum(VISIT_KINDS),
  customerId: z.string(),
  amount: z.number(),
  reason: z.string().nullable(),
  /** The order is still a draft, and waits for a manager. */
  held: z.boolean().optional(),
  at: z.string(),
});
export type Visit = z.infer<typeof visit>;

export const routePlan = z.object({
  name: field.name,
  customerIds: z
    .array(field.id)
    .min(1)
    .max(MAX_STOPS)
    .overwrite((ids) => [...new Set(ids)]),
  assignedTo: field.id.nullish(),
  date: field.day,
  weekdays: z.array(z.int().min(0).max(6)).max(7).optional(),
});
export type RoutePlan = z.output<typeof routePlan>;

export const routeDetail = versioned(
  listedRoute.extend({ stops: z.array(stop), visits: z.array(visit) }),
  fieldsOf(routePlan),
);
export type RouteDetail = z.infer<typeof routeDetail>;

export const routeApi = endpoints({
  listRoutes: {
    method: 'GET',
    path: '/routes',
    summary: 'List routes by date; a salesperson gets their own',
    access: 'routes.read',
    apps: DISTRIBUTION,
    input: pageQuery.extend({ date: field.day.optional() }),
    output: pageOf(versioned(listedRoute, fieldsOf(routePlan))),
  },
  getRoute: {
    method: 'GET',
    path: '/routes/:id',
    summary: 'Read a route with its outlets and what has been done at them',
    access: 'routes.read',
    apps: DISTRIBUTION,
    input: field.byId,
    output: routeDetail,
  },
  createRoute: {
    method: 'POST',
    path: '/routes',
    summary: 'Plan a route for a date. With weekdays (0 is Sunday) it also repeats on those days after it',
    access: 'routes.manage',
    apps: DISTRIBUTION,
    input: routePlan,
    output: routeDetail,
    creates: true,
  },
  updateRoute: {
    method: 'PATCH',
    path: '/routes/:id',
    summary: 'Change one day of a route. With weekdays, the days after it follow suit, and repeat on those',
    access: 'routes.manage',
    apps: DISTRIBUTION,
    input: routePlan.partial().extend({ id: field.id, ...seenVersion }),
    output: routeDetail,
  },
  deleteRoute: {
    method: 'DELETE',
    path: '/routes/:id',
    summary: 'Remove one day of a route, or with later=true the days after it too',
    access: 'routes.manage',
    apps: DISTRIBUTION,
    input: field.byId.extend({ later: field.flag.default(false) }),
    output: field.done,
  },
  recordNoOrder: {
    method: 'POST',
    path: '/visits',
    summary: 'Record a visit that brought no order, and why',
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: z.object({
      id: field.id.optional(),
      customerId: field.id,
      reason: field.reason,
      at: field.moment.optional(),
    }),
    output: visit,
    creates: true,
  },
});
