// A stop that the driver has still to make: where it is, what to collect and whom to ring.
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import { usualCounts } from '@pedhi/core/rules/doorstep';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { Column, Row } from '@/src/components/layout';
import type { RowLink } from '@/src/components/list-screen';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { ContactButtons } from './contact-buttons';
import { DeliveryBadges } from './delivery-row';
import { AsOrderedButton } from './outcome-buttons';

interface StopCardProps extends RowLink {
  delivery: DeliveryDetail;
  /** The list has just moved up. */
  shifting: boolean;
}

/** What the stop records unless the driver opens it and counts otherwise. */
function UsualSwaps({ delivery }: { delivery: DeliveryDetail }): ReactElement[] {
  const { t } = useTranslation('containers');
  return usualCounts(delivery)
    .map((count, index) => ({ ...count, name: delivery.containers[index]?.name }))
    .filter(({ fulls }) => fulls > 0)
    .map((swap) => (
      <Text key={swap.containerId} type="caption" ink="secondary">
        {t('toSwap', swap)}
      </Text>
    ));
}

export function StopCard({ delivery, shifting, selected, onPress }: StopCardProps): ReactElement {
  const { t } = useTranslation('deliveries');
  // On a daily round nearly every stop goes as ordered, so that needs no screen of its own.
  const isDailyRound = useMember().business.tradeFeatures.includes('standing_orders');
  const { place, orderNumber, amountDue, earlierDues } = delivery;
  return (
    <Card lead={selected} gap="sm">
      <Touchable onPress={onPress}>
        <Row gap="md" align="flex-start">
          <Column gap="none" grow>
            <Text type="strong" numberOfLines={2}>
              {place.name}
            </Text>
            <Text type="caption" ink="secondary" numberOfLines={2}>
              {place.address || orderNumber}
            </Text>
          </Column>
          <Column gap="none" align="flex-end">
            <Text type="amount">{formatRupees(amountDue)}</Text>
            <Text type="caption" ink="secondary">
              {t('due')}
            </Text>
          </Column>
        </Row>
        {earlierDues > 0 && (
          <Text type="caption" ink="warning">
            {t('earlierDues')}: {formatRupees(earlierDues)}
          </Text>
        )}
        <UsualSwaps delivery={delivery} />
      </Touchable>
      <Row>
        <Row wrap grow gap="xs">
          <DeliveryBadges delivery={delivery} />
        </Row>
        <ContactButtons iconOnly place={place} />
      </Row>
      {isDailyRound && <AsOrderedButton delivery={delivery} disabled={shifting} />}
    </Card>
  );
}
