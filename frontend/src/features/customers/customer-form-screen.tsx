// Adds or edits a customer.
import { type Customer, customerApi, type NewCustomer, newCustomer } from '@pedhi/core/api/customers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { changesFrom } from '@/src/components/form/changes';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { CustomerIdentityFields } from './customer-identity-fields';
import { PinFields } from './pin-fields';
import { useAddCustomer } from './use-customers';

function CustomerForm({ customer }: { customer?: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const { business } = useMember();
  const write = useWrite();
  const addCustomer = useAddCustomer();
  const toast = useToast();
  const form = useSchemaForm(
    newCustomer,
    customer ?? { stateCode: business.stateCode, lat: null, lng: null },
  );

  function saveChanges(id: string, fields: NewCustomer): Promise<Customer> {
    const changes = changesFrom(form.formState.defaultValues, fields);
    const pin = 'lat' in changes || 'lng' in changes ? { lat: fields.lat, lng: fields.lng } : {};
    return write(customerApi.updateCustomer, { ...changes, ...pin, id });
  }

  return (
    <FormScreen
      title={t(customer ? 'edit' : 'new')}
      form={form}
      onSubmit={async (fields) => {
        await (customer ? saveChanges(customer.id, fields) : addCustomer(fields));
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <CustomerIdentityFields />
      </Card>
      <PinFields />
    </FormScreen>
  );
}

export function CustomerFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('customers');
  const read = useRead(customerApi.getCustomer, { id: id ?? '' }, { enabled: !!id });
  return id && !read.data ? (
    <ReadScreen title={t('edit')} read={read} />
  ) : (
    <CustomerForm customer={read.data} />
  );
}
