// Writes the audit trail, in the transaction of the change itself.
import type { AuditAction } from '@pedhi/core/api/team/audit';
import { insertRows } from '../../../db/rows.ts';
import { auditEntries } from '../../../db/schema/audit.ts';
import type { Scope, UserScope } from '../../../db/scope.ts';

type Value = string | number | boolean | null;

export interface Change {
  action: AuditAction;
  recordId?: string;
  /** The name or number that a person knows the record by. */
  subject: string;
  /** Raw values (paise, a quantity, a role), which the app words by action. */
  before?: Value;
  after?: Value;
  reason?: string | null;
}

const insertEntries = insertRows(auditEntries);

/** A change to the same value is left out. A count that matches is kept: it shows that the stock was checked. */
function isNews({ action, before, after }: Change): boolean {
  return before === undefined || before !== after || action === 'stock_counted';
}

export async function audit({ db, actor, now }: Scope, ...changes: Change[]): Promise<void> {
  const entries = changes.filter(isNews).map((change) => ({
    ...change,
    before: change.before?.toString(),
    after: change.after?.toString(),
    actorId: actor?.userId,
    actorName: actor?.name,
    at: now,
  }));
  await insertEntries(db, entries);
}

/** An entry with the old and the new value for each of `names` that differs. */
export function auditSettings<Name extends string>(
  scope: Scope,
  names: readonly Name[],
  before: Partial<Record<NoInfer<Name>, Value | Value[]>>,
  after: Partial<Record<NoInfer<Name>, Value | Value[]>>,
): Promise<void> {
  return audit(
    scope,
    ...names.map((name): Change => ({
      action: 'settings_changed',
      subject: name,
      before: String(before[name] ?? ''),
      after: String(after[name] ?? ''),
    })),
  );
}

/** For what a member, the `subject`, does to their own account. That happens outside any business, so one is named. */
export async function auditIn(
  { db, user, now }: Omit<UserScope, 'sessionId'>,
  businessId: string,
  change: Pick<Change, 'action' | 'recordId' | 'subject'> & { before?: string; after?: string },
): Promise<void> {
  await insertEntries(db, [{ ...change, businessId, actorId: user.id, actorName: change.subject, at: now }]);
}
