// Changes one product's stock by hand: goods received, a count or a write-off.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { GoodsField } from './goods-field';

interface StockDialogProps {
  product: Product;
  /** Names the product and what is free to sell now. */
  message: string;
  onSaved: () => void;
  onClose: () => void;
}

function ReasonFields({ usual }: { usual: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="reason"
        label={t('usualReasons')}
        quiet
        options={usual.map((label) => ({ value: label, label }))}
      />
      <TextField name="reason" label={t('reason')} />
    </>
  );
}

function ReceiveDialog({ product, onSaved, ...dialog }: StockDialogProps): ReactElement {
  const { t } = useTranslation('products');
  const write = useWrite();
  const form = useSchemaForm(stockApi.receiveGoods.input, { lines: [{ productId: product.id }] });
  return (
    <FormDialog
      {...dialog}
      title={t('goodsReceived')}
      confirmLabel={t('addToStock')}
      form={form}
      onSubmit={(values) => write(stockApi.receiveGoods, values).then(onSaved)}
    >
      <GoodsField name="lines.0.qty" label={t('quantityReceived')} product={product} autoFocus />
      <TextField name="note" label={t('supplierNote')} optional />
    </FormDialog>
  );
}

function CountDialog({ product, onSaved, ...dialog }: StockDialogProps): ReactElement {
  const { t } = useTranslation('products');
  const format = useFormat();
  const write = useWrite();
  const { id, unit } = product;
  const reserved = useRead(stockApi.getReservedStock, { id }).data?.qty;
  const form = useSchemaForm(stockApi.countStock.input, { id, reason: t('reason.routine') });
  const gap = addQuantities(
    useWatch({ control: form.control, name: 'stock' }) ?? product.stock,
    -product.stock,
  );
  return (
    <FormDialog
      {...dialog}
      title={t('countTitle')}
      confirmLabel={t('saveCount')}
      form={form}
      onSubmit={(values) => write(stockApi.countStock, values).then(onSaved)}
    >
      {!!reserved && (
        <Notice message={t('leaveOutReserved', { quantity: format.quantity(reserved, unit) })} />
      )}
      <GoodsField
        name="stock"
        label={t('counted')}
        product={product}
        warning={
          gap
            ? t(gap > 0 ? 'countOver' : 'countShort', { quantity: format.quantity(Math.abs(gap), unit) })
            : undefined
        }
        autoFocus
      />
      <ReasonFields usual={[t('reason.routine'), t('reason.mistake')]} />
    </FormDialog>
  );
}

function WriteOffDialog({ product, onSaved, ...dialog }: StockDialogProps): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const write = useWrite();
  const form = useSchemaForm(stockApi.writeOffStock.input, { id: product.id, reason: '' });
  return (
    <FormDialog
      {...dialog}
      danger
      title={t('writeOffTitle')}
      confirmLabel={t('writeOff')}
      form={form}
      onSubmit={(values) => write(stockApi.writeOffStock, values).then(onSaved)}
    >
      <GoodsField name="qty" label={t('common:quantity')} product={product} autoFocus />
      <ReasonFields
        usual={[t('reason.damaged'), t('reason.expired'), t('reason.lost'), t('reason.sample')]}
      />
    </FormDialog>
  );
}

const DIALOGS = { receive: ReceiveDialog, count: CountDialog, writeOff: WriteOffDialog };

export function StockActions({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation('products');
  const format = useFormat();
  const toast = useToast();
  const [open, setOpen] = useState<keyof typeof DIALOGS>();
  const StockDialog = open && DIALOGS[open];
  return (
    <Row wrap>
      <Button grow kind="quiet" label={t('count')} onPress={() => setOpen('count')} />
      {product.stock > 0 && (
        <Button grow kind="quiet" label={t('writeOff')} onPress={() => setOpen('writeOff')} />
      )}
      <Button grow label={t('addStock')} onPress={() => setOpen('receive')} />
      {StockDialog && (
        <StockDialog
          product={product}
          message={t('stockNow', {
            name: product.name,
            quantity: format.quantity(product.stock, product.unit),
          })}
          onSaved={() => toast(t('stockSaved'))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Row>
  );
}
