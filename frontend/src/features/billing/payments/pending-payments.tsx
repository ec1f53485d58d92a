// A customer's open card links, and the cheques and transfers that wait to be marked received, so that none is doubled.
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { Text } from '@/src/components/text';
import { CustomersPaymentRow } from './payment-row';

export function PendingPayments({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('payments');
  const settles = useCan()(paymentApi.settlePayment);
  const pending = useList(paymentApi.listPayments, { customerId, status: 'pending' }).data ?? [];
  const shown = pending.filter(({ method }) => settles || method === 'card_link');
  const links = shown.filter(({ method }) => method === 'card_link');
  if (shown.length === 0) return null;
  return (
    <Section title={t('alreadyPending')}>
      {shown.map((payment) => (
        <CustomersPaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => router.replace(`/payment/${payment.id}`)}
        />
      ))}
      {links.length < shown.length && (
        <Text type="caption" ink="warning">
          {t('alreadyPendingHint')}
        </Text>
      )}
      {links.length > 0 && (
        <Text type="caption" ink="secondary">
          {t('openLinksHint')}
        </Text>
      )}
    </Section>
  );
}
