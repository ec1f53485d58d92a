// The endpoints of payments and refunds.
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { implement } from '../../../http/route.ts';
import { requestCardLink } from '../card-links/card-links.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { markFailed } from './decisions.ts';
import { lockPayment, requireAction, reversePayment, settlePayment } from './outcomes.ts';
import { handInPayment, recordPayment } from './payments.ts';
import { listPayments, paymentDetail } from './reads.ts';
import { makeRefund, pageOfRefunds } from './refunds.ts';

export const paymentHandlers = implement(
  { ...paymentApi, ...refundApi },
  {
    listPayments,

    getPayment: (scope, { id }) => paymentDetail(scope, id),

    async createPayment(scope, input) {
      if (scope.actor.role === 'salesperson') await requireCustomer(scope, input.customerId);
      if (input.method === 'card_link') return requestCardLink(scope, input);
      return recordPayment(scope, { ...input, status: input.cheque ? 'pending' : 'captured' });
    },

    handInPayment,

    settlePayment: (scope, { id, customerId }) => settlePayment(scope, id, customerId),

    async failPayment(scope, { id, reason }) {
      requireAction(await lockPayment(scope, id), 'fail');
      return markFailed(scope, id, 'not_received', reason);
    },

    reversePayment: (scope, { id, reason }) => reversePayment(scope, id, reason),

    listRefunds: ({ db }, query) => pageOfRefunds(db, query),

    createRefund: makeRefund,
  },
);
