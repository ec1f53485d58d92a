// Fields that open a picker: a record, one of many options, or a day.
import type { Day } from '@pedhi/core/rules/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { today, useFormat } from '@/src/i18n/use-format';
import { space } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { IconButton } from '../button';
import type { Option } from '../chips';
import { DayPicker } from '../day-picker';
import { Icon, type IconName } from '../icon';
import { useBoxStyle } from '../input-box';
import { Column, Row } from '../layout';
import { localList } from '../paged-list';
import { PickerDialog } from '../picker-dialog';
import { useSearch } from '../search-box';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { labelsOf } from './choice-fields';
import { Field, type FieldProps, useField } from './field';

interface PickerFieldProps extends Omit<FieldProps, 'name'> {
  /** The chosen thing in words. */
  shown: string | null | undefined;
  /** Left out in large text, where a long name needs its room. */
  icon?: IconName;
  error?: string;
  /** Takes back the choice of an optional field. */
  onClear?: () => void;
  renderPicker: (close: () => void) => ReactElement;
}

/** The box alone. A feature pairs it with `useField` and a `PickerDialog` of its own records. */
export function PickerField({
  shown,
  icon,
  onClear,
  renderPicker,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const largeText = useTextScale() > LARGE_TEXT;
  const boxStyle = useBoxStyle({ invalid: !!field.error });
  return (
    <Field {...field}>
      <Row>
        <Column grow>
          <Touchable
            aria-label={`${field.label}: ${shown ?? t('choose')}`}
            onPress={() => setOpen(true)}
            style={[boxStyle, { paddingVertical: space.sm }]}
          >
            {icon && !largeText && <Icon name={icon} size={18} ink="accent" />}
            <Column grow>
              <Text type="input" ink={shown ? 'main' : 'faint'} numberOfLines={largeText ? 3 : 2}>
                {shown ?? t('choose')}
              </Text>
            </Column>
            <Icon name="chevron-down" size={18} />
          </Touchable>
        </Column>
        {field.optional && !!shown && onClear && (
          <IconButton icon="close" label={`${t('remove')}: ${field.label}`} onPress={onClear} />
        )}
      </Row>
      {open && renderPicker(() => setOpen(false))}
    </Field>
  );
}

interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function OptionPicker<Value>({
  options,
  value,
  onPick,
  ...dialog
}: OptionPickerProps<Value>): ReactElement {
  const search = useSearch();
  const wanted = search.text.trim().toLowerCase();
  return (
    <PickerDialog
      {...dialog}
      search={search}
      list={localList(options.filter(({ label }) => label.toLowerCase().includes(wanted)))}
      keyOf={(option) => String(option.value)}
      rowOf={(option) => ({ title: option.label, selected: option.value === value })}
      onPick={(option) => onPick(option.value)}
    />
  );
}

export function SelectField<Value>({
  name,
  options,
  ...field
}: FieldProps & { options: readonly Option<Value>[]; icon?: IconName }): ReactElement {
  const { value, setValue, error } = useField<Value>(name, {
    label: field.label,
    show: (chosen) => labelsOf(options, [chosen]),
  });
  return (
    <PickerField
      {...field}
      error={error}
      shown={options.find((option) => option.value === value)?.label}
      onClear={() => setValue(null)}
      renderPicker={(close) => (
        <OptionPicker title={field.label} options={options} value={value} onPick={setValue} onClose={close} />
      )}
    />
  );
}

export function DayField({ name, earliest, ...field }: FieldProps & { earliest?: Day }): ReactElement {
  const format = useFormat();
  const { value, setValue, error } = useField<Day>(name, { label: field.label, show: format.day });
  return (
    <PickerField
      {...field}
      icon="calendar-outline"
      error={error}
      shown={value && format.day(value, 'weekday')}
      onClear={() => setValue(null)}
      renderPicker={(close) => (
        <DayPicker
          title={field.label}
          value={value ?? earliest ?? today()}
          earliest={earliest}
          onPick={setValue}
          onClose={close}
        />
      )}
    />
  );
}
