// What a store charges, how shoppers pay, and how long an unpaid order may hold stock.
import { sumBy } from './exact.ts';
import { chargesGst, priceSale, type SaleLine, type Seller, type TaxAmounts } from './pricing.ts';

export const WAYS_TO_PAY = ['cod', 'upi', 'card'] as const;
export type WayToPay = (typeof WAYS_TO_PAY)[number];

export const MINUTES_TO_PAY = { upi: 48 * 60, card: 30 } as const;

export const MAX_CART_LINES = 40;

export interface ShippingTerms {
  /** Before tax. */
  shippingCharge: number;
  /** Compared with the goods as the shopper sees them, so with tax. */
  freeShippingAbove: number | null;
}

/** A sale as a shopper reads it, with tax inside every figure: goods less any coupon, shipping and round-off add up to the total. */
export interface Bill {
  lineAmounts: number[];
  goods: number;
  coupon?: { code: string; off: number };
  shipping: number;
  roundOff: number;
  total: number;
  taxTotal: number;
}

const withTax = ({ taxable, cgst, sgst, igst }: TaxAmounts): number => taxable + cgst + sgst + igst;

/** The place of supply only decides how the tax is split, so a bill is known before the address is. */
export function billOf(lines: readonly SaleLine[], taxed: boolean, shipping = 0): Bill {
  const taxMode = taxed ? 'inter' : 'none';
  const goodsAlone = priceSale({ lines, taxMode });
  const { total, roundOff, taxTotal } = shipping ? priceSale({ lines, taxMode, shipping }) : goodsAlone;
  const goods = sumBy(goodsAlone.lines, withTax);
  const lineAmounts = goodsAlone.lines.map(withTax);
  return { lineAmounts, goods, shipping: total - roundOff - goods, roundOff, total, taxTotal };
}

/** The price of one unit, with tax. */
export function shelfPrice(
  seller: Seller,
  { price, gstRate, priceIncludesTax }: { price: number; gstRate: number; priceIncludesTax: boolean },
): number {
  return billOf([{ qty: 1, unitPrice: price, gstRate, priceIncludesTax }], chargesGst(seller)).goods;
}

export function shippingFor({ shippingCharge, freeShippingAbove }: ShippingTerms, goods: number): number {
  return freeShippingAbove !== null && goods >= freeShippingAbove ? 0 : shippingCharge;
}

export const SLUG_PATTERN = /^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/;

/** A store's address from its name. A name with too few Latin letters gives "shop". */
export function slugOf(name: string): string {
  const words =
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f']/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const slug = words.join('-').slice(0, 30).replace(/-$/, '');
  return SLUG_PATTERN.test(slug) ? slug : 'shop';
}
