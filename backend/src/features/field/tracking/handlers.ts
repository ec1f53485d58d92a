// The endpoints of duty, pings and Live tracking.
import { trackingApi, versionedDuty } from '@pedhi/core/api/field/tracking';
import { requireVersion } from '@pedhi/core/api/versions';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { and, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { duties, locationPings } from '../../../db/schema/tracking.ts';
import { noLaterThanNow, type MemberScope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { dutiesOf, toDuty } from './duties.ts';
import { listWhereabouts, readTrail } from './whereabouts.ts';

// A phone's clock may run a little fast. A ping from further ahead would stay the last point until its time came.
const CLOCK_DRIFT_MINUTES = 5;

const ownDuty = ({ actor }: MemberScope, id: string): SQL | undefined =>
  and(eq(duties.id, id), eq(duties.userId, actor.userId));

export const trackingHandlers = implement(trackingApi, {
  async startDuty(scope, { at, ...fields }) {
    const { db, now } = scope;
    const { userId } = scope.actor;
    const startedAt = noLaterThanNow(scope, at);
    const day = dayOf(startedAt);
    // One person's duties never overlap, whichever reaches the server first.
    await db
      .update(duties)
      .set({ endsAt: startedAt })
      .where(
        and(
          eq(duties.userId, userId),
          eq(duties.day, day),
          lte(duties.startedAt, startedAt),
          gt(duties.endsAt, startedAt),
        ),
      );
    const next = (await dutiesOf(scope, [userId], day)).find((other) => other.startedAt > startedAt);
    const endsAt = next?.startedAt ?? startOfDay(addDays(day, 1));
    return toDuty(
      found(
        await db
          .insert(duties)
          .values({ ...fields, userId, day, startedAt, endsAt })
          .returning(),
      ),
      now,
    );
  },

  async setDutyLocation(scope, { id, locationOn, version }) {
    const { db, now } = scope;
    const before = found(await db.select().from(duties).where(ownDuty(scope, id)).for('no key update'));
    requireVersion(versionedDuty, toDuty(before, now), version);
    await db.update(duties).set({ locationOn }).where(eq(duties.id, id));
    return toDuty({ ...before, locationOn }, now);
  },

  async endDuty(scope, { id, at }) {
    const { db, now, actor } = scope;
    const before = found(await db.select().from(duties).where(ownDuty(scope, id)).for('no key update'));
    const duty = found(
      await db
        .update(duties)
        .set({
          endsAt: sql`greatest(${duties.startedAt}, least(${duties.endsAt}, ${noLaterThanNow(scope, at)}))`,
        })
        .where(eq(duties.id, id))
        .returning(),
    );
    // An end of duty that was queued offline arrives late. Pings taken after it were off duty, so they are deleted.
    await db
      .delete(locationPings)
      .where(
        and(
          eq(locationPings.userId, actor.userId),
          gt(locationPings.at, duty.endsAt),
          lte(locationPings.at, before.endsAt),
        ),
      );
    return toDuty(duty, now);
  },

  async postPings({ db, now, actor: { userId } }, { pings }) {
    const spells = await db
      .select()
      .from(duties)
      .where(
        and(eq(duties.userId, userId), inArray(duties.day, [...new Set(pings.map(({ at }) => dayOf(at)))])),
      );
    const latest = addMinutes(now, CLOCK_DRIFT_MINUTES);
    const onDuty = pings.filter(
      ({ at }) => at <= latest && spells.some(({ startedAt, endsAt }) => startedAt <= at && at <= endsAt),
    );
    if (onDuty.length > 0)
      await db
        .insert(locationPings)
        .values(onDuty.map((ping) => ({ ...ping, userId })))
        .onConflictDoNothing();
    return { kept: onDuty.length };
  },

  listWhereabouts: (scope, { date = scope.today, ...query }) => listWhereabouts(scope, query, date),

  getTrail: (scope, { id, date = scope.today }) => readTrail(scope, id, date),
});
