// The endpoints for signing in and for one's own account.
import { accountApi, refuseAccount, versionedUser } from '@pedhi/core/api/team/accounts';
import { DONE } from '@pedhi/core/api/fields';
import { requireVersion } from '@pedhi/core/api/versions';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { sessions, users } from '../../../db/schema/accounts.ts';
import { transact } from '../../../db/scope.ts';
import { deleteAccount } from '../../../flows/delete-account.ts';
import { implement } from '../../../http/route.ts';
import { renameMember } from '../members/members.ts';
import { changeEmail, signInAs } from './accounts.ts';
import { isRightCode, sendEmailCode, sendPhoneCode } from './own-codes.ts';
import { idleSince } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';

const pageOfSessions = pagedList<{ userId: string; usedSince: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(sessions), ...sortColumns })
      .from(sessions)
      .$dynamic(),
  where: ({ userId, usedSince }) => and(eq(sessions.userId, userId), gte(sessions.lastUsedAt, usedSince)),
  search: sql`lower(${sessions.deviceName})`,
  sort: newestFirst(sessions.seq),
});

export const accountHandlers = implement(accountApi, {
  async requestCode(visit, { email, alsoBySms }) {
    await sendSignInCode(visit, email, alsoBySms);
    return DONE;
  },

  async signIn(visit, { email, code, deviceName }) {
    await redeemSignInCode(visit, email, code);
    return transact(visit.services, visit, (transaction) => signInAs(transaction, email, deviceName));
  },

  async signOut({ db, sessionId }) {
    await db.delete(sessions).where(eq(sessions.id, sessionId));
    return DONE;
  },

  getAccount: ({ user }) => user,

  async updateAccount(scope, { version, ...changes }) {
    const before = found(
      await scope.db.select().from(users).where(eq(users.id, scope.user.id)).for('no key update'),
    );
    requireVersion(versionedUser, before, version);
    const { name, language } = { ...before, ...changes };
    if (name !== before.name) await renameMember(scope, name);
    return found(
      await scope.db.update(users).set({ name, language }).where(eq(users.id, scope.user.id)).returning(),
    );
  },

  requestEmailCode(scope, { email }) {
    if (email === scope.user.email) throw refuseAccount.same_email();
    scope.afterCommit(() => sendEmailCode(scope, email));
    return DONE;
  },

  async changeEmail(scope, { email, code }) {
    const verified = await isRightCode(scope, email, code);
    if (verified) await changeEmail(scope, email);
    return { verified };
  },

  requestPhoneCode(scope, { phone }) {
    scope.afterCommit(() => sendPhoneCode(scope, phone));
    return DONE;
  },

  async verifyPhone(scope, { phone, code }) {
    const verified = await isRightCode(scope, phone, code);
    if (verified) await scope.db.update(users).set({ phone }).where(eq(users.id, scope.user.id));
    return { verified };
  },

  async removePhone({ db, user }) {
    await db.update(users).set({ phone: null }).where(eq(users.id, user.id));
    return DONE;
  },

  async listDevices({ db, user, sessionId, now }, query) {
    const page = await pageOfSessions(db, { ...query, userId: user.id, usedSince: idleSince(now) });
    return {
      ...page,
      items: page.items.map((session) => ({ ...session, current: session.id === sessionId })),
    };
  },

  async signOutDevice({ db, user }, { id }) {
    found(
      await db
        .delete(sessions)
        .where(and(eq(sessions.id, id), eq(sessions.userId, user.id)))
        .returning(),
    );
    return DONE;
  },

  async signOutEverywhere({ db, user }) {
    await db.delete(sessions).where(eq(sessions.userId, user.id));
    return DONE;
  },

  async deleteAccount(scope, { email }) {
    if (email !== scope.user.email) throw refuseAccount.not_own_email();
    await deleteAccount(scope);
    return DONE;
  },
});
