// The vouchers of purchases, expenses, and money that is no customer's payment.
import { dayOf } from '@pedhi/core/rules/calendar';
import {
  depositEntriesOf,
  expenseEntries,
  purchaseEntries,
  supplierNoteEntries,
  supplierPaymentEntries,
  transferEntries,
} from '@pedhi/core/rules/entries';
import { CASH_BOX } from '@pedhi/core/rules/money-accounts';
import { and, eq, getTableColumns, not } from 'drizzle-orm';
import { isAmong } from '../../../db/rows.ts';
import { depositEntries } from '../../../db/schema/containers.ts';
import { expenses } from '../../../db/schema/expenses.ts';
import { moneyTransfers } from '../../../db/schema/money-accounts.ts';
import {
  purchaseBillLines,
  purchaseBills,
  supplierNotes,
  supplierPaymentBills,
} from '../../../db/schema/purchase-bills.ts';
import { supplierPayments } from '../../../db/schema/suppliers.ts';
import {
  byRecord,
  datedOrCancelled,
  during,
  idsOf,
  mostRows,
  type Source,
  toRead,
  unlessCancelled,
} from './sources.ts';

export const purchaseVouchers: Source = async ({ db }, period) => {
  const { date, cancelledAt, seq } = purchaseBills;
  const bills = await db
    .select()
    .from(purchaseBills)
    .where(and(datedOrCancelled(date, cancelledAt, period), not(purchaseBills.opening)))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(bills, async (batch) => {
    const { billId, position, gstRate, taxable, cgst, sgst, igst, inputCredit } = purchaseBillLines;
    const linesOf = byRecord(
      await db
        .select({ of: billId, gstRate, taxable, cgst, sgst, igst, inputCredit })
        .from(purchaseBillLines)
        .where(isAmong(billId, idsOf(batch)))
        .orderBy(position),
    );
    return batch.map((bill) =>
      unlessCancelled(bill, {
        ...bill,
        type: 'Purchase',
        opens: { kind: 'purchase_bill', id: bill.id },
        reference: bill.number,
        narration: bill.note,
        gstin: bill.supplierGstin,
        entries: purchaseEntries({ ...bill, lines: linesOf(bill.id) }),
      }),
    );
  });
};

export const supplierNoteVouchers: Source = async ({ db }, period) => {
  const notes = await db
    .select({ ...getTableColumns(supplierNotes), billNumber: purchaseBills.number })
    .from(supplierNotes)
    .leftJoin(purchaseBills, eq(purchaseBills.id, supplierNotes.billId))
    .where(datedOrCancelled(supplierNotes.date, supplierNotes.cancelledAt, period))
    .orderBy(supplierNotes.seq)
    .limit(mostRows(period));
  return toRead(notes, (batch) =>
    batch.map((note) =>
      unlessCancelled(note, {
        ...note,
        type: 'Debit Note',
        opens: { kind: 'supplier_note', id: note.id },
        number: note.number ?? note.supplierNumber,
        reference: note.billNumber,
        narration: note.note,
        gstin: note.supplierGstin,
        entries: supplierNoteEntries({
          ...note,
          credit: { cgst: note.creditCgst, sgst: note.creditSgst, igst: note.creditIgst },
        }),
      }),
    ),
  );
};

export const supplierPaymentVouchers: Source = async ({ db }, period) => {
  const { date, cancelledAt, seq } = supplierPayments;
  const paid = await db
    .select()
    .from(supplierPayments)
    .where(datedOrCancelled(date, cancelledAt, period))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(paid, async (batch) => {
    const { paymentId, billId, amount } = supplierPaymentBills;
    const shares = await db
      .select({ of: paymentId, number: purchaseBills.number, amount, cancelledAt: purchaseBills.cancelledAt })
      .from(supplierPaymentBills)
      .innerJoin(purchaseBills, eq(purchaseBills.id, billId))
      .where(isAmong(paymentId, idsOf(batch)))
      .orderBy(purchaseBills.seq);
    const billsOf = byRecord(shares.filter((bill) => !bill.cancelledAt));
    return batch.map((payment) =>
      unlessCancelled(payment, {
        ...payment,
        type: payment.amount > 0 ? 'Payment' : 'Receipt',
        opens: { kind: 'supplier_payment', id: payment.id },
        narration: payment.note,
        entries: supplierPaymentEntries({ ...payment, bills: billsOf(payment.id) }),
      }),
    );
  });
};

export const expenseVouchers: Source = async ({ db }, period) => {
  const spent = await db
    .select()
    .from(expenses)
    .where(datedOrCancelled(expenses.date, expenses.cancelledAt, period))
    .orderBy(expenses.seq)
    .limit(mostRows(period));
  return toRead(spent, (batch) =>
    batch.map((expense) =>
      unlessCancelled(expense, {
        ...expense,
        type: 'Payment',
        opens: { kind: 'expense', id: expense.id },
        reference: expense.billNumber,
        narration: [expense.paidTo, expense.note].filter(Boolean).join(', '),
        entries: expenseEntries(expense),
      }),
    ),
  );
};

export const transferVouchers: Source = async ({ db }, period) => {
  const { date, cancelledAt, seq } = moneyTransfers;
  const moved = await db
    .select()
    .from(moneyTransfers)
    .where(datedOrCancelled(date, cancelledAt, period))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(moved, (batch) =>
    batch.map((transfer) =>
      unlessCancelled(transfer, {
        ...transfer,
        type: !transfer.fromId ? 'Receipt' : transfer.toId ? 'Contra' : 'Payment',
        opens: { kind: 'money_account', id: transfer.toId ?? transfer.fromId ?? CASH_BOX },
        narration: transfer.note,
        entries: transferEntries(transfer),
      }),
    ),
  );
};

export const depositVouchers: Source = async ({ db }, period) => {
  const deposits = await db
    .select()
    .from(depositEntries)
    .where(during(depositEntries.at, period))
    .orderBy(depositEntries.seq)
    .limit(mostRows(period));
  return toRead(deposits, (batch) =>
    batch.map((deposit) => ({
      id: `${deposit.customerId}-deposit-${deposit.seq}`,
      type: deposit.amount > 0 ? 'Receipt' : 'Payment',
      opens: { kind: 'holding', id: deposit.customerId },
      date: dayOf(deposit.at),
      narration: deposit.note,
      entries: depositEntriesOf({ ...deposit, bankAccountId: null }),
    })),
  );
};
