// What came of an approved request: a replacement order, or a credit note and the way to the refund.
import { returnApi, type ReturnDetail } from '@pedhi/core/api/store/returns';
import { formatRupees } from '@pedhi/core/rules/money';
import { isSwap } from '@pedhi/core/rules/returns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { InvoiceWantedRow } from '@/src/features/billing/invoices/invoice-wanted-row';
import { ORDER_TONES } from '@/src/features/selling/orders/order-badges';
import { RefundRow } from '@/src/features/billing/payments/refund-row';
import { CarrierCashRow } from '@/src/features/billing/payments/carrier-cash';

function Replacement({
  request,
  order,
}: {
  request: ReturnDetail;
  order: NonNullable<ReturnDetail['replacement']>;
}): ReactElement {
  const { t } = useTranslation(['returns', 'orders']);
  const write = useWrite();
  const { id, number, status } = order;
  return (
    <Column gap="sm">
      <ListRow
        icon="swap-horizontal"
        title={t('replacement', { number })}
        subtitle={t(
          isSwap(request) ? 'swapOrderHint' : status === 'draft' ? 'replacementShort' : 'replacementHint',
        )}
        badges={<Badge label={t(`orders:status.${status}`)} tone={ORDER_TONES[status]} />}
        onPress={() =>
          router.push(status === 'draft' || status === 'cancelled' ? `/order/${id}` : `/shipment/${id}`)
        }
      />
      {status === 'cancelled' && (
        <ConfirmButton
          label={t('creditInstead')}
          title={t('creditInstead.title')}
          message={t('creditInstead.message')}
          onPress={() => write(returnApi.creditExchange, { id: request.id })}
        />
      )}
    </Column>
  );
}

export function ReturnOutcome({ request }: { request: ReturnDetail }): ReactElement | null {
  const { t } = useTranslation('returns');
  const mayInvoice = useCan()('invoices.manage');
  const { status, replacement, creditNote, orderToInvoice, refundDue, withCarrier, customerId } = request;
  const sent = replacement && <Replacement request={request} order={replacement} />;
  const wasCredited = replacement ? isSwap(request) : status === 'completed';
  if (!wasCredited || !(creditNote || orderToInvoice || refundDue > 0)) return sent;
  return (
    <Column gap="sm">
      {sent}
      {creditNote && (
        <ListRow
          icon="receipt"
          title={t('creditNote')}
          subtitle={creditNote.number}
          amount={formatRupees(creditNote.total)}
          onPress={mayInvoice ? () => router.push(`/credit-note/${creditNote.id}`) : undefined}
        />
      )}
      {!!orderToInvoice && <InvoiceWantedRow orderId={orderToInvoice} why={t('invoiceFirst')} />}
      {withCarrier > 0 ? (
        <CarrierCashRow customerId={customerId} withCarrier={withCarrier} owedBack={refundDue} />
      ) : (
        refundDue > 0 && !orderToInvoice && <RefundRow customerId={customerId} amount={refundDue} />
      )}
    </Column>
  );
}
