import { accountApi } from '@pedhi/core/api/team/accounts';
import { auditApi } from '@pedhi/core/api/team/audit';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { importApi } from '@pedhi/core/api/office/imports';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { storeApi } from '@pedhi/core/api/store/store';
import { expect, test } from 'vitest';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const trail = async (owner, query = {}) => (await owner.call(auditApi.listAuditEntries, query)).items;

test('the Owner finds who changed what by topic, person, record or reason', async () => {
  const { owner, join, addProduct, addCustomer } = await server.openBusiness();
  const [manager, product, customer] = [await join('store_manager'), await addProduct(), await addCustomer()];
  await manager.call(productApi.updateProduct, { id: product.id, price: 120_00 });
  const order = await owner.call(orderApi.createOrder, {
    customerId: customer.id,
    lines: [{ productId: product.id, qty: 1 }],
  });
  await owner.call(orderApi.cancelOrder, { id: order.id, reason: 'Shop is shut' });

  const repriced = {
    action: 'price_changed',
    actorName: 'Manoj Kumar',
    subject: 'Sandal Soap',
    before: '10000',
    after: '12000',
  };
  const cancelled = {
    action: 'order_cancelled',
    actorName: 'Asha Rao',
    recordId: order.id,
    reason: 'Shop is shut',
  };
  expect(await trail(owner, { limit: 2 })).toMatchObject([cancelled, repriced]);
  for (const query of [
    { topic: 'prices' },
    { q: 'manoj', topic: 'prices' },
    { q: 'SANDAL' },
    { q: 'price' },
    { q: 'दाम' },
    { q: product.sku },
  ])
    expect(await trail(owner, query)).toMatchObject([repriced]);
  expect(await trail(owner, { q: 'shut' })).toMatchObject([cancelled]);
  expect(await trail(owner, { q: 'manoj', topic: 'stock' })).toEqual([]);
  expect(await manager.attempt(auditApi.listAuditEntries, {})).toMatchObject(refused(403, 'role_forbids'));
});

test('only the settings that changed are recorded, and a refused change is not', async () => {
  const { owner } = await server.openBusiness({ apps: [] });
  await owner.attempt(businessApi.updateBusiness, { stateCode: '27' });
  await owner.call(businessApi.updateBusiness, {
    ...(await owner.call(businessApi.getBusiness, {})),
    composition: true,
  });
  expect(await trail(owner)).toMatchObject([
    { action: 'settings_changed', subject: 'composition', before: 'false', after: 'true' },
  ]);
});

test('a new name is an entry of its own, and earlier entries keep the old one', async () => {
  const { owner, join, addProduct } = await server.openBusiness();
  const manager = await join('store_manager');
  await manager.call(productApi.updateProduct, { id: (await addProduct()).id, price: 1_00 });
  await manager.call(accountApi.updateAccount, { name: 'Asha Rao' });
  expect(await trail(owner, { limit: 2 })).toMatchObject([
    { action: 'member_renamed', actorName: 'Manoj Kumar', before: 'Manoj Kumar', after: 'Asha Rao' },
    { action: 'price_changed', actorName: 'Manoj Kumar' },
  ]);
});

test('switching whether a price includes GST, by form or import, and a count that matches are recorded', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const { id } = await addProduct({ sku: 'S1' });
  await owner.call(productApi.updateProduct, { id, priceIncludesTax: true });
  await owner.call(importApi.importProducts, { file: Buffer.from('SKU,Price includes GST\nS1,no') });
  await owner.call(stockApi.countStock, { id, stock: 100, reason: 'Monthly count' });
  expect(await trail(owner, { q: 'sandal' })).toMatchObject([
    { action: 'stock_counted', before: '100', after: '100' },
    { action: 'price_includes_tax_changed', before: 'true', after: 'false' },
    { action: 'price_includes_tax_changed', before: 'false', after: 'true' },
  ]);
});

test('a changed UPI ID or bank account shows the old and the new', async () => {
  const { owner } = await server.openBusiness();
  const bank = { bankName: 'Canara Bank', accountName: 'Asha Traders', ifsc: 'CNRB0001234' };
  for (const [upiId, accountNumber] of [
    ['asha@okaxis', '111122223333'],
    ['other@ybl', '999988887777'],
  ])
    await owner.call(invoiceSettingsApi.updateInvoiceSettings, { ...bank, upiId, accountNumber });
  expect(await trail(owner, { limit: 2 })).toMatchObject([
    { subject: 'accountNumber', before: '111122223333', after: '999988887777' },
    { subject: 'upiId', before: 'asha@okaxis', after: 'other@ybl' },
  ]);
  expect(await trail(owner, { q: 'UPI ID' })).toHaveLength(2);
  await owner.call(storeApi.updateStoreSettings, { shippingCharge: 40_00, open: true });
  expect(await trail(owner, { limit: 1 })).toMatchObject([
    { subject: 'shippingCharge', before: '0', after: '4000' },
  ]);
});
