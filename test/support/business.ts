// Sets a business up through the API, for tests of the server and of the screens.
import { randomUUID } from 'node:crypto';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { memberApi } from '@pedhi/core/api/team/members';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { routeApi } from '@pedhi/core/api/field/routes';
import { APP_KEYS } from '@pedhi/core/rules/apps';
import { dayOf } from '@pedhi/core/rules/calendar';
import { signIn } from '../../dev/server/client.ts';

const NAMES = {
  owner: 'Meera Shah',
  store_manager: 'Manoj Kumar',
  accountant: 'Anita Desai',
  salesperson: 'Suresh Patil',
  delivery: 'Dinesh Yadav',
};

export const newEmail = (name = 'asha.rao') => `${name}+${randomUUID().slice(0, 8)}@example.test`;

/** A registered seller in state 29 with every app installed, unless told otherwise. */
export async function openBusiness(serverUrl, { apps = APP_KEYS, inboxServerUrl, ...fields } = {}) {
  const person = await signIn(serverUrl, newEmail(), inboxServerUrl);
  const business = await person.call(businessApi.createBusiness, {
    legalName: 'Asha Traders',
    gstin: '29ABCDE1234F1Z5',
    stateCode: '29',
    address: '12 Market Road, Bengaluru',
    fyStartMonth: 4,
    ...fields,
  });
  const owner = person.in(business.id);
  for (const appKey of apps) await owner.call(businessApi.installApp, { appKey });

  /** Invites someone in a role and signs them in. */
  async function join(role, name = NAMES[role]) {
    const email = newEmail(role);
    await owner.call(memberApi.inviteMember, { email, name, role });
    return (await signIn(serverUrl, email, inboxServerUrl)).in(business.id);
  }

  return {
    id: business.id,
    owner,
    join,
    /** A new salesperson with the customer on today's route. */
    async salespersonFor(customer) {
      const person = await join('salesperson');
      await owner.call(routeApi.createRoute, {
        name: 'Beat',
        customerIds: [customer.id],
        assignedTo: person.user.id,
        date: dayOf(new Date()),
      });
      return person;
    },
    /** ₹100 at 18%, with 100 in stock. */
    addProduct: (product = {}) =>
      owner.call(productApi.createProduct, {
        name: 'Sandal Soap',
        sku: randomUUID().slice(0, 8),
        hsn: '3401',
        unit: 'pcs',
        price: 100_00,
        gstRate: 18,
        openingStock: 100,
        ...product,
      }),
    addCustomer: (customer = {}) =>
      owner.call(customerApi.createCustomer, {
        name: 'Lakshmi Stores',
        stateCode: '29',
        phone: '9876543210',
        address: '4th Cross, Jayanagar',
        ...customer,
      }),
  };
}
