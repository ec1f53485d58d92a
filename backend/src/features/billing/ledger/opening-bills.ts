// Opening dues bill by bill, with dates, so that they age and can be collected against.
import { randomUUID } from 'node:crypto';
import { type OpeningBill, type OpeningBills, refuseLedger } from '@pedhi/core/api/billing/ledger';
import { refuse } from '@pedhi/core/api/refusals';
import { totalOf } from '@pedhi/core/rules/allocation';
import { addDays } from '@pedhi/core/rules/calendar';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { and, eq, not, sql } from 'drizzle-orm';
import { insertRows, isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { type CustomerRow, lockCustomers } from '../../catalogue/balances/balances.ts';
import { invoiceSettingsOf } from '../invoices/settings.ts';
import { setOpeningDues } from './opening-dues.ts';

export interface OpeningAccount {
  customerId: string;
  bills: OpeningBill[];
  /** Owed besides the bills. Negative for money paid on account, which counts for the oldest of them. */
  undated?: number;
}

type BillRow = typeof openingBills.$inferSelect;

const insertBills = insertRows(openingBills);
export const openingBillKey = ({ number }: { number: string }): string =>
  number.toUpperCase().replace(/\s/g, '');

export async function openingBillsOf(
  { db }: Scope,
  { id, openingDues }: CustomerRow,
): Promise<Omit<OpeningBills, 'version'>> {
  const bills = await db
    .select()
    .from(openingBills)
    .where(and(eq(openingBills.customerId, id), not(openingBills.removed)))
    .orderBy(openingBills.date, openingBills.number);
  return { id, bills, undated: openingDues - totalOf(bills) };
}

function checkBills({ today }: Scope, { bills, undated = 0 }: OpeningAccount): void {
  const seen = new Set<string>();
  for (const bill of bills) {
    if (bill.date > today) throw refuseLedger.opening_bill_in_future(bill);
    if (seen.has(openingBillKey(bill))) throw refuseLedger.opening_bill_twice(bill);
    seen.add(openingBillKey(bill));
  }
  if (totalOf(bills) + undated > MAX_PAISE) throw refuse.total_too_large();
}

/** For each bill, the id of the stored one that it is: by its id, or else by its number. */
function storedIds(bills: OpeningBill[], stored: BillRow[]): (string | undefined)[] {
  const free = new Map(stored.map((row) => [row.id, row]));
  if (bills.some(({ id }) => id && !free.has(id))) throw refuse.not_found();
  const byId = bills.map(({ id }) => (id && free.delete(id) ? id : undefined));
  const byNumber = new Map([...free.values()].map((row) => [openingBillKey(row), row.id]));
  return bills.map((bill, place) => byId[place] ?? byNumber.get(openingBillKey(bill)));
}

/**
 * Makes each customer's opening dues these bills and `undated`, in place of what they were. A bill that is there already
 * keeps what was paid against it, so an import may be repeated. Name each customer once.
 */
export async function setOpeningBills(scope: Scope, accounts: OpeningAccount[]): Promise<void> {
  const { db } = scope;
  for (const account of accounts) checkBills(scope, account);
  const ids = accounts.map(({ customerId }) => customerId);
  const creditDays = new Map((await lockCustomers(scope, ids)).map((row) => [row.id, row.creditDays]));
  const { dueDays } = await invoiceSettingsOf(scope);
  const stored = new Map(ids.map((id) => [id, [] as BillRow[]]));
  const theirs = isAmong(openingBills.customerId, ids);
  for (const row of await db.update(openingBills).set({ removed: true }).where(theirs).returning())
    stored.get(row.customerId)?.push(row);

  const wanted = accounts.flatMap(({ customerId, bills }) => {
    const known = storedIds(bills, stored.get(customerId) ?? []);
    return bills.map(({ number, date, dueOn, amount }, place) => ({
      id: known[place],
      customerId,
      number,
      date,
      dueOn: dueOn ?? addDays(date, creditDays.get(customerId) ?? dueDays),
      amount,
    }));
  });
  await db.execute(sql`update ${openingBills}
    set number = given.number, date = given.date, due_on = given."dueOn", amount = given.amount, removed = false
    from json_to_recordset(${JSON.stringify(wanted.filter(({ id }) => id))})
      as given (id uuid, number text, date date, "dueOn" date, amount bigint)
    where opening_bills.id = given.id`);
  await insertBills(
    db,
    wanted.flatMap((bill) => (bill.id ? [] : { ...bill, id: randomUUID() })),
  );
  await setOpeningDues(
    scope,
    accounts.map(({ customerId, bills, undated = 0 }) => ({ customerId, amount: totalOf(bills) + undated })),
  );
  // Phones fetch the bills with the customer, whose balance may not have moved.
  await db
    .update(customers)
    .set({ changedIn: sql`default` })
    .where(isAmong(customers.id, ids));
}
