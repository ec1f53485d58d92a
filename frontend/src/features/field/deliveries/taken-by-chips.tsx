// Narrows the orders to be scheduled to one salesperson's, since a van usually follows a route.
import type { OrderSummary } from '@pedhi/core/api/selling/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { useStaff } from '@/src/features/team/members/staff-field';

/** The salesperson's user id for a field order, and otherwise the order's source. */
export function takerOf({ source, createdBy }: OrderSummary): string {
  return source === 'field' && createdBy ? createdBy : source;
}

interface TakenByChipsProps {
  orders: OrderSummary[];
  value: string | undefined;
  onChange: (taker: string | undefined) => void;
}

export function TakenByChips({ orders, ...choice }: TakenByChipsProps): ReactElement | null {
  const { t } = useTranslation(['deliveries', 'orders', 'common']);
  const sellers = useStaff('duty.work').data;
  const sources = new Map(orders.map((order) => [takerOf(order), order.source]));
  if (sources.size < 2 && !choice.value) return null;
  const takers = [...sources]
    .map(([value, source]) => ({
      value,
      label: sellers?.find(({ userId }) => userId === value)?.name ?? t(`orders:source.${source}`),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <Chips
      scroll
      label={t('takenBy')}
      options={[{ value: undefined, label: t('common:all') }, ...takers]}
      {...choice}
    />
  );
}
