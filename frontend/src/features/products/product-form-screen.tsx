// Adds a product.
import { productApi } from '@pedhi/core/api/products';
import { UNITS } from '@pedhi/core/rules/quantity';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(productApi.createProduct.input, { unit: 'pcs', openingStock: 0 });
  const unit = useWatch({ control: form.control, name: 'unit' });
  return (
    <FormScreen
      title={t('new')}
      form={form}
      onSubmit={async (values) => {
        await write(productApi.createProduct, values);
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <TextField name="name" label={t('common:name')} />
        <Row gap="md" align="flex-start">
          <TextField grow name="sku" label={t('sku')} autoCapitalize="characters" />
          <TextField grow name="hsn" label={t('hsn')} inputMode="numeric" />
        </Row>
        <ChoiceField
          name="unit"
          label={t('unit')}
          options={UNITS.map((value) => ({ value, label: t(`common:unit.${value}`) }))}
        />
        <MoneyField name="price" label={t('price')} />
        <ChoiceField
          name="gstRate"
          label={t('gstRate')}
          options={business.gstRates.map((value) => ({ value, label: `${value}%` }))}
        />
        <QuantityField name="openingStock" label={t('openingStock')} unit={unit} blank={0} />
      </Card>
    </FormScreen>
  );
}
