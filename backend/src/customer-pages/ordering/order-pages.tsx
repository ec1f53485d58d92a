// A customer's list of orders, and one order.
import type { Page } from '@pedhi/core/api/paging';
import type { Order, OrderNotice } from '@pedhi/core/api/selling/orders';
import { dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import type { VNode } from 'preact';
import { Icon } from '../../storefront/pages/icon.tsx';
import { CancelOrder, Empty, momentText, Notice } from '../../storefront/pages/parts.tsx';
import { Frame, useVisit } from '../frame.tsx';
import { Bill } from './bill.tsx';
import { customerMayCancel, type ListedOrder, paidLines } from './orders.ts';

/** Why the seller has to look at the order before it is confirmed. */
export function Waits({ notices }: { notices: OrderNotice[] }): VNode | null {
  const { t } = useVisit();
  const reasons = notices.flatMap(({ kind }) =>
    kind === 'short_stock' || kind === 'credit_limit' ? t(`waits.${kind}`) : [],
  );
  return reasons.length > 0 ? <Notice icon="clock">{reasons.join(' ')}</Notice> : null;
}

function Status({ status }: Pick<Order, 'status'>): VNode {
  const { t } = useVisit();
  return (
    <span class={status === 'draft' || status === 'cancelled' ? 'tag warn' : 'tag'}>
      {t(`status.${status}`)}
    </span>
  );
}

export function OrderList({ orders }: { orders: ListedOrder[] }): VNode {
  const { home, language } = useVisit();
  return (
    <div class="panel lines">
      {orders.map(({ id, number, status, total, createdAt, standingDay }) => (
        <a class="row" href={`${home}/order/${id}`}>
          <span class="grow">
            <b>{number}</b>{' '}
            <small>
              {formatDay(standingDay ?? dayOf(createdAt), 'medium', language)} · {formatRupees(total)}
            </small>
          </span>
          <Status status={status} />
          <Icon name="right" />
        </a>
      ))}
    </div>
  );
}

export function OrdersPage({ page: { items, nextCursor } }: { page: Page<ListedOrder> }): VNode {
  const { home, t } = useVisit();
  return (
    <Frame title={t('yourOrders')} tab="orders">
      {items.length === 0 ? (
        <Empty main icon="receipt" title={t('noOrders')} hint={t('noOrdersHint')}>
          <a class="button" href={`${home}/goods`}>
            {t('chooseProducts')}
          </a>
        </Empty>
      ) : (
        <>
          <h1>{t('yourOrders')}</h1>
          <OrderList orders={items} />
        </>
      )}
      {nextCursor && (
        <a class="button plain centre" rel="next" href={`${home}/orders?cursor=${nextCursor}`}>
          {t('earlier')}
        </a>
      )}
    </Frame>
  );
}

export function RepeatButton({ orderId, label }: { orderId: string; label: string }): VNode {
  const { home } = useVisit();
  return (
    <form class="stack" method="post" action={`${home}/order/${orderId}`}>
      <button class="button plain">
        <Icon name="undo" />
        {label}
      </button>
    </form>
  );
}

export function OrderPage({ order, justPlaced }: { order: Order; justPlaced: boolean }): VNode {
  const { home, language, t } = useVisit();
  const { id, number, status, source, note, invoiceId, invoiceNumber, createdAt } = order;
  const planned = status === 'scheduled' && order.deliveries.at(-1)?.scheduledFor;
  const fresh = justPlaced && (status === 'draft' || status === 'confirmed');
  return (
    <Frame title={number} tab="orders">
      {fresh && <Notice tone="done">{t(status === 'draft' ? 'orderSent' : 'orderConfirmed')}</Notice>}
      <div>
        <div class="row spread loose">
          <h1>{number}</h1>
          <Status status={status} />
        </div>
        <small>{momentText(createdAt, language)}</small>
      </div>
      <Waits notices={order.notices} />
      {planned && (
        <Notice icon="truck">{t('plannedFor', { day: formatDay(planned, 'weekday', language) })}</Notice>
      )}
      <Bill order={order} lines={[...order.lines, ...order.freeLines]} />
      {source === 'link' && note && <p class="prose muted">{note}</p>}
      {invoiceId && (
        <a class="button plain" href={`${home}/invoice/${invoiceId}`}>
          <Icon name="receipt" />
          {t('openBill', { number: invoiceNumber ?? '' })}
        </a>
      )}
      {!fresh && paidLines(order.lines).length > 0 && <RepeatButton orderId={id} label={t('orderAgain')} />}
      {customerMayCancel(order) && <CancelOrder path={`${home}/order/${id}`} t={t} />}
    </Frame>
  );
}
