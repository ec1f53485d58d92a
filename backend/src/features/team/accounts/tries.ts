// Counts one try against several limits at once.
import type { PooledDb } from '../../../db/connection.ts';
import { type RateLimit, refundTry, spendTry } from '../../../db/rate-limits.ts';

export const MINUTE = 60;
export const DAY = 24 * 60 * MINUTE;

export type Allowance = RateLimit & { who: string };

export async function refundTries(db: PooledDb, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) await refundTry(db, allowance, allowance.who);
}

/** A refused try counts against none of them, so someone who is blocked cannot use up anyone else's allowance. */
export async function spendTries(db: PooledDb, allowances: Allowance[]): Promise<void> {
  for (const [index, allowance] of allowances.entries()) {
    await spendTry(db, allowance, allowance.who).catch(async (refusal: unknown) => {
      await refundTries(db, allowances.slice(0, index + 1));
      throw refusal;
    });
  }
}
