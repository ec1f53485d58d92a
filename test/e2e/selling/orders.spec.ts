import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { openSeller } from '../../support/selling.ts';
import { cutOffServer } from '../support/field.ts';
import { expect, test } from '../support/test.ts';

test('acceptance check 6: an order for 5 of a stock of 3 is blocked, and one for 3 leaves none', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  await business.addProduct({ openingStock: 3 });
  await business.addCustomer();
  await app.openAs(await business.join('store_manager'));
  await app.go('Orders');
  await app.tap('New order');
  await app.pick('Customer', 'Lakshmi');
  await app.fill('Sandal Soap', '5');
  await expect(app.text('Only 3 in stock')).toBeVisible();
  await app.tap('Save order');

  await app.tap('Confirm order');
  await expect(app.heading('Not enough stock')).toBeVisible();
  await expect(app.text('Sandal Soap: 5 pcs needed, 3 pcs in stock')).toBeVisible();

  await app.tap('Edit order');
  await app.fill('Sandal Soap', '3');
  await app.tap('Save order');
  await app.tap('Confirm order');
  await expect(app.button('Schedule delivery')).toBeVisible();
  await expect(app.button('Create invoice')).toHaveCount(0);

  await app.go('Products');
  await expect(app.row('Sandal Soap')).toContainText('0 pcs');
  await expect(app.row('Sandal Soap')).toContainText('Out of stock');
});

test('a manager picks lines, sets terms with a live total, then confirms and cancels', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  const soap = await business.addProduct();
  await business.addProduct({ name: 'Toor Dal', unit: 'kg', price: 120_00, gstRate: 0 });
  const customer = await business.addCustomer();
  await app.openAs(business.owner, `/order/new?customerId=${customer.id}`);
  await app.tap('Save order');
  await expect(app.text('Add at least one product.')).toBeVisible();

  await app.fill('Sandal Soap', '9');
  await app.tap('One more: Sandal Soap');
  await expect(app.fact('Total')).toContainText('₹1,180');
  await app.go('Orders');
  await expect(app.heading('Discard what you typed?')).toBeVisible();
  await app.tap('Not now');
  await app.fill('Search', 'toor');
  await expect(app.field('Sandal Soap')).toHaveCount(0);
  await app.fill('Toor Dal', '0.5');
  await app.choose('In this order (2)');
  await app.tap('Price and discount: Sandal Soap');
  await app.fill('Price', '90');
  await app.fill('Discount on this line', '100');
  await app.fill('Extra given free', '1');
  await app.tap('Apply');
  await expect(app.fact('Total')).toContainText('₹1,004');
  await app.tap('Save order');

  await app.tap('Confirm order');
  await expect(app.button('Schedule delivery')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹1,004');
  const stock = async () => (await business.owner.call(productApi.getProduct, { id: soap.id })).stock;
  expect(await stock()).toBe(89);

  await app.tap('Cancel order');
  await app.fill('Reason', 'Ordered twice');
  await app.tap('Cancel order');
  await expect(app.text('Reason for cancelling')).toBeVisible();
  expect(await stock()).toBe(100);
  await app.go('Orders');
  await app.choose('Open');
  await expect(app.text('No match')).toBeVisible();
  await app.choose('Cancelled');
  await expect(app.row('ORD-0001')).toBeVisible();
});

test('a line with free goods follows a change of customer, counts against the stock, and leaves whole', async ({
  app,
  server,
}) => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['customer_prices'] });
  const soap = await addProduct({ openingStock: 10 });
  const { id } = await addCustomer();
  await addCustomer({ name: 'Noor Kirana' });
  await owner.call(customerPriceApi.setCustomerPrice, { id, productId: soap.id, price: 80_00 });
  await app.openAs(owner, `/order/new?customerId=${id}`);
  await app.fill('Sandal Soap', '10');
  await expect(app.fact('Total')).toContainText('₹944');
  await app.tap('Price and discount: Sandal Soap');
  await app.fill('Extra given free', '1');
  await app.tap('Apply');
  await expect(app.text('Only 10 in stock')).toBeVisible();

  await app.tap('Change customer');
  await app.row('Noor Kirana').click();
  await expect(app.text(/₹100 .* 1 free/)).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹1,180');
  await app.fill('Sandal Soap', '0');
  await expect(app.fact('Total')).toContainText('0 items');
});

test('a manager narrows orders by state and source, sees which are invoiced, and is told the age of a saved list', async ({
  app,
  server,
}) => {
  const { owner, join, draft, orderOf, salesperson } = await openSeller(server);
  await draft(1);
  const { id: orderId } = await (await salesperson()).call(orderApi.createOrder, orderOf(2));
  await owner.call(invoiceApi.createInvoice, { orderId });
  await app.openAs(await join('store_manager'), '/orders');
  await expect(app.row('ORD-')).toHaveCount(2);
  await app.choose('Draft');
  await expect(app.row('ORD-')).toHaveText([/₹118/]);
  await app.choose('All');
  await app.row(/^Field$/).click();
  await expect(app.row('ORD-')).toHaveText([/₹236.*Invoiced/]);

  await cutOffServer(app);
  await app.page.reload();
  await expect(app.text(/Showing what was saved on .* [ap]m/)).toBeVisible();
  // The filters are in the address, so they outlast the reload.
  await expect(app.row('ORD-')).toHaveCount(1);
});

test('a field order at an old price shows both prices to both people, and the manager chooses', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { join, orderOf, salesperson } = await openSeller(server);
  const suresh = await salesperson();
  const { id } = await suresh.call(orderApi.createOrder, orderOf(10, { quotedPrice: 90_00 }));
  const seller = await anotherPhone();
  await seller.openAs(suresh, `/order/${id}`);
  await app.openAs(await join('store_manager'), `/order/${id}`);
  for (const phone of [seller, app])
    await expect(phone.text('Sandal Soap: quoted ₹90, now ₹100')).toBeVisible();
  await expect(seller.button(/^Confirm/)).toHaveCount(0);

  await expect(app.button('Confirm at new prices')).toBeVisible();
  await app.tap('Confirm at quoted prices');
  await expect(app.button('Schedule delivery')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹1,062');
});
