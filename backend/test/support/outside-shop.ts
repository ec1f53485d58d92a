// A shop that is opened as an outside program would open it, and the fields that such programs rely on.
import { expect } from 'vitest';
import { outsideProgram } from './outside-program.ts';

const FIELDS = {
  user: 'id email name phone',
  business: 'id legalName gstin stateCode address fyStartMonth createdAt',
  membership: 'id businessId userId inviteEmail role status',
  installedApp: 'businessId appKey installedAt active',
  product: 'id businessId name sku hsn unit price gstRate stock lowStockAt listedInStore',
  customer: 'id businessId name gstin stateCode phone address lat lng balance',
  order: 'id businessId number source customerId createdBy status subtotal taxTotal total createdAt',
  orderLine: 'orderId productId qty unitPrice gstRate',
  route: 'id businessId name customerIds assignedTo date',
  delivery: 'id orderId assignedTo scheduledFor status collected failReason proofNote',
  invoice:
    'id businessId number orderId customerId placeOfSupply cgst sgst igst total status issuedAt roundOff',
  payment: 'id invoiceId customerId amount method gatewayRef status at',
  storeSettings: 'businessId storeName bannerColour logoUrl shippingCharge url',
};
export const BUSINESS = {
  legalName: 'Asha Traders',
  gstin: '29ABCDE1234F1Z5',
  stateCode: '29',
  address: '12 Market Road',
  fyStartMonth: 4,
};
export const SOAP = {
  name: 'Sandal Soap',
  sku: 'SOAP-1',
  hsn: '3401',
  unit: 'pcs',
  price: 100_00,
  gstRate: 18,
};
export const OUTLET = {
  name: 'Lakshmi Stores',
  gstin: '29AABCR1718E1ZL',
  stateCode: '29',
  phone: '9876543210',
  address: '4th Cross',
};
export const DAY = '2025-08-12';

export function expectRecord(kind, record, values = {}) {
  expect(Object.keys(record)).toEqual(expect.arrayContaining(FIELDS[kind].split(' ')));
  expect(record).toMatchObject(values);
  return record;
}

export const newEmail = () => `${crypto.randomUUID()}@example.test`;

export async function openShop(server) {
  server.clock.set(`${DAY}T11:00:00+05:30`);
  const person = await outsideProgram(server.url).signIn(newEmail());
  const business = expectRecord('business', await person.send('POST /businesses', BUSINESS), BUSINESS);
  const { send, attempt } = person.in(business.id);
  for (const appKey of ['distribution', 'ecommerce', 'gst_invoicing'])
    expectRecord('installedApp', await send(`PUT /apps/${appKey}`), { appKey, active: true });
  const product = await send('POST /products', {
    ...SOAP,
    openingStock: 10,
    lowStockAt: 2,
    listedInStore: true,
  });
  const customer = await send('POST /customers', OUTLET);
  return {
    ...{ person, business, product, customer, send, attempt },
    orderOf: (qty) => ({ customerId: customer.id, lines: [{ productId: product.id, qty }] }),
    async join(role) {
      const email = newEmail();
      const invited = await send('POST /members', { email, name: 'Ravi', role });
      expectRecord('membership', invited, { inviteEmail: email, role, status: 'invited' });
      const member = await outsideProgram(server.url).signIn(email);
      return { ...member.in(business.id), userId: member.user.id, membershipId: invited.id };
    },
  };
}
