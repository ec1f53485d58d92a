// Asks for one value for a column that the file lacks, or for its empty cells.
import type { PreviewField } from '@pedhi/core/api/office/import-preview';
import { UNITS, unitTitle } from '@pedhi/core/rules/units';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { Field } from '@/src/components/form/field';
import { InputBox } from '@/src/components/input-box';
import { useLanguage } from '@/src/i18n/use-format';
import { type Editing, withValue } from './choices';

export const LONGEST_TYPED = 500;

/** A value in the reader's language, if it is one of its column's few. */
export function useValueText(): (field: PreviewField | undefined, value: string) => string {
  const { t } = useTranslation('importPreview');
  const language = useLanguage();
  return (field, value) => {
    if (!field?.options?.includes(value)) return value;
    const unit = UNITS.find((known) => known === value);
    if (unit) return unitTitle(unit)[language];
    return value === 'Yes' || value === 'No' ? t(`answer.${value}`) : value;
  };
}

interface ValueDialogProps extends Editing {
  field: PreviewField;
  onClose: () => void;
}

export function ValueDialog({ field, choices, choose, onClose }: ValueDialogProps): ReactElement {
  const { t } = useTranslation('importPreview');
  const valueText = useValueText();
  const { heading, label, options } = field;
  const [value, setValue] = useState(choices.values?.[heading] ?? '');
  return (
    <ConfirmDialog
      title={t('oneValueFor', { label })}
      message={t('oneValueHint')}
      confirmLabel={t('useValue')}
      onConfirm={() => void choose(withValue(choices, heading, value.trim()))}
      onClose={onClose}
    >
      <Field label={label}>
        {options ? (
          <Chips
            label={label}
            options={options.map((option) => ({ value: option, label: valueText(field, option) }))}
            value={value}
            onChange={setValue}
          />
        ) : (
          <InputBox label={label} value={value} onChangeText={setValue} maxLength={LONGEST_TYPED} autoFocus />
        )}
      </Field>
    </ConfirmDialog>
  );
}
