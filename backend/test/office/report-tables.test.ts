import { REPORT_NAMES, SALES_GROUPS } from '@pedhi/core/api/office/report-tables';
import { sumBy } from '@pedhi/core/rules/exact';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { forAnyHistory, NEXT_DAY } from '../support/histories.ts';
import { cellsOf, readReport } from '../support/reports.ts';
import { api, NOW, openSampleBusiness, TODAY } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const columnOf = ({ rows }, key) => sumBy(rows, ({ cells }) => cells[key] ?? 0);
const behind = (owner, { opens }) => readReport(owner, { name: opens.id, ...opens.query });
const duesOf = ({ rows }) =>
  Object.fromEntries(rows.map(({ key, cells }) => [key, cells.owed ?? -cells.advance]));

/** Small pages, so that days are split between them. */
async function expectPagesToMakeTheWhole(owner, days) {
  for (const name of REPORT_NAMES) {
    const report = await readReport(owner, { name, ...days }, 7);
    expect(new Set(report.rows.map(({ key }) => key)).size, name).toBe(report.count);
    expect(report.rows.length, name).toBe(report.count);
    for (const [key, total] of Object.entries(report.totals))
      expect(columnOf(report, key), `${name} ${key}`).toBe(total);
  }
}

async function expectSalesToAgree(owner, days) {
  const { sales, parts, profit } = await owner.call(api.getProfit, days);
  expect((await readReport(owner, { name: 'sales-register', ...days })).totals.taxable).toBe(sales);
  for (const by of SALES_GROUPS) {
    const report = await readReport(owner, { name: 'sales', by, ...days });
    expect(report.totals, by).toMatchObject({ sales, cost: parts.costOfSales });
    for (const row of report.rows) {
      const register = await behind(owner, row);
      expect(register.totals.taxable, `${by} ${row.cells.name}`).toBe(row.cells.sales);
      if (typeof row.cells.qty === 'number') expect(columnOf(register, 'qty')).toBeCloseTo(row.cells.qty, 3);
    }
  }
  const steps = (await readReport(owner, { name: 'profit', ...days })).rows.filter(({ opens }) => opens);
  expect(sumBy(steps, ({ cells }) => cells.amount)).toBe(profit);
  for (const step of steps.filter(({ key }) => key !== 'lossOnReturns')) {
    const { totals } = await behind(owner, step);
    // A supplier's note also takes off any tax that gave no credit.
    const ofNotes = step.key === 'supplierCredits' ? totals.total - totals.roundOff : undefined;
    const figure = totals.cost ?? totals.value ?? totals.taxable ?? totals.total;
    expect([figure, ofNotes].map(Math.abs), step.key).toContain(Math.abs(step.cells.amount));
  }
}

async function expectTaxToAgree(owner, month) {
  const days = { from: `${month}-01`, to: `${month}-31` };
  const rates = await readReport(owner, { name: 'gst', ...days });
  const { rows } = await owner.call(api.getGstReport, { month });
  expect(rates.rows).toMatchObject(rows.map(({ gstRate, ...cells }) => ({ key: String(gstRate), cells })));
  for (const row of rates.rows) expect(row.cells).toMatchObject((await behind(owner, row)).totals);

  const partOf = async (part, more) =>
    (await readReport(owner, { name: 'gst-documents', month, part, ...more })).totals;
  for (const { table, taxable } of (await owner.call(api.getGstr1Summary, { month })).tables)
    if (table !== 'docs') expect((await partOf(table)).taxable, table).toBe(taxable);
  const gstr3b = await owner.call(api.getGstr3b, { month });
  expect(await partOf('taxed')).toEqual(gstr3b.taxed);
  expect((await partOf('nilOrExempt')).taxable).toBe(gstr3b.nilOrExempt);
  for (const { placeOfSupply, ...amounts } of gstr3b.toUnregistered)
    expect(await partOf('toUnregistered', { placeOfSupply })).toMatchObject(amounts);
  const creditIn = async (name) =>
    (await readReport(owner, { name, ...days, claimed: true })).totals.inputCredit;
  const taxOf = (part) => sumBy(Object.values(gstr3b.creditParts[part]), (tax) => tax);
  expect(await creditIn('purchase-register')).toBe(taxOf('goods') - taxOf('notes'));
  expect(await creditIn('expense-register')).toBe(taxOf('expenses'));
}

async function expectPositionsToAgree(owner, to) {
  const listed = async (endpoint, query) => (await owner.call(endpoint, { limit: 100, ...query })).items;
  const buyers = [
    ...(await listed(api.listCustomers)),
    ...(await listed(api.listCustomers, { guest: true })),
  ];
  for (const [name, parties, statement] of [
    ['debtors', buyers, api.getStatement],
    ['creditors', await listed(api.listSuppliers), api.getSupplierStatement],
  ]) {
    const dues = duesOf(await readReport(owner, { name, to }));
    for (const { id } of parties)
      expect(dues[id] ?? 0, name).toBe((await owner.call(statement, { id, to })).closing);
  }
  const stock = await readReport(owner, { name: 'stock', to });
  expect(stock.totals.value).toBe((await owner.call(api.getStockValue, { on: to })).total);
  for (const row of stock.rows)
    expect((await behind(owner, row)).rows.at(-1).cells).toMatchObject({
      qtyAfter: row.cells.qty,
      valueAfter: row.cells.value ?? 0,
    });
}

