import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, TABLET, test } from '../support/test.ts';

test.use({ viewport: TABLET });

const GOODS = [
  'Sandal Soap',
  'Neem Soap',
  'Tea',
  'Coffee',
  'Salt',
  'Sugar',
  'Rice',
  'Ghee',
  'Honey',
  '105 Masala',
];
const barcodeOf = (name) => `890171910000${GOODS.indexOf(name)}`;

test('a ten-line invoice and a purchase bill are typed, printed and found with no mouse', async ({
  app,
  server,
}) => {
  const { page } = app;
  const { keyboard } = page;
  const { owner, join, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs', 'schemes', 'buying', 'batches'] });
  const products = [];
  for (const [place, name] of GOODS.entries())
    products.push(await addProduct({ name, sku: `10${place}`, barcode: barcodeOf(name), packSize: 12 }));
  const today = dayOf(new Date());
  await owner.call(schemeApi.createScheme, {
    name: 'Tea offer',
    productId: products[2].id,
    buy: 10,
    free: 1,
    from: today,
    to: today,
  });
  await addCustomer();
  await addCustomer({ name: 'Balaji Mart', phone: '9000000001' });
  await owner.call(supplierApi.createSupplier, { name: 'Hill Estates', stateCode: '29' });
  // Every look-up is slower than the keys that follow it.
  await page.route('**/product-matches*', (route) => void setTimeout(() => route.continue(), 60));
  const printed = [];
  await page.exposeFunction('notePrinted', (text) => printed.push(text));
  await page.addInitScript(() => (window.print = () => top.notePrinted(document.body.textContent)));
  const enter = (...texts) => keyboard.type(texts.map((text) => `${text}\n`).join(''));

  await app.openAs(await join('accountant'));
  await app.text('Collected today').waitFor();
  await keyboard.press('F8');
  await expect(app.field('Customer')).toBeFocused();
  await enter('lakshmi', 'soap', '2', 'neem', '3', 'tea', '2c');
  await enter(
    barcodeOf('Coffee'),
    barcodeOf('Coffee'),
    barcodeOf('Salt'),
    '4',
    '105',
    '',
    '8900000000000',
    '9',
  );
  await enter('rice');
  for (const figure of ['5', '90']) await keyboard.type(figure).then(() => keyboard.press('Tab'));
  await enter('10', 'ghee', '1', barcodeOf('Honey'), 'masala', '6');
  await expect(app.row('105 Masala')).toContainText('₹600');
  await expect(app.row('Tea offer')).toContainText('2 pcs Tea free');

  // It does not save past a name that two products have, or a barcode that none has.
  await keyboard.press('Control+Enter');
  await expect(app.field('Product for “soap”')).toBeFocused();
  await expect(app.row('100 · 100 pcs in stock')).toHaveAttribute('aria-current', 'false');
  await keyboard.press('ArrowDown');
  await enter('', '');
  await keyboard.press('Control+Enter');
  await expect(app.field('Product for “8900000000000”')).toBeFocused();
  await keyboard.press('Delete');

  // The next bill is typed while this one is still being issued.
  await keyboard.press('Control+Enter');
  await keyboard.press('Control+p');
  await enter('9000000001', barcodeOf('Salt'));
  await keyboard.press('Control+Enter');
  await expect(app.text('0002 issued to Balaji Mart · ₹118')).toBeVisible();
  await expect.poll(() => printed).toEqual([expect.stringContaining('Lakshmi Stores')]);
  const { id } = (await owner.call(invoiceApi.listInvoices, {})).items[1];
  const { lines } = await owner.call(invoiceApi.getInvoice, { id });
  expect(lines.map(({ description, qty, taxable }) => `${description} ${qty} ₹${taxable / 100}`)).toEqual([
    ...[
      'Sandal Soap 2 ₹200',
      'Neem Soap 3 ₹300',
      'Tea 24 ₹2400',
      'Coffee 2 ₹200',
      'Salt 4 ₹400',
      'Sugar 1 ₹100',
    ],
    ...['Rice 5 ₹405', 'Ghee 1 ₹100', 'Honey 1 ₹100', '105 Masala 6 ₹600', 'Tea 2 ₹0'],
  ]);

  await keyboard.press('F9');
  await expect(app.field('Supplier')).toBeFocused();
  await enter('hill', 'HE/0077', '', 'tea', '10', '80', 'T7', '12/40', barcodeOf('Coffee'), '5', '', '');
  await keyboard.press('Control+Enter');
  await expect(app.field('Rate: Coffee')).toBeFocused();
  await keyboard.type('70');
  await keyboard.press('Control+Enter');
  await expect(app.text('HE/0077 saved for Hill Estates · ₹1,150')).toBeVisible();
  expect(await owner.call(productApi.getProduct, { id: products[2].id })).toMatchObject({ stock: 84 });
  const [bought] = (await owner.call(purchaseBillApi.listPurchaseBills, {})).items;

  await keyboard.press('Control+k');
  await enter('he 77');
  await expect(page).toHaveURL(new RegExp(`/purchase-bill/${bought.id}`));
  await keyboard.press('Control+k');
  await keyboard.type('#1');
  await expect(app.row('Invoice · Lakshmi Stores')).toHaveAttribute('aria-current', 'true');
  await keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`/invoice/${id}`));
});

test('a bill outlasts a lost reply and a reload, and costs the same on the full form', async ({
  app,
  server,
}) => {
  const { page } = app;
  const { keyboard } = page;
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['schemes'] });
  const today = dayOf(new Date());
  await owner.call(schemeApi.createScheme, {
    ...{ name: 'Tea offer', productId: (await addProduct({ name: 'Tea' })).id, from: today, to: today },
    ...{ kind: 'quantity_slabs', slabs: [{ from: 5, percent: 10 }] },
  });
  await addCustomer();
  await addCustomer({ name: 'Balaji Mart', phone: '9000000001' });
  await page.route('**/counter-sales', (route) => route.fetch().then(() => route.abort()));

  await app.openAs(owner, '/invoice/new');
  await expect(app.field('Customer')).toBeFocused();
  await keyboard.type('lakshmi\ntea\n');
  await keyboard.press('Control+Enter');
  await expect(app.text('This needs a connection')).toBeVisible();
  await page.unrouteAll();
  await keyboard.press('F4');
  await keyboard.type('balaji\ntea\n9');
  await keyboard.press('Tab');
  await keyboard.press('Tab');
  await keyboard.type('50\nmilk\n');
  await app.tap('Full form');
  await expect(app.field('Product for “milk”')).toBeFocused();
  await keyboard.press('Delete');
  await keyboard.press('Control+Enter');
  await app.tap('Go on with what was saved');
  await expect(app.text('0001 issued to Lakshmi Stores')).toBeVisible();
  await expect(app.fact('Total')).toContainText('₹584');

  await app.tap('Full form');
  await expect(app.fact('Total')).toHaveText('Total₹584');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await app.toggle('Without schemes');
  await expect(app.fact('Total')).toHaveText('Total₹596');
  await app.tap('Issue invoice');
  await expect(app.text('INV/')).toContainText('0002');
  await expect(app.fact('Total')).toHaveText('Total₹596');
});
