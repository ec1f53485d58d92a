// Groups of outlets.
import { DONE } from '@pedhi/core/api/fields';
import { type OutletGroup, outletGroup, refuseScheme } from '@pedhi/core/api/selling/schemes';
import { requireVersion } from '@pedhi/core/api/versions';
import { and, eq, ne, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { outletGroups } from '../../../db/schema/outlet-terms.ts';
import { schemes } from '../../../db/schema/schemes.ts';
import type { Scope } from '../../../db/scope.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';

type Group = Omit<OutletGroup, 'version'>;

const columns = {
  id: outletGroups.id,
  name: outletGroups.name,
  outlets: sql<number>`(select count(*) from ${customers} where customers.group_id = outlet_groups.id)`,
};

async function lockGroup({ db }: Scope, id: string): Promise<Group> {
  await db.select({ id: outletGroups.id }).from(outletGroups).where(eq(outletGroups.id, id)).for('update');
  return found(await db.select(columns).from(outletGroups).where(eq(outletGroups.id, id)));
}

async function requireNewName({ db }: Scope, name: string, id?: string): Promise<void> {
  const twin = and(sql`lower(name) = lower(${name})`, id ? ne(outletGroups.id, id) : undefined);
  if ((await db.$count(outletGroups, twin)) > 0) throw refuseScheme.selling_name_taken({ name });
}

export async function listOutletGroups({ db }: Scope): Promise<{ items: Group[] }> {
  return {
    items: await db
      .select(columns)
      .from(outletGroups)
      .orderBy(sql`lower(name)`),
  };
}

export async function createOutletGroup(scope: Scope, { name }: { name: string }): Promise<Group> {
  await switchOnFeature(scope, 'schemes');
  await requireNewName(scope, name);
  return { ...found(await scope.db.insert(outletGroups).values({ name }).returning()), outlets: 0 };
}

export async function updateOutletGroup(
  scope: Scope,
  { id, name, version }: { id: string; name: string; version?: number },
): Promise<Group> {
  const group = await lockGroup(scope, id);
  requireVersion(outletGroup, group, version);
  await requireNewName(scope, name, id);
  await scope.db.update(outletGroups).set({ name }).where(eq(outletGroups.id, id));
  return { ...group, name };
}

export async function removeOutletGroup(scope: Scope, { id }: { id: string }): Promise<typeof DONE> {
  const { name, outlets } = await lockGroup(scope, id);
  if (outlets + (await scope.db.$count(schemes, eq(schemes.groupId, id))) > 0)
    throw refuseScheme.still_in_use({ name });
  await scope.db.delete(outletGroups).where(eq(outletGroups.id, id));
  return DONE;
}
