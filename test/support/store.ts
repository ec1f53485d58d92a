// A business with an open store, and the steps that its tests keep repeating.
import { randomInt } from 'node:crypto';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { storeApi } from '@pedhi/core/api/store/store';
import { newShopper } from '../../dev/demo/shopper.ts';

export const newPhone = () => String(randomInt(9_000_000_000, 9_999_999_999));

export async function openStore(server, settings = {}, businessFields = {}) {
  const business = await server.openBusiness(businessFields);
  const { owner } = business;
  const { url } = await owner.call(storeApi.updateStoreSettings, settings);

  const store = {
    ...business,
    url,
    list: (product) => business.addProduct({ listedInStore: true, ...product }),
    shopper: (headers) => newShopper(url, headers),
    stockOf: async ({ id }) => (await owner.call(productApi.getProduct, { id })).stock,
    orders: async () => (await owner.call(orderApi.listOrders, {})).items,
    statusOf: async ({ id }) => (await owner.call(orderApi.getOrder, { id })).status,
    payments: async () => (await owner.call(paymentApi.listPayments, {})).items,
    invoice: ({ id }) => owner.call(invoiceApi.createInvoice, { orderId: id }),

    /** A new shopper with a cart of `[product, qty]` pairs. */
    async shopperWith(...lines) {
      const shopper = store.shopper();
      for (const [product, qty] of lines) await shopper.add(product, qty);
      return shopper;
    },

    /** Gives the order, with its `shopper`, its private `link` and `page()`, which reads that. */
    async sell(lines, details, couponCode) {
      const shopper = await store.shopperWith(...lines);
      if (couponCode) await shopper.open('/coupon', { code: couponCode });
      const { status, url: link } = await shopper.checkOut({ phone: newPhone(), ...details });
      if (status !== 200) throw new Error(`Checkout answered ${status}.`);
      const [order] = await store.orders();
      return { ...order, shopper, link, page: async () => (await shopper.open(link)).html };
    },

    async deliver({ id: orderId }) {
      await owner.call(shipmentApi.packShipment, { orderId });
      await owner.call(shipmentApi.shipShipment, { orderId, carrier: 'India Post' });
      await owner.call(shipmentApi.deliverShipment, { orderId });
    },
  };
  return store;
}
