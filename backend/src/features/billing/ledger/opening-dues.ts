// What customers owed, or had paid ahead, before the business came to Pedhi.
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { lockCustomers, postOpeningDues } from '../../catalogue/balances/balances.ts';
import { voidExcessLinks } from '../payments/void-links.ts';

const AUDITS_AT_A_TIME = 2000;

/** A negative amount is an advance. Only the difference from the earlier figure is posted, so it is safe to repeat. */
export async function setOpeningDues(
  scope: Scope,
  dues: { customerId: string; amount: number }[],
): Promise<void> {
  if (dues.length === 0) return;
  const wanted = new Map(dues.map(({ customerId, amount }) => [customerId, amount]));
  const changes = (await lockCustomers(scope, [...wanted.keys()]))
    .map(({ id, name, openingDues }) => ({
      action: 'opening_dues_changed' as const,
      recordId: id,
      subject: name,
      before: openingDues,
      after: wanted.get(id) ?? openingDues,
    }))
    .filter(({ before, after }) => before !== after);
  await postOpeningDues(
    scope,
    changes.map(({ recordId, before, after }) => ({ customerId: recordId, amount: after - before })),
  );
  await voidExcessLinks(
    scope,
    changes.map(({ recordId }) => recordId),
  );
  // An import's first opening dues are not audited: thousands of entries would bury the rest of the audit trail.
  const notable = changes.filter(({ before }) => before !== 0 || dues.length === 1);
  for (let start = 0; start < notable.length; start += AUDITS_AT_A_TIME)
    await audit(scope, ...notable.slice(start, start + AUDITS_AT_A_TIME));
}
