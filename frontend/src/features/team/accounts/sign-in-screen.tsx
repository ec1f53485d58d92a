// Signing in: a passkey, or an email and then the code that was sent for it.
import { accountApi, type SignedIn } from '@pedhi/core/api/team/accounts';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { PasskeySignInButton } from '@/src/features/team/passkeys/passkey-buttons';
import { planPasskeyOffer } from '@/src/features/team/passkeys/passkey-offer';
import { thisDeviceName } from './device-name';
import { SignInStep } from './sign-in-step';

interface StepProps {
  email: string;
  onSignedIn: (answer: SignedIn) => Promise<void>;
}

export function SignInScreen(): ReactElement {
  const api = useApi();
  const { user, intent, setIntent, signIn, language, languagePicked } = useSession((session) => session);
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  const backToEmail = (): void => setProgress({ email, sent: false });
  // Both steps are one route, which the phone's own back button would leave.
  usePreventRemove(sent && !user, backToEmail);

  const enter: StepProps['onSignedIn'] = async ({ token, user }) => {
    if (intent !== 'create') setIntent('enter');
    await signIn(token, user);
    // If this fails the choice still holds on this phone, which names its language on every call.
    if (languagePicked && language !== user.language)
      api.call(accountApi.updateAccount, { language }).catch(() => {});
  };

  return sent ? (
    <CodeStep email={email} onSignedIn={enter} onBack={backToEmail} />
  ) : (
    <EmailStep email={email} onSignedIn={enter} onSent={(to) => setProgress({ email: to, sent: true })} />
  );
}

function EmailStep({
  email,
  onSignedIn,
  onSent,
}: StepProps & { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const api = useApi();
  const creating = useSession(({ intent }) => intent === 'create');
  return (
    <SignInStep
      title={t(creating ? 'emailFirst' : 'signIn')}
      icon="mail"
      message={t('emailHint')}
      form={useSchemaForm(accountApi.requestCode.input, { email })}
      field={{
        name: 'email',
        label: t('common:email'),
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      submitLabel={t('sendCode')}
      onSubmit={async (request) => {
        await api.call(accountApi.requestCode, request);
        onSent(request.email);
      }}
    >
      <PasskeySignInButton onSignedIn={onSignedIn} />
    </SignInStep>
  );
}

function CodeStep({ email, onSignedIn, onBack }: StepProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const toast = useToast();
  const { storage } = useDevice();

  async function verify(proof: { email: string; code: string }): Promise<void> {
    const answer = await api.call(accountApi.signIn, { ...proof, deviceName: thisDeviceName() });
    await planPasskeyOffer(storage);
    await onSignedIn(answer);
  }

  async function resend(alsoBySms: boolean): Promise<void> {
    await api.call(accountApi.requestCode, { email, alsoBySms });
    if (alsoBySms) toast(t('texted'), 'info');
    else toast(t('resent'));
  }

  return (
    <SignInStep
      title={t('enterCode')}
      onBack={onBack}
      icon="keypad"
      message={t('codeHint', { to: email })}
      form={useSchemaForm(accountApi.signIn.input, { email, code: '' })}
      field={{ name: 'code', label: t('code'), inputMode: 'numeric', autoComplete: 'one-time-code' }}
      submitLabel={t('signIn')}
      onSubmit={verify}
    >
      <Row wrap>
        <Button grow kind="quiet" label={t('resend')} onPress={() => resend(false)} />
        <Button grow kind="quiet" label={t('sendBySms')} onPress={() => resend(true)} />
      </Row>
      <Button kind="quiet" label={t('otherEmail')} onPress={onBack} />
    </SignInStep>
  );
}
