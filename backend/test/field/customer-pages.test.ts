import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { containerApi } from '@pedhi/core/api/field/containers';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { importApi } from '@pedhi/core/api/office/imports';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { hiddenFields, newShopper } from '../../../dev/demo/shopper.ts';
import { messagesTo } from '../../../dev/server/client.ts';
import { openBooks } from '../../../test/support/books.ts';
import { cellsOf } from '../support/reports.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const TODAY = dayOf(new Date());
const ahead = (days) => addDays(TODAY, days);
const DAILY = [0, 1, 2, 3, 4, 5, 6];
const setClock = (time, day = TODAY) => server.clock.set(`${day}T${time}:00+05:30`);
beforeEach(() => setClock('10:00'));

const textOf = ({ html }) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

async function openOutlet(customerFields = {}, tradeFeatures = TRADE_FEATURES) {
  const books = await openBooks(server, {}, customerFields);
  const { owner, customerId } = books;
  await owner.call(businessApi.updateBusiness, { tradeFeatures });
  const linkOf = async (id) => newShopper((await owner.call(reminderApi.makeCustomerLink, { id })).url);
  const { open } = await linkOf(customerId);
  return {
    ...books,
    linkOf,
    open,
    soap: await books.addProduct({
      name: 'Rose Soap',
      price: 100_00,
      gstRate: 18,
      openingStock: 100,
      packSize: 12,
    }),
    choose: ({ id }, qty, more) => open('/goods', { [`qty-${id}`]: String(qty), go: 'review', ...more }),
    place: (review, more) => open('/review', { ...hiddenFields(review), ...more }),
    orders: async () => (await owner.call(orderApi.listOrders, {})).items,
    stockOf: async ({ id }) => (await owner.call(productApi.getProduct, { id })).stock,
  };
}

