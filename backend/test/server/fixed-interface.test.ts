// Outside programs depend on these paths, fields and statuses. A change that fails here breaks them.
import { describe, expect, test } from 'vitest';
import { outsideProgram } from '../support/outside-program.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

const FIELDS = {
  user: 'id email name phone',
  business: 'id legalName gstin stateCode address fyStartMonth createdAt',
  membership: 'id businessId userId inviteEmail role status',
  installedApp: 'businessId appKey installedAt active',
  product: 'id businessId name sku hsn unit price gstRate stock lowStockAt listedInStore',
  customer: 'id businessId name gstin stateCode phone address lat lng balance',
  order: 'id businessId number source customerId createdBy status subtotal taxTotal total createdAt',
  orderLine: 'orderId productId qty unitPrice gstRate',
  route: 'id businessId name customerIds assignedTo date',
  delivery: 'id orderId assignedTo scheduledFor status collected failReason proofNote',
  invoice:
    'id businessId number orderId customerId placeOfSupply cgst sgst igst total status issuedAt roundOff',
  payment: 'id invoiceId customerId amount method gatewayRef status at',
  storeSettings: 'businessId storeName bannerColour logoUrl shippingCharge url',
};
const BUSINESS = {
  legalName: 'Asha Traders',
  gstin: '29ABCDE1234F1Z5',
  stateCode: '29',
  address: '12 Market Road',
  fyStartMonth: 4,
};
const SOAP = { name: 'Sandal Soap', sku: 'SOAP-1', hsn: '3401', unit: 'pcs', price: 100_00, gstRate: 18 };
const OUTLET = {
  name: 'Lakshmi Stores',
  gstin: '29AABCR1718E1ZL',
  stateCode: '29',
  phone: '9876543210',
  address: '4th Cross',
};
const DAY = '2025-08-12';

function expectRecord(kind, record, values = {}) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(FIELDS[kind].split(' ')));
  expect(record).toMatchObject(values);
  return record;
}

const newEmail = () => `${crypto.randomUUID()}@example.test`;

async function openShop() {
  server.clock.set(`${DAY}T11:00:00+05:30`);
  const person = await outsideProgram(server.url).signIn(newEmail());
  const business = expectRecord('business', await person.send('POST /businesses', BUSINESS), BUSINESS);
  const { send, attempt } = person.in(business.id);
  for (const appKey of ['distribution', 'ecommerce', 'gst_invoicing'])
    expectRecord('installedApp', await send(`PUT /apps/${appKey}`), { appKey, active: true });
  const product = await send('POST /products', {
    ...SOAP,
    openingStock: 10,
    lowStockAt: 2,
    listedInStore: true,
  });
  const customer = await send('POST /customers', OUTLET);
  return {
    ...{ person, business, product, customer, send, attempt },
    orderOf: (qty) => ({ customerId: customer.id, lines: [{ productId: product.id, qty }] }),
    async join(role) {
      const email = newEmail();
      const invited = await send('POST /members', { email, name: 'Ravi', role });
      expectRecord('membership', invited, { inviteEmail: email, role, status: 'invited' });
      const member = await outsideProgram(server.url).signIn(email);
      return { ...member.in(business.id), userId: member.user.id, membershipId: invited.id };
    },
  };
}

test('health and the OpenAPI document need no sign-in', async () => {
  const { attempt } = outsideProgram(server.url);
  expect((await attempt('GET /health')).status).toBe(200);
  expect((await attempt('GET /openapi.json')).body.openapi).toMatch(/^3\./);
});

test('a team is listed, changed and removed', async () => {
  const { person, business, send, join } = await openShop();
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
  const { send, join, orderOf, product, customer } = await openShop();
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
  const { send, join, orderOf, customer } = await openShop();
  const seller = await join('salesperson');
  const plan = { name: 'Beat', customerIds: [customer.id], assignedTo: seller.userId, date: DAY };
  expectRecord('route', await send('POST /routes', plan), plan);
  const order = await seller.send('POST /orders', orderOf(1));
  expectRecord('order', order, { source: 'field', status: 'confirmed', createdBy: seller.userId });
  expectRecord('order', await send(`POST /orders/${order.id}/cancel`), { status: 'cancelled' });
});

