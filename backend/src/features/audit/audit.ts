// Writes the audit trail, in the transaction of the change itself.
import type { AuditAction } from '@pedhi/core/api/audit';
import { insertRows } from '../../db/rows.ts';
import { auditEntries } from '../../db/schema/audit.ts';
import type { Scope, UserScope } from '../../db/scope.ts';

export interface Change {
  action: AuditAction;
  recordId?: string;
  /** The name or number that a person knows the record by. */
  subject: string;
  /** Raw values (paise, a quantity, a role), which the app words by action. */
  before?: string | number | null;
  after?: string | number | null;
  reason?: string | null;
}

const insertEntries = insertRows(auditEntries);

/** A change whose `before` and `after` are the same is left out. */
export async function audit({ db, actor, now }: Scope, ...changes: Change[]): Promise<void> {
  const entries = changes
    .filter(({ before, after }) => before === undefined || before !== after)
    .map((change) => ({
      ...change,
      before: change.before?.toString(),
      after: change.after?.toString(),
      actorId: actor?.userId,
      at: now,
    }));
  await insertEntries(db, entries);
}

/** For what someone does from outside a business, where the entry cannot take its business from the transaction. */
export async function auditIn(
  { db, user, now }: UserScope,
  businessId: string,
  change: Pick<Change, 'action' | 'recordId' | 'subject'>,
): Promise<void> {
  await insertEntries(db, [{ ...change, businessId, actorId: user.id, at: now }]);
}
