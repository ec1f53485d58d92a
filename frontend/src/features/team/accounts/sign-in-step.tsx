// One step of signing in: a single field with its button right beneath, clear of the keyboard, whose Enter key submits.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/button';
import { TextField } from '@/src/components/form/text-field';
import { type Form, ShownFieldsContext } from '@/src/components/form/use-schema-form';
import { useSubmission } from '@/src/components/form/use-submission';
import { IconDisc, type IconName } from '@/src/components/icon';
import { Column } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Screen, type ScreenProps } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { space } from '@/src/theme/tokens';

interface SignInStepProps<Values extends FieldValues, Checked> extends Pick<ScreenProps, 'title' | 'onBack'> {
  icon: IconName;
  message: string;
  form: Form<Values, Checked>;
  field: ComponentProps<typeof TextField>;
  submitLabel: string;
  onSubmit: (values: Checked) => Promise<void>;
  /** Other ways forward. */
  children?: ReactNode;
}

export function SignInStep<Values extends FieldValues, Checked>({
  icon,
  message,
  form,
  field,
  submitLabel,
  onSubmit,
  children,
  ...screen
}: SignInStepProps<Values, Checked>): ReactElement {
  const { submit, failure, shownFields } = useSubmission(form, onSubmit);
  const { isSubmitting, errors } = form.formState;
  return (
    <Screen {...screen}>
      <Column gap="lg" style={styles.step}>
        <Column align="center">
          <IconDisc name={icon} size={56} />
          <Text type="input" ink="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        </Column>
        <FormProvider {...form}>
          <ShownFieldsContext value={shownFields}>
            <TextField
              {...field}
              autoFocus
              enterKeyHint="go"
              onSubmitEditing={() => void (isSubmitting || submit())}
            />
          </ShownFieldsContext>
        </FormProvider>
        {!!failure && !errors[field.name] && <Notice tone="danger" message={failure} />}
        <Column gap="sm">
          <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
          {children}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { alignSelf: 'center', width: '100%', maxWidth: 380, paddingTop: space.sm },
  message: { maxWidth: '100%' },
});
