// Signs this phone out.
import { accountApi } from '@pedhi/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const signOut = useSession((session) => session.signOut);

  async function leave(): Promise<void> {
    // With no connection the phone still forgets its token, and the server's copy expires unused.
    await api.call(accountApi.signOut, {}, { timeoutMs: 3000 }).catch(() => {});
    await signOut();
  }

  return <Button kind="quiet" icon="log-out-outline" label={t('signOut')} onPress={leave} />;
}
