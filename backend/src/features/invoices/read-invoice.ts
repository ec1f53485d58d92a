// Reads one invoice with its lines.
import type { Invoice } from '@pedhi/core/api/invoices';
import { eq, getTableColumns } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { invoiceLines, invoices } from '../../db/schema/invoices.ts';
import { orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';

export interface StoredInvoice extends Invoice {
  lines: (Invoice['lines'][number] & { orderPosition: number | null })[];
}

const findInvoice = prepared<{ id: string }>()((db, { id }) =>
  db
    .select({ ...getTableColumns(invoices), orderStatus: orders.status })
    .from(invoices)
    .leftJoin(orders, eq(orders.id, invoices.orderId))
    .where(eq(invoices.id, id)),
);

const findLines = prepared<{ id: string }>()((db, { id }) =>
  db.select().from(invoiceLines).where(eq(invoiceLines.invoiceId, id)).orderBy(invoiceLines.position),
);

export async function getInvoice({ db }: Scope, id: string): Promise<StoredInvoice> {
  return { ...found(await findInvoice(db, { id })), lines: await findLines(db, { id }) };
}
