// Changes one product's stock by hand: goods received, a count, or goods that can no longer be sold.
import * as field from '@pedhi/core/api/fields';
import { godownApi, type StockedProduct } from '@pedhi/core/api/catalogue/godowns';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { CONDITIONS, freeOf } from '@pedhi/core/rules/stock-lots';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { SelectField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { NotLoaded } from '@/src/components/read-states';
import { useToast } from '@/src/components/toast';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';
import { useFormat } from '@/src/i18n/use-format';
import { BatchFields } from './batch-fields';
import { CountDialog } from './counting';
import { joined, useLotWords } from './lot-words';
import { PlaceField } from './places';
import { ReasonFields } from './reason-fields';

interface StockDialogProps {
  stock: StockedProduct;
  /** Names the product and what is free to sell now. */
  message: string;
  onSaved: () => void;
  onClose: () => void;
}

function ReceiveDialog({ stock, onSaved, ...dialog }: StockDialogProps): ReactElement {
  const { t } = useTranslation(['products', 'stock']);
  const write = useWrite();
  const form = useSchemaForm(stockApi.receiveGoods.input, {
    placeId: useMember().business.id,
    lines: [{ productId: stock.id }],
  });
  return (
    <FormDialog
      {...dialog}
      title={t('goodsReceived')}
      confirmLabel={t('addToStock')}
      form={form}
      onSubmit={(values) => write(stockApi.receiveGoods, values).then(onSaved)}
    >
      <GoodsField name="lines.0.qty" label={t('quantityReceived')} product={stock} autoFocus />
      <BatchFields name="lines.0.batch" />
      <PlaceField name="placeId" label={t('stock:receivedInto')} />
      <TextField name="note" label={t('supplierNote')} optional />
    </FormDialog>
  );
}

const FATES = ['write_off', ...CONDITIONS] as const;
const unsaleableGoods = z.object({ lot: z.int(), qty: field.qty, fate: z.enum(FATES), reason: field.reason });

function WriteOffDialog({ stock, onSaved, ...dialog }: StockDialogProps): ReactElement {
  const { t } = useTranslation(['products', 'stock', 'common']);
  const format = useFormat();
  const words = useLotWords();
  const write = useWrite();
  // Kept as it was on opening, so that a refresh does not change which lot is chosen.
  const [lots] = useState(() => stock.levels.filter((level) => freeOf(level) > 0));
  const form = useSchemaForm(unsaleableGoods, { lot: 0, fate: 'write_off', reason: '' });
  const [lot, fate] = useWatch({ control: form.control, name: ['lot', 'fate'] });

  async function save({ qty, reason }: z.output<typeof unsaleableGoods>): Promise<void> {
    const { placeId, batchId, condition } = lots[lot] ?? {};
    const goods = { id: stock.id, placeId, batchId, condition, qty, reason };
    if (fate === 'write_off') await write(stockApi.writeOffStock, goods);
    else await write(godownApi.setAsideStock, { ...goods, to: fate });
    onSaved();
  }

  return (
    <FormDialog
      {...dialog}
      danger={fate === 'write_off'}
      title={t('writeOffTitle')}
      confirmLabel={t(fate === 'write_off' ? 'writeOff' : 'common:save')}
      form={form}
      onSubmit={save}
    >
      {lots.some((level) => words.name(level)) && (
        <SelectField
          name="lot"
          label={t('stock:whichGoods')}
          options={lots.map((level, value) => ({
            value,
            label: joined(
              words.name(level) || t('stock:condition.saleable'),
              format.quantity(freeOf(level), stock.unit),
            ),
          }))}
        />
      )}
      <GoodsField name="qty" label={t('common:quantity')} product={stock} autoFocus />
      <ChoiceField
        name="fate"
        label={t('stock:whatToDo')}
        options={FATES.filter((value) => value !== lots[lot]?.condition).map((value) => ({
          value,
          label: t(`stock:do.${value}`),
        }))}
      />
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
  const read = useRead(godownApi.getProductStock, { id: product.id });
  const [open, setOpen] = useState<keyof typeof DIALOGS>();
  const StockDialog = open && DIALOGS[open];
  const close = (): void => setOpen(undefined);
  const buys = useMember().business.tradeFeatures.includes('buying');
  // Goods are tied to their supplier, so that the bill does not put them in stock again.
  const addStock = (): void =>
    buys ? router.push(`/goods-receipt/new?productId=${product.id}`) : setOpen('receive');
  const hasFreeGoods = product.stock > 0 || read.data?.levels.some((level) => freeOf(level) > 0);
  return (
    <Row wrap>
      <Button grow kind="quiet" label={t('count')} onPress={() => setOpen('count')} />
      {hasFreeGoods && <Button grow kind="quiet" label={t('writeOff')} onPress={() => setOpen('writeOff')} />}
      <Button grow label={t('addStock')} onPress={addStock} />
      {StockDialog &&
        (read.data ? (
          <StockDialog
            stock={read.data}
            message={t('stockNow', {
              name: product.name,
              quantity: format.quantity(product.stock, product.unit),
            })}
            onSaved={() => toast(t('stockSaved'))}
            onClose={close}
          />
        ) : (
          <Dialog title={product.name} onClose={close}>
            <NotLoaded read={read} />
          </Dialog>
        ))}
    </Row>
  );
}
