// Sign-in codes: random, short-lived, used once, stored hashed, and limited in tries and rate.
import { createHmac, randomInt } from 'node:crypto';
import { refuseAccount } from '@pedhi/core/api/accounts';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { type RateLimit, refundTry, spendTry } from '../../db/rate-limits.ts';
import { signInCodes } from '../../db/schema/accounts.ts';
import type { Visit } from '../../http/route.ts';
import type { Services } from '../../services.ts';

const LIFE_MINUTES = 10;
const TRIES_PER_CODE = 5;
// A code that is used gives its try back, so a whole team can sign in from behind one address.
const CODES_PER_EMAIL: RateLimit = { name: 'codes-per-email', tries: 5, seconds: 15 * 60 };
const CODES_PER_ADDRESS: RateLimit = { name: 'codes-per-address', tries: 300, seconds: 15 * 60 };

function hashCode({ settings }: Services, email: string, code: string): string {
  return createHmac('sha256', settings.APP_SECRET).update(`${email} ${code}`).digest('base64url');
}

export async function sendSignInCode({ services, language, address }: Visit, email: string): Promise<void> {
  const { db, clock, mail, log } = services;
  await spendTry(db, CODES_PER_EMAIL, email);
  await spendTry(db, CODES_PER_ADDRESS, address);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(services, email, code),
    tries: 0,
    expiresAt: addMinutes(clock(), LIFE_MINUTES),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

  const message = {
    en: {
      subject: `${code} is your Pedhi sign-in code`,
      text: `Your Pedhi sign-in code is ${code}.\n\nIt works once, for ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    },
    hi: {
      subject: `${code} आपका Pedhi साइन-इन कोड है`,
      text: `आपका Pedhi साइन-इन कोड ${code} है।\n\nयह ${LIFE_MINUTES} मिनट तक, एक ही बार चलेगा। अगर आपने इसे नहीं माँगा तो इस मेल को अनदेखा करें।`,
    },
  }[language];
  await mail.send({ to: email, ...message }).catch(async (fault: unknown) => {
    log.error({ fault }, 'sign-in code not sent');
    await refundTry(db, CODES_PER_EMAIL, email);
    await db
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, fresh.codeHash)));
    throw refuseAccount.code_not_sent();
  });
}

export async function redeemSignInCode(
  { services, address }: Visit,
  email: string,
  code: string,
): Promise<void> {
  const { db, clock } = services;
  // The try is counted first and by itself, so guesses sent together cannot outnumber the limit.
  const counted = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.tries, TRIES_PER_CODE),
        gt(signInCodes.expiresAt, clock()),
      ),
    );
  if (!counted.rowCount) throw refuseAccount.wrong_code();
  const used = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(services, email, code))));
  if (!used.rowCount) throw refuseAccount.wrong_code();
  await refundTry(db, CODES_PER_EMAIL, email);
  await refundTry(db, CODES_PER_ADDRESS, address);
}
