import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { expect, test } from '../support/test.ts';

test('damaged goods are claimed, and a credit note settles a part', async ({ app, server }) => {
  const { owner, join, addProduct } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['buying'] });
  await owner.call(supplierApi.createSupplier, { name: 'Soap Works', stateCode: '29' });
  const { id } = await addProduct({ company: 'Mysore', openingStock: 20 });
  await owner.call(godownApi.setAsideStock, { id, qty: 10, to: 'damaged', reason: 'Torn' });

  await app.openAs(await join('accountant'), '/purchases');
  await app.tap('Claims');
  await app.tap('New claim');
  await app.pick('Supplier', 'Soap');
  await app.choose('Mysore');
  await app.fill('Sandal Soap', '50');
  await app.tap('Make claim');
  await app.tap('Enter credit note');
  await app.fill(/number/i, 'CN/7');
  await app.fill('Amount', '300');
  await app.tap('Save');
  await expect(app.text('Partly settled')).toBeVisible();
  await expect(app.text('₹200')).toBeVisible();
});

test('₹2 comes off each unit by a credit note, and ₹1 goes back on by a debit note', async ({
  app,
  server,
}) => {
  const { owner, addCustomer } = await server.openBusiness();
  const soap = {
    description: 'Sandal Soap',
    hsn: '3401',
    unit: 'pcs',
    qty: 100,
    unitPrice: 50_00,
    gstRate: 18,
  };
  const invoice = await owner.call(invoiceApi.createInvoice, {
    customerId: (await addCustomer()).id,
    lines: [soap],
  });

  await app.openAs(owner, `/invoice/${invoice.id}`);
  await app.tap('Credit note');
  await app.choose('An amount');
  await app.fill('Sandal Soap', '51');
  await app.choose('Rate difference');
  await app.tap('Issue credit note');
  await expect(app.text('more than the ₹5,000 that is left')).toBeVisible();
  await app.fill('Sandal Soap', '2');
  await expect(app.text('₹236')).toBeVisible();
  await app.tap('Issue credit note');
  await app.row('Against INV').click();
  await app.tap('Debit note');
  await app.fill('Sandal Soap', '1');
  await app.choose('Discount withdrawn');
  await app.tap('Issue debit note');
  await expect(app.text(/^DN\//)).toBeVisible();
  await expect(app.text('₹118').first()).toBeVisible();
});
