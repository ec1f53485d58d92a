// One invoice.
import { type Invoice, invoiceApi } from '@pedhi/core/api/invoices';
import { orderApi } from '@pedhi/core/api/orders';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { InvoicePayments } from '@/src/features/payments/invoice-payments';
import { useFormat } from '@/src/i18n/use-format';
import { BuyerSection, ItemsSection } from './bill-parts';
import { CancelInvoiceButton } from './cancel-invoice-button';
import { InvoiceHead } from './invoice-head';

function Details({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const format = useFormat();
  const opensOrders = useCan()(orderApi.getOrder);
  const { shipTo, note, placeOfSupply } = invoice;
  const order = invoice.orders.find(({ id }) => id === invoice.orderId);
  return (
    <Section title={t('details')}>
      <Card gap="sm">
        <Fact label={t('placeOfSupply')} value={format.state(placeOfSupply)} />
        {shipTo && <Fact label={t('shipTo')} value={`${shipTo.name}, ${shipTo.address}`} />}
        {!!note && <Fact label={t('common:note')} value={note} />}
      </Card>
      {order && (
        <ListRow
          icon="cart"
          title={t('forOrder', { number: order.number })}
          onPress={opensOrders ? () => router.push(`/order/${order.id}`) : undefined}
        />
      )}
    </Section>
  );
}

function Corrections({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <Row wrap>
      <CancelInvoiceButton invoice={invoice} />
    </Row>
  );
}

function NextSteps({ invoice: { id, customerId } }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <Button
      icon="wallet-outline"
      label={t('recordPayment')}
      onPress={() => router.push({ pathname: '/payment/new', params: { customerId, invoiceId: id } })}
    />
  );
}

export function InvoiceScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const read = useRead(invoiceApi.getInvoice, { id });
  const { data } = read;
  const stands = !!data && data.status !== 'cancelled';
  const orderCancelled = stands && data.orderStatus === 'cancelled';
  return (
    <ReadScreen
      title={t('one')}
      read={read}
      footer={
        orderCancelled ? (
          <Corrections invoice={data} />
        ) : (
          data && amountDue(data) > 0 && <NextSteps invoice={data} />
        )
      }
    >
      {(invoice) => (
        <>
          <InvoiceHead invoice={invoice} />
          {orderCancelled && (
            <Notice tone="warning" title={t('orderCancelled')} message={t('orderCancelledHint')} />
          )}
          <BuyerSection bill={invoice} />
          <ItemsSection bill={invoice} />
          <InvoicePayments invoiceId={id} />
          <Details invoice={invoice} />
          {stands && !orderCancelled && <Corrections invoice={invoice} />}
        </>
      )}
    </ReadScreen>
  );
}
