// Where a shopper types a coupon code, and learns what it gave.
import { formatRupees } from '@pedhi/core/rules/money';
import type { VNode } from 'preact';
import type { ReviewedCart } from '../../features/store/checkout/cart.ts';
import { BLANK_FORM, type FormState } from './form.tsx';
import { Notice } from './parts.tsx';
import { useShop } from './shop-context.ts';

export interface CouponView {
  cart: ReviewedCart;
  takesCoupons: boolean;
  /** A code that was just refused. */
  couponForm?: FormState;
}

function HeldCoupon({ cart: { coupon, bill } }: Pick<CouponView, 'cart'>): VNode | null {
  const { language, t } = useShop();
  if (!coupon) return null;
  const { code, minimum, objection } = coupon;
  const gap = formatRupees(Math.max(minimum - bill.goods, 0));
  return (
    <Notice tone={bill.coupon ? 'done' : 'alert'} icon="tag">
      <div class="row spread">
        {bill.coupon
          ? t('couponSaves', { code, amount: formatRupees(bill.coupon.off) })
          : (objection?.reason[language] ?? t('couponNeedsMore', { code, amount: gap }))}
        <button class="link muted beside" aria-label={t('removeNamed', { name: code })}>
          {t('remove')}
        </button>
      </div>
    </Notice>
  );
}

/** `on` is the page that shows it, to which it leads back. */
export function CouponForm({
  cart,
  takesCoupons,
  couponForm: form = BLANK_FORM,
  on,
}: CouponView & { on: 'cart' | 'checkout' }): VNode | null {
  const { home, t } = useShop();
  if (!cart.coupon && !takesCoupons && !form.refusal) return null;
  return (
    <form method="post" action={`${home}/coupon?on=${on}`}>
      {cart.coupon && !form.refusal ? (
        <HeldCoupon cart={cart} />
      ) : (
        <details open={!!form.refusal}>
          <summary class="link">{t('haveCoupon')}</summary>
          <div class="stack tight">
            <div class="row">
              <input
                required
                class="box"
                name="code"
                value={form.typed.code}
                aria-label={t('couponCode')}
                aria-invalid={!!form.refusal}
                autofocus={!!form.refusal}
                placeholder={t('couponCode')}
                maxLength={40}
                autocapitalize="characters"
                autocomplete="off"
                spellcheck={false}
              />
              <button class="button plain beside">{t('apply')}</button>
            </div>
            {form.refusal && (
              <p class="error" role="alert">
                {form.refusal}
              </p>
            )}
          </div>
        </details>
      )}
    </form>
  );
}
