// A business with one product and one customer, for tests of orders.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';

export async function openSeller(server, product = {}, fields = {}) {
  const business = await server.openBusiness(fields);
  const { owner } = business;
  const soap = await business.addProduct(product);
  const customer = await business.addCustomer();
  const orderOf = (qty, line = {}) => ({
    customerId: customer.id,
    lines: [{ productId: soap.id, qty, ...line }],
  });
  return {
    ...business,
    soap,
    customer,
    orderOf,
    draft: (qty, line) => owner.call(orderApi.createOrder, orderOf(qty, line)),
    stock: async ({ id } = soap) => (await owner.call(productApi.getProduct, { id })).stock,
    salesperson: () => business.salespersonFor(customer),
  };
}
