import { businessApi } from '@pedhi/core/api/team/businesses';
import { containerApi } from '@pedhi/core/api/field/containers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addDays } from '@pedhi/core/rules/calendar';
import { openDepot, today } from '../../support/deliveries.ts';
import { openSeller } from '../../support/selling.ts';
import { expect, test } from '../support/test.ts';

test("acceptance check 9: a failed delivery returns the order to confirmed, and the manager's list shows the reason", async ({
  app,
  anotherPhone,
  server,
}) => {
  const depot = await openDepot(server);
  const delivery = await depot.schedule();

  await app.openAs(depot.driver);
  await app.go('Deliveries');
  await app.row('Lakshmi Stores').click();
  await app.tap('Failed');
  await app.tap('Mark failed');
  await expect(app.text('This is required.')).toBeVisible();
  await app.fill('Reason', 'Shutter down for a wedding');
  await app.tap('Mark failed');
  await expect.poll(async () => (await depot.orderOf(delivery)).status).toBe('confirmed');

  const manager = await anotherPhone();
  await manager.openAs(await depot.join('store_manager'));
  await manager.go('Deliveries');
  await expect(manager.row('Lakshmi Stores')).toContainText('Shutter down for a wedding');
  await manager.row('Lakshmi Stores').click();
  await expect(manager.button('Schedule again')).toBeVisible();
});

test('an order is scheduled, moved to another driver, delivered with money and approved', async ({
  app,
  anotherPhone,
  server,
}) => {
  const depot = await openDepot(server);
  const order = await depot.takeOrder();
  const hotel = await depot.addCustomer({ name: 'Hotel Udupi' });
  await depot.schedule({ customerId: hotel.id, scheduledFor: addDays(today(), -2) });

  await app.openAs(await depot.join('store_manager'), `/delivery/new?orderId=${order.id}`);
  await app.pick('Delivered by', 'Manoj Kumar');
  await app.tap('Schedule');
  await expect(app.text('Delivery scheduled')).toBeVisible();
  await app.go('Deliveries');
  await app.row('Lakshmi Stores').click();
  await app.tap('Change person or day');
  await app.pick('Delivered by', 'Dinesh Yadav');
  await app.tap('Save');
  await expect(app.text('Delivery moved')).toBeVisible();

  const driver = await anotherPhone();
  await driver.openAs(depot.driver, '/deliveries');
  await expect(driver.text('Overdue')).toBeVisible();
  await expect(driver.fact('To collect')).toContainText('₹472');
  await expect(driver.button('Call Lakshmi Stores')).toBeVisible();
  await driver.tap('Start trip');
  await expect(driver.heading('Set out with 2 deliveries?')).toBeVisible();
  await driver.tap('Start trip');
  await driver.row('Lakshmi Stores').click();
  await driver.tap('Delivered');
  await expect(driver.field('Amount collected')).toHaveValue('236');
  await driver.fill('Amount collected', '200');
  await driver.choose('UPI');
  await driver.fill('Proof note', 'Given to Ravi');
  await driver.tap('Mark delivered');
  await driver.row('Lakshmi Stores').click();
  await expect(driver.fact('Amount due')).toContainText('₹36');
  await expect.poll(async () => (await depot.orderOf({ orderId: order.id })).status).toBe('delivered');

  await app.go('Deliveries');
  await app.choose('To approve');
  await app.row('Lakshmi Stores').click();
  await expect(app.fact('Collected')).toContainText('₹200');
  await expect(app.text('Given to Ravi')).toBeVisible();
  await app.tap('Approve');
  await expect(app.text('Delivery approved')).toBeVisible();
});

