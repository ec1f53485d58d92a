// The search of any list of products.
import { eq, or, type SQL } from 'drizzle-orm';
import { products } from './schema/products.ts';
import { hasEveryWord } from './word-search.ts';

/** Words of the name or SKU, or a whole barcode. Part of a barcode would turn up in every search for a size. */
export function productSearch(pattern: SQL, { barcode }: { barcode?: SQL }): SQL | undefined {
  return or(hasEveryWord(products.searchText)(pattern), barcode && eq(products.barcode, barcode));
}
