// What every field has: a label above, a hint or its error beneath, and a tie to the form around it.
import { type ReactElement, type ReactNode, type RefCallback, use, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, useShareOfRow } from '../layout';
import { Text } from '../text';
import { type FieldWords, ShownFieldsContext } from './use-schema-form';

export interface FieldProps {
  /** The value's path in the form, such as `price` or `lines.2.qty`. */
  name: string;
  label: string;
  hint?: string;
  /** Something doubtful that does not stop a save. */
  warning?: string;
  optional?: boolean;
  /** Shares a row with its neighbours. If the row wraps, large text gives each a line of its own. */
  grow?: boolean;
}

export interface FieldControl<Value> {
  value: Value | null | undefined;
  setValue: (value: Value | null) => void;
  error: string | undefined;
  attach: RefCallback<unknown>;
}

export function useField<Value>(name: string, words: FieldWords<Value> = {}): FieldControl<Value> {
  const { field, fieldState } = useController({ name });
  const shownFields = use(ShownFieldsContext);
  useEffect(() => {
    shownFields.set(name, words);
    return () => void shownFields.delete(name);
  }, [shownFields, name, words]);
  return {
    value: field.value as Value,
    setValue: field.onChange,
    error: fieldState.error?.message,
    attach: field.ref,
  };
}

export function Field({
  label,
  hint,
  warning,
  optional,
  grow,
  error,
  children,
}: Omit<FieldProps, 'name'> & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const remark = error ?? warning ?? hint;
  const share = useShareOfRow();
  return (
    <Column gap="xs" style={grow && share}>
      <Text type="label" ink="secondary">
        {optional ? `${label} (${t('optional')})` : label}
      </Text>
      {children}
      {!!remark && (
        <Text
          type="caption"
          role={error ? 'alert' : undefined}
          ink={error ? 'danger' : warning ? 'warning' : 'faint'}
        >
          {remark}
        </Text>
      )}
    </Column>
  );
}
