// Which earlier days an invoice may be dated, and where it then stands in its customer's ledger.
import { refuseInvoiceDate } from '@pedhi/core/api/billing/invoice-dates';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { LedgerKind } from '@pedhi/core/api/billing/ledger';
import { type Day, dayOf, endOfDay, financialYearOf, type Moment, monthOf } from '@pedhi/core/rules/calendar';
import { billedBefore, type BilledSale, looksAlike } from '@pedhi/core/rules/rebilling';
import { and, desc, eq, gt, gte, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import type { Scope } from '../../../db/scope.ts';
import { holdMonthsOpen } from './filed-months.ts';
import { currentYear } from './numbers.ts';
import { getInvoice, getInvoices, type StoredInvoice } from './read-invoice.ts';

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

/** Undefined if neither it nor any invoice that it corrected was still owed at the end of its own day. */
async function owedUntil(scope: Scope, cancelled: StoredInvoice): Promise<Moment | undefined> {
  const at = await entryAt(scope, cancelled, 'invoice_cancelled');
  if (at && dayOf(at) > cancelled.issuedOn) return at;
  const { replacesInvoiceId } = cancelled;
  return replacesInvoiceId ? owedUntil(scope, await getInvoice(scope, replacesInvoiceId)) : undefined;
}

type DatedSale = BilledSale & { customerId: string };
type OwedBefore = StoredInvoice & { until: Moment; isPlaceFree: boolean };

/** The customer's cancelled invoices that were still owed after this one's date, with the last to be cancelled first. */
async function owedBefore(scope: Scope, { customerId, issuedOn }: DatedSale): Promise<OwedBefore[]> {
  // An invoice that takes a cancelled one's place enters the ledger at the moment of that cancelling.
  const isPlaceFree = sql<boolean>`not exists (select from ${ledgerEntries} next where next.customer_id = ${customerId}
    and next.kind = 'invoice' and next.at = ledger_entries.at and next.seq > ledger_entries.seq)`;
  const entries = await scope.db
    .select({ id: sql<string>`${ledgerEntries.recordId}`, until: ledgerEntries.at, isPlaceFree })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.customerId, customerId),
        eq(ledgerEntries.kind, 'invoice_cancelled'),
        gt(ledgerEntries.at, endOfDay(issuedOn)),
      ),
    )
    .orderBy(desc(ledgerEntries.at), desc(ledgerEntries.seq));
  if (entries.length === 0) return [];
  const cancelled = await getInvoices(
    scope,
    entries.map(({ id }) => id),
  );
  return entries
    .map((entry, place) => ({ ...found([cancelled[place]]), ...entry }))
    .filter((each) => dayOf(each.until) > each.issuedOn);
}

/** The invoice, then the one that corrected it, and so on. */
async function withCorrections(scope: Scope, invoice: StoredInvoice): Promise<StoredInvoice[]> {
  const { reissuedAs } = invoice;
  return [
    invoice,
    ...(reissuedAs ? await withCorrections(scope, await getInvoice(scope, reissuedAs.id)) : []),
  ];
}

/** When a cancelled invoice like this one, or the last of its corrections, stopped being owed, if none has taken its place. */
async function alikeUntil(scope: Scope, sale: DatedSale, earlier: OwedBefore[]): Promise<Moment | undefined> {
  for (const alike of earlier.filter((each) => looksAlike(sale, each))) {
    const versions = await withCorrections(scope, alike);
    const lastOwed = earlier.find((each) => versions.some(({ id }) => id === each.id));
    if (lastOwed?.isPlaceFree && versions.every(({ status }) => status === 'cancelled'))
      return lastOwed.until;
  }
  return undefined;
}

/** Last in its day, or when the invoices that it replaces stopped being owed, so that no past day owes both. */
export async function earlierEntryAt(
  scope: Scope,
  sale: DatedSale,
  corrected: StoredInvoice | undefined,
): Promise<Moment> {
  const earlier = await owedBefore(scope, sale);
  const correctedUntil = corrected && (await owedUntil(scope, corrected));
  const ordersUntil = billedBefore(sale, earlier)[0]?.until;
  const freedAt =
    (correctedUntil ?? ordersUntil)
      ? [correctedUntil, ordersUntil]
      : [await alikeUntil(scope, sale, earlier)];
  return freedAt.reduce<Moment>((last, at) => (at && at > last ? at : last), endOfDay(sale.issuedOn));
}