describe('ordering', () => {
  test('an outlet orders at its own price and schemes, once however often it taps', async () => {
    const { owner, customerId, soap, open, choose, place, orders, stockOf } = await openOutlet();
    await owner.call(customerPriceApi.setCustomerPrice, { id: customerId, productId: soap.id, price: 90_00 });
    await owner.call(schemeApi.createScheme, {
      name: 'Festival',
      productId: soap.id,
      buy: 10,
      free: 1,
      from: TODAY,
      to: TODAY,
    });
    expect(textOf(await open('/goods?q=soap rose'))).toMatch(/Rose Soap ₹90\/pc \+ GST 10 \+ 1/);

    const review = await choose(soap, ' ८ ', { [`cases-${soap.id}`]: '1' });
    expect(textOf(review)).toMatch(/20 pcs.*₹2,124.*2 pcs.*Free.*Total ₹2,124/);
    const taps = await times(4, () => place(review, { note: 'After <b>two</b>' }));
    const [order, ...others] = await orders();
    expect(others).toEqual([]);
    expect(order).toMatchObject({ source: 'link', status: 'confirmed', total: 2124_00, createdBy: null });
    for (const { url } of [...taps, await place(review)]) expect(url).toContain(order.id);
    expect(taps[0].html).toContain('After &lt;b>two');
    expect(await stockOf(soap)).toBe(78);
    expect(textOf(await open('/review'))).toContain('Nothing is waiting');

    await owner.call(invoiceApi.createInvoice, { orderId: order.id });
    const sellers = await cellsOf(owner, { name: 'sales', by: 'salesperson' });
    expect(sellers).toMatchObject([{ name: "Customers' links", sales: 1800_00 }]);

    const again = await open(`/order/${order.id}`, {});
    expect(textOf(again)).toMatch(
      new RegExp(`already ordered these goods, as ${order.number}.*Total ₹2,124`),
    );
  });

  test('a mistaken order is cancelled once, but not one that is billed or that the office took', async () => {
    const { owner, customerId, soap, open, choose, place, orders, stockOf } = await openOutlet();
    const cancel = async ({ id }) => (await open(`/order/${id}/cancel`, {})).status;
    expect(textOf(await place(await choose(soap, 50)))).toContain('Cancel this order');
    const [mistake] = await orders();
    expect(await times(2, () => cancel(mistake))).toEqual([200, 200]);
    expect(await owner.call(orderApi.getOrder, mistake)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Cancelled by the customer',
    });
    expect(await stockOf(soap)).toBe(100);

    await place(await choose(soap, 5));
    const [billed] = await orders();
    await owner.call(invoiceApi.createInvoice, { orderId: billed.id });
    const lines = [{ productId: soap.id, qty: 1 }];
    const taken = await owner.call(orderApi.createOrder, { customerId, lines, confirm: true });
    expect([await cancel(billed), await cancel(taken), await stockOf(soap)]).toEqual([409, 409, 94]);
  });

  test('a price that changed since it was shown is said, and charged only on a second look', async () => {
    const { owner, soap, choose, place, orders, stockOf } = await openOutlet();
    const review = await choose(soap, 2, { [`shown-${soap.id}`]: '10000' });
    await owner.call(productApi.updateProduct, { id: soap.id, price: 150_00 });
    const refusal = await place(review, { note: 'By noon' });
    expect(refusal.status).toBe(409);
    expect(textOf(refusal)).toMatch(/was ₹236 and is now ₹354.*It was ₹100.*By noon/);
    expect([await orders(), await stockOf(soap)]).toEqual([[], 100]);
    await place(refusal);
    expect(await orders()).toMatchObject([{ number: 'ORD-0001', total: 354_00 }]);
  });

  test.each([
    [101, null, 'short_stock', /Not enough in stock/],
    [5, 500_00, 'credit_limit', /over your credit limit/],
  ])(
    '%s pieces under a limit of %s stay a draft, as a field order does',
    async (qty, creditLimit, kind, words) => {
      const { soap, choose, place, orders, stockOf } = await openOutlet({ creditLimit });
      const review = await choose(soap, qty);
      expect(textOf(review)).toMatch(words);
      expect(textOf(await place(review))).toContain('Waiting');
      expect(await orders()).toMatchObject([{ status: 'draft', notices: [{ kind }] }]);
      expect(await stockOf(soap)).toBe(100);
    },
  );

  test('searching keeps what was typed, a wrong quantity is marked, and gifts and archived goods cannot be ordered', async () => {
    const { owner, soap, addProduct, open, choose, place, orders } = await openOutlet();
    const [tea, mug] = [await addProduct({ name: 'Tea' }), await addProduct({ name: 'Gift Mug', price: 0 })];
    const found = await open('/goods', { [`qty-${soap.id}`]: '3', q: 'tea' });
    expect(textOf(found)).not.toContain('Rose Soap');
    for (const qty of ['1.5', '-1', 'two', '1e99']) {
      const page = await choose(tea, qty);
      expect([page.status, page.html]).toEqual([400, expect.stringContaining(`value="${qty}"`)]);
    }
    expect(textOf(await open('/goods'))).not.toContain('Mug');
    await choose(tea, 1);
    await owner.call(productApi.updateProduct, { id: tea.id, archived: true });
    const review = await choose(mug, 5);
    expect(textOf(review)).toContain('left out: Tea, Gift Mug');
    await place(review);
    expect(await orders()).toMatchObject([{ total: 354_00 }]);
  });
});

