// The team of a business, and the businesses a user belongs to.
import { z } from 'zod';
import { ROLES } from '../../rules/roles.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { seenVersion, versioned } from '../versions.ts';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

const role = z.enum(ROLES);

export const membership = z.object({
  id: z.string(),
  businessId: z.string(),
  userId: z.string().nullable(),
  inviteEmail: z.string().nullable(),
  name: z.string(),
  role,
  status: z.enum(MEMBER_STATUSES),
});
export type Membership = z.infer<typeof membership>;

export const versionedMember = versioned(membership, (member) => member.role);

export const memberApi = endpoints({
  listMemberships: {
    method: 'GET',
    path: '/memberships',
    summary: 'List the businesses one belongs to',
    access: 'signed_in',
    input: pageQuery,
    output: pageOf(membership.extend({ legalName: z.string() })),
  },
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: 'List members and invitations',
    access: 'business.manage',
    input: pageQuery,
    output: pageOf(versionedMember),
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: 'Read a member or an invitation',
    access: 'business.manage',
    input: field.byId,
    output: versionedMember,
  },
  inviteMember: {
    method: 'POST',
    path: '/members',
    summary: 'Invite someone by email',
    access: 'business.manage',
    input: z.object({ email: field.email, name: field.name, role }),
    output: versionedMember,
    creates: true,
  },
  changeRole: {
    method: 'PATCH',
    path: '/members/:id',
    summary: "Change a member's role",
    access: 'business.manage',
    input: field.byId.extend({ role, ...seenVersion }),
    output: versionedMember,
  },
  removeMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member or withdraw an invitation',
    access: 'business.manage',
    input: field.byId,
    output: versionedMember,
  },
  listStaff: {
    method: 'GET',
    path: '/staff',
    summary: 'List the active members whom work can be assigned to',
    access: 'staff.list',
    input: pageQuery.extend({ work: z.enum(['deliveries.work', 'duty.work']).optional() }),
    output: pageOf(z.object({ userId: z.string(), name: z.string(), role })),
  },
});

export const refuseMember = refusals({
  last_owner: ({ legalName }: { legalName?: string }) => ({
    status: 403,
    en: `${legalName ?? 'A business'} needs an Owner. Make someone else an Owner first, or close the business in its settings.`,
    hi: `${legalName ?? 'व्यापार'} में एक मालिक होना ज़रूरी है। पहले किसी और को मालिक बनाएँ, या सेटिंग में जाकर व्यापार बंद करें।`,
  }),
  already_a_member: () => ({
    status: 409,
    field: 'email',
    en: 'That email is already on the team.',
    hi: 'यह ईमेल पहले से टीम में है।',
  }),
  wrong_assignee: ({ name }: { name: string }) => ({
    status: 400,
    field: 'assignedTo',
    en: `${name} cannot be given this work. Choose an active member whose role does it.`,
    hi: `${name} को यह काम नहीं दिया जा सकता। ऐसा सक्रिय सदस्य चुनें जिसकी भूमिका में यह काम हो।`,
  }),
});
