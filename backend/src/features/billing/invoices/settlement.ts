// The only code that changes how much of an invoice is paid or credited, and with that its status.
import { sql } from 'drizzle-orm';
import { invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';

export const invoiceIsUnpaid = sql`${invoices.status} in ('issued', 'partly_paid')`;
export const dueOnInvoice = sql<number>`${invoices.total} - ${invoices.paid} - ${invoices.credited}`;
/** One number that puts invoices in the order in which money meets them: by date, and then as they were issued. */
export const placeByAge = sql<number>`((${invoices.issuedOn} - date '2000-01-01') * 100000000000 + ${invoices.seq})`;

async function settle(
  { db }: Scope,
  changes: { id: string; paid: number; credited: number }[],
): Promise<void> {
  if (changes.length === 0) return;
  const paid = sql`invoices.paid + change.paid`;
  const credited = sql`invoices.credited + change.credited`;
  const status = sql`case when invoices.status = 'cancelled' then 'cancelled'
    when ${paid} + ${credited} >= invoices.total then 'paid'
    when ${paid} > 0 then 'partly_paid' else 'issued' end`;
  await db
    .update(invoices)
    .set({ paid, credited, status })
    .from(
      sql`json_to_recordset(${JSON.stringify(changes)}) as change (id uuid, paid bigint, credited bigint)`,
    )
    .where(sql`invoices.id = change.id and invoices.id = any(${sql.param(changes.map(({ id }) => id))})`);
}

/** Paise by invoice id. A negative amount frees what was paid. The caller holds the customer's lock. */
export function addPaid(scope: Scope, amounts: Map<string, number>): Promise<void> {
  return settle(
    scope,
    [...amounts].map(([id, paid]) => ({ id, paid, credited: 0 })),
  );
}

/** The caller first releases any payments beyond the invoice's new amount due, or the database refuses it as overpaid. */
export function addCredited(scope: Scope, invoiceId: string, paise: number): Promise<void> {
  return settle(scope, [{ id: invoiceId, paid: 0, credited: paise }]);
}
