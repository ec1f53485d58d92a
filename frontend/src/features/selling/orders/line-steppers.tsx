// The quantity of one line: a stepper, or one for cases and one for loose units.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { fromPacks, type Packs, toPacks } from '@pedhi/core/rules/packs';
import { isMeasured } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/src/components/text';
import { sharedStyle } from '@/src/theme/shared-style';
import { size, space } from '@/src/theme/tokens';
import { useTextScale } from '@/src/theme/use-text-scale';
import { QuantityStepper } from './quantity-stepper';

/** Room for "1250.125". */
const DIGITS_WIDTH = 76;

interface LineSteppersProps {
  product: Product;
  packSize: number | null;
  value: number;
  onChange: (qty: number) => void;
  invalid: boolean;
}

export function LineSteppers({
  product: { name, unit },
  packSize,
  value,
  onChange,
  invalid,
}: LineSteppersProps): ReactElement {
  'use memo';
  const { t } = useTranslation(['orders', 'common']);
  const alone = sharedStyle({ width: 2 * size.touch + DIGITS_WIDTH * useTextScale() });
  const [typed, setTyped] = useState<Packs>({ cases: 0, loose: 0 });
  // 30 loose stays as typed, rather than turning into a case and 6 under the thumb.
  const packs = !packSize
    ? { cases: 0, loose: value }
    : Object.is(fromPacks(typed, packSize), value)
      ? typed
      : toPacks(value || 0, packSize);

  function change(next: Packs): void {
    setTyped(next);
    onChange(packSize ? fromPacks(next, packSize) : next.loose);
  }

  return (
    <>
      {!!packSize && (
        <View style={styles.half}>
          <Text type="label" ink="secondary">
            {t('casesOf', { packSize })}
          </Text>
          <QuantityStepper
            label={t('casesOfProduct', { name })}
            value={packs.cases}
            onChange={(cases) => change({ ...packs, cases })}
            invalid={invalid}
          />
        </View>
      )}
      <View style={packSize ? styles.half : alone}>
        {!!packSize && (
          <Text type="label" ink="secondary">
            {t(`common:unit.${unit}`)}
          </Text>
        )}
        <QuantityStepper
          label={name}
          value={packs.loose}
          onChange={(loose) => change({ ...packs, loose })}
          decimals={isMeasured(unit)}
          invalid={invalid}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, gap: space.xs, alignSelf: 'flex-end' } });
