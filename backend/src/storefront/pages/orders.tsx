// The orders that this browser has placed or opened.
import { dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import type { VNode } from 'preact';
import { orderPath } from '../../features/store/store/links.ts';
import { type ShopperOrder, shownStatus } from '../../features/store/checkout/shopper-orders.ts';
import { Page } from './frame.tsx';
import { Icon } from './icon.tsx';
import { BrowseButton, Empty } from './parts.tsx';
import { useShop } from './shop-context.ts';

export function OrdersPage({ orders }: { orders: ShopperOrder[] }): VNode {
  const shop = useShop();
  const { store, language, t } = shop;
  return (
    <Page title={t('orders')}>
      {orders.length === 0 ? (
        <Empty main icon="receipt" title={t('noOrders')} hint={t('noOrdersHint')}>
          <BrowseButton />
        </Empty>
      ) : (
        <div class="wrap narrow page stack">
          <h1>{t('orders')}</h1>
          <div class="panel lines">
            {orders.map((order) => (
              <a class="row" href={orderPath(shop, store, order.id)}>
                <span class="grow">
                  <b>{order.number}</b>{' '}
                  <small>
                    {formatDay(dayOf(order.createdAt), 'medium', language)} · {formatRupees(order.total)}
                  </small>
                </span>
                <span class="tag">{t(`status.${shownStatus(order)}`)}</span>
                <Icon name="right" />
              </a>
            ))}
          </div>
        </div>
      )}
    </Page>
  );
}
