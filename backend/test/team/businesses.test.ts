import { businessApi } from '@pedhi/core/api/team/businesses';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { expect, test } from 'vitest';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const badField = (path) => ({ status: 400, body: { details: { fields: [{ path }] } } });

test('a new business has its creator as Owner, the usual GST rates and no apps', async () => {
  const { owner } = await server.openBusiness({ apps: [], gstin: ' 29abcde1234f1z5 ' });
  expect(await owner.call(businessApi.getBusiness, {})).toMatchObject({
    role: 'owner',
    gstin: '29ABCDE1234F1Z5',
    gstRates: [0, 5, 12, 18, 28, 40],
    apps: [],
  });
});

test('the GSTIN and the state must agree, whichever of them changes', async () => {
  const { owner } = await server.openBusiness();
  const moved = { gstin: '27ABCDE1234F1Z5', stateCode: '27' };
  const mismatched = { legalName: 'Other', address: 'Pune', gstin: moved.gstin, stateCode: '29' };
  expect(await owner.attempt(businessApi.createBusiness, mismatched)).toMatchObject(badField('gstin'));
  for (const half of [{ gstin: moved.gstin }, { stateCode: moved.stateCode }])
    expect(await owner.attempt(businessApi.updateBusiness, half)).toMatchObject(badField('gstin'));
  expect(await owner.call(businessApi.updateBusiness, moved)).toMatchObject(moved);
});

test('changing one setting leaves the others, and other businesses, alone', async () => {
  const [{ owner }, neighbour] = [
    await server.openBusiness({ phone: '9876543210' }),
    await server.openBusiness(),
  ];
  const { role, ...before } = await owner.call(businessApi.getBusiness, {});
  expect(await owner.call(businessApi.updateBusiness, { legalName: 'Asha & Sons' })).toEqual({
    ...before,
    version: expect.any(Number),
    legalName: 'Asha & Sons',
  });
  expect((await neighbour.owner.call(businessApi.getBusiness, {})).legalName).toBe('Asha Traders');
});

test('a business that gives up its GSTIN leaves the composition scheme too', async () => {
  const { owner } = await server.openBusiness();
  expect((await owner.call(businessApi.updateBusiness, { composition: true })).composition).toBe(true);
  expect(await owner.call(businessApi.updateBusiness, { gstin: '' })).toMatchObject({
    gstin: null,
    composition: false,
  });
});

test("products take the business's own GST rates", async () => {
  const { owner, addProduct } = await server.openBusiness();
  await expect(addProduct({ gstRate: 0.25 })).rejects.toThrow('gst_rate_not_offered');
  expect((await owner.call(businessApi.updateBusiness, { gstRates: [18, 0.25, 3, 18] })).gstRates).toEqual([
    0.25, 3, 18,
  ]);
  expect((await addProduct({ gstRate: 0.25 })).gstRate).toBe(0.25);
  expect(await owner.attempt(businessApi.updateBusiness, { gstRates: [] })).toMatchObject(
    badField('gstRates'),
  );
});

test('the financial year is fixed by the first invoice', async () => {
  const { owner, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { fyStartMonth: 1 });
  await owner.call(invoiceApi.createInvoice, {
    customerId: (await addCustomer()).id,
    lines: [{ description: 'Soap', hsn: '3401', unit: 'pcs', qty: 1, unitPrice: 100_00, gstRate: 18 }],
  });
  expect(await owner.attempt(businessApi.updateBusiness, { fyStartMonth: 4 })).toMatchObject(
    refused(409, 'financial_year_fixed'),
  );
  await owner.call(businessApi.updateBusiness, { fyStartMonth: 1, address: 'New Market' });
});

test('uninstalling hides an app and keeps its data', async () => {
  const { owner, addProduct } = await server.openBusiness({ apps: ['distribution'] });
  const { id } = await addProduct();
  expect(await owner.call(businessApi.uninstallApp, { appKey: 'distribution' })).toMatchObject({
    active: false,
  });
  expect(await owner.attempt(productApi.getProduct, { id })).toMatchObject(refused(403, 'app_not_installed'));

  await owner.call(businessApi.installApp, { appKey: 'distribution' });
  await owner.call(businessApi.installApp, { appKey: 'distribution' });
  expect((await owner.call(businessApi.getBusiness, {})).apps).toEqual(['distribution']);
  expect((await owner.call(productApi.getProduct, { id })).stock).toBe(100);
});

test('only the Owner installs apps and changes settings', async () => {
  const manager = await (await server.openBusiness()).join('store_manager');
  for (const endpoint of [businessApi.installApp, businessApi.uninstallApp, businessApi.updateBusiness])
    expect(await manager.attempt(endpoint, { appKey: 'ecommerce' })).toMatchObject(
      refused(403, 'role_forbids'),
    );
});
