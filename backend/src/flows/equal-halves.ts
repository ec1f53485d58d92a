// E-invoicing needs CGST and SGST to be equal on every line, so switching it on makes that choice for the business.
import { eq } from 'drizzle-orm';
import { businesses } from '../db/schema/businesses.ts';
import type { Scope } from '../db/scope.ts';
import { auditSettings } from '../features/team/audit/audit.ts';
import { carryTaxToOrders } from './retax-orders.ts';

export async function makeHalvesEqual(scope: Scope): Promise<void> {
  const changed = await scope.db
    .update(businesses)
    .set({ equalHalves: true })
    .where(eq(businesses.equalHalves, false))
    .returning({ id: businesses.id });
  if (changed.length === 0) return;
  await auditSettings(scope, ['equalHalves'], { equalHalves: false }, { equalHalves: true });
  await carryTaxToOrders(scope, { everyOrder: true });
}
