// What to order from a supplier: a suggestion for each product, to change and make a purchase order of.
import * as field from '@pedhi/core/api/fields';
import { problem } from '@pedhi/core/api/problems';
import { z } from 'zod';
import type { GoodsLine } from '@pedhi/core/api/buying/purchase-bills';
import { purchaseOrderApi, type ToOrder } from '@pedhi/core/api/buying/purchase-orders';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Field } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Loaded } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { goodsOf } from '@/src/features/buying/goods-receipts/goods-editor';
import { useGoodsWords } from '@/src/features/buying/suppliers/document-parts';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { ProductPicker } from '@/src/features/catalogue/products/product-picker';
import { useFormat } from '@/src/i18n/use-format';

const { createPurchaseOrder, getWhatToOrder } = purchaseOrderApi;
const DAYS = [1, 3, 7, 15, 30];

/** Quantities are held by product, so that a new suggestion leaves alone what was typed. */
const typedOrder = z.object({
  supplierId: field.id,
  note: field.note,
  quantities: z
    .record(z.string(), field.level)
    .refine(
      (all) => Object.values(all).some(Boolean),
      problem({ en: 'Enter what to order.', hi: 'लिखें कि क्या मँगाना है।' }),
    ),
});

function OrderLine({ line }: { line: GoodsLine & Partial<ToOrder> }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const goodsWords = useGoodsWords();
  const { productId, description: name, unit, stock = 0, soldPerDay, wanted, onOrder } = line;
  const qty = useWatch({ name: `quantities.${productId}` }) as number | undefined;
  const [open, setOpen] = useState(line.soldPerDay === undefined);
  const said = (key: 'inStock' | 'sellsPerDay' | 'wanted' | 'onOrder', amount: number): string =>
    t(key, { quantity: format.quantity(amount, unit) });
  const words = [
    said('inStock', stock),
    soldPerDay && said('sellsPerDay', soldPerDay),
    wanted && said('wanted', wanted),
    onOrder && said('onOrder', onOrder),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!open) {
    const badge = (
      <Badge label={qty ? goodsWords({ ...line, qty }) : t('enough')} tone={qty ? 'accent' : 'neutral'} />
    );
    return <ListRow title={name} subtitle={words} badges={badge} onPress={() => setOpen(true)} />;
  }
  return (
    <Column role="group" aria-label={name}>
      <Card gap="sm">
        <Text type="strong">{name}</Text>
        <Text type="caption" ink="secondary">
          {words}
        </Text>
        <GoodsField
          name={`quantities.${productId}`}
          label={t('common:quantity')}
          product={{ ...line, name }}
          blank={0}
          autoFocus
        />
      </Card>
    </Column>
  );
}

export function ToOrderScreen(start: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const isDaily = useMember().business.tradeFeatures.includes('standing_orders');
  const [days, setDays] = useState(isDaily ? 1 : 7);
  const [added, setAdded] = useState<(GoodsLine & { stock: number })[]>([]);
  const [picking, setPicking] = useState(false);
  const form = useSchemaForm(typedOrder, { supplierId: start.supplierId, quantities: {} });
  const supplierId = useWatch({ control: form.control, name: 'supplierId' });
  const read = useRead(getWhatToOrder, { id: supplierId, days }, { enabled: !!supplierId, current: true });
  const suggested = read.data?.items;
  useEffect(() => {
    for (const { productId, qty } of suggested ?? [])
      if (!form.getFieldState(`quantities.${productId}`).isDirty)
        form.setValue(`quantities.${productId}`, qty);
  }, [form, suggested]);
  const neededFirst = [...(suggested ?? [])].sort((a, b) => Number(b.qty > 0) - Number(a.qty > 0));
  const lines = [...neededFirst, ...added];

  function add(product: Product): void {
    if (lines.some(({ productId }) => productId === product.id)) return;
    form.setValue(`quantities.${product.id}`, 0);
    setAdded([...added, { ...goodsOf(product), stock: product.stock }]);
  }

  function startAfresh(): void {
    form.reset({ supplierId: form.getValues('supplierId'), quantities: {} });
    setAdded([]);
  }

  return (
    <FormScreen
      title={t('toOrder')}
      submitLabel={t('makeOrder')}
      form={form}
      onSubmit={async ({ quantities, ...fields }) => {
        const wanted = Object.entries(quantities).flatMap(([productId, qty]) =>
          qty > 0 ? { productId, qty } : [],
        );
        const { id } = await write(createPurchaseOrder, { ...fields, lines: wanted });
        router.replace(`/purchase-order/${id}`);
      }}
    >
      <Card>
        <SupplierField onChange={startAfresh} />
        <Field label={t('toLast')} hint={t('toLastHint')}>
          <Chips
            label={t('toLast')}
            options={DAYS.map((count) => ({ value: count, label: t('days', { count }) }))}
            value={days}
            onChange={setDays}
          />
        </Field>
      </Card>
      {!!supplierId && (
        <Loaded read={read}>
          {() => (
            <>
              {lines.length === 0 && <Notice message={t('nothingBoughtYet')} />}
              {lines.map((line) => (
                <OrderLine key={line.productId} line={line} />
              ))}
              <Button kind="second" icon="add" label={t('addProduct')} onPress={() => setPicking(true)} />
              <Card>
                <TextField name="note" label={t('common:note')} optional />
              </Card>
            </>
          )}
        </Loaded>
      )}
      {picking && <ProductPicker onPick={add} onClose={() => setPicking(false)} />}
    </FormScreen>
  );
}
