// A short form in a dialog, such as a reason or an amount. It closes once saved.
import type { ReactElement } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { type Question, QuestionDialog } from '../confirm-dialog';
import type { EditingProps, Versioned } from './use-editing';
import { type Form, ShownFieldsContext } from './use-schema-form';
import { type OnSubmit, useSubmission } from './use-submission';

interface FormDialogProps<Values extends FieldValues, Checked, Edited extends Versioned>
  extends EditingProps<Edited>, Question {
  form: Form<Values, Checked>;
  onSubmit: OnSubmit<Checked>;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues, Checked, Edited extends Versioned>({
  form,
  onSubmit,
  editing,
  onChangedMeanwhile,
  onClose,
  ...question
}: FormDialogProps<Values, Checked, Edited>): ReactElement {
  const { submit, label, failure, shownFields } = useSubmission(
    form,
    async (values, version) => {
      await onSubmit(values, version);
      onClose();
    },
    { editing, onChangedMeanwhile },
  );
  return (
    <FormProvider {...form}>
      <ShownFieldsContext value={shownFields}>
        <QuestionDialog
          {...question}
          confirmLabel={label ?? question.confirmLabel}
          failure={failure}
          onConfirm={submit}
          onClose={onClose}
        />
      </ShownFieldsContext>
    </FormProvider>
  );
}
