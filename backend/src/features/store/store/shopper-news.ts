// Tells a shopper about their order by text message and mail. The job holds no link: it is made as the message goes out.
import type { Wording } from '@pedhi/core/rules/language';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { eq } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import { storeOrders } from '../../../db/schema/store.ts';
import { enqueue, type Scope } from '../../../db/scope.ts';
import type { Job } from '../../../services.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { orderPath, publicUrl } from './links.ts';
import { saleId } from './order-columns.ts';
import { storeOf } from './settings.ts';

const NEWS = {
  placed: (order) => ({ en: `We have your order ${order}.`, hi: `आपका ऑर्डर ${order} हमें मिल गया है।` }),
  shipped: (order) => ({
    en: `Your order ${order} is on its way.`,
    hi: `आपका ऑर्डर ${order} रवाना हो गया है।`,
  }),
  timed_out: (order) => ({
    en: `Your order ${order} was cancelled because it was not paid in time.`,
    hi: `समय पर भुगतान न होने से आपका ऑर्डर ${order} रद्द हो गया है।`,
  }),
  cancelled: (order) => ({
    en: `We are sorry: your order ${order} has been cancelled.`,
    hi: `हमें खेद है: आपका ऑर्डर ${order} रद्द कर दिया गया है।`,
  }),
  came_back: (order) => ({
    en: `Your order ${order} could not be delivered, and has come back to us.`,
    hi: `आपका ऑर्डर ${order} डिलीवर नहीं हो सका और हमारे पास लौट आया है।`,
  }),
  request_accepted: (order) => ({
    en: `Your request for order ${order} is accepted. Please send the items back; the link says how.`,
    hi: `ऑर्डर ${order} के लिए आपका अनुरोध मान लिया गया है। कृपया सामान वापस भेजें; तरीका लिंक में है।`,
  }),
  credited_instead: (order) => ({
    en: `We could not replace your items from order ${order}, so we have credited you for them instead.`,
    hi: `हम ऑर्डर ${order} का सामान बदल नहीं सके, इसलिए उसकी रकम आपको क्रेडिट कर दी है।`,
  }),
  request_approved: (order) => ({
    en: `Your request for order ${order} is approved.`,
    hi: `ऑर्डर ${order} के लिए आपका अनुरोध मंज़ूर हो गया है।`,
  }),
  request_rejected: (order) => ({
    en: `Your request for order ${order} was not accepted.`,
    hi: `ऑर्डर ${order} के लिए आपका अनुरोध मंज़ूर नहीं हुआ।`,
  }),
} satisfies Record<string, (orderNumber: string) => Wording>;

type News = keyof typeof NEWS;
/** The mails that are about the whole order, and so say what is in it. */
const LISTS_GOODS: News[] = ['placed', 'shipped', 'timed_out', 'cancelled', 'came_back'];

type Shopper = typeof storeOrders.$inferSelect & { orderNumber: string };

/** A replacement goes to the shopper of the order it replaces. Orders taken by staff have none. */
async function shopperOf(scope: Scope, orderId: string): Promise<Shopper | undefined> {
  const [row] = await scope.db
    .select({ checkout: storeOrders, orderNumber: orders.number })
    .from(orders)
    .innerJoin(storeOrders, eq(storeOrders.orderId, saleId))
    .where(eq(orders.id, orderId));
  return row && { ...row.checkout, orderNumber: row.orderNumber };
}

export const sendShopperNews: Job<{ businessId: string; orderId: string; news: News; by: 'sms' | 'mail' }> = {
  name: 'send-shopper-news',
  async run(services, { businessId, orderId, news, by }) {
    const { shopper, storeName, link, lines } = await asBusiness(services, businessId, async (scope) => {
      const store = await storeOf(scope);
      return {
        shopper: await shopperOf(scope, orderId),
        lines: by === 'mail' && LISTS_GOODS.includes(news) ? await linesOfOrders(scope, [orderId]) : [],
        storeName: store.storeName,
        link: publicUrl(scope, orderPath(scope, store, orderId)),
      };
    });
    if (!shopper) return;
    const subject = `${storeName}: ${NEWS[news](shopper.orderNumber)[shopper.language]}`;
    const goods = lines.map(({ name, qty }) => `${formatQuantity(qty)} × ${name}`).join('\n');
    const text = [subject, goods, link].filter(Boolean).join('\n\n');
    if (by === 'sms') await services.sms?.send({ to: shopper.phone, text: `${subject} ${link}` });
    else if (shopper.email) await services.mail.send({ to: shopper.email, subject, text });
  },
};

/** Each channel is a job of its own, so that retrying one does not repeat the other. */
export async function tellShopper(scope: Scope, orderId: string, news: News): Promise<void> {
  const shopper = await shopperOf(scope, orderId);
  const about = { businessId: scope.business.id, orderId, news };
  if (shopper && scope.services.sms) await enqueue(scope, sendShopperNews, { ...about, by: 'sms' });
  if (shopper?.email) await enqueue(scope, sendShopperNews, { ...about, by: 'mail' });
}
