import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { openBeat } from '../../support/field.ts';
import { expect, test } from '../support/test.ts';

const SYNC_TIME = { timeout: 60_000 };

async function fetchAheadAndLoseSignal(app, seller) {
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText(/[1-9]/);
  await app.go('My day');
  await expect(app.row('Lakshmi Stores')).toBeVisible();
  await app.page.context().setOffline(true);
  await app.go('Orders');
}

async function startOrder(app, customer) {
  await app.tap('New order');
  await app.pick('Customer', customer);
}

test('queued orders that overdraw stock or are refused end as a draft with its notice, or are mended', async ({
  app,
  server,
}) => {
  const { owner, seller, product, outlet, addProduct } = await openBeat(server);
  const tea = await addProduct({ name: 'Assam Tea' });
  await fetchAheadAndLoseSignal(app, seller);
  await owner.call(orderApi.createOrder, {
    customerId: outlet.id,
    lines: [{ productId: product.id, qty: 90 }],
    confirm: true,
  });
  await owner.call(productApi.updateProduct, { id: tea.id, archived: true });

  await startOrder(app, 'Ganesh');
  await app.fill('Assam Tea', '1');
  await app.fill('Sandal Soap', '2');
  await app.tap('Save order');
  await startOrder(app, 'Lakshmi');
  await app.fill('Sandal Soap', '50');
  await app.tap('Save order');
  await expect(app.row('Pending sync')).toHaveCount(2);
  await app.row('Lakshmi Stores').click();
  await expect(app.text('Pending sync')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹5,900');

  await app.page.context().setOffline(false);
  await expect(app.text('Sandal Soap: 50 pcs needed, 10 pcs in stock')).toBeVisible(SYNC_TIME);
  await expect(app.button('Confirm order')).toHaveCount(0);

  await app.tap('Back');
  await app.row('Needs attention').click();
  await app.tap('Fix order');
  await expect(app.text('Assam Tea is archived and cannot be ordered. One product')).toBeVisible();
  await app.tap('Save order');
  await expect(app.text(/^Confirmed$/)).toBeVisible(SYNC_TIME);
  await expect(app.fact('Total')).toContainText('₹236');
  expect((await seller.call(orderApi.listOrders, {})).items).toHaveLength(2);
});

test("with no signal, an order is entered in cases at the outlet's own price, repeated, and held at the credit limit", async ({
  app,
  server,
}) => {
  const { owner, seller, product, outlet } = await openBeat(server);
  await owner.call(businessApi.updateBusiness, {
    tradeFeatures: ['packs', 'customer_prices', 'credit_limits'],
  });
  await owner.call(productApi.updateProduct, { id: product.id, packSize: 12 });
  await owner.call(customerPriceApi.setCustomerPrice, { id: outlet.id, productId: product.id, price: 50_00 });
  await owner.call(customerApi.updateCustomer, { id: outlet.id, creditLimit: 3000_00 });
  await fetchAheadAndLoseSignal(app, seller);

  await startOrder(app, 'Lakshmi');
  await app.fill('Cases of Sandal Soap', '2');
  await app.fill('Sandal Soap', '5');
  await expect(app.fact('Total')).toContainText('₹1,711');
  await app.tap('Save order');
  await startOrder(app, 'Lakshmi');
  await app.choose('Repeat last order');
  await expect(app.text('₹422 over the credit limit')).toBeVisible();
  await app.tap('Save order');
  await expect(app.row('Pending sync')).toHaveCount(2);

  await app.page.context().setOffline(false);
  await expect(app.row('ORD-0002')).toContainText('Over the credit limit', SYNC_TIME);
  await expect(app.row('ORD-0001')).toContainText(/₹1,711.*Confirmed/);
  await app.row('ORD-0001').click();
  await expect(app.text('2 cases and 5 pcs')).toBeVisible();

  await app.openAs(owner, `/order/new?customerId=${outlet.id}&repeat=1`);
  await expect(app.field('Cases of Sandal Soap')).toHaveValue('2');
  await app.tap('Save order');
  await expect(app.button('Confirm order')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹1,711');
});
