// A phone number joins an account only once its holder has typed the code that was texted to it.
import { refuseAccount } from '@pedhi/core/api/accounts';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.ts';
import type { UserScope } from '../../db/scope.ts';
import { CODE_MINUTES, endCode, issueCode, tryCode } from './codes.ts';
import { type Allowance, DAY, refundTries, spendTries } from './tries.ts';

const claimTo = ({ user }: UserScope, phone: string): string => `${user.id} ${phone}`;

/** Uses the pool and the SMS service, so it runs after the request's transaction. */
export async function sendPhoneCode(scope: UserScope, phone: string): Promise<void> {
  const { services, user, language } = scope;
  if (!services.sms) throw refuseAccount.no_sms_service();
  const allowances: Allowance[] = [
    { name: 'phone-codes-per-user', who: user.id, tries: 5, seconds: DAY },
    { name: 'phone-codes-per-number', who: phone, tries: 10, seconds: DAY },
  ];
  await spendTries(services.db, allowances);
  const code = await issueCode(services, claimTo(scope, phone));
  const text = {
    en: `${code} is the code to add this number to your Pedhi account. It works for ${CODE_MINUTES} minutes.`,
    hi: `यह नंबर Pedhi अकाउंट में जोड़ने का कोड ${code} है। यह ${CODE_MINUTES} मिनट तक चलेगा।`,
  }[language];
  await services.sms.send({ to: phone, text }).catch(async (fault: unknown) => {
    services.log.error({ fault }, 'phone code not sent');
    await endCode(services, claimTo(scope, phone), code);
    await refundTries(services.db, allowances);
    throw refuseAccount.code_not_sent();
  });
}

export async function verifyPhone(scope: UserScope, phone: string, code: string): Promise<boolean> {
  const { db, services, user } = scope;
  const right = (await tryCode(services, claimTo(scope, phone), code, db)) === 'right';
  if (right) await db.update(users).set({ phone }).where(eq(users.id, user.id));
  return right;
}
