import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { describe, expect, test } from 'vitest';
import { openSeller } from '../../../test/support/selling.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const openShop = (product, fields) => openSeller(server, product, fields);

describe("a manager's order", () => {
  test('is a priced draft that holds no stock until it is confirmed', async () => {
    const { owner, draft, stock } = await openShop();
    const order = await draft(2);
    expect(order).toMatchObject({
      number: 'ORD-0001',
      source: 'manual',
      status: 'draft',
      subtotal: 200_00,
      cgst: 18_00,
      sgst: 18_00,
      total: 236_00,
    });
    expect(await owner.call(orderApi.getOrder, { id: order.id })).toEqual(order);
    expect(await stock()).toBe(100);

    expect(await owner.call(orderApi.confirmOrder, { id: order.id })).toEqual({
      ...order,
      status: 'confirmed',
    });
    expect(await owner.attempt(orderApi.confirmOrder, { id: order.id })).toMatchObject(
      refused(409, 'wrong_order_state'),
    );
    expect(await stock()).toBe(98);
  });

  test('carries no GST when the business has no GSTIN', async () => {
    const { draft } = await openShop({}, { gstin: null });
    expect(await draft(2)).toMatchObject({ taxTotal: 0, total: 200_00 });
  });

  test('is blocked when one product is short across two lines', async () => {
    const { owner, soap, customer, stock } = await openShop({ openingStock: 3 });
    const line = { productId: soap.id, qty: 2 };
    const { id } = await owner.call(orderApi.createOrder, { customerId: customer.id, lines: [line, line] });
    const reply = await owner.attempt(orderApi.confirmOrder, { id });
    expect(reply).toMatchObject(refused(409, 'short_stock'));
    expect(reply.body.details.lines).toMatchObject([{ name: 'Sandal Soap', wanted: 4, available: 3 }]);
    expect((await owner.call(orderApi.getOrder, { id })).status).toBe('draft');
    expect(await stock()).toBe(3);
  });

  test('can be given prices, discounts and free goods while it is a draft, and the Owner is told', async () => {
    const { owner, soap, draft } = await openShop();
    const { id } = await draft(1);
    const lines = [
      { productId: soap.id, qty: 10, unitPrice: 90_00, discount: 50_00 },
      { productId: soap.id, qty: 1, unitPrice: 0 },
    ];
    await owner.call(orderApi.updateOrder, { id, lines, billDiscount: 50_00 });
    const edited = await owner.call(orderApi.updateOrder, { id, note: 'Before noon' });
    expect(edited).toMatchObject({ subtotal: 800_00, total: 944_00, note: 'Before noon', lines });
    expect(await owner.call(orderApi.getOrder, { id })).toEqual(edited);
    expect(
      await server.sql('select before, after from audit_entries where record_id = $1 order by seq', [id]),
    ).toEqual([
      { before: '10000', after: '9000' },
      { before: '10000', after: '0' },
      { before: '90000', after: '80000' },
    ]);

    await owner.call(orderApi.cancelOrder, { id });
    expect(await owner.attempt(orderApi.updateOrder, { id, lines })).toMatchObject(
      refused(409, 'wrong_order_state'),
    );
  });

  test('gives its stock back once when cancelled, and a draft gives none', async () => {
    const { owner, draft, stock } = await openShop();
    const [{ id }, unconfirmed] = [await draft(5), await draft(7)];
    await owner.call(orderApi.confirmOrder, { id });
    await owner.call(orderApi.cancelOrder, { id: unconfirmed.id });
    const replies = await times(5, () => owner.attempt(orderApi.cancelOrder, { id, reason: 'Shop closed' }));
    expect(replies.filter(({ status }) => status === 200)).toMatchObject([
      { body: { status: 'cancelled', cancelReason: 'Shop closed' } },
    ]);
    expect(await stock()).toBe(100);
  });

  test('is refused when it cannot be sold', async () => {
    const { owner, soap, customer, orderOf } = await openShop();
    const other = await openShop();
    const attempt = (order) => owner.attempt(orderApi.createOrder, order);
    expect(await attempt(orderOf(1.5))).toMatchObject(refused(400, 'whole_quantity_needed'));
    expect(await attempt(orderOf(1, { discount: 100_01 }))).toMatchObject(refused(400, 'discount_too_large'));
    expect(await attempt(orderOf(1e9, { unitPrice: 1e12 }))).toMatchObject(refused(400, 'total_too_large'));
    expect(await attempt({ ...orderOf(1), lines: [] })).toMatchObject(refused(400, 'bad_input'));
    expect(await attempt(orderOf(1, { productId: other.soap.id }))).toMatchObject(refused(404, 'not_found'));
    expect(await attempt({ ...orderOf(1), customerId: other.customer.id })).toMatchObject(
      refused(404, 'not_found'),
    );
    await owner.call(productApi.updateProduct, { id: soap.id, archived: true });
    expect(await attempt(orderOf(1))).toMatchObject(refused(409, 'ordered_product_archived'));
    await owner.call(customerApi.updateCustomer, { id: customer.id, archived: true });
    expect(await attempt(orderOf(1))).toMatchObject(refused(409, 'ordering_customer_archived'));
  });
});

