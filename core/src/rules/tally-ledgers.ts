// The name and group that each account has in Tally, until the accountant gives it another name.
import type { Account, FixedAccount } from './entries.ts';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from './expenses.ts';
import { CASH_BOX } from './money-accounts.ts';

/** Shoppers without a GSTIN share one ledger, since every order makes a new one. */
export const SHOPPERS = 'customer:shoppers';

export interface Ledger {
  account: Account;
  name: string;
  group: string;
  dutyHead?: string;
  party?: {
    gstin: string | null;
    stateCode: string;
    address: string;
    pincode?: string | null;
    balance: number;
  };
}

export const DEBTORS = 'Sundry Debtors';
export const CREDITORS = 'Sundry Creditors';
const TAXES = 'Duties & Taxes';

const FIXED: Record<FixedAccount, [name: string, group: string, dutyHead?: string]> = {
  output_cgst: ['Output CGST', TAXES, 'CGST'],
  output_sgst: ['Output SGST', TAXES, 'SGST/UTGST'],
  output_igst: ['Output IGST', TAXES, 'IGST'],
  input_cgst: ['Input CGST', TAXES, 'CGST'],
  input_sgst: ['Input SGST', TAXES, 'SGST/UTGST'],
  input_igst: ['Input IGST', TAXES, 'IGST'],
  round_off: ['Round Off', 'Indirect Expenses'],
  discounts_given: ['Discount Allowed', 'Indirect Expenses'],
  discounts_received: ['Discount Received', 'Indirect Incomes'],
  purchase_returns: ['Purchase Returns', 'Purchase Accounts'],
  bounce_charges: ['Cheque Bounce Charges', 'Indirect Incomes'],
  deposits: ['Container Deposits', 'Current Liabilities'],
  outside: ['Other Money In and Out', 'Suspense A/c'],
};

const EXPENSES: Record<ExpenseCategory, string> = {
  wages: 'Salaries and Wages',
  rent: 'Rent',
  fuel: 'Fuel',
  vehicle: 'Vehicle Upkeep',
  freight: 'Freight and Courier',
  electricity: 'Electricity and Water',
  phone: 'Phone and Internet',
  packing: 'Packing',
  repairs: 'Repairs',
  office: 'Office and Stationery',
  food: 'Tea and Food',
  advertising: 'Advertising',
  fees: 'Fees and Licences',
  bank_charges: 'Bank Charges and Interest',
  other: 'Other Expenses',
};

export function rateLedger(side: 'sales' | 'purchases', rate: number): Ledger {
  const word = side === 'sales' ? 'Sales' : 'Purchase';
  return {
    account: `${side}:${rate}`,
    name: rate > 0 ? `${word} ${rate}%` : word,
    group: `${word} Accounts`,
  };
}

/** Every ledger but the parties'. */
export function standardLedgers(
  gstRates: number[],
  moneyAccounts: { id: string; name: string | null }[],
): Ledger[] {
  const rates = [...new Set([0, ...gstRates])];
  return [
    ...moneyAccounts.map(({ id, name }): Ledger =>
      id === CASH_BOX
        ? { account: `money:${id}`, name: 'Cash', group: 'Cash-in-Hand' }
        : { account: `money:${id}`, name: name ?? 'Bank', group: 'Bank Accounts' },
    ),
    ...rates.map((rate) => rateLedger('sales', rate)),
    ...rates.map((rate) => rateLedger('purchases', rate)),
    ...Object.entries(FIXED).map(([account, [name, group, dutyHead]]) => ({
      account: account as FixedAccount,
      name,
      group,
      dutyHead,
    })),
    { account: SHOPPERS, name: 'Online Shoppers', group: DEBTORS },
    ...EXPENSE_CATEGORIES.map((category): Ledger => ({
      account: `expense:${category}`,
      name: EXPENSES[category],
      group: 'Indirect Expenses',
    })),
  ];
}

/** Tally takes two names as one if they differ only in case or spacing. */
export const nameKey = (name: string): string => name.toLowerCase().replace(/\s+/g, '');

/** The name itself if it is free, or else the first of "Name (2)", "Name (3)" and so on that is. */
export function freeName(name: string, isTaken: (key: string) => boolean): string {
  let candidate = name;
  for (let count = 2; isTaken(nameKey(candidate)); count++) candidate = `${name} (${count})`;
  return candidate;
}

/** The key of a name, or of a piece of one, less whatever `freeName` may have added: "Ram (2" gives "ram", and "2)" nothing. */
export function stemOf(piece: string): string {
  const stem = nameKey(piece).replace(/(\(\d*\)?)+$/, '');
  return /^\d{0,5}\)?$/.test(stem) ? '' : stem;
}
