// The endpoints of standing orders.
import { refuseOrder } from '@pedhi/core/api/orders';
import { refuseStanding, standingOrderApi, versionedStandingOrder } from '@pedhi/core/api/standing-orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { addDays } from '@pedhi/core/rules/calendar';
import { DAYS_AHEAD } from '@pedhi/core/rules/standing-orders';
import { and, eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { standingChanges, standingOrders, standingSettings } from '../../db/schema/standing-orders.ts';
import { implement } from '../../http/route.ts';
import { requireCustomer } from '../customers/customers.ts';
import { requireAssignee } from '../members/members.ts';
import { addChange, amend, requireGoods } from './amend.ts';
import { confirmRound } from './confirm-round.ts';
import { makeRound } from './make-round.ts';
import { getStandingOrder, listStandingOrders } from './reads.ts';
import { getRound } from './round.ts';

export const standingOrderHandlers = implement(standingOrderApi, {
  listStandingOrders,

  getStandingOrder: (scope, { id }) => getStandingOrder(scope, id),

  async createStandingOrder(scope, { startsOn = addDays(scope.today, 1), ...plan }) {
    const { name, archived } = await requireCustomer(scope, plan.customerId);
    if (archived) throw refuseOrder.ordering_customer_archived({ name });
    if (plan.assignedTo) await requireAssignee(scope, plan.assignedTo, 'deliveries.work');
    await requireGoods(scope, plan.lines);
    const { id } = found(
      await scope.db
        .insert(standingOrders)
        .values({ ...plan, startsOn })
        .returning({ id: standingOrders.id }),
    );
    return getStandingOrder(scope, id);
  },

  updateStandingOrder: (scope, { version, ...plan }) =>
    amend(scope, plan.id, async () => {
      requireVersion(versionedStandingOrder, await getStandingOrder(scope, plan.id), version);
      if (plan.assignedTo) await requireAssignee(scope, plan.assignedTo, 'deliveries.work');
      await requireGoods(scope, plan.lines ?? []);
      await scope.db.update(standingOrders).set(plan).where(eq(standingOrders.id, plan.id));
    }),

  pauseStandingOrder: (scope, { id, from, until }) =>
    addChange(scope, id, { from, until: until ?? null, lines: [] }),

  changeStandingDay: (scope, { id, day, lines }) => addChange(scope, id, { from: day, until: day, lines }),

  removeStandingChange: (scope, { id, changeId }) =>
    amend(scope, id, async () =>
      found(
        await scope.db
          .delete(standingChanges)
          .where(and(eq(standingChanges.id, changeId), eq(standingChanges.standingOrderId, id)))
          .returning(),
      ),
    ),

  getRound: (scope, { day }) => getRound(scope, day),

  makeRound(scope, { day }) {
    if (day < scope.today) throw refuseStanding.day_has_passed();
    if (day > addDays(scope.today, DAYS_AHEAD)) throw refuseStanding.round_too_far_ahead();
    return makeRound(scope, day);
  },

  confirmRound: (scope, { day, assignedTo, version }) => confirmRound(scope, day, assignedTo, version),

  async setCutOff({ db }, settings) {
    await db
      .insert(standingSettings)
      .values(settings)
      .onConflictDoUpdate({ target: standingSettings.businessId, set: settings });
    return settings;
  },
});
