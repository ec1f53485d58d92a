// The sample business's expenses, bank accounts and GSTR-2B, and a valid request for each of their endpoints.
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { gstr2bApi } from '@pedhi/core/api/office/gstr2b';
import { gstr2bFile, reportedBill, SUPPLIER_GSTIN } from '../../../test/support/gstr2b.ts';

const [date, month, quarter, note] = ['2026-08-10', '2026-08', '2026-09', 'For August'];
const file = gstr2bFile('082026', { b2b: [reportedBill('R/7', '10-08-2026', 1000)] });
const rent = {
  ...{ date, category: 'rent', amount: 1180_00, method: 'bank', paidTo: 'Shetty Estates', note },
  ...{ gstRate: 18, tax: 180_00, supplierGstin: SUPPLIER_GSTIN, billNumber: 'R7', blocked: false },
};

export async function addMoneyRecords(owner) {
  const bankAccount = await owner.call(moneyAccountApi.createBankAccount, { name: 'Savings' });
  const expense = await owner.call(expenseApi.createExpense, rent);
  const { rows } = await owner.call(gstr2bApi.importGstr2b, { file });
  return {
    bankAccount,
    expense,
    reportedKey: rows.find(({ reported }) => reported).reported.key,
    moneyTransfer: await owner.call(moneyAccountApi.createTransfer, { toId: bankAccount.id, amount: 500_00 }),
  };
}

export function booksRequests({ bankAccount: { id }, expense, moneyTransfer, reportedKey }) {
  const page = { q: '', limit: 100, cursor: '' };
  const period = { from: '2026-08-01', to: '2026-08-12' };
  const account = { name: 'Overdraft', opening: -100_00, openedOn: date };
  return {
    listExpenses: { ...page, ...period, category: 'rent' },
    getExpenseTotals: period,
    getExpense: { id: expense.id },
    createExpense: { ...rent, billNumber: 'R8', bankAccountId: id },
    correctExpense: { ...rent, id: expense.id, bankAccountId: id },
    cancelExpense: { id: expense.id, reason: note },
    listMoneyAccounts: {},
    getMoneyBalances: {},
    createBankAccount: account,
    updateMoneyAccount: { ...account, id, archived: false },
    getBookTotals: { ...period, id },
    listBookEntries: { ...page, ...period, id },
    moveBookEntry: { kind: 'expense', recordId: expense.id, bankAccountId: id },
    createTransfer: [
      { fromId: id, amount: 100_00, date, note },
      { toId: id, amount: 100_00 },
    ],
    cancelTransfer: { id: moneyTransfer.id, reason: note },
    setOpeningCredit: { month, credit: { igst: 100_00, cgst: 50_00, sgst: 50_00 } },
    importGstr2b: { file },
    getGstr2b: [{ month }, { quarter }],
    listGstr2bRows: [
      { ...page, month, status: 'suggested' },
      { ...page, quarter },
    ],
    decideGstr2bMatch: { reportedKey, recordId: expense.id, same: true },
  };
}
