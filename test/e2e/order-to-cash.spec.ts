import { readFile } from 'node:fs/promises';
import { newEmail } from '../support/business.ts';
import { expect, test } from './support/test.ts';

test('a new user goes from signing in to the GST report, by the screens alone', async ({
  app,
  anotherPhone,
  server,
}) => {
  const driverEmail = newEmail('dinesh');
  const driver = await anotherPhone();

  await test.step('creates a business, installs an app and invites a driver', async () => {
    await app.page.goto(server.url);
    await app.tap('Create business');
    await app.enterEmailAndCode(newEmail());
    await app.fill('Legal name', 'Asha Traders');
    await app.fill('GSTIN', '29abcde1234f1z5');
    await app.fill('Address', '12 Market Road, Bengaluru');
    await app.tap('Create business');
    await app.tap('Browse apps');
    await app.tap('Install Goods Distribution');
    await app.tap('Continue setting up');
    await app.go('Team');
    await app.tap('Add member');
    await app.fill('Name', 'Dinesh Yadav');
    await app.fill('Email', driverEmail);
    await app.choose('Delivery staff');
    await app.tap('Send invitation');
    await expect(app.row('Dinesh Yadav')).toBeVisible();

    await driver.playPhone();
    await driver.page.goto(server.url);
    await driver.tap('Sign in');
    await driver.enterEmailAndCode(driverEmail);
    await expect(driver.text('Asha Traders')).toBeVisible();
  });

  await test.step('adds a product and a customer', async () => {
    await app.go('Products');
    await app.tap('New product');
    await app.fill('Name', 'Sandal Soap');
    await app.fill('SKU', 'SOAP');
    await app.fill('HSN code', '3401');
    await app.fill('Price', '100');
    await app.choose('18%');
    await app.fill('Opening stock', '10');
    await app.tap('Save');
    await expect(app.text('Product saved')).toBeVisible();
    await app.go('Customers');
    await app.tap('New customer');
    await app.fill('Name', 'Lakshmi Stores');
    await app.fill('Phone', '+91 98765 43210');
    await app.tap('Save');
    await expect(app.text('Customer saved')).toBeVisible();
  });

  await test.step('takes an order, and has it delivered and approved', async () => {
    await app.go('Orders');
    await app.tap('New order');
    await app.pick('Customer', 'Lakshmi');
    await app.fill('Sandal Soap', '2');
    await app.tap('Save order');
    await app.tap('Confirm order');
    await app.tap('Schedule delivery');
    await app.pick('Delivered by', 'Dinesh');
    await app.tap('Schedule');
    await expect(app.text('Delivery scheduled').first()).toBeVisible();

    await driver.go('Deliveries');
    await driver.row('Lakshmi Stores').click();
    await driver.tap('Start trip');
    await driver.tap('Delivered');
    await driver.fill('Amount collected', '36');
    await driver.tap('Mark delivered');
    await driver.row('Lakshmi Stores').click();
    await expect(driver.fact('Amount due')).toContainText('₹200');

    await app.go('Deliveries');
    await app.row('Lakshmi Stores').click();
    await app.tap('Approve');
    await expect(app.text('Delivery approved')).toBeVisible();
  });

  await test.step('invoices it and records the rest of the money', async () => {
    await app.go('Orders');
    await app.row('Lakshmi Stores').click();
    await app.tap('Create invoice');
    await app.tap('Issue invoice');
    await app.tap('Record payment');
    await expect(app.field('Amount')).toHaveValue('200');
    await app.tap('Record payment');
    await expect(app.heading('Invoice')).toBeVisible();
    await app.go('Invoices');
    await expect(app.row('Lakshmi Stores')).toContainText('Paid');
  });

  await test.step("reads and exports the month's GST", async () => {
    await app.go('Reports');
    await app.row('GST report').click();
    await expect(app.fact('CGST')).toContainText('₹18');
    await expect(app.fact('GST')).toContainText('₹36');
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export CSV')]);
    expect(await readFile(await download.path(), 'utf8')).toContain('Invoices,18,200,18,18,0,36');
  });
});
