// Outlets as places on a map.
import type { Stop } from '@pedhi/core/api/field/routes';
import { and, sql } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { type Reach, reachOf, withinReach } from '../../catalogue/customers/customers.ts';

const selectStops = prepared<Reach & { ids: string[] }>()((db, slots) =>
  db
    .select({
      id: customers.id,
      name: customers.name,
      address: customers.address,
      lat: customers.lat,
      lng: customers.lng,
    })
    .from(customers)
    .where(and(sql`${customers.id} = any(${slots.ids})`, withinReach(slots))),
);

/** By id, for those of the outlets that the actor may see. */
export async function stopsAt(scope: Scope, ids: string[]): Promise<Map<string, Stop>> {
  const stops = await selectStops(scope.db, { ids, ...reachOf(scope) });
  return new Map(stops.map((stop) => [stop.id, stop]));
}
