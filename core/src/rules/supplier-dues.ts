// What is left to pay a supplier, bill by bill.
import { sumBy } from './exact.ts';

interface Account<Bill> {
  /** Negative is an advance. */
  openingDues: number;
  /** Oldest first. `named` is what payments, returns and credit notes have been set against that very bill. */
  bills: readonly Bill[];
  /** All payments, returns and credit notes, named or not, less money that the supplier handed back. */
  credited: number;
}

/** What names no bill, or is more than its bill, goes to the opening dues and then to the oldest bills. */
export function settleDues<Bill extends { total: number; named: number }>({
  openingDues,
  bills,
  credited,
}: Account<Bill>): { balance: number; openingLeft: number; bills: (Bill & { left: number })[] } {
  const spare = credited - sumBy(bills, ({ total, named }) => Math.min(total, named)) - openingDues;
  let onAccount = Math.max(spare, 0);
  return {
    balance: openingDues + sumBy(bills, ({ total }) => total) - credited,
    openingLeft: Math.max(-spare, 0),
    bills: bills.map((bill) => {
      const unnamed = Math.max(bill.total - bill.named, 0);
      const met = Math.min(unnamed, onAccount);
      onAccount -= met;
      return { ...bill, left: unnamed - met };
    }),
  };
}
