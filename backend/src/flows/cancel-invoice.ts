// Cancelling an invoice voids its card links, turns its payments into an advance and frees its orders or goods.
import { refuseDebitNote } from '@pedhi/core/api/billing/debit-notes';
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import { refusePortalFile } from '@pedhi/core/api/office/portal-files';
import { monthOf } from '@pedhi/core/rules/calendar';
import { irnCancellableUntil } from '@pedhi/core/rules/e-invoice';
import { eq } from 'drizzle-orm';
import { eInvoices } from '../db/schema/portal-records.ts';
import type { Scope } from '../db/scope.ts';
import { voidCardLinks, voidExcessLinks } from '../features/billing/payments/void-links.ts';
import { lockStock } from '../features/catalogue/stock/book.ts';
import { ofInvoice } from '../features/catalogue/stock/holds.ts';
import { takeBack } from '../features/catalogue/stock/sales.ts';
import { holdMonthsOpen } from '../features/billing/invoices/filed-months.ts';
import { lockLiveInvoice, markCancelled } from '../features/billing/invoices/invoices.ts';
import { countOddPaisa } from '../features/billing/invoices/odd-paisa.ts';
import { setOrderInvoice } from '../features/selling/orders/orders.ts';
import { releaseAllocations } from '../features/billing/payments/allocations.ts';
import { carryTaxToOrders } from './retax-orders.ts';

export async function cancelInvoice(scope: Scope, id: string, reason: string): Promise<void> {
  await holdMonthsOpen(scope);
  const invoice = await lockLiveInvoice(scope, id);
  if (invoice.creditNotes.length > 0) throw refuseInvoice.invoice_has_credit_note();
  if (invoice.filed) throw refuseInvoice.month_filed();
  const [debitNote] = invoice.debitNotes;
  if (debitNote) throw refuseDebitNote.invoice_has_debit_note({ number: debitNote.number });
  const [signed] = await scope.db.select().from(eInvoices).where(eq(eInvoices.documentId, id));
  if (signed && scope.now > irnCancellableUntil(signed.ackAt)) throw refusePortalFile.irn_too_old();
  if (invoice.fromStock) {
    const productIds = invoice.lines.flatMap(({ productId }) => productId ?? []);
    await takeBack(await lockStock(scope, productIds), { ...ofInvoice(invoice), reason }, 'all');
  }
  await voidCardLinks(scope, { invoiceId: id });
  await releaseAllocations(scope, id, 0);
  await markCancelled(scope, invoice, reason);
  await setOrderInvoice(
    scope,
    invoice.orders.map((order) => order.id),
    null,
  );
  if (invoice.orders.length > 0) await carryTaxToOrders(scope);
  await voidExcessLinks(scope, [invoice.customerId]);
  // Cancelling an earlier month's invoice leaves the count of odd paise alone, so that this month's CGST and SGST stay
  // level.
  if (monthOf(invoice.issuedOn) === monthOf(scope.today)) await countOddPaisa(scope, 'cancellation', invoice);
}
