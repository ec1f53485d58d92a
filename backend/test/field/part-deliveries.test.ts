import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { expect, test } from 'vitest';
import { openDepot, today } from '../../../test/support/deliveries.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const itemsOf = async (owner, endpoint) => (await owner.call(endpoint, {})).items;
const oneBack = [{ position: 0, qty: 1 }];

async function openInvoicingDepot() {
  const depot = await openDepot(server);
  await depot.owner.call(invoiceSettingsApi.updateInvoiceSettings, { invoiceOnDispatch: true });
  return depot;
}

test('goods billed as they left and then turned away are restocked and credited at approval, once', async () => {
  const { owner, driver, schedule, stock, balance } = await openInvoicingDepot();
  const { id } = await schedule();
  await driver.call(deliveryApi.startTrip, { ids: [id] });
  expect(await itemsOf(owner, invoiceApi.listInvoices)).toMatchObject([{ total: 236_00 }]);

  expect(await driver.call(deliveryApi.deliver, { id, collected: 118_00, refused: oneBack })).toMatchObject({
    refusedValue: 118_00,
    amountDue: 0,
    lines: [{ qty: 2, refusedQty: 1 }],
  });
  expect([await stock(), await balance()]).toEqual([98, 118_00]);

  await times(4, () => owner.call(deliveryApi.approveMany, { ids: [id] }));
  expect([await stock(), await balance()]).toEqual([99, 0]);
  expect(await itemsOf(owner, creditNoteApi.listCreditNotes)).toMatchObject([{ total: 118_00 }]);
  expect(await itemsOf(owner, invoiceApi.listInvoices)).toMatchObject([{ status: 'paid' }]);
});

test('delivered without a start, the invoice bills what was accepted, which is what the driver was told to collect', async () => {
  const { owner, driver, product, schedule } = await openInvoicingDepot();
  const { id } = await schedule({
    lines: [{ productId: product.id, qty: 7, discount: 33_33 }],
    billDiscount: 10_00,
  });
  const { amountDue } = await driver.call(deliveryApi.deliver, { id, collected: 0, refused: oneBack });
  await owner.call(deliveryApi.approveDelivery, { id });
  expect(amountDue).toBe(664_00);
  expect(await itemsOf(owner, invoiceApi.listInvoices)).toMatchObject([{ total: amountDue }]);
  expect(await itemsOf(owner, creditNoteApi.listCreditNotes)).toEqual([]);
});

test('a second try of an order that was invoiced as it left gets no second invoice', async () => {
  const { owner, driver, schedule } = await openInvoicingDepot();
  const { id, orderId, assignedTo, scheduledFor } = await schedule();
  await driver.call(deliveryApi.startDelivery, { id });
  await driver.call(deliveryApi.failDelivery, { id, reason: 'Shut' });
  const again = await owner.call(deliveryApi.createDelivery, { orderId, assignedTo, scheduledFor });
  await driver.call(deliveryApi.deliver, { id: again.id, collected: 236_00 });
  expect(await itemsOf(owner, invoiceApi.listInvoices)).toMatchObject([{ status: 'paid' }]);
});

test('turning away everything, more than was ordered or half a piece is refused, and takes no money', async () => {
  const { driver, schedule, orderOf, payments } = await openDepot(server);
  const delivery = await schedule();
  const turnAway = (qty) =>
    driver.attempt(deliveryApi.deliver, {
      id: delivery.id,
      collected: 50_00,
      refused: [{ position: 0, qty }],
    });
  expect(await turnAway(2)).toMatchObject(refused(400, 'nothing_accepted'));
  expect(await turnAway(3)).toMatchObject(refused(409, 'more_than_kept'));
  expect(await turnAway(0.5)).toMatchObject(refused(400, 'whole_quantity_needed'));
  expect([(await orderOf(delivery)).status, await payments()]).toEqual(['scheduled', []]);
});

test.each([96, 97, 98])(
  'two refused pieces are in stock once, after a count of %i and approval',
  async (counted) => {
    const { owner, driver, product, schedule, stock } = await openDepot(server);
    const ids = [(await schedule()).id, (await schedule()).id];
    for (const id of ids) await driver.call(deliveryApi.deliver, { id, collected: 0, refused: oneBack });
    await owner.call(stockApi.countStock, { id: product.id, stock: counted, reason: 'Evening count' });
    for (const id of ids) await owner.call(deliveryApi.approveDelivery, { id });
    expect(await stock()).toBe(98);
  },
);

test("coming back lists a failed order once and until it is delivered, and a late report's refused goods", async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const back = async () => (await owner.call(deliveryApi.getLoadSheet, { date: today(), assignedTo })).back;
  const { id, orderId, assignedTo, scheduledFor } = await schedule();
  const again = (by) => owner.call(deliveryApi.createDelivery, { orderId, assignedTo: by, scheduledFor });
  await driver.call(deliveryApi.failDelivery, { id, reason: 'Shut' });
  await driver.call(deliveryApi.failDelivery, { id: (await again(assignedTo)).id, reason: 'Shut' });
  expect((await back()).undelivered).toMatchObject([{ qty: 2 }]);
  await owner.call(deliveryApi.deliver, { id: (await again(owner.user.id)).id, collected: 0 });
  expect((await back()).undelivered).toEqual([]);

  const cancelled = await schedule();
  await owner.call(orderApi.cancelOrder, { id: cancelled.orderId });
  await driver.call(deliveryApi.deliver, { id: cancelled.id, collected: 0, refused: oneBack });
  expect((await back()).notAccepted).toMatchObject([{ qty: 1 }]);
});
