// The private page of one order.
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { OrderStatus } from '@pedhi/core/rules/order-states';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { stateName } from '@pedhi/core/rules/states';
import type { VNode } from 'preact';
import { orderPath } from '../../features/store/store/links.ts';
import {
  shopperMayCancel,
  type ShopperOrder,
  type ShownStatus,
  shownStatus,
} from '../../features/store/checkout/shopper-orders.ts';
import { Summary } from './bill.tsx';
import { Page } from './frame.tsx';
import { Icon, type IconName } from './icon.tsx';
import { CancelOrder, Fact, momentText, Notice } from './parts.tsx';
import { Payment, type PaymentProps } from './payment.tsx';
import { Returns, type ReturnsProps } from './returns.tsx';
import { useShop } from './shop-context.ts';

const STATUS_ICONS: Record<ShownStatus, IconName> = {
  came_back: 'alert',
  draft: 'clock',
  confirmed: 'check',
  scheduled: 'box',
  out_for_delivery: 'truck',
  delivered: 'check',
  cancelled: 'alert',
  returned: 'undo',
};

function Progress({
  order: { status, createdAt, deliveredAt, shipment },
}: {
  order: ShopperOrder;
}): VNode | null {
  const { language, t } = useShop();
  const steps: [OrderStatus, Moment | null | undefined][] = [
    ['confirmed', createdAt],
    ['scheduled', shipment?.packedAt],
    ['out_for_delivery', shipment?.shippedAt],
    ['delivered', deliveredAt],
  ];
  const reached = steps.findIndex(([step]) => step === (deliveredAt ? 'delivered' : status));
  if (reached < 0) return null;
  return (
    <div class="panel stack">
      <ol class="steps" aria-label={t('progress')}>
        {steps.map(([step, at], index) => (
          <li class={index <= reached ? 'reached' : undefined} aria-current={index === reached && 'step'}>
            <i>{index <= reached && <Icon name="check" />}</i>
            <span>
              {t(`status.${step}`)} {at && <small>{momentText(at, language)}</small>}
            </span>
          </li>
        ))}
      </ol>
      {shipment?.carrier && (
        <dl class="facts ruled">
          <Fact label={t('carrier')}>
            <b>{shipment.carrier}</b>
          </Fact>
          {shipment.trackingNo && (
            <Fact label={t('trackingNo')}>
              <b>{shipment.trackingNo}</b>
            </Fact>
          )}
        </dl>
      )}
      {shipment?.trackingUrl && !deliveredAt && (
        <a class="button" href={shipment.trackingUrl} rel="noreferrer">
          {t('track')}
        </a>
      )}
    </div>
  );
}

export function OrderPage(props: PaymentProps & ReturnsProps): VNode {
  const shop = useShop();
  const { home, language, t } = shop;
  const { order, goods, path } = props;
  const { shipTo, billedTo, invoiceNumber } = order;
  const status = shownStatus(order);
  const title = t('order', { number: order.number });
  return (
    <Page title={title}>
      <div class="wrap page stack">
        <div class="row">
          <span class="disc">
            <Icon name={STATUS_ICONS[status]} />
          </span>
          <div>
            <p class="muted">{title}</p>
            <h1>{t(`status.${status}`)}</h1>
          </div>
        </div>
        <div class="columns">
          <div class="stack">
            {order.cancelReason === AUTOMATIC_REASONS.unpaid.en && (
              <Notice tone="alert">{t('timedOut')}</Notice>
            )}
            {status === 'came_back' && <Notice icon="undo">{t('cameBack')}</Notice>}
            {order.replacesOrderId && (
              <a class="link" href={`${orderPath(shop, shop.store, order.replacesOrderId)}#returns`}>
                <Icon name="receipt" />
                {t('firstOrder')}
              </a>
            )}
            {order.exchangedFromId && (
              <a class="link" href={`${orderPath(shop, shop.store, order.exchangedFromId)}#returns`}>
                <Icon name="receipt" />
                {t('exchangedFrom', { amount: formatRupees(order.carriedOver ?? 0) })}
              </a>
            )}
            <Payment {...props} />
            {status !== 'came_back' && <Progress order={order} />}
            {order.deliveredAt && <Returns {...props} />}
            {shipTo && (
              <div class="panel stack tight">
                <h2>{t('deliveryAddress')}</h2>
                <p class="prose">{`${shipTo.name}\n${shipTo.address}\n${stateName(shipTo.stateCode, language)}\n${formatPhone(shipTo.phone)}`}</p>
              </div>
            )}
            {billedTo.gstin && (
              <div class="panel stack tight">
                <h2>{t('billedTo')}</h2>
                <p class="prose">{`${billedTo.name}\nGSTIN ${billedTo.gstin}`}</p>
              </div>
            )}
          </div>
          <div class="stack">
            <Summary {...goods}>
              {invoiceNumber && (
                <a class="button plain" href={`${path}/invoice`}>
                  <Icon name="receipt" />
                  {t('invoice', { number: invoiceNumber })}
                </a>
              )}
            </Summary>
            <small>{t('keepLink')}</small>
            <a class="button plain" href={home}>
              {t('keepShopping')}
            </a>
            {shopperMayCancel(order) && <CancelOrder path={path} t={t} />}
          </div>
        </div>
      </div>
    </Page>
  );
}
