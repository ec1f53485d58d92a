// Pays a supplier, for chosen bills or on account, or takes an advance back from them.
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import type { InputOf } from '@pedhi/core/api/endpoint';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { goBack } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { BankAccountField } from '@/src/features/billing/payments/bank-account-field';
import { SupplierField, useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { today, useFormat } from '@/src/i18n/use-format';

const { createSupplierPayment } = supplierPaymentApi;
type TypedPayment = InputOf<typeof createSupplierPayment>;

/** Ticking bills adds their dues up into the amount. */
function BillsField({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const form = useFormContext<TypedPayment>();
  const { value, setValue } = useField<string[]>('billIds');
  const chosen = value ?? [];
  const unpaid = useList(
    purchaseBillApi.listPurchaseBills,
    { supplierId, show: 'unpaid', limit: 200 },
    { enabled: useCan()(purchaseBillApi.listPurchaseBills) },
  ).data;
  const bills = [...(unpaid ?? [])].sort((a, b) => a.date.localeCompare(b.date));
  const paidMeanwhile = chosen.filter((id) => unpaid && !bills.some((bill) => bill.id === id));

  function choose(isChosen: (id: string) => boolean): void {
    const next = bills.filter(({ id }) => isChosen(id));
    setValue(next.map(({ id }) => id));
    if (next.length > 0)
      form.setValue(
        'amount',
        sumBy(next, ({ due }) => due),
        { shouldValidate: form.formState.isSubmitted },
      );
  }

  if (bills.length + paidMeanwhile.length === 0) return null;
  return (
    <Section title={t('whichBills')}>
      <Text type="caption" ink="secondary">
        {t('whichBillsHint')}
      </Text>
      {paidMeanwhile.length > 0 && (
        <Notice tone="warning" message={t('paidMeanwhile')}>
          <Button
            compact
            kind="second"
            label={t('leaveItOut')}
            onPress={() => choose((id) => chosen.includes(id))}
          />
        </Notice>
      )}
      {bills.map((bill) => (
        <ListRow
          key={bill.id}
          title={bill.number}
          subtitle={`${format.day(bill.date)} · ${t('dueBy', { day: format.day(bill.dueOn, 'short') })}`}
          amount={formatRupees(bill.due)}
          checked={chosen.includes(bill.id)}
          onPress={() => choose((id) => chosen.includes(id) !== (id === bill.id))}
        />
      ))}
    </Section>
  );
}

function PaymentForm({ start }: { start: Partial<TypedPayment> }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(createSupplierPayment.input, {
    method: 'bank',
    date: today(),
    billIds: [],
    refund: false,
    ...start,
  });
  const [supplierId, amount, method, refund] = useWatch({
    control: form.control,
    name: ['supplierId', 'amount', 'method', 'refund'],
  });
  const balance = useSupplier(supplierId).data?.balance;
  const ahead = balance === undefined || refund ? 0 : amount - Math.max(balance, 0);
  const standing =
    balance === undefined
      ? undefined
      : t(balance < 0 ? 'amountAdvance' : 'amountToPay', { amount: formatRupees(Math.abs(balance)) });

  function startAfresh(): void {
    form.setValue('billIds', []);
    form.setValue('refund', false);
  }

  return (
    <FormScreen
      title={t('newPayment')}
      form={form}
      onSubmit={async (fields) => {
        await write(createSupplierPayment, fields);
        toast(t('paymentSaved'));
        goBack();
      }}
    >
      <Card>
        <SupplierField onChange={startAfresh} />
      </Card>
      {!!supplierId && <BillsField supplierId={supplierId} />}
      <Card>
        {((balance ?? 0) < 0 || refund) && <SwitchField name="refund" label={t('isRefund')} />}
        <MoneyField
          name="amount"
          label={t('common:amount')}
          hint={standing}
          warning={ahead > 0 ? t('becomesAdvance', { amount: formatRupees(ahead) }) : undefined}
        />
        <ChoiceField
          name="method"
          label={t('method')}
          options={DIRECT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
        {method !== 'cash' && <BankAccountField />}
        {method !== 'cash' && <TextField name="reference" label={t('reference')} optional />}
        <DayField name="date" label={t('common:date')} />
        <TextField name="note" label={t('common:note')} optional />
      </Card>
    </FormScreen>
  );
}

export function SupplierPaymentFormScreen({
  supplierId,
  billId,
}: {
  supplierId?: string;
  billId?: string;
}): ReactElement {
  const { t } = useTranslation('purchases');
  const read = useRead(
    purchaseBillApi.getPurchaseBill,
    { id: billId ?? '' },
    { enabled: !!billId, current: true },
  );
  if (billId && !read.data) return <ReadScreen title={t('newPayment')} read={read} />;
  return (
    <PaymentForm
      start={{ supplierId, amount: read.data?.due || undefined, billIds: billId ? [billId] : [] }}
    />
  );
}
