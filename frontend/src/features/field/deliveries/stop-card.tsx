// A stop that the driver has still to make: where it is, what to collect and whom to ring.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { usualCounts } from '@pedhi/core/rules/doorstep';
import { formatRupees } from '@pedhi/core/rules/money';
import { sumByProduct } from '@pedhi/core/rules/van-load';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { CallButton } from '@/src/components/call-button';
import { Card } from '@/src/components/card';
import { Beside, Column, Row } from '@/src/components/layout';
import type { RowLink } from '@/src/components/list-screen';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { MapButton } from '@/src/features/catalogue/customers/map-button';
import { useFormat } from '@/src/i18n/use-format';
import { DeliveryBadges } from './delivery-row';
import { AsOrderedButton } from './outcome-buttons';

interface StopCardProps extends RowLink {
  delivery: DeliveryDetail;
  /** The list has just moved up. */
  shifting: boolean;
}

function Goods({ delivery }: { delivery: DeliveryDetail }): ReactElement[] {
  const format = useFormat();
  return sumByProduct(delivery.lines).map(({ productId, name, qty, unit }) => (
    <Text key={productId} type="value">
      {format.quantity(qty, unit)} × {name}
    </Text>
  ));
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
        <Beside
          end={
            <Column gap="none" align="flex-end">
              <Text type="amount">{formatRupees(amountDue)}</Text>
              <Text type="caption" ink="secondary">
                {t('due')}
              </Text>
            </Column>
          }
        >
          <Text type="strong" numberOfLines={2}>
            {place.name}
          </Text>
          <Text type="caption" ink="secondary" numberOfLines={2}>
            {place.address || orderNumber}
          </Text>
        </Beside>
        {earlierDues > 0 && (
          <Text type="caption" ink="warning">
            {t('earlierDues')}: {formatRupees(earlierDues)}
          </Text>
        )}
        {isDailyRound && <Goods delivery={delivery} />}
        <UsualSwaps delivery={delivery} />
      </Touchable>
      <Row>
        <Row wrap grow gap="xs">
          <DeliveryBadges delivery={delivery} />
        </Row>
        <CallButton iconOnly name={place.name} phone={place.phone} />
        <MapButton iconOnly place={place} />
      </Row>
      {isDailyRound && <AsOrderedButton delivery={delivery} disabled={shifting} />}
    </Card>
  );
}
