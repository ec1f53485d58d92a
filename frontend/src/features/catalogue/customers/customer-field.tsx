// Chooses a customer, or adds one without leaving the form that asked.
import { type Customer, customerApi, newCustomer } from '@pedhi/core/api/catalogue/customers';
import { cleanPhone, isPhone } from '@pedhi/core/rules/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/chips';
import { type FieldProps, useField } from '@/src/components/form/field';
import { FormDialog } from '@/src/components/form/form-dialog';
import { PickerField } from '@/src/components/form/picker-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useWorksFromCopy } from '@/src/sync/use-copy';
import { CustomerIdentityFields } from './customer-identity-fields';
import { useCustomerRow } from './customer-row';
import { useAddCustomer, useCustomer, useCustomers, useSeesShoppers } from './use-customers';

interface CustomerPickerProps {
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

function NewCustomerDialog({
  typed,
  onPick,
  onClose,
}: CustomerPickerProps & { typed: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { stateCode } = useMember().business;
  const addCustomer = useAddCustomer();
  const phone = cleanPhone(typed);
  const form = useSchemaForm(newCustomer, { stateCode, ...(isPhone(phone) ? { phone } : { name: typed }) });
  return (
    <FormDialog
      title={t('new')}
      confirmLabel={t('addAndChoose')}
      form={form}
      onSubmit={async (fields) => onPick(await addCustomer(fields))}
      onClose={onClose}
    >
      <CustomerIdentityFields />
    </FormDialog>
  );
}

export function CustomerPicker({ onPick, onClose }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation('customers');
  const can = useCan();
  const seesShoppers = useSeesShoppers();
  const search = useSearch({ onPhone: useWorksFromCopy() });
  const rowOf = useCustomerRow();
  const [guest, setGuest] = useState(false);
  const [adding, setAdding] = useState(false);
  const list = useCustomers({ q: search.q, guest });

  if (adding)
    return (
      <NewCustomerDialog
        typed={search.text.trim()}
        onClose={() => setAdding(false)}
        onPick={(customer) => {
          onClose();
          onPick(customer);
        }}
      />
    );

  const footer = (
    <Row wrap>
      {seesShoppers && <Chip label={t('filter.guest')} chosen={guest} onPress={() => setGuest(!guest)} />}
      {can(customerApi.createCustomer) && (
        <Button grow compact kind="second" icon="add" label={t('new')} onPress={() => setAdding(true)} />
      )}
    </Row>
  );
  return (
    <PickerDialog
      title={t('choose')}
      search={search}
      list={list}
      keyOf={({ id }) => id}
      rowOf={rowOf}
      empty={{ icon: 'people', title: t(guest ? 'none.guest' : 'none.all') }}
      footer={footer}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

interface CustomerFieldProps extends Partial<FieldProps> {
  /** Where the form keeps the customer's id. */
  name: string;
  onPick?: (customer: Customer) => void;
}

export function CustomerField({ name, onPick, ...field }: CustomerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, error } = useField<string>(name);
  const [picked, setPicked] = useState<Customer>();
  const customer = useCustomer(value).data ?? (picked?.id === value ? picked : undefined);

  function pick(chosen: Customer): void {
    setPicked(chosen);
    setValue(chosen.id);
    onPick?.(chosen);
  }

  return (
    <PickerField
      label={t('customer')}
      {...field}
      icon="person-outline"
      error={error}
      shown={customer?.name}
      renderPicker={(close) => <CustomerPicker onPick={pick} onClose={close} />}
    />
  );
}
