// One invoice.
import { type Invoice, invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { amountLeft, leftToCredit } from '@pedhi/core/rules/credit';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { InvoicePayments, ShoppersRefund } from '@/src/features/billing/payments/invoice-payments';
import { useFormat } from '@/src/i18n/use-format';
import { BuyerSection } from './bill-parts';
import { Corrections, NextSteps, OtherSteps } from './invoice-actions';
import { InvoiceHead } from './invoice-head';
import { InvoiceItems } from './invoice-items';
import { useReissueForm } from './use-reissue-form';
import { PortalStandingCards } from '@/src/features/office/portal-files/portal-standing';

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
        {!!note && (
          <Fact label={t(invoice.debitedInvoiceId ? 'common:reason' : 'common:note')} value={note} />
        )}
      </Card>
      {order && (
        <ListRow
          icon="cart"
          title={t('forOrders', { count: 1, number: order.number })}
          onPress={opensOrders ? () => router.push(`/order/${order.id}`) : undefined}
        />
      )}
    </Section>
  );
}

function ReissuedAs({ invoice: { reissuedAs } }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('invoices');
  if (!reissuedAs) return null;
  const { id, number } = reissuedAs;
  return (
    <ListRow
      icon="receipt"
      title={t('reissuedAs', { number })}
      onPress={() => router.push(`/invoice/${id}`)}
    />
  );
}

function CreditNotes({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const format = useFormat();
  if (invoice.creditNotes.length === 0) return null;
  return (
    <Section title={t('creditNotes')}>
      {invoice.creditNotes.map(({ id, number, issuedOn, total }) => (
        <ListRow
          key={id}
          icon="arrow-undo"
          tone="warning"
          title={number}
          subtitle={format.day(issuedOn)}
          amount={formatRupees(total)}
          onPress={() => router.push(`/credit-note/${id}`)}
        />
      ))}
    </Section>
  );
}

/** An invoice's debit notes, or a debit note's invoice. */
function Debits({ invoice: { debitNotes, debitedInvoice } }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('creditNotes');
  const format = useFormat();
  const related = debitedInvoice ? [debitedInvoice] : debitNotes;
  if (related.length === 0) return null;
  return (
    <Section title={t(debitedInvoice ? 'addsTo' : 'debits')}>
      {related.map(({ id, number, issuedOn, total }) => (
        <ListRow
          key={id}
          icon={debitedInvoice ? 'receipt' : 'arrow-redo'}
          title={number}
          subtitle={format.day(issuedOn)}
          amount={formatRupees(total)}
          onPress={() => router.push(`/invoice/${id}`)}
        />
      ))}
    </Section>
  );
}

export function InvoiceScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['invoices', 'creditNotes']);
  const read = useRead(invoiceApi.getInvoice, { id });
  const { data } = read;
  const stands =
    !!data &&
    data.status !== 'cancelled' &&
    data.lines.some((line) => leftToCredit(line) + amountLeft(line) > 0);
  const orderCancelled = stands && data.orderStatus === 'cancelled';
  // A cancelled invoice's payments are meant for the invoice that will replace it.
  const toReissue = !!useReissueForm(data);
  const Footer = orderCancelled ? Corrections : NextSteps;
  return (
    <ReadScreen
      title={t(data?.debitedInvoiceId ? 'creditNotes:debit' : 'one')}
      read={read}
      footer={data && <Footer invoice={data} />}
    >
      {(invoice) => (
        <>
          <InvoiceHead invoice={invoice} />
          <ReissuedAs invoice={invoice} />
          <PortalStandingCards id={id} cancelled={invoice.status === 'cancelled'} />
          {orderCancelled && (
            <Notice tone="warning" title={t('orderCancelled')} message={t('orderCancelledHint')} />
          )}
          {!toReissue && <ShoppersRefund invoice={invoice} />}
          {stands && !orderCancelled && <OtherSteps invoice={invoice} />}
          <BuyerSection bill={invoice} />
          <InvoiceItems bill={invoice} />
          <CreditNotes invoice={invoice} />
          <Debits invoice={invoice} />
          <InvoicePayments invoiceId={id} />
          <Details invoice={invoice} />
          {stands && !orderCancelled && <Corrections invoice={invoice} />}
        </>
      )}
    </ReadScreen>
  );
}
