import { customerApi } from '@pedhi/core/api/customers';
import { orderApi } from '@pedhi/core/api/orders';
import { paymentApi } from '@pedhi/core/api/payments';
import { routeApi } from '@pedhi/core/api/routes';
import { trackingApi } from '@pedhi/core/api/tracking';
import { JAYANAGAR, openBeat } from '../support/field.ts';
import { expect, test } from './support/test.ts';

const itemsOf = async (person, endpoint) => (await person.call(endpoint, {})).items;

/** From an outlet's page, and back to it. */
async function orderAndCollect(app) {
  await app.tap('New order');
  await app.fill('Sandal Soap', '2');
  await app.tap('Save order');
  await app.tap('Collect payment');
  await app.fill('Amount', '500');
  await app.tap(/^Record/);
  await app.button('Collect payment').waitFor();
}

/** The page itself still loads, as an installed app would. */
async function cutOffServer({ page }) {
  await page.route('**/api/**', (route) => route.abort());
  return () => page.unroute('**/api/**');
}

test('acceptance check 8: an order and a cash payment taken in airplane mode show "pending sync", then reach the manager', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { seller, join } = await openBeat(server);
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText('1');
  await app.page.context().setOffline(true);

  await app.go('My day');
  await app.row('Lakshmi Stores').click();
  await orderAndCollect(app);
  await expect(app.row('₹236')).toContainText('Pending sync');
  await expect(app.row('₹500')).toContainText('Pending sync');
  await app.go('Orders');
  await expect(app.row('₹236')).toContainText('Pending sync');
  await app.go('Payments');
  await expect(app.text('Pending sync')).toBeVisible();

  await app.page.context().setOffline(false);
  await expect(app.text('Pending sync')).toHaveCount(0, { timeout: 60_000 });
  await expect(app.row('Lakshmi Stores')).toContainText('₹500');

  const office = await anotherPhone();
  await office.openAs(await join('store_manager'), '/orders');
  await expect(office.row('Lakshmi Stores')).toContainText('₹236');
  await office.go('Live tracking');
  await office.row('Suresh Patil').click();
  await expect(office.fact('Collected')).toContainText('₹500');
});

test('acceptance check 10: duty starts with location denied, and Live tracking shows "location off"', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { seller, join } = await openBeat(server);
  await app.page.context().grantPermissions([]);
  await app.openAs(seller, '/my-day');
  await app.tap('Start duty');
  await expect(app.button('End duty')).toBeVisible();
  await expect(app.text('Location is off')).toBeVisible();

  const office = await anotherPhone();
  await office.openAs(await join('store_manager'));
  await office.go('Live tracking');
  await expect(office.row('Suresh Patil')).toContainText('On duty');
  await expect(office.row('Suresh Patil')).toContainText('Location off');
});

test('a whole day with the server out of reach, and the app killed on the way, loses and doubles nothing', async ({
  app,
  server,
}) => {
  const { owner, seller, otherOutlet } = await openBeat(server);
  await app.page.context().setGeolocation({ latitude: JAYANAGAR.lat, longitude: JAYANAGAR.lng });
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText('1');
  const reconnect = await cutOffServer(app);

  await app.page.goto(server.url);
  await app.go('My day');
  await app.tap('Start duty');
  await expect(app.heading('Your location while on duty')).toBeVisible();
  await app.page.context().grantPermissions(['geolocation']);
  await app.tap('Continue');
  await expect(app.text('Sharing location')).toBeVisible();
  await app.row('Ganesh Bakery').click();
  await app.tap(/^Set the pin/);
  await expect(app.button(/^Set the pin/)).toHaveCount(0);
  await app.tap('No order');
  await app.choose('Shop closed');
  await app.tap('Save');
  await app.go('My day');
  await app.tap('Add an outlet');
  await app.fill('Name', 'Corner Shop');
  await app.tap('Save');
  await app.row('3. Corner Shop').click();
  await orderAndCollect(app);

  await app.page.goto(server.url);
  await app.go('My day');
  await expect(app.text('2 of 3 outlets visited')).toBeVisible();
  await expect(app.row('Corner Shop')).toContainText('Pending sync');
  await app.tap('End duty');
  await expect(app.text('That includes ₹500 that you collected.')).toBeVisible();
  await app.tap('End duty');
  await expect(app.button('Start duty')).toBeVisible();

  await reconnect();
  await app.go('Sync');
  await app.tap('Sync now');
  await expect(app.text('This phone is up to date.')).toBeVisible();
  expect(await owner.call(customerApi.getCustomer, otherOutlet)).toMatchObject(JAYANAGAR);
  expect(await owner.call(trackingApi.getTrail, { id: seller.user.id })).toMatchObject({
    onDuty: false,
    lastPoint: JAYANAGAR,
    visits: [
      { kind: 'no_order', reason: 'Shop closed' },
      { kind: 'order', customerName: 'Corner Shop', amount: 236_00 },
      { kind: 'payment', amount: 500_00 },
    ],
  });
});

