import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { returnApi } from '@pedhi/core/api/store/returns';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { hiddenFields } from '../../../dev/demo/shopper.ts';
import { openStore } from '../../../test/support/store.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

/** Three soaps at ₹118 each, paid for by UPI and delivered. */
async function deliveredOrder({ openingStock = 10, settings = {} } = {}) {
  const store = await openStore(server, settings);
  const { owner } = store;
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
  const product = await store.list({ openingStock });
  const order = await store.sell([[product, 3]], { payBy: 'upi' });
  await owner.call(paymentApi.settlePayment, { id: (await store.payments())[0].id });
  await store.deliver(order);

  const ask = (type, qty, orderId = order.id) =>
    owner.attempt(returnApi.requestReturn, {
      orderId,
      type,
      reason: 'Cracked',
      lines: [{ position: 0, qty }],
    });
  const approve = ({ body: { id } }, damagedQty = 0) =>
    owner.call(returnApi.approveReturn, { id, damaged: [{ position: 0, qty: damagedQty }] });
  return { store, owner, product, order, ask, approve };
}

test('a request at the end of day 7 is taken, and one on day 8 is refused', async () => {
  const now = server.clock.now();
  server.clock.set(now);
  const { owner, order, ask } = await deliveredOrder();
  const dayEight = startOfDay(addDays(dayOf(now), 8));
  const address = `${order.link}/return`;
  const [first, second] = await times(2, async () => ({
    ...hiddenFields(await order.shopper.open(address)),
    'qty-0': '1',
    type: 'return',
    reason: 'Too strong',
  }));

  server.clock.set(addMinutes(dayEight, -1));
  for (const page of await times(2, () => order.shopper.open(address, first)))
    expect(page.html).toContain('Requested');

  server.clock.set(dayEight);
  expect(await order.shopper.open(address, second)).toMatchObject({
    status: 409,
    html: expect.stringContaining('The last day to return'),
  });
  expect(await ask('return', 1)).toMatchObject(refused(409, 'return_window_closed'));
  expect(await order.page()).toContain('The last day to return');
  expect(
    (await owner.call(returnApi.listReturns, { status: 'requested', q: order.number })).items,
  ).toHaveLength(1);
});

const listed = async (owner, status) =>
  (await owner.call(returnApi.listReturns, { status })).items.map(({ id }) => id);

test('accepting tells the shopper how to send the goods back, and restocks nothing until they come', async () => {
  const { store, owner, product, order, ask, approve } = await deliveredOrder();
  const asked = await ask('return', 1);
  const { id } = asked.body;
  expect(await listed(owner, 'to_decide')).toEqual([id]);
  const accept = () =>
    owner.attempt(returnApi.acceptReturn, { id, instructions: 'Post it to <12 Market Road>' });
  expect((await accept()).body).toMatchObject({ status: 'requested', creditNote: null });
  expect(await order.page()).toMatch(/Send the items back.*Post it to &lt;12 Market Road/s);
  expect(await store.stockOf(product)).toBe(7);
  expect([await listed(owner, 'to_decide'), await listed(owner, 'accepted')]).toEqual([[], [id]]);

  await approve(asked);
  expect(await store.stockOf(product)).toBe(8);
  expect(await order.page()).not.toContain('Send the items back');
  expect(await listed(owner, 'accepted')).toEqual([]);
  expect(await accept()).toMatchObject(refused(409, 'return_already_decided'));
});

test("a cancelled replacement waits on the manager's list, and the shopper is told of the credit", async () => {
  const { owner, order, ask, approve } = await deliveredOrder();
  const { id, replacement } = await approve(await ask('exchange', 1));
  expect(await listed(owner, 'to_decide')).toEqual([]);
  await owner.call(orderApi.cancelOrder, { id: replacement.id });
  expect(await listed(owner, 'to_decide')).toEqual([id]);
  expect(await order.page()).toContain('will credit you');
  await owner.call(returnApi.creditExchange, { id });
  expect(await listed(owner, 'to_decide')).toEqual([]);
  expect(await order.page()).toContain('has credited you');
});

test('nothing is taken back before delivery, or by a store that takes no returns', async () => {
  const { store, product, ask } = await deliveredOrder({ settings: { returnWindowDays: 0 } });
  expect(await ask('return', 1)).toMatchObject(refused(409, 'returns_not_taken'));
  expect(await ask('return', 1, (await store.sell([[product]])).id)).toMatchObject(
    refused(409, 'not_delivered'),
  );
});

