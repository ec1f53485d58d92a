// What a shopper types at checkout, and the reasons for which a store turns an order down.
import { z } from 'zod';
import { stateOfGstin } from '../../rules/gstin.ts';
import { formatRupees } from '../../rules/money.ts';
import { MAX_CART_LINES, WAYS_TO_PAY } from '../../rules/store.ts';
import * as field from '../fields.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

export const checkoutForm = z
  .object({
    name: field.name,
    phone: field.phone,
    email: field.optional(field.email),
    address: field.text(300),
    city: field.town,
    pinCode: field.pincode,
    stateCode: field.text(2).pipe(field.stateCode),
    gstin: field.optional(field.gstin),
    businessName: field.optional(field.name),
    /** The GSTIN whose check character the shopper has been warned of. */
    doubtedGstin: z.string().optional(),
    payBy: z.enum(WAYS_TO_PAY),
    /** Names the cart that was on show, so that it becomes one order however often it is sent. */
    cartKey: field.id,
    /** What the shopper agreed to. It is compared with the server's total, and never charged. */
    total: z.coerce.number(),
  })
  .refine(
    ({ gstin, businessName }) => !gstin || businessName,
    problem(
      { en: 'Enter the name that the GSTIN is registered under.', hi: 'वह नाम लिखें जिस पर GSTIN रजिस्टर है।' },
      'businessName',
    ),
  )
  .refine(
    ({ gstin, businessName }) => gstin || !businessName,
    problem(
      {
        en: 'Enter the GSTIN, or leave the business name empty.',
        hi: 'GSTIN लिखें, या व्यापार का नाम खाली छोड़ें।',
      },
      'gstin',
    ),
  )
  // The goods' destination is the place of supply, and a buyer gets no credit for another state's tax.
  .refine(
    ({ gstin, stateCode }) => !gstin || stateOfGstin(gstin) === stateCode,
    problem(
      {
        en: 'This GSTIN is of another state than the delivery address. Give your GSTIN for that state, or an address in its own.',
        hi: 'यह GSTIN डिलीवरी के पते वाले राज्य का नहीं है। उस राज्य का GSTIN लिखें, या GSTIN वाले राज्य का पता दें।',
      },
      'gstin',
    ),
  );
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
  not_delivered_there: ({ pinCode }: { pinCode: string }) => ({
    status: 409,
    field: 'pinCode',
    en: `This store does not deliver to ${pinCode}.`,
    hi: `यह स्टोर ${pinCode} पर डिलीवरी नहीं करता।`,
  }),
  doubtful_gstin: () => ({
    status: 409,
    field: 'gstin',
    en: 'This GSTIN seems to have a typing slip. Check it, and if it is right, place the order again.',
    hi: 'इस GSTIN में टाइपिंग की गलती लगती है। इसे जाँचें, और सही हो तो फिर से ऑर्डर करें।',
  }),
  sellers_own_gstin: () => ({
    status: 409,
    field: 'gstin',
    en: "This is the store's own GSTIN. Enter your business's, or leave it empty.",
    hi: 'यह स्टोर का अपना GSTIN है। अपने व्यापार का लिखें, या खाली छोड़ें।',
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
