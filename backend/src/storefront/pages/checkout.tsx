// Checkout on one page, with no account to make.
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { STATES } from '@pedhi/core/rules/states';
import type { WayToPay } from '@pedhi/core/rules/store';
import type { VNode } from 'preact';
import { Summary } from './bill.tsx';
import { CartChanges, type CartView } from './cart.tsx';
import { CouponForm } from './coupon.tsx';
import { DeliveryAnswer } from './delivery.tsx';
import { Choices, Field, type FormState } from './form.tsx';
import { Page } from './frame.tsx';
import type { IconName } from './icon.tsx';
import { Notice } from './parts.tsx';
import { useShop } from './shop-context.ts';

const PAY_ICONS: Record<WayToPay, IconName> = { cod: 'cash', upi: 'qr', card: 'card' };

function ShopperFields({ form }: { form: FormState }): VNode {
  const { language, t } = useShop();
  const states = STATES.toSorted((a, b) => a[language].localeCompare(b[language], language));
  return (
    <>
      <div class="panel stack">
        <h2>{t('yourDetails')}</h2>
        <Field form={form} name="name">
          <input required maxLength={200} autocomplete="name" />
        </Field>
        <Field form={form} name="phone" hint={t('phoneHint')}>
          <input required type="tel" maxLength={20} autocomplete="tel" />
        </Field>
        <Field form={form} name="email">
          <input type="email" maxLength={254} autocomplete="email" />
        </Field>
      </div>
      <div class="panel stack">
        <h2>{t('deliveryAddress')}</h2>
        <Field form={form} name="address">
          <textarea required rows={2} maxLength={300} autocomplete="street-address" />
        </Field>
        <div class="pair">
          <Field form={form} name="city">
            <input required maxLength={80} autocomplete="address-level2" />
          </Field>
          <Field form={form} name="pinCode">
            <input required inputMode="numeric" maxLength={7} autocomplete="postal-code" />
          </Field>
        </div>
        <Field form={form} name="stateCode">
          <select required autocomplete="address-level1">
            <option value="">{t('choose')}</option>
            {states.map((state) => (
              <option value={state.code}>{state[language]}</option>
            ))}
          </select>
        </Field>
      </div>
    </>
  );
}

function BusinessFields({ form }: { form: FormState }): VNode {
  const { t } = useShop();
  const { gstin, businessName, doubtedGstin } = form.typed;
  return (
    <details class="panel folded" open={!!gstin || !!businessName}>
      <summary class="link">{t('forBusiness')}</summary>
      <div class="stack">
        {doubtedGstin && <input type="hidden" name="doubtedGstin" value={doubtedGstin} />}
        <Field form={form} name="gstin" hint={t('gstinHint')}>
          <input maxLength={24} autocapitalize="characters" autocomplete="off" spellcheck={false} />
        </Field>
        <Field form={form} name="businessName">
          <input maxLength={200} autocomplete="organization" />
        </Field>
      </div>
    </details>
  );
}

export function CheckoutPage({
  ways,
  form,
  ...view
}: CartView & { ways: WayToPay[]; form: FormState }): VNode {
  const { cart, delivery } = view;
  const isFresh = form.typed.pinCode === undefined;
  const {
    business,
    store,
    home,
    cart: { key },
    t,
  } = useShop();
  const choices = ways.map((value) => ({
    value,
    label: t(`pay.${value}`),
    hint: t(`pay.${value}.hint`),
    icon: PAY_ICONS[value],
  }));
  return (
    <Page title={t('checkout')}>
      <div class="wrap page stack">
        <CartChanges cart={cart} refusal={form.refusal} />
        <h1>{t('checkout')}</h1>
        {isFresh && <DeliveryAnswer {...delivery} />}
        {isFresh && store.limitsDelivery && !delivery.answer && (
          <Notice icon="pin">{t('somePinCodes')}</Notice>
        )}
        <CouponForm {...view} on="checkout" />
        {ways.length === 0 ? (
          <Notice tone="alert">{t('noWayToPay')}</Notice>
        ) : (
          <form class="columns" method="post" action={`${home}/checkout`}>
            <input type="hidden" name="cartKey" value={key} />
            <input type="hidden" name="total" value={cart.bill.total} />
            <div class="stack">
              <ShopperFields form={{ ...form, typed: { pinCode: delivery.pinCode, ...form.typed } }} />
              {chargesGst(business) && <BusinessFields form={form} />}
              <div class="panel">
                <Choices form={form} name="payBy" legend={t('payment')} choices={choices} />
              </div>
            </div>
            <Summary bill={cart.bill} lines={cart.lines.map(({ item, qty }) => ({ ...item, qty }))}>
              <div class="stack tight">
                <button class="button">{t('placeOrder', { amount: formatRupees(cart.bill.total) })}</button>
                <a class="link centre" href={`${home}/cart`}>
                  {t('viewCart')}
                </a>
              </div>
            </Summary>
          </form>
        )}
      </div>
    </Page>
  );
}
