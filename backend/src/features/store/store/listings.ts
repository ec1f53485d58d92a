// Products as the store's manager sees them, with their photos.
import { type Listing, MAX_PHOTOS, refuseStore } from '@pedhi/core/api/store/store';
import { shelfPrice } from '@pedhi/core/rules/store';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { inStore, products } from '../../../db/schema/products.ts';
import { storePictures } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockProducts } from '../../catalogue/stock/stock.ts';
import { picturePath, publicUrl, storePath } from './links.ts';
import { photosOf, resizePicture } from './pictures.ts';
import { storeOf } from './settings.ts';
import { shelfColumns } from './shelves.ts';

export function thumbnailUrl(scope: Scope, pictureId: string): string {
  return publicUrl(scope, picturePath(scope.business.id, pictureId, 'small'));
}

export const pageOfListings = pagedList<{ listed?: true; hidden?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...shelfColumns,
        category: products.category,
        listedInStore: products.listedInStore,
        ...sortColumns,
      })
      .from(products)
      .$dynamic(),
  where: ({ listed, hidden }) =>
    listed ? inStore : and(not(products.archived), hidden && not(products.listedInStore)),
  search: products.searchText,
  sort: alphabetical(products.searchText, products.id),
});

export async function listingOf(scope: Scope, id: string): Promise<Listing> {
  const product = found(await scope.db.select().from(products).where(eq(products.id, id)));
  const photos = await photosOf(scope, id);
  return {
    ...product,
    shelfPrice: shelfPrice(scope.business, product),
    url: publicUrl(scope, `${storePath(await storeOf(scope))}/product/${id}`),
    photos: photos.map((photo) => ({ id: photo.id, url: thumbnailUrl(scope, photo.id) })),
  };
}

export async function addPhoto(scope: Scope, productId: string, file: Uint8Array): Promise<void> {
  const sizes = await resizePicture(file);
  await lockProducts(scope, [productId]);
  const photos = await photosOf(scope, productId);
  if (photos.length >= MAX_PHOTOS) throw refuseStore.too_many_photos();
  await scope.db
    .insert(storePictures)
    .values({ ...sizes, productId, position: (photos.at(-1)?.position ?? 0) + 1 });
}

export async function makeCover(scope: Scope, photoId: string): Promise<void> {
  const isPhoto = eq(storePictures.id, photoId);
  const [photo] = await scope.db
    .select({ productId: storePictures.productId })
    .from(storePictures)
    .where(isPhoto);
  const cover = found(await photosOf(scope, found([photo?.productId ?? undefined])));
  await scope.db
    .update(storePictures)
    .set({ position: cover.position - 1 })
    .where(isPhoto);
}

export async function removePhoto({ db }: Scope, photoId: string): Promise<void> {
  found(
    await db
      .delete(storePictures)
      .where(and(eq(storePictures.id, photoId), isNotNull(storePictures.productId)))
      .returning({ id: storePictures.id }),
  );
}
