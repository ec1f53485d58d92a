// The limit on a signed-in user's requests per minute.
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { refuseIfSpent, sharedCounter } from '../db/rate-limits.ts';
import type { Services } from '../services.ts';

const STEPS_PER_LIMIT = 20;

/**
 * A database write for every request would cost more than the requests. So each process counts by itself and
 * adds to the shared count a step at a time; another process lets a user at most one step past the limit.
 */
export function requestLimiter({ db, settings, log }: Services): (userId: string) => Promise<void> {
  const tries = settings.RATE_LIMIT_PER_MINUTE;
  const step = Math.ceil(tries / STEPS_PER_LIMIT);
  const local = new RateLimiterMemory({ points: tries, duration: 60 });
  const shared = sharedCounter(db, { name: 'requests', tries, seconds: 60 });

  return async (userId) => {
    const { consumedPoints } = await local.consume(userId).catch(refuseIfSpent);
    if (consumedPoints % step !== 0) return;
    await shared.consume(userId, step).catch(async (rejection: unknown) => {
      if (!(rejection instanceof RateLimiterRes))
        return log.warn({ fault: rejection }, 'request count not shared');
      await local.block(userId, Math.ceil(rejection.msBeforeNext / 1000) || 1);
      refuseIfSpent(rejection);
    });
  };
}
