// The seller and the buyer, as a document names them.
import type { Business } from '@pedhi/core/api/team/businesses';
import type { Invoice, Party } from '@pedhi/core/api/billing/invoices';
import type { ShipTo } from '@pedhi/core/api/selling/orders';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';

export function partyOf({ name, gstin, stateCode, address, town, pincode, phone }: Party): Party {
  return { name, gstin, stateCode, address, phone, ...(town && { town }), ...(pincode && { pincode }) };
}

export function sellerOf(business: Business): Invoice['seller'] {
  const { fssai, composition, ...identity } = business;
  return { ...partyOf({ ...identity, name: business.legalName }), composition, ...(fssai && { fssai }) };
}

/** A shopper is billed under the name and address typed for that order, since anyone may type a phone number. */
export function asBuyer(customer: typeof customers.$inferSelect, shipTo?: ShipTo | null): Party {
  return partyOf(shipTo && customer.guest && !customer.gstin ? { ...shipTo, gstin: null } : customer);
}

export async function buyerOf(
  { db }: Scope,
  { customerId, shipTo }: { customerId: string; shipTo?: ShipTo | null },
): Promise<Party> {
  return asBuyer(found(await db.select().from(customers).where(eq(customers.id, customerId))), shipTo);
}
