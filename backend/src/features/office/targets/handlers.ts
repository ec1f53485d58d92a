// The endpoints of monthly targets. Sales are the sales report's own figures, so that the two always agree.
import { DONE } from '@pedhi/core/api/fields';
import { type Target, targetApi, versionedTarget } from '@pedhi/core/api/office/targets';
import { requireVersion } from '@pedhi/core/api/versions';
import { addMonths, type Month, monthOf, startOfDay } from '@pedhi/core/rules/calendar';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { memberships } from '../../../db/schema/members.ts';
import { payments } from '../../../db/schema/payments.ts';
import { targets } from '../../../db/schema/targets.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { requireAssignee } from '../../team/members/members.ts';
import { salesBySeller } from '../reports/sales.ts';

async function collectedBy(
  { db }: Scope,
  month: Month,
  userIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await db
    .select({ userId: payments.collectedBy, amount: sql<number>`sum(${payments.amount})` })
    .from(payments)
    .where(
      and(
        inArray(payments.collectedBy, userIds),
        eq(payments.status, 'captured'),
        gte(payments.at, startOfDay(`${month}-01`)),
        lt(payments.at, startOfDay(`${addMonths(month, 1)}-01`)),
      ),
    )
    .groupBy(payments.collectedBy);
  return new Map(rows.map(({ userId, amount }) => [userId, amount]));
}

export const targetHandlers = implement(targetApi, {
  async listTargets(scope, { month = monthOf(scope.today), everyone }) {
    const { db, actor } = scope;
    const people = await db
      .select({
        userId: sql<string>`${memberships.userId}`,
        name: memberships.name,
        sales: sql<number>`coalesce(${targets.sales}, 0)`,
        collections: sql<number>`coalesce(${targets.collections}, 0)`,
      })
      .from(memberships)
      .leftJoin(targets, and(eq(targets.userId, memberships.userId), eq(targets.month, month)))
      .where(
        and(
          sql`(${targets.userId} is not null
            or (${!!everyone} and ${memberships.role} = 'salesperson' and ${memberships.status} = 'active'))`,
          may(actor.role, 'routes.manage') ? undefined : eq(memberships.userId, actor.userId),
        ),
      )
      .orderBy(memberships.name);
    if (people.length === 0) return { month, items: [] };
    const sellers = await salesBySeller(scope, month);
    const collected = await collectedBy(
      scope,
      month,
      people.map(({ userId }) => userId),
    );
    const items = people.map((person): Omit<Target, 'version'> => ({
      ...person,
      sold: sellers.find(({ userId }) => userId === person.userId)?.sales ?? 0,
      collected: collected.get(person.userId) ?? 0,
    }));
    return { month, items };
  },

  async setTarget(scope, { month, userId, version, ...wanted }) {
    await requireAssignee(scope, userId, 'duty.work');
    const thisOne = and(eq(targets.month, month), eq(targets.userId, userId));
    const [earlier] = await scope.db.select().from(targets).where(thisOne).for('update');
    requireVersion(versionedTarget, earlier ?? { sales: 0, collections: 0 }, version);
    if (wanted.sales + wanted.collections === 0) await scope.db.delete(targets).where(thisOne);
    else if (earlier) await scope.db.update(targets).set(wanted).where(thisOne);
    else await scope.db.insert(targets).values({ month, userId, ...wanted });
    return DONE;
  },
});
