// The kinds of container that a business uses.
import {
  type Container,
  MAX_CONTAINER_KINDS,
  refuseContainer,
  versionedContainer,
} from '@pedhi/core/api/field/containers';
import { refuse } from '@pedhi/core/api/refusals';
import { requireVersion } from '@pedhi/core/api/versions';
import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { containers, holdings } from '../../../db/schema/containers.ts';
import type { Scope } from '../../../db/scope.ts';

const lowerName = sql`lower(${containers.name})`;
const sumOf = (column: SQL): SQL<number> =>
  sql`(select coalesce(sum(${column}), 0) from ${holdings} where holdings.container_id = containers.id)`;

export const pageOfKinds = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(containers),
        out: sumOf(sql`holdings.held`),
        depositsHeld: sumOf(sql`holdings.deposit`),
        ...sortColumns,
      })
      .from(containers)
      .$dynamic(),
  search: lowerName,
  sort: alphabetical(lowerName, containers.id),
});

export async function requireKinds({ db }: Scope, named: readonly { containerId: string }[]): Promise<void> {
  const ids = [...new Set(named.map(({ containerId }) => containerId))];
  if (ids.length > 0 && (await db.$count(containers, inArray(containers.id, ids))) < ids.length)
    throw refuse.not_found();
}

/** Adds a kind or, given its id, changes it. */
export async function saveKind(
  { db }: Scope,
  { id, version, ...kind }: Omit<Container, 'id'> & { id?: string; version?: number },
): Promise<Container> {
  const all = await db.select().from(containers).orderBy(containers.id).for('no key update');
  const edited = id ? found(all.filter((each) => each.id === id)) : undefined;
  if (edited) requireVersion(versionedContainer, edited, version);
  if (all.some((other) => other !== edited && other.name.toLowerCase() === kind.name.toLowerCase()))
    throw refuseContainer.container_name_taken({ name: kind.name });
  if (edited)
    return found(await db.update(containers).set(kind).where(eq(containers.id, edited.id)).returning());
  if (all.length >= MAX_CONTAINER_KINDS) throw refuseContainer.too_many_containers();
  return found(await db.insert(containers).values(kind).returning());
}
