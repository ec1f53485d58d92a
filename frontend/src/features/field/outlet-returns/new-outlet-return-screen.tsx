// Records goods that an outlet hands back. It goes through the queue, so it needs no signal.
import { outletReturnApi, type ReturnableProduct } from '@pedhi/core/api/field/outlet-returns';
import { refuse } from '@pedhi/core/api/refusals';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Refused } from '@/src/api/client';
import { useCan } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { useFormat, useLanguage } from '@/src/i18n/use-format';
import { useCopiedDeliveries } from '@/src/sync/use-copy';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { useConditions } from './return-parts';
import { ReturnablePicker } from './returnable-picker';

const schema = outletReturnApi.recordOutletReturn.input;
type Line = z.input<typeof schema>['lines'][number];

/** A driver knows an outlet only as one of their stops. */
function useOutletName(customerId: string | undefined): string | undefined {
  const customer = useCustomer(useCan()('customers.read') ? customerId : undefined).data;
  const stop = useCopiedDeliveries().data?.find((each) => each.customerId === customerId);
  return customer?.name ?? stop?.place.name;
}

export function NewOutletReturnScreen({ customerId: given }: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['outletReturns', 'stock', 'common']);
  const format = useFormat();
  const language = useLanguage();
  const queue = useQueuedWrite();
  const toast = useToast();
  const conditions = useConditions();
  const form = useSchemaForm(schema, { customerId: given, lines: [], note: '' });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const outletName = useOutletName(useWatch({ control: form.control, name: 'customerId' }));
  const [products, setProducts] = useState<Record<string, ReturnableProduct>>({});
  const [picking, setPicking] = useState(!!given);

  function add(product: ReturnableProduct): void {
    setProducts({ ...products, [product.id]: product });
    // The quantity is left to be typed, and the first condition to be chosen.
    append({ productId: product.id, condition: form.getValues('lines').at(-1)?.condition } as Line, {
      shouldFocus: false,
    });
  }

  async function save(values: z.output<typeof schema>): Promise<void> {
    const goods = values.lines.map(({ productId, qty, condition }) => {
      const { name = '', unit = 'pcs' } = products[productId] ?? {};
      // Said here, because with no signal the server would say it only hours later.
      if (!fitsUnit(qty, unit))
        throw new Refused(400, refuse.whole_quantity_needed({ name }).toBody(language));
      return `${format.quantity(qty, unit)} × ${name} (${t(`stock:condition.${condition}`)})`;
    });
    await queue(
      outletReturnApi.recordOutletReturn,
      { ...values, id: randomUUID(), at: new Date().toISOString() },
      {
        title: t('one'),
        subtitle: outletName,
        details: [...goods, values.note].filter(Boolean).join('\n'),
        dependsOn: [values.customerId],
      },
    );
    toast(t('saved'));
    goBack();
  }

  return (
    <FormScreen
      title={t('takeBack')}
      subtitle={outletName}
      submitLabel={t('save')}
      form={form}
      onSubmit={save}
    >
      {!given && (
        <Card>
          <CustomerField name="customerId" />
        </Card>
      )}
      {fields.map(({ id, productId }, index) => {
        const product = products[productId];
        return (
          product && (
            <Column key={id} role="group" aria-label={product.name}>
              <Card gap="sm">
                <Row>
                  <Column grow>
                    <Text type="strong">{product.name}</Text>
                  </Column>
                  <IconButton
                    icon="trash-outline"
                    label={t('remove', { name: product.name })}
                    onPress={() => remove(index)}
                  />
                </Row>
                <GoodsField name={`lines.${index}.qty`} label={t('common:quantity')} product={product} />
                <ChoiceField name={`lines.${index}.condition`} label={t('condition')} options={conditions} />
              </Card>
            </Column>
          )
        );
      })}
      <Button kind="second" icon="add" label={t('addProduct')} onPress={() => setPicking(true)} />
      <Card>
        <TextField name="note" label={t('common:note')} hint={t('creditComesLater')} optional />
      </Card>
      {picking && <ReturnablePicker onPick={add} onClose={() => setPicking(false)} />}
    </FormScreen>
  );
}
