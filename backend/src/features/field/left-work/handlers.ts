// The endpoints that find work left by a former member, and hand it on.
import { DONE } from '@pedhi/core/api/fields';
import { leftWorkApi } from '@pedhi/core/api/field/left-work';
import { may, type Permission } from '@pedhi/core/rules/roles';
import { and, count, eq, gte, isNotNull, type SQL } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { deliveries, isOpenDelivery } from '../../../db/schema/deliveries.ts';
import { memberships } from '../../../db/schema/members.ts';
import { routes } from '../../../db/schema/routes.ts';
import { standingOrders } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { handOnDeliveries } from '../../../flows/hand-on-deliveries.ts';
import { implement } from '../../../http/route.ts';
import { handOnRoutes } from '../routes/routes.ts';

async function countByAssignee(
  { db }: Scope,
  table: typeof routes | typeof deliveries | typeof standingOrders,
  isOpen: SQL,
): Promise<Map<string | null, number>> {
  const rows = await db
    .select({ userId: table.assignedTo, held: count() })
    .from(table)
    .where(and(isOpen, isNotNull(table.assignedTo)))
    .groupBy(table.assignedTo);
  return new Map(rows.map(({ userId, held }) => [userId, held]));
}

export const leftWorkHandlers = implement(leftWorkApi, {
  async listLeftWork(scope) {
    const [members, routeDays, openDeliveries, running] = await Promise.all([
      scope.db.select().from(memberships).orderBy(memberships.name),
      countByAssignee(scope, routes, gte(routes.date, scope.today)),
      countByAssignee(scope, deliveries, isOpenDelivery),
      countByAssignee(scope, standingOrders, eq(standingOrders.ended, false)),
    ]);
    const items = members.flatMap(({ userId, name, role, status }) => {
      const left = (held: Map<string | null, number>, work: Permission): number =>
        status === 'active' && may(role, work) ? 0 : (held.get(userId) ?? 0);
      const counts = {
        routes: left(routeDays, 'duty.work'),
        deliveries: left(openDeliveries, 'deliveries.work'),
        standingOrders: left(running, 'deliveries.work'),
      };
      return userId && Object.values(counts).some(Boolean) ? { id: userId, name, ...counts } : [];
    });
    return { items, nextCursor: null };
  },

  async handOnWork(scope, { id, routesTo, deliveriesTo }) {
    found(await scope.db.select().from(memberships).where(eq(memberships.userId, id)));
    if (deliveriesTo) await handOnDeliveries(scope, id, deliveriesTo);
    if (routesTo) await handOnRoutes(scope, id, routesTo);
    return DONE;
  },
});