describe('a field order', () => {
  test('is confirmed on arrival, and dated when it was taken but never ahead', async () => {
    const { salesperson, orderOf, stock } = await openShop();
    const suresh = await salesperson();
    const at = new Date(Date.now() - 3_600_000).toISOString();
    expect(
      await suresh.call(orderApi.createOrder, { ...orderOf(2, { quotedPrice: 100_00 }), at }),
    ).toMatchObject({ source: 'field', status: 'confirmed', notices: [], createdAt: at });
    const { createdAt } = await suresh.call(orderApi.createOrder, {
      ...orderOf(1),
      at: '2099-01-01T00:00:00Z',
    });
    expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
    expect(await stock()).toBe(97);
  });

  test('stays a whole draft with a notice when a line is short', async () => {
    const { owner, salesperson, addProduct, orderOf, stock } = await openShop();
    const tea = await addProduct({ name: 'Assam Tea', openingStock: 1 });
    const order = orderOf(2);
    order.lines.push({ productId: tea.id, qty: 5 });
    const notices = [{ kind: 'short_stock', lines: [{ name: 'Assam Tea', wanted: 5, available: 1 }] }];
    expect(await (await salesperson()).call(orderApi.createOrder, order)).toMatchObject({
      status: 'draft',
      notices,
    });
    expect((await owner.call(orderApi.listOrders, {})).items).toMatchObject([{ notices }]);
    expect([await stock(), await stock(tea)]).toEqual([100, 1]);
  });

  test.each([
    [true, 90_00],
    [false, 100_00],
  ])('quoted at an old price waits for the manager (honoured: %s)', async (atQuotedPrices, unitPrice) => {
    const { owner, salesperson, orderOf } = await openShop();
    const order = await (await salesperson()).call(orderApi.createOrder, orderOf(1, { quotedPrice: 90_00 }));
    expect(order).toMatchObject({
      status: 'draft',
      notices: [{ kind: 'price_changed', lines: [{ quoted: 90_00, current: 100_00 }] }],
    });
    await owner.call(orderApi.confirmOrder, { id: order.id, atQuotedPrices });
    expect(await owner.call(orderApi.getOrder, { id: order.id })).toMatchObject({
      status: 'confirmed',
      notices: [],
      subtotal: unitPrice,
      lines: [{ unitPrice }],
    });
  });

  test("takes no price from the salesperson, and no outlet off the salesperson's routes", async () => {
    const { salesperson, addCustomer, orderOf } = await openShop();
    const suresh = await salesperson();
    for (const order of [
      orderOf(1, { unitPrice: 0 }),
      orderOf(1, { discount: 1 }),
      { ...orderOf(1), billDiscount: 1 },
    ])
      expect(await suresh.attempt(orderApi.createOrder, order)).toMatchObject(
        refused(403, 'only_manager_sets_prices'),
      );
    const customerId = (await addCustomer({ name: 'Far Away' })).id;
    expect(await suresh.attempt(orderApi.createOrder, { ...orderOf(1), customerId })).toMatchObject(
      refused(404, 'not_found'),
    );
  });

  test('is the only kind that its salesperson can read', async () => {
    const { salesperson, draft, orderOf } = await openShop();
    const [suresh, colleague] = [await salesperson(), await salesperson()];
    const own = await suresh.call(orderApi.createOrder, orderOf(1));
    for (const { id, number } of [await draft(1), await colleague.call(orderApi.createOrder, orderOf(1))]) {
      expect(await suresh.attempt(orderApi.getOrder, { id })).toMatchObject(refused(404, 'not_found'));
      expect((await suresh.call(orderApi.listOrders, { q: number })).items).toEqual([]);
    }
    expect((await suresh.call(orderApi.listOrders, {})).items).toMatchObject([{ id: own.id }]);
  });
});

