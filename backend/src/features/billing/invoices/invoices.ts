// Writes invoices: issues a draft under the next number, and marks one cancelled.
import { randomUUID } from 'node:crypto';
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import type { InvoiceTerms } from '@pedhi/core/api/billing/invoices';
import { refuse } from '@pedhi/core/api/refusals';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { debitNotePrefix } from '@pedhi/core/rules/numbering';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockCustomer, postEntry } from '../../catalogue/balances/balances.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { customers } from '../../../db/schema/customers.ts';
import { requireCorrectable, withSchemesOf } from './corrections.ts';
import type { Draft } from './drafts.ts';
import { cancellationEntryAt, earlierEntryAt, requireOpenDay } from './earlier-days.ts';
import { type Issued, seriesOf, stamp } from './numbers.ts';
import { countOddPaisa, withOddPaisa } from './odd-paisa.ts';
import { sellerOf } from './parties.ts';
import { getInvoice, type StoredInvoice } from './read-invoice.ts';
import { invoiceSettingsOf } from './settings.ts';

const insertInvoices = insertRows(invoices);
const insertLines = insertRows(invoiceLines);

/** The caller has locked the customer and any orders. */
export async function issueDraft(
  scope: Scope,
  drafted: Draft,
  { issuedOn: askedDay, dueOn, note, replacesInvoiceId }: InvoiceTerms,
): Promise<Issued & { customerId: string; issuedOn: Day }> {
  const { db, today } = scope;
  const { customerId, total, orders } = drafted;
  if (total > MAX_PAISE) throw refuse.total_too_large();
  const earlierDay = await requireOpenDay(scope, askedDay);
  if (dueOn && dueOn < (earlierDay ?? today)) throw refuseInvoice.due_before_issue();

  const kind = drafted.debitedInvoiceId ? 'debit_note' : 'invoice';
  const sequence = await nextNumber(scope, seriesOf(scope, kind));
  // While the counter is held no other invoice is issued, so what is read here cannot change under this one.
  const cancelled = replacesInvoiceId && (await requireCorrectable(scope, replacesInvoiceId));
  const { lines: taxed, ...draft } = await withOddPaisa(scope, drafted, earlierDay);
  const lines = cancelled ? withSchemesOf(cancelled, taxed) : taxed;
  const [{ prefix, dueDays }, [buyer]] = await Promise.all([
    invoiceSettingsOf(scope),
    db.select({ creditDays: customers.creditDays }).from(customers).where(eq(customers.id, customerId)),
  ]);
  const stamped = stamp(scope, kind === 'invoice' ? prefix : debitNotePrefix(prefix), sequence);
  const issuedOn = earlierDay ?? stamped.issuedOn;
  const at = earlierDay
    ? await earlierEntryAt(scope, { ...drafted, issuedOn }, cancelled || undefined)
    : stamped.issuedAt;
  const invoice = {
    ...draft,
    ...stamped,
    issuedOn,
    id: randomUUID(),
    seller: draft.seller ?? sellerOf(scope.business),
    orderId: orders.length === 1 ? found(orders).id : null,
    status: total > 0 ? ('issued' as const) : ('paid' as const),
    dueOn: dueOn ?? addDays(issuedOn, buyer?.creditDays ?? dueDays),
    note: note ?? null,
    replacesInvoiceId,
  };
  const { id, number } = invoice;
  await Promise.all([
    insertInvoices(db, [invoice]),
    countOddPaisa(scope, 'invoice', invoice, earlierDay),
    postEntry(scope, { customerId, kind, amount: total, recordId: id, reference: number, at }),
  ]);
  await insertLines(
    db,
    lines.map((line, position) => ({ ...line, position, invoiceId: id, issuedOn })),
  );
  return { id, number, customerId, issuedOn };
}

/** An invoice changes only under its customer's lock, so this takes that and then reads it. */
export async function lockLiveInvoice(scope: Scope, id: string): Promise<StoredInvoice> {
  await lockCustomer(
    scope,
    found(
      await scope.db.select({ customerId: invoices.customerId }).from(invoices).where(eq(invoices.id, id)),
    ).customerId,
  );
  const invoice = await getInvoice(scope, id);
  if (invoice.status === 'cancelled') throw refuseInvoice.invoice_cancelled({ number: invoice.number });
  return invoice;
}

export async function markCancelled(scope: Scope, invoice: StoredInvoice, reason: string): Promise<void> {
  const { db, now } = scope;
  const { id, number, customerId, total } = invoice;
  await db
    .update(invoices)
    .set({ status: 'cancelled', cancelledAt: now, cancelReason: reason })
    .where(eq(invoices.id, id));
  await db.update(invoiceLines).set({ cancelled: true }).where(eq(invoiceLines.invoiceId, id));
  await postEntry(scope, {
    customerId,
    kind: invoice.debitedInvoiceId ? 'debit_note_cancelled' : 'invoice_cancelled',
    amount: -total,
    recordId: id,
    reference: number,
    at: await cancellationEntryAt(scope, invoice),
  });
  await audit(scope, { action: 'invoice_cancelled', recordId: id, subject: number, reason });
}
