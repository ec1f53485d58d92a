import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { documentApi } from '@pedhi/core/api/office/documents';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { dayByDay } from '@pedhi/core/rules/billing';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { expect, test } from 'vitest';
import { openDepot } from '../../../test/support/deliveries.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

async function deliverOn(depot, day, order, collected = 0) {
  server.clock.set(startOfDay(day));
  const delivery = await depot.schedule({ scheduledFor: day, ...order });
  await depot.driver.call(deliveryApi.deliver, { id: delivery.id, collected });
  return depot.orderOf(delivery);
}

test('many orders are invoiced at once, oldest first, and those that cannot be are named', async () => {
  const { owner, takeOrder } = await openDepot(server);
  const orders = [];
  for (let count = 0; count < 5; count++) orders.push(await takeOrder());
  const [cancelled, invoiced, ...others] = orders;
  await owner.call(orderApi.cancelOrder, cancelled);
  await owner.call(invoiceApi.createInvoice, { orderId: invoiced.id });

  const orderIds = orders.map(({ id }) => id).reverse();
  expect(await owner.call(invoiceRunApi.invoiceEachOrder, { orderIds })).toMatchObject({
    done: others.map(({ id }) => id),
    refused: [{ name: cancelled.number }, { message: `Order ${invoiced.number} already has an invoice.` }],
  });
  expect((await owner.call(invoiceApi.listInvoices, {})).items[0].number).toMatch(/\/0004$/);
});

test('a customer is listed to invoice for just as long as a delivery of the period has no live invoice', async () => {
  server.clock.set('2026-05-31T06:00:00Z');
  const depot = await openDepot(server);
  const { owner } = depot;
  const unbilled = async (from = '2026-06-01') =>
    (await owner.call(invoiceRunApi.listUnbilledCustomers, { from, to: '2026-06-30' })).items.map(
      ({ orderCount }) => orderCount,
    );
  const bill = ({ id }) => owner.call(invoiceApi.createInvoice, { orderId: id });
  await depot.takeOrder();
  expect(await unbilled()).toEqual([]);
  const [first, second] = [await deliverOn(depot, '2026-06-01'), await deliverOn(depot, '2026-06-02')];
  expect([await unbilled(), await unbilled('2026-06-03')]).toEqual([[2], []]);
  await bill(first);
  expect(await unbilled()).toEqual([1]);
  const { id } = await bill(second);
  expect(await unbilled()).toEqual([]);
  await owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong GSTIN' });
  expect(await unbilled()).toEqual([1]);
});

test('a period invoice bills each delivery of its days once, at what was asked at the door', async () => {
  server.clock.set('2026-05-31T06:00:00Z');
  const depot = await openDepot(server);
  const { owner, customer, addProduct } = depot;
  const milk = await addProduct({ name: 'Toned Milk', hsn: '0401', unit: 'litre', price: 27_00, gstRate: 0 });
  const curd = await addProduct({ name: 'Curd', hsn: '0403', price: 10_10, gstRate: 5 });
  const lines = [
    { productId: milk.id, qty: 1.5 },
    { productId: curd.id, qty: 1 },
  ];
  const period = { customerId: customer.id, from: '2026-06-01', to: '2026-06-07' };

  await deliverOn(depot, '2026-05-31', { lines });
  const delivered = [await deliverOn(depot, period.from, { lines, billDiscount: 3_00 }, 48_00)];
  for (let day = 1; day < 7; day++)
    delivered.push(await deliverOn(depot, addDays(period.from, day), { lines }));
  await depot.takeOrder({ lines });
  await deliverOn(depot, '2026-06-08', { lines });
  const asked = delivered.map(({ total, roundOff }) => total - roundOff);
  const askedInAll = sumBy(asked, (amount) => amount);
  expect((await owner.call(invoiceRunApi.listUnbilledCustomers, period)).items).toEqual([
    { id: customer.id, name: customer.name, orderCount: 7, ordered: askedInAll },
  ]);

  const replies = await times(3, () => owner.attempt(invoiceRunApi.createPeriodInvoice, period));
  const [{ body: invoice }, ...repeats] = replies.toSorted((a, b) => a.status - b.status);
  expect(repeats).toMatchObject(Array(2).fill(refused(409, 'nothing_to_invoice')));
  expect(invoice).toMatchObject({ orderId: null, paid: 48_00, total: Math.round(askedInAll / 100) * 100 });
  expect(dayByDay(invoice).map(({ amount }) => amount)).toEqual(asked);
  expect([0, 1]).toContain(invoice.cgst - invoice.sgst);

  const { content } = await owner.call(documentApi.printInvoice, { id: invoice.id });
  expect(content.match(/>Toned Milk</g)).toHaveLength(1);
  expect(content).toContain('10.5 litres');
  expect(content).toContain('Sun, 7 Jun 2026');

  await owner.call(invoiceApi.cancelInvoice, { id: invoice.id, reason: 'Wrong days' });
  expect((await owner.call(invoiceRunApi.previewPeriodInvoice, period)).total).toBe(invoice.total);
});

test('many customers get their period invoices at once', async () => {
  server.clock.set('2026-06-01T06:00:00Z');
  const depot = await openDepot(server);
  const idle = await depot.addCustomer({ name: 'Closed For Summer' });
  const stranger = await (await server.openBusiness()).addCustomer();
  await deliverOn(depot, '2026-06-02');
  await deliverOn(depot, '2026-06-03');
  const run = (customerIds) =>
    depot.owner.attempt(invoiceRunApi.invoiceEachCustomer, {
      from: '2026-06-01',
      to: '2026-06-30',
      customerIds,
    });

  expect(await run([depot.customer.id, stranger.id])).toMatchObject(refused(404, 'not_found'));
  expect((await run([depot.customer.id, idle.id])).body).toMatchObject({
    done: [depot.customer.id],
    refused: [{ name: 'Closed For Summer' }],
  });
  expect((await depot.owner.call(invoiceApi.listInvoices, {})).items).toMatchObject([{ total: 472_00 }]);
});
