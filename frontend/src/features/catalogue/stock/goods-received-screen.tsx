// Adds a supplier's whole delivery to stock.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column, Row } from '@/src/components/layout';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { useFormat } from '@/src/i18n/use-format';
import { BatchFields, useKeepsBatches } from './batch-fields';
import { PlaceField } from './places';

interface ReceivedLineProps {
  product: Product;
  index: number;
  onRemove: () => void;
}

function ReceivedLine({ product, index, onRemove }: ReceivedLineProps): ReactElement {
  const { t } = useTranslation('products');
  const format = useFormat();
  const { name, sku, stock, unit } = product;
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
        <GoodsField
          name={`lines.${index}.qty`}
          label={t('quantityReceived')}
          product={product}
          blank={0}
          autoFocus
        />
        <BatchFields name={`lines.${index}.batch`} />
      </Card>
    </Column>
  );
}

export function GoodsReceivedScreen(): ReactElement {
  const { t } = useTranslation(['products', 'stock', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(stockApi.receiveGoods.input, { placeId: useMember().business.id, lines: [] });
  const keepsBatches = useKeepsBatches();
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const [picked, setPicked] = useState<Record<string, Product>>({});
  const [picking, setPicking] = useState(false);

  function add(product: Product): void {
    const index = lines.fields.findIndex(({ productId }) => productId === product.id);
    // Each batch of a product has a line of its own.
    if (index >= 0 && !keepsBatches) return form.setFocus(`lines.${index}.qty`);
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
        <PlaceField name="placeId" label={t('stock:receivedInto')} />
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
