// Tells the gateway of voided links, and polls it for what a lost notice would have said or it did not answer.
import { addMinutes } from '@pedhi/core/rules/calendar';
import { lt } from 'drizzle-orm';
import { cardLinks } from '../../../db/schema/card-links.ts';
import type { Job } from '../../../services.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { syncCardLink } from './sync.ts';
import { type LinkKey, linkCheck } from '../payments/void-links.ts';

const LINKS_PER_RUN = 2000;
const CALLS_AT_ONCE = 4;
const RUN_MS = 50_000;

const checkCardLink: Job<LinkKey> = {
  ...linkCheck,
  run: (services, { businessId, paymentId }) => syncCardLink(services, businessId, paymentId),
};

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
    function* untilDeadline(): Generator<LinkKey> {
      for (let link = due.shift(); link && !deadline.aborted; link = due.shift()) yield link;
    }
    await Promise.all(
      Array.from({ length: CALLS_AT_ONCE }, () =>
        workThrough(services, pollCardLinks, untilDeadline(), (link) => checkCardLink.run(services, link)),
      ),
    );
  },
};

export const cardLinkJobs: Job[] = [checkCardLink, pollCardLinks];
