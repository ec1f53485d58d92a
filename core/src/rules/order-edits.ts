// When an order can be edited, and what an edit starts from.
import { type Day, dayOf, type Moment } from './calendar.ts';
import type { OrderSource, OrderStatus } from './order-states.ts';

/** A shopper has agreed to their total, and an exchange replaces just what came back. */
export function isEditable(order: {
  status: OrderStatus;
  source: OrderSource;
  invoiceId: string | null;
  replacesOrderId: string | null;
}): boolean {
  const { status, source, invoiceId, replacesOrderId } = order;
  if (replacesOrderId) return false;
  return (
    status === 'draft' ||
    ((status === 'confirmed' || status === 'scheduled') && !invoiceId && source !== 'store')
  );
}

/** An edited order is priced by the schemes of its own day, so that one which has ended since still applies. */
export function schemeDayOf({ standingDay, createdAt }: { standingDay: Day | null; createdAt: Moment }): Day {
  return standingDay ?? dayOf(createdAt);
}

interface SavedLine {
  discount: number;
  schemeDiscount: number;
  discountPercent: number | null;
}

/** The lines as they were asked for, with only the manager's own discount. */
export function wantedLinesOf<Line extends SavedLine>({ lines }: { lines: readonly Line[] }): Line[] {
  return lines.map((line) => ({
    ...line,
    discount: line.discountPercent ? 0 : line.discount - line.schemeDiscount,
  }));
}
