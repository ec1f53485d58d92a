// One day at a distributor of soap, gas and milk, on the phones of its store manager, salesperson and driver.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { containerApi } from '@pedhi/core/api/field/containers';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { JAYANAGAR } from '../support/field.ts';
import { sharedText } from './support/documents.ts';
import { cutOffServer } from './support/field.ts';
import { expect, test } from './support/test.ts';

const DAY = '2026-07-06';

/** With GST, soap is ₹118 a piece, gas ₹1,180 a cylinder and milk ₹50 a litre. Goods are billed as they leave. */
async function openDistributor(server) {
  const { owner, join, addProduct, addCustomer } = await server.openBusiness({ apps: ['distribution'] });
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs', 'containers', 'standing_orders'] });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { invoiceOnDispatch: true });
  const [manoj, suresh, dinesh] = await Promise.all(
    ['store_manager', 'salesperson', 'delivery'].map((role) => join(role)),
  );
  const { id: containerId } = await owner.call(containerApi.createContainer, {
    name: '19 kg cylinder',
    deposit: 0,
  });
  const [hotel, family, milk] = await Promise.all([
    addCustomer({ name: 'Hotel Udupi', lat: 12.93, lng: 77.58 }),
    addCustomer({ name: 'Rao Family' }),
    addProduct({ name: 'Toned Milk', unit: 'litre', price: 50_00, gstRate: 0, openingStock: 0 }),
    addProduct({ name: 'Sandal Soap', packSize: 12, openingStock: 0 }),
    addProduct({ name: 'LPG Refill', unit: 'cylinder', price: 1000_00, openingStock: 10, containerId }),
    addCustomer({ name: 'Lakshmi Stores', openingDues: 1000_00, ...JAYANAGAR }),
    addCustomer({ name: 'Ganesh Bakery' }),
  ]);
  await owner.call(containerApi.setHolding, { id: hotel.id, containerId, count: 4 });
  await owner.call(standingOrderApi.createStandingOrder, {
    customerId: family.id,
    assignedTo: dinesh.user.id,
    startsOn: DAY,
    lines: [{ productId: milk.id, qty: 1.5, weekdays: [1] }],
  });
  await owner.call(standingOrderApi.makeRound, { day: DAY });
  return { manoj, suresh, dinesh };
}

async function tapAndConfirm(phone, button, question) {
  await phone.tap(button);
  await phone.heading(question).waitFor();
  await phone.tap(button);
}

async function sync(phone) {
  await phone.go('Sync');
  await phone.tap('Sync now');
  await expect(phone.text('Everything has been sent')).toBeVisible();
}

