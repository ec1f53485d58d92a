// One order in a list.
import type { OrderSummary } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import type { OrderSource } from '@pedhi/core/rules/order-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/src/components/icon';
import { ListRow } from '@/src/components/list-row';
import type { RowLink } from '@/src/components/list-screen';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { ORDER_TONES, OrderBadges } from './order-badges';

const SOURCE_ICONS: Record<OrderSource, IconName> = {
  field: 'walk',
  store: 'storefront',
  manual: 'cart',
  link: 'link',
};

export function OrderRow({
  order,
  ...link
}: RowLink & { order: OrderSummary; checked?: boolean }): ReactElement {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const trouble = order.failReason
    ? t('deliveryFailed', { reason: order.failReason })
    : order.notices.map(({ kind }) => t(`notice.${kind}`)).join(' · ');
  return (
    <ListRow
      {...link}
      icon={order.standingDay ? 'repeat' : SOURCE_ICONS[order.source]}
      tone={ORDER_TONES[order.status]}
      title={order.customerName}
      subtitle={`${order.number} · ${order.standingDay ? t('forDay', { day: format.day(order.standingDay, 'short') }) : t(`source.${order.source}`)}`}
      amount={formatRupees(order.total)}

      badges={
        <>
          <OrderBadges order={order} />
          <Text type="caption" ink="secondary">
            {format.moment(order.createdAt)}
          </Text>
          {!!trouble && (
            <Text type="caption" ink="warning" numberOfLines={2}>
              {trouble}
            </Text>
          )}
        </>
      }
    />
  );
}
