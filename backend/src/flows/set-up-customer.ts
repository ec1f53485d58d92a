// What saving a customer changes in the ledger and on a salesperson's route.
import { refuseCustomer } from '@pedhi/core/api/catalogue/customers';
import { may } from '@pedhi/core/rules/roles';
import type { MemberScope } from '../db/scope.ts';
import { setOpeningDues } from '../features/billing/ledger/opening-dues.ts';
import type { CustomerRow } from '../features/catalogue/balances/balances.ts';
import { requireCustomer } from '../features/catalogue/customers/customers.ts';
import { addToTodaysRoute } from '../features/field/routes/routes.ts';

export async function withOpeningDues(
  scope: MemberScope,
  customer: CustomerRow,
  amount = customer.openingDues,
): Promise<CustomerRow> {
  if (amount === customer.openingDues) return customer;
  if (!may(scope.actor.role, 'payments.manage')) throw refuseCustomer.opening_dues_forbidden();
  await setOpeningDues(scope, [{ customerId: customer.id, amount }]);
  return requireCustomer(scope, customer.id);
}

export async function setUpNewCustomer(
  scope: MemberScope,
  customer: CustomerRow,
  openingDues?: number,
): Promise<CustomerRow> {
  if (scope.actor.role === 'salesperson') await addToTodaysRoute(scope, customer.id);
  return withOpeningDues(scope, customer, openingDues);
}
