// The endpoints of standing orders.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import {
  refuseStanding,
  standingOrderApi,
  versionedStandingOrder,
} from '@pedhi/core/api/field/standing-orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { addDays } from '@pedhi/core/rules/calendar';
import { DAYS_AHEAD } from '@pedhi/core/rules/standing-orders';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { standingOrders, standingSettings } from '../../../db/schema/standing-orders.ts';
import { implement } from '../../../http/route.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { requireAssignee } from '../../team/members/members.ts';
import { addChange, amend, removeChange, requireGoods } from './amend.ts';
import { confirmRound } from './confirm-round.ts';
import { makeRound } from './make-round.ts';
import { setUsualLines } from './plans.ts';
import { getStandingOrder, listStandingOrders } from './reads.ts';
import { getRound } from './round.ts';

export const standingOrderHandlers = implement(standingOrderApi, {
  listStandingOrders,

  getStandingOrder: (scope, { id }) => getStandingOrder(scope, id),

  async createStandingOrder(scope, { startsOn = addDays(scope.today, 1), lines, ...plan }) {
    const { name, archived } = await requireCustomer(scope, plan.customerId);
    if (archived) throw refuseOrder.ordering_customer_archived({ name });
    if (plan.assignedTo) await requireAssignee(scope, plan.assignedTo, 'deliveries.work');
    await requireGoods(scope, lines);
    const { id } = found(
      await scope.db
        .insert(standingOrders)
        .values({ ...plan, startsOn })
        .returning({ id: standingOrders.id }),
    );
    await setUsualLines(scope, id, lines);
    return getStandingOrder(scope, id);
  },

  updateStandingOrder: (scope, { version, lines, ...plan }) =>
    amend(scope, plan.id, async (before) => {
      const { today } = scope;
      requireVersion(versionedStandingOrder, await getStandingOrder(scope, plan.id), version);
      if (plan.assignedTo) await requireAssignee(scope, plan.assignedTo, 'deliveries.work');
      if (lines) {
        await requireGoods(scope, lines);
        await setUsualLines(scope, plan.id, lines);
      }
      await scope.db.update(standingOrders).set(plan).where(eq(standingOrders.id, plan.id));
      if (plan.ended) return { from: today, until: null };
      return plan.startsOn === today && before.startsOn > today ? { from: today, until: today } : undefined;
    }),

  pauseStandingOrder: (scope, { id, from, until }) =>
    addChange(scope, id, { from, until: until ?? null, lines: [] }),

  changeStandingDay: (scope, { id, day, lines, version }) =>
    addChange(scope, id, { from: day, until: day, lines }, version),

  removeStandingChange: (scope, { id, changeId }) => removeChange(scope, id, changeId),

  getRound: (scope, { day }) => getRound(scope, day),

  makeRound(scope, { day }) {
    if (day < scope.today) throw refuseStanding.day_has_passed();
    if (day > addDays(scope.today, DAYS_AHEAD)) throw refuseStanding.round_too_far_ahead();
    return makeRound(scope, day);
  },

  confirmRound,

  async setCutOff({ db }, settings) {
    await db
      .insert(standingSettings)
      .values(settings)
      .onConflictDoUpdate({ target: standingSettings.businessId, set: settings });
    return settings;
  },
});
