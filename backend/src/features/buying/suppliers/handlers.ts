// The endpoints of the Suppliers screens.
import { newSupplier, refuseSupplier, supplier, supplierApi } from '@pedhi/core/api/buying/suppliers';
import { refuseCustomer } from '@pedhi/core/api/catalogue/customers';
import { check } from '@pedhi/core/api/problems';
import { refuse } from '@pedhi/core/api/refusals';
import { requireVersion } from '@pedhi/core/api/versions';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { implement } from '../../../http/route.ts';
import { switchOnFeature } from '../../team/businesses/trade-features.ts';
import { duesOf, settleOpening } from './dues.ts';
import { emptiesOf, recordEmpties } from './empties.ts';
import { supplierStatement } from './statement.ts';
import { lockSupplier, requireSupplier, type SupplierRow } from './suppliers.ts';
import { byAmount, bySearchText } from '../../../db/table-list.ts';

type Money = 'balance' | 'openingDues';

const seesMoney = ({ actor }: MemberScope): boolean => may(actor.role, 'costs.read');

function shownTo(
  scope: MemberScope,
  row: SupplierRow,
): Omit<SupplierRow, Money> & Partial<Pick<SupplierRow, Money>> {
  const { balance, openingDues, ...rest } = row;
  return seesMoney(scope) ? row : rest;
}

const pageOfSuppliers = pagedList<{ archived: boolean; owedOver?: number }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(suppliers), ...sortColumns })
      .from(suppliers)
      .$dynamic(),
  where: ({ archived, owedOver }) =>
    and(eq(suppliers.archived, archived), owedOver && gt(suppliers.balance, owedOver)),
  search: hasEveryWord(suppliers.searchText),
  sort: alphabetical(suppliers.searchText, suppliers.id),
  table: {
    id: suppliers.id,
    sorts: {
      name: bySearchText(suppliers.searchText, suppliers.id),
      balance: byAmount(suppliers.balance, suppliers.id),
    },
    sums: { balance: suppliers.balance },
  },
});

/** A supplier entered twice would let one bill be entered twice. A company's divisions may share a GSTIN, under their own names. */
async function requireNoTwin({ db }: MemberScope, { id, name, gstin }: SupplierRow): Promise<void> {
  const twins = await db.$count(
    suppliers,
    sql`id <> ${id} and lower(name) = lower(${name}) and gstin is not distinct from ${gstin}`,
  );
  if (twins > 0) throw refuseSupplier.supplier_exists({ name });
}

export const supplierHandlers = implement(supplierApi, {
  async listSuppliers(scope, { owed, ...query }) {
    if ((owed || query.sort?.endsWith('balance')) && !seesMoney(scope)) throw refuse.role_forbids();
    const page = await pageOfSuppliers(scope.db, { ...query, owedOver: owed ? 0 : undefined });
    const totals = page.totals && !seesMoney(scope) ? { ...page.totals, sums: {} } : page.totals;
    return { ...page, totals, items: page.items.map((row) => shownTo(scope, row)) };
  },

  async createSupplier(scope, fields) {
    if (fields.openingDues && !seesMoney(scope)) throw refuseCustomer.opening_dues_forbidden();
    const saved = found(await scope.db.insert(suppliers).values(fields).returning());
    await requireNoTwin(scope, saved);
    await switchOnFeature(scope, 'buying');
    return shownTo(scope, await settleOpening(scope, saved, 0));
  },

  getSupplier: async (scope, { id }) => shownTo(scope, await requireSupplier(scope, id)),

  async updateSupplier(scope, { id, version, ...changes }) {
    const before = await lockSupplier(scope, id);
    requireVersion(supplier, before, version);
    // A change may give the GSTIN or the state alone, and the two must still agree.
    const { name, gstin, stateCode } = { ...before, ...changes };
    check(newSupplier, { name, gstin, stateCode }, scope.language);
    const saved = found(
      await scope.db
        .update(suppliers)
        .set({ ...changes, name })
        .where(eq(suppliers.id, id))
        .returning(),
    );
    await requireNoTwin(scope, saved);
    const after = await settleOpening(scope, saved, before.openingDues);
    if (changes.archived && after.balance !== 0) throw refuseSupplier.supplier_not_settled({ name });
    return after;
  },

  async getSupplierDues(scope, { supplierId }) {
    if (supplierId) await requireSupplier(scope, supplierId);
    return duesOf(scope, supplierId);
  },
  getSupplierStatement: (scope, { id, ...period }) => supplierStatement(scope, id, period),

  async getSupplierEmpties(scope, { id }) {
    await requireSupplier(scope, id);
    return emptiesOf(scope, id);
  },
  recordSupplierEmpties: (scope, { id, ...entry }) => recordEmpties(scope, id, entry),
});
