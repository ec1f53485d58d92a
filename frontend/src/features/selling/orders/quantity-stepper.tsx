// A quantity that can be typed, or stepped up and down by one.
import { addQuantities } from '@pedhi/core/rules/quantity';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { NumberBox } from '@/src/components/form/number-fields';
import { Icon } from '@/src/components/icon';
import { Touchable } from '@/src/components/touchable';
import { size, space } from '@/src/theme/tokens';

interface QuantityStepperProps {
  /** What is being counted, to be read out. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  decimals?: boolean;
  invalid?: boolean;
  /** Which of the − and + buttons show. A narrow place has only +, or neither. */
  steps?: 'both' | 'up' | 'none';
  placeholder?: string;
}

const NoneToTake = memo(function NoneToTake(): ReactElement {
  return (
    <View style={[styles.step, styles.less]}>
      <Icon name="remove" size={22} ink="faint" />
    </View>
  );
});

export function QuantityStepper({
  label,
  value,
  onChange,
  decimals,
  invalid,
  steps = 'both',
  placeholder = '0',
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation('orders');
  const box = useRef<TextInput>(null);
  // A list reuses its rows, and a box that has the keyboard must not carry it over to another product.
  useEffect(() => box.current?.blur(), [label]);
  const step = (by: number): void => onChange(Math.max(addQuantities(value || 0, by), 0));
  return (
    <NumberBox
      ref={box}
      label={label}
      value={value}
      blank={0}
      onChange={(typed) => onChange(typed ?? 0)}
      inputMode={decimals ? 'decimal' : 'numeric'}
      maxLength={9}
      textAlign="center"
      invalid={invalid}
      placeholder={placeholder}
      before={
        steps !== 'both' ? null : value === 0 ? (
          <NoneToTake />
        ) : (
          <Touchable
            aria-label={t('oneLess', { label })}
            onPress={() => step(-1)}
            style={[styles.step, styles.less]}
          >
            <Icon name="remove" size={22} ink="accent" />
          </Touchable>
        )
      }
      after={
        steps !== 'none' && (
          <Touchable
            aria-label={t('oneMore', { label })}
            onPress={() => step(1)}
            style={[styles.step, styles.more]}
          >
            <Icon name="add" size={22} ink="accent" />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  step: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  less: { marginLeft: -space.md, marginRight: -space.sm },
  more: { marginLeft: -space.sm, marginRight: -space.md },
});
