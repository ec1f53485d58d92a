// The products that a typed or scanned text may mean.
import { MATCHES, type ProductMatch } from '@pedhi/core/api/catalogue/product-matches';
import { cleanBarcode } from '@pedhi/core/rules/names';
import { latinDigits } from '@pedhi/core/rules/typed-number';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { containing } from '../../../db/paging.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { listedProductColumns } from '../products/products.ts';

/** Readers give a 12-digit UPC with or without the zero that makes it an EAN. */
function spellingsOf(barcode: string): string[] {
  const upc = /^0?(\d{12})$/.exec(barcode)?.[1];
  return upc ? [upc, `0${upc}`] : [barcode];
}

export async function productsMatching({ db }: Scope, q: string, most: number): Promise<ProductMatch[]> {
  const pattern = sql`${containing(q)}`;
  const name = sql`lower(${products.name})`;
  const isBarcode = inArray(products.barcode, spellingsOf(cleanBarcode(latinDigits(q))));
  const isSku = sql`${products.skuKey} = lower(${latinDigits(q)})`;
  const rank =
    sql<number>`case when ${isBarcode} then 0 when ${isSku} then 1 when ${name} = lower(${q}) then 2
    when ${hasEveryWord(name)(pattern)} then 3 else 4 end`.as('rank');
  const order = [sql`rank`, sql`not starts_with(${products.searchText}, lower(${q}))`, products.searchText];
  // One letter matches thousands, so they are ranked without their other columns.
  const best = db
    .select({ id: products.id, rank })
    .from(products)
    .where(
      and(eq(products.archived, false), or(isBarcode, isSku, hasEveryWord(products.searchText)(pattern))),
    )
    .orderBy(...order)
    .limit(most)
    .as('best');
  const rows = await db
    .select({ ...listedProductColumns, rank: best.rank })
    .from(best)
    .innerJoin(products, eq(products.id, best.id))
    .orderBy(...order);
  return rows.map((row) => ({ ...row, match: MATCHES[row.rank] ?? 'part' }));
}
