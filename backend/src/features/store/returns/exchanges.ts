// An exchange ends when its replacement reaches the customer, whoever carried it.
import { refuseReturn } from '@pedhi/core/api/store/returns';
import { and, eq, inArray } from 'drizzle-orm';
import { returnRequests } from '../../../db/schema/returns.ts';
import type { Scope } from '../../../db/scope.ts';

export async function completeExchanges({ db }: Scope, deliveredOrderIds: string[]): Promise<void> {
  await db
    .update(returnRequests)
    .set({ status: 'completed' })
    .where(
      and(
        inArray(returnRequests.replacementOrderId, deliveredOrderIds),
        eq(returnRequests.status, 'approved'),
      ),
    );
}

/** A cancelled replacement may have been credited instead, and the customer cannot have both. */
export async function requireStillOwed({ db }: Scope, replacementOrderId: string): Promise<void> {
  const owed = and(
    eq(returnRequests.replacementOrderId, replacementOrderId),
    eq(returnRequests.status, 'approved'),
  );
  if ((await db.$count(returnRequests, owed)) === 0) throw refuseReturn.replacement_credited();
}
