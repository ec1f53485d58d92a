import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { routeApi } from '@pedhi/core/api/field/routes';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { storeApi } from '@pedhi/core/api/store/store';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { hiddenFields } from '../../../dev/demo/shopper.ts';
import { messagesTo } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { newPhone, openStore } from '../../../test/support/store.ts';
import { testServer, times } from '../support/server.ts';

const server = testServer();

/** A shopper who has filled checkout in. Calling the result presses the button. */
async function readyToOrder(store, ...lines) {
  const shopper = await store.shopperWith(...lines);
  const form = await shopper.fillCheckout({ phone: newPhone() });
  return (changes) => shopper.open('/checkout', { ...form, ...changes });
}

test("shipping is taxed with the goods, and the total at checkout is the invoice's", async () => {
  const store = await openStore(server, { shippingCharge: 50_00, freeShippingAbove: 1260_00 });
  const [rice, soap] = [await store.list({ price: 600_00, gstRate: 5 }), await store.list({ price: 400_00 })];
  const order = await store.sell([[rice], [soap]]);
  expect(order).toMatchObject({ source: 'store', status: 'confirmed', total: 1157_00 });
  expect(await order.page()).toContain('₹1,157');
  expect(await store.invoice(order)).toMatchObject({
    lines: [{ taxable: 630_00 }, { taxable: 420_00 }],
    cgst: 53_55,
    sgst: 53_55,
    roundOff: -10,
    total: 1157_00,
  });
  expect(await store.sell([[rice, 2]])).toMatchObject({ total: 1260_00 });
});

test('the place of supply follows the delivery address, not where the shopper was last served', async () => {
  const store = await openStore(server);
  const product = await store.list({ price: 999_00 });
  const phone = newPhone();
  await store.sell([[product]], { phone });
  const invoice = await store.invoice(await store.sell([[product]], { phone, stateCode: '33' }));
  expect(invoice).toMatchObject({ placeOfSupply: '33', igst: 179_82, cgst: 0, total: 1179_00 });
});

test('a seller with no GSTIN charges no tax, and loose goods sell by weight', async () => {
  const store = await openStore(server, {}, { gstin: null });
  expect(await store.sell([[await store.list({ unit: 'kg' }), 0.25]])).toMatchObject({
    taxTotal: 0,
    total: 25_00,
  });
});

test('50 shoppers at once for the last 10 units: 10 orders, 40 plain refusals, and nobody else charged', async () => {
  const store = await openStore(server);
  const product = await store.list({ openingStock: 10 });
  const shoppers = await times(50, () => readyToOrder(store, [product]));
  const pages = await Promise.all(shoppers.map((order) => order({ payBy: 'card' })));

  expect(pages.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(
    pages.filter(({ status, html }) => status === 409 && html.includes('Sandal Soap has sold out')),
  ).toHaveLength(40);
  expect(await store.orders()).toHaveLength(10);
  expect(await store.payments()).toHaveLength(10);
  expect(await store.stockOf(product)).toBe(0);
});

test('a shopper and a salesperson who each want 2 of the last 3 do not both get them', async () => {
  const store = await openStore(server);
  const [product, outlet, salesperson] = await Promise.all([
    store.list({ openingStock: 3 }),
    store.addCustomer(),
    store.join('salesperson'),
  ]);
  await store.owner.call(routeApi.createRoute, {
    name: 'Jayanagar',
    customerIds: [outlet.id],
    assignedTo: salesperson.user.id,
    date: dayOf(server.clock.now()),
  });
  const order = await readyToOrder(store, [product, 2]);
  await Promise.all([
    order(),
    salesperson.call(orderApi.createOrder, {
      customerId: outlet.id,
      lines: [{ productId: product.id, qty: 2 }],
    }),
  ]);
  expect((await store.orders()).filter(({ status }) => status === 'confirmed')).toHaveLength(1);
  expect(await store.stockOf(product)).toBe(1);
});

test('a short line is named, and the shopper may take what is left', async () => {
  const store = await openStore(server);
  const product = await store.list({ openingStock: 3 });
  const order = await readyToOrder(store, [product, 3]);
  await store.sell([[product, 2]]);
  const refusal = await order();
  expect(refusal).toMatchObject({
    status: 409,
    html: expect.stringContaining('Sandal Soap: only 1 in stock'),
  });
  expect((await order(hiddenFields(refusal))).status).toBe(200);
  expect(await store.stockOf(product)).toBe(0);
});

test('submitting twice makes one order', async () => {
  const store = await openStore(server);
  const product = await store.list({ openingStock: 2 });
  const order = await readyToOrder(store, [product, 2]);
  const pages = [...(await times(8, () => order({ payBy: 'card' }))), await order()];
  expect(new Set(pages.map(({ status, url }) => `${status} ${url}`)).size).toBe(1);
  expect(await store.orders()).toHaveLength(1);
  expect(await store.payments()).toHaveLength(1);
});

test('a price or a shipping charge that changed since the cart was shown is put to the shopper first', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const order = await readyToOrder(store, [product]);
  await store.owner.call(productApi.updateProduct, { id: product.id, price: 200_00 });
  const repriced = await order();
  expect(repriced.html).toContain('changed from ₹118 to ₹236');
  expect(repriced.html).toContain('value="Priya Nair"');

  await store.owner.call(storeApi.updateStoreSettings, { shippingCharge: 50_00 });
  const withShipping = await order(hiddenFields(repriced));
  expect(withShipping.html).toContain('the total is now ₹295');
  expect(await store.orders()).toEqual([]);

  await order(hiddenFields(withShipping));
  expect(await store.orders()).toMatchObject([{ total: 295_00 }]);
});

