import { businessApi } from '@pedhi/core/api/team/businesses';
import { containerApi } from '@pedhi/core/api/field/containers';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { documentApi } from '@pedhi/core/api/office/documents';
import { letterheadApi, printRunApi } from '@pedhi/core/api/office/printing';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { returnApi } from '@pedhi/core/api/store/returns';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { PICTURE } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

async function openPress(fields, customerFields) {
  const billing = await openBilling(server, fields, customerFields);
  const { owner } = billing;
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, {
    upiId: 'Asha@OkBank',
    accountNumber: '5020 0012 3456',
    ifsc: 'hdfc0000261',
    terms: 'Subject to Bengaluru jurisdiction.',
  });
  const html = async (endpoint, input) => (await owner.call(endpoint, input)).content;
  return {
    ...billing,
    html,
    print: async (endpoint, { id }, more) =>
      (await html(endpoint, { id, ...more })).replace(/(<style>[^<]*|<[^>]*>|\s)+/g, ' '),
  };
}

function expectAll(text, phrases) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

test('a tax invoice shows what Rule 46 asks, its total in lakhs, and how to pay what is still due', async () => {
  server.clock.set('2026-12-31T18:30:00Z');
  const { bill, pay, print } = await openPress({}, { gstin: '29AABCR1718E1ZL' });
  const invoice = await bill([line({ unitPrice: 1_02_550_50, hsn: '04012000' })]);
  await pay(21_000_00);
  expectAll(await print(documentApi.printInvoice, invoice), [
    'Asha Traders 12 Market Road, Bengaluru Karnataka (29) GSTIN 29ABCDE1234F1Z5',
    'ORIGINAL FOR RECIPIENT Tax Invoice INV/26-27/0001 1 January 2027',
    'Lakshmi Stores 4th Cross, Jayanagar',
    'GSTIN 29AABCR1718E1ZL',
    'Place of supply Karnataka (29) Reverse charge No',
    'Sandal Soap 04012000 1 pc',
    'Round-off 0.41 Total ₹1,21,010.00',
    'One Lakh Twenty One Thousand Ten',
    '04012000 1,02,550.50 9% 9,229.55 9% 9,229.54',
    'Scan to pay ₹1,00,010 asha@okbank',
    'Account 502000123456 · IFSC HDFC0000261',
    'Subject to Bengaluru jurisdiction.',
    'Authorised signatory',
  ]);
  expectAll(await print(documentApi.printInvoice, invoice, { allCopies: true }), [
    'DUPLICATE FOR TRANSPORTER',
    'TRIPLICATE FOR SUPPLIER',
  ]);
});

test('a cancelled invoice is marked and asks for no money, and a union territory prints UTGST', async () => {
  const { owner, bill, print } = await openPress(
    { gstin: '04ABCDE1234F1Z5', stateCode: '04' },
    { stateCode: '04' },
  );
  const invoice = await owner.call(invoiceApi.cancelInvoice, {
    id: (await bill()).id,
    reason: 'Wrong customer',
  });
  const text = await print(documentApi.printInvoice, invoice);
  expectAll(text, ['CANCELLED', 'Wrong customer', 'UTGST 9.00']);
  expect(text).not.toMatch(/Scan to pay|SGST/);
});

test('a composition dealer prints a Bill of Supply with the required wording and no tax', async () => {
  const { owner, bill, print } = await openPress();
  await owner.call(businessApi.updateBusiness, { composition: true });
  const text = await print(documentApi.printInvoice, await bill());
  expectAll(text, ['Bill of Supply', 'not eligible to collect tax on supplies', 'Total ₹100.00']);
  expect(text).not.toMatch(/CGST|Taxable/);
});

