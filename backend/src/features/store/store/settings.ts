// A store's settings and its public address.
import { randomInt } from 'node:crypto';
import { refuseStore } from '@pedhi/core/api/store/store';
import { slugOf } from '@pedhi/core/rules/store';
import { found } from '../../../db/prepared.ts';
import { storeAddresses, storeSettings } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';

const MOST_ADDRESSES = 20;

export type StoreRow = typeof storeSettings.$inferSelect;

export async function storeOf({ db }: Scope): Promise<StoreRow> {
  return found(await db.select().from(storeSettings));
}

/** False when the address is, or once was, another store's. */
export async function claimAddress({ db }: Scope, slug: string): Promise<boolean> {
  await db.insert(storeAddresses).values({ slug }).onConflictDoNothing();
  const held = await db.select().from(storeAddresses);
  if (held.length > MOST_ADDRESSES) throw refuseStore.too_many_store_addresses();
  return held.some((address) => address.slug === slug);
}

/** Gives the business a store under its own name, unless it has one from an earlier install. */
export async function openStore(scope: Scope): Promise<void> {
  const { db, business } = scope;
  if ((await db.$count(storeSettings)) > 0) return;
  const wanted = slugOf(business.legalName);
  let slug = wanted;
  while (!(await claimAddress(scope, slug))) slug = `${wanted}-${randomInt(1000, 1_000_000)}`;
  await db
    .insert(storeSettings)
    .values({ slug, storeName: business.legalName, contactPhone: business.phone });
}
