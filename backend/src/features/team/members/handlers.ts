// The endpoints of the Team screen and the business picker.
import { memberApi, refuseMember } from '@pedhi/core/api/team/members';
import { may, type Role, ROLES } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { businesses } from '../../../db/schema/businesses.ts';
import { memberships } from '../../../db/schema/members.ts';
import { enqueue, type MemberScope } from '../../../db/scope.ts';
import { changeMember } from '../../../flows/change-member.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../audit/audit.ts';
import { sendMail } from '../messages/jobs.ts';
import { acceptInvitations, onTeam } from './members.ts';

const lowerName = sql`lower(${memberships.name})`;
const lowerLegalName = sql`lower(${businesses.legalName})`;

const pageOfMemberships = pagedList<{ userId: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(memberships), legalName: businesses.legalName, ...sortColumns })
      .from(memberships)
      .innerJoin(businesses, eq(businesses.id, memberships.businessId))
      .$dynamic(),
  where: ({ userId }) => and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
  search: lowerLegalName,
  sort: alphabetical(lowerLegalName, memberships.id),
});

const pageOfMembers = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(memberships), ...sortColumns })
      .from(memberships)
      .$dynamic(),
  where: () => onTeam,
  search: sql`${lowerName} || ' ' || ${memberships.inviteEmail}`,
  sort: alphabetical(lowerName, memberships.id),
});

const pageOfStaff = pagedList<{ roles: Role[] }>()({
  select: (db, sortColumns) =>
    db
      .select({
        userId: sql<string>`${memberships.userId}`,
        name: memberships.name,
        role: memberships.role,
        ...sortColumns,
      })
      .from(memberships)
      .$dynamic(),
  where: ({ roles }) => and(eq(memberships.status, 'active'), sql`${memberships.role} = any(${roles})`),
  search: lowerName,
  sort: alphabetical(lowerName, memberships.id),
});

async function mailInvitation(scope: MemberScope, email: string): Promise<void> {
  const { actor, business } = scope;
  const message = {
    en: {
      subject: `Join ${business.legalName} on Pedhi`,
      text: `${actor.name} has added you to ${business.legalName} on Pedhi.\n\nOpen the Pedhi app and sign in with ${email} to begin.`,
    },
    hi: {
      subject: `Pedhi पर ${business.legalName} से जुड़ें`,
      text: `${actor.name} ने आपको Pedhi पर ${business.legalName} में जोड़ा है।\n\nशुरू करने के लिए Pedhi ऐप खोलें और ${email} से साइन इन करें।`,
    },
  }[scope.language];
  await enqueue(scope, sendMail, { to: email, ...message });
}

export const memberHandlers = implement(memberApi, {
  async listMemberships(scope, query) {
    // Someone invited while signed in has already proved their email, and need not sign in again.
    await acceptInvitations(scope, scope.user);
    return pageOfMemberships(scope.db, { ...query, userId: scope.user.id });
  },

  listMembers: ({ db }, query) => pageOfMembers(db, query),

  getMember: async ({ db }, { id }) =>
    found(await db.select().from(memberships).where(eq(memberships.id, id))),

  listStaff: ({ db }, { work, ...query }) =>
    pageOfStaff(db, { ...query, roles: ROLES.filter((role) => may(role, work ?? 'member')) }),

  async inviteMember(scope, { email, name, role }) {
    const invitation = { name, role, status: 'invited' } as const;
    const [member] = await scope.db
      .insert(memberships)
      .values({ inviteEmail: email, ...invitation })
      .onConflictDoUpdate({
        target: [memberships.inviteEmail, memberships.businessId],
        set: invitation,
        setWhere: eq(memberships.status, 'removed'),
      })
      .returning();
    if (!member) throw refuseMember.already_a_member();
    await audit(scope, { action: 'member_invited', recordId: member.id, subject: name, after: role });
    await mailInvitation(scope, email);
    return member;
  },

  async changeRole(scope, { id, role, version }) {
    const [before, after] = await changeMember(scope, id, { role }, version);
    await audit(scope, {
      action: 'role_changed',
      recordId: id,
      subject: after.name,
      before: before.role,
      after: role,
    });
    return after;
  },

  async removeMember(scope, { id }) {
    const [, after] = await changeMember(scope, id, { status: 'removed' });
    await audit(scope, { action: 'member_removed', recordId: id, subject: after.name, before: after.role });
    return after;
  },
});
