// Says what will happen to a card link before it is asked for, or why none can be sent.
import { cardLinkApi } from '@pedhi/core/api/billing/card-links';
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/src/api/use-api';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';

export function CardLinkAdvice({ customer }: { customer: Customer | undefined }): ReactElement | null {
  const { t } = useTranslation('cardLinks');
  const can = useCan();
  const online = useOnline();
  const settings = useRead(cardLinkApi.getCardSettings, {}).data;
  if (!online) return <Notice tone="warning" icon="cloud-offline" message={t('offline')} />;
  if (settings?.ready === false) {
    return (
      <Notice
        tone="warning"
        title={t('notSetUp')}
        message={t(settings.serverHasGateway ? 'noKey' : 'noServerGateway')}
      >
        {settings.serverHasGateway && can(cardLinkApi.saveMerchantKey) && (
          <Button compact kind="second" label={t('setUp')} onPress={() => router.push('/card-settings')} />
        )}
      </Notice>
    );
  }
  if (!settings || !customer) return null;
  return (
    <Notice message={customer.phone ? t('goesTo', { phone: formatPhone(customer.phone) }) : t('noPhone')} />
  );
}
