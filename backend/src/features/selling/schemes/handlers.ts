// The endpoints of schemes and of the groups of outlets that they are for.
import { DONE } from '@pedhi/core/api/fields';
import { check } from '@pedhi/core/api/problems';
import { refuse } from '@pedhi/core/api/refusals';
import { newScheme, type Scheme, scheme, schemeApi } from '@pedhi/core/api/selling/schemes';
import { requireVersion } from '@pedhi/core/api/versions';
import type { Day } from '@pedhi/core/rules/calendar';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { outletGroups } from '../../../db/schema/outlet-terms.ts';
import { products } from '../../../db/schema/products.ts';
import { schemes } from '../../../db/schema/schemes.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { requireProduct } from '../../catalogue/stock/stock.ts';
import { audit } from '../../team/audit/audit.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { createOutletGroup, listOutletGroups, removeOutletGroup, updateOutletGroup } from './groups.ts';
import { schemesRunningOn, termsColumns } from './schemes.ts';

type ReadScheme = Omit<Scheme, 'version'>;

const productName = sql<string | null>`(select name from ${products} where products.id = schemes.product_id)`;
const columns = {
  ...termsColumns,
  freeProductId: schemes.freeProductId,
  inStore: schemes.inStore,
  productName,
  groupName: sql<string | null>`(select name from ${outletGroups} where outlet_groups.id = schemes.group_id)`,
};

const pageOfSchemes = pagedList<{ live?: Day; coming?: Day; ended?: Day }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(schemes)
      .$dynamic(),
  where: ({ live, coming, ended }) =>
    and(
      live && and(lte(schemes.firstDay, live), gte(schemes.lastDay, live)),
      coming && gt(schemes.firstDay, coming),
      ended && lt(schemes.lastDay, ended),
    ),
  search: sql`lower(concat_ws(' ', ${schemes.name}, ${schemes.company}, ${productName}))`,
  sort: newestFirst(schemes.seq),
});

async function getScheme({ db }: Scope, id: string): Promise<ReadScheme> {
  return found(await db.select(columns).from(schemes).where(eq(schemes.id, id)));
}

/** Leaves out whatever belongs to another kind of scheme. */
async function asRow(scope: Scope, given: z.output<typeof newScheme>): Promise<typeof schemes.$inferInsert> {
  const { from: firstDay, to: lastDay, kind = 'free_goods', buy, free, freeProductId, ...rest } = given;
  const row = { ...rest, kind, firstDay, lastDay };
  if (kind !== 'free_goods') return { ...row, buy: null, free: null, freeProductId: null };
  for (const [id, qty] of [
    [given.productId, buy],
    [freeProductId ?? given.productId, free],
  ] as const) {
    const product = id ? await requireProduct(scope, id) : undefined;
    if (product && !fitsUnit(qty ?? 0, product.unit))
      throw refuse.whole_quantity_needed({ name: product.name });
  }
  return {
    ...row,
    buy,
    free,
    freeProductId: freeProductId === given.productId ? null : freeProductId,
    slabs: [],
  };
}

async function auditSaved(scope: Scope, id: string): Promise<ReadScheme> {
  const saved = await getScheme(scope, id);
  await audit(scope, { action: 'scheme_saved', recordId: id, subject: saved.name });
  return saved;
}

export const schemeHandlers = implement(schemeApi, {
  listSchemes: ({ db, today }, { when, ...query }) =>
    pageOfSchemes(db, { ...query, ...(when && { [when]: today }) }),

  listLiveSchemes: async (scope, { on: day = scope.today }) => ({
    day,
    items: await schemesRunningOn(scope, day),
  }),

  getScheme: (scope, { id }) => getScheme(scope, id),

  async createScheme(scope, input) {
    await switchOnFeature(scope, 'schemes');
    const row = await asRow(scope, input);
    const { id } = found(await scope.db.insert(schemes).values(row).returning({ id: schemes.id }));
    return auditSaved(scope, id);
  },

  async updateScheme(scope, { id, version, ...changes }) {
    await scope.db.select({ id: schemes.id }).from(schemes).where(eq(schemes.id, id)).for('no key update');
    const before = await getScheme(scope, id);
    requireVersion(scheme, before, version);
    const row = await asRow(scope, check(newScheme, { ...before, ...changes }, scope.language));
    await scope.db.update(schemes).set(row).where(eq(schemes.id, id));
    return auditSaved(scope, id);
  },

  async removeScheme(scope, { id }) {
    const { name } = found(await scope.db.delete(schemes).where(eq(schemes.id, id)).returning());
    await audit(scope, { action: 'scheme_removed', subject: name });
    return DONE;
  },

  listOutletGroups,
  createOutletGroup,
  updateOutletGroup,
  removeOutletGroup,
});
