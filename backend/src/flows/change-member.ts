// Gives a member another role or removes them, and ends a duty that they may no longer work.
import { type Membership, versionedMember } from '@pedhi/core/api/team/members';
import { requireVersion } from '@pedhi/core/api/versions';
import { may, type Role } from '@pedhi/core/rules/roles';
import { and, eq } from 'drizzle-orm';
import { found } from '../db/prepared.ts';
import { memberships } from '../db/schema/members.ts';
import type { MemberScope } from '../db/scope.ts';
import { endDutyOf } from '../features/field/tracking/duties.ts';
import { onTeam, requireAnotherOwner } from '../features/team/members/members.ts';

export async function changeMember(
  scope: MemberScope,
  id: string,
  change: { role: Role } | { status: 'removed' },
  version?: number,
): Promise<[before: Membership, after: Membership]> {
  const thisMember = and(eq(memberships.id, id), onTeam);
  const before = found(await scope.db.select().from(memberships).where(thisMember));
  if (!('role' in change && change.role === 'owner')) await requireAnotherOwner(scope, before);
  if (before.userId && !('role' in change && may(change.role, 'duty.work')))
    await endDutyOf(scope, before.userId);
  // This row is locked after the Owners' rows, which `requireAnotherOwner` locks, so that two changes cannot deadlock.
  const locked = found(await scope.db.select().from(memberships).where(thisMember).for('no key update'));
  requireVersion(versionedMember, locked, version);
  return [before, found(await scope.db.update(memberships).set(change).where(thisMember).returning())];
}
