// Polling, which finds what a lost notice would have said and retries what the gateway did not answer.
import { addMinutes } from '@pedhi/core/rules/calendar';
import { lt } from 'drizzle-orm';
import { cardLinks } from '../../db/schema/card-links.ts';
import type { Job } from '../../services.ts';
import { checkCardLink, syncCardLink } from './sync.ts';

const LINKS_PER_RUN = 2000;
const CALLS_AT_ONCE = 4;
const RUN_MS = 50_000;

export const pollCardLinks: Job = {
  name: 'poll-card-links',
  schedule: '* * * * *',
  async run(services) {
    const due = await services.db
      .select({ businessId: cardLinks.businessId, paymentId: cardLinks.paymentId })
      .from(cardLinks)
      .where(lt(cardLinks.nextCheckAt, addMinutes(services.clock(), 1)))
      .orderBy(cardLinks.nextCheckAt)
      .limit(LINKS_PER_RUN);
    // What a slow gateway leaves undone is first in line at the next run.
    const deadline = AbortSignal.timeout(RUN_MS);
    async function work(): Promise<void> {
      for (let link = due.shift(); link && !deadline.aborted; link = due.shift())
        await syncCardLink(services, link.businessId, link.paymentId);
    }
    await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));
  },
};

export const cardLinkJobs: Job[] = [checkCardLink, pollCardLinks];
