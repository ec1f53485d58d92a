// Beats as an imported list names them: the routes that repeat, and routes that still lack their days.
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { and, desc, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { routeRepeats, routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';
import { planAhead } from './repeats.ts';

export interface Beat {
  /** The weekly pattern's id, or the route's if it has no weekdays. A new beat has none. */
  id?: string;
  name: string;
  assignedTo: string | null;
  weekdays: number[];
  customerIds: string[];
  /** The day of a route that does not repeat. */
  date?: Day;
}

export interface BeatChange {
  joining: string[];
  leaving: string[];
}

/** Every route that repeats and, for each of these names, each person's latest route that does not. */
export async function readBeats({ db }: Scope, names: string[] = []): Promise<Beat[]> {
  const lowerName = sql`lower(${routes.name})`;
  const [repeating, single] = await Promise.all([
    db
      .select()
      .from(routeRepeats)
      .where(sql`cardinality(${routeRepeats.weekdays}) > 0`)
      .orderBy(routeRepeats.name, routeRepeats.weekdays, routeRepeats.id),
    db
      .selectDistinctOn([lowerName, routes.assignedTo])
      .from(routes)
      .where(
        and(
          isNull(routes.repeatId),
          sql`${lowerName} in (select lower(name) from json_array_elements_text(${JSON.stringify(names)}) name)`,
        ),
      )
      .orderBy(lowerName, routes.assignedTo, desc(routes.date), desc(routes.seq)),
  ]);
  return [...repeating, ...single.map((route) => ({ ...route, weekdays: [] }))];
}

/** A row's outlets after the change, in their order, with the new ones last. */
function outletsAfter({ joining, leaving }: BeatChange): SQL {
  return sql`array(
    select id from unnest(customer_ids || ${sql.param(joining)}::uuid[]) with ordinality stop (id, place)
    where id <> all(${sql.param(leaving)}::uuid[]) group by id order by min(place))`;
}

async function addBeat(
  scope: Scope,
  { name, assignedTo, weekdays }: Beat,
  customerIds: string[],
): Promise<void> {
  const { db, today } = scope;
  const plan = { name, assignedTo, customerIds };
  if (weekdays.length === 0) return void (await db.insert(routes).values({ ...plan, date: today }));
  const pattern = { ...plan, weekdays, plannedThrough: addDays(today, -1), exceptDays: [] };
  await planAhead(scope, found(await db.insert(routeRepeats).values(pattern).returning()));
}

/** Holds from today on: days gone by are history. A beat that loses its last outlet ends. */
export async function changeBeat(scope: Scope, beat: Beat, change: BeatChange): Promise<void> {
  const { db, today } = scope;
  const { id, date } = beat;
  if (!id || (date && date < today)) {
    const staying = beat.customerIds.filter((customerId) => !change.leaving.includes(customerId));
    const customerIds = [...staying, ...change.joining];
    return customerIds.length > 0 ? addBeat(scope, beat, customerIds) : undefined;
  }
  const customerIds = outletsAfter(change);
  const isEmpty = sql`cardinality(customer_ids) = 0`;
  if (!date) {
    const itself = eq(routeRepeats.id, id);
    await db.update(routeRepeats).set({ customerIds }).where(itself);
    await db.update(routeRepeats).set({ weekdays: [] }).where(and(itself, isEmpty));
  }
  const itsDays = date ? eq(routes.id, id) : and(eq(routes.repeatId, id), gte(routes.date, today));
  await db.update(routes).set({ customerIds }).where(itsDays);
  await db.delete(routes).where(and(itsDays, isEmpty));
}
