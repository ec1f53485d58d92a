// Records a payment, or sends a card link.
import * as field from '@pedhi/core/api/fields';
import { newPayment, paymentApi } from '@pedhi/core/api/billing/payments';
import { problem } from '@pedhi/core/api/problems';
import { addMinutes, startOfDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { totalOf } from '@pedhi/core/rules/allocation';
import { DOOR_WAYS } from '@pedhi/core/rules/payment-parts';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCan } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { CardLinkAdvice } from '@/src/features/billing/card-links/card-link-advice';
import { payments as words } from '@/src/i18n/strings/payments';
import { today, useFormat } from '@/src/i18n/use-format';
import { useWriteToMend } from '@/src/sync/use-queue';
import { BankAccountField } from './bank-account-field';
import { AmountField, ExcessWarning, PayerFields, ReferenceField, useOutstanding } from './payment-fields';
import { PendingPayments } from './pending-payments';
import { useSavePayment } from './use-save-payment';
import { BillsField, useUnpaidBills } from './unpaid-bills';
import { WayFields } from './way-fields';
import { fromParts, splitFits, toParts, wayFields } from './ways';

const NOON_MINUTES = 12 * 60;

/** A cheque is a choice of its own here, and a bank payment to the server. */
const WAYS = [...DOOR_WAYS, 'card_link'] as const;

const paymentForm = newPayment
  .omit({ method: true, cheque: true, parts: true })
  .extend({
    ...wayFields.shape,
    way: z.enum(WAYS),
    day: field.day.refine((day) => day <= today(), problem(words.notInFuture)),
  })
  .check(splitFits('amount'));

function toPayment(
  values: z.output<typeof paymentForm>,
  openedOn: string | undefined,
): z.output<typeof newPayment> {
  const { way, day, at, billIds, reference, chequeBank, chequeDate, byUpi, byCheque, ...payment } = values;
  const parts = toParts(values, payment.amount);
  const [first] = parts;
  return {
    ...payment,
    ...(parts.length > 1 ? { method: 'cash', parts } : (first ?? { method: 'card_link' })),
    billIds: first && !payment.invoiceId ? billIds : undefined,
    at: day === openedOn ? at : addMinutes(startOfDay(day), NOON_MINUTES),
  };
}

interface Params {
  customerId?: string;
  invoiceId?: string;
  /** The unpaid bill to start with ticked. */
  billId?: string;
  /** In paise: what the link that this one follows had asked for. */
  upTo?: string;
  /** The reversed payment whose cash this enters again. */
  reentryOf?: string;
  /** The refused entry of the offline queue that this corrects. */
  mend?: string;
}

function PaymentForm({
  customerId,
  invoiceId,
  billId,
  upTo,
  reentryOf,
  mend,
  way,
}: Params & { way: 'cash' | 'card_link' }): ReactElement {
  const { t } = useTranslation(['payments', 'cardLinks', 'common']);
  const can = useCan();
  const format = useFormat();
  const save = useSavePayment();
  const toast = useToast();
  const refused = useWriteToMend(paymentApi.createPayment, mend)?.input;
  const form = useSchemaForm(paymentForm, {
    customerId,
    invoiceId,
    billIds: billId ? [billId] : undefined,
    reentryOf,
    chequeDate: today(),
    ...refused,
    way: refused?.cheque ? 'cheque' : (refused?.method ?? way),
    ...(refused?.parts && fromParts(refused.parts)),
    day: today(),
  });
  const [saving, setSaving] = useState(false);
  const typed = useWatch({ control: form.control });
  const changed = form.formState.dirtyFields;
  const outstanding = useOutstanding(typed);
  const isLink = typed.way === 'card_link';
  const unpaid = useUnpaidBills(typed.customerId);
  const choosesBills = !typed.invoiceId && !isLink;
  const onChosenBills = choosesBills
    ? totalOf(unpaid.bills.filter(({ id }) => typed.billIds?.includes(id)))
    : 0;
  const sameAsBefore = typed.customerId === customerId && (typed.invoiceId ?? undefined) === invoiceId;
  const { invoice } = outstanding;
  const beforeInvoice = invoice && typed.day && typed.day < invoice.issuedOn;
  const atTheCounter = !!customerId && !billId && !can('payments.manage');
  // While a payment is being saved, the balance may already count it.
  const excess = saving ? 0 : outstanding.excess;
  // A refused payment is money already taken, so correcting it cannot turn it into a card link.
  const ways = WAYS.filter((value) => !mend || value !== 'card_link');

  async function submit(values: z.output<typeof paymentForm>): Promise<void> {
    const payment = toPayment(values, form.formState.defaultValues?.day);
    setSaving(true);
    const saved = await save(payment, { customerName: outstanding.customer?.name, replaces: mend }).catch(
      (fault: unknown) => {
        setSaving(false);
        throw fault;
      },
    );
    if (saved && isLink) return router.replace(`/payment/${saved.id}`);
    const outcome = !saved ? 'queued.saved' : saved.cheque ? 'chequeRecorded' : 'recorded';
    toast(t(outcome, { amount: formatRupees(payment.amount) }));
    goBack();
  }

  return (
    <FormScreen
      title={t(isLink ? 'cardLinks:new' : 'new')}
      form={form}
      askBeforeLeaving={!!(changed.amount || changed.reference || changed.note)}
      footer={<ExcessWarning excess={excess} isLink={isLink} />}
      submitLabel={t(isLink ? 'cardLinks:send' : excess > 0 ? 'recordWithAdvance' : 'record')}
      onSubmit={submit}
    >
      <PayerFields outstanding={outstanding} />
      {!!typed.customerId && !saving && <PendingPayments customerId={typed.customerId} />}
      {choosesBills && !saving && <BillsField unpaid={unpaid} folded={can('payments.manage')} />}
      <Card>
        <AmountField
          full={onChosenBills || outstanding.due}
          prefill={!!typed.invoiceId || onChosenBills > 0 || isLink || outstanding.withCarrier > 0}
          upTo={sameAsBefore ? Number(upTo) || undefined : undefined}
          autoFocus={atTheCounter}
        />
        <ChoiceField
          name="way"
          label={t('method')}
          options={ways.map((value) => ({
            value,
            label: t(`common:method.${value}`),
          }))}
        />
        {isLink ? (
          <CardLinkAdvice customer={outstanding.customer} />
        ) : (
          <>
            {typed.way !== 'cash' && <BankAccountField />}
            <WayFields total={typed.amount ?? 0} payer={outstanding.customer?.name ?? ''} />
            {(typed.way === 'upi' || typed.way === 'bank') && <ReferenceField />}
            {can('payments.manage') && (
              <DayField
                name="day"
                label={t('receivedOn')}
                warning={
                  beforeInvoice ? t('beforeInvoice', { day: format.day(invoice.issuedOn) }) : undefined
                }
              />
            )}
          </>
        )}
        <TextField optional name="note" label={t('common:note')} />
      </Card>
    </FormScreen>
  );
}

export function PaymentFormScreen(params: Params): ReactElement {
  return <PaymentForm {...params} way="cash" />;
}

export function CardLinkFormScreen(params: Params): ReactElement {
  return <PaymentForm {...params} way="card_link" />;
}
