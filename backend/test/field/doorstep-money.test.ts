import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { expect, test } from 'vitest';
import { openDepot, today } from '../../../test/support/deliveries.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

test('an advance lowers the amount due, and is counted once across unbilled deliveries', async () => {
  const { owner, driver, customer, schedule } = await openDepot(server);
  await owner.call(paymentApi.createPayment, { customerId: customer.id, amount: 300_00, method: 'upi' });
  const [first, second] = [await schedule(), await schedule(), await schedule()];
  const dues = async () =>
    (await driver.call(deliveryApi.listDeliveries, { date: today() })).items.map((stop) => stop.amountDue);
  expect(await dues()).toEqual([0, 172_00, 236_00]);

  await driver.call(deliveryApi.deliver, { id: first.id, collected: 0 });
  await driver.call(deliveryApi.deliver, { id: second.id, collected: 172_00 });
  expect(await dues()).toEqual([0, 0, 236_00]);

  for (const { orderId } of [first, second])
    expect((await owner.call(invoiceApi.createInvoice, { orderId })).status).toBe('paid');
  expect(await dues()).toEqual([0, 0, 236_00]);
});

test.each([
  ['not yet billed', undefined],
  ['billed', 0],
  ['billed and partly paid', 200_00],
])('money beyond what is due on an order that is %s pays earlier dues', async (_name, prepaid) => {
  const { owner, driver, customer, takeOrder, schedule, balance } = await openDepot(server);
  const bill = (orderId) => owner.call(invoiceApi.createInvoice, { orderId });
  const old = await bill((await takeOrder()).id);
  const { id, orderId } = await schedule();
  const own = prepaid === undefined ? undefined : await bill(orderId);
  if (prepaid)
    await owner.call(paymentApi.createPayment, {
      customerId: customer.id,
      invoiceId: own.id,
      amount: prepaid,
      method: 'upi',
    });

  const { amountDue, earlierDues } = await driver.call(deliveryApi.getDelivery, { id });
  expect([amountDue, earlierDues]).toEqual([236_00 - (prepaid ?? 0), 236_00]);
  expect(await driver.call(deliveryApi.deliver, { id, collected: amountDue + 100_00 })).toMatchObject({
    amountDue: 0,
    earlierDues: 136_00,
  });
  expect((await owner.call(invoiceApi.getInvoice, { id: old.id })).paid).toBe(100_00);
  expect((await owner.call(invoiceApi.getInvoice, { id: (own ?? (await bill(orderId))).id })).status).toBe(
    'paid',
  );
  expect(await balance()).toBe(136_00);
});

test('earlier dues paid at the door are settled at approval when billed goods were turned away', async () => {
  const { owner, driver, takeOrder, schedule, payments } = await openDepot(server);
  const bill = (orderId) => owner.call(invoiceApi.createInvoice, { orderId });
  await bill((await takeOrder()).id);
  const { id, orderId } = await schedule();
  await bill(orderId);

  await driver.call(deliveryApi.deliver, { id, collected: 354_00, refused: [{ position: 0, qty: 1 }] });
  await owner.call(deliveryApi.approveDelivery, { id });
  expect((await owner.call(invoiceApi.listInvoices, {})).items).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
  ]);
  expect(await payments()).toMatchObject([{ unallocated: 0 }]);
});

test.each(['billed', 'not yet billed'])(
  'a reversed door payment is due again on an order that is %s',
  async (state) => {
    const { owner, driver, schedule, payments } = await openDepot(server);
    const { id, orderId } = await schedule();
    if (state === 'billed') await owner.call(invoiceApi.createInvoice, { orderId });
    await driver.call(deliveryApi.deliver, { id, collected: 236_00 });
    await owner.call(paymentApi.reversePayment, { id: (await payments())[0].id, reason: 'Never paid' });

    const dueAgain = { collected: 0, method: null, reversed: 236_00, amountDue: 236_00 };
    expect(await driver.call(deliveryApi.getDelivery, { id })).toMatchObject({ ...dueAgain, earlierDues: 0 });
    expect((await owner.call(deliveryApi.listDeliveries, { status: 'delivered' })).items).toMatchObject([
      dueAgain,
    ]);
  },
);
