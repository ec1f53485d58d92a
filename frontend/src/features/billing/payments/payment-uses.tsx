// Where a payment's money went.
import type { PaymentDetail } from '@pedhi/core/api/billing/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';

export function PaymentUses({ payment }: { payment: PaymentDetail }): ReactElement {
  const { t } = useTranslation(['payments', 'collecting']);
  const opensInvoices = useCan()('invoices.manage');
  const unused = payment.held ? 'held' : payment.refundDue ? 'refundDue' : 'advance';
  return (
    <Section title={t('uses')}>
      {payment.allocations.map(
        ({ invoiceId, invoiceNumber, refundId, chargeId, openingBillNumber, amount }) => (
          <ListRow
            key={invoiceId ?? refundId ?? chargeId ?? openingBillNumber ?? 'opening'}
            icon={invoiceId ? 'receipt' : refundId ? 'return-up-back' : 'book'}
            title={
              invoiceNumber ??
              openingBillNumber ??
              t(refundId ? 'refunded' : chargeId ? 'collecting:charge' : 'openingDues')
            }
            amount={formatRupees(amount)}
            onPress={invoiceId && opensInvoices ? () => router.push(`/invoice/${invoiceId}`) : undefined}
          />
        ),
      )}
      {payment.unallocated > 0 && (
        <ListRow
          icon="hourglass"
          tone={payment.refundDue ? 'warning' : 'info'}
          title={t(`unused.${unused}`)}
          subtitle={t(`unused.${unused}.hint`)}
          amount={formatRupees(payment.unallocated)}
        />
      )}
    </Section>
  );
}
