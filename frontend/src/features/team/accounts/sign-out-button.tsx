// Signs this device out and ends any duty, after a warning if it still holds work that has not been sent.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/src/api/use-api';
import { SessionContext, useSession } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { useToast } from '@/src/components/toast';
import { useDevice } from '@/src/device/device';
import { countUnsent, removeAllEntries } from '@/src/sync/entries';
import { endOpenDuties } from '@/src/sync/open-duties';

export function SignOutButton({ everywhere = false }: { everywhere?: boolean }): ReactElement {
  const { t } = useTranslation(['accounts', 'myDay']);
  const api = useApi();
  const session = use(SessionContext);
  const toast = useToast();
  const { storage, isBrowser } = useDevice();
  const { user, signOut } = useSession((session) => session);
  const [unsent, setUnsent] = useState<number>();

  async function leave(): Promise<void> {
    const ends = await endOpenDuties({ storage, api, session, newId: randomUUID, title: t('myDay:endDuty') });
    if (everywhere) await api.call(accountApi.signOutEverywhere, {});
    // With no connection the phone still forgets its token, and the server's copy expires unused.
    else await api.call(accountApi.signOut, {}, { timeoutMs: 3000 }).catch(() => {});
    await signOut();
    // A computer may be shared, and the next person could read whatever stayed.
    if (isBrowser && user) await removeAllEntries(storage, user.id);
    if (ends.includes('waiting')) toast(t('myDay:endedUnsent'), 'warning');
    else if (ends.length > 0) toast(t('myDay:ended'));
  }

  async function warnOrLeave(): Promise<void> {
    const count = user ? await countUnsent(storage, user.id) : 0;
    if (count > 0 || everywhere) setUnsent(count);
    else await leave();
  }

  return (
    <>
      <Button
        kind="quiet"
        icon="log-out-outline"
        label={t(everywhere ? 'everywhere' : 'signOut')}
        onPress={warnOrLeave}
      />
      {unsent !== undefined && (
        <ConfirmDialog
          danger
          title={unsent > 0 ? t('unsent', { count: unsent }) : t('everywhere.title')}
          message={[
            unsent > 0 && t(isBrowser ? 'unsent.deleted' : 'unsent.message'),
            everywhere && t('everywhere.message'),
          ]
            .filter(Boolean)
            .join(' ')}
          confirmLabel={t(unsent > 0 ? 'signOutAnyway' : 'signOut')}
          onConfirm={leave}
          onClose={() => setUnsent(undefined)}
        />
      )}
    </>
  );
}
