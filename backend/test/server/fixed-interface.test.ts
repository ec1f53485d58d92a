// Outside programs depend on these paths, fields and statuses. A change that fails here breaks them.
import { expect, test } from 'vitest';
import { outsideProgram } from '../support/outside-program.ts';
import { BUSINESS, DAY, expectRecord, openShop, OUTLET, SOAP } from '../support/outside-shop.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

test('health and the OpenAPI document need no sign-in', async () => {
  const { attempt } = outsideProgram(server.url);
  expect((await attempt('GET /health')).status).toBe(200);
  expect((await attempt('GET /openapi.json')).body.openapi).toMatch(/^3\./);
});

test('a team is listed, changed and removed', async () => {
  const { person, business, send, join } = await openShop(server);
  expectRecord('user', person.user);
  const [own] = (await person.send('GET /memberships')).items;
  expectRecord('membership', own, {
    businessId: business.id,
    userId: person.user.id,
    role: 'owner',
    status: 'active',
  });
  const { membershipId, attempt } = await join('delivery');
  expectRecord('membership', await send(`PATCH /members/${membershipId}`, { role: 'accountant' }), {
    role: 'accountant',
  });
  expect((await attempt('GET /invoices')).status).toBe(200);
  expectRecord('membership', await send(`DELETE /members/${membershipId}`), { status: 'removed' });
  expect((await attempt('GET /invoices')).status).toBe(403);
});

test('an order goes from draft to delivered, invoiced, paid, credited and reported', async () => {
  const { send, join, orderOf, product, customer } = await openShop(server);
  const driver = await join('delivery');
  const order = await send('POST /orders', orderOf(2));
  expectRecord('order', order, {
    source: 'manual',
    status: 'draft',
    subtotal: 200_00,
    taxTotal: 36_00,
    total: 236_00,
  });
  expectRecord('orderLine', order.lines[0], { orderId: order.id, qty: 2, unitPrice: 100_00, gstRate: 18 });
  expectRecord('order', await send(`POST /orders/${order.id}/confirm`), { status: 'confirmed' });
  expectRecord('product', await send(`GET /products/${product.id}`), { ...SOAP, stock: 8, lowStockAt: 2 });

  async function step(reply, values, status) {
    const delivery = expectRecord('delivery', await reply, values);
    expectRecord('order', await send(`GET /orders/${order.id}`), { status });
    return delivery;
  }
  const booking = { orderId: order.id, assignedTo: driver.userId, scheduledFor: DAY };
  const schedule = () =>
    step(send('POST /deliveries', booking), { ...booking, status: 'scheduled' }, 'scheduled');
  const first = await schedule();
  await step(
    driver.send(`POST /deliveries/${first.id}/fail`, { reason: 'Shut' }),
    { status: 'failed', failReason: 'Shut' },
    'confirmed',
  );
  const { id } = await schedule();
  const report = { collected: 100_00, proofNote: 'Left with Raju' };
  await step(driver.send(`POST /deliveries/${id}/start`), { status: 'scheduled' }, 'out_for_delivery');
  await step(
    driver.send(`POST /deliveries/${id}/deliver`, report),
    { ...report, status: 'delivered' },
    'delivered',
  );
  await step(send(`POST /deliveries/${id}/approve`), { status: 'approved' }, 'delivered');

  const invoice = await send('POST /invoices', { orderId: order.id });
  expectRecord('invoice', invoice, {
    number: 'INV/25-26/0001',
    cgst: 18_00,
    sgst: 18_00,
    igst: 0,
    total: 236_00,
    status: 'partly_paid',
  });
  expectRecord('customer', await send(`GET /customers/${customer.id}`), { ...OUTLET, balance: 136_00 });
  const money = { customerId: customer.id, invoiceId: invoice.id, amount: 150_00, method: 'upi' };
  expectRecord('payment', await send('POST /payments', money), { ...money, status: 'captured' });
  expectRecord('invoice', await send(`GET /invoices/${invoice.id}`), { status: 'paid' });
  expect((await send(`GET /customers/${customer.id}`)).balance).toBe(-14_00);

  const lines = [{ invoiceLineId: invoice.lines[0].id, qty: 1 }];
  const halves = { cgst: 9_00, sgst: 9_00, igst: 0 };
  expect(await send('POST /credit-notes', { invoiceId: invoice.id, reason: 'Torn', lines })).toMatchObject({
    ...halves,
    roundOff: 0,
    total: 118_00,
  });
  expect((await send('GET /reports/gst?month=2025-08')).rows).toEqual([
    { gstRate: 18, taxable: 100_00, ...halves },
  ]);
  expect(await send('GET /reports/gstr1?month=2025-08')).toMatchObject({
    gstin: BUSINESS.gstin,
    fp: '082025',
    b2b: [{ ctin: OUTLET.gstin, inv: [{ inum: invoice.number, val: 236 }] }],
    cdnr: [{ ctin: OUTLET.gstin }],
  });

  const lists = {
    members: 'membership',
    products: 'product',
    customers: 'customer',
    orders: 'order',
    deliveries: 'delivery',
    invoices: 'invoice',
    payments: 'payment',
  };
  for (const [path, kind] of Object.entries(lists)) {
    expectRecord(kind, (await send(`GET /${path}?limit=1`)).items[0]);
    expect(await send(`GET /${path}?q=%25_`)).toEqual({ items: [], nextCursor: null });
  }
});