test('live requests together never pass what was delivered, and a rejected one frees its share', async () => {
  const { owner, order, ask } = await deliveredOrder();
  expect(await ask('return', 4)).toMatchObject(refused(409, 'more_than_returnable'));
  expect(await ask('return', 0.5)).toMatchObject(refused(400, 'whole_quantity_needed'));
  const taken = (await times(8, () => ask('exchange', 1))).filter(({ status }) => status === 201);
  expect(taken).toHaveLength(3);

  await owner.call(returnApi.rejectReturn, { id: taken[0].body.id, reason: 'Half used' });
  expect(await order.page()).toContain('Half used');
  expect((await ask('return', 1)).status).toBe(201);
});

test('approving a return restocks, writes off the damaged and issues one credit note', async () => {
  const { store, owner, product, order, ask, approve } = await deliveredOrder();
  await store.invoice(order);
  const request = await ask('return', 2);
  await expect(approve(request, 3)).rejects.toThrow('more_damaged_than_returned');
  const approvals = await Promise.allSettled([approve(request, 1), approve(request, 1)]);
  const [{ value: approved }, ...twice] = approvals.filter(({ value }) => value);

  expect(twice).toEqual([]);
  expect(approved).toMatchObject({ status: 'completed', creditNote: { total: 236_00 }, refundDue: 236_00 });
  expect(await store.stockOf(product)).toBe(8);
  expect(await store.statusOf(order)).toBe('delivered');
  expect(await order.page()).toContain('a refund of ₹236');
  expect((await order.shopper.open(`${order.link}/credit-note/${approved.creditNote.id}`)).html).toContain(
    approved.creditNote.number,
  );

  await approve(await ask('return', 1));
  expect(await store.statusOf(order)).toBe('returned');
  expect(await owner.call(customerApi.getCustomer, { id: order.customerId })).toMatchObject({
    balance: -354_00,
  });
});

test('goods returned before invoicing are never billed, and their money is freed', async () => {
  const { store, owner, order, ask, approve } = await deliveredOrder();
  const approved = await approve(await ask('return', 1));
  expect(approved).toMatchObject({ creditNote: null, orderToInvoice: order.id });
  expect(await order.page()).toContain('a refund of ₹118');
  expect(await store.invoice(order)).toMatchObject({ total: 236_00, status: 'paid' });
  expect(await owner.call(returnApi.getReturn, { id: approved.id })).toMatchObject({ refundDue: 118_00 });

  const whole = await deliveredOrder();
  expect(await whole.approve(await whole.ask('return', 3))).toMatchObject({
    orderToInvoice: null,
    refundDue: 354_00,
  });
});

test.each(['before the invoice', 'against the invoice', 'against the customer', 'after the return'])(
  "a carrier's cash recorded %s pays the order, and what a return frees of it is flagged for refund",
  async (when) => {
    const store = await openStore(server);
    const { owner } = store;
    const order = await store.sell([[await store.list(), 3]], { payBy: 'cod' });
    await store.deliver(order);
    const remit = (invoiceId) =>
      owner.call(paymentApi.createPayment, {
        customerId: order.customerId,
        invoiceId,
        amount: 354_00,
        method: 'bank',
      });

    if (when === 'before the invoice') await remit();
    const invoice = await store.invoice(order);
    if (when === 'against the invoice') await remit(invoice.id);
    if (when === 'against the customer') await remit();
    const request = await owner.call(returnApi.requestReturn, {
      orderId: order.id,
      type: 'return',
      reason: 'Cracked',
      lines: [{ position: 0, qty: 1 }],
    });
    await owner.call(returnApi.approveReturn, { id: request.id });
    if (when === 'after the return') await remit(invoice.id);

    expect(await owner.call(invoiceApi.getInvoice, { id: invoice.id })).toMatchObject({
      status: 'paid',
      paid: 236_00,
    });
    expect((await owner.call(paymentApi.listPayments, { status: 'refund_due' })).items).toMatchObject([
      { orderId: order.id, unallocated: 118_00 },
    ]);
  },
);

