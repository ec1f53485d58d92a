// A passkey signs a challenge that this server gave out a moment ago, and each is taken back at its first use.
import { addMinutes, type Moment } from '@pedhi/core/rules/calendar';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { passkeyChallenges } from '../../../db/schema/accounts.ts';

const LIFE_MINUTES = 5;
export const CHALLENGE_MS = LIFE_MINUTES * 60_000;

interface Challenge {
  challenge: string;
  /** Who is adding a passkey. Null for a sign-in. */
  userId: string | null;
}

export async function keepChallenge(db: Db, now: Moment, challenge: Challenge): Promise<void> {
  await db.insert(passkeyChallenges).values({ ...challenge, expiresAt: addMinutes(now, LIFE_MINUTES) });
}

export async function takeChallenge(db: Db, now: Moment, { challenge, userId }: Challenge): Promise<boolean> {
  const { rowCount } = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, now),
      ),
    );
  return !!rowCount;
}
