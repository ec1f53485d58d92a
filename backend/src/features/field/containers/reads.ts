// The report of who holds what, and each customer's two ledgers.
import type { containerApi, Holder } from '@pedhi/core/api/field/containers';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import * as field from '@pedhi/core/api/fields';
import type { Page } from '@pedhi/core/api/paging';
import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import {
  containerEntries,
  containers,
  depositEntries,
  holdings,
  isOutstanding,
} from '../../../db/schema/containers.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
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

const pageOfHolders = pagedList<{ containerId?: string }>()({
  select(db, sortColumns, { containerId }) {
    const holders = db
      .select({ customerId: holdings.customerId, held: sql`sum(${holdings.held})`.as('held') })
      .from(holdings)
      .where(and(isOutstanding, containerId && eq(holdings.containerId, containerId)))
      .groupBy(holdings.customerId)
      .as('holders');
    return db
      .select({ id: customers.id, name: customers.name, ...sortColumns })
      .from(holders)
      .innerJoin(customers, eq(customers.id, holders.customerId))
      .$dynamic();
  },
  search: hasEveryWord(customers.searchText),
  sort: {
    direction: 'desc',
    keys: [sql`holders.held`, sql`holders.customer_id`],
    cursor: z.tuple([z.int(), field.id]),
  },
});

export async function listHolders(scope: Scope, query: HolderQuery): Promise<Page<Holder>> {
  const page = await pageOfHolders(scope.db, query);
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
