// Imports products. A row is matched by its SKU, or by its name in a file that has no SKU column.
import { randomUUID } from 'node:crypto';
import { refuseBusiness } from '@pedhi/core/api/businesses';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { importApi } from '@pedhi/core/api/imports';
import { MAX_SKU_LENGTH, newProduct, refuseProduct } from '@pedhi/core/api/products';
import { getTableColumns, sql } from 'drizzle-orm';
import { products } from '../../db/schema/products.ts';
import { stockMovements } from '../../db/schema/stock.ts';
import type { Scope } from '../../db/scope.ts';
import { audit } from '../audit/audit.ts';
import { priceChanges, withFixedUnit } from '../products/products.ts';
import { type ProductRow, recordOpeningStock } from '../stock/stock.ts';
import { flaws } from './flaws.ts';
import { byName, keyOf } from './keys.ts';
import { awaitTurn, carryOut, SAMPLE_ROWS, type Step, type Upload } from './plan.ts';
import { productColumns, type ProductFields } from './product-columns.ts';
import { type Entry, readEntries, type Reading } from './reading.ts';
import { upsertRows } from './upsert.ts';

type Saved = ProductRow & { hasMoved: boolean | null };
type ProductStep = Step<Saved, ProductFields & { id: string; stock: number }> & { keepsStock: boolean };

const WRITTEN = [
  'name',
  'sku',
  'hsn',
  'unit',
  'price',
  'priceIncludesTax',
  'gstRate',
  'untaxedKind',
  'stock',
  'lowStockAt',
  'listedInStore',
  'category',
  'description',
  'packSize',
  'containerId',
  'archived',
] as const;
const saveProducts = upsertRows(products, WRITTEN);

const NEW = { priceIncludesTax: false, untaxedKind: 'exempt', lowStockAt: 0, listedInStore: false };

function savedProducts({ db }: Scope, dryRun: boolean): Promise<Saved[]> {
  const hasMoved = sql<
    boolean | null
  >`(select true from ${stockMovements} moved where moved.product_id = products.id limit 1)`;
  const all = db.select({ ...getTableColumns(products), hasMoved }).from(products);
  return dryRun ? all : all.orderBy(products.id).for('no key update');
}

/** Gives each row its product, and a SKU made from the name where the file has none to give. */
function matchProducts(reading: Reading<ProductFields>, saved: Saved[]): Map<Entry<ProductFields>, Saved> {
  const hasSkus = reading.hasColumn('sku');
  const bySku = new Map(saved.map((product) => [keyOf(product.sku), product]));
  const namesakesOf = byName(hasSkus ? [] : saved);
  const firstRows = new Map<string, number>();
  const matches = new Map<Entry<ProductFields>, Saved>();
  for (const entry of reading.entries) {
    const { given, row } = entry;
    const [namesake, another] = namesakesOf(given.name ?? '');
    if (!hasSkus)
      given.sku =
        namesake?.sku ??
        [...(given.name ?? 'item').toUpperCase().replace(/\s+/g, '-')].slice(-MAX_SKU_LENGTH).join('');
    if (!given.sku || !(hasSkus || given.name)) continue;
    const key = keyOf(given.sku);
    const [match, firstRow] = [bySku.get(key), firstRows.get(key)];
    const field = hasSkus ? 'sku' : 'name';
    if (another) reading.reject(entry, field, flaws.severalProducts);
    if (!hasSkus && match !== namesake)
      reading.reject(entry, field, refuseProduct.sku_taken({ sku: given.sku }).reason);
    if (firstRow) reading.reject(entry, field, flaws.repeated(firstRow));
    else firstRows.set(key, row);
    if (match) matches.set(entry, match);
  }
  return matches;
}

export async function importProducts(
  scope: Scope,
  { file, dryRun }: Upload,
): Promise<OutputOf<typeof importApi.importProducts>> {
  await awaitTurn(scope);
  const { gstRates, gstin, composition } = scope.business;
  const blank = gstin && !composition ? NEW : { ...NEW, gstRate: 0 };
  const reading = await readEntries(file, await productColumns(scope), scope.language);
  const matches = matchProducts(reading, await savedProducts(scope, dryRun));
  const fixedUnits = await withFixedUnit(
    scope,
    [...matches].flatMap(([{ given }, product]) =>
      given.unit && given.unit !== product.unit ? product : [],
    ),
  );

  function stepOf(entry: Entry<ProductFields>): ProductStep | undefined {
    const before = matches.get(entry);
    const { gstRate, openingStock, archived = before?.archived ?? false } = entry.given;
    if (gstRate && gstRate !== before?.gstRate && !gstRates.includes(gstRate))
      reading.reject(entry, 'gstRate', refuseBusiness.gst_rate_not_offered({ gstRate }).reason);
    if (before && fixedUnits.has(before.id))
      reading.reject(entry, 'unit', refuseProduct.unit_fixed(before).reason);
    const fields = reading.check(entry, newProduct, before ?? blank);
    if (!fields) return undefined;
    // Like the form, a file never overwrites stock. It opens it only for a product that has never had any.
    const stock = before?.hasMoved ? before.stock : fields.openingStock;
    const after = { ...fields, id: before?.id ?? randomUUID(), stock, archived };
    return {
      before,
      after,
      changes: !before || WRITTEN.some((field) => before[field] !== after[field]),
      keepsStock: openingStock !== undefined && openingStock !== stock,
    };
  }

  async function save(batch: ProductStep[]): Promise<void> {
    await saveProducts(
      scope.db,
      batch.map(({ after }) => after),
    );
    await recordOpeningStock(
      scope,
      batch.flatMap(({ before, after }) => (before?.hasMoved ? [] : after)),
    );
    await audit(scope, ...batch.flatMap(({ before, after }) => (before ? priceChanges(before, after) : [])));
  }

  const { steps, ...result } = await carryOut(scope, { kind: 'products', dryRun, reading, stepOf, save });
  return {
    ...result,
    sample: steps
      .slice(0, SAMPLE_ROWS)
      .map(({ after }) => ({ ...after, priceIncludesTax: !!after.priceIncludesTax })),
    stockKept: steps.filter(({ keepsStock }) => keepsStock).length,
  };
}
