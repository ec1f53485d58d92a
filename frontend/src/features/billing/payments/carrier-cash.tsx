// Cash on delivery that a carrier has taken and not yet passed on.
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { ListRow } from '@/src/components/list-row';

/** What a carrier holds for a shopper's order. Given an invoice, it counts only if the order is on that one. */
export function useCarrierCash(customer: Customer | undefined, invoiceId?: string | null): number {
  const enabled = useCan()(orderApi.listOrders) && !!customer?.guest;
  const orders = useList(orderApi.listOrders, { customerId: customer?.id, source: 'store' }, { enabled });
  // Replacements are free, and a sale is paid for before it is exchanged for another size, so only the newest sale counts.
  const id = enabled ? orders.data?.find(({ total }) => total > 0)?.id : undefined;
  const sale = useRead(orderApi.getOrder, { id: id ?? '' }, { enabled: !!id }).data;
  return sale && (!invoiceId || sale.invoiceId === invoiceId) ? sale.withCarrier : 0;
}

interface CarrierCashProps {
  customerId: string;
  withCarrier: number;
  owedBack: number;
}

export function CarrierCashRow({ customerId, withCarrier, owedBack }: CarrierCashProps): ReactElement {
  const { t } = useTranslation('shipments');
  const records = useCan()('payments.manage');
  return (
    <ListRow
      icon="cash"
      tone="warning"
      title={t('carrierCash', { amount: formatRupees(withCarrier) })}
      subtitle={
        owedBack > 0
          ? t('carrierCash.thenRefund', { amount: formatRupees(owedBack) })
          : t('carrierCash.record')
      }
      onPress={records ? () => router.push(`/payment/new?customerId=${customerId}`) : undefined}
    />
  );
}
