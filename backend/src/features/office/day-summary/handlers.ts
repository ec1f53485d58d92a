// The endpoints by which an Owner starts and stops their nightly mail.
import { daySummaryApi } from '@pedhi/core/api/office/day-summary';
import { eq } from 'drizzle-orm';
import { summaryReaders } from '../../../db/schema/reminders.ts';
import { implement } from '../../../http/route.ts';
import { lastDayToMail } from './summary.ts';

export const daySummaryHandlers = implement(daySummaryApi, {
  getDaySummary: async ({ db, actor }) => ({
    on: (await db.$count(summaryReaders, eq(summaryReaders.userId, actor.userId))) > 0,
  }),

  async setDaySummary({ db, actor: { userId }, language, now }, { on }) {
    if (on)
      await db
        .insert(summaryReaders)
        .values({ userId, language, sentThrough: lastDayToMail(now) })
        .onConflictDoUpdate({
          target: [summaryReaders.businessId, summaryReaders.userId],
          set: { language },
        });
    else await db.delete(summaryReaders).where(eq(summaryReaders.userId, userId));
    return { on };
  },
});
