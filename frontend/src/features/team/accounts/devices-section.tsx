// Where the user is signed in. Any other device can be signed out from here.
import { accountApi } from '@pedhi/core/api/team/accounts';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemOf, useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ListRow } from '@/src/components/list-row';
import { Loaded } from '@/src/components/read-states';
import { useFormat } from '@/src/i18n/use-format';
import { SignOutButton } from './sign-out-button';

function DeviceRow({
  id,
  deviceName,
  current,
  createdAt,
  lastUsedAt,
}: ItemOf<typeof accountApi.listDevices>): ReactElement {
  const { t } = useTranslation('accounts');
  const format = useFormat();
  const write = useWrite();
  const device = deviceName ?? t('device.unnamed');
  return (
    <ListRow
      icon="phone-portrait"
      tone={current ? 'accent' : 'neutral'}
      title={device}
      subtitle={
        current
          ? t('device.since', { time: format.moment(createdAt) })
          : t('lastUsed', { time: format.moment(lastUsedAt) })
      }
      badges={current && <Badge tone="accent" label={t('device.this')} />}
      trailing={
        !current && (
          <ConfirmButton
            iconOnly
            kind="danger"
            icon="log-out-outline"
            label={t('signOut')}
            spokenLabel={t('device.signOut', { device })}
            title={`${t('device.signOut', { device })}?`}
            message={t('device.signOutMessage')}
            onPress={() => write(accountApi.signOutDevice, { id })}
          />
        )
      }
    />
  );
}

export function DevicesSection(): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Section title={t('devices')}>
      <Loaded read={useList(accountApi.listDevices, { limit: MAX_PAGE_SIZE })}>
        {(devices) => devices.map((device) => <DeviceRow key={device.id} {...device} />)}
      </Loaded>
      <SignOutButton />
      <SignOutButton everywhere />
    </Section>
  );
}
