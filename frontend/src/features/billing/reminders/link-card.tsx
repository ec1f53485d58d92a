// A customer's private link: what it lets them do, and sharing or withdrawing it.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { DISTRIBUTION, hasApp } from '@pedhi/core/rules/apps';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';

export function LinkCard({ id, url }: { id: string; url: string | null }): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const can = useCan();
  const { files } = useDevice();
  const { apps, tradeFeatures } = useMember().business;
  const { archived, guest } = useCustomer(id).data ?? {};
  const couldOrder = hasApp(apps, DISTRIBUTION) && !guest;
  const orders = couldOrder && tradeFeatures.includes('link_orders');
  if (archived) return <Notice tone="neutral" icon="archive" message={t('linkArchived')} />;
  return (
    <>
      <Card lead>
        <Text type="heading">{t('link')}</Text>
        <Text ink="secondary">{t(orders ? 'linkOrdersHint' : 'linkHint')}</Text>
        {!!url && (
          <Text type="caption" ink="accent" selectable>
            {url}
          </Text>
        )}
        <Button
          icon="share-social-outline"
          label={t('shareLink')}
          onPress={async () => files.shareText((await write(reminderApi.makeCustomerLink, { id })).url)}
        />
        {!!url && (
          <>
            <Button kind="second" icon="open-outline" label={t('openLink')} onPress={() => openURL(url)} />
            <ConfirmButton
              kind="danger"
              label={t('withdraw')}
              title={t('withdraw.title')}
              message={t('withdraw.message')}
              onPress={() => write(reminderApi.withdrawCustomerLink, { id })}
            />
          </>
        )}
      </Card>
      {couldOrder && !orders && (
        <Notice tone="neutral" icon="cart" message={t('linkTakesNoOrders')}>
          {can('business.manage') && (
            <Button
              compact
              kind="second"
              label={t('linkSettings')}
              onPress={() => router.push('/settings')}
            />
          )}
        </Notice>
      )}
    </>
  );
}
