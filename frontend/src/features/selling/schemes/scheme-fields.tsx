// What a scheme is on, and what it gives.
import { MAX_SLABS, type newScheme } from '@pedhi/core/api/selling/schemes';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button, IconButton } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Field, type FieldProps, useField } from '@/src/components/form/field';
import { MoneyField, NumberField, PercentField } from '@/src/components/form/number-fields';
import { PickerField, SelectField } from '@/src/components/form/picker-fields';
import { Row } from '@/src/components/layout';
import { useCompanies } from '@/src/features/catalogue/products/company-filter';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';

export type TypedScheme = z.input<typeof newScheme>;

const useKind = (): TypedScheme['kind'] => useWatch<TypedScheme, 'kind'>({ name: 'kind' });

function ProductField({
  name,
  savedName,
  ...field
}: FieldProps & { savedName?: string | null }): ReactElement {
  const { value, setValue, error } = useField<string>(name);
  const [shown, setShown] = useState(savedName);
  return (
    <PickerField
      {...field}
      icon="cube-outline"
      error={error}
      shown={value ? shown : undefined}
      onClear={() => setValue(null)}
      renderPicker={(close) => (
        <ProductPicker
          onPick={(product) => {
            setShown(product.name);
            setValue(product.id);
          }}
          onClose={close}
        />
      )}
    />
  );
}

export function GoodsFields({ productName }: { productName?: string | null }): ReactElement {
  const { t } = useTranslation('schemes');
  const form = useFormContext<TypedScheme>();
  const byValue = useKind() === 'bill_value';
  const [productId, company] = useWatch({ control: form.control, name: ['productId', 'company'] });
  const companies = [...new Set([...useCompanies(), ...(company ? [company] : [])])];
  const [chosen, setChosen] = useState<'product' | 'company'>();
  const on = productId ? 'product' : company ? 'company' : (chosen ?? (byValue ? 'bill' : 'product'));
  const offered = (['product', 'company', 'bill'] as const).filter(
    (value) => (value !== 'company' || companies.length > 0) && (value !== 'bill' || byValue),
  );

  function choose(next: typeof on): void {
    if (next === on) return;
    form.setValue('productId', null, { shouldDirty: true });
    form.setValue('company', null, { shouldDirty: true });
    setChosen(next === 'bill' ? undefined : next);
  }

  return (
    <>
      {offered.length > 1 && (
        <Field label={t('on')}>
          <Chips
            label={t('on')}
            options={offered.map((value) => ({ value, label: t(`on.${value}`) }))}
            value={on}
            onChange={choose}
          />
        </Field>
      )}
      {on === 'product' && <ProductField name="productId" label={t('product')} savedName={productName} />}
      {on === 'company' && (
        <SelectField
          name="company"
          label={t('company')}
          hint={byValue ? undefined : t('companyHint')}
          options={companies.map((name) => ({ value: name, label: name }))}
        />
      )}
    </>
  );
}

export function FreeGoodsFields({ giftName }: { giftName?: string }): ReactElement {
  const { t } = useTranslation('schemes');
  return (
    <>
      <Row align="flex-start">
        <NumberField grow name="buy" label={t('buy')} />
        <NumberField grow name="free" label={t('free')} />
      </Row>
      <ProductField
        optional
        name="freeProductId"
        label={t('gift')}
        hint={t('giftHint')}
        savedName={giftName}
      />
    </>
  );
}

export function SlabFields(): ReactElement {
  const { t } = useTranslation('schemes');
  const form = useFormContext<TypedScheme>();
  const byValue = useKind() === 'bill_value';
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'slabs' });
  const [rupees, setRupees] = useState(fields.some(({ amount }) => amount));
  const largeText = useTextScale() > LARGE_TEXT;
  const From = byValue ? MoneyField : NumberField;

  function chooseRupees(next: boolean): void {
    if (next !== rupees) replace((form.getValues('slabs') ?? []).map(({ from }) => ({ from })));
    setRupees(next);
  }

  return (
    <>
      {byValue && (
        <Field label={t('offIn')}>
          <Chips
            label={t('offIn')}
            options={[
              { value: false, label: t('inPercent') },
              { value: true, label: t('inRupees') },
            ]}
            value={rupees}
            onChange={chooseRupees}
          />
        </Field>
      )}
      {fields.map(({ id }, index) => (
        <Row key={id} wrap={largeText} align="flex-end">
          <From grow name={`slabs.${index}.from`} label={t(byValue ? 'slabValue' : 'slabQty')} />
          {rupees ? (
            <MoneyField grow name={`slabs.${index}.amount`} label={t('slabOff')} />
          ) : (
            <PercentField grow name={`slabs.${index}.percent`} label={t('slabOff')} />
          )}
          {fields.length > 1 && (
            <IconButton
              icon="close"
              label={t('removeSlab', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Row>
      ))}
      {fields.length < MAX_SLABS && (
        <Button compact kind="quiet" icon="add" label={t('addSlab')} onPress={() => append(NEW_SLAB)} />
      )}
    </>
  );
}

/** Its fields are blank until typed. */
export const NEW_SLAB = {} as NonNullable<TypedScheme['slabs']>[number];
