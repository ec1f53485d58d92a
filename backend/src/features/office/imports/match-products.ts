// Decides which product each row of a file is: by its SKU, or by its name in a file that has no SKU column.
import { MAX_SKU_LENGTH, refuseProduct } from '@pedhi/core/api/catalogue/products';
import { getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { eachInBatches } from '../../../batches.ts';
import { products } from '../../../db/schema/products.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';
import { findCandidates, spelledLike } from './candidates.ts';
import { flaws } from './flaws.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import type { ProductFields } from './product-columns.ts';
import type { Entry, Reading } from './reading.ts';

export type SavedProduct = ProductRow & { hasMoved: boolean | null };

const hasMoved = sql<
  boolean | null
>`(select true from ${stockMovements} moved where moved.product_id = products.id limit 1)`;

function skuFrom(name = 'item'): string {
  return [...name.toUpperCase().replace(/\s+/g, '-')].slice(-MAX_SKU_LENGTH).join('');
}

const isNumber = (sku = ''): boolean => /^\d+$/.test(sku);

export function readProducts({ db }: Scope, which: SQL): Promise<SavedProduct[]> {
  return db
    .select({ ...getTableColumns(products), hasMoved })
    .from(products)
    .where(which);
}

async function candidatesFor(scope: Scope, reading: Reading<ProductFields>): Promise<SavedProduct[]> {
  const skus: (string | undefined)[] = [];
  const names: (string | undefined)[] = [];
  const hasSkus = reading.hasColumn('sku');
  await eachInBatches(reading.entries, ({ given }) => {
    skus.push(hasSkus ? given.sku : skuFrom(given.name));
    if (!hasSkus || isNumber(given.sku)) names.push(given.name);
  });
  return findCandidates(scope, {
    id: products.id,
    where: or(spelledLike(products.skuHash, skus), spelledLike(products.nameHash, names)),
    read: (which) => readProducts(scope, which),
  });
}

/** Also gives a row a SKU made from its name, where the file has none to give. */
export async function matchProducts(
  scope: Scope,
  reading: Reading<ProductFields>,
): Promise<Map<Entry<ProductFields>, SavedProduct>> {
  const saved = await candidatesFor(scope, reading);
  const hasSkus = reading.hasColumn('sku');
  const withSku = await groupedBy(saved, ({ sku }) => keyOf(sku));
  const namesakesOf = await byName(saved);
  const firstRows = new Map<string, number>();
  const matches = new Map<Entry<ProductFields>, SavedProduct>();
  await eachInBatches(reading.entries, (entry) => {
    const { given, row } = entry;
    const namesakes = namesakesOf(given.name ?? '');
    const [namesake, another] = hasSkus ? [] : namesakes;
    if (!hasSkus) given.sku = namesake?.sku ?? skuFrom(given.name);
    // A spreadsheet saves the SKU 00053 as 53. The name then says which product is meant.
    else if (isNumber(given.sku) && !namesakes.some(({ sku }) => sku === given.sku))
      given.sku = namesakes.find(({ sku }) => sku.replace(/^0+(?=\d)/, '') === given.sku)?.sku ?? given.sku;
    if (!given.sku || !(hasSkus || given.name)) return;
    const key = keyOf(given.sku);
    const [match, firstRow] = [withSku(key).at(-1), firstRows.get(key)];
    const field = hasSkus ? 'sku' : 'name';
    if (another) reading.reject(entry, field, flaws.severalProducts);
    if (!hasSkus && match !== namesake)
      reading.reject(entry, field, refuseProduct.sku_taken({ sku: given.sku }).reason);
    if (firstRow) reading.reject(entry, field, flaws.repeated(firstRow));
    else firstRows.set(key, row);
    if (match) matches.set(entry, match);
  });
  return matches;
}
