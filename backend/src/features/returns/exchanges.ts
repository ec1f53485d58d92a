// An exchange ends when its replacement reaches the customer, whoever carried it.
import { and, eq, inArray } from 'drizzle-orm';
import { returnRequests } from '../../db/schema/returns.ts';
import type { Scope } from '../../db/scope.ts';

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
