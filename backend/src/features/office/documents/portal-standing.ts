// Which documents still need an IRN or an e-way bill.
import type { StatementPeriod } from '@pedhi/core/api/billing/ledger';
import type { PortalStanding } from '@pedhi/core/api/office/portal-files';
import { E_WAY_BILL_ABOVE } from '@pedhi/core/rules/e-way-bill';
import { isTooLateForTax } from '@pedhi/core/rules/tax-periods';
import { and, eq, gt, gte, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import { containing } from '../../../db/paging.ts';
import { isAmong } from '../../../db/rows.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { eInvoices, eWayBills } from '../../../db/schema/portal-records.ts';
import type { Scope } from '../../../db/scope.ts';
import { invoiceSettingsOf, type StoredSettings } from '../../billing/invoices/settings.ts';

type Documents = typeof invoices | typeof creditNotes;
export type Wanted = StatementPeriod & { ids?: string[]; q?: string };

function wantedOf(table: Documents, { ids, from, to, q }: Wanted): SQL | undefined {
  return and(
    ids && isAmong(table.id, ids),
    from ? gte(table.issuedOn, from) : undefined,
    to ? lte(table.issuedOn, to) : undefined,
    q ? sql`lower(${table.number} || ' ' || (${table.buyer} ->> 'name')) like ${containing(q)}` : undefined,
    gt(table.taxTotal, 0),
  );
}

/** Taxed sales to registered buyers, since e-invoicing was first switched on. Oldest first, each invoice before its notes. */
export async function idsNeedingIrn(
  { db }: Scope,
  wanted: Wanted,
  { eInvoicingSince: since }: StoredSettings,
): Promise<string[]> {
  const waits = (table: Documents): SQL | undefined =>
    and(
      wantedOf(table, wanted),
      since ? gte(table.issuedAt, since) : undefined,
      sql`${table.buyer} ->> 'gstin' is not null`,
      sql`not exists (select from ${eInvoices} where ${eInvoices.documentId} = ${table.id})`,
    );
  const [billed, credited] = await Promise.all([
    db
      .select({ id: invoices.id, issuedOn: invoices.issuedOn })
      .from(invoices)
      .where(and(waits(invoices), ne(invoices.status, 'cancelled')))
      .orderBy(invoices.seq),
    db
      .select({ id: creditNotes.id, issuedOn: creditNotes.issuedOn, invoiceIssuedOn: invoices.issuedOn })
      .from(creditNotes)
      .innerJoin(invoices, eq(invoices.id, creditNotes.invoiceId))
      .where(waits(creditNotes))
      .orderBy(creditNotes.seq),
  ]);
  return [...billed, ...credited.filter((note) => !isTooLateForTax(note))]
    .sort((a, b) => a.issuedOn.localeCompare(b.issuedOn))
    .map(({ id }) => id);
}

/** `needsEWayBill` in core, asked of stored invoices. */
export async function idsNeedingEWayBill({ db }: Scope, wanted: Wanted): Promise<string[]> {
  const taxedGoods = sql`(select sum(line.taxable + line.cgst + line.sgst + line.igst) from ${invoiceLines} line
    where line.invoice_id = ${invoices.id} and line.gst_rate > 0 and line.hsn not like '99%')`;
  const waiting = await db
    .select({ id: invoices.id })
    .from(invoices)
    .leftJoin(eWayBills, eq(eWayBills.invoiceId, invoices.id))
    .where(
      and(
        wantedOf(invoices, wanted),
        gte(invoices.total, E_WAY_BILL_ABOVE),
        ne(invoices.status, 'cancelled'),
        isNull(invoices.debitedInvoiceId),
        // An invoice for a period follows goods that went in many small loads.
        sql`jsonb_array_length(${invoices.orders}) <= 1`,
        isNull(eWayBills.number),
        gt(taxedGoods, E_WAY_BILL_ABOVE),
      ),
    )
    .orderBy(invoices.seq);
  return waiting.map(({ id }) => id);
}

/** Looks up the standing of any of these invoices and notes. */
export async function portalStandings(scope: Scope, ids: string[]): Promise<(id: string) => PortalStanding> {
  const [settings, signed, carried, unlisted] = await Promise.all([
    invoiceSettingsOf(scope),
    scope.db.select().from(eInvoices).where(isAmong(eInvoices.documentId, ids)),
    scope.db.select().from(eWayBills).where(isAmong(eWayBills.invoiceId, ids)),
    idsNeedingEWayBill(scope, { ids }),
  ]);
  const unsigned = settings.eInvoicing ? await idsNeedingIrn(scope, { ids }, settings) : [];
  return (id) => ({
    needsIrn: unsigned.includes(id),
    eInvoice: signed.find(({ documentId }) => documentId === id) ?? null,
    needsEWayBill: unlisted.includes(id),
    eWayBill: carried.find(({ invoiceId }) => invoiceId === id) ?? null,
  });
}

export async function portalStandingOf(scope: Scope, id: string): Promise<PortalStanding> {
  return (await portalStandings(scope, [id]))(id);
}
