// How a payment and its state read in a list.
import type { ListedPayment, Payment } from '@pedhi/core/api/billing/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import type { PaymentMethod, PaymentStatus } from '@pedhi/core/rules/payment-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  upi: 'qr-code',
  card_link: 'card',
  bank: 'business',
};

const TONES: Record<PaymentStatus, Tone> = { pending: 'warning', captured: 'accent', failed: 'danger' };

export function PaymentBadges({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('payments');
  const { status, failure, handedIn, unallocated, held, refundDue } = payment;
  const unused = held ? 'badge.held' : refundDue ? 'badge.refundDue' : 'badge.advance';
  return (
    <>
      <Badge label={t(failure ? `failure.${failure}` : `status.${status}`)} tone={TONES[status]} />
      {handedIn && status === 'pending' && <Badge label={t('badge.handedIn')} tone="violet" />}
      {unallocated > 0 && (
        <Badge
          label={t(unused, { amount: formatRupees(unallocated) })}
          tone={refundDue ? 'warning' : 'info'}
        />
      )}
    </>
  );
}

export function useMethodName(): (payment: { method: PaymentMethod; cheque?: boolean }) => string {
  const { t } = useTranslation(['payments', 'common']);
  return ({ method, cheque }) => t(cheque ? 'cheque' : `common:method.${method}`);
}

export function usePaymentRow(): (payment: ListedPayment) => ListRowProps {
  const { t } = useTranslation('payments');
  const methodName = useMethodName();
  const format = useFormat();
  return (payment) => ({
    icon: METHOD_ICONS[payment.method],
    tone: TONES[payment.status],
    title: payment.customerName ?? t('unknownPayer'),
    subtitle: `${methodName(payment)} · ${format.moment(payment.at)}`,
    amount: formatRupees(payment.amount),
    amountInk: payment.status === 'failed' ? 'faint' : TONES[payment.status],
    badges: <PaymentBadges payment={payment} />,
  });
}

/** For a screen that has already said whose payment it is. */
export function CustomersPaymentRow({
  payment,
  onPress,
}: {
  payment: ListedPayment;
  onPress: () => void;
}): ReactElement {
  const methodName = useMethodName();
  const format = useFormat();
  const rowOf = usePaymentRow();
  return (
    <ListRow
      {...rowOf(payment)}
      title={methodName(payment)}
      subtitle={format.moment(payment.at)}
      onPress={onPress}
    />
  );
}
