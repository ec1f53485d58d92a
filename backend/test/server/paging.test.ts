import { productApi } from '@pedhi/core/api/catalogue/products';
import { expect, test } from 'vitest';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

test('pages hold every row once, in order', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await times(7, (index) => addProduct({ name: `Item ${index}` }));
  const pages = [];
  let cursor;
  do {
    const page = await owner.call(productApi.listProducts, { limit: 3, cursor });
    pages.push(page.items.map(({ name }) => name.slice(-1)).join(''));
    cursor = page.nextCursor;
  } while (cursor);
  expect(pages).toEqual(['012', '345', '6']);
});

test('a search is plain text in any case', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: '100% Juice' });
  await addProduct({ name: '100 g Tea' });
  const names = async (q) => (await owner.call(productApi.listProducts, { q })).items.map(({ name }) => name);
  expect(await names('%')).toEqual(['100% Juice']);
  expect(await names(' G   TEA ')).toEqual(['100 g Tea']);
  expect(await names("_' or 1=1")).toEqual([]);
});

test('a made-up cursor is refused', async () => {
  const { owner } = await server.openBusiness();
  expect(await owner.attempt(productApi.listProducts, { cursor: 'nonsense' })).toMatchObject(
    refused(400, 'bad_cursor'),
  );
});
