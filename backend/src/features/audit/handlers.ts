// The Owner reads the audit trail.
import { AUDIT_TOPICS, type AuditAction, auditApi } from '@pedhi/core/api/audit';
import { getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../db/paging.ts';
import { auditEntries } from '../../db/schema/audit.ts';
import { memberships } from '../../db/schema/members.ts';
import { implement } from '../../http/route.ts';
import { memberName } from '../members/members.ts';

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
  search: (pattern) => sql`(${auditEntries.searchText} like ${pattern}
    or ${auditEntries.actorId} in (select user_id from ${memberships} where lower(name) like ${pattern}))`,
  sort: newestFirst(auditEntries.seq),
});

export const auditHandlers = implement(auditApi, {
  listAuditEntries: ({ db }, { topic, ...query }) =>
    pageOfEntries(db, { ...query, actions: topic && AUDIT_TOPICS[topic] }),
});
