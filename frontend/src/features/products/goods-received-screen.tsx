// Adds a supplier's whole delivery to stock.
import type { Product } from '@pedhi/core/api/products';
import { stockApi } from '@pedhi/core/api/stock';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { useField } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { LineSteppers } from '@/src/features/orders/line-steppers';
import { useFormat } from '@/src/i18n/use-format';
import { ProductPicker } from './product-picker';

interface ReceivedLineProps {
  product: Product;
  index: number;
  onRemove: () => void;
}

function CasesField({ name, ...goods }: { name: string; product: Product; packSize: number }): ReactElement {
  const { value, setValue, error } = useField<number>(name);
  return (
    <>
      <Row>
        <LineSteppers {...goods} value={value ?? 0} onChange={setValue} invalid={!!error} />
      </Row>
      {!!error && (
        <Text type="caption" role="alert" ink="danger">
          {error}
        </Text>
      )}
    </>
  );
}

function ReceivedLine({ product, index, onRemove }: ReceivedLineProps): ReactElement {
  const { t } = useTranslation('products');
  const format = useFormat();
  const sellsCases = useMember().business.tradeFeatures.includes('packs');
  const { name, sku, stock, unit, packSize } = product;
  return (
    <Column role="group" aria-label={name}>
      <Card gap="sm">
        <Row>
          <Column gap="none" grow>
            <Text type="strong">{name}</Text>
            <Text type="caption" ink="secondary">
              {t('stockNow', { name: sku, quantity: format.quantity(stock, unit) })}
            </Text>
          </Column>
          <IconButton icon="trash-outline" label={t('removeLine', { name })} onPress={onRemove} />
        </Row>
        {sellsCases && packSize ? (
          <CasesField name={`lines.${index}.qty`} product={product} packSize={packSize} />
        ) : (
          <QuantityField
            name={`lines.${index}.qty`}
            label={t('quantityReceived')}
            unit={unit}
            blank={0}
            autoFocus
          />
        )}
      </Card>
    </Column>
  );
}

export function GoodsReceivedScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(stockApi.receiveGoods.input, { lines: [] });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const [picked, setPicked] = useState<Record<string, Product>>({});
  const [picking, setPicking] = useState(false);

  function add(product: Product): void {
    const index = lines.fields.findIndex(({ productId }) => productId === product.id);
    if (index >= 0) return form.setFocus(`lines.${index}.qty`);
    setPicked({ ...picked, [product.id]: product });
    lines.append({ productId: product.id, qty: 0 });
  }

  return (
    <FormScreen
      title={t('goodsReceived')}
      subtitle={t('goodsReceivedHint')}
      submitLabel={t('addToStock')}
      form={form}
      onSubmit={async (values) => {
        await write(stockApi.receiveGoods, values);
        toast(t('stockSaved'));
        goBack();
      }}
    >
      <Card>
        <TextField name="note" label={t('supplierNote')} optional />
      </Card>
      <Section title={t('common:itemCount', { count: lines.fields.length })}>
        {lines.fields.map(({ id, productId }, index) => {
          const product = picked[productId];
          return (
            product && (
              <ReceivedLine key={id} product={product} index={index} onRemove={() => lines.remove(index)} />
            )
          );
        })}
        <Button kind="second" icon="add" label={t('addLine')} onPress={() => setPicking(true)} />
      </Section>
      {picking && <ProductPicker onPick={add} onClose={() => setPicking(false)} />}
    </FormScreen>
  );
}
