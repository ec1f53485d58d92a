import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { expect, test } from 'vitest';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const key = { 'idempotency-key': 'once' };
const outlet = { name: 'Lakshmi Stores', stateCode: '29' };

test('one write sent 20 times at once applies once', async () => {
  const { id, owner } = await server.openBusiness();
  const replies = await times(20, () => owner.attempt(customerApi.createCustomer, outlet, key));
  expect(replies).toEqual(Array(20).fill({ status: 201, body: replies[0].body }));
  expect(await server.sql('select name from customers where business_id = $1', [id])).toHaveLength(1);
});

test('a key used for a different request is refused with what the first one made', async () => {
  const { owner } = await server.openBusiness();
  const reply = await owner.call(customerApi.createCustomer, outlet, key);
  expect(await owner.attempt(customerApi.createCustomer, { ...outlet, name: 'Other' }, key)).toMatchObject({
    status: 409,
    body: { code: 'replay_key_reused', details: { reply } },
  });
});

test("one member's key never returns another's reply", async () => {
  const business = await server.openBusiness();
  const accountant = await business.join('accountant');
  const first = await business.owner.call(customerApi.createCustomer, outlet, key);
  expect((await accountant.call(customerApi.createCustomer, outlet, key)).id).not.toBe(first.id);
});

test('a refused write leaves its key free', async () => {
  const { owner } = await server.openBusiness();
  const gold = { name: 'Gold', sku: 'AU', hsn: '7108', unit: 'pcs', price: 1, gstRate: 3 };
  expect(await owner.attempt(productApi.createProduct, gold, key)).toMatchObject(
    refused(400, 'gst_rate_not_offered'),
  );
  await owner.call(businessApi.updateBusiness, { gstRates: [3, 18] });
  expect((await owner.attempt(productApi.createProduct, gold, key)).status).toBe(201);
});

test('a business is created once', async () => {
  const { owner } = await server.openBusiness();
  const created = await times(5, () =>
    owner.call(businessApi.createBusiness, { legalName: 'Twin', stateCode: '29', address: 'Mysuru' }, key),
  );
  expect(new Set(created.map(({ id }) => id)).size).toBe(1);
});
