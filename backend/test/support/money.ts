// What the store, deliveries and imports do to a customer's money, without going through them.
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { setOpeningDues } from '../../src/features/billing/ledger/opening-dues.ts';
import { recordPayment } from '../../src/features/billing/payments/payments.ts';

export const payForOrder = (server, business, { id, customerId }, amount, more = {}) =>
  asBusiness(server.services, business.id, (scope) =>
    recordPayment(scope, { customerId, orderId: id, amount, method: 'cash', ...more }),
  );

export const openWith = (server, business, customerId, amount) =>
  asBusiness(server.services, business.id, (scope) => setOpeningDues(scope, [{ customerId, amount }]));