test('a store manager, a salesperson and a driver work a day, and its stock, dues and cash add up @release', async ({
  app: office,
  anotherPhone,
  server,
}) => {
  test.slow();
  const seller = await anotherPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: JAYANAGAR.lat, longitude: JAYANAGAR.lng },
  });
  const van = await anotherPhone();
  async function at(time, title, work) {
    const moment = `${DAY}T${time}:00+05:30`;
    await server.setClock(moment);
    for (const { page } of [office, seller, van]) await page.clock.setSystemTime(moment);
    return test.step(`${time} ${title}`, work);
  }
  const { manoj, suresh, dinesh } = await at('05:00', 'the business is as last night left it', () =>
    openDistributor(server),
  );

  await at('06:00', 'the manager receives goods, sends the milk round and plans a route', async () => {
    await office.openAs(manoj, '/products');
    await office.tap('Goods received');
    await office.tap('Add a product');
    await office.row('Sandal Soap').click();
    await office.fill('Cases of Sandal Soap', '5');
    await office.tap('Add to stock');
    await expect(office.row('Sandal Soap')).toContainText('60 pcs');

    await office.go('Standing orders');
    await office.row("Today's round").click();
    await office.tap('Receive goods');
    await office.tap('Add to stock');
    await office.tap('Confirm and schedule');
    await office.tap('Confirm all');
    await expect(office.fact('Scheduled')).toContainText('1');

    await office.go('Routes');
    await office.tap('New route');
    await office.fill('Route name', 'Jayanagar beat');
    await office.pick('Salesperson', 'Suresh');
    await office.tap('Add outlets');
    for (const outlet of ['Lakshmi Stores', 'Hotel Udupi', 'Ganesh Bakery']) await office.row(outlet).click();
    await office.tap('Done');
    await office.tap('Save');
    await expect(office.text('0 of 3 outlets visited')).toBeVisible();
  });

  const sellerFindsSignal = await at(
    '09:00',
    'the salesperson goes round, and loses signal at the first outlet',
    async () => {
      await seller.openAs(suresh, '/my-day');
      await seller.tap('Start duty');
      await seller.row('1. Lakshmi Stores').click();
      await seller.tap('New order');
      await seller.fill('Cases of Sandal Soap', '2');
      await seller.tap('Save order');
      await expect(seller.fact('Dues')).toContainText(/₹1,000.*₹2,832 not billed yet/);
      const reconnect = await cutOffServer(seller);
      await seller.tap('Collect payment');
      await seller.fill('Amount', '600');
      await seller.tap('Record payment');
      await expect(seller.fact('Dues')).toContainText('₹400');

      // The app is killed.
      await seller.page.goto(`${server.url}/my-day`);
      await seller.row('2. Hotel Udupi').click();
      await seller.tap('New order');
      await seller.fill('LPG Refill', '3');
      await seller.tap('Save order');
      await expect(seller.row('₹3,540')).toContainText('Pending sync');
      await seller.tap('Next outlet');
      await expect(seller.text('Ganesh Bakery')).toBeVisible();
      await seller.tap('No order');
      await seller.choose('Has enough stock');
      await seller.tap('Save');
      await seller.tap('Back');
      await seller.tap('Add an outlet');
      await seller.fill('Name', 'Corner Shop');
      await seller.tap('Save');
      await seller.tap('New order');
      await seller.fill('Cases of Sandal Soap', '4');
      await seller.tap('Save order');
      await expect(seller.row('₹5,664')).toContainText('Pending sync');
      await seller.tap('Back');
      await expect(seller.text('4 of 4 outlets visited')).toBeVisible();
      return reconnect;
    },
  );

  await at('12:30', 'the salesperson ends duty, and the day reaches the office', async () => {
    await tapAndConfirm(seller, 'End duty', 'End your duty?');
    await sellerFindsSignal();
    await sync(seller);
  });

  await at('13:00', 'the manager cuts down the order that is short of stock, and loads the van', async () => {
    await office.go('Home');
    await office.row('Orders not yet confirmed').click();
    await office.row(/Corner Shop.*Not enough stock/).click();
    await office.tap('Edit');
    await office.fill('Cases of Sandal Soap', '1');
    await office.tap('Save order');
    await office.tap('Confirm order');
    await office.button('Schedule delivery').waitFor();

    await office.go('Deliveries');
    await office.tap('Schedule');
    await office.tap('Select all');
    await office.tap('Schedule 3 orders');
    await office.button('Delivered by: Dinesh Yadav').waitFor();
    await office.tap('Schedule');
    await office.tap('Load sheet');
    expect(await sharedText(office, 'Share')).toMatch(
      /LPG Refill: 3.cylinders\nSandal Soap: 3.cases\nToned Milk: 1.5.litres$/,
    );
  });

  const vanFindsSignal = await at('14:00', 'the driver delivers with no signal', async () => {
    await van.openAs(dinesh, '/deliveries');
    await expect(van.fact('To collect')).toContainText('₹7,863');
    const reconnect = await cutOffServer(van);
    await tapAndConfirm(van, 'Start trip', 'Set out with 4 deliveries?');
    await expect(van.row('Rao Family')).toContainText('1.5 litres × Toned Milk');
    await van.button('As ordered, on credit').first().click();
    await expect(van.fact('Stops left')).toContainText('3 / 4');

    await van.row('Lakshmi Stores').click();
    await van.tap('Delivered');
    await van.toggle('Some goods were not accepted');
    await van.fill('Accepted: Sandal Soap', '20');
    await van.row('₹2,760 with earlier dues').click();
    await van.tap('Mark delivered');
    await expect(van.fact('Stops left')).toContainText('2 / 4');

    // The app is killed.
    await van.page.goto(`${server.url}/deliveries`);
    await van.row('Hotel Udupi').click();
    await van.tap('Delivered');
    await van.fill('Empties back: 19 kg cylinder', '2');
    await van.fill('Amount collected', '2000');
    await van.choose('UPI');
    await van.tap('Mark delivered');
    await van.row('Corner Shop').click();
    await van.tap('Failed');
    await van.choose('Shop closed');
    await van.tap('Mark failed');
    await expect(van.fact('Collected')).toContainText('₹4,760');
    return reconnect;
  });

  await at('18:00', 'the manager counts the van, approves, and takes the cash', async () => {
    const comingBack =
      /Soap: 4.pcs \(Not accepted\)\nSandal Soap: 1.case \(Not delivered\)\n19 kg cylinder: 2 \(Empties\)$/;
    await van.tap('Load sheet');
    expect(await sharedText(van, 'Share')).toMatch(comingBack);
    await vanFindsSignal();
    await sync(van);

    await office.go('Home');
    await office.row('Deliveries to approve').click();
    await office.tap('Load sheet');
    await office.text('Not delivered').waitFor();
    expect(await sharedText(office, 'Share')).toMatch(comingBack);
    await office.tap('Back');
    await tapAndConfirm(office, 'Approve 3', 'Approve 3 deliveries?');

    await office.go('Cash in hand');
    await expect(office.fact('With the team')).toContainText('₹3,360');
    for (const [name, counted] of [
      ['Dinesh Yadav', '2750'],
      ['Suresh Patil', '600'],
    ]) {
      await office.row(name).click();
      await office.tap('Receive cash');
      await office.fill('Counted', counted);
      await office.tap('Receive cash');
      await office.tap('Back');
    }

    await office.go('Live tracking');
    await office.row(/Suresh Patil.*Last seen.*Duty ended/).click();
    await expect(office.fact('Outlets visited')).toContainText('4');
    await expect(office.fact('Ordered')).toContainText('₹7,788');
  });

  await at('19:00', 'stock, dues and cash add up', async () => {
    await office.go('Products');
    // 60 came, 20 were accepted, and 12 are held for the delivery that failed.
    await expect(office.row('Sandal Soap')).toContainText('28 pcs');
    await expect(office.row('LPG Refill')).toContainText('7 cylinders');
    await expect(office.row('Toned Milk')).toContainText('Out of stock');

    await office.go('Customers');
    await expect(office.row('Rao Family')).toContainText('₹75');
    await expect(office.row('Corner Shop')).toContainText('₹1,416');
    await office.row('Lakshmi Stores').click();
    await expect(office.fact('Balance')).toContainText('Nothing is due');
    await office.tap('Back');
    await office.row('Hotel Udupi').click();
    await expect(office.fact('Balance')).toContainText('₹1,540');
    await expect(office.fact('19 kg cylinder')).toContainText('Holds 5');

    await office.go('Cash in hand');
    await expect(office.fact('With the team')).toContainText(/₹10$/);
    await van.go('Cash in hand');
    await expect(van.fact('To hand over')).toContainText('Includes ₹10 short');
  });
});
