import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { exportOf } from '@pedhi/core/api/list-tables';
import * as billing from '@pedhi/core/api/office/tables/billing';
import * as buying from '@pedhi/core/api/office/tables/buying';
import * as catalogue from '@pedhi/core/api/office/tables/catalogue';
import * as selling from '@pedhi/core/api/office/tables/selling';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { sumBy } from '@pedhi/core/rules/exact';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { line, openBilling } from '../support/billing.ts';
import { readReport } from '../support/reports.ts';
import { api, TODAY } from '../support/sample-business.ts';
import { sampleServer } from '../support/sample-server.ts';

const server = sampleServer();
const TABLES = Object.values({ ...catalogue, ...selling, ...billing, ...buying });

async function everyRow(person, list, query, limit = 500) {
  const rows = [];
  for (let cursor; cursor !== null;) {
    const page = await person.call(list, { ...query, limit, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

const idsOf = (rows) => rows.map(({ id }) => id);
const totalsOf = async (person, list, query) =>
  (await person.call(list, { ...query, totals: true, limit: 1 })).totals;
const sheetOf = async (person, table, query) =>
  readSheet(Buffer.from((await person.call(exportOf(table), query)).content, 'base64'));
const paiseIn = ([headings, ...rows], heading) =>
  sumBy(rows, (row) => Math.round(row[headings.indexOf(heading)] * 100));

test.each(TABLES)('$title: every sort gives each row once, in order, across pages', async (table) => {
  const { owner } = server.ours;
  const all = idsOf(await everyRow(owner, table.list, {})).sort();
  expect(all.length).toBeGreaterThan(0);
  expect(table.columns.map(({ key }) => key)).toEqual(expect.arrayContaining(table.spare));
  for (const sort of table.list.input.shape.sort.unwrap().options.filter((name) => name[0] !== '-')) {
    const rising = await everyRow(owner, table.list, { sort }, 3);
    expect(idsOf(rising).sort(), sort).toEqual(all);
    expect(idsOf(await everyRow(owner, table.list, { sort: `-${sort}` }, 4)).reverse()).toEqual(
      idsOf(rising),
    );

    const { kind, cell } = table.columns.find(({ key }) => key === sort);
    if (kind === 'text') continue;
    const values = rising.map((row) => cell(row, TODAY) ?? 0);
    expect(values, sort).toEqual([...values].sort((a, b) => (a < b ? -1 : Number(a > b))));
  }
});

test.each(TABLES)('$title: the totals and the workbook are of all the rows that match', async (table) => {
  const { owner } = server.ours;
  for (const query of [{}, { q: 'a' }, { q: 'a', to: TODAY }, { q: 'xylophone' }]) {
    const rows = await everyRow(owner, table.list, query);
    const live = rows.filter((row) => !table.voided?.holds(row, query));
    const { count, voided, sums } = await totalsOf(owner, table.list, query);
    expect([count, voided]).toEqual([rows.length, rows.length - live.length]);
    const sheet = await sheetOf(owner, table, query);
    expect(sheet).toHaveLength(rows.length + 1);
    for (const [key, sum] of Object.entries(sums)) {
      const { cell, heading } = table.columns.find((column) => column.key === key);
      expect([sumBy(live, (row) => cell(row, TODAY) ?? 0), paiseIn(sheet, heading.en)], key).toEqual([
        sum,
        sum,
      ]);
    }
  }
});

test('cancelled invoices, and payments that are pending or reversed, are in no total, as in the registers', async () => {
  const { owner, bill } = await openBilling(server);
  const billOf = (rupees) => bill([line({ unitPrice: rupees * 100, qty: 2, gstRate: 0 })]);
  const [{ id: invoiceId, customerId, lines }, cancelled] = [await billOf(500), await billOf(35)];
  await owner.call(api.cancelInvoice, { id: cancelled.id, reason: 'Twice' });
  await owner.call(api.createCreditNote, {
    invoiceId,
    reason: 'Torn',
    lines: [{ invoiceLineId: lines[0].id, qty: 1 }],
  });
  const pay = (rupees, more) =>
    owner.call(api.createPayment, { customerId, amount: rupees * 100, method: 'bank', ...more });
  await pay(100);
  await pay(20, { cheque: true, reference: '004512' });
  await owner.call(api.reversePayment, { id: (await pay(3)).id, reason: 'Typed twice' });

  const days = { from: '2026-01-01', to: '2027-12-31' };
  const totalsIn = ({ list }, query) => totalsOf(owner, list, { ...days, ...query });
  const { INVOICES_TABLE: invoices, PAYMENTS_TABLE: payments } = billing;
  expect(await totalsIn(invoices)).toEqual({ count: 2, voided: 1, sums: { amount: 1000_00, due: 400_00 } });
  expect((await totalsIn(invoices, { status: 'unpaid' })).sums.due).toBe(400_00);
  expect((await totalsIn(billing.CREDIT_NOTES_TABLE)).sums.amount).toBe(500_00);
  expect((await readReport(owner, { name: 'sales-register', ...days })).totals.total).toBe(1000_00 - 500_00);
  expect(await totalsIn(payments)).toEqual({ count: 3, voided: 2, sums: { amount: 100_00 } });
  expect((await readReport(owner, { name: 'receipt-register', ...days })).totals.received).toBe(100_00);
  expect(await totalsIn(payments, { status: 'pending' })).toEqual({
    count: 1,
    voided: 0,
    sums: { amount: 20_00 },
  });

  const inSheet = async (table, query) => {
    const sheet = await sheetOf(owner, table, query);
    return ['Amount', 'Not in the total'].map((heading) => paiseIn(sheet, heading));
  };
  expect(await inSheet(invoices, {})).toEqual([1000_00, 70_00]);
  expect(await inSheet(payments, {})).toEqual([100_00, 23_00]);
  expect(await inSheet(payments, { status: 'pending' })).toEqual([20_00, 0]);
});

test('customers sort by name, and a workbook holds the ticked rows with their figures', async () => {
  const { owner, invoice, draft } = server.ours;
  const names = (await everyRow(owner, orderApi.listOrders, { sort: 'customer' }, 2)).map(
    ({ customerName }) => customerName.toLowerCase(),
  );
  expect(new Set(names).size).toBeGreaterThan(1);
  expect(names).toEqual([...names].sort());

  const [headings, row, ...rest] = await sheetOf(owner, billing.INVOICES_TABLE, { ids: [invoice.id] });
  expect(rest).toEqual([]);
  expect(Object.fromEntries(headings.map((heading, at) => [heading, row[at]]))).toMatchObject({
    Number: invoice.number,
    Date: new Date(TODAY),
    Amount: invoice.total / 100,
  });
  const gone = await owner.attempt(exportOf(selling.ORDERS_TABLE), { ids: [draft.id], status: 'delivered' });
  expect(gone.body.code).toBe('ticked_rows_gone');
});

test('a role gets no figure in totals, sorts or workbooks that it may not list', async () => {
  const { store_manager: manager, accountant, salesperson } = server.ours.people;
  expect((await totalsOf(accountant, supplierApi.listSuppliers)).sums).toHaveProperty('balance');
  expect((await totalsOf(manager, supplierApi.listSuppliers)).sums).toEqual({});
  expect((await sheetOf(accountant, buying.SUPPLIERS_TABLE, {}))[0]).toContain('Balance');
  expect((await sheetOf(manager, buying.SUPPLIERS_TABLE, {}))[0]).not.toContain('Balance');
  for (const endpoint of [supplierApi.listSuppliers, exportOf(buying.SUPPLIERS_TABLE)])
    expect((await manager.attempt(endpoint, { sort: '-balance' })).status).toBe(403);

  for (const table of [selling.ORDERS_TABLE, billing.PAYMENTS_TABLE, catalogue.CUSTOMERS_TABLE]) {
    const own = (await everyRow(salesperson, table.list, {})).length;
    expect(own).toBeLessThan((await totalsOf(accountant, table.list)).count);
    expect((await totalsOf(salesperson, table.list)).count).toBe(own);
    expect(await sheetOf(salesperson, table, {})).toHaveLength(own + 1);
  }
});

test("a range takes whole days by India's clock, and cannot run backwards", async () => {
  const { owner, draft, confirmed } = server.ours;
  const move = ({ id }, at) => server.sql('update orders set created_at = $1 where id = $2', [at, id]);
  await move(draft, '2026-07-01T00:00:00.000+05:30');
  await move(confirmed, '2026-06-30T23:59:59.999+05:30');
  const within = async (range) => idsOf(await everyRow(owner, orderApi.listOrders, range, 1));
  expect(await within({ from: '2026-07-01', to: '2026-07-01' })).toEqual([draft.id]);
  expect(await within({ to: '2026-06-30' })).toEqual([confirmed.id]);
  expect(await within({ to: '2026-07-01' })).toEqual([draft.id, confirmed.id]);
  expect((await owner.attempt(invoiceApi.listInvoices, { from: TODAY, to: '2026-07-01' })).status).toBe(400);
});

test('a parcel at any stage is found by its order, its customer or its tracking number', async () => {
  const { owner, sell, product } = server.ours;
  await sell([[product, 1]]);
  const { orderId } = server.ours.packed;
  await owner.call(shipmentApi.shipShipment, { orderId, carrier: 'Speed Post', trackingNo: 'EK123456789IN' });
  const parcels = (query) => everyRow(owner, shipmentApi.listShipments, query);
  const [toPack, packed] = [await parcels({ status: 'to_pack' }), await parcels({})];
  expect(idsOf(await parcels({ status: 'any' })).sort()).toEqual(idsOf([...toPack, ...packed]).sort());

  const tracked = packed.find(({ shipment }) => shipment.trackingNo);
  for (const parcel of [toPack[0], tracked]) {
    expect(idsOf(await parcels({ status: 'any', q: parcel.number }))).toEqual([parcel.id]);
    expect(idsOf(await parcels({ status: 'any', q: parcel.customerName }))).toContain(parcel.id);
  }
  expect(idsOf(await parcels({ status: 'any', q: tracked.shipment.trackingNo }))).toContain(tracked.id);
  expect(await parcels({ status: 'any', q: 'xylophone' })).toEqual([]);
});
