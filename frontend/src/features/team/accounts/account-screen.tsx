// The user's own account, which is the same in every business and needs none.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useSession } from '@/src/auth/use-session';
import { IconButton } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Screen } from '@/src/components/screen';
import { PasskeysSection } from '@/src/features/team/passkeys/passkeys-section';
import {
  CodeDialog,
  type CodeSentTo,
  DeleteAccountDialog,
  EmailDialog,
  NameDialog,
  PhoneDialog,
} from './account-dialogs';
import { DevicesSection } from './devices-section';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { user, remember } = useSession((session) => session);
  const [dialog, setDialog] = useState<'name' | 'email' | 'phone' | 'delete'>();
  const [sentTo, setSentTo] = useState<CodeSentTo>();
  const latest = useRead(accountApi.getAccount, {}, { enabled: user !== null }).data;
  useEffect(() => {
    if (latest) void remember({ user: latest });
  }, [latest, remember]);

  if (!user) return null;
  const close = (): void => setDialog(undefined);
  return (
    <Screen title={t('account')}>
      <Column gap="sm">
        <ListRow
          avatar
          title={user.name}
          subtitle={user.email}
          trailing={<IconButton icon="pencil" label={t('name.change')} onPress={() => setDialog('name')} />}
        />
        <ListRow icon="mail" tone="violet" title={t('email.change')} onPress={() => setDialog('email')} />
        <ListRow
          icon="call"
          tone="info"
          title={user.phone ? formatPhone(user.phone) : t('phone.add')}
          subtitle={t(user.phone ? 'phone.verified' : 'phone.hint')}
          onPress={() => setDialog('phone')}
        />
      </Column>
      <PasskeysSection />
      <DevicesSection />
      <Section title={t('yourData')}>
        <ListRow
          icon="lock-closed"
          tone="violet"
          title={t('privacy')}
          subtitle={t('privacy.hint')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow icon="trash" tone="danger" title={t('delete')} onPress={() => setDialog('delete')} />
      </Section>
      {dialog === 'name' && <NameDialog user={user} onClose={close} />}
      {dialog === 'phone' && (
        <PhoneDialog user={user} onSent={(phone) => setSentTo({ phone })} onClose={close} />
      )}
      {dialog === 'email' && <EmailDialog onSent={(email) => setSentTo({ email })} onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog user={user} onClose={close} />}
      {!dialog && sentTo && <CodeDialog to={sentTo} onClose={() => setSentTo(undefined)} />}
    </Screen>
  );
}
