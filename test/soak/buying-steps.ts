// What buying does: goods come, bills are entered and mended, goods go back, suppliers are paid, and money is spent.
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { today } from '../support/deliveries.ts';

const reason = 'Entered by mistake';

const someGoods = ({ chance, firm }) =>
  [1, 2].map(() => ({ productId: chance.pick(firm.products).id, qty: chance.between(4, 20) }));

/** Numbers repeat now and then, so that two people enter one bill. */
const billFor = ({ chance }, goods) => ({
  number: `S-${chance.between(1, 400)}`,
  date: today(),
  freight: chance.between(0, 50_00),
  lines: goods.map(({ productId, qty }) => ({
    productId,
    qty,
    freeQty: chance.between(0, 1),
    unitPrice: chance.between(9_00, 40_00),
    gstRate: 18,
  })),
});

const expenseFor = ({ chance }) => ({
  category: chance.pick(['rent', 'food']),
  amount: chance.between(50_00, 900_00),
  method: chance.pick(['cash', 'bank']),
  ...(chance.oneIn(2) && {
    gstRate: 18,
    supplierGstin: '29AAKFS4471M1Z2',
    billNumber: `R-${chance.between(1, 100)}`,
  }),
});

/** Each is `[weight, step]`. */
export const BUYING_STEPS = {
  enterBill: [
    2,
    async (turn) => {
      const bill = {
        ...billFor(turn, someGoods(turn)),
        supplierId: turn.chance.pick(turn.firm.supplierIds),
        receiptIds: [],
      };
      turn.put('bills', await turn.send(purchaseBillApi.createPurchaseBill, bill));
    },
  ],
  receiveThenBill: [
    1,
    async (turn) => {
      const supplierId = turn.chance.pick(turn.firm.supplierIds);
      turn.put(
        'receipts',
        await turn.send(goodsReceiptApi.createGoodsReceipt, { supplierId, lines: someGoods(turn) }),
      );
      const { id, lines, ...receipt } = turn.take('receipts');
      const bill = { ...billFor(turn, lines), supplierId: receipt.supplierId, receiptIds: [id] };
      turn.put('bills', await turn.send(purchaseBillApi.createPurchaseBill, bill));
    },
  ],
  mendBill: [
    1,
    (turn) => {
      const { id, lines } = turn.peek('bills');
      return turn.chance.oneIn(3)
        ? turn.send(purchaseBillApi.cancelPurchaseBill, { id, reason })
        : turn.send(purchaseBillApi.correctPurchaseBill, { ...billFor(turn, lines), id });
    },
  ],
  returnToSupplier: [
    1,
    async ({ chance, peek, send }) => {
      const { id, lines } = peek('bills');
      const note = await send(supplierNoteApi.createPurchaseReturn, {
        purchaseBillId: id,
        lines: [{ productId: lines[0].productId, qty: 3 }],
      });
      if (note && chance.oneIn(3)) await send(supplierNoteApi.cancelSupplierNote, { id: note.id, reason });
    },
  ],
  paySupplier: [
    2,
    async ({ chance, peek, send }) => {
      const { id, supplierId } = peek('bills');
      const payment = await send(supplierPaymentApi.createSupplierPayment, {
        supplierId,
        amount: chance.between(100_00, 900_00),
        method: 'bank',
        billIds: chance.oneIn(2) ? [id] : [],
      });
      if (payment && chance.oneIn(4))
        await send(supplierPaymentApi.reverseSupplierPayment, { id: payment.id, reason });
    },
  ],
  spend: [
    1,
    async (turn) => {
      turn.put('expenses', await turn.send(expenseApi.createExpense, expenseFor(turn)));
      const { id } = turn.peek('expenses');
      if (turn.chance.oneIn(3)) await turn.send(expenseApi.correctExpense, { ...expenseFor(turn), id });
      if (turn.chance.oneIn(5)) await turn.send(expenseApi.cancelExpense, { id, reason });
    },
  ],
  bankCash: [
    1,
    async ({ chance, send }) => {
      const deposit = { fromId: CASH_BOX, toId: MAIN_BANK, amount: chance.between(100_00, 900_00) };
      const transfer = await send(moneyAccountApi.createTransfer, deposit);
      if (transfer && chance.oneIn(3))
        await send(moneyAccountApi.cancelTransfer, { id: transfer.id, reason });
    },
  ],
};
