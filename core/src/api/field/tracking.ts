// Duty, location pings, and what a manager sees of them.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { visit } from './routes.ts';
import { seenVersion, versioned } from '../versions.ts';

export const MAX_PINGS = 200;
const METRES_ROUND_THE_EARTH = 40_000_000;

export const duty = z.object({
  id: z.string(),
  userId: z.string(),
  /** A duty that is never ended is over when this day is. */
  day: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  locationOn: z.boolean(),
});
export type Duty = z.infer<typeof duty>;

export const versionedDuty = versioned(duty, ({ locationOn }) => locationOn);

const point = z.object({ lat: z.number(), lng: z.number(), accuracyM: z.number(), at: z.string() });

const whereabouts = z.object({
  /** The person's user id. */
  id: z.string(),
  name: z.string(),
  /** Their latest duty of the day. */
  duty: duty.nullable(),
  onDuty: z.boolean(),
  lastPoint: point.nullable(),
  stale: z.boolean(),
});
export type Whereabouts = z.infer<typeof whereabouts>;

const trail = whereabouts.extend({
  duties: z.array(duty),
  points: z.array(point),
  visits: z.array(
    visit.extend({ customerName: z.string(), lat: z.number().nullable(), lng: z.number().nullable() }),
  ),
  outletsPlanned: z.number(),
});
export type Trail = z.infer<typeof trail>;

export const trackingApi = endpoints({
  startDuty: {
    method: 'POST',
    path: '/duties',
    summary: 'Go on duty',
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: z.object({ id: field.id.optional(), locationOn: z.boolean(), at: field.moment.optional() }),
    output: versionedDuty,
    creates: true,
  },
  setDutyLocation: {
    method: 'PATCH',
    path: '/duties/:id',
    summary: "Say whether location is on for one's own duty",
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: field.byId.extend({ locationOn: z.boolean(), ...seenVersion }),
    output: versionedDuty,
  },
  endDuty: {
    method: 'POST',
    path: '/duties/:id/end',
    summary: 'Go off duty',
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: field.byId.extend({ at: field.moment.optional() }),
    output: versionedDuty,
  },
  postPings: {
    method: 'POST',
    path: '/pings',
    summary: "Send location pings. Only those taken inside one's own duty are kept, each once",
    access: 'duty.work',
    apps: DISTRIBUTION,
    input: z.object({
      pings: z
        .array(
          z.object({
            lat: field.latitude,
            lng: field.longitude,
            accuracyM: z.number().min(0).max(METRES_ROUND_THE_EARTH),
            at: field.moment,
          }),
        )
        .min(1)
        .max(MAX_PINGS),
    }),
    output: z.object({ kept: z.number() }),
  },
  listWhereabouts: {
    method: 'GET',
    path: '/tracking',
    summary: "List the field team with each person's duty and last point, today or on a date",
    access: 'tracking.read',
    apps: DISTRIBUTION,
    input: pageQuery.extend({ date: field.day.optional() }),
    output: pageOf(whereabouts),
  },
  getTrail: {
    method: 'GET',
    path: '/tracking/:id',
    summary: "Read one person's day by their user id: points, visits, orders and collections",
    access: 'tracking.read',
    apps: DISTRIBUTION,
    input: field.byId.extend({ date: field.day.optional() }),
    output: trail,
  },
});
