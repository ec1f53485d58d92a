// What each person holds, what it is made of, and their past hand-overs.
import type { CashHolder } from '@pedhi/core/api/billing/cash';
import { refuse } from '@pedhi/core/api/refusals';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alphabetical, newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { cashCollections, cashHandovers } from '../../../db/schema/cash.ts';
import { customers } from '../../../db/schema/customers.ts';
import { memberships } from '../../../db/schema/members.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';

const ofLastHandover = (value: SQL): SQL =>
  sql`(select ${value} from ${cashHandovers} where holder_id = memberships.user_id order by seq desc limit 1)`;
const uncounted = (rows: SQL): SQL => sql`(select coalesce(sum(amount), 0) from ${cashCollections}
  where holder_id = memberships.user_id and handover_id is null and ${rows})`;
const leftOver = sql`coalesce(${ofLastHandover(sql`carried`)}, 0)`;
const carried = sql<number>`${leftOver} + ${uncounted(sql`corrects is not null`)}`;
const held = sql<number>`${leftOver} + ${uncounted(sql`true`)}`;

const holder = {
  id: sql<string>`${memberships.userId}`,
  name: memberships.name,
  role: memberships.role,
  held,
  carried,
  lastHandoverAt: ofLastHandover(sql`at`).mapWith(cashHandovers.at),
};

const lowerName = sql`lower(${memberships.name})`;
const collectsCash = and(
  eq(memberships.status, 'active'),
  inArray(memberships.role, ['salesperson', 'delivery', 'store_manager']),
);

export const pageOfHolders = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...holder, ...sortColumns })
      .from(memberships)
      .$dynamic(),
  where: () => or(collectsCash, ne(held, 0)),
  search: lowerName,
  sort: alphabetical(lowerName, memberships.id),
});

export async function holderOf({ db }: Scope, userId: string): Promise<CashHolder> {
  return found(await db.select(holder).from(memberships).where(eq(memberships.userId, userId)));
}

export async function getCashHolder(scope: MemberScope, userId: string): Promise<CashHolder> {
  if (userId !== scope.actor.userId && !may(scope.actor.role, 'cash.receive')) throw refuse.not_found();
  return holderOf(scope, userId);
}

const payerId = sql`(select customer_id from ${payments} where payments.id = cash_collections.payment_id)`;
const customerName = sql<string | null>`(select name from ${customers}
  where customers.id = case when cash_collections.payment_id is null then cash_collections.customer_id else ${payerId} end)`;

export const pageOfCollections = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        id: sql<string>`coalesce(payment_id::text, seq::text)`,
        deposit: sql<boolean>`payment_id is null`,
        customerName,
        amount: cashCollections.amount,
        at: cashCollections.at,
        ...sortColumns,
      })
      .from(cashCollections)
      .$dynamic(),
  where: ({ id }) =>
    and(
      eq(cashCollections.holderId, id),
      isNull(cashCollections.handoverId),
      isNull(cashCollections.corrects),
      ne(cashCollections.amount, 0),
    ),
  search: sql`lower(${customerName})`,
  sort: newestFirst(cashCollections.seq),
});

export const pageOfHandovers = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(cashHandovers),
        corrected: sql<number>`(select coalesce(sum(amount), 0) from ${cashCollections} where corrects = cash_handovers.id)`,
        receivedByName: memberName(cashHandovers.receivedBy),
        ...sortColumns,
      })
      .from(cashHandovers)
      .$dynamic(),
  where: ({ id }) => eq(cashHandovers.holderId, id),
  search: sql`lower(${cashHandovers.note})`,
  sort: newestFirst(cashHandovers.seq),
});