test("an unlisted product, another store's product and an edited price cannot be bought", async () => {
  const [store, other] = await times(2, () => openStore(server));
  const [product, hidden, foreign] = [await store.list(), await store.addProduct(), await other.list()];
  for (const barred of [hidden, foreign]) expect((await store.shopper().add(barred)).status).toBe(404);

  const wanderer = await other.shopperWith([foreign]);
  expect((await wanderer.open(`${store.url}/checkout`, await wanderer.fillCheckout())).status).toBe(409);

  const order = await readyToOrder(store, [product]);
  expect((await order({ total: '100', unitPrice: '100' })).status).toBe(409);
  expect((await order({ payBy: 'upi' })).status).toBe(409);
  const unsigned = store.shopper({ cookie: `cart=s:${product.id}~${product.id}_1_100.x` });
  expect((await unsigned.checkOut({ cartKey: product.id, total: '100' })).status).toBe(409);

  await store.owner.call(storeApi.setListed, { listed: false, productIds: [product.id] });
  expect((await order()).html).toContain('no longer on sale');
  expect([...(await store.orders()), ...(await other.orders())]).toEqual([]);
});

test('a closed store takes no order, and a paused one still shows those it took', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const earlier = await store.sell([[product]]);
  const order = await readyToOrder(store, [product]);

  await store.owner.call(storeApi.updateStoreSettings, { open: false });
  expect((await order()).status).toBe(403);
  expect(await earlier.page()).toContain(earlier.number);

  await store.owner.call(storeApi.updateStoreSettings, { open: true });
  await store.owner.call(businessApi.uninstallApp, { appKey: 'ecommerce' });
  expect((await order()).status).toBe(403);
  expect(await store.orders()).toHaveLength(1);
});

test('a stranger cannot tie up the stock', async () => {
  const store = await openStore(server);
  const product = await store.list({ openingStock: 1000 });
  expect((await store.shopper().add(product, 999)).html).toContain('one order takes at most 10');

  const greedy = await times(8, () => readyToOrder(store, [product, 10]));
  const pages = await Promise.all(greedy.map((order) => order()));
  expect(pages.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(await store.stockOf(product)).toBe(970);

  await store.owner.call(shipmentApi.packShipment, { orderId: (await store.orders())[0].id });
  await store.sell([[product, 10]]);
});

test('one phone number, and one network, can have only so many orders waiting', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const orderAtOnce = (count, details) =>
    times(count, async () => (await readyToOrder(store, [product]))(details));
  await orderAtOnce(7, { phone: newPhone() });
  expect(await store.orders()).toHaveLength(5);
  await orderAtOnce(17);
  expect(await store.orders()).toHaveLength(20);
});

