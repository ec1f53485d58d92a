// Makes the next day's drafts once a business's cut-off time has passed.
import { DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import { addDays, clockTimeOf } from '@pedhi/core/rules/calendar';
import { eq } from 'drizzle-orm';
import { standingOrders, standingRuns } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { makeRound } from './make-round.ts';
import { cutOffOf } from './plans.ts';

async function makeWhatIsDue(scope: Scope): Promise<void> {
  const { business, db, now, today } = scope;
  if (!hasApp(business.apps, DISTRIBUTION) || !business.tradeFeatures.includes('standing_orders')) return;
  if (clockTimeOf(now) >= (await cutOffOf(scope))) {
    await makeRound(scope, addDays(today, 1));
    return;
  }
  // A server that was down from the cut-off until midnight still makes the morning's orders.
  const [begun] = await db
    .select({ day: standingRuns.day })
    .from(standingRuns)
    .where(eq(standingRuns.day, today))
    .limit(1);
  if (!begun) await makeRound(scope, today);
}

export const makeStandingDrafts: Job = {
  name: 'make-standing-drafts',
  schedule: '*/5 * * * *',
  async run(services) {
    const sellers = await services.db
      .selectDistinct({ businessId: standingOrders.businessId })
      .from(standingOrders)
      .where(eq(standingOrders.ended, false));
    await workThrough(services, makeStandingDrafts, sellers, ({ businessId }) =>
      asBusiness(services, businessId, makeWhatIsDue),
    );
  },
};

export const standingOrderJobs: Job[] = [makeStandingDrafts];
