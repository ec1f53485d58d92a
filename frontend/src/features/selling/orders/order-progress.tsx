// How far an order has got, and each try at delivering it.
import type { DeliveryTry, Order } from '@pedhi/core/api/selling/orders';
import { ORDER_PROGRESS } from '@pedhi/core/rules/order-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { Steps } from '@/src/components/steps';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

const TRY_TONES: Record<DeliveryTry['status'] | 'withdrawn', Tone> = {
  scheduled: 'info',
  delivered: 'accent',
  approved: 'accent',
  failed: 'danger',
  withdrawn: 'neutral',
};

/** The delivery that is under way or has succeeded. */
export function liveDelivery({ deliveries }: Order): DeliveryTry | undefined {
  return deliveries.find(({ status, withdrawn }) => status !== 'failed' && !withdrawn);
}

export function OrderProgress({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const format = useFormat();
  if (order.status === 'cancelled') return null;
  const reached = ORDER_PROGRESS.indexOf(order.status === 'returned' ? 'delivered' : order.status);
  const delivery = liveDelivery(order);
  const captions: Partial<Record<Order['status'], string | null>> = {
    draft: [format.moment(order.createdAt), order.createdByName].filter(Boolean).join(' · '),
    scheduled: delivery && format.day(delivery.scheduledFor, 'weekday'),
    delivered: order.deliveredAt && format.moment(order.deliveredAt),
  };
  return (
    <Section title={t('progress')}>
      <Steps
        steps={ORDER_PROGRESS.map((step, index) => ({
          label: t(`step.${step}`),
          caption: captions[step],
          done: index <= reached,
        }))}
      />
    </Section>
  );
}

export function DeliveryTries({ tries }: { tries: DeliveryTry[] }): ReactElement | null {
  const { t } = useTranslation('orders');
  const format = useFormat();
  if (tries.length === 0) return null;
  return (
    <Section title={t('deliveries')}>
      {tries.map(({ id, status, withdrawn, scheduledFor, assigneeName, failReason }) => (
        <ListRow
          key={id}
          icon="car"
          tone={TRY_TONES[withdrawn ? 'withdrawn' : status]}
          title={t(`try.${withdrawn ? 'withdrawn' : status}`)}
          subtitle={[format.day(scheduledFor, 'weekday'), assigneeName].filter(Boolean).join(' · ')}
          badges={failReason && <Text ink="danger">{failReason}</Text>}
          onPress={() => router.push(`/delivery/${id}`)}
        />
      ))}
    </Section>
  );
}
