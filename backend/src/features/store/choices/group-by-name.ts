// Makes listings of a whole imported catalogue at once, from names such as "Tee - Red / M". It renames nothing.
import { randomUUID } from 'node:crypto';
import { MAX_CHOICE_WORD, MAX_LISTING_NAME } from '@pedhi/core/api/store/choices';
import {
  type Choice,
  choiceKey,
  guessChoice,
  inChoiceOrder,
  MAX_CHOICES,
  wordKey,
} from '@pedhi/core/rules/choices';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, isNull, not, sql } from 'drizzle-orm';
import { insertRows } from '../../../db/rows.ts';
import { products, styles } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { lockProducts } from '../../catalogue/stock/stock.ts';
import { lockListings } from './choices.ts';

const EXAMPLES = 5;

const insertStyles = insertRows(styles);

/** Every product has a size, or a colour, or both, just as the others do, and no two have the same. */
function isClearSet(choices: Required<Choice>[]): boolean {
  const shapes = new Set(choices.map(({ size, colour }) => `${!size} ${!colour}`));
  const fits = (word: string | null): boolean => (word?.length ?? 0) <= MAX_CHOICE_WORD;
  return (
    choices.length > 1 &&
    choices.length <= MAX_CHOICES &&
    shapes.size === 1 &&
    new Set(choices.map(choiceKey)).size === choices.length &&
    choices.every(({ size, colour }) => fits(size) && fits(colour))
  );
}

export async function groupByName(
  scope: Scope,
  { dryRun }: { dryRun: boolean },
): Promise<{ listings: number; products: number; examples: string[] }> {
  const { db, business } = scope;
  await lockListings(scope);
  const loose = await db
    .select({ id: products.id, name: products.name, unit: products.unit })
    .from(products)
    .where(and(not(products.archived), isNull(products.styleId)))
    .orderBy(products.searchText);
  const guessed = loose
    .map((product) => ({ ...product, ...guessChoice(product.name) }))
    .filter(({ stem, size, colour }) => (size ?? colour) && stem.length <= MAX_LISTING_NAME);
  const sets = groupsOf(guessed, ({ stem, unit }) => `${wordKey(stem)} ${unit}`)
    .filter(isClearSet)
    .map((set) => ({ businessId: business.id, id: randomUUID(), name: set[0].stem, set }));
  const members = sets.flatMap(({ id: styleId, set }) =>
    inChoiceOrder(set).map(({ id, size, colour }, position) => ({ id, styleId, size, colour, position })),
  );

  if (!dryRun && sets.length > 0) {
    await lockProducts(
      scope,
      members.map(({ id }) => id),
    );
    await insertStyles(db, sets);
    await db.execute(sql`update ${products}
      set style_id = member."styleId", size = member.size, colour = member.colour, choice_position = member.position
      from json_to_recordset(${JSON.stringify(members)}::json)
        member (id uuid, "styleId" uuid, size text, colour text, position integer)
      where products.id = member.id`);
  }
  return {
    listings: sets.length,
    products: members.length,
    examples: sets.slice(0, EXAMPLES).map(({ name }) => name),
  };
}
