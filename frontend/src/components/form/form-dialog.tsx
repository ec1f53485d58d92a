// A short form in a dialog, such as a reason or an amount. It closes once saved.
import type { ReactElement } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { type Question, QuestionDialog } from '../confirm-dialog';
import { type Form, ShownFieldsContext, useSubmission } from './use-schema-form';

interface FormDialogProps<Values extends FieldValues, Checked> extends Question {
  form: Form<Values, Checked>;
  onSubmit: (values: Checked) => unknown;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues, Checked>({
  form,
  onSubmit,
  onClose,
  ...question
}: FormDialogProps<Values, Checked>): ReactElement {
  const { submit, failure, shownFields } = useSubmission(form, async (values) => {
    await onSubmit(values);
    onClose();
  });
  return (
    <FormProvider {...form}>
      <ShownFieldsContext value={shownFields}>
        <QuestionDialog {...question} failure={failure} onConfirm={submit} onClose={onClose} />
      </ShownFieldsContext>
    </FormProvider>
  );
}
