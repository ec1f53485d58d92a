// Sends and redeems sign-in codes. No answer, and no delay, depends on whether the email has an account.
import { refuseAccount } from '@pedhi/core/api/team/accounts';
import { eq } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts.ts';
import type { Visit } from '../../../http/route.ts';
import { CODE_MINUTES, endCode, issueCode, tryCode } from './codes.ts';
import { type Allowance, DAY, MINUTE, refundTries, spendTries } from './tries.ts';

// A code that gets used gives its tries back, so a whole team can sign in from behind one IP address.
// One IP address runs out of tries well before the email does, so a stranger cannot lock the email's owner out.
const codeAllowances = (email: string, address: string): Allowance[] => [
  { name: 'codes', who: `${email} ${address}`, tries: 5, seconds: 15 * MINUTE },
  { name: 'codes-per-email', who: email, tries: 30, seconds: 60 * MINUTE },
  { name: 'codes-per-address', who: address, tries: 300, seconds: 15 * MINUTE },
];

// Guesses are counted across codes, so asking for a new code brings no more guesses.
const guessAllowances = (email: string, address: string): Allowance[] => [
  { name: 'guesses', who: `${email} ${address}`, tries: 15, seconds: DAY },
  { name: 'guesses-per-email', who: email, tries: 35, seconds: DAY },
];

function codeMessage({ language }: Visit, code: string): { subject: string; text: string } {
  return {
    en: {
      subject: `${code} is your Pedhi sign-in code`,
      text: `Your Pedhi sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes. Never share it. If you did not ask for it, ignore this message.`,
    },
    hi: {
      subject: `${code} आपका Pedhi साइन-इन कोड है`,
      text: `आपका Pedhi साइन-इन कोड ${code} है। यह ${CODE_MINUTES} मिनट तक, एक ही बार चलेगा। इसे किसी को न बताएँ। आपने नहीं माँगा तो अनदेखा करें।`,
    },
  }[language];
}

async function textCode({ services: { db, sms } }: Visit, email: string, text: string): Promise<void> {
  const [user] = await db.select({ phone: users.phone }).from(users).where(eq(users.email, email));
  if (!user?.phone) return;
  await spendTries(db, [{ name: 'sign-in-texts', who: user.phone, tries: 10, seconds: DAY }]);
  await sms?.send({ to: user.phone, text });
}

export async function sendSignInCode(visit: Visit, email: string, alsoBySms = false): Promise<void> {
  const { services, address } = visit;
  const { db, mail, sms, log } = services;
  if (alsoBySms && !sms) throw refuseAccount.no_sms_service();
  await spendTries(db, codeAllowances(email, address));
  const code = await issueCode(services, email);
  const message = codeMessage(visit, code);
  const mailing = mail.send({ to: email, ...message });
  const logFault = (fault: unknown): void => log.error({ fault }, 'sign-in code not sent');

  if (alsoBySms) {
    // The SMS is not awaited: the delay would reveal that the account has a phone. It is sent even if the mail fails.
    for (const sending of [mailing, textCode(visit, email, message.text)]) sending.catch(logFault);
    return;
  }
  await mailing.catch(async (fault: unknown) => {
    logFault(fault);
    await endCode(services, email, code);
    await refundTries(db, codeAllowances(email, address));
    throw refuseAccount.code_not_sent();
  });
}

export async function redeemSignInCode(
  { services, address }: Visit,
  email: string,
  code: string,
): Promise<void> {
  const { db } = services;
  await spendTries(db, guessAllowances(email, address));
  const outcome = await tryCode(services, email, code);
  if (outcome !== 'wrong') await refundTries(db, guessAllowances(email, address));
  if (outcome !== 'right') throw refuseAccount.wrong_code();
  await refundTries(db, codeAllowances(email, address));
}
