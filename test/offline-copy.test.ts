import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { documentApi } from '@pedhi/core/api/office/documents';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { routeApi } from '@pedhi/core/api/field/routes';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { expect, test, vi } from 'vitest';
import { outletsWithQueue } from '@/src/sync/queued-outlets';
import { testServer } from '../backend/test/support/server.ts';
import { FAULTS, openPhone } from './support/field-phone.ts';
import { holdLock } from './support/locks.ts';
import { openBeat } from './support/field.ts';

const server = testServer();

async function syncedSeller() {
  const beat = await openBeat(server);
  const phone = await openPhone(server, beat.seller);
  await phone.sync.run();
  return {
    ...beat,
    phone,
    work: () => phone.sync.work.mirror.getState().data,
    products: () => phone.sync.products.mirror.getState().data,
    /** The calls of one more round. */
    async refresh() {
      phone.calls = [];
      expect(await phone.sync.run()).toBe(true);
      return phone.calls;
    },
  };
}

const names = (records, q) => records.search(q, 50).map(({ name }) => name);
const itemsSent = (calls, path) =>
  calls.filter((call) => call.path === path).flatMap(({ output }) => output.items);

test('the copy opens with no connection, and is gone after signing out', async () => {
  const { phone, work, products } = await syncedSeller();
  phone.offline = true;
  await phone.restart();
  expect(await phone.sync.run()).toBe(false);
  expect(names(products(), 'soap SANDAL')).toEqual(['Sandal Soap']);
  expect(names(work().outlets)).toEqual(['Ganesh Bakery', 'Lakshmi Stores']);
  expect(work().routes).toMatchObject([{ name: 'Jayanagar beat' }]);

  await phone.session.getState().signOut();
  await phone.restart();
  await phone.signIn();
  await phone.sync.run();
  expect([work(), products()]).toEqual([undefined, undefined]);
});

test('it follows edits, archiving, a last order, and outlets joining and leaving the route', async () => {
  const { owner, route, outlet, product, addCustomer, addProduct, work, products, refresh } =
    await syncedSeller();
  const [newcomer, tea] = await Promise.all([
    addCustomer({ name: 'Anand Provisions' }),
    addProduct({ name: 'Assam Tea' }),
  ]);
  await refresh();
  expect(names(work().outlets)).not.toContain('Anand Provisions');

  await owner.call(routeApi.updateRoute, { id: route.id, customerIds: [newcomer.id, outlet.id] });
  await owner.call(productApi.updateProduct, { id: tea.id, archived: true });
  await owner.call(productApi.updateProduct, { id: product.id, price: 110_00 });
  const lines = [{ productId: product.id, qty: 3 }];
  const order = await owner.call(orderApi.createOrder, { customerId: outlet.id, lines, confirm: true });
  await refresh();
  expect(products().search('', 50)).toMatchObject([{ name: 'Sandal Soap', price: 110_00, stock: 97 }]);
  expect(names(work().outlets)).toEqual(['Anand Provisions', 'Lakshmi Stores']);
  expect(work().outlets.get(outlet.id)).toMatchObject({ unbilled: order.total, lastOrder: { lines } });

  await owner.call(orderApi.cancelOrder, order);
  await owner.call(customerApi.updateCustomer, { id: newcomer.id, name: 'Zenith Provisions' });
  await refresh();
  expect(work().outlets.search('', 50)).toMatchObject([
    { unbilled: 0, lastOrder: null },
    { name: 'Zenith Provisions' },
  ]);
});

test('a write that began before a refresh and committed after it is not missed', async () => {
  const { product, addProduct, products, refresh } = await syncedSeller();
  const slow = await holdLock(server.databaseUrl, 'update products set price = 777 where id = $1', [
    product.id,
  ]);
  await addProduct({ name: 'Assam Tea' });
  await refresh();
  await slow.release();

  expect(itemsSent(await refresh(), '/sync/products')).toHaveLength(1);
  expect(products().get(product.id).price).toBe(777);
});

test('after a restore into another cluster the copy starts over, once', async () => {
  const { id, phone, seller, product, addProduct, products, refresh } = await syncedSeller();
  const lost = await addProduct({ name: 'Added after the dump', openingStock: 0 });
  await refresh();

  // What a restore leaves: later rows gone, stamps beyond the new cluster's ids, and cursors from another history.
  await server.sql(`delete from products where id = '${lost.id}';
    alter table products disable trigger stamp_change;
    update products set changed_in = changed_in + 1000000000 where id = '${product.id}';
    alter table products enable trigger stamp_change`);
  const shelf = `cache/${id}/${seller.user.id}/products`;
  const cursor = JSON.parse(
    Buffer.from(await phone.device.storage.get(shelf, 'cursor'), 'base64url').toString(),
  );
  const value = Buffer.from(JSON.stringify({ ...cursor, history: 'the old cluster' })).toString('base64url');
  await phone.device.storage.put(shelf, [{ key: 'cursor', value }]);
  await phone.restart();

  await refresh();
  expect(names(products())).toEqual(['Sandal Soap']);
  expect(itemsSent(await refresh(), '/sync/products')).toEqual([]);
});

