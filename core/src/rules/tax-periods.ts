// The month or quarter that a GST return covers, and how long a credit note can lower tax.
import { addMonths, type Day, daysOfMonth, type Month, monthOf } from './calendar.ts';

/** A period has a month or a quarter. A quarter is named by its last month. */
export type PeriodName = Partial<Record<'month' | 'quarter', Month>>;

export interface TaxPeriod {
  months: Month[];
  lastMonth: Month;
  first: Day;
  last: Day;
  /** For the name of a file. */
  label: string;
}

export function quarterOf(month: Month): Month {
  return addMonths(month, (12 - Number(month.slice(5))) % 3);
}

export function taxPeriod({ month, quarter }: PeriodName): TaxPeriod {
  const lastMonth = quarter ?? month;
  if (!lastMonth) throw new Error('A tax period needs a month or a quarter.');
  const firstMonth = quarter ? addMonths(quarter, -2) : lastMonth;
  return {
    months: quarter ? [firstMonth, addMonths(quarter, -1), quarter] : [lastMonth],
    lastMonth,
    first: `${firstMonth}-01`,
    last: daysOfMonth(lastMonth).last,
    label: quarter ? `${firstMonth}-to-${quarter}` : lastMonth,
  };
}

/** Any range of days, for a report that counts tax as the returns do. */
export function periodOfDays({ from, to }: { from: Day; to: Day }): TaxPeriod {
  const lastMonth = monthOf(to);
  const months: Month[] = [];
  for (let month = monthOf(from); month <= lastMonth; month = addMonths(month, 1)) months.push(month);
  return { months, lastMonth, first: from, last: to, label: `${from}-to-${to}` };
}

export function periodAsked({ from, to, ...name }: PeriodName & { from?: Day; to?: Day }): TaxPeriod {
  return from && to ? periodOfDays({ from, to }) : taxPeriod(name);
}

/** The portal's MMYYYY. */
export function portalPeriod({ lastMonth }: TaxPeriod): string {
  return lastMonth.split('-').reverse().join('');
}

/**
 * A credit note lowers tax only until the 30 November after its invoice's financial year (CGST Act, section 34).
 * That year is the law's, April to March, whatever year the business numbers its invoices by.
 */
export function oldestSaleCreditableIn(month: Month): Day {
  const year = Number(month.slice(0, 4));
  return `${month.endsWith('-12') ? year : year - 1}-04-01`;
}

export function isTooLateForTax(note: { issuedOn: Day; invoiceIssuedOn: Day }): boolean {
  return note.invoiceIssuedOn < oldestSaleCreditableIn(note.issuedOn.slice(0, 7));
}

/** Input credit on a supplier's bill has the same last month (section 16). */
export function isTooLateForCredit(bill: { date: Day; claimMonth: Month }): boolean {
  return bill.date < oldestSaleCreditableIn(bill.claimMonth);
}
