// The short forms of the Account screen: a new name, number or email, and deleting the account.
import { accountApi, refuseAccount, type User } from '@pedhi/core/api/team/accounts';
import { formatPhone } from '@pedhi/core/rules/phone';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refused } from '@/src/api/client';
import { useApi } from '@/src/api/use-api';
import { useWrite } from '@/src/api/use-write';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { PhoneField } from '@/src/components/form/party-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { useLanguage } from '@/src/i18n/use-format';
import { countUnsent } from '@/src/sync/entries';

interface DialogProps {
  user: User;
  onClose: () => void;
}

export function NameDialog({ user, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const write = useWrite();
  const form = useSchemaForm(accountApi.updateAccount.input, { name: user.name });
  return (
    <FormDialog
      title={t('name.change')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(changes) => write(accountApi.updateAccount, changes)}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('common:name')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoFocus
      />
    </FormDialog>
  );
}

export function PhoneDialog({
  user,
  onSent,
  onClose,
}: DialogProps & { onSent: (phone: string) => void }): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const write = useWrite();
  const form = useSchemaForm(accountApi.requestPhoneCode.input, { phone: '' });

  async function send({ phone }: { phone: string }): Promise<void> {
    await api.call(accountApi.requestPhoneCode, { phone });
    onSent(phone);
  }

  return (
    <FormDialog
      title={t(user.phone ? 'phone.change' : 'phone.add')}
      message={t('phone.message')}
      confirmLabel={t('sendCode')}
      form={form}
      onSubmit={send}
      onClose={onClose}
    >
      <PhoneField />
      {!!user.phone && (
        <Button
          compact
          kind="danger"
          label={t('phone.remove', { phone: formatPhone(user.phone) })}
          onPress={() => write(accountApi.removePhone, {}).finally(onClose)}
        />
      )}
    </FormDialog>
  );
}

export function EmailDialog({
  onSent,
  onClose,
}: {
  onSent: (email: string) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  return (
    <FormDialog
      title={t('email.change')}
      message={t('email.message')}
      confirmLabel={t('sendCode')}
      form={useSchemaForm(accountApi.requestEmailCode.input, { email: '' })}
      onSubmit={async ({ email }) => {
        await api.call(accountApi.requestEmailCode, { email });
        onSent(email);
      }}
      onClose={onClose}
    >
      <TextField
        name="email"
        label={t('email.new')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}

export type CodeSentTo = { phone: string } | { email: string };

const codeForm = accountApi.verifyPhone.input.pick({ code: true });

export function CodeDialog({ to, onClose }: { to: CodeSentTo; onClose: () => void }): ReactElement {
  const { t } = useTranslation('accounts');
  const language = useLanguage();
  const write = useWrite();
  const form = useSchemaForm(codeForm, { code: '' });

  async function verify({ code }: { code: string }): Promise<void> {
    const { verified } = await ('phone' in to
      ? write(accountApi.verifyPhone, { ...to, code })
      : write(accountApi.changeEmail, { ...to, code }));
    if (!verified) throw new Refused(400, refuseAccount.wrong_code().toBody(language));
  }

  return (
    <FormDialog
      title={t('enterCode')}
      message={t('codeHint', { to: 'phone' in to ? formatPhone(to.phone) : to.email })}
      confirmLabel={t('phone' in to ? 'phone.verify' : 'email.verify')}
      form={form}
      onSubmit={verify}
      onClose={onClose}
    >
      <TextField name="code" label={t('code')} inputMode="numeric" autoComplete="one-time-code" autoFocus />
    </FormDialog>
  );
}

export function DeleteAccountDialog({ user, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const api = useApi();
  const toast = useToast();
  const { storage } = useDevice();
  const signOut = useSession((session) => session.signOut);
  const form = useSchemaForm(accountApi.deleteAccount.input, { email: '' });
  const [unsent, setUnsent] = useState(0);
  useEffect(() => void countUnsent(storage, user.id).then(setUnsent), [storage, user.id]);

  async function deleteAccount(confirmation: { email: string }): Promise<void> {
    await api.call(accountApi.deleteAccount, confirmation);
    await signOut();
    toast(t('delete.done'));
  }

  return (
    <FormDialog
      danger
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete')}
      form={form}
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Notice tone="warning" title={t('unsent', { count: unsent })} message={t('delete.unsent')} />
      )}
      <TextField
        name="email"
        label={t('common:email')}
        hint={t('delete.confirm', { email: user.email })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
