import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { openDepot } from '../../support/deliveries.ts';
import { cutOffServer } from '../support/field.ts';
import { expect, test } from '../support/test.ts';

const SYNC_TIME = { timeout: 60_000 };

/** Opens the driver's app anywhere but Deliveries, lets it fetch ahead, and then puts the server out of reach. */
async function loseSignal(app, driver) {
  await app.openAs(driver, '/sync');
  await expect(app.fact('Your deliveries on this phone')).toContainText(/[1-9]/);
  await cutOffServer(app);
}

test('a refresh does not wipe a delivery made offline, which then lands once', async ({ app, server }) => {
  const { driver, addCustomer, schedule, payments } = await openDepot(server);
  await schedule();
  await loseSignal(app, driver);

  await app.go('Deliveries');
  await app.row('Lakshmi Stores').click();
  await app.tap('Delivered');
  await app.fill('Amount collected', '1200');
  await app.tap('Mark delivered');
  await expect(app.text('Pending sync')).toBeVisible();

  // The app is killed. When it comes back, reads get through before the write does.
  await app.page.route('**/deliver', (route) => route.abort());
  await app.page.unroute('**/api/**');
  await schedule({ customerId: (await addCustomer({ name: 'Hotel Udupi' })).id });
  await app.page.goto(`${server.url}/deliveries`);
  await expect(app.row('Hotel Udupi')).toBeVisible();
  await expect(app.row('Lakshmi Stores')).toContainText(/₹1,200.*Delivered.*Pending sync/);
  await app.go('Cash in hand');
  await expect(app.fact('Pending sync')).toContainText('₹1,200');

  await app.page.unroute('**/deliver');
  await expect(app.fact('To hand over')).toContainText('₹1,200', SYNC_TIME);
  await expect(app.fact('Pending sync')).toHaveCount(0);
  expect(await payments()).toMatchObject([{ amount: 1200_00 }]);
});

test("a driver's day with no signal reaches the manager, who settles a late report, approves and takes the cash", async ({
  app,
  anotherPhone,
  server,
}) => {
  const { owner, driver, join, addCustomer, takeOrder, stock } = await openDepot(server);
  const orders = {};
  for (const name of ['Hotel Udupi', 'Ganesh Bakery', 'Noor Provisions', 'Sagar Mart'])
    orders[name] = await takeOrder({ customerId: (await addCustomer({ name })).id });

  const office = await anotherPhone();
  await office.openAs(await join('store_manager'), '/deliveries');
  await office.tap('Schedule');
  await office.tap('Select all');
  await office.tap('Schedule 4 orders');
  await office.pick('Delivered by', 'Dinesh Yadav');
  await owner.call(orderApi.cancelOrder, { id: orders['Sagar Mart'].id });
  await office.tap('Schedule');
  await expect(office.text(/Sagar Mart: .* cancelled/)).toBeVisible();

  await loseSignal(app, driver);
  const [moved] = (await owner.call(deliveryApi.listDeliveries, { q: 'Noor' })).items;
  await owner.call(deliveryApi.moveDelivery, { id: moved.id, assignedTo: owner.user.id });

  await app.page.goto(`${server.url}/deliveries`);
  await app.tap('Load sheet');
  await expect(app.text('6 pcs')).toBeVisible();
  await app.tap('Back');
  await app.tap('Start trip');
  await app.heading('Set out with 3 deliveries?').waitFor();
  await app.tap('Start trip');

  await app.row('Hotel Udupi').click();
  await app.tap('Delivered');
  await app.toggle('Some goods were not accepted');
  await app.fill('Accepted: Sandal Soap', '0');
  await app.tap('Mark delivered');
  await expect(app.text('Nothing was accepted.')).toBeVisible();
  await app.fill('Accepted: Sandal Soap', '1');
  await expect(app.field('Amount collected')).toHaveValue('118');
  await app.tap('Mark delivered');
  await app.row('Ganesh Bakery').click();
  await app.tap('As ordered, on credit');
  await app.row('Noor Provisions').click();
  await app.tap('Delivered');
  await app.tap('Mark delivered');
  await expect(app.row('Pending sync')).toHaveCount(3);

  await app.page.unroute('**/api/**');
  await expect(app.row('Pending sync')).toHaveCount(0, SYNC_TIME);

  await office.go('Deliveries');
  await office.choose('Late report');
  await office.row('Noor Provisions').click();
  await expect(office.text('₹236 (Cash) was taken')).toBeVisible();
  await office.tap('Accept delivery');
  await office.heading('Accept this delivery?').waitFor();
  await office.tap('Accept delivery');
  await office.tap('Back');
  await office.choose('To approve');
  await office.tap('Approve 3');
  await office.heading('Approve 3 deliveries?').waitFor();
  await office.tap('Approve 3');
  await expect(office.text('3 deliveries approved')).toBeVisible();
  expect(await stock()).toBe(95);

  await office.go('Cash in hand');
  await office.row('Dinesh Yadav').click();
  await office.tap('Receive cash');
  await expect(office.fact('Expected')).toContainText('₹354');
  await office.fill('Counted', '350');
  await expect(office.text('₹4 short')).toBeVisible();
  await office.tap('Receive cash');
  await expect(office.fact('To hand over')).toContainText('Includes ₹4 short');
});

test("with no signal, a shop's earlier dues are asked for once, and cash in hand counts what has synced", async ({
  app,
  server,
}) => {
  const { driver, addCustomer, schedule } = await openDepot(server);
  await driver.call(deliveryApi.deliver, { id: (await schedule()).id, collected: 236_00 });
  const { id: customerId } = await addCustomer({ name: 'Hotel Udupi', openingDues: 400_00 });
  await schedule({ customerId });
  await schedule({ customerId });
  await loseSignal(app, driver);

  await app.go('Deliveries');
  await expect(app.page.getByText('Earlier dues: ₹400')).toHaveCount(2);
  await app.row('Hotel Udupi').first().click();
  await app.tap('Delivered');
  await app.fill('Amount collected', '636');
  await app.tap('Mark delivered');
  await expect(app.row('Pending sync')).toHaveCount(1);
  await expect(app.page.getByText('Earlier dues: ₹400')).toHaveCount(0);

  await app.go('Cash in hand');
  await expect(app.fact('To hand over')).toContainText('₹236');
  await expect(app.fact('Pending sync')).toContainText('₹636');
});
