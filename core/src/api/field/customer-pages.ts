// What a customer may send from the pages behind their private link, and how it is refused.
import { z } from 'zod';
import { type Day, formatDay } from '../../rules/calendar.ts';
import { formatRupees } from '../../rules/money.ts';
import * as field from '../fields.ts';
import { refusals } from '../refusals.ts';

export const MAX_BASKET_LINES = 100;

/** `seen` and `total` say what the review page showed. */
export const linkOrderForm = z.object({
  orderId: field.id,
  seen: field.text(100),
  total: z.coerce.number<string>().pipe(field.paise),
  note: field.note,
});

export const refuseCustomer = refusals({
  basket_full: () => ({
    status: 400,
    en: `One order takes at most ${MAX_BASKET_LINES} products. Place this one, then start another.`,
    hi: `एक ऑर्डर में अधिकतम ${MAX_BASKET_LINES} प्रोडक्ट आते हैं। यह ऑर्डर भेजें, फिर दूसरा शुरू करें।`,
  }),
  changed_since_shown: ({ was, now }: { was: number; now: number }) => ({
    status: 409,
    en: `Nothing was ordered, because a price, an offer or a quantity has changed. The total was ${formatRupees(was)} and is now ${formatRupees(now)}. Check it, and place the order again.`,
    hi: `ऑर्डर नहीं गया, क्योंकि कोई दाम, स्कीम या मात्रा बदल गई है। कुल ${formatRupees(was)} था, अब ${formatRupees(now)} है। जाँचकर फिर ऑर्डर भेजें।`,
  }),
  past_cut_off: ({ firstOpen }: { firstOpen: Day }) => ({
    status: 409,
    en: `It is too late to change days before ${formatDay(firstOpen, 'short')}. Please call the seller.`,
    hi: `${formatDay(firstOpen, 'short', 'hi')} से पहले के दिन अब नहीं बदल सकते। कृपया विक्रेता को फ़ोन करें।`,
  }),
  day_already_packed: ({ day }: { day: Day }) => ({
    status: 409,
    en: `The goods for ${formatDay(day, 'short')} are already set aside. Choose a later day, or call the seller.`,
    hi: `${formatDay(day, 'short', 'hi')} का माल अलग रखा जा चुका है। बाद का दिन चुनें या विक्रेता को फ़ोन करें।`,
  }),
  paused_by_seller: () => ({
    status: 409,
    en: 'The seller has paused these deliveries. Please call them to resume.',
    hi: 'विक्रेता ने ये डिलीवरी रोकी हैं। फिर चालू कराने के लिए उन्हें फ़ोन करें।',
  }),
  order_under_way: () => ({
    status: 409,
    en: 'This order can no longer be cancelled here. Please call the seller.',
    hi: 'यह ऑर्डर अब यहाँ से रद्द नहीं हो सकता। कृपया विक्रेता को फ़ोन करें।',
  }),
  amount_not_payable: ({ most }: { most: number }) => ({
    status: 400,
    en: `Type an amount in rupees, up to ${formatRupees(most)}.`,
    hi: `रकम रुपये में लिखें, अधिकतम ${formatRupees(most)}।`,
  }),
});
