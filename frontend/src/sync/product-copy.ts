// The phone's copy of the catalogue, refreshed by changes alone. A fetch that is cut off goes on from its last page.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { syncApi } from '@pedhi/core/api/field/sync';
import { type Copy, type CopyParts, createCopy, shelfOf } from './copy';
import { createRecordShelf, type Records } from './record-shelf';

export function createProductCopy({ storage, api, owner }: CopyParts): Copy<Records<Product>> {
  const shelf = createRecordShelf<Product>(
    storage,
    shelfOf(owner, 'products'),
    ({ name, sku }) => `${name}  ${sku}`.toLowerCase(),
    ({ barcode }) => barcode,
  );
  let cursor: string | undefined;

  return createCopy(storage, shelfOf(owner, 'products'), {
    async load() {
      cursor = await shelf.load();
      return cursor ? shelf.records() : undefined;
    },

    async fetch() {
      let more = true;
      while (more) {
        const page = await api.call(syncApi.syncProducts, { cursor });
        if (page.afresh) await shelf.clear();
        await shelf.apply({
          changed: page.items.filter(({ archived }) => !archived),
          removedIds: page.items.filter(({ archived }) => archived).map(({ id }) => id),
          cursor: page.cursor,
        });
        ({ cursor, more } = page);
      }
      return shelf.records();
    },
  });
}
