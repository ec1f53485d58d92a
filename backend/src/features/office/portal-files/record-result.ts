// Gives each document the IRN that the portal signed for it.
import { createHash } from 'node:crypto';
import type { UploadedResult } from '@pedhi/core/api/office/portal-files';
import { DOCUMENT_TYPES, irnSource } from '@pedhi/core/rules/e-invoice';
import { inArray } from 'drizzle-orm';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { eInvoices } from '../../../db/schema/portal-records.ts';
import type { Scope } from '../../../db/scope.ts';
import type { SignedResult } from './read-result.ts';

interface Named {
  id: string;
  buyerGstin: string | null;
  total: number;
  cancelled: boolean;
}

/** The documents with these numbers, by the IRN that each would be given. */
async function byOwnIrn({ db }: Scope, numbers: string[]): Promise<Map<string, Named>> {
  const [billed, credited] = await Promise.all([
    db.select().from(invoices).where(inArray(invoices.number, numbers)),
    db.select().from(creditNotes).where(inArray(creditNotes.number, numbers)),
  ]);
  const documents = [
    ...billed.map((each) => ({
      ...each,
      type: DOCUMENT_TYPES[each.debitedInvoiceId ? 'debit_note' : 'invoice'],
      cancelled: each.status === 'cancelled',
    })),
    ...credited.map((each) => ({ ...each, type: DOCUMENT_TYPES.credit_note, cancelled: false })),
  ];
  return new Map(
    documents.map(({ seller, buyer, issuedOn, type, number, id, total, cancelled }) => [
      createHash('sha256')
        .update(irnSource(seller.gstin ?? '', issuedOn, type, number))
        .digest('hex'),
      { id, buyerGstin: buyer.gstin, total, cancelled },
    ]),
  );
}

export async function recordResult(scope: Scope, results: SignedResult[]): Promise<UploadedResult> {
  const outcome: UploadedResult = { recorded: 0, alreadyRecorded: 0, problems: [] };
  for await (const batch of inBatches(results, STATEMENT_ROWS)) {
    const documents = await byOwnIrn(
      scope,
      batch.map(({ DocNo }) => DocNo.toUpperCase()),
    );
    const matched = batch.flatMap(
      ({ Irn: irn, DocNo: number, IrnDt: ackAt, ackNumber, signedQr, ...signed }) => {
        const document = documents.get(irn);
        const agrees =
          document?.buyerGstin === signed.BuyerGstin && document.total === Math.round(signed.TotInvVal * 100);
        if (!document || !agrees) {
          outcome.problems.push({ number, kind: document ? 'differs' : 'unknown' });
          return [];
        }
        if (document.cancelled) outcome.problems.push({ number, kind: 'cancelled' });
        return { documentId: document.id, irn, ackNumber, ackAt, signedQr };
      },
    );
    if (matched.length === 0) continue;
    const added = await scope.db
      .insert(eInvoices)
      .values(matched)
      .onConflictDoNothing()
      .returning({ irn: eInvoices.irn });
    outcome.recorded += added.length;
    outcome.alreadyRecorded += matched.length - added.length;
  }
  return outcome;
}
