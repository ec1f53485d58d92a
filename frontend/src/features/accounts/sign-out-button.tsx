// Signs this phone out and ends any duty, after a warning if it still holds work that has not been sent.
import { accountApi } from '@pedhi/core/api/accounts';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { SessionContext, useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { countUnsent } from '@/src/sync/entries';
import { endOpenDuties } from '@/src/sync/open-duties';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation(['accounts', 'myDay']);
  const api = useApi();
  const session = use(SessionContext);
  const toast = useToast();
  const { storage } = useDevice();
  const { user, signOut } = useSession((session) => session);
  const [unsent, setUnsent] = useState(0);

  async function leave(): Promise<void> {
    const ends = await endOpenDuties({ storage, api, session, newId: randomUUID, title: t('myDay:endDuty') });
    // With no connection the phone still forgets its token, and the server's copy expires unused.
    await api.call(accountApi.signOut, {}, { timeoutMs: 3000 }).catch(() => {});
    await signOut();
    if (ends.includes('waiting')) toast(t('myDay:endedUnsent'), 'warning');
    else if (ends.length > 0) toast(t('myDay:ended'));
  }

  async function warnOrLeave(): Promise<void> {
    const count = user ? await countUnsent(storage, user.id) : 0;
    if (count > 0) setUnsent(count);
    else await leave();
  }

  return (
    <>
      <Button kind="quiet" icon="log-out-outline" label={t('signOut')} onPress={warnOrLeave} />
      {unsent > 0 && (
        <ConfirmDialog
          danger
          title={t('unsent', { count: unsent })}
          message={t('unsent.message')}
          confirmLabel={t('signOutAnyway')}
          onConfirm={leave}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
