// The endpoints of payments and refunds.
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { takePayment } from '../../../flows/take-payment.ts';
import { implement } from '../../../http/route.ts';
import { markFailed } from './decisions.ts';
import { lockPayment, requireAction, reversePayment, settlePayment } from './outcomes.ts';
import { handInPayment } from './payments.ts';
import { listPayments, paymentDetail } from './reads.ts';
import { makeRefund, pageOfRefunds } from './refunds.ts';

export const paymentHandlers = implement(
  { ...paymentApi, ...refundApi },
  {
    listPayments,

    getPayment: (scope, { id }) => paymentDetail(scope, id),

    createPayment: takePayment,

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
