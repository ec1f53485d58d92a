// The store's shipping charges and return policy.
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { shippingFor } from '@pedhi/core/rules/store';
import type { VNode } from 'preact';
import type { Delivery } from '../delivery.ts';
import { DeliveryCheck } from './delivery.tsx';
import { Page } from './frame.tsx';
import { useShop } from './shop-context.ts';

export function PoliciesPage({ delivery }: { delivery: Delivery }): VNode {
  const { business, store, t } = useShop();
  const { freeShippingAbove, returnWindowDays: days, returnPolicy } = store;
  const charge = shippingFor(store, 0);
  return (
    <Page title={t('policies')} preview={{ pictureId: store.logoId }}>
      <div class="wrap narrow page stack">
        <h1>{t('policies')}</h1>
        <div class="panel stack tight">
          <h2>{t('shipping')}</h2>
          <p>
            {charge > 0
              ? t(chargesGst(business) ? 'shippingCostsWithGst' : 'shippingCosts', {
                  amount: formatRupees(charge),
                })
              : t('freeShipping')}
          </p>
          {charge > 0 && freeShippingAbove !== null && (
            <b class="good">{t('freeShippingFrom', { amount: formatRupees(freeShippingAbove) })}</b>
          )}
          {store.limitsDelivery && <p>{t('somePinCodes')}</p>}
          <DeliveryCheck {...delivery} />
        </div>
        <div class="panel stack tight">
          <h2>{t('returns')}</h2>
          <p>{days > 0 ? t('returnWindow', { days }) : t('noReturns')}</p>
          {returnPolicy && <p class="prose">{returnPolicy}</p>}
        </div>
      </div>
    </Page>
  );
}
