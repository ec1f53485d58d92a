// A session is one signed-in device. Only a hash of its token is stored, and it ends when left unused.
import { createHash, randomBytes } from 'node:crypto';
import { refuse } from '@pedhi/core/api/refusals';
import { addMinutes, type Moment } from '@pedhi/core/rules/calendar';
import { eq } from 'drizzle-orm';
import { sessions } from '../../../db/schema/accounts.ts';
import type { Transaction } from '../../../db/scope.ts';
import type { Services } from '../../../services.ts';

const IDLE_MINUTES = 60 * 24 * 60;
const TOUCH_EVERY_MINUTES = 60;

/** A session last used before this has ended. */
export function idleSince(now: Moment): Moment {
  return addMinutes(now, -IDLE_MINUTES);
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function openSession(
  { db, now }: Transaction,
  userId: string,
  deviceName?: string | null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ userId, deviceName, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function keepSessionAlive(
  { db, clock }: Services,
  session: { id: string; lastUsedAt: Moment },
): Promise<void> {
  const now = clock();
  if (now < addMinutes(session.lastUsedAt, TOUCH_EVERY_MINUTES)) return;
  if (session.lastUsedAt < idleSince(now)) throw refuse.not_signed_in();
  await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
}
