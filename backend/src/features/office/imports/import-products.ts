// Imports products with their opening stock, their costs and their prices in lists.
import { randomUUID } from 'node:crypto';
import { refuseBusiness } from '@pedhi/core/api/team/businesses';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { importApi } from '@pedhi/core/api/office/imports';
import { newProduct, refuseProduct } from '@pedhi/core/api/catalogue/products';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { products } from '../../../db/schema/products.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { priceChanges, withFixedUnit } from '../../catalogue/products/products.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { giveCosts } from '../profit/given-costs.ts';
import { namesUnit } from './cells.ts';
import { rejectMonthFirst } from './day-cells.ts';
import type { LotFields } from './goods-columns.ts';
import { countLoose } from './loose-units.ts';
import { matchProducts, readProducts, type SavedProduct } from './match-products.ts';
import { priceCompleter } from './new-prices.ts';
import { lotPlanner, type OpeningLot } from './opening-lots.ts';
import { awaitTurn, carryOut, overtaken, SAMPLE_ROWS, type Step, type Upload } from './plan.ts';
import { productColumns, type ProductFields } from './product-columns.ts';
import { listFinder, readLists } from './price-lists.ts';
import { type ProductDetails, withDetails } from './product-details.ts';
import { groupProductRows, type ProductEntry } from './product-rows.ts';
import {
  costGiven,
  type CostToGive,
  costToGive,
  givePriceToList,
  listPriceChanges,
  type PriceChange,
  savePriceChanges,
} from './product-terms.ts';
import { readEntries } from './reading.ts';
import { said } from './list-remarks.ts';
import { upsertRows } from './upsert.ts';

type Saved = SavedProduct & ProductDetails;

interface ProductStep extends Step<Saved, ProductFields & ProductDetails & { id: string; stock: number }> {
  /** Empty unless the product's stock is being opened. */
  lots: OpeningLot[];
  /** All its stock once saved. `after` shows only the first row's. */
  free: number;
  keepsStock: boolean;
  costing?: CostToGive;
  prices: PriceChange[];
}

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
  'company',
  'mrp',
  'barcode',
  'category',
  'description',
  'packSize',
  'containerId',
  'archived',
] as const;
const saveProducts = upsertRows(products, WRITTEN);

const NEW = { priceIncludesTax: false, untaxedKind: 'exempt', lowStockAt: 0, listedInStore: false };

const lotCells = (lot?: OpeningLot): LotFields => ({
  batch: lot?.batch?.number,
  expiresOn: lot?.batch?.expiresOn ?? undefined,
  batchMrp: lot?.batch?.mrp ?? undefined,
  batchPrice: lot?.batch?.price ?? undefined,
  godown: lot?.godown?.name,
});

/** How a later row of a product is shown: as the product, with that row's own lot. */
function furtherStep(first: ProductStep, entry: ProductEntry): ProductStep {
  const lot = first.lots.find((each) => each.entry === entry);
  const { mrp = first.after.mrp, price } = lot?.batch ?? {};
  const own = lot && { ...lotCells(lot), stock: lot.qty, mrp, price: price ?? first.after.price };
  return { ...first, further: true, after: { ...first.after, ...lotCells(), ...own } };
}

