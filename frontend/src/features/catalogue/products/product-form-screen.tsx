// Adds or edits a product. Stock is asked for only once, as the opening figure.
import { newProduct, productApi, type ProductDetail } from '@pedhi/core/api/catalogue/products';
import { chargesGst, UNTAXED_KINDS } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField, NumberField, QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { UnitField } from '@/src/components/form/unit-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { ContainerField } from '@/src/features/field/containers/container-field';
import { LabelFields } from './label-fields';

const BLANK = { unit: 'pcs', untaxedKind: 'exempt', openingStock: 0, lowStockAt: 0 } as const;

function PriceFields({ taxed, savedRate = 0 }: { taxed: boolean; savedRate?: number }): ReactElement {
  const { t } = useTranslation('products');
  const { gstRates } = useMember().business;
  const gstRate = useWatch<{ gstRate?: number }>({ name: 'gstRate' });
  const rates = [...new Set([0, savedRate, ...gstRates])].sort((a, b) => a - b);
  return (
    <Section title={t('priceAndTax')}>
      <Card>
        <MoneyField name="price" label={t('price')} />
        <ChoiceField
          name="gstRate"
          label={t('gstRate')}
          options={rates.map((value) => ({ value, label: `${value}%` }))}
        />
        {!taxed ? (
          <Notice message={t('noGstCharged')} />
        ) : gstRate === 0 ? (
          <ChoiceField
            name="untaxedKind"
            label={t('untaxedKind')}
            hint={t('untaxedKindHint')}
            options={UNTAXED_KINDS.map((value) => ({ value, label: t(`untaxed.${value}`) }))}
          />
        ) : (
          <SwitchField
            name="priceIncludesTax"
            label={t('priceIncludesTax')}
            hint={t('priceIncludesTaxHint')}
          />
        )}
      </Card>
    </Section>
  );
}

function PackingFields(): ReactElement | null {
  const { t } = useTranslation('products');
  const { tradeFeatures } = useMember().business;
  // A crate holds one case, so containers need the pack size too.
  if (!tradeFeatures.includes('packs') && !tradeFeatures.includes('containers')) return null;
  return (
    <Section title={t('packing')}>
      <Card>
        <NumberField
          name="packSize"
          label={t('packSize')}
          hint={t('packSizeHint')}
          optional
          inputMode="numeric"
        />
        <ContainerField name="containerId" />
      </Card>
    </Section>
  );
}

function StoreFields(): ReactElement {
  const { t } = useTranslation('products');
  return (
    <Section title={t('onlineStore')}>
      <Card>
        <SwitchField name="listedInStore" label={t('listedInStore')} hint={t('listedInStoreHint')} />
        <TextField name="category" label={t('category')} optional autoCapitalize="words" />
        <TextField name="description" label={t('description')} optional multiline />
      </Card>
    </Section>
  );
}

function ProductForm({ product }: { product?: ProductDetail }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const { business } = useMember();
  const write = useWrite();
  const toast = useToast();
  const taxed = chargesGst(business);
  const form = useSchemaForm(newProduct, product ?? { ...BLANK, gstRate: taxed ? undefined : 0 });
  const unit = useWatch({ control: form.control, name: 'unit' });

  return (
    <FormScreen
      title={t(product ? 'edit' : 'new')}
      form={form}
      editing={product}
      onSubmit={async ({ openingStock, ...fields }, version) => {
        if (product) await write(productApi.updateProduct, { ...fields, id: product.id, version });
        else await write(productApi.createProduct, { ...fields, openingStock });
        toast(t('saved'));
        goBack();
      }}
    >
      <Card>
        <TextField name="name" label={t('common:name')} autoCapitalize="words" />
        <Row gap="md" align="flex-start">
          <TextField
            grow
            name="sku"
            label={t('sku')}
            hint={t('skuHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField grow name="hsn" label={t('hsn')} hint={t('hsnHint')} inputMode="numeric" />
        </Row>
        <UnitField name="unit" label={t('unit')} />
      </Card>
      <PriceFields taxed={taxed} savedRate={product?.gstRate} />
      <Section title={t('stock')}>
        <Card>
          {!product && <QuantityField name="openingStock" label={t('openingStock')} unit={unit} blank={0} />}
          <QuantityField
            name="lowStockAt"
            label={t('lowStockAt')}
            hint={t('lowStockAtHint')}
            unit={unit}
            blank={0}
          />
        </Card>
      </Section>
      <LabelFields product={product} />
      <PackingFields />
      {business.apps.includes('ecommerce') && <StoreFields />}
    </FormScreen>
  );
}

export function ProductFormScreen({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation('products');
  const read = useRead(productApi.getProduct, { id: id ?? '' }, { enabled: !!id, current: true });
  return id && !read.data ? (
    <ReadScreen title={t('edit')} read={read} />
  ) : (
    <ProductForm product={read.data} />
  );
}
