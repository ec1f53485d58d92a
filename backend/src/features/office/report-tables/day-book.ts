// Every voucher, day by day. They are the ones that go to Tally, made by the same functions.
import type { Days } from '@pedhi/core/api/office/profit';
import type { Day } from '@pedhi/core/rules/calendar';
import type { Account } from '@pedhi/core/rules/entries';
import { sumBy } from '@pedhi/core/rules/exact';
import { rateLedger, standardLedgers } from '@pedhi/core/rules/tally-ledgers';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { inArray, notInArray, sql } from 'drizzle-orm';
import { eachInBatches } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { depositEntries } from '../../../db/schema/containers.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { customers } from '../../../db/schema/customers.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { moneyTransfers } from '../../../db/schema/money-accounts.ts';
import { purchaseBills, supplierNotes } from '../../../db/schema/purchase-bills.ts';
import { supplierPayments, suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { accountsOf } from '../../buying/money-accounts/accounts.ts';
import { NOT_MONEY } from '../tally/sales-vouchers.ts';
import { type BookVoucher, during } from '../tally/sources.ts';
import { vouchersIn } from '../tally/vouchers.ts';
import { pageByDay } from './dated-rows.ts';
import { DAY_OF_ENTRY, MONEY_KINDS } from './registers.ts';
import type { ReportReader, Row } from './report.ts';

interface DayTotals {
  day: Day;
  count: number;
  moneyIn: number;
  moneyOut: number;
}

/** Making a year's vouchers takes a minute, so their number and their money are read from the records. */
async function totalsByDay({ db }: Scope, days: Days): Promise<DayTotals[]> {
  const within = sql`between ${days.from} and ${days.to}`;
  // A document of no value has no voucher, unless it was cancelled.
  const isListed = sql`(subtotal <> 0 or total <> 0 or cancelled_at is not null)`;
  const live = sql`(cancelled_at is null)::int`;
  const { kind, at } = ledgerEntries;
  // Each query gives a voucher's day, the money that came in, and the money that went out.
  const sources = [
    sql`issued_on, 0, 0 from ${invoices} where issued_on ${within} and ${isListed}`,
    sql`issued_on, 0, 0 from ${creditNotes} where issued_on ${within} and (total <> 0 or subtotal <> 0 and not without_gst)`,
    sql`date, 0, 0 from ${purchaseBills} where date ${within} and ${isListed} and not opening`,
    sql`date, 0, 0 from ${supplierNotes} where date ${within} and ${isListed}`,
    sql`${DAY_OF_ENTRY}, greatest(-amount, 0) * (${inArray(kind, MONEY_KINDS)})::int,
      greatest(amount, 0) * (${inArray(kind, MONEY_KINDS)})::int
      from ${ledgerEntries} where ${during(at, days)} and ${notInArray(kind, NOT_MONEY)}`,
    sql`${DAY_OF_ENTRY}, greatest(amount, 0), greatest(-amount, 0) from ${depositEntries} where ${during(depositEntries.at, days)}`,
    ...[supplierPayments, expenses].map(
      (table) =>
        sql`date, greatest(-amount, 0) * ${live}, greatest(amount, 0) * ${live} from ${table} where date ${within}`,
    ),
    sql`date, amount * ${live} * (to_id is not null)::int, amount * ${live} * (from_id is not null)::int
      from ${moneyTransfers} where date ${within}`,
  ];
  const ofSources = await Promise.all(
    sources.map((source) =>
      db.execute<DayTotals & Record<string, unknown>>(sql`
        select day, count(*), sum(came) as "moneyIn", sum(went) as "moneyOut"
        from (select ${source}) vouchers (day, came, went) group by day`),
    ),
  );
  const all = ofSources.flatMap(({ rows }) => rows);
  return groupsOf(all, ({ day }) => day)
    .map((ofDay) => ({ day: ofDay[0].day, ...addedUp(ofDay) }))
    .sort((a, b) => a.day.localeCompare(b.day));
}

const addedUp = (parts: DayTotals[]): Omit<DayTotals, 'day'> => ({
  count: sumBy(parts, ({ count }) => count),
  moneyIn: sumBy(parts, ({ moneyIn }) => moneyIn),
  moneyOut: sumBy(parts, ({ moneyOut }) => moneyOut),
});

async function accountNames(scope: Scope, vouchers: BookVoucher[]): Promise<(account: Account) => string> {
  const accounts = new Set<Account>();
  for (const { entries } of vouchers) for (const { account } of entries) accounts.add(account);
  const names = new Map(
    standardLedgers([], await accountsOf(scope)).map((each) => [each.account, each.name]),
  );
  for (const [kind, table] of [
    ['customer', customers],
    ['supplier', suppliers],
  ] as const) {
    const ids = [...accounts].flatMap((account) =>
      account.startsWith(`${kind}:`) ? account.slice(kind.length + 1) : [],
    );
    const parties = await scope.db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(isAmong(table.id, ids));
    for (const { id, name } of parties) names.set(`${kind}:${id}`, name);
  }
  return (account) => {
    const known = names.get(account);
    if (known) return known;
    const [side, rate] = account.split(':');
    const { name } = rateLedger(side as 'sales' | 'purchases', Number(rate));
    names.set(account, name);
    return name;
  };
}

function rowOf(voucher: BookVoucher, nameOf: (account: Account) => string): Row {
  const { id, date, type, number, narration, cancelled, entries, opens } = voucher;
  const [first, ...others] = entries.map(({ account }) => nameOf(account));
  const money = entries.filter(({ account }) => account.startsWith('money:'));
  return {
    key: id,
    opens,
    cells: {
      date,
      type: cancelled ? 'cancelled' : type,
      number,
      name: first ?? narration,
      against: others.join(', '),
      detail: narration,
      amount: cancelled ? null : Math.abs((money[0] ?? entries[0])?.amount ?? 0),
      moneyIn: sumBy(money, ({ amount }) => Math.max(amount, 0)) || null,
      moneyOut: sumBy(money, ({ amount }) => Math.max(-amount, 0)) || null,
    },
  };
}

/** Reads whole days, as few as hold `take` vouchers. */
async function vouchersOf(scope: Scope, days: DayTotals[], take: number): Promise<BookVoucher[]> {
  const vouchers: BookVoucher[] = [];
  for (let left = days; left[0] && vouchers.length < take;) {
    let counted = vouchers.length;
    const to = (left.find(({ count }) => (counted += count) >= take) ?? left.at(-1))?.day ?? left[0].day;
    for await (const batch of vouchersIn(scope, { from: left[0].day, to, ownDaysOnly: true }))
      vouchers.push(...batch);
    left = left.filter(({ day }) => day > to);
  }
  return vouchers.sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date))).slice(0, take);
}

export const dayBook: ReportReader = async (scope, asked) => {
  const days = await totalsByDay(scope, asked);
  const { count, ...totals } = addedUp(days);
  return {
    columns: ['date', 'type', 'number', 'name', 'against', 'detail', 'amount', 'moneyIn', 'moneyOut'],
    inFileOnly: ['detail'],
    main: 'amount',
    rows: {
      whole: () => Promise.resolve({ count, totals }),
      page: (limit, cursor) =>
        pageByDay(asked, limit, cursor, async (from, take) => {
          const left = days.filter(({ day }) => day >= from);
          const vouchers = await vouchersOf(scope, left, take);
          const nameOf = await accountNames(scope, vouchers);
          const rows: Row[] = [];
          await eachInBatches(vouchers, (voucher) => rows.push(rowOf(voucher, nameOf)));
          return rows;
        }),
    },
  };
};
