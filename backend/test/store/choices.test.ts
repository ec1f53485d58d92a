import { randomUUID } from 'node:crypto';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { choiceApi } from '@pedhi/core/api/store/choices';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { returnApi } from '@pedhi/core/api/store/returns';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { storeApi } from '@pedhi/core/api/store/store';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { messagesTo } from '../../../dev/server/client.ts';
import { newEmail } from '../../../test/support/business.ts';
import { openStore } from '../../../test/support/store.ts';
import { PICTURE } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const titles = ({ html }) => [...html.matchAll(/<h3>(.*?)<\/h3>/g)].map(([, name]) => name);

/** A kurta with tax at 5%: Red in S, M (both ₹1,000), L (sold out) and XL (₹1,200), and Blue in S (₹800). */
async function clothesStore(settings) {
  const store = await openStore(server, settings);
  const { owner } = store;
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
  const terms = { price: 1000_00, priceIncludesTax: true, gstRate: 5, openingStock: 5, category: 'Kurtas' };
  const { id } = await store.list({ name: 'Kurta', sku: 'K', ...terms });
  const made = (colour, size, price, openingStock) => ({
    colour,
    size,
    sku: `K-${colour}-${size}`,
    price,
    openingStock,
  });
  const listing = await owner.call(choiceApi.setChoices, {
    id,
    name: 'Kurta',
    choices: [
      { productId: id, colour: 'Red', size: 'S', sku: 'K', price: 1000_00 },
      made('Red', 'XL', 1200_00, 5),
      made('Red', 'M', 1000_00, 5),
      made('Red', 'L', 1000_00, 0),
      made('Blue', 'S', 800_00, 5),
    ],
  });
  const [small, medium, large, extraLarge, blue] = listing.choices.map((each) => ({
    ...each,
    id: each.productId,
  }));
  const read = async ({ id }) => ({
    ...(await owner.call(shipmentApi.getShipment, { orderId: id })),
    ...(await owner.call(orderApi.getOrder, { id })),
  });
  const pay = (order, amount = order.total) =>
    owner.call(paymentApi.createPayment, { customerId: order.customerId, amount, method: 'bank' });
  const ask = (order, wanted, more) =>
    owner.attempt(returnApi.requestReturn, {
      orderId: order.id,
      type: 'exchange',
      reason: 'Tight',
      lines: [{ position: 0, qty: 1, forProductId: wanted.id, ...more }],
    });
  return {
    ...{ store, owner, listing, small, medium, large, extraLarge, blue, read, pay, ask },
    balanceOf: async ({ customerId }) =>
      (await owner.call(customerApi.getCustomer, { id: customerId })).balance,
    /** Cash on delivery, which the carrier has paid over. */
    async delivered(lines, details) {
      const order = await store.sell(lines, details);
      await store.deliver(order);
      await pay(order);
      return order;
    },
    async exchange(order, wanted) {
      const request = await owner.call(returnApi.approveReturn, (await ask(order, wanted)).body);
      const next = await read(request.replacement);
      return { request, next, invoice: await owner.call(invoiceApi.getInvoice, { id: next.invoiceId }) };
    },
  };
}

