import { businessApi } from '@pedhi/core/api/team/businesses';
import { reportApi } from '@pedhi/core/api/office/reports';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { importApi } from '@pedhi/core/api/office/imports';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { describe, expect, test } from 'vitest';
import { openDepot } from '../../../test/support/deliveries.ts';
import { line, openBilling } from '../support/billing.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

describe('a blank invoice', () => {
  test('splits tax within the state and charges IGST outside it, with only GST Invoicing installed', async () => {
    const { bill, balance } = await openBilling(server, { apps: ['gst_invoicing'] });
    const lines = [line({ qty: 2 })];
    expect(await bill(lines)).toMatchObject({
      cgst: 18_00,
      sgst: 18_00,
      igst: 0,
      total: 236_00,
      status: 'issued',
    });
    expect(await bill(lines, { placeOfSupply: '27' })).toMatchObject({ cgst: 0, igst: 36_00, total: 236_00 });
    expect(await balance()).toBe(472_00);
  });

  test('keeps CGST and SGST together', async () => {
    const { bill } = await openBilling(server);
    const small = line({ unitPrice: 10_10, gstRate: 5 });
    expect(await bill([small])).toMatchObject({ cgst: 26, sgst: 25, roundOff: 39, total: 11_00 });
    expect(await bill(Array(10).fill(small))).toMatchObject({ cgst: 2_55, sgst: 2_55 });
  });

  test('gains no paisa on a price that includes tax', async () => {
    const { bill } = await openBilling(server);
    expect(await bill([line({ priceIncludesTax: true })])).toMatchObject({
      subtotal: 84_75,
      taxTotal: 15_25,
      roundOff: 0,
    });
  });

  test('spreads a bill discount over its stored lines', async () => {
    const { bill } = await openBilling(server);
    expect(await bill([line({ gstRate: 5 }), line(), line()], { billDiscount: 10_00 })).toMatchObject({
      lines: [{ taxable: 96_66 }, { taxable: 96_67 }, { taxable: 96_67 }],
      taxTotal: 39_63,
      total: 330_00,
    });
  });

  test('charges no GST and needs no HSN when the business has no GSTIN', async () => {
    const { bill } = await openBilling(server, { gstin: null });
    expect(await bill([line({ hsn: undefined })])).toMatchObject({
      taxMode: 'none',
      taxTotal: 0,
      total: 100_00,
    });
  });

  test('moves no stock, and suggests only its typed lines next time, at their latest price', async () => {
    const { owner, bill, addProduct } = await openBilling(server);
    const product = await addProduct();
    await bill([line({ productId: product.id }), line({ description: 'Cartage', unitPrice: 50_00 })]);
    await bill([
      line({ description: 'cartage', unitPrice: 60_00 }),
      line({ description: 'Cartage', unitPrice: 70_00 }),
    ]);
    expect((await owner.call(productApi.getProduct, product)).stock).toBe(100);
    expect((await owner.call(invoiceApi.listBilledItems, {})).items).toMatchObject([
      { description: 'Cartage', hsn: '3401', unitPrice: 70_00 },
    ]);
  });

  test('is refused, using no number, when it makes no sense', async () => {
    const { bill, tryToBill } = await openBilling(server);
    const stranger = await (await server.openBusiness()).addProduct();
    const cases = [
      [[], {}, refused(400, 'bad_input')],
      [undefined, {}, refused(400, 'bad_input')],
      [[line({ qty: 1.5 })], {}, refused(400, 'bad_input')],
      [[line({ hsn: '' })], {}, refused(400, 'hsn_needed')],
      [[line({ gstRate: 7 })], {}, refused(400, 'gst_rate_not_offered')],
      [[line({ discount: 100_01 })], {}, refused(400, 'discount_too_large')],
      [[line()], { billDiscount: 100_01 }, refused(400, 'discount_too_large')],
      [[line({ qty: 1e9, unitPrice: 1e12 })], {}, refused(400, 'total_too_large')],
      [[line({ unitPrice: 1e12 })], {}, refused(400, 'total_too_large')],
      [[line()], { dueOn: '2001-01-01' }, refused(400, 'due_before_issue')],
      [[line({ productId: stranger.id })], {}, refused(404, 'not_found')],
    ];
    for (const [lines, terms, refusal] of cases) expect(await tryToBill(lines, terms)).toMatchObject(refusal);
    expect((await bill()).number).toMatch(/\/0001$/);
  });
});

