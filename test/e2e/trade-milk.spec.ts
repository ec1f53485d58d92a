import { importList } from './support/import.ts';
import { expect, test } from './support/test.ts';

const PRODUCTS = `Item Name,SKU,HSN,Unit,Rate,GST %,Opening stock
Toned Milk,MILK,04012000,Ltr,₹50.00,0%,0
Fresh Curd,CURD,04039010,Kg,₹80.00,5%,1`;
const CUSTOMERS = `Party Name,Mobile,State,Address
Hotel Udupi,+91 98450 12345,Karnataka,Gandhi Bazaar
Rao Family,9845067890,Karnataka,Flat 12 Palm Court`;

async function addStandingOrder(office, customer, quantities) {
  await office.tap('New standing order');
  await office.pick('Customer', customer);
  await office.pick('Driver', 'Dinesh');
  for (const [product, qty] of Object.entries(quantities)) {
    await office.tap('Add product');
    await office.row(product).click();
    await office.fact(product).getByRole('textbox').fill(qty);
  }
  await office.tap('Save');
  await expect(office.row(customer)).toContainText('Dinesh Yadav');
}

async function sendRound(office, orders) {
  await office.tap('Receive goods');
  await office.tap('Add to stock');
  await expect(office.heading('Receive goods')).toHaveCount(0);
  await office.tap('Confirm and schedule');
  await office.tap('Confirm all');
  await expect(office.fact('Scheduled')).toContainText(String(orders));
}

async function deliver(van, driver, customers) {
  await van.openAs(driver, '/deliveries');
  for (const customer of customers) {
    await van.row(customer).click();
    await van.heading('Delivery').waitFor();
    await van.tap('As ordered, on credit');
    await expect(van.row(customer)).toContainText('Delivered');
  }
  await expect(van.text('Pending sync')).toHaveCount(0);
}

test('a milk distributor goes from import, through two mornings of standing orders, to a paid period invoice', async ({
  app: office,
  anotherPhone,
  server,
}) => {
  test.slow();
  const van = await anotherPhone();
  async function setTime(time) {
    const moment = `${time}:00+05:30`;
    await server.setClock(moment);
    for (const { page } of [office, van]) await page.clock.setSystemTime(moment);
  }
  await setTime('2026-06-28T16:00');
  const { owner, join } = await server.openBusiness({ apps: ['distribution'] });
  const driver = await join('delivery');

  await test.step('moves in', async () => {
    await office.openAs(owner);
    await office.go('Business settings');
    await office.toggle('Standing orders');
    await office.tap('Save');
    await expect(office.text('Settings saved')).toBeVisible();
    await importList(office, 'products', PRODUCTS);
    await importList(office, 'customers', CUSTOMERS);
    await office.go('Standing orders');
    await addStandingOrder(office, 'Hotel Udupi', { 'Toned Milk': '20', 'Fresh Curd': '2.5' });
    await addStandingOrder(office, 'Rao Family', { 'Toned Milk': '1.5' });
  });

  await test.step('sends the usual on the first morning', async () => {
    await office.row("Tomorrow's round").click();
    await office.tap('Make drafts');
    await expect(office.text(/^21.5 litres$/)).toBeVisible();
    await expect(office.text(/^1.5 kg$/)).toBeVisible();
    await sendRound(office, 2);
    await setTime('2026-06-29T06:00');
    await deliver(van, driver, ['Hotel Udupi', 'Rao Family']);
  });

  await test.step('takes a pause and a change for the second', async () => {
    await office.openAs(owner, '/standing-orders');
    await office.row('Rao Family').click();
    await office.tap('Pause');
    await office.toggle('Until further notice');
    await office.tap('Pause');
    await expect(office.button('Resume')).toBeVisible();
    await office.tap('Edit standing order');
    await office.tap('Remove: Driver');
    await office.tap('Save');
    await expect(office.button('Resume')).toBeVisible();
    await office.tap('Back');
    await expect(office.row('Rao Family')).toContainText('No driver');
    await office.row('Hotel Udupi').click();
    await office.tap('Change one day');
    await office.fill('Toned Milk', '30');
    await office.tap('Save');
    await expect(office.row('Tomorrow')).toContainText('30 litres');
    await office.tap('Back');
    await office.row("Tomorrow's round").click();
    await office.tap('Make drafts');
    await sendRound(office, 1);
    await setTime('2026-06-30T06:00');
    await deliver(van, driver, ['Hotel Udupi']);
  });

  await test.step('bills the month and is paid', async () => {
    await setTime('2026-07-01T11:00');
    await office.openAs(await join('accountant'), '/invoice/period');
    await office.pickDay('From', '2026-06-28');
    await office.row('2 deliveries').click();
    await office.tap('Issue invoice');
    await expect(office.heading('Invoice')).toBeVisible();
    await expect(office.fact('29 Jun 2026')).toContainText('₹1,210');
    await expect(office.fact('30 Jun 2026')).toContainText('₹1,710');
    await office.tap('Record payment');
    await expect(office.field('Amount')).toHaveValue('2920');
    await office.tap('Record payment');
    await expect(office.heading('Invoice')).toBeVisible();
    await office.go('Invoices');
    await expect(office.row('Hotel Udupi')).toContainText('Paid');
  });
});
