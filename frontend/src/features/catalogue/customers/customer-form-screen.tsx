// Adds or edits a customer.
import { customerApi, type CustomerDetail, newCustomer } from '@pedhi/core/api/catalogue/customers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { OutletTermsFields } from '@/src/features/selling/schemes/outlet-terms-fields';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { useWriteToMend } from '@/src/sync/use-queue';
import { AccountFields } from './account-fields';
import { CustomerIdentityFields } from './customer-identity-fields';
import { PinFields } from './pin-fields';
import { type KnownCustomer, useAddCustomer } from './use-customers';

function CustomerForm({ customer, mend }: { customer?: CustomerDetail; mend?: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { business } = useMember();
  const write = useWrite();
  const addCustomer = useAddCustomer();
  const onARoute = useWorksFromCopy();
  const toast = useToast();
  const refused = useWriteToMend(customerApi.createCustomer, mend);
  const form = useSchemaForm(
    newCustomer,
    customer ?? { stateCode: business.stateCode, lat: null, lng: null, openingDues: 0, ...refused?.input },
  );

  return (
    <FormScreen
      title={t(customer ? 'edit' : onARoute ? 'newOutlet' : 'new')}
      form={form}
      editing={customer}
      onSubmit={async (fields, version) => {
        const { id, pending }: KnownCustomer = await (customer
          ? write(customerApi.updateCustomer, { ...fields, id: customer.id, version })
          : addCustomer(fields, refused?.id));
        toast(t(pending ? 'savedOnPhone' : 'saved'));
        // A salesperson adds an outlet while standing in it, and goes on to take its order.
        if (onARoute && !mend) router.replace(`/visit/${id}`);
        else goBack();
      }}
    >
      <Card>
        <CustomerIdentityFields whole />
      </Card>
      <AccountFields />
      <OutletTermsFields />
      <PinFields />
    </FormScreen>
  );
}

export function CustomerFormScreen({ id, mend }: { id?: string; mend?: string }): ReactElement {
  const { t } = useTranslation('customers');
  const read = useRead(customerApi.getCustomer, { id: id ?? '' }, { enabled: !!id, current: true });
  return id && !read.data ? (
    <ReadScreen title={t('edit')} read={read} />
  ) : (
    <CustomerForm customer={read.data} mend={mend} />
  );
}