export async function importProducts(
  scope: MemberScope,
  upload: Upload,
): Promise<OutputOf<typeof importApi.importProducts>> {
  await awaitTurn(scope);
  const { gstRates, tradeFeatures } = scope.business;
  const blank = chargesGst(scope.business) ? NEW : { ...NEW, gstRate: 0 };
  const savedLists = await readLists(scope);
  const reading = await readEntries(upload, await productColumns(scope, savedLists), scope.language);
  rejectMonthFirst(reading);
  const { byFirst, firstOf } = await groupProductRows(reading);
  const matches: Map<ProductEntry, Saved> = await matchProducts(scope, {
    ...reading,
    entries: [...byFirst.keys()],
  });
  await withDetails(scope, [...matches.values()]);
  for (const entry of reading.entries)
    countLoose(reading, entry, matches.get(firstOf.get(entry) ?? entry)?.unit);
  const completePrice = priceCompleter(reading);
  if (!reading.hasColumn('priceInList'))
    for (const entry of reading.entries) givePriceToList(entry, byFirst.has(entry) && !matches.has(entry));
  const lists = listFinder(scope, savedLists, reading);
  const stock = await lotPlanner(scope, reading);
  const firstSteps = new Map<ProductEntry | undefined, ProductStep>();
  let packsAreOn = tradeFeatures.includes('packs') || tradeFeatures.includes('containers');
  for (const [{ given }, { unit }] of matches)
    if (given.unit && namesUnit(given.unit, unit)) given.unit = unit;
  const fixedUnits = await withFixedUnit(
    scope,
    [...matches].flatMap(([{ given }, product]) =>
      given.unit && given.unit !== product.unit ? product : [],
    ),
  );

  function productStep(entry: ProductEntry, before: Saved | undefined): ProductStep | undefined {
    const { gstRate, archived = before?.archived ?? false } = entry.given;
    if (gstRate && gstRate !== before?.gstRate && !gstRates.includes(gstRate))
      reading.reject(entry, 'gstRate', refuseBusiness.gst_rate_not_offered({ gstRate }).reason);
    if (before && fixedUnits.has(before.id))
      reading.reject(entry, 'unit', refuseProduct.unit_fixed(before).reason);
    completePrice(entry, before);
    const fields = reading.check(entry, newProduct, before ?? blank);
    if (!fields) return undefined;
    const rows = byFirst.get(entry) ?? [];
    const read = stock.lotsOf(rows, fields);
    const priceIncludesTax = !!fields.priceIncludesTax;
    const prices = listPriceChanges(rows, { ...before, priceIncludesTax }, { reading, lists });
    const listed = read.filter((lot) => lot.entry.flawed.length === 0);

    // Like the form, a file never overwrites stock. It opens it only for a product that has never had any.
    const lots = before?.hasMoved ? [] : listed;
    const keepsStock =
      !!before?.hasMoved &&
      rows.some(({ given }) => 'openingStock' in given) &&
      stock.freeIn(listed) !== before.stock;
    stock.announce(lots);
    if (before?.hasMoved && !before.hasLots && listed.some(stock.isSetApart))
      reading.remark(entry, said.lotsKept);

    const cost = costGiven(rows, listed, chargesGst(scope.business) ? fields.gstRate : 0);
    const costing = costToGive(cost, before ?? {}, lots.length > 0);
    if (costing === 'kept') reading.remark(entry, said.costKept);
    const given = costing === 'kept' ? undefined : costing;

    if (fields.packSize && fields.packSize !== before?.packSize && !packsAreOn)
      reading.remark(entry, said.packsGoOn);
    packsAreOn ||= !!fields.packSize && fields.packSize !== before?.packSize;

    const free = before?.hasMoved ? before.stock : stock.freeIn(lots);
    const own = lots.find((lot) => lot.entry === entry);
    const after = {
      ...fields,
      ...lotCells(own),
      id: before?.id ?? randomUUID(),
      stock: own?.qty ?? free,
      cost: given?.cost ?? before?.cost ?? undefined,
      listPrices: {
        ...before?.listPrices,
        ...Object.fromEntries(prices.map((price) => [price.list.id, price])),
      },
      archived,
    };
    const differs = !before || WRITTEN.some((field) => before[field] !== after[field]);
    const changes = differs || !!given || lots.length + prices.length > 0;
    return { before, after, changes, lots, free, keepsStock, costing: given, prices };
  }

  function stepOf(entry: ProductEntry, before: Saved | undefined): ProductStep | undefined {
    if (!firstOf.has(entry)) {
      const step = productStep(entry, before);
      if (step) firstSteps.set(entry, step);
      return step;
    }
    const first = firstSteps.get(firstOf.get(entry));
    if (!first || reading.findings.isWrong(firstOf.get(entry)?.row ?? 0)) return undefined;
    return furtherStep(first, entry);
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
    await stock.save(
      batch.flatMap(({ after, lots }) => lots.map((lot) => ({ ...lot, productId: after.id }))),
    );
    const costs = batch.flatMap(({ after, costing }) => (costing ? { ...costing, productId: after.id } : []));
    // A list's first costs are not audited, since they would bury the rest of the trail.
    if (costs.length > 0) await giveCosts(scope, costs, { auditFirstCosts: false });
    await audit(scope, ...batch.flatMap(({ before, after }) => (before ? priceChanges(before, after) : [])));
  }

  async function saveWhole(all: ProductStep[]): Promise<void> {
    await savePriceChanges(scope, lists, all);
    const addsPacks = all.some(({ before, after }) => after.packSize && after.packSize !== before?.packSize);
    if (addsPacks && !tradeFeatures.includes('containers')) await switchOnFeature(scope, 'packs');
  }

  const { steps, ...result } = await carryOut(scope, {
    kind: 'products',
    dryRun: upload.dryRun,
    reading,
    matches,
    lateLock: {
      table: products,
      read: async (which) => withDetails(scope, await readProducts(scope, which)),
      stampOf: (product) => product,
      identityOf: ({ name, sku }) => `${name}|${sku}`,
    },
    stepOf,
    save,
    saveWhole,
  });
  return {
    ...result,
    sample: steps
      .slice(0, SAMPLE_ROWS)
      .map(({ after, free }) => ({ ...after, stock: free, priceIncludesTax: !!after.priceIncludesTax })),
    stockKept: steps.filter(({ keepsStock }) => keepsStock).length,
  };
}
