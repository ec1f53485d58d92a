// Records a payment.
import * as field from '@pedhi/core/api/fields';
import { newPayment, paymentApi } from '@pedhi/core/api/payments';
import { problem } from '@pedhi/core/api/problems';
import { addMinutes, startOfDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { payments as words } from '@/src/i18n/strings/payments';
import { today } from '@/src/i18n/use-format';
import { AmountField, ExcessWarning, PayerFields, useOutstanding } from './payment-fields';

const NOON_MINUTES = 12 * 60;

const paymentForm = newPayment.extend({
  day: field.day.refine((day) => day <= today(), problem(words.notInFuture)),
});

export function PaymentFormScreen(params: { customerId?: string; invoiceId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const can = useCan();
  const write = useWrite();
  const toast = useToast();
  const { customerId, invoiceId } = params;
  const form = useSchemaForm(paymentForm, { customerId, invoiceId, method: 'cash', day: today() });
  const typed = useWatch({ control: form.control });
  const outstanding = useOutstanding(typed);
  return (
    <FormScreen
      title={t('new')}
      form={form}
      footer={<ExcessWarning excess={outstanding.excess} />}
      submitLabel={t(outstanding.excess > 0 ? 'recordWithAdvance' : 'record')}
      onSubmit={async ({ day, reference, ...payment }) => {
        await write(paymentApi.createPayment, {
          ...payment,
          reference: payment.method === 'cash' ? undefined : reference,
          at: day < today() ? addMinutes(startOfDay(day), NOON_MINUTES) : undefined,
        });
        toast(t('recorded', { amount: formatRupees(payment.amount) }));
        goBack();
      }}
    >
      <PayerFields outstanding={outstanding} />
      <Card>
        <AmountField full={outstanding.due} prefill={!!typed.invoiceId} />
        <ChoiceField
          name="method"
          label={t('method')}
          options={DIRECT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
        {typed.method !== 'cash' && (
          <TextField
            optional
            name="reference"
            label={t('reference')}
            hint={t('referenceHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        {can('payments.manage') && <DayField name="day" label={t('receivedOn')} />}
        <TextField optional name="note" label={t('common:note')} />
      </Card>
    </FormScreen>
  );
}
