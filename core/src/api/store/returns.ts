// Requests to return or exchange delivered goods.
import { z } from 'zod';
import { type Day, formatDay } from '../../rules/calendar.ts';
import { formatRupees } from '../../rules/money.ts';
import { ORDER_STATUSES } from '../../rules/order-states.ts';
import { formatQuantity, UNITS } from '../../rules/quantity.ts';
import { RETURN_FILTERS, RETURN_STATUSES, RETURN_TYPES } from '../../rules/returns.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { STORE_WORK } from './store.ts';

/** `position` is that of the order's line. */
const goods = z.object({
  position: z.number(),
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  qty: z.number(),
});
/** Another size or colour. `extra` is what one unit costs more, with tax, and is below zero for a cheaper one. */
const chosenSwap = z.object({ productId: z.string(), name: z.string(), extra: z.number() });
const swap = chosenSwap.extend({ label: z.string(), stock: z.number() });
export type Swap = z.infer<typeof swap>;

const returnLine = goods.extend({
  damagedQty: z.number(),
  /** `held` is given from accepting until deciding, and is false if the choice had sold out. */
  swap: chosenSwap.extend({ held: z.boolean().optional() }).optional(),
});
export type ReturnLine = z.infer<typeof returnLine>;

const returnRequest = z.object({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  type: z.enum(RETURN_TYPES),
  status: z.enum(RETURN_STATUSES),
  reason: z.string(),
  lines: z.array(returnLine),
  createdAt: z.string(),
  /** When the customer was told to send the goods back. The status stays `requested` until they arrive. */
  acceptedAt: z.string().nullable(),
  replacement: z.object({ id: z.string(), number: z.string(), status: z.enum(ORDER_STATUSES) }).nullable(),
});

const returnDetail = returnRequest.extend({
  customerPhone: z.string().nullable(),
  byShopper: z.boolean(),
  instructions: z.string().nullable(),
  decidedAt: z.string().nullable(),
  rejectReason: z.string().nullable(),
  creditNote: z.object({ id: z.string(), number: z.string(), total: z.number() }).nullable(),
  /** It began as an exchange, whose replacement was cancelled. */
  creditedInstead: z.boolean(),
  /** What the customer has paid beyond the goods that they keep. */
  refundDue: z.number(),
  /** Cash on delivery that has to be recorded before it can be refunded. */
  withCarrier: z.number(),
  /** Set while the goods that were kept have no invoice, before which no refund is known. */
  orderToInvoice: z.string().nullable(),
});
export type ReturnDetail = z.infer<typeof returnDetail>;

const returnable = z.object({
  orderNumber: z.string(),
  lastDay: z.string(),
  /** Each line's `qty` is the most that can still be asked for. */
  lines: z.array(goods.extend({ swaps: z.array(swap) })),
});
export type Returnable = z.infer<typeof returnable>;

const quantity = z.object({ position: z.int().min(0).max(field.MAX_LINES), qty: field.level });

const wantedLine = quantity.extend({
  /** In an exchange, the size or colour that is wanted instead. Left out, it is the same product. */
  forProductId: field.id.nullish(),
  /** That choice's `extra` as it was shown. The request is refused if it has changed. */
  shownExtra: field.signedPaise.nullish(),
});

const eachLineOnce = z.refine<{ position: number }[]>(
  (lines) => new Set(lines.map(({ position }) => position)).size === lines.length,
  problem({ en: 'Name each line once.', hi: 'हर पंक्ति एक ही बार दें।' }),
);

const quantities = z.array(quantity).max(field.MAX_LINES).check(eachLineOnce);

export const SOME_QUANTITY = {
  en: 'Enter a quantity for at least one item.',
  hi: 'कम से कम एक आइटम की मात्रा लिखें।',
};

export const newReturn = z.object({
  orderId: field.id,
  type: z.enum(RETURN_TYPES),
  reason: field.reason,
  lines: z
    .array(wantedLine)
    .max(field.MAX_LINES)
    .check(eachLineOnce)
    .refine((lines) => lines.some(({ qty }) => qty > 0), problem(SOME_QUANTITY)),
});
export type NewReturn = z.output<typeof newReturn>;

const DECISION = { ...STORE_WORK, method: 'POST', output: returnDetail } as const;

