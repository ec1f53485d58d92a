// Warns, in a customer form, of another customer with the same name and phone. A salesperson's is found in the phone's copy.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { isSameName } from '@pedhi/core/rules/names';
import { cleanPhone, isPhone } from '@pedhi/core/rules/phone';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { useCustomers } from './use-customers';

function TwinWithPhone({ phone }: { phone: string }): ReactElement | null {
  const { t } = useTranslation('customers');
  const { getValues } = useFormContext<Customer>();
  const { isSubmitting } = useFormState();
  const name = useWatch<Partial<Customer>, 'name'>({ name: 'name' }) ?? '';
  const twin = useCustomers({ q: phone }).data?.find(
    (other) => other.id !== getValues('id') && other.phone === phone && isSameName(other.name, name),
  );
  // While the form is saving, the new customer could match itself as a duplicate.
  if (!twin || isSubmitting) return null;
  return <Notice tone="warning" title={t('twin', { name: twin.name })} message={twin.address} />;
}

export function TwinNotice(): ReactElement | null {
  const phone = cleanPhone(useWatch<Partial<Customer>, 'phone'>({ name: 'phone' }) ?? '');
  return isPhone(phone) ? <TwinWithPhone phone={phone} /> : null;
}
