// What other features need of a business's team.
import { type Membership, refuseMember } from '@pedhi/core/api/team/members';
import { may, type Permission } from '@pedhi/core/rules/roles';
import { and, eq, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { memberships } from '../../../db/schema/members.ts';
import type { Scope, Transaction, UserScope } from '../../../db/scope.ts';
import { auditIn } from '../audit/audit.ts';

export const onTeam = ne(memberships.status, 'removed');

/** A column for any select in a business: the name of the member with this user id. */
export function memberName(userId: SQLWrapper): SQL<string | null> {
  // Nested, because Drizzle drops the table's name from the top-level columns of a one-table select.
  return sql`(select member.name from ${memberships} member where ${sql`member.user_id = ${userId}`})`;
}

/** For a search: the name of the member with this user id matches a LIKE pattern. */
export function memberMatches(userId: SQLWrapper, pattern: SQL): SQL {
  return sql`${userId} in (select user_id from ${memberships} where lower(name) like ${pattern})`;
}

/** The member who is to be given work, who must be active and in a role that does it. */
export async function requireAssignee({ db }: Scope, userId: string, work: Permission): Promise<Membership> {
  const member = found(await db.select().from(memberships).where(eq(memberships.userId, userId)));
  if (member.status !== 'active' || !may(member.role, work))
    throw refuseMember.wrong_assignee({ name: member.name });
  return member;
}

export async function acceptInvitations(
  { db }: Transaction,
  user: { id: string; email: string },
): Promise<void> {
  await db
    .update(memberships)
    .set({ userId: user.id, status: 'active' })
    .where(and(eq(memberships.inviteEmail, user.email), eq(memberships.status, 'invited')));
}

type MembershipKey = Pick<Membership, 'id' | 'businessId'>;

function sameMembership({ id, businessId }: MembershipKey): SQL | undefined {
  return and(eq(memberships.businessId, businessId), eq(memberships.id, id));
}

function activeMemberships({
  db,
  user,
}: Omit<UserScope, 'sessionId'>): Promise<(MembershipKey & { name: string; legalName: string })[]> {
  return db
    .select({
      id: memberships.id,
      name: memberships.name,
      businessId: businesses.id,
      legalName: businesses.legalName,
    })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(and(eq(memberships.userId, user.id), eq(memberships.status, 'active')))
    .orderBy(businesses.id);
}

export async function renameMember(scope: UserScope, name: string): Promise<void> {
  for (const member of await activeMemberships(scope)) {
    await scope.db.update(memberships).set({ name }).where(sameMembership(member));
    await auditIn(scope, member.businessId, {
      action: 'member_renamed',
      recordId: member.id,
      subject: member.name,
      before: member.name,
      after: name,
    });
  }
}

/** Invitations to either email are accepted. Where the user has a membership already, that one is kept. */
export async function changeMemberEmail(scope: UserScope, email: string): Promise<void> {
  const { db, user } = scope;
  await acceptInvitations(scope, user);
  for (const member of await activeMemberships(scope))
    await auditIn(scope, member.businessId, {
      action: 'email_changed',
      recordId: member.id,
      subject: member.name,
    });

  for (const own of await db.select().from(memberships).where(eq(memberships.userId, user.id))) {
    const [twin] = await db
      .select()
      .from(memberships)
      .where(and(eq(memberships.businessId, own.businessId), eq(memberships.inviteEmail, email)));
    if (twin)
      await db.update(memberships).set({ status: 'removed', inviteEmail: null }).where(sameMembership(twin));
    const invitedBack = own.status === 'removed' && twin?.status === 'invited';
    await db
      .update(memberships)
      .set({ inviteEmail: email, ...(invitedBack && { role: twin.role, status: twin.status }) })
      .where(sameMembership(own));
  }
  await acceptInvitations(scope, { id: user.id, email });
}

/** Refuses unless someone other than `member` is an active Owner. Changes to one team take turns here. */
export async function requireAnotherOwner(
  { db }: Transaction,
  member: { id: string; businessId: string; legalName?: string },
): Promise<void> {
  await db
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.id, member.businessId))
    .for('no key update');
  const others = await db.$count(
    memberships,
    and(
      eq(memberships.businessId, member.businessId),
      eq(memberships.role, 'owner'),
      eq(memberships.status, 'active'),
      ne(memberships.id, member.id),
    ),
  );
  if (others === 0) throw refuseMember.last_owner({ legalName: member.legalName });
}

/** For an account that is being deleted. Its memberships keep the name, for old records, and lose the email. */
export async function leaveEveryBusiness(scope: Omit<UserScope, 'sessionId'>): Promise<void> {
  const { db, user } = scope;
  for (const member of await activeMemberships(scope)) {
    await requireAnotherOwner(scope, member);
    await auditIn(scope, member.businessId, {
      action: 'account_deleted',
      recordId: member.id,
      subject: member.name,
    });
  }
  await db
    .update(memberships)
    .set({ status: 'removed', inviteEmail: null })
    .where(eq(memberships.userId, user.id));
}
