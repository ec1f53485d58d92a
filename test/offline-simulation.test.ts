// A long day on a bad network, from a seed. SEED tries another.
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { totalOf } from '@pedhi/core/rules/allocation';
import { dayOf } from '@pedhi/core/rules/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refused } from '@/src/api/client';
import { testServer } from '../backend/test/support/server.ts';
import { FAULTS, openPhone } from './support/field-phone.ts';
import { openBeat } from './support/field.ts';

const server = testServer();
const WRITES = process.env.RELEASE ? 400 : 150;
const STOCK = 10_000;
const LOADED = 500;

function seededDice() {
  const rolls = fc.sample(fc.noBias(fc.nat(1_000_000)), 50_000);
  const roll = (sides) => rolls.pop() % sides;
  return { roll, oneIn: (sides) => roll(sides) === 0, pick: (choices) => choices[roll(choices.length)] };
}

test('through lost replies, timeouts, 5xx, expired sign-ins and restarts, each write lands once and in order, or needs attention', async () => {
  const { id: businessId, owner, seller, outlet, otherOutlet, addProduct } = await openBeat(server);
  const product = await addProduct({ openingStock: STOCK });
  const van = await owner.call(godownApi.createPlace, { name: 'Tempo', kind: 'van' });
  const { tripId } = await owner.call(vanApi.loadVan, {
    vanId: van.id,
    salespersonId: seller.user.id,
    lines: [{ productId: product.id, qty: LOADED }],
  });
  const phone = await openPhone(server, seller);
  const { roll, oneIn, pick } = seededDice();
  const outletIds = [outlet.id, otherOutlet.id];
  const doomedOutlets = new Set();
  const saved = [];
  const doomed = [];
  const faultsMet = new Set();

  phone.faultFor = () => {
    const fault = oneIn(3) ? pick(Object.values(FAULTS)) : undefined;
    faultsMet.add(fault);
    return fault;
  };

  async function write() {
    const customerId = pick(outletIds);
    if (!oneIn(8)) {
      const id = await pick([
        () => phone.order(customerId, product.id),
        () => phone.collect(customerId, 100 + roll(90_000)),
        () => phone.sellFromVan(tripId, customerId, product.id),
        () => phone.takeBack(customerId, product.id),
      ])();
      return { id, refusable: doomedOutlets.has(customerId) };
    }
    const refusable = oneIn(5);
    const id = await phone.addOutlet({ stateCode: refusable ? '00' : '29' });
    outletIds.push(id);
    if (refusable) doomedOutlets.add(id);
    return { id, refusable };
  }

  async function liveOn() {
    if (oneIn(12)) await phone.restart();
    if (!phone.session.getState().user) await phone.signIn();
  }

  while (saved.length < WRITES) {
    try {
      const { id, refusable } = await write();
      saved.push(id);
      if (refusable) doomed.push(id);
    } catch (fault) {
      expect(fault).toBeInstanceOf(Refused);
    }
    if (oneIn(15)) phone.offline = !phone.offline;
    if (oneIn(3)) await phone.sync.queue.send();
    await liveOn();
  }
  phone.offline = false;
  while (!(await phone.sync.queue.send())) await liveOn();

  // Transaction ids give the one order in which the server applied writes of every kind.
  const applied = await server.sql(
    `select reply->>'id' as id from replays where business_id = $1 order by xmin::text::bigint`,
    [businessId],
  );
  const idsIn = (table, where = 'true') =>
    server.sql(`select id from ${table} where business_id = $1 and ${where}`, [businessId]);
  const [orders, customers, returns, sales] = await Promise.all(
    ['orders', 'customers', 'outlet_returns', 'van_sales'].map((table) => idsIn(table)),
  );
  const payments = await idsIn('payments', 'order_id is null');
  const setAside = phone
    .entries()
    .filter(({ state }) => state === 'attention')
    .map(({ input }) => input.id);
  const expected = saved.filter((id) => !setAside.includes(id));

  expect([...faultsMet]).toEqual(expect.arrayContaining(Object.values(FAULTS)));
  expect(setAside).toEqual(expect.arrayContaining(doomed));
  expect(expected.length).toBeGreaterThan(WRITES / 2);
  expect(applied.map(({ id }) => id)).toEqual(expected);
  expect([...orders, ...payments, ...customers, ...returns].map(({ id }) => id).sort()).toEqual(
    [outlet.id, otherOutlet.id, ...expected].sort(),
  );
  expect(await owner.call(productApi.getProduct, product)).toMatchObject({
    stock: STOCK - LOADED - (orders.length - sales.length),
  });
  expect(Math.min(sales.length, returns.length)).toBeGreaterThan(WRITES / 20);
  expect(await idsIn('payments', 'order_id is not null')).toHaveLength(sales.length);
  expect(await idsIn('invoices')).toHaveLength(sales.length);
  expect((await owner.call(vanApi.getVanTrip, { id: tripId })).goods).toMatchObject([
    { sold: sales.length, expected: LOADED - sales.length },
  ]);
}, 300_000);

