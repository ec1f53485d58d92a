// What pricing an order needs of schemes.
import type { Day } from '@pedhi/core/rules/calendar';
import type { SchemeTerms } from '@pedhi/core/rules/schemes';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { products } from '../../../db/schema/products.ts';
import { schemes } from '../../../db/schema/schemes.ts';
import type { Scope } from '../../../db/scope.ts';

const { id, name, kind, productId, company, groupId, firstDay, lastDay, buy, free, slabs } = schemes;

export const termsColumns = {
  ...{ id, name, kind, productId, company, groupId, buy, free, slabs },
  from: firstDay,
  to: lastDay,
  gift: sql<SchemeTerms['gift']>`(
    select json_build_object('id', gift.id, 'name', gift.name, 'unit', gift.unit, 'price', gift.price, 'archived', gift.archived)
    from ${products} gift where gift.id = schemes.free_product_id)`,
};

/** No scheme runs while the feature is switched off, since nobody could see it. */
const isOn = ({ business }: Scope): boolean => business.tradeFeatures.includes('schemes');

async function readSchemes(scope: Scope, which: SQL | undefined): Promise<SchemeTerms[]> {
  return isOn(scope) ? scope.db.select(termsColumns).from(schemes).where(which).orderBy(schemes.seq) : [];
}

const runsOn = (day: Day | SQL): SQL | undefined => and(lte(firstDay, day), gte(lastDay, day));

export function schemesRunningOn(scope: Scope, day: Day): Promise<SchemeTerms[]> {
  return readSchemes(scope, runsOn(day));
}

/** A phone holds those to come as well, so that one starts on time with no signal. */
export function schemesNotEnded(scope: Scope): Promise<SchemeTerms[]> {
  return readSchemes(scope, gte(lastDay, scope.today));
}

const findBearing = prepared<{ productIds: string[]; day: Day; inStore?: true }>()((db, given) =>
  db
    .select(termsColumns)
    .from(schemes)
    .where(
      and(
        runsOn(given.day),
        sql`(${productId} is null or ${productId} in (select unnest(${given.productIds}::uuid[])))`,
        given.inStore && eq(schemes.inStore, given.inStore),
      ),
    ),
);

/** Those that may bear on these products on that day. */
export async function schemesFor(
  scope: Scope,
  productIds: string[],
  day: Day,
  { inStore = false } = {},
): Promise<SchemeTerms[]> {
  return isOn(scope) ? findBearing(scope.db, { productIds, day, inStore: inStore || undefined }) : [];
}

export function giftsOf(terms: readonly SchemeTerms[]): { productId: string }[] {
  return terms.flatMap(({ gift }) => (gift ? { productId: gift.id } : []));
}
