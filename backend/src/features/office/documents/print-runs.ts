// Many bills or packing slips in one file, each starting on a new page.
import { setImmediate } from 'node:timers/promises';
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Download } from '@pedhi/core/api/fields';
import { MAX_LINES_AT_ONCE, type printRunApi, refusePrinting } from '@pedhi/core/api/office/printing';
import { refuse } from '@pedhi/core/api/refusals';
import { and, eq, inArray, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { inBatches } from '../../../batches.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { loadedOrderIds } from '../../field/deliveries/reads.ts';
import { invoicePrintables } from './invoice-document.tsx';
import { packingSlipPrintable } from './order-documents.ts';
import { joinDocuments, type Printable, renderDocument } from './pages.tsx';

const DOCUMENTS_AT_ONCE = 30;

interface Run {
  name: string;
  ids: string[];
  /** The column by which a document's lines name it. */
  lineParent: PgColumn;
  printables: (ids: string[]) => Promise<Printable[]>;
}

async function printRun(scope: MemberScope, { name, ids, lineParent, printables }: Run): Promise<Download> {
  if (ids.length === 0) throw refusePrinting.nothing_to_print();
  const lineCount = await scope.db.$count(lineParent.table, inArray(lineParent, ids));
  if (ids.length > MAX_AT_ONCE || lineCount > MAX_LINES_AT_ONCE) throw refusePrinting.too_much_to_print();
  const bodies: string[] = [];
  for await (const batch of inBatches(ids, DOCUMENTS_AT_ONCE)) {
    for (const printable of await printables(batch)) {
      bodies.push(renderDocument(printable));
      await setImmediate();
    }
    scope.heavy?.report(bodies.length / ids.length);
  }
  return joinDocuments(`${name} ${scope.today}`, bodies);
}

async function requireOrders({ db }: MemberScope, ids: string[]): Promise<void> {
  if ((await db.$count(orders, inArray(orders.id, ids))) < ids.length) throw refuse.not_found();
}

/** By day, then van by van, then stop by stop. Null, and so last, for an invoice with no delivery. */
const placeOnVan = sql`(select row(scheduled_for, assigned_to, deliveries.seq) from ${deliveries}
  join ${orders} on orders.id = deliveries.order_id
  where orders.invoice_id = invoices.id and withdrawn_at is null order by deliveries.seq desc limit 1)`;

export async function invoiceRun(
  scope: MemberScope,
  {
    ids: ticked,
    orderIds,
    issuedOn,
    assignedTo,
    loadedOn = assignedTo && scope.today,
  }: CheckedInputOf<typeof printRunApi.printInvoices>,
): Promise<Download> {
  if (orderIds) await requireOrders(scope, orderIds);
  if (ticked && (await scope.db.$count(invoices, inArray(invoices.id, ticked))) < ticked.length)
    throw refuse.not_found();
  const billing = (which: SQL): SQL =>
    sql`invoices.id = any(array(select invoice_id from ${orders} where ${which}))`;
  const chosen = await scope.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(
      and(
        ne(invoices.status, 'cancelled'),
        ticked && inArray(invoices.id, ticked),
        orderIds && billing(inArray(orders.id, orderIds)),
        issuedOn ? eq(invoices.issuedOn, issuedOn) : undefined,
        loadedOn
          ? billing(sql`orders.id = any(${loadedOrderIds(scope, { date: loadedOn, assignedTo })})`)
          : undefined,
      ),
    )
    .orderBy(placeOnVan, invoices.seq)
    .limit(MAX_AT_ONCE + 1);
  const ids = chosen.map(({ id }) => id);
  return printRun(scope, {
    name: 'Invoices',
    ids,
    lineParent: invoiceLines.invoiceId,
    printables: (batch) => invoicePrintables(scope, batch),
  });
}

/** In the order that they are asked for. */
export async function packingSlipRun(scope: MemberScope, orderIds: string[]): Promise<Download> {
  await requireOrders(scope, orderIds);
  const live = await scope.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(inArray(orders.id, orderIds), notInArray(orders.status, ['draft', 'cancelled'])));
  const ids = orderIds.filter((id) => live.some((order) => order.id === id));
  return printRun(scope, {
    name: 'Packing slips',
    ids,
    lineParent: orderLines.orderId,
    async printables(batch) {
      const slips = [];
      for (const id of batch) slips.push(await packingSlipPrintable(scope, id));
      return slips;
    },
  });
}
