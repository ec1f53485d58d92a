// The user's passkeys, each of which can be removed.
import { passkeyApi } from '@pedhi/core/api/team/passkeys';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';
import { AddPasskeyButton } from './passkey-buttons';

export function PasskeysSection(): ReactElement {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const write = useWrite();
  const { supported } = useDevice().passkeys;
  const held = useList(passkeyApi.listPasskeys, {});
  return (
    <Section title={t('passkeys')}>
      <Text ink="secondary">{t(supported ? 'passkey.hint' : 'passkey.unsupported')}</Text>
      {held.data?.map(({ id, deviceName, createdAt, lastUsedAt }) => (
        <ListRow
          key={id}
          icon="finger-print"
          title={t('passkey.madeOn', { device: deviceName ?? t('device.unnamed') })}
          subtitle={t(lastUsedAt ? 'lastUsed' : 'addedOn', { time: format.moment(lastUsedAt ?? createdAt) })}
          trailing={
            <ConfirmButton
              iconOnly
              kind="danger"
              icon="trash-outline"
              label={t('passkey.remove')}
              title={t('passkey.removeTitle')}
              message={t('passkey.removeMessage')}
              onPress={() => write(passkeyApi.removePasskey, { id })}
            />
          }
        />
      ))}
      <AddPasskeyButton />
    </Section>
  );
}
