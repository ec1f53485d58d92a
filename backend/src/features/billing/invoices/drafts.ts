// Works out what a blank invoice will say. Nothing is written here.
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import type { Bill, BlankInvoice, Invoice } from '@pedhi/core/api/billing/invoices';
import { refuse } from '@pedhi/core/api/refusals';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { chargesGst, priceSale, taxModeFor } from '@pedhi/core/rules/pricing';
import type { Scope } from '../../../db/scope.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { type ProductRow, readProducts } from '../../catalogue/stock/stock.ts';
import { requireGstRate } from '../../team/businesses/businesses.ts';
import { partyOf } from './parties.ts';

export interface Draft extends Bill {
  lines: (Bill['lines'][number] & { orderPosition: number | null })[];
  fromStock?: boolean;
  /** A debit note names its invoice, and keeps that invoice's seller. */
  debitedInvoiceId?: string;
  seller?: Invoice['seller'];
}

async function namedProducts(
  scope: Scope,
  productIds: string[],
): Promise<ReadonlyMap<string | null, ProductRow>> {
  if (productIds.length === 0) return new Map();
  const named = await readProducts(scope, productIds);
  if (named.size < new Set(productIds).size) throw refuse.not_found();
  return named;
}

export async function draftBlank(scope: Scope, customer: CustomerRow, typed: BlankInvoice): Promise<Draft> {
  const { business } = scope;
  const { placeOfSupply = customer.stateCode, billDiscount = 0, shipping = 0 } = typed;
  const named = await namedProducts(
    scope,
    typed.lines.flatMap(({ productId }) => productId ?? []),
  );
  const lines = typed.lines.map(({ productId = null, hsn, untaxedKind, ...line }) => {
    if (business.gstin && !hsn) throw refuseInvoice.hsn_needed({ description: line.description });
    if (chargesGst(business)) requireGstRate(business, line.gstRate);
    if (line.qty * line.unitPrice > MAX_PAISE) throw refuse.total_too_large();
    const product = named.get(productId);
    const inItsUnit = product?.unit === line.unit ? product : undefined;
    return {
      ...line,
      productId,
      hsn: hsn ?? '',
      untaxedKind: untaxedKind ?? product?.untaxedKind ?? 'exempt',
      orderId: null,
      orderPosition: null,
      mrp: inItsUnit?.mrp ?? null,
      packSize: inItsUnit?.packSize ?? null,
      batches: [],
    };
  });
  const terms = { taxMode: taxModeFor(business, placeOfSupply), billDiscount, shipping };
  const { overDiscounted, ...priced } = priceSale({ ...terms, lines });
  if (overDiscounted) throw refuse.discount_too_large();
  const buyer = partyOf(customer);
  return { ...terms, ...priced, customerId: customer.id, buyer, placeOfSupply, shipTo: null, orders: [] };
}
