// A supplier's bill, typed or scanned at a computer.
import { newPurchaseBill, purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { discountOf, grossOf } from '@pedhi/core/rules/purchases';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { type ChosenLine, chosenLines, dayIn, soundLines } from '@/src/features/catalogue/keyed-bill/fields';
import { KeyedBillForm } from '@/src/features/catalogue/keyed-bill/keyed-bill-form';
import type { LineFigures } from '@/src/features/catalogue/keyed-bill/lines-table';
import type { KeyedBill } from '@/src/features/catalogue/keyed-bill/typing';
import { useTyping } from '@/src/features/catalogue/keyed-bill/use-typing';
import { today, useFormat } from '@/src/i18n/use-format';
import { type NewBill, priceTyped, readableBought, type TypedBill, type TypedBillLine } from './bill-form';
import { boughtLine, usePurchaseFields, useRateWords } from './keyed-purchase';
import { PrintedFields, useTaxMode } from './printed-fields';
import { ReceiptsField } from './receipts-field';
import { WholeBillFields } from './whole-bill-fields';

const billDetails = newPurchaseBill.omit({ supplierId: true, number: true, date: true, lines: true });

interface KeyedPurchaseProps {
  supplierId?: string;
  onFullForm: (start: TypedBill) => void;
}

export function KeyedPurchaseScreen({ supplierId: namedId, onFullForm }: KeyedPurchaseProps): ReactElement {
  const { t } = useTranslation(['purchases', 'keyedBill', 'stock']);
  const write = useWrite();
  const format = useFormat();
  const rateWords = useRateWords();
  const typing = useTyping(
    usePurchaseFields(undefined),
    supplierApi.listSuppliers,
    useSupplier(namedId).data,
  );
  const bill = useStore(typing.bill);
  const supplierId = bill.party.chosen?.id;
  const lastCosts = useRead(
    purchaseBillApi.listLastCosts,
    { id: supplierId ?? '' },
    { enabled: !!supplierId },
  ).data?.items;
  const fields = usePurchaseFields(lastCosts);
  const taxMode = useTaxMode(supplierId);
  const form = useSchemaForm(billDetails, { placeId: useMember().business.id, billDiscount: 0, freight: 0 });
  const details = useWatch({ control: form.control });
  const { setValue } = form;
  useEffect(() => setValue('receiptIds', undefined), [setValue, supplierId]);

  const billOf = ({ party, heading }: KeyedBill, lines: ChosenLine[]): TypedBill => ({
    supplierId: party.chosen?.id,
    number: heading.number,
    date: dayIn(heading.date) ?? today(),
    lines: lines.map((line) => boughtLine(line, lastCosts)),
  });
  const sound = soundLines(fields, bill.lines);
  const typed = { ...details, ...billOf(bill, sound) };

  function figuresOf(line: TypedBillLine): LineFigures {
    const { freeQty, unit, batch } = line;
    return {
      rate: rateWords(line),
      amount: grossOf(readableBought(line)) - discountOf(readableBought(line)),
      remarks: [
        !!freeQty && t('keyedBill:free', { qty: format.quantity(freeQty, unit) }),
        batch && t('batchNamed', { number: batch.number }),
        batch?.expiresOn && `${t('stock:expiry')} ${format.day(batch.expiresOn)}`,
        !!batch?.mrp && `${t('stock:mrp')} ${formatRupees(batch.mrp)}`,
      ],
    };
  }

  return (
    <KeyedBillForm
      title={t('newBill')}
      partyLabel={t('supplier')}
      saveLabel={t('keyedBill:saveBill')}
      typing={typing}
      fields={fields}
      figures={new Map(sound.map((line) => [line.key, figuresOf(boughtLine(line, lastCosts))]))}
      totals={priceTyped(typed, taxMode, details.printed)}
      form={form}
      details={
        <>
          {!!supplierId && (
            <ReceiptsField supplierId={supplierId} own={[]} lastCosts={lastCosts} keyedLines={typed.lines} />
          )}
          <WholeBillFields isNew />
          <PrintedFields taxMode={taxMode} worked={priceTyped(typed, taxMode)} />
        </>
      }
      onFullForm={(final) => onFullForm({ ...form.getValues(), ...billOf(final, chosenLines(final.lines)) })}
      onSave={async (final, checked) => {
        // The form has made sure that nothing is missing.
        const input = { ...checked, ...billOf(final, chosenLines(final.lines)) } as NewBill;
        const {
          id,
          number,
          supplierName,
          total,
          supplierId: partyId,
        } = await write(purchaseBillApi.createPurchaseBill, input);
        return {
          words: t('keyedBill:savedFor', { number, name: supplierName }),
          partyId,
          total,
          href: `/purchase-bill/${id}`,
        };
      }}
    />
  );
}
