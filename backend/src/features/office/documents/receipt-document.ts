// Receipts: for a payment, with the invoices that it went to, and for a container deposit.
import type { Download } from '@pedhi/core/api/fields';
import type { PaymentDetail } from '@pedhi/core/api/billing/payments';
import { dayOf, formatDay, formatTime } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import type { PaymentMethod, PaymentStatus } from '@pedhi/core/rules/payment-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { Scope } from '../../../db/scope.ts';
import { depositEntry } from '../../field/containers/reads.ts';
import { buyerOf, sellerOf } from '../../billing/invoices/parties.ts';
import { paymentDetail } from '../../billing/payments/reads.ts';
import { printDocument } from './pages.tsx';
import { beside, boxed, fact, label, present, stack, words } from './parts.tsx';
import { partyBox, signature } from './party-parts.ts';
import { amountColumn, totalPart } from './sale-parts.ts';
import { table } from './table.tsx';

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  upi: 'UPI',
  card_link: 'Card',
  bank: 'Bank',
};

const MARKS: Record<PaymentStatus, string | null> = { captured: null, pending: 'Pending', failed: 'Void' };

function usesOf(payment: PaymentDetail): { name: string; amount: number }[] {
  const { allocations, unallocated, held, orderNumber } = payment;
  const uses = [
    ...allocations.map(({ invoiceNumber, openingBillNumber, chargeId, amount }) => ({
      name: invoiceNumber
        ? `Invoice ${invoiceNumber}`
        : present([chargeId ? 'Bounce charge' : 'Opening dues', openingBillNumber]).join(' · '),
      amount,
    })),
    { name: held ? `Order ${orderNumber}` : 'Advance', amount: unallocated },
  ];
  const refunded = { name: 'Refunded', amount: payment.amount - sumBy(uses, ({ amount }) => amount) };
  return [...uses, refunded].filter(({ amount }) => amount > 0);
}

export async function receiptDocument(scope: Scope, id: string): Promise<Download> {
  const payment = await paymentDetail(scope, id);
  const { customerId, status } = payment;
  const seller = sellerOf(scope.business);
  const details = stack(
    label('Details'),
    fact('Paid by', payment.cheque ? 'Cheque' : METHOD_NAMES[payment.method]),
    fact(payment.cheque ? 'Cheque number' : 'Reference', payment.reference),
    fact('Bank', payment.chequeBank),
    fact('Cheque date', payment.chequeDate && formatDay(payment.chequeDate)),
    fact('Time', formatTime(payment.at)),
    fact('Received by', payment.collectedByName),
  );
  const remarks = stack(
    words(status === 'pending' && 'Subject to the money reaching our account.'),
    words(status === 'failed' && 'This payment failed or was reversed, and counts for nothing.', 'strong'),
  );
  return printDocument({
    title: 'Payment Receipt',
    // A payment may be taken offline, where no series can be kept, so its id names the receipt.
    number: `RCT-${id.slice(0, 8).toUpperCase()}`,
    day: dayOf(payment.at),
    seller,
    mark: MARKS[status],
    content: [
      beside(customerId && partyBox('Received from', await buyerOf(scope, { customerId })), boxed(details)),
      status === 'captured' &&
        table(usesOf(payment), [
          { head: 'Towards', kind: 'wide', cell: ({ name }) => name },
          amountColumn('Amount', ({ amount }) => amount),
        ]),
      totalPart('Amount', payment.amount, { remarks }),
      beside(stack(), signature(seller)),
    ],
  });
}

export async function depositDocument(scope: Scope, customerId: string, seq: number): Promise<Download> {
  const { name, amount, method, depositAfter, note, createdByName, at } = await depositEntry(
    scope,
    customerId,
    seq,
  );
  const taken = amount > 0;
  const seller = sellerOf(scope.business);
  const details = stack(
    label('Details'),
    fact('Deposit for', name),
    fact('Paid by', METHOD_NAMES[method]),
    fact('Time', formatTime(at)),
    fact(taken ? 'Received by' : 'Returned by', createdByName),
    fact('Deposit now held', formatRupees(depositAfter)),
  );
  const remarks = stack(
    words(note),
    words(taken && 'A refundable deposit. It pays no invoice and is not a sale.'),
  );
  return printDocument({
    title: taken ? 'Deposit Receipt' : 'Deposit Refund',
    number: `DEP-${seq}`,
    day: dayOf(at),
    seller,
    content: [
      beside(
        partyBox(taken ? 'Received from' : 'Paid to', await buyerOf(scope, { customerId })),
        boxed(details),
      ),
      totalPart('Amount', Math.abs(amount), { remarks }),
      beside(stack(), signature(seller)),
    ],
  });
}
