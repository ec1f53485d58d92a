// Chooses a supplier, or adds one without leaving the form that asked.
import { newSupplier, type Supplier, supplierApi } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Read, useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { SwitchField } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';
import { FormDialog } from '@/src/components/form/form-dialog';
import { GstinField, PhoneField, StateField } from '@/src/components/form/party-fields';
import { PickerField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import type { ListRowProps } from '@/src/components/list-row';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';

interface PickerProps {
  onPick: (supplier: Supplier) => void;
  onClose: () => void;
}

export function useSupplier(id: string | null | undefined): Read<Supplier> {
  return useRead(supplierApi.getSupplier, { id: id ?? '' }, { enabled: !!id });
}

export function useSupplierRow(): (supplier: Supplier) => ListRowProps {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return ({ name, phone, stateCode, balance }) => ({
    avatar: true,
    title: name,
    subtitle: phone ? formatPhone(phone) : format.state(stateCode),
    ...(!!balance && {
      amount: formatRupees(Math.abs(balance)),
      amountInk: balance > 0 ? 'danger' : 'accent',
      amountCaption: t(balance > 0 ? 'toPay' : 'advance'),
    }),
  });
}

export function SupplierIdentityFields(): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const gstin = useWatch<{ gstin?: string }>({ name: 'gstin' });
  return (
    <>
      <TextField name="name" label={t('common:name')} autoCapitalize="words" />
      <GstinField setsState hint={t('gstinHint')} />
      <StateField />
      {!!gstin && <SwitchField name="composition" label={t('composition')} hint={t('compositionHint')} />}
      <PhoneField optional />
    </>
  );
}

function NewSupplierDialog({ name, onPick, onClose }: PickerProps & { name: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'customers']);
  const write = useWrite();
  const form = useSchemaForm(newSupplier, { name, stateCode: useMember().business.stateCode });
  return (
    <FormDialog
      title={t('newSupplier')}
      confirmLabel={t('addSupplier')}
      form={form}
      onSubmit={async (fields) => onPick(await write(supplierApi.createSupplier, fields))}
      onClose={onClose}
    >
      <SupplierIdentityFields />
    </FormDialog>
  );
}

export function SupplierPicker({ onPick, onClose }: PickerProps): ReactElement {
  const { t } = useTranslation('purchases');
  const search = useSearch();
  const rowOf = useSupplierRow();
  const list = useList(supplierApi.listSuppliers, { q: search.q });
  const [adding, setAdding] = useState(false);
  if (adding) return <NewSupplierDialog name={search.text.trim()} onPick={onPick} onClose={onClose} />;
  return (
    <PickerDialog
      title={t('chooseSupplier')}
      search={search}
      list={list}
      keyOf={({ id }) => id}
      rowOf={rowOf}
      empty={{ icon: 'business', title: t('noSuppliers') }}
      footer={
        <Button compact kind="second" icon="add" label={t('newSupplier')} onPress={() => setAdding(true)} />
      }
      onPick={onPick}
      onClose={onClose}
    />
  );
}

/** For the form's `supplierId`. `onChange` drops what was chosen for the supplier before. */
export function SupplierField({ onChange }: { onChange?: () => void }): ReactElement {
  const { t } = useTranslation('purchases');
  const { value, setValue, error } = useField<string>('supplierId');
  const [picked, setPicked] = useState<Supplier>();
  const chosen = useSupplier(value).data ?? picked;

  function pick(supplier: Supplier): void {
    setPicked(supplier);
    setValue(supplier.id);
    if (supplier.id !== value) onChange?.();
  }

  return (
    <PickerField
      label={t('supplier')}
      icon="business-outline"
      error={error}
      shown={chosen?.name}
      renderPicker={(close) => <SupplierPicker onPick={pick} onClose={close} />}
    />
  );
}
