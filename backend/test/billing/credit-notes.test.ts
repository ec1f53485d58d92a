import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { profitApi } from '@pedhi/core/api/office/profit';
import { reportApi } from '@pedhi/core/api/office/reports';
import { salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';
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

const july = { month: '2026-07' };
const hundredUnits = (fields) => [line({ qty: 100, unitPrice: 50_00, ...fields })];

async function openNotes(customerFields = { gstin: '29AABCR1718E1ZL' }) {
  server.clock.set('2026-07-10T06:00:00Z');
  const business = await openBilling(server, undefined, customerFields);
  const { owner } = business;
  const forAmount = (endpoint) => (invoice, amount, more) =>
    owner.attempt(endpoint, {
      invoiceId: invoice.id,
      reason: 'Rate difference',
      lines: [{ invoiceLineId: invoice.lines[0].id, amount }],
      ...more,
    });
  /** Sales before GST, as each report has them. */
  async function reported() {
    const profit = await owner.call(profitApi.getProfit, { from: '2026-07-01', to: '2026-07-31' });
    const { products, sellers } = await owner.call(salesSummaryApi.getSalesReport, july);
    return {
      gst: (await owner.call(reportApi.getGstReport, july)).rows.map(({ taxable }) => taxable),
      gstr3b: (await owner.call(reportApi.getGstr3b, july)).taxed.taxable,
      sales: [products, sellers].flat().map(({ sales }) => sales),
      profit: profit.sales,
    };
  }
  return {
    ...business,
    reported,
    takeOff: forAmount(creditNoteApi.createCreditNote),
    addOn: forAmount(debitNoteApi.createDebitNote),
    gstr1: () => owner.call(reportApi.getGstr1, july),
  };
}

const everywhere = (taxed, sold = taxed) => ({
  gst: [taxed],
  gstr3b: taxed,
  sales: [sold, sold],
  profit: sold,
});

test('a note for an amount lowers value and tax but no quantity, and the units then give what is left', async () => {
  const { bill, takeOff, tryToCredit, balance, gstr1, reported } = await openNotes();
  const invoice = await bill(hundredUnits());
  expect((await takeOff(invoice, 200_00)).body).toMatchObject({ number: 'CN/26-27/0001', total: 236_00 });
  expect(await gstr1()).toMatchObject({
    cdnr: [
      { nt: [{ ntty: 'C', val: 236, itms: [{ itm_det: { rt: 18, txval: 200, camt: 18, samt: 18 } }] }] },
    ],
    hsn: { hsn_b2b: [{ qty: 100, txval: 4800 }] },
  });
  expect(await reported()).toEqual(everywhere(4800_00));
  expect(await takeOff(invoice, 4800_01)).toMatchObject(refused(409, 'amount_more_than_left'));
  expect((await tryToCredit(invoice, 100)).body.total).toBe(5664_00);
  expect(await takeOff(invoice, 1)).toMatchObject(refused(409, 'amount_more_than_left'));
  expect(await balance()).toBe(0);
});

test('a note without GST lowers dues and sales, and is in no return', async () => {
  const { bill, takeOff, tryToCredit, balance, gstr1, reported } = await openNotes();
  const invoice = await bill(hundredUnits());
  const before = await gstr1();
  const goods = [{ invoiceLineId: invoice.lines[0].id, qty: 1 }];
  expect(await takeOff(invoice, 0, { withoutGst: true, lines: goods })).toMatchObject(
    refused(400, 'goods_need_gst'),
  );
  const { body } = await takeOff(invoice, 200_00, { withoutGst: true });
  expect(body).toMatchObject({ number: 'FCN/26-27/0001', taxTotal: 0, total: 200_00 });
  expect(await gstr1()).toEqual(before);
  expect(await reported()).toEqual(everywhere(5000_00, 4800_00));
  expect((await tryToCredit(invoice, 100)).body).toMatchObject({ number: 'CN/26-27/0001', total: 5700_00 });
  expect(await balance()).toBe(0);
});

test('a debit note is due like an invoice, is reported as a note, and can be cancelled', async () => {
  const { owner, customer, bill, addOn, pay, reread, balance, gstr1, reported } = await openNotes();
  const cancel = ({ id }) => owner.attempt(invoiceApi.cancelInvoice, { id, reason: 'Mistake' });
  const invoice = await bill(hundredUnits());
  await pay(6000_00);
  const { body: note } = await addOn(invoice, 200_00);
  expect(note).toMatchObject({ number: 'DN/26-27/0001', total: 236_00, paid: 100_00, status: 'partly_paid' });
  expect((await reread(invoice)).debitNotes).toMatchObject([{ id: note.id }]);
  expect(await gstr1()).toMatchObject({
    b2b: [{ inv: [{ inum: invoice.number }] }],
    cdnr: [{ nt: [{ ntty: 'D', nt_num: note.number, val: 236 }] }],
    hsn: { hsn_b2b: [{ qty: 100, txval: 5200 }] },
    doc_issue: { doc_det: [{ doc_num: 1 }, { doc_num: 4, docs: [{ from: note.number, totnum: 1 }] }] },
  });
  expect(await reported()).toEqual(everywhere(5200_00));
  const { ageing } = await owner.call(ledgerApi.getStanding, customer);
  expect(Object.values(ageing).filter(Boolean)).toEqual([136_00]);
  const { lines } = await owner.call(ledgerApi.getStatement, { id: customer.id });
  expect(lines.at(-1)).toMatchObject({ kind: 'debit_note', amount: 236_00, balance: 136_00 });

  expect(await addOn(note, 1_00)).toMatchObject(refused(409, 'is_a_debit_note'));
  expect(await cancel(invoice)).toMatchObject(refused(409, 'invoice_has_debit_note'));
  await cancel(note);
  expect(await balance()).toBe(-100_00);
  expect(await reported()).toEqual(everywhere(5000_00));
  expect((await bill()).number).toBe('INV/26-27/0002');
});

test('notes to a consumer follow their invoice into cdnur or b2cs', async () => {
  const { bill, addOn, takeOff, gstr1 } = await openNotes({ gstin: null, stateCode: '27' });
  const [large, small] = [await bill(hundredUnits({ unitPrice: 1000_00 })), await bill(hundredUnits())];
  await takeOff((await addOn(large, 300_00)).body, 100_00);
  await addOn(small, 200_00);
  expect(await gstr1()).toMatchObject({
    b2cl: [{ inv: [{ inum: large.number }] }],
    cdnur: [
      { ntty: 'C', val: 118 },
      { ntty: 'D', val: 354 },
    ],
    b2cs: [{ txval: 5200, iamt: 936 }],
  });
});

test("notes for amounts move no stock and leave a sale's cost alone", async () => {
  const { owner, order, addProduct, addOn, takeOff } = await openNotes();
  const placed = await order([{ productId: (await addProduct()).id, qty: 2 }]);
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: placed.id });
  const profit = () => owner.call(profitApi.getProfit, { from: '2026-07-01', to: '2026-07-31' });
  const before = await profit();
  await addOn(invoice, 30_00);
  await takeOff(invoice, 10_00);
  expect(await profit()).toMatchObject({
    sales: before.sales + 20_00,
    costOfGoods: before.costOfGoods,
    unstockedSales: 0,
  });
});
