// Lets in someone who has proved that an email is theirs.
import type { SignedIn } from '@pedhi/core/api/accounts';
import { and, eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { users } from '../../db/schema/accounts.ts';
import { memberships } from '../../db/schema/members.ts';
import type { Transaction } from '../../db/scope.ts';
import { acceptInvitations } from '../members/members.ts';
import { openSession } from './sessions.ts';

/** "asha.rao@example.com" is Asha Rao until she says otherwise. */
function nameFromEmail(email: string): string {
  const words = email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ') || email;
}

export async function signInAs(
  transaction: Transaction,
  email: string,
  deviceName?: string | null,
): Promise<SignedIn> {
  const { db, now, language } = transaction;
  const [invitation] = await db
    .select({ name: memberships.name })
    .from(memberships)
    .where(and(eq(memberships.inviteEmail, email), eq(memberships.status, 'invited')))
    .limit(1);
  const user = found(
    await db
      .insert(users)
      .values({ email, name: invitation?.name ?? nameFromEmail(email), language, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
  await acceptInvitations(transaction, user);
  return { token: await openSession(transaction, user.id, deviceName), user };
}
