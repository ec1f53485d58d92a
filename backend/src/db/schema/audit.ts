// Who changed what, and when.
import { AUDIT_ACTIONS } from '@pedhi/core/api/audit';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment } from './columns.ts';
import { ownedBy, record } from './tenancy.ts';

export const auditEntries = pgTable(
  'audit_entries',
  {
    ...record(),
    seq: arrival(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** Null when the server acted by itself. */
    actorId: uuid(),
    recordId: uuid(),
    subject: text().notNull(),
    before: text(),
    after: text(),
    reason: text(),
    at: moment().notNull(),
  },
  (table) => [...ownedBy(table, table.id), index('audit_entries_newest').on(table.businessId, table.seq)],
);
