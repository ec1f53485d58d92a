// Work still assigned to someone who has left the team or taken another role, and handing it on.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf } from '../paging.ts';

const leftWork = z.object({
  /** The person's user id. */
  id: z.string(),
  name: z.string(),
  /** Days of routes, from today on. */
  routes: z.number(),
  deliveries: z.number(),
  standingOrders: z.number(),
});
export type LeftWork = z.infer<typeof leftWork>;

const managers = { access: 'deliveries.manage', apps: GOODS_APPS } as const;

export const leftWorkApi = endpoints({
  listLeftWork: {
    method: 'GET',
    path: '/left-work',
    summary: 'List the people who still hold work that they can no longer do',
    ...managers,
    input: field.nothing,
    output: pageOf(leftWork),
  },
  handOnWork: {
    method: 'POST',
    path: '/left-work/:id/hand-on',
    summary: "Give a person's routes from today on, and their open deliveries and standing orders, to others",
    ...managers,
    input: field.byId.extend({ routesTo: field.id.nullish(), deliveriesTo: field.id.nullish() }),
    output: field.done,
  },
});
