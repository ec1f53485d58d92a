// Which customers a member may deal with.
import { type Day } from '@pedhi/core/rules/calendar';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { found, prepared, type Slots } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Change } from '../../team/audit/audit.ts';
import type { CustomerRow } from '../balances/balances.ts';

/** Empty for a member who may see every customer. */
export interface Reach {
  salespersonId?: string;
  today?: Day;
}

export function reachOf({ actor, today }: Scope): Reach {
  return actor?.role === 'salesperson' ? { salespersonId: actor.userId, today } : {};
}

/** A salesperson reaches the outlets on their own routes, seven days either way. */
export function withinReach({ salespersonId, today }: Reach | Slots<Reach>): SQL | undefined {
  if (!salespersonId) return undefined;
  return sql`${customers.id} in (select unnest(${routes.customerIds}) from ${routes}
      where ${routes.assignedTo} = ${salespersonId} and ${routes.date} between ${today}::date - 7 and ${today}::date + 7)`;
}

const findCustomer = prepared<Reach & { id: string }>()((db, slots) =>
  db
    .select()
    .from(customers)
    .where(and(eq(customers.id, slots.id), withinReach(slots))),
);

export async function requireCustomer(scope: Scope, id: string): Promise<CustomerRow> {
  return found(await findCustomer(scope.db, { id, ...reachOf(scope) }));
}

export function creditLimitChange({ id, name, creditLimit }: CustomerRow, after: number | null): Change {
  return { action: 'credit_limit_changed', recordId: id, subject: name, before: creditLimit, after };
}

/** Locks and restamps the row, so that phones fetch the customer and what belongs to them again. */
export async function markCustomerChanged({ db }: Scope, id: string): Promise<CustomerRow> {
  return found(
    await db
      .update(customers)
      .set({ changedIn: sql`default` })
      .where(eq(customers.id, id))
      .returning(),
  );
}
