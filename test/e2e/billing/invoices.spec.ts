import { businessApi } from '@pedhi/core/api/team/businesses';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { openBooks } from '../../support/books.ts';
import { printedText } from '../support/documents.ts';
import { expect, test } from '../support/test.ts';

async function typeItem(app) {
  await app.fill('Description', 'Stove repair');
  await app.fill('Price', '500');
  await app.choose('18%');
  await app.fill('HSN or SAC', '998719');
}

test('acceptance check 3: reinstalling GST Invoicing shows the earlier invoices again', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness({ apps: [] });
  await app.openAs(business.owner);
  await app.go('App Shop');
  await app.tap('Install GST Invoicing');
  await expect(app.button('Uninstall GST Invoicing')).toBeVisible();
  await app.go('Home');
  await expect(app.button('GST Invoicing')).toBeVisible();

  const { number } = await business.owner.call(invoiceApi.createInvoice, {
    customerId: (await business.addCustomer()).id,
    lines: [
      { description: 'Stove repair', hsn: '998719', unit: 'pcs', qty: 1, unitPrice: 500_00, gstRate: 18 },
    ],
  });
  await app.go('App Shop');
  await app.tap('Uninstall GST Invoicing');
  await app.tap('Uninstall');
  await expect(app.button('Install GST Invoicing')).toBeVisible();
  await app.go('Home');
  await expect(app.text('Install an app from the App Shop')).toBeVisible();
  await expect(app.button('GST Invoicing')).toHaveCount(0);

  await app.go('App Shop');
  await app.tap('Install GST Invoicing');
  await expect(app.button('Uninstall GST Invoicing')).toBeVisible();
  await app.go('Invoices');
  await expect(app.row(number)).toContainText('₹590');
});

test('acceptance check 5: a sale within the state splits its tax, and one to another state bears IGST', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  const product = await business.addProduct();
  await business.addCustomer();
  const inMumbai = await business.addCustomer({ name: 'Dadar General Stores', stateCode: '27' });
  const accountant = await business.join('accountant');

  await app.openAs(accountant, '/invoice/new');
  await app.pick('Customer', 'Lakshmi');
  await app.tap('Add product');
  await app.row('Sandal Soap').click();
  await app.fill('Quantity', '2');
  await expect(app.control('Take products from stock')).toBeChecked();
  await app.tap('Issue invoice');
  await expect(app.heading('Invoice')).toBeVisible();
  await expect(app.fact('CGST')).toHaveText('CGST₹18');
  await expect(app.fact('SGST')).toHaveText('SGST₹18');
  await expect(app.fact('Total')).toHaveText('Total₹236');

  const order = await business.owner.call(orderApi.createOrder, {
    customerId: inMumbai.id,
    lines: [{ productId: product.id, qty: 2 }],
    confirm: true,
  });
  await app.openAs(accountant, `/invoice/new?orderId=${order.id}`);
  await app.tap('Issue invoice');
  await expect(app.heading('Invoice')).toBeVisible();
  await expect(app.fact('IGST')).toHaveText('IGST₹36');
  await expect(app.fact('CGST')).toHaveCount(0);
});

test('acceptance check 7: a cancelled invoice keeps its number, and the next one follows on', async ({
  app,
  server,
}) => {
  await server.setClock('2025-08-14T06:00:00Z');
  const business = await server.openBusiness({ apps: ['gst_invoicing'] });
  await business.addCustomer();
  await app.openAs(await business.join('accountant'));

  async function issue(enterItem, number) {
    await app.go('Invoices');
    await app.tap('New invoice');
    await app.pick('Customer', 'Lakshmi');
    await enterItem(app);
    await app.tap('Issue invoice');
    await expect(app.fact('Billed')).toContainText('₹590');
    await expect(app.text(number)).toBeVisible();
    await expect(app.fact('Total')).toContainText('₹590');
  }
  const takeSuggestion = () => app.row('Stove repair').click();

  await issue(typeItem, 'INV/25-26/0001');
  await issue(takeSuggestion, 'INV/25-26/0002');
  await app.go('Invoices');
  await app.row('INV/25-26/0001').click();
  await app.tap('Cancel invoice');
  await app.choose('Wrong customer');
  await app.tap('Cancel invoice');
  await expect(app.fact('Reason')).toContainText('Wrong customer');
  await issue(takeSuggestion, 'INV/25-26/0003');
  await app.go('Invoices');
  await expect(app.row('INV/25-26/0001')).toContainText('Cancelled');
});

