// The box in which a shopper checks their PIN code, in a store that delivers only to some.
import type { VNode } from 'preact';
import type { Delivery } from '../delivery.ts';
import { Notice } from './parts.tsx';
import { useShop } from './shop-context.ts';

export function DeliveryAnswer({ pinCode = '', answer }: Delivery): VNode | null {
  const { t } = useShop();
  if (!answer) return null;
  return <Notice tone={answer === 'yes' ? 'done' : 'alert'}>{t(`delivery.${answer}`, { pinCode })}</Notice>;
}

export function DeliveryCheck({ pinCode, answer }: Delivery): VNode | null {
  const { store, url, t } = useShop();
  if (!store.limitsDelivery) return null;
  return (
    <form class="field stack tight" id="delivery" action={`${url.pathname}#delivery`}>
      <label for="pin">{t('checkDelivery')}</label>
      <div class="row">
        <input
          required
          class="box"
          id="pin"
          name="pin"
          value={pinCode}
          placeholder={t('pinCode')}
          inputMode="numeric"
          maxLength={7}
          autocomplete="postal-code"
        />
        <button class="button plain beside">{t('check')}</button>
      </div>
      <DeliveryAnswer pinCode={pinCode} answer={answer} />
    </form>
  );
}
