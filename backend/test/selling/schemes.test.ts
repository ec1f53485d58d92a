import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { syncApi } from '@pedhi/core/api/field/sync';
import { documentApi } from '@pedhi/core/api/office/documents';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { returnApi } from '@pedhi/core/api/store/returns';
import { seenAtDoor } from '@pedhi/core/rules/seen-at-door';
import { describe, expect, test } from 'vitest';
import { openDepot, today } from '../../../test/support/deliveries.ts';
import { openSeller } from '../../../test/support/selling.ts';
import { openStore } from '../../../test/support/store.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const addScheme = (owner, terms) =>
  owner.call(schemeApi.createScheme, { name: 'Offer', from: today(), to: today(), ...terms });
const tenPlusOne = (owner, { id }, terms) => addScheme(owner, { productId: id, buy: 10, free: 1, ...terms });

describe('free goods', () => {
  test('are held with the order, print in their own column and are credited in proportion', async () => {
    const { owner, soap, draft, stock } = await openSeller(server);
    await tenPlusOne(owner, soap);
    const order = await draft(25);
    expect(order).toMatchObject({
      total: 2950_00,
      lines: [{ qty: 25, freeQty: 2 }],
      freeLines: [{ qty: 2 }],
    });
    expect(await owner.call(orderApi.getOrder, order)).toEqual(order);
    await owner.call(orderApi.confirmOrder, { id: order.id });
    expect(await stock()).toBe(73);

    const invoice = await owner.call(invoiceApi.createInvoice, { orderId: order.id });
    expect((await owner.call(documentApi.printInvoice, invoice)).content).toMatch(
      /data-head="Quantity">25\s.*data-head="Free">2\s/s,
    );
    const credit = async (qty) => {
      const lines = [{ invoiceLineId: invoice.lines[0].id, qty }];
      const note = await owner.call(creditNoteApi.createCreditNote, {
        invoiceId: invoice.id,
        reason: 'Torn',
        lines,
      });
      return note.lines.map((line) => line.qty);
    };
    expect([await credit(5), await credit(10), await credit(10)]).toEqual([[5], [10, 1], [10, 1]]);
  });

  test('come back with a part delivery, unless the driver says that the shop kept them', async () => {
    const { owner, driver, product, schedule, stock } = await openDepot(server);
    await tenPlusOne(owner, product);
    async function deliver(...refused) {
      const { id } = await schedule({ lines: [{ productId: product.id, qty: 20 }] });
      await driver.call(deliveryApi.deliver, { id, collected: 0, refused });
      await owner.call(deliveryApi.approveMany, { ids: [id] });
      return stock();
    }
    expect(await deliver({ position: 0, qty: 10 })).toBe(89);
    expect(await deliver({ position: 0, qty: 10 }, { position: 1, qty: 0 })).toBe(77);
  });

  test('of another product hold an order when short, until the manager does without', async () => {
    const { owner, soap, addProduct, orderOf, salesperson } = await openSeller(server);
    const mug = await addProduct({ name: 'Mug', openingStock: 1 });
    await tenPlusOne(owner, soap, { freeProductId: mug.id });
    const { id, notices } = await (await salesperson()).call(orderApi.createOrder, orderOf(20));
    expect(notices).toMatchObject([{ kind: 'short_stock', lines: [{ name: 'Mug' }] }]);
    await owner.call(orderApi.updateOrder, { id, ...orderOf(20, { noScheme: true }) });
    expect(await owner.call(orderApi.confirmOrder, { id })).toMatchObject({
      status: 'confirmed',
      freeLines: [],
    });
  });

  test("reach a shopper while they last, come back with a return, and a trade scheme doesn't", async () => {
    const store = await openStore(server);
    const { owner } = store;
    const soap = await store.list({ openingStock: 10 });
    await addScheme(owner, { productId: soap.id, buy: 2, free: 1 });
    await addScheme(owner, { kind: 'bill_value', slabs: [{ from: 400_00, percent: 10 }] });
    await addScheme(owner, { kind: 'bill_value', slabs: [{ from: 1, percent: 50 }], inStore: false });
    const order = await store.sell([[soap, 4]]);
    expect([order.subtotal, await store.stockOf(soap)]).toEqual([360_00, 4]);
    await store.sell([[soap, 4]]);
    expect(await store.stockOf(soap)).toBe(0);

    await store.deliver(order);
    const lines = [{ position: 0, qty: 2 }];
    const request = await owner.call(returnApi.requestReturn, {
      orderId: order.id,
      type: 'return',
      reason: 'Torn',
      lines,
    });
    await owner.call(returnApi.approveReturn, { id: request.id });
    expect(await store.stockOf(soap)).toBe(3);
  });
});

