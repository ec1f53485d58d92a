// The report of who holds what, and each customer's two ledgers.
import type { containerApi, Holder } from '@pedhi/core/api/field/containers';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import * as field from '@pedhi/core/api/fields';
import type { Page } from '@pedhi/core/api/paging';
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../db/connection.ts';
import { customerMatches } from '../../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import {
  containerEntries,
  containers,
  depositEntries,
  holders,
  holdings,
  isOutstanding,
} from '../../../db/schema/containers.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { csvDownload } from '../../../spreadsheets/csv.ts';
import { holdingsOf } from './holdings.ts';

type Named = Pick<Holder, 'id' | 'name'>;

export async function withHoldings(scope: Scope, named: Named[]): Promise<Holder[]> {
  const held = await holdingsOf(
    scope,
    named.map(({ id }) => id),
  );
  return named.map(({ id, name }) => ({ id, name, holdings: held.get(id) ?? [] }));
}

type HolderQuery = CheckedInputOf<typeof containerApi.listHolders>;

function mostFirst(
  table: typeof holders | typeof holdings,
): (db: Db, query: HolderQuery) => Promise<Page<Named>> {
  const { customerId, held } = table;
  return pagedList<{ containerId?: string }>()({
    select: (db, sortColumns) =>
      db
        .select({
          id: customerId,
          name: sql<string>`(select name from ${customers} where id = ${customerId})`,
          ...sortColumns,
        })
        .from(table)
        .$dynamic(),
    where: ({ containerId }) => containerId && and(isOutstanding, eq(holdings.containerId, containerId)),
    search: (pattern) => customerMatches(customerId, pattern),
    sort: { direction: 'desc', keys: [held, customerId], cursor: z.tuple([z.int(), field.id]) },
  });
}

const holdersOfAnyKind = mostFirst(holders);
const holdersOfOneKind = mostFirst(holdings);

export async function listHolders(scope: Scope, query: HolderQuery): Promise<Page<Holder>> {
  const page = await (query.containerId ? holdersOfOneKind : holdersOfAnyKind)(scope.db, query);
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

export async function depositEntry(
  { db }: Scope,
  customerId: string,
  seq: number,
): Promise<typeof depositEntries.$inferSelect & { name: string; createdByName: string | null }> {
  return found(
    await db
      .select({ ...getTableColumns(depositEntries), ...namesIn(depositEntries) })
      .from(depositEntries)
      .where(and(eq(depositEntries.customerId, customerId), eq(depositEntries.seq, seq))),
  );
}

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
