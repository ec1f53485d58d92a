// Outlets as places on a map.
import type { Stop } from '@pedhi/core/api/field/routes';
import { and, inArray } from 'drizzle-orm';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { reachOf, withinReach } from '../../catalogue/customers/customers.ts';

/** By id, for those of the outlets that the actor may see. */
export async function stopsAt(scope: Scope, ids: string[]): Promise<Map<string, Stop>> {
  const stops = await scope.db
    .select({
      id: customers.id,
      name: customers.name,
      address: customers.address,
      lat: customers.lat,
      lng: customers.lng,
    })
    .from(customers)
    .where(and(inArray(customers.id, ids), withinReach(reachOf(scope))));
  return new Map(stops.map((stop) => [stop.id, stop]));
}
