// Gives many confirmed orders to one person for one day.
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { type Assignment, deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';
import { ListScreen } from '@/src/components/list-screen';
import { RefusedNotice } from '@/src/components/refused-notice';
import { goBack } from '@/src/components/screen';
import { useSearch } from '@/src/components/search-box';
import { useToast } from '@/src/components/toast';
import { OrderRow } from '@/src/features/selling/orders/order-row';
import { today } from '@/src/i18n/use-format';
import { AssignmentDialog } from './assignment-fields';
import { TakenByChips, takerOf } from './taken-by-chips';
import { useChoice } from '@/src/components/use-choice';

export function DispatchScreen(): ReactElement {
  const { t } = useTranslation('deliveries');
  const write = useWrite();
  const toast = useToast();
  const search = useSearch();
  const list = useList(orderApi.listOrders, { status: 'confirmed', q: search.q, limit: MAX_AT_ONCE });
  const choice = useChoice();
  const [asking, setAsking] = useState(false);
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const [taker, setTaker] = useState<string>();
  const orders = list.data?.filter((order) => !taker || takerOf(order) === taker);
  const count = choice.ids.length;
  const unticked = (orders ?? []).map(({ id }) => id).filter((id) => !choice.ids.includes(id));

  async function schedule(assignment: Assignment): Promise<void> {
    const result = await write(deliveryApi.scheduleMany, { ...assignment, orderIds: choice.ids });
    choice.set([]);
    setTaker(undefined);
    setRefused(result.refused);
    if (result.done.length > 0) toast(t('scheduled', { count: result.done.length }));
    // With orders left, the next driver's are chosen from here.
    if (
      result.refused.length === 0 &&
      list.data?.every(({ id }) => choice.ids.includes(id)) &&
      !search.q &&
      !list.hasMore
    )
      goBack();
  }

  const footer = (count > 0 || unticked.length > 0) && (
    <Row wrap>
      {unticked.length > 0 && count < MAX_AT_ONCE ? (
        <Button
          kind="quiet"
          label={t('selectAll')}
          onPress={() => choice.set([...choice.ids, ...[...unticked].reverse()])}
        />
      ) : (
        <Button kind="quiet" label={t('selectNone')} onPress={() => choice.set([])} />
      )}
      <Button
        grow
        disabled={count === 0}
        label={count > 0 ? t('scheduleMany', { count }) : t('schedule')}
        onPress={() => setAsking(true)}
      />
    </Row>
  );
  return (
    <>
      <ListScreen
        title={t('dispatchTitle')}
        subtitle={t('dispatchHint')}
        search={search}
        searchPlaceholder={t('search')}
        header={refused.length > 0 && <RefusedNotice title={t('notScheduled')} refused={refused} />}
        filters={<TakenByChips orders={list.data ?? []} value={taker} onChange={setTaker} />}
        filtered={!!taker}
        list={{ ...list, data: orders }}
        empty={{ icon: 'cart', title: t('nothingToSchedule'), hint: t('nothingToScheduleHint') }}
        renderRow={(order) => <OrderRow order={order} {...choice.checkbox(order.id)} />}
        footer={footer}
      />
      {asking && (
        <AssignmentDialog
          title={t('scheduleMany', { count })}
          confirmLabel={t('schedule')}
          initial={{ scheduledFor: today() }}
          onSubmit={schedule}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