test('a business with no GSTIN carries on its old numbers, and is shown a mistake in a folded line', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness({ apps: ['gst_invoicing'], gstin: null });
  await business.addCustomer();
  await app.openAs(business.owner, '/invoice-settings');
  await app.fill('Prefix', 'SALES');
  await app.fill('First number', '412');
  await app.tap('Save');
  await expect(app.text('Use 1 to 4 letters or digits, not starting with 0.')).toBeVisible();
  await app.fill('Prefix', 'at');
  await app.tap('Save');
  await expect(app.text('Invoice settings saved')).toBeVisible();

  await app.go('Invoices');
  await app.tap('New invoice');
  await expect(app.text('This business has no GSTIN, so it charges no GST.')).toBeVisible();
  await app.pick('Customer', 'Lakshmi');
  await app.fill('Description', 'Stove repair');
  await app.tap('Add item');
  await app.fill('Description', 'Gas pipe');
  await app.fill('Price', '250');
  await app.tap('Issue invoice');
  await expect(app.text('This is required.').first()).toBeVisible();
  await app.field('Price').first().fill('500');
  await app.tap('Issue invoice');
  await expect(app.text(/^AT\/.+\/0412$/)).toBeVisible();
  await expect(app.fact('Total')).toHaveText('Total₹750');
});

test("a blank invoice takes the customer's own price, discounts and another place of supply", async ({
  app,
  server,
}) => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  const [product, customer] = [await addProduct(), await addCustomer()];
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['customer_prices'] });
  await owner.call(customerPriceApi.setCustomerPrice, {
    id: customer.id,
    productId: product.id,
    price: 90_00,
  });

  await addCustomer({ name: 'Balaji Mart', phone: '9845011111' });
  const list = await owner.call(priceListApi.createPriceList, { name: 'Wholesale', percentOff: 5 });
  await addCustomer({ name: 'Ganesh Traders', phone: '9845022222', priceListId: list.id });

  await app.openAs(owner, `/invoice/new?customerId=${customer.id}`);
  await app.tap('Issue invoice');
  await expect(app.text('Add at least one item.')).toBeVisible();
  await app.tap('Other item');
  await app.tap('Add product');
  await app.row('Sandal Soap').click();
  await app.row('Item 1').or(app.field('Description')).click();
  await app.tap('Remove: Item 1');
  await expect(app.page.getByRole('alert')).toHaveCount(0);

  await app.row('Sandal Soap').click();
  await expect(app.field('Price')).toHaveValue('90');
  await app.pick('Customer', 'Ganesh');
  await expect(app.field('Price')).toHaveValue('95');
  await app.pick('Customer', 'Balaji');
  await expect(app.field('Price')).toHaveValue('100');
  await app.pick('Customer', 'Lakshmi');
  await expect(app.field('Price')).toHaveValue('90');
  await app.fill('Quantity', '12');
  await app.fill('Discount', '30');
  await app.fill('Bill discount', '50');
  await app.pick('Place of supply', 'Goa');
  await app.tap('Issue invoice');
  await expect(app.heading('Invoice')).toBeVisible();
  await expect(app.fact('IGST')).toHaveText('IGST₹180');
  await expect(app.fact('Total')).toHaveText('Total₹1,180');
});

/** Keeps the app waiting for any one customer's record. Gives the function that lets them through. */
async function holdCustomerReads({ page }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/api\/v1\/customers\/[\w-]+$/, (route) => released.then(() => route.continue()));
  return release;
}

