import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { routeApi } from '@pedhi/core/api/field/routes';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { dayOf } from '@pedhi/core/rules/calendar';
import { JAYANAGAR, openBeat } from '../../support/field.ts';
import { sharedText } from '../support/documents.ts';
import { cutOffServer } from '../support/field.ts';
import { expect, test } from '../support/test.ts';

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

/** In the route form they are under the map. */
function scrollToOutlets(app) {
  return app.text('Tap an outlet to move it').evaluate((hint) => hint.scrollIntoView());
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

test('Live tracking maps the last point, and marks one over 15 minutes old as stale', async ({
  app,
  server,
}) => {
  const { seller, join } = await openBeat(server);
  const at = (time) => `${dayOf(new Date())}T${time}:00+05:30`;
  await server.setClock(at('10:20'));
  await app.page.clock.setSystemTime(at('10:20'));
  await seller.call(trackingApi.startDuty, { locationOn: true, at: at('09:00') });
  await seller.call(trackingApi.postPings, { pings: [{ ...JAYANAGAR, accuracyM: 10, at: at('10:00') }] });
  await app.openAs(await join('store_manager'), '/tracking');
  await expect(app.row('Suresh Patil')).toContainText(/10:00.am · 20 min ago.*Stale/);
  await expect(app.page.getByRole('img').filter({ hasText: 'Suresh Patil' })).toBeVisible();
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
  await app.tap('Fix');
  await app.fill('Sandal Soap', '3');
  await app.tap('Save order');
  await expect(app.text('Everything has been sent')).toBeVisible();
  expect(await itemsOf(owner, orderApi.listOrders)).toMatchObject([{ total: 354_00 }]);
});

test('signing out ends the duty', async ({ app, server }) => {
  const { owner, seller } = await openBeat(server);
  await app.page.context().grantPermissions([]);
  await app.openAs(seller, '/my-day');
  await app.tap('Start duty');
  await app.text('Location is off').waitFor();
  await app.go('More');
  await app.tap('Sign out');
  await expect(app.text('Your duty has ended.')).toBeVisible();
  await expect
    .poll(() => itemsOf(owner, trackingApi.listWhereabouts))
    .toMatchObject([{ duty: {}, onDuty: false }]);
});

test('a removed member sees and shares their unsent work, and sends it if they are taken back', async ({
  app,
  server,
}) => {
  const { owner, seller } = await openBeat(server);
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText('1');
  await expect(app.fact('Outlets on this phone')).toContainText('2');
  const reconnect = await cutOffServer(app);
  await app.go('My day');
  await app.row('Lakshmi Stores').click();
  await orderAndCollect(app);
  const { id, name, role } = (await itemsOf(owner, memberApi.listMembers)).find(
    ({ userId }) => userId === seller.user.id,
  );
  await owner.call(memberApi.removeMember, { id });

  await reconnect();
  await app.page.goto(server.url);
  await app.heading('Your businesses').waitFor();
  await app.row('2 entries have not been sent yet').click();
  expect(await sharedText(app, 'Share as text')).toMatch(
    /Lakshmi Stores\n2.pcs × Sandal Soap\n₹236.*Cash.*₹500/s,
  );
  await app.tap('Close');

  await owner.call(memberApi.inviteMember, { email: seller.user.email, name, role });
  await app.page.reload();
  await app.row('Asha Traders').click();
  await expect
    .poll(() => itemsOf(owner, paymentApi.listPayments))
    .toMatchObject([{ status: 'captured', amount: 500_00 }]);
  expect(await itemsOf(owner, orderApi.listOrders)).toMatchObject([{ total: 236_00 }]);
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
  await scrollToOutlets(app);
  await app.row('2. Lakshmi Stores').click();
  await app.tap('Move up');
  await app.tap('Save');
  await expect(app.text('Every Mon')).toBeVisible();
  await expect(app.row('1. Lakshmi Stores')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();

  await app.tap('Edit');
  await scrollToOutlets(app);
  await app.row('Ganesh Bakery').click();
  await app.tap('Take off the route');
  await app.tap('Save');
  await expect(app.text('0 of 1 outlet visited')).toBeVisible();
  const routes = await itemsOf(manager, routeApi.listRoutes);
  expect(routes.map(({ customerIds }) => customerIds.length)).toEqual([1, 2, 2, 2, 2]);
});

test('a route of 400 outlets draws only the rows in sight, and an outlet moves to any place on it', async ({
  app,
  server,
}) => {
  const { id, owner, outlet, planRoute } = await openBeat(server);
  const rows = await server.sql(
    `insert into customers (business_id, name, state_code, address)
     select $1, 'Kirana ' || n, '29', '' from generate_series(2, 400) n returning id`,
    [id],
  );
  const route = await planRoute({ customerIds: [outlet, ...rows].map(({ id }) => id) });
  await app.openAs(owner, `/route/${route.id}/edit`);
  await scrollToOutlets(app);
  await app.row('1. Lakshmi Stores').click();
  expect(await app.row('Kirana').count()).toBeLessThan(40);

  await app.tap('Move to');
  await app.fill('Number on the route', '401');
  await app.tap('Move');
  await expect(app.text('Enter 400 or less.')).toBeVisible();
  await app.fill('Number on the route', '250');
  await app.tap('Move');
  await expect(app.text('250 of 400 · Lakshmi Stores')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Route saved')).toBeVisible();
  expect((await owner.call(routeApi.getRoute, { id: route.id })).customerIds.indexOf(outlet.id)).toBe(249);
});
