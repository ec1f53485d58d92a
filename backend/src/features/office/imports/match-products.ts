// Decides which product each row of a file is: by a person's word, by its SKU, or else by its name.
import { MAX_SKU_LENGTH, refuseProduct } from '@pedhi/core/api/catalogue/products';
import { getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { eachInBatches } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';
import { findCandidates, spelledLike } from './candidates.ts';
import { flaws } from './flaws.ts';
import { byName, groupedBy, keyOf } from './keys.ts';
import { chosenMatches } from './matches.ts';
import type { ProductFields } from './product-columns.ts';
import type { Entry, Reading } from './reading.ts';

export type SavedProduct = ProductRow & { hasMoved: boolean | null };
type ProductEntry = Entry<ProductFields>;

const MOST_NAMESAKES = 100;

const hasMoved = sql<
  boolean | null
>`(select true from ${stockMovements} moved where moved.product_id = products.id limit 1)`;

function skuFrom(name = 'item'): string {
  return [...name.toUpperCase().replace(/\s+/g, '-')].slice(-MAX_SKU_LENGTH).join('');
}

/** A spreadsheet saves the SKU 00053 as 53. Empty for a SKU that is no number. */
const numberIn = (sku = ''): string => (/^\d+$/.test(sku) ? sku.replace(/^0+/, '') : '');

export function readProducts({ db }: Scope, which: SQL): Promise<SavedProduct[]> {
  return db
    .select({ ...getTableColumns(products), hasMoved })
    .from(products)
    .where(which);
}

async function candidatesFor(scope: Scope, entries: ProductEntry[]): Promise<SavedProduct[]> {
  const skus: string[] = [];
  const numbers: string[] = [];
  await eachInBatches(entries, ({ given }) => {
    skus.push(given.sku ?? skuFrom(given.name));
    if (numberIn(given.sku)) numbers.push(numberIn(given.sku));
  });
  const names = entries.map(({ given }) => given.name);
  const ids = entries.flatMap(({ sameAs }) => sameAs ?? []);
  return findCandidates(scope, {
    id: products.id,
    where: or(
      spelledLike(products.skuHash, skus),
      spelledLike(products.nameHash, names),
      isAmong(products.id, ids),
      numbers.length > 0
        ? sql`ltrim(${products.sku}, '0') in (select json_array_elements_text(${JSON.stringify(numbers)}))`
        : undefined,
    ),
    read: (which) => readProducts(scope, which),
  });
}

/** Also gives a row a SKU made from its name, where the file has none to give. */
export async function matchProducts(
  scope: Scope,
  reading: Reading<ProductFields>,
): Promise<Map<ProductEntry, SavedProduct>> {
  const { entries } = reading;
  const saved = await candidatesFor(scope, entries);
  const withSku = await groupedBy(saved, ({ sku }) => keyOf(sku));
  const withNumber = await groupedBy(saved, ({ sku }) => numberIn(sku));
  const namesakesOf = await byName(saved);
  const matches = chosenMatches(reading, saved);

  await eachInBatches(entries, (entry) => {
    const { sku } = entry.given;
    if (sku && entry.sameAs === undefined) matches.take(entry, matches.free(withSku(keyOf(sku))).at(-1));
  });

  /** With no SKU, the name decides. A SKU that no product has may be one that lost its zeros, or the first one given. */
  function matchByName(entry: ProductEntry): void {
    const { given } = entry;
    const namesakes = matches.free(namesakesOf(given.name ?? '').slice(0, MOST_NAMESAKES));
    const number = numberIn(given.sku);
    const twins = number ? matches.free(withNumber(number)) : [];
    const twin = twins.find((product) => namesakes.includes(product));
    const [match, another] = !given.sku
      ? namesakes
      : [twin ?? namesakes.find(({ sku, name }) => sku === skuFrom(name))];
    entry.like = [...new Set([...twins, ...namesakes])];
    if (entry.sameAs === null) return;
    if (another) return reading.reject(entry, 'name', flaws.severalProducts);
    if (!match && twins[0]) return reading.reject(entry, 'sku', flaws.lostZeros(twins[0].sku));
    matches.take(entry, match);
  }

  const firstRows = new Map<string, number>();
  await eachInBatches(entries, (entry) => {
    const { given, row } = entry;
    const field = given.sku ? 'sku' : 'name';
    if (!matches.all.has(entry) && !entry.sameAs) matchByName(entry);
    const match = matches.all.get(entry);
    if (match && (!given.sku || (numberIn(match.sku) && numberIn(match.sku) === numberIn(given.sku))))
      given.sku = match.sku;
    if (!given.sku && given.name) given.sku = skuFrom(given.name);
    if (!given.sku) return;
    const key = keyOf(given.sku);
    const firstRow = firstRows.get(key);
    if (firstRow) return reading.reject(entry, field, flaws.repeated(firstRow));
    firstRows.set(key, row);
    if (withSku(key).length > 0 && !withSku(key).some((product) => product === match))
      reading.reject(entry, field, refuseProduct.sku_taken({ sku: given.sku }).reason);
  });
  return matches.all;
}
