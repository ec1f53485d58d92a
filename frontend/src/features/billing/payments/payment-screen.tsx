// One payment.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi, type PaymentDetail } from '@pedhi/core/api/billing/payments';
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
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { OpenCardLink } from '@/src/features/billing/card-links/open-card-link';
import { useFormat } from '@/src/i18n/use-format';
import { ChequeActions } from './cheque-actions';
import { PaymentActions, useNextAction } from './payment-actions';
import { PaymentBadges, useMethodName } from './payment-row';
import { PaymentUses } from './payment-uses';
import { QueuedPaymentScreen, useQueuedPayments } from './queued-payments';

function Summary({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation(['payments', 'collecting', 'common']);
  const format = useFormat();
  const methodName = useMethodName();
  return (
    <Card lead gap="sm">
      <Row wrap>
        <PaymentBadges payment={payment} />
      </Row>
      <Text type="display">{formatRupees(payment.amount)}</Text>
      <Divider />
      <Fact label={t('method')} value={methodName(payment)} />
      <Fact label={t('common:date')} value={format.moment(payment.at)} />
      {!!payment.decidedAt && payment.decidedAt !== payment.at && (
        <Fact
          label={t(
            payment.bouncedAt
              ? 'collecting:stage.bounced'
              : payment.failure
                ? `failure.${payment.failure}`
                : 'settledAt',
          )}
          value={format.moment(payment.decidedAt)}
        />
      )}
      {!!payment.gatewayRef && <Fact label={t('gatewayRef')} value={payment.gatewayRef} />}
      {!!payment.reference && (
        <Fact label={t(payment.cheque ? 'chequeNumber' : 'reference')} value={payment.reference} />
      )}
      {!!payment.chequeBank && <Fact label={t('collecting:chequeBank')} value={payment.chequeBank} />}
      {!!payment.chequeDate && (
        <Fact label={t('collecting:chequeDate')} value={format.day(payment.chequeDate)} />
      )}
      {payment.bounceCharge > 0 && (
        <Fact label={t('collecting:charge')} value={formatRupees(payment.bounceCharge)} />
      )}
      {!!payment.collectedByName && (
        <Fact
          label={t(payment.method === 'card_link' ? 'sentBy' : 'collectedBy')}
          value={payment.collectedByName}
        />
      )}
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
        avatar={!!customerId}
        icon="help"
        tone="neutral"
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

/** Why the money is not in the books. */
function Explanation({ payment }: { payment: PaymentDetail }): ReactElement | null {
  const { t } = useTranslation(['payments', 'collecting']);
  const { status, failure, failReason, link, handedIn, cheque } = payment;
  if (status === 'captured') return null;
  if (link && link.reportedAmount !== null)
    return <Notice tone="danger" message={t('wrongAmount', { amount: formatRupees(link.reportedAmount) })} />;
  if (failure)
    return (
      <Notice
        tone="danger"
        title={failReason ?? undefined}
        message={t(payment.bouncedAt ? 'collecting:bouncedHint' : `failure.${failure}.hint`)}
      />
    );
  if (link) return <OpenCardLink link={link} />;
  return (
    <Notice
      tone="warning"
      message={t(handedIn ? 'waiting.handedIn' : cheque ? 'waiting.cheque' : 'waiting.transfer')}
    />
  );
}

function SavedPaymentScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('payments');
  const read = useRead(paymentApi.getPayment, { id });
  return (
    <ReadScreen title={t('one')} read={read} footer={useNextAction(read.data)}>
      {(payment) => (
        <>
          <Summary payment={payment} />
          <Explanation payment={payment} />
          <RelatedRecords payment={payment} />
          {payment.status === 'captured' && <PaymentUses payment={payment} />}
          {payment.cheque && <ChequeActions payment={payment} />}
          <PaymentActions payment={payment} />
        </>
      )}
    </ReadScreen>
  );
}

export function PaymentScreen({ id }: { id: string }): ReactElement {
  const queued = useQueuedPayments().find((payment) => payment.id === id && payment.state !== 'landed');
  return queued ? <QueuedPaymentScreen payment={queued} /> : <SavedPaymentScreen id={id} />;
}
