// The payments that name an invoice or went to it, for the invoice's own screen.
import { paymentApi } from '@pedhi/core/api/payments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { useFormat } from '@/src/i18n/use-format';
import { useMethodName, usePaymentRow } from './payment-row';

export function InvoicePayments({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const { t } = useTranslation('payments');
  const methodName = useMethodName();
  const format = useFormat();
  const rowOf = usePaymentRow();
  const list = useList(paymentApi.listPayments, { invoiceId });
  if (!list.data?.length) return null;
  return (
    <Section title={t('title')}>
      {list.data.map((payment) => (
        <ListRow
          key={payment.id}
          {...rowOf(payment)}
          title={methodName(payment)}
          subtitle={format.moment(payment.at)}
          onPress={() => router.push(`/payment/${payment.id}`)}
        />
      ))}
      {list.hasMore && <Button kind="quiet" label={t('showMore')} onPress={list.loadMore} />}
    </Section>
  );
}
