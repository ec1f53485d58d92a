// The first page of a link that takes orders: what is owed, and the next thing that this customer is likely to do.
import type { Holding } from '@pedhi/core/api/field/containers';
import { dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { OPEN_ORDER_STATUSES } from '@pedhi/core/rules/order-states';
import type { VNode } from 'preact';
import { BLANK_FORM } from '../storefront/pages/form.tsx';
import { type Dues, duesOf } from './account/dues.ts';
import { Balance } from './account/paying.tsx';
import { Containers, containersOf } from './containers.tsx';
import { Frame, sendPage, useVisit } from './frame.tsx';
import { OfferRow } from './ordering/goods-page.tsx';
import { type Refill, refillsFor } from './ordering/goods.ts';
import { OrderList, RepeatButton } from './ordering/order-pages.tsx';
import {
  lastOrderOf,
  type ListedOrder,
  ordersOf,
  type OrderWithGoods,
  paidLines,
} from './ordering/orders.ts';
import { goodsText } from './parts.tsx';
import { Tomorrow } from './standing/pages.tsx';
import { type OwnPlan, plansOf } from './standing/plans.ts';
import { forCustomer } from './visit.ts';

const GOODS_NAMED = 3;
const OPEN_ORDERS_SHOWN = 3;

interface HomeProps {
  dues: Dues;
  plans: OwnPlan[];
  holdings: Holding[];
  refills: Refill[];
  open: ListedOrder[];
  last: OrderWithGoods | undefined;
}

/** The likeliest refill is filled in, so that booking it takes no typing. */
function Refills({ refills }: Pick<HomeProps, 'refills'>): VNode {
  const { basket, home, t } = useVisit();
  const inBasket = (id: string): number | undefined =>
    basket?.lines.find(({ productId }) => productId === id)?.qty;
  return (
    <form class="panel stack" method="post" action={`${home}/goods`} autocomplete="off">
      <ul class="lines goods">
        {refills.map((refill, place) => (
          <OfferRow
            product={refill}
            qty={inBasket(refill.id) ?? (place === 0 ? refill.qty : 0)}
            form={BLANK_FORM}
          />
        ))}
      </ul>
      <button class="button" name="go" value="review">
        {t('bookRefill')}
      </button>
    </form>
  );
}

function LastOrder({ order }: { order: OrderWithGoods }): VNode {
  const visit = useVisit();
  const { language, t } = visit;
  const lines = paidLines(order.lines);
  const rest = lines.length - GOODS_NAMED;
  return (
    <section class="panel stack">
      <div class="stack tight">
        <h2>{t('lastOrder')}</h2>
        <small>
          {formatDay(dayOf(order.createdAt), 'medium', language)} · {formatRupees(order.total)}
        </small>
        <p class="prose">
          {goodsText(visit, lines.slice(0, GOODS_NAMED))}
          {rest > 0 && `\n${t('andMore', { count: rest })}`}
        </p>
      </div>
      <RepeatButton orderId={order.id} label={t('repeatLast')} />
    </section>
  );
}

function HomePage({ dues, plans, holdings, refills, open, last }: HomeProps): VNode {
  const { customer, basket, home, t } = useVisit();
  const hasRoutine = plans.length + refills.length > 0;
  return (
    <Frame title={t('account')} tab="home">
      <h1>{customer.name}</h1>
      <Balance dues={dues}>
        <a class="link" href={`${home}/account`}>
          {t(dues.payable > 0 ? 'payAndBills' : 'seeBills')}
        </a>
      </Balance>
      {plans.map((plan) => (
        <Tomorrow plan={plan} />
      ))}
      {refills.length > 0 && <Refills refills={refills} />}
      {(basket || !hasRoutine) && (
        <a class="button" href={`${home}/${basket ? 'review' : 'goods'}`}>
          {t(basket ? 'finishOrder' : 'newOrder')}
        </a>
      )}
      {last && !basket && refills.length === 0 && paidLines(last.lines).length > 0 && (
        <LastOrder order={last} />
      )}
      {open.length > 0 && (
        <section class="stack tight">
          <h2>{t('openOrders')}</h2>
          <OrderList orders={open} />
        </section>
      )}
      <Containers holdings={holdings} />
    </Frame>
  );
}

export const showHome = forCustomer(async (visit, _request, response) => {
  const { customer, offers } = visit;
  const view = await visit.inBusiness(async (scope): Promise<HomeProps> => {
    const plans = offers.standingOrders ? await plansOf(scope, customer.id) : [];
    const holdings = await containersOf(scope, visit);
    const held = holdings.map(({ containerId }) => containerId);
    const { items } = await ordersOf(scope, customer.id);
    const open = items.filter(
      ({ status, standingDay }) => !standingDay && OPEN_ORDER_STATUSES.includes(status),
    );
    return {
      plans,
      holdings,
      dues: await duesOf(scope, customer.id),
      // A standing order's crates are refilled without asking.
      refills: offers.containers && plans.length === 0 ? await refillsFor(scope, customer, held) : [],
      open: open.slice(0, OPEN_ORDERS_SHOWN),
      last: await lastOrderOf(scope, customer.id),
    };
  });
  sendPage(visit, response, <HomePage {...view} />);
});
