// How a delivery reads in a list: its stage, and the money due or taken.
import { type DeliveryStage, isOpen, isOverdue, stageOf } from '@pedhi/core/rules/delivery-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import type { Tone } from '@/src/theme/tokens';
import type { Shown } from './use-queued-outcomes';

const LOOKS: Record<DeliveryStage, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'calendar', tone: 'violet' },
  on_the_way: { icon: 'car', tone: 'info' },
  delivered: { icon: 'checkmark', tone: 'accent' },
  approved: { icon: 'checkmark-done', tone: 'accent' },
  failed: { icon: 'alert', tone: 'danger' },
  withdrawn: { icon: 'ban', tone: 'neutral' },
};

export function DeliveryBadges({ delivery }: { delivery: Shown }): ReactElement {
  const { t } = useTranslation('deliveries');
  const stage = stageOf(delivery);
  return (
    <>
      <Badge label={t(`stage.${stage}`)} tone={LOOKS[stage].tone} />
      {isOverdue(delivery, today()) && <Badge label={t('overdue')} tone="warning" />}
      {delivery.refusedValue > 0 && <Badge label={t('partAccepted')} tone="warning" />}
      {delivery.reversed > 0 && <Badge label={t('reversed')} tone="warning" />}
      {delivery.reportedLate && <Badge label={t('view.late')} tone="warning" />}
      {delivery.pending && <PendingBadge state={delivery.pending} />}
    </>
  );
}

export function DeliveryRow({ delivery, ...row }: { delivery: Shown } & Partial<ListRowProps>): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const format = useFormat();
  const { place, orderNumber, assigneeName, amountDue, collected, method, failReason, status } = delivery;
  const money: Partial<ListRowProps> | false = isOpen(delivery)
    ? { amount: formatRupees(amountDue), amountCaption: t('due') }
    : method
      ? { amount: formatRupees(collected), amountInk: 'accent', amountCaption: t(`common:method.${method}`) }
      : (status === 'delivered' || status === 'approved') &&
        amountDue > 0 && {
          amount: formatRupees(amountDue),
          amountInk: 'secondary',
          amountCaption: t('onCredit'),
        };
  return (
    <ListRow
      {...LOOKS[stageOf(delivery)]}
      {...money}
      title={place.name}
      subtitle={`${orderNumber} · ${assigneeName}`}
      badges={
        <>
          <DeliveryBadges delivery={delivery} />
          {delivery.scheduledFor !== today() && (
            <Text type="caption" ink="secondary">
              {format.day(delivery.scheduledFor, 'short')}
            </Text>
          )}
          {!!failReason && (
            <Text type="caption" ink="danger" numberOfLines={2}>
              {failReason}
            </Text>
          )}
        </>
      }
      {...row}
    />
  );
}
