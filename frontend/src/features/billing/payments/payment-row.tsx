// How a payment and its state read in a list.
import type { ListedPayment, Payment } from '@pedhi/core/api/billing/payments';
import { chequeStage } from '@pedhi/core/rules/cheques';
import { formatRupees } from '@pedhi/core/rules/money';
import type { PaymentMethod, PaymentStatus } from '@pedhi/core/rules/payment-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { today, useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  upi: 'qr-code',
  card_link: 'card',
  bank: 'business',
};

const TONES: Record<PaymentStatus, Tone> = { pending: 'warning', captured: 'accent', failed: 'danger' };

export function PaymentBadges({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation(['payments', 'collecting']);
  const stage = payment.cheque && chequeStage(payment, today());
  const { status, failure, handedIn, unallocated, held, refundDue } = payment;
  const unused = held ? 'badge.held' : refundDue ? 'badge.refundDue' : 'badge.advance';
  return (
    <>
      <Badge
        label={t(
          stage === 'bounced'
            ? 'collecting:stage.bounced'
            : failure
              ? `failure.${failure}`
              : `status.${status}`,
        )}
        tone={TONES[status]}
      />
      {(stage === 'post_dated' || stage === 'deposited') && (
        <Badge label={t(`collecting:stage.${stage}`)} tone="info" />
      )}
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

interface Way {
  method: PaymentMethod;
  cheque?: boolean;
}

export function useMethodName(): (payment: Way & { parts?: unknown[] }) => string {
  const { t } = useTranslation('common');
  return ({ method, cheque, parts }) => t(`method.${parts ? 'split' : cheque ? 'cheque' : method}`);
}

/** "Cash ₹200 + UPI ₹300". */
export function usePartsText(): (parts: (Way & { amount: number })[]) => string {
  const methodName = useMethodName();
  return (parts) => parts.map((part) => `${methodName(part)} ${formatRupees(part.amount)}`).join(' + ');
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