test('the store lists and finds a listing once, on every page, whichever of its choices are on sale', async () => {
  const { store, owner, listing, blue, large, small } = await clothesStore();
  expect(listing.choices.map(({ name, stock }) => `${name} ${stock}`)).toEqual([
    ...[
      'Kurta - Red / S 5',
      'Kurta - Red / M 5',
      'Kurta - Red / L 0',
      'Kurta - Red / XL 5',
      'Kurta - Blue / S 5',
    ],
  ]);
  const shopper = store.shopper();
  for (const address of ['/', '/?q=kurta', '/?q=red+kurta', '/?q=k-red-xl', '/?category=kurtas'])
    expect(titles(await shopper.open(address))).toEqual(['Kurta']);
  expect((await shopper.open('/')).html).toMatch(/2 colours · 4 sizes.*₹800.*onwards/);
  expect((await shopper.open('/?q=red')).html).toContain(`/product/${small.id}`);

  const { photos } = await owner.call(storeApi.addPhoto, { id: small.id, file: PICTURE });
  const page = await shopper.open(`/product/${large.id}`);
  expect(page.html).toMatch(/<h1>Kurta<\/h1>.*>S<.*>M<.*>L<small>Sold out.*>XL</);
  expect(page.html).toContain(photos[0].id);
  expect(page.html).not.toContain('Add to cart');
  expect(titles(page)).toEqual([]);

  await owner.call(productApi.updateProduct, { id: blue.id, archived: true });
  for (let index = 10; index < 33; index++) await store.list({ name: `Belt ${index}` });
  await store.list({ name: 'Stole' });
  const first = await shopper.open('/');
  expect(titles(first).at(-1)).toBe('Kurta');
  expect(titles(await shopper.open(/rel="next" href="[^?]*([^"]+)"/.exec(first.html)[1]))).toEqual(['Stole']);
});

test('the mail and the invoice name the choice, and only its own stock falls', async () => {
  const { store, medium, small } = await clothesStore();
  const email = newEmail();
  const order = await store.sell([[medium, 2]], { email });
  await expect
    .poll(async () => (await messagesTo(server.url, email))[0]?.text, { timeout: 60_000 })
    .toContain('2 × Kurta - Red / M');
  expect((await store.invoice(order)).lines[0].description).toBe('Kurta - Red / M');
  expect([await store.stockOf(medium), await store.stockOf(small)]).toEqual([3, 5]);
});

test('imported products are grouped by name, and a change that clashes or is out of date saves nothing', async () => {
  const { store, owner, listing, small } = await clothesStore();
  const names = ['Tee - M / Red', 'Tee - S / Red', 'Tee - S / Blue', 'Cap - Red', 'Mug - Red', 'Mug - red'];
  const [tee] = await Promise.all(names.map((name) => store.list({ name })));
  expect((await owner.call(choiceApi.getChoices, tee)).lookalikes).toHaveLength(3);
  const plan = { listings: 1, products: 3, examples: ['Tee'] };
  for (const dryRun of [true, false])
    expect(await owner.call(choiceApi.groupByName, { dryRun })).toEqual(plan);
  expect(titles(await store.shopper().open('/?q=tee'))).toEqual(['Tee']);

  const save = (choices, version) =>
    owner.attempt(choiceApi.setChoices, { id: small.id, name: 'Kurta', choices, version });
  const more = { size: 'XXL', colour: 'Red', sku: 'NEW', price: 1 };
  const withOne = (choice) => save([...listing.choices, { ...more, ...choice }]);
  expect(await withOne({ sku: tee.sku })).toMatchObject(refused(409, 'choice_sku_taken'));
  expect(await withOne({ productId: tee.id })).toMatchObject(refused(409, 'choice_of_another_listing'));
  expect(await withOne({ size: 's' })).toMatchObject(refused(400, 'bad_input'));
  expect(await owner.call(choiceApi.getChoices, small)).toEqual(listing);
  await withOne({});
  expect(await save([], listing.version)).toMatchObject(refused(409, 'changed_meanwhile'));
  await save([]);
  expect(titles(await store.shopper().open('/?q=kurta'))).toHaveLength(6);
});

test('an exchange for a size at the same price keeps the coupon and the shipping, and leaves nothing to pay', async () => {
  const { store, owner, small, medium, read, pay, balanceOf } = await clothesStore({ shippingCharge: 59_00 });
  const today = dayOf(server.clock.now());
  await owner.call(couponApi.createCoupon, { code: 'SALE', percent: 12.5, from: today, to: today });
  const order = await store.sell([[small, 3]], {}, 'SALE');
  await store.deliver(order);
  await pay(order);
  const form = {
    id: randomUUID(),
    type: 'exchange',
    reason: 'Tight',
    'qty-0': '1',
    'for-0': `${medium.id}_0`,
  };
  expect((await order.shopper.open(`${order.link}/return`, form)).html).toContain('Nothing more to pay');

  const [asked] = (await owner.call(returnApi.listReturns, {})).items;
  const { creditNote, replacement, refundDue } = await owner.call(returnApi.approveReturn, asked);
  const next = await read(replacement);
  expect(next).toMatchObject({ status: 'confirmed', total: creditNote.total, amountDue: 0 });
  expect(next.lines).toMatchObject([{ productId: medium.id, unitPrice: 875_00 }]);
  expect([
    refundDue,
    await balanceOf(order),
    await store.stockOf(small),
    await store.stockOf(medium),
  ]).toEqual([0, 0, 3, 4]);
  await store.deliver(next);
  for (const each of [order, next])
    expect(await read(each)).toMatchObject({ amountDue: 0, owedBack: 0, withCarrier: 0 });
  expect(await owner.call(returnApi.getReturn, asked)).toMatchObject({ status: 'completed' });
});

test('a dearer size at another GST rate is invoiced at that rate, and only the difference is collected', async () => {
  const { store, owner, small, extraLarge, delivered, exchange, read, pay, balanceOf } = await clothesStore();
  await owner.call(productApi.updateProduct, { id: extraLarge.id, gstRate: 18 });
  const order = await delivered([[small]]);
  const { request, next, invoice } = await exchange(order, extraLarge);
  expect(request.creditNote.total).toBe(1000_00);
  expect(invoice).toMatchObject({ total: 1200_00, taxTotal: 183_05, lines: [{ gstRate: 18 }] });
  expect(next.amountDue).toBe(200_00);
  await store.deliver(next);
  expect(await read(next)).toMatchObject({ amountDue: 0, withCarrier: 200_00 });
  await pay(next, 200_00);
  expect(await balanceOf(order)).toBe(0);

  const lines = [{ position: 0, qty: 1 }];
  const back = await owner.call(returnApi.requestReturn, {
    orderId: next.id,
    type: 'return',
    reason: 'Loose',
    lines,
  });
  expect(await owner.call(returnApi.approveReturn, back)).toMatchObject({
    refundDue: 1200_00,
    withCarrier: 0,
  });
  expect([(await read(order)).owedBack, (await read(next)).owedBack]).toEqual([1000_00, 200_00]);
});

test('a cheaper colour leaves a refund, and a UPI shopper is asked for the difference of a second exchange', async () => {
  const { store, owner, small, blue, extraLarge, exchange, balanceOf } = await clothesStore();
  const order = await store.sell([[small]], { payBy: 'upi' });
  await owner.call(paymentApi.settlePayment, (await store.payments())[0]);
  await store.deliver(order);
  const cheaper = await exchange(order, blue);
  expect([cheaper.invoice.total, cheaper.invoice.status, cheaper.request.refundDue]).toEqual([
    800_00,
    'paid',
    200_00,
  ]);
  await store.deliver(cheaper.next);
  const dearer = await exchange(cheaper.next, extraLarge);
  expect((await store.payments())[0]).toMatchObject({
    status: 'pending',
    amount: 200_00,
    orderId: dearer.next.id,
  });
  expect(await balanceOf(order)).toBe(200_00);
});

test('an exchange is refused for what is sold out, repriced, unrelated or unpaid, and can be credited instead', async () => {
  const { store, owner, small, medium, large, ask, pay } = await clothesStore();
  const order = await store.sell([[small]]);
  await store.deliver(order);
  for (const wanted of [large, await store.list()])
    expect(await ask(order, wanted)).toMatchObject(refused(409, 'swap_not_offered'));
  expect(await ask(order, medium, { shownExtra: -1 })).toMatchObject(refused(409, 'swap_repriced'));
  const { id } = (await ask(order, medium)).body;
  expect(await owner.attempt(returnApi.approveReturn, { id })).toMatchObject(
    refused(409, 'first_order_unpaid'),
  );
  await pay(order);
  await store.sell([[medium, 5]]);
  expect((await owner.attempt(returnApi.approveReturn, { id })).status).toBe(409);
  expect(await store.stockOf(small)).toBe(4);
  expect(await owner.call(returnApi.approveReturn, { id, asReturn: true })).toMatchObject({
    type: 'return',
    creditedInstead: true,
    refundDue: 1000_00,
  });
});

test('cancelling the new order and crediting instead gives back the one unit, once', async () => {
  const { store, owner, small, extraLarge, delivered, exchange, balanceOf } = await clothesStore();
  const order = await delivered([[small, 2]]);
  const { request, next } = await exchange(order, extraLarge);
  await owner.call(orderApi.cancelOrder, { id: next.id });
  expect(await owner.call(returnApi.creditExchange, request)).toMatchObject({
    status: 'completed',
    refundDue: 1000_00,
  });
  expect([await balanceOf(order), await store.stockOf(small), await store.stockOf(extraLarge)]).toEqual([
    -1000_00, 4, 5,
  ]);
});

test('a free replacement can be exchanged for another size', async () => {
  const { store, owner, small, medium, delivered, exchange, ask, balanceOf } = await clothesStore();
  const order = await delivered([[small]]);
  const { replacement } = await owner.call(returnApi.approveReturn, (await ask(order, small)).body);
  await store.deliver(replacement);
  expect((await exchange(replacement, medium)).invoice).toMatchObject({ total: 1000_00, status: 'paid' });
  expect(await balanceOf(order)).toBe(0);
});

test('accepting holds the wanted size, once, until the request is approved or rejected', async () => {
  const { store, owner, small, medium, delivered, ask, read } = await clothesStore();
  const order = await delivered([[small, 3]]);
  const [kept, dropped, late] = [
    await ask(order, medium),
    await ask(order, medium),
    await ask(order, medium),
  ];
  const accept = async ({ body: { id } }, instructions = 'Post it') =>
    (await owner.call(returnApi.acceptReturn, { id, instructions })).lines[0].swap.held;
  expect([await accept(kept), await accept(kept, 'Bring it'), await accept(dropped)]).toEqual([
    true,
    true,
    true,
  ]);
  await store.sell([[medium, 3]]);
  expect([await accept(late), await store.stockOf(medium)]).toEqual([false, 0]);

  const { replacement } = await owner.call(returnApi.approveReturn, kept.body);
  expect([(await read(replacement)).status, await store.stockOf(medium)]).toEqual(['confirmed', 0]);
  for (const { body } of [late, dropped])
    await owner.call(returnApi.rejectReturn, { id: body.id, reason: 'Worn' });
  expect(await store.stockOf(medium)).toBe(1);
});

test("a carrier's one payment for two exchanges settles each by its own difference", async () => {
  const { store, owner, small, blue, extraLarge, delivered, exchange, read, pay } = await clothesStore();
  const order = await delivered([[blue, 3]]);
  const [one, two] = [(await exchange(order, small)).next, (await exchange(order, extraLarge)).next];
  for (const each of [one, two]) await store.deliver(each);
  const owed = async () => Promise.all([order, one, two].map(read));
  await pay(order, 200_00);
  expect(await owed()).toMatchObject([0, 0, 400_00].map((withCarrier) => ({ withCarrier, amountDue: 0 })));
  await pay(order, 500_00);
  const after = await owed();
  expect(after).toMatchObject(Array(3).fill({ withCarrier: 0, amountDue: 0 }));
  expect(after.reduce((sum, { owedBack }) => sum + owedBack, 0)).toBe(100_00);

  const lines = [{ position: 0, qty: 1 }];
  const back = await owner.call(returnApi.requestReturn, {
    orderId: one.id,
    type: 'return',
    reason: 'Torn',
    lines,
  });
  expect(await owner.call(returnApi.approveReturn, back)).toMatchObject({
    refundDue: 1100_00,
    withCarrier: 0,
  });
});
