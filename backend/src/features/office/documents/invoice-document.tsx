// An invoice as Rule 46 asks for it, or a debit note as Rule 53 does, with the ways to pay what is still due.
import type { Download } from '@pedhi/core/api/fields';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { PortalStanding } from '@pedhi/core/api/office/portal-files';
import { dayByDay, invoiceTitle, mergeLines } from '@pedhi/core/rules/billing';
import { dayOf, formatDay } from '@pedhi/core/rules/calendar';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatAmount } from '@pedhi/core/rules/money';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import { getInvoices } from '../../billing/invoices/read-invoice.ts';
import { invoiceSettingsOf, type StoredSettings } from '../../billing/invoices/settings.ts';
import { thenPause } from './long-documents.ts';
import { type Printable, printDocument } from './pages.tsx';
import { beside, boxed, fact, fixed, label, type Part, stack, words } from './parts.tsx';
import { partyBox, stateWithCode } from './party-parts.ts';
import { amountColumn, hsnSummary, itemsTable, quantityOf, rupees, saleTotals } from './sale-parts.ts';
import { table } from './table.tsx';
import { waysToPay } from './ways-to-pay.tsx';
import { portalParts } from './portal-parts.tsx';
import { portalStandings } from './portal-standing.ts';

const COPIES = ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier'];
const COMPOSITION_WORDING = 'Composition taxable person, not eligible to collect tax on supplies';

function parties(invoice: Invoice): Part {
  const { buyer, shipTo, orders, placeOfSupply, dueOn, taxMode, debitedInvoice } = invoice;
  const [first, last] = [orders[0], orders.at(-1)];
  const elsewhere = shipTo && (shipTo.address !== buyer.address || shipTo.stateCode !== buyer.stateCode);
  const details = stack(
    label('Details'),
    fact('Against invoice', debitedInvoice?.number),
    fact('Invoice date', !!debitedInvoice && formatDay(debitedInvoice.issuedOn, 'long')),
    fact('Place of supply', stateWithCode(placeOfSupply)),
    fact('Reverse charge', taxMode !== 'none' && 'No'),
    fact('Order', first === last && first?.number),
    fact('Supplied', first && last && first !== last && `${formatDay(first.day)} to ${formatDay(last.day)}`),
    fact('Due date', amountDue(invoice) > 0 && formatDay(dueOn, 'long')),
  );
  return beside(partyBox('Billed to', buyer), elsewhere && partyBox('Delivered to', shipTo), boxed(details));
}

function settlement(invoice: Invoice): Part | undefined {
  const { paid, credited } = invoice;
  if (paid + credited === 0) return undefined;
  return stack(
    fixed(6),
    fact('Credit notes', credited > 0 && formatAmount(-credited)),
    fact('Received', paid > 0 && formatAmount(-paid)),
    fact('Balance due', rupees(amountDue(invoice)), 'strong'),
  );
}

function remarks({ note, cancelledAt, cancelReason, debitedInvoice }: Invoice): Part {
  return stack(
    words(note && `${debitedInvoice ? 'Reason' : 'Note'}: ${note}`),
    words(cancelledAt && `Cancelled on ${formatDay(dayOf(cancelledAt), 'long')}: ${cancelReason}`, 'strong'),
  );
}

function daysTable(invoice: Invoice): Part {
  return table(
    dayByDay(invoice),
    [
      { head: 'Day', cell: ({ day }) => formatDay(day, 'weekday') },
      {
        head: 'Supplied',
        kind: 'wide',
        cell: ({ lines }) => lines.map((line) => `${line.description} × ${quantityOf(line)}`).join(', '),
        remark: ({ orderNumbers }) => orderNumbers.join(', '),
      },
      amountColumn(invoice.taxTotal > 0 ? 'With GST' : 'Amount', ({ amount }) => amount),
    ],
    'Day by day',
  );
}

async function invoicePrintable(
  scope: Scope,
  invoice: Invoice,
  settings: StoredSettings,
  standing: PortalStanding,
): Promise<Printable> {
  const forPeriod = invoice.orders.length > 1;
  const sale = forPeriod
    ? { ...invoice, lines: await thenPause(scope, () => mergeLines(invoice.lines)) }
    : invoice;
  return {
    title: invoiceTitle(invoice),
    number: invoice.number,
    day: invoice.issuedOn,
    seller: invoice.seller,
    copies: COPIES.slice(0, 1),
    mark: invoice.status === 'cancelled' && 'Cancelled',
    content: [
      invoice.seller.gstin && invoice.seller.composition && words(COMPOSITION_WORDING, 'strong'),
      parties(invoice),
      portalParts(standing),
      await thenPause(scope, () => itemsTable(sale)),
      saleTotals(sale, { below: settlement(invoice), remarks: remarks(invoice) }),
      hsnSummary(sale),
      waysToPay(invoice.seller, settings, { due: amountDue(invoice), note: invoice.number }),
      settings.terms && stack(label('Terms'), words(settings.terms, 'faint')),
      forPeriod && (await thenPause(scope, () => daysTable(invoice))),
    ],
  };
}

/** Many are read as quickly as one. */
export async function invoicePrintables(scope: Scope, ids: string[]): Promise<Printable[]> {
  const invoices = await getInvoices(scope, ids);
  const settings = await invoiceSettingsOf(scope);
  const standingOf = await portalStandings(scope, ids);
  const printables = [];
  for (const invoice of invoices)
    printables.push(await invoicePrintable(scope, invoice, settings, standingOf(invoice.id)));
  return printables;
}

export async function invoiceDocument(scope: Scope, id: string, allCopies = false): Promise<Download> {
  const printable = found(await invoicePrintables(scope, [id]));
  return printDocument(allCopies ? { ...printable, copies: COPIES } : printable);
}
