// What follows once someone has proved that an email is theirs: they are let in, or their account takes it.
import { refuseAccount, type SignedIn } from '@pedhi/core/api/team/accounts';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { users } from '../../../db/schema/accounts.ts';
import { memberships } from '../../../db/schema/members.ts';
import { enqueue, type Transaction, type UserScope } from '../../../db/scope.ts';
import { acceptInvitations, changeMemberEmail } from '../members/members.ts';
import { sendMail } from '../messages/jobs.ts';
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

/** The old address is told, in case the change was made by someone holding its owner's phone. */
export async function changeEmail(scope: UserScope, email: string): Promise<void> {
  const { db, user, language } = scope;
  if (await db.$count(users, eq(users.email, email))) throw refuseAccount.email_taken();
  await db.update(users).set({ email }).where(eq(users.id, user.id));
  await changeMemberEmail(scope, email);
  const message = {
    en: {
      subject: 'Your Pedhi email has changed',
      text: `Your Pedhi account now signs in with ${email}. If you did not change it, tell your business's Owner at once.`,
    },
    hi: {
      subject: 'आपका Pedhi ईमेल बदल गया है',
      text: `आपका Pedhi अकाउंट अब ${email} से साइन इन होगा। यह आपने नहीं बदला तो तुरंत अपने व्यापार के मालिक को बताएँ।`,
    },
  }[language];
  await enqueue(scope, sendMail, { to: user.email, ...message });
}