test('a blank invoice is issued once however often it is sent, and keeps its number when cancelled', async () => {
  const { send, customer } = await openShop();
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
  const { send } = await openShop();
  const { url } = expectRecord('storeSettings', await send('GET /store-settings'));
  expect(await (await fetch(url)).text()).toContain('Sandal Soap');
  expectRecord('installedApp', await send('DELETE /apps/ecommerce'), { active: false });
  expect(await (await fetch(url)).text()).not.toContain('Sandal Soap');
});

test('files are tried, imported and then paged through', async () => {
  const { send } = await openShop();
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
  const { send, attempt, join, orderOf } = await openShop();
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
    [404, await attempt(`GET /products/${(await openShop()).product.id}`)],
    [409, await attempt(`POST /orders/${short.id}/confirm`)],
    [409, await attempt(`POST /orders/${cancelled.id}/confirm`)],
    [413, await attempt('POST /customers', { ...OUTLET, address: 'x'.repeat(2_000_000) })],
  ])
    expect
      .soft(reply)
      .toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
});

describe('input as people type it gives the same result', () => {
  const loudly = (text) => `  ${text.toUpperCase()} `;

  test('in an email, a code or an id', async () => {
    const { person, business, product, send, attempt } = await openShop();
    const again = await outsideProgram(server.url).signIn(person.user.email, loudly);
    expect(again.user).toEqual(person.user);
    expect(
      await again.in(business.id.toUpperCase()).send(`GET /products/${product.id.toUpperCase()}`),
    ).toEqual(product);

    const email = newEmail();
    await send('POST /members', { email: loudly(email), name: 'Ravi', role: 'delivery' });
    expect((await attempt('POST /members', { email, name: 'Ravi', role: 'delivery' })).status).toBe(409);
    const invitee = await outsideProgram(server.url).signIn(email);
    expect((await invitee.send('GET /memberships')).items).toMatchObject([{ businessId: business.id }]);
  });

  test('in a business, a customer or a product', async () => {
    const { person, send, attempt } = await openShop();
    const business = {
      ...BUSINESS,
      legalName: ' Asha  Traders ',
      gstin: ' 29abcde1234f1z5',
      stateCode: '29 ',
    };
    expect(await person.send('POST /businesses', business)).toMatchObject(BUSINESS);
    for (const phone of ['+91 98765 43210', '098765-43210', '९८७६५४३२१०']) {
      const typed = {
        name: 'Lakshmi\u00a0Stores\n',
        gstin: '29 aabcr 1718e 1zl',
        stateCode: ' 29',
        phone,
        address: ' 4th Cross ',
      };
      expect(await send('POST /customers', typed)).toMatchObject(OUTLET);
    }
    const typed = { ...SOAP, name: ' Sandal   Soap', sku: ' SOAP-2 ', hsn: '34 01', openingStock: 0 };
    expect(await send('POST /products', typed)).toMatchObject({ ...SOAP, sku: 'SOAP-2' });
    expect((await attempt('POST /products', { ...typed, sku: ' soap-1' })).status).toBe(409);
  });

  test('in a search', async () => {
    const { person, customer, send, orderOf } = await openShop();
    const { id: orderId } = await send('POST /orders', orderOf(1));
    await send(`POST /orders/${orderId}/confirm`);
    await send('POST /deliveries', { orderId, assignedTo: person.user.id, scheduledFor: DAY });
    await send('POST /invoices', { orderId });
    await send('POST /payments', { customerId: customer.id, amount: 1_00, method: 'cash' });
    for (const [list, words] of [
      ...['customers', 'orders', 'deliveries', 'invoices', 'payments'].map((each) => [
        each,
        'lakshmi stores',
      ]),
      ['products', 'sandal soap'],
      ['products', 'soap-1'],
      ['orders', 'ord-0001'],
      ['invoices', 'inv/25-26/0001'],
      ['members', person.user.email],
    ])
      for (const q of [words, loudly(words.replace(' ', '  '))])
        expect
          .soft((await send(`GET /${list}?${new URLSearchParams({ q })}`)).items, `${list} ${q}`)
          .toHaveLength(1);
    for (const list of ['customers', 'orders', 'deliveries', 'invoices', 'payments'])
      for (const q of ['9876543210', '98765 43210', '+91 98765-43210'])
        expect
          .soft((await send(`GET /${list}?${new URLSearchParams({ q })}`)).items, `${list} ${q}`)
          .toHaveLength(1);
  });
});
