// A field for a unit. The common ones are on show, and one more tap shows the rest.
import { COMMON_UNITS, type Unit, UNITS } from '@pedhi/core/rules/units';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, type Option } from '../chips';
import { Field, type FieldProps, useField } from './field';

export function UnitField({ name, ...field }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<Unit>(name, {
    label: field.label,
    show: (unit) => t(`unit.${unit}`),
  });
  const [showsAll, setShowsAll] = useState(false);
  const common: readonly Unit[] = COMMON_UNITS;
  const options: Option<Unit | 'more'>[] = UNITS.filter(
    (unit) => showsAll || unit === value || common.includes(unit),
  ).map((unit) => ({ value: unit, label: t(`unit.${unit}`) }));
  if (!showsAll) options.push({ value: 'more', label: t('otherUnit') });
  return (
    <Field {...field} error={error}>
      <Chips
        label={field.label}
        options={options}
        value={value as Unit}
        onChange={(chosen) => (chosen === 'more' ? setShowsAll(true) : setValue(chosen))}
      />
    </Field>
  );
}
