// The Owner reads the audit trail.
import { AUDIT_TOPICS, type AuditAction, auditApi } from '@pedhi/core/api/audit';
import { getTableColumns, like, or, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../db/paging.ts';
import { auditEntries } from '../../db/schema/audit.ts';
import { implement } from '../../http/route.ts';
import { memberMatches, memberName } from '../members/members.ts';

const pageOfEntries = pagedList<{ actions?: readonly AuditAction[] }>()({
  select: (db, sortColumns) =>
    db
      .select({
        ...getTableColumns(auditEntries),
        actorName: memberName(auditEntries.actorId),
        ...sortColumns,
      })
      .from(auditEntries)
      .$dynamic(),
  where: ({ actions }) => actions && sql`${auditEntries.action} = any(${actions})`,
  search: (pattern) =>
    or(like(auditEntries.searchText, pattern), memberMatches(auditEntries.actorId, pattern)),
  sort: newestFirst(auditEntries.seq),
});

export const auditHandlers = implement(auditApi, {
  listAuditEntries: ({ db }, { topic, ...query }) =>
    pageOfEntries(db, { ...query, actions: topic && AUDIT_TOPICS[topic] }),
});
