// Issuing an invoice ties its orders to it and spends what the customer has already paid.
import type { BlankInvoice, InvoiceTerms } from '@pedhi/core/api/invoices';
import type { Scope } from '../db/scope.ts';
import { lockCustomer } from '../features/balances/balances.ts';
import { rememberItems } from '../features/invoices/billed-items.ts';
import { draftBlank, draftForOrders } from '../features/invoices/drafts.ts';
import { issueDraft } from '../features/invoices/invoices.ts';
import { lockOrders, setOrderInvoice } from '../features/orders/orders.ts';
import { applyCredit } from '../features/payments/advances.ts';

interface Issued {
  id: string;
  number: string;
}

export async function issueBlankInvoice(scope: Scope, typed: BlankInvoice): Promise<Issued> {
  const draft = await draftBlank(scope, await lockCustomer(scope, typed.customerId), typed);
  const invoice = await issueDraft(scope, draft, typed);
  await applyCredit(scope, invoice, []);
  await rememberItems(
    scope,
    draft.lines.filter(({ productId }) => !productId),
  );
  return invoice;
}

/** One invoice for one customer's orders. */
export async function invoiceOrders(
  scope: Scope,
  orderIds: string[],
  terms: InvoiceTerms = {},
): Promise<Issued> {
  const draft = await draftForOrders(scope, await lockOrders(scope, orderIds), terms.placeOfSupply);
  const invoice = await issueDraft(scope, draft, terms);
  await setOrderInvoice(scope, orderIds, invoice.id);
  await applyCredit(scope, invoice, orderIds);
  return invoice;
}
