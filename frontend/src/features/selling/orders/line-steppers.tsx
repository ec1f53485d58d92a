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

/** Room for "1250", and for "1250.125". */
const DIGITS_WIDTH = { whole: 52, measured: 76 };
const BARE_BOX_WIDTH = 58;

interface LineSteppersProps {
  product: Product;
  packSize: number | null;
  value: number;
  onChange: (qty: number) => void;
  invalid: boolean;
  /** Nothing is wanted yet, so it takes as little room as it can. */
  narrow: boolean;
}

export function LineSteppers({
  product: { name, unit },
  packSize,
  value,
  onChange,
  invalid,
  narrow,
}: LineSteppersProps): ReactElement {
  'use memo';
  const { t } = useTranslation(['orders', 'common']);
  const textScale = useTextScale();
  const digits = DIGITS_WIDTH[isMeasured(unit) && !narrow ? 'measured' : 'whole'] * textScale;
  const alone = sharedStyle({ width: (narrow ? 1 : 2) * size.touch + digits + space.xs });
  const half = narrow ? sharedStyle({ width: BARE_BOX_WIDTH * textScale }) : styles.half;
  const steps = !narrow ? 'both' : packSize ? 'none' : 'up';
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
        <View style={half}>
          {!narrow && (
            <Text type="label" ink="secondary">
              {t('casesOf', { packSize })}
            </Text>
          )}
          <QuantityStepper
            label={t('casesOfProduct', { name })}
            value={packs.cases}
            onChange={(cases) => change({ ...packs, cases })}
            invalid={invalid}
            steps={steps}
            placeholder={narrow ? t('casesShort', { packSize }) : undefined}
          />
        </View>
      )}
      <View style={packSize ? half : alone}>
        {!!packSize && !narrow && (
          <Text type="label" ink="secondary">
            {t(`common:unit.${unit}`)}
          </Text>
        )}
        <QuantityStepper
          label={name}
          value={packs.loose}
          onChange={(loose) => change({ ...packs, loose })}
          decimals={isMeasured(unit)}
          steps={steps}
          placeholder={narrow && packSize ? t('casesShort', { packSize: 1 }) : undefined}
          invalid={invalid}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, gap: space.xs, alignSelf: 'flex-end' } });
