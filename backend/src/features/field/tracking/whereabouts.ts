// What a manager sees: where each person last was, and one person's whole day.
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import type { Duty, Trail, Whereabouts } from '@pedhi/core/api/field/tracking';
import { addDays, type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { type Fix, isStale } from '@pedhi/core/rules/tracking';
import { outletsOn } from '@pedhi/core/rules/visits';
import { and, desc, eq, exists, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { memberships } from '../../../db/schema/members.ts';
import { duties, locationPings } from '../../../db/schema/tracking.ts';
import type { Scope } from '../../../db/scope.ts';
import { routesOf } from '../routes/routes.ts';
import { stopsAt } from '../routes/stops.ts';
import { visitsOf } from '../routes/visits.ts';
import { dutiesOf } from './duties.ts';

const personColumns = { id: sql<string>`${memberships.userId}`, name: memberships.name };
const lowerName = sql`lower(${memberships.name})`;

/** Every salesperson, and anyone else who was on duty that day. */
const pageOfFieldTeam = pagedList<{ day: Day }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...personColumns, ...sortColumns })
      .from(memberships)
      .$dynamic(),
  where: ({ day }) =>
    or(
      and(eq(memberships.role, 'salesperson'), eq(memberships.status, 'active')),
      exists(
        sql`(select from ${duties} where ${duties.userId} = ${memberships.userId} and ${duties.day} = ${day})`,
      ),
    ),
  search: lowerName,
  sort: alphabetical(lowerName, memberships.id),
});

function takenOn(day: Day): SQL | undefined {
  return and(gte(locationPings.at, startOfDay(day)), lt(locationPings.at, startOfDay(addDays(day, 1))));
}

function standing(now: Moment, duty?: Duty, lastPoint?: Fix): Omit<Whereabouts, 'id' | 'name'> {
  const onDuty = duty?.endedAt === null;
  return {
    duty: duty ?? null,
    onDuty,
    lastPoint: lastPoint ?? null,
    stale: onDuty && !!lastPoint && isStale(lastPoint.at, now),
  };
}

export async function listWhereabouts(scope: Scope, query: PageQuery, day: Day): Promise<Page<Whereabouts>> {
  const page = await pageOfFieldTeam(scope.db, { ...query, day });
  const ids = page.items.map(({ id }) => id);
  const latestDuties = new Map((await dutiesOf(scope, ids, day)).map((duty) => [duty.userId, duty]));
  // The newest by its own time, so that old pings which arrive late never move anyone back.
  const points = await scope.db
    .selectDistinctOn([locationPings.userId])
    .from(locationPings)
    .where(and(inArray(locationPings.userId, ids), takenOn(day)))
    .orderBy(locationPings.userId, desc(locationPings.at));
  const lastPoints = new Map(points.map((point) => [point.userId, point]));
  return {
    ...page,
    items: page.items.map(({ id, name }) => ({
      id,
      name,
      ...standing(scope.now, latestDuties.get(id), lastPoints.get(id)),
    })),
  };
}

export async function readTrail(scope: Scope, userId: string, day: Day): Promise<Trail> {
  const { db, now } = scope;
  const person = found(
    await db.select(personColumns).from(memberships).where(eq(memberships.userId, userId)),
  );
  const spells = await dutiesOf(scope, [userId], day);
  const points = await db
    .select()
    .from(locationPings)
    .where(and(eq(locationPings.userId, userId), takenOn(day)))
    .orderBy(locationPings.at);
  const visits = await visitsOf(scope, userId, day);
  const stops = await stopsAt(
    scope,
    visits.map(({ customerId }) => customerId),
  );
  return {
    ...person,
    ...standing(now, spells.at(-1), points.at(-1)),
    duties: spells,
    points,
    visits: visits.map((visit) => {
      const { name, lat, lng } = found([stops.get(visit.customerId)]);
      return { ...visit, customerName: name, lat, lng };
    }),
    outletsPlanned: outletsOn(await routesOf(scope, userId, day)).length,
  };
}
