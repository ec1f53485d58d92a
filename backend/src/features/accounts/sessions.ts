// A session is one signed-in device. Only a hash of its token is stored, and it ends when left unused.
import { createHash, randomBytes } from 'node:crypto';
import { refuse } from '@pedhi/core/api/refusals';
import { addMinutes, type Moment } from '@pedhi/core/rules/calendar';
import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/accounts.ts';
import type { Transaction } from '../../db/scope.ts';
import type { Services } from '../../services.ts';

const IDLE_MINUTES = 60 * 24 * 60;
const TOUCH_EVERY_MINUTES = 60;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function openSession({ db, now }: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function keepSessionAlive(
  { db, clock }: Services,
  session: { id: string; lastUsedAt: Moment },
): Promise<void> {
  const now = clock();
  if (now < addMinutes(session.lastUsedAt, TOUCH_EVERY_MINUTES)) return;
  if (now > addMinutes(session.lastUsedAt, IDLE_MINUTES)) throw refuse.not_signed_in();
  await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
}
