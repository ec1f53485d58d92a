// One order: its lines, its progress, its bill and what can be done next.
import { type Order, orderApi, type OrderLine } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { SaleLines, SaleTotals } from '@/src/components/sale-summary';
import { Text } from '@/src/components/text';
import { CarrierCashRow } from '@/src/features/billing/payments/carrier-cash';
import { GoodsToPick } from '@/src/features/catalogue/stock/goods-to-pick';
import { useFormat } from '@/src/i18n/use-format';
import { EditButton, isBillable, RareActions, useNextActions } from './order-actions';
import { OrderBadges } from './order-badges';
import { NoticeOnOrder } from './order-notices';
import { DeliveryTries, OrderProgress } from './order-progress';
import { QueuedOrderScreen, useQueuedOrders } from './queued-order';
import { ShareButton } from './share-button';
import { EWayNotice } from './e-way-notice';

function Heading({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const { name, phone, address } = order.shipTo ?? {
    name: order.customerName,
    phone: order.customerPhone,
    address: order.customerAddress,
  };
  return (
    <>
      <Card lead gap="xs">
        <Row wrap>
          <OrderBadges order={order} />
        </Row>
        <Row spread wrap>
          <Text type="figure" selectable>
            {order.number}
          </Text>
          <Text type="figure">{formatRupees(order.total)}</Text>
        </Row>
        <Text ink="secondary">
          {order.standingDay
            ? t('standingFor', { day: format.day(order.standingDay, 'weekday') })
            : `${t(`origin.${order.source}`)} · ${format.moment(order.createdAt)}`}
        </Text>
      </Card>
      {order.notices.map((notice) => (
        <NoticeOnOrder key={notice.kind} notice={notice} isDraft={order.status === 'draft'} />
      ))}
      <EWayNotice order={order} />
      {!!order.failReason && (
        <Notice tone="warning" message={t('deliveryFailed', { reason: order.failReason })} />
      )}
      {!!order.cancelReason && (
        <Notice tone="neutral" title={t('whyCancelled')} message={format.reason(order.cancelReason)} />
      )}
      {!!order.note && <Notice icon="chatbox-ellipses" title={t('common:note')} message={order.note} />}
      <Section title={t(order.shipTo ? 'shipTo' : 'common:customer')}>
        <ListRow
          avatar
          title={name}
          subtitle={phone && formatPhone(phone)}
          badges={
            <Text type="caption" ink="secondary">
              {[address, format.state(order.placeOfSupply)].filter(Boolean).join(', ')}
            </Text>
          }
          onPress={() => router.push(`/customer/${order.customerId}`)}
        />
      </Section>
    </>
  );
}

function Items({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const remarkOn = ({ refusedQty, returnedQty, unit }: OrderLine): string =>
    [
      refusedQty > 0 && t('refusedQty', { quantity: format.quantity(refusedQty, unit) }),
      returnedQty > 0 && t('returnedQty', { quantity: format.quantity(returnedQty, unit) }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Section title={t('common:itemCount', { count: order.lines.length })}>
      <SaleLines
        lines={[...order.lines, ...order.freeLines].map((line) => ({
          ...line,
          schemes: line.schemeNames.join(' · '),
          gstRate: order.taxTotal > 0 ? line.gstRate : 0,
          remark: remarkOn(line),
        }))}
      />
      <SaleTotals sale={order} />
    </Section>
  );
}

function Billing({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const readsInvoices = useCan()('invoices.manage');
  const { invoiceId, replacesOrderId, paid } = order;
  if (replacesOrderId)
    return (
      <ListRow
        icon="swap-horizontal"
        title={t('replacement')}
        subtitle={t('replacementHint')}
        onPress={() => router.push(`/order/${replacesOrderId}`)}
      />
    );
  const carrierCash = order.withCarrier > 0 && <CarrierCashRow {...order} />;
  if (!invoiceId && !isBillable(order)) return carrierCash || null;
  return (
    <Section title={t('billing')}>
      <ListRow
        icon="receipt"
        tone={invoiceId ? 'accent' : 'neutral'}
        title={order.invoiceNumber ?? t('notInvoiced')}
        subtitle={paid > 0 ? t('received', { amount: formatRupees(paid) }) : t('nothingReceived')}
        onPress={invoiceId && readsInvoices ? () => router.push(`/invoice/${invoiceId}`) : undefined}
      />
      {carrierCash}
    </Section>
  );
}

export function OrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('orders');
  const read = useRead(orderApi.getOrder, { id });
  const actions = useNextActions(read.data);
  const queued = useQueuedOrders().find(({ input }) => input.id === id);
  if (queued && !read.data) return <QueuedOrderScreen order={queued} />;
  return (
    <ReadScreen
      title={t('one')}
      read={read}
      action={
        read.data && (
          <>
            <EditButton order={read.data} />
            <ShareButton order={read.data} />
          </>
        )
      }
      footer={actions}
    >
      {(order) => (
        <>
          <Heading order={order} />
          <Items order={order} />
          {['confirmed', 'scheduled'].includes(order.status) && <GoodsToPick orderId={order.id} />}
          <Billing order={order} />
          <DeliveryTries tries={order.deliveries} />
          <OrderProgress order={order} />
          <RareActions order={order} />
        </>
      )}
    </ReadScreen>
  );
}
