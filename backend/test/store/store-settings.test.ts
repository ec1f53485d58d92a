import { businessApi } from '@pedhi/core/api/team/businesses';
import { MAX_PHOTOS, MAX_PICTURE_BYTES, storeApi } from '@pedhi/core/api/store/store';
import { addMinutes } from '@pedhi/core/rules/calendar';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openStore } from '../../../test/support/store.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('the store is open from its install, closes with the app, and comes back at the same address', async () => {
  const { owner } = await server.openBusiness({ legalName: 'Nila Handlooms' });
  const { url } = await owner.call(storeApi.getStoreSettings, {});
  expect(url).toBe(`${server.url}/store/nila-handlooms`);
  expect((await fetch(url)).status).toBe(200);

  await owner.call(businessApi.uninstallApp, { appKey: 'ecommerce' });
  expect((await fetch(url)).status).toBe(403);
  await owner.call(businessApi.installApp, { appKey: 'ecommerce' });
  expect((await fetch(url)).status).toBe(200);
});

test("an old address leads to the new one, and never to another seller's store", async () => {
  const [store, other] = await times(2, () => openStore(server));
  expect(other.url).not.toBe(store.url);
  const order = await store.sell([[await store.list()]]);
  const { url } = await store.owner.call(storeApi.updateStoreSettings, { slug: 'Asha-Online' });

  expect(await store.shopper().open(order.link)).toMatchObject({
    status: 200,
    url: order.link.replace(store.url, url),
  });
  for (const slug of ['asha-online', store.url.split('/').at(-1)])
    expect(await other.owner.attempt(storeApi.updateStoreSettings, { slug })).toMatchObject(
      refused(409, 'store_address_taken'),
    );
});

test("a new address keeps a shopper's cart and orders, and the way back from the card page", async () => {
  const store = await openStore(server);
  const product = await store.list();
  const order = await store.sell([[product]]);
  await order.shopper.add(product, 2);
  const { url } = await store.owner.call(storeApi.updateStoreSettings, { slug: 'moved-house' });
  expect((await order.shopper.open(`${url}/cart`)).html).toContain(product.name);
  expect((await order.shopper.open(`${url}/orders`)).html).toContain(order.number);
  expect((await order.shopper.open(`/orders/${order.id}`)).url).toBe(order.link.replace(store.url, url));
  const other = await openStore(server);
  expect((await order.shopper.open(`${other.url}/cart`)).html).not.toContain('taken out of your cart');
});

test('the merchant can look round a paused store for a day, and order nothing', async () => {
  const store = await openStore(server, { open: false });
  const product = await store.list();
  const { previewUrl } = await store.owner.call(storeApi.getStoreSettings, {});
  expect((await store.shopper().open('?preview=guess')).status).toBe(403);
  const merchant = store.shopper();
  expect((await merchant.open(previewUrl)).html).toContain(product.name);
  expect((await merchant.add(product)).status).toBe(200);
  expect((await merchant.checkOut()).status).toBe(403);
  expect(await store.orders()).toEqual([]);
  server.clock.set(addMinutes(server.clock.now(), 2 * 24 * 60));
  expect((await merchant.open(previewUrl)).status).toBe(403);
});

test('removing a product that was just hidden leads to the cart without it', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const shopper = await store.shopperWith([product, 1]);
  await store.owner.call(storeApi.setListed, { listed: false, productIds: [product.id] });
  expect(await shopper.add(product, 0)).toMatchObject({
    status: 200,
    html: expect.stringContaining('Your cart is empty'),
  });
});

test('categories that differ only in case are one', async () => {
  const store = await openStore(server);
  await store.list({ name: 'Cola', category: 'Drinks' });
  await store.list({ name: 'Lassi', category: 'drinks' });
  const { html } = await store.shopper().open('?category=DRINKS');
  expect(html.match(/category=drinks" aria-current="true"/gi)).toHaveLength(1);
  expect(html).toMatch(/Cola.*Lassi/s);
});

test('products are listed one by one, or all at once except those priced at 0', async () => {
  const store = await openStore(server);
  await store.addProduct({ price: 0 });
  const [first] = await times(3, () => store.addProduct());
  const listed = async () => (await store.owner.call(storeApi.listListings, { listed: true })).items;
  await store.owner.call(storeApi.setListed, { listed: true, productIds: [first.id] });
  expect(await listed()).toMatchObject([{ id: first.id, shelfPrice: 118_00 }]);
  await store.owner.call(storeApi.setListed, { listed: true, productIds: 'all' });
  expect(await listed()).toHaveLength(3);
});

test('a photo is turned upright, resized and stripped of its location', async () => {
  const store = await openStore(server);
  const { id } = await store.list();
  const file = await canvas(2400, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 58/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  const { photos } = await store.owner.call(storeApi.addPhoto, { id, file });

  const { html } = await store.shopper().open(`/product/${id}`);
  const previewUrl = /og:image" content="([^"]+)/.exec(html)[1];
  for (const [url, height] of [
    [previewUrl, 1200],
    [photos[0].url, 520],
  ]) {
    const served = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    expect(served.height).toBe(height);
    expect(served.exif).toBeUndefined();
  }
});

test('a file that is no picture, or is too large, gets a clear refusal', async () => {
  const { owner } = await openStore(server);
  const upload = (file) => owner.attempt(storeApi.setStoreLogo, { file });
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await canvas(300, 300).png().toBuffer()).subarray(0, 90);
  for (const file of [Buffer.from('name,price'), Buffer.from(svg), cutShort])
    expect(await upload(file)).toMatchObject(refused(400, 'not_a_picture'));
  expect(await upload(Buffer.alloc(MAX_PICTURE_BYTES + 1))).toMatchObject(refused(413, 'too_large'));
  expect(await upload(await canvas(8200, 8200).png().toBuffer())).toMatchObject(
    refused(413, 'picture_too_large'),
  );
  expect(await owner.call(storeApi.getStoreSettings, {})).toMatchObject({ logoUrl: null });
});

test('a product has a few photos, of which any can be the cover', async () => {
  const { owner, list } = await openStore(server);
  const { id } = await list();
  const file = await canvas(20, 20).webp().toBuffer();
  const replies = await times(MAX_PHOTOS + 1, () => owner.attempt(storeApi.addPhoto, { id, file }));
  expect(replies.filter(({ status }) => status !== 201)).toMatchObject([refused(409, 'too_many_photos')]);

  const photos = async () => (await owner.call(storeApi.getListing, { id })).photos;
  const [first, second, third, ...rest] = await photos();
  await owner.call(storeApi.makeCoverPhoto, third);
  await owner.call(storeApi.removePhoto, { id: first.id });
  expect(await photos()).toEqual([third, second, ...rest]);
  expect((await fetch(first.url)).status).toBe(404);
});