describe("an order's invoice", () => {
  async function withOrder() {
    const billing = await openBilling(server);
    const product = await billing.addProduct();
    const order = await billing.order([{ productId: product.id, qty: 3, discount: 5_00 }], {
      billDiscount: 7_00,
    });
    const issue = (terms) => billing.owner.attempt(invoiceApi.createInvoice, { orderId: order.id, ...terms });
    return { ...billing, product, placed: order, issue };
  }

  test('says what the preview and the order said, and is frozen from then on', async () => {
    const { owner, customer, product, placed, issue, reread } = await withOrder();
    const { sinceOrder, ...preview } = await owner.call(invoiceApi.previewInvoice, { orderId: placed.id });
    expect(sinceOrder).toMatchObject({ formerPlace: null, rates: [] });
    const { body: invoice } = await issue();
    expect(invoice).toMatchObject({ ...preview, orderId: placed.id, total: placed.total });

    await owner.call(productApi.updateProduct, { id: product.id, name: 'Rose Soap', price: 1_00 });
    await owner.call(customerApi.updateCustomer, { id: customer.id, name: 'New Owner Stores' });
    expect(await reread(invoice)).toEqual(invoice);
  });

  test('is issued once however many ask, and again after it is cancelled', async () => {
    const { owner, issue } = await withOrder();
    const replies = await times(10, () => issue());
    const issued = replies.filter(({ status }) => status === 201);
    expect(issued).toHaveLength(1);
    expect(await issue()).toMatchObject(refused(409, 'already_invoiced'));

    await owner.call(invoiceApi.cancelInvoice, { id: issued[0].body.id, reason: 'Wrong state' });
    expect((await issue({ placeOfSupply: '33' })).body).toMatchObject({ cgst: 0, igst: 51_84 });
  });

  test('is refused for a draft', async () => {
    const { owner, order, product } = await withOrder();
    const draft = await order([{ productId: product.id, qty: 1 }], { confirm: false });
    expect(await owner.attempt(invoiceApi.createInvoice, { orderId: draft.id })).toMatchObject(
      refused(409, 'order_not_billable'),
    );
  });

  test('is on the "cancel or credit" list from when its order is cancelled until it is', async () => {
    const { owner, placed, issue, numbersIn } = await withOrder();
    const { body: invoice } = await issue();
    expect(await numbersIn({ status: 'cancel_or_credit' })).toEqual([]);
    await owner.call(orderApi.cancelOrder, placed);
    expect(await numbersIn({ status: 'cancel_or_credit' })).toEqual([invoice.number]);
    await owner.call(invoiceApi.cancelInvoice, { id: invoice.id, reason: 'Order cancelled' });
    expect(await numbersIn({ status: 'cancel_or_credit' })).toEqual([]);
  });
});

test('an advance is spent once by invoices issued together', async () => {
  const { bill, pay, balance } = await openBilling(server);
  await pay(300_00);
  const invoices = await times(20, () => bill());
  expect(
    invoices
      .map(({ paid }) => paid)
      .filter(Boolean)
      .sort((a, b) => a - b),
  ).toEqual([64_00, 118_00, 118_00]);
  expect(await balance()).toBe(20 * 118_00 - 300_00);
});

test('cancelling keeps the number, happens once, and turns payments into an advance', async () => {
  const { owner, bill, pay, balance } = await openBilling(server);
  const { id, number } = await bill();
  await pay(100_00, { invoiceId: id });
  const replies = await times(5, () =>
    owner.attempt(invoiceApi.cancelInvoice, { id, reason: 'Wrong price' }),
  );
  expect(replies.toSorted((a, b) => a.status - b.status)).toMatchObject([
    { body: { number, status: 'cancelled', paid: 0, cancelReason: 'Wrong price' } },
    ...Array(4).fill(refused(409, 'invoice_cancelled')),
  ]);
  expect(await balance()).toBe(-100_00);
  expect(await bill()).toMatchObject({ status: 'partly_paid', paid: 100_00 });
});

