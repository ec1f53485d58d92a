// What stands in a parcel's way: money not yet seen, a missing invoice, and earlier tries that came back.
import { paymentApi } from '@pedhi/core/api/billing/payments';
import type { ParcelDetail } from '@pedhi/core/api/store/shipments';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { InvoiceWantedRow } from '@/src/features/billing/invoices/invoice-wanted-row';
import { useFormat } from '@/src/i18n/use-format';
import { CarrierCashRow } from '@/src/features/billing/payments/carrier-cash';
import { awaitsPayment, stageOf } from './parcel-badges';

function AwaitedMoney({ parcel: { id, customerId, payBy } }: { parcel: ParcelDetail }): ReactElement {
  const { t } = useTranslation('shipments');
  const enabled = useCan()('payments.manage');
  const pending = useList(paymentApi.listPayments, { customerId, status: 'pending' }, { enabled });
  const payment = pending.data?.find(({ orderId }) => orderId === id);
  return (
    <Notice tone="warning" message={t(payBy === 'upi' ? 'awaitsUpi' : 'awaitsCard')}>
      {payment && (
        <Button
          compact
          kind="quiet"
          label={t('openPayment')}
          onPress={() => router.push(`/payment/${payment.id}`)}
        />
      )}
    </Notice>
  );
}

export function ParcelNotices({ parcel }: { parcel: ParcelDetail }): ReactElement {
  const { t } = useTranslation('shipments');
  const format = useFormat();
  const { id, orderStatus, shipment, invoiceId, replacesOrderId } = parcel;
  const stage = stageOf(parcel);
  return (
    <>
      {!stage && (
        <Notice
          message={t(orderStatus === 'draft' || orderStatus === 'cancelled' ? 'notPackable' : 'withOwnStaff')}
        />
      )}
      {stage && awaitsPayment(parcel) && <AwaitedMoney parcel={parcel} />}
      {parcel.withCarrier > 0 && <CarrierCashRow {...parcel} />}
      {shipment && !invoiceId && !replacesOrderId && orderStatus !== 'returned' && (
        <InvoiceWantedRow orderId={id} why={t('invoiceDue')} />
      )}
      {parcel.cameBack.map(({ at, carrier, reason }) => (
        <Notice
          key={at}
          tone="warning"
          icon="arrow-undo"
          title={t('cameBack', { carrier, time: format.moment(at) })}
          message={reason}
        />
      ))}
    </>
  );
}
