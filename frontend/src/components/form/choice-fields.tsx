// Fields for choices that are all on show: one of a few, some of a few, and yes or no.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Chip, Chips, type Option } from '../chips';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Field, type FieldProps, useField } from './field';

export function labelsOf<Value>(options: readonly Option<Value>[], chosen: Value[]): string {
  return options.flatMap(({ value, label }) => (chosen.includes(value) ? label : [])).join(', ');
}

/** `quiet` leaves the error to another field of the same name. */
export function ChoiceField<Value>({
  name,
  options,
  quiet,
  ...field
}: FieldProps & { options: readonly Option<Value>[]; quiet?: boolean }): ReactElement {
  const { value, setValue, error } = useField<Value>(name, {
    label: field.label,
    show: (chosen) => labelsOf(options, [chosen]),
  });
  return (
    <Field {...field} error={quiet ? undefined : error}>
      <Chips label={field.label} options={options} value={value as Value} onChange={setValue} />
    </Field>
  );
}

export function ManyChoicesField<Value>({
  name,
  options,
  ...field
}: FieldProps & { options: readonly Option<Value>[] }): ReactElement {
  const { value, setValue, error } = useField<Value[]>(name, {
    label: field.label,
    show: (all) => labelsOf(options, all),
  });
  const chosen = value ?? [];
  const toggle = (item: Value): void =>
    setValue(chosen.includes(item) ? chosen.filter((other) => other !== item) : [...chosen, item]);
  return (
    <Field {...field} error={error}>
      <Row wrap role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            chosen={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target. */
export function Switch({ label, hint, value, onChange }: SwitchProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <Column gap="none" grow>
        <Text type="value">{label}</Text>
        {!!hint && (
          <Text type="caption" ink="secondary">
            {hint}
          </Text>
        )}
      </Column>
      <View
        style={[
          styles.track,
          value
            ? [styles.on, { backgroundColor: theme.action, borderColor: theme.action }]
            : { borderColor: theme.faint },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? theme.onAction : theme.faint }]} />
      </View>
    </Touchable>
  );
}

export function SwitchField({
  name,
  label,
  hint,
}: Pick<FieldProps, 'name' | 'label' | 'hint'>): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<boolean>(name, {
    label,
    show: (on) => t(on ? 'switchedOn' : 'switchedOff'),
  });
  return <Switch label={label} hint={error ?? hint} value={value ?? false} onChange={setValue} />;
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.round, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
