import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { openBeat } from '../../support/field.ts';
import { printedText, sharedText } from '../support/documents.ts';
import { cutOffServer } from '../support/field.ts';
import { expect, test } from '../support/test.ts';

test('a van is loaded, repeats a sale for cash in 5 taps and takes a return with no signal, and is settled', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { owner, seller, product, outlet } = await openBeat(server);
  const today = dayOf(new Date());
  await owner.call(godownApi.createPlace, { name: 'Tempo', kind: 'van' });
  const lines = [{ productId: product.id, qty: 10 }];
  await owner.call(orderApi.createOrder, { customerId: outlet.id, lines, confirm: true });
  const scheme = { name: '10+1', productId: product.id, buy: 10, free: 1, from: today, to: today };
  await owner.call(schemeApi.createScheme, scheme);

  const office = await anotherPhone();
  await office.openAs(owner, '/vans');
  await office.tap('Load a van');
  await office.choose('Tempo');
  await office.pick('Salesperson', 'Suresh');
  await office.fill('Quantity', '30');
  await office.tap('Load and make challan');
  expect(await printedText(office, /^Print.* VAN/)).toContain('Delivery Challan');

  await app.openAs(seller, '/my-day');
  await expect(app.row('Tempo')).toContainText('1 product on board');
  await app.go('Sync');
  await expect(app.fact('Products on this phone')).toContainText('1');
  await app.go('My day');
  const reconnect = await cutOffServer(app);
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.row('Lakshmi Stores').click();
  await app.tap('Repeat sale');
  await app.tap('Take money');
  await app.tap('Finish sale');
  const note = await sharedText(app, 'Share note');
  expect(await app.page.evaluate(() => window.taps)).toBe(5);
  for (const text of ['0001-1', '10 pcs × ₹100: ₹1,000', '1 pc: Free', 'Paid by Cash: ₹1,180'])
    expect(note).toContain(text);

  await app.tap('Done');
  await expect(app.fact('Dues')).toContainText('₹0');
  await app.row('Take goods back').click();
  await app.row('Sandal Soap').click();
  await app.fill('Quantity', '2');
  await app.choose('Damaged');
  await app.tap('Save return');
  await expect(app.row('Delivery note')).toContainText('Pending sync');
  await app.page.goto(`${server.url}/my-van`);
  await expect(app.fact('Sandal Soap')).toContainText('19 pcs');
  await reconnect();
  await app.page.reload();
  await expect(app.text('Pending sync')).toHaveCount(0);
  await expect(app.fact('Sandal Soap')).toContainText('19 pcs');

  await expect(async () => {
    await office.page.reload();
    await expect(office.row('RET-0001')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await office.tap('Settle the van');
  await office.row('RET-0001').click();
  await office.tap('Approve');
  await office.tap('Approve');
  await expect(office.row(/CN\//)).toContainText('₹236');
  await office.tap('Back');
  await expect(office.fact('Sandal Soap, Damaged')).toBeVisible();
  await office.fact('Sandal Soap').getByRole('textbox').fill('18');
  await office.fill('Cash counted', '1180');
  await office.tap('Settle the van');
  await expect(office.text('Settled').first()).toBeVisible();
  await expect(office.fact('Sandal Soap')).toContainText('1 short');
  expect((await owner.call(productApi.getProduct, product)).stock).toBe(78);
  expect((await owner.call(customerApi.getCustomer, outlet)).balance).toBe(-236_00);
});

test("a van sells old stock at its batch's price with no signal, and never above an MRP", async ({
  app,
  server,
}) => {
  const { owner, seller, addProduct } = await openBeat(server);
  const { id: productId } = await addProduct({ name: 'Neem Soap', openingStock: 0, mrp: 125_00 });
  const batches = [{ mrp: 110_00, price: 90_00 }, { mrp: 110_00 }, {}].map((label, index) => ({
    ...{ ...label, number: `B${index}` },
    expiresOn: addDays(dayOf(new Date()), 50 + index),
  }));
  await owner.call(stockApi.receiveGoods, { lines: batches.map((batch) => ({ productId, qty: 5, batch })) });
  const { id: vanId } = await owner.call(godownApi.createPlace, { name: 'Tempo', kind: 'van' });
  const lines = [{ productId, qty: 15 }];
  const { tripId } = await owner.call(vanApi.loadVan, { vanId, salespersonId: seller.user.id, lines });

  await app.openAs(seller, '/my-day');
  await expect(app.row('Tempo')).toContainText('1 product on board');
  await app.go('Sync');
  await expect(app.fact('Products on this phone')).toContainText('2');
  await app.go('My day');
  const reconnect = await cutOffServer(app);
  await app.row('Lakshmi Stores').click();
  const finish = async () => {
    for (const label of ['Take money', 'Finish sale', 'Done']) await app.tap(label);
  };
  await app.tap('Sell from van');
  await expect(app.text('₹90 / pc · MRP ₹110')).toBeVisible();
  await app.fill('Neem Soap', '3');
  await finish();

  await app.tap('Sell from van');
  await app.fill('Neem Soap', '8');
  await app.tap('Take money');
  await expect(app.text(/above its MRP of ₹110/)).toBeVisible();
  await app.fill('Neem Soap', '6');
  await expect(app.text('2 × ₹90 + 4 × ₹100')).toBeVisible();
  await finish();

  await reconnect();
  await app.page.reload();
  await expect
    .poll(async () => (await owner.call(vanApi.getVanTrip, { id: tripId })).sales)
    .toMatchObject(
      [319_00, 684_00].map((total) => ({ total, usualTotal: total, invoiceNumber: expect.any(String) })),
    );
});
