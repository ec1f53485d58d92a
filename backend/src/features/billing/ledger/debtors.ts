// Customers in order of what they owe.
import type { LedgerPart, LedgerRow, LedgerView } from '@pedhi/core/api/billing/ledger';
import type { Page, PageQuery, TableQuery } from '@pedhi/core/api/paging';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { pagedList, type Sort } from '../../../db/paging.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import {
  deliveredUnbilledValue,
  hasUnbilledGoods,
  unbilledOfMany,
} from '../../catalogue/balances/unbilled.ts';
import { datedBills, theirDatedBills } from '../payments/bills.ts';
import { outletsIn } from './by-route.ts';
import { firstDueOn } from './overdue.ts';
import { byAmount, bySearchText } from '../../../db/table-list.ts';

interface Filters {
  unsettled?: true;
  inAdvance?: true;
  dueBefore?: Day;
  among?: string[];
  /** Totals are wanted, so every customer will be looked at. */
  counted?: true;
}

/** A page stops at its last customer, and looks up each one's bills. Totals are quicker with one pass over all the bills. */
function hasBillDueBefore(day: SQL, counted: boolean): SQL {
  return counted
    ? sql`${customers.id} in (select customer_id from ${datedBills(sql`true`)} bills where due_on < ${day})`
    : sql`exists (select from ${theirDatedBills} bills where due_on < ${day})`;
}

const DAYS_LATE = { overdue: 0, over30: 30, over60: 60, over90: 90 };

function byBalance(
  direction: Sort['direction'],
): (db: Db, query: PageQuery & Filters) => Promise<Page<LedgerRow>> {
  const { name, phone, balance } = customers;
  return pagedList<Filters>()({
    select: (db, sortColumns) =>
      db
        .select({
          id: customers.id,
          name,
          phone,
          balance,
          deliveredUnbilled: deliveredUnbilledValue,
          firstDueOn,
          ...sortColumns,
        })
        .from(customers)
        .$dynamic(),
    where: ({ unsettled, inAdvance, dueBefore, among, counted }) =>
      and(
        among && sql`${customers.id} = any(${among})`,
        unsettled && sql`(${balance} <> 0 or ${hasUnbilledGoods})`,
        inAdvance && sql`${balance} < 0`,
        dueBefore && sql`${balance} > 0 and ${hasBillDueBefore(dueBefore, !!counted)}`,
      ),
    search: hasEveryWord(customers.searchText),
    sort: { ...byAmount(balance, customers.id), direction },
    table: {
      id: customers.id,
      sorts: {
        name: bySearchText(customers.searchText, customers.id),
        balance: byAmount(balance, customers.id),
      },
      sums: { balance, unbilled: unbilledOfMany },
    },
  });
}

const mostOwedFirst = byBalance('desc');
const largestAdvanceFirst = byBalance('asc');

export async function listLedger(
  scope: Scope,
  { view, routeId, salespersonId, ...page }: TableQuery & LedgerPart & { view?: LedgerView },
): Promise<Page<LedgerRow>> {
  const { db, today } = scope;
  const outlets = await outletsIn(scope, { routeId, salespersonId });
  const query = { ...page, among: (routeId ?? salespersonId) ? (outlets?.customerIds ?? []) : undefined };
  if (view === 'advance') return largestAdvanceFirst(db, { ...query, inAdvance: true });
  if (view)
    return mostOwedFirst(db, {
      ...query,
      counted: page.totals || undefined,
      dueBefore: addDays(today, -DAYS_LATE[view]),
    });
  return mostOwedFirst(db, { ...query, unsettled: query.q ? undefined : true });
}
