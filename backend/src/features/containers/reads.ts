// The report of who holds what, and each customer's two ledgers.
import type { containerApi, Holder } from '@pedhi/core/api/containers';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import * as field from '@pedhi/core/api/fields';
import type { Page } from '@pedhi/core/api/paging';
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { customerMatches } from '../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../db/paging.ts';
import { containerEntries, containers, depositEntries, holdings } from '../../db/schema/containers.ts';
import { customers } from '../../db/schema/customers.ts';
import type { Scope } from '../../db/scope.ts';
import { memberName } from '../members/members.ts';
import { csvDownload } from '../spreadsheets/csv.ts';
import { holdingsOf, isOutstanding } from './holdings.ts';

export async function withHoldings(scope: Scope, named: { id: string; name: string }[]): Promise<Holder[]> {
  const held = await holdingsOf(
    scope,
    named.map(({ id }) => id),
  );
  return named.map(({ id, name }) => ({ id, name, holdings: held.get(id) ?? [] }));
}

const holderId = sql<string>`total.customer_id`;

const pageOfCustomers = pagedList<{ containerId?: string }>()({
  select: (db, sortColumns, { containerId }) =>
    db
      .select({
        id: holderId,
        name: sql<string>`(select name from ${customers} where id = ${holderId})`,
        ...sortColumns,
      })
      .from(
        sql`(select customer_id, sum(held) as held from ${holdings}
          where ${and(isOutstanding, containerId && eq(holdings.containerId, containerId))} group by 1) total`,
      )
      .$dynamic(),
  search: (pattern) => customerMatches(holderId, pattern),
  sort: { direction: 'desc', keys: [sql`total.held`, holderId], cursor: z.tuple([z.int(), field.id]) },
});

export async function listHolders(
  scope: Scope,
  query: CheckedInputOf<typeof containerApi.listHolders>,
): Promise<Page<Holder>> {
  const page = await pageOfCustomers(scope.db, query);
  return { ...page, items: await withHoldings(scope, page.items) };
}

export async function exportHoldings({ db, today }: Scope): Promise<field.Download> {
  const rows = await db
    .select({
      customer: customers.name,
      container: containers.name,
      held: holdings.held,
      deposit: holdings.deposit,
    })
    .from(holdings)
    .innerJoin(customers, eq(customers.id, holdings.customerId))
    .innerJoin(containers, eq(containers.id, holdings.containerId))
    .where(isOutstanding)
    .orderBy(customers.searchText, containers.name);
  return csvDownload(`empties-${today}.csv`, [
    ['Customer', 'Container', 'Held', 'Deposit'],
    ...rows.map(({ customer, container, held, deposit }) => [customer, container, held, deposit / 100]),
  ]);
}

function namesIn(entry: { containerId: SQLWrapper; createdBy: SQLWrapper }): {
  name: SQL<string>;
  createdByName: SQL<string | null>;
} {
  return {
    name: sql`(select name from ${containers} where ${eq(containers.id, entry.containerId)})`,
    createdByName: memberName(entry.createdBy),
  };
}

export const pageOfEntries = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(containerEntries), ...namesIn(containerEntries), ...sortColumns })
      .from(containerEntries)
      .$dynamic(),
  where: ({ id }) => eq(containerEntries.customerId, id),
  search: sql`lower(${containerEntries.note})`,
  sort: newestFirst(containerEntries.seq),
});

export const pageOfDeposits = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(depositEntries), ...namesIn(depositEntries), ...sortColumns })
      .from(depositEntries)
      .$dynamic(),
  where: ({ id }) => eq(depositEntries.customerId, id),
  search: sql`lower(${depositEntries.note})`,
  sort: newestFirst(depositEntries.seq),
});