test('each kind of document shows its figures, and a name that looks like markup stays text', async () => {
  const { customer, bill, pay, order, addProduct, tryToCredit, html, print } = await openPress(
    {},
    { name: '<b>x</b>' },
  );
  const invoice = await bill([line({ qty: 2 })]);
  const payment = await pay(300_00);
  const { body: note } = await tryToCredit(invoice);
  const placed = await order([{ productId: (await addProduct()).id, qty: 3 }]);
  const papers = [
    [documentApi.printInvoice, invoice, ['Credit notes −118.00 Received −118.00 Balance due ₹0.00']],
    [documentApi.printCreditNote, note, [note.number, `Against invoice ${invoice.number}`, 'Total ₹118.00']],
    [documentApi.printReceipt, payment, [`Invoice ${invoice.number} 118.00 Advance 182.00`, 'Three Hundred']],
    [documentApi.printStatement, customer, ['Payment · Cash 300.00 64.00 Cr', 'In your favour ₹182.00']],
    [documentApi.printPackingSlip, placed, [placed.number, 'Collect ₹172', 'Sandal Soap 3 pcs']],
    [documentApi.printChallan, placed, ['ORIGINAL FOR CONSIGNEE', '3401', 'Total ₹354.00']],
  ];
  for (const [endpoint, { id }, phrases] of papers) {
    expectAll(await print(endpoint, { id }), [...phrases, '&lt;b>x&lt;/b>']);
    expect(await html(endpoint, { id })).not.toContain('<b>');
  }
});

test('a cheque prints as a cheque, on its receipt and in the statement', async () => {
  const { owner, customer, pay, print } = await openPress();
  const cheque = await pay(100_00, { method: 'bank', cheque: true, reference: '004512' });
  await owner.call(paymentApi.settlePayment, { id: cheque.id });
  await pay(50_00, { method: 'bank' });
  expect(await print(documentApi.printReceipt, cheque)).toContain('Paid by Cheque Cheque number 004512');
  expectAll(await print(documentApi.printStatement, customer), [
    'Payment · Cheque 100.00',
    'Payment · Bank 50.00',
  ]);
});

test("a credit note's line multiplies out, and its share of the bill discount is a step of its own", async () => {
  const { bill, tryToCredit, print } = await openPress();
  const { body: note } = await tryToCredit(
    await bill([line({ qty: 2, unitPrice: 250_00 })], { billDiscount: 50_00 }),
  );
  expectAll(await print(documentApi.printCreditNote, note), [
    '1 pc 250.00 250.00 225.00 18%',
    'Items 250.00 Bill discount −25.00 Taxable value 225.00',
  ]);
});

test("a challan bears the tax that its order's invoice has or will have", async () => {
  const { owner, customer, order, addProduct, print } = await openPress();
  const { id: productId } = await addProduct();
  const placed = await order([{ productId, qty: 10 }]);
  await owner.call(customerApi.updateCustomer, { id: customer.id, stateCode: '27' });
  await owner.call(productApi.updateProduct, { id: productId, gstRate: 5 });
  const corrected = ['Place of supply Maharashtra (27)', 'IGST 50.00', 'Total ₹1,050.00'];
  expectAll(await print(documentApi.printChallan, placed), corrected);

  await owner.call(invoiceApi.createInvoice, { orderId: placed.id });
  await owner.call(productApi.updateProduct, { id: productId, gstRate: 12 });
  expectAll(await print(documentApi.printChallan, placed), corrected);
});

test("a salesperson gets no receipt for someone else's collection", async () => {
  const { join, pay } = await openPress();
  const { id } = await pay(100_00);
  const salesperson = await join('salesperson');
  expect(await salesperson.attempt(documentApi.printReceipt, { id })).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('a statement lists the containers that the customer holds', async () => {
  const { owner, customer, print } = await openPress();
  expect(await print(documentApi.printStatement, customer)).not.toContain('CONTAINERS');
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['containers'] });
  const container = await owner.call(containerApi.createContainer, {
    name: '19 kg cylinder',
    deposit: 2400_00,
  });
  await owner.call(containerApi.setHolding, { id: customer.id, containerId: container.id, count: 4 });
  expectAll(await print(documentApi.printStatement, customer), ['CONTAINERS WITH YOU', '19 kg cylinder 4']);
});