describe('a link', () => {
  test("reaches nothing of another customer's, nor the office's drafts", async () => {
    const { owner, customerId, soap, addCustomer, open, choose, place, orders } = await openOutlet();
    const rival = await addCustomer({ name: 'Rival Mart' });
    await owner.call(customerPriceApi.setCustomerPrice, { id: rival.id, productId: soap.id, price: 77_00 });
    const lines = [{ productId: soap.id, qty: 1, weekdays: DAILY }];
    const theirs = await owner.call(orderApi.createOrder, { customerId: rival.id, lines, confirm: true });
    const draft = await owner.call(orderApi.createOrder, { customerId, lines });
    const plan = await owner.call(standingOrderApi.createStandingOrder, { customerId: rival.id, lines });

    for (const path of ['', '/goods', '/orders', '/account', '/statement']) {
      const page = await open(path);
      expect(page.status).toBe(200);
      expect(textOf(page)).not.toMatch(/Rival|₹77|ORD-/);
      expect(Object.fromEntries(page.headers)).toMatchObject({
        'cache-control': 'private, no-store',
        'referrer-policy': 'no-referrer',
      });
    }
    for (const path of [
      `/order/${theirs.id}`,
      `/order/${theirs.id}/cancel`,
      `/order/${draft.id}`,
      `/daily/${plan.id}`,
      `/daily/${plan.id}/${ahead(1)}`,
    ])
      for (const form of [undefined, { from: ahead(1), skip: 'yes' }])
        expect((await open(path, form)).status).toBe(404);
    expect((await place(await choose(soap, 1), { orderId: theirs.id })).status).toBe(409);
    expect(await orders()).toHaveLength(2);
  });

  test('only shows the account until the business lets customers order, and stops for an archived customer or a closed business', async () => {
    const { owner, customerId: id, soap, bill, open, choose } = await openOutlet({ openingDues: 50_00 }, []);
    const { number } = await bill(118_00);
    const takesOrders = async () => {
      const page = await choose(soap, 1);
      return textOf(page).includes(number)
        ? page.html.includes('/goods')
        : textOf(page).includes('Place order');
    };
    expect(await takesOrders()).toBe(false);
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['link_orders'] });
    expect(await takesOrders()).toBe(true);
    await owner.call(businessApi.uninstallApp, { appKey: 'distribution' });
    expect(await takesOrders()).toBe(false);

    await owner.call(customerApi.updateCustomer, { id, archived: true });
    expect((await open('')).status).toBe(404);
    expect((await owner.call(reminderApi.shareReminder, { id })).text).not.toContain('http');
    await owner.call(customerApi.updateCustomer, { id, archived: false });
    await open('?lang=hi');
    expect(textOf(await open('/account'))).toContain('आपका बकाया');
    await owner.call(importApi.exportEverything, {});
    await owner.call(businessApi.closeBusiness, await owner.call(businessApi.getBusiness, {}));
    for (const path of ['', '/account', '/statement']) expect((await open(path)).status).toBe(404);
  });

  test('is sent to the customer by a manager, who is not shown it, and not by a salesperson off their route', async () => {
    const { owner, customerId: id, join, addCustomer } = await openOutlet({ phone: '9000000078' });
    const send = (person, customer = { id }) => person.attempt(reminderApi.sendCustomerLink, customer);
    const manager = await join('store_manager');
    expect((await send(await join('salesperson'))).status).toBe(404);
    expect((await send(manager)).body).toEqual({ sentTo: ['9000000078'] });
    expect(await send(manager)).toMatchObject(refused(409, 'link_just_sent'));
    expect(await send(manager, await addCustomer({ phone: null }))).toMatchObject(
      refused(409, 'nowhere_to_send_link'),
    );
    const { url } = await owner.call(reminderApi.getCustomerLink, { id });
    await expect
      .poll(() => messagesTo(server.url, '+919000000078'))
      .toMatchObject([{ text: expect.stringContaining(url) }]);
  });

  test('takes only so many requests in an hour', async () => {
    const { open } = await openOutlet();
    await times(30, () => open('/review', {}));
    expect((await open('/review', {})).status).toBe(429);
  });

  test('pays part of the balance by card, and the gateway is not told the link', async () => {
    const { owner, bill, open, balance } = await openOutlet();
    await bill(1000_00);
    expect((await open('/account', { amount: '1000.01' })).status).toBe(400);
    const asked = await open('/account?amount=400');
    const [{ url: link }] = await times(2, () => open('/account', hiddenFields(asked)));
    expect((await owner.call(paymentApi.listPayments, {})).items).toMatchObject([
      { amount: 400_00, status: 'pending' },
    ]);

    const cardPage = /href="([^"]+)" rel="noreferrer"/.exec((await open(link)).html)[1];
    const paid = await fetch(cardPage, {
      method: 'POST',
      body: new URLSearchParams({ outcome: 'paid', loseNotice: 'on' }),
      redirect: 'manual',
    });
    const wayBack = `${server.url}/c/paid`;
    expect(paid.headers.get('location') ?? (await paid.text())).toContain(wayBack);
    expect(textOf(await open(wayBack))).toMatch(/You owe ₹600.*card payment of ₹400 has arrived/);
    expect(await balance()).toBe(600_00);
    expect(await (await fetch(wayBack)).text()).toContain('Open your link again');
  });
});

