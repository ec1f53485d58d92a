import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { storeApi } from '@pedhi/core/api/store/store';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { drawLogo } from '../../../dev/demo/store-pictures.ts';
import { openStore } from '../../support/store.ts';
import { axeFaults } from '../support/audit.ts';
import { printedText, sharedText } from '../support/documents.ts';
import { fillCheckout, fillReturn, follow, NO_SCRIPT, sendParcel } from '../support/store.ts';
import { expect, test } from '../support/test.ts';

async function upload(app, button, name, buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

test('a store is set up, bought from with JavaScript off, and its order shipped, invoiced, returned, exchanged and refunded', async ({
  app,
  server,
  anotherPhone,
}) => {
  test.slow();
  const store = await openStore(server, {}, { apps: ['ecommerce'] });
  const coffee = await store.addProduct({ name: 'Filter Coffee', price: 600_00, gstRate: 5 });
  await store.addProduct({ name: 'Sandal Soap', price: 200_00 });
  const picture = await drawLogo('#9a3412');
  const shopper = await anotherPhone(NO_SCRIPT);

  await test.step('set up the store', async () => {
    await app.openAs(store.owner);
    await app.go('Storefront');
    await upload(app, 'Add logo', 'prices.jpg', Buffer.from('name,price'));
    await expect(app.text('That file is not a picture')).toBeVisible();
    await upload(app, 'Add logo', 'logo.jpg', picture);
    await expect(app.button('Change logo')).toBeVisible();
    await app.tap(/^Store settings/);
    await app.fill('Store name', 'Asha Pantry');
    await app.choose('Saffron');
    await app.fill('Shipping charge', '50');
    await app.tap('Save');
    await app.tap(/^Store products/);
    await app.tap('List all');
    await app.tap('List all');
    await app.tap(/^Filter Coffee/);
    await upload(app, 'Add photo', 'coffee.jpg', picture);
    await expect(app.button('Remove photo 1')).toBeVisible();
    await app.go('Storefront');
    expect(await sharedText(app, 'Share link')).toContain(store.url);
    await app.tap('Preview');
    await expect(app.page.frameLocator('iframe').getByRole('heading', { name: 'Asha Pantry' })).toBeVisible();
  });

  await test.step('buy, and pay by card', async () => {
    await shopper.page.goto(store.url);
    await shopper.tap('Add Sandal Soap');
    await shopper.tap('One more Sandal Soap');
    await follow(shopper, 'Filter Coffee');
    await shopper.tap('Add to cart');
    await follow(shopper, 'View cart');
    await follow(shopper, 'Checkout');
    await fillCheckout(shopper, /^Credit or debit card/);
    await shopper.tap('Place order · ₹1,157');
    await follow(shopper, 'Pay by card');
    await shopper.tap(/^Pay/);
    await expect(shopper.text('Paid. Thank you!')).toBeVisible();
  });

  await test.step('pack, ship, deliver and invoice', async () => {
    await app.go('Shipments');
    await app.row('Priya Nair').click();
    expect(await printedText(app, /Packing slip$/)).toContain('18 Luz Avenue');
    await sendParcel(app, '7700123456');
    await app.tap(/^Create invoice/);
    await app.tap('Issue invoice');
    await expect(app.text(/^INV\/.*0001$/).first()).toBeVisible();

    await shopper.page.reload();
    await expect(shopper.text('7700123456')).toBeVisible();
    await follow(shopper, /^Invoice INV/);
    await expect(shopper.text('1,157.00').first()).toBeVisible();
    await shopper.page.goBack();
  });

  await test.step('return one item and exchange another', async () => {
    await fillReturn(shopper, 'Filter Coffee', /^Return/);
    await shopper.tap('Send request');
    await fillReturn(shopper, 'Sandal Soap', /^Exchange/);
    await shopper.tap('Send request');

    await app.go('Returns');
    await app.row('Sandal Soap').click();
    await app.tap('Approve');
    await app.fill('Damaged: Sandal Soap', '1');
    await app.tap('Approve');
    await expect(app.text('1 damaged')).toBeVisible();
    await app.tap(/^Replacement ORD-0002/);
    expect(await printedText(app, /Delivery challan$/)).toMatch(/Delivery Challan/i);
    await sendParcel(app, '7700123999');

    await app.go('Returns');
    await expect(app.row('Sandal Soap')).toContainText('Completed');
    await app.row('Filter Coffee').click();
    await app.tap('Accept: send it back');
    await app.tap('Send');
    await expect(app.button('Change instructions')).toBeVisible();
    await shopper.page.reload();
    await expect(shopper.text(/write ORD-0001 on the parcel/)).toBeVisible();
    await app.tap('Approve');
    await app.tap('Approve');
    await expect(app.row('Credit note')).toContainText('₹662');
    expect(await store.stockOf(coffee)).toBe(100);
  });

  await test.step('refund', async () => {
    await app.tap(/^Refund ₹662/);
    await expect(app.field('Amount')).toHaveValue('662');
    await app.tap('Record refund');
    await expect(app.heading('Return request')).toBeVisible();
    await expect(app.button(/^Refund ₹/)).toBeHidden();
    await shopper.page.reload();
    await expect(shopper.text('₹662 has been refunded.')).toBeVisible();
  });
});

test('a request on day 7 is taken and one on day 8 is refused', async ({ app, server, anotherPhone }) => {
  const now = new Date().toISOString();
  await server.setClock(now);
  const store = await openStore(server);
  const order = await store.sell([[await store.list(), 2]]);
  await store.deliver(order);
  const dayEight = startOfDay(addDays(dayOf(now), 8));
  const shopper = await anotherPhone(NO_SCRIPT);

  await server.setClock(addMinutes(dayEight, -1));
  await shopper.page.goto(order.link);
  await fillReturn(shopper, 'Sandal Soap', /^Return/);
  await shopper.tap('Send request');
  await expect(shopper.text('Requested')).toBeVisible();

  await fillReturn(shopper, 'Sandal Soap', /^Return/);
  await server.setClock(dayEight);
  await shopper.tap('Send request');
  await expect(shopper.page.getByRole('alert')).toContainText(
    'The last day to return or exchange this order was',
  );

  await app.openAs(store.owner, `/order/${order.id}`);
  await expect(app.text('The last day to return or exchange this order was')).toBeVisible();
  await expect(app.button('Return or exchange')).toBeHidden();
});

test('a store manager asks for a return on behalf of a customer, rejects it, and credits an exchange instead', async ({
  app,
  server,
}) => {
  const store = await openStore(server);
  const order = await store.sell([[await store.list(), 2]]);
  await store.deliver(order);
  await app.openAs(await store.join('store_manager'), '/returns');
  await app.tap('New request');
  await app.row(order.number).click();
  await app.choose('Wrong item');
  await app.tap('Save request');
  await expect(app.text('Enter a quantity for at least one item.')).toBeVisible();
  await app.fill('Sandal Soap', '1');
  await app.tap('Save request');
  await app.tap('Reject');
  await app.choose('Opened or used');
  await app.tap('Reject');
  await expect(app.text('Why it was rejected')).toBeVisible();
  expect(await order.page()).toContain('Opened or used');

  await app.go('Orders');
  await app.row(order.number).click();
  await app.tap('Return or exchange');
  await app.choose('Exchange');
  await app.choose('Wrong item');
  await app.fill('Sandal Soap', '1');
  await app.tap('Save request');
  await app.tap('Approve');
  await app.toggle(/^Credit instead/);
  await app.tap('Approve');
  await expect(app.text(/^Completed$/)).toBeVisible();
});

test('the Owner confirms UPI money from the parcel, which comes back and is cancelled and refunded', async ({
  app,
  server,
}) => {
  const store = await openStore(server);
  await store.owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
  const order = await store.sell([[await store.list(), 2]], { payBy: 'upi' });
  await app.openAs(store.owner, '/storefront');
  await app.tap(/^Invoice when goods leave/);
  await app.toggle('Invoice when goods leave');
  await app.tap('Save');
  await expect(app.row('Invoice when goods leave')).toContainText('On');

  await app.go('Shipments');
  await app.row(order.number).click();
  await app.tap('Open the payment');
  await app.tap('Mark received');
  await app.tap('Mark received');
  await app.tap('Back');
  await expect(app.text(/^Paid$/)).toBeVisible();
  await app.tap('Mark packed');
  await app.tap('Ship');
  await app.choose('DTDC');
  await app.tap('Mark shipped');
  await app.tap('Came back');
  await app.choose('Address not found');
  await app.tap('Came back');
  await expect(app.text('Came back from DTDC')).toBeVisible();

  await app.tap(/^Open the order/);
  await app.tap('Cancel order');
  await app.tap('Cancel order');
  await app.tap(/^INV/);
  await app.tap('Cancel invoice');
  await app.choose('Sale called off');
  await app.tap('Cancel invoice');
  await app.tap(/^Refund ₹236/);
  await expect(app.page.getByRole('radio', { name: 'UPI' })).toBeChecked();
  await expect(app.field('Amount')).toHaveValue('236');
  await app.tap('Record refund');
  await expect.poll(order.page).toContain('₹236 has been refunded');
});

test('a store order goes with own staff, and its exchange is credited instead when stock is short', async ({
  app,
  server,
}) => {
  const store = await openStore(server);
  const order = await store.sell([[await store.list({ openingStock: 1 })]]);
  await store.invoice(order);
  const driver = await store.join('delivery');
  await app.openAs(await store.join('store_manager'), `/shipment/${order.id}`);
  await app.tap('Send with our own staff');
  await app.pick('Delivered by', 'Dinesh');
  await app.tap('Schedule');
  await expect.poll(() => store.statusOf(order)).toBe('scheduled');
  const [{ id }] = (await driver.call(deliveryApi.listDeliveries, {})).items;
  await driver.call(deliveryApi.deliver, { id, collected: 118_00 });

  await app.go('Orders');
  await app.row(order.number).click();
  await app.tap('Return or exchange');
  await app.choose('Exchange');
  await app.choose('Arrived damaged');
  await app.tap('Save request');
  await app.tap('Approve');
  await app.fill('Damaged: Sandal Soap', '1');
  await app.tap('Approve');
  await app.row('Stock is short').click();
  await app.tap('Cancel order');
  await app.tap('Cancel order');
  await app.tap('Back');
  await app.tap('Credit instead');
  await app.tap('Credit instead');
  await expect(app.text('₹118 to refund')).toBeVisible();
});

for (const [bannerColour, tag] of [['#777777'], ['#FFEB3B', '@release'], ['#0B1F4B', '@release']])
  test(
    `axe finds nothing serious in a store coloured ${bannerColour}, and nothing overflows a small phone`,
    { tag },
    async ({ app: shopper, page, server }) => {
      const store = await openStore(server, {
        bannerColour,
        tagline: 'Small-batch soap',
        shippingCharge: 50_00,
        freeShippingAbove: 9_00_00_000_00,
        contactPhone: '9000012345',
      });
      await store.owner.call(invoiceSettingsApi.updateInvoiceSettings, { upiId: 'asha@example' });
      const { id } = await store.list({
        name: `Sandal ${'Soap'.repeat(20)}`,
        category: 'Bath',
        price: 1_00_00_000_00,
        openingStock: 4,
      });
      await store.list({ name: 'Neem Soap', openingStock: 0 });
      await store.owner.call(storeApi.addPhoto, { id, file: await drawLogo(bannerColour) });
      const blocked = [];
      page.on(
        'console',
        (message) => /Content Security Policy/i.test(message.text()) && blocked.push(message.text()),
      );
      await page.setViewportSize({ width: 320, height: 640 });

      async function inspect() {
        await page.waitForLoadState();
        expect(await axeFaults(page)).toEqual([]);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
      }

      const steps = [
        () => page.goto(`${store.url}/nowhere`),
        () => page.goto(`${store.url}/policies?lang=hi`),
        () => page.goto(`${store.url}?lang=en`),
        () => shopper.tap(/^Add Sandal/),
        () => follow(shopper, /^Sandal/),
        () => follow(shopper, 'View cart'),
        () => follow(shopper, 'Checkout'),
        async () => {
          await fillCheckout(shopper, /^UPI/);
          await shopper.fill('PIN code', '12');
          await shopper.tap(/^Place order/);
          await expect(shopper.field('PIN code')).toHaveAccessibleDescription('Enter a 6-digit PIN code.');
        },
        async () => {
          await shopper.fill('PIN code', '600004');
          await shopper.tap(/^Place order/);
          await expect(page.getByRole('img', { name: /^UPI QR code/ })).toBeVisible();
        },
        async () => {
          await store.deliver((await store.orders())[0]);
          await page.reload();
        },
        () => follow(shopper, 'Return or exchange items'),
        () => page.goto(`${store.url}/orders`),
      ];
      for (const step of steps) {
        await step();
        await inspect();
      }
      expect(blocked).toEqual([]);
    },
  );
