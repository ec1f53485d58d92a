// What a shopper types at checkout, and the reasons for which a store turns an order down.
import { z } from 'zod';
import { formatRupees } from '../../rules/money.ts';
import { MAX_CART_LINES, WAYS_TO_PAY } from '../../rules/store.ts';
import * as field from '../fields.ts';
import { refusals } from '../refusals.ts';

export const checkoutForm = z.object({
  name: field.name,
  phone: field.phone,
  email: field.optional(field.email),
  address: field.text(300),
  city: field.town,
  pinCode: field.pincode,
  stateCode: field.text(2).pipe(field.stateCode),
  payBy: z.enum(WAYS_TO_PAY),
  /** Names the cart that was on show, so that it becomes one order however often it is sent. */
  cartKey: field.id,
  /** What the shopper agreed to. It is compared with the server's total, and never charged. */
  total: z.coerce.number(),
});
export type CheckoutForm = z.output<typeof checkoutForm>;

export const refuseShopper = refusals({
  store_closed: () => ({
    status: 403,
    en: 'This store is not taking orders right now.',
    hi: 'यह स्टोर अभी ऑर्डर नहीं ले रहा है।',
  }),
  not_on_sale: () => ({
    status: 404,
    en: 'This product is not on sale here.',
    hi: 'यह प्रोडक्ट यहाँ बिक्री में नहीं है।',
  }),
  cart_full: () => ({
    status: 409,
    en: `One order holds at most ${MAX_CART_LINES} different products. Place this order, then start another.`,
    hi: `एक ऑर्डर में अधिकतम ${MAX_CART_LINES} अलग प्रोडक्ट हो सकते हैं। यह ऑर्डर करें, फिर दूसरा शुरू करें।`,
  }),
  cart_changed: () => ({
    status: 409,
    en: 'Your order has not been placed, because your cart has changed. Please check it again.',
    hi: 'आपका कार्ट बदल गया है, इसलिए ऑर्डर नहीं हुआ। कृपया इसे फिर से देख लें।',
  }),
  total_changed: ({ total }: { total: number }) => ({
    status: 409,
    en: `Your order has not been placed, because the total is now ${formatRupees(total)}. Place it again if you agree.`,
    hi: `कुल रकम अब ${formatRupees(total)} है, इसलिए ऑर्डर नहीं हुआ। मंज़ूर हो तो फिर से ऑर्डर करें।`,
  }),
  way_to_pay_not_offered: () => ({
    status: 409,
    field: 'payBy',
    en: 'This store does not take that kind of payment. Choose another.',
    hi: 'यह स्टोर इस तरह का भुगतान नहीं लेता। दूसरा तरीका चुनें।',
  }),
  too_many_waiting_orders: () => ({
    status: 429,
    en: 'Several unpaid orders from this phone number or network are already waiting. Try again once they are paid or packed, or contact the store.',
    hi: 'इस फ़ोन नंबर या नेटवर्क से बिना भुगतान के कई ऑर्डर पहले से बाकी हैं। उनका भुगतान या पैकिंग होने के बाद कोशिश करें, या स्टोर से संपर्क करें।',
  }),
  too_late_to_cancel: () => ({
    status: 409,
    en: 'This order can no longer be cancelled here. Please contact the store.',
    hi: 'यह ऑर्डर अब यहाँ से रद्द नहीं हो सकता। कृपया स्टोर से संपर्क करें।',
  }),
  unreadable_form: () => ({
    status: 400,
    en: 'That form could not be read. Go back and try again.',
    hi: 'फ़ॉर्म पढ़ा नहीं जा सका। वापस जाकर फिर कोशिश करें।',
  }),
});
