// What each person holds, what it is made of, and their past hand-overs.
import type { CashHolder } from '@pedhi/core/api/cash';
import { refuse } from '@pedhi/core/api/refusals';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, gt, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alphabetical, newestFirst, pagedList } from '../../db/paging.ts';
import { found, prepared } from '../../db/prepared.ts';
import { cashCollections, cashHandovers } from '../../db/schema/cash.ts';
import { customers } from '../../db/schema/customers.ts';
import { memberships } from '../../db/schema/members.ts';
import { payments } from '../../db/schema/payments.ts';
import type { MemberScope } from '../../db/scope.ts';
import { memberName } from '../members/members.ts';

const ofPayment = <Value>(value: SQL): SQL<Value> =>
  sql`(select ${value} from ${payments} where payments.id = cash_collections.payment_id)`;

/** A column of `cashCollections`. A payment that has been reversed is no longer expected. */
export const collectedAmount = ofPayment<number>(
  sql`case when payments.status = 'failed' then 0 else amount end`,
);

const ofLastHandover = (value: SQL): SQL =>
  sql`(select ${value} from ${cashHandovers} where holder_id = memberships.user_id order by seq desc limit 1)`;
const carried = sql<number>`coalesce(${ofLastHandover(sql`carried`)}, 0)`;
const held = sql<number>`${carried} + (select coalesce(sum(${collectedAmount}), 0) from ${cashCollections}
  where holder_id = memberships.user_id and handover_id is null)`;

const holder = {
  id: sql<string>`${memberships.userId}`,
  name: memberships.name,
  role: memberships.role,
  held,
  carried,
  lastHandoverAt: ofLastHandover(sql`at`).mapWith(cashHandovers.at),
};

const lowerName = sql`lower(${memberships.name})`;
const worksInTheField = and(
  eq(memberships.status, 'active'),
  inArray(memberships.role, ['salesperson', 'delivery']),
);

export const pageOfHolders = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...holder, ...sortColumns })
      .from(memberships)
      .$dynamic(),
  where: () => or(worksInTheField, ne(held, 0)),
  search: lowerName,
  sort: alphabetical(lowerName, memberships.id),
});

const findHolder = prepared<{ userId: string }>()((db, { userId }) =>
  db.select(holder).from(memberships).where(eq(memberships.userId, userId)),
);

export async function getCashHolder({ db, actor }: MemberScope, userId: string): Promise<CashHolder> {
  if (userId !== actor.userId && !may(actor.role, 'cash.receive')) throw refuse.not_found();
  return found(await findHolder(db, { userId }));
}

const customerName = ofPayment<string | null>(
  sql`(select name from ${customers} where customers.id = payments.customer_id)`,
);

export const pageOfCollections = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        id: cashCollections.paymentId,
        customerName,
        amount: collectedAmount,
        at: ofPayment(sql`at`).mapWith(payments.at),
        ...sortColumns,
      })
      .from(cashCollections)
      .$dynamic(),
  where: ({ id }) =>
    and(eq(cashCollections.holderId, id), isNull(cashCollections.handoverId), gt(collectedAmount, 0)),
  search: sql`lower(${customerName})`,
  sort: newestFirst(cashCollections.seq),
});

export const pageOfHandovers = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(cashHandovers),
        receivedByName: memberName(cashHandovers.receivedBy),
        ...sortColumns,
      })
      .from(cashHandovers)
      .$dynamic(),
  where: ({ id }) => eq(cashHandovers.holderId, id),
  search: sql`lower(${cashHandovers.note})`,
  sort: newestFirst(cashHandovers.seq),
});
