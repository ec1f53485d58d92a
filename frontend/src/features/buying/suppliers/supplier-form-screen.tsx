// Adds or edits a supplier.
import { newSupplier, type Supplier, supplierApi } from '@pedhi/core/api/buying/suppliers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { NumberField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { OpeningDuesField } from '@/src/features/catalogue/customers/account-fields';
import { SupplierIdentityFields } from './supplier-field';

function SupplierForm({ saved }: { saved?: Supplier }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { stateCode } = useMember().business;
  const setsTerms = useCan()('purchases.manage');
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(newSupplier, saved ?? { stateCode, creditDays: 0, openingDues: 0 });
  return (
    <FormScreen
      title={t(saved ? 'editSupplier' : 'newSupplier')}
      form={form}
      editing={saved}
      onSubmit={async (fields, version) => {
        await (saved
          ? write(supplierApi.updateSupplier, { ...fields, id: saved.id, version })
          : write(supplierApi.createSupplier, fields));
        toast(t('supplierSaved'));
        goBack();
      }}
    >
      <Card>
        <SupplierIdentityFields />
        <TextField name="address" label={t('common:address')} optional multiline />
      </Card>
      {setsTerms && (
        <Section title={t('account')}>
          <Card>
            <NumberField name="creditDays" label={t('creditDays')} inputMode="numeric" blank={0} />
            <OpeningDuesField sides={[t('youOwe'), t('youPaidAhead')]} hint={t('openingHint')} />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

export function SupplierFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('purchases');
  const read = useRead(supplierApi.getSupplier, { id: id ?? '' }, { enabled: !!id, current: true });
  return id && !read.data ? (
    <ReadScreen title={t('editSupplier')} read={read} />
  ) : (
    <SupplierForm saved={read.data} />
  );
}
