// Reads invoices and notes as the portals' files need them.
import type { Party } from '@pedhi/core/api/billing/invoices';
import type { Addressed } from '@pedhi/core/rules/address';
import { mergeLines } from '@pedhi/core/rules/billing';
import { monthOf } from '@pedhi/core/rules/calendar';
import type { PortalDocument, PortalParty } from '@pedhi/core/rules/portal-documents';
import { groupsByKey } from '@pedhi/core/rules/tax-sums';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAmong } from '../../../db/rows.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { customers } from '../../../db/schema/customers.ts';
import { hsnCorrections } from '../../../db/schema/hsn-corrections.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';

const corrected = alias(invoices, 'corrected');
const against = { number: corrected.number, issuedOn: corrected.issuedOn };
const customer = { address: customers.address, town: customers.town, pincode: customers.pincode };

function only<Table, Name extends keyof Table>(table: Table, names: readonly Name[]): Pick<Table, Name> {
  return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<Table, Name>;
}

const TAXES = ['cgst', 'sgst', 'igst'] as const;
const HEAD = [
  ...TAXES,
  'id',
  'customerId',
  'number',
  'issuedOn',
  'seller',
  'buyer',
  'placeOfSupply',
  'roundOff',
  'total',
] as const;
const LINE = [
  ...TAXES,
  ...(['productId', 'description', 'hsn', 'unit', 'untaxedKind', 'qty', 'unitPrice'] as const),
  ...(['priceIncludesTax', 'discount', 'gstRate', 'taxable'] as const),
] as const;

/** What a document was issued without is taken from the party's record as it is now, so that it can be mended. */
function completed(party: Party, now: Addressed): PortalParty {
  const address = party.address.length < 3 ? now.address : party.address;
  // A town or PIN code that was mistyped is mended too, unless the party has moved since.
  const [first, second] = address === now.address ? [now, party] : [party, now];
  return { ...party, address, town: first.town ?? second.town, pincode: first.pincode ?? second.pincode };
}

/** In the order of `ids`. HSN codes are as the accountant corrected them for GSTR-1. */
export async function readPortalDocuments({ db, business }: Scope, ids: string[]): Promise<PortalDocument[]> {
  const [billed, credited, billedLines, creditedLines, corrections] = await Promise.all([
    db
      .select({ ...only(invoices, HEAD), shipTo: invoices.shipTo, against, customer })
      .from(invoices)
      .innerJoin(customers, eq(customers.id, invoices.customerId))
      .leftJoin(corrected, eq(corrected.id, invoices.debitedInvoiceId))
      .where(isAmong(invoices.id, ids)),
    db
      .select({ ...only(creditNotes, HEAD), against, customer })
      .from(creditNotes)
      .innerJoin(customers, eq(customers.id, creditNotes.customerId))
      .innerJoin(corrected, eq(corrected.id, creditNotes.invoiceId))
      .where(isAmong(creditNotes.id, ids)),
    db
      .select({ ...only(invoiceLines, LINE), documentId: invoiceLines.invoiceId })
      .from(invoiceLines)
      .where(isAmong(invoiceLines.invoiceId, ids))
      .orderBy(invoiceLines.position),
    db
      .select({ ...only(creditNoteLines, LINE), documentId: creditNoteLines.creditNoteId })
      .from(creditNoteLines)
      .where(isAmong(creditNoteLines.creditNoteId, ids))
      .orderBy(creditNoteLines.position),
    db.select().from(hsnCorrections),
  ]);
  const linesOf = groupsByKey([...billedLines, ...creditedLines], (line) => line.documentId);
  const codes = new Map(
    corrections.map((each) => [`${each.month} ${each.hsn} ${each.description}`, each.reportedAs]),
  );
  const heads = [
    ...billed.map((head) => ({
      ...head,
      kind: head.against ? ('debit_note' as const) : ('invoice' as const),
    })),
    ...credited.map((head) => ({ ...head, shipTo: null, kind: 'credit_note' as const })),
  ];
  const documents = new Map<string, PortalDocument>();
  for (const { shipTo, ...head } of heads) {
    const codeIn = (
      day: string,
      { hsn, description }: { hsn: string; description: string },
    ): string | undefined => codes.get(`${monthOf(day)} ${hsn} ${description}`);
    documents.set(head.id, {
      ...head,
      seller: completed(head.seller, business),
      buyer: completed(head.buyer, head.customer),
      shipTo: shipTo && shipTo.address !== head.buyer.address ? { ...shipTo, gstin: null } : null,
      lines: mergeLines(linesOf.get(head.id) ?? []).map((line) => ({
        ...line,
        hsn: codeIn(head.issuedOn, line) ?? codeIn((head.against ?? head).issuedOn, line) ?? line.hsn,
      })),
    });
  }
  return ids.flatMap((id) => documents.get(id) ?? []);
}
