// Who changed what, and when.
import type { AuditAction } from '@pedhi/core/api/team/audit';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { ownedBy, record } from './tenancy.ts';

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...record(),
    seq: arrival(),
    action: text().$type<AuditAction>().notNull(),
    /** Null when the server acted by itself. */
    actorId: uuid(),
    /** As it was at the time, since a member can change their name. */
    actorName: text(),
    recordId: uuid(),
    subject: text().notNull(),
    before: text(),
    after: text(),
    reason: text(),
    at: moment().notNull(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(subject || '  ' || coalesce(reason, ''))`),
  },
  (table) => [
    ...ownedBy(table, table.id),
    index('audit_entries_newest').on(table.businessId, table.seq),
    index('audit_entries_by_action').on(table.businessId, table.action, table.seq),
  ],
);
