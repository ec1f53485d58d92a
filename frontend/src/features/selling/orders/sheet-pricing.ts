// What the order form's lines come to, by the same rules as the server's.
import type { Product } from '@pedhi/core/api/catalogue/products';
import type { OrderTerms, WantedLine } from '@pedhi/core/api/selling/orders';
import type { PricedPart } from '@pedhi/core/rules/batch-prices';
import { type Price, priceFor, priceOfLine } from '@pedhi/core/rules/customer-prices';
import { orderedLines } from '@pedhi/core/rules/free-goods';
import {
  billDiscountOf,
  type PricedSale,
  priceSale,
  type SaleLine,
  type Seller,
  taxModeFor,
} from '@pedhi/core/rules/pricing';
import { benefitsOf, type Grant, grantsOf, type Promised } from '@pedhi/core/rules/scheme-grants';
import { type Benefit, discountOn, type SchemeBook, type SchemeLine } from '@pedhi/core/rules/schemes';
import { priceOnBoard, type VanLot } from '@pedhi/core/rules/van-stock';

export type SheetLine = WantedLine & { product: Product };
export type SoldLine = SaleLine &
  Pick<Product, 'name' | 'unit' | 'packSize'> &
  Pick<WantedLine, 'productId' | 'batchId'>;

export interface SheetSale extends PricedSale<SoldLine> {
  placeOfSupply: string;
  billDiscount: number;
  /** An order that was queued before schemes existed has neither. */
  grants?: Grant[];
  freeLines?: SoldLine[];
}

export interface SheetPricing {
  schemes: SchemeBook;
  /** What this customer pays unless a manager sets a price. */
  usualPrice: (product: Product) => Price;
  /** One part, unless some of its batches have a price of their own. None while it has no quantity. */
  partsOf: (line: SheetLine, lines: SheetLine[]) => SoldLine[];
  /** By line. Every row asks at each keystroke, so it is worked out once for each state of the cart. */
  benefits: (lines: SheetLine[]) => ReadonlyMap<SheetLine, Benefit>;
  /** The product that a scheme gives, where that is another. */
  giftOf: (productId: string) => Pick<Product, 'name' | 'unit'> | undefined;
  price: (
    lines: SheetLine[],
    discount?: { billDiscount?: number; billDiscountPercent?: number | null },
  ) => SheetSale;
}

/** What cannot be read yet, as while it is being typed, counts as nothing. */
const readable = (figure: number | null | undefined): number => Math.max(figure || 0, 0);

/** The parts of the lines that reach a batch with its own price, by `lineKeys`. */
export type BatchPrices = Readonly<Record<string, PricedPart[]>>;

export const counted = (lines: SheetLine[]): SheetLine[] => orderedLines(lines).filter(({ qty }) => qty > 0);

/** A line keeps its key while other products' lines change, and loses it when its batches might. */
export function lineKeys(lines: WantedLine[]): string[] {
  const soFar = new Map<string, string>();
  return lines.map(({ productId, qty, batchId, unitPrice, discount }) => {
    const key = [soFar.get(productId) ?? productId, qty, batchId, unitPrice, !discount].join();
    soFar.set(productId, key);
    return key;
  });
}

interface SheetTerms {
  terms: OrderTerms | undefined;
  schemes: SchemeBook;
  promised?: Promised;
  /** The lots on board, for a sale from a van. */
  lots?: readonly VanLot[];
  batchPrices?: BatchPrices;
}

/** A part of a line in the cart, with what schemes give on it. */
interface SoldPart {
  line: SheetLine;
  goods: SoldLine & SchemeLine;
  benefit: Benefit;
}

const discounted = ({ line, goods, benefit }: SoldPart): SoldPart['goods'] => ({
  ...goods,
  discount: discountOn({ ...line, ...goods }, benefit.discount),
});

export function pricingFor(
  seller: Seller,
  placeOfSupply: string,
  { terms, schemes, promised, lots, batchPrices }: SheetTerms,
): SheetPricing {
  const taxMode = taxModeFor(seller, placeOfSupply);
  const onBoard = (product: Product, qty: number): PricedPart[] | undefined =>
    lots && priceOnBoard(lots, product, qty, { ownPrices: terms, taxMode });
  const usualPrice = (product: Product): Price => onBoard(product, 1)?.[0] ?? priceFor(product, terms);
  const ownParts = (line: SheetLine): PricedPart[] =>
    onBoard(line.product, line.qty) ?? [{ qty: line.qty, ...priceOfLine(line, usualPrice(line.product)) }];
  const gifts = new Map(
    [...schemes.values()].flat().flatMap(({ gift }) => (gift ? [[gift.id, gift] as const] : [])),
  );
  const worked = new WeakMap<SheetLine[], { parts: SoldPart[]; byLine: Map<SheetLine, Benefit> }>();

  function goodsOf(line: SheetLine, key = ''): SoldPart['goods'][] {
    const { product, productId, noScheme } = line;
    const { name, unit, packSize, gstRate, company } = product;
    return (batchPrices?.[key] ?? ownParts(line)).map((part) => ({
      productId,
      name,
      unit,
      packSize,
      company,
      noScheme,
      gstRate,
      ...part,
    }));
  }

  function work(wanted: SheetLine[]): NonNullable<ReturnType<typeof worked.get>> {
    const known = worked.get(wanted);
    if (known) return known;
    const lines = counted(wanted);
    const keys = lineKeys(lines);
    const sold = lines.flatMap((line, place) => goodsOf(line, keys[place]).map((goods) => ({ line, goods })));
    const given = benefitsOf(
      sold.map(({ goods }) => goods),
      schemes,
      promised,
    );
    const parts = sold.map((part, index) => ({ ...part, benefit: given[index] as Benefit }));
    const byLine = new Map<SheetLine, Benefit>();
    for (const { line, benefit } of parts) {
      const first = byLine.get(line);
      byLine.set(line, first ? { ...first, discount: first.discount + benefit.discount } : benefit);
    }
    worked.set(wanted, { parts, byLine });
    return { parts, byLine };
  }

  const benefits: SheetPricing['benefits'] = (wanted) => work(wanted).byLine;

  const partsOf: SheetPricing['partsOf'] = (line, wanted) =>
    work(wanted)
      .parts.filter((part) => part.line === line)
      .map(discounted);

  const price: SheetPricing['price'] = (wanted, typed = {}) => {
    const given = work(wanted).parts;
    const lines = given.map(discounted);
    const freeLines = given.flatMap(({ line: { product }, benefit: { free } }) => {
      const gift = free?.productId === product.id ? product : gifts.get(free?.productId ?? '');
      if (!free || !gift) return [];
      return {
        productId: gift.id,
        name: gift.name,
        unit: gift.unit,
        packSize: null,
        qty: free.qty,
        unitPrice: 0,
        gstRate: 0,
      };
    });
    const billDiscount = billDiscountOf(lines, taxMode, {
      billDiscount: readable(typed.billDiscount),
      billDiscountPercent: readable(typed.billDiscountPercent),
    });
    const grants = grantsOf(
      lines,
      given.map(({ benefit }) => benefit),
    );
    return { ...priceSale({ lines, billDiscount, taxMode }), placeOfSupply, billDiscount, grants, freeLines };
  };

  return { schemes, usualPrice, partsOf, benefits, giftOf: (id) => gifts.get(id), price };
}
