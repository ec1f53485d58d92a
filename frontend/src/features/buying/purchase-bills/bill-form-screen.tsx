// Enters or corrects a supplier's bill.
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { newPurchaseBill, type PurchaseBill, purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { formatRupees } from '@pedhi/core/rules/money';
import type { TaxMode } from '@pedhi/core/rules/pricing';
import { type BoughtLine, discountOf, grossOf, type PricedPurchase } from '@pedhi/core/rules/purchases';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { FormScreen } from '@/src/components/form/form-screen';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useLineWords } from '@/src/components/form/use-editing';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useOnComputer } from '@/src/components/keys';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { PinnedTotal } from '@/src/features/billing/invoices/bill-parts';
import { GoodsEditor, goodsOf } from '@/src/features/buying/goods-receipts/goods-editor';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { today } from '@/src/i18n/use-format';
import {
  atLastCost,
  priceTyped,
  readableBought,
  type TypedBill,
  type TypedBillLine,
  typedFrom,
} from './bill-form';
import { BillLineFields } from './bill-line-fields';
import { ImportLinesButton } from './import-lines-button';
import { KeyedPurchaseScreen } from './keyed-purchase-screen';
import { PrintedFields, useTaxMode } from './printed-fields';
import { ReceiptsField } from './receipts-field';
import { WholeBillFields } from './whole-bill-fields';

/** The bill's totals. They change at every key, so only the parts that show them call this. */
function useWorked(taxMode: TaxMode, asPrinted: boolean): PricedPurchase<BoughtLine> {
  const [lines, billDiscount, freight, printed] = useWatch<
    TypedBill,
    ['lines', 'billDiscount', 'freight', 'printed']
  >({
    name: ['lines', 'billDiscount', 'freight', 'printed'],
  });
  return priceTyped({ lines, billDiscount, freight }, taxMode, asPrinted ? printed : {});
}

function PrintedBill({ taxMode }: { taxMode: TaxMode }): ReactElement {
  return <PrintedFields taxMode={taxMode} worked={useWorked(taxMode, false)} />;
}

function RunningTotal({ taxMode }: { taxMode: TaxMode }): ReactElement {
  const { t } = useTranslation();
  return <PinnedTotal label={t('total')} total={useWorked(taxMode, true).total} />;
}

interface FormProps {
  start: TypedBill;
  saved?: PurchaseBill;
  receipts?: PurchaseBill['receipts'];
  /** The supplier's name, when they cannot be changed. */
  from?: string;
  startsTyped?: boolean;
}

function BillForm({ start, saved, receipts = [], from, startsTyped }: FormProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const toast = useToast();
  const lineWords = useLineWords();
  const mainGodownId = useMember().business.id;
  const form = useSchemaForm(newPurchaseBill, {
    placeId: mainGodownId,
    date: today(),
    billDiscount: 0,
    freight: 0,
    ...start,
  });
  const supplierId = useWatch({ control: form.control, name: 'supplierId' });
  const taxMode = useTaxMode(supplierId);
  const lastCosts = useRead(purchaseBillApi.listLastCosts, { id: supplierId }, { enabled: !!supplierId }).data
    ?.items;

  return (
    <FormScreen
      title={t(saved ? 'correctBill' : 'newBill')}
      subtitle={from}
      form={form}
      startsTyped={startsTyped}
      editing={saved}
      onChangedMeanwhile={({ lines, total }) => [
        lineWords(
          `${t('bill')} (${formatRupees(total)})`,
          lines.map(({ description, qty }) => ({ name: description, qty })),
        ),
      ]}
      footer={<RunningTotal taxMode={taxMode} />}
      onSubmit={async (fields, version) => {
        const { id } = await (saved
          ? write(purchaseBillApi.correctPurchaseBill, { ...fields, id: saved.id, version })
          : write(purchaseBillApi.createPurchaseBill, fields));
        toast(t('billSaved'));
        if (saved) goBack();
        else router.replace(`/purchase-bill/${id}`);
      }}
    >
      <Card>
        {!from && (
          <SupplierField
            onChange={() => {
              form.setValue('receiptIds', undefined);
              form.setValue('printed', {});
            }}
          />
        )}
        <TextField name="number" label={t('billNumber')} autoCapitalize="characters" autoCorrect={false} />
        <DayField name="date" label={t('billDate')} />
        {!!supplierId && <ReceiptsField supplierId={supplierId} own={receipts} lastCosts={lastCosts} />}
      </Card>
      <GoodsEditor<TypedBillLine>
        lineFor={(product) => atLastCost({ ...goodsOf(product), gstRate: product.gstRate }, lastCosts)}
        amountOf={(line) =>
          typeof line.unitPrice === 'number'
            ? formatRupees(grossOf(readableBought(line)) - discountOf(readableBought(line)))
            : t('noRate')
        }
        renderFields={(path, line) => (
          <BillLineFields
            path={path}
            line={line}
            taxed={taxMode !== 'none'}
            last={lastCosts?.find(({ productId }) => productId === line.productId)}
          />
        )}
      >
        <ImportLinesButton />
      </GoodsEditor>
      <Section title={t('wholeBill')}>
        <Card>
          <WholeBillFields isNew={!saved} />
        </Card>
      </Section>
      <PrintedBill taxMode={taxMode} />
    </FormScreen>
  );
}

function BillOfReceipt({ receiptId }: { receiptId: string }): ReactElement {
  const { t } = useTranslation('purchases');
  const read = useRead(goodsReceiptApi.getGoodsReceipt, { id: receiptId }, { current: true });
  const receipt = read.data;
  const costs = useRead(
    purchaseBillApi.listLastCosts,
    { id: receipt?.supplierId ?? '' },
    { enabled: !!receipt, current: true },
  );
  if (!receipt || !costs.data)
    return <ReadScreen<unknown> title={t('newBill')} read={receipt ? costs : read} />;
  const lines = receipt.lines.map((line) => atLastCost(line, costs.data?.items));
  return (
    <BillForm
      start={{ supplierId: receipt.supplierId, date: receipt.date, receiptIds: [receiptId], lines }}
      receipts={[receipt]}
      from={receipt.supplierName}
    />
  );
}

export function NewBillScreen({
  supplierId,
  receiptId,
}: {
  supplierId?: string;
  receiptId?: string;
}): ReactElement {
  // The keyboard or phone form is chosen once, so that resizing the window keeps what was typed.
  const [start, setStart] = useState<TypedBill | undefined>(
    useOnComputer() ? undefined : { supplierId, lines: [] },
  );
  if (receiptId) return <BillOfReceipt receiptId={receiptId} />;
  return start ? (
    <BillForm start={start} startsTyped={start.lines.length > 0} />
  ) : (
    <KeyedPurchaseScreen supplierId={supplierId} onFullForm={setStart} />
  );
}

export function CorrectBillScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('purchases');
  const read = useRead(purchaseBillApi.getPurchaseBill, { id }, { current: true });
  const bill = read.data;
  if (!bill) return <ReadScreen title={t('correctBill')} read={read} />;
  return <BillForm start={typedFrom(bill)} saved={bill} receipts={bill.receipts} from={bill.supplierName} />;
}