test('the list filters by what is due, and searches numbers and customers as plain text', async () => {
  server.clock.set('2026-06-01T06:00:00Z');
  const { bill, pay, addCustomer, numbersIn } = await openBilling(server);
  const other = await addCustomer({ name: '100% Fresh Mart', phone: '9123456789' });
  const late = await bill(undefined, { dueOn: '2026-06-02' });
  const open = await bill(undefined, { customerId: other.id, dueOn: '2026-06-03' });
  const paid = await bill();
  await pay(paid.total, { invoiceId: paid.id });
  server.clock.set('2026-06-03T06:00:00Z');

  expect(await numbersIn({ status: 'unpaid' })).toEqual([open.number, late.number]);
  expect(await numbersIn({ status: 'overdue' })).toEqual([late.number]);
  expect(await numbersIn({ status: 'paid' })).toEqual([paid.number]);
  expect(await numbersIn({ customerId: other.id })).toEqual([open.number]);
  expect(await numbersIn({ q: '%' })).toEqual([open.number]);
  expect(await numbersIn({ q: 'inv/26-27/0001' })).toEqual([late.number]);
  expect(await numbersIn({ q: 'LAKSHMI', status: 'unpaid' })).toEqual([late.number]);
  expect(await numbersIn({ q: '26-27' })).toHaveLength(3);
});

test('an HSN has 4, 6 or 8 digits, and a 0% line is exempt unless said otherwise', async () => {
  const { bill, tryToBill } = await openBilling(server);
  for (const hsn of ['040', '04012', '0401200', '040120000', '04O1'])
    expect(await tryToBill([line({ hsn })])).toMatchObject(refused(400, 'bad_input'));
  const { lines } = await bill([
    line({ hsn: '0401', gstRate: 0 }),
    line({ hsn: '040120', gstRate: 0, untaxedKind: 'nil_rated' }),
    line({ hsn: '04012000', gstRate: 0, untaxedKind: 'non_gst' }),
  ]);
  expect(lines.map(({ hsn, untaxedKind }) => `${hsn} ${untaxedKind}`)).toEqual([
    '0401 exempt',
    '040120 nil_rated',
    '04012000 non_gst',
  ]);
});

test('a store manager sees whether an order is invoiced and paid, but not the invoice', async () => {
  const { owner, join, addProduct, order, pay } = await openBilling(server);
  const { id } = await order([{ productId: (await addProduct()).id, qty: 2 }]);
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: id });
  await pay(100_00);
  const manager = await join('store_manager');
  expect(await manager.call(orderApi.getOrder, { id })).toMatchObject({
    invoiceNumber: invoice.number,
    invoiceStatus: 'partly_paid',
    paid: 100_00,
  });
  expect((await manager.attempt(invoiceApi.getInvoice, { id: invoice.id })).status).toBe(403);
});

describe('the halves of tax', () => {
  const small = line({ unitPrice: 10_10, gstRate: 5 });
  const cancel = (owner, { id }) => owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong price' });
  const halvesIn = async (owner, { issuedOn }) =>
    (await owner.call(reportApi.getGstReport, { month: issuedOn.slice(0, 7) })).rows;

  test('stay level over twelve invoices of ₹10.10, and past a cancellation and a credit note', async () => {
    const { owner, bill, tryToCredit } = await openBilling(server);
    const [first] = await times(12, () => bill([small]));
    expect(await halvesIn(owner, first)).toMatchObject([{ cgst: 3_06, sgst: 3_06 }]);

    await cancel(owner, await bill([small]));
    await tryToCredit(await bill([small]));
    expect([await bill([small]), await bill([small])]).toMatchObject([{ cgst: 26 }, { sgst: 26 }]);
    expect(await halvesIn(owner, first)).toMatchObject([{ cgst: 3_57, sgst: 3_57 }]);
  });

  test('are each rounded by themselves when the business chooses, and a credit note follows its invoice', async () => {
    const { owner, bill, order, addProduct, tryToCredit } = await openBilling(server);
    const once = await bill([small]);
    await owner.call(businessApi.updateBusiness, { equalHalves: true });
    const equal = await bill([small]);
    expect(equal).toMatchObject({ taxMode: 'intra_equal', cgst: 25, sgst: 25 });
    const { id: productId } = await addProduct({ price: 10_10, gstRate: 5 });
    expect(await order([{ productId, qty: 1 }])).toMatchObject({ cgst: 25, sgst: 25 });
    expect((await tryToCredit(once)).body).toMatchObject({ cgst: 26, sgst: 25 });

    await owner.call(businessApi.updateBusiness, { equalHalves: false });
    expect((await tryToCredit(equal)).body).toMatchObject({ taxMode: 'intra_equal', cgst: 25, sgst: 25 });
  });
});

