// The tables of purchase bills, suppliers, payments to them, and expenses.
import type { Day } from '../../../rules/calendar.ts';
import { EXPENSE_CATEGORY_NAMES } from '../../../rules/expenses.ts';
import type { Wording } from '../../../rules/language.ts';
import { INVOICE_WORDS, METHOD_WORDS, PAYMENT_WORDS } from '../../../rules/state-names.ts';
import { stateName } from '../../../rules/states.ts';
import { expenseApi } from '../../buying/expenses.ts';
import { type ListedBill, purchaseBillApi } from '../../buying/purchase-bills.ts';
import { supplierPaymentApi } from '../../buying/supplier-payments.ts';
import { supplierApi } from '../../buying/suppliers.ts';
import type { ColumnTone, ListTable } from '../../list-tables.ts';
import { CANCELLED, CANCELLED_ROWS, day, figure, IN_WORKBOOK, money, PHONE, TAXES, text } from './columns.ts';

function standingOf({ cancelledAt, due, dueOn, total }: ListedBill, today: Day): [Wording, ColumnTone] {
  if (cancelledAt) return [CANCELLED, 'danger'];
  if (due === 0) return [INVOICE_WORDS['status.paid'], 'accent'];
  if (dueOn < today) return [INVOICE_WORDS['status.overdue'], 'warning'];
  return [INVOICE_WORDS[due < total ? 'status.partly_paid' : 'status.unpaid'], 'info'];
}

export const PURCHASE_BILLS_TABLE: ListTable<typeof purchaseBillApi.listPurchaseBills> = {
  title: 'Purchase bills',
  list: purchaseBillApi.listPurchaseBills,
  spare: ['dueOn', 'status', 'date'],
  voided: CANCELLED_ROWS,
  columns: [
    text('number', (bill) => bill.number, { width: 160 }),
    day('date', (bill) => bill.date),
    text('supplier', (bill) => bill.supplierName),
    text('gstin', (bill) => bill.supplierGstin, IN_WORKBOOK),
    text('status', (bill, today) => standingOf(bill, today)[0], {
      width: 120,
      tone: (bill, today) => standingOf(bill, today)[1],
    }),
    day('dueOn', (bill) => bill.dueOn),
    money('taxable', (bill) => bill.subtotal, IN_WORKBOOK),
    ...TAXES,
    money('amount', (bill) => bill.total),
    money('due', (bill) => bill.due || null),
  ],
};

export const SUPPLIERS_TABLE: ListTable<typeof supplierApi.listSuppliers> = {
  title: 'Suppliers',
  list: supplierApi.listSuppliers,
  spare: ['state', 'creditDays', 'gstin'],
  columns: [
    text('name', (supplier) => supplier.name),
    PHONE,
    text('gstin', (supplier) => supplier.gstin, { width: 150 }),
    text('address', (supplier) => supplier.address, IN_WORKBOOK),
    text('state', ({ stateCode }) => ({ en: stateName(stateCode, 'en'), hi: stateName(stateCode, 'hi') }), {
      width: 140,
    }),
    figure(['creditDays', { en: 'Credit days', hi: 'उधार के दिन' }], (supplier) => supplier.creditDays, {
      width: 110,
    }),
    money('balance', (supplier) => supplier.balance, { needs: 'costs.read' }),
  ],
};

const REVERSED = PAYMENT_WORDS['failure.reversed'];
const MONEY_BACK = { en: 'Money back', hi: 'पैसे वापस मिले' };

export const SUPPLIER_PAYMENTS_TABLE: ListTable<typeof supplierPaymentApi.listSupplierPayments> = {
  title: 'Payments to suppliers',
  list: supplierPaymentApi.listSupplierPayments,
  spare: ['reference', 'method'],
  voided: { ...CANCELLED_ROWS, name: REVERSED },
  columns: [
    text('supplier', (payment) => payment.supplierName),
    day('date', (payment) => payment.date),
    text('method', ({ method }) => METHOD_WORDS[`method.${method}`], { width: 96 }),
    text('reference', (payment) => payment.reference, { width: 180 }),
    text(
      'status',
      ({ cancelledAt, amount }) =>
        cancelledAt ? REVERSED : amount < 0 ? MONEY_BACK : INVOICE_WORDS['status.paid'],
      {
        width: 130,
        tone: ({ cancelledAt, amount }) => (cancelledAt ? 'danger' : amount < 0 ? 'info' : 'accent'),
      },
    ),
    money('amount', (payment) => payment.amount),
    text('note', (payment) => payment.note, IN_WORKBOOK),
  ],
};

export const EXPENSES_TABLE: ListTable<typeof expenseApi.listExpenses> = {
  title: 'Expenses',
  list: expenseApi.listExpenses,
  spare: ['note', 'method', 'paidTo'],
  voided: CANCELLED_ROWS,
  columns: [
    text(
      ['category', { en: 'Spent on', hi: 'किस पर खर्च' }],
      ({ category }) => EXPENSE_CATEGORY_NAMES[`category.${category}`],
      { width: 190 },
    ),
    day('date', (expense) => expense.date),
    text(['paidTo', { en: 'Paid to', hi: 'किसे दिया' }], (expense) => expense.paidTo),
    text('note', (expense) => expense.note),
    text('method', ({ method }) => METHOD_WORDS[`method.${method}`], { width: 84 }),
    text('status', ({ cancelledAt }) => (cancelledAt ? CANCELLED : null), {
      width: 90,
      tone: () => 'danger',
    }),
    text('number', (expense) => expense.billNumber, IN_WORKBOOK),
    text('gstin', (expense) => expense.supplierGstin, IN_WORKBOOK),
    money('taxable', (expense) => expense.taxable, IN_WORKBOOK),
    ...TAXES,
    money('amount', (expense) => expense.amount),
  ],
};
