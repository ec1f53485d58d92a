// The list of orders.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { ORDERS_TABLE } from '@pedhi/core/api/office/tables/selling';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ListScreen } from '@/src/components/list-screen';
import { Notice } from '@/src/components/notice';
import { useTable } from '@/src/components/table/use-table';
import { WaitingLine } from '@/src/components/table/table-tools';
import { useOrderActions } from '@/src/features/office/tables/use-order-actions';
import { useSearchParam } from '@/src/components/use-address';
import { type OrderFilter, OrderFilters, useOrderFilter } from './order-filters';
import { ReturnsButton } from '@/src/features/field/outlet-returns/return-parts';
import { OrderRow } from './order-row';
import { OrderScreen } from './order-screen';
import { type QueuedOrder, QueuedOrderRow, useQueuedOrders } from './queued-order';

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

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const takesOrders = useCan()(orderApi.createOrder);
  const search = useSearchParam();
  const [filter, setFilter] = useOrderFilter();
  const { query, view } = useTable(ORDERS_TABLE, { ...filter, q: search.q });
  const list = useList(orderApi.listOrders, query);
  const { actions, notice } = useOrderActions();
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
      table={
        view && {
          ...view,
          list,
          actions,
          notice: (
            <>
              <WaitingLine count={queued.length} />
              {notice}
            </>
          ),
        }
      }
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
