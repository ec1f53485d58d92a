// The endpoints of the Storefront screens.
import { randomUUID } from 'node:crypto';
import { DONE } from '@pedhi/core/api/fields';
import {
  refuseStore,
  storeApi,
  type StoreSettings,
  versionedStoreSettings,
} from '@pedhi/core/api/store/store';
import { requireVersion } from '@pedhi/core/api/versions';
import { shelfPrice } from '@pedhi/core/rules/store';
import { isNull } from 'drizzle-orm';
import { inStore, products } from '../../../db/schema/products.ts';
import { storePictures, storeSettings } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { auditSettings } from '../../team/audit/audit.ts';
import { setListed } from '../../catalogue/products/listing.ts';
import { previewKey, publicUrl, storePath } from './links.ts';
import { addPhoto, listingOf, makeCover, pageOfListings, removePhoto, thumbnailUrl } from './listings.ts';
import { waysToPay } from './paying.ts';
import { resizePicture } from './pictures.ts';
import { pinCodesOf, setPinCodes } from './pin-codes.ts';
import { claimAddress, storeOf } from './settings.ts';

const LONGEST_AUDITED = 200;

async function describeStore(scope: Scope): Promise<StoreSettings> {
  const store = await storeOf(scope);
  const listed = await scope.db
    .select({ id: products.id })
    .from(products)
    .where(inStore)
    .orderBy(products.searchText)
    .limit(1);
  return {
    ...store,
    url: publicUrl(scope, storePath(store)),
    previewUrl: publicUrl(scope, storePath(store) + (store.open ? '' : `?preview=${previewKey(scope)}`)),
    logoUrl: store.logoId && thumbnailUrl(scope, store.logoId),
    pinCodes: await pinCodesOf(scope, store),
    waysToPay: await waysToPay(scope, store),
    hasListings: listed.length > 0,
  };
}

async function replaceLogo(scope: Scope, file: Uint8Array | null): Promise<StoreSettings> {
  const logo = file && { id: randomUUID(), ...(await resizePicture(file)) };
  await scope.db.update(storeSettings).set({ logoId: logo?.id ?? null });
  await scope.db.delete(storePictures).where(isNull(storePictures.productId));
  if (logo) await scope.db.insert(storePictures).values(logo);
  return describeStore(scope);
}

async function changePinCodes(scope: Scope, before: string | null, typed: string | null): Promise<void> {
  if (typed === before) return;
  const after = await setPinCodes(scope, typed ?? '');
  const inShort = (list: string | null): { pinCodes: string | null } => ({
    pinCodes:
      list && list.length > LONGEST_AUDITED
        ? `${list.slice(0, LONGEST_AUDITED)}… (${list.split(',').length})`
        : list,
  });
  await auditSettings(scope, ['pinCodes'], inShort(before), inShort(after));
}

export const storeHandlers = implement(storeApi, {
  getStoreSettings: describeStore,

  async updateStoreSettings(scope, { version, pinCodes, ...changes }) {
    const [before = {}] = await scope.db.select().from(storeSettings).for('no key update');
    const current = await describeStore(scope);
    requireVersion(versionedStoreSettings, current, version);
    if (pinCodes !== undefined) await changePinCodes(scope, current.pinCodes, pinCodes);
    if (Object.keys(changes).length === 0) return describeStore(scope);
    if (changes.slug && !(await claimAddress(scope, changes.slug))) throw refuseStore.store_address_taken();
    await scope.db.update(storeSettings).set(changes);
    await auditSettings(scope, Object.keys(changes) as (keyof typeof changes)[], before, changes);
    return describeStore(scope);
  },

  setStoreLogo: (scope, { file }) => replaceLogo(scope, file),

  removeStoreLogo: (scope) => replaceLogo(scope, null),

  async listListings(scope, { listed, ...query }) {
    const page = await pageOfListings(scope.db, {
      ...query,
      listed: listed || undefined,
      hidden: listed === false || undefined,
    });
    const items = page.items.map((item) => ({
      ...item,
      shelfPrice: shelfPrice(scope.business, item),
      photoUrl: item.photoId && thumbnailUrl(scope, item.photoId),
    }));
    return { ...page, items };
  },

  setListed: async (scope, { listed, productIds }) => ({
    changed: await setListed(scope, listed, productIds === 'all' ? undefined : productIds),
  }),

  getListing: (scope, { id }) => listingOf(scope, id),

  async addPhoto(scope, { id, file }) {
    await addPhoto(scope, id, file);
    return listingOf(scope, id);
  },

  async makeCoverPhoto(scope, { id }) {
    await makeCover(scope, id);
    return DONE;
  },

  async removePhoto(scope, { id }) {
    await removePhoto(scope, id);
    return DONE;
  },
});
