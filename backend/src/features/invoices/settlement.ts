// The only code that changes how much of an invoice is paid or credited, and with that its status.
import { eq, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { invoices } from '../../db/schema/invoices.ts';
import type { Scope } from '../../db/scope.ts';

const settle = prepared<{ id: string; paid: number; credited: number }>()((db, slots) => {
  const paid = sql`${invoices.paid} + ${slots.paid}`;
  const credited = sql`${invoices.credited} + ${slots.credited}`;
  const status = sql`case when ${invoices.status} = 'cancelled' then 'cancelled'
    when ${paid} + ${credited} >= ${invoices.total} then 'paid'
    when ${paid} > 0 then 'partly_paid' else 'issued' end`;
  return db
    .update(invoices)
    .set({ paid, credited, status })
    .where(eq(invoices.id, slots.id))
    .returning({ id: invoices.id });
});

/** A negative amount frees what was paid. The caller holds the customer's lock. */
export async function addPaid({ db }: Scope, invoiceId: string, paise: number): Promise<void> {
  found(await settle(db, { id: invoiceId, paid: paise, credited: 0 }));
}

/** What has been paid beyond the new amount due must have been released first. */
export async function addCredited({ db }: Scope, invoiceId: string, paise: number): Promise<void> {
  found(await settle(db, { id: invoiceId, paid: 0, credited: paise }));
}