test("a manager reads the schedule by day and person, and starts a driver's trip for them", async ({
  app,
  server,
}) => {
  const { owner, join, schedule, orderOf } = await openDepot(server);
  const [drivers, owners] = [await schedule(), await schedule({ assignedTo: owner.user.id })];
  await schedule({ scheduledFor: addDays(today(), 1) });
  await app.openAs(await join('store_manager'), '/deliveries');
  await expect(app.row('ORD-')).toHaveText([/ORD-0001/, /ORD-0002/]);
  await app.choose('Dinesh Yadav');
  await app.tap('Start trip');
  await app.heading('Set out with 1 delivery?').waitFor();
  await app.tap('Start trip');
  await expect.poll(async () => (await orderOf(drivers)).status).toBe('out_for_delivery');
  expect((await orderOf(owners)).status).toBe('scheduled');
  await app.tap('Next');
  await expect(app.row('ORD-')).toHaveText([/ORD-0003/]);
});

test("one salesperson's orders are scheduled together, in the order that they were taken", async ({
  app,
  server,
}) => {
  const { owner, join, orderOf, salesperson } = await openSeller(server);
  const [suresh, dinesh] = [await salesperson(), await join('delivery')];
  await suresh.call(orderApi.createOrder, orderOf(1));
  await owner.call(orderApi.createOrder, { ...orderOf(1), confirm: true });
  await suresh.call(orderApi.createOrder, orderOf(1));
  await app.openAs(await join('store_manager'), '/delivery/new');
  await app.choose('Suresh Patil');
  await app.tap('Select all');
  await app.tap('Schedule 2 orders');
  await app.button('Delivered by: Dinesh Yadav').waitFor();
  await app.tap('Schedule');
  await expect(app.row('ORD-')).toHaveText([/ORD-0002/]);
  expect((await dinesh.call(deliveryApi.listDeliveries, { date: today() })).items).toMatchObject([
    { orderNumber: 'ORD-0001' },
    { orderNumber: 'ORD-0003' },
  ]);
});

test('on a daily round one tap delivers a stop as ordered, and a double tap delivers no second', async ({
  app,
  server,
}) => {
  const { owner, driver, schedule, payments } = await openDepot(server);
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders'] });
  await Promise.all([schedule(), schedule()]);
  await app.page.clock.install();
  await app.openAs(driver, '/deliveries');
  await expect(app.fact('Stops left')).toContainText('2 / 2');

  await app.page.clock.pauseAt(Date.now() + 10_000);
  await app.button('As ordered, on credit').first().click();
  await expect(app.fact('Stops left')).toContainText('1 / 2');
  await expect(app.button('As ordered, on credit')).toBeDisabled();
  await app.page.clock.resume();
  await app.tap('As ordered, on credit');
  await expect(app.fact('Stops left')).toContainText('0 / 2');
  await expect(app.text('Pending sync')).toHaveCount(0);
  expect(await payments()).toEqual([]);
});

test('one tap swaps crates one for one, and a driver can collect earlier dues with the order', async ({
  app,
  server,
}) => {
  const { owner, driver, customer, addProduct, schedule, balance } = await openDepot(server);
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders', 'containers'] });
  const { id: containerId } = await owner.call(containerApi.createContainer, { name: 'Crate', deposit: 0 });
  const lines = [{ productId: (await addProduct({ unit: 'crate', containerId })).id, qty: 2 }];
  const earlier = await schedule({ lines });
  await driver.call(deliveryApi.deliver, { id: earlier.id, collected: 0 });
  await owner.call(invoiceApi.createInvoice, { orderId: earlier.orderId });
  await Promise.all([schedule({ lines }), schedule({ lines })]);

  await app.openAs(driver, '/deliveries');
  await expect(app.row('Crate: give 2, take 2 back')).toHaveCount(2);
  await app.button('As ordered, on credit').first().click();
  await expect(app.fact('Stops left')).toContainText('1 / 3');
  await app.row('Earlier dues: ₹236').click();
  await app.tap('Delivered');
  await app.row('₹472 with earlier dues').click();
  await app.tap('Mark delivered');

  await expect.poll(balance).toBe(-236_00);
  expect((await owner.call(invoiceApi.listInvoices, {})).items).toMatchObject([{ status: 'paid' }]);
  expect((await owner.call(containerApi.getHolder, { id: customer.id })).holdings).toMatchObject([
    { held: 2 },
  ]);
});
