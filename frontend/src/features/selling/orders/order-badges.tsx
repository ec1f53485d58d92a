// An order's state, and whether it is invoiced and paid.
import type { OrderSummary } from '@pedhi/core/api/selling/orders';
import type { OrderStatus } from '@pedhi/core/rules/order-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { Tone } from '@/src/theme/tokens';

export const ORDER_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'warning',
  scheduled: 'violet',
  out_for_delivery: 'info',
  delivered: 'accent',
  cancelled: 'danger',
  returned: 'neutral',
};

export function OrderBadges({ order: { status, invoiceStatus } }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <>
      <Badge label={t(`status.${status}`)} tone={ORDER_TONES[status]} />
      {invoiceStatus && invoiceStatus !== 'cancelled' && status !== 'returned' && (
        <Badge label={t(`billing.${invoiceStatus}`)} tone={invoiceStatus === 'paid' ? 'accent' : 'neutral'} />
      )}
    </>
  );
}
