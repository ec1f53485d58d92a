// Deletes a person's account. Each business keeps its records, and their name on them.
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/accounts.ts';
import { replays } from '../db/schema/replays.ts';
import type { UserScope } from '../db/scope.ts';
import { leaveEveryBusiness } from '../features/team/members/members.ts';
import { forgetMailTo } from '../features/team/messages/jobs.ts';
import { forgetWhereabouts } from '../features/field/tracking/duties.ts';

export async function deleteAccount(scope: Omit<UserScope, 'sessionId'>): Promise<void> {
  const { db, user } = scope;
  await leaveEveryBusiness(scope);
  await forgetWhereabouts(scope, user.id);
  await forgetMailTo(scope, user.email);
  // Saved replies may hold their email and phone.
  await db.delete(replays).where(eq(replays.userId, user.id));
  // Sessions and passkeys go with this row.
  await db.delete(users).where(eq(users.id, user.id));
}
