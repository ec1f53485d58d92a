// The customers who are overdue, and when each was last reminded.
import {
  DAYS_BETWEEN_REMINDERS,
  type OverdueCustomer,
  type Reminder,
  type reminderApi,
} from '@pedhi/core/api/billing/reminders';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { id } from '@pedhi/core/api/fields';
import type { Page } from '@pedhi/core/api/paging';
import { addDays, type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { reminders } from '../../../db/schema/reminders.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { memberMatches, memberName } from '../../team/members/members.ts';
import { firstDueOn, overdueOn } from '../ledger/overdue.ts';
import { chequesThatCanClear } from '../payments/bills.ts';

/** No one is chased for money that they have already given a good cheque for. */
const toChase = (today: Day | SQL): SQL<number> =>
  sql`greatest(0, ${overdueOn(today)} - ${chequesThatCanClear(today)})`;

const theirReminders = sql`from ${reminders} where reminders.customer_id = customers.id`;

const lastReminder = sql`(select json_build_object('channel', channel, 'amount', amount, 'at', at,
  'sentByName', ${memberName(sql`reminders.sent_by`)}) ${theirReminders} order by seq desc limit 1)`.mapWith(
  (last: Reminder): Reminder | null => ({ ...last, at: new Date(last.at).toISOString() }),
);

const { name, phone, email, balance } = customers;
const columns = { id: customers.id, name, phone, email, firstDueOn, lastReminder };

const pageOfOverdue = pagedList<{ today: Day; since: Moment; reminded: boolean }>()({
  select: (db, sortColumns, { today }) =>
    db
      .select({ ...columns, overdue: toChase(today), ...sortColumns })
      .from(customers)
      .$dynamic(),
  where: ({ today, since, reminded }) => sql`${balance} > 0 and ${toChase(today)} > 0
    and exists (select ${theirReminders} and reminders.at >= ${since}) = ${reminded}`,
  search: hasEveryWord(customers.searchText),
  sort: { direction: 'desc', keys: [balance, customers.id], cursor: z.tuple([z.int(), id]) },
});

export function listOverdue(
  { db, today }: Scope,
  query: CheckedInputOf<typeof reminderApi.listOverdue>,
): Promise<Page<OverdueCustomer>> {
  return pageOfOverdue(db, {
    ...query,
    today,
    since: startOfDay(addDays(today, 1 - DAYS_BETWEEN_REMINDERS)),
  });
}

export function overdueOf(
  { db, today }: Scope,
  customerIds: string[],
): Promise<(OverdueCustomer & { archived: boolean })[]> {
  return db
    .select({ ...columns, archived: customers.archived, overdue: toChase(today) })
    .from(customers)
    .where(isAmong(customers.id, customerIds));
}

export const pageOfReminders = pagedList<{ id: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(reminders), sentByName: memberName(reminders.sentBy), ...sortColumns })
      .from(reminders)
      .$dynamic(),
  where: (customer) => eq(reminders.customerId, customer.id),
  search: (pattern) => memberMatches(reminders.sentBy, pattern),
  sort: newestFirst(reminders.seq),
});