test("an exchange's replacement travels at its real value on a challan, and gets no invoice", async () => {
  server.clock.set('2026-06-01T06:00:00Z');
  const { owner, order, addProduct, print } = await openPress();
  const sold = await order([{ productId: (await addProduct()).id, qty: 3 }]);
  const trip = { orderId: sold.id, assignedTo: owner.user.id, scheduledFor: '2026-06-01' };
  await owner.call(deliveryApi.deliver, {
    id: (await owner.call(deliveryApi.createDelivery, trip)).id,
    collected: 0,
  });
  const { id } = await owner.call(returnApi.requestReturn, {
    orderId: sold.id,
    type: 'exchange',
    reason: 'Cracked',
    lines: [{ position: 0, qty: 2 }],
  });
  const { replacement } = await owner.call(returnApi.approveReturn, { id });

  expectAll(await print(documentApi.printChallan, replacement), [
    `Free replacement for ${sold.number}`,
    'Total ₹200.00',
    'nothing is payable',
  ]);
  expect(await print(documentApi.printPackingSlip, replacement)).toContain('Nothing to collect');
  expect(await owner.attempt(invoiceApi.createInvoice, { orderId: replacement.id })).toMatchObject(
    refused(409, 'replacement_not_billable'),
  );
});

test('a trade bill shows the FSSAI number, and the MRP, cases and batches as they stood at issue', async () => {
  const { owner, customer, addProduct, print } = await openPress();
  await owner.call(businessApi.updateBusiness, { fssai: '1122 3344 5566 77' });
  const { id: productId } = await addProduct({ mrp: 150_00, packSize: 12, openingStock: 0, unit: 'packet' });
  await owner.call(stockApi.receiveGoods, {
    lines: [
      { productId, qty: 20, batch: { number: 'a1', mrp: 140_00, expiresOn: '2090-03-31' } },
      { productId, qty: 20, batch: { number: 'b2' } },
    ],
  });
  const wanted = { customerId: customer.id, lines: [{ productId, qty: 29 }], confirm: true };
  const { id: orderId } = await owner.call(orderApi.createOrder, wanted);
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId });
  await owner.call(productApi.updateProduct, { id: productId, mrp: 160_00, packSize: 6 });
  await owner.call(businessApi.updateBusiness, { fssai: null });
  expectAll(await print(documentApi.printInvoice, invoice), [
    'FSSAI 11223344556677',
    'Batch A1 × 20, expiry 31 March 2090, MRP 140.00; Batch B2 × 9',
    '140.00 / 150.00 29 packets 2 cases + 5',
  ]);
});

test("many bills print in the van's order, without cancelled ones, and hold the logo once", async () => {
  const { owner, html, order, addProduct, join } = await openPress();
  const [product, driver, today] = [await addProduct(), await join('delivery'), dayOf(new Date())];
  const orderIds = [];
  for (let count = 0; count < 4; count++)
    orderIds.push((await order([{ productId: product.id, qty: 2 }])).id);
  expect(await owner.attempt(printRunApi.printInvoices, { orderIds })).toMatchObject(
    refused(404, 'nothing_to_print'),
  );
  const van = { assignedTo: driver.user.id };
  for (const orderId of [orderIds[3], orderIds[1]])
    await owner.call(deliveryApi.createDelivery, { orderId, ...van, scheduledFor: today });
  await owner.call(invoiceRunApi.invoiceEachOrder, { orderIds });
  const { invoiceId } = await owner.call(orderApi.getOrder, { id: orderIds[2] });
  await owner.call(invoiceApi.cancelInvoice, { id: invoiceId, reason: 'Wrong rate' });
  await owner.call(letterheadApi.setLetterheadPicture, { kind: 'logo', file: PICTURE });

  const numbersIn = (page) => page.match(/(?<=>INV\/\d\d-\d\d\/)\d+/g).map(Number);
  const all = await html(printRunApi.printInvoices, { orderIds, paper: 'roll58' });
  expect(numbersIn(all)).toEqual([4, 2, 1]);
  expect(all.match(/data:image\/webp/g)).toHaveLength(1);
  expect(all).toContain('size: 58mm');
  expect(numbersIn(await html(printRunApi.printInvoices, { issuedOn: today }))).toEqual([4, 2, 1]);
  expect(numbersIn(await html(printRunApi.printInvoices, { loadedOn: today, ...van }))).toEqual([4, 2]);
  expect(await html(printRunApi.printLoadSheet, { date: today, ...van })).toMatch(
    /Dinesh Yadav.*Sandal Soap.*>4 p/s,
  );
  expect((await html(printRunApi.printPackingSlips, { orderIds })).match(/>Packing Slip</g)).toHaveLength(4);

  await owner.call(letterheadApi.removeLetterheadPicture, { kind: 'logo' });
  expect(await html(documentApi.printInvoice, { id: invoiceId })).not.toContain('data:image');
});
