// Who a customer is: the fields of both the full form and the picker's short one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GstinField, LocalityFields, PhoneField, StateField } from '@/src/components/form/party-fields';
import { TextField } from '@/src/components/form/text-field';
import { TwinNotice } from './twin-notice';

export function CustomerIdentityFields({ whole }: { whole?: boolean }): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  return (
    <>
      <TextField name="name" label={t('common:name')} autoCapitalize="words" />
      <PhoneField optional hint={t('phoneHint')} />
      <TwinNotice />
      <TextField name="address" label={t('common:address')} optional multiline />
      {whole && <LocalityFields />}
      <GstinField setsState hint={t('gstinHint')} />
      <StateField />
    </>
  );
}
