import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openStore } from '../../../test/support/store.ts';
import { cancelUnpaidOrders } from '../../src/features/store/checkout/jobs.ts';
import { testServer, times } from '../support/server.ts';

const server = testServer();

async function storeWithOrders() {
  const start = server.clock.now();
  server.clock.set(start);
  const store = await openStore(server);
  await store.owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
  const product = await store.list({ price: 500_00, priceIncludesTax: true });
  async function after(minutes) {
    server.clock.set(addMinutes(start, minutes));
    await times(2, () => cancelUnpaidOrders.run(server.services, {}));
  }
  return { store, product, after, order: (payBy) => store.sell([[product]], { payBy }) };
}

async function payOnGateway(order, form) {
  const [, link] = /href="([^"]+)" rel="noreferrer">Pay by card/.exec(await order.page());
  return order.shopper.open(link, form);
}

test('a UPI order shows a QR code for its total, and is pending until the money is seen', async () => {
  const { store, order } = await storeWithOrders();
  const placed = await order('upi');
  expect(await placed.page()).toMatch(/UPI QR code for ₹500.*upi:\/\/pay\?pa=asha@example[^"]*am=500\.00/);
  const [payment] = await store.payments();
  expect(payment).toMatchObject({ method: 'upi', status: 'pending', amount: 500_00 });

  await store.owner.call(paymentApi.settlePayment, { id: payment.id });
  expect(await placed.page()).toContain('Paid. Thank you!');
  expect(await store.invoice(placed)).toMatchObject({ status: 'paid' });
});

test('a declined card can be tried again, and the shopper comes back to a paid order even if the notice is lost', async () => {
  const { store, order } = await storeWithOrders();
  const placed = await order('card');
  expect((await payOnGateway(placed, { outcome: 'declined' })).html).toContain('did not go through');
  await times(3, () => placed.shopper.open(`${placed.link}/pay`, {}));
  const back = await payOnGateway(placed, { outcome: 'paid', loseNotice: 'on' });
  expect(back).toMatchObject({ url: placed.link, html: expect.stringContaining('Paid. Thank you!') });
  expect(await store.payments()).toMatchObject([{ status: 'captured' }, { status: 'failed' }]);
});

test('an order that is neither paid nor packed is cancelled after 30 minutes by card and 48 hours by UPI', async () => {
  const { store, product, order, after } = await storeWithOrders();
  const orders = [];
  for (const payBy of ['card', 'upi', 'cod', 'card', 'card']) orders.push(await order(payBy));
  await store.owner.call(shipmentApi.packShipment, { orderId: orders[3].id });
  await payOnGateway(orders[4], { outcome: 'paid' });
  const cancelled = async () =>
    (await Promise.all(orders.map(store.statusOf))).map((status) => status === 'cancelled');

  await after(29);
  expect(await cancelled()).not.toContain(true);
  for (const minutes of [30, 48 * 60 - 1]) {
    await after(minutes);
    expect(await cancelled()).toEqual([true, false, false, false, false]);
  }
  await after(48 * 60);
  expect(await cancelled()).toEqual([true, true, false, false, false]);
  expect(await store.stockOf(product)).toBe(97);
  expect(await orders[0].page()).toContain('did not reach the store in time');
});

test('UPI money that comes after its order timed out is an advance flagged for refund', async () => {
  const { store, order, after } = await storeWithOrders();
  const placed = await order('upi');
  await after(48 * 60);
  await store.owner.call(paymentApi.settlePayment, { id: (await store.payments())[0].id });
  expect(await store.payments()).toMatchObject([{ status: 'captured', refundDue: true }]);
  expect(await placed.page()).toContain('a refund of ₹500');
});

test('money recorded for the shopper without naming the order still pays it', async () => {
  const { store, order, after } = await storeWithOrders();
  const placed = await order('upi');
  await store.owner.call(paymentApi.createPayment, {
    customerId: placed.customerId,
    amount: 500_00,
    method: 'bank',
  });
  await after(48 * 60);
  expect(await store.statusOf(placed)).toBe('confirmed');
  expect(await placed.page()).toContain('Paid. Thank you!');
});

test("a shopper's money for another bill goes to that bill, not to their order", async () => {
  const { store, order } = await storeWithOrders();
  const { customerId } = await order('cod');
  const { id } = await store.owner.call(invoiceApi.createInvoice, {
    customerId,
    lines: [{ description: 'Gift wrap', hsn: '4819', unit: 'pcs', qty: 1, unitPrice: 100_00, gstRate: 18 }],
  });
  for (const invoiceId of [id, null])
    await store.owner.call(paymentApi.createPayment, { customerId, invoiceId, amount: 59_00, method: 'upi' });
  expect(await store.owner.call(invoiceApi.getInvoice, { id })).toMatchObject({ status: 'paid' });
  expect(await store.payments()).toMatchObject([{ orderId: null }, { orderId: null }]);
});
