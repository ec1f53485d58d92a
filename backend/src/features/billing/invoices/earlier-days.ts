// Which earlier days an invoice may be dated, and where it then stands in its customer's ledger.
import { refuseInvoiceDate } from '@pedhi/core/api/billing/invoice-dates';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { LedgerKind } from '@pedhi/core/api/billing/ledger';
import { type Day, dayOf, endOfDay, financialYearOf, type Moment, monthOf } from '@pedhi/core/rules/calendar';
import { and, desc, eq, gt, gte, sql } from 'drizzle-orm';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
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

/** When an invoice came into its customer's ledger, or left it. */
async function entryAt(
  { db }: Scope,
  { id, customerId }: Invoice,
  kind: LedgerKind,
): Promise<Moment | undefined> {
  const [entry] = await db
    .select({ at: ledgerEntries.at })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.customerId, customerId),
        eq(ledgerEntries.recordId, id),
        eq(ledgerEntries.kind, kind),
      ),
    );
  return entry?.at;
}

/** One that was dated earlier is cancelled as of when it came to be owed, so that it is owed on no day. */
export async function cancellationEntryAt(scope: Scope, invoice: Invoice): Promise<Moment> {
  const isEarlier = invoice.issuedOn < dayOf(invoice.issuedAt);
  return (isEarlier && (await entryAt(scope, invoice, 'invoice'))) || scope.now;
}

/** The later cancelling of one of the customer's invoices of that day, if no other has taken its place. */
async function unfilledCancellationAt(
  { db }: Scope,
  customerId: string,
  day: Day,
): Promise<Moment | undefined> {
  const [entry] = await db
    .select({ at: ledgerEntries.at })
    .from(ledgerEntries)
    .innerJoin(invoices, eq(invoices.id, ledgerEntries.recordId))
    .where(
      and(
        eq(ledgerEntries.customerId, customerId),
        eq(ledgerEntries.kind, 'invoice_cancelled'),
        gt(ledgerEntries.at, endOfDay(day)),
        eq(invoices.issuedOn, day),
        sql`not exists (select from ${invoices} reissue where reissue.replaces_invoice_id = ${invoices.id})`,
        sql`not exists (select from ${ledgerEntries} next where next.customer_id = ${customerId}
          and next.kind = 'invoice' and next.at = ${ledgerEntries.at} and next.seq > ${ledgerEntries.seq})`,
      ),
    )
    .orderBy(desc(ledgerEntries.at))
    .limit(1);
  return entry?.at;
}

/**
 * Last in its day. A correction waits for the cancelling of what it replaces, so that the two are never owed together.
 * So does one that is billed afresh on a cancelled invoice's date.
 */
export async function earlierEntryAt(
  scope: Scope,
  { customerId, issuedOn }: Pick<Invoice, 'customerId' | 'issuedOn'>,
  replaced: Invoice | undefined,
): Promise<Moment> {
  const freedAt = await (replaced
    ? entryAt(scope, replaced, 'invoice_cancelled')
    : unfilledCancellationAt(scope, customerId, issuedOn));
  return freedAt && freedAt > endOfDay(issuedOn) ? freedAt : endOfDay(issuedOn);
}
