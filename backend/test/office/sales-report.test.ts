import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { routeApi } from '@pedhi/core/api/field/routes';
import { beforeEach, expect, test } from 'vitest';
import { item, openSeller } from '../support/gst-seller.ts';
import { cellsOf } from '../support/reports.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
// Already 1 January in India.
beforeEach(() => server.clock.set('2026-12-31T18:30:00Z'));

test('sales by day, product and salesperson are net of credit notes', async () => {
  const { owner, join, addProduct, addCustomer, sell, creditOne, read } = await openSeller(server);
  const [salesperson, soap, outlet] = [await join('salesperson'), await addProduct(), await addCustomer()];
  await owner.call(routeApi.createRoute, {
    name: 'North',
    customerIds: [outlet.id],
    assignedTo: salesperson.user.id,
    date: '2027-01-01',
  });
  const order = await salesperson.call(orderApi.createOrder, {
    customerId: outlet.id,
    lines: [{ productId: soap.id, qty: 5 }],
  });
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: order.id });
  await sell({}, item(1, 850, 5));
  server.clock.set('2027-01-03T05:00:00Z');
  await creditOne(invoice);

  const { days, products, sellers } = await read('getSalesReport');
  expect(days.map(({ sales }) => sales)).toEqual([1350_00, 0, -100_00, ...Array(28).fill(0)]);
  expect(products).toMatchObject([
    { name: 'LPG', unit: 'cylinder', qty: 1, sales: 850_00 },
    { name: 'Sandal Soap', unit: 'pcs', qty: 4, sales: 400_00 },
  ]);
  expect(sellers).toMatchObject([
    { channel: 'office', name: null, sales: 850_00 },
    { channel: 'field', name: 'Suresh Patil', sales: 400_00 },
  ]);
  const file = await read('getSalesReportFile', { month: undefined, from: '2027-01-02', to: '2027-01-03' });
  expect(file.content.trim().split('\r\n')).toEqual([
    'By,Name,Quantity,Unit,Sales before GST',
    'Day,2027-01-02,,,0',
    'Day,2027-01-03,,,-100',
    'Salesperson,Suresh Patil,,,-100',
    'Product,Sandal Soap,-1,pcs,-100',
  ]);

  const by = (group) => cellsOf(owner, { name: 'sales', by: group, from: '2027-01-01' });
  expect(await by('day')).toEqual([
    { date: '2027-01-03', sales: -100_00 },
    { date: '2027-01-01', sales: 1350_00 },
  ]);
  expect(await by('product')).toEqual([
    { name: 'LPG', unit: 'Cylinder', qty: 1, sales: 850_00 },
    { name: 'Sandal Soap', unit: 'Pieces', qty: 4, sales: 400_00 },
  ]);
  expect(await by('salesperson')).toEqual([
    { name: 'Office', sales: 850_00 },
    { name: 'Suresh Patil', sales: 400_00 },
  ]);
  expect(await by('route')).toEqual([
    { name: 'No route', salesperson: null, sales: 850_00 },
    { name: 'North', salesperson: 'Suresh Patil', sales: 400_00 },
  ]);
  expect((await read('getRecentSales')).days.slice(-3).map(({ sales }) => sales)).toEqual([
    1350_00, 0, -100_00,
  ]);
});
