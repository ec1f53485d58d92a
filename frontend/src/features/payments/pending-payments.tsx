// A customer's cheques and transfers that wait to be marked received, so that none is recorded a second time.
import { paymentApi } from '@pedhi/core/api/payments';
import { paymentAllows } from '@pedhi/core/rules/payment-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Section } from '@/src/components/card';
import { Text } from '@/src/components/text';
import { CustomersPaymentRow } from './payment-row';

export function PendingPayments({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('payments');
  const pending = useList(paymentApi.listPayments, { customerId, status: 'pending' }).data;
  const toSettle = pending?.filter((payment) => paymentAllows(payment, 'settle'));
  if (!toSettle?.length) return null;
  return (
    <Section title={t('alreadyPending')}>
      {toSettle.map((payment) => (
        <CustomersPaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => router.replace(`/payment/${payment.id}`)}
        />
      ))}
      <Text type="caption" ink="warning">
        {t('alreadyPendingHint')}
      </Text>
    </Section>
  );
}
