// What a trade bill says of the packets on a line: their MRP, batches and cases.
import type { BilledBatch } from '@pedhi/core/api/billing/invoices';
import { formatDay } from '@pedhi/core/rules/calendar';
import { formatAmount } from '@pedhi/core/rules/money';
import { toPacks } from '@pedhi/core/rules/packs';
import { addQuantities, formatQuantity } from '@pedhi/core/rules/quantity';
import { present } from './parts.tsx';

export interface Packets {
  qty: number;
  mrp?: number | null;
  packSize?: number | null;
  batches?: BilledBatch[];
}

/** A line may hold old and new MRP stock. Goods with no MRP of their own batch go by the product's. */
export function mrpsOf({ qty, mrp, batches = [] }: Packets): string {
  const allBatched = addQuantities(...batches.map((batch) => batch.qty)) >= qty;
  const all = present([...batches.map((batch) => batch.mrp ?? mrp), !allBatched && mrp]);
  return [...new Set(all)].map(formatAmount).join(' / ');
}

export function batchesOf({ qty, mrp, batches = [] }: Packets): string {
  const mrpsDiffer = mrpsOf({ qty, mrp, batches }).includes('/');
  return batches
    .map((batch) =>
      present([
        `Batch ${batch.number}${batch.qty < qty ? ` × ${formatQuantity(batch.qty)}` : ''}`,
        batch.expiresOn && `expiry ${formatDay(batch.expiresOn, 'long')}`,
        mrpsDiffer && batch.mrp && `MRP ${formatAmount(batch.mrp)}`,
      ]).join(', '),
    )
    .join('; ');
}

/** "2 cases + 5", or nothing for less than a case. */
export function casesOf({ qty, packSize }: Packets): string {
  if (!packSize || qty < packSize) return '';
  const { cases, loose } = toPacks(qty, packSize);
  return `${formatQuantity(cases)} ${cases === 1 ? 'case' : 'cases'}${loose > 0 ? ` + ${formatQuantity(loose)}` : ''}`;
}
