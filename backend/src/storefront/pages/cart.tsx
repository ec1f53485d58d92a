// The cart, and what has changed in it since the shopper last looked.
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { VNode } from 'preact';
import type { CartChange, ReviewedCart } from '../../features/store/checkout/cart.ts';
import type { Delivery } from '../delivery.ts';
import type { Translate } from '../words.ts';
import { Summary } from './bill.tsx';
import { CouponForm, type CouponView } from './coupon.tsx';
import { DeliveryCheck } from './delivery.tsx';
import { Page } from './frame.tsx';
import { BrowseButton, Empty, Notice, quantityText, Thumbnail } from './parts.tsx';
import { CartForm, Stepper } from './product-cards.tsx';
import { useShop } from './shop-context.ts';

export type CartView = CouponView & { delivery: Delivery };

interface CartProps {
  cart: ReviewedCart;
  refusal?: string;
}

function wordChange(t: Translate, change: CartChange): string {
  switch (change.kind) {
    case 'repriced':
      return t('change.repriced', {
        name: change.name,
        from: formatRupees(change.from),
        to: formatRupees(change.to),
      });
    case 'short':
    case 'capped':
      return t(`change.${change.kind}`, { name: change.name, qty: formatQuantity(change.qty) });
    default:
      return t(`change.${change.kind}`, change);
  }
}

export function CartChanges({ cart: { changes }, refusal }: CartProps): VNode | null {
  const { t } = useShop();
  if (!refusal && changes.length === 0) return null;
  return (
    <Notice tone="alert">
      {refusal && <b>{refusal}</b>}
      {changes.map((change) => (
        <p>{wordChange(t, change)}</p>
      ))}
    </Notice>
  );
}

function FreeShippingGap({ cart: { shipping, bill } }: CartProps): VNode | null {
  const { store, t } = useShop();
  if (shipping === 0 || !store.freeShippingAbove) return null;
  const goods = bill.goods - (bill.coupon?.off ?? 0);
  return (
    <Notice icon="truck">
      {t('toFreeShipping', { amount: formatRupees(store.freeShippingAbove - goods) })}
      <progress value={goods} max={store.freeShippingAbove} aria-label={t('freeShipping')} />
    </Notice>
  );
}

function CartLines({ cart: { lines, freeGoods, bill } }: CartProps): VNode {
  const { home, t } = useShop();
  return (
    <ul class="panel lines roomy">
      {lines.map(({ item, qty, shownPrice, schemeNames = [] }, index) => (
        <li class="row" id={item.id}>
          <Thumbnail id={item.photoId} />
          <div class="stack tight grow">
            <a href={`${home}/product/${item.id}`}>{item.name}</a>
            <div class="row spread loose">
              <small>
                {quantityText(t, qty, item.unit)} × {formatRupees(shownPrice)}
              </small>
              <span class="amount">{formatRupees(bill.lineAmounts[index] ?? 0)}</span>
            </div>
            {schemeNames.length > 0 && <small class="good">{schemeNames.join(' · ')}</small>}
            <CartForm item={item} class="row spread loose">
              <Stepper item={item} qty={qty} />
              <button
                class="link muted"
                name="qty"
                value="0"
                aria-label={t('removeNamed', { name: item.name })}
              >
                {t('remove')}
              </button>
            </CartForm>
          </div>
        </li>
      ))}
      {freeGoods.map(({ name, unit, qty }) => (
        <li class="row spread loose">
          <span>
            {name} × {quantityText(t, qty, unit)}
          </span>
          <b class="good">{t('free')}</b>
        </li>
      ))}
    </ul>
  );
}

export function CartPage({ refusal, ...view }: CartView & CartProps): VNode {
  const { cart, delivery } = view;
  const { home, t } = useShop();
  return (
    <Page title={t('cart')}>
      <div class="wrap page stack">
        <CartChanges cart={cart} refusal={refusal} />
        {cart.lines.length === 0 ? (
          <Empty main icon="bag" title={t('emptyCart')} hint={t('emptyCartHint')}>
            <BrowseButton />
          </Empty>
        ) : (
          <>
            <h1>{t('cart')}</h1>
            <div class="columns">
              <div class="stack">
                <FreeShippingGap cart={cart} />
                <CartLines cart={cart} />
                <DeliveryCheck {...delivery} />
                <CouponForm {...view} on="cart" />
              </div>
              <Summary bill={cart.bill}>
                <div class="stack tight">
                  <a class="button" href={`${home}/checkout`}>
                    {t('checkout')}
                  </a>
                  <a class="link centre" href={home}>
                    {t('keepShopping')}
                  </a>
                </div>
              </Summary>
            </div>
          </>
        )}
      </div>
    </Page>
  );
}
