// Who delivers, and on which day.
import { assignment, type Assignment } from '@pedhi/core/api/field/deliveries';
import { type ReactElement, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/src/components/confirm-dialog';
import { FormDialog } from '@/src/components/form/form-dialog';
import { DayField } from '@/src/components/form/picker-fields';
import type { EditingProps, Versioned } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { StaffField, useStaff } from '@/src/features/team/members/staff-field';
import { today } from '@/src/i18n/use-format';

/** A business with one driver starts with that driver. */
export function AssignmentFields(): ReactElement {
  const { t } = useTranslation('deliveries');
  const { getValues, setValue } = useFormContext<Assignment>();
  const drivers = useStaff('deliveries.work').data?.filter(({ role }) => role === 'delivery');
  const onlyDriverId = drivers?.length === 1 ? drivers[0]?.userId : undefined;
  useEffect(() => {
    if (onlyDriverId && !getValues('assignedTo')) setValue('assignedTo', onlyDriverId);
  }, [onlyDriverId, getValues, setValue]);
  return (
    <>
      <StaffField name="assignedTo" label={t('assignee')} work="deliveries.work" />
      <DayField name="scheduledFor" label={t('day')} earliest={today()} />
    </>
  );
}

interface AssignmentDialogProps extends Question, EditingProps<Versioned> {
  initial: Partial<Assignment>;
  onSubmit: (chosen: Assignment, version?: number) => Promise<void>;
  onClose: () => void;
}

export function AssignmentDialog({ initial, ...dialog }: AssignmentDialogProps): ReactElement {
  return (
    <FormDialog {...dialog} form={useSchemaForm(assignment, initial)}>
      <AssignmentFields />
    </FormDialog>
  );
}
