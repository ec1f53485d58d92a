// A business with a driver, a product and a customer, for tests of deliveries.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { dayOf } from '@pedhi/core/rules/calendar';

export const today = () => dayOf(new Date());

export async function openDepot(server, fields) {
  const business = await server.openBusiness(fields);
  const { owner } = business;
  const [driver, product, customer] = await Promise.all([
    business.join('delivery'),
    business.addProduct(),
    business.addCustomer(),
  ]);

  /** A confirmed order, of ₹236 unless told otherwise. */
  const takeOrder = (order) =>
    owner.call(orderApi.createOrder, {
      customerId: customer.id,
      lines: [{ productId: product.id, qty: 2 }],
      confirm: true,
      ...order,
    });

  return {
    ...business,
    driver,
    product,
    customer,
    takeOrder,
    async schedule({ assignedTo = driver.user.id, scheduledFor = today(), ...order } = {}) {
      const { id: orderId } = await takeOrder(order);
      return owner.call(deliveryApi.createDelivery, { orderId, assignedTo, scheduledFor });
    },
    stock: async () => (await owner.call(productApi.getProduct, { id: product.id })).stock,
    balance: async () => (await owner.call(customerApi.getCustomer, { id: customer.id })).balance,
    payments: async () => (await owner.call(paymentApi.listPayments, {})).items,
    orderOf: ({ orderId }) => owner.call(orderApi.getOrder, { id: orderId }),
  };
}
