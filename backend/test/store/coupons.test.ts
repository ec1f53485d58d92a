import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { couponApi } from '@pedhi/core/api/store/coupons';
import { returnApi } from '@pedhi/core/api/store/returns';
import { addDays, addMinutes, dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { newPhone, openStore } from '../../../test/support/store.ts';
import { cancelUnpaidOrders } from '../../src/features/store/checkout/jobs.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

/** Soap at ₹118 with tax, and ₹59 off it with SAVE59. */
async function storeWithCoupon(terms, settings) {
  const store = await openStore(server, settings);
  const { owner } = store;
  const today = dayOf(server.clock.now());
  const days = { from: today, to: addDays(today, 5) };
  const coupon = await owner.call(couponApi.createCoupon, {
    code: 'save 59',
    amount: 59_00,
    ...days,
    ...terms,
  });
  const product = await store.list();
  return {
    ...{ store, owner, product, coupon, today, days },
    used: async () => (await owner.call(couponApi.getCoupon, coupon)).used,
    async readyToOrder(goods = product) {
      const shopper = await store.shopperWith([goods]);
      await shopper.open('/coupon', { code: 'SAVE59' });
      const form = await shopper.fillCheckout({ phone: newPhone() });
      return () => shopper.open('/checkout', form);
    },
  };
}

test("a coupon comes off after schemes, lowers the invoice's tax, and is shared by what is returned", async () => {
  const { store, owner, product, days } = await storeWithCoupon(
    {},
    { shippingCharge: 50_00, freeShippingAbove: 100_00 },
  );
  const slabs = [{ from: 2, percent: 10 }];
  await owner.call(schemeApi.createScheme, {
    name: 'Two',
    kind: 'quantity_slabs',
    productId: product.id,
    slabs,
    ...days,
  });
  const order = await store.sell([[product, 2]], {}, ' Save-59 ');
  expect(await order.page()).toMatch(/₹212\.40.*Coupon SAVE59.*₹59.*₹153/);
  expect((await owner.call(orderApi.getOrder, order)).lines).toMatchObject([
    { discount: 70_00, schemeDiscount: 20_00 },
  ]);
  expect(await store.invoice(order)).toMatchObject({ subtotal: 130_00, taxTotal: 23_40, total: 153_00 });

  await store.deliver(order);
  const lines = [{ position: 0, qty: 1 }];
  const request = await owner.call(returnApi.requestReturn, {
    orderId: order.id,
    type: 'return',
    reason: 'Torn',
    lines,
  });
  expect((await owner.call(returnApi.approveReturn, request)).creditNote.total).toBe(77_00);

  await order.shopper.add(product);
  expect((await order.shopper.open('/cart')).html).not.toContain('SAVE59');
});

test('free shipping goes by what is left after the coupon, and a small cart is told what it lacks', async () => {
  const { store, product } = await storeWithCoupon(
    { minimum: 200_00 },
    { shippingCharge: 50_00, freeShippingAbove: 200_00 },
  );
  const shopper = await store.shopperWith([product]);
  expect((await shopper.open('/coupon', { code: 'save59' })).html).toContain('Add ₹82 more to use SAVE59');
  expect((await shopper.add(product, 2)).html).toMatch(
    /Add ₹23 more for free shipping.*SAVE59 saves you ₹59/,
  );
  expect((await shopper.open('/coupon', {})).html).not.toContain('SAVE59');
});

test('twelve checkouts at once use a coupon for three exactly three times, and no one is charged more unasked', async () => {
  const { store, readyToOrder, used } = await storeWithCoupon({ maxUses: 3 });
  // Different products, so that nothing but the coupon makes them take turns.
  const orders = await times(12, async () => readyToOrder(await store.list()));
  const pages = await Promise.all(orders.map((place) => place()));
  const turnedAway = pages.filter(({ status }) => status !== 200);
  expect(turnedAway).toHaveLength(9);
  for (const { html } of turnedAway) expect(html).toMatch(/the total is now ₹118.*SAVE59 has been used up/);
  expect((await store.orders()).map(({ total }) => total)).toEqual([59_00, 59_00, 59_00]);
  expect(await used()).toBe(3);
});

test('a coupon that is changed, ended or removed after it was shown places no order', async () => {
  const { store, owner, coupon, today, days, readyToOrder } = await storeWithCoupon();
  const place = await readyToOrder();
  const yesterday = addDays(today, -1);
  for (const change of [{ amount: 10_00 }, { amount: 59_00, from: yesterday, to: yesterday }]) {
    await owner.call(couponApi.updateCoupon, { id: coupon.id, ...change });
    expect((await place()).status).toBe(409);
  }
  expect((await store.shopper().open('/coupon', { code: 'SAVE59' })).status).toBe(409);
  expect(await owner.attempt(couponApi.createCoupon, { code: 'Save-59', percent: 5, ...days })).toMatchObject(
    refused(409, 'coupon_code_taken'),
  );
  await owner.call(couponApi.removeCoupon, coupon);
  expect((await place()).status).toBe(409);
  expect(await store.orders()).toEqual([]);
});

test('guessing is cut short, a right code costs no try, and a coupon that has not begun is not given away', async () => {
  const { store, owner, product, today } = await storeWithCoupon();
  const tomorrow = addDays(today, 1);
  await owner.call(couponApi.createCoupon, { code: 'LATER', percent: 50, from: tomorrow, to: tomorrow });
  const shopper = await store.shopperWith([product]);
  const attempt = async (code) => (await shopper.open('/coupon', { code })).status;
  expect([await attempt('SAVE59'), await attempt('LATER')]).toEqual([200, 404]);
  const statuses = await times(25, (index) => attempt(`GUESS${index}`));
  expect(statuses.filter((status) => status === 404)).toHaveLength(19);
  expect(await attempt('SAVE59')).toBe(429);
});

test('no office order, shopper without the code or phone is given a coupon', async () => {
  const { store, owner, product } = await storeWithCoupon();
  const { id: customerId } = await store.addCustomer();
  const lines = [{ productId: product.id, qty: 1 }];
  expect((await owner.call(orderApi.createOrder, { customerId, lines })).total).toBe(118_00);
  expect((await store.sell([[product]])).total).toBe(118_00);
  expect((await owner.call(schemeApi.listLiveSchemes, {})).items).toEqual([]);
});

test('an order that is cancelled or left unpaid gives back its use, also to its phone number', async () => {
  const { store, owner, product, used } = await storeWithCoupon({ oncePerPhone: true });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
  const buy = (payBy) => store.sell([[product]], { phone: '9845000001', payBy }, 'SAVE59');
  const first = await buy('cod');
  await expect(buy('cod')).rejects.toThrow('409');
  await times(2, () => first.shopper.open(`${first.link}/cancel`, {}));
  expect(await used()).toBe(0);
  await buy('upi');
  expect(await used()).toBe(1);
  server.clock.set(addMinutes(server.clock.now(), 49 * 60));
  await cancelUnpaidOrders.run(server.services, {});
  expect(await used()).toBe(0);
});
