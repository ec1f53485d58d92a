import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { routeApi } from '@pedhi/core/api/field/routes';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from '../support/test.ts';

async function shopWithADraft(server) {
  const business = await server.openBusiness();
  const [product, customer] = [await business.addProduct({ lowStockAt: 100 }), await business.addCustomer()];
  await business.addProduct({ name: 'Filter Coffee' });
  const order = await business.owner.call(orderApi.createOrder, {
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 2 }],
  });
  return { ...business, customer, order };
}

test("Home's figures lead to the records behind them", async ({ app, server }) => {
  const { owner } = await shopWithADraft(server);
  await app.openAs(owner);
  await expect(app.row('Ordered today')).toContainText('₹236');
  await app.tap('Open orders: 1');
  await expect(app.row('Lakshmi Stores')).toBeVisible();

  await app.go('Home');
  await app.row('Products low on stock').click();
  await expect(app.row('Sandal Soap')).toBeVisible();
  await expect(app.row('Filter Coffee')).toBeHidden();
});

test("with no signal, a salesperson's Home still opens and leads to their route", async ({ app, server }) => {
  const { owner, join, customer } = await shopWithADraft(server);
  const suresh = await join('salesperson');
  await owner.call(routeApi.createRoute, {
    name: 'Jayanagar',
    customerIds: [customer.id],
    assignedTo: suresh.user.id,
    date: dayOf(new Date()),
  });
  await app.openAs(suresh);
  await app.fact('Next stop').waitFor();
  await expect(app.button('Open orders: 0')).toBeVisible();

  await app.page.route('**/api/**', (route) => route.abort());
  await app.page.reload();
  await expect(app.text(/^Offline$/)).toBeVisible();
  await expect(app.fact('Next stop')).toContainText('Lakshmi Stores');
  await app.tap('Open My day');
  await expect(app.row('Lakshmi Stores')).toBeVisible();
});

test("with no signal, a driver's Home leads to their round, and signing out warns of what is unsent", async ({
  app,
  server,
}) => {
  const { owner, join, order } = await shopWithADraft(server);
  const dinesh = await join('delivery');
  await owner.call(orderApi.confirmOrder, { id: order.id });
  await owner.call(deliveryApi.createDelivery, {
    orderId: order.id,
    assignedTo: dinesh.user.id,
    scheduledFor: dayOf(new Date()),
  });
  await app.openAs(dinesh);
  await app.text('1 delivery to make').waitFor();

  await app.page.route('**/api/**', (route) => route.abort());
  await app.page.reload();
  await app.tap('Open my deliveries');
  await app.tap('Start trip');
  await app.heading(/^Set out/).waitFor();
  await app.tap('Start trip');
  await app.text('Pending sync').first().waitFor();
  await app.go('More');
  await app.tap('Sign out');
  await expect(app.heading('1 entry has not been sent')).toBeVisible();
  await app.tap('Sign out anyway');

  await app.tap('Sign in');
  await app.page.unrouteAll();
  await app.enterEmailAndCode(dinesh.user.email);
  await expect
    .poll(() => owner.call(orderApi.getOrder, { id: order.id }))
    .toMatchObject({ status: 'out_for_delivery' });
});