test('checkout is rate limited', async () => {
  const store = await openStore(server);
  const order = await readyToOrder(store, [await store.list()]);
  await times(120, () => order({ phone: '1' }));
  expect(await order()).toMatchObject({ status: 429, html: expect.stringContaining('Too many tries') });
});

test("a guest who types an outlet's phone number neither changes it, sees it nor spends its advance", async () => {
  const store = await openStore(server);
  const { id, phone } = await store.addCustomer();
  await store.owner.call(paymentApi.createPayment, { customerId: id, amount: 500_00, method: 'cash' });
  const before = await store.owner.call(customerApi.getCustomer, { id });

  const order = await store.sell([[await store.list()]], { phone, stateCode: '33' });
  expect(await store.invoice(order)).toMatchObject({ status: 'issued' });
  expect(await store.owner.call(customerApi.getCustomer, { id })).toEqual(before);
  const seen = (await order.page()) + (await order.shopper.open(`${order.link}/invoice`)).html;
  expect(seen).not.toMatch(/Lakshmi|Jayanagar/);
});

test('the private link is sent by text and mail, and no altered link opens the order', async () => {
  const [store, other] = await times(2, () => openStore(server));
  const [phone, email] = [newPhone(), newEmail()];
  const { id, link } = await store.sell([[await store.list()]], { phone, email });
  for (const to of [`+91${phone}`, email])
    await expect
      .poll(async () => (await messagesTo(server.url, to))[0]?.text, { timeout: 60_000 })
      .toContain(link);

  const token = link.split('/').at(-1);
  const stranger = store.shopper();
  expect((await stranger.open(link.slice(0, -1) + (link.endsWith('A') ? 'B' : 'A'))).status).toBe(404);
  expect((await stranger.open(`${other.url}/order/${token}`)).status).toBe(404);
  expect((await stranger.open(`/orders/${id}`)).html).toContain('No orders from this browser');
  expect(JSON.stringify(await server.sql('select data from pgboss.job'))).not.toContain(token);
});

test('a shopper can cancel until the order is packed', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const [early, late] = [await store.sell([[product, 2]]), await store.sell([[product]])];
  await store.owner.call(shipmentApi.packShipment, { orderId: late.id });
  expect((await early.shopper.open(`${early.link}/cancel`, {})).html).toContain('<h1>Cancelled');
  expect((await late.shopper.open(`${late.link}/cancel`, {})).status).toBe(409);
  expect(await store.stockOf(product)).toBe(99);
});

test('a shopper is told when the store cancels their order', async () => {
  const store = await openStore(server);
  const phone = newPhone();
  const { id, number } = await store.sell([[await store.list()]], { phone });
  await store.owner.call(orderApi.cancelOrder, { id });
  await expect
    .poll(async () => JSON.stringify(await messagesTo(server.url, `+91${phone}`)), { timeout: 60_000 })
    .toContain(`your order ${number} has been cancelled`);
});

test('with equal halves chosen, the shopper pays the total of the cart, and is billed it in equal halves', async () => {
  const store = await openStore(server);
  await store.owner.call(businessApi.updateBusiness, { equalHalves: true });
  // Tax of 50.5 paise: rounded once the sale is ₹10.61, and by halves ₹10.60. With the other item, ₹11.50 or ₹11.49.
  const [taxed, exempt] = [
    await store.list({ price: 10_10, gstRate: 5 }),
    await store.list({ name: 'Salt', price: 89, gstRate: 0 }),
  ];
  const order = await store.sell(
    [
      [taxed, 1],
      [exempt, 1],
    ],
    { stateCode: '29' },
  );
  expect(order.total).toBe(12_00);
  const invoice = await store.invoice(order);
  expect(invoice).toMatchObject({ taxMode: 'intra_equal', total: 12_00, cgst: invoice.sgst });
});
