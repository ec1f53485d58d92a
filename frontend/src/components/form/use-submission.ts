// Checks and sends a form. A refusal lands beside its field, and what was typed stays.
import { useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Refused } from '@/src/api/client';
import { FirstTrySaved, mayHaveLanded } from '@/src/api/first-try';
import { useFailureText } from '@/src/api/use-api';
import { type EditingProps, useEditing, type Versioned } from './use-editing';
import type { Form, ShownFields } from './use-schema-form';

/** `version` is that of the record being edited, to be sent with the change. */
export type OnSubmit<Checked> = (values: Checked, version: number | undefined) => unknown;

export interface Submission {
  submit: () => Promise<void>;
  /** Replaces the button's usual label once an earlier try is known to be saved. */
  label: string | undefined;
  /** What to say above the submit button. */
  failure: string | undefined;
  shownFields: ShownFields;
}

interface Try {
  /** The form's values at the time, as JSON. */
  typed: string;
  save: () => unknown;
}

function problemsIn(errors: object, parent: string[] = []): { path: string; message: string }[] {
  if ('message' in errors && typeof errors.message === 'string')
    return [{ path: parent.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) =>
    inner ? problemsIn(inner as object, [...parent, key]) : [],
  );
}

export function useSubmission<Values extends FieldValues, Checked, Edited extends Versioned>(
  form: Form<Values, Checked>,
  onSubmit: OnSubmit<Checked>,
  edit: EditingProps<Edited> = {},
): Submission {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [shownFields] = useState<ShownFields>(() => new Map());
  const [fault, setFault] = useState<unknown>();
  const [changes, setChanges] = useState<string>();
  const { version, catchUp } = useEditing(form, shownFields, edit);
  const lostTry = useRef<Try>(null);

  async function send(attempt: Try): Promise<void> {
    try {
      await attempt.save();
      lostTry.current = null;
    } catch (thrown) {
      if (mayHaveLanded(thrown) || (thrown instanceof FirstTrySaved && !lostTry.current))
        lostTry.current = attempt;
      if (!(thrown instanceof Refused)) return setFault(thrown);
      if (thrown.code === 'changed_meanwhile' && edit.editing)
        return catchUp(thrown.details.current as Edited).then(setChanges, setFault);
      const fields = thrown.details.fields?.filter(({ path }) => shownFields.has(path)) ?? [];
      for (const { path, message } of fields)
        form.setError(path as Path<Values>, { message }, { shouldFocus: true });
      if (fields.length === 0) setFault(thrown);
    }
  }

  function submit(): Promise<void> {
    setFault(undefined);
    setChanges(undefined);
    if (fault instanceof FirstTrySaved && lostTry.current) {
      // The form then ends as it would have if that try's reply had come.
      fault.accept();
      return send(lostTry.current);
    }
    const typed = JSON.stringify(form.getValues());
    return form.handleSubmit(
      (values) => send({ typed, save: () => onSubmit(values, version) }),
      async (errors) => {
        // If the same values were valid for a try whose reply was lost, that try may have landed and lowered the limits,
        // as a credit note does. Send it again to find out.
        const lost = lostTry.current;
        if (lost?.typed !== typed || problemsIn(errors).some(({ path }) => !shownFields.has(path))) return;
        form.clearErrors();
        await send(lost);
      },
    )();
  }

  const problems = problemsIn(form.formState.errors);
  const summary =
    problems.length > 0
      ? (problems.find(({ path }) => !shownFields.has(path))?.message ?? t('checkFields'))
      : undefined;
  return {
    submit,
    shownFields,
    label: fault instanceof FirstTrySaved ? t('showSaved') : undefined,
    failure: fault ? failureText(fault) : (changes ?? summary),
  };
}
