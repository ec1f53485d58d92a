// Who a business is: the fields that creating one and its settings share.
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/card';
import { GstinField, LocalityFields, PhoneField, StateField } from '@/src/components/form/party-fields';
import { SelectField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { type Format, useFormat } from '@/src/i18n/use-format';

export function monthName(format: Format, month: number): string {
  return format.month(`2000-${String(month).padStart(2, '0')}`).replace(' 2000', '');
}

export function BusinessFields({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['businesses', 'common']);
  const format = useFormat();
  const registered = !!useWatch<{ gstin?: string }>({ name: 'gstin' });
  const months = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: monthName(format, index + 1),
  }));
  return (
    <Card>
      <TextField name="legalName" label={t('legalName')} autoCapitalize="words" />
      <GstinField hint={t('noGstinHint')} />
      <StateField />
      <TextField name="address" label={t('common:address')} multiline />
      {registered && <LocalityFields />}
      <PhoneField optional />
      {children}
      <SelectField name="fyStartMonth" label={t('fyStartMonth')} icon="calendar-outline" options={months} />
    </Card>
  );
}
