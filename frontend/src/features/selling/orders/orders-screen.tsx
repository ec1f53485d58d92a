// The list of orders.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ListScreen } from '@/src/components/list-screen';
import { Notice } from '@/src/components/notice';
import { useSearch } from '@/src/components/search-box';
import { type OrderFilter, OrderFilters } from './order-filters';
import { ReturnsButton } from '@/src/features/field/outlet-returns/return-parts';
import { OrderRow } from './order-row';
import { OrderScreen } from './order-screen';
import { type QueuedOrder, QueuedOrderRow, useQueuedOrders } from './queued-order';

type OrdersParams = Omit<OrderFilter, 'uninvoiced'> & { uninvoiced?: string };

/** An order still on the phone is an open, uninvoiced field order with no number. */
function passes({ input, subtitle = '' }: QueuedOrder, filter: OrderFilter, q = ''): boolean {
  const { status = 'open', source = 'field', customerId = input.customerId } = filter;
  return (
    status === 'open' &&
    source === 'field' &&
    customerId === input.customerId &&
    subtitle.toLowerCase().includes(q.toLowerCase())
  );
}

export function OrdersScreen({ status, source, customerId, uninvoiced }: OrdersParams): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const takesOrders = useCan()(orderApi.createOrder);
  const search = useSearch();
  const [filter, setFilter] = useState<OrderFilter>({
    status,
    source,
    customerId,
    uninvoiced: uninvoiced === 'true' || undefined,
  });
  const list = useList(orderApi.listOrders, { ...filter, q: search.q });
  const queued = useQueuedOrders()
    .filter((order) => passes(order, filter, search.q) && !list.data?.some(({ id }) => id === order.input.id))
    .map((order) => ({ id: order.input.id ?? order.id, queued: order }))
    .reverse();
  const rows = queued.length > 0 ? [...queued, ...(list.data ?? [])] : list.data;
  return (
    <ListScreen
      title={t('title')}
      action={
        <>
          <ReturnsButton />
          {takesOrders && (
            <Button
              compact
              icon="add"
              label={t('common:new')}
              spokenLabel={t('new')}
              onPress={() =>
                router.push(filter.customerId ? `/order/new?customerId=${filter.customerId}` : '/order/new')
              }
            />
          )}
        </>
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={<OrderFilters filter={filter} onChange={setFilter} />}
      filtered={Object.values(filter).some(Boolean)}
      list={{ ...list, data: rows }}
      header={
        rows &&
        !list.data &&
        list.failure && <Notice tone="warning" icon="cloud-offline" message={t('onlyQueued')} />
      }
      empty={{ icon: 'cart', title: t('none'), hint: t(takesOrders ? 'noneHint' : 'noneHintReader') }}
      detail={{ href: (id) => `/order/${id}`, Screen: OrderScreen }}
      renderRow={(order, link) =>
        'queued' in order ? (
          <QueuedOrderRow order={order.queued} {...link} />
        ) : (
          <OrderRow order={order} {...link} />
        )
      }
    />
  );
}
