// A stop's cylinders and crates: what the customer holds, the fulls left and the empties taken back.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { MAX_CONTAINERS } from '@pedhi/core/rules/containers';
import { type Count, usualCounts } from '@pedhi/core/rules/doorstep';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/src/components/form/field';
import { Beside, Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { QuantityStepper } from '@/src/features/selling/orders/quantity-stepper';

export interface Counting {
  /** Only the figures that the driver has changed. */
  counts: Partial<Count>[];
  setCounts: (counts: Partial<Count>[]) => void;
}

/** Without `counting`, it shows what was recorded. */
export function ContainerCounts({
  delivery,
  counting,
}: {
  delivery: DeliveryDetail;
  counting?: Counting;
}): ReactElement[] {
  const { t } = useTranslation('containers');
  const swaps = counting ? usualCounts(delivery, counting.counts) : delivery.swaps;

  function count(
    { counts, setCounts }: Counting,
    containerId: string,
    side: 'fulls' | 'empties',
    typed: number,
  ): void {
    const before = counts.find((each) => each.containerId === containerId);
    const whole = Math.min(Math.max(Math.floor(typed || 0), 0), MAX_CONTAINERS);
    setCounts([...counts.filter((each) => each !== before), { containerId, ...before, [side]: whole }]);
  }

  return delivery.containers.map(({ containerId, name, held }) => {
    const swap = swaps.find((each) => each.containerId === containerId) ?? { fulls: 0, empties: 0 };
    return (
      <Column key={containerId} role="group" aria-label={name} gap={counting ? 'sm' : 'none'}>
        <Beside
          end={
            <Text type="value" ink="warning">
              {t('holds', { held: formatQuantity(held) })}
            </Text>
          }
        >
          <Text type="value">{name}</Text>
        </Beside>
        {counting ? (
          <Row gap="md" align="flex-end">
            {(['fulls', 'empties'] as const).map((side) => (
              <Field
                key={side}
                grow
                label={t(side)}
                warning={
                  side === 'empties' && swap.empties > Math.max(held, 0) ? t('moreThanHeld') : undefined
                }
              >
                <QuantityStepper
                  label={`${t(side)}: ${name}`}
                  value={swap[side]}
                  onChange={(typed) => count(counting, containerId, side, typed)}
                />
              </Field>
            ))}
          </Row>
        ) : (
          <Text type="caption" ink="secondary">
            {t('swapped', swap)}
          </Text>
        )}
        {counting && swap.empties > Math.max(held, 0) && (
          <Text type="caption" ink="warning">
            {t('moreThanHeld')}
          </Text>
        )}
      </Column>
    );
  });
}
