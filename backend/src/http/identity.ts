// Who is calling, and as what in which business. It is read afresh for every request.
import type { User } from '@pedhi/core/api/team/accounts';
import type { Business } from '@pedhi/core/api/team/businesses';
import { id } from '@pedhi/core/api/fields';
import { refuse } from '@pedhi/core/api/refusals';
import { type AppKey, hasApp } from '@pedhi/core/rules/apps';
import { type Language, LANGUAGES } from '@pedhi/core/rules/language';
import { may, type Permission } from '@pedhi/core/rules/roles';
import { and, eq } from 'drizzle-orm';
import type { Request } from 'express';
import { prepared } from '../db/prepared.ts';
import { sessions, users } from '../db/schema/accounts.ts';
import { businesses } from '../db/schema/businesses.ts';
import { memberships } from '../db/schema/members.ts';
import type { Actor } from '../db/scope.ts';
import { hashToken, keepSessionAlive } from '../features/team/accounts/sessions.ts';
import { activeApps } from '../features/team/businesses/businesses.ts';
import type { Services } from '../services.ts';
import { tokenOf } from './browser-session.ts';

export interface Caller {
  user: User;
  sessionId: string;
  member: { business: Business; actor: Actor } | null;
}

const findCaller = prepared<{ tokenHash: string; businessId: string | null }>()(
  (db, { tokenHash, businessId }) =>
    db
      .select({
        session: { id: sessions.id, lastUsedAt: sessions.lastUsedAt },
        user: {
          id: users.id,
          email: users.email,
          name: users.name,
          phone: users.phone,
          language: users.language,
        },
        membership: { name: memberships.name, role: memberships.role },
        business: businesses,
        apps: activeApps,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(
        memberships,
        and(
          eq(memberships.userId, users.id),
          eq(memberships.businessId, businessId),
          eq(memberships.status, 'active'),
        ),
      )
      .leftJoin(businesses, eq(businesses.id, memberships.businessId))
      .where(eq(sessions.tokenHash, tokenHash)),
);

export async function identify(services: Services, request: Request): Promise<Caller> {
  const token = tokenOf(services.settings, request);
  if (!token) throw refuse.not_signed_in();
  const businessId = id.safeParse(request.get('x-business-id')).data ?? null;
  const [row] = await findCaller(services.db, { tokenHash: hashToken(token), businessId });
  if (!row) throw refuse.not_signed_in();
  const { session, user, membership, business, apps } = row;
  await keepSessionAlive(services, session);
  const member = membership &&
    business && { business: { ...business, apps }, actor: { userId: user.id, ...membership } };
  return { user, sessionId: session.id, member };
}

export function admit(
  request: Request,
  { member }: Caller,
  permission: Permission,
  apps?: readonly AppKey[],
): NonNullable<Caller['member']> {
  if (!member)
    throw id.safeParse(request.get('x-business-id')).success
      ? refuse.not_a_member()
      : refuse.business_needed();
  if (!may(member.actor.role, permission)) throw refuse.role_forbids();
  if (!hasApp(member.business.apps, apps)) throw refuse.app_not_installed();
  return member;
}

export function askedLanguage(request: Request): Language | undefined {
  return LANGUAGES.find((language) => request.get('accept-language')?.startsWith(language));
}
