// The endpoints of the Customers screens.
import { customerApi } from '@pedhi/core/api/customers';
import { found } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { implement } from '../../http/route.ts';
import { requireCustomer } from './customers.ts';

export const customerHandlers = implement(customerApi, {
  createCustomer: async ({ db }, input) => found(await db.insert(customers).values(input).returning()),

  getCustomer: (scope, { id }) => requireCustomer(scope, id),
});
