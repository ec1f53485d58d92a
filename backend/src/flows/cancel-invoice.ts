// Cancelling an invoice turns its payments into an advance and lets its orders be invoiced again.
import type { Scope } from '../db/scope.ts';
import { lockLiveInvoice, markCancelled } from '../features/invoices/invoices.ts';
import { setOrderInvoice } from '../features/orders/orders.ts';
import { releaseAllocations } from '../features/payments/allocations.ts';

export async function cancelInvoice(scope: Scope, id: string, reason: string): Promise<void> {
  const invoice = await lockLiveInvoice(scope, id);
  await releaseAllocations(scope, id, 0);
  await markCancelled(scope, invoice, reason);
  await setOrderInvoice(
    scope,
    invoice.orders.map((order) => order.id),
    null,
  );
}
