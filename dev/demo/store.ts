// Stocks a demo online store, and has shoppers order from it over the last week.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { returnApi } from '@pedhi/core/api/store/returns';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { storeApi } from '@pedhi/core/api/store/store';
import { addDays, addMinutes, dayOf, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import type { Person } from '../server/client.ts';
import type { DevServer } from '../server/dev-server.ts';
import { addSupplier, buyGoods } from './buying.ts';
import { newShopper } from './shopper.ts';
import { type Firm, gstinOf } from './stage.ts';
import { addCoupons, stockClothes } from './store-clothes.ts';
import { STORE_GOODS } from './store-goods.ts';
import { drawLogo, drawProduct } from './store-pictures.ts';
import { type Purchase, PURCHASES } from './store-purchases.ts';

export const STORE: Firm = {
  identity: {
    legalName: 'Malnad Pantry',
    gstin: gstinOf('29', 'AAWFM7468E'),
    address: '3 Estate Road, Chikkamagaluru 577101',
    phone: '9000012345',
  },
  tradeFeatures: [],
  invoicing: { prefix: 'MP' },
  age: 14,
};
export const STORE_SLUG = 'malnad-pantry';

const COLOUR = '#14532D';
const MINUTES_A_DAY = 24 * 60;

async function dressStore(owner: Person): Promise<string> {
  await owner.call(businessApi.installApp, { appKey: 'ecommerce' });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'malnadpantry@example' });
  await owner.call(storeApi.setStoreLogo, { file: await drawLogo(COLOUR) });
  const { url } = await owner.call(storeApi.updateStoreSettings, {
    slug: STORE_SLUG,
    storeName: 'Malnad Pantry',
    tagline: 'Estate coffee, spices and pickles from the Western Ghats, packed the day you order.',
    bannerColour: COLOUR,
    shippingCharge: 60_00,
    freeShippingAbove: 999_00,
    pinCodes: '11*-17*, 2*-6*, 70*-77*, 8*',
    returnPolicy:
      'Send back any sealed pack for a refund. If something arrives broken or leaking, we replace it free.',
    contactPhone: '9000012345',
    contactEmail: 'hello@malnadpantry.test',
  });
  return url;
}

/** Gives each product's id by its SKU. */
async function stockShelves(owner: Person): Promise<Map<string, string>> {
  const goods = Object.entries(STORE_GOODS).flatMap(([category, items]) =>
    items.map((item) => ({ ...item, category })),
  );
  const stocked = new Map<string, string>();
  // One at a time, because the server refuses a burst of pictures.
  for (const { terms, drawing, ...words } of goods) {
    const [sku, hsn, rupees, gstRate, openingStock, unit = 'pcs'] = terms;
    const product = { ...words, sku, hsn, unit, gstRate, openingStock, price: rupees * 100 };
    const { id } = await owner.call(productApi.createProduct, {
      ...product,
      priceIncludesTax: true,
      lowStockAt: 5,
      listedInStore: true,
    });
    const [shape, colour, accent, backdrop, ...label] = drawing;
    for (const view of ['whole', 'close'] as const)
      await owner.call(storeApi.addPhoto, {
        id,
        file: await drawProduct({ shape, colour, accent, backdrop, label, brand: 'Malnad' }, view),
      });
    stocked.set(sku, id);
  }
  return stocked;
}

export async function buy(
  storeUrl: string,
  productIds: Map<string, string>,
  { shopper: who, cart, coupon, business, payBy }: Purchase,
): Promise<void> {
  const shopper = newShopper(storeUrl);
  for (const [sku, qty] of Object.entries(cart)) await shopper.add({ id: productIds.get(sku) ?? sku }, qty);
  if (coupon) await shopper.open('/coupon', { code: coupon });
  const [name, phone, address, city, pinCode, stateCode] = who;
  const { status } = await shopper.checkOut({
    name,
    phone,
    address,
    city,
    pinCode,
    stateCode,
    payBy,
    ...business,
  });
  if (status !== 200) throw new Error(`The demo store answered ${status} to ${name}'s checkout.`);
}

/** Takes the newest store order as far as the purchase says, a day to each step. */
export async function fulfil(
  owner: Person,
  { payBy, reaches, request }: Purchase,
  nextDay: () => void,
): Promise<void> {
  const [order] = (await owner.call(orderApi.listOrders, { source: 'store', limit: 1 })).items;
  if (!order || reaches === 'placed') return;
  const { id: orderId, customerId, total } = order;
  for (const { id } of (await owner.call(paymentApi.listPayments, { customerId })).items)
    await owner.call(paymentApi.settlePayment, { id });
  if (reaches === 'paid') return;
  await owner.call(shipmentApi.packShipment, { orderId });
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId });
  if (reaches === 'packed') return;
  nextDay();
  await owner.call(shipmentApi.shipShipment, {
    orderId,
    carrier: 'India Post',
    trackingNo: `EK${471_000_000 + total * 7 + 13}IN`,
  });
  if (reaches === 'shipped') return;
  nextDay();
  await owner.call(shipmentApi.deliverShipment, { orderId });
  if (payBy === 'cod')
    await owner.call(paymentApi.createPayment, {
      customerId,
      invoiceId: invoice.id,
      amount: total,
      method: 'bank',
    });
  if (!request) return;
  nextDay();
  const wanted = request.forSku
    ? await owner.call(productApi.listProducts, { q: request.forSku })
    : undefined;
  const { id } = await owner.call(returnApi.requestReturn, {
    ...request,
    orderId,
    lines: [{ position: 0, qty: 1, forProductId: wanted?.items[0]?.id }],
  });
  if (request.approved) await owner.call(returnApi.approveReturn, { id });
}

/** `owner` works in a business in state 29. Gives the store's address, and leaves the clock at the real time. */
export async function seedStore(owner: Person, { clock }: DevServer, now = clock.now()): Promise<string> {
  // Whole days fall in working hours, and today's orders came within the last few hours.
  const daysAgo = (days: number): Moment =>
    days < 1
      ? addMinutes(now, -Math.round(days * MINUTES_A_DAY))
      : addMinutes(startOfDay(addDays(dayOf(now), -days)), 10 * 60 + days * 37);
  clock.set(daysAgo(14));
  const storeUrl = await dressStore(owner);
  const productIds = new Map([...(await stockShelves(owner)), ...(await stockClothes(owner))]);
  await addCoupons(owner, dayOf(clock.now()));
  const estate = await addSupplier(owner, {
    name: 'Baba Budan Growers',
    pan: 'AAKFB5520H',
    prefix: 'BBG',
    share: 0.6,
    creditDays: 30,
    address: 'Mallandur Road, Chikkamagaluru',
  });
  const { items } = await owner.call(productApi.listProducts, {});
  const wellStocked = items.filter(({ stock, lowStockAt }) => stock > 2 * lowStockAt);
  await buyGoods(
    owner,
    estate,
    dayOf(clock.now()),
    wellStocked.map(({ id }) => ({ productId: id, qty: 12 })),
  );
  for (const purchase of PURCHASES) {
    clock.set(daysAgo(purchase.daysAgo));
    await buy(storeUrl, productIds, purchase);
    await fulfil(owner, purchase, () => clock.set(addMinutes(clock.now(), MINUTES_A_DAY)));
  }
  clock.set(null);
  return storeUrl;
}