test('on the same network, each part of a split lands once, from a counter or a door, or is handed in whole', async () => {
  const { id: businessId, owner, seller, outlet, product, join, addCustomer } = await openBeat(server);
  const driver = await join('delivery');
  const offRoute = await addCustomer({ name: 'Off Route' });
  const today = dayOf(new Date());
  const { bills } = await owner.call(ledgerApi.setOpeningBills, {
    id: outlet.id,
    bills: ['A', 'B', 'C'].map((number) => ({ number, date: today, amount: 500_00 })),
  });
  const [counter, door] = [await openPhone(server, seller), await openPhone(server, driver)];
  const { roll, oneIn, pick } = seededDice();
  const cheque = { method: 'bank', cheque: true, chequeBank: 'Canara Bank', chequeDate: today };
  const taken = [];

  async function deliver(collected, parts) {
    const lines = [{ productId: product.id, qty: 1 }];
    const order = await owner.call(orderApi.createOrder, { customerId: outlet.id, lines, confirm: true });
    const booking = { orderId: order.id, assignedTo: driver.user.id, scheduledFor: today };
    const { id } = await owner.call(deliveryApi.createDelivery, booking);
    const note = { title: 'Delivered', amount: collected, money: { customerId: outlet.id, method: 'cash' } };
    await door.sync.queue.add(
      deliveryApi.deliver,
      { id, collected, parts, at: new Date().toISOString() },
      note,
    );
  }

  async function sendAll(phone) {
    phone.offline = false;
    do if (!phone.session.getState().user) await phone.signIn();
    while (!(await phone.sync.queue.send()));
  }

  for (const phone of [counter, door])
    phone.faultFor = () => (oneIn(2) ? pick(Object.values(FAULTS)) : undefined);
  for (let turn = 0; turn < 30; turn++) {
    const parts = [{ method: 'cash' }, { method: 'upi' }, { ...cheque, reference: String(turn) }]
      .slice(roll(3))
      .map((part) => ({ ...part, amount: 100 + roll(9000) }));
    const phone = turn % 3 === 0 ? door : counter;
    const billIds = [pick(bills).id];
    phone.offline = true;
    await phone.sync.run();
    if (phone === door) await deliver(totalOf(parts), parts);
    else await phone.collect((turn % 10 === 1 ? offRoute : outlet).id, totalOf(parts), { parts, billIds });
    taken.push(...parts);
    if (oneIn(4)) await phone.restart();
    if (oneIn(2)) await sendAll(phone);
  }
  for (const phone of [counter, door]) {
    await sendAll(phone);
    for (const { id } of phone.entries()) await phone.sync.queue.giveUp(id);
    await sendAll(phone);
  }

  const stored = await server.sql(
    `select amount::int, method, cheque_bank as "chequeBank", handed_in from payments where business_id = $1`,
    [businessId],
  );
  const words = (parts) =>
    parts.map(({ amount, method, chequeBank }) => [amount, method, chequeBank].join()).sort();
  expect(words(stored)).toEqual(words(taken));
  expect(stored.some((payment) => payment.handed_in)).toBe(true);
}, 120_000);
