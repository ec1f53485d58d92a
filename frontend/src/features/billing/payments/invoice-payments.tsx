// The payments that name an invoice or went to it, for the invoice's own screen.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { sumBy } from '@pedhi/core/rules/exact';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { CustomersPaymentRow } from './payment-row';
import { RefundRow } from './refund-row';

export function InvoicePayments({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const { t } = useTranslation('payments');
  const list = useList(paymentApi.listPayments, { invoiceId });
  if (!list.data?.length) return null;
  return (
    <Section title={t('title')}>
      {list.data.map((payment) => (
        <CustomersPaymentRow
          key={payment.id}
          payment={payment}
          onPress={() => router.push(`/payment/${payment.id}`)}
        />
      ))}
      {list.hasMore && <Button kind="quiet" label={t('showMore')} onPress={list.loadMore} />}
    </Section>
  );
}

/** What a shopper paid beyond this invoice. */
export function ShoppersRefund({ invoice: { id, customerId } }: { invoice: Invoice }): ReactElement | null {
  const payments = useList(paymentApi.listPayments, { invoiceId: id }).data ?? [];
  const amount = sumBy(payments, ({ refundDue, unallocated }) => (refundDue ? unallocated : 0));
  return amount > 0 ? <RefundRow customerId={customerId} amount={amount} /> : null;
}
