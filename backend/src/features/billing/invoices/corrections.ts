// Correcting a cancelled invoice: what its replacement starts from, and that it has only one.
import { refuseDebitNote } from '@pedhi/core/api/billing/debit-notes';
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import type { Correction, DocumentLine } from '@pedhi/core/api/billing/invoices';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import type { Scope } from '../../../db/scope.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import type { Draft } from './drafts.ts';
import { getInvoice, type StoredInvoice } from './read-invoice.ts';

export async function requireCorrectable(scope: Scope, id: string): Promise<StoredInvoice> {
  const invoice = await getInvoice(scope, id);
  const { number, status, reissuedAs } = invoice;
  if (invoice.debitedInvoiceId) throw refuseDebitNote.is_a_debit_note({ number });
  if (status !== 'cancelled') throw refuseInvoice.invoice_stands({ number });
  if (reissuedAs) throw refuseInvoice.already_reissued({ number, reissuedAs: reissuedAs.number });
  return invoice;
}

/**
 * A line that is billed again as it was keeps what schemes gave it, which can then still be claimed. Free goods keep it only
 * beside all the goods that earned them.
 */
export function withSchemesOf(cancelled: StoredInvoice, lines: Draft['lines']): Draft['lines'] {
  const termsOf = ({ productId, qty, unitPrice, discount }: DocumentLine): string =>
    [productId, qty, unitPrice, discount].join();
  const paid = quantityByProduct(
    lines.flatMap(({ productId, qty, unitPrice }) => (productId && unitPrice > 0 ? { productId, qty } : [])),
  );
  const left = cancelled.lines.filter(
    ({ earnedBy }) => !earnedBy || (paid.get(earnedBy.productId) ?? 0) >= earnedBy.qty,
  );
  return lines.map((line) => {
    const index = line.orderId ? -1 : left.findIndex((old) => termsOf(old) === termsOf(line));
    const [same] = index < 0 ? [] : left.splice(index, 1);
    return same ? { ...line, earnedBy: same.earnedBy, schemeDiscount: same.schemeDiscount } : line;
  });
}

/** What was chosen or typed is kept. What was copied from a customer or a product is taken from them afresh. */
export async function correctionOf(scope: Scope, id: string): Promise<Correction> {
  const invoice = await requireCorrectable(scope, id);
  const { placeOfSupply, shipTo, buyer, dueOn, orders } = invoice;
  const typed = orders.length === 0 ? invoice.lines : [];
  const catalogue = await readProducts(
    scope,
    typed.flatMap(({ productId }) => productId ?? []),
  );
  return {
    ...invoice,
    placeOfSupply: placeOfSupply === (shipTo ?? buyer).stateCode ? undefined : placeOfSupply,
    dueOn: dueOn < scope.today ? undefined : dueOn,
    lines: typed.map((line) => {
      const product = catalogue.get(line.productId ?? '');
      if (!product) return line;
      const { name, hsn, gstRate, untaxedKind, price, priceIncludesTax } = product;
      const listPrice = { unitPrice: price, priceIncludesTax };
      return { ...line, description: name, hsn, gstRate, untaxedKind, listPrice };
    }),
  };
}
