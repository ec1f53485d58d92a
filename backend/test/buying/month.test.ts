// One distributor's month, worked by hand, through the documented routes and with no setting switched on.
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { expect, test } from 'vitest';
import { outsideProgram } from '../support/outside-program.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const reason = 'Agreed';
const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;
const goTo = (day) => server.clock.set(`${day}T06:00:00Z`);

test("a month's stock, dues, profit, tax and cash all agree, and stay so once it is filed", async () => {
  goTo(june(1));
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  const { send, attempt } = outsideProgram(server.url, owner.headers);
  const soap = await addProduct({ openingStock: 0, price: 100_00, gstRate: 18 });
  const ghee = await addProduct({ name: 'Ghee', openingStock: 0, price: 600_00, gstRate: 5 });
  const customerId = (await addCustomer()).id;
  const near = await send('POST /suppliers', { name: 'Mysore', gstin: '29AABCR1718E1ZL', stateCode: '29' });
  const far = await send('POST /suppliers', { name: 'Pune', gstin: '27AAPFU0939F1ZV', stateCode: '27' });

  const goods = ({ id }, qty) => ({ productId: id, qty });
  const soapBill = (number, day, qty, rupees, more) => ({
    ...{ supplierId: near.id, number, date: june(day) },
    lines: [{ ...goods(soap, qty), unitPrice: rupees * 100, gstRate: 18, ...more }],
  });
  async function sell(...lines) {
    const { id } = await send('POST /orders', { customerId, lines });
    await send(`POST /orders/${id}/confirm`, {});
    return send('POST /invoices', { orderId: id });
  }
  const sellAtCounter = (qty) =>
    send('POST /invoices', {
      ...{ customerId, fromStock: true },
      lines: [{ ...soap, id: undefined, ...goods(soap, qty), description: soap.name, unitPrice: 100_00 }],
    });

  // 110 soaps for ₹5,500, and 20 ghee for ₹8,200 with freight.
  const first = await send('POST /purchase-bills', soapBill('A-1', 1, 100, 55, { freeQty: 10 }));
  const batch = { number: 'G1', expiresOn: june(20) };
  await send('POST /purchase-bills', {
    ...{ supplierId: far.id, number: 'B-1', date: june(1), freight: 200_00 },
    lines: [{ ...goods(ghee, 20), unitPrice: 400_00, gstRate: 5, batch }],
  });
  goTo(june(5));
  const sold = await sell(goods(soap, 60), goods(ghee, 5));
  await send('POST /payments', { customerId, amount: sold.total, method: 'cash' });

  // A late bill, once corrected, makes the soap that was sold ₹54 each: ₹3,240.
  goTo(june(6));
  const late = await send('POST /purchase-bills', soapBill('A-2', 3, 40, 80));
  await send(`PUT /purchase-bills/${late.id}`, soapBill('A-2', 3, 40, 65));
  const mistaken = await send('POST /purchase-bills', soapBill('A-3', 4, 10, 99));
  await send(`POST /purchase-bills/${mistaken.id}/cancel`, { reason });
  goTo(june(8));
  const returned = await send('POST /purchase-returns', {
    purchaseBillId: first.id,
    lines: [goods(soap, 11)],
  });
  expect([first.total, sold.total, returned.total]).toEqual([6490_00, 10_230_00, 649_00]);

  // 79 soaps worth ₹4,310 and 21 more for ₹1,890 average ₹62, though their bill comes after the next sale.
  goTo(june(10));
  const receipt = await send('POST /goods-receipts', { supplierId: near.id, lines: [goods(soap, 21)] });
  goTo(june(11));
  await sell(goods(soap, 30));
  goTo(june(12));
  await send('POST /purchase-bills', { ...soapBill('A-4', 10, 21, 90), receiptIds: [receipt.id] });
  goTo(june(13));
  const { id: invoiceId, lines } = await sellAtCounter(10);
  await send('POST /credit-notes', { invoiceId, reason, lines: [{ invoiceLineId: lines[0].id, qty: 4 }] });
  await send(`POST /invoices/${(await sellAtCounter(5)).id}/cancel`, { reason });
  await send(`POST /products/${soap.id}/write-off`, { qty: 4, reason });

  goTo(june(21));
  await expect(sell(goods(ghee, 1))).rejects.toThrow('409');
  await send(`POST /products/${ghee.id}/write-off`, { qty: 10, condition: 'expired', reason });
  await send('POST /expenses', { category: 'rent', amount: 1000_00, method: 'cash' });
  await send('POST /supplier-payments', { supplierId: near.id, amount: 5000_00, method: 'cash' });

  const read = (...paths) => Promise.all(paths.map((path) => send(`GET ${path}`)));
  expect(
    await read(
      `/products/${soap.id}`,
      `/products/${ghee.id}`,
      `/suppliers/${near.id}`,
      `/suppliers/${far.id}`,
    ),
  ).toMatchObject([{ stock: 60 }, { stock: 0 }, { balance: 6139_00 }, { balance: 8610_00 }]);

  expect((await send('GET /stock-entries?kind=write_off')).items).toMatchObject([
    { productName: 'Ghee', batchNumber: 'G1', onHandChange: -10 },
    { productName: soap.name, onHandChange: -4 },
  ]);

  async function expectJune() {
    const [worth, midway, profit, tax, cash] = await read(
      `/reports/stock-value?on=${june(30)}`,
      `/reports/stock-value?on=${june(5)}`,
      `/reports/profit?from=${june(1)}&to=${june(30)}`,
      '/reports/gstr3b?month=2026-06',
      `/money-accounts/${CASH_BOX}/totals`,
    );
    expect([worth.total, midway.total]).toEqual([60 * 62_00 + 5 * 410_00, 90 * 54_00 + 15 * 410_00]);
    expect(profit).toMatchObject({
      sales: 12_600_00,
      costOfGoods: 7522_00,
      expenses: 5348_00,
      profit: -270_00,
    });
    // Each half has ₹939 due and ₹899.10 bought, less ₹49.50 returned and ₹32.40 written off. Half the ghee's IGST is lost.
    expect(tax.credit.net).toEqual({ igst: 205_00, cgst: 817_20, sgst: 817_20 });
    expect(tax.creditLeft).toEqual({ igst: 0, cgst: 0, sgst: 0 });
    expect([tax.cashToPay.igst, tax.cashToPay.cgst + tax.cashToPay.sgst]).toEqual([0, 38_60]);
    expect(cash).toMatchObject({ moneyIn: 10_230_00, moneyOut: 6000_00, closing: 4230_00 });
  }
  await expectJune();

  goTo('2026-07-05');
  await send('PUT /filed-months/2026-06', {});
  expect((await attempt(`PUT /purchase-bills/${late.id}`, soapBill('A-2', 3, 40, 60))).status).toBe(409);
  await send('POST /purchase-bills', soapBill('A-5', 28, 10, 62));
  await expectJune();
  expect((await send('GET /reports/gstr3b?month=2026-07')).creditLeft).toEqual({
    igst: 0,
    cgst: 55_80,
    sgst: 55_80,
  });
});
