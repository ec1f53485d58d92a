// Input credit in GSTR-3B: what a month gives and takes back, table 4, and what one return hands to the next.
import { addDays, type Day } from './calendar.ts';
import { scale, sumBy } from './exact.ts';
import { addedUp, atLeastNil, type ByHead, byHead, less, NO_TAX, type SetOff, setOff } from './set-off.ts';

export const CREDIT_PARTS = [
  /** On bills and expenses whose credit can be had. */
  'goods',
  'expenses',
  /** Purchase returns and suppliers' credit notes. */
  'notes',
  'blocked',
  'writtenOff',
  'exemptShare',
  /** Held back on bills unpaid for 180 days, and taken again as they are paid. */
  'unpaid',
  'reclaimed',
] as const;
export type CreditParts = Record<(typeof CREDIT_PARTS)[number], ByHead>;

/** Table 5: what was bought with no GST on it. */
export const UNTAXED_PURCHASES = ['exemptInter', 'exemptIntra', 'nonGstInter', 'nonGstIntra'] as const;
export type UntaxedPurchases = Record<(typeof UNTAXED_PURCHASES)[number], number>;

export interface PeriodCredit {
  parts: CreditParts;
  untaxed: UntaxedPurchases;
  /** Taxed products that were written off and have no purchase bill, so that their credit is not known. */
  writtenOffUnbilled: number;
}

export function creditOver(months: readonly PeriodCredit[]): PeriodCredit {
  return {
    parts: Object.fromEntries(
      CREDIT_PARTS.map((part) => [part, addedUp(months.map(({ parts }) => parts[part]))]),
    ) as CreditParts,
    untaxed: Object.fromEntries(
      UNTAXED_PURCHASES.map((kind) => [kind, sumBy(months, ({ untaxed }) => untaxed[kind])]),
    ) as UntaxedPurchases,
    writtenOffUnbilled: sumBy(months, (month) => month.writtenOffUnbilled),
  };
}

export type Table4 = Record<'available' | 'reversedForGood' | 'reversedForNow' | 'net' | 'reclaimed', ByHead>;

/** Rows A(5), B(1), B(2), C and D(1). The form has blocked credit taken and then reversed. */
export function table4(parts: CreditParts): Table4 {
  const { goods, expenses, notes, blocked, writtenOff, exemptShare, unpaid, reclaimed } = parts;
  const available = less(addedUp([goods, expenses, blocked, reclaimed]), notes);
  const reversedForGood = addedUp([blocked, writtenOff, exemptShare]);
  const net = less(available, addedUp([reversedForGood, unpaid]));
  return { available, reversedForGood, reversedForNow: unpaid, net, reclaimed };
}

export const shareOf = (tax: ByHead, part: number, whole: number): ByHead =>
  part <= 0 || whole <= 0 ? NO_TAX : byHead((head) => scale(tax[head], part, whole));

/** Rule 42. Expenses serve taxed and untaxed sales alike, while goods bought with GST are sold with it. */
export function exemptShare(expenses: ByHead, sales: { untaxed: number; all: number }): ByHead {
  const taxed = Math.max(sales.all - sales.untaxed, 0);
  return shareOf(expenses, sales.untaxed, sales.untaxed + taxed);
}

/** Rule 37: on `day`, bills dated before this have gone unpaid for over 180 days. */
export const overdueBefore = (day: Day): Day => addDays(day, -180);

/** The credit held back at a month's end, by the id of its bill. */
export type HeldBack = Record<string, ByHead>;

export function heldBackChange(before: HeldBack, after: HeldBack): Pick<CreditParts, 'unpaid' | 'reclaimed'> {
  const rise = (from: HeldBack, to: HeldBack): ByHead =>
    addedUp(Object.entries(to).map(([bill, held]) => atLeastNil(less(held, from[bill] ?? NO_TAX))));
  return { unpaid: rise(before, after), reclaimed: rise(after, before) };
}

/** What one month's GSTR-3B carries forward to the next. */
export interface Carried {
  credit: ByHead;
  /** Tax on sales that credit notes took below nil. It lowers later tax of the same head only. */
  overpaid: ByHead;
}

export const NOTHING_CARRIED: Carried = { credit: NO_TAX, overpaid: NO_TAX };

/** Credit that is reversed beyond what there is becomes tax to pay. */
export function settlePeriod(
  broughtForward: Carried,
  onSales: ByHead,
  netCredit: ByHead,
): SetOff & { due: ByHead; carried: Carried } {
  const credit = addedUp([broughtForward.credit, netCredit]);
  const owed = less(addedUp([onSales, atLeastNil(less(NO_TAX, credit))]), broughtForward.overpaid);
  const due = atLeastNil(owed);
  const paid = setOff(due, atLeastNil(credit));
  return { ...paid, due, carried: { credit: paid.creditLeft, overpaid: less(due, owed) } };
}

/** Kept with a month when it is marked as filed, so that nothing entered later can move its figures. */
export interface FiledCredit {
  credit: PeriodCredit;
  heldBack: HeldBack;
  /** Into the month, and into its quarter for a business that files by the quarter. */
  broughtForward: Record<'month' | 'quarter', Carried>;
}
