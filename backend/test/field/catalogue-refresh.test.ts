import { importApi } from '@pedhi/core/api/office/imports';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { syncApi } from '@pedhi/core/api/field/sync';
import { expect, test } from 'vitest';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { lockStock } from '../../src/features/catalogue/stock/book.ts';
import { takeOut } from '../../src/features/catalogue/stock/godown.ts';
import { syncProducts } from '../../src/features/field/sync/products.ts';
import { rowsRead, testServer } from '../support/server.ts';

const server = testServer();

async function phoneIn(business) {
  const seller = await business.join('salesperson');
  const phone = {
    async refresh() {
      const { items, cursor, more } = await seller.call(syncApi.syncProducts, { cursor: phone.cursor });
      phone.cursor = cursor;
      return more ? [...items, ...(await phone.refresh())] : items;
    },
  };
  await phone.refresh();
  return phone;
}

test('a phone is sent a product after each kind of change to it, and no other', async () => {
  const business = await server.openBusiness();
  const { owner, addProduct, addCustomer } = business;
  const { id, sku } = await addProduct({ openingStock: 0 });
  await addProduct();
  const sale = { customerId: (await addCustomer()).id, lines: [{ productId: id, qty: 2 }], confirm: true };
  const { refresh } = await phoneIn(business);
  for (const [endpoint, input, change] of [
    [
      importApi.importProducts,
      { file: Buffer.from(`SKU,Price,Stock\n${sku},7,10`) },
      { price: 7_00, stock: 10 },
    ],
    [productApi.updateProduct, { id, price: 8_00 }, { price: 8_00 }],
    [orderApi.createOrder, sale, { stock: 8 }],
    [stockApi.countStock, { id, stock: 5, reason: 'Counted' }, { stock: 5 }],
    [productApi.updateProduct, { id, archived: true }, { archived: true }],
  ]) {
    await owner.call(endpoint, input);
    expect(await refresh()).toMatchObject([{ id, ...change }]);
  }
  const added = await addProduct({ openingStock: 0 });
  expect(await refresh()).toMatchObject([{ id: added.id }]);
  expect(await refresh()).toEqual([]);
});

test('a sale that commits after a refresh which it began before comes with the next', async () => {
  const business = await server.openBusiness();
  const { id } = await business.addProduct();
  const { refresh } = await phoneIn(business);
  await asBusiness(server.services, business.id, async (scope) => {
    const source = { sourceKind: 'write_off', sourceId: id };
    await takeOut(await lockStock(scope, [id]), source, 'write_off', [{ productId: id, qty: 1 }]);
    await business.addCustomer();
    expect(await refresh()).toEqual([]);
  });
  expect(await refresh()).toMatchObject([{ id, stock: 99 }]);
});

test.each([1200, 2600])(
  '%i changed products all arrive, and a refresh after that reads none',
  async (count) => {
    const business = await server.openBusiness();
    await business.addProduct();
    const phone = await phoneIn(business);
    const rows = Array.from({ length: count }, (_, index) => `Soap ${index},3401,pcs,10,18,5`);
    const file = Buffer.from(['Name,HSN,Unit,Price,GST,Stock', ...rows].join('\n'));
    await business.owner.call(importApi.importProducts, { file });
    const ids = (await phone.refresh()).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([count, count]);
    await server.sql('analyze products');
    expect(await rowsRead(server, business.id, 'products', ({ db }) => syncProducts(db, phone.cursor))).toBe(
      0,
    );
  },
);