test("a salesperson's order on their route is a field order, which a manager can cancel", async () => {
  const { send, join, orderOf, customer } = await openShop(server);
  const seller = await join('salesperson');
  const plan = { name: 'Beat', customerIds: [customer.id], assignedTo: seller.userId, date: DAY };
  expectRecord('route', await send('POST /routes', plan), plan);
  const order = await seller.send('POST /orders', orderOf(1));
  expectRecord('order', order, { source: 'field', status: 'confirmed', createdBy: seller.userId });
  expectRecord('order', await send(`POST /orders/${order.id}/cancel`), { status: 'cancelled' });
});

test('a blank invoice is issued once however often it is sent, and keeps its number when cancelled', async () => {
  const { send, customer } = await openShop(server);
  const ghee = {
    description: 'Ghee',
    hsn: '0405',
    unit: 'kg',
    qty: 1.005,
    unitPrice: 600_00,
    gstRate: 5,
    discount: 3_00,
  };
  const tin = {
    description: 'Tin',
    hsn: '7310',
    unit: 'pcs',
    qty: 1,
    unitPrice: 11_80,
    gstRate: 18,
    priceIncludesTax: true,
  };
  const issue = () =>
    send(
      'POST /invoices',
      { customerId: customer.id, placeOfSupply: '27', lines: [ghee, tin] },
      { 'Idempotency-Key': 'bill-1' },
    );
  const invoice = expectRecord('invoice', await issue(), {
    cgst: 0,
    igst: 31_80,
    roundOff: 20,
    total: 642_00,
    status: 'issued',
    lines: [ghee, tin],
  });
  expect(await issue()).toEqual(invoice);
  expectRecord('invoice', await send(`POST /invoices/${invoice.id}/cancel`, { reason: 'Wrong' }), {
    number: invoice.number,
    status: 'cancelled',
  });
});

test('the store is open from its install until its uninstall', async () => {
  const { send } = await openShop(server);
  const { url } = expectRecord('storeSettings', await send('GET /store-settings'));
  expect(await (await fetch(url)).text()).toContain('Sandal Soap');
  expectRecord('installedApp', await send('DELETE /apps/ecommerce'), { active: false });
  expect(await (await fetch(url)).text()).not.toContain('Sandal Soap');
});

test('files are tried, imported and then paged through', async () => {
  const { send } = await openShop(server);
  const file =
    'name,sku,hsn,unit,price,gstRate,openingStock\nRice,R-1,1006,kg,60,5,9.5\nSandal Soap,SOAP-1,3401,pcs,99,18,0';
  expect(await send('POST /imports/products?dryRun=true', file)).toMatchObject({
    created: 1,
    updated: 1,
    errors: [],
  });
  expect((await send('POST /imports/products', `${file}\nDal,D-1,0713,kg,free,5,1`)).errors).toEqual([
    { row: 4, message: expect.any(String) },
  ]);
  expect(await send('POST /imports/products', file)).toMatchObject({ created: 1, updated: 1, errors: [] });
  const customers = 'name,gstin,stateCode,phone,address\nBalaji Mart,,29,9811122233,MG Road';
  expect(await send('POST /imports/customers', customers)).toMatchObject({
    created: 1,
    updated: 0,
    errors: [],
  });

  const { items, nextCursor } = await send('GET /products?limit=1');
  expect(items).toMatchObject([{ name: 'Rice', stock: 9.5 }]);
  expect(await send(`GET /products?limit=1&cursor=${nextCursor}`)).toMatchObject({
    items: [{ price: 99_00 }],
    nextCursor: null,
  });
});

test('each kind of refusal has its status, a code and a message', async () => {
  const { send, attempt, join, orderOf } = await openShop(server);
  const [owner] = (await send('GET /members')).items;
  const [short, cancelled] = [
    await send('POST /orders', orderOf(11)),
    await send('POST /orders', orderOf(1)),
  ];
  await send(`POST /orders/${cancelled.id}/cancel`);
  await send('DELETE /apps/ecommerce');
  for (const [status, reply] of [
    [400, await attempt('POST /customers', { ...OUTLET, stateCode: '27' })],
    [401, await outsideProgram(server.url).attempt('GET /memberships')],
    [403, await (await join('delivery')).attempt('GET /invoices')],
    [403, await attempt('GET /store-settings')],
    [403, await attempt(`PATCH /members/${owner.id}`, { role: 'accountant' })],
    [404, await attempt(`GET /products/${(await openShop(server)).product.id}`)],
    [409, await attempt(`POST /orders/${short.id}/confirm`)],
    [409, await attempt(`POST /orders/${cancelled.id}/confirm`)],
    [413, await attempt('POST /customers', { ...OUTLET, address: 'x'.repeat(2_000_000) })],
  ])
    expect
      .soft(reply)
      .toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
});
