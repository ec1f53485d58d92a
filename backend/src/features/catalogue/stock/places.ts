// Adds, renames and closes godowns and vans.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { type godownApi, place, refusePlace } from '@pedhi/core/api/catalogue/godowns';
import { requireVersion } from '@pedhi/core/api/versions';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { databaseError } from '../../../db/connection.ts';
import { found } from '../../../db/prepared.ts';
import { places, stockLevels } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';

type PlaceRow = typeof places.$inferSelect & { main: boolean };

const columns = { ...getTableColumns(places), main: sql<boolean>`${places.id} = ${places.businessId}` };

export function listPlaces({ db }: Scope): Promise<PlaceRow[]> {
  return db
    .select(columns)
    .from(places)
    .orderBy(desc(columns.main), places.archived, places.kind, places.name);
}

async function withOwnName(name: string, write: PromiseLike<PlaceRow[]>): Promise<PlaceRow> {
  try {
    return found(await write);
  } catch (fault) {
    throw databaseError(fault)?.constraint === 'places_by_name'
      ? refusePlace.place_name_taken({ name })
      : fault;
  }
}

export async function createPlace(scope: Scope, given: Pick<PlaceRow, 'name' | 'kind'>): Promise<PlaceRow> {
  await switchOnFeature(scope, 'godowns');
  return withOwnName(given.name, scope.db.insert(places).values(given).returning(columns));
}

export async function updatePlace(
  { db }: Scope,
  { id, version, ...changes }: CheckedInputOf<typeof godownApi.updatePlace>,
): Promise<PlaceRow> {
  const before = found(await db.select(columns).from(places).where(eq(places.id, id)).for('no key update'));
  requireVersion(place, before, version);
  const { name = before.name, archived = before.archived } = changes;
  if (archived && before.main) throw refusePlace.main_godown_stays();
  if (archived && (await db.$count(stockLevels, eq(stockLevels.placeId, id))) > 0)
    throw refusePlace.place_has_stock(before);
  return withOwnName(
    name,
    db.update(places).set({ name, archived }).where(eq(places.id, id)).returning(columns),
  );
}
