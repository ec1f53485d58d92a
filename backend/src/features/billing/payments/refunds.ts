// Hands a customer's credit back.
import { type NewRefund, refuseRefund } from '@pedhi/core/api/billing/refunds';
import { matchUp, refundableOf, totalOf } from '@pedhi/core/rules/allocation';
import { eq, getTableColumns } from 'drizzle-orm';
import { customerMatches } from '../../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockAccount, postEntry } from '../../catalogue/balances/balances.ts';
import { withUnbilled } from '../../catalogue/balances/unbilled.ts';
import { memberName } from '../../team/members/members.ts';
import { freeCredits } from './advances.ts';
import { allocate } from './allocations.ts';
import { oldestDues } from './dues.ts';

export const pageOfRefunds = pagedList<{ customerId?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(refunds),
        customerName: customers.name,
        madeByName: memberName(refunds.madeBy),
        ...sortColumns,
      })
      .from(refunds)
      .innerJoin(customers, eq(customers.id, refunds.customerId))
      .$dynamic(),
  where: ({ customerId }) => customerId && eq(refunds.customerId, customerId),
  search: (pattern) => customerMatches(refunds.customerId, pattern),
  sort: newestFirst(refunds.seq),
});

/** The customer's credit is the advance that would be left once every due was met and delivered goods were billed. */
export async function makeRefund(scope: Scope, given: NewRefund): Promise<typeof refunds.$inferSelect> {
  const { db, actor, now } = scope;
  const { customerId, amount, method, note } = given;
  const account = await lockAccount(scope, customerId);
  const credits = await freeCredits(scope, account);
  const dues = await oldestDues(scope, account, totalOf(credits));
  const credit = refundableOf(totalOf(credits) - totalOf(dues), await withUnbilled(scope, account));
  if (amount > credit) throw refuseRefund.refund_above_credit({ credit });

  const refund = found(
    await db
      .insert(refunds)
      .values({ ...given, uncovered: amount, madeBy: actor?.userId, at: now })
      .returning(),
  );
  await postEntry(scope, { customerId, kind: 'refund', amount, recordId: refund.id, reference: method });
  await allocate(scope, customerId, matchUp(credits, [{ refundId: refund.id, amount }]));
  await audit(scope, {
    action: 'refund_made',
    recordId: refund.id,
    subject: account.name,
    after: amount,
    reason: note,
  });
  return refund;
}
