// Each document's double entry. A debit is positive and a credit negative, so a document's entries add up to zero.
import { sumBy } from './exact.ts';
import type { ExpenseCategory } from './expenses.ts';
import { CASH_BOX, MAIN_BANK } from './money-accounts.ts';
import type { TaxAmounts } from './pricing.ts';

const HEADS = ['cgst', 'sgst', 'igst'] as const;
type Head = (typeof HEADS)[number];
type Taxes = Record<Head, number>;

export type FixedAccount =
  | `${'output' | 'input'}_${Head}`
  | 'round_off'
  | 'discounts_given'
  | 'discounts_received'
  | 'purchase_returns'
  | 'bounce_charges'
  | 'deposits'
  | 'outside';

/** A party or a money account goes by its id, and sales and purchases by their GST rate. */
export type Account =
  | FixedAccount
  | `${'customer' | 'supplier' | 'money'}:${string}`
  | `${'sales' | 'purchases'}:${number}`
  | `expense:${ExpenseCategory}`;

/** The part of a party's entry that opens a bill, or goes against one. It has the entry's sign. */
export interface BillShare {
  number: string;
  opens: boolean;
  amount: number;
}

export interface Entry {
  account: Account;
  amount: number;
  /** Only on a party's entry. What they leave over is on account. */
  bills?: BillShare[];
}

interface Totals {
  roundOff: number;
  total: number;
}
type RatedLine = TaxAmounts & { gstRate: number };

export interface Money {
  amount: number;
  method: string;
  bankAccountId: string | null;
}
type Paid = { number: string; amount: number }[];

const allTax = (taxes: Taxes): number => taxes.cgst + taxes.sgst + taxes.igst;

const moneyAccount = ({ method, bankAccountId }: Money): Account =>
  `money:${method === 'cash' ? CASH_BOX : (bankAccountId ?? MAIN_BANK)}`;

const taxEntries = (side: 'output' | 'input', taxes: Taxes, sign: number): Entry[] =>
  HEADS.map((head) => ({ account: `${side}_${head}`, amount: sign * taxes[head] }));

function forBill(account: Account, amount: number, number: string | null, opens: boolean): Entry {
  return { account, amount, bills: number ? [{ number, opens, amount }] : [] };
}

/** One entry for each account, and none of zero. */
function netted(entries: Entry[]): Entry[] {
  const byAccount = new Map<Account, Entry>();
  for (const entry of entries) {
    const earlier = byAccount.get(entry.account);
    byAccount.set(entry.account, earlier ? { ...entry, amount: entry.amount + earlier.amount } : entry);
  }
  return [...byAccount.values()].filter(({ amount }) => amount !== 0);
}

interface Sale extends Totals, Taxes {
  customerId: string;
  lines: { gstRate: number; taxable: number }[];
}

function saleEntries({ lines, roundOff, ...taxes }: Sale, sign: number): Entry[] {
  return [
    ...lines.map(({ gstRate, taxable }): Entry => ({ account: `sales:${gstRate}`, amount: sign * taxable })),
    ...taxEntries('output', taxes, sign),
    { account: 'round_off', amount: sign * roundOff },
  ];
}

/** An invoice or a debit note. */
export function invoiceEntries(invoice: Sale & { number: string }): Entry[] {
  const { customerId, total, number } = invoice;
  return netted([forBill(`customer:${customerId}`, total, number, true), ...saleEntries(invoice, -1)]);
}

/** A credit note that lowers no GST is booked wholly as a discount. */
export function creditNoteEntries(note: Sale & { invoiceNumber: string; lowersGst: boolean }): Entry[] {
  const { customerId, total, invoiceNumber, lowersGst } = note;
  const given: Entry[] = lowersGst ? saleEntries(note, 1) : [{ account: 'discounts_given', amount: total }];
  return netted([forBill(`customer:${customerId}`, -total, invoiceNumber, false), ...given]);
}

function paidBy(account: Account, money: Money, bills: Paid, sign: number): Entry[] {
  const shares = bills.map(({ number, amount }) => ({ number, opens: false, amount: sign * amount }));
  return netted([
    { account, amount: sign * money.amount, bills: shares },
    { account: moneyAccount(money), amount: -sign * money.amount },
  ]);
}

/** A negative amount goes back to the customer: a refund, a reversal or a bounced cheque. */
export function receiptEntries(receipt: Money & { customerId: string; bills: Paid }): Entry[] {
  return paidBy(`customer:${receipt.customerId}`, receipt, receipt.bills, -1);
}

/** A negative amount waives it. */
export function bounceChargeEntries({ customerId, amount }: { customerId: string; amount: number }): Entry[] {
  return netted([
    forBill(`customer:${customerId}`, amount, null, false),
    { account: 'bounce_charges', amount: -amount },
  ]);
}

/** Tax that gives no credit is part of what the goods cost. */
export function purchaseEntries(
  bill: Totals & { supplierId: string; number: string; lines: (RatedLine & { inputCredit: string })[] },
): Entry[] {
  const bought = bill.lines.flatMap((line): Entry[] => {
    const account = `purchases:${line.gstRate}` as const;
    return line.inputCredit === 'eligible'
      ? [{ account, amount: line.taxable }, ...taxEntries('input', line, 1)]
      : [{ account, amount: line.taxable + allTax(line) }];
  });
  return netted([
    forBill(`supplier:${bill.supplierId}`, -bill.total, bill.number, true),
    ...bought,
    { account: 'round_off', amount: bill.roundOff },
  ]);
}

interface SupplierNote extends Totals {
  supplierId: string;
  kind: 'return' | 'credit_note';
  billNumber: string | null;
  /** The input credit that it takes back. */
  credit: Taxes;
  cost: number;
}

export function supplierNoteEntries({
  supplierId,
  kind,
  billNumber,
  credit,
  cost,
  roundOff,
  total,
}: SupplierNote): Entry[] {
  return netted([
    forBill(`supplier:${supplierId}`, total, billNumber, false),
    { account: kind === 'return' ? 'purchase_returns' : 'discounts_received', amount: -cost },
    ...taxEntries('input', credit, -1),
    { account: 'round_off', amount: -roundOff },
  ]);
}

/** A negative amount was handed back by the supplier. */
export function supplierPaymentEntries(payment: Money & { supplierId: string; bills: Paid }): Entry[] {
  return paidBy(`supplier:${payment.supplierId}`, payment, payment.bills, 1);
}

export function expenseEntries(
  expense: Money & Taxes & { category: ExpenseCategory; inputCredit: string; cost: number },
): Entry[] {
  return netted([
    { account: `expense:${expense.category}`, amount: expense.cost },
    ...(expense.inputCredit === 'eligible' ? taxEntries('input', expense, 1) : []),
    { account: moneyAccount(expense), amount: -expense.amount },
  ]);
}

/** A deposit for containers. A negative amount is handed back. */
export function depositEntriesOf(deposit: Money): Entry[] {
  return netted([
    { account: 'deposits', amount: -deposit.amount },
    { account: moneyAccount(deposit), amount: deposit.amount },
  ]);
}

export function transferEntries({
  fromId,
  toId,
  amount,
}: {
  fromId: string | null;
  toId: string | null;
  amount: number;
}): Entry[] {
  return netted([
    { account: toId ? `money:${toId}` : 'outside', amount },
    { account: fromId ? `money:${fromId}` : 'outside', amount: -amount },
  ]);
}

export const onAccount = ({ amount, bills = [] }: Entry): number =>
  amount - sumBy(bills, (bill) => bill.amount);
