// A form checked by the same zod schema as the server. Its values are in the API's own shape: paise, numbers and ids.
import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage } from '@pedhi/core/api/problems';
import { createContext, useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '@/src/i18n/use-format';

export type Form<Values extends FieldValues, Checked> = UseFormReturn<Values, unknown, Checked>;

export function useSchemaForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Checked> {
  const form = useForm({ resolver: zodResolver(schema, inLanguage(useLanguage())), defaultValues });
  // react-hook-form checks only the edited field again, but choosing a state can mend the GSTIN's error.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          const brokenRules = Object.entries<{ type?: unknown } | undefined>(errors)
            .filter(([, error]) => error?.type === 'custom')
            .map(([name]) => name as Path<Values>);
          if (brokenRules.length > 0) void form.trigger(brokenRules);
        },
      }),
    [form],
  );
  return form;
}

/** How a field is named and its value worded, when a colleague has changed it. */
export interface FieldWords<Value> {
  label?: string;
  show?: (value: Value) => string | undefined;
}

/** The fields on screen by name, so that a problem with any other is not left unsaid. */
export type ShownFields = Map<string, FieldWords<never>>;
export const ShownFieldsContext = createContext<ShownFields>(new Map());
