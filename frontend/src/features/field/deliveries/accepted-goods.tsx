// How much of each line the shop accepts.
import type { DoorReport } from '@pedhi/core/api/field/deliveries';
import type { DeliveryLine } from '@pedhi/core/api/field/delivery-records';
import { addQuantities, isMeasured } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Beside, Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { QuantityStepper } from '@/src/features/selling/orders/quantity-stepper';
import { useFormat } from '@/src/i18n/use-format';

interface AcceptedGoodsProps {
  lines: DeliveryLine[];
  onChange: (refused: DoorReport['refused']) => void;
}

export function AcceptedGoods({ lines, onChange }: AcceptedGoodsProps): ReactElement[] {
  const { t } = useTranslation(['deliveries', 'schemes']);
  const format = useFormat();

  function accept(changed: DeliveryLine, typed: number): void {
    const accepted = Math.min(
      Math.max((isMeasured(changed.unit) ? typed : Math.floor(typed)) || 0, 0),
      changed.qty,
    );
    // Free goods that the report does not name follow the goods that earned them.
    const named = lines.filter(
      ({ earnedBy }) => changed.earnedBy || earnedBy?.productId !== changed.productId,
    );
    const refused = named.map((line) => ({
      free: !!line.earnedBy,
      position: line.position,
      qty: line === changed ? addQuantities(line.qty, -accepted) : line.refusedQty,
    }));
    onChange(refused.flatMap(({ free, ...back }) => (free || back.qty > 0 ? back : [])));
  }

  return lines.map((line) => (
    <Beside
      key={line.position}
      align="center"
      end={
        <Column style={styles.stepper}>
          <QuantityStepper
            label={t('acceptedOf', { name: line.name })}
            decimals={isMeasured(line.unit)}
            value={addQuantities(line.qty, -line.refusedQty)}
            onChange={(typed) => accept(line, typed)}
          />
        </Column>
      }
    >
      <Text type="value" numberOfLines={3}>
        {line.name}
      </Text>
      <Text type="caption" ink={line.refusedQty > 0 ? 'warning' : 'secondary'}>
        {t(line.earnedBy ? 'schemes:freeGoods' : 'ordered', { qty: format.quantity(line.qty, line.unit) })}
      </Text>
    </Beside>
  ));
}

const styles = StyleSheet.create({ stepper: { flexGrow: 1, flexBasis: 160 } });