test('a scheme that changed since it was quoted holds the order, and the manager chooses', async () => {
  const { owner, soap, orderOf, salesperson, stock } = await openSeller(server);
  const { id } = await tenPlusOne(owner, soap);
  const seller = await salesperson();
  const quotedSchemes = [
    { productId: soap.id, discount: 0, free: { productId: soap.id, qty: 2, forQty: 20 } },
  ];
  const send = () => seller.call(orderApi.createOrder, { ...orderOf(20), quotedSchemes });
  expect(await send()).toMatchObject({ status: 'confirmed' });

  await owner.call(schemeApi.updateScheme, { id, buy: 12 });
  const [first, second] = [await send(), await send()];
  expect(first).toMatchObject({
    status: 'draft',
    notices: [
      { kind: 'scheme_changed', lines: [{ quoted: { free: { qty: 2 } }, current: { free: { qty: 1 } } }] },
    ],
  });
  await owner.call(orderApi.confirmOrder, { id: first.id, atQuotedPrices: true });
  await owner.call(orderApi.confirmOrder, { id: second.id });
  expect(await stock()).toBe(100 - 22 - 22 - 21);
  expect(await owner.call(orderApi.updateOrder, { id: first.id, note: 'Ring' })).toMatchObject({
    lines: [{ freeQty: 2 }],
  });
});

test("a group's slab, a price list and discounts in percent add up, and reach the phone", async () => {
  const { owner, soap, customer, orderOf, salesperson } = await openSeller(server);
  const group = await owner.call(schemeApi.createOutletGroup, { name: 'Chemists' });
  const list = await owner.call(priceListApi.createPriceList, { name: 'Wholesale', percentOff: 10 });
  await addScheme(owner, {
    kind: 'quantity_slabs',
    productId: soap.id,
    groupId: group.id,
    slabs: [{ from: 10, percent: 5 }],
  });
  expect((await owner.call(orderApi.createOrder, orderOf(10))).subtotal).toBe(1000_00);

  await owner.call(customerApi.updateCustomer, { id: customer.id, groupId: group.id, priceListId: list.id });
  const order = await owner.call(orderApi.createOrder, {
    ...orderOf(10, { discountPercent: 20 }),
    billDiscountPercent: 50,
  });
  expect(order).toMatchObject({
    subtotal: 342_00,
    lines: [{ unitPrice: 90_00, schemeDiscount: 45_00, discount: 216_00 }],
  });
  expect((await owner.call(orderApi.updateOrder, { id: order.id, note: 'Ring' })).subtotal).toBe(342_00);
  expect((await owner.call(orderApi.updateOrder, { id: order.id, billDiscount: 4_00 })).subtotal).toBe(
    680_00,
  );
  const sentBack = { id: order.id, ...orderOf(10, { discount: 216_00 }) };
  expect((await owner.call(orderApi.updateOrder, sentBack)).subtotal).toBe(680_00);
  expect(await owner.attempt(priceListApi.removePriceList, list)).toMatchObject(refused(409, 'still_in_use'));

  const seller = await salesperson();
  const held = await seller.call(syncApi.syncWork, {});
  const again = () =>
    seller.call(syncApi.syncWork, { priceLists: held.priceLists.map(({ digest }) => digest) });
  expect([held.schemes.length, (await again()).priceLists]).toEqual([1, null]);
  await owner.call(priceListApi.setListPrice, { id: list.id, productId: soap.id, price: 70_00 });
  expect((await again()).priceLists).toMatchObject([{ record: { prices: { [soap.id]: 70_00 } } }]);
  const { items } = await seller.call(syncApi.syncOutlets, { customerIds: [customer.id] });
  expect(items[0].usual).toEqual([{ productId: soap.id, qty: 10 }]);
});

test('lines sent back as they were read count a scheme once, in an edit and in a new order', async () => {
  const { owner, soap, orderOf } = await openSeller(server);
  await addScheme(owner, { kind: 'quantity_slabs', productId: soap.id, slabs: [{ from: 10, percent: 5 }] });
  const { id, customerId, lines } = await owner.call(orderApi.createOrder, orderOf(10, { discount: 7_00 }));
  const discountAfter = async (endpoint, input) => (await owner.call(endpoint, input)).lines[0].discount;
  expect(await discountAfter(orderApi.updateOrder, { id, lines })).toBe(57_00);
  expect(await discountAfter(orderApi.createOrder, { customerId, lines })).toBe(57_00);
  expect(await discountAfter(orderApi.updateOrder, { id, lines: [{ ...lines[0], qty: 20 }] })).toBe(107_00);
});

