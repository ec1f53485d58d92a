// Customers in order of what they owe.
import type { LedgerRow, LedgerView } from '@pedhi/core/api/billing/ledger';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { id } from '@pedhi/core/api/fields';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../db/connection.ts';
import { pagedList, type Sort } from '../../../db/paging.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { deliveredUnbilledValue } from '../../catalogue/balances/unbilled.ts';
import { invoiceIsUnpaid } from '../invoices/settlement.ts';

interface Filters {
  unsettled?: true;
  inAdvance?: true;
  dueBefore?: Day;
}

const DAYS_LATE = { overdue: 0, over30: 30, over60: 60, over90: 90 };

const theirUnpaidInvoices = sql`from ${invoices} where ${invoices.customerId} = ${customers.id} and ${invoiceIsUnpaid}`;

function byBalance(
  direction: Sort['direction'],
): (db: Db, query: PageQuery & Filters) => Promise<Page<LedgerRow>> {
  const { name, phone, balance } = customers;
  const firstDueOn = sql<Day | null>`(select min(due_on)::text ${theirUnpaidInvoices})`;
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
    where: ({ unsettled, inAdvance, dueBefore }) =>
      and(
        unsettled && sql`${balance} <> 0`,
        inAdvance && sql`${balance} < 0`,
        dueBefore &&
          sql`${balance} > 0 and exists (select ${theirUnpaidInvoices} and ${invoices.dueOn} < ${dueBefore})`,
      ),
    search: hasEveryWord(customers.searchText),
    sort: { direction, keys: [balance, customers.id], cursor: z.tuple([z.int(), id]) },
  });
}

const mostOwedFirst = byBalance('desc');
const largestAdvanceFirst = byBalance('asc');

export function listLedger(
  { db, today }: Scope,
  { view, ...query }: PageQuery & { view?: LedgerView },
): Promise<Page<LedgerRow>> {
  if (view === 'advance') return largestAdvanceFirst(db, { ...query, inAdvance: true });
  if (view) return mostOwedFirst(db, { ...query, dueBefore: addDays(today, -DAYS_LATE[view]) });
  return mostOwedFirst(db, { ...query, unsettled: query.q ? undefined : true });
}
