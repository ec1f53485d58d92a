// The only code that changes how much of an invoice is paid or credited, and with that its status.
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { invoices } from '../../db/schema/invoices.ts';
import type { Scope } from '../../db/scope.ts';
import { openLinksOfInvoice, voidCardLink } from '../card-links/voiding.ts';

interface Change {
  id: string;
  paid: number;
  credited: number;
}

const addToInvoice = prepared<Change>()((db, slots) => {
  const paid = sql`${invoices.paid} + ${slots.paid}`;
  const credited = sql`${invoices.credited} + ${slots.credited}`;
  const status = sql`case when ${invoices.status} = 'cancelled' then 'cancelled'
    when ${paid} + ${credited} >= ${invoices.total} then 'paid'
    when ${paid} > 0 then 'partly_paid' else 'issued' end`;
  return db
    .update(invoices)
    .set({ paid, credited, status })
    .where(eq(invoices.id, slots.id))
    .returning({
      needlessLinks: sql<
        string[]
      >`case when invoices.status = 'paid' then ${openLinksOfInvoice} else '{}' end`,
    });
});

/** Once nothing is due, no card link goes on asking for it. */
async function settle(scope: Scope, change: Change): Promise<void> {
  const { needlessLinks } = found(await addToInvoice(scope.db, change));
  for (const paymentId of needlessLinks) await voidCardLink(scope, paymentId);
}

/** A negative amount frees what was paid. The caller holds the customer's lock. */
export function addPaid(scope: Scope, invoiceId: string, paise: number): Promise<void> {
  return settle(scope, { id: invoiceId, paid: paise, credited: 0 });
}

/** What has been paid beyond the new amount due must have been released first. */
export function addCredited(scope: Scope, invoiceId: string, paise: number): Promise<void> {
  return settle(scope, { id: invoiceId, paid: 0, credited: paise });
}
