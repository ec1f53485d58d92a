import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { targetApi } from '@pedhi/core/api/office/targets';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { monthOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { today } from '../../../test/support/deliveries.ts';
import { openSeller } from '../../../test/support/selling.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

test('a target is met by invoiced sales and captured money, and a salesperson sees only their own', async () => {
  const { owner, customer, orderOf, salesperson } = await openSeller(server);
  const [seller, colleague] = [await salesperson(), await salesperson()];
  const target = { month: monthOf(today()), userId: seller.user.id, sales: 5000_00, collections: 3000_00 };
  await owner.call(targetApi.setTarget, target);
  const order = await seller.call(orderApi.createOrder, orderOf(10));
  await owner.call(invoiceApi.createInvoice, { orderId: order.id });
  await seller.call(paymentApi.createPayment, { customerId: customer.id, amount: 400_00, method: 'cash' });
  expect((await seller.call(targetApi.listTargets, {})).items).toMatchObject([
    { sales: 5000_00, sold: 1000_00, collected: 400_00 },
  ]);
  expect((await colleague.call(targetApi.listTargets, {})).items).toEqual([]);
  expect((await owner.call(targetApi.listTargets, { everyone: true })).items).toHaveLength(2);
});

test('a sale counts for its salesperson in the month of its invoice, whenever the order was taken', async () => {
  const { id, owner, orderOf, salesperson } = await openSeller(server);
  const seller = await salesperson();
  const orders = [
    await seller.call(orderApi.createOrder, orderOf(1)),
    await seller.call(orderApi.createOrder, orderOf(2)),
    await owner.call(orderApi.createOrder, { ...orderOf(4), confirm: true }),
  ];
  await server.sql(
    `update orders set created_at = now() - interval '40 days' where business_id = $1 and id <> $2`,
    [id, orders[0].id],
  );
  for (const order of orders) await owner.call(invoiceApi.createInvoice, { orderId: order.id });
  expect((await owner.call(targetApi.listTargets, { everyone: true })).items).toMatchObject([
    { sold: 300_00 },
  ]);
});

test("an invoice of several orders, and its notes, count for each order's salesperson", async () => {
  const { id, owner, customer, orderOf, salesperson } = await openSeller(server);
  const [seller, colleague] = [await salesperson(), await salesperson()];
  const take = async (person, qty) => (await person.call(orderApi.createOrder, orderOf(qty))).id;
  await take(seller, 1);
  await take(colleague, 2);
  await server.sql(`update orders set status = 'delivered', delivered_at = now() where business_id = $1`, [
    id,
  ]);
  const period = { customerId: customer.id, from: today(), to: today() };
  const { id: invoiceId, lines } = await owner.call(invoiceRunApi.createPeriodInvoice, period);
  const alone = await owner.call(invoiceApi.createInvoice, { orderId: await take(seller, 4) });
  const wrong = await owner.call(invoiceApi.createInvoice, { orderId: await take(seller, 8) });
  const reason = 'Agreed';
  await owner.call(invoiceApi.cancelInvoice, { id: wrong.id, reason });
  await owner.call(debitNoteApi.createDebitNote, {
    invoiceId: alone.id,
    reason,
    lines: [{ invoiceLineId: alone.lines[0].id, amount: 10_00 }],
  });
  await owner.call(creditNoteApi.createCreditNote, {
    invoiceId,
    reason,
    lines: [{ invoiceLineId: lines[1].id, qty: 1 }],
  });

  const { items } = await owner.call(targetApi.listTargets, { everyone: true });
  const sold = ({ user }) => items.find(({ userId }) => userId === user.id).sold;
  expect([sold(seller), sold(colleague)]).toEqual([510_00, 100_00]);
});