describe('a milk customer', () => {
  async function openRound(rhythm) {
    const outlet = await openOutlet();
    const { owner, customerId, open } = outlet;
    const milk = await outlet.addProduct({
      name: 'Milk',
      unit: 'litre',
      price: 50_00,
      gstRate: 0,
      openingStock: 99,
    });
    const lines = [{ productId: milk.id, qty: 1, weekdays: DAILY, ...rhythm }];
    const { id } = await owner.call(standingOrderApi.createStandingOrder, { customerId, lines });
    const plan = () => owner.call(standingOrderApi.getStandingOrder, { id });
    return {
      ...outlet,
      plan,
      ask: (form, day) => open(`/daily/${id}${day ? `/${day}` : ''}`, form),
      litres: (qty) => ({ [`qty-${milk.id}`]: qty }),
      week: async () => (await plan()).days.slice(1, 6).map(({ lines: [line] }) => line?.qty ?? 0),
    };
  }

  test('changes tomorrow until the cut-off, and a draft already made follows', async () => {
    const { owner, ask, litres, week, plan, orders, open } = await openRound();
    await owner.call(standingOrderApi.makeRound, { day: ahead(1) });
    setClock('17:59');
    await ask(litres('2.5'), ahead(1));
    expect(await orders()).toMatchObject([{ total: 125_00 }]);
    expect((await plan()).changes).toMatchObject([{ byCustomer: true }]);
    expect(textOf(await open(''))).toMatch(/Tomorrow.*2.5 litres Milk.*until 6:00 pm/);

    setClock('18:00');
    for (const late of [await ask({ skip: 'yes' }, ahead(1)), await ask({ from: ahead(1) })])
      expect(late.status).toBe(409);
    await ask({ takeBack: (await plan()).changes[0].id });
    await ask({ skip: 'yes' }, ahead(2));
    expect(await week()).toEqual([2.5, 0, 1, 1, 1]);
  });

  test('cannot resume, replace or order through a pause that the office entered', async () => {
    const { owner, ask, litres, week, plan, open } = await openRound();
    const days = { from: ahead(1), until: ahead(2) };
    await owner.call(standingOrderApi.pauseStandingOrder, { id: (await plan()).id, ...days });
    const takeBack = (await plan()).changes[0].id;
    for (const page of [await ask({ takeBack }), await ask(days), await ask(litres('3'), ahead(2))])
      expect(page.status).toBe(409);
    expect(textOf(await open(''))).toContain('Paused by the seller');
    await ask(litres('3'), ahead(3));
    expect(await week()).toEqual([0, 0, 3, 1, 1]);
  });

  test('who resumes after the cut-off gets nothing tomorrow, and keeps their every other day', async () => {
    const { owner, ask, week, plan, orders } = await openRound({ everyOtherDayFrom: ahead(1) });
    expect(await week()).toEqual([1, 0, 1, 0, 1]);
    expect((await ask({ from: ahead(3), until: ahead(2) })).status).toBe(400);
    await ask({ from: ahead(1), until: '' });
    expect(await week()).toEqual([0, 0, 0, 0, 0]);
    setClock('19:00');
    await ask({ takeBack: (await plan()).changes[0].id });
    expect(await week()).toEqual([0, 0, 1, 0, 1]);
    for (const days of [1, 2, 3, 4]) await owner.call(standingOrderApi.makeRound, { day: ahead(days) });
    expect(await orders()).toMatchObject([{ standingDay: ahead(3), total: 50_00 }]);

    await owner.call(standingOrderApi.confirmRound, { day: ahead(3) });
    expect(textOf(await ask({ from: ahead(2) }))).toContain('already set aside');
  });
});

test('a gas customer sees their cylinders and books a refill with no typing', async () => {
  const { owner, customerId: id, addProduct, open, place, orders } = await openOutlet();
  const { id: containerId } = await owner.call(containerApi.createContainer, {
    name: '14 kg cylinder',
    deposit: 0,
  });
  const gas = await addProduct({
    name: 'LPG Refill',
    unit: 'cylinder',
    price: 900_00,
    gstRate: 0,
    containerId,
  });
  await owner.call(containerApi.setHolding, { id, containerId, count: 2 });
  const home = await open('');
  expect(textOf(home)).toMatch(/LPG Refill ₹900.*Book a refill.*14 kg cylinder 2/);
  const [, qty] = new RegExp(`name="qty-${gas.id}" value="(\\d+)"`).exec(home.html);
  await place(await open('/goods', { [`qty-${gas.id}`]: qty, go: 'review' }));
  expect(await orders()).toMatchObject([{ source: 'link', status: 'confirmed', total: 900_00 }]);
  expect(textOf(await open(''))).toMatch(/Yet to arrive ORD-0001/);
});
