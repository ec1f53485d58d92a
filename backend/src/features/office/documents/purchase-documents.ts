// What goes to a supplier: a purchase order, and the debit note for goods sent back.
import type { Download } from '@pedhi/core/api/fields';
import { refuse } from '@pedhi/core/api/refusals';
import { formatAmount } from '@pedhi/core/rules/money';
import { toPacks } from '@pedhi/core/rules/packs';
import { stateTaxName } from '@pedhi/core/rules/states';
import type { Scope } from '../../../db/scope.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { readPurchaseOrder } from '../../buying/purchase-orders/purchase-orders.ts';
import { readNote } from '../../buying/supplier-notes/notes.ts';
import { requireSupplier } from '../../buying/suppliers/suppliers.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, present, stack, words } from './parts.tsx';
import { partyBox, signature } from './party-parts.ts';
import { amountColumn, quantityOf, serialColumn, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';

function casesOf({ qty, packSize }: { qty: number; packSize: number | null }): string {
  if (!packSize || qty < packSize) return '';
  const { cases, loose } = toPacks(qty, packSize);
  return loose > 0 ? `${cases} × ${packSize} + ${loose}` : `${cases} × ${packSize}`;
}

export async function purchaseOrderDocument(scope: Scope, id: string): Promise<Download> {
  const { number, date, supplierId, lines, note, cancelledAt } = await readPurchaseOrder(scope, id);
  const buyer = sellerOf(scope.business);
  return printDocument({
    title: 'Purchase Order',
    number,
    day: date,
    seller: buyer,
    mark: cancelledAt && 'Cancelled',
    content: [
      partyBox('Supplier', await requireSupplier(scope, supplierId)),
      table(lines, [
        serialColumn,
        { head: 'Item', kind: 'wide', cell: ({ description }) => description },
        { head: 'Cases', kind: 'figures', cell: casesOf },
        { head: 'Quantity', kind: 'figures', cell: quantityOf },
      ]),
      beside(stack(words(note)), signature(buyer)),
    ],
  });
}

export async function purchaseReturnDocument(scope: Scope, id: string): Promise<Download> {
  const note = await readNote(scope, id);
  if (!note.number) throw refuse.not_found();
  const buyer = sellerOf(scope.business);
  const amount = (name: string, paise: number): ReturnType<typeof fact> =>
    fact(name, paise !== 0 && formatAmount(paise));
  return printDocument({
    title: 'Debit Note',
    number: note.number,
    day: note.date,
    seller: buyer,
    mark: note.cancelledAt && 'Cancelled',
    content: [
      beside(
        partyBox('Goods returned to', await requireSupplier(scope, note.supplierId)),
        boxed(stack(fact('Against your bill', note.billNumber), fact('Reason', note.note))),
      ),
      table(note.lines, [
        serialColumn,
        {
          head: 'Item',
          kind: 'wide',
          cell: ({ description, batch }) =>
            present([description, batch && `Batch ${batch.number}`]).join(' · '),
        },
        { head: 'HSN', cell: ({ hsn }) => hsn },
        { head: 'Quantity', kind: 'figures', cell: quantityOf },
        { head: 'GST', kind: 'figures', cell: ({ gstRate }) => `${gstRate}%` },
        amountColumn('Value', ({ taxable }) => taxable),
      ]),
      stack(
        amount('Taxable value', note.subtotal),
        amount('CGST', note.cgst),
        amount(stateTaxName(buyer.stateCode), note.sgst),
        amount('IGST', note.igst),
        amount('Round-off', note.roundOff),
      ),
      totalPart('Total', note.total),
      beside(stack(words('Please issue your credit note for these goods.')), signature(buyer)),
    ],
  });
}
