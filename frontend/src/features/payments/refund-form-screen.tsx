// Records money handed back to a customer.
import { ledgerApi } from '@pedhi/core/api/ledger';
import { newRefund, refundApi } from '@pedhi/core/api/refunds';
import { formatRupees } from '@pedhi/core/rules/money';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card } from '@/src/components/card';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { goBack } from '@/src/components/screen';
import { useToast } from '@/src/components/toast';
import { CustomerField } from '@/src/features/customers/customer-field';
import { AmountField, ReferenceField } from './payment-fields';

export function RefundFormScreen(params: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const write = useWrite();
  const toast = useToast();
  const form = useSchemaForm(newRefund, { customerId: params.customerId, method: 'cash' });
  const [customerId, method] = useWatch({ control: form.control, name: ['customerId', 'method'] });
  const standing = useRead(ledgerApi.getStanding, { id: customerId }, { enabled: !!customerId }).data;
  return (
    <FormScreen
      title={t('refund.new')}
      form={form}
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
          hint={standing && t('refund.upTo', { amount: formatRupees(standing.refundable) })}
          warning={standing?.refundable === 0 ? t('refund.noCredit') : undefined}
        />
        {!!standing?.held && <Notice message={t('refund.held', { amount: formatRupees(standing.held) })} />}
      </Card>
      <Card>
        <AmountField prefill full={standing?.refundable} />
        <ChoiceField
          name="method"
          label={t('refund.method')}
          hint={t('refund.methodHint')}
          options={DIRECT_METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
        />
        {method !== 'cash' && <ReferenceField />}
        <TextField optional name="note" label={t('common:note')} />
      </Card>
    </FormScreen>
  );
}
