// Leads from a record to the refund that it has left owing.
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { ListRow } from '@/src/components/list-row';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';

export function RefundRow({ customerId, amount }: { customerId: string; amount: number }): ReactElement {
  const { t } = useTranslation('payments');
  const mayRefund = useCan()('payments.manage');
  const keepsAccount = useCustomer(customerId).data?.guest === false;
  return (
    <ListRow
      icon="wallet"
      tone="warning"
      title={t(mayRefund ? 'refund.of' : 'badge.refundDue', { amount: formatRupees(amount) })}
      subtitle={t(!mayRefund ? 'refund.byAccountant' : keepsAccount ? 'refund.orKeep' : 'refund.of.hint')}
      onPress={mayRefund ? () => router.push(`/refund/new?customerId=${customerId}`) : undefined}
    />
  );
}
