// A business with one product, and short ways to receive, count and sell it.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addDays } from '@pedhi/core/rules/calendar';
import { today } from '../../../test/support/deliveries.ts';
import { line } from './billing.ts';

export const inDays = (days) => addDays(today(), days);
export const batch = (number, days, more) => ({ number, expiresOn: inDays(days), ...more });

/** One product at ₹100 plus 18%, with no stock unless told otherwise. */
export async function openGodown(server, fields = { openingStock: 0 }) {
  const business = await server.openBusiness();
  const { owner } = business;
  const [{ id }, customer] = await Promise.all([business.addProduct(fields), business.addCustomer()]);
  const [productId, customerId] = [id, customer.id];
  const levels = async () => (await owner.call(godownApi.getProductStock, { id })).levels;
  const order = (qty, more) =>
    owner.call(orderApi.createOrder, { customerId, lines: [{ productId, qty, ...more }], confirm: true });
  return {
    ...business,
    productId,
    customer,
    levels,
    order,
    shelf: async () =>
      (await levels()).map(
        ({ batchNumber, condition, onHand, reserved }) => `${batchNumber} ${condition} ${onHand}/${reserved}`,
      ),
    stock: async () => (await owner.call(productApi.getProduct, { id })).stock,
    receive: (qty, batch, placeId) =>
      owner.call(stockApi.receiveGoods, { placeId, lines: [{ productId, qty, batch }] }),
    count: (counted, more) =>
      owner.attempt(godownApi.saveCount, {
        reason: 'Evening check',
        lines: [{ productId, counted, ...more }],
      }),
    sell: (qty, more, terms) =>
      owner.attempt(invoiceApi.createInvoice, {
        customerId,
        fromStock: true,
        lines: [line({ productId, qty, ...more })],
        ...terms,
      }),
    schedule: ({ id: orderId }) =>
      owner.call(deliveryApi.createDelivery, { orderId, assignedTo: owner.user.id, scheduledFor: today() }),
  };
}
