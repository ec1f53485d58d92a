// The list of return and exchange requests.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { returnApi } from '@pedhi/core/api/store/returns';
import { dayOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { RETURN_FILTERS } from '@pedhi/core/rules/returns';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { ReturnBadges } from './return-badges';
import { ReturnScreen } from './return-screen';

function DeliveredOrderPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('returns');
  const search = useSearch();
  return (
    <PickerDialog
      title={t('whichOrder')}
      search={search}
      list={useList(orderApi.listOrders, { q: search.q, status: 'delivered' })}
      keyOf={({ id }) => id}
      rowOf={(order) => ({
        title: order.customerName,
        subtitle: order.number,
        amount: formatRupees(order.total),
      })}
      empty={{ icon: 'cart', title: t('noneDelivered') }}
      onPick={({ id }) => router.push(`/return/new?orderId=${id}`)}
      onClose={onClose}
    />
  );
}

export function ReturnsScreen(params: { status?: string }): ReactElement {
  const { t } = useTranslation(['returns', 'common', 'navigation']);
  const format = useFormat();
  const search = useSearch();
  const [status, setStatus] = useState(RETURN_FILTERS.find((known) => known === params.status));
  const [picking, setPicking] = useState(false);
  const statuses = [undefined, ...RETURN_FILTERS.filter((filter) => filter !== 'requested')].map((value) => ({
    value,
    label: t(value ? `status.${value}` : 'common:all'),
  }));
  return (
    <>
      <ListScreen
        title={t('navigation:returns')}
        action={
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => setPicking(true)}
          />
        }
        search={search}
        searchPlaceholder={t('search')}
        filters={<Chips scroll label={t('status')} options={statuses} value={status} onChange={setStatus} />}
        list={useList(returnApi.listReturns, { q: search.q, status })}
        filtered={!!status && status !== 'to_decide'}
        empty={{ icon: 'arrow-undo', title: t(status ? 'noneWaiting' : 'none'), hint: t('noneHint') }}
        detail={{ href: (id) => `/return/${id}`, Screen: ReturnScreen }}
        renderRow={(request, link) => (
          <ListRow
            {...link}
            icon={request.type === 'return' ? 'arrow-undo' : 'swap-horizontal'}
            title={request.customerName}
            subtitle={`${request.orderNumber} · ${request.lines.map(({ name }) => name).join(', ')}`}
            badges={
              <>
                <ReturnBadges {...request} />
                <Text type="caption" ink="faint">
                  {format.day(dayOf(request.createdAt), 'short')}
                </Text>
              </>
            }
          />
        )}
      />
      {picking && <DeliveredOrderPicker onClose={() => setPicking(false)} />}
    </>
  );
}
