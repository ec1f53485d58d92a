import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { expect, test } from 'vitest';
import { today } from '../../../test/support/deliveries.ts';
import { batch, openGodown } from '../support/godown.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

test('old MRP stock sells at its own price, and nothing sells above its MRP', async () => {
  const { owner, productId, customer, salespersonFor, receive, order, sell, shelf } = await openGodown(
    server,
    {
      openingStock: 0,
      mrp: 125_00,
    },
  );
  await receive(3, batch('OLD', 40, { mrp: 110_00, price: 90_00 }));
  await receive(10, batch('NEW', 80));
  expect((await sell(1)).body.lines[0].batches).toMatchObject([{ number: 'NEW' }]);
  expect((await sell(10)).body.message).toMatch(/9 in stock; more cannot be sold above its MRP of ₹110/);
  expect((await order(1, { unitPrice: 106_00 })).notices).toMatchObject([{ lines: [{ available: 0 }] }]);
  expect(await sell(1, { unitPrice: 106_00 }, { fromStock: false })).toMatchObject(refused(409, 'above_mrp'));

  const seller = await salespersonFor(customer);
  const asked = { customerId: customer.id, lines: [{ productId, qty: 5, quotedPrice: 100_00 }] };
  expect((await seller.call(orderApi.quoteBatchPrices, asked)).lines).toMatchObject([
    [
      { qty: 3, unitPrice: 90_00 },
      { qty: 2, unitPrice: 100_00 },
    ],
  ]);
  const shown = await seller.call(orderApi.createOrder, { ...asked, quotedTotal: 555_00 });
  expect(shown).toMatchObject({ status: 'confirmed', total: 555_00, notices: [] });
  await owner.call(orderApi.cancelOrder, { id: shown.id, reason: 'Taken again with no signal' });

  const sale = await seller.call(orderApi.createOrder, { ...asked, quotedTotal: 590_00 });
  expect(sale).toMatchObject({
    status: 'confirmed',
    notices: [{ kind: 'price_changed', lines: [{ quoted: 100_00, current: 90_00 }] }],
    lines: [
      { batchNumber: 'OLD', qty: 3, unitPrice: 90_00 },
      { batchNumber: null, qty: 2, unitPrice: 100_00 },
    ],
  });
  expect(await shelf()).toEqual(['OLD saleable 3/3', 'NEW saleable 9/2']);
  const { lines } = await owner.call(invoiceApi.createInvoice, { orderId: sale.id });
  expect(lines.map(({ batches }) => batches)).toMatchObject([[{ number: 'OLD' }], [{ number: 'NEW' }]]);
});

test("an order is held when the batch's price that was quoted has gone, and is confirmed as quoted", async () => {
  const { owner, productId, customer, salespersonFor, receive, order } = await openGodown(server);
  await receive(6, batch('OLD', 40, { price: 90_00 }));
  await receive(10, batch('NEW', 80));
  const terms = { kind: 'quantity_slabs', slabs: [{ from: 5, percent: 10 }], from: today(), to: today() };
  await owner.call(schemeApi.createScheme, { name: 'Five up', productId, ...terms });
  const seller = await salespersonFor(customer);
  const quotedParts = [
    { qty: 3, unitPrice: 90_00, priceIncludesTax: false },
    { qty: 2, unitPrice: 100_00, priceIncludesTax: false },
  ];
  const take = () =>
    seller.call(orderApi.createOrder, {
      customerId: customer.id,
      lines: [{ productId, qty: 5, quotedPrice: 100_00, quotedParts }],
      quotedSchemes: [{ productId, discount: 47_00, free: null }],
    });
  await order(3);
  expect(await take()).toMatchObject({ status: 'confirmed', total: 499_00, notices: [] });

  const late = await take();
  expect(late).toMatchObject({
    status: 'draft',
    total: 531_00,
    notices: [{ kind: 'price_changed', lines: [{ quoted: 90_00, current: 100_00 }] }],
  });
  const honoured = await owner.call(orderApi.confirmOrder, { id: late.id, atQuotedPrices: true });
  expect(honoured).toMatchObject({ status: 'confirmed', total: 499_00 });
});

test('an order is confirmed when a dearer batch has gone or no parts were quoted, and held when tax is now added', async () => {
  const { owner, productId, customer, salespersonFor, receive } = await openGodown(server);
  await receive(20, batch('NEW', 80));
  const terms = { kind: 'quantity_slabs', slabs: [{ from: 5, percent: 10 }], from: today(), to: today() };
  await owner.call(schemeApi.createScheme, { name: 'Five up', productId, ...terms });
  const seller = await salespersonFor(customer);
  const take = (qty, quotedParts, quotedSchemes = []) =>
    seller.call(orderApi.createOrder, {
      customerId: customer.id,
      lines: [{ productId, qty, quotedPrice: 100_00, quotedParts }],
      quotedSchemes,
    });
  expect(await take(5, [], [{ productId, discount: 50_00, free: null }])).toMatchObject({
    status: 'confirmed',
    notices: [],
  });
  const dearer = { qty: 1, unitPrice: 110_00, priceIncludesTax: false };
  expect(await take(1, [dearer])).toMatchObject({
    status: 'confirmed',
    total: 118_00,
    notices: [{ kind: 'price_changed', lines: [{ quoted: 110_00, current: 100_00 }] }],
  });
  expect((await take(1, [{ ...dearer, priceIncludesTax: true }])).status).toBe('draft');
});