test('a place of supply that is chosen before the customer has loaded stays', async ({ app, server }) => {
  const { owner, addCustomer } = await server.openBusiness({ apps: ['gst_invoicing'] });
  const { id } = await addCustomer();
  const release = await holdCustomerReads(app);
  await app.openAs(owner, `/invoice/new?customerId=${id}`);
  await app.pick('Place of supply', 'Goa');
  release();
  await expect(app.button(/^Customer: Lakshmi Stores/)).toBeVisible();
  await expect(app.button(/^Place of supply: Goa/)).toBeVisible();
});

test("a correction's place of supply goes when another customer is chosen", async ({ app, server }) => {
  const { owner, bill, addCustomer } = await openBooks(server);
  await addCustomer({ name: 'Pune Mart', phone: '9845011111', stateCode: '27' });
  const { id } = await bill(590_00, { placeOfSupply: '30' });
  await owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong customer' });
  const release = await holdCustomerReads(app);
  await app.openAs(owner, `/invoice/new?replaces=${id}`);
  await expect(app.button(/^Place of supply: Goa/)).toBeVisible();
  await app.pick('Customer', 'Pune');
  await expect(app.button(/^Place of supply: Goa/)).toBeHidden();
  release();
  await expect(app.button(/^Place of supply: Maharashtra/)).toBeVisible();
});

test('a cancelled invoice is corrected and issued again without being typed twice', async ({
  app,
  server,
}) => {
  const { owner, bill, pay, order } = await openBooks(server);
  const typed = await bill(590_00, { placeOfSupply: '30', note: 'PO 17' });
  await pay(590_00);

  async function cancelAndCorrect({ id }) {
    await app.openAs(owner, `/invoice/${id}`);
    await app.tap('Cancel invoice');
    await app.choose('Wrong items or prices');
    await app.tap('Cancel invoice');
    await app.tap('Correct and reissue');
  }

  // The place of supply is kept even if the invoice is issued before its customer has loaded.
  const release = await holdCustomerReads(app);
  await cancelAndCorrect(typed);
  await app.fill('Quantity', '2');
  await app.tap('Issue invoice');
  await expect(app.fact('Received')).toContainText('₹590');
  await expect(app.fact('IGST')).toHaveText('IGST₹180');
  await expect(app.fact('Note')).toContainText('PO 17');
  release();

  await cancelAndCorrect(await owner.call(invoiceApi.createInvoice, { orderId: (await order()).id }));
  await app.tap('Issue invoice');
  await expect(app.text(/^INV\/.+\/0004$/)).toBeVisible();
  await app.tap('Back');
  await expect(app.fact('Reason')).toBeVisible();
  await expect(app.button('Correct and reissue')).toBeHidden();

  await app.openAs(owner, `/invoice/${typed.id}`);
  await expect(app.text(/^Reissued as .+0002$/)).toBeVisible();
  await expect(app.button('Correct and reissue')).toBeHidden();
});

test('with no signal an invoice is refused plainly and stays typed; a composition dealer then issues a Bill of Supply', async ({
  app,
  server,
  context,
}) => {
  const { owner } = await openBooks(server, { apps: ['gst_invoicing'] });
  await app.openAs(owner, '/settings');
  await app.toggle('Composition scheme');
  await app.tap('Save');
  await expect(app.text('Settings saved')).toBeVisible();

  await app.go('Invoices');
  await app.tap('New invoice');
  await expect(app.text('A composition dealer charges no GST')).toBeVisible();
  await app.pick('Customer', 'Lakshmi');
  await app.fill('Description', 'Stove repair');
  await app.fill('Price', '500');
  await app.fill('HSN or SAC', '998719');
  await context.setOffline(true);
  await app.tap('Issue invoice');
  await expect(app.text('This needs a connection')).toBeVisible();
  await context.setOffline(false);
  await app.tap('Issue invoice');
  await expect(app.fact('Billed')).toContainText('₹500');
  expect(await printedText(app, /Three copies$/)).toMatch(/Bill of Supply.*TRIPLICATE/s);
});
