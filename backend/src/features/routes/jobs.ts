// Keeps every repeating route planned some weeks ahead.
import { dayOf } from '@pedhi/core/rules/calendar';
import { routeRepeats } from '../../db/schema/routes.ts';
import type { Job } from '../../services.ts';
import { asBusiness } from '../businesses/businesses.ts';
import { needsPlanning, planAhead } from './repeats.ts';

export const planRoutes: Job = {
  name: 'plan-routes',
  schedule: '10 0 * * *',
  async run(services) {
    const behind = await services.db
      .selectDistinct({ businessId: routeRepeats.businessId })
      .from(routeRepeats)
      .where(needsPlanning(dayOf(services.clock())));
    for (const { businessId } of behind) {
      await asBusiness(services, businessId, async (scope) => {
        const repeats = await scope.db
          .select()
          .from(routeRepeats)
          .where(needsPlanning(scope.today))
          .orderBy(routeRepeats.id)
          .for('no key update');
        for (const repeat of repeats) await planAhead(scope, repeat);
      });
    }
  },
};

export const routeJobs: Job[] = [planRoutes];
