// Gives a demo business its bank accounts, its running costs, and its trips to the bank.
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import type { Person } from '../server/client.ts';
import { type Firm, gstinOf, type Stage } from './stage.ts';

const gstBill = (pan: string): { gstRate: number; supplierGstin: string } => ({
  gstRate: 18,
  supplierGstin: gstinOf('29', pan),
});

/** Each comes round every so many days. */
const COSTS = [
  {
    every: 30,
    category: 'rent',
    amount: 2360_00,
    method: 'bank',
    paidTo: 'Shetty Estates',
    ...gstBill('AAKFS4471M'),
  },
  {
    every: 28,
    category: 'phone',
    amount: 589_00,
    method: 'upi',
    paidTo: 'Namma Fibre',
    ...gstBill('AAFCN2209R'),
  },
  { every: 26, category: 'electricity', amount: 640_00, method: 'upi', paidTo: 'Electricity board' },
  { every: 14, category: 'wages', amount: 700_00, method: 'cash', note: 'Loading and unloading' },
  { every: 9, category: 'fuel', amount: 300_00, method: 'cash' },
  { every: 11, category: 'food', amount: 90_00, method: 'cash' },
] as const;

export async function seedExpenses(stage: Stage, owner: Person, { age }: Firm): Promise<void> {
  stage.server.clock.set(stage.now);
  const openedOn = stage.day(age);
  const { updateMoneyAccount, createBankAccount, createTransfer, getMoneyBalances } = moneyAccountApi;
  await owner.call(updateMoneyAccount, { id: CASH_BOX, opening: 15_000_00, openedOn });
  await owner.call(updateMoneyAccount, {
    id: MAIN_BANK,
    name: 'Current account',
    opening: 6_50_000_00,
    openedOn,
  });
  const savings = await owner.call(createBankAccount, {
    name: 'Co-operative bank',
    opening: 40_000_00,
    openedOn,
  });
  await owner.call(createTransfer, {
    fromId: MAIN_BANK,
    toId: savings.id,
    amount: 10_000_00,
    date: stage.day(2),
  });

  for (const { every, ...cost } of COSTS)
    for (let daysAgo = (every % 5) + 1; daysAgo < age; daysAgo += every) {
      const date = stage.day(daysAgo);
      const billNumber = 'gstRate' in cost ? String(500 - daysAgo) : undefined;
      await owner.call(expenseApi.createExpense, { ...cost, date, billNumber });
    }

  const { accounts } = await owner.call(getMoneyBalances, {});
  const inOffice = accounts.find(({ id }) => id === CASH_BOX)?.balance ?? 0;
  const amount = Math.floor(inOffice / 2 / 1000_00) * 1000_00;
  if (amount > 0)
    await owner.call(createTransfer, { fromId: CASH_BOX, toId: MAIN_BANK, amount, note: 'Cash deposited' });
}
