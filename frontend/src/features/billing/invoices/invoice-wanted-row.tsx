// Says why an order needs its invoice now, and leads there if this member may issue it.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { ListRow } from '@/src/components/list-row';

export function InvoiceWantedRow({ orderId, why }: { orderId: string; why: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const mayInvoice = useCan()('invoices.manage');
  return (
    <ListRow
      icon="receipt"
      tone="warning"
      title={t(mayInvoice ? 'create' : 'askAccountant')}
      subtitle={why}
      onPress={mayInvoice ? () => router.push(`/invoice/new?orderId=${orderId}`) : undefined}
    />
  );
}
