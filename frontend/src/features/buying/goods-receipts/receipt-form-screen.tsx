// Takes a supplier's goods into stock before their bill comes, or corrects such a receipt.
import { type GoodsReceipt, goodsReceiptApi, newGoodsReceipt } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useLineWords } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { PlaceField } from '@/src/features/catalogue/stock/places';
import { GoodsEditor, goodsOf, type TypedGoods } from './goods-editor';

interface FormProps {
  saved?: GoodsReceipt;
  start: { supplierId?: string; lines: TypedGoods[] };
}

function ReceiptForm({ saved, start }: FormProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const toast = useToast();
  const lineWords = useLineWords();
  const form = useSchemaForm(newGoodsReceipt, { placeId: useMember().business.id, ...start });
  return (
    <FormScreen
      title={t(saved ? 'correctReceipt' : 'newReceipt')}
      subtitle={saved?.supplierName}
      submitLabel={saved ? undefined : t('addToStock')}
      form={form}
      editing={saved}
      onChangedMeanwhile={({ lines }) => [
        lineWords(
          t('common:items'),
          lines.map(({ description, qty }) => ({ name: description, qty })),
        ),
      ]}
      onSubmit={async (fields, version) => {
        const { id } = await (saved
          ? write(goodsReceiptApi.correctGoodsReceipt, { ...fields, id: saved.id, version })
          : write(goodsReceiptApi.createGoodsReceipt, fields));
        toast(t('receiptSaved'));
        if (saved) goBack();
        else router.replace(`/goods-receipt/${id}`);
      }}
    >
      <Card>
        {!saved && <SupplierField />}
        {!saved && <PlaceField name="placeId" label={t('receivedInto')} />}
        <TextField name="reference" label={t('challan')} optional />
      </Card>
      <GoodsEditor lineFor={goodsOf} />
      <Card>
        <TextField name="note" label={t('common:note')} optional />
      </Card>
    </FormScreen>
  );
}

export function ReceiptFormScreen({
  id,
  supplierId,
  orderId,
  productId,
}: {
  id?: string;
  supplierId?: string;
  orderId?: string;
  productId?: string;
}): ReactElement {
  const { t } = useTranslation('purchases');
  const receipt = useRead(
    goodsReceiptApi.getGoodsReceipt,
    { id: id ?? '' },
    { enabled: !!id, current: true },
  );
  const order = useRead(purchaseOrderApi.getPurchaseOrder, { id: orderId ?? '' }, { enabled: !!orderId });
  const product = useRead(productApi.getProduct, { id: productId ?? '' }, { enabled: !!productId });
  if (id && !receipt.data) return <ReadScreen title={t('correctReceipt')} read={receipt} />;
  if (orderId && !order.data) return <ReadScreen title={t('newReceipt')} read={order} />;
  if (productId && !product.data) return <ReadScreen title={t('newReceipt')} read={product} />;
  const start = receipt.data ?? {
    supplierId: order.data?.supplierId ?? supplierId,
    lines: order.data?.lines ?? (product.data ? [goodsOf(product.data)] : []),
  };
  return <ReceiptForm saved={receipt.data} start={start} />;
}
