// The opening stock that a product's rows give, batch by batch and godown by godown.
import { batchDetails, type BatchDetails, refuseStock } from '@pedhi/core/api/catalogue/stock';
import * as field from '@pedhi/core/api/fields';
import { newProduct } from '@pedhi/core/api/catalogue/products';
import { addQuantities, MAX_QUANTITY } from '@pedhi/core/rules/quantity';
import { hasExpired } from '@pedhi/core/rules/stock-lots';
import { z } from 'zod';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import type { Scope } from '../../../db/scope.ts';
import { mainGodownId } from '../../catalogue/stock/book.ts';
import { openStock } from '../../catalogue/stock/godown.ts';
import { createPlace, listPlaces } from '../../catalogue/stock/places.ts';
import { wordOf } from './cells.ts';
import { flaws } from './flaws.ts';
import { keyOf } from './keys.ts';
import type { ProductFields } from './product-columns.ts';
import { namesALot, type ProductEntry } from './product-rows.ts';
import type { Reading } from './reading.ts';
import { said } from './list-remarks.ts';

interface Godown {
  /** A new one has none until goods are saved in it. */
  id?: string;
  name: string;
  kind: string;
  archived: boolean;
}

export interface OpeningLot {
  entry: ProductEntry;
  qty: number;
  godown?: Godown;
  batch?: BatchDetails;
}

export interface LotPlanner {
  /** The lots of one product's rows. A row that is wrong is rejected, and gives none. */
  lotsOf(
    rows: ProductEntry[],
    product: Pick<ProductFields, 'name' | 'sku' | 'hsn' | 'unit' | 'price' | 'gstRate'>,
  ): OpeningLot[];
  /** How much of them would be free to sell. */
  freeIn(lots: OpeningLot[]): number;
  /** Whether the lot is in a batch, or outside the main godown. */
  isSetApart: (lot: OpeningLot) => boolean;
  /** Says what saving them brings about. */
  announce(lots: OpeningLot[]): void;
  save(lots: (OpeningLot & { productId: string })[]): Promise<void>;
}

const lotFields = z.object({
  batch: batchDetails.shape.number.optional(),
  godown: field.name.optional(),
  mrp: field.positivePaise.optional(),
  price: field.paise.optional(),
  cost: field.paise.optional(),
  batchMrp: field.positivePaise.optional(),
  batchPrice: field.paise.optional(),
});

const MOST_NEW_GODOWNS = 50;

/** What Tally, Vyapar and Zoho call the one godown that a business begins with. */
const MAIN_GODOWN = /^(main|primary|default)(location|godown|warehouse|store)?$/;

