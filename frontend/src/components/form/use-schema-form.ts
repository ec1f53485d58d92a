// A form checked by the same zod schema as the server. Its values are in the API's own shape: paise, numbers and ids.
import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage } from '@pedhi/core/api/problems';
import { createContext, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Refused } from '@/src/api/client';
import { useFailureText } from '@/src/api/use-api';
import { useLanguage } from '@/src/i18n/use-format';

export type Form<Values extends FieldValues, Checked> = UseFormReturn<Values, unknown, Checked>;

export function useSchemaForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Checked> {
  return useForm({ resolver: zodResolver(schema, inLanguage(useLanguage())), defaultValues });
}

/** The names of the fields on screen, so that a problem with any other is not left unsaid. */
export const ShownFieldsContext = createContext(new Set<string>());

export interface Submission {
  submit: () => Promise<void>;
  /** What to say above the submit button. */
  failure: string | undefined;
  shownFields: Set<string>;
}

function problemsIn(errors: object, parent: string[] = []): { path: string; message: string }[] {
  if ('message' in errors && typeof errors.message === 'string')
    return [{ path: parent.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) =>
    inner ? problemsIn(inner as object, [...parent, key]) : [],
  );
}

/** Checks and sends a form. A refusal lands beside its field, and what was typed stays. */
export function useSubmission<Values extends FieldValues, Checked>(
  form: Form<Values, Checked>,
  onSubmit: (values: Checked) => unknown,
): Submission {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const [shownFields] = useState(() => new Set<string>());
  const [failure, setFailure] = useState<string>();

  async function send(values: Checked): Promise<void> {
    try {
      await onSubmit(values);
    } catch (fault) {
      const fields =
        (fault instanceof Refused && fault.details.fields?.filter(({ path }) => shownFields.has(path))) || [];
      for (const { path, message } of fields)
        form.setError(path as Path<Values>, { message }, { shouldFocus: true });
      if (fields.length === 0) setFailure(failureText(fault));
    }
  }

  const problems = problemsIn(form.formState.errors);
  const summary =
    problems.length > 0
      ? (problems.find(({ path }) => !shownFields.has(path))?.message ?? t('checkFields'))
      : undefined;
  return {
    shownFields,
    failure: failure ?? summary,
    submit() {
      setFailure(undefined);
      return form.handleSubmit(send)();
    },
  };
}
