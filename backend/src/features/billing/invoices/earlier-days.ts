// Which earlier days an invoice may be dated.
import { refuseInvoiceDate } from '@pedhi/core/api/billing/invoice-dates';
import { type Day, financialYearOf, monthOf } from '@pedhi/core/rules/calendar';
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
