// Reads the cash book and the bank books from the records of payments, hand-overs, expenses and transfers.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { BookEntry, moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import { moment } from '@pedhi/core/api/fields';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { addDays, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { BOOK_ENTRY_KINDS, CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { and, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { containing } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { moneyAccounts, moneyTransfers } from '../../../db/schema/money-accounts.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { type Book, customerMoney, isInBook } from '../../billing/cash/customer-money.ts';
import { memberName } from '../../team/members/members.ts';
import { type Account, accountsOf } from './accounts.ts';

type BookPeriod = StatementPeriod & { id: string };
type BookRow = Omit<BookEntry, 'id' | 'day'> & { seq: number; millis: number };
type Totals = OutputOf<typeof moneyAccountApi.getBookTotals>;

/** A record that has only a day goes in at the time of day that it was entered. */
const onItsDay = sql`(date + (created_at at time zone interval '05:30')::time) at time zone interval '05:30'`;

const methodOf = (accountId: SQL): SQL =>
  sql`case when ${accountId} = ${CASH_BOX} then 'cash' else 'bank' end`;

const everyEntry = (book: Book): SQL => sql`(select *,
    case when method = 'cash' then ${CASH_BOX}::uuid else coalesce(bank_account_id, ${MAIN_BANK}::uuid) end as account_id
  from (${customerMoney(book)}
    union all select 'supplier_payment', id, seq, ${onItsDay}, -amount, method, bank_account_id, supplier_id, null,
      coalesce(reference, note) from ${supplierPayments} where cancelled_at is null
    union all select 'expense', id, seq, ${onItsDay}, -amount, method, bank_account_id, null::uuid, category,
      nullif(concat_ws(' · ', paid_to, note), '') from ${expenses} where cancelled_at is null
    union all select 'transfer', id, seq, ${onItsDay}, -amount, ${methodOf(sql`from_id`)}, from_id, null::uuid, to_id::text, note
      from ${moneyTransfers} where cancelled_at is null and from_id is not null
    union all select 'transfer', id, seq, ${onItsDay}, amount, ${methodOf(sql`to_id`)}, to_id, null::uuid, from_id::text, note
      from ${moneyTransfers} where cancelled_at is null and to_id is not null
  ) money where ${isInBook(book)})`;

const partyName = sql`case kind
  when 'handover' then ${memberName(sql`party_id`)}
  when 'supplier_payment' then (select name from ${suppliers} where id = party_id)
  else (select name from ${customers} where id = party_id) end`;

function entriesOf({ id, openedOn }: Account, { from, to }: StatementPeriod): SQL {
  const since = [openedOn, from].flatMap((day) => (day ? sql`at >= ${startOfDay(day)}` : []));
  const until = to ? sql`at < ${startOfDay(addDays(to, 1))}` : undefined;
  const book = id === CASH_BOX ? 'cash' : 'bank';
  const atBank = sql`(bank_account_id = ${id} or (bank_account_id is null and ${id === MAIN_BANK}))`;
  const whose = book === 'cash' ? sql`true` : atBank;
  return sql`${everyEntry(book)} entries where ${and(whose, ...since, until)}`;
}

async function accountOf(scope: Scope, id: string): Promise<Account> {
  return found((await accountsOf(scope)).filter((account) => account.id === id));
}

async function balanceBefore(
  { db }: Scope,
  account: Account,
  { from, to }: StatementPeriod,
): Promise<number> {
  if (to && account.openedOn && to < account.openedOn) return 0;
  if (!from) return account.opening;
  const { rows } = await db.execute<{ moved: number }>(
    sql`select coalesce(sum(amount), 0) as moved from ${entriesOf(account, { to: addDays(from, -1) })}`,
  );
  return account.opening + found(rows).moved;
}

export async function balancesOf(scope: Scope): Promise<{ id: string; balance: number }[]> {
  const { rows } = await scope.db.execute<{ id: string; moved: number }>(sql`
    select account_id as id, sum(amount) as moved
    from (${everyEntry('cash')} union all ${everyEntry('bank')}) entries
    left join ${moneyAccounts} account on account.id = account_id
    where opened_on is null or at >= opened_on::timestamp at time zone interval '05:30'
    group by account_id`);
  return (await accountsOf(scope)).map(({ id, opening }) => ({
    id,
    balance: opening + (rows.find((row) => row.id === id)?.moved ?? 0),
  }));
}

export async function getBookTotals(scope: Scope, { id, ...period }: BookPeriod): Promise<Totals> {
  const account = await accountOf(scope, id);
  const opening = await balanceBefore(scope, account, period);
  const { rows } = await scope.db.execute<{ moneyIn: number; moneyOut: number }>(sql`
    select coalesce(sum(greatest(amount, 0)), 0) as "moneyIn", coalesce(sum(greatest(-amount, 0)), 0) as "moneyOut"
    from ${entriesOf(account, period)}`);
  const { moneyIn, moneyOut } = found(rows);
  return { opening, moneyIn, moneyOut, closing: opening + moneyIn - moneyOut };
}

const DAYS_TRIED_FIRST = 3;
const DAYS_SEARCHED_FIRST = 31;

const position = z.tuple([moment, z.enum(BOOK_ENTRY_KINDS), z.int()]);

export async function listBookEntries(
  scope: Scope,
  { id, q, cursor, limit, ...period }: BookPeriod & PageQuery,
): Promise<Page<BookEntry>> {
  const account = await accountOf(scope, id);
  const [at, kind, seq] = cursor ? requirePosition(cursor, position) : [];
  const older = at ? sql`(at, kind, seq) < (${at}, ${kind}, ${seq})` : sql`true`;
  const matches = q ? sql`lower(concat_ws(' ', ${partyName}, note)) like ${containing(q)}` : sql`true`;
  const moved = sql`(select sum(amount) from ${entriesOf(account, { to: period.to })} and ${older})`;
  const newestFirst = sql`order by at desc, kind desc, seq desc`;
  // A row's balance is that of the page's first row, less the entries in between. A search counts those that it skips.
  const rowsIn = async (days: StatementPeriod): Promise<BookRow[]> =>
    (
      await scope.db.execute<BookRow>(sql`
    select kind, seq, record_id as "recordId", (extract(epoch from at) * 1000)::bigint as millis, amount, detail, note,
      ${account.opening} + ${moved} - since + amount as balance, ${partyName} as party
    from (
      select *, sum(amount) over (${newestFirst}) as since
      from (select * from ${entriesOf(account, days)} and ${older} ${newestFirst} limit ${q ? null : limit + 1}) newest
    ) book where ${matches} ${newestFirst} limit ${limit + 1}`)
    ).rows;
  // PostgreSQL sorts all of a period's entries to find its newest, so the last few days are tried first.
  const from = addDays(
    at ? dayOf(at) : (period.to ?? scope.today),
    q ? -DAYS_SEARCHED_FIRST : -DAYS_TRIED_FIRST,
  );
  const recent = !period.from || period.from < from ? await rowsIn({ ...period, from }) : [];
  const rows = recent.length > limit ? recent : await rowsIn(period);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows
      .slice(0, limit)
      .map((row) => ({ ...row, id: `${row.kind}-${row.seq}`, day: dayOf(new Date(row.millis)) })),
    nextCursor: last ? toCursor([new Date(last.millis), last.kind, last.seq]) : null,
  };
}
