// What each salesperson is to sell and collect in a month, beside what they have.
import { z } from 'zod';
import { DISTRIBUTION } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

const goals = z.object({ sales: z.number(), collections: z.number() });
export const versionedTarget = versioned(goals, fieldsOf(goals));

const target = versioned(
  goals.extend({
    userId: z.string(),
    name: z.string(),
    /** Invoiced on their orders less credit notes, before GST. */
    sold: z.number(),
    /** A cheque counts once it has cleared. */
    collected: z.number(),
  }),
  fieldsOf(goals),
);
export type Target = z.infer<typeof target>;

export const targetApi = endpoints({
  listTargets: {
    method: 'GET',
    path: '/targets',
    summary: "Read a month's targets and how far they are met; a salesperson gets their own",
    access: 'routes.read',
    apps: DISTRIBUTION,
    input: z.object({
      month: field.month.optional(),
      /** Adds the salespeople who have no target. */
      everyone: field.flag.optional(),
    }),
    output: z.object({ month: z.string(), items: z.array(target) }),
  },
  setTarget: {
    method: 'PUT',
    path: '/targets/:month/:userId',
    summary: "Set a salesperson's targets for a month. Zero means none",
    access: 'routes.manage',
    apps: DISTRIBUTION,
    input: z.object({
      month: field.month,
      userId: field.id,
      sales: field.paise,
      collections: field.paise,
      ...seenVersion,
    }),
    output: field.done,
  },
});
