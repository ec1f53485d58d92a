// The outlets and people a business sells to.
import { z } from 'zod';
import { ANY_APP } from '../rules/apps.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';

export const customer = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  phone: z.string().nullable(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Owed to the business; negative is an advance. */
  balance: z.number(),
  creditLimit: z.number().nullable(),
  guest: z.boolean(),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customer>;

export const newCustomer = z
  .object({
    id: field.id.optional(),
    name: field.name,
    gstin: field.optional(field.gstin),
    stateCode: field.stateCode,
    phone: field.optional(field.phone),
    address: field.anyText(500).default(''),
    lat: field.latitude.nullish(),
    lng: field.longitude.nullish(),
  })
  .check(field.gstinMatchesState);

export const customerApi = endpoints({
  createCustomer: {
    method: 'POST',
    path: '/customers',
    summary: 'Add a customer',
    access: 'customers.add',
    apps: ANY_APP,
    input: newCustomer,
    output: customer,
    creates: true,
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/:id',
    summary: 'Read a customer and their balance',
    access: 'customers.read',
    apps: ANY_APP,
    input: field.byId,
    output: customer,
  },
});
