// Fields for money and quantities. The form holds the number (null when blank, NaN when unreadable) and the box holds the text.
import { parseRupees, plainRupees } from '@pedhi/core/rules/money';
import { isMeasured, parseQuantity, type Unit } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InputBox, type InputBoxProps } from '../input-box';
import { Text } from '../text';
import { Field, type FieldProps, useField } from './field';

interface NumberBoxProps extends Omit<InputBoxProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  /** What an empty box means. Pass 0 for a figure such as a discount, which need not be typed. */
  blank?: 0 | null;
  parse?: (text: string) => number;
  show?: (value: number) => string;
}

export function NumberBox({
  value = null,
  onChange,
  blank = null,
  parse = parseQuantity,
  show = String,
  ...input
}: NumberBoxProps): ReactElement {
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? blank : parse(text));
  // What was typed stays as it is ("12." or "1,200") for as long as it still means the value.
  const text = Object.is(read(typed), value)
    ? typed
    : value === null || value === blank || Number.isNaN(value)
      ? ''
      : show(value);
  function type(next: string): void {
    setTyped(next);
    onChange(read(next));
  }
  return (
    <InputBox
      inputMode="decimal"
      selectTextOnFocus
      placeholder={blank === 0 ? '0' : undefined}
      {...input}
      value={text}
      onChangeText={type}
    />
  );
}

type NumberFieldProps = FieldProps & Omit<NumberBoxProps, 'value' | 'onChange'>;

export function NumberField({ name, hint, warning, optional, grow, ...box }: NumberFieldProps): ReactElement {
  const { value, setValue, error, attach } = useField<number>(name, { label: box.label, show: box.show });
  return (
    <Field label={box.label} hint={hint} warning={warning} optional={optional} grow={grow} error={error}>
      <NumberBox {...box} ref={attach} value={value} onChange={setValue} invalid={!!error} />
    </Field>
  );
}

const showRupees = (paise: number): string => plainRupees(paise).replace(/\.00$/, '');

/** Typed in rupees, held in paise. */
export function MoneyField(props: NumberFieldProps): ReactElement {
  const symbol = (
    <Text type="amount" ink="accent" aria-hidden>
      ₹
    </Text>
  );
  return <NumberField parse={parseRupees} show={showRupees} before={symbol} {...props} />;
}

export function PercentField(props: NumberFieldProps): ReactElement {
  return <NumberField after={<Text ink="faint">%</Text>} maxLength={6} {...props} />;
}

export function QuantityField({ unit, ...props }: NumberFieldProps & { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      inputMode={isMeasured(unit) ? 'decimal' : 'numeric'}
      after={<Text ink="faint">{t(`units.${unit}`, { count: 2 })}</Text>}
      {...props}
    />
  );
}
