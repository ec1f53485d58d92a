// Several rows of one product are its batches, its godowns or its prices in lists. The first row stands for the product.
import { eachInBatches } from '../../../batches.ts';
import { keyOf } from './keys.ts';
import type { ProductFields } from './product-columns.ts';
import type { Entry, Reading } from './reading.ts';

export type ProductEntry = Entry<ProductFields>;

const MOST_ROWS_OF_A_PRODUCT = 500;

export const namesALot = ({ given }: ProductEntry): boolean =>
  !!(given.batch ?? given.expiresOn ?? given.godown);
const isAPart = (entry: ProductEntry): boolean =>
  namesALot(entry) ||
  !!entry.given.priceList ||
  entry.flawed.some((field) => field === 'expiresOn' || field === 'batch');

export interface ProductRows {
  /** All the rows of each product, keyed by its first row. */
  byFirst: Map<ProductEntry, ProductEntry[]>;
  /** The first row, by each later one. */
  firstOf: Map<ProductEntry, ProductEntry>;
}

/** A row that only repeats a SKU or a name stays a product of its own, which matching then reports. */
export async function groupProductRows({ entries }: Reading<ProductFields>): Promise<ProductRows> {
  const rows: ProductRows = { byFirst: new Map(), firstOf: new Map() };
  const firsts = new Map<string, ProductEntry>();
  let above: ProductEntry | undefined;
  await eachInBatches(entries, (entry) => {
    const { sku, name } = entry.given;
    const key = keyOf(sku ? `sku ${sku}` : `name ${name ?? ''}`);
    // A stock report names the product once, above its batches.
    const isUnnamed = !sku && !name && !entry.flawed.includes('sku') && !entry.flawed.includes('name');
    const first = isUnnamed ? (namesALot(entry) ? above : undefined) : firsts.get(key);
    const isSameName = !name || !first?.given.name || keyOf(name) === keyOf(first.given.name);
    const hasRoom = first && (rows.byFirst.get(first)?.length ?? 0) < MOST_ROWS_OF_A_PRODUCT;
    if (hasRoom && isSameName && (isAPart(entry) || isAPart(first))) {
      rows.byFirst.get(first)?.push(entry);
      rows.firstOf.set(entry, first);
      above = first;
      return;
    }
    rows.byFirst.set(entry, [entry]);
    if (!first) firsts.set(key, entry);
    above = entry;
  });
  return rows;
}
