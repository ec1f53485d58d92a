// The order as it will be placed, with whatever has changed or will hold it back.
import { formatRupees } from '@pedhi/core/rules/money';
import type { VNode } from 'preact';
import type { UnsavedOrder } from '../../features/selling/orders/place-order.ts';
import { type FormState, Problem } from '../../storefront/pages/form.tsx';
import { Empty, Notice } from '../../storefront/pages/parts.tsx';
import { Frame, useVisit } from '../frame.tsx';
import { Refused } from '../parts.tsx';
import { fingerprintOf, type Review } from './basket.ts';
import { Bill } from './bill.tsx';
import { Waits } from './order-pages.tsx';
import type { ListedOrder } from './orders.ts';

interface ReviewProps extends Review {
  /** An order that they have just placed for the same goods. */
  twin: ListedOrder | undefined;
  form: FormState;
}

function OrderForm({ order, twin, form }: ReviewProps & { order: UnsavedOrder }): VNode {
  const { basket, home, t } = useVisit();
  const shown = new Map(basket?.lines.map(({ productId, shownPrice }) => [productId, shownPrice]));
  const short = order.notices.flatMap((notice) => (notice.kind === 'short_stock' ? notice.lines : []));
  return (
    <>
      <div class="row spread">
        <h1>{t('yourOrder')}</h1>
        <a class="link" href={`${home}/goods`}>
          {t('change')}
        </a>
      </div>
      {twin && <Notice tone="alert">{t('orderedAlready', { number: twin.number })}</Notice>}
      <form class="stack" method="post" action={`${home}/review`}>
        <input type="hidden" name="orderId" value={order.id} />
        <input type="hidden" name="seen" value={fingerprintOf(order)} />
        <input type="hidden" name="total" value={order.total} />
        <Bill
          order={order}
          lines={order.lines}
          warningsOn={({ productId, unitPrice }) => {
            const was = (unitPrice > 0 && shown.get(productId)) || unitPrice;
            return [
              was !== unitPrice && t('priceWas', { price: formatRupees(was) }),
              short.some((line) => line.productId === productId) && t('notEnough'),
            ];
          }}
        />
        <Waits notices={order.notices} />
        <div class="field stack tight">
          <label for="note">{t('note')}</label>
          <textarea class="box" id="note" name="note" rows={2} maxLength={500} value={form.typed.note} />
          <Problem form={form} name="note" />
        </div>
        <div class="next-step">
          <button class="button">
            {t('placeOrder')} · {formatRupees(order.total)}
          </button>
        </div>
      </form>
    </>
  );
}

export function ReviewPage(props: ReviewProps): VNode {
  const { basket, home, t } = useVisit();
  const { order, withdrawn, form } = props;
  return (
    <Frame title={t('yourOrder')} tab="newOrder">
      <Refused form={form} />
      {withdrawn.length > 0 && <Notice tone="alert">{t('leftOut', { names: withdrawn.join(', ') })}</Notice>}
      {order ? (
        <OrderForm {...props} order={order} />
      ) : (
        <Empty main icon="bag" title={t('nothingChosen')} hint={t('nothingChosenHint')}>
          <a class="button" href={`${home}/goods`}>
            {t('chooseProducts')}
          </a>
          <a class="link" href={`${home}/orders`}>
            {t('yourOrders')}
          </a>
        </Empty>
      )}
      {basket && (
        <form class="centre" method="post" action={`${home}/start-again`}>
          <button class="link muted">{t('startAgain')}</button>
        </form>
      )}
    </Frame>
  );
}
