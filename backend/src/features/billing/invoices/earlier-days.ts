// Which earlier days an invoice may be dated, and where it then stands in its customer's ledger.
import { refuseInvoiceDate } from '@pedhi/core/api/billing/invoice-dates';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { type Day, dayOf, endOfDay, financialYearOf, type Moment, monthOf } from '@pedhi/core/rules/calendar';
import { desc, gte } from 'drizzle-orm';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import type { Scope } from '../../../db/scope.ts';
import { holdMonthsOpen } from './filed-months.ts';
import { currentYear } from './numbers.ts';

/** Gives the day if it is before today. Its month then cannot be filed until this transaction ends. */
export async function requireOpenDay(scope: Scope, day: Day | null | undefined): Promise<Day | undefined> {
  if (!day || day === scope.today) return undefined;
  if (day > scope.today) throw refuseInvoiceDate.dated_in_future();
  const year = currentYear(scope);
  if (financialYearOf(day, scope.business.fyStartMonth) !== year)
    throw refuseInvoiceDate.dated_in_another_year({ year });
  await holdMonthsOpen(scope);
  // Returns are filed in order, so a filed month closes those before it too.
  const [filed] = await scope.db
    .select({ month: filedMonths.month })
    .from(filedMonths)
    .where(gte(filedMonths.month, monthOf(day)))
    .orderBy(desc(filedMonths.month))
    .limit(1);
  if (filed) throw refuseInvoiceDate.dated_in_filed_month(filed);
  return day;
}

/** A period invoice lists its deliveries day by day, and none may be later than the invoice. */
export function requirePeriodOver(
  { today }: Scope,
  { to, issuedOn }: { to: Day; issuedOn?: Day | null },
): void {
  if (issuedOn && issuedOn < today && issuedOn < to) throw refuseInvoiceDate.dated_within_period({ to });
}

/** One that was dated earlier is cancelled on its own day, so that a mistake leaves past days' dues as they were. */
export function cancellationEntryAt({ issuedOn, issuedAt }: Invoice, cancelledAt: Moment): Moment {
  return issuedOn < dayOf(issuedAt) ? endOfDay(issuedOn) : cancelledAt;
}

/** Last in its day. A correction waits for the cancelling of what it replaces, so that the two are never owed together. */
export function earlierEntryAt(day: Day, replaced: Invoice | undefined): Moment {
  const freedAt = replaced?.cancelledAt ? cancellationEntryAt(replaced, replaced.cancelledAt) : '';
  return freedAt > endOfDay(day) ? freedAt : endOfDay(day);
}
