// Chooses the lots that a sale, a transfer or a write-off takes: the earliest expiry first, unless one is named.
import { refuseStock, type Shortage } from '@pedhi/core/api/catalogue/stock';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import {
  byExpiry,
  choosiestFirst,
  type Condition,
  draw,
  freeOf,
  type LotQty,
} from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { batchOf, isExpired, levelsOf, mainGodownId, type StockBook } from './book.ts';
import { productIn } from './stock.ts';

export interface WantedGoods {
  productId: string;
  qty: number;
  /** Any godown, unless named. A van's goods are taken only by naming the van. */
  placeId?: string | null;
  /** Any batch, unless named. */
  batchId?: string | null;
  /** Saleable, unless named. */
  condition?: Condition;
  /** What the buyer pays for one, with tax. Goods with a lower MRP are passed over. */
  soldAt?: number;
}

/** In the order in which they go. */
export function inTurn<Each extends LotQty>(book: StockBook, lots: readonly Each[]): Each[] {
  const rank = ({ placeId }: LotQty): string => (placeId === mainGodownId(book.scope) ? '' : placeId);
  return [...lots].sort(
    (a, b) => byExpiry(batchOf(book, a), batchOf(book, b)) || rank(a).localeCompare(rank(b)),
  );
}

export function freeLots(book: StockBook, productId: string): LotQty[] {
  return inTurn(
    book,
    levelsOf(book, productId).map(({ onHand, reserved, ...lot }) => ({
      ...lot,
      qty: freeOf({ onHand, reserved }),
    })),
  );
}

export function mrpOf(book: StockBook, lot: LotQty): number | undefined {
  return batchOf(book, lot)?.mrp ?? productIn(book.products, lot.productId).mrp ?? undefined;
}

export function isOfKind(book: StockBook, lot: LotQty, wanted: WantedGoods): boolean {
  const { placeId, batchId, condition = 'saleable' } = wanted;
  const isThere = placeId ? lot.placeId === placeId : book.placeKinds.get(lot.placeId) === 'godown';
  if (condition === 'saleable' && isExpired(book, lot)) return false;
  return isThere && lot.condition === condition && (!batchId || lot.batchId === batchId);
}

/** Moves nothing. `picked` has the lots of each line, which are too few for a product among the `shortages`. */
export function pickGoods<Line extends WantedGoods>(
  book: StockBook,
  lines: readonly Line[],
): { picked: (Line & { lots: LotQty[] })[]; shortages: Shortage[] } {
  const picked = lines.map((line) => ({ ...line, lots: [] as LotQty[] }));
  const totals = quantityByProduct(lines);
  const shortages: Shortage[] = [];
  for (const ofProduct of groupsOf(picked, ({ productId }) => productId)) {
    const { id: productId, name, unit } = productIn(book.products, ofProduct[0].productId);
    const pool = freeLots(book, productId);
    let short = 0;
    let mrp: Shortage['mrp'];
    for (const line of choosiestFirst(ofProduct)) {
      const lots = pool.filter((lot) => isOfKind(book, lot, line));
      const { drawn, missing } = draw(
        lots.filter((lot) => (line.soldAt ?? 0) <= (mrpOf(book, lot) ?? Infinity)),
        line.qty,
      );
      line.lots = drawn;
      short = addQuantities(short, missing);
      const passedOver = missing > 0 && lots.find(({ qty }) => qty > 0);
      if (passedOver) mrp = mrpOf(book, passedOver);
    }
    const wanted = totals.get(productId) ?? 0;
    if (short > 0)
      shortages.push({ productId, name, unit, wanted, available: addQuantities(wanted, -short), mrp });
  }
  return { picked, shortages };
}

/** The lots of each line, or a refusal that names every short product. */
export function requireGoods<Line extends WantedGoods>(
  book: StockBook,
  lines: readonly Line[],
): (Line & { lots: LotQty[] })[] {
  const { picked, shortages } = pickGoods(book, lines);
  if (shortages.length > 0) throw refuseStock.short_stock({ lines: shortages });
  return picked;
}