export const returnApi = endpoints({
  listReturns: {
    ...STORE_WORK,
    method: 'GET',
    path: '/returns',
    summary: 'List return and exchange requests, newest first',
    input: pageQuery.extend({ status: z.enum(RETURN_FILTERS).optional() }),
    output: pageOf(returnRequest),
  },
  getReturn: {
    ...STORE_WORK,
    method: 'GET',
    path: '/returns/:id',
    summary: 'Read a request and what came of it',
    input: field.byId,
    output: returnDetail,
  },
  getReturnable: {
    ...STORE_WORK,
    method: 'GET',
    path: '/orders/:id/returnable',
    summary: 'Read what can still be sent back of an order, and until when',
    input: field.byId,
    output: returnable,
  },
  requestReturn: {
    ...DECISION,
    path: '/returns',
    summary: 'Ask for a return or an exchange on behalf of a customer',
    input: newReturn,
    creates: true,
  },
  acceptReturn: {
    ...DECISION,
    path: '/returns/:id/accept',
    summary: 'Tell the customer how to send the goods back; nothing is restocked or credited yet',
    input: field.byId.extend({ instructions: field.text(1000) }),
  },
  approveReturn: {
    ...DECISION,
    path: '/returns/:id/approve',
    summary: 'Restock the goods, write off the damaged, and credit or replace them',
    input: field.byId.extend({
      damaged: quantities.default([]),
      /** Credits an exchange's goods and sends nothing, as when the size that is wanted has sold out. */
      asReturn: z.boolean().optional(),
    }),
  },
  rejectReturn: {
    ...DECISION,
    path: '/returns/:id/reject',
    summary: 'Turn a request down',
    input: field.byId.extend({ reason: field.reason }),
  },
  creditExchange: {
    ...DECISION,
    path: '/returns/:id/credit',
    summary: 'Make a return of an exchange whose replacement was cancelled',
    input: field.byId,
  },
});

export const refuseReturn = refusals({
  replacement_credited: () => ({
    status: 409,
    en: 'This exchange was credited instead, so these goods are no longer free. Dismiss this report and make a new order for them.',
    hi: 'इस बदली की जगह क्रेडिट दिया जा चुका है, इसलिए यह सामान अब मुफ़्त नहीं है। यह रिपोर्ट खारिज करें और इसके लिए नया ऑर्डर बनाएँ।',
  }),
  not_delivered: () => ({
    status: 409,
    en: 'Only goods that have been delivered can be returned or exchanged.',
    hi: 'सिर्फ़ डिलीवर हो चुका सामान ही लौटाया या बदला जा सकता है।',
  }),
  returns_not_taken: () => ({
    status: 409,
    en: 'This store does not take returns or exchanges.',
    hi: 'यह स्टोर सामान वापस नहीं लेता और न बदलता है।',
  }),
  return_window_closed: ({ lastDay }: { lastDay: Day }) => ({
    status: 409,
    en: `The last day to return or exchange this order was ${formatDay(lastDay)}.`,
    hi: `यह ऑर्डर लौटाने या बदलने का आखिरी दिन ${formatDay(lastDay, 'medium', 'hi')} था।`,
  }),
  nothing_left_to_return: () => ({
    status: 409,
    en: 'These goods have been sent back or asked for already.',
    hi: 'यह सामान पहले ही लौट चुका है या इसका अनुरोध हो चुका है।',
  }),
  more_than_returnable: ({ name, qty }: { name: string; qty: number }) => ({
    status: 409,
    en: `At most ${formatQuantity(qty)} of ${name} can still be sent back.`,
    hi: `${name} अब अधिकतम ${formatQuantity(qty)} ही लौटाया जा सकता है।`,
  }),
  swap_not_offered: ({ name }: { name: string }) => ({
    status: 409,
    en: `That size or colour of ${name} is sold out or no longer on sale. Choose another.`,
    hi: `${name} का वह साइज़ या रंग खत्म हो गया है या अब बिक्री में नहीं है। कोई दूसरा चुनें।`,
  }),
  swap_repriced: ({ name }: { name: string }) => ({
    status: 409,
    en: `The price of ${name} has changed. Check the difference and choose it again.`,
    hi: `${name} का दाम बदल गया है। अंतर देखकर इसे फिर से चुनें।`,
  }),
  first_order_unpaid: ({ number, amount }: { number: string; amount: number }) => ({
    status: 409,
    en: `${formatRupees(amount)} for ${number} has not been recorded yet. That money pays for the new goods, so it must be recorded first.`,
    hi: `${number} के ${formatRupees(amount)} अभी दर्ज नहीं हुए हैं। नए सामान का भुगतान उसी पैसे से होगा, इसलिए पहले उसे दर्ज करें।`,
  }),
  already_credited: () => ({
    status: 409,
    en: 'These goods have a credit note already. Approve this as a return, and make a new order for the others.',
    hi: 'इस सामान का क्रेडिट नोट पहले ही बन चुका है। इसे वापसी मानकर मंज़ूर करें और दूसरे सामान का नया ऑर्डर बनाएँ।',
  }),
  more_damaged_than_returned: () => ({
    status: 400,
    en: 'The damaged quantity cannot be more than what is coming back.',
    hi: 'खराब मात्रा लौट रही मात्रा से ज़्यादा नहीं हो सकती।',
  }),
  return_already_decided: () => ({
    status: 409,
    en: 'This request has already been decided.',
    hi: 'इस अनुरोध पर फ़ैसला हो चुका है।',
  }),
  replacement_not_cancelled: () => ({
    status: 409,
    en: 'An exchange can be credited only after its replacement order is cancelled.',
    hi: 'बदले का ऑर्डर रद्द होने के बाद ही रकम क्रेडिट की जा सकती है।',
  }),
});
