// Adds passkeys and signs in with them. A sign-in names no email: the phone offers its own passkeys, so nothing is revealed.
import { DONE } from '@pedhi/core/api/fields';
import { MAX_PASSKEYS, passkeyApi, refusePasskey } from '@pedhi/core/api/team/passkeys';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { type RateLimit, refundTry, spendTry } from '../../../db/rate-limits.ts';
import { passkeys, users } from '../../../db/schema/accounts.ts';
import { transact } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { signInAs } from '../accounts/accounts.ts';
import { CHALLENGE_MS, keepChallenge, takeChallenge } from './challenges.ts';
import { ALGORITHMS, checkAssertion, checkNewCredential, relyingParty, webAuthn } from './relying-party.ts';

const CHALLENGES_PER_ADDRESS: RateLimit = { name: 'passkey-challenges', tries: 300, seconds: 15 * 60 };

const pageOfPasskeys = pagedList<{ userId: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(passkeys), ...sortColumns })
      .from(passkeys)
      .$dynamic(),
  where: ({ userId }) => eq(passkeys.userId, userId),
  search: sql`lower(${passkeys.deviceName})`,
  sort: newestFirst(passkeys.seq),
});

export const passkeyHandlers = implement(passkeyApi, {
  async beginPasskeySignIn({ services: { db, clock, settings }, address }) {
    await spendTry(db, CHALLENGES_PER_ADDRESS, address);
    const rpId = relyingParty(settings).id;
    const { generateAuthenticationOptions } = await webAuthn();
    const options = await generateAuthenticationOptions({
      rpID: rpId,
      userVerification: 'required',
      timeout: CHALLENGE_MS,
    });
    await keepChallenge(db, clock(), { challenge: options.challenge, userId: null });
    return { ...options, rpId };
  },

  async signInWithPasskey(visit, { challenge, credential, deviceName }) {
    const { services, address } = visit;
    const { db, clock, settings } = services;
    const fresh = await takeChallenge(db, clock(), { challenge, userId: null });
    const answer = await transact(services, visit, async (transaction) => {
      const [key] = await transaction.db
        .select()
        .from(passkeys)
        .where(eq(passkeys.credentialId, credential.id))
        .for('update');
      const proof = fresh && key && (await checkAssertion(settings, challenge, credential, key));
      if (!proof) throw refusePasskey.wrong_passkey();
      const { email } = found(
        await transaction.db
          .update(passkeys)
          .set({ counter: proof.counter, lastUsedAt: transaction.now })
          .from(users)
          .where(and(eq(passkeys.id, key.id), eq(users.id, key.userId)))
          .returning({ email: users.email }),
      );
      return signInAs(transaction, email, deviceName);
    });
    await refundTry(db, CHALLENGES_PER_ADDRESS, address);
    return answer;
  },

  async beginPasskey({ db, now, services, user }) {
    const { id } = relyingParty(services.settings);
    const held = await db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, user.id));
    if (held.length >= MAX_PASSKEYS) throw refusePasskey.too_many_passkeys();
    const { generateRegistrationOptions } = await webAuthn();
    const options = await generateRegistrationOptions({
      rpID: id,
      rpName: 'Pedhi',
      userID: new TextEncoder().encode(user.id),
      userName: user.email,
      userDisplayName: user.name,
      timeout: CHALLENGE_MS,
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs: ALGORITHMS,
    });
    await keepChallenge(db, now, { challenge: options.challenge, userId: user.id });
    return {
      ...options,
      rp: { ...options.rp, id },
      excludeCredentials: held.map((key) => ({ ...key, type: 'public-key' as const })),
    };
  },

  async addPasskey({ db, now, services, user }, { challenge, credential, deviceName }) {
    const fresh = await takeChallenge(db, now, { challenge, userId: user.id });
    const key = fresh && (await checkNewCredential(services.settings, challenge, credential));
    if (!key) throw refusePasskey.passkey_not_saved();
    const [saved] = await db
      .insert(passkeys)
      .values({ ...key, userId: user.id, deviceName, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!saved) throw refusePasskey.passkey_not_saved();
    return saved;
  },

  listPasskeys: ({ db, user }, query) => pageOfPasskeys(db, { ...query, userId: user.id }),

  async removePasskey({ db, user }, { id }) {
    found(
      await db
        .delete(passkeys)
        .where(and(eq(passkeys.id, id), eq(passkeys.userId, user.id)))
        .returning(),
    );
    return DONE;
  },
});