test('the last order is repeated in three taps from My day', async ({ app, server }) => {
  const { owner, seller, outlet, product } = await openBeat(server);
  await owner.call(orderApi.createOrder, {
    customerId: outlet.id,
    lines: [{ productId: product.id, qty: 5 }],
    confirm: true,
  });
  await app.openAs(seller, '/my-day');

  await app.row('Lakshmi Stores').click();
  await app.tap('Repeat last order');
  await app.tap('Save order');

  await expect
    .poll(() => itemsOf(seller, orderApi.listOrders))
    .toMatchObject([{ status: 'confirmed', total: 590_00 }]);
});

test('what the server refuses needs attention: money is handed in, and an order is mended', async ({
  app,
  server,
}) => {
  const { owner, seller, route, planRoute } = await openBeat(server);
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText('1');
  const reconnect = await cutOffServer(app);
  await app.go('My day');
  await app.row('Lakshmi Stores').click();
  await orderAndCollect(app);
  await owner.call(routeApi.deleteRoute, { id: route.id });

  await reconnect();
  await app.go('Sync');
  await app.tap('Sync now');
  await expect(app.text('2 entries need attention')).toBeVisible();
  await expect(app.button('Discard')).toHaveCount(1);
  await app.tap('Hand in');
  await app.tap('Hand in');
  await expect
    .poll(() => itemsOf(owner, paymentApi.listPayments))
    .toMatchObject([{ status: 'pending', amount: 500_00 }]);

  await planRoute();
  await app.tap('Mend');
  await app.fill('Sandal Soap', '3');
  await app.tap('Save order');
  await expect(app.text('Everything has been sent')).toBeVisible();
  expect(await itemsOf(owner, orderApi.listOrders)).toMatchObject([{ total: 354_00 }]);
});

test('a manager plans a repeating route, rearranges it, and changes one day alone', async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  const [manager] = await Promise.all([business.join('store_manager'), business.join('salesperson')]);
  await business.addCustomer(JAYANAGAR);
  await business.addCustomer({ name: 'Ganesh Bakery', lat: 12.93, lng: 77.58 });
  await app.openAs(manager);
  await app.go('Routes');
  await app.tap('New route');
  await app.fill('Route name', 'South beat');
  await app.pick('Salesperson', 'Suresh');
  await app.row('Mon').and(app.page.getByRole('checkbox')).click();
  await app.tap('Add outlets');
  await app.row('Ganesh Bakery').click();
  await app.row('Lakshmi Stores').click();
  await app.tap('Done');
  await app.row('2. Lakshmi Stores').click();
  await app.tap('Move up');
  await app.tap('Save');
  await expect(app.text('Every Mon')).toBeVisible();
  await expect(app.row('1. Lakshmi Stores')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();

  await app.tap('Edit');
  await app.row('Ganesh Bakery').click();
  await app.tap('Take off the route');
  await app.tap('Save');
  await expect(app.text('0 of 1 outlet visited')).toBeVisible();
  const routes = await itemsOf(manager, routeApi.listRoutes);
  expect(routes.map(({ customerIds }) => customerIds.length)).toEqual([1, 2, 2, 2, 2]);
});
