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

interface SentLine {
  productId: string;
  discount?: number;
  schemeDiscount?: number;
  noScheme?: boolean;
}

interface SavedLine {
  discount: number;
  schemeDiscount: number;
  discountPercent: number | null;
}

/**
 * Takes the schemes' part off lines that are sent back as they were read, so that it does not count twice. A caller that
 * knows nothing of schemes does not say what that part is, and sends just the discount that a line of `read` has.
 */
export function withoutSchemesPart<Line extends SentLine>(
  lines: readonly Line[],
  read: readonly (SavedLine & { productId: string })[] = [],
): Line[] {
  return lines.map((line) => {
    const { productId, discount = 0, noScheme } = line;
    const same = read.find((each) => each.productId === productId && each.discount === discount);
    const part = line.schemeDiscount ?? (noScheme === undefined ? same?.schemeDiscount : 0);
    return part ? { ...line, discount: Math.max(discount - part, 0) } : line;
  });
}

/** The lines as they were asked for, with only the manager's own discount. */
export function wantedLinesOf<Line extends SavedLine>({ lines }: { lines: readonly Line[] }): Line[] {
  return lines.map((line) => ({
    ...line,
    discount: line.discountPercent ? 0 : line.discount - line.schemeDiscount,
    schemeDiscount: 0,
  }));
}
