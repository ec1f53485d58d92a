// Where an order's money stands, and the way to pay what is left.
import { formatRupees } from '@pedhi/core/rules/money';
import { upiLink } from '@pedhi/core/rules/upi';
import type { VNode } from 'preact';
import { QrCode } from '../../features/office/documents/qr-code.tsx';
import type { OpenCardLink, OrderGoods, ShopperOrder } from '../../features/store/checkout/shopper-orders.ts';
import { momentText, Notice } from './parts.tsx';
import { useShop } from './shop-context.ts';

export interface PaymentProps {
  order: ShopperOrder;
  goods: OrderGoods;
  /** The path of the order's page. */
  path: string;
  upiId: string | null;
  cardLink: OpenCardLink | undefined;
}

function PayByUpi({ order, upiId }: PaymentProps): VNode {
  const { business, t } = useShop();
  if (!upiId) return <p>{t('noWayToPay')}</p>;
  const link = upiLink({ upiId, name: business.legalName, amount: order.owed.amountDue, note: order.number });
  return (
    <>
      <QrCode text={link} label={t('upiQr', { amount: formatRupees(order.owed.amountDue) })} />
      <a class="button" href={link}>
        {t('openUpi')}
      </a>
      <p>{t('upiByHand', { amount: formatRupees(order.owed.amountDue), number: order.number })}</p>
      <b class="to-copy">{upiId}</b>
      <small>{t('upiWait')}</small>
    </>
  );
}

function PayByCard({ path, cardLink }: PaymentProps): VNode {
  const { t } = useShop();
  if (cardLink?.url)
    return (
      <a class="button" href={cardLink.url} rel="noreferrer">
        {t('payByCard')}
      </a>
    );
  if (cardLink) return <p role="status">{t('preparingCard')}</p>;
  return (
    <form class="stack" method="post" action={`${path}/pay`}>
      <p class="warn">{t('cardFailed')}</p>
      <button class="button">{t('tryAgain')}</button>
    </form>
  );
}

export function Payment(props: PaymentProps): VNode | null {
  const { language, t } = useShop();
  const { order } = props;
  const { status, payBy, payUntil } = order;
  const { amountDue, owedBack, refunded } = order.owed;
  if (owedBack > 0) return <Notice icon="undo">{t('refundDue', { amount: formatRupees(owedBack) })}</Notice>;
  if (refunded > 0 && amountDue === 0)
    return <Notice tone="done">{t('refunded', { amount: formatRupees(refunded) })}</Notice>;
  if (!payBy || status === 'cancelled' || status === 'returned') return null;
  if (amountDue === 0) return <Notice tone="done">{t('paid')}</Notice>;

  const amount = formatRupees(amountDue);
  if (payBy === 'cod')
    return order.deliveredAt ? null : <Notice icon="cash">{t('payOnDelivery', { amount })}</Notice>;
  return (
    <div class="panel stack pay">
      <div>
        <h2>{t('payNow', { amount })}</h2>
        {payUntil && status === 'confirmed' && (
          <small>{t('payUntil', { time: momentText(payUntil, language) })}</small>
        )}
      </div>
      {payBy === 'upi' ? <PayByUpi {...props} /> : <PayByCard {...props} />}
    </div>
  );
}
