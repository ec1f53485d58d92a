import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

test('part returns add up to the sale and never pass it', async () => {
  server.clock.set('2026-06-01T06:00:00Z');
  const { bill, tryToCredit, reread, balance } = await openBilling(server, { apps: ['gst_invoicing'] });
  const invoice = await bill([line({ qty: 3, unitPrice: 35_00, discount: 5_00, gstRate: 5 })]);
  const returnOne = async () => (await tryToCredit(invoice)).body;

  expect(await returnOne()).toMatchObject({ number: 'CN/26-27/0001', subtotal: 33_33, cgst: 83, sgst: 83 });
  expect(await returnOne()).toMatchObject({ number: 'CN/26-27/0002', subtotal: 33_34, cgst: 84, sgst: 84 });
  expect(await returnOne()).toMatchObject({ number: 'CN/26-27/0003', subtotal: 33_33, cgst: 83, sgst: 83 });
  expect(await tryToCredit(invoice)).toMatchObject(refused(409, 'more_than_left'));
  expect(await reread(invoice)).toMatchObject({
    status: 'paid',
    credited: 105_00,
    lines: [{ creditedQty: 3 }],
  });
  expect(await balance()).toBe(0);
});

test('notes issued at once credit each unit once, and the round-off with them', async () => {
  const { bill, tryToCredit, balance } = await openBilling(server);
  const invoice = await bill([line({ qty: 3, unitPrice: 10_10, gstRate: 5 })]);
  const replies = await times(10, () => tryToCredit(invoice));
  expect(invoice.total).toBe(32_00);
  expect(replies.flatMap(({ body }) => body.total ?? []).sort()).toEqual([10_00, 11_00, 11_00]);
  expect(await balance()).toBe(0);
});

test("a note is refused for a line named past its quantity, half a piece, or another invoice's line", async () => {
  const { owner, bill, tryToCredit } = await openBilling(server);
  const [invoice, other] = [await bill(), await bill()];
  const once = { invoiceLineId: invoice.lines[0].id, qty: 1 };
  expect(
    await owner.attempt(creditNoteApi.createCreditNote, {
      invoiceId: invoice.id,
      reason: 'Twice',
      lines: [once, once],
    }),
  ).toMatchObject(refused(409, 'more_than_left'));
  expect(await tryToCredit(invoice, 0.5)).toMatchObject(refused(400, 'whole_quantity_needed'));
  expect(await tryToCredit({ ...invoice, lines: other.lines })).toMatchObject(refused(404, 'not_found'));
});

test('what was paid beyond the new total becomes an advance', async () => {
  const { bill, pay, tryToCredit, reread, balance } = await openBilling(server);
  const invoice = await bill([line({ qty: 2 })]);
  await pay(200_00);
  await tryToCredit(invoice);
  expect(await reread(invoice)).toMatchObject({ status: 'paid', paid: 118_00, credited: 118_00 });
  expect(await balance()).toBe(-82_00);
  expect((await bill()).paid).toBe(82_00);
});

test('an invoice is cancelled or credited, never both', async () => {
  const { owner, bill, tryToCredit } = await openBilling(server);
  const cancel = ({ id }) => owner.attempt(invoiceApi.cancelInvoice, { id, reason: 'Mistake' });
  const [credited, cancelled] = [await bill(), await bill()];
  await tryToCredit(credited);
  await cancel(cancelled);
  expect(await cancel(credited)).toMatchObject(refused(409, 'invoice_has_credit_note'));
  expect(await tryToCredit(cancelled)).toMatchObject(refused(409, 'invoice_cancelled'));
});

test('an invoice in a filed month leaves the "cancel or credit" list only by being credited', async () => {
  server.clock.set('2026-06-30T18:29:00Z');
  const { owner, order, addProduct, bill, tryToCredit, numbersIn } = await openBilling(server);
  const cancel = ({ id }) => owner.attempt(invoiceApi.cancelInvoice, { id, reason: 'Order cancelled' });
  const june = { month: '2026-06' };
  const placed = await order([{ productId: (await addProduct()).id, qty: 2 }]);
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: placed.id });
  const another = await bill();
  expect(await owner.attempt(filedMonthApi.markMonthFiled, june)).toMatchObject(
    refused(409, 'month_not_over'),
  );

  server.clock.set('2026-06-30T18:30:00Z');
  await owner.call(filedMonthApi.markMonthFiled, june);
  await owner.call(orderApi.cancelOrder, placed);
  expect(await cancel(invoice)).toMatchObject(refused(409, 'month_filed'));
  expect((await tryToCredit(invoice)).body.issuedOn).toBe('2026-07-01');
  expect(await numbersIn({ status: 'cancel_or_credit' })).toEqual([invoice.number]);
  await tryToCredit(invoice);
  expect(await numbersIn({ status: 'cancel_or_credit' })).toEqual([]);

  await owner.call(filedMonthApi.reopenMonth, june);
  expect((await cancel(another)).status).toBe(200);
});