export async function lotPlanner(scope: Scope, reading: Reading<ProductFields>): Promise<LotPlanner> {
  const places = await listPlaces(scope);
  const godowns = new Map<string, Godown>(places.map((place) => [keyOf(place.name), place]));
  const main = places.find(({ id }) => id === mainGodownId(scope));
  const announced = new Set<Godown | 'batches'>(
    scope.business.tradeFeatures.includes('batches') ? ['batches'] : [],
  );
  const isExpired = ({ batch }: OpeningLot): boolean => hasExpired(batch?.expiresOn, scope.today);

  function godownNamed(name: string): Godown | undefined {
    if (!godowns.has(keyOf(name)) && !MAIN_GODOWN.test(wordOf(name)))
      godowns.set(keyOf(name), { name, kind: 'godown', archived: false });
    return godowns.get(keyOf(name)) ?? main;
  }

  function lotOf(entry: ProductEntry, product: Parameters<LotPlanner['lotsOf']>[1]): OpeningLot | undefined {
    const { openingStock: qty = 0, expiresOn } = entry.given;
    const given = reading.check(entry, lotFields, undefined);
    if (!given) return undefined;
    const godown = given.godown ? godownNamed(given.godown) : undefined;
    if (godowns.size > places.length + MOST_NEW_GODOWNS && godown && !godown.id)
      return void reading.reject(entry, 'godown', said.tooManyNew(MOST_NEW_GODOWNS));
    if (godown?.archived && qty > 0)
      return void reading.reject(entry, 'godown', refuseStock.place_closed(godown).reason);
    // An expiry belongs to a batch, so goods with only an expiry get one named after it.
    const number = given.batch ?? (expiresOn && `EXP ${expiresOn}`);
    const price = given.batchPrice ?? (given.price === product.price ? undefined : given.price || undefined);
    return {
      entry,
      qty,
      godown,
      batch: number ? { number, expiresOn, mrp: given.batchMrp ?? given.mrp, price } : undefined,
    };
  }

  /** False for a lot that the rows above already have, or contradict. */
  function isFurther(lot: OpeningLot, above: OpeningLot[]): boolean {
    const { entry, batch, qty } = lot;
    const inBatch = above.filter((other) => other.batch?.number === batch?.number);
    const differs = (key: 'expiresOn' | 'mrp') => (other: OpeningLot) =>
      !!batch?.[key] && !!other.batch?.[key] && batch[key] !== other.batch[key];
    const rival = inBatch.find(differs('expiresOn')) ?? inBatch.find(differs('mrp'));
    const twin = inBatch.find(
      (other) => (other.godown ?? main) === (lot.godown ?? main) && other.qty === qty,
    );
    if (rival) reading.reject(entry, 'batch', said.batchDiffers(rival.entry.row));
    // Each price list's row may repeat the stock.
    else if (twin && twin.entry.given.priceList === entry.given.priceList)
      reading.reject(entry, batch ? 'batch' : 'openingStock', flaws.repeated(twin.entry.row));
    return !rival && !twin;
  }

  return {
    lotsOf(rows, product) {
      const lots: OpeningLot[] = [];
      for (const entry of rows) {
        if (entry !== rows[0] && !reading.check(entry, newProduct, product)) continue;
        const lot = lotOf(entry, product);
        if (lot && lot.qty > 0 && isFurther(lot, lots)) lots.push(lot);
      }
      if (rows[0] && addQuantities(...lots.map(({ qty }) => qty)) > MAX_QUANTITY)
        reading.reject(rows[0], 'openingStock', refuseStock.stock_too_large(product).reason);
      // Above unnamed rows of batches, the product's own row has their total.
      const [first, ...below] = lots;
      const isTotal =
        first &&
        !namesALot(first.entry) &&
        below.length > 0 &&
        below.every(({ entry: { given } }) => !given.name && !given.sku);
      if (!isTotal) return lots;
      const rest = addQuantities(first.qty, ...below.map(({ qty }) => -qty));
      return rest > 0 ? [{ ...first, qty: rest }, ...below] : below;
    },

    freeIn: (lots) =>
      addQuantities(...lots.map((lot) => (isExpired(lot) || lot.godown?.kind === 'van' ? 0 : lot.qty))),

    isSetApart: ({ batch, godown = main }) => !!batch || godown !== main,

    announce(lots) {
      for (const lot of lots) {
        const { entry, godown, batch } = lot;
        if (isExpired(lot)) reading.remark(entry, said.expired);
        if (batch && !announced.has('batches')) reading.remark(entry, said.batchesGoOn);
        if (godown && !godown.id && !announced.has(godown))
          reading.remark(entry, said.newGodown(godown.name));
        if (batch) announced.add('batches');
        if (godown) announced.add(godown);
      }
    },

    async save(lots) {
      for (const { godown } of lots)
        if (godown && !godown.id)
          godown.id = (await createPlace(scope, { name: godown.name, kind: 'godown' })).id;
      for await (const some of inBatches(lots, STATEMENT_ROWS))
        await openStock(
          scope,
          some.map(({ productId, qty, godown, batch }) => ({ productId, qty, batch, placeId: godown?.id })),
        );
    },
  };
}
