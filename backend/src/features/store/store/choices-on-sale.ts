// The sizes and colours that shoppers can see of a listing.
import { inChoiceOrder } from '@pedhi/core/rules/choices';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, prepared } from '../../../db/prepared.ts';
import { inStore, products, styles } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';

export type ChoiceOnSale = Pick<
  ProductRow,
  'id' | 'name' | 'size' | 'colour' | 'stock' | 'price' | 'priceIncludesTax' | 'gstRate'
>;

export interface Style {
  name: string;
  /** Includes the sizes and colours that are sold out. */
  choices: ChoiceOnSale[];
}

const selectChoices = prepared<{ ids: string[] }>()((db, { ids }) => {
  const { id, name, size, colour, stock, price, priceIncludesTax, gstRate } = products;
  return db
    .select({
      ...{ id, name, size, colour, stock, price, priceIncludesTax, gstRate },
      styleId: styles.id,
      styleName: styles.name,
    })
    .from(styles)
    .innerJoin(products, and(eq(products.styleId, styles.id), inStore))
    .where(isAnyOf(styles.id, ids))
    .orderBy(products.choicePosition);
});

/** The listings of these products, by style id. It asks nothing of the database unless one of them has choices. */
export async function stylesOf(
  { db }: Scope,
  items: readonly { styleId: string | null }[],
): Promise<Map<string | null, Style>> {
  const ids = items.flatMap(({ styleId }) => styleId ?? []);
  const rows = ids.length > 0 ? await selectChoices(db, { ids }) : [];
  return new Map(
    groupsOf(rows, ({ styleId }) => styleId).map((choices) => [
      choices[0].styleId,
      { name: choices[0].styleName, choices: inChoiceOrder(choices) },
    ]),
  );
}
