// One payment.
import { orderApi } from '@pedhi/core/api/orders';
import { paymentApi, type PaymentDetail } from '@pedhi/core/api/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { PaymentBadges } from './payment-row';
import { PaymentUses } from './payment-uses';

function Summary({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const format = useFormat();
  return (
    <Card lead gap="sm">
      <Row wrap>
        <PaymentBadges payment={payment} />
      </Row>
      <Text type="display">{formatRupees(payment.amount)}</Text>
      <Divider />
      <Fact label={t('method')} value={t(`common:method.${payment.method}`)} />
      <Fact label={t('common:date')} value={format.moment(payment.at)} />
      {!!payment.reference && <Fact label={t('reference')} value={payment.reference} />}
      {!!payment.collectedByName && <Fact label={t('collectedBy')} value={payment.collectedByName} />}
      {!!payment.note && <Fact label={t('common:note')} value={payment.note} />}
    </Card>
  );
}

function RelatedRecords({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const can = useCan();
  const { customerId, orderId, orderNumber, invoiceId, invoiceNumber } = payment;
  const amongUses = payment.allocations.some((use) => use.invoiceId === invoiceId);
  return (
    <Column gap="sm">
      <ListRow
        avatar
        title={payment.customerName ?? t('unknownPayer')}
        subtitle={t('common:customer')}
        onPress={customerId ? () => router.push(`/customer/${customerId}`) : undefined}
      />
      {!!orderNumber && (
        <ListRow
          icon="cart"
          title={orderNumber}
          subtitle={t('forOrder')}
          onPress={can(orderApi.getOrder) ? () => router.push(`/order/${orderId}`) : undefined}
        />
      )}
      {!!invoiceNumber && !amongUses && (
        <ListRow
          icon="receipt"
          title={invoiceNumber}
          subtitle={t('forInvoice')}
          onPress={can('invoices.manage') ? () => router.push(`/invoice/${invoiceId}`) : undefined}
        />
      )}
    </Column>
  );
}

export function PaymentScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <ReadScreen title={t('one')} read={useRead(paymentApi.getPayment, { id })}>
      {(payment) => (
        <>
          <Summary payment={payment} />
          <RelatedRecords payment={payment} />
          {payment.status === 'captured' && <PaymentUses payment={payment} />}
        </>
      )}
    </ReadScreen>
  );
}
