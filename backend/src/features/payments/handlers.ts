// The endpoints of the Payments screens.
import { paymentApi, refusePayment } from '@pedhi/core/api/payments';
import { implement } from '../../http/route.ts';
import { requireCustomer } from '../customers/customers.ts';
import { recordPayment } from './payments.ts';
import { listPayments, paymentDetail } from './reads.ts';

export const paymentHandlers = implement(paymentApi, {
  listPayments,

  getPayment: (scope, { id }) => paymentDetail(scope, id),

  async createPayment(scope, input) {
    if (scope.actor.role === 'salesperson') await requireCustomer(scope, input.customerId);
    if (input.method === 'card_link') throw refusePayment.no_card_gateway();
    return recordPayment(scope, input);
  },
});