describe("a customer's terms", () => {
  test('their own price is charged, and is no price change to a phone that quoted it', async () => {
    const { owner, customer, soap, salesperson, draft, orderOf } = await openShop();
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['customer_prices'] });
    await owner.call(customerPriceApi.setCustomerPrice, {
      id: customer.id,
      productId: soap.id,
      price: 80_00,
    });
    const order = await (await salesperson()).call(orderApi.createOrder, orderOf(3, { quotedPrice: 80_00 }));
    expect(order).toMatchObject({ status: 'confirmed', subtotal: 240_00 });
    expect(await owner.call(orderApi.getOrderTerms, { id: customer.id })).toMatchObject({
      prices: { [soap.id]: 80_00 },
      unbilled: order.total,
      lastLines: [{ productId: soap.id, qty: 3 }],
    });

    await owner.call(businessApi.updateBusiness, { tradeFeatures: [] });
    expect((await draft(1)).subtotal).toBe(100_00);
  });

  test('an own price, a draft and a quote keep their GST when the product stops including it', async () => {
    const { owner, customer, soap, salesperson, draft, orderOf } = await openShop();
    const reprice = (price, priceIncludesTax) =>
      owner.call(productApi.updateProduct, { id: soap.id, price, priceIncludesTax });
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['customer_prices'] });
    await reprice(20_00, true);
    const own = { id: customer.id, productId: soap.id };
    await owner.call(customerPriceApi.setCustomerPrice, { ...own, price: 18_00 });
    const { id } = await draft(24);
    await reprice(16_95, false);
    expect((await draft(24)).total).toBe(432_00);

    await owner.call(customerPriceApi.removeCustomerPrice, own);
    for (const change of [{ note: 'Back door' }, { lines: orderOf(24, { unitPrice: 18_00 }).lines }])
      expect((await owner.call(orderApi.updateOrder, { id, ...change })).total).toBe(432_00);
    const quote = orderOf(24, { quotedPrice: 20_00, priceIncludesTax: true });
    const held = await (await salesperson()).call(orderApi.createOrder, quote);
    expect(held.notices).toMatchObject([{ lines: [{ quoted: 20_00, current: 16_95, wasWithTax: true }] }]);
    expect((await owner.call(orderApi.confirmOrder, { id: held.id, atQuotedPrices: true })).total).toBe(
      480_00,
    );
  });

  test('their credit limit holds back field orders that together would pass it, until they pay', async () => {
    const { owner, customer, salesperson, orderOf, stock } = await openShop();
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['credit_limits'] });
    await owner.call(customerApi.updateCustomer, { id: customer.id, creditLimit: 236_00 });
    const suresh = await salesperson();
    const take = () => suresh.call(orderApi.createOrder, orderOf(1));
    const confirmed = (await times(6, take)).filter(({ status }) => status === 'confirmed');
    expect(confirmed).toHaveLength(2);
    expect(await stock()).toBe(98);

    await owner.call(invoiceApi.createInvoice, { orderId: confirmed[0].id });
    const held = await take();
    expect(held).toMatchObject({
      status: 'draft',
      notices: [{ kind: 'credit_limit', limit: 236_00, owed: 354_00 }],
    });
    await owner.call(paymentApi.createPayment, { customerId: customer.id, amount: 118_00, method: 'cash' });
    expect((await take()).status).toBe('confirmed');
    expect((await owner.call(orderApi.confirmOrder, { id: held.id })).status).toBe('confirmed');
  });
});

