// The Owner reads the audit trail.
import { AUDIT_TOPICS, type AuditAction, auditApi } from '@pedhi/core/api/team/audit';
import { AUDIT_WORDS } from '@pedhi/core/api/team/audit-words';
import { getTableColumns, like, or, type SQL, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { auditEntries } from '../../../db/schema/audit.ts';
import { products } from '../../../db/schema/products.ts';
import { implement } from '../../../http/route.ts';

/** By what an entry shows, in either language, or by its product's SKU. */
function entryMatches(pattern: SQL): SQL | undefined {
  const named = sql`(select key from json_each(${JSON.stringify(AUDIT_WORDS)}::json)
    where lower(value->>'en') like ${pattern} or lower(value->>'hi') like ${pattern})`;
  return or(
    like(auditEntries.searchText, pattern),
    sql`lower(${auditEntries.actorName}) like ${pattern}`,
    sql`${auditEntries.action} in ${named}`,
    sql`'setting.' || ${auditEntries.subject} in ${named}`,
    sql`${auditEntries.recordId} in (select id from ${products} where lower(sku) like ${pattern})`,
  );
}

const pageOfEntries = pagedList<{ actions?: readonly AuditAction[] }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(auditEntries), ...sortColumns })
      .from(auditEntries)
      .$dynamic(),
  where: ({ actions }) => actions && sql`${auditEntries.action} = any(${actions})`,
  search: entryMatches,
  sort: newestFirst(auditEntries.seq),
});

export const auditHandlers = implement(auditApi, {
  listAuditEntries: ({ db }, { topic, ...query }) =>
    pageOfEntries(db, { ...query, actions: topic && AUDIT_TOPICS[topic] }),
});
