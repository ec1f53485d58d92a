import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { homeApi } from '@pedhi/core/api/office/home';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { testServer } from '../support/server.ts';

const server = testServer();
const figuresFor = async (person) => (await person.call(homeApi.getHome, {})).figures;

/** Each order is for ₹236. */
async function openShop() {
  const business = await server.openBusiness();
  const [product, customer] = [
    await business.addProduct({ openingStock: 10, lowStockAt: 6 }),
    await business.addCustomer(),
  ];
  const draft = () =>
    business.owner.call(orderApi.createOrder, {
      customerId: customer.id,
      lines: [{ productId: product.id, qty: 2 }],
    });
  async function schedule(driver, scheduledFor) {
    const { id } = await business.owner.call(orderApi.confirmOrder, { id: (await draft()).id });
    return business.owner.call(deliveryApi.createDelivery, {
      orderId: id,
      assignedTo: driver.user.id,
      scheduledFor,
    });
  }
  return { ...business, draft, schedule };
}

test("the figures follow a day's trade, and today's start again at midnight in India", async () => {
  const today = dayOf(new Date());
  const midnight = startOfDay(addDays(today, 1));
  server.clock.set(addMinutes(midnight, -1));
  const { owner, join, draft, schedule } = await openShop();
  const driver = await join('delivery');
  await draft();
  await schedule(driver, addDays(today, 1));
  await schedule(owner, today);
  const { id, orderId } = await schedule(driver, today);
  expect(await figuresFor(driver)).toMatchObject({ deliveriesDue: { count: 1 } });

  await driver.call(deliveryApi.deliver, { id, collected: 100_00 });
  expect(await figuresFor(owner)).toMatchObject({
    leftWithoutInvoice: { count: 1 },
    deliveriesToApprove: { count: 1 },
  });
  await owner.call(invoiceApi.createInvoice, { orderId });
  expect(await figuresFor(owner)).toMatchObject({
    orderedToday: { count: 4, amount: 944_00 },
    billedToday: { count: 1, amount: 236_00 },
    collectedToday: { count: 1, amount: 100_00 },
    toCollect: { count: 1, amount: 136_00 },
    draftOrders: { count: 1 },
    scheduledOrders: { count: 2 },
    deliveriesDue: { count: 1 },
    unpaidInvoices: { count: 1 },
    overdueInvoices: { count: 0 },
    leftWithoutInvoice: { count: 0 },
    lowStock: { count: 1 },
  });
  expect(await figuresFor(driver)).toMatchObject({
    deliveriesDue: { count: 0 },
    collectedToday: { amount: 100_00 },
  });
  for (const outsider of [await join('salesperson'), (await server.openBusiness()).owner])
    expect(Object.values(await figuresFor(outsider)).filter(({ count }) => count > 0)).toEqual([]);

  server.clock.set(midnight);
  expect(await figuresFor(owner)).toMatchObject({
    orderedToday: { count: 0 },
    billedToday: { count: 0 },
    collectedToday: { count: 0 },
    deliveriesDue: { count: 2 },
  });
});

test('a role is sent only the figures it may see, of the apps that are installed', async () => {
  const { join } = await server.openBusiness();
  const namesFor = async (person) => Object.keys(await figuresFor(person)).join(' ');
  expect(await namesFor(await join('store_manager'))).not.toMatch(/collect|billed|invoice|payment/i);
  expect(await namesFor(await join('accountant'))).not.toMatch(/deliver|stock|return/i);
  expect(await namesFor(await join('salesperson'))).not.toMatch(/toCollect|billed|invoice|deliver|stock/i);
  expect(await namesFor(await join('delivery'))).not.toMatch(/toCollect|billed|invoice|order|stock|approve/i);
  expect(await namesFor((await server.openBusiness({ apps: ['gst_invoicing'] })).owner)).not.toMatch(
    /order|deliver|stock/i,
  );
  expect(await namesFor((await server.openBusiness({ apps: [] })).owner)).toBe('');
});

test('the first steps are those that the installed apps call for', async () => {
  const stepsOf = async ({ owner }) => (await owner.call(homeApi.getHome, {})).firstSteps;
  expect(await stepsOf(await openShop())).toEqual({
    product: true,
    customer: true,
    order: false,
    invoice: false,
  });
  expect(await stepsOf(await server.openBusiness({ apps: ['gst_invoicing'] }))).toEqual({
    customer: false,
    invoice: false,
  });
});

test('a count stops at its cap, and says so', async () => {
  const { id, owner } = await server.openBusiness();
  await server.sql(
    `insert into products (business_id, name, sku, hsn, unit, price, gst_rate)
     select $1, 'Soap ' || n, n, '3401', 'pcs', 100, 18 from generate_series(1, 1200) n`,
    [id],
  );
  expect((await figuresFor(owner)).lowStock).toMatchObject({ count: 999, more: true });
});

test('a money total is exact however many records it adds up', async () => {
  const { id, owner } = await server.openBusiness();
  await server.sql(
    `insert into customers (business_id, name, state_code, address, balance)
     select $1, 'Shop ' || n, '29', '', 100 from generate_series(1, 20500) n`,
    [id],
  );
  expect((await figuresFor(owner)).toCollect).toEqual({ count: 20_500, amount: 20_500_00, more: false });
});
