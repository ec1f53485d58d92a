// The outlets and people a business sells to.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { tablePageOf, tableQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';

export const customer = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string(),
  ...field.shownLocality,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Owed to the business; negative is an advance. */
  balance: z.number(),
  /** Goods delivered and not yet on an invoice, which `balance` leaves out. Given when customers are read. */
  deliveredUnbilled: z.number().optional(),
  /** Days to pay an invoice. Null follows the invoice settings. */
  creditDays: z.number().nullable(),
  /** All confirmed orders with no invoice, which the credit limit counts. Given when one customer is read. */
  unbilled: z.number().optional(),
  creditLimit: z.number().nullable(),
  groupId: z.string().nullable(),
  priceListId: z.string().nullable(),
  guest: z.boolean(),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customer>;

const address = field.anyText(500);
const customerFields = z.object({
  name: field.name,
  gstin: field.optional(field.gstin),
  stateCode: field.stateCode,
  phone: field.optional(field.phone),
  email: field.optional(field.email),
  address,
  ...field.locality,
  lat: field.latitude.nullish(),
  lng: field.longitude.nullish(),
  creditDays: z.int().min(0).max(365).nullish(),
  creditLimit: field.paise.nullish(),
  /** The group of outlets whose schemes they get. */
  groupId: field.id.nullish(),
  priceListId: field.id.nullish(),
  /** Owed from before Pedhi; negative is an advance. */
  openingDues: field.signedPaise.optional(),
});

export const customerDetail = versioned(
  customer.extend({ openingDues: z.number() }),
  fieldsOf(customerFields, 'archived'),
);
export type CustomerDetail = z.infer<typeof customerDetail>;

const pinIsWhole = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  problem(
    { en: 'Give both latitude and longitude, or neither.', hi: 'अक्षांश और देशांतर दोनों लिखें, या दोनों खाली छोड़ें।' },
    'lng',
  ),
);

export const newCustomer = customerFields
  .extend({ id: field.id.optional(), address: address.default('') })
  .check(field.gstinMatchesState, pinIsWhole);
export type NewCustomer = z.output<typeof newCustomer>;

export const customerApi = endpoints({
  listCustomers: {
    method: 'GET',
    path: '/customers',
    summary: 'List customers by name. Shoppers who checked out in the store are listed only with guest=true',
    access: 'customers.read',
    apps: ANY_APP,
    input: tableQuery('name', 'town', 'balance').extend({
      guest: field.flag.default(false),
      archived: field.flag.default(false),
      owing: field.flag.default(false),
    }),
    output: tablePageOf(customerDetail),
  },
  createCustomer: {
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'customers.add',
    apps: ANY_APP,
    input: newCustomer,
    output: customerDetail,
    creates: true,
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/:id',
    summary: 'Read a customer and their balance',
    access: 'customers.read',
    apps: ANY_APP,
    input: field.byId,
    output: customerDetail,
  },
  updateCustomer: {
    method: 'PATCH',
    path: '/customers/:id',
    summary: 'Change, archive or restore a customer',
    access: 'customers.manage',
    apps: ANY_APP,
    input: customerFields
      .extend({ archived: z.boolean() })
      .partial()
      .extend({ id: field.id, ...seenVersion })
      .check(field.gstinMatchesState, pinIsWhole),
    output: customerDetail,
  },
  setCustomerPin: {
    method: 'PUT',
    path: '/customers/:id/pin',
    summary: "Set an outlet's location pin. A salesperson may set only one that is missing",
    access: 'customers.add',
    apps: ANY_APP,
    input: field.byId.extend({ lat: field.latitude, lng: field.longitude }),
    output: customerDetail,
  },
});

export const refuseCustomer = refusals({
  opening_dues_forbidden: () => ({
    status: 403,
    en: 'Only the Owner or an accountant can set opening dues. Leave them out, or ask one of them.',
    hi: 'पुराना बकाया सिर्फ़ मालिक या अकाउंटेंट दर्ज कर सकते हैं। उसे छोड़ दें, या उनसे कहें।',
  }),
  pin_already_set: ({ name }: { name: string }) => ({
    status: 409,
    en: `${name} already has a location pin. A manager can move it.`,
    hi: `${name} का लोकेशन पिन पहले से लगा है। मैनेजर उसे बदल सकते हैं।`,
  }),
});
