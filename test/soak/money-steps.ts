// What the office does: billing, taking money and handing it back, and inviting people.
import { cardLinkApi } from '@pedhi/core/api/billing/card-links';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { memberApi } from '@pedhi/core/api/team/members';
import { profitApi } from '@pedhi/core/api/office/profit';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { line } from '../../backend/test/support/billing.ts';
import { newEmail } from '../support/business.ts';
import { today } from '../support/deliveries.ts';
import { mark } from './traffic.ts';

// The inbox keeps 500 messages, and a retried invitation can arrive twice.
const MOST_INVITATIONS = 200;

const payerIn = ({ chance, customerId, peek }) => {
  if (chance.oneIn(2)) return { customerId };
  const invoice = peek('invoices');
  return { customerId: invoice.customerId, invoiceId: invoice.id };
};

async function payByCard({ chance, traffic, send, take, put }) {
  const { id, link } = await send(paymentApi.getPayment, { id: take('links') });
  if (!link.url) return put('links', id);
  const body = new URLSearchParams({ outcome: chance.oneIn(5) ? 'declined' : 'paid' });
  if (chance.oneIn(5)) body.set('loseNotice', 'on');
  await Promise.all([
    fetch(link.url, { method: 'POST', body, redirect: 'manual' }).then((page) => page.text()),
    chance.oneIn(4) && send(cardLinkApi.cancelCardLink, { id }),
  ]);
  if ((await (await fetch(link.url)).text()).includes('Payment received')) traffic.paidLinks.push(id);
}

/** Each is `[weight, step]`. */
export const MONEY_STEPS = {
  readProfit: [1, ({ send }) => send(profitApi.getProfitSoFar, {})],
  invoiceOrder: [
    4,
    async ({ send, take, put }) =>
      put('invoices', await send(invoiceApi.createInvoice, { orderId: take('unbilled'), note: mark() })),
  ],
  invoiceBlank: [
    2,
    async ({ chance, customerId, send, put }) => {
      const lines = [1, 2].map(() =>
        line({ description: chance.pick(['Crates', 'Freight']), qty: 3, unitPrice: 9_99 }),
      );
      put('invoices', await send(invoiceApi.createInvoice, { customerId, lines, note: mark() }));
    },
  ],
  invoiceMany: [
    1,
    ({ send, takeSome }) => send(invoiceRunApi.invoiceEachOrder, { orderIds: takeSome('unbilled') }),
  ],
  invoicePeriod: [
    1,
    ({ firm: { customerIds }, send }) =>
      send(invoiceRunApi.invoiceEachCustomer, { customerIds, from: today(), to: today() }),
  ],
  cancelInvoice: [
    2,
    async ({ send, take, put }) =>
      put(
        'unbilled',
        (await send(invoiceApi.cancelInvoice, { id: take('invoices').id, reason: mark() }))?.orderId,
      ),
  ],
  credit: [
    3,
    ({ chance, send, peek }) => {
      const { id: invoiceId, lines } = peek('invoices');
      return send(creditNoteApi.createCreditNote, {
        invoiceId,
        lines: [{ invoiceLineId: chance.pick(lines).id, qty: 1 }],
        reason: mark(),
      });
    },
  ],

  pay: [
    8,
    async (turn) => {
      const { chance, send, put } = turn;
      const cheque = chance.oneIn(4);
      const terms = { amount: chance.between(1, 2500_00), method: 'bank', cheque, note: mark() };
      put(
        cheque ? 'pending' : 'captured',
        (await send(paymentApi.createPayment, { ...payerIn(turn), ...terms }))?.id,
      );
    },
  ],
  settle: [
    3,
    async ({ send, take, put }) =>
      put('captured', (await send(paymentApi.settlePayment, { id: take('pending') }))?.id),
  ],
  reverse: [2, ({ send, take }) => send(paymentApi.reversePayment, { id: take('captured'), reason: mark() })],
  refund: [
    3,
    ({ chance, customerId, send }) =>
      send(refundApi.createRefund, {
        customerId,
        amount: chance.between(1, 600_00),
        method: 'cash',
        note: mark(),
      }),
  ],
  sendCardLink: [
    3,
    async (turn) => {
      const terms = { amount: turn.chance.between(1_00, 300_00), method: 'card_link', note: mark() };
      turn.put('links', (await turn.send(paymentApi.createPayment, { ...payerIn(turn), ...terms }))?.id);
    },
  ],
  payByCard: [3, payByCard],
  cancelCardLink: [1, ({ send, peek }) => send(cardLinkApi.cancelCardLink, { id: peek('links') })],

  invite: [
    2,
    async ({ traffic, send }) => {
      if (traffic.invited.length >= MOST_INVITATIONS) return;
      const email = newEmail();
      if (await send(memberApi.inviteMember, { email, name: mark(), role: 'accountant' }))
        traffic.invited.push(email);
    },
  ],
};
