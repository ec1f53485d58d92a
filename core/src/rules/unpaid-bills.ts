// A customer's dues bill by bill, and where money goes among them. The phone and the server both ask this.
import { matchUp } from './allocation.ts';
import type { Day } from './calendar.ts';
import type { Wording } from './language.ts';

/** In the order in which money that names no bill meets them. `undated` is opening dues that are on no bill. */
export const BILL_KINDS = ['undated', 'opening', 'refund', 'charge', 'invoice'] as const;
export type BillKind = (typeof BILL_KINDS)[number];

export const BILL_NAMES = {
  undated: { en: 'Opening dues', hi: 'पुराना बकाया' },
  opening: { en: 'Opening bill', hi: 'पुराना बिल' },
  refund: { en: 'Refund to recover', hi: 'रिफ़ंड की वसूली' },
  charge: { en: 'Bounce charge', hi: 'चेक बाउंस का शुल्क' },
  invoice: { en: 'Invoice', hi: 'इनवॉइस' },
} satisfies Record<BillKind, Wording>;

export interface UnpaidBill {
  id: string;
  kind: BillKind;
  number: string | null;
  date: Day | null;
  dueOn: Day | null;
  total: number;
  /** What is still to pay. */
  amount: number;
}

/** The chosen bills and then the others, each in their own order. */
export function chosenFirst<Bill extends { id: string }>(
  bills: readonly Bill[],
  chosenIds: readonly string[],
): Bill[] {
  const chosen = new Set(chosenIds);
  return [...bills.filter(({ id }) => chosen.has(id)), ...bills.filter(({ id }) => !chosen.has(id))];
}

/** The bills that are left once `amount` has gone to the chosen ones, and the rest of it to the oldest. */
export function billsAfter(
  bills: readonly UnpaidBill[],
  amount: number,
  chosenIds: readonly string[],
): UnpaidBill[] {
  const paid = new Map(matchUp([{ amount }], chosenFirst(bills, chosenIds)).map((to) => [to.id, to.amount]));
  return bills
    .map((bill) => ({ ...bill, amount: bill.amount - (paid.get(bill.id) ?? 0) }))
    .filter((bill) => bill.amount > 0);
}
