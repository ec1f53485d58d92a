import { paymentApi } from '@pedhi/core/api/billing/payments';
import { openStore } from '../../support/store.ts';
import { axeFaults } from '../support/audit.ts';
import { fillCheckout, follow } from '../support/store.ts';
import { expect, test } from '../support/test.ts';

test('a kurta is given sizes and a coupon, bought, and exchanged for a dearer size', async ({
  app,
  server,
  anotherPhone,
}) => {
  const store = await openStore(server, { pinCodes: '600*' }, { apps: ['ecommerce'] });
  const terms = { price: 1000_00, priceIncludesTax: true, gstRate: 5, openingStock: 3 };
  const kurta = await store.list({ name: 'Kurta', sku: 'KUR', ...terms });
  const shopper = await anotherPhone();

  await test.step('make the sizes and the coupon', async () => {
    await app.openAs(store.owner, `/listing/${kurta.id}`);
    await app.tap(/^Sell it in sizes or colours/);
    await app.tap('Add sizes and colours');
    await app.choose('S, M, L, XL');
    await app.fill('Colours', 'Indigo, Rust');
    await app.tap('Make 8 choices');
    const choice = (name) => app.page.getByRole('group', { name, exact: true });
    await choice('Indigo / M').getByLabel('Stock').fill('4');
    await choice('Indigo / XL').getByLabel('Stock').fill('2');
    await choice('Indigo / XL').getByLabel('Price').fill('1100');
    await app.tap('Save');
    await expect(app.row('Indigo / XL')).toContainText('KUR-INDIGO-XL');

    await app.go('Storefront');
    await app.tap(/^Coupons/);
    await app.tap('New coupon');
    await app.fill('Code', 'diwali 10');
    await app.fill('Discount', '10');
    await app.tap('Save');
    await expect(app.row('DIWALI10')).toContainText('10% off');
  });

  await test.step('buy a size with the coupon', async () => {
    await shopper.page.goto(store.url);
    await follow(shopper, 'Choose: Kurta');
    await follow(shopper, /^M$/);
    await shopper.fill('Do we deliver to you?', '600004');
    await shopper.tap('Check');
    await expect(shopper.text('We deliver to 600004.')).toBeVisible();
    expect(await axeFaults(shopper.page)).toEqual([]);
    await shopper.tap('Buy now');
    await shopper.text('Have a coupon code?').click();
    await shopper.fill('Coupon code', 'Diwali10');
    await shopper.tap('Apply');
    await fillCheckout(shopper, /^Cash on delivery/);
    await shopper.tap('Place order · ₹900');
    await expect(shopper.text('Kurta - Indigo / M')).toBeVisible();
  });

  await test.step('exchange it', async () => {
    const [order] = await store.orders();
    await store.deliver(order);
    await store.owner.call(paymentApi.createPayment, {
      customerId: order.customerId,
      amount: 900_00,
      method: 'bank',
    });
    await shopper.page.reload();
    await follow(shopper, 'Return or exchange items');
    await shopper.choose(/^Exchange/);
    await shopper.page.getByLabel('In place of').selectOption('Indigo / XL (₹100 more each)');
    await shopper.fill('What went wrong?', 'Too tight');
    await shopper.tap('Send request');

    await app.go('Returns');
    await app.row('Priya Nair').click();
    await expect(app.text('Pays ₹100 more')).toBeVisible();
    await app.tap('Approve');
    await app.tap('Approve');
    await expect(app.row('Credit note')).toContainText('₹900');
    await shopper.page.reload();
    await follow(shopper, /^Follow replacement/);
    await expect(shopper.text('Pay ₹100 in cash on delivery.')).toBeVisible();
  });
});
