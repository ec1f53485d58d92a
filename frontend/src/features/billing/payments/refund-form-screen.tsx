// Records money handed back to a customer.
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { newRefund, refundApi } from '@pedhi/core/api/billing/refunds';
import { formatRupees } from '@pedhi/core/rules/money';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { CustomerField } from '@/src/features/catalogue/customers/customer-field';
import { BankAccountField } from './bank-account-field';
import { AmountField, ReferenceField } from './payment-fields';

export function RefundFormScreen(params: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'invoices', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(newRefund, { customerId: params.customerId, method: 'cash' });
  const [customerId, method] = useWatch({ control: form.control, name: ['customerId', 'method'] });
  const standing = useRead(ledgerApi.getStanding, { id: customerId }, { enabled: !!customerId }).data;
  const paid = useList(
    paymentApi.listPayments,
    { customerId, status: 'captured' },
    { enabled: !!customerId },
  );
  const heldFor = paid.data?.find(({ held, unallocated }) => held && unallocated > 0)?.orderId;
  const cameBy = paid.data?.find(({ held, unallocated }) => !held && unallocated > 0)?.method;

  // Money usually goes back the way it came.
  const { getFieldState, setValue } = form;
  useEffect(() => {
    if (cameBy && !getFieldState('method').isDirty)
      setValue('method', cameBy === 'card_link' ? 'bank' : cameBy);
  }, [cameBy, getFieldState, setValue]);

  return (
    <FormScreen
      title={t('refund.new')}
      form={form}
      askBeforeLeaving={standing?.refundable !== 0}
      submitLabel={t('refund.record')}
      onSubmit={async (refund) => {
        await write(refundApi.createRefund, method === 'cash' ? { ...refund, reference: null } : refund);
        toast(t('refund.recorded', { amount: formatRupees(refund.amount) }));
        goBack();
      }}
    >
      <Card>
        <CustomerField
          name="customerId"
          hint={
            standing?.refundable ? t('refund.upTo', { amount: formatRupees(standing.refundable) }) : undefined
          }
          warning={standing?.refundable === 0 && !standing.held ? t('refund.noCredit') : undefined}
        />
        {!!standing?.held && (
          <Notice message={t('refund.held', { amount: formatRupees(standing.held) })}>
            {!!heldFor && (
              <Button
                compact
                kind="second"
                label={t('invoices:create')}
                onPress={() => router.replace(`/invoice/new?orderId=${heldFor}`)}
              />
            )}
          </Notice>
        )}
      </Card>
      <Card>
        <AmountField prefill full={standing?.refundable} />
        <ChoiceField
          name="method"
          label={t('refund.method')}
          hint={t('refund.methodHint')}
          options={DIRECT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
        {method !== 'cash' && <BankAccountField />}
        {method !== 'cash' && <ReferenceField />}
        <TextField optional name="note" label={t('common:note')} />
      </Card>
    </FormScreen>
  );
}
