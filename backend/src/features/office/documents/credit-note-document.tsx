// A credit note as Rule 53 asks for it: both parties, the invoice it corrects, and the tax given back.
import type { Download } from '@pedhi/core/api/fields';
import { mergeLines } from '@pedhi/core/rules/billing';
import { formatDay } from '@pedhi/core/rules/calendar';
import { isTooLateForTax } from '@pedhi/core/rules/tax-periods';
import type { Scope } from '../../../db/scope.ts';
import { getCreditNote } from '../../billing/credit-notes/read-credit-notes.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, label, stack, words } from './parts.tsx';
import { partyBox, signature, stateWithCode } from './party-parts.ts';
import { hsnSummary, itemsTable, saleTotals } from './sale-parts.ts';
import { portalParts } from './portal-parts.tsx';
import { portalStandingOf } from './portal-standing.ts';

const TOO_LATE =
  'Financial credit note. It is issued after the time allowed by section 34 of the CGST Act, so it lowers no GST and the buyer reverses no input credit. Any tax shown is part of the price given back.';

const WITHOUT_GST = 'Financial credit note. It lowers no GST, and the buyer reverses no input credit.';

export async function creditNoteDocument(scope: Scope, id: string): Promise<Download> {
  const note = await getCreditNote(scope, id);
  const sale = { ...note, lines: mergeLines(note.lines) };
  const details = stack(
    label('Details'),
    fact('Against invoice', note.invoiceNumber),
    fact('Invoice date', formatDay(note.invoiceIssuedOn, 'long')),
    fact('Place of supply', stateWithCode(note.placeOfSupply)),
  );
  return printDocument({
    title: 'Credit Note',
    number: note.number,
    day: note.issuedOn,
    seller: note.seller,
    content: [
      beside(partyBox('Credited to', note.buyer), boxed(details)),
      portalParts(await portalStandingOf(scope, id)),
      itemsTable(sale),
      saleTotals(sale, { remarks: words(`Reason: ${note.reason}`) }),
      note.taxTotal > 0 && isTooLateForTax(note) ? words(TOO_LATE, 'strong') : hsnSummary(sale),
      note.withoutGst && words(WITHOUT_GST, 'strong'),
      beside(stack(), signature(note.seller)),
    ],
  });
}
