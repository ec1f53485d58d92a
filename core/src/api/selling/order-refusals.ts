// Why an order is not taken or changed.
import type { Wording } from '../../rules/language.ts';
import type { OrderStatus } from '../../rules/order-states.ts';
import { formatQuantity } from '../../rules/quantity.ts';
import { refusals } from '../refusals.ts';

const STATUS_WORDS: Record<OrderStatus, Wording> = {
  draft: { en: 'is still a draft', hi: 'अभी ड्राफ़्ट है' },
  confirmed: { en: 'is confirmed', hi: 'पक्का हो चुका है' },
  scheduled: { en: 'is scheduled', hi: 'डिलीवरी के लिए तय हो चुका है' },
  out_for_delivery: { en: 'is out for delivery', hi: 'डिलीवरी के लिए निकल चुका है' },
  delivered: { en: 'has been delivered', hi: 'डिलीवर हो चुका है' },
  cancelled: { en: 'has been cancelled', hi: 'रद्द हो चुका है' },
  returned: { en: 'has been returned', hi: 'वापस आ चुका है' },
};

export const refuseOrder = refusals({
  wrong_order_state: ({ number, status }: { number: string; status: OrderStatus }) => ({
    status: 409,
    en: `Order ${number} ${STATUS_WORDS[status].en}, so this cannot be done.`,
    hi: `ऑर्डर ${number} ${STATUS_WORDS[status].hi}, इसलिए यह नहीं हो सकता।`,
  }),
  only_manager_sets_prices: () => ({
    status: 403,
    en: 'Only a manager can set a price or give a discount.',
    hi: 'दाम बदलना या छूट देना सिर्फ़ मैनेजर कर सकते हैं।',
  }),
  ordered_product_archived: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is archived and cannot be ordered.`,
    hi: `${name} आर्काइव में है, इसलिए उसका ऑर्डर नहीं हो सकता।`,
  }),
  ordering_customer_archived: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} is archived. Restore the customer to take their order.`,
    hi: `${name} आर्काइव में है। ऑर्डर लेने के लिए ग्राहक को वापस लाएँ।`,
  }),
  exchange_not_editable: () => ({
    status: 409,
    en: 'An order made by an exchange cannot be edited. Confirm it or cancel it.',
    hi: 'बदली से बना ऑर्डर बदला नहीं जा सकता। उसे पक्का करें या रद्द करें।',
  }),
  invoiced_not_editable: ({ number }: { number: string }) => ({
    status: 409,
    en: `Order ${number} has been invoiced. It can be edited once that invoice is cancelled.`,
    hi: `ऑर्डर ${number} का इनवॉइस बन चुका है। इनवॉइस रद्द होने पर ही इसे बदला जा सकता है।`,
  }),
  store_order_not_editable: () => ({
    status: 409,
    en: 'A store order keeps the total that its shopper agreed to, so it cannot be edited.',
    hi: 'स्टोर का ऑर्डर उसी रकम पर रहता है जिस पर खरीदार राज़ी हुए, इसलिए बदला नहीं जा सकता।',
  }),
  more_than_kept: ({ name, kept }: { name: string; kept: number }) => ({
    status: 409,
    en: `At most ${formatQuantity(kept)} of ${name} can come back from this order.`,
    hi: `इस ऑर्डर से ${name} अधिकतम ${formatQuantity(kept)} वापस आ सकता है।`,
  }),
});
