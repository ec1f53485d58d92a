import { importList } from './support/import.ts';
import { expect, test } from './support/test.ts';

const PRODUCTS = `Item Name,SKU,HSN,Unit,Rate,GST %,Opening stock,Container
Commercial LPG 19 kg,LPG19,27111910,Cylinder,"₹1,700.00",18%,120,19 kg cylinder`;
const CUSTOMERS = `Party Name,Mobile,State,Address
Hotel Udupi,+91 98450 12345,Karnataka,"9th Main, Jayanagar"
Ganesh Bakery,9845054321,Karnataka,Gandhi Bazaar`;

test('a gas agency goes from import to a paid bill, and knows where its cylinders are', async ({
  app,
  anotherPhone,
  server,
}) => {
  test.slow();
  const business = await server.openBusiness({ legalName: 'Jyoti Gas Agency', apps: ['distribution'] });
  const dinesh = await business.join('delivery');
  await app.openAs(business.owner);

  await test.step('turns empties on, names its cylinder and imports its lists', async () => {
    await app.go('Business settings');
    await app.toggle('Empties');
    await app.tap('Save');
    await expect(app.text('Settings saved')).toBeVisible();
    await app.go('Empties');
    await app.tap('New container');
    await app.fill('Name', '19 kg cylinder');
    await app.fill('Deposit for each', '2400');
    await app.tap('Save');
    await expect(app.row('0 out')).toBeVisible();
    await importList(app, 'products', PRODUCTS);
    await importList(app, 'customers', CUSTOMERS);
  });

  await test.step('enters what the hotel already holds, and its deposit', async () => {
    await app.row('Hotel Udupi').click();
    await app.tap('Manage empties and deposits');
    await app.tap('Set count');
    await app.fill('Number the customer holds now', '4');
    await app.tap('Save');
    await app.choose('Deposits');
    await app.tap('Take deposit');
    await app.fill('Amount', '9600');
    await app.tap('Save');
    await expect(app.fact('19 kg cylinder')).toContainText(/Holds 4.*₹9,600/);
  });

  await test.step('sends six cylinders', async () => {
    await app.go('Orders');
    await app.tap('New order');
    await app.pick('Customer', 'Udupi');
    await app.fill('Commercial LPG 19 kg', '6');
    await app.tap('Save order');
    await app.tap('Confirm order');
    await app.tap('Schedule delivery');
    await expect(app.button('Delivered by: Dinesh Yadav')).toBeVisible();
    await app.tap('Schedule');
    await expect(app.text('Delivery scheduled').first()).toBeVisible();
  });

  await test.step('with no signal, the driver leaves five, takes three empties and ₹5,000', async () => {
    const driver = await anotherPhone();
    await driver.openAs(dinesh, '/deliveries');
    await driver.row('Hotel Udupi').waitFor();
    await driver.page.context().setOffline(true);
    await driver.row('Hotel Udupi').click();
    await expect(driver.fact('19 kg cylinder')).toContainText('Holds 4');
    await driver.fill('Empties back: 19 kg cylinder', '3');
    await driver.tap('Delivered');
    await driver.toggle('Some goods were not accepted');
    await driver.fill('Accepted: Commercial LPG 19 kg', '5');
    await expect(driver.field('Amount collected')).toHaveValue('10030');
    await driver.fill('Amount collected', '5000');
    await driver.tap('Mark delivered');
    await driver.row('Pending sync').click();
    await expect(driver.fact('19 kg cylinder')).toContainText('Holds 6');
    await driver.page.context().setOffline(false);
    await expect(driver.text('Pending sync')).toHaveCount(0, { timeout: 60_000 });
  });

  await test.step('approves, which restocks the sixth, and takes the cash', async () => {
    await app.go('Deliveries');
    await app.row('Hotel Udupi').click();
    await expect(app.text('5 given, 3 taken back')).toBeVisible();
    await app.tap('Approve');
    await expect(app.text('Delivery approved')).toBeVisible();
    await app.go('Products');
    await expect(app.row('Commercial LPG')).toContainText('115 cylinders');
    await app.go('Cash in hand');
    await app.row('Dinesh Yadav').click();
    await app.tap('Receive cash');
    await app.fill('Counted', '5000');
    await app.tap('Receive cash');
    await expect(app.text('No cash to hand over')).toBeVisible();
  });

  await test.step('bills the five, and is paid the rest without touching the deposit', async () => {
    await app.go('Orders');
    await app.row('Hotel Udupi').click();
    await app.tap('Create invoice');
    await app.tap('Issue invoice');
    await app.tap('Record payment');
    await expect(app.field('Amount')).toHaveValue('5030');
    await app.tap('Record payment');
    await expect(app.heading('Invoice')).toBeVisible();
    await app.go('Invoices');
    await expect(app.row('Hotel Udupi')).toContainText('₹10,030');
    await expect(app.row('Hotel Udupi')).toContainText('Paid');
  });

  await test.step('finds the holding on the statement and in the report', async () => {
    await app.go('Customers');
    await app.row('Hotel Udupi').click();
    await app.tap(/^Statement/);
    await expect(app.heading('Statement')).toBeVisible();
    await expect(app.fact('19 kg cylinder')).toContainText(/Holds 6.*₹9,600/);
    await app.go('Empties');
    await expect(app.row('6 out')).toContainText('₹9,600');
    await expect(app.row('Hotel Udupi')).toBeVisible();
  });
});
