// A new phone number or email joins an account only once its holder has typed the code that was sent to it.
import { refuseAccount } from '@pedhi/core/api/team/accounts';
import type { UserScope } from '../../../db/scope.ts';
import { CODE_MINUTES, endCode, issueCode, tryCode } from './codes.ts';
import { type Allowance, DAY, refundTries, spendTries } from './tries.ts';

const claimTo = ({ user }: UserScope, to: string): string => `${user.id} ${to}`;

/** Uses the pool and an outside service, so it runs after the request's transaction. */
async function sendCode(
  scope: UserScope,
  kind: 'phone' | 'email',
  to: string,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const { services, user } = scope;
  const allowances: Allowance[] = [
    { name: `${kind}-codes-per-user`, who: user.id, tries: 5, seconds: DAY },
    { name: `${kind}-codes-per-recipient`, who: to, tries: 10, seconds: DAY },
  ];
  await spendTries(services.db, allowances);
  const code = await issueCode(services, claimTo(scope, to));
  await send(code).catch(async (fault: unknown) => {
    services.log.error({ fault }, `${kind} code not sent`);
    await endCode(services, claimTo(scope, to), code);
    await refundTries(services.db, allowances);
    throw refuseAccount.code_not_sent();
  });
}

export function sendPhoneCode(scope: UserScope, phone: string): Promise<void> {
  const { sms } = scope.services;
  if (!sms) throw refuseAccount.no_sms_service();
  return sendCode(scope, 'phone', phone, (code) => {
    const text = {
      en: `${code} is the code to add this number to your Pedhi account. It works for ${CODE_MINUTES} minutes.`,
      hi: `यह नंबर Pedhi अकाउंट में जोड़ने का कोड ${code} है। यह ${CODE_MINUTES} मिनट तक चलेगा।`,
    }[scope.language];
    return sms.send({ to: phone, text });
  });
}

export function sendEmailCode(scope: UserScope, email: string): Promise<void> {
  return sendCode(scope, 'email', email, (code) => {
    const message = {
      en: {
        subject: `${code} is the code to change your Pedhi email`,
        text: `Type ${code} in Pedhi to make this your email. It works for ${CODE_MINUTES} minutes. Never share it. If you did not ask for it, ignore this message.`,
      },
      hi: {
        subject: `${code} आपका Pedhi ईमेल बदलने का कोड है`,
        text: `इसे अपना ईमेल बनाने के लिए Pedhi में ${code} लिखें। यह ${CODE_MINUTES} मिनट तक चलेगा। इसे किसी को न बताएँ। आपने नहीं माँगा तो अनदेखा करें।`,
      },
    }[scope.language];
    return scope.services.mail.send({ to: email, ...message });
  });
}

export async function isRightCode(scope: UserScope, to: string, code: string): Promise<boolean> {
  return (await tryCode(scope.services, claimTo(scope, to), code, scope.db)) === 'right';
}
