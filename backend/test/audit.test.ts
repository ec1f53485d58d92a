import { auditApi } from '@pedhi/core/api/audit';
import { businessApi } from '@pedhi/core/api/businesses';
import { orderApi } from '@pedhi/core/api/orders';
import { productApi } from '@pedhi/core/api/products';
import { expect, test } from 'vitest';
import { refused, testServer } from './support/server.ts';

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
  for (const query of [{ topic: 'prices' }, { q: 'manoj', topic: 'prices' }, { q: 'SANDAL' }])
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