async function expectReportsToAgree(owner, days) {
  await expectPagesToMakeTheWhole(owner, days);
  await expectSalesToAgree(owner, days);
  await expectPositionsToAgree(owner, days.to);
  const tally = (await owner.call(api.getTallyVouchers, { to: days.to })).content;
  const book = await readReport(owner, { name: 'day-book', from: '2000-01-01', to: days.to });
  expect(book.rows.map(({ key }) => key).sort()).toEqual(
    [...tally.matchAll(/<GUID>(.*?)</g)].map(([, id]) => id).sort(),
  );
}

test('the reports of a business with every kind of record agree with each other', async () => {
  server.clock.set(NOW);
  const { owner } = await openSampleBusiness(server);
  await expectReportsToAgree(owner, { from: '2026-04-01', to: TODAY });
  await expectTaxToAgree(owner, '2026-08');
  const { owed, advances } = await owner.call(api.getLedgerSummary, {});
  expect((await readReport(owner, { name: 'debtors' })).totals).toMatchObject({ owed, advance: advances });
}, 60_000);

test('whatever is done, the reports agree, and a past day’s debtors and receipts stay as they were', async () => {
  const ofFirstDay = ({ owner }) =>
    Promise.all([
      readReport(owner, { name: 'debtors', to: TODAY }).then(duesOf),
      cellsOf(owner, { name: 'receipt-register', to: TODAY }),
    ]);
  async function check(world, thatNight) {
    const { owner, customer, supplierId } = world;
    expect(await ofFirstDay(world)).toEqual(thatNight);
    await world.bill([line(), line({ productId: world.productId, qty: 2 })], { issuedOn: TODAY });
    expect(await ofFirstDay(world)).not.toEqual(thatNight);
    await expectReportsToAgree(owner, { from: TODAY, to: NEXT_DAY });
    await expectSalesToAgree(owner, { from: NEXT_DAY, to: NEXT_DAY });
    await expectPositionsToAgree(owner, TODAY);
    await expectTaxToAgree(owner, '2026-08');

    const totalsOf = async (name, more) => (await readReport(owner, { name, ...more })).totals;
    const charges = await totalsOf('receipt-register', { only: 'bounce_charges' });
    const [sold, receipts] = [await totalsOf('sales-register'), await totalsOf('receipt-register')];
    const { balance } = await owner.call(api.getCustomer, { id: customer.id });
    expect(500_00 + sold.total + charges.total - receipts.received).toBe(balance);
    const supplier = await owner.call(api.getSupplier, { id: supplierId });
    expect(duesOf(await readReport(owner, { name: 'creditors' }))[supplierId]).toBe(supplier.balance);
  }
  await forAnyHistory(server, 2, check, ofFirstDay);
}, 600_000);

test('a workbook and a printed page have every row, the totals, and names as text', async () => {
  server.clock.set(NOW);
  const name = '=1+1 <b>राम</b>';
  const { owner, bill } = await openBilling(server, {}, { name });
  const kept = await bill([line({ unitPrice: 100_40 })]);
  const cancelled = await bill();
  await owner.call(api.cancelInvoice, { id: cancelled.id, reason: 'Entered twice' });

  const file = await owner.call(api.getReportFile, { name: 'sales-register' });
  expect(file.fileName).toBe(`Sales-register-2026-08-01-to-${TODAY}.xlsx`);
  const [headings, ...rows] = await readSheet(Buffer.from(file.content, 'base64'));
  expect(
    rows.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]]))),
  ).toMatchObject([
    {
      Date: new Date(TODAY),
      Number: kept.number,
      Customer: name,
      'Taxable value': 100.4,
      CGST: 9.04,
      Total: 118,
    },
    { Type: 'Cancelled', Number: cancelled.number, Total: null },
    { Date: 'Total', 'Taxable value': 100.4, 'Round off': -0.47, Total: 118 },
  ]);
  const { content } = await owner.call(api.printReport, { name: 'sales-register' });
  for (const text of ['1 Aug 2026 to 12 Aug 2026', '=1+1 &lt;b>राम', cancelled.number, '118.00'])
    expect(content).toContain(text);
});

test('a report is sorted and searched on the server, and one too long to print is refused', async () => {
  server.clock.set(NOW);
  const { id, owner, addCustomer } = await openBilling(server);
  for (const [name, openingDues] of Object.entries({ 'Shop 10': 5_00, 'shop 9': 7_00, Depot: -2_00 }))
    await addCustomer({ name, openingDues });
  const names = async (query) =>
    (await cellsOf(owner, { name: 'debtors', ...query })).map(({ name }) => name);
  expect(await names({ sort: 'owed', direction: 'asc' })).toEqual(['Depot', 'Shop 10', 'shop 9']);
  expect(await names({ sort: 'name' })).toEqual(['Depot', 'shop 9', 'Shop 10']);
  expect((await readReport(owner, { name: 'debtors', q: 'SHOP' })).totals).toEqual({
    owed: 12_00,
    advance: 0,
  });

  await server.sql(
    `insert into expenses (business_id, date, category, amount, method, gst_rate, taxable, cgst, sgst, igst, input_credit, cost, claim_month, created_at)
     select $1, $2, 'fuel', 100, 'cash', 0, 100, 0, 0, 0, 'none', 100, '2026-08', now() from generate_series(1, 5001)`,
    [id, TODAY],
  );
  expect(await owner.attempt(api.printReport, { name: 'day-book' })).toMatchObject(
    refused(413, 'too_long_to_print'),
  );
});
