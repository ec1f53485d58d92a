// Writes on a payment what has been decided about it.
import type { PaymentFailure } from '@pedhi/core/rules/payment-states';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { releaseCash } from '../cash/corrections.ts';
import { markCustomerChanged } from '../../catalogue/customers/customers.ts';
import type { PaymentRow } from './payments.ts';

export async function decide(
  { db, now }: Scope,
  id: string,
  changes: Partial<typeof payments.$inferInsert>,
): Promise<PaymentRow> {
  return found(
    await db
      .update(payments)
      .set({ ...changes, decidedAt: now })
      .where(eq(payments.id, id))
      .returning(),
  );
}

export async function markFailed(
  scope: Scope,
  id: string,
  failure: PaymentFailure,
  failReason?: string,
): Promise<PaymentRow> {
  const failed = await decide(scope, id, {
    status: 'failed',
    unallocated: 0,
    held: false,
    failure,
    failReason,
  });
  await releaseCash(scope, failed);
  // Phones show an outlet's pending cheques.
  if (failed.cheque && failed.customerId) await markCustomerChanged(scope, failed.customerId);
  return failed;
}
