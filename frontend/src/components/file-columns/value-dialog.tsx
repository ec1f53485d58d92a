// Asks for one value for a column that the file lacks, or for its empty cells.
import type { PreviewField } from '@pedhi/core/api/import-preview';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { Field } from '@/src/components/form/field';
import { InputBox } from '@/src/components/input-box';
import { type Editing, withValue } from './choices';

export const LONGEST_TYPED = 500;

interface ValueDialogProps extends Editing {
  field: PreviewField;
  onClose: () => void;
}

export function ValueDialog({ field, choices, choose, onClose }: ValueDialogProps): ReactElement {
  const { t } = useTranslation('importPreview');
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
          <Chips label={label} options={options} value={value} onChange={setValue} />
        ) : (
          <InputBox label={label} value={value} onChangeText={setValue} maxLength={LONGEST_TYPED} autoFocus />
        )}
      </Field>
    </ConfirmDialog>
  );
}
