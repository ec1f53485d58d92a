import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { JAYANAGAR, openBeat } from '../../support/field.ts';
import { expect, test } from '../support/test.ts';

test('a manager keeps a product: low stock, goods received, a count, a write-off, a new price and the archive', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  await business.addProduct({ name: 'Toor Dal', unit: 'kg', openingStock: 4.5, lowStockAt: 10 });
  await business.addProduct({ name: 'Sandal Soap' });
  await app.openAs(await business.join('store_manager'), '/products?stock=low');
  await expect(app.row('Toor Dal')).toContainText('Low stock');
  await expect(app.row('Sandal Soap')).toHaveCount(0);

  await app.tap('Goods received');
  for (const [name, qty] of [
    ['Toor Dal', '25.25'],
    ['Sandal Soap', '48'],
  ]) {
    await app.tap('Add a product');
    await app.row(name).click();
    await app.fact(name).getByRole('textbox').fill(qty);
  }
  await app.tap('Add to stock');
  await expect(app.text('Nothing is running low')).toBeVisible();
  await app.choose('All');
  await expect(app.row('Sandal Soap')).toContainText('148 pcs');

  await app.row('Toor Dal').click();
  await app.tap('Count');
  await app.fill('Counted', '29');
  await expect(app.text('0.75 kg less than recorded')).toBeVisible();
  await app.tap('Save count');
  await expect(app.fact('Free to sell')).toContainText('29 kg');
  await app.tap('Write off');
  await app.fill('Quantity', '30');
  await app.choose('Damaged');
  await app.tap('Write off');
  await expect(app.text('Not enough stock')).toBeVisible();
  await app.fill('Quantity', '2');
  await app.tap('Write off');

  await app.tap('Edit');
  await app.fill('Price', '142.50');
  await app.choose('Litre');
  await app.tap('Save');
  await expect(app.text('The unit of Toor Dal cannot change')).toBeVisible();
  await app.choose('Kg');
  await app.tap('Save');
  await expect(app.fact('Price per kg')).toContainText('₹142.50');
  await expect(app.fact('Free to sell')).toContainText('27 kg');

  await app.tap('Archive');
  await app.heading('Archive this product?').waitFor();
  await app.tap('Archive');
  await app.button('Restore').waitFor();
  await app.tap('Back');
  await expect(app.row('Toor Dal')).toHaveCount(0);
});

test('an accountant adds a customer from another state, finds them by phone and edits them', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness({ apps: ['gst_invoicing'] });
  await business.addCustomer();
  await app.openAs(await business.join('accountant'), '/customers');
  await app.tap('New customer');
  await app.fill('Name', 'Patil General Stores');
  await app.fill('Phone', '+91 98220 12345');
  await app.fill('GSTIN', '27ABCDE1234F1Z5');
  await app.fill('Opening dues', '1,500');
  await app.tap('Save');

  await app.fill('Search', '98220');
  await expect(app.row('Lakshmi Stores')).toHaveCount(0);
  await app.row('Patil General Stores').click();
  await expect(app.fact('State')).toContainText('Maharashtra');
  await expect(app.fact('Balance')).toContainText(/₹1,500.*Due/);
  await expect(app.button('New invoice')).toBeVisible();
  await expect(app.button('New order')).toHaveCount(0);

  await app.tap('Edit');
  await app.fill('Address', '14 FC Road, Pune');
  await app.choose('They paid ahead');
  await app.tap('Save');
  await expect(app.fact('Balance')).toContainText(/₹1,500.*Advance/);
  await expect(app.fact('Address')).toContainText('14 FC Road, Pune');
});

test('with no signal a salesperson reads products, pins an outlet and adds one from the order form', async ({
  anotherPhone,
  server,
}) => {
  const { owner, seller } = await openBeat(server);
  const app = await anotherPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: JAYANAGAR.lat, longitude: JAYANAGAR.lng, accuracy: 10 },
  });
  await app.openAs(seller, '/products');
  await app.row('Sandal Soap').waitFor();
  await app.go('Customers');
  await app.row('Ganesh Bakery').waitFor();
  await app.page.context().setOffline(true);

  await app.row('Ganesh Bakery').click();
  await app.tap('Set the pin where I am standing');
  await expect(app.fact('Location pin')).toContainText('12.92500');
  await app.go('Products');
  await app.fill('Search', 'soap sandal');
  await app.row('Sandal Soap').click();
  await expect(app.fact('Free to sell')).toContainText('100 pcs');

  await app.go('Orders');
  await app.tap('New order');
  await app.tap(/^Customer: /);
  await app.fill('Search', 'Balaji Kirana');
  await app.tap('New customer');
  await expect(app.field('Name')).toHaveValue('Balaji Kirana');
  await app.tap('Add customer');
  await app.fill('Sandal Soap', '2');
  await app.tap('Save order');
  await app.row('Pending sync').waitFor();
  await app.go('Customers');
  await expect(app.row('Balaji Kirana')).toContainText('Pending sync');

  await app.page.context().setOffline(false);
  await expect(app.row('Balaji Kirana')).not.toContainText('Pending sync', { timeout: 60_000 });
  await app.go('My day');
  await expect(app.row('Balaji Kirana')).toBeVisible();
  expect((await owner.call(customerApi.listCustomers, {})).items).toMatchObject([
    { name: 'Balaji Kirana' },
    { name: 'Ganesh Bakery', ...JAYANAGAR },
    {},
  ]);
});
