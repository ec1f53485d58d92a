// A field for text.
import type { ReactElement } from 'react';
import { InputBox, type InputBoxProps } from '../input-box';
import { Field, type FieldProps, useField } from './field';

export function TextField({
  name,
  hint,
  warning,
  optional,
  grow,
  ...input
}: FieldProps & InputBoxProps): ReactElement {
  const { value, setValue, error, attach } = useField<string>(name, { label: input.label });
  return (
    <Field label={input.label} hint={hint} warning={warning} optional={optional} grow={grow} error={error}>
      <InputBox ref={attach} value={value ?? ''} onChangeText={setValue} invalid={!!error} {...input} />
    </Field>
  );
}
