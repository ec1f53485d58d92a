// The cost, and the prices in lists, that a product's rows give.
import * as field from '@pedhi/core/api/fields';
import { listName } from '@pedhi/core/api/selling/price-lists';
import { sumBy } from '@pedhi/core/rules/exact';
import { z } from 'zod';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { flaws } from './flaws.ts';
import type { OpeningLot } from './opening-lots.ts';
import {
  type GivenPrice,
  type ListFinder,
  type ListPrice,
  type NamedList,
  saveListPrices,
} from './price-lists.ts';
import type { ProductFields } from './product-columns.ts';
import type { ProductDetails } from './product-details.ts';
import type { ProductEntry } from './product-rows.ts';
import type { Reading } from './reading.ts';
import { said } from './list-remarks.ts';

/** Without the GST that is claimed back. Lots of different costs give their average. */
export function costGiven(rows: ProductEntry[], lots: OpeningLot[], claimedRate: number): number | undefined {
  const costOf = ({ given: { cost = 0, costIncludesTax } }: ProductEntry): number =>
    costIncludesTax ? (cost * 100) / (100 + claimedRate) : cost;
  const first = rows.find(({ given, flawed }) => given.cost && flawed.length === 0);
  if (!first) return undefined;
  const worth = sumBy(lots, ({ entry, qty }) => (costOf(entry) || costOf(first)) * qty);
  return Math.round(
    lots.length > 1
      ? worth / sumBy(lots, ({ qty }) => qty)
      : costOf(lots[0]?.entry ?? first) || costOf(first),
  );
}

export interface CostToGive {
  cost: number;
  /** Names the earlier cost that it corrects. */
  through?: number;
}

/** A cost that sales may have used is never overwritten. One given before there was stock waits for the stock. */
export function costToGive(
  given: number | undefined,
  { cost: earlier, costThrough, hasTraded }: ProductDetails,
  opensStock: boolean,
): CostToGive | 'kept' | undefined {
  const cost = given ?? earlier;
  if (typeof cost !== 'number' || (cost === earlier && !opensStock)) return undefined;
  if (!costThrough) return { cost };
  return hasTraded ? 'kept' : { cost, through: costThrough };
}

export interface PriceChange extends ListPrice {
  list: NamedList;
}

const givenPrice = z.object({ list: listName, price: field.paise });

function pricesIn({ given: { inLists = [], priceList, priceInList } }: ProductEntry): GivenPrice[] {
  return priceList && priceInList ? [...inLists, { ...priceInList, list: priceList }] : inLists;
}

/** In a row that names a list, a lone price is the list's. It is also the product's only if the row adds the product. */
export function givePriceToList({ given }: ProductEntry, addsProduct: boolean): void {
  const { priceList, price, priceIncludesTax } = given;
  if (!priceList || price === undefined) return;
  given.priceInList = { price, priceIncludesTax };
  if (addsProduct) return;
  delete given.price;
  delete given.priceIncludesTax;
}

/** The prices in these rows that differ from those saved in the price lists. */
export function listPriceChanges(
  rows: ProductEntry[],
  product: ProductDetails & { priceIncludesTax: boolean },
  { reading, lists }: { reading: Reading<ProductFields>; lists: ListFinder },
): PriceChange[] {
  const wanted = new Map<NamedList, PriceChange & { row: number }>();
  for (const entry of rows) {
    if (entry.given.priceInList && !entry.given.priceList)
      reading.reject(entry, 'priceInList', said.whichList);
    const prices = pricesIn(entry);
    if (!prices.every((given) => givenPrice.safeParse(given).success))
      reading.reject(entry, 'priceList', said.badListPrice);
    for (const { list: name, price, priceIncludesTax } of entry.flawed.length === 0 ? prices : []) {
      const list = lists.named(name, entry);
      if (!list) continue;
      const above = wanted.get(list);
      const terms = priceIncludesTax ?? (product.listPrices?.[list.id] ?? product).priceIncludesTax;
      if (!above) wanted.set(list, { list, price, priceIncludesTax: terms, row: entry.row });
      else if (above.price !== price) reading.reject(entry, 'priceList', flaws.repeated(above.row));
    }
  }
  return [...wanted.values()].filter(({ list, price, priceIncludesTax }) => {
    const saved = product.listPrices?.[list.id];
    return saved?.price !== price || saved.priceIncludesTax !== priceIncludesTax;
  });
}

/** Only a price that replaces another is audited. */
export async function savePriceChanges(
  scope: Scope,
  lists: ListFinder,
  steps: { before?: ProductDetails; after: { id: string; name: string }; prices: PriceChange[] }[],
): Promise<void> {
  const all = steps.flatMap(({ before, after, prices }) =>
    prices.map((change) => ({ before, after, ...change })),
  );
  await lists.use(all.map(({ list }) => list.id));
  for await (const batch of inBatches(all, STATEMENT_ROWS)) {
    await saveListPrices(
      scope,
      batch.map(({ list, after, price, priceIncludesTax }) => ({
        priceListId: list.id,
        productId: after.id,
        price,
        priceIncludesTax,
      })),
    );
    await audit(
      scope,
      ...batch.flatMap(({ before, after, list, price }) => {
        const earlier = before?.listPrices?.[list.id]?.price;
        if (earlier === undefined) return [];
        return {
          action: 'list_price_changed' as const,
          subject: `${list.name}: ${after.name}`,
          before: earlier,
          after: price,
        };
      }),
    );
  }
}
