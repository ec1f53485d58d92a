// A business's team. A row outlives the person's removal and account, so that old records keep their names.
import { MEMBER_STATUSES } from '@pedhi/core/api/team/members';
import { ROLES } from '@pedhi/core/rules/roles';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownedBy, record } from './tenancy.ts';

export const memberships = pgTable(
  'memberships',
  {
    ...record(),
    userId: uuid(),
    inviteEmail: text(),
    name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('memberships_by_user').on(table.userId, table.businessId),
    uniqueIndex('memberships_by_email').on(table.inviteEmail, table.businessId),
  ],
);
