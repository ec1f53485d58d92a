// Mails the day's summary to the Owners who asked for it.
import { and, eq, lt } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts.ts';
import { memberships } from '../../../db/schema/members.ts';
import { summaryReaders } from '../../../db/schema/reminders.ts';
import { enqueue } from '../../../db/scope.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { sendMail } from '../../team/messages/jobs.ts';
import { lastDayToMail, summaryMail } from './summary.ts';

export const mailDaySummaries: Job = {
  name: 'mail-day-summaries',
  schedule: '*/15 * * * *',
  async run(services) {
    const day = lastDayToMail(services.clock());
    const { businessId, userId, language, sentThrough } = summaryReaders;
    const waiting = await services.db
      .select({ businessId, userId, language, email: users.email })
      .from(summaryReaders)
      .innerJoin(memberships, and(eq(memberships.businessId, businessId), eq(memberships.userId, userId)))
      .innerJoin(users, eq(users.id, userId))
      .where(and(lt(sentThrough, day), eq(memberships.role, 'owner'), eq(memberships.status, 'active')));
    await workThrough(services, mailDaySummaries, waiting, (reader) =>
      asBusiness(services, reader.businessId, async (scope) => {
        // Of two servers that run this at once, only one moves the day on.
        const claimed = await scope.db
          .update(summaryReaders)
          .set({ sentThrough: day })
          .where(and(eq(userId, reader.userId), lt(sentThrough, day)))
          .returning();
        if (claimed.length > 0)
          await enqueue(scope, sendMail, {
            to: reader.email,
            ...(await summaryMail(scope, day, reader.language)),
          });
      }),
    );
  },
};

export const daySummaryJobs: Job[] = [mailDaySummaries];
