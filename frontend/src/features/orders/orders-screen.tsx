// The list of orders.
import { orderApi } from '@pedhi/core/api/orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { type OrderFilter, OrderFilters } from './order-filters';
import { OrderRow } from './order-row';
import { OrderScreen } from './order-screen';

type OrdersParams = Omit<OrderFilter, 'uninvoiced'> & { uninvoiced?: string };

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
  return (
    <ListScreen
      title={t('title')}
      action={
        takesOrders && (
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() =>
              router.push(filter.customerId ? `/order/new?customerId=${filter.customerId}` : '/order/new')
            }
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={<OrderFilters filter={filter} onChange={setFilter} />}
      narrowed={Object.values(filter).some(Boolean)}
      list={list}
      empty={{ icon: 'cart', title: t('none'), hint: t(takesOrders ? 'noneHint' : 'noneHintReader') }}
      detail={{ href: (id) => `/order/${id}`, Screen: OrderScreen }}
      renderRow={(order, link) => <OrderRow order={order} {...link} />}
    />
  );
}
