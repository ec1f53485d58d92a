// Keeps cost entries nearly up to date, so that a report seldom has much to replay.
import { setTimeout } from 'node:timers/promises';
import { eq, isNull } from 'drizzle-orm';
import { businesses } from '../../../db/schema/businesses.ts';
import { staleCosts } from '../../../db/schema/costs.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { recostSome } from './recost.ts';

// A run must end within a minute, and one business must not take all of it. What is left waits for the next run.
const MS_FOR_A_RUN = 40_000;
const MS_FOR_A_BUSINESS = 15_000;
/** Lets a report that waits for the lock go first. */
const MS_BETWEEN_TURNS = 20;

export const keepCostsFresh: Job = {
  name: 'keep-costs-fresh',
  schedule: '* * * * *',
  async run(services) {
    const runEnds = performance.now() + MS_FOR_A_RUN;
    const due = await services.db
      .selectDistinct({ businessId: staleCosts.businessId })
      .from(staleCosts)
      .innerJoin(businesses, eq(businesses.id, staleCosts.businessId))
      .where(isNull(businesses.closedAt));
    await workThrough(services, keepCostsFresh, due, async ({ businessId }) => {
      const ends = Math.min(performance.now() + MS_FOR_A_BUSINESS, runEnds);
      while (performance.now() < ends && (await asBusiness(services, businessId, recostSome)))
        await setTimeout(MS_BETWEEN_TURNS);
    });
  },
};

export const profitJobs: Job[] = [keepCostsFresh];
