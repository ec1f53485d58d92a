// Sets the uploaded GSTR-2B beside the books. Nothing of it is stored, so a corrected bill shows at once.
import type { Gstr2bRow, Gstr2bSummary } from '@pedhi/core/api/office/gstr2b';
import { addMonths, type Month, monthOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { type Booked, MATCH_STATUSES, matchPapers } from '@pedhi/core/rules/gstr2b';
import { allHeads } from '@pedhi/core/rules/set-off';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { gte, sql } from 'drizzle-orm';
import { expenses } from '../../../db/schema/expenses.ts';
import { gstr2bDecisions, gstr2bDocuments, gstr2bMonths } from '../../../db/schema/input-credit.ts';
import {
  purchaseBillLines,
  purchaseBills,
  purchaseReturnLines,
  supplierNotes,
} from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { filingGstin } from '../reports/filer.ts';

type BookedRecord = Booked & { record: 'bill' | 'note' | 'expense'; month: Month; supplierName: string };
type StoredDocument = typeof gstr2bDocuments.$inferSelect;

/** An April bill can be reported and claimed until the November of the next year. */
const MONTHS_TO_CLAIM = 20;

/** The portal leaves out a bill's untaxed lines, so they are left out here too. */
async function bookedSince({ db }: Scope, month: Month): Promise<BookedRecord[]> {
  const taxed = sql`cancelled_at is null and claim_month >= ${month} and supplier_gstin is not null
    and paper.igst + paper.cgst + paper.sgst > 0`;
  const common = sql`paper.id, supplier_gstin as gstin, date, claim_month as month, paper.igst, paper.cgst, paper.sgst`;
  const { rows } = await db.execute<BookedRecord & Record<string, unknown>>(sql`
    select 'bill' as record, 'invoice' as kind, ${common}, number, name as "supplierName", lines.taxable, lines.credit
    from ${purchaseBills} paper join ${suppliers} on suppliers.id = supplier_id, lateral (
      select sum(taxable) as taxable, coalesce(sum(igst + cgst + sgst) filter (where input_credit = 'eligible'), 0) as credit
      from ${purchaseBillLines} where bill_id = paper.id and gst_rate > 0
    ) lines where ${taxed}
    union all select 'note', 'credit_note', ${common}, coalesce(supplier_number, number, ''), name,
      coalesce((select sum(taxable) from ${purchaseReturnLines} where note_id = paper.id and gst_rate > 0), subtotal),
      credit_igst + credit_cgst + credit_sgst
    from ${supplierNotes} paper join ${suppliers} on suppliers.id = supplier_id where ${taxed}
    union all select 'expense', 'invoice', ${common}, bill_number, coalesce(paid_to, supplier_gstin),
      case when abs(taxable * gst_rate / 100 - (igst + cgst + sgst)) <= 100 then taxable
        else round((igst + cgst + sgst) * 100 / gst_rate) end, amount - cost
    from ${expenses} paper where ${taxed}
    order by date, id`);
  return rows;
}

/** An amendment takes the place of the document that it names. */
async function reportedSince({ db }: Scope, month: Month): Promise<StoredDocument[]> {
  const { month: reportedIn, amends, date, key } = gstr2bDocuments;
  const documents = await db
    .select()
    .from(gstr2bDocuments)
    .where(gte(reportedIn, month))
    .orderBy(reportedIn, sql`${amends} nulls first`, date, key);
  const standing = new Map<string, StoredDocument>();
  for (const document of documents) {
    if (document.amends) standing.delete(document.amends);
    standing.set(document.key, document);
  }
  return [...standing.values()];
}

/** A bill that no upload has shown stays on the list of every later month, until one does. */
export async function matchesOf(
  scope: Scope,
  period: TaxPeriod,
): Promise<Gstr2bSummary & { rows: Gstr2bRow[] }> {
  const { db } = scope;
  filingGstin(scope);
  const uploads = await db.select().from(gstr2bMonths).orderBy(gstr2bMonths.month);
  const inPeriod = (month: Month | undefined): boolean => !!month && period.months.includes(month);
  const uploaded = uploads.some(({ month }) => inPeriod(month));
  const since = addMonths(monthOf(period.first), -MONTHS_TO_CLAIM);
  const matches = uploaded
    ? matchPapers(
        await reportedSince(scope, since),
        await bookedSince(scope, since),
        await db.select().from(gstr2bDecisions),
      )
    : [];
  const awaited = (month: Month): boolean =>
    month <= period.lastMonth && uploads.some((upload) => upload.month <= month);

  const rows = matches
    .flatMap((match): Gstr2bRow[] => {
      const { reported, booked } = match;
      const paper = reported ?? booked;
      const shown =
        inPeriod(reported?.month) ||
        inPeriod(booked?.month) ||
        (!reported && booked && awaited(booked.month));
      if (!paper || !shown) return [];
      const { number, kind, supplierName } = paper;
      const id = booked?.id ?? reported?.key ?? number;
      return [{ ...match, id, number, kind, supplierName: booked?.supplierName ?? supplierName }];
    })
    .sort(
      (a, b) => MATCH_STATUSES.indexOf(a.status) - MATCH_STATUSES.indexOf(b.status) || b.atRisk - a.atRisk,
    );
  return {
    uploaded,
    rows,
    counts: Object.fromEntries(
      MATCH_STATUSES.map((status) => [status, rows.filter((row) => row.status === status).length]),
    ) as Gstr2bSummary['counts'],
    atRisk: sumBy(rows, (row) => row.atRisk),
    unclaimed: sumBy(rows, ({ reported, booked, kind }) =>
      reported && !booked && !reported.noCredit && kind !== 'credit_note' ? allHeads(reported) : 0,
    ),
  };
}
