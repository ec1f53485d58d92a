// Which price a customer pays. The phone quotes by this rule, and the server charges by it.
import { percentOf } from './pricing.ts';

/** A price means nothing without its terms: ₹18 with GST is not ₹18 plus GST. */
export interface Price {
  unitPrice: number;
  priceIncludesTax: boolean;
}

/** Both are by product id. An own price keeps the terms that it was agreed on, whatever becomes of the product's. */
interface PriceTable {
  prices: Readonly<Record<string, number>>;
  pricesIncludeTax?: Readonly<Record<string, boolean>>;
}

export interface ListPrices extends PriceTable {
  /** Off the price of a product that the list does not name. */
  percentOff: number;
}

export interface OwnPrices extends PriceTable {
  /** The price list that the customer is on. */
  list?: ListPrices;
}

/** The customer's own price, else their list's, else the product's. */
export function priceFor(
  { id, price, priceIncludesTax }: { id: string; price: number; priceIncludesTax: boolean },
  own: OwnPrices | undefined,
): Price {
  const table = own?.prices[id] === undefined ? own?.list : own;
  const percentOff = own?.list?.percentOff;
  return {
    unitPrice: table?.prices[id] ?? (percentOff ? percentOf(price, 100 - percentOff) : price),
    priceIncludesTax: table?.pricesIncludeTax?.[id] ?? priceIncludesTax,
  };
}

/** The line's price where it has one, else the usual. */
export function priceOfLine({ unitPrice, priceIncludesTax }: Partial<Price>, usual: Price): Price {
  return unitPrice === undefined
    ? usual
    : { unitPrice, priceIncludesTax: priceIncludesTax ?? usual.priceIncludesTax };
}

/** What a form keeps of a typed price. The usual price is not kept, so that the line follows a change of customer. */
export function priceToKeep(typed: Price, usual: Price): Partial<Price> {
  return samePrice(typed, usual) ? { unitPrice: undefined, priceIncludesTax: undefined } : typed;
}

export function samePrice(one: Price, other: Price): boolean {
  return one.unitPrice === other.unitPrice && one.priceIncludesTax === other.priceIncludesTax;
}

/** Whether a former price included GST, or undefined if the present one is on the same terms. */
export function formerTerms(was: Price, now: Price): boolean | undefined {
  return was.priceIncludesTax === now.priceIncludesTax ? undefined : was.priceIncludesTax;
}
