// What the order form's lines come to, by the same rules as the server's.
import type { Product } from '@pedhi/core/api/catalogue/products';
import type { OrderTerms, WantedLine } from '@pedhi/core/api/selling/orders';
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

export type SheetLine = WantedLine & { product: Product };
type SoldLine = SaleLine & Pick<Product, 'name' | 'unit' | 'packSize'> & { productId: string };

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

export function pricingFor(
  seller: Seller,
  placeOfSupply: string,
  { terms, schemes, promised }: { terms: OrderTerms | undefined; schemes: SchemeBook; promised?: Promised },
): SheetPricing {
  const usualPrice = (product: Product): Price => priceFor(product, terms);
  const counted = (lines: SheetLine[]): SheetLine[] => orderedLines(lines).filter(({ qty }) => qty > 0);
  const gifts = new Map(
    [...schemes.values()].flat().flatMap(({ gift }) => (gift ? [[gift.id, gift] as const] : [])),
  );
  const worked = new WeakMap<SheetLine[], ReadonlyMap<SheetLine, Benefit>>();

  function goodsOf(line: SheetLine): SoldLine & SchemeLine {
    const { product, productId, qty, noScheme } = line;
    const { name, unit, packSize, gstRate, company } = product;
    return {
      productId,
      name,
      unit,
      packSize,
      company,
      qty,
      noScheme,
      gstRate,
      ...priceOfLine(line, usualPrice(product)),
    };
  }

  function benefits(wanted: SheetLine[]): ReadonlyMap<SheetLine, Benefit> {
    const known = worked.get(wanted);
    if (known) return known;
    const lines = counted(wanted);
    const given = benefitsOf(lines.map(goodsOf), schemes, promised);
    const byLine = new Map(lines.map((line, index) => [line, given[index] as Benefit]));
    worked.set(wanted, byLine);
    return byLine;
  }

  const price: SheetPricing['price'] = (wanted, typed = {}) => {
    const given = [...benefits(wanted)];
    const lines = given.map(([line, { discount }]) => {
      const goods = goodsOf(line);
      return { ...goods, discount: discountOn({ ...line, unitPrice: goods.unitPrice }, discount) };
    });
    const freeLines = given.flatMap(([{ product }, { free }]) => {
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
    const taxMode = taxModeFor(seller, placeOfSupply);
    const billDiscount = billDiscountOf(lines, taxMode, {
      billDiscount: readable(typed.billDiscount),
      billDiscountPercent: readable(typed.billDiscountPercent),
    });
    const grants = grantsOf(
      lines,
      given.map(([, benefit]) => benefit),
    );
    return { ...priceSale({ lines, billDiscount, taxMode }), placeOfSupply, billDiscount, grants, freeLines };
  };

  return { schemes, usualPrice, benefits, giftOf: (id) => gifts.get(id), price };
}
