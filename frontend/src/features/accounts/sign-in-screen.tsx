// Signing in: an email, then the code that was mailed to it.
import { accountApi, type User } from '@pedhi/core/api/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useToast } from '@/src/components/toast';
import { SignInStep } from './sign-in-step';

interface StepProps {
  email: string;
  onSignedIn: (answer: { token: string; user: User }) => Promise<void>;
}

export function SignInScreen(): ReactElement {
  const { intent, setIntent, signIn } = useSession((session) => session);
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });

  const enter: StepProps['onSignedIn'] = async ({ token, user }) => {
    if (intent !== 'create') setIntent('enter');
    await signIn(token, user);
  };

  return sent ? (
    <CodeStep email={email} onSignedIn={enter} onBack={() => setProgress({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(to) => setProgress({ email: to, sent: true })} />
  );
}

function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }): ReactElement {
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
    />
  );
}

function CodeStep({ email, onSignedIn, onBack }: StepProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const toast = useToast();

  async function resend(): Promise<void> {
    await api.call(accountApi.requestCode, { email });
    toast(t('resent'));
  }

  return (
    <SignInStep
      title={t('enterCode')}
      onBack={onBack}
      icon="keypad"
      message={t('codeHint', { email })}
      form={useSchemaForm(accountApi.signIn.input, { email, code: '' })}
      field={{ name: 'code', label: t('code'), inputMode: 'numeric', autoComplete: 'one-time-code' }}
      submitLabel={t('signIn')}
      onSubmit={async (proof) => onSignedIn(await api.call(accountApi.signIn, proof))}
    >
      <Button kind="quiet" label={t('resend')} onPress={resend} />
      <Button kind="quiet" label={t('otherEmail')} onPress={onBack} />
    </SignInStep>
  );
}
