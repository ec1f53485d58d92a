// Issuing an invoice ties its orders to it and spends what the customer has already paid.
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { CustomerPeriod, Period } from '@pedhi/core/api/billing/invoice-runs';
import type { BlankInvoice, InvoiceTerms } from '@pedhi/core/api/billing/invoices';
import { Refusal } from '@pedhi/core/api/refusals';
import { type Scope, withSavepoint } from '../db/scope.ts';
import { lockCustomer, lockCustomers } from '../features/catalogue/balances/balances.ts';
import { rememberItems } from '../features/billing/invoices/billed-items.ts';
import { lockStock } from '../features/catalogue/stock/book.ts';
import { ofInvoice } from '../features/catalogue/stock/holds.ts';
import { sell } from '../features/catalogue/stock/sales.ts';
import { readProducts } from '../features/catalogue/stock/stock.ts';
import { pickTypedGoods, requireWithinMrp } from '../features/billing/invoices/billed-stock.ts';
import { type Draft, draftBlank } from '../features/billing/invoices/drafts.ts';
import { requirePeriodOver } from '../features/billing/invoices/earlier-days.ts';
import { issueDraft } from '../features/billing/invoices/invoices.ts';
import type { Issued } from '../features/billing/invoices/numbers.ts';
import { draftForOrders, draftFromFacts, readOrderFacts } from '../features/billing/invoices/order-drafts.ts';
import { draftForPeriod } from '../features/billing/invoices/periods.ts';
import { invoiceSettingsOf } from '../features/billing/invoices/settings.ts';
import { lockOrders, setOrderInvoice } from '../features/selling/orders/orders.ts';
import { applyCredit } from '../features/billing/payments/advances.ts';

function keepRefusal(fault: unknown): Refusal {
  if (fault instanceof Refusal) return fault;
  throw fault;
}

export async function issueBlankInvoice(scope: Scope, typed: BlankInvoice): Promise<Issued> {
  const priced = await draftBlank(scope, await lockCustomer(scope, typed.customerId), typed);
  const productIds = typed.lines.flatMap(({ productId }) => productId ?? []);
  const book = typed.fromStock ? await lockStock(scope, productIds) : undefined;
  const { draft, lots } = book ? await pickTypedGoods(book, priced, typed) : { draft: priced, lots: [] };
  if (productIds.length > 0)
    requireWithinMrp(draft.lines, book?.products ?? (await readProducts(scope, productIds)));
  const invoice = await issueDraft(scope, draft, typed);
  if (book) await sell(book, { ...ofInvoice(invoice), day: invoice.issuedOn }, lots);
  await applyCredit(scope, invoice, []);
  await rememberItems(
    scope,
    draft.lines.filter(({ productId }) => !productId),
  );
  return invoice;
}

async function issueForOrders(scope: Scope, draft: Draft, terms: InvoiceTerms = {}): Promise<Issued> {
  const orderIds = draft.orders.map(({ id }) => id);
  const invoice = await issueDraft(scope, draft, terms);
  await setOrderInvoice(scope, orderIds, invoice.id);
  await applyCredit(scope, invoice, orderIds);
  return invoice;
}

/** One invoice for one customer's orders. */
export async function invoiceOrders(
  scope: Scope,
  orderIds: string[],
  terms: InvoiceTerms = {},
): Promise<Issued> {
  const draft = await draftForOrders(scope, await lockOrders(scope, orderIds), terms.placeOfSupply);
  return issueForOrders(scope, draft, terms);
}

/** Orders change only under their customer's lock, so holding that keeps each from being billed twice. */
export async function invoicePeriod(scope: Scope, period: CustomerPeriod & InvoiceTerms): Promise<Issued> {
  requirePeriodOver(scope, period);
  await lockCustomer(scope, period.customerId);
  return issueForOrders(scope, await draftForPeriod(scope, period), period);
}

/** Drafting writes nothing, so a record whose draft is refused is named and the rest go on. */
async function issueEach<Each extends { id: string; name: string }>(
  scope: Scope,
  records: Each[],
  draftFor: (record: Each) => Draft | Promise<Draft>,
  terms?: InvoiceTerms,
): Promise<BulkResult> {
  const result: BulkResult = { done: [], refused: [] };
  for (const record of records) {
    const { id, name } = record;
    const draft = await Promise.resolve(record).then(draftFor).catch(keepRefusal);
    if (draft instanceof Refusal) {
      result.refused.push({ id, name, message: draft.reason[scope.language] });
    } else {
      await issueForOrders(scope, draft, terms);
      result.done.push(id);
    }
  }
  return result;
}

/** An invoice for each order, numbered in the order in which they were placed. */
export async function invoiceEachOrder(scope: Scope, orderIds: string[]): Promise<BulkResult> {
  const locked = await lockOrders(scope, orderIds);
  const named = locked.map((order) => ({ ...order, name: order.number })).sort((a, b) => a.seq - b.seq);
  const facts = await readOrderFacts(scope, locked);
  return issueEach(scope, named, (order) => draftFromFacts(scope, facts, [order]));
}

export async function invoiceEachCustomer(
  scope: Scope,
  customerIds: string[],
  { issuedOn, ...period }: Period & Pick<InvoiceTerms, 'issuedOn'>,
): Promise<BulkResult> {
  requirePeriodOver(scope, { ...period, issuedOn });
  const locked = await lockCustomers(scope, customerIds);
  locked.sort((a, b) => a.name.localeCompare(b.name));
  return issueEach(scope, locked, ({ id }) => draftForPeriod(scope, { ...period, customerId: id }), {
    issuedOn,
  });
}

/** An order that cannot be invoiced stays on the accountant's list. */
export async function invoiceIfPossible(scope: Scope, orderIds: string[]): Promise<void> {
  await withSavepoint(scope, () => invoiceEachOrder(scope, orderIds)).catch(keepRefusal);
}

/** Call when goods leave. */
export async function invoiceIfAutomatic(scope: Scope, orderIds: string[]): Promise<void> {
  if (orderIds.length > 0 && (await invoiceSettingsOf(scope)).invoiceOnDispatch)
    await invoiceIfPossible(scope, orderIds);
}
