// Limits on tries, counted in PostgreSQL so that they hold across server processes.
// They use the pool, so call them outside a transaction.
import { createHash } from 'node:crypto';
import { refuse } from '@pedhi/core/api/refusals';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { PooledDb } from './connection.ts';

export interface RateLimit {
  name: string;
  tries: number;
  seconds: number;
}

export function sharedCounter(db: PooledDb, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    schemaName: 'accounts',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.tries,
    duration: limit.seconds,
  });
}

/** Turns rate-limiter-flexible's rejection into a 429. */
export function refuseIfSpent(rejection: unknown): never {
  throw rejection instanceof RateLimiterRes
    ? refuse.too_many_requests({ seconds: Math.ceil(rejection.msBeforeNext / 1000) })
    : rejection;
}

// The key is a hash, so that no email or IP address is stored and every key fits the column.
const keyFor = (who: string): string => createHash('sha256').update(who).digest('base64url');

export async function spendTry(db: PooledDb, limit: RateLimit, who: string): Promise<void> {
  await sharedCounter(db, limit).consume(keyFor(who)).catch(refuseIfSpent);
}

/** Returns a try to the allowance, as when a sign-in code turns out to be right. */
export async function refundTry(db: PooledDb, limit: RateLimit, who: string): Promise<void> {
  await sharedCounter(db, limit).reward(keyFor(who));
}
