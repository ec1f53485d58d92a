// Signing in: an email, then the code that was mailed to it.
import { accountApi } from '@pedhi/core/api/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useToast } from '@/src/components/toast';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeStep email={email} onBack={() => setEmail(undefined)} />
  ) : (
    <EmailStep onSent={setEmail} />
  );
}

function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const api = useApi();
  const creating = useSession(({ intent }) => intent === 'create');
  const form = useSchemaForm(accountApi.requestCode.input, { email: '' });

  async function send({ email }: { email: string }): Promise<void> {
    await api.call(accountApi.requestCode, { email });
    onSent(email);
  }

  return (
    <FormScreen
      title={t(creating ? 'emailFirst' : 'signIn')}
      form={form}
      submitLabel={t('sendCode')}
      onSubmit={send}
      askBeforeLeaving={false}
    >
      <Card>
        <TextField
          name="email"
          label={t('common:email')}
          hint={t('emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const toast = useToast();
  const signIn = useSession((session) => session.signIn);
  const form = useSchemaForm(accountApi.signIn.input, { email, code: '' });

  async function verify(input: { email: string; code: string }): Promise<void> {
    const { token, user } = await api.call(accountApi.signIn, input);
    await signIn(token, user);
  }

  async function resend(): Promise<void> {
    await api.call(accountApi.requestCode, { email });
    toast(t('resent'));
  }

  return (
    <FormScreen
      title={t('signIn')}
      onBack={onBack}
      form={form}
      submitLabel={t('signIn')}
      onSubmit={verify}
      askBeforeLeaving={false}
    >
      <Card>
        <TextField
          name="code"
          label={t('code')}
          hint={t('codeHint', { email })}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </Card>
      <Button kind="quiet" label={t('resend')} onPress={resend} />
      <Button kind="quiet" label={t('otherEmail')} onPress={onBack} />
    </FormScreen>
  );
}
