// Closes a business: its team is removed, its store and card links stop, and a job later erases its records.
import { refuseBusiness } from '@pedhi/core/api/team/businesses';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { installedApps } from '../db/schema/apps.ts';
import { auditEntries } from '../db/schema/audit.ts';
import { businesses } from '../db/schema/businesses.ts';
import { memberships } from '../db/schema/members.ts';
import type { MemberScope } from '../db/scope.ts';
import { voidEveryCardLink } from '../features/billing/payments/void-links.ts';

const EXPORT_FRESH_MINUTES = 24 * 60;

const plain = (name: string): string => name.toLowerCase().replace(/\s+/g, ' ');

export async function closeBusiness(scope: MemberScope, typedName: string): Promise<void> {
  const { db, business, now } = scope;
  if (plain(typedName) !== plain(business.legalName)) throw refuseBusiness.not_business_name();
  const exports = await db.$count(
    auditEntries,
    and(
      eq(auditEntries.action, 'records_exported'),
      eq(auditEntries.subject, 'everything'),
      gt(auditEntries.at, addMinutes(now, -EXPORT_FRESH_MINUTES)),
    ),
  );
  if (exports === 0) throw refuseBusiness.export_before_closing();

  await db.update(businesses).set({ closedAt: now });
  await db.update(memberships).set({ status: 'removed', inviteEmail: null });
  await db.update(installedApps).set({ active: false });
  await voidEveryCardLink(scope);
}