test('the list is searched by number or customer, and filtered', async () => {
  const { owner, addCustomer, salesperson, draft, orderOf } = await openShop();
  const customerId = (await addCustomer({ name: 'Hotel Annapurna', phone: null })).id;
  await draft(1);
  await owner.call(orderApi.createOrder, { ...orderOf(1), customerId, confirm: true });
  await owner.call(orderApi.cancelOrder, { id: (await draft(1)).id });
  await (await salesperson()).call(orderApi.createOrder, orderOf(1));
  const numbers = async (query) =>
    (await owner.call(orderApi.listOrders, query)).items.map(({ number }) => Number(number.slice(4)));

  expect(await numbers({})).toEqual([4, 3, 2, 1]);
  expect(await numbers({ q: 'annapurna' })).toEqual([2]);
  expect(await numbers({ q: 'ord-0003' })).toEqual([3]);
  expect(await numbers({ q: '3' })).toEqual([3]);
  expect(await numbers({ q: '98765' })).toEqual([4, 3, 1]);
  expect(await numbers({ q: 'ORD-' })).toEqual([4, 3, 2, 1]);
  expect(await numbers({ q: '%' })).toEqual([]);
  expect(await numbers({ status: 'open' })).toEqual([4, 2, 1]);
  expect(await numbers({ status: 'draft', q: 'lakshmi' })).toEqual([1]);
  expect(await numbers({ source: 'field' })).toEqual([4]);
  expect(await numbers({ customerId })).toEqual([2]);
  expect(await numbers({ uninvoiced: true })).toEqual([4, 2]);
});

describe('on a busy day', () => {
  test('50 confirms racing for 10 units sell exactly 10', async () => {
    const { owner, draft, stock } = await openShop({ openingStock: 10 });
    const drafts = await times(50, () => draft(1));
    expect(new Set(drafts.map(({ number }) => number)).size).toBe(50);
    const replies = await Promise.all(drafts.map(({ id }) => owner.attempt(orderApi.confirmOrder, { id })));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
    expect(replies.filter(({ body }) => body.code === 'short_stock')).toHaveLength(40);
    expect(await stock()).toBe(0);
  });

  test('orders for the same products in opposite order never deadlock, and stock stays right', async () => {
    const { id: businessId, owner, customer, salesperson, addProduct } = await openShop();
    const suresh = await salesperson();
    const goods = await times(5, () => addProduct({ openingStock: 1000 }));
    const linesFor = (turn, qty) =>
      (turn % 2 ? goods : goods.toReversed()).map(({ id }) => ({ productId: id, qty }));
    const replies = await times(30, async (turn) => {
      const order = { customerId: customer.id, lines: linesFor(turn, 1) };
      const { id } = await owner.call(orderApi.createOrder, order);
      return Promise.all([
        suresh.attempt(orderApi.createOrder, order),
        owner.attempt(orderApi.updateOrder, { id, lines: linesFor(turn + 1, 3) }),
        owner.attempt(orderApi.confirmOrder, { id }),
        owner.attempt(turn % 3 ? orderApi.confirmOrder : orderApi.cancelOrder, { id }),
      ]);
    });
    expect(replies.flat().filter(({ status }) => status >= 500)).toEqual([]);
    const totals = await server.sql(
      `select distinct stock + (select sum(qty) from order_lines join orders on orders.id = order_id
         where product_id = products.id and status = 'confirmed') as units
       from products where business_id = $1 and id = any($2)`,
      [businessId, goods.map(({ id }) => id)],
    );
    expect(totals).toEqual([{ units: 1000 }]);
  });
});
