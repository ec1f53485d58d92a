// Keeps every repeating route planned some weeks ahead.
import { dayOf } from '@pedhi/core/rules/calendar';
import { routeRepeats } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { needsPlanning, planAhead } from './repeats.ts';

async function planRepeats(scope: Scope): Promise<void> {
  const repeats = await scope.db
    .select()
    .from(routeRepeats)
    .where(needsPlanning(scope.today))
    .orderBy(routeRepeats.id)
    .for('no key update');
  for (const repeat of repeats) await planAhead(scope, repeat);
}

export const planRoutes: Job = {
  name: 'plan-routes',
  schedule: '10 0 * * *',
  async run(services) {
    const behind = await services.db
      .selectDistinct({ businessId: routeRepeats.businessId })
      .from(routeRepeats)
      .where(needsPlanning(dayOf(services.clock())));
    await workThrough(services, planRoutes, behind, ({ businessId }) =>
      asBusiness(services, businessId, planRepeats),
    );
  },
};

export const routeJobs: Job[] = [planRoutes];
