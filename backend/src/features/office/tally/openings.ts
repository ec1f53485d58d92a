// What each party owed before a day, and on which bills: what it owes now, less its vouchers from that day on.
// So the masters and the vouchers always add up to the balance.
import { addMonths, type Day, dayOf, daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import type { Account } from '@pedhi/core/rules/entries';
import { type Ledger, SHOPPERS } from '@pedhi/core/rules/tally-ledgers';
import type { Opening } from '@pedhi/core/rules/tally-xml';
import { and, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { purchaseBills } from '../../../db/schema/purchase-bills.ts';
import type { Scope } from '../../../db/scope.ts';
import { dueOnInvoice, invoiceIsUnpaid } from '../../billing/invoices/settlement.ts';
import type { Chart } from './ledgers.ts';
import type { VoucherDays } from './sources.ts';
import { vouchersIn } from './vouchers.ts';

/** A month at a time, so that years take no more memory than one month does. The last has no end. */
function* monthsFrom({ business, today }: Scope, from?: Day): Generator<VoucherDays> {
  const began = dayOf(business.createdAt);
  let first = from;
  for (let month = monthOf(from && from > began ? from : began); month < monthOf(today);) {
    yield { from: first, to: daysOfMonth(month).last, ownDaysOnly: true };
    month = addMonths(month, 1);
    first = daysOfMonth(month).first;
  }
  yield { from: first, ownDaysOnly: true };
}

interface EarlierBill {
  account: Account;
  number: string;
  date: Day;
  /** A debit, as an entry's amount is. */
  due: number;
}

/** The bills from before that day that are unpaid, or have one of these numbers. */
async function earlierBills({ db }: Scope, numbers: string[], from?: Day): Promise<EarlierBill[]> {
  const { supplierId, number, date, due, opening, cancelledAt } = purchaseBills;
  const bought = await db
    .select({ account: sql<Account>`'supplier:' || ${supplierId}`, number, date, due: sql<number>`-${due}` })
    .from(purchaseBills)
    .where(
      and(
        or(opening.getSQL(), from ? lt(date, from) : undefined),
        isNull(cancelledAt),
        or(gt(due, 0), isAmong(number, numbers)),
      ),
    )
    .orderBy(date);
  if (!from) return bought;
  const sold = await db
    .select({
      account: sql<Account>`'customer:' || ${invoices.customerId}`,
      number: invoices.number,
      date: invoices.issuedOn,
      due: dueOnInvoice,
    })
    .from(invoices)
    .where(
      and(
        lt(invoices.issuedOn, from),
        isNull(invoices.cancelledAt),
        or(invoiceIsUnpaid, isAmong(invoices.number, numbers)),
      ),
    )
    .orderBy(invoices.seq);
  return [...bought, ...sold];
}

export async function openingsOf(scope: Scope, chart: Chart, from?: Day): Promise<Map<Ledger, Opening>> {
  const shoppers = found(
    await scope.db
      .select({ balance: sql<number>`coalesce(sum(${customers.balance}), 0)` })
      .from(customers)
      .where(and(customers.guest.getSQL(), isNull(customers.gstin))),
  );
  const openings = new Map<Ledger, Opening>();
  /** What the vouchers have done to each of a party's bills. One that they have opened and settled is dropped. */
  const moves = new Map<Ledger, Map<string, number>>();
  for (const ledger of chart.ledgers) {
    const amount = ledger.account === SHOPPERS ? shoppers.balance : ledger.party?.balance;
    if (amount === undefined) continue;
    openings.set(ledger, { amount, bills: [] });
    moves.set(ledger, new Map());
  }

  for (const month of monthsFrom(scope, from))
    for await (const vouchers of vouchersIn({ ...scope, heavy: undefined }, month))
      for (const { account, amount, bills = [] } of vouchers.flatMap(({ entries }) => entries)) {
        const ledger = chart.ledgerOf(account);
        const [opening, moved] = [openings.get(ledger), moves.get(ledger)];
        if (!opening || !moved) continue;
        opening.amount -= amount;
        for (const bill of bills) {
          const sum = (moved.get(bill.number) ?? 0) + bill.amount;
          if (sum === 0) moved.delete(bill.number);
          else moved.set(bill.number, sum);
        }
      }

  const numbers = [...moves.values()].flatMap((moved) => [...moved.keys()]);
  for (const { account, number, date, due } of await earlierBills(scope, numbers, from)) {
    const ledger = chart.ledgerOf(account);
    const amount = due - (moves.get(ledger)?.get(number) ?? 0);
    // A supplier may use a number again in another year.
    moves.get(ledger)?.delete(number);
    if (amount !== 0) openings.get(ledger)?.bills.push({ number, date, amount });
  }
  return openings;
}
