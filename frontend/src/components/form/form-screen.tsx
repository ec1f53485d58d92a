// A form as a whole screen. It asks before letting typed text be lost.
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Notice } from '../notice';
import { Screen, type ScreenProps } from '../screen';
import { LeaveGuard } from './leave-guard';
import type { EditingProps, Versioned } from './use-editing';
import { type Form, ShownFieldsContext } from './use-schema-form';
import { type OnSubmit, useSubmission } from './use-submission';

interface FormScreenProps<Values extends FieldValues, Checked, Edited extends Versioned>
  extends EditingProps<Edited>, Omit<ScreenProps, 'footer'> {
  form: Form<Values, Checked>;
  /** Saves, then leaves the screen. Whatever it throws is shown. */
  onSubmit: OnSubmit<Checked>;
  submitLabel?: string;
  /** Stands above the submit button or, as a function, places it. */
  footer?: ReactNode | ((submitButton: ReactElement) => ReactNode);
  /** False where nothing worth keeping is typed. */
  askBeforeLeaving?: boolean;
  /** It starts with what was typed on another form. */
  startsTyped?: boolean;
}

export function FormScreen<Values extends FieldValues, Checked, Edited extends Versioned>({
  form,
  onSubmit,
  editing,
  onChangedMeanwhile,
  submitLabel,
  askBeforeLeaving = true,
  startsTyped = false,
  footer,
  children,
  ...screen
}: FormScreenProps<Values, Checked, Edited>): ReactElement {
  const { t } = useTranslation();
  const saving = useRef(false);
  const { submit, label, failure, shownFields } = useSubmission(
    form,
    async (values, version) => {
      saving.current = true;
      try {
        await onSubmit(values, version);
      } catch (fault) {
        saving.current = false;
        throw fault;
      }
    },
    { editing, onChangedMeanwhile },
  );
  // Read at every render, because react-hook-form tracks only the parts of `formState` that a render has read.
  const changed = Object.keys(form.formState.dirtyFields).length > 0 || startsTyped;

  const submitButton = <Button label={label ?? submitLabel ?? t('save')} onPress={submit} />;
  const actions = (
    <>
      {!!failure && <Notice tone="danger" message={failure} />}
      {typeof footer === 'function' ? (
        footer(submitButton)
      ) : (
        <>
          {footer}
          {submitButton}
        </>
      )}
    </>
  );
  return (
    <FormProvider {...form}>
      <ShownFieldsContext value={shownFields}>
        <Screen {...screen} typedInto footer={actions}>
          {children}
        </Screen>
      </ShownFieldsContext>
      <LeaveGuard changed={askBeforeLeaving && changed} saving={saving} />
    </FormProvider>
  );
}
