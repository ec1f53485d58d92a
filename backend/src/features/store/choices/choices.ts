// Reads and sets which products make up one listing.
import { randomUUID } from 'node:crypto';
import { refuse } from '@pedhi/core/api/refusals';
import {
  listingChoices,
  type ListingChoices,
  type NewChoices,
  refuseChoices,
  type ShownChoice,
  type WantedChoice,
} from '@pedhi/core/api/store/choices';
import { requireVersion } from '@pedhi/core/api/versions';
import { choiceName, guessChoice, inChoiceOrder, MAX_CHOICES, wordKey } from '@pedhi/core/rules/choices';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import { databaseError } from '../../../db/connection.ts';
import { found } from '../../../db/prepared.ts';
import { products, styles } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { priceChanges } from '../../catalogue/products/products.ts';
import { openStock } from '../../catalogue/stock/godown.ts';
import { lockProducts, productIn, type ProductRow, requireProduct } from '../../catalogue/stock/stock.ts';
import { audit } from '../../team/audit/audit.ts';

const APART = { styleId: null, size: null, colour: null, choicePosition: null };

const asShown = (product: ProductRow): ShownChoice => ({ ...product, productId: product.id });

/** Listings are changed one at a time, so that a product never lands in two. */
export async function lockListings({ db, business }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`listings ${business.id}`}, 0))`);
}

async function membersOf({ db }: Scope, { styleId }: ProductRow): Promise<ProductRow[]> {
  if (!styleId) return [];
  return db.select().from(products).where(eq(products.styleId, styleId)).orderBy(products.choicePosition);
}

async function lookalikesOf({ db }: Scope, { unit }: ProductRow, name: string): Promise<ShownChoice[]> {
  const rows = await db
    .select()
    .from(products)
    .where(
      and(
        not(products.archived),
        sql`starts_with(${products.searchText}, lower(${name}))`,
        isNull(products.styleId),
        eq(products.unit, unit),
      ),
    )
    .orderBy(products.searchText)
    .limit(MAX_CHOICES);
  const guessed = rows.map((row) => ({ ...asShown(row), ...guessChoice(row.name) }));
  return inChoiceOrder(guessed.filter(({ stem }) => wordKey(stem) === wordKey(name)));
}

type Choices = Omit<ListingChoices, 'version'>;

/** All that the version covers. Finding lookalikes reads every product's name. */
async function withoutLookalikes(scope: Scope, product: ProductRow): Promise<Choices> {
  const name = product.styleId
    ? found(await scope.db.select().from(styles).where(eq(styles.id, product.styleId))).name
    : guessChoice(product.name).stem;
  return {
    name,
    unit: product.unit,
    product: asShown(product),
    choices: inChoiceOrder(await membersOf(scope, product)).map(asShown),
    lookalikes: [],
  };
}

export async function choicesOf(scope: Scope, id: string): Promise<Choices> {
  const product = await requireProduct(scope, id);
  const listing = await withoutLookalikes(scope, product);
  return { ...listing, lookalikes: await lookalikesOf(scope, product, listing.name) };
}

/** What a new choice takes from the product that it is made from. An MRP belongs with its price. */
function copyOf(model: ProductRow, price: number): Omit<typeof products.$inferInsert, 'name' | 'sku'> {
  const { hsn, unit, priceIncludesTax, gstRate, untaxedKind, lowStockAt, listedInStore } = model;
  const { company, category, description, packSize, containerId } = model;
  return {
    ...{ hsn, unit, price, priceIncludesTax, gstRate, untaxedKind, lowStockAt, listedInStore },
    ...{ company, category, description, packSize, containerId },
    mrp: price === model.price ? model.mrp : null,
  };
}

/** Gives the id of the product, which is made if need be. */
async function saveChoice(
  { db }: Scope,
  { model, ...style }: { id: string; name: string; model: ProductRow },
  choice: WantedChoice,
  index: number,
): Promise<string> {
  const { productId, size = null, colour = null, sku, price } = choice;
  const name = choiceName(style.name, choice);
  const own = { styleId: style.id, choicePosition: index, size, colour, sku, price, name };
  const id = productId ?? randomUUID();
  try {
    if (productId) await db.update(products).set(own).where(eq(products.id, id));
    else await db.insert(products).values({ ...copyOf(model, price), ...own, id });
  } catch (fault) {
    const isTaken = databaseError(fault)?.constraint === 'products_by_sku';
    throw isTaken ? refuseChoices.choice_sku_taken({ index, sku }) : fault;
  }
  return id;
}

export async function setChoices(scope: Scope, { id, name, choices, version }: NewChoices): Promise<void> {
  const { db } = scope;
  await lockListings(scope);
  const members = (await membersOf(scope, await requireProduct(scope, id))).map((member) => member.id);
  const kept = choices.flatMap(({ productId }) => productId ?? []);
  const locked = await lockProducts(scope, [...new Set([id, ...members, ...kept])]);
  const model = productIn(locked, id);
  requireVersion(listingChoices, await withoutLookalikes(scope, model), version);
  for (const product of kept.map((keptId) => productIn(locked, keptId))) {
    if (product.styleId && product.styleId !== model.styleId)
      throw refuseChoices.choice_of_another_listing({ name: product.name });
    if (product.unit !== model.unit) throw refuseChoices.choice_in_another_unit({ name: product.name });
  }

  const leaving = members.filter((member) => !kept.includes(member));
  await db.update(products).set(APART).where(inArray(products.id, leaving));
  const style = { id: model.styleId ?? randomUUID(), name };
  if (choices.length === 0) return void (await db.delete(styles).where(eq(styles.id, style.id)));
  await db
    .insert(styles)
    .values(style)
    .onConflictDoUpdate({ target: [styles.businessId, styles.id], set: { name } });

  const saved = await Promise.all(
    choices.map(async (choice, index) => ({
      ...choice,
      productId: await saveChoice(scope, { ...style, model }, choice, index),
    })),
  );
  const repricings = saved.flatMap(({ productId, price }) => {
    const before = locked.get(productId);
    return before ? priceChanges(before, { ...before, price }) : [];
  });
  await audit(scope, ...repricings);
  const opening = saved.flatMap(({ productId, openingStock: qty }) =>
    qty && !locked.has(productId) ? { productId, qty } : [],
  );
  if (opening.some(({ qty }) => !fitsUnit(qty, model.unit))) throw refuse.whole_quantity_needed({ name });
  await openStock(scope, opening);
}
