// The endpoints of the Customers screens.
import {
  customerApi,
  customerDetail,
  newCustomer,
  refuseCustomer,
} from '@pedhi/core/api/catalogue/customers';
import { check } from '@pedhi/core/api/problems';
import { refuse } from '@pedhi/core/api/refusals';
import { requireVersion } from '@pedhi/core/api/versions';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { priceLists } from '../../../db/schema/outlet-terms.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { setUpNewCustomer, withOpeningDues } from '../../../flows/set-up-customer.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { type CustomerRow, lockCustomer } from '../balances/balances.ts';
import {
  deliveredUnbilledValue,
  owesWithUnbilled,
  unbilledOfMany,
  withUnbilled,
} from '../balances/unbilled.ts';
import { creditLimitChange, type Reach, reachOf, requireCustomer, withinReach } from './customers.ts';
import { carryTaxToOrders } from '../../../flows/retax-orders.ts';
import { byAmount, bySearchText, byText } from '../../../db/table-list.ts';

const { searchText, changedIn, ...listColumns } = getTableColumns(customers);

const pageOfCustomers = pagedList<Reach & { guest: boolean; archived: boolean; owing?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, deliveredUnbilled: deliveredUnbilledValue, ...sortColumns })
      .from(customers)
      .$dynamic(),
  where: (filters) =>
    and(
      eq(customers.guest, filters.guest),
      eq(customers.archived, filters.archived),
      filters.owing && owesWithUnbilled,
      withinReach(filters),
    ),
  search: hasEveryWord(customers.searchText),
  sort: alphabetical(customers.searchText, customers.id),
  table: {
    id: customers.id,
    sorts: {
      name: bySearchText(customers.searchText, customers.id),
      town: byText(customers.town, customers.id),
      balance: byAmount(customers.balance, customers.id),
    },
    sums: { balance: customers.balance, unbilled: unbilledOfMany },
  },
});

async function auditPriceList(scope: Scope, customer: CustomerRow, earlierId: string | null): Promise<void> {
  if (customer.priceListId === earlierId) return;
  const lists = await scope.db.select().from(priceLists);
  const [before, after] = [earlierId, customer.priceListId].map(
    (id) => lists.find((list) => list.id === id)?.name ?? null,
  );
  await audit(scope, {
    action: 'customer_list_changed',
    recordId: customer.id,
    subject: customer.name,
    before,
    after,
  });
}

export const customerHandlers = implement(customerApi, {
  listCustomers: (scope, { owing, ...query }) =>
    pageOfCustomers(scope.db, { ...query, ...reachOf(scope), owing: owing || undefined }),

  async createCustomer(scope, { openingDues, ...fields }) {
    const { role } = scope.actor;
    const setsTerms =
      typeof (fields.creditLimit ?? fields.creditDays) === 'number' || fields.groupId || fields.priceListId;
    if (setsTerms && !may(role, 'customers.manage')) throw refuse.role_forbids();
    const customer = found(await scope.db.insert(customers).values(fields).returning());
    await auditPriceList(scope, customer, null);
    return setUpNewCustomer(scope, customer, openingDues);
  },

  getCustomer: async (scope, { id }) => withUnbilled(scope, await requireCustomer(scope, id)),

  async updateCustomer(scope, { id, version, openingDues, ...changes }) {
    const before = await lockCustomer(scope, id);
    requireVersion(customerDetail, before, version);
    // A change may give the GSTIN or the state alone, and the two must still agree.
    const { name, gstin, stateCode } = { ...before, ...changes };
    check(newCustomer, { name, gstin, stateCode }, scope.language);
    const after = found(
      await scope.db
        .update(customers)
        .set({ ...changes, name })
        .where(eq(customers.id, id))
        .returning(),
    );
    await audit(scope, creditLimitChange(before, after.creditLimit));
    await auditPriceList(scope, after, before.priceListId);
    if (after.stateCode !== before.stateCode) await carryTaxToOrders(scope);
    return withOpeningDues(scope, after, openingDues);
  },

  async setCustomerPin(scope, { id, ...pin }) {
    await requireCustomer(scope, id);
    const { name, lat } = await lockCustomer(scope, id);
    if (lat !== null && !may(scope.actor.role, 'customers.manage'))
      throw refuseCustomer.pin_already_set({ name });
    return found(await scope.db.update(customers).set(pin).where(eq(customers.id, id)).returning());
  },
});
