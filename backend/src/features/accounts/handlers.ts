// The endpoints for signing in and for one's own account.
import { accountApi } from '@pedhi/core/api/accounts';
import { DONE } from '@pedhi/core/api/fields';
import { eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { sessions, users } from '../../db/schema/accounts.ts';
import { transact } from '../../db/scope.ts';
import { implement } from '../../http/route.ts';
import { renameMember } from '../members/members.ts';
import { signInAs } from './accounts.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';

export const accountHandlers = implement(accountApi, {
  async requestCode(visit, { email }) {
    await sendSignInCode(visit, email);
    return DONE;
  },

  async signIn(visit, { email, code }) {
    await redeemSignInCode(visit, email, code);
    return transact(visit.services, visit, (transaction) => signInAs(transaction, email));
  },

  async signOut({ db, sessionId }) {
    await db.delete(sessions).where(eq(sessions.id, sessionId));
    return DONE;
  },

  getAccount: ({ user }) => user,

  async updateAccount(scope, { name = scope.user.name, language = scope.user.language }) {
    if (name !== scope.user.name) await renameMember(scope, name);
    return found(
      await scope.db.update(users).set({ name, language }).where(eq(users.id, scope.user.id)).returning(),
    );
  },
});