test('an exchange makes a zero-price order with no invoice, and is completed when that is delivered', async () => {
  const { store, owner, product, order, ask, approve } = await deliveredOrder();
  const { id, status, replacement } = await approve(await ask('exchange', 3), 1);
  expect(status).toBe('approved');
  expect(await owner.call(orderApi.getOrder, { id: replacement.id })).toMatchObject({
    status: 'confirmed',
    total: 0,
    lines: [{ productId: product.id, qty: 3, unitPrice: 0 }],
  });
  expect(await store.stockOf(product)).toBe(6);
  expect((await owner.attempt(invoiceApi.createInvoice, { orderId: replacement.id })).status).toBe(409);
  expect(await store.invoice(order)).toMatchObject({ total: 354_00 });

  await store.deliver(replacement);
  expect(await owner.call(returnApi.getReturn, { id })).toMatchObject({
    status: 'completed',
    creditNote: null,
  });
});

test("a replacement can go by the business's own staff, and returning it credits the first invoice", async () => {
  const { store, owner, order, ask, approve } = await deliveredOrder();
  await store.invoice(order);
  const { id, replacement } = await approve(await ask('exchange', 1));
  const delivery = await owner.call(deliveryApi.createDelivery, {
    orderId: replacement.id,
    assignedTo: owner.user.id,
    scheduledFor: dayOf(server.clock.now()),
  });
  await owner.call(deliveryApi.deliver, { id: delivery.id, collected: 0 });
  expect(await owner.call(returnApi.getReturn, { id })).toMatchObject({ status: 'completed' });

  expect(await approve(await ask('return', 1, replacement.id))).toMatchObject({
    creditNote: { total: 118_00 },
  });
  expect(await ask('return', 3)).toMatchObject(refused(409, 'more_than_returnable'));
});

test('a replacement that is short of stock is a draft, and can be cancelled and credited instead', async () => {
  const { store, owner, product, order, ask, approve } = await deliveredOrder({ openingStock: 3 });
  await store.invoice(order);
  const { id, replacement } = await approve(await ask('exchange', 1), 1);
  expect(replacement.status).toBe('draft');
  expect(await owner.attempt(returnApi.creditExchange, { id })).toMatchObject(
    refused(409, 'replacement_not_cancelled'),
  );

  await owner.call(orderApi.cancelOrder, { id: replacement.id });
  expect(await owner.call(returnApi.creditExchange, { id })).toMatchObject({
    type: 'return',
    status: 'completed',
    creditNote: { total: 118_00 },
  });
  expect(await store.stockOf(product)).toBe(0);
});

async function replacementAtTheDoor(report) {
  const sold = await deliveredOrder();
  const { store, owner, order, ask, approve } = sold;
  const invoice = await store.invoice(order);
  const { replacement } = await approve(await ask('exchange', 2));
  const { id } = await owner.call(deliveryApi.createDelivery, {
    orderId: replacement.id,
    assignedTo: owner.user.id,
    scheduledFor: dayOf(server.clock.now()),
  });
  await owner.call(deliveryApi.deliver, { id, collected: 0, ...report });
  await owner.call(deliveryApi.approveDelivery, { id });
  return { ...sold, invoice: await owner.call(invoiceApi.getInvoice, { id: invoice.id }) };
}

test('what is turned away of a replacement is restocked, and credited on the invoice that charged for it', async () => {
  const { store, product, invoice } = await replacementAtTheDoor({ refused: [{ position: 0, qty: 1 }] });
  expect([await store.stockOf(product), invoice.credited]).toEqual([8, 118_00]);
  expect(await store.payments()).toMatchObject([{ unallocated: 118_00, refundDue: true }]);
});

test('money taken with a replacement is not held for an invoice that will never come', async () => {
  const { store } = await replacementAtTheDoor({ collected: 50_00 });
  expect((await store.payments())[0]).toMatchObject({ unallocated: 50_00, held: false });
});

test('a cancelled replacement that was credited instead cannot be accepted as delivered', async () => {
  const { store, owner, order, ask, approve } = await deliveredOrder();
  await store.invoice(order);
  const driver = await store.join('delivery');
  const { id: requestId, replacement } = await approve(await ask('exchange', 1));
  const { id } = await owner.call(deliveryApi.createDelivery, {
    orderId: replacement.id,
    assignedTo: driver.user.id,
    scheduledFor: dayOf(server.clock.now()),
  });
  await owner.call(orderApi.cancelOrder, { id: replacement.id });
  await owner.call(returnApi.creditExchange, { id: requestId });
  await driver.call(deliveryApi.deliver, { id, collected: 0 });
  const [{ id: reportId }] = await server.sql('select id from late_reports where delivery_id = $1', [id]);
  expect(
    await owner.attempt(deliveryApi.decideLateReport, { id, reportId, decision: 'accepted' }),
  ).toMatchObject(refused(409, 'replacement_credited'));
});