test("a list's price is not saved over a colleague's", async () => {
  const { owner, soap } = await openSeller(server);
  const { id } = await owner.call(priceListApi.createPriceList, { name: 'Wholesale' });
  const key = { id, productId: soap.id };
  const { version } = await owner.call(priceListApi.setListPrice, { ...key, price: 90_00 });
  await owner.call(priceListApi.setListPrice, { ...key, price: 85_00, version });
  expect(await owner.attempt(priceListApi.setListPrice, { ...key, price: 80_00, version })).toMatchObject(
    refused(409, 'changed_meanwhile'),
  );
  expect((await owner.call(priceListApi.listListPrices, { id })).items).toMatchObject([{ listPrice: 85_00 }]);
});

test('a scheduled order can be edited until it leaves or is invoiced, and stock follows all or nothing', async () => {
  const { owner, driver, product, addProduct, schedule, takeOrder, stock, orderOf } = await openDepot(server);
  await tenPlusOne(owner, product);
  const tea = await addProduct({ name: 'Assam Tea', openingStock: 5 });
  const stop = await schedule();
  const edit = (soaps, teas, id = stop.orderId) =>
    owner.attempt(orderApi.updateOrder, {
      id,
      lines: [
        { productId: product.id, qty: soaps },
        { productId: tea.id, qty: teas },
      ],
    });
  expect(await edit(30, 6)).toMatchObject(refused(409, 'short_stock'));
  expect([await stock(), (await orderOf(stop)).total]).toEqual([98, 236_00]);
  await edit(91, 5);
  expect(await stock()).toBe(0);
  await edit(10, 5);
  expect([await stock(), (await driver.call(deliveryApi.getDelivery, stop)).amountDue]).toEqual([
    89, 1770_00,
  ]);

  await driver.call(deliveryApi.startTrip, { ids: [stop.id] });
  expect(await edit(1, 1)).toMatchObject(refused(409, 'wrong_order_state'));
  const { id: orderId } = await takeOrder();
  await owner.call(invoiceApi.createInvoice, { orderId });
  expect(await edit(1, 1, orderId)).toMatchObject(refused(409, 'invoiced_not_editable'));
});

describe('a driver with no signal', () => {
  /** The phone shows 20 + 2 soaps, of which the shop turns 10 away. */
  async function deliverAfter(edit) {
    const { owner, driver, product, addProduct, schedule, stock } = await openDepot(server);
    await tenPlusOne(owner, product);
    const tea = await addProduct({ name: 'Assam Tea', openingStock: 5 });
    const { id, orderId } = await schedule({ lines: [{ productId: product.id, qty: 20 }] });
    const shown = await driver.call(deliveryApi.getDelivery, { id });
    const lines = edit?.({ soap: product.id, tea: tea.id }).map(([productId, qty]) => ({ productId, qty }));
    await owner.call(orderApi.updateOrder, { id: orderId, lines });
    const refused = [{ position: 0, qty: 10 }];
    const seen = seenAtDoor(shown.orderTotal, shown.lines, refused);
    await driver.call(deliveryApi.startTrip, { ids: [id] });
    const stop = await driver.call(deliveryApi.deliver, { id, collected: 1180_00, refused, seen });
    await owner.call(deliveryApi.approveMany, { ids: [id] });
    return { ...stop, back: stop.lines.map(({ refusedQty }) => refusedQty), stock: await stock() };
  }

  test('raises no report when the order stands as they saw it', async () => {
    expect(await deliverAfter()).toMatchObject({ back: [10, 1], stock: 89, amountDue: 0, lateReports: [] });
  });

  test('delivers what they handed over, though lines were added and moved', async () => {
    const stop = await deliverAfter(({ soap, tea }) => [
      [tea, 5],
      [soap, 30],
    ]);
    expect(stop).toMatchObject({ back: [5, 20, 2], stock: 89, amountDue: 0, reportedLate: true });
  });

  test('has goods beyond a lowered order named to the manager', async () => {
    expect(await deliverAfter(({ soap }) => [[soap, 8]])).toMatchObject({
      status: 'delivered',
      back: [0],
      lateReports: [{ edited: { seenTotal: 2360_00, beyond: [{ qty: 3 }] } }],
    });
  });

  test('keeps their money and leaves the stop open when none of its goods is on the order any more', async () => {
    expect(await deliverAfter(({ tea }) => [[tea, 5]])).toMatchObject({
      status: 'scheduled',
      lateReports: [{ collected: 1180_00, edited: { beyond: [{ qty: 11 }] } }],
    });
  });
});
