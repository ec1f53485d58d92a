// Enters a supplier's credit note that moves no goods.
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { pricePurchase } from '@pedhi/core/rules/purchases';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { PinnedTotal } from '@/src/features/billing/invoices/bill-parts';
import { PrintedFields, useTaxMode } from '@/src/features/buying/purchase-bills/printed-fields';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { today } from '@/src/i18n/use-format';
import { useNoteRow } from './note-screen';

/** A return has lowered the dues already, so its credit note must not be entered as a second one. */
function ReturnsWaiting({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation('purchases');
  const rowOf = useNoteRow();
  const waiting =
    useList(supplierNoteApi.listSupplierNotes, { supplierId, awaitingNote: true, limit: 5 }).data ?? [];
  if (waiting.length === 0) return null;
  return (
    <>
      <Notice tone="warning" message={t('returnsWaiting')} />
      {waiting.map((note) => (
        <ListRow key={note.id} {...rowOf(note)} onPress={() => router.push(`/supplier-note/${note.id}`)} />
      ))}
    </>
  );
}

export function SupplierCreditNoteFormScreen(start: {
  supplierId?: string;
  billId?: string;
  claimId?: string;
  amount?: string;
}): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const toast = useToast();
  const { gstRates } = useMember().business;
  const { createSupplierCreditNote } = supplierNoteApi;
  const form = useSchemaForm(createSupplierCreditNote.input, {
    supplierId: start.supplierId,
    purchaseBillId: start.billId,
    claimId: start.claimId,
    amount: Number(start.amount) || undefined,
    date: today(),
    gstRate: 0,
  });
  const [supplierId, amount, gstRate = 0, printed] = useWatch({
    control: form.control,
    name: ['supplierId', 'amount', 'gstRate', 'printed'],
  });
  const taxMode = useTaxMode(supplierId);
  const bill = useRead(
    purchaseBillApi.getPurchaseBill,
    { id: start.billId ?? '' },
    { enabled: !!start.billId },
  ).data;
  const priced = pricePurchase({ taxMode, lines: [{ qty: 1, unitPrice: amount > 0 ? amount : 0, gstRate }] });
  const total = priced.subtotal + priced.taxTotal;
  const rates = [
    { value: 0, label: t('withoutGst') },
    ...gstRates.filter(Boolean).map((value) => ({ value, label: `${value}%` })),
  ];

  function startAfresh(): void {
    form.setValue('gstRate', 0);
    form.setValue('printed', {});
  }

  return (
    <FormScreen
      title={t('newCreditNote')}
      subtitle={start.claimId ? t('settlesClaim') : bill && `${bill.supplierName} · ${bill.number}`}
      form={form}
      footer={<PinnedTotal label={t('common:total')} total={(gstRate > 0 && printed?.total) || total} />}
      onSubmit={async (fields) => {
        const { id } = await write(createSupplierCreditNote, {
          ...fields,
          printed: fields.gstRate > 0 ? fields.printed : undefined,
        });
        toast(t('noteSaved'));
        if (start.claimId) router.dismissTo(`/claim/${start.claimId}`);
        else router.replace(`/supplier-note/${id}`);
      }}
    >
      {!!supplierId && <ReturnsWaiting supplierId={supplierId} />}
      <Card>
        {!start.billId && !start.claimId && <SupplierField onChange={startAfresh} />}
        <TextField name="number" label={t('noteNumber')} autoCapitalize="characters" autoCorrect={false} />
        <DayField name="date" label={t('common:date')} />
        <MoneyField name="amount" label={t(gstRate > 0 ? 'common:taxableValue' : 'common:amount')} />
        {taxMode !== 'none' && (
          <ChoiceField name="gstRate" label="GST" options={rates} hint={t('noteGstHint')} />
        )}
        <TextField name="note" label={t('noteFor')} optional />
      </Card>
      {gstRate > 0 && <PrintedFields taxMode={taxMode} worked={{ ...priced, total }} />}
    </FormScreen>
  );
}
