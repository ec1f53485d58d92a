// The fields that a business and a customer both have: GSTIN, state, town and phone.
import { cleanGstin, GSTIN_PATTERN, hasRightCheckCharacter, stateOfGstin } from '@pedhi/core/rules/gstin';
import { isStateCode, STATES } from '@pedhi/core/rules/states';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/src/i18n/use-format';
import { Row } from '../layout';
import { type FieldProps, useField } from './field';
import { SelectField } from './picker-fields';
import { TextField } from './text-field';

// The masks are longer than the values and take any case, because a mask cuts off or drops what does not
// fit, such as the end of a pasted "+91 98765 43210". The schema does the cleaning.
const GSTIN_MASK = Array<RegExp>(20).fill(/[0-9A-Za-z]/);
const PHONE_MASK = Array<RegExp>(20).fill(/\d/);

/** Fills an empty `stateCode` from the GSTIN's first two digits. With `setsState` it replaces a chosen one too. */
export function GstinField({ hint, setsState }: { hint?: string; setsState?: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ stateCode?: string }>();
  const { value, setValue } = useField<string>('gstin');
  const gstin = cleanGstin(value ?? '');

  function type(text: string): void {
    // The state first, so that the GSTIN is checked against the new one.
    if ((setsState || !form.getValues('stateCode')) && isStateCode(stateOfGstin(text)))
      form.setValue('stateCode', stateOfGstin(text), { shouldValidate: form.formState.isSubmitted });
    setValue(text);
  }

  return (
    <TextField
      name="gstin"
      label={t('gstin')}
      optional
      hint={gstin ? undefined : hint}
      warning={GSTIN_PATTERN.test(gstin) && !hasRightCheckCharacter(gstin) ? t('gstinSlip') : undefined}
      mask={GSTIN_MASK}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={type}
    />
  );
}

export function StateField(props: Partial<FieldProps>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = STATES.map((state) => ({
    value: state.code,
    label: `${state[language]} (${state.code})`,
  })).sort((a, b) => a.label.localeCompare(b.label));
  return <SelectField name="stateCode" label={t('state')} icon="map-outline" options={options} {...props} />;
}

export function PhoneField(props: Partial<FieldProps>): ReactElement {
  const { t } = useTranslation();
  return <TextField name="phone" label={t('phone')} mask={PHONE_MASK} inputMode="tel" {...props} />;
}

export function LocalityFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md" align="flex-start">
      <TextField grow name="town" label={t('town')} optional autoCapitalize="words" />
      <TextField grow name="pincode" label={t('pincode')} optional inputMode="numeric" />
    </Row>
  );
}
