// Sends some of a bill's goods back to their supplier.
import * as field from '@pedhi/core/api/fields';
import { problem } from '@pedhi/core/api/problems';
import { z } from 'zod';
import { type PurchaseBill, purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { CONDITIONS } from '@pedhi/core/rules/stock-lots';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column } from '@/src/components/layout';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useGoodsWords } from '@/src/features/buying/suppliers/document-parts';
import { GoodsField } from '@/src/features/catalogue/products/goods-field';

const { createPurchaseReturn } = supplierNoteApi;

/** The form has a box for every line of the bill, and sends those that were filled. */
const typedReturn = createPurchaseReturn.input.extend({
  lines: z
    .array(z.object({ productId: field.id, position: z.int(), qty: field.level }))
    .transform((lines) => lines.filter(({ qty }) => qty > 0))
    .refine(
      (lines) => lines.length > 0,
      problem({ en: 'Enter what is going back.', hi: 'लिखें कि क्या लौटाना है।' }),
    ),
});

function ReturnForm({ bill }: { bill: PurchaseBill }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const toast = useToast();
  const goodsWords = useGoodsWords();
  const form = useSchemaForm(typedReturn, {
    purchaseBillId: bill.id,
    condition: 'saleable',
    lines: bill.lines.map(({ productId, position }) => ({ productId, position, qty: 0 })),
  });
  return (
    <FormScreen
      title={t('newReturn')}
      subtitle={`${bill.supplierName} · ${bill.number}`}
      submitLabel={t('newReturn')}
      form={form}
      onSubmit={async (fields) => {
        const { id } = await write(createPurchaseReturn, fields);
        toast(t('returnSaved'));
        router.replace(`/supplier-note/${id}`);
      }}
    >
      <Card>
        <ChoiceField
          name="condition"
          label={t('takeFrom')}
          hint={t('takeFromHint')}
          options={CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) }))}
        />
        <TextField name="note" label={t('common:reason')} optional />
      </Card>
      {bill.lines.map((line, index) => {
        const { description: name, batch } = line;
        const left = addQuantities(line.qty, line.freeQty, -line.returnedQty);
        const words = [
          t('canReturn', { quantity: goodsWords({ ...line, qty: left }) }),
          batch && t('batchNamed', { number: batch.number }),
        ];
        return (
          left > 0 && (
            <Column key={index} role="group" aria-label={name}>
              <Card gap="sm">
                <Text type="strong">{name}</Text>
                <Text type="caption" ink="secondary">
                  {words.filter(Boolean).join(' · ')}
                </Text>
                <GoodsField
                  name={`lines.${index}.qty`}
                  label={t('common:quantity')}
                  product={{ ...line, name }}
                  blank={0}
                />
              </Card>
            </Column>
          )
        );
      })}
    </FormScreen>
  );
}

export function PurchaseReturnFormScreen({ billId }: { billId: string }): ReactElement {
  const { t } = useTranslation('purchases');
  const read = useRead(purchaseBillApi.getPurchaseBill, { id: billId }, { current: true });
  return read.data ? (
    <ReturnForm key={read.data.version} bill={read.data} />
  ) : (
    <ReadScreen title={t('newReturn')} read={read} />
  );
}
