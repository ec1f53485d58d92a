// The price that a product takes from a file which gives none, or does not say whether it includes GST.
import { said } from './list-remarks.ts';
import type { SavedProduct } from './match-products.ts';
import type { ProductFields } from './product-columns.ts';
import type { ProductEntry } from './product-rows.ts';
import type { Reading } from './reading.ts';

/** Gives a function that completes a row's price. `before` is the product that the row matched. */
export function priceCompleter(
  reading: Reading<ProductFields>,
): (entry: ProductEntry, before?: SavedProduct) => void {
  const hasPrices = reading.entries.some(({ given, flawed }) => 'price' in given || flawed.includes('price'));
  let isTaxSaid = false;

  return (entry, before) => {
    const { given } = entry;
    // In a file with no prices, new goods sell at their MRP, and go on doing so when it changes.
    const followsMrp = !before || (before.priceIncludesTax && before.price === before.mrp);
    if (!hasPrices && followsMrp && given.mrp && given.price === undefined)
      Object.assign(given, { price: given.mrp, priceIncludesTax: true });

    if (!before && given.price === undefined && given.stockRate) {
      given.price = given.stockRate;
      reading.remark(entry, said.sellsAtCost);
    }
    if (given.price === 0 && before?.price !== 0) reading.remark(entry, said.sellsForNothing);

    // A shopper goes on paying the price that the old store showed.
    if (!before && reading.table.isOfAStore && given.priceIncludesTax === undefined) {
      given.priceIncludesTax = true;
      if (!isTaxSaid) reading.remark(entry, said.storePricesIncludeTax);
      isTaxSaid = true;
    }
  };
}