describe('a correction', () => {
  const SOON = { timeout: 10_000 };

  test('reaches what a driver collects and what is unbilled, and an invoiced order once its invoice is cancelled', async () => {
    const { owner, driver, customer, product, schedule, orderOf } = await openDepot(server);
    const [billed, partly, open] = [await schedule(), await schedule(), await schedule()];
    const invoice = await owner.call(invoiceApi.createInvoice, { orderId: billed.orderId });
    await driver.call(deliveryApi.deliver, {
      id: partly.id,
      collected: 0,
      refused: [{ position: 0, qty: 1 }],
    });
    const due = async ({ id }) => (await driver.call(deliveryApi.getDelivery, { id })).amountDue;

    await owner.call(importApi.importProducts, { file: Buffer.from(`SKU,GST %\n${product.sku},5`) });
    await expect.poll(() => due(open), SOON).toBe(210_00);
    expect([await due(partly), await due(billed), (await orderOf(billed)).total]).toEqual([
      105_00, 236_00, 236_00,
    ]);
    expect((await owner.call(customerApi.getCustomer, customer)).deliveredUnbilled).toBe(105_00);

    await owner.call(invoiceApi.cancelInvoice, { id: invoice.id, reason: 'Wrong rate' });
    await expect.poll(() => due(billed), SOON).toBe(210_00);
    await owner.call(businessApi.updateBusiness, { composition: true });
    await expect.poll(() => due(open), SOON).toBe(200_00);
  });

  test("to the customer's state or the product's rate reaches an order's invoice, and the preview says so", async () => {
    const { owner, customer, order, addProduct } = await openBilling(server);
    const { id: productId } = await addProduct();
    const { id: orderId } = await order([{ productId, qty: 10 }]);
    await owner.call(customerApi.updateCustomer, { id: customer.id, stateCode: '27' });
    await owner.call(productApi.updateProduct, { id: productId, gstRate: 5, price: 999_00 });
    await expect
      .poll(() => owner.call(orderApi.getOrder, { id: orderId }), SOON)
      .toMatchObject({
        placeOfSupply: '27',
        igst: 50_00,
        total: 1050_00,
        lines: [{ gstRate: 5, igst: 50_00 }],
      });

    expect((await owner.call(invoiceApi.previewInvoice, { orderId })).sinceOrder).toMatchObject({
      formerPlace: '29',
      rates: [{ description: 'Sandal Soap', from: 18, to: 5 }],
    });
    expect(await owner.call(invoiceApi.createInvoice, { orderId })).toMatchObject({
      placeOfSupply: '27',
      cgst: 0,
      igst: 50_00,
      total: 1050_00,
    });
  });

  test("to a rate leaves a store order's total as it was agreed", async () => {
    const { owner, order, addProduct } = await openBilling(server);
    const { id: productId } = await addProduct();
    const { id: orderId } = await order([{ productId, qty: 10 }]);
    await server.sql("update orders set source = 'store' where id = $1", [orderId]);
    await owner.call(productApi.updateProduct, { id: productId, gstRate: 5 });
    expect(await owner.call(invoiceApi.createInvoice, { orderId })).toMatchObject({
      subtotal: 1123_81,
      taxTotal: 56_19,
      total: 1180_00,
      lines: [{ unitPrice: 118_00, priceIncludesTax: true, gstRate: 5 }],
    });
  });

  test("of a blank invoice keeps what was chosen, takes the product's rate afresh, and is issued once", async () => {
    const { owner, bill, tryToBill, reread, addProduct, balance } = await openBilling(server);
    const { id: productId } = await addProduct();
    const chosen = { placeOfSupply: '30', note: 'PO 17', dueOn: '2099-01-01' };
    const { id } = await bill([line({ productId, qty: 10 })], chosen);
    expect(await tryToBill([line()], { replacesInvoiceId: id })).toMatchObject(
      refused(409, 'invoice_stands'),
    );
    await owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong rate' });
    await owner.call(productApi.updateProduct, { id: productId, gstRate: 5, hsn: '3402' });

    const { lines, ...terms } = await owner.call(invoiceApi.getCorrection, { id });
    const tries = await times(3, () => tryToBill(lines, { ...terms, replacesInvoiceId: id }));
    const [issued, ...others] = tries.sort((a, b) => a.status - b.status);
    expect(issued.body).toMatchObject({ ...chosen, total: 1050_00, lines: [{ hsn: '3402', gstRate: 5 }] });
    expect(others).toMatchObject(Array(2).fill(refused(409, 'already_reissued')));
    expect((await reread({ id })).reissuedAs).toEqual({ id: issued.body.id, number: issued.body.number });
    expect(await balance()).toBe(1050_00);
  });
});