test('dues fall by money in the queue exactly once, wherever it has got to', async () => {
  const { phone, outlet, work } = await syncedSeller();
  const balance = () => outletsWithQueue(work(), phone.entries(), dayOf(new Date())).get(outlet.id).balance;
  phone.offline = true;
  await phone.collect(outlet.id, 500_00);
  expect(balance()).toBe(-500_00);

  phone.faultFor = () => FAULTS.lostReply;
  await phone.reconnect();
  expect([phone.entries().length, balance()]).toEqual([1, -500_00]);

  phone.faultFor = () => undefined;
  await phone.sync.run();
  expect([phone.entries().length, balance()]).toEqual([0, -500_00]);
});

test('a cheque stops counting when it goes out of date in hand, with no signal too', async () => {
  const { owner, outlet, route, work, refresh } = await syncedSeller();
  const today = dayOf(new Date());
  const take = (amount, daysAgo) =>
    owner.call(paymentApi.createPayment, {
      ...{ customerId: outlet.id, amount, method: 'bank', cheque: true },
      ...{ reference: `00${daysAgo}12`, chequeDate: addDays(today, -daysAgo) },
    });
  const pendingIn = (days) =>
    outletsWithQueue(work(), [], addDays(today, days)).get(outlet.id).chequesPending;
  await owner.call(customerApi.updateCustomer, { ...outlet, openingDues: 900_00 });
  await take(100_00, 95);
  const { id } = await take(200_00, 85);
  await refresh();
  expect([pendingIn(0), pendingIn(10)]).toEqual([200_00, 0]);
  const sheet = await owner.call(documentApi.printCollectionSheet, { routeId: route.id });
  expect(sheet.content).toMatch(/Cheques not cleared \D*200\.00/);

  await owner.call(chequeApi.createDepositSlip, { ids: [id] });
  await refresh();
  expect(pendingIn(10)).toBe(200_00);
});

test('with 20,000 products and 5,000 outlets, a refresh and an order move only what changed', async () => {
  const { id, phone, outlet, product, planRoute, work, products, refresh } = await syncedSeller();
  await server.sql(
    `insert into products (business_id, name, sku, hsn, unit, price, gst_rate)
     select $1, 'Item ' || n, 'SKU-' || n, '3401', 'pcs', 1000, 18 from generate_series(2, 20000) n`,
    [id],
  );
  const shops = await server.sql(
    `insert into customers (business_id, name, state_code, address)
     select $1, 'Shop ' || n, '29', 'Market Road' from generate_series(3, 5000) n returning id`,
    [id],
  );
  await planRoute({ customerIds: shops.map((shop) => shop.id) });
  await refresh();
  expect([products().count, work().outlets.count]).toEqual([20_000, 5000]);
  expect(names(products(), '19999 item')).toEqual(['Item 19999']);
  expect(JSON.stringify(await refresh()).length).toBeLessThan(2500);

  const put = vi.spyOn(phone.device.storage, 'put');
  await phone.order(outlet.id, product.id);
  await phone.sync.run();
  expect(itemsSent(phone.calls, '/sync/products')).toMatchObject([{ stock: 99 }]);
  expect(itemsSent(phone.calls, '/sync/outlets')).toMatchObject([{ id: outlet.id }]);
  expect(JSON.stringify(put.mock.calls).length).toBeLessThan(10_000);
});

test.each([
  ['a removal', memberApi.removeMember, null],
  ['a new role', memberApi.changeRole, { role: 'accountant' }],
])(
  'the first reply after %s takes effect, clears the copy and keeps what is unsent',
  async (_what, change, business) => {
    const { owner, seller, outlet, phone, work } = await syncedSeller();
    expect(work().outlets.count).toBeGreaterThan(0);
    const { items } = await owner.call(memberApi.listMembers, {});
    await owner.call(change, {
      id: items.find(({ userId }) => userId === seller.user.id).id,
      role: 'accountant',
    });

    await phone.collect(outlet.id, 100_00);
    expect(phone.session.getState()).toMatchObject({ business, accessVersion: 1 });
    await phone.restart();
    await Promise.all([phone.sync.queue.load(), phone.sync.work.load(), phone.sync.products.load()]);
    expect(phone.session.getState()).toMatchObject({ business });
    expect([work(), phone.sync.products.mirror.getState().data]).toEqual([undefined, undefined]);
    expect(phone.entries()).toMatchObject([{ state: 'waiting', amount: 100_00 }]);
  },
);
