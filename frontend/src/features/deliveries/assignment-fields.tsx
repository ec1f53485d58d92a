// Who delivers, and on which day.
import { assignment, type Assignment } from '@pedhi/core/api/deliveries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/src/components/confirm-dialog';
import { FormDialog } from '@/src/components/form/form-dialog';
import { DayField } from '@/src/components/form/picker-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { StaffField } from '@/src/features/members/staff-field';
import { today } from '@/src/i18n/use-format';

export function AssignmentFields(): ReactElement {
  const { t } = useTranslation('deliveries');
  return (
    <>
      <StaffField name="assignedTo" label={t('assignee')} work="deliveries.work" />
      <DayField name="scheduledFor" label={t('day')} earliest={today()} />
    </>
  );
}

interface AssignmentDialogProps extends Question {
  initial: Partial<Assignment>;
  onSubmit: (chosen: Assignment) => Promise<void>;
  onClose: () => void;
}

export function AssignmentDialog({ initial, ...dialog }: AssignmentDialogProps): ReactElement {
  return (
    <FormDialog {...dialog} form={useSchemaForm(assignment, initial)}>
      <AssignmentFields />
    </FormDialog>
  );
}
