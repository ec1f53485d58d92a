// The apps a business can have. Everyone may look; the Owner installs and uninstalls.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { APP_KEYS, type AppKey } from '@pedhi/core/rules/apps';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Icon, IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { APPS } from './apps';

export function AppShopScreen(): ReactElement {
  const { t } = useTranslation(['appShop', 'navigation']);
  const { apps } = useMember().business;
  const can = useCan();
  const [cameWithNone] = useState(apps.length === 0);
  return (
    <Screen
      title={t('navigation:app-shop')}
      subtitle={t(can(businessApi.installApp) ? 'intro' : 'ownerOnly')}
      footer={
        cameWithNone &&
        apps.length > 0 && <Button label={t('continue')} onPress={() => router.dismissTo('/')} />
      }
    >
      {APP_KEYS.map((appKey) => (
        <AppCard key={appKey} appKey={appKey} installed={apps.includes(appKey)} />
      ))}
    </Screen>
  );
}

interface AppProps {
  appKey: AppKey;
  installed: boolean;
}

function AppCard({ appKey, installed }: AppProps): ReactElement {
  const { t } = useTranslation(['appShop', 'common']);
  const can = useCan();
  const { icon, tone } = APPS[appKey];
  return (
    <Card>
      <Row gap="md">
        <IconDisc name={icon} tone={tone} size={48} />
        <Column gap="none" grow>
          <Text type="heading" role="heading" aria-level={2}>
            {t(`common:app.${appKey}`)}
          </Text>
          <Text type="caption" ink="secondary">
            {t(`${appKey}.for`)}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        {([1, 2, 3] as const).map((point) => (
          <Row key={point} align="flex-start">
            <Icon name="checkmark" size={16} ink={tone} />
            <Text>{t(`${appKey}.${point}`)}</Text>
          </Row>
        ))}
      </Column>
      <Row spread wrap>
        <Badge label={t(installed ? 'installed' : 'notInstalled')} tone={installed ? 'accent' : 'neutral'} />
        {can(businessApi.installApp) && <InstallButton appKey={appKey} installed={installed} />}
      </Row>
    </Card>
  );
}

function InstallButton({ appKey, installed }: AppProps): ReactElement {
  const { t } = useTranslation(['appShop', 'common']);
  const write = useWrite();
  const business = useRead(businessApi.getBusiness, {});
  const app = t(`common:app.${appKey}`);

  async function switchApp(): Promise<void> {
    await write(installed ? businessApi.uninstallApp : businessApi.installApp, { appKey });
    // Awaited so that the button spins until the menus have changed too.
    await business.refresh();
  }

  return installed ? (
    <ConfirmButton
      compact
      kind="quiet"
      label={t('uninstall')}
      spokenLabel={t('uninstallApp', { app })}
      title={t('uninstallTitle', { app })}
      message={t(appKey === 'ecommerce' ? 'uninstallStoreMessage' : 'uninstallMessage')}
      onPress={switchApp}
    />
  ) : (
    <Button
      compact
      icon="download-outline"
      label={t('install')}
      spokenLabel={t('installApp', { app })}
      onPress={switchApp}
    />
  );
}
