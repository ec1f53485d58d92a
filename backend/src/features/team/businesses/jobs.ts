// Erases the records of businesses that were closed long enough ago.
import { DAYS_UNTIL_ERASED } from '@pedhi/core/api/team/businesses';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { lt, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import type { Job } from '../../../services.ts';
import { workThrough } from './job-loop.ts';

/** One statement for all tables, because foreign keys are checked when it ends, so their order does not matter. */
async function erase(db: Db, businessId: string): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(sql`select table_name as name
    from information_schema.columns where table_schema = 'public' and column_name = 'business_id'`);
  const deletions = rows.map(
    ({ name }) =>
      sql`${sql.identifier(`from_${name}`)} as (delete from ${sql.identifier(name)} where business_id = ${businessId})`,
  );
  await db.execute(
    sql`with ${sql.join(deletions, sql`, `)} delete from ${businesses} where id = ${businessId}`,
  );
}

export const eraseClosedBusinesses: Job = {
  name: 'erase-closed-businesses',
  schedule: '10 3 * * *',
  async run(services) {
    const { db, clock } = services;
    const due = await db
      .select({ businessId: businesses.id })
      .from(businesses)
      .where(lt(businesses.closedAt, addMinutes(clock(), -DAYS_UNTIL_ERASED * 24 * 60)));
    await workThrough(services, eraseClosedBusinesses, due, ({ businessId }) => erase(db, businessId));
  },
};

export const businessJobs: Job[] = [eraseClosedBusinesses];
