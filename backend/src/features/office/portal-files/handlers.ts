// The endpoints of e-invoices and e-way bills.
import { portalFileApi, refusePortalFile, type WaitingDocument } from '@pedhi/core/api/office/portal-files';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { refuse } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { eInvoiceOf, eInvoiceProblems } from '@pedhi/core/rules/e-invoice';
import { eWayBillFile, eWayBillProblems } from '@pedhi/core/rules/e-way-bill';
import type { PortalDocument, PortalProblem } from '@pedhi/core/rules/portal-documents';
import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { inBatches } from '../../../batches.ts';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { eWayBills } from '../../../db/schema/portal-records.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { longDownload } from '../../../long-download.ts';
import { invoiceSettingsOf } from '../../billing/invoices/settings.ts';
import { jsonDownload } from '../reports/json-download.ts';
import { readPortalDocuments } from './read-documents.ts';
import { readResult } from './read-result.ts';
import { recordResult } from './record-result.ts';
import { idsNeedingEWayBill, idsNeedingIrn, portalStandingOf } from '../documents/portal-standing.ts';

const UPLOAD_BYTES = 1_000_000;
const DOCUMENTS_AT_ONCE = 200;
const MOST_PROBLEMS_NAMED = 10;

type Check = (document: PortalDocument, today: Day) => PortalProblem[];
type Held = { number: string; en: string; hi: string };

async function checkedPage(
  scope: Scope,
  ids: string[],
  { cursor, limit }: PageQuery,
  check: Check,
): Promise<Page<WaitingDocument>> {
  const start = cursor ? requirePosition(cursor, z.int().min(0)) : 0;
  const end = start + limit;
  const documents = await readPortalDocuments(scope, ids.slice(start, end));
  return {
    items: documents.map((document) => ({
      ...document,
      buyerName: document.buyer.name,
      problems: check(document, scope.today).map((each) => ({ ...each, message: each[scope.language] })),
    })),
    nextCursor: end < ids.length ? toCursor(end) : null,
  };
}

function whyHeld(document: PortalDocument, check: Check, today: Day): Held[] {
  return check(document, today).flatMap(({ holdsBack, en, hi }) =>
    holdsBack ? { number: document.number, en, hi } : [],
  );
}

function refuseIfHeld(held: Held[]): void {
  if (held.length > 0)
    throw refusePortalFile.portal_would_refuse({ problems: held.slice(0, MOST_PROBLEMS_NAMED) });
}

/** The bulk file, piece by piece. */
async function* eInvoiceFile(scope: Scope, ids: string[], nextUpload: boolean): AsyncGenerator<string> {
  const held: Held[] = [];
  let room = nextUpload ? UPLOAD_BYTES : Infinity;
  let written = 0;
  yield '[';
  for await (const batch of inBatches(ids, DOCUMENTS_AT_ONCE)) {
    let piece = '';
    for (const document of await readPortalDocuments(scope, batch)) {
      const problems = whyHeld(document, eInvoiceProblems, scope.today);
      if (held.length < MOST_PROBLEMS_NAMED) held.push(...problems);
      if (problems.length > 0) continue;
      const json = JSON.stringify(eInvoiceOf(document));
      room -= Buffer.byteLength(json) + 1;
      if (room > 0) piece += written++ > 0 ? `,${json}` : json;
    }
    yield piece;
    if (room <= 0 || (!nextUpload && held.length > 0)) break;
    scope.heavy?.report(written / ids.length);
  }
  if (!nextUpload || written === 0) refuseIfHeld(held);
  yield ']';
}

async function requireTaxInvoices({ db }: Scope, ids: string[]): Promise<void> {
  const named = await db.select().from(invoices).where(inArray(invoices.id, ids));
  if (named.length < ids.length) throw refuse.not_found();
  const unfit = named.find(
    (each) => each.status === 'cancelled' || each.debitedInvoiceId || each.taxTotal === 0,
  );
  if (unfit) throw refusePortalFile.no_goods_to_carry({ number: unfit.number });
}

const ONE_PER_INVOICE = [eWayBills.businessId, eWayBills.invoiceId];

export const portalFileHandlers = implement(portalFileApi, {
  listNeedingIrn: async (scope, query) =>
    checkedPage(
      scope,
      await idsNeedingIrn(scope, query, await invoiceSettingsOf(scope)),
      query,
      eInvoiceProblems,
    ),

  async getEInvoiceFile(scope, { nextUpload, ...period }) {
    const ids = await idsNeedingIrn(scope, period, await invoiceSettingsOf(scope));
    const file = { fileName: `e-invoices-${scope.today}.json`, mimeType: 'application/json' };
    return longDownload(file, eInvoiceFile(scope, ids, nextUpload));
  },

  uploadEInvoiceResult: async (scope, { file }) => recordResult(scope, await readResult(file)),

  async getPortalStanding(scope, { id }) {
    const counts = await Promise.all(
      [invoices, creditNotes].map((table) => scope.db.$count(table, eq(table.id, id))),
    );
    if (!counts.some(Boolean)) throw refuse.not_found();
    return portalStandingOf(scope, id);
  },

  listNeedingEWayBill: async (scope, query) =>
    checkedPage(scope, await idsNeedingEWayBill(scope, query), query, eWayBillProblems),

  async makeEWayBillFile(scope, { invoiceIds, vehicle }) {
    const ids = [...new Set(invoiceIds)];
    await requireTaxInvoices(scope, ids);
    const documents = await readPortalDocuments(scope, ids);
    refuseIfHeld(documents.flatMap((document) => whyHeld(document, eWayBillProblems, scope.today)));
    await scope.db
      .insert(eWayBills)
      .values(ids.toSorted().map((invoiceId) => ({ invoiceId, vehicle })))
      .onConflictDoUpdate({ target: ONE_PER_INVOICE, set: { vehicle } });
    return jsonDownload(`e-way-bills-${vehicle}-${scope.today}`, eWayBillFile(documents, vehicle));
  },

  async recordEWayBill(scope, { id: invoiceId, ...given }) {
    await requireTaxInvoices(scope, [invoiceId]);
    await scope.db
      .insert(eWayBills)
      .values({ invoiceId, ...given })
      .onConflictDoUpdate({ target: ONE_PER_INVOICE, set: { invoiceId, ...given } });
    return portalStandingOf(scope, invoiceId);
  },
});
