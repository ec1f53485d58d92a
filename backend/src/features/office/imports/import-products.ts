// Imports products and their opening stock.
import { randomUUID } from 'node:crypto';
import { refuseBusiness } from '@pedhi/core/api/team/businesses';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { importApi } from '@pedhi/core/api/office/imports';
import { newProduct, refuseProduct } from '@pedhi/core/api/catalogue/products';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { priceChanges, withFixedUnit } from '../../catalogue/products/products.ts';
import { openStock } from '../../catalogue/stock/godown.ts';
import { namesUnit } from './cells.ts';
import { matchProducts, readProducts, type SavedProduct } from './match-products.ts';
import { awaitTurn, carryOut, overtaken, SAMPLE_ROWS, type Step, type Upload } from './plan.ts';
import { productColumns, type ProductFields } from './product-columns.ts';
import { type Entry, readEntries } from './reading.ts';
import { upsertRows } from './upsert.ts';

type ProductStep = Step<SavedProduct, ProductFields & { id: string; stock: number }> & {
  keepsStock: boolean;
};

const WRITTEN = [
  'name',
  'sku',
  'hsn',
  'unit',
  'price',
  'priceIncludesTax',
  'gstRate',
  'untaxedKind',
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

export async function importProducts(
  scope: Scope,
  upload: Upload,
): Promise<OutputOf<typeof importApi.importProducts>> {
  await awaitTurn(scope);
  const { gstRates, gstin, composition } = scope.business;
  const blank = gstin && !composition ? NEW : { ...NEW, gstRate: 0 };
  const reading = await readEntries(upload, await productColumns(scope), scope.language);
  const matches = await matchProducts(scope, reading);
  for (const [{ given }, { unit }] of matches)
    if (given.unit && namesUnit(given.unit, unit)) given.unit = unit;
  const fixedUnits = await withFixedUnit(
    scope,
    [...matches].flatMap(([{ given }, product]) =>
      given.unit && given.unit !== product.unit ? product : [],
    ),
  );

  function stepOf(entry: Entry<ProductFields>, before: SavedProduct | undefined): ProductStep | undefined {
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
      changes: !before || before.stock !== stock || WRITTEN.some((field) => before[field] !== after[field]),
      keepsStock: openingStock !== undefined && openingStock !== stock,
    };
  }

  async function save(batch: ProductStep[]): Promise<void> {
    const changingUnit = batch.flatMap(({ before, after }) =>
      before && before.unit !== after.unit ? before : [],
    );
    if ((await withFixedUnit(scope, changingUnit)).size > 0) throw overtaken();
    await saveProducts(
      scope.db,
      batch.map(({ after }) => after),
    );
    await openStock(
      scope,
      batch.flatMap(({ before, after }) =>
        before?.hasMoved || after.stock === 0 ? [] : { productId: after.id, qty: after.stock },
      ),
    );
    await audit(scope, ...batch.flatMap(({ before, after }) => (before ? priceChanges(before, after) : [])));
  }

  const { steps, ...result } = await carryOut(scope, {
    kind: 'products',
    dryRun: upload.dryRun,
    reading,
    matches,
    table: products,
    read: (which) => readProducts(scope, which),
    identityOf: ({ name, sku }) => `${name}|${sku}`,
    stepOf,
    save,
  });
  return {
    ...result,
    sample: steps
      .slice(0, SAMPLE_ROWS)
      .map(({ after }) => ({ ...after, priceIncludesTax: !!after.priceIncludesTax })),
    stockKept: steps.filter(({ keepsStock }) => keepsStock).length,
  };
}
