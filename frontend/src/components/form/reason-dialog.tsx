// Asks why, before something is cancelled, reversed or refused.
import * as field from '@pedhi/core/api/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Question } from '../confirm-dialog';
import { ChoiceField } from './choice-fields';
import { FormDialog } from './form-dialog';
import { TextField } from './text-field';
import { useSchemaForm } from './use-schema-form';

const withReason = z.object({ reason: field.reason });

interface ReasonDialogProps extends Question {
  /** Usual reasons, one tap each. */
  suggestions?: string[];
  onSubmit: (reason: string) => unknown;
  onClose: () => void;
}

export function ReasonDialog({
  suggestions,
  onSubmit,
  children,
  ...question
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(withReason, { reason: '' });
  return (
    <FormDialog danger {...question} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      {children}
      {suggestions && (
        <ChoiceField
          name="reason"
          label={t('usualReasons')}
          quiet
          options={suggestions.map((label) => ({ value: label, label }))}
        />
      )}
      <TextField name="reason" label={t('reason')} multiline />
    </FormDialog>
  );
}
