// Offers a passkey on Home after a sign-in by code, until it is taken or declined.
import { passkeyApi } from '@pedhi/core/api/team/passkeys';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { CACHE_SHELVES } from '@/src/auth/session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import type { Storage } from '@/src/device/storage';
import { AddPasskeyButton } from './passkey-buttons';

const SHELF = `${CACHE_SHELVES}offers`;
const KEY = 'passkey';

export function planPasskeyOffer(storage: Storage): Promise<void> {
  return storage.put(SHELF, [{ key: KEY, value: 'due' }]);
}

export function PasskeyOffer(): ReactElement | null {
  const { t } = useTranslation(['accounts', 'common']);
  const { storage, passkeys } = useDevice();
  const [due, setDue] = useState(false);
  const held = useList(passkeyApi.listPasskeys, {}, { enabled: due });
  useEffect(() => {
    if (passkeys.supported) void storage.get(SHELF, KEY).then((planned) => setDue(planned !== null));
  }, [storage, passkeys]);

  function decline(): Promise<void> {
    setDue(false);
    return storage.remove(SHELF, [KEY]);
  }

  if (!due || held.data?.length !== 0) return null;
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text type="strong">{t('passkey.offer')}</Text>
        <Text ink="secondary">{t('passkey.hint')}</Text>
      </Column>
      <Row wrap>
        <Button compact grow kind="quiet" label={t('common:notNow')} onPress={decline} />
        <AddPasskeyButton grow />
      </Row>
    </Card>
  );
}
