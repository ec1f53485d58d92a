// The endpoints of the Customers screens.
import { customerApi, newCustomer, refuseCustomer } from '@pedhi/core/api/customers';
import { check } from '@pedhi/core/api/problems';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../db/paging.ts';
import { found } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { hasEveryWord } from '../../db/word-search.ts';
import { implement } from '../../http/route.ts';
import { lockCustomer } from '../balances/balances.ts';
import { type Reach, reachOf, requireCustomer, withinReach } from './customers.ts';

const { searchText, changedIn, ...listColumns } = getTableColumns(customers);

const pageOfCustomers = pagedList<Reach & { guest: boolean; archived: boolean; owingOver?: number }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, ...sortColumns })
      .from(customers)
      .$dynamic(),
  where: (filters) =>
    and(
      eq(customers.guest, filters.guest),
      eq(customers.archived, filters.archived),
      filters.owingOver && gt(customers.balance, filters.owingOver),
      withinReach(filters),
    ),
  search: hasEveryWord(customers.searchText),
  sort: alphabetical(customers.searchText, customers.id),
});

export const customerHandlers = implement(customerApi, {
  listCustomers: (scope, { owing, ...query }) =>
    pageOfCustomers(scope.db, { ...query, ...reachOf(scope), owingOver: owing ? 0 : undefined }),

  createCustomer: async ({ db }, input) => found(await db.insert(customers).values(input).returning()),

  getCustomer: (scope, { id }) => requireCustomer(scope, id),

  async updateCustomer(scope, { id, ...changes }) {
    const before = await lockCustomer(scope, id);
    // A change may give the GSTIN or the state alone, and the two must still agree.
    const { name, gstin, stateCode } = { ...before, ...changes };
    check(newCustomer, { name, gstin, stateCode }, scope.language);
    return found(
      await scope.db
        .update(customers)
        .set({ ...changes, name })
        .where(eq(customers.id, id))
        .returning(),
    );
  },

  async setCustomerPin(scope, { id, ...pin }) {
    await requireCustomer(scope, id);
    const { name, lat } = await lockCustomer(scope, id);
    if (lat !== null && !may(scope.actor.role, 'customers.manage'))
      throw refuseCustomer.pin_already_set({ name });
    return found(await scope.db.update(customers).set(pin).where(eq(customers.id, id)).returning());
  },
});
