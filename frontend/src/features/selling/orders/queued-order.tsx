// An order that so far exists only on this phone, as a row and as a screen.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import type { RowLink } from '@/src/components/list-screen';
import { Notice } from '@/src/components/notice';
import { SaleLines, SaleTotals } from '@/src/components/sale-summary';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import { type PendingWrite, usePendingWrites } from '@/src/sync/use-queue';
import type { SheetSale } from './sheet-pricing';

export type QueuedOrder = PendingWrite<typeof orderApi.createOrder, SheetSale>;

export function useQueuedOrders(): QueuedOrder[] {
  return usePendingWrites<typeof orderApi.createOrder, SheetSale>(orderApi.createOrder);
}

export function QueuedOrderRow({ order, ...link }: RowLink & { order: QueuedOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      {...link}
      icon="cloud-upload"
      tone={order.state === 'attention' ? 'danger' : 'warning'}
      title={order.subtitle ?? order.title}
      subtitle={`${t('itemCount', { count: order.shown.lines.length })} · ${format.moment(order.queuedAt)}`}
      amount={formatRupees(order.shown.total)}
      badges={<PendingBadge state={order.state} />}
    />
  );
}

export function QueuedOrderScreen({ order }: { order: QueuedOrder }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const { state, problem, shown: sale, input } = order;
  // With no problem of its own, it waits for a new outlet that was refused.
  const mend = (): void => router.push(problem ? `/order/new?mend=${order.id}` : '/sync');
  return (
    <Screen title={t('one')} footer={state === 'attention' && <Button label={t('mend')} onPress={mend} />}>
      <Card lead gap="xs">
        <Row>
          <PendingBadge state={state} />
        </Row>
        <Text type="figure">{order.subtitle}</Text>
        <Text ink="secondary">{`${t('origin.field')} · ${format.moment(input.at ?? order.queuedAt)}`}</Text>
      </Card>
      {state === 'waiting' && <Notice icon="cloud-upload" message={t('waitsForSignal')} />}
      {state === 'attention' && <Notice tone="danger" message={problem?.message ?? t('waitsForOutlet')} />}
      {!!input.note && <Notice icon="chatbox-ellipses" title={t('common:note')} message={input.note} />}
      <Section title={t('common:itemCount', { count: sale.lines.length })}>
        <SaleLines lines={[...sale.lines, ...(sale.freeLines ?? [])]} />
        <SaleTotals sale={sale} />
      </Section>
    </Screen>
  );
}
